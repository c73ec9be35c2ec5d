// One wording for every pupil, so that a name or a pronoun cannot change how a request is sorted.
import nlp from 'compromise';
import { isRealWord } from '../practice/pupil-words/dictionary';
import { namesAnEvent } from '../practice/situations/evidence';

const WORD = String.raw`\p{Lu}(?:['’]\p{Lu})?\p{Ll}+(?:-?\p{Lu}\p{Ll}+)?(?!\p{L})`;
const MAY_BE_A_NAME = new RegExp(
  String.raw`(?<!\p{L}|\b(?:M(?:rs?|s|iss|x)|Dr|St|Coach|the|in|on|of|from|next|(?:from \S{1,20}|mov\w{1,3}|go\w{0,3}|trip|visit) to)\.? |\d )(?!Santa\b|M(?:[uoa]m|rs?|s|iss|x)\b)(${WORD})(['’]s\b)?`,
  'gu',
);
const BEFORE_A_SUBJECT = /(?:^|[\n.!?,;:)]|\b(?:and|but|when|then|because|if|so|that|as|while))\s*$/i;
/** It says who the pupil is, but reads like a move to a new class. */
const YEAR_GROUP = /(?<=\bshe )is in (?:(?:year|grade) \d+|\w+ (?:grade|class|year)) and (?:she )?/gi;
const CHARACTERS_BEFORE = 12;
const MOST_WORDS_TRIED = 40;

const isName = (word: string) =>
  nlp(word).has('#FirstName') || (!isRealWord(word.toLowerCase()) && !namesAnEvent(word));

/** "She" and "her" are used because "her" stands for both "him" and "his", so no grammar has to be guessed. */
export function aboutAnyPupil(text: string): string {
  const words = new Set([...text.matchAll(MAY_BE_A_NAME)].map(([, word]) => word!));
  const names = [...words].slice(0, MOST_WORDS_TRIED).filter(isName);
  return text
    .replace(MAY_BE_A_NAME, (all: string, word: string, owns: string | undefined, at: number) => {
      if (!names.includes(word)) return all;
      return !owns && BEFORE_A_SUBJECT.test(text.slice(Math.max(0, at - CHARACTERS_BEFORE), at)) ? 'she' : 'her';
    })
    .replace(/\b(?:they are|they['’]re|s?he['’]s)\b/gi, 'she is')
    .replace(/\bthey have\b/gi, 'she has')
    .replace(/\bthey were\b/gi, 'she was')
    .replace(/\b(?:s?he|they)\b/gi, 'she')
    .replace(YEAR_GROUP, '')
    .replace(/\b(?:him|his|hers?|them|theirs?)\b/gi, 'her')
    .replace(/\b(?:himself|themsel(?:f|ves))\b/gi, 'herself')
    .replace(/\b(?<!flower |page )(?:boy|girl|lad)\b/gi, 'child')
    .replace(/(?<=^|[.!?] |\n)(?:she|her|child)\b/g, (word) => word[0]!.toUpperCase() + word.slice(1));
}
