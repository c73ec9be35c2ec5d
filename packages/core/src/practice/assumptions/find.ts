import { expandShorthand } from '../../lesson/shorthand';
import { isImperative } from '../../lesson/verbs';
import { sentencesOf } from '../../text/sentences';
import { oneLine } from '../../text/words';
import { ASSUMPTIONS } from '.';
import type { Assumption } from './assumption';

export interface Finding {
  assumption: Assumption;
  sentence: string;
  /** The sentence's place in the lesson. */
  index: number;
  /** Where the cue lies in the sentence. */
  from: number;
  to: number;
}

const IN_THE_PAST = /\b(?:was|were|had|said|did|went|told|asked|shouted|used to|he|she|1\d{3})\b/i;
const IN_CLASS =
  /\b(?:you|your|we|our|pupils?|students?|learners?|chn|class|homework|HW|starter|plenary|anyone|everyone)\b|^(?:children|they) (?!had|were|\w+ed\b)/i;
const EXAMINED = /\b(?:stereotyp\w+|prejudice\w*|offensive|myths?|outdated|discriminat\w+|misconceptions?)\b/i;
const DENIED =
  /(?:\b(?:no|not|never|avoid|instead of|rather than|nobody)|n['’]t) (?:(?:need|needs|have|has|required|expected|asked|be|to|make|making|use|ask|for|require|mark|insist on|any|a) ){0,4}$/i;
const OPTIONAL =
  /(?<!not )\boptional\b|\b(?:if (?:they|you) (?:wish|want|like|prefer|choose)|not (?:required|needed|expected|marked)|(?:nobody|no[- ]one) has to|(?:can|may) (?:choose|opt out|pass))\b/i;

/** A story or a piece of history may use the very words that we look for. */
const isNarrative = (text: string) =>
  IN_THE_PAST.test(text) && !IN_CLASS.test(text) && !isImperative(expandShorthand(text).replace(/^[^:]{1,30}: /, ''));

/** Assumptions sit in notes, materials and homework too, so every sentence and table cell is read. */
export const everySentence = (source: string): string[] =>
  sentencesOf(source.replace(/[|\t]|\*\*/g, '\n')).map((sentence) =>
    oneLine(sentence).replace(/^(?:[-•*#>]+|\d+[.)]) /, ''),
  );

function findingIn(sentence: string, index: number, assumption: Assumption): Finding[] {
  const match = assumption.cue.exec(sentence);
  if (!match || assumption.unless?.test(sentence) || EXAMINED.test(sentence)) return [];
  if (DENIED.test(sentence.slice(Math.max(0, match.index - 50), match.index))) return [];
  if (!assumption.inContent && isNarrative(sentence)) return [];
  if (assumption.risk !== 'labels' && OPTIONAL.test(sentence)) return [];
  return [{ assumption, sentence, index, from: match.index, to: match.index + match[0].length }];
}

/** Every place where the sentences take something for granted, in the library's order. */
export function findAssumptions(sentences: readonly string[]): Finding[] {
  const lesson = sentences.join('\n');
  return ASSUMPTIONS.filter(({ metBy }) => !metBy?.test(lesson)).flatMap((assumption) =>
    sentences.flatMap((sentence, index) => findingIn(sentence, index, assumption)),
  );
}
