import type { Doc } from '../shapes/doc';

export interface History {
  doc: Doc;
  earlier: Doc[];
  /** The box being typed in. A run of typing in one box is undone as one step. */
  typingIn?: string;
}

export const startHistory = (doc: Doc): History => ({ doc, earlier: [] });

/** The server's checks have not seen an edit, so the Doc stops claiming them. */
export function record({ doc, earlier, typingIn: before }: History, edited: Doc, typingIn?: string): History {
  const { checked: _checked, ...next } = edited;
  return { doc: next, earlier: typingIn && typingIn === before ? earlier : [...earlier, doc], typingIn };
}

export function undo(history: History): History {
  const doc = history.earlier[history.earlier.length - 1];
  return doc ? { doc, earlier: history.earlier.slice(0, -1) } : history;
}
