import type { ToolDef } from '@inclusive/core/tools/tool';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { restsOnPart, type Generation } from '../../data/generation';
import { useLock, useStore } from '../../data/hooks';
import type { Store } from '../../data/store';
import { lessonOf } from '../../data/desk';
import { lessonFieldOf, unnamed } from '../form/lesson';
import type { FormStart } from '../form/useToolForm';

export interface Opening {
  form?: FormStart;
  unsaved?: Generation;
}

const formOf = (source: Generation) => ({ fileName: source.fileName, isPart: restsOnPart(source), isUsed: true });

async function findOpening({ generations, drafts }: Store, tool: ToolDef, from?: string): Promise<Opening> {
  const source = from ? await generations.get(from) : undefined;
  const field = lessonFieldOf(tool);
  if (source && field) return { form: { ...formOf(source), inputs: { [field.key]: unnamed(lessonOf(source)) } } };
  const unsaved = await generations.latestUnsaved(tool.id);
  if (unsaved) return { unsaved, form: { ...formOf(unsaved), inputs: unsaved.inputs, activity: unsaved.activity } };
  return { form: await drafts.get(tool.id) };
}

/** What a tool opens with: a lesson handed on from a result, or what a teacher left in it. Undefined until known. */
export function useOpening(tool: ToolDef): Opening | undefined {
  const store = useStore();
  const { locked } = useLock();
  const { from } = useLocalSearchParams<{ from?: string }>();
  const [opening, setOpening] = useState<Opening | undefined>(tool.mode === 'student' ? {} : undefined);
  useEffect(() => {
    if (opening || locked) return;
    // A blank form is still of use when what was left cannot be read.
    void findOpening(store, tool, from)
      .catch(() => ({}))
      .then((found) => {
        setOpening(found);
        // A reload then brings back the work, and not the lesson that it began with.
        if (from) router.setParams({ from: undefined });
      });
  }, [opening, locked, store, tool, from]);
  return opening;
}
