// Puts the teacher's own goal, tasks and details into the lesson.
import type { Asked } from '../../practice/topics/asked';
import type { Lesson } from '../../practice/topics/lesson';
import { isAnOrder } from '../../practice/topics/own-aim';
import { quoted, withoutUnit } from '../../practice/topics/wording';
import { withFullStop } from '../../text/sentences';
import { listOf } from '../../text/words';
import { outcomeOf } from './outcomes';

/** Nobody can be set these as a task. */
const A_STATE = /^(?:understand|know|learn)\b/;
const A_QUESTION = /^(?:how|wh\w+|to what|is|are|was|were|do|does|did|should|can)\b.*\?$/i;

export function goalOf({ heading, aim }: Asked, { goal }: Lesson): string {
  if (!aim && heading && A_QUESTION.test(withoutUnit(heading)))
    return `By the end, everyone can answer ${quoted(heading)} To do so, they ${withFullStop(goal)}`;
  const topic = heading ? `The lesson is on ${withFullStop(quoted(heading))} ` : '';
  return `${topic}By the end, everyone can ${withFullStop(aim ?? goal)}`;
}

/** A general design teaches one thing, so the second half of a goal needs its own example and its own time. */
function secondPartOf(aim = ''): string {
  const [, second = ''] = /^(?:\S+ ){2,}\S+ (?:and then|and|then) ((?:\S+ ){2,}\S+)$/.exec(aim) ?? [];
  return isAnOrder(second)
    ? `Halfway through, show how to ${second}, and give pupils the rest of the time for that.`
    : '';
}

export function practiceOf(asked: Asked, lesson: Lesson): string {
  const { statement, aim, tasks, details } = asked;
  const { fit, practice } = lesson;
  const outcome = outcomeOf(asked, lesson);
  const task = aim && !A_STATE.test(aim) ? `The task is to ${withFullStop(aim)}` : '';
  const focus = fit ? '' : `The focus is ${withFullStop(quoted(statement))}`;
  const isCovered = fit?.isWhole && fit.beyond.length === 0;
  const planned = [...(task ? [] : (fit?.beyond ?? [])), ...details].map(quoted);
  return [
    isCovered ? '' : task || focus,
    practice,
    fit || outcome ? '' : secondPartOf(aim),
    tasks.length > 0 ? `As you planned, pupils also ${withFullStop(tasks.join(', then '))}` : '',
    planned.length > 0 ? `Build in what you noted: ${withFullStop(listOf(planned))}` : '',
    outcome ? `Keep the second half of the practice time for ${outcome.practice}.` : '',
  ]
    .filter(Boolean)
    .join(' ');
}

export function checkOf(asked: Asked, lesson: Lesson): string {
  const ownGoal =
    asked.aim && !lesson.fit?.isWhole
      ? `Use the work from the main task to see whether each pupil can ${withFullStop(asked.aim)}`
      : '';
  return [ownGoal, outcomeOf(asked, lesson)?.check, lesson.check].filter(Boolean).join(' ');
}
