import { useEffect } from 'react';
import type { Draft, DraftOwner } from '../../data/desk';
import { useStore } from '../../data/hooks';

const PAUSE_MS = 400;
// A draft is a safety net: the form works without one, and the PIN refuses any change to it.
const ignore = () => undefined;

/** Keeps a teacher's typing until they leave the screen, or `draft` is undefined because nothing is at risk. */
export function useDraft(owner: DraftOwner, draft: Draft | undefined): void {
  const { drafts } = useStore();
  const isTeacher = owner.mode === 'teacher';
  // As text, so that the same words in a new object start no write.
  const written = isTeacher && draft && JSON.stringify(draft);
  useEffect(() => {
    if (!isTeacher) return undefined;
    if (!written) return void drafts.clear(owner.id).catch(ignore);
    const timer = setTimeout(() => drafts.put(owner, JSON.parse(written)).catch(ignore), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [drafts, owner, isTeacher, written]);
  useEffect(
    () => (isTeacher ? () => void drafts.clear(owner.id).catch(ignore) : undefined),
    [drafts, owner, isTeacher],
  );
}
