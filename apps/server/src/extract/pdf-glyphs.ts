import { fold } from '@inclusive/core/text/words';

// TeX's fonts keep ligatures, quotation marks and dashes at control codes, and often do not say what they stand for.
// prettier-ignore
const TEX_GLYPHS: Record<string, string> = {
  '\x10': '“', '\x11': '”', '\x13': '«', '\x14': '»', '\x15': '–', '\x16': '—', '\x88': '•',
  '\x1b': 'ff', '\x1c': 'fi', '\x1d': 'fl', '\x1e': 'ffi', '\x1f': 'ffl',
};
// They also draw an accent as a sign of its own, before its letter.
const ACCENTS: Record<string, string> = { '`': '\u0300', '´': '\u0301', '¨': '\u0308', ˆ: '\u0302', '˜': '\u0303' };

export const repairGlyphs = (text: string): string =>
  text
    .replace(/[\x10-\x1f\x88]/g, (code) => TEX_GLYPHS[code] ?? code)
    .replace(
      /([´¨ˆ˜]|(?<=\p{L})`|`(?=a\b(?!`)))([aeiouın])/giu,
      (_, accent: string, letter: string) => letter.replace('ı', 'i') + ACCENTS[accent],
    );

const ENOUGH_TO_JUDGE = 20;
const WORDLIKE = /^(?:\p{Lu}?\p{Ll}+|\p{Lu}+)$/u;
const isWord = (token: string) =>
  /\p{Lo}/u.test(token) || (token.length > 1 && WORDLIKE.test(token) && /[aeiouy]|[^\0-\u024f]/i.test(fold(token)));

/** True when little of the text is words or sums: a music or symbol font, or one that hides its letters' meaning. */
export function isGarbled(text: string): boolean {
  const length = text.replace(/[\s_.…-]/g, '').length;
  const words = (text.match(/[\p{L}\p{M}]+/gu) ?? []).filter(isWord).join('').length;
  const sums = text.match(/[\d+×÷=−]/g)?.length ?? 0;
  return length >= ENOUGH_TO_JUDGE && words + sums < length / 2;
}
