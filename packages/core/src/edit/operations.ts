// Every change that the editor can make. Each takes a Doc and gives a new one.
import { CARD_LIMIT, type Doc, type Item, type ItemContent, type Section } from '../shapes/doc';
import { characterCount } from '../text/words';

export const MOST_CARDS = 10;

export const itemsOf = ({ sections }: Doc): Item[] => sections.flatMap(({ items }) => items);

export const isBlank = ({ text }: Item): boolean => text === '';

const OWN = 'own-';

// Never one that a removed item had, since a tick may still point at that.
export const newItemId = (): string => `${OWN}${Date.now()}`;

/** Added by the user. */
export const isOwn = ({ id }: Item): boolean => id.startsWith(OWN);

/** A count in the labels stays with the place. One in a row's head stays with the row, since other sections cite it. */
function renumbered(before: Item[], after: Item[]): Item[] {
  const written = before.filter((item) => !isBlank(item));
  const isCounted = written.length > 0 && written.every(({ label = '' }) => /^\d+$/.test(label));
  return isCounted ? after.map((item, index) => ({ ...item, label: String(index + 1) })) : after;
}

function inSectionOf(doc: Doc, id: string, change: (items: Item[], at: number) => Item[]): Doc {
  const sections = doc.sections.map((section) => {
    const at = section.items.findIndex((item) => item.id === id);
    return at < 0 ? section : { ...section, items: change(section.items, at) };
  });
  return { ...doc, sections };
}

export const replaceItem = (doc: Doc, item: Item): Doc =>
  inSectionOf(doc, item.id, (items, at) => items.map((each, index) => (index === at ? item : each)));

/** A part given as undefined, or an empty label or quote, is taken off the item. */
export function changeItem(doc: Doc, id: string, change: Partial<ItemContent>): Doc {
  const item = itemsOf(doc).find((each) => each.id === id);
  if (!item) return doc;
  const parts = Object.entries({ ...item, ...change });
  const kept = parts.filter(([key, value]) => key === 'text' || (value !== undefined && value !== ''));
  return replaceItem(doc, Object.fromEntries(kept) as unknown as Item);
}

export const removeItem = (doc: Doc, id: string): Doc =>
  inSectionOf(doc, id, (items) =>
    renumbered(
      items,
      items.filter((item) => item.id !== id),
    ),
  );

export const moveItem = (doc: Doc, id: string, by: -1 | 1): Doc =>
  inSectionOf(doc, id, (items, at) => {
    const [moved, other] = [items[at]!, items[at + by]];
    if (!other) return items;
    return renumbered(
      items,
      items.map((item) => (item === moved ? other : item === other ? moved : item)),
    );
  });

export const changeHead = (
  doc: Doc,
  sectionIndex: number,
  change: Partial<Pick<Section, 'heading' | 'columns'>>,
): Doc => ({
  ...doc,
  sections: doc.sections.map((section, index) => (index === sectionIndex ? { ...section, ...change } : section)),
});

export const hasRoom = ({ shape, items }: Section): boolean => shape !== 'cards' || items.length < MOST_CARDS;

/** Adds a blank item at the end of a section. `id` must be new to the Doc. */
export function addItem(doc: Doc, sectionIndex: number, id: string): Doc {
  const sections = doc.sections.map((section, index) => {
    if (index !== sectionIndex || !hasRoom(section)) return section;
    const { items, columns } = section;
    const blank = { id, text: '', ...(columns && { cells: columns.slice(1).map(() => '') }) };
    return { ...section, items: renumbered(items, [...items, blank]) };
  });
  return { ...doc, sections };
}

/** Why an item cannot be stored as it is, or nothing. */
export function itemProblem({ text, cells = [] }: Item, { shape }: Section): string | undefined {
  if (text === '' && cells.some(Boolean)) return 'Fill in the first box, or remove the row.';
  const length = characterCount(text);
  return shape === 'cards' && length > CARD_LIMIT
    ? `This has ${length} characters. A card holds ${CARD_LIMIT}.`
    : undefined;
}

export function docProblem(doc: Doc): string | undefined {
  if (itemsOf(doc).every(isBlank)) return 'Keep at least one part.';
  return doc.sections.flatMap((section) => section.items.map((item) => itemProblem(item, section))).find(Boolean);
}

/** The Doc to store: without blank items, or the sections that they leave empty. */
export function settled(doc: Doc): Doc {
  const { sections, ...head } = itemsOf(doc)
    .filter(isBlank)
    .reduce((rest, { id }) => removeItem(rest, id), doc);
  return { ...head, sections: sections.filter(({ items }) => items.length > 0) };
}
