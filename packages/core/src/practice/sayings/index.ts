import { overlap } from '../../text/words';
import { createSpeller } from '../pupil-words/spelling';
import { cueWords } from '../pupil-words/finder';
import { CLASSROOM_SAYINGS } from './classroom';
import { IDIOMS } from './idioms';
import type { Saying } from './saying';
import { SOCIAL_SAYINGS } from './social';

export const SAYINGS = [IDIOMS, CLASSROOM_SAYINGS, SOCIAL_SAYINGS].flat();

const respell = createSpeller(SAYINGS.flatMap(({ saying, cue }) => [saying, ...cueWords(cue)]));

// Without one of these, the words are the pupil's own: "maybe I missed it".
const REPORTED =
  /\b(?:say|says|said|saying|told|tells|telling|means?|meant|asks?|asked|wrote|put|texted|sent|called|shouted|question)\b/;

export interface FoundSaying extends Saying {
  /** What to call it, unless the match is a scrap of another saying with the same meaning. */
  heard?: string;
}

/** The longest saying in the text, so that "get your skates on" wins over a stray "maybe". */
export function findSaying(text: string): FoundSaying | undefined {
  const words = respell(text);
  const [longest] = SAYINGS.flatMap((saying) => {
    const match = saying.cue.exec(words);
    const isReported = match && (REPORTED.test(words) || match[0].length * 3 > words.length);
    return isReported ? [{ ...saying, heard: match[0] }] : [];
  }).sort((a, b) => b.heard.length - a.heard.length);
  if (!longest) return undefined;
  const { heard, saying } = longest;
  if (
    overlap(heard, saying) > 0.5 ||
    ` ${heard} `.includes(` ${respell(saying)} `) ||
    (respell(saying).includes(heard) && heard.split(' ').length > 2) ||
    heard === respell(saying)
  )
    return { ...longest, heard: saying };
  const isWhole = text.toLowerCase().includes(heard) && !/\b(?:my|your|this|in|to|on)$/.test(heard);
  return { ...longest, heard: isWhole ? heard : undefined };
}
