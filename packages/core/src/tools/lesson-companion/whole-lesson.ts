import type { Draft } from '../../compose/plan';
import type { Lesson } from '../../lesson/lesson';
import { MOVES_BY_SUBJECT } from '../../practice/moves/by-subject';
import { MOVE_LIMIT } from '../../practice/moves/kind';
import { isSafeIn } from '../../practice/moves/safety';
import { WHOLE_LESSON_MOVES } from '../../practice/moves/whole-lesson';
import type { Lens } from '../../practice/tags';
import { excerpt } from '../../practice/triggers/excerpt';
import { sentencesOf } from '../../text/sentences';
import { fill } from '../../text/template';
import { listOf, oneLine, uncapitalise } from '../../text/words';
import { keyWords, quotedList } from './key-words';
import { subjectNamedIn } from './subject';

export const WHOLE_LESSON = 'Whole lesson: ';

function particulars(source: string, lesson: Lesson) {
  const materials = lesson.materials
    .filter((each) => /^(?!an? |one |the )\p{L}+(?: \p{L}+)?$/iu.test(each))
    .slice(0, 3);
  return {
    words: quotedList(keyWords(source, lesson)),
    materials: materials.length >= 2 ? listOf(materials.map(uncapitalise)) : undefined,
  };
}

/** Gives a lens's whole-lesson moves that this lesson can fill, best first. They are for no moment, so they quote its title or opening. */
export function wholeLessonMoves(source: string, lesson: Lesson) {
  const subject = subjectNamedIn(source);
  const values = particulars(source, lesson);
  const opening = sentencesOf(source.replace(/\t/g, '\n')).find((words) => /\p{L}{3}/u.test(words)) ?? source;
  const quote = lesson.title && oneLine(source).includes(lesson.title) ? lesson.title : excerpt(oneLine(opening));
  return (lens: Lens): Draft[] => {
    const forSubject = subject && MOVES_BY_SUBJECT[subject]?.[lens];
    return [
      ...(forSubject ? [forSubject] : []),
      ...WHOLE_LESSON_MOVES.flatMap(([own, text]) => (own === lens ? text : [])),
    ]
      .map((template) => ({ label: lens, text: WHOLE_LESSON + uncapitalise(fill(template, values)), quote }))
      .filter(({ text }) => !/\{\w+\}/.test(text) && text.length <= MOVE_LIMIT)
      .filter(isSafeIn(source));
  };
}
