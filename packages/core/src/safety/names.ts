import { mapDocText, type Doc } from '../shapes/doc';
import { fold, wordSet } from '../text/words';

/** Stands for the child's name in everything sent, and in the stored Markdown. */
export const NAME_PLACEHOLDER = '{pupil}';

// Names that are also everyday words. These are taken out only where they are used as a name.
const EVERYDAY_WORDS = wordSet(`
  will may mark bill rose art hope grace faith joy max pat sue rob drew chase sky skye summer autumn winter april june
  august dawn daisy lily poppy ivy holly willow amber ruby pearl jade river brook rain storm star sunny ray robin
  hunter page reed miles grant frank cliff wade penny guy sum sun long can do an in on so to he you me my a i the
  green brown white black grey gray young little small hill wood stone king park field bell read short west north
`);
const BEFORE_A_PERSON =
  /\b(?:with|for|next to|ask|asks|give|gives|help|helps|tell|remind|let|sit|pair|support|beside|by) $/i;
const AFTER_A_PERSON = /^(?:['’]s\b| (?:is|has|was|will|can|needs?|sits?|works?|uses?|finds?|likes?|gets?|to)\b)/i;
const AS_A_VERB = /^ (?:the|a|an|your|their|each|every|it|this|that|these|they|you|we|I|there|where|out|off)\b/i;
const UNSPACED_SCRIPT = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}\p{sc=Hangul}]/u;
const WORD = /[\p{L}\p{N}][\p{L}\p{N}\p{M}\u00ad\u200b-\u200d]*/gu;

const comparable = (word: string) => fold(word).replace(/[\u00ad\u200b-\u200d]/g, '');

function isUsedAsName(word: string, before: string, after: string): boolean {
  if (word.length < 2) return false;
  const startsSentence = /(?:^|[.!?:\n•*-])\s*$/.test(before);
  if (/^\p{Lu}/u.test(word))
    return !startsSentence || (word.length < 3 ? AFTER_A_PERSON.test(after) : !AS_A_VERB.test(after));
  if (word.length < 3 || /\b(?:the|a|an|of|in) $/i.test(before)) return false;
  return AFTER_A_PERSON.test(after) || (BEFORE_A_PERSON.test(before) && !AS_A_VERB.test(after));
}

/** Swaps each part of a name for the placeholder: as a whole word, in any script, case or accents. */
export function removeName(text: string, name: string): string {
  const parts = name.match(WORD) ?? [];
  if (parts.length === 0) return text;
  const words = new Set(parts.map(comparable));
  let swapped = text;
  for (const part of parts.filter((each) => UNSPACED_SCRIPT.test(each))) {
    swapped = swapped.split(part).join(NAME_PLACEHOLDER);
  }
  swapped = swapped.replace(WORD, (word: string, at: number, whole: string) => {
    const plain = comparable(word);
    if (!words.has(plain) || whole.startsWith(NAME_PLACEHOLDER, at - 1)) return word;
    const before = whole.slice(Math.max(0, at - 12), at);
    const after = whole.slice(at + word.length, at + word.length + 12);
    // A lone initial ("Ari B") is a name only straight after another part of it.
    const isShort = plain.length === 1 && parts.length > 1;
    const followsName = words.has(comparable(/([\p{L}\p{M}]+)[ -]$/u.exec(before)?.[1] ?? ''));
    const isAmbiguous = isShort || EVERYDAY_WORDS.has(plain);
    return !isAmbiguous || followsName || isUsedAsName(word, before, after) ? NAME_PLACEHOLDER : word;
  });
  return parts.length > 1 ? swapped.replace(/\{pupil\}(?:[ '’-]?\{pupil\})+/g, NAME_PLACEHOLDER) : swapped;
}

/** Puts a name back for one screen or sheet. An unnamed copy says "the pupil". */
export function restoreName(doc: Doc, name = ''): Doc {
  return mapDocText(doc, (text) => text.split(NAME_PLACEHOLDER).join(name.trim() || 'the pupil'));
}
