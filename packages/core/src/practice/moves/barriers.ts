// Moments that expose a pupil or shut one out. Bias Scanner's patterns find them, so both tools know the same phrasings.
import { SITUATIONS } from '.';
import { BARRIER_MOVES } from './barrier-moves';
import type { Advice } from './situation';

export interface Barrier extends Advice {
  /** The activity harms some pupils as it stands, so its moves change it and no other move helps it along. */
  replaces?: boolean;
}

/** Assumptions that an ordinary situation already has the moves for. */
const SITUATION_FOR: Readonly<Record<string, string>> = {
  'public-reading': 'read-aloud-pupils',
  'sudden-sound': 'whistle',
  touching: 'contact',
  'knocked-out': 'elimination',
  lighting: 'lights',
  tasting: 'taste-smell',
  'jump-in': 'class-discussion',
};

/** Other assumptions that a barrier's moves also mend. */
const ALSO_MENDS: Readonly<Record<string, readonly string[]>> = {
  disclosure: [
    'family-tree',
    'baby-photo',
    'parents-jobs',
    'presents',
    'name-story',
    'household',
    'inherited',
    'papers',
  ],
  'who-has-done': ['family-past'],
  'on-the-spot': ['public-stand'],
};

const OWN = BARRIER_MOVES.map((barrier): Barrier => ({ ...barrier, weight: 3 }));

/** By the id of the assumption that finds it. */
export const BARRIERS: ReadonlyMap<string, Barrier> = new Map([
  ...OWN.flatMap((barrier) =>
    [barrier.id, ...(ALSO_MENDS[barrier.id] ?? [])].map((id): [string, Barrier] => [id, barrier]),
  ),
  ...Object.entries(SITUATION_FOR).map(([id, situation]): [string, Barrier] => [
    id,
    SITUATIONS.find((each) => each.id === situation)!,
  ]),
]);
