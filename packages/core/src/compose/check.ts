import { isAffirming } from '../safety/affirming';
import { asksForDetailsOnline } from '../safety/private-details';
import { NAME_PLACEHOLDER } from '../safety/names';
import { isEasyToRead } from '../safety/reading';
import { CARD_LIMIT, CHECKS, type Check, type ItemContent, type Shape } from '../shapes/doc';
import { characterCount, fold, overlap, withoutFullStop } from '../text/words';
import type { Mode } from '../tools/tool';
import { hasFiller, isWhole } from './wording';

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
function ourWords(text: string, source: string): string {
  let folded: string | undefined;
  const isTheirs = (words: string) =>
    (folded ??= fold(source)).includes(fold(withoutFullStop(words)).replace(/^…|…$/g, ''));
  return text.replace(/“([^”]+)”/g, (quoted, words: string) => (isTheirs(words) ? '“this”' : quoted));
}

export const checksFor = (mode: Mode): Check[] => CHECKS.filter((check) => check !== 'reading' || mode === 'student');

/** The shared checks that an item fails. */
export function faultsOf(item: ItemContent, { mode, shape, source }: Omit<CheckContext, 'earlier'>): Check[] {
  const texts = [item.text, ...(item.cells ?? [])];
  const wording = texts.map((text) => ourWords(text, source));
  const passes: Record<Check, () => boolean> = {
    affirming: () => wording.every(isAffirming) && !texts.some(asksForDetailsOnline),
    whole: () =>
      item.text !== '' &&
      (shape !== 'cards' || characterCount(item.text) <= CARD_LIMIT) &&
      ![...texts, item.label ?? ''].some((text) => hasUnfilledSlot(text, source)) &&
      wording.every(isWhole),
    specific: () => !wording.some(hasFiller),
    quotes: () => item.quote === undefined || source.includes(item.quote),
    reading: () => wording.every(isEasyToRead),
  };
  return checksFor(mode).filter((check) => !passes[check]());
}

export const repeats = (item: ItemContent, others: readonly ItemContent[]): boolean =>
  others.some((other) => isRepeat(item, other));

/** The checks that every item of every tool passes before anyone sees it. */
export const passesChecks = (item: ItemContent, context: CheckContext): boolean =>
  !repeats(item, context.earlier) && faultsOf(item, context).length === 0;
