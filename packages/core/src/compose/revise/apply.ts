// A section with the model's edits made. One that fails a check is passed over, so the draft's item stays.
import type { Item, ItemContent, Section } from '../../shapes/doc';
import type { Edit } from './request';

export interface Limits {
  /** The model's words as a checked item beside these others, or undefined. */
  checked(words: string, others: readonly Item[], old?: Item): ItemContent | undefined;
  /** How many items the section may end with. */
  least: number;
  most: number;
}

export type ItemEdit = Pick<Edit, 'action' | 'text'> & { id: string };

const CHANGES_THE_COUNT: ReadonlySet<Edit['action']> = new Set(['drop', 'add before', 'add after']);

const spliced = (items: readonly Item[], at: number, removed: number, ...added: Item[]) => [
  ...items.slice(0, at),
  ...added,
  ...items.slice(at + removed),
];

function edited(items: Item[], { id, action, text }: ItemEdit, openIds: ReadonlySet<string>, limits: Limits): Item[] {
  const at = items.findIndex((item) => item.id === id);
  const [before, item] = [items[at - 1], items[at]];
  if (!item) return items;
  const others = spliced(items, at, 1);
  switch (action) {
    case 'rewrite': {
      const content = limits.checked(text, others, item);
      const { id: _id, spares = [], ...old } = item;
      // The draft's words are the first spare, so one tap brings them back.
      return content ? spliced(items, at, 1, { id, ...content, spares: [old, ...spares] }) : items;
    }
    case 'drop':
      // A label is a promise of the tool's: a lens, a principle, a way without speaking.
      return !item.label || others.some(({ label }) => label === item.label) ? others : items;
    case 'move up':
      return before && openIds.has(before.id) && !item.label && !before.label
        ? spliced(items, at - 1, 2, item, before)
        : items;
    default: {
      const content = limits.checked(text, items);
      const newId = `${id}+${items.filter((each) => each.id.startsWith(`${id}+`)).length + 1}`;
      return content ? spliced(items, action === 'add after' ? at + 1 : at, 0, { id: newId, ...content }) : items;
    }
  }
}

/** If the count would come out wrong, nothing is added or dropped. */
export function withEdits(
  section: Section,
  edits: readonly ItemEdit[],
  openIds: ReadonlySet<string>,
  limits: Limits,
): Item[] {
  // Only code can give an item its label, or a move its moment.
  const takesMore = section.shape !== 'moves' && section.items.some(({ label }) => !label);
  const possible = edits.filter(({ action }) => takesMore || !action.startsWith('add'));
  // Drops come last, so that a line can be added beside one that goes.
  const inOrder = [
    ...possible.filter(({ action }) => action !== 'drop'),
    ...possible.filter(({ action }) => action === 'drop'),
  ];
  const after = (chosen: ItemEdit[]) =>
    chosen.reduce((items, edit) => edited(items, edit, openIds, limits), section.items);
  const items = after(inOrder);
  const fits = items.length >= limits.least && items.length <= limits.most;
  return fits ? items : after(inOrder.filter(({ action }) => !CHANGES_THE_COUNT.has(action)));
}
