import { failureMessage } from '@inclusive/core/generation/failure';
import { childNameOf } from '@inclusive/core/generation/request';
import { restoreName } from '@inclusive/core/safety/names';
import type { Inputs, ToolDef } from '@inclusive/core/tools/tool';
import { useMutation } from '@tanstack/react-query';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Check from 'lucide-react-native/icons/check';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import type { Generation } from '../../data/generation';
import { useOnline, useStore } from '../../data/hooks';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { useAskBeforeClosing, useBackHandler } from '../../ui/leaving';
import { Notice, useAnnouncement } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { useLayout } from '../../ui/theme';
import { EditorBar } from '../editor/EditorBar';
import { useEditor } from '../editor/useEditor';
import type { GenerateSession } from '../generation/useGenerate';
import { Waiting } from '../generation/Waiting';
import { HelpPrompt } from '../help/HelpPrompt';
import { useSaveWarning } from '../shared-tablet/useSaveWarning';
import { FinishedSheet } from './FinishedSheet';
import { Sheet } from './Sheet';
import { useExport } from './useExport';
import { Versions } from './Versions';

interface ResultScreenProps {
  tool: ToolDef;
  inputs: Inputs;
  session: GenerateSession;
  onRegenerate: () => Promise<Generation | undefined>;
}

export function ResultScreen({ tool, inputs, session, onRegenerate }: ResultScreenProps) {
  const { result, progress, failure, unchanged } = session;
  const { generations } = useStore();
  const { isPhone } = useLayout();
  const online = useOnline();
  const pdf = useExport(progress ? undefined : result);
  const save = useMutation({ mutationFn: generations.save, onSuccess: session.update });
  const warning = useSaveWarning(tool.mode);
  const editor = useEditor(result, session.update);
  const [asking, setAsking] = useState(false);
  const [ownTitle, setOwnTitle] = useState<string>();
  const isSaved = result?.status === 'saved';
  const [editedIds, setEditedIds] = useState<string[]>([]);
  if (editor.canUndo && result && !editedIds.includes(result.id)) setEditedIds([...editedIds, result.id]);
  const isUnsaved = session.versions.some(
    ({ id, status }) => status === 'done' && (id === result?.id || editedIds.includes(id)),
  );
  const back = editor.doc ? editor.finish : isUnsaved ? () => setAsking(true) : session.close;
  useBackHandler(true, back);
  useAskBeforeClosing(isUnsaved);
  useAnnouncement(isSaved ? 'Saved' : result ? 'The result is ready' : '');

  async function regenerate() {
    const made = await onRegenerate();
    // Failing to carry the title over leaves the new result with its own, which is no loss worth a message.
    if (made && ownTitle) await generations.rename(made.id, ownTitle).then(session.update, () => undefined);
  }

  function onRenamed(renamed: Generation) {
    setOwnTitle(renamed.title);
    session.update(renamed);
  }

  function notice() {
    if (editor.needsHelp) return <HelpPrompt onSchoolwork={editor.sayItIsSchoolwork} />;
    if (save.isError) return <Notice message={failureMessage({ kind: 'storage' })} />;
    if (failure) return <Notice message={`${failureMessage(failure, tool.mode)} The earlier result is still here.`} />;
    if (unchanged)
      return (
        <Notice kind="info" message="There is no other version of this. Use Edit, or go back and change something." />
      );
    return undefined;
  }

  const childName = childNameOf(tool, inputs);
  const regenerateButton = (
    <Button
      label={failure ? 'Retry' : 'Regenerate'}
      icon={RefreshCw}
      disabled={!online || !!progress || unchanged}
      onPress={regenerate}
    />
  );
  return (
    <Screen
      side={tool.mode}
      title={tool.name}
      onBack={back}
      notice={pdf.notice ?? notice()}
      footer={
        editor.doc ? (
          <EditorBar editor={editor} />
        ) : progress || !result ? (
          <>
            {progress && <Waiting progress={progress} onCancel={session.cancel} onKeepDraft={session.keepDraft} />}
            {pdf.button}
          </>
        ) : (
          <>
            {!isPhone && regenerateButton}
            <Button
              label={isSaved ? 'Saved' : 'Save'}
              icon={isPhone ? undefined : isSaved ? Check : Bookmark}
              disabled={isSaved || save.isPending}
              onPress={() => warning.guard(() => save.mutate(result.id))}
            />
            {pdf.button}
          </>
        )
      }
    >
      {!online && <Notice message={failureMessage({ kind: 'offline' })} />}
      {!editor.doc && <Versions session={session} />}
      {result ? (
        <FinishedSheet generation={result} editor={editor} busy={!!progress} onRenamed={onRenamed} />
      ) : (
        <Sheet
          doc={restoreName({ title: 'On its way', notes: [], sections: progress?.sections ?? [] }, childName)}
          caption={tool.name}
          childName={childName}
        />
      )}
      {result && isPhone && !editor.doc && regenerateButton}
      {warning.dialog}
      {asking && (
        <Dialog
          title="Discard?"
          message={`${isSaved ? 'Another version that you edited' : 'This result'} is not saved. Your form stays as it is.`}
          cancelLabel="Keep it"
          onCancel={() => setAsking(false)}
          confirm={{ label: 'Discard', onPress: session.close }}
        />
      )}
    </Screen>
  );
}
