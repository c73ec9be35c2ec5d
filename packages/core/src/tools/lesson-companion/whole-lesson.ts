import type { Draft } from '../../compose/plan';
import type { Lesson } from '../../lesson/lesson';
import { MOVES_BY_SUBJECT } from '../../practice/moves/by-subject';
import { MOVE_LIMIT, type Move, type Situation } from '../../practice/moves/situation';
import { MOVES_BY_CHARACTER, WHOLE_LESSON_MOVES } from '../../practice/moves/whole-lesson';
import type { Lens } from '../../practice/tags';
import type { Subject } from '../../practice/topics/topic';
import { excerpt } from '../../practice/triggers/excerpt';
import type { Hit } from '../../practice/triggers/trigger';
import { sentencesOf } from '../../text/sentences';
import { fill } from '../../text/template';
import { listOf, oneLine, uncapitalise } from '../../text/words';
import { keyWords, quotedList } from './key-words';

export const WHOLE_LESSON = 'Whole lesson: ';
const MOST_PARTS = 3;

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
  const materials = lesson.materials
    .filter((each) => /^(?!an? |one |the )\p{L}+(?: \p{L}+)?$/iu.test(each))
    .slice(0, 3);
  return {
    parts: parts.length >= 2 ? listOf(parts) : undefined,
    words: quotedList(keyWords(source, lesson)),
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

/** Gives a lens's whole-lesson moves that this lesson can fill, best first. They are for no moment, so they quote its title or opening. */
export function wholeLessonMoves(source: string, lesson: Lesson, hits: readonly Hit<Situation>[], subject?: Subject) {
  const values = particulars(source, lesson, hits);
  const opening = sentencesOf(source.replace(/\t/g, '\n')).find((words) => /\p{L}{3}/u.test(words)) ?? source;
  const quote = lesson.title && oneLine(source).includes(lesson.title) ? lesson.title : excerpt(oneLine(opening));
  const general = [...characteristicMoves(hits), ...WHOLE_LESSON_MOVES];
  return (lens: Lens): Draft[] => {
    const forSubject = subject && MOVES_BY_SUBJECT[subject]?.[lens];
    return [...(forSubject ? [forSubject] : []), ...general.flatMap(([own, , text]) => (own === lens ? text : []))]
      .map((template) => ({ label: lens, text: WHOLE_LESSON + uncapitalise(fill(template, values)), quote }))
      .filter(({ text }) => !/\{\w+\}/.test(text) && text.length <= MOVE_LIMIT);
  };
}
