import type { Item, Section } from '../shapes/doc';
import { itemProblem } from './operations';
import { shorter, simpler } from './reword';
import { withNextSpare, type SpareKind } from './spares';

export interface Refinement {
  kind: SpareKind | 'shorter' | 'simpler';
  item: Item;
}

/** What one tap could make of an item. Each one changes it, so there is never a button that does nothing. */
export function refinementsOf(item: Item, section: Section): Refinement[] {
  const worded = (text: string | undefined) => (text === undefined ? undefined : { ...item, text });
  const all = [
    { kind: 'idea', item: withNextSpare(item, section, 'idea') },
    { kind: 'moment', item: withNextSpare(item, section, 'moment') },
    { kind: 'shorter', item: worded(shorter(item.text)) },
    { kind: 'simpler', item: worded(simpler(item.text)) },
  ];
  return all.filter((each): each is Refinement => !!each.item && !itemProblem(each.item, section));
}
