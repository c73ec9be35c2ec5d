import type { Doc } from '../shapes/doc';
import { asEdited, type Follow } from './follow';

export interface History {
  doc: Doc;
  earlier: Doc[];
  follow: Follow;
  /** The box being typed in. A run of typing in one box is one edit, and is undone as one step. */
  typingIn?: string;
}

export const startHistory = (doc: Doc, follow = asEdited): History => ({ doc, earlier: [], follow });

/** The server's checks have not seen an edit, so the Doc stops claiming them. */
export function record(history: History, edit: (doc: Doc) => Doc, typingIn?: string): History {
  // Each keystroke starts again from before the typing, so that nothing is lost by following a half-typed line.
  const { doc, earlier, follow } = typingIn && typingIn === history.typingIn ? undo(history) : history;
  const { checked: _checked, ...next } = follow(doc, edit(doc));
  return { doc: next, earlier: [...earlier, doc], follow, typingIn };
}

export function undo(history: History): History {
  const { earlier, follow } = history;
  const doc = earlier[earlier.length - 1];
  return doc ? { doc, earlier: earlier.slice(0, -1), follow } : history;
}
