// Faults of wording that any tool can have: a sentence that is not whole, and one that says nothing.
import { sentencesOf } from '../text/sentences';

const BROKEN = [
  // Ends on a word that needs another after it.
  /(?<!\b[Pp]lan|\bpart|\bletter|\bor|\band|\bto|\bwrite|\bword|\buse|[=×÷+−*/])(?:^| )(?:an?|the|and|or|but|your|their|my|our|than|such as|e\.g)[.!]?$/,
  /[,;(]$|\w [–-]$|^[,;:.)](?![\d.])/,
  // A slot that was filled with nothing, or with what code leaves behind.
  /“\s?”|\(\s?\)|[a-z] [,.;](?: |$)|,[,.]|[a-z]\.\.(?!\.)|\bundefined\b(?! (?:term|word|value|slope|gradient))|\bNaN\b|\[object /,
  /\b(the|an?|to|of|and|your|their|with|for) \1 |\b(?:the|an?|your|their) (?:the|your|their) /,
  // A model's placeholder or markup.
  /\[(?:insert|name|your|student|pupil|topic)\b[^\]]{0,40}\]|\*\*\w|^#+ /i,
];

const count = (text: string, mark: string) => text.split(mark).length - 1;

/** False for a line that is cut off, has a gap in it or leaves a quotation or bracket open. A short label is whole. */
export const isWhole = (text: string): boolean =>
  !BROKEN.some((fault) => fault.test(text)) &&
  count(text, '“') === count(text, '”') &&
  count(text, '(') <= count(text, ')');

const GIVE = '(?:provid|offer|giv|us|add|mak|ensur|incorporat|includ|implement|creat|consider)(?:e|ing)?';
const MORE =
  '(?:an?|some|extra|additional|appropriate|adequate|ongoing|individuali[sz]ed|targeted|necessary|positive|clear|reasonable|further|more)';
const VAGUE_HELP =
  '(?:support|help|assistance|guidance|scaffold(?:ing|s)|accommodations|adjustments|modifications|strategies|encouragement|feedback|reinforcement|differentiation|visual (?:aids|supports)|visuals|(?:supportive|inclusive) (?:learning )?environment)';
const HELP = `${GIVE}(?: ${MORE}){0,3} ${VAGUE_HELP}(?: and(?: ${MORE})? ${VAGUE_HELP})?`;
const TO_WHOM = '(?: (?:to|for))?(?: (?:all|the|each|every))?(?: (?:students?|pupils?|learners?|child|children|them))?';
const WHENEVER = '(?:as|when|where|if) (?:needed|necessary|required|appropriate)';
const EMPTY_ADVICE =
  '(?:differentiate|scaffold|adapt|adjust|modify|support)(?: (?:the )?(?:instruction|lesson|task|work|activity))?|monitor (?:their )?progress|be (?:patient|flexible|supportive|positive|consistent)|(?:just )?(?:try|do) your best|try harder|stay positive|you can do it';

const FILLER = new RegExp(
  `^(?:remember to |be sure to |always )?(?:${HELP}|${EMPTY_ADVICE})${TO_WHOM}(?:,? ${WHENEVER})?[.!]?$|\\b${HELP}${TO_WHOM} ${WHENEVER}`,
  'i',
);

/** Whether any sentence could be said of every lesson, such as "Provide support as needed". */
export const hasFiller = (text: string): boolean => sentencesOf(text).some((sentence) => FILLER.test(sentence));
