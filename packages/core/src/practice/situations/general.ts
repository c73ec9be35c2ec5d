import { CHANGE, type Situation } from './situation';

/** For a situation that nothing in the collection fits: only what is true of anything unfamiliar. */
export const GENERAL_SITUATION: Situation = {
  ...CHANGE,
  id: 'general',
  title: 'Knowing what to expect',
  happens: [['An adult can go through it with me, one part at a time.', 'Part by part', 'footprints']],
  why: 'New or different things give my brain more to work out. Knowing the facts first can make that easier.',
  feel: 'I might feel curious, unsure or worried. I might not know how I feel yet.',
  can: [['I can say, write or draw my questions, and ask them more than once.', 'red-question-mark']],
  adult: 'An adult can read this with me, answer my questions and tell me if anything changes.',
};
