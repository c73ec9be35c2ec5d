import type { Drafter } from '../../compose/plan';
import type { AgeBand } from '../../generation/wire';
import { ageNamedIn } from '../../task/age';
import { ignoringMachineLines } from '../../task/machine-lines';
import { listOf } from '../../text/words';
import { readBrief } from './brief';
import { findRubrics } from './choose';
import { declinedNotes, gradesThePerson } from './declined';
import { HEADINGS, type differentiationLevels } from './form';
import { namesIn, ownRows, type OwnRow } from './own-criteria';
import { chooseRows, MOST_ROWS } from './rows';
import { topicIn, withTopic } from './topic';

const LEVEL_NAMES: Record<number, string[]> = {
  2: ['Starting', 'Secure'],
  3: ['Starting', 'Secure', 'Extending'],
  4: ['Starting', 'Developing', 'Secure', 'Extending'],
};

const GENERAL_RUBRICS = ['any-topic', 'any-skill'];
const GENERAL_NOTE =
  'The library has no rubric for this kind of task, so the levels are general ones. Say what pupils will make or do for a closer fit.';
/** Goals of these kinds are so often worded as compliance or masking that the teacher's words are not repeated. */
const OWN_GOALS: Record<string, { title: string; goal: string; note?: string }> = {
  'ready-to-learn': {
    title: 'Taking part in a way that works',
    goal: 'take part, using what helps and asking for what is needed',
    note: 'Grading behaviour rewards the pupils who find it easy, so these rows describe skills that help a pupil to take part.',
  },
  chatting: { title: 'Connecting with others', goal: 'share a conversation in a way that suits both people' },
};
/** In these the whole task is the topic. Elsewhere the task also names a thing to make. */
const WITH_NO_PRODUCT = ['maths', 'science', 'humanities', 'any-topic'];
const ANY_LEVEL = 'Show an example of the work at each level, and let pupils choose what to aim for in each row.';

/** Which of a criterion's four written levels to show. The youngest classes stop sooner, and the oldest start further on. */
function rungs(levels: number, age?: AgeBand): number[] {
  if (levels === 4) return [0, 1, 2, 3];
  const three = age === '5-7' ? [0, 1, 2] : age === '14-18' ? [1, 2, 3] : [0, 2, 3];
  return levels === 3 ? three : [three[0]!, 2];
}

function notesOn(own: readonly OwnRow[], leftOver: readonly string[]): string[] {
  const unknown = own.filter(({ from }) => from.length === 0).map(({ name }) => `“${name}”`);
  return [
    ...(unknown.length > 0
      ? [`The levels for ${listOf(unknown)} are general ones. Add an example from your subject to each.`]
      : []),
    ...(leftOver.length > 0
      ? [`A rubric is easiest to use with four criteria, so this leaves out: ${leftOver.join(', ')}.`]
      : []),
  ];
}

const plan: Drafter<typeof differentiationLevels> = async ({ task, levels, criteria }, kit) => {
  const brief = readBrief(task);
  const given = namesIn(criteria);
  const names = given.filter((name) => !gradesThePerson(name));
  const rubrics = await findRubrics(kit, brief.sentences, names);
  const [rubric] = rubrics;
  const own = await ownRows(kit, names.slice(0, MOST_ROWS), rubrics);
  const shown = rungs(levels, ageNamedIn(task) ?? kit.context.age);
  const topic = WITH_NO_PRODUCT.includes(rubric.id) ? brief.subject : topicIn(brief.sentences[0]!);
  const { title, goal, note } = OWN_GOALS[rubric.id] ?? {
    title: brief.title,
    goal: `“${brief.goal}”`,
    note: GENERAL_RUBRICS.includes(rubric.id) ? GENERAL_NOTE : undefined,
  };

  return {
    title,
    notes: [...(note ? [note] : []), ...declinedNotes(task, given), ...notesOn(own, names.slice(MOST_ROWS))],
    page: 'landscape',
    sections: [
      {
        heading: HEADINGS.goal,
        shape: 'paragraph',
        slots: [
          {
            text: `Everyone works towards the same goal: ${goal}. The levels describe the work, and one piece can sit at a different level in each row.`,
            fixed: true,
          },
        ],
      },
      {
        heading: HEADINGS.rubric,
        shape: 'table',
        columns: ['Criterion', ...LEVEL_NAMES[levels]!],
        slots: chooseRows(own, rubrics, brief.sentences).map((criterion) => ({
          text: criterion.name,
          cells: shown.map((rung) => withTopic(criterion.levels[rung]!, topic)),
        })),
      },
      {
        heading: HEADINGS.supports,
        shape: 'list',
        slots: [...rubric.supports, ANY_LEVEL],
      },
    ],
  };
};

export const draft = ignoringMachineLines('task', plan);
