// The teacher's words inside ours, in forms that read properly whatever was typed.
import { withFullStop } from '../../text/sentences';
import { capitalise, uncapitalise, withoutFullStop } from '../../text/words';

const HAS_AN_OPENER =
  /^(?:an?|the|your|\d+(?:[-–]\d+)?\+?|one|two|three|four|five|six|eight|ten|at least|up to|some|both) /i;
/** "100 word abstract" is one thing, though it opens with a number. */
const SIZED = /^\d+ (?:word|page|slide|line|mark|question) \w/;
const A_REFERENCE = /\b(?:pages?|questions?|unit|section|ex|exercises?|chapters?|paper|week) [\dA-Z]/i;
const PLAIN_NAME =
  /^(?!(?:own|any|each|every|all|his|her|their|my|no|wh\w+|how)\b)\p{L}\p{Ll}+(?:[- ]\p{Ll}+){0,2}(?:$| \(| (?:with|of|on|in|for|about|showing) )/u;

export const quoted = (words: string): string => `“${withoutFullStop(words).replace(/[“"]([^”"]*)[”"]/g, '‘$1’')}”`;

export const asASentence = (words: string): string => withFullStop(capitalise(words));

/** "Draw a map", "Write the method", or where the words may not follow a verb, "Do this part: “buddy check”". */
export function withVerb(usual: string, typed: string, opensASentence: boolean): string {
  const words = typed.replace(/^(?:max(?:imum)?(?: of)?|no more than) /i, 'up to ');
  const verb = words.includes(`${usual.toLowerCase()}ing`) ? 'Do' : usual;
  if (/^\d+ times table/.test(words)) return asASentence(`${verb} the ${words}`);
  if (/^(?:Do|Read)$/.test(verb) && A_REFERENCE.test(words) && /\d/.test(words)) return asASentence(`${verb} ${words}`);
  if (HAS_AN_OPENER.test(words) && !SIZED.test(words)) return asASentence(`${verb} ${uncapitalise(words)}`);
  if (usual === 'Write' && /^(?:[A-Z]{2,5} [a-z]+|\d+ word [a-z]+[^s ])(?:$| (?:of|on|about) )/.test(words))
    return asASentence(`${verb} the ${words}`);
  if (PLAIN_NAME.test(words) && /^(?:Write|Make|Draw|Add|Complete)$/.test(usual))
    return asASentence(`${verb} the ${opensASentence ? uncapitalise(words) : words}`);
  return `${verb} this part: ${quoted(words)}.`;
}
