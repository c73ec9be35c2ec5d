// Finds what the tailored moves need in a lesson: a string of steps, hard words or a question.
import type { Lesson, Moment } from '../../lesson/lesson';
import { baseVerb, firstWord, isDoingVerb, isTeachingVerb, isVerb } from '../../lesson/verbs';
import { keyOf } from '../../practice/glossary/names';
import { MOVE_LIMIT } from '../../practice/moves/situation';
import {
  CHECKLIST_MOVE,
  HARD_WORD_MOVES,
  LISTED_WORDS_MOVE,
  OPENING_MOVE,
  OPENINGS,
} from '../../practice/moves/tailored';
import type { Lens } from '../../practice/tags';
import { QUOTE_LIMIT } from '../../practice/triggers/excerpt';
import { fill } from '../../text/template';
import { fold, listOf, uncapitalise, withoutFullStop } from '../../text/words';
import { mayBeRepeated } from './barriers';
import { clarity, UNCLEAR } from './clarity';
import { hardWordTest, quotedList } from './key-words';
import type { Option } from './options';

const MERIT = { checklist: 2.2, words: 1, opening: 1.6 };
const LEAST_STEPS = 3;
const MOST_WORDS = 3;
const BEFORE_THE_STEPS =
  /^.*?\b(?:students?|pupils?|children|chn|learners?|they|them|pairs|groups|teams|partners) (?:will |then |should |must |to )*/i;
const SAID_TO_PUPILS = /\b(?:ask|explain|introduce|review|teach|define|tell|recap)/i;
const USES_WORDS = /\b(?:writ|read|label|explain|describ)/i;
const NOT_ONE_STEP = /^(?:have|let|come)\b|\bI\b| to \w+$/;
const BETWEEN_STEPS = /,? (?:and then|then|and) |[,;] /;

const option = (
  id: keyof typeof MERIT,
  lens: Lens,
  text: string,
  moment: Moment,
  index: number,
  bonus = 0,
): Option => ({
  lens,
  text,
  source: id,
  index,
  quote: moment.quote,
  merit: MERIT[id] + bonus + clarity(moment, moment.quote),
});

/** The sentence's actions in its own words, when it strings several together. */
function stepsIn({ quote }: Moment): string[] {
  const listed = withoutFullStop(quote)
    .replace(/^[^:]{1,20}: /, '')
    .replace(BEFORE_THE_STEPS, '');
  const steps: string[] = [];
  for (const piece of listed.split(BETWEEN_STEPS)) {
    const verb = firstWord(piece).toLowerCase();
    if (
      !isVerb(verb) ||
      isTeachingVerb(verb) ||
      !piece.includes(' ') ||
      NOT_ONE_STEP.test(piece) ||
      (baseVerb(verb) ?? verb) !== verb
    )
      return [];
    steps.push(piece);
  }
  return steps.length >= LEAST_STEPS && steps.some((step) => isDoingVerb(firstWord(step))) ? steps : [];
}

function checklist(moment: Moment, index: number): Option[] {
  const steps = moment.role === 'pupil' ? stepsIn(moment) : [];
  if (steps.length === 0 || !mayBeRepeated(moment)) return [];
  const text = fill(CHECKLIST_MOVE, { steps: steps.map((step, at) => `(${at + 1}) ${uncapitalise(step)}`).join(', ') });
  return [option('checklist', 'executive function', text, moment, index)];
}

function hardWordMoves(lesson: Lesson): (moment: Moment, index: number) => Option[] {
  const isHard = hardWordTest(lesson);
  const met = new Set<string>();
  return (moment, index) => {
    const isMet = moment.role === 'pupil' || (moment.role === 'teacher' && SAID_TO_PUPILS.test(moment.text));
    if (!isMet || moment.quote.length > QUOTE_LIMIT || clarity(moment, moment.quote) < UNCLEAR) return [];
    const fresh = (moment.quote.match(/(?<![\p{L}-])\p{Ll}+(?![\p{L}-])/gu) ?? []).filter(
      (word) => isHard(word) && !met.has(keyOf(word)),
    );
    const words = [...new Map(fresh.map((word) => [keyOf(word), word])).values()].slice(0, MOST_WORDS);
    if (words.length === 0) return [];
    words.forEach((word) => met.add(keyOf(word)));
    const template = words.length > 1 ? HARD_WORD_MOVES.several : HARD_WORD_MOVES.one;
    const text = fill(template, { words: listOf(words.map((word) => `“${word}”`)) });
    return [option('words', 'literacy', text, moment, index, 0.4 * words.length)];
  };
}

/** The teacher's own key words go where one of them first comes up, or else before the first thing that pupils do. */
function listedWordMoves(moments: readonly Moment[], listed: readonly string[]): Option[] {
  const words = quotedList(listed);
  const plain = moments.filter((each) => each.quote.length <= QUOTE_LIMIT && clarity(each, each.quote) > UNCLEAR);
  const first =
    plain.find(({ text }) => listed.some((word) => fold(text).includes(fold(word)))) ??
    plain.find(({ role, text }) => role === 'pupil' && USES_WORDS.test(text));
  return words && first
    ? [option('words', 'literacy', fill(LISTED_WORDS_MOVE, { words }), first, moments.indexOf(first), 1.3)]
    : [];
}

function opening(moment: Moment, index: number): Option[] {
  const isAsked = moment.role === 'pupil' || /^ask\b/i.test(moment.text);
  const found = isAsked && /\?|^ask\b/i.test(moment.text) && OPENINGS.find(([question]) => question.test(moment.text));
  return found ? [option('opening', 'communication', fill(OPENING_MOVE, { opening: found[1] }), moment, index)] : [];
}

export function tailoredOptions(lesson: Lesson, listed: readonly string[]): Option[] {
  const { moments } = lesson;
  return [checklist, hardWordMoves(lesson), opening]
    .flatMap((tailor) => moments.flatMap(tailor))
    .concat(listed.length > 0 ? listedWordMoves(moments, listed) : [])
    .filter(({ text, quote }) => text.length <= MOVE_LIMIT && quote.length <= QUOTE_LIMIT);
}
