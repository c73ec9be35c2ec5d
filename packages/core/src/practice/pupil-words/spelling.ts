import { doubleMetaphone } from 'double-metaphone';
import { distance } from 'fastest-levenshtein';
import { wordsOf } from '../../text/words';
import { COMMON_WORDS, isRealWord } from './dictionary';

/** Spellings that are too short to guess from, or that happen to be other words. */
const USUAL_SLIPS = new Map(
  Object.entries({
    wot: 'what',
    wat: 'what',
    wats: 'whats',
    wots: 'whats',
    wut: 'what',
    sed: 'said',
    rite: 'write',
    riting: 'writing',
    reed: 'read',
    reeding: 'reading',
    wiv: 'with',
    wen: 'when',
    meen: 'mean',
    dus: 'does',
    duz: 'does',
    dose: 'does',
    sox: 'socks',
    storey: 'story',
    u: 'you',
    ur: 'your',
    hw: 'homework',
    noone: 'no one',
    nobody: 'no one',
    mom: 'mum',
    math: 'maths',
    tmrw: 'tomorrow',
    tmr: 'tomorrow',
    tmoz: 'tomorrow',
    arnt: 'arent',
    dosnt: 'doesnt',
    idk: 'i dont know',
  }),
);
const SHORT_FORMS =
  /^(?:i[mdv]e?|(?:do|does|did|is|was|are|were|has|have|ca|wo|could|would|should)nt|(?:what|that|he|she|there)s|(?:they|you)re)$/;
// Pupils' own words that dictionaries lack, so that "stimming" is never mended to "swimming".
const OWN_WORDS =
  /^(?:stim(?:s|med|ming)?|adhd|aac|senco|camhs|rizz|sus|roblox|fortnite|minecraft|pokemon|tiktok|youtube|sparx|gcses?)$/;
const LONGEST_WORD = 24;

export const sortedLetters = (word: string) => Array.from(word).sort().join('');

/** Letters that children swap for the same sound, so that "fotosinthesis" is close to "photosynthesis". */
const asItSounds = (word: string) =>
  word
    .replace(/ph/g, 'f')
    .replace(/[tsc]ion|sh[aeiou]n/g, 'shn')
    .replace(/(?:t|sh)i(?=[ao])/g, 'sh')
    .replace(/c(?=[eiy])|z/g, 's')
    .replace(/ck|c(?!h)|q/g, 'k')
    .replace(/y/g, 'i')
    .replace(/(.)\1/g, '$1');

interface Spelling {
  word: string;
  sound: string;
  plain: string;
  letters: string;
}

function spellingOf(word: string): Spelling {
  const plain = asItSounds(word);
  return { word, plain, sound: doubleMetaphone(word)[0], letters: sortedLetters(word) };
}

/** How far a slip is from a word, or Infinity when it is too far to be a try at it. */
function slipCost(typed: Spelling, meant: Spelling): number {
  const length = typed.word.length;
  if (Math.abs(length - meant.word.length) > 4) return Infinity;
  const edits = Math.min(distance(typed.word, meant.word), distance(typed.plain, meant.plain) + 0.4);
  if (typed.letters === meant.letters && edits <= 2) return 0.9;
  if (typed.sound === meant.sound && edits <= Math.max(1.4, length / 3 + 0.4)) return edits - 0.5;
  return edits <= (length >= 9 ? 2 : length >= 4 ? 1 : 0) ? edits : Infinity;
}

/** Finds the word of `vocabulary` that a slip is nearest to, and how near. */
export function createGuesser(vocabulary: Iterable<string>) {
  // Children nearly always get the first sound right, so only words that share it are compared.
  const byFirstSound = new Map<string, Spelling[]>();
  for (const spelling of [...new Set(vocabulary)].map(spellingOf)) {
    const first = spelling.sound.charAt(0);
    if (!byFirstSound.has(first)) byFirstSound.set(first, []);
    byFirstSound.get(first)!.push(spelling);
  }
  return (word: string): { word: string; cost: number } => {
    const typed = spellingOf(word);
    let best = { word, cost: Infinity };
    for (const meant of byFirstSound.get(typed.sound.charAt(0)) ?? []) {
      const cost = slipCost(typed, meant);
      if (cost < best.cost) best = { word: meant.word, cost };
    }
    return best;
  };
}

export const plainWords = (text: string): string[] => wordsOf(text).map((word) => word.replace("'", ''));

/** The spelling of a word that needs no guessing: a usual slip, a short form, or something that is not a word. */
export function usualSpelling(word: string): string | undefined {
  const isGuessable =
    /^[a-z]{3,}$/.test(word) && word.length <= LONGEST_WORD && !SHORT_FORMS.test(word) && !OWN_WORDS.test(word);
  return USUAL_SLIPS.get(word) ?? (isGuessable ? undefined : word);
}

export const guessCommonWord = createGuesser(COMMON_WORDS);

// A library's own word wins over an everyday word unless the everyday one is clearly nearer.
const HOME_ADVANTAGE = 0.6;

/**
 * Reads a pupil's text as plain lower-case words, with slips mended towards the words of `phrases`.
 * A real word is never changed into another. The result is for matching only and is never shown.
 */
export function createSpeller(phrases: readonly string[]): (text: string) => string {
  const own = new Set(phrases.flatMap(plainWords));
  const guessOwnWord = createGuesser(own);
  function mend(word: string): string {
    const usual = usualSpelling(word);
    if (usual) return usual;
    if (own.has(word) || isRealWord(word)) return word;
    const [ours, common] = [guessOwnWord(word), guessCommonWord(word)];
    return ours.cost <= common.cost + HOME_ADVANTAGE ? ours.word : common.word;
  }
  return (text) => plainWords(text).map(mend).join(' ');
}
