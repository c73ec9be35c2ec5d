import type { Drafter } from '../../compose/plan';
import type { AgeBand } from '../../generation/wire';
import { ANY_SKILL, RUBRICS, UNDERSTANDING } from '../../practice/rubrics/rubrics';
import { SINGLE_SKILLS } from '../../practice/rubrics/single-skills';
import { findTaskKind } from '../../practice/task-kinds/kinds';
import { ageNamedIn } from '../../task/age';
import { readBrief } from '../../task/brief';
import { readGoal } from '../../task/goal';
import { topicOf } from '../../task/topic';
import { ignoringMachineLines } from '../../task/machine-lines';
import { fill } from '../../text/template';
import { chooseCriteria } from './criteria';
import { HEADINGS, type differentiationLevels } from './form';

const LEVEL_NAMES: Record<number, string[]> = {
  2: ['Starting', 'Secure'],
  3: ['Starting', 'Secure', 'Extending'],
  4: ['Starting', 'Developing', 'Secure', 'Extending'],
};

const GENERAL_NOTE =
  'The library has no rubric for this kind of task, so these levels are general ones. Say what pupils will make or do for a closer fit.';
const ANY_LEVEL = 'Show an example of the work at each level, and let pupils choose what to aim for in each row.';

/** Which of a criterion's four written levels to show. The youngest classes stop sooner, and the oldest start further on. */
function rungs(levels: number, age?: AgeBand): number[] {
  if (levels === 4) return [0, 1, 2, 3];
  const three = age === '5-7' ? [0, 1, 2] : age === '14-18' ? [1, 2, 3] : [0, 2, 3];
  return levels === 3 ? three : [three[0]!, 2];
}

const plan: Drafter<typeof differentiationLevels> = async ({ task, levels, criteria: typed }, kit) => {
  const brief = readBrief(task);
  const goal = readGoal(brief.text);
  const kind = await findTaskKind(kit, brief.text);
  // A poster about money is still a poster, so only the goal's first words can name a single skill.
  const opening = goal.words.split(/ (?:about|with|for|using|to (?!\d))/)[0]!;
  const known =
    SINGLE_SKILLS.find(({ cue }) => cue.test(opening)) ?? RUBRICS.find(({ kinds }) => kind && kinds.includes(kind.id));
  const rubric = known ?? (goal.isSkill ? ANY_SKILL : UNDERSTANDING);
  const { criteria, notes } = await chooseCriteria(kit, typed, rubric, brief);
  const topic = (rubric === UNDERSTANDING ? goal.topic : topicOf(brief.text)) ?? 'the topic';
  const shown = rungs(levels, ageNamedIn(task) ?? kit.context.age);

  return {
    title: goal.title,
    notes: [...new Set([...brief.notes, ...(known ? [] : [GENERAL_NOTE]), ...notes])],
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
          cells: shown.map((rung) => fill(criterion.levels[rung]!, { topic, goal: goal.topic ?? 'this topic' })),
        })),
      },
      {
        heading: HEADINGS.supports,
        shape: 'list',
        slots: [...rubric.supports.map((text) => fill(text, { topic })), ANY_LEVEL],
      },
    ],
  };
};

export const draft = ignoringMachineLines('task', plan);
