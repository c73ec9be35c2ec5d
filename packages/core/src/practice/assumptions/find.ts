import { expandShorthand } from '../../lesson/shorthand';
import { isImperative } from '../../lesson/verbs';
import { sentencesOf } from '../../text/sentences';
import { oneLine } from '../../text/words';
import { ASSUMPTIONS } from '.';
import type { Assumption } from './assumption';
import { BROAD } from './broad';
import { LOOSE_CUES } from './loose-cues';

export interface Finding {
  assumption: Assumption;
  sentence: string;
  /** The sentence's place in the lesson. */
  index: number;
  /** Where the cue lies in the sentence. */
  from: number;
  to: number;
}

/** In a longer text a lone word is too often part of a story, a fact or a note to the teacher. */
export const MOST_SENTENCES_IN_NOTES = 45;

const IN_THE_PAST = /\b(?:was|were|had|said|did|went|told|asked|shouted|used to|he|she|1\d{3})\b/i;
const IN_CLASS =
  /\b(?:you|your|we|our|pupils?|students?|learners?|chn?|ss|class|homework|HW|starter|plenary|anyone|everyone)\b|^(?:children|they) (?!had|were|\w+ed\b)/i;
const ABOUT_PUPILS =
  /\b(?:you|your|pupils?|students?|learners?|class|homework|teams?|groups?|teacher|educator|each one|they (?!were|had|\w+ed\b))/i;
const NOT_PROSE = /\w="|^[^.?!]{1,20}:$|^\(\w+\) [^\p{Ll}]+$/u;
const EXAMINED =
  /\b(?:stereotyp\w+|prejudice\w*|offensive|myths? (?:that|about|or facts?|and facts)|outdated|discriminat\w+|misconceptions?)\b/i;
const DENIED =
  /(?:\b(?:no|not|never|avoid|instead of|rather than|nobody)|n['’]t) (?:(?:need|needs|have|has|required|expected|asked|be|to|make|making|use|ask|students|pupils|what|for|require|include|share|mark|insist on|any|a) ){0,4}$/i;
const OPTIONAL =
  /(?<!not )\boptional\b|\b(?:if (?:they|you) (?:wish|want|like|prefer|choose)|(?:not|\w{2,6}n['’]t) (?:be )?(?:required|needed|expected|marked)|or (?:an? )?(?:made[- ]up|imaginary|invented)|(?:nobody|no[- ]one) has to|(?:can|may) (?:choose|opt out|pass))\b/i;

// The teacher is already removing the barrier that the sentence names.
const SEEN_TO =
  /\b(?:who (?:finds?|dislikes?|prefers?|would rather)|helps? (?:to warn|students|pupils|children)|ear defenders|so that no ?(?:one|body)|avoid \w+ing|support for)\b/i;

/** A story or a piece of history may use the very words that we look for. */
const isNarrative = (text: string) =>
  IN_THE_PAST.test(text) && !IN_CLASS.test(text) && !isImperative(expandShorthand(text).replace(/^[^:]{1,30}: /, ''));

/** A published lesson carries stories and facts, so there a sentence must show that it is about the class. */
const isPlainlyInClass = (text: string) => ABOUT_PUPILS.test(text) || isImperative(text);

// In a table, “Bring” and what to bring are in cells of their own.
const ORDER_AS_LABEL = /^(bring|wear|cost)\t/gim;

/** Assumptions sit in notes, materials and homework too, so every sentence and table cell is read. */
export const everySentence = (source: string): string[] =>
  sentencesOf(source.replace(ORDER_AS_LABEL, '$1 ').replace(/[|\t]|\*\*/g, '\n')).map((sentence) =>
    oneLine(sentence).replace(/^(?:[-•*#>]+|\d+[.)]) /, ''),
  );

/** False where the words are denied, optional, or only the lesson's subject matter. */
function counts({ assumption, sentence, from, to }: Finding): boolean {
  if (assumption.unless?.test(sentence) || EXAMINED.test(sentence) || NOT_PROSE.test(sentence)) return false;
  if (DENIED.test(sentence.slice(Math.max(0, from - 50), from))) return false;
  if (!assumption.inContent && isNarrative(sentence)) return false;
  const besideTheCue = sentence.slice(0, from) + sentence.slice(to);
  return (
    assumption.risk === 'labels' ||
    !(OPTIONAL.test(sentence) || SEEN_TO.test(assumption.isGravest ? besideTheCue : sentence))
  );
}

function findingIn(sentence: string, index: number, assumption: Assumption, looseCue?: RegExp): Finding[] {
  const match = assumption.cue.exec(sentence) ?? looseCue?.exec(sentence);
  return match
    ? [{ assumption, sentence, index, from: match.index, to: match.index + match[0].length }].filter(counts)
    : [];
}

/** Every place where one of these assumptions is made, unless the lesson has seen to it. */
export function findAll(assumptions: readonly Assumption[], sentences: readonly string[]): Finding[] {
  const lesson = sentences.join('\n');
  const looseCues = sentences.length <= MOST_SENTENCES_IN_NOTES ? LOOSE_CUES : {};
  return assumptions.flatMap((assumption) => {
    const found = sentences.flatMap((sentence, index) =>
      findingIn(sentence, index, assumption, looseCues[assumption.id]),
    );
    return found.length > 0 && assumption.metBy?.test(lesson) ? [] : found;
  });
}

/** Every place where the sentences take something for granted. A broad finding gives way to a narrow one of its kind. */
export function findAssumptions(sentences: readonly string[]): Finding[] {
  const narrow = findAll(ASSUMPTIONS, sentences);
  if (sentences.length > MOST_SENTENCES_IN_NOTES)
    return narrow.filter(({ assumption, sentence }) => assumption.inContent || isPlainlyInClass(sentence));
  const isCovered = ({ assumption, index, from, to }: Finding) =>
    narrow.some(
      (other) =>
        other.index === index &&
        other.assumption.weight >= Math.min(2, assumption.weight) &&
        (other.assumption.isGravest || !assumption.isGravest) &&
        (assumption.weight === 1 ||
          (other.from <= from && to <= other.to) ||
          other.assumption.focus.includes(assumption.focus[0]!)),
    );
  const isSaidAlready = ({ assumption }: Finding) =>
    narrow.some((other) => other.assumption.leavesOut === assumption.leavesOut);
  return [...narrow, ...findAll(BROAD, sentences).filter((finding) => !isCovered(finding) && !isSaidAlready(finding))];
}
