// Finds known names in a text: whole words, in any script, case or accents. It knows no name that it was not given.
import { fold } from '../text/words';
import { isEverydayWord, isUsedAsName } from './names-everyday';

/** One word of a name, where it stands in a text. */
export interface NameWord {
  start: number;
  text: string;
  key: string;
}

// Scripts with no space between a name and the next word.
const UNSPACED = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}ー]+/gu;
const WORD = /\p{L}(?:[\u00ad\u200b-\u200d]*[\p{L}\p{M}])*/gu;
const FAMILY_NAME_FIRST = /^[\p{sc=Han}\p{sc=Hangul}]{3,4}$/u;
// Arabic and Hebrew write "and", "to" and "with" as a first letter of the next word.
const JOINED_PREFIX = /^[وفبلكובלשמכ]/;
const PLAIN_LETTERS: Record<string, string> = { ł: 'l', ø: 'o', đ: 'd', ς: 'σ', ى: 'ي' };
const MONARCHS_NUMBER = /^ (?:III?|IV|VII?I?|XIV|XVI?|viii?|iii?|the (?:8th|[Ee]ighth))\b/;
const CONTEXT = 80;

const keyOf = (word: string) =>
  fold(fold(word).toUpperCase())
    .replace(/[\u00ad\u200b-\u200d\u0640]/g, '')
    .replace(/[łøđςى]/g, (letter) => PLAIN_LETTERS[letter]!);

const wordsMatching = (pattern: RegExp, text: string): NameWord[] =>
  Array.from(text.matchAll(pattern), ({ 0: word, index }) => ({ start: index, text: word, key: keyOf(word) }));

const spacedWords = (text: string) =>
  wordsMatching(
    WORD,
    text.replace(UNSPACED, (run) => ' '.repeat(run.length)),
  );

export const endOf = ({ start, text }: NameWord): number => start + text.length;
const hasCapital = ({ text }: NameWord) => /^\p{Lu}/u.test(text);
export const isInitial = ({ key }: NameWord): boolean => /^[a-z]$/.test(key);

function indexNames(names: readonly string[]) {
  const words = new Set<string>();
  const firstNames = new Set<string>();
  const neighbours = new Set<string>();
  const unspaced = new Set<string>();
  for (const name of names) {
    const runs = name.match(UNSPACED) ?? [];
    const givenNames = runs
      .filter((run) => FAMILY_NAME_FIRST.test(run))
      .map((run) => Array.from(run).slice(-2).join(''));
    for (const run of [...runs, ...givenNames]) unspaced.add(run).add(run.normalize('NFC')).add(run.normalize('NFD'));
    const keys = [...spacedWords(name).map(({ key }) => key), ...runs.map(keyOf)];
    // "Mary-Jo" and "O’Neil" are also typed as one word.
    const closedUp = spacedWords(name.replace(/['’-]/g, '')).map(({ key }) => key);
    for (const key of [...keys, ...closedUp]) words.add(key);
    firstNames.add(keys[0] ?? '');
    keys.forEach((a, i) => keys.forEach((b, j) => i !== j && neighbours.add(`${a} ${b}`)));
  }
  const longestFirst = [...unspaced].sort((a, b) => b.length - a.length);
  return { words, firstNames, neighbours, unspaced: unspaced.size > 0 && new RegExp(longestFirst.join('|'), 'g') };
}

export function createNameFinder(names: readonly string[]) {
  const { words, firstNames, neighbours, unspaced } = indexNames(names);

  /** The name in a word: all of it, or all but a joined prefix or the "s" of "Priyas book". */
  function nameIn(word: NameWord): NameWord[] {
    if (words.has(word.key)) return [word];
    const { start, text } = word;
    const inner = JOINED_PREFIX.test(text)
      ? { start: start + 1, text: text.slice(1) }
      : /...[^s]s$/i.test(text) && { start, text: text.slice(0, -1) };
    if (!inner) return [];
    const key = keyOf(inner.text);
    return key.length > 2 && words.has(key) && !isEverydayWord(key) ? [{ ...inner, key }] : [];
  }

  /** Every word that is spelt like part of a name, whether or not it is used as one. */
  function candidates(text: string): NameWord[] {
    if (words.size === 0) return [];
    const found = [...spacedWords(text).flatMap(nameIn), ...(unspaced ? wordsMatching(unspaced, text) : [])];
    return found.sort((a, b) => a.start - b.start);
  }

  /** Each mention of a person, as the words that it is made of. */
  function mentions(text: string): NameWord[][] {
    const gap = (a: NameWord, b: NameWord) => text.slice(endOf(a), b.start);
    const isDoubtful = (word: NameWord) => isInitial(word) || isEverydayWord(word.key);

    // "Tom May" is one name, and "Tom may swap" is not.
    const continues = (a: NameWord, b: NameWord) =>
      /^[ '’-]?$/.test(gap(a, b)) &&
      neighbours.has(`${a.key} ${b.key}`) &&
      (hasCapital(a) === hasCapital(b) ||
        !isDoubtful(hasCapital(a) ? b : a) ||
        names.some((name) => name.includes(text.slice(a.start, endOf(b)))));

    function isName(word: NameWord, other: NameWord | undefined): boolean {
      const after = text.slice(endOf(word), endOf(word) + CONTEXT);
      if (MONARCHS_NUMBER.test(after)) return false;
      if (!isDoubtful(word)) return true;
      if (isInitial(word)) return hasCapital(word) && !/[ai]/.test(word.key) && names.includes(word.text);
      const before = text.slice(Math.max(0, word.start - CONTEXT), word.start);
      const isShouted = word.text === word.text.toUpperCase() && /^\W*[A-Z]{2}|[A-Z]{2} $/.test(`${after}${before}`);
      const use = { word: word.key, hasCapital: hasCapital(word) && !isShouted, isFirstName: firstNames.has(word.key) };
      // "tom and will" is read as "with will" would be.
      const isPaired =
        other && hasCapital(other) === hasCapital(word) && /^(?:,| and| &| or) $/i.test(gap(other, word));
      return isUsedAsName({ ...use, before: isPaired ? 'with ' : before, after });
    }

    const runs: NameWord[][] = [];
    for (const word of candidates(text)) {
      const run = runs[runs.length - 1];
      if (run && continues(run[run.length - 1]!, word)) run.push(word);
      else runs.push([word]);
    }
    const found: NameWord[][] = [];
    for (const run of runs) {
      const previous = found[found.length - 1];
      if (run.length > 1 || isName(run[0]!, previous?.[previous.length - 1])) found.push(run);
    }
    return found;
  }

  return { candidates, mentions, knows: (word: NameWord) => candidates(word.text).length > 0 };
}

/** The text with each span, given in order, replaced. */
export function replaceSpans(text: string, spans: readonly { start: number; end: number; by: string }[]): string {
  let at = 0;
  const pieces = spans.map(({ start, end, by }) => {
    const piece = text.slice(at, start) + by;
    at = end;
    return piece;
  });
  return pieces.join('') + text.slice(at);
}
