import type { Concept } from '../../practice/glossary/concept';
import { INTERESTS } from '../../practice/interests';
import { asYours } from '../../practice/pupil-words/pronouns';
import { tidy } from '../../practice/pupil-words/tidy';
import { fill } from '../../text/template';
import { capitalise, oneLine, withoutFullStop, wordsOf } from '../../text/words';

const LONGEST_INTEREST = 4;

const worldOf = (name: string) => INTERESTS.find(({ cue }) => cue.test(name.toLowerCase()))?.world;

/** The first thing that the pupil likes, if it is short enough to sit in a sentence. */
function interestIn(likes: string): string | undefined {
  const [first = ''] = oneLine(likes)
    .replace(/ cards$/i, '')
    .replace(/^i (?:really )?(?:like|love) /i, '')
    .split(/,| and /);
  // Mending would turn "taylor swift" into "tailor swift".
  const interest = withoutFullStop(worldOf(first) && !worldOf(tidy(first)) ? first : tidy(first));
  return interest !== '' && wordsOf(interest).length <= LONGEST_INTEREST ? interest : undefined;
}

/** The concept's second example, set among what the pupil likes. Nothing if we know too little about that. */
export function exampleWith({ withInterest }: Concept, likes: string): string | undefined {
  const name = interestIn(likes);
  if (!withInterest || !name) return undefined;
  const world = worldOf(name) ?? {
    things: `pictures of ${asYours(name)}`,
    kindA: `photos of ${asYours(name)}`,
    kindB: 'drawings',
  };
  const particulars = Object.entries(world).map(([slot, words]) => [
    slot,
    fill(words, { name }).replace(/\btheir\b/g, 'your'),
  ]);
  const example = fill(withInterest, { ...Object.fromEntries(particulars), likes: name });
  return /\{\w+\}/.test(example) ? undefined : example.replace(/(?<=^“?)\p{Ll}/u, capitalise);
}
