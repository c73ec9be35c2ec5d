import { type ToolDef } from '@inclusive/core/tools/tool';
import { useEffect } from 'react';
import { useStore } from '../../data/hooks';
import type { ToolForm } from './useToolForm';

const PAUSE_MS = 400;
// A draft is a safety net: the form works without one, and the PIN refuses any change to it.
const ignore = () => undefined;

/** Keeps a teacher's form, until they leave it or it has been made into a result. */
export function useDraft(tool: ToolDef, { inputs, fileName, isPart, hasUnusedWords }: ToolForm): void {
  const { drafts } = useStore();
  const isTeacher = tool.mode === 'teacher';
  useEffect(() => {
    if (!isTeacher) return undefined;
    if (!hasUnusedWords) return void drafts.clear(tool.id).catch(ignore);
    const draft = { inputs, fileName, isPart };
    const timer = setTimeout(() => drafts.put(tool, draft).catch(ignore), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [drafts, tool, isTeacher, hasUnusedWords, inputs, fileName, isPart]);
  useEffect(() => (isTeacher ? () => void drafts.clear(tool.id).catch(ignore) : undefined), [drafts, tool, isTeacher]);
}
