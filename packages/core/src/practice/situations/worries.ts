import { PLANNING_WORRIES } from './planning-worries';
import { SENSORY_WORRIES } from './sensory-worries';
import { SOCIAL_WORRIES } from './social-worries';
import type { Worry } from './worry';

export const WORRIES = [...SENSORY_WORRIES, ...SOCIAL_WORRIES, ...PLANNING_WORRIES];

/** True of a worry that has no entry. The feeling is given in the teacher's own words. */
export const ANY_WORRY: Omit<Worry, 'feel'> = {
  id: 'any',
  answer: 'An adult can give me the true facts about that.',
  can: ['I can tell or show an adult my worry, and make a plan with them.', 'speech-balloon'],
};
