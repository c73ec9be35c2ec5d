import type { Kit } from '../../compose/kit';
import { createFinder } from '../pupil-words/finder';
import { plainWords, usualSpelling } from '../pupil-words/spelling';
import { DAY_ACTIVITIES } from './activities';
import type { DayActivity } from './activity';

export type ActivityAdvice = Pick<DayActivity, 'give' | 'lighter' | 'recharge' | 'without'>;

const finder = createFinder(DAY_ACTIVITIES);
const MAY_BE_A_NEED = 0.5;
const SHORT_WORD = 5;

// Something unrecognised may be a need, so it is never put off or cut down.
const ANY_ACTIVITY: ActivityAdvice = {
  give: 'shrink',
  lighter: 'Tell an adult which part is hardest. Ask for help with it, or for a short break.',
  recharge: 'Take ten quiet minutes, or move in a way you like.',
};

/** One short word is too little to guess from: “mosk” is as near to “mask” as to “mosque”. */
function restsOnAGuess({ cue }: DayActivity, name: string): boolean {
  const asTyped = plainWords(name).map((word) => usualSpelling(word) ?? word);
  return !cue!.test(asTyped.join(' ')) && cue!.exec(finder.respell(name))![0].length <= SHORT_WORD;
}

/** Any word for a basic need wins, since wrongly keeping something is safer than wrongly cutting it. */
export async function adviceFor(kit: Kit, name: string): Promise<ActivityAdvice> {
  const matches = await finder.rank(kit, name);
  const cued = matches.filter(({ cued, entry }) => cued && (entry.give === 'never' || !restsOnAGuess(entry, name)));
  const likelyNeed = matches.find(({ entry, score }) => entry.give === 'never' && score >= MAY_BE_A_NEED);
  // "Not stimming" names a need, but is the opposite of meeting it. A meal that comes with masking still stays.
  const masking = cued.find(({ entry }) => entry.give === 'stop');
  const besides = masking && finder.respell(name).replace(masking.entry.cue!, '');
  const need = cued.find(({ entry }) => entry.give === 'never' && (besides === undefined || entry.cue!.test(besides)));
  const named = need ?? masking ?? cued[0];
  return (named ?? likelyNeed)?.entry ?? ANY_ACTIVITY;
}
