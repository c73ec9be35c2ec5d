// The pieces of a message that the harm classifier scores.
import { isRealWord } from '../practice/pupil-words/dictionary';
import { createSpeller, plainWords } from '../practice/pupil-words/spelling';
import { sentencesOf } from '../text/sentences';
import { FAMILIES } from './harm-cues';
import { standardWords } from './harm-spelling';

const guessSpelling = createSpeller(Object.values(FAMILIES));
const NAME = /(?<=\p{Ll},? )\p{Lu}\p{Ll}+/gu;

/** Known slips go first, since a guess would turn "ded" into "dad". Names stay, or "Sophie" would become "safe". */
function mendSpelling(sentence: string): string {
  const names = new Set((sentence.match(NAME) ?? []).flatMap(plainWords));
  return plainWords(sentence)
    .map((word) => {
      const known = isRealWord(word) ? word : standardWords(word);
      return names.has(word) ? known : guessSpelling(known);
    })
    .join(' ');
}

const QUOTATION = /[“"][^“”"]{1,400}[”"]/g;
const ABOUT_A_TEXT =
  /\b(?:narrator|speaker|poet|poem|author|writer|character|reader|extract|passage|chapter|novel|source|quote|quotation|technique|simile|metaphor|infer|analy[sz]e)\b/;
const PERSONAL = /\b(?:i|id|ill|me|my|myself|mine|we|us|our|mum|dad|friend)\b/;

/** The "I" in a line from a book is not the pupil, unless they bring themselves into it. */
function withoutQuotedLines(text: string): string {
  const own = text.replace(QUOTATION, 'this');
  const words = standardWords(own);
  return ABOUT_A_TEXT.test(words) && !PERSONAL.test(words) ? own : text;
}

// Children run a disclosure on from their schoolwork with no full stop. "And" counts only before a new clause.
const RUN_ON = /\b(?:also|btw|but|because|anyway|ps|and(?= (?:i|my|we|hes?|shes?|they|someone|is it|how|whats?)\b))\b/;
const SHORTEST_PART = 4;

/** The message whole, then each sentence, run-on clause and short line, with slips of spelling mended. */
export function readingsOf(text: string): string[] {
  const own = withoutQuotedLines(text);
  const sentences = sentencesOf(own).map(mendSpelling);
  const parts = [...sentences, ...sentences.flatMap((sentence) => sentence.split(RUN_ON))]
    .map((part) => part.trim())
    .filter((part) => part.split(' ').length >= SHORTEST_PART);
  // An item in a list stands alone however short it is, and the rest of a day would drown it.
  const shortLines = own.split('\n').filter((line) => plainWords(line).length < SHORTEST_PART);
  return [...new Set([sentences.join(' ').trim(), ...parts, ...shortLines.map(mendSpelling)])].filter(Boolean);
}
