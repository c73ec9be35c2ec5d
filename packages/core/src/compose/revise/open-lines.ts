// Which parts of a checked draft the model may change.
import type { Item, Shape } from '../../shapes/doc';
import type { Drafted } from '../compose';

/** Code wrote these, or they are parts that only hold together: a sum, a grid, a question and its answer. */
const COMPUTED: ReadonlySet<Shape> = new Set(['table', 'timeline', 'meter', 'board', 'reveal']);

/** Danger, bullying, evacuation, basic needs and the way to an adult, even where a tool did not mark them fixed. */
export const PROTECTED =
  /\b(?:adults?|grown-ups?|(?:un)?safe\w*|danger\w*|hurts?|harm\w*|bull(?:y|ied|ying|ies)|emergency|fire (?:drill|alarm)|evacuat\w+|lockdown|goggles|allerg\w+|toilet|medicine|a break|a drink)\b/i;

export interface OpenLine {
  /** What the model calls it. Lines are numbered through the whole draft. */
  number: string;
  sectionIndex: number;
  item: Item;
}

/** A fixed line rests on its neighbours, so its whole section stays as drafted. */
const isOpen = ({ section, fixedIds }: Drafted) => fixedIds.size === 0 && !COMPUTED.has(section.shape);

export const openLines = (drafted: readonly Drafted[]): OpenLine[] =>
  drafted
    .flatMap((each, sectionIndex) => (isOpen(each) ? each.section.items.map((item) => ({ sectionIndex, item })) : []))
    .filter(({ item }) => item.minutes === undefined && !PROTECTED.test(item.text))
    .map((line, index) => ({ ...line, number: String(index + 1) }));
