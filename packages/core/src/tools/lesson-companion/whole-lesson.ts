import type { Kit } from '../../compose/kit';
import type { Draft } from '../../compose/plan';
import type { Lesson } from '../../lesson/lesson';
import { isImperative } from '../../lesson/verbs';
import { MOVES_BY_SUBJECT } from '../../practice/moves/by-subject';
import { MOVE_LIMIT, type Move, type Situation } from '../../practice/moves/situation';
import { MOVES_BY_CHARACTER, WHOLE_LESSON_MOVES } from '../../practice/moves/whole-lesson';
import type { Lens } from '../../practice/tags';
import { particularsOf } from '../../practice/topics/particulars';
import { placeTopic } from '../../practice/topics/place';
import { withoutLabels } from '../../practice/topics/statement';
import { excerpt } from '../../practice/triggers/excerpt';
import type { Hit } from '../../practice/triggers/trigger';
import { fill } from '../../text/template';
import { listOf, oneLine, shorten, uncapitalise } from '../../text/words';
import { keyWords } from './key-words';

export const WHOLE_LESSON = 'Whole lesson: ';
const MOST_PARTS = 3;
const LONGEST_HEADING = 100;

/** The parts of the lesson that were recognised, in order: one for each moment, and the weightiest if there are many. */
function runningOrder(hits: readonly Hit<Situation>[]): string[] {
  const parts: Hit<Situation>[] = [];
  for (const hit of [...hits].sort((a, b) => b.trigger.weight - a.trigger.weight || a.index - b.index)) {
    const isNew = !parts.some(({ index, trigger }) => index === hit.index || trigger.part === hit.trigger.part);
    if (hit.trigger.part && isNew) parts.push(hit);
  }
  return parts
    .slice(0, MOST_PARTS)
    .sort((a, b) => a.index - b.index)
    .map(({ trigger }) => trigger.part!);
}

function particulars(source: string, lesson: Lesson, hits: readonly Hit<Situation>[]) {
  const parts = runningOrder(hits);
  const words = keyWords(source, lesson).map((word) => `“${word}”`);
  const materials = lesson.materials
    .filter((each) => /^(?!an? |one |the )\p{L}+(?: \p{L}+)?$/iu.test(each))
    .slice(0, 3);
  return {
    parts: parts.length >= 2 ? listOf(parts) : undefined,
    words: words.length >= 2 ? listOf(words) : undefined,
    materials: materials.length >= 2 ? listOf(materials.map(uncapitalise)) : undefined,
  };
}

/** Moves for the sort of lesson this is, when one sort of activity makes up a good share of it. */
function characteristicMoves(hits: readonly Hit<Situation>[]): Move[] {
  const momentsWith = (some: readonly Hit<Situation>[]) => new Set(some.map(({ index }) => index)).size;
  return MOVES_BY_CHARACTER.map(({ situations, moves }) => ({
    moves,
    count: momentsWith(hits.filter(({ trigger }) => situations.includes(trigger.id))),
  }))
    .filter(({ count }) => count >= Math.max(2, momentsWith(hits) / 5))
    .sort((a, b) => b.count - a.count)
    .flatMap(({ moves }) => moves);
}

/** Where the teaching starts: the first thing anyone is asked to do, or failing that the first words. */
function opening(source: string, { moments }: Lesson, hits: readonly Hit<Situation>[]): string {
  const first = moments.find(
    ({ role, text }, index) => hits.some((hit) => hit.index === index) || (role === 'pupil' && isImperative(text)),
  );
  return excerpt((first ?? moments.find(({ role }) => role === 'pupil') ?? moments[0])?.quote ?? oneLine(source));
}

/** The moves for the lesson's subject, where its title or goal says what that is. */
async function subjectMoves(kit: Kit, source: string, { title, goal = '' }: Lesson) {
  const heading = shorten(oneLine(source.trimStart().split('\n', 1)[0]!), LONGEST_HEADING);
  for (const stated of [title || heading, goal].filter(Boolean)) {
    const statement = withoutLabels(stated) || stated;
    const placed = await placeTopic(kit, statement, `${heading}\n${title}`);
    const [subject] = placed.topic.subjects;
    const { name, keyWords } = particularsOf(placed, statement);
    if (subject) return { moves: MOVES_BY_SUBJECT[subject], values: { name, keyWords } };
  }
  return {};
}

/** Gives a lens's whole-lesson moves that this lesson can fill, best first. */
export async function wholeLessonMoves(kit: Kit, source: string, lesson: Lesson, hits: readonly Hit<Situation>[]) {
  const subject = await subjectMoves(kit, source, lesson);
  const values = { ...particulars(source, lesson, hits), ...subject.values };
  const quote = opening(source, lesson, hits);
  const textsFor = (moves: readonly Move[], lens: Lens) => moves.flatMap(([own, , text]) => (own === lens ? text : []));
  return (lens: Lens): Draft[] =>
    [subject.moves?.[lens] ?? [], textsFor([...characteristicMoves(hits), ...WHOLE_LESSON_MOVES], lens)]
      .flat()
      .map((template) => WHOLE_LESSON + uncapitalise(fill(template, values)))
      .filter((text) => !/\{\w+\}/.test(text) && text.length <= MOVE_LIMIT)
      .map((text) => ({ label: lens, text, quote }));
}
