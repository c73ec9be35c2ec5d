// Rows for whatever the task asks that its rubric does not judge.
import type { Criterion, Rubric } from '../../practice/rubrics/rubric';
import type { Goal } from '../../task/goal';
import type { SetTask } from '../../task/items/read';
import { overlap } from '../../text/words';
import { rowsLeftOut } from './actions';
import { askedFor } from './asked-for';
import { stemsOf } from './levels';
import { criteriaAskedBy } from './named';

const MOST_FURTHER = 2;
const SAME_LEVELS = 0.22;

export function furtherRows(brief: SetTask, goal: Goal, rubric: Rubric, isGeneral: boolean): Criterion[] {
  const isNew = ({ name, levels }: Criterion) =>
    !rubric.criteria.some(
      (each) =>
        stemsOf(each.name).every((word) => stemsOf(name).includes(word)) ||
        stemsOf(name).every((word) => stemsOf(each.name).includes(word)) ||
        overlap(each.levels.join(' '), levels.join(' ')) >= SAME_LEVELS,
    );
  const named = criteriaAskedBy(goal.words, rubric.field);
  const listed = askedFor(brief, goal, rubric);
  const others = (listed.length > 0 || isGeneral ? listed : rowsLeftOut(goal, rubric)).filter(
    ({ name }) => !named.some(({ inTask }) => inTask!.test(name) || inTask!.test(`using ${name}`)),
  );
  return [...named, ...others].filter(isNew).slice(0, MOST_FURTHER);
}
