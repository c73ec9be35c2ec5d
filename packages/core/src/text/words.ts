export const oneLine = (text: string): string => text.replace(/\s+/g, ' ').trim();

export const capitalise = (text: string): string => text.replace(/^\p{Ll}/u, (letter) => letter.toUpperCase());

/** Lowers a sentence's first letter so that it can sit inside another. "I" and acronyms stay. */
export const uncapitalise = (text: string): string =>
  text.replace(/^(?!I\b)\p{Lu}(?!\p{Lu})/u, (letter) => letter.toLowerCase());

// Matching only from the first mark of a run keeps a line of dots linear.
export const withoutFullStop = (text: string): string => text.replace(/(?<![\s.!;:,])[\s.!;:,]+$/, '');

/** Lower case without accents, for comparing and searching. */
export const fold = (text: string): string =>
  (/[^\n -~]/.test(text) ? text.normalize('NFKD').replace(/\p{M}/gu, '') : text).toLowerCase();

export const wordsOf = (text: string): string[] =>
  fold(text)
    .replace(/’/g, "'")
    .match(/[\p{L}\p{N}]+(?:'\p{L}+)?/gu) ?? [];

export const characterCount = (text: string): number => Array.from(text).length;

/** Cuts to `limit` characters without splitting an emoji. */
export const cut = (text: string, limit: number): string =>
  text.length <= limit ? text : Array.from(text).slice(0, limit).join('');

/** Cuts at a word and marks the cut, within `limit` characters. */
export function shorten(text: string, limit: number): string {
  if (characterCount(text) <= limit) return text;
  return `${withoutFullStop(cut(text, limit - 1).replace(/\s+\S*$/, ''))}…`;
}

/** "a", "a and b", "a, b and c". */
export function listOf(parts: readonly string[], joiner = 'and'): string {
  return parts.length < 2 ? parts.join('') : `${parts.slice(0, -1).join(', ')} ${joiner} ${parts[parts.length - 1]}`;
}

/** A space-separated word list as a set. */
export const wordSet = (words: string): ReadonlySet<string> => new Set(words.trim().split(/\s+/));

const FUNCTION_WORDS = wordSet(`
  a about all also am an and any are as at be been but by can could did do does each for from had has have he her his
  how i if in into is it its me my no not of on one or our out she should so some than that the their them then there
  these they this those to up us was we were what when where which who why will with would you your
`);

const HAS_AN_ENDING = /[se]$|ng|ed|(.)\1/;

/** A rough stem: enough for "writing", "writes" and "write" to meet. */
export const stem = (word: string): string =>
  !HAS_AN_ENDING.test(word.slice(-2))
    ? word
    : word
        .replace(/'s$/, '')
        .replace(/(..)ie[sd]$/, '$1y')
        .replace(/(...)(?:ing|ed|es)$|(..[^s])s$/, '$1$2')
        .replace(/(..)e$/, '$1')
        .replace(/([b-df-hj-np-tv-z])\1$/, '$1');

export const contentStems = (text: string): string[] =>
  wordsOf(text)
    .filter((word) => !FUNCTION_WORDS.has(word))
    .map(stem);

/** How much of the two texts' vocabulary is shared, from 0 to 1. */
export function overlap(first: string, second: string): number {
  const [a, b] = [new Set(contentStems(first)), new Set(contentStems(second))];
  const shared = [...a].filter((word) => b.has(word)).length;
  return shared / (a.size + b.size - shared || 1);
}

/** As 12,000. The first use of `toLocaleString` would cost a tap 30 ms. */
export const thousands = (count: number): string => String(count).replace(/\B(?=(?:\d{3})+$)/g, ',');

export const wordCount = (text: string): number => text.split(' ').length;
