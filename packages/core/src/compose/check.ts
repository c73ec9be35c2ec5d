import { isAffirming } from '../safety/affirming';
import { NAME_PLACEHOLDER } from '../safety/names';
import { isEasyToRead } from '../safety/reading';
import { CARD_LIMIT, type ItemContent, type Shape } from '../shapes/doc';
import { characterCount, fold, overlap } from '../text/words';
import type { Mode } from '../tools/tool';

export interface CheckContext {
  mode: Mode;
  shape: Shape;
  /** All that the user typed, on one line. */
  source: string;
  /** The items already accepted in this section. */
  earlier: readonly ItemContent[];
}

const REPEAT_OVERLAP = 0.85;

const isRepeat = (a: ItemContent, b: ItemContent) =>
  fold(a.text) === fold(b.text) || (a.label === b.label && overlap(a.text, b.text) >= REPEAT_OVERLAP);

const hasUnfilledSlot = (text: string, source: string) =>
  (text.match(/\{\w+\}/g) ?? []).some((slot) => slot !== NAME_PLACEHOLDER && !source.includes(slot));

/** Words in quotation marks that the user typed are theirs, so our checks on wording leave them alone. */
const ownWords = (text: string, source: string) =>
  text.replace(/“([^”]+)”/g, (quoted, words: string) => (fold(source).includes(fold(words)) ? '“this”' : quoted));

/** The checks that every item of every tool passes before anyone sees it. */
export function passesChecks(item: ItemContent, { mode, shape, source, earlier }: CheckContext): boolean {
  const texts = [item.text, ...(item.cells ?? [])];
  const wording = texts.map((text) => ownWords(text, source));
  return (
    item.text !== '' &&
    (item.quote === undefined || source.includes(item.quote)) &&
    (shape !== 'cards' || characterCount(item.text) <= CARD_LIMIT) &&
    !texts.some((text) => hasUnfilledSlot(text, source)) &&
    !earlier.some((other) => isRepeat(item, other)) &&
    wording.every(isAffirming) &&
    (mode === 'teacher' || wording.every(isEasyToRead))
  );
}
