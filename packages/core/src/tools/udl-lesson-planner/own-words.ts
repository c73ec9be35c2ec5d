// Puts the teacher's own parts, setting and activities into the lesson, always as quotations.
import type { Lesson } from '../../practice/topics/lesson';
import { activityIn, isAList, meansIn, quoted } from '../../practice/topics/wording';
import { withFullStop } from '../../text/sentences';
import { listOf } from '../../text/words';
import type { Asked } from './goal';

export function inOwnWords(lesson: Lesson, { statement, notes }: Asked) {
  const { isExact, setting, particulars, model, practice, check } = lesson;
  const goal = quoted(statement);
  const isQuotedWhole = !isExact && particulars.topic === goal;
  const nameAfter = (line: string) => (isQuotedWhole && line.includes('{topic}') ? 'the goal' : goal);
  const hasParts = !isExact && isAList(statement);
  const focus = isExact || model.includes('{topic}') ? '' : `${withFullStop(`The focus is ${goal}`)} `;
  const added = [isQuotedWhole ? '' : setting || meansIn(statement), activityIn(statement), ...notes].flatMap(
    (words) => (words ? quoted(words) : []),
  );
  return {
    model: hasParts ? `${model} Give each part of ${nameAfter(model)} its own example.` : focus + model,
    practice: added.length > 0 ? `${practice} Build in what you noted: ${withFullStop(listOf(added))}` : practice,
    checks: hasParts
      ? [check, `Add a quick question on any part of ${nameAfter(check)} that this leaves out.`]
      : [check],
  };
}
