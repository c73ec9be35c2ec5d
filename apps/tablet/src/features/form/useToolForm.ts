import { checkInputs, initialInputs } from '@inclusive/core/tools/inputs';
import { isDeviceOnly, type FieldValue, type Inputs, type ToolDef } from '@inclusive/core/tools/tool';
import { typedText } from '@inclusive/core/tools/typed-text';
import { useMemo, useState } from 'react';
import type { Submission } from '../generation/useGenerate';
import { activitiesOf, chosenActivity, type ActivityChoice } from './activities';

/** Words that came from a chip or the example took no typing, so losing them needs no question. */
function ownWords(tool: ToolDef, inputs: Inputs): string {
  const offered = new Set([
    ...typedText(tool, tool.example).split('\n'),
    ...tool.fields.flatMap((field) => ('chips' in field ? (field.chips ?? []).map(({ value }) => value) : [])),
  ]);
  const lines = typedText(tool, inputs).split('\n');
  return lines.filter((line) => line.trim() && !offered.has(line)).join('\n');
}

export function useToolForm(tool: ToolDef) {
  const [inputs, setInputs] = useState(() => initialInputs(tool.fields));
  const [fileName, setFileName] = useState<string>();
  const [activityChoice, chooseActivity] = useState<ActivityChoice>();
  const [usedWords, setUsedWords] = useState('');
  const checked = useMemo(() => checkInputs(tool.fields, inputs), [tool, inputs]);
  const words = useMemo(() => ownWords(tool, inputs), [tool, inputs]);
  const lessonKey = tool.fields.find((field) => 'lesson' in field)?.key;

  return {
    inputs,
    problems: checked.ok ? [] : checked.problems,
    fileName,
    activityChoice,
    chooseActivity,
    hasOwnWords: words !== '',
    /** Typed, and not yet made into a result. */
    hasUnusedWords: words !== '' && words !== usedWords,
    markUsed: () => setUsedWords(words),

    set(key: string, value: FieldValue) {
      setInputs((current) => ({ ...current, [key]: value }));
      if (key === lessonKey && value === '') setFileName(undefined);
    },

    setFromFile(key: string, text: string, name: string) {
      setInputs((current) => ({ ...current, [key]: text }));
      setFileName(name);
    },

    fillExample() {
      const kept = tool.fields.filter(isDeviceOnly).map(({ key }) => [key, inputs[key]]);
      setInputs({ ...initialInputs(tool.fields), ...tool.example, ...Object.fromEntries(kept) });
      setFileName(undefined);
    },

    submission(): Submission | undefined {
      if (!checked.ok) return undefined;
      const activities = activitiesOf(tool, checked.inputs);
      return {
        inputs: checked.inputs,
        activity: activities && chosenActivity(activities, activityChoice),
        lessonSource: lessonKey ? (fileName ? 'file' : 'typed') : null,
        fileName,
      };
    },
  };
}

export type ToolForm = ReturnType<typeof useToolForm>;
