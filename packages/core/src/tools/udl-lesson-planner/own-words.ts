// Puts the teacher's own parts, setting and activities into the lesson, always as quotations.
import type { Lesson } from '../../practice/topics/lesson';
import { activityIn, isAList, meansIn, quoted, shortNameOf } from '../../practice/topics/wording';
import { withFullStop } from '../../text/sentences';
import { listOf } from '../../text/words';
import { actionIn, type Asked } from './goal';

export function inOwnWords(lesson: Lesson, { statement, notes }: Asked) {
  const { isExact, setting, particulars, model, practice, check } = lesson;
  const goal = quoted(statement);
  const isQuotedWhole = !isExact && particulars.topic === goal;
  const nameAfter = (line: string) => (isQuotedWhole && line.includes('{topic}') ? 'the goal' : goal);
  const hasParts = !isExact && isAList(statement);
  const isNamed = model.includes('{topic}') && !!shortNameOf(statement);
  const action = isExact ? undefined : actionIn(statement);
  // A general design only leads up to the teacher's task, so the task itself must follow.
  const task = action
    ? `${practice} Leave time for everyone to reach the goal itself: ${withFullStop(quoted(action))}`
    : practice;
  const focus = isExact || isNamed || action ? '' : `${withFullStop(`The focus is ${goal}`)} `;
  const added = [isQuotedWhole || action ? '' : setting || meansIn(statement), activityIn(statement), ...notes].flatMap(
    (words) => (words ? quoted(words) : []),
  );
  return {
    model: hasParts ? `${model} Give each part of ${nameAfter(model)} its own example.` : focus + model,
    practice: added.length > 0 ? `${task} Build in what you noted: ${withFullStop(listOf(added))}` : task,
    checks: hasParts
      ? [check, `Add a quick question on any part of ${nameAfter(check)} that this leaves out.`]
      : [check],
  };
}
