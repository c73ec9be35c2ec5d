// What a tool's `followEdit` is made of. Each computed part is worked out twice, as it was before the edit and as it
// is now. Where the two agree, whatever is shown stays, so the user's own wording outlives every other change.
import type { Doc, Item, ItemContent } from '../shapes/doc';
import { splitSentences } from '../text/sentences';
import { oneLine } from '../text/words';
import type { Inputs, ToolDef } from '../tools/tool';
import { isBlank } from './operations';

/** Gives `after` with its computed parts redone. */
export type Follow = (before: Doc, after: Doc) => Doc;

export const asEdited: Follow = (_before, after) => after;

/** A result whose tool has gone can still be edited. */
export const followerOf =
  (tool: ToolDef | undefined, inputs: Inputs): Follow =>
  (before, after) =>
    tool?.followEdit?.(before, after, inputs) ?? after;

export const writtenUnder = ({ sections }: Doc, heading: string): Item[] =>
  sections.find((section) => section.heading === heading)?.items.filter((item) => !isBlank(item)) ?? [];

/** Changes the items under each of the headings that the Doc still has. */
export const changedUnder = (doc: Doc, changes: [heading: string, change: (items: Item[]) => Item[]][]): Doc => ({
  ...doc,
  sections: doc.sections.map((section) => {
    const change = changes.find(([heading]) => heading === section.heading)?.[1];
    return change ? { ...section, items: change(section.items) } : section;
  }),
});

/** Swaps only the sentences that have changed. If the user reworded those, they are out of date, and all of it goes. */
export function followed(shown: string, was: string, now: string): string {
  if (was === now) return shown;
  if (was === shown) return now;
  const onlyIn = (text: string, other: string) =>
    splitSentences(text)
      .filter((sentence) => !splitSentences(other).includes(sentence))
      .join(' ');
  const stale = onlyIn(was, now);
  return stale && shown.includes(stale) ? oneLine(shown.replace(stale, () => onlyIn(now, was))) : now;
}

/** Computed lines that come and go. Each has its own place in the list, which is empty while it does not apply. */
export type Lines = readonly (ItemContent | undefined)[];

/** The item for each place in `now`. A line that the user removed stays out. `name` must be unique in the Doc. */
export function followedLines(name: string, shown: readonly Item[], was: Lines, now: Lines): (Item | undefined)[] {
  const reworded = shown.filter((item) => !was.some((line) => line?.text === item.text));
  return now.map((line, place) => {
    const old = was[place];
    if (!old) return line && { id: unusedId(`${name}-${place}`, shown), ...line };
    const item = shown.find(({ text }) => text === old.text) ?? reworded.shift();
    if (!item || !line) return undefined;
    const picture = old.picture !== line.picture && { picture: line.picture };
    return { ...item, ...picture, text: followed(item.text, old.text, line.text) };
  });
}

const unusedId = (id: string, items: readonly Item[]): string =>
  items.some((item) => item.id === id) ? unusedId(`${id}+`, items) : id;
