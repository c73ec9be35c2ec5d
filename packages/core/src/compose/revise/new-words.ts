// What a model's line must be, on top of the checks that every item passes.
import { isImperative } from '../../lesson/verbs';
import type { Item, ItemContent, Section } from '../../shapes/doc';
import { sentencesOf } from '../../text/sentences';
import { contentStems, oneLine, wordsOf } from '../../text/words';
import { isCopied, PHONE_NUMBER } from '../job';
import { PROTECTED } from './open-lines';
import { EXAMPLE_LINES, LONGEST_LINE } from './request';

const ENDS_A_SENTENCE = /[.!?…][”"’')]?$/;
const AN_ADDRESS = /https?:|www\.|\w@\w/i;
/** The share of a card's words that must be the input's own. */
const LEAST_GROUNDED = 0.75;

const numbersIn = (text: string): string[] => text.match(/\d+(?:[.,/]\d+)*/g) ?? [];

function shareIn(text: string, other: string): number {
  const [stems, known] = [contentStems(text), new Set(contentStems(other))];
  return stems.filter((stem) => known.has(stem)).length / (stems.length || 1);
}

/** The model never writes a quote. A card takes the sentence of the input that has most of its words. */
function quoteFor(text: string, typed: string, old: string | undefined): string | undefined {
  const sentences = [...(old ? [old] : []), ...sentencesOf(typed).map(oneLine)];
  const shares = sentences.map((sentence) => shareIn(text, sentence));
  const best = shares.reduce((most, share) => Math.max(most, share), 0);
  return best >= 0.5 ? sentences[shares.indexOf(best)] : undefined;
}

/** The model's words as an item in place of `old`, or as a new one. Undefined when they cannot be trusted. */
export function contentFrom(words: string, section: Section, typed: string, old?: Item): ItemContent | undefined {
  const label = old?.label;
  const text = label && words.startsWith(`[${label}] `) ? words.slice(label.length + 3) : words;
  const given = `${typed}\n${old?.text ?? ''}`;
  const givenNumbers = new Set(numbersIn(given));
  const isSound =
    text.length <= LONGEST_LINE &&
    wordsOf(text).join(' ') !== wordsOf(old?.text ?? '').join(' ') &&
    (ENDS_A_SENTENCE.test(text) || !section.items.some((item) => ENDS_A_SENTENCE.test(item.text))) &&
    (section.shape !== 'questions' || text.includes('?')) &&
    numbersIn(text).every((number) => givenNumbers.has(number)) &&
    !/^\[|\((?:for:|fixed\))/.test(text) &&
    !PHONE_NUMBER.test(text) &&
    !AN_ADDRESS.test(text) &&
    !isCopied(text, EXAMPLE_LINES, given);
  if (!isSound) return undefined;
  if (section.shape !== 'cards') return PROTECTED.test(text) ? undefined : { text, label, quote: old?.quote };
  // A card that is true to the lesson may be reworded, but not overwritten with another step.
  const [verb = ''] = contentStems(old?.text ?? '');
  if (old && shareIn(old.text, typed) === 1 && !contentStems(text).includes(verb)) return undefined;
  const quote = quoteFor(text, typed, old?.quote);
  return quote && isImperative(text) && shareIn(text, given) >= LEAST_GROUNDED ? { text, quote } : undefined;
}
