import nlp from 'compromise';
import { isDoingVerb } from '../lesson/verbs';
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

const AUXILIARY =
  /\b(?:is|are|was|were|am|will|won['’]t|has|have|can|cannot|might|must|does|do|did)\b|\w['’](?:ll|re|ve)\b|\b(?:s?he|it|there)['’]s\b|n['’]t\b/i;
const BEFORE_AN_OBJECT =
  /(?<=\S )(?<!\b(?:to|and|the|a|an|of|in|on|at|for|with|no) |^\d+ )(\p{L}+) (?=(?:a|an|the|his|her|him|me|us|my|our|their|up|off|out|in|on|at|to|with|around|by|from)\b)/giu;

/** Settled by a list, since a tagger guesses badly at a note with no subject. */
export const isEverydayVerb = (word: string): boolean =>
  isDoingVerb(word) ||
  /^(?:stay|meet|arrive|live|need|sleep|eat|drive|drink|ride|rest|dress|queue|pay|buy|zip|brush|flush|greet|text|phone|knock|swipe|tape)$/i.test(
    word,
  );

/** "Mrs Ray takes the register" and "Boys change in a room", which a tagger often reads as nouns. */
const hasPlainAction = (text: string) =>
  [...text.matchAll(BEFORE_AN_OBJECT)].some(({ 1: word, index }) => {
    const verb = plainVerb(word!);
    const isAgreed = verb === word ? /(?:[^s]s|children|people|staff) $/i.test(text.slice(0, index)) : true;
    return isAgreed && isEverydayVerb(verb);
  });

export const hasFiniteVerb = (text: string): boolean =>
  AUXILIARY.test(text) ||
  hasPlainAction(text) ||
  /^(?:mum|mom|mam|dad|gran|nan) [a-z]+[^s'’]s\b/i.test(text) ||
  /^(?:an?|the) (?:\w+ )?\w+ (?:comes|arrives|visits|helps|stays|waits|starts|ends|rings|leaves)$|^(?:\w+ )?\w+s (?:get|stay|go|come|need|feel|wear|sit|watch|clap|cheer|attend|cry|help|supervise|change|eat|walk|line up|bring)\b/i.test(
    text,
  ) ||
  /\b(?:starts?|begins?) (?:on|in|at|next|tomorrow)\b/i.test(text) ||
  nlp(text).has('#Noun #PastTense .') ||
  /^(?:he|she|they|we|I|it|you|there|everyone|nobody)\b|\w (?:may \D|died|includes?\b|lasts\b)/i.test(text) ||
  nlp(text).has('#Noun (#PresentTense && !#Gerund && !#Infinitive) .');

/** "Washes hands" opens with a verb, and "goggles on" and "Christmas dinner" with a thing. */
const isConjugated = (word: string, step: string) =>
  word !== 'is' &&
  isVerb(word) &&
  (isEverydayVerb(plainVerb(word)) ||
    /^\S+ (?:the|an?|his|her|their|it|them)\b/.test(step) ||
    (nlp(plainVerb(word)).has('#Verb') && !/^\S+ (?:on|off|in|away|out|up)\b/.test(step)));

/** A typed step as an instruction: "She picks up her bag" becomes "Pick up her bag". */
export function asInstruction(step: string): string {
  const bare = step.replace(
    /^(?:he|she|they|I|you|we|the (?:pupil|student|child|learner)) (?:(?:needs?|has|have) to (?:be able to |learn to )?|will |should |must )?/i,
    '',
  );
  return capitalise(
    bare.replace(/^\p{L}+(?= )/u, (word) =>
      (bare !== step && word !== 'is') || isConjugated(word, bare) ? plainVerb(word) : word,
    ),
  );
}

/** "Signing in" as "Sign in". Undefined unless the words open with an action in that form. */
export function fromGerund(words: string): string | undefined {
  const [, gerund, rest] = /^(\p{L}{2,}ing)\b(.*)/iu.exec(words) ?? [];
  if (!gerund || !nlp(`she is ${gerund.toLowerCase()} it`).has('#Gerund')) return undefined;
  const root = gerund.toLowerCase().slice(0, -'ing'.length);
  const tagged = nlp(gerund.toLowerCase());
  tagged.tag('Gerund');
  // The tagger's spelling rules are a guess, so a verb that is known comes first.
  const verb =
    [root, `${root}e`, root.replace(/(.)\1$/, '$1')].find(isEverydayVerb) ?? tagged.verbs().toInfinitive().text();
  return verb && verb !== gerund.toLowerCase() ? capitalise(`${verb}${rest}`) : undefined;
}

export function startsWithVerb(step: string): boolean {
  const word = step.split(' ')[0]!;
  return isVerb(word) && !/.{3}ing$|^(?:is|has|can|needs?|am|have)$/i.test(word);
}
