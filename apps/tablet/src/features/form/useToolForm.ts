import { cut } from '@inclusive/core/text/words';
import { checkInputs, initialInputs } from '@inclusive/core/tools/inputs';
import { isDeviceOnly, textLimit, type FieldValue, type Inputs, type ToolDef } from '@inclusive/core/tools/tool';
import { typedText } from '@inclusive/core/tools/typed-text';
import { useMemo, useState } from 'react';
import { useNameGuard } from '../../data/hooks';
import type { Submission } from '../generation/useGenerate';
import { activitiesOf, chosenActivity, type ActivityChoice } from './activities';
import { lessonFieldOf } from './lesson';

export interface LessonOrigin {
  fileName?: string;
  /** The form holds only part of the lesson. */
  isPart?: boolean;
  /** All of it, for choosing other parts. It is not kept when the form closes. */
  whole?: string;
}

export interface FormStart extends LessonOrigin {
  inputs: Inputs;
  activity?: number;
  /** These words are in a result already, so leaving them loses nothing. */
  isUsed?: boolean;
}

const ANCHOR = 40;
const LONGEST_KEYSTROKE = 40;

/** An edit leaves one end of a lesson as it was. Pasting another lesson over it leaves neither. */
const isEditOf = (before: string, after: string) =>
  after.startsWith(before.slice(0, ANCHOR)) || after.endsWith(before.slice(-ANCHOR));

/** Words that came from a chip or the example took no typing, so losing them needs no question. */
function ownWords(tool: ToolDef, inputs: Inputs): string {
  const offered = new Set([
    ...typedText(tool, tool.example).split('\n'),
    ...tool.fields.flatMap((field) => ('chips' in field ? (field.chips ?? []).map(({ value }) => value) : [])),
  ]);
  const lines = typedText(tool, inputs).split('\n');
  return lines.filter((line) => line.trim() && !offered.has(line)).join('\n');
}

export function useToolForm(tool: ToolDef, start?: FormStart) {
  const names = useNameGuard();
  const [inputs, setInputs] = useState<Inputs>(() => ({ ...initialInputs(tool.fields), ...start?.inputs }));
  const [{ fileName, isPart, whole }, setOrigin] = useState<LessonOrigin>(start ?? {});
  const [activityChoice, chooseActivity] = useState<ActivityChoice | undefined>(() =>
    start?.activity === undefined
      ? undefined
      : { titles: activitiesOf(tool, inputs, names)?.titles ?? [], index: start.activity },
  );
  const [usedWords, setUsedWords] = useState(() => (start?.isUsed ? ownWords(tool, inputs) : ''));
  const checked = useMemo(() => checkInputs(tool.fields, inputs), [tool, inputs]);
  const words = useMemo(() => ownWords(tool, inputs), [tool, inputs]);
  const lessonField = lessonFieldOf(tool);

  /** A lesson over the limit is cut to its start, and the form says so. */
  function setLesson(text: string, origin: LessonOrigin) {
    if (!lessonField) return;
    const kept = cut(text, textLimit(lessonField));
    setInputs((current) => ({ ...current, [lessonField.key]: kept }));
    setOrigin(kept === text ? origin : { ...origin, isPart: true, whole: text });
  }

  return {
    inputs,
    problems: checked.ok ? [] : checked.problems,
    fileName,
    isPart,
    whole,
    setLesson,
    activityChoice,
    chooseActivity,
    hasOwnWords: words !== '',
    /** Typed, and not yet made into a result. */
    hasUnusedWords: words !== '' && words !== usedWords,
    markUsed: () => setUsedWords(words),

    set(key: string, value: FieldValue) {
      const [before, after] = [String(inputs[key]), String(value)];
      const isEdit = isEditOf(before, after);
      // Typing past the limit is left as an error, since cutting would take words from the end unseen.
      const isTyping = isEdit && after.length - before.length < LONGEST_KEYSTROKE;
      if (key === lessonField?.key && !isTyping) setLesson(after, isEdit ? { fileName, isPart, whole } : {});
      else setInputs((current) => ({ ...current, [key]: value }));
    },

    fillExample() {
      const kept = tool.fields.filter(isDeviceOnly).map(({ key }) => [key, inputs[key]]);
      setInputs({ ...initialInputs(tool.fields), ...tool.example, ...Object.fromEntries(kept) });
      setOrigin({});
    },

    /** While there are `problems`, this is fit only to show. */
    submission(): Submission {
      const tidied = checked.ok ? checked.inputs : inputs;
      const activities = activitiesOf(tool, tidied, names);
      return {
        inputs: tidied,
        activity: activities && chosenActivity(activities, activityChoice),
        lessonSource: lessonField ? (fileName ? 'file' : 'typed') : null,
        fileName,
        isPart,
      };
    },
  };
}

export type ToolForm = ReturnType<typeof useToolForm>;
