// A task's words become the pupil's steps, so a threat is taken out even when it names no practice that is known.
import { sentencesOf } from '../text/sentences';

const THREATENS = new RegExp(
  [
    String.raw`\b(?:no|can['’]?t (?:have|go|use|play)|doesn['’]?t get|don['’]?t get|not allowed)\b[^.,;]{0,20}\b(?:phone|ipad|screen|games?|xbox|minecraft|(?:free|choice|golden|computer) time|choosing|play|break|recess|lunch|snack|football|club|trip|PE|gym|art|reward|treat|home)\b[^.,;]{0,15} (?:until|till|til|unless)\b`,
    String.raw`\b(?:he|she|they|you)(?:['’]ll| will)? (?:loses?|miss(?:es)?|owes?|stays? (?:in|behind|back)|sits? out)\b(?! (?:a|one|any|the|it|your place|marks?|points?)\b)[^.]{0,40}\b(?:if|unless|until|till|for (?:every|each))\b`,
    String.raw`\b(?:or else|otherwise|or|if not(?: done| finished)?,?) (?:he|she|they|you)(?:['’]ll| will)? (?:loses?|miss(?:es)?|owes?|stays? (?:in|behind|back)|sits? out|gets? no|can['’]?t go)\b(?! (?:marks?|points?|it|the bus|your (?:work|place)))`,
  ].join('|'),
  'i',
);

export const PENALTY_NOTE =
  'A penalty is left out, because it adds stress without making the work any clearer. Shrink or move unfinished work instead.';

function keptOf(sentence: string): string {
  const at = sentence.search(THREATENS);
  if (at === -1) return sentence;
  const end = /^(?:or|otherwise)/i.test(sentence.slice(at)) ? at : sentence.lastIndexOf(',', at);
  return end > 0 ? `${sentence.slice(0, end).replace(/,? ?$/, '')}.` : '';
}

export const withoutPenalties = (text: string): string =>
  text.replace(/.+/g, (line) =>
    THREATENS.test(line) ? sentencesOf(line).map(keptOf).filter(Boolean).join(' ') : line,
  );
