import type { StepKindId } from '../../practice/task-kinds/step-kinds';
import type { Run } from '../../task/amounts';
import type { Work } from './work';

export interface Step {
  /** To the pupil, verb first, with a full stop. */
  text: string;
  kind?: StepKindId;
  /** The usual minutes, the fewest it could be done in, and the most that it is worth giving. */
  minutes: number;
  least: number;
  most: number;
  /** The work that it is, or is a part of. */
  work?: Work;
  /** It makes one of the parts that the assignment lists. */
  isPart?: boolean;
  /** Its share of a stated word count. */
  words?: number;
  run?: Run;
  /** Done on this many days. Its minutes are for one of them. */
  days?: number;
}

const QUICK_PACE = 0.6;
const A_SHORT_STEP = 5;
const A_LONG_STEP = 14;
const CANNOT_BE_HURRIED: readonly (StepKindId | undefined)[] = ['cook', 'listen', 'experiment'];
const CHORES: readonly (StepKindId | undefined)[] = [
  'tidy',
  'gather',
  'check',
  'present',
  'hand-in',
  'save',
  'show',
  'choose',
  'mark',
  'device',
];

export const exactly = (text: string, kind: StepKindId | undefined, minutes: number): Step => ({
  text,
  kind,
  minutes,
  least: minutes,
  most: minutes,
});

/** Spare time goes to the big steps, since a small one is no better for being drawn out. */
export function about(text: string, kind: StepKindId | undefined, usual: number): Step {
  const minutes = Math.max(2, Math.round(usual));
  const stretch = minutes <= A_SHORT_STEP || kind === 'sentence' ? 1.5 : minutes < A_LONG_STEP ? 2 : 2.5;
  const most = CHORES.includes(kind) ? minutes + 1 : Math.round(minutes * stretch);
  const quickest = Math.max(Math.min(2, minutes - 1), Math.round(minutes * QUICK_PACE));
  return { text, kind, minutes, least: CANNOT_BE_HURRIED.includes(kind) ? minutes : quickest, most };
}

/** Steps on the way from the work, which are not the work itself. */
export const isAncillary = ({ kind }: Step): boolean => kind === 'hand-in' || kind === 'check';
