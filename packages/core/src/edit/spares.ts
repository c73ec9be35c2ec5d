// Spares came with the result and have passed the same checks, so using one needs no request.
import type { Doc, Item, ItemContent, Section } from '../shapes/doc';
import { asEdited } from './follow';
import { itemsOf } from './operations';

/** A `moment` is for other words of the lesson. An `idea` is for the same ones. */
export type SpareKind = 'idea' | 'moment';

const kindOf = (spare: ItemContent, item: Item): SpareKind =>
  spare.quote && item.quote && spare.quote !== item.quote ? 'moment' : 'idea';

const usableSpares = (item: Item, beside: readonly Item[], kind: SpareKind): ItemContent[] =>
  (item.spares ?? []).filter(
    (spare) => kindOf(spare, item) === kind && beside.every(({ text }) => text !== spare.text),
  );

/** The replaced words go to the back of the spares, so that going on brings them round again. */
function swapped({ id, spares = [], ...shown }: Item, spare: ItemContent): Item {
  return { id, ...spare, spares: [...spares.filter((each) => each !== spare), ...(shown.text ? [shown] : [])] };
}

/** The item with its next spare of this kind in its place, or undefined when it has none that is not on show. */
export function withNextSpare(item: Item, { items }: Section, kind: SpareKind): Item | undefined {
  const [spare] = usableSpares(item, items, kind);
  return spare && swapped(item, spare);
}

function turned(section: Section, turn: number): Section {
  const items = [...section.items];
  for (const [at, item] of section.items.entries()) {
    const spare = [...usableSpares(item, items, 'idea'), ...usableSpares(item, items, 'moment')][turn];
    if (spare) items[at] = swapped(item, spare);
  }
  return { ...section, items };
}

/** Equal for two Docs that read the same. */
export const wordingOf = (doc: Doc): string =>
  JSON.stringify(itemsOf(doc).map(({ label, text, cells, quote }) => [label, text, cells, quote]));

/** The Doc itself or, if that has been seen, a version with spares in its items' places. Undefined when all have. */
export function unseenVersion(doc: Doc, seen: readonly string[], follow = asEdited): Doc | undefined {
  const turns = Math.max(0, ...itemsOf(doc).map(({ spares = [] }) => spares.length));
  const versions = Array.from({ length: turns }, (_, turn) =>
    follow(doc, {
      ...doc,
      sections: doc.sections.map((section) => turned(section, turn)),
    }),
  );
  return [doc, ...versions].find((version) => !seen.includes(wordingOf(version)));
}
