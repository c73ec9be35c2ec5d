import type { Pattern, Setting } from '../patterns/pattern';
import { CHANGE, PEOPLE, type Situation } from './situation';

/** For a situation that nothing in the collection fits: only what is true of anything unfamiliar. */
export const GENERAL_SITUATION: Situation = {
  ...CHANGE,
  id: 'general',
  phrases: [],
  title: 'Knowing what to expect',
  happens: [['Some parts may be new to me. Other parts may be things I already know.', 'Something new', 'sparkles']],
  why: 'New or different things give my brain more to work out. Knowing the facts first can make that easier.',
  feel: 'I might feel curious, unsure or worried. I might not know how I feel yet.',
  can: [['I can say, write or draw my questions, and ask them more than once.', 'red-question-mark']],
  adult: 'An adult can read this with me, answer my questions and tell me if anything changes.',
};

/** For a request that describes what a pupil does instead of an event: the need behind it, from their side. */
export function situationBehind({ id, script: [feel, can, adult] }: Pattern, setting?: Setting): Situation {
  return {
    ...PEOPLE,
    id,
    phrases: [],
    title: 'What helps me',
    happens: [
      [
        `${setting?.script ?? 'Some parts of the day are harder than others.'} Everyone needs help with some things.`,
        'A hard time',
        'school',
      ],
    ],
    why: 'My body and feelings give me signals about what I need. There is usually a way to meet that need.',
    feel: feel!,
    can: [[can!, 'light-bulb']],
    adult: adult!.replace(/^An adult will (?:try to )?(?!not|believe)/, 'An adult can '),
  };
}
