import { followerOf } from '@inclusive/core/edit/follow';
import { record, startHistory, undo, type History } from '@inclusive/core/edit/history';
import { docProblem, settled } from '@inclusive/core/edit/operations';
import { showsSignsOfHarm } from '@inclusive/core/safety/harm-rules';
import { docText, type Doc } from '@inclusive/core/shapes/doc';
import { readDoc } from '@inclusive/core/shapes/read';
import { writeDoc } from '@inclusive/core/shapes/write';
import { findTool } from '@inclusive/core/tools';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import type { Generation } from '../../data/generation';
import { useStore } from '../../data/hooks';

const PAUSE_MS = 400;

function changedLines(doc: Doc, original: string): string {
  const unchanged = new Set(docText(readDoc(original)).split('\n'));
  return docText(doc)
    .split('\n')
    .filter((line) => !unchanged.has(line))
    .join('\n');
}

/** Edits a result's stored Doc, in which a child's name is a placeholder. Each change is stored after a pause. */
export function useEditor(generation: Generation | undefined, onStored?: (stored: Generation) => void) {
  const { generations } = useStore();
  const [history, setHistory] = useState<History>();
  const [original, setOriginal] = useState('');
  const [isSchoolwork, setIsSchoolwork] = useState(false);
  // Goes up when the words change by anything but typing, so that the boxes are filled afresh.
  const [revision, setRevision] = useState(0);
  const store = useMutation({
    mutationFn: ({ id, markdown }: { id: string; markdown: string }) => generations.replaceMarkdown(id, markdown),
    onSuccess: onStored,
  });
  const doc = history?.doc;
  const problem = doc && docProblem(doc);
  const edited = useMemo(() => (doc && !problem ? writeDoc(settled(doc)) : undefined), [doc, problem]);
  const needsHelp =
    generation?.mode === 'student' && !!doc && !isSchoolwork && showsSignsOfHarm(changedLines(doc, original));
  // The start of those words may have been stored already, so the original goes back in its place.
  const markdown = needsHelp ? original : edited;
  const unstored = generation && markdown && markdown !== generation.outputMarkdown && { id: generation.id, markdown };

  const flush = useEffectEvent(() => void (unstored && store.mutate(unstored)));
  useEffect(() => {
    const timer = setTimeout(() => flush(), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [markdown]);
  useEffect(() => () => flush(), []);

  return {
    /** Undefined unless editing. */
    doc: generation && doc,
    revision,
    problem,
    failed: store.isError,
    canUndo: !!history?.earlier.length,
    /** A pupil's new words suggest harm. They are not stored, and editing goes on until they are gone or explained. */
    needsHelp,
    sayItIsSchoolwork: () => setIsSchoolwork(true),
    start() {
      if (!generation) return;
      setOriginal(generation.outputMarkdown);
      setIsSchoolwork(false);
      const follow = followerOf(findTool(generation.toolId), generation.inputs);
      setHistory(startHistory(readDoc(generation.outputMarkdown), follow));
    },
    change(edit: (doc: Doc) => Doc, typingIn?: string) {
      setHistory((current) => current && record(current, edit, typingIn));
      if (!typingIn) setRevision((count) => count + 1);
    },
    undo() {
      setHistory((current) => current && undo(current));
      setRevision((count) => count + 1);
    },
    finish() {
      if (problem || needsHelp) return;
      const close = () => setHistory(undefined);
      // Callbacks given to `mutate` are dropped if the pause starts another save. A failure shows through `failed`.
      if (unstored) store.mutateAsync(unstored).then(close, () => undefined);
      else close();
    },
  };
}

export type Editor = ReturnType<typeof useEditor>;
