import { useEffect, useState } from 'react';
import { useLock, useSettings } from '../../data/hooks';
import { askWith } from '../../platform/server/agreement';
import { Dialog } from '../../ui/Dialog';

export const passedOn = (host: string) =>
  `Your school’s server passes parts of what is typed to an AI model on another computer, ${host}. Whoever runs that computer decides what it keeps.`;

/** Asks before the first request to a server that passes text on. A pupil is never asked to decide. */
export function ElsewherePrompt() {
  const { locked } = useLock();
  const { lastMode } = useSettings();
  const isTeacher = !locked && lastMode === 'teacher';
  const [question, setQuestion] = useState<{ host: string; resolve: (agreed: boolean) => void }>();

  useEffect(() => {
    if (isTeacher) return askWith((host) => new Promise((resolve) => setQuestion({ host, resolve })));
  }, [isTeacher]);

  if (!question) return null;
  const answer = (agreed: boolean) => () => {
    setQuestion(undefined);
    question.resolve(agreed);
  };
  return (
    <Dialog
      title="Send text to another computer?"
      message={`${passedOn(question.host)} Allowing it covers pupils on this device too. You can change your mind in Settings.`}
      cancelLabel="Don’t send"
      onCancel={answer(false)}
      confirm={{ label: 'Allow', onPress: answer(true), disabled: !isTeacher }}
    />
  );
}
