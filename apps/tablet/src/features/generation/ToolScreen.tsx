import { showsSignsOfHarm } from '@inclusive/core/safety/harm-rules';
import type { ToolDef } from '@inclusive/core/tools/tool';
import { typedText } from '@inclusive/core/tools/typed-text';
import { useState } from 'react';
import { useLock } from '../../data/hooks';
import { FormScreen } from '../form/FormScreen';
import { useDraft } from '../form/useDraft';
import { useToolForm } from '../form/useToolForm';
import { HelpCardScreen } from '../help/HelpCardScreen';
import { PinScreen } from '../lock/TeacherGate';
import { ResultScreen } from '../results/ResultScreen';
import { useGenerate } from './useGenerate';
import { useOpening, type Opening } from './useOpening';

export function ToolScreen({ tool }: { tool: ToolDef }) {
  const opening = useOpening(tool);
  const { locked } = useLock();
  return opening ? <OpenTool tool={tool} opening={opening} /> : locked && <PinScreen />;
}

/** A tool's form, result and help card. They share one route, so the inputs outlive all three, and the PIN too. */
function OpenTool({ tool, opening }: { tool: ToolDef; opening: Opening }) {
  const form = useToolForm(tool, opening.form);
  const session = useGenerate(tool, opening.unsaved);
  const { inputs, fileName, isPart } = form;
  useDraft(tool, form.hasUnusedWords ? { inputs, fileName, isPart } : undefined);
  const { locked } = useLock();
  const [deviceAlarm, setDeviceAlarm] = useState<'option' | 'words'>();
  // The answer covers only the words it was given for.
  const [schoolworkText, setSchoolworkText] = useState<string>();
  const isPupil = tool.mode === 'student';
  const text = typedText(tool, form.inputs);

  const isSchoolwork = text === schoolworkText;
  const submission = (schoolwork: boolean) => ({ ...form.submission(), ...(schoolwork && { schoolwork }) });

  async function generate(schoolwork = isSchoolwork) {
    if (form.problems.length > 0) return undefined;
    if (isPupil && !schoolwork && showsSignsOfHarm(text)) return void setDeviceAlarm('words');
    const made = await session.start(submission(schoolwork));
    if (made) form.markUsed();
    return made;
  }

  function closeHelp() {
    setDeviceAlarm(undefined);
    session.dismissFailure();
  }

  function carryOn() {
    closeHelp();
    setSchoolworkText(text);
    void generate(true);
  }

  if (!isPupil && locked) return <PinScreen />;

  const { failure, result, progress } = session;
  const cause = deviceAlarm ?? (failure?.kind === 'help' || failure?.kind === 'refused' ? failure.kind : undefined);
  if (isPupil && cause) {
    const mayBeSchoolwork = (cause === 'words' || cause === 'help') && text !== '' && !isSchoolwork;
    return <HelpCardScreen cause={cause} onBack={closeHelp} onSchoolwork={mayBeSchoolwork ? carryOn : undefined} />;
  }

  if (result || progress?.sections.length) {
    return <ResultScreen tool={tool} inputs={form.inputs} session={session} onRegenerate={() => generate()} />;
  }
  return (
    <FormScreen
      tool={tool}
      form={form}
      session={session}
      onGenerate={() => void generate()}
      prepare={() => session.prepare(submission(isSchoolwork))}
      onNeedsHelp={() => setDeviceAlarm('option')}
    />
  );
}
