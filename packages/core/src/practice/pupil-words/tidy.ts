import nlp from 'compromise';
import { distance } from 'fastest-levenshtein';
import { capitalise, wordSet } from '../../text/words';
import { FAMILIAR_WORDS, isRealWord } from './dictionary';
import { NAMES, SLIPS, SLIPS_IN_CONTEXT } from './slips';
import { createGuesser, guessCommonWord, sortedLetters, usualSpelling } from './spelling';

/** Words that are far commoner at school than in a dictionary's ranking. */
const SCHOOL_WORDS = wordSet(`
  adjective adjectives algebra angles art assembly bedroom biology calculator castle chapter chemistry clothes
  comprehension conclusion decimals detention diary dinner dinosaur dinosaurs division dragon equations essay exam
  experiment football fraction fractions friend friends geography guitar hamster handwriting history homework ignores
  instructions leaflet lunch maths multiplication paragraph partner pencil percentages perimeter piano picture playground
  poem poster practice presentation project pyramid questions rainforest recipe remainders research revise revision science scissors
  sentences sister spelling spellings story swimming teacher tidy toilet tomorrow uniform violin volcano volcanoes
  worksheet girl played picked room piece listen team asked called pushed ignored laughed lessons shield museum hockey
  reader recorder whistle sketch sums phonics schedule timetable gumshield
`);
const OWN_WORDS = wordSet(`
  vocab anime manga emoji laptop online gaming texted texting vape slime selfie app apps stims tech trig calc psych lang
  vids decs meme memes spam spamming noob nana maths rubric webpage website sleepover playroom longship grandad granddad
  meds epipen tshirt pjs legos plushies warhammer gumshield
`);

// A wrong guess is worse than the pupil's own slip, so the rarer the word, the nearer the slip must be.
const LONG_WORD = 7;
const SHORTEST_WORD = 4;
const guessers = [
  {
    guess: createGuesser([...SCHOOL_WORDS, ...[...NAMES.keys()].filter((name) => name.length > 4)]),
    handicap: 0,
    allowed: { short: 0.9, long: 2 },
  },
  { guess: guessCommonWord, handicap: 0.5, allowed: { short: 0.9, long: 1.5 } },
  { guess: createGuesser(FAMILIAR_WORDS), handicap: 0.7, allowed: { short: 0, long: 1 } },
];

const isName = (word: string) => nlp(word).has('(#FirstName|#LastName|#Place|#Demonym)');

/** A short word that is only roughly like another is more likely a name or a local word: "chooks" is not "checks". */
const isAStretch = (typed: string, { word, cost }: { word: string; cost: number }) =>
  typed.length < LONG_WORD &&
  cost > 0.5 &&
  (typed.length <= SHORTEST_WORD || distance(typed, word) > 1 || typed[0] !== word[0]) &&
  sortedLetters(typed) !== sortedLetters(word);

/** A doubled vowel is long, and a doubled consonant makes it short: "reeder" is not "redder". */
const shortensTheVowel = (typed: string, word: string) =>
  /ee|oo/.test(typed) && !/[aeiou]{2}/.test(word) && /([^aeiou])\1/.test(word);

function mendUnknown(word: string): string {
  if (isName(word)) return capitalise(word);
  if (isRealWord(word.replace(/ys$/, 'ies'))) return word.replace(/ys$/, 'ies');
  if (SCHOOL_WORDS.has(word.replace(/s$/, ''))) return word;
  if (word.endsWith('s') && isName(word.slice(0, -1))) return `${capitalise(word.slice(0, -1))}’s`;
  const [best] = guessers
    .map(({ guess, ...limits }) => ({ ...guess(word), ...limits }))
    .filter(({ cost, allowed }) => cost <= (word.length < LONG_WORD ? allowed.short : allowed.long))
    .filter((guess) => !isAStretch(word, guess) && !shortensTheVowel(word, guess.word))
    .sort((a, b) => a.cost + a.handicap - b.cost - b.handicap);
  return best ? (NAMES.get(best.word) ?? best.word) : word;
}

function mend(typed: string, before: string): string {
  const word = typed.toLowerCase();
  const isCapital = typed !== word;
  if (/\b(?:mrs?|ms|dr)\.? $/i.test(before) && !/^(?:said|says|told)$/.test(word)) return capitalise(typed);
  const known = NAMES.get(word) ?? SLIPS.get(word);
  if (known) return isCapital ? capitalise(known) : known;
  if (word.length < SHORTEST_WORD || isRealWord(word) || OWN_WORDS.has(word) || usualSpelling(word)) return typed;
  // A capital inside a sentence marks a name.
  if (isCapital) return /(?:^|[.!?\n] ?)$/.test(before) ? capitalise(mendUnknown(word)) : typed;
  return mendUnknown(word);
}

const isShouted = (text: string) => text.length > 12 && !/\p{Ll}/u.test(text);

/** A pupil's text with its spelling mended, fit to show back to them. A word too far from any other is left alone. */
export function tidy(typed: string): string {
  const text = (isShouted(typed) ? typed.toLowerCase() : typed).replace(/(?<=\p{L})'(?=\p{L})/gu, '’');
  const mended = text.replace(/[\p{L}\d]+(?:’\p{L}+)?/gu, (word, at: number) =>
    mend(word, text.slice(Math.max(0, at - 6), at)),
  );
  return SLIPS_IN_CONTEXT.reduce((words, [slip, meant]) => words.replace(slip, meant), mended).replace(
    /\bi(?=’)/g,
    'I',
  );
}

/** Every lower-case word is one that we know, so the text can be put in a pupil's mouth. */
export const isSpelt = (tidied: string): boolean =>
  (tidied.match(/(?<![\p{L}\d’])\p{Ll}{4,}(?![\p{L}\d’])/gu) ?? []).every(
    (word) => isRealWord(word) || OWN_WORDS.has(word),
  );
