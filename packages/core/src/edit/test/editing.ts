import { expect } from 'vitest';
import { docText, type Doc, type ItemContent } from '../../shapes/doc';
import { readDoc } from '../../shapes/read';
import { writeDoc } from '../../shapes/write';
import { run } from '../../task/test/run';
import type { Inputs, ToolDef } from '../../tools/tool';
import { followerOf, writtenUnder } from '../follow';
import { record, startHistory } from '../history';
import { addItem, changeItem, itemsOf, moveItem, removeItem, settled } from '../operations';

/** A tool's result, edited as the app edits it. What it shows has been stored and read back. */
export async function editing(tool: ToolDef, inputs: Inputs = tool.example) {
  let history = startHistory((await run(tool, inputs)).doc, followerOf(tool, inputs));
  const change = (edit: (doc: Doc) => Doc, typingIn?: string) => void (history = record(history, edit, typingIn));
  function stored(): Doc {
    const doc = readDoc(writeDoc(settled(history.doc)));
    const ids = itemsOf(doc).map(({ id }) => id);
    expect([...new Set(ids)]).toEqual(ids);
    return doc;
  }
  const items = (heading: string) => writtenUnder(stored(), heading);
  const idAt = (heading: string, at: number) => items(heading)[at]!.id;

  /** Clears the box, then types a letter at a time. */
  function typeIn(id: string, box: keyof ItemContent, words: string) {
    for (let length = 0; length <= words.length; length++) {
      change((doc) => changeItem(doc, id, { [box]: words.slice(0, length).trim() }), `${id} ${box}`);
    }
  }
  return {
    change,
    stored,
    items,
    all: () => docText(stored()),
    texts: (heading: string) => items(heading).map(({ text }) => text),
    remove: (heading: string, at: number) => change((doc) => removeItem(doc, idAt(heading, at))),
    move: (heading: string, at: number, by: -1 | 1) => change((doc) => moveItem(doc, idAt(heading, at), by)),
    set: (heading: string, at: number, parts: Partial<ItemContent>) =>
      change((doc) => changeItem(doc, idAt(heading, at), parts)),
    type: (heading: string, at: number, words: string) => typeIn(idAt(heading, at), 'text', words),
    add(heading: string, text: string, label?: string) {
      const id = `own-${history.earlier.length}`;
      const index = history.doc.sections.findIndex((section) => section.heading === heading);
      change((doc) => addItem(doc, index, id));
      typeIn(id, 'text', text);
      if (label) typeIn(id, 'label', label);
    },
  };
}
