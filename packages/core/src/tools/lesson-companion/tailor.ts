// Finds what the tailored moves need in a lesson: a string of steps, hard words or a question.
import type { Lesson } from '../../lesson/lesson';
import { baseVerb, firstWord, isDoingVerb, isTeachingVerb, isVerb } from '../../lesson/verbs';
import { keyOf } from '../../practice/glossary/names';
import { MOVE_LIMIT } from '../../practice/moves/kind';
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
import { doubtAbout } from './doubt';
import { hardWordTest, quotedList } from './key-words';
import type { Option } from './options';
import type { Sentence } from './sentences';

const MERIT = { checklist: 4.7, listedWords: 5.6, hardWords: 3.7, opening: 4.3 };
const LEAST_STEPS = 3;
const MOST_WORDS = 3;
const BEFORE_THE_STEPS =
  /^.*?\b(?:students?|pupils?|children|chn|learners?|they|them|pairs|groups|teams|partners) (?:will |then |should |must |to )*/i;
const SAID_TO_PUPILS = /\b(?:ask|explain|introduce|review|teach|define|tell|recap)/i;
const USES_WORDS = /\b(?:writ|read|label|explain|describ)/i;
const NOT_ONE_STEP = /^(?:have|let|come)\b|\bI\b| to \w+$/;
const BETWEEN_STEPS = /,? (?:and then|then|and) |[,;] /;

const option = (id: keyof typeof MERIT, lens: Lens, text: string, sentence: Sentence): Option => ({
  lens,
  text,
  source: 'tailored',
  index: sentence.index,
  from: 0,
  quote: sentence.quote,
  clause: sentence.quote,
  need: 2,
  merit: MERIT[id] - doubtAbout(sentence),
});

/** The sentence's actions in its own words, when it strings several together. */
function stepsIn({ quote }: Sentence): string[] {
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

function checklist(sentence: Sentence): Option[] {
  const steps = sentence.role === 'pupil' ? stepsIn(sentence) : [];
  if (steps.length === 0) return [];
  const text = fill(CHECKLIST_MOVE, { steps: steps.map((step, at) => `(${at + 1}) ${uncapitalise(step)}`).join(', ') });
  return [option('checklist', 'executive function', text, sentence)];
}

function hardWordMoves(lesson: Lesson): (sentence: Sentence) => Option[] {
  const isHard = hardWordTest(lesson);
  const met = new Set<string>();
  return (sentence) => {
    const { role, text, quote } = sentence;
    if (role !== 'pupil' && !(role === 'teacher' && SAID_TO_PUPILS.test(text))) return [];
    const fresh = (quote.match(/(?<![\p{L}-])\p{Ll}+(?![\p{L}-])/gu) ?? []).filter(
      (word) => isHard(word) && !met.has(keyOf(word)),
    );
    const words = [...new Map(fresh.map((word) => [keyOf(word), word])).values()].slice(0, MOST_WORDS);
    if (words.length === 0) return [];
    words.forEach((word) => met.add(keyOf(word)));
    const template = words.length > 1 ? HARD_WORD_MOVES.several : HARD_WORD_MOVES.one;
    return [
      option('hardWords', 'literacy', fill(template, { words: listOf(words.map((word) => `“${word}”`)) }), sentence),
    ];
  };
}

/** The teacher's own key words go where one of them first comes up, or else before pupils first read or write. */
function listedWordMoves(sentences: readonly Sentence[], listed: readonly string[]): Option[] {
  const words = quotedList(listed);
  const first =
    sentences.find(({ text }) => listed.some((word) => fold(text).includes(fold(word)))) ??
    sentences.find(({ role, text }) => role === 'pupil' && USES_WORDS.test(text));
  return words && first ? [option('listedWords', 'literacy', fill(LISTED_WORDS_MOVE, { words }), first)] : [];
}

function opening(sentence: Sentence): Option[] {
  const found = /\?|^ask\b/i.test(sentence.text) && OPENINGS.find(([question]) => question.test(sentence.text));
  return found ? [option('opening', 'communication', fill(OPENING_MOVE, { opening: found[1] }), sentence)] : [];
}

/** `activities` are the sentences in which something surely happens. */
export function tailoredOptions(lesson: Lesson, activities: readonly Sentence[], listed: readonly string[]): Option[] {
  const quotable = activities.filter(({ quote }) => quote.length <= QUOTE_LIMIT);
  return [checklist, hardWordMoves(lesson), opening]
    .flatMap((tailor) => quotable.flatMap(tailor))
    .concat(listedWordMoves(quotable, listed))
    .filter(({ text }) => text.length <= MOVE_LIMIT);
}
