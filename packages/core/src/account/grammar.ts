import nlp from 'compromise';
import { capitalise } from '../text/words';

const IRREGULAR: Record<string, string> = {
  is: 'am',
  has: 'have',
  does: 'do',
  goes: 'go',
  "isn't": 'am not',
  "doesn't": "don't",
  "hasn't": "haven't",
};

/** The form of a verb that goes with "I" or gives an instruction: "washes" becomes "wash". Other words stay. */
export function plainVerb(word: string): string {
  const lower = word.toLowerCase().replace('’', "'");
  if (Object.hasOwn(IRREGULAR, lower)) return IRREGULAR[lower]!;
  if (!/[^s]s$/.test(lower) || lower === 'was') return word;
  return lower.replace(/(..)ies$/, '$1y').replace(/(ss|sh|ch|x|zz)es$|s$/, '$1');
}

/** Whether the word is a verb when a person comes before it. */
export const isVerb = (word: string): boolean => nlp(`she ${word.toLowerCase()} it`).has('^she #Verb');

export const hasFiniteVerb = (text: string): boolean =>
  /\b(?:starts?|begins?) (?:on|in|at|next|tomorrow)\b/i.test(text) ||
  nlp(text).has('(#Copula|#Modal|#Auxiliary|#PastTense|has|have)') ||
  /^(?:he|she|they|we|I|it|you|there)\b/i.test(text) ||
  nlp(text).has('#Noun #PresentTense && !#Gerund');

/** A typed step as an instruction: "She picks up her bag" becomes "Pick up her bag". */
export function asInstruction(step: string): string {
  const bare = step.replace(
    /^(?:he|she|they|I|you|we|the (?:pupil|student|child|learner)) (?:(?:needs?|has|have) to (?:be able to |learn to )?|will |should |must )?/i,
    '',
  );
  return capitalise(bare.replace(/^\p{L}+(?= )/u, (word) => (isVerb(word) && word !== 'is' ? plainVerb(word) : word)));
}

export function startsWithVerb(step: string): boolean {
  const word = step.split(' ')[0]!;
  return isVerb(word) && !/.{3}ing$|^(?:is|has|can|needs?|am|have)$/i.test(word);
}
