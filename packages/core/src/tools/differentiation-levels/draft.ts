import type { Drafter } from '../../compose/plan';
import type { AgeBand } from '../../generation/wire';
import { UNDERSTANDING } from '../../practice/rubrics/rubrics';
import { ageNamedIn } from '../../task/age';
import { ignoringMachineLines } from '../../task/machine-lines';
import { readBrief } from './brief';
import { findRubric, likelyField } from './choose';
import { withTheIdea } from './content';
import { chooseCriteria } from './criteria';
import { HEADINGS, type differentiationLevels } from './form';
import { furtherRows } from './further-rows';
import { goalOf } from './goal';
import { particularsOf, withParticulars } from './particulars';

const LEVEL_NAMES: Record<number, string[]> = {
  2: ['Starting', 'Secure'],
  3: ['Starting', 'Secure', 'Extending'],
  4: ['Starting', 'Developing', 'Secure', 'Extending'],
};

const GENERAL_NOTE =
  'The library has no rubric for this kind of task, so the rows follow your own words and the levels are general ones. Add what a good result looks like to each.';
const ANY_LEVEL = 'Show an example of the work at each level, and let pupils choose what to aim for in each row.';

/** Which of a criterion's four written levels to show. The youngest classes stop sooner, and the oldest start further on. */
function rungs(levels: number, age?: AgeBand): number[] {
  if (levels === 4) return [0, 1, 2, 3];
  const three = age === '5-7' ? [0, 1, 2] : age === '14-18' ? [1, 2, 3] : [0, 2, 3];
  return levels === 3 ? three : [three[0]!, 2];
}

const plan: Drafter<typeof differentiationLevels> = async ({ task, levels, criteria: typed }, kit) => {
  const brief = readBrief(task);
  const goal = goalOf(brief);
  const { rubric: main, alongside, isGeneral } = await findRubric(kit, brief, goal);
  const rubric = {
    ...main,
    field: main.field ?? (await likelyField(kit, brief)),
    criteria: [...main.criteria, ...(alongside?.criteria.slice(0, typed ? undefined : 1) ?? [])],
  };
  const wanted = furtherRows(brief, goal, rubric, isGeneral);
  const { criteria: chosen, notes } = await chooseCriteria(kit, typed, rubric, brief, wanted);
  const particulars = particularsOf(goal, main === UNDERSTANDING);
  const criteria = withTheIdea(chosen, particulars.topic);
  const shown = rungs(levels, ageNamedIn(task) ?? kit.context.age);

  return {
    title: goal.title,
    notes: [...new Set([...brief.notes, ...(isGeneral ? [GENERAL_NOTE] : []), ...notes])],
    page: 'landscape',
    sections: [
      {
        heading: HEADINGS.goal,
        shape: 'paragraph',
        slots: [
          {
            text: `Everyone works towards the same goal: “${goal.words}”. The levels describe the work, and one piece can sit at a different level in each row.`,
            fixed: true,
          },
        ],
      },
      {
        heading: HEADINGS.rubric,
        shape: 'table',
        columns: ['Criterion', ...LEVEL_NAMES[levels]!],
        slots: criteria.map((criterion) => ({
          text: criterion.name,
          cells: shown.map((rung) => withParticulars(criterion.levels[rung]!, particulars)),
        })),
      },
      {
        heading: HEADINGS.supports,
        shape: 'list',
        slots: [...rubric.supports.map((text) => withParticulars(text, particulars)), ANY_LEVEL],
      },
    ],
  };
};

export const draft = ignoringMachineLines('task', plan);
