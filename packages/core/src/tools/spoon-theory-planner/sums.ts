// Every line that states a sum. The drafter writes them, and the app redoes them after an edit.
import type { Lines } from '../../edit/follow';
import { totalCost } from '../inputs';
import type { ListRow } from '../tool';
import { spoonsLeft } from './budget';

export const HEADINGS = { spoons: 'My spoons', day: 'My day', change: 'What could change', rest: 'Recharge' } as const;

export const MARKS = { never: 'This always stays.', stop: 'You do not have to do this.', must: 'Must do.' } as const;
export const QUIET_MINUTES = 'Take ten quiet minutes, or move in a way you like.';

const spoonCount = (count: number): string => `${count} ${count === 1 ? 'spoon' : 'spoons'}`;
export const costs = (cost: number): string => `Costs ${spoonCount(cost)}.`;
export const balance = (left: number): string => (left < 0 ? `Now ${-left} over.` : `${left} left.`);
export const balancePicture = (left: number): string => (left < 0 ? 'low-battery' : 'spoon');
export const aimFor = (cost: number, saves: number): string => `Aim for ${spoonCount(cost - saves)}, not ${cost}.`;
export const thatSaves = (saves: number): string => `That saves ${saves}.`;
export const afterActivity = (name: string): string => `After “${name}”`;

/** How the day adds up, then where the spoons run out. */
export function summary(day: readonly ListRow[], spoons: number): Lines {
  const needed = totalCost(day);
  const sums = `You have ${spoonCount(spoons)}. Your day needs ${needed}.`;
  if (needed < spoons) return [{ text: `${sums} It fits, with ${spoonCount(spoons - needed)} to spare.` }, undefined];
  if (needed === spoons) return [{ text: `${sums} It fits exactly, with none to spare.` }, undefined];
  const runsOutAt = day[spoonsLeft(day, spoons).findIndex((left) => left < 0)]!;
  return [
    { text: `${sums} That is ${spoonCount(needed - spoons)} over.` },
    { text: `Your spoons run out at “${runsOutAt.name}”. The day is too full, and that is not your fault.` },
  ];
}

export interface Totals {
  spoons: number;
  needed: number;
  /** The cost of must-do things and basic needs. */
  kept: number;
  /** What each suggested change saves. */
  savings: readonly number[];
}

/** What is said before the changes, what they come to, and the words for an adult when they are not enough. */
export function verdict({ spoons, needed, kept, savings }: Totals): Lines {
  if (needed <= spoons) {
    const text = 'Nothing has to change. Tell an adult if your spoons run out early.';
    return [{ text, picture: 'check-mark-button' }, undefined, undefined];
  }
  const after = savings.reduce((total, saves) => total - saves, needed);
  const outcome = `With ${savings.length === 1 ? 'this change' : 'these changes'}, your day needs ${spoonCount(after)}.`;
  if (after <= spoons) {
    const text = `${outcome} That fits. You can show this plan to an adult.`;
    return [undefined, { text, picture: 'check-mark-button' }, undefined];
  }
  const tooMuch = `Your must-do things and basic needs alone take ${spoonCount(kept)}. You have ${spoons}.`;
  const ask = `Show this to an adult you trust. Say or point: “I am ${spoonCount(after - spoons)} over. Please help me change my day.”`;
  return [
    kept > spoons ? { text: tooMuch, picture: 'low-battery' } : undefined,
    savings.length > 0 ? { text: `${outcome} That is still ${after - spoons} over.`, picture: 'spoon' } : undefined,
    { text: ask, picture: 'teacher' },
  ];
}
