// Turns a pupil's words into the glossary's, mending only what cannot be another real word.
import { isRealWord, KNOWN_WORDS } from '../pupil-words/dictionary';
import { createGuesser, plainWords, usualSpelling } from '../pupil-words/spelling';
import { GLOSSARY } from '.';
import type { Concept } from './concept';

function singular(word: string): string {
  if (!/..[^su]s$/.test(word)) return word;
  const forms = [word.slice(0, -1), word.replace(/ies$/, 'y'), word.replace(/es$/, '')];
  return forms.find((form) => form !== word && isRealWord(form)) ?? forms[0]!;
}

const british = (word: string) =>
  word
    .replace(/iz(e|ing|ation)/, 'is$1')
    .replace(/^color/, 'colour')
    .replace(/meter$/, 'metre');

export const keyOf = (word: string): string => british(singular(word));

/** "Area of a circle" and "area of circles" are one name. */
export const withoutArticles = (words: string[]): string[] =>
  words.filter((word, at) => words[at - 1] !== 'of' || !['a', 'an', 'the'].includes(word));

export const namesOf = (concept: Concept): string[] => [concept.term, ...(concept.otherNames ?? [])];

export const CONCEPTS_BY_NAME = new Map<string, Concept[]>();
for (const concept of GLOSSARY) {
  for (const name of new Set(namesOf(concept).map((each) => withoutArticles(plainWords(each)).map(keyOf).join(' ')))) {
    CONCEPTS_BY_NAME.set(name, [...(CONCEPTS_BY_NAME.get(name) ?? []), concept]);
  }
}

const NAME_WORDS = GLOSSARY.flatMap(namesOf).flatMap(plainWords);
const nameKeys = new Set(NAME_WORDS.map(keyOf));
const guessName = createGuesser(NAME_WORDS.flatMap((word) => [word, `${word}s`]));
const guessAnyWord = createGuesser(KNOWN_WORDS);

// A slip is taken for one of our names only if no other English word is clearly nearer.
const LEEWAY = 0.7;

/** A word as the glossary spells it. "Friction" is never taken for "fraction", nor "meiosis" for "mitosis". */
export function glossarySpelling(word: string): string {
  const usual = usualSpelling(word);
  if (usual) return usual;
  if (nameKeys.has(keyOf(word)) || isRealWord(word)) return word;
  const [name, other] = [guessName(word), guessAnyWord(word)];
  return name.cost <= other.cost + LEEWAY ? name.word : other.word;
}
