import { UnusableInput, type Draft, type Drafter } from '../../compose/plan';
import { TASK_KINDS } from '../../practice/task-kinds/kinds';
import { ageNamedIn } from '../../task/age';
import { readTask, type SetTask } from '../../task/items/read';
import { inMinutes } from '../../task/minutes';
import { shortName } from '../../task/naming';
import { uncapitalise } from '../../text/words';
import { checkIns } from './check-ins';
import { A_WAIT, writingPace } from './estimate';
import { HEADINGS, type assignmentHelper } from './form';
import { ifShort } from './if-short';
import { needsOf } from './needs';
import { requirementsOf } from './requirements';
import { minutesOf, schedule, type Schedule } from './schedule';
import { about, exactly, isAncillary, type Step } from './step';
import { stepsOf } from './steps';
import { timeline } from './timeline';
import { worksIn } from './works';

const LONGEST_FIRST_STEP = 5;
const LONGEST_PLAN = 3000;
const MOST_ITEMS = 80;
const ONLY_THE_START = 'This is too long to plan at once, so the steps and times cover only its first part.';
const NOT_IN_ONE_DAY = 'This cannot be done in one day. The minutes count the work, and not the waiting.';
const GENERAL_NOTE =
  'This is not a kind of task that the library knows, so the steps are general ones. Type the task as a few instructions for a closer fit.';

const brief = (text: string, kind: Step['kind'], minutes: number): Step => ({
  ...exactly(text, kind, minutes),
  least: 1,
});
const GET_READY = brief(`Set out the things under “${HEADINGS.needs}”.`, 'gather', 2);
const TICK_OFF = brief(`Tick off each line under “${HEADINGS.done}”.`, 'check', 2);

const fixed = (text: string): Draft => ({ text, fixed: true });

/** Steps that any task has, for one that gives none. */
const generalSteps = (title: string): Step[] => [
  about('Read or listen to the instructions, to find what comes first.', 'skim', 3),
  about(`Work on “${shortName(title)}”.`, undefined, 20),
];

/** Bringing it in is for another day. What can be done now is to pack it. */
const forToday = (step: Step): Step => ({
  ...step,
  text: step.text
    .replace(
      /^Bring (?:it )?(?:in|back|to school)\b(?= (?:on|by|for|first|next|after|tomorrow|\w+day)\b|\.)/,
      (words) => `Pack your work, ready to ${uncapitalise(words)}`,
    )
    .replace(/^Bring (?:in )?(?=(?:an?|your|[£$€]?\d+) (?!.* (?:to|in|on|by)\b))/, 'Pack ')
    .replace(/^Be (?:ready|prepared) to /, 'Get ready to ')
    .replace(/^(\w.+) (the (?:next|following) (?:morning|day))\.$/, (all, job: string, when: string) =>
      A_WAIT.test(all) ? `Stop until ${when}. Then ${uncapitalise(job)}.` : all,
    ),
});

/** The closing steps that the assignment implies: ticking off and handing in. */
function closing({ items }: SetTask, steps: readonly Step[], lines: number): Step[] {
  const isDue =
    items.some(({ role, text }) => role === 'due' && !/\b(?:test|quiz|exam|presenting)\b/i.test(text)) &&
    !steps.some(({ kind }) => kind === 'hand-in' || kind === 'present');
  return [
    ...(items.some(({ role, text }) => role === 'rule' && /^show .*\bwork/i.test(text))
      ? [brief('Check that each answer shows your working.', 'check', 2)]
      : []),
    ...(lines > 1 || !steps.some(({ kind }) => kind === 'check') ? [TICK_OFF] : []),
    ...(isDue ? [brief('Put your work in your bag or send it, ready for the day it is due.', 'hand-in', 1)] : []),
  ];
}

/** Opens with something small, and closes before anything is handed in. */
function framed(steps: readonly Step[], close: readonly Step[]): Step[] {
  const [first, ...rest] = steps as [Step, ...Step[]];
  const isSmall = first.minutes <= LONGEST_FIRST_STEP && !first.days;
  const opened = isSmall
    ? [{ ...first, most: Math.min(first.most, LONGEST_FIRST_STEP) }, ...rest]
    : [GET_READY, ...steps];
  let at = opened.length;
  while (at > 1 && ['hand-in', 'present'].includes(opened[at - 1]!.kind ?? '')) at--;
  return [...opened.slice(0, at), ...close, ...opened.slice(at)];
}

function noteOnFit({ blocks, over, tight }: Schedule, total: number): string[] {
  const timed = minutesOf(
    blocks.filter(
      (block) =>
        block.type === 'again' || (block.type === 'work' && block.step.work && block.step.least === block.step.most),
    ),
  );
  if (over > 0 && timed <= total && timed > total * 0.9) {
    return [
      `The timed work takes ${timed} of the ${total} minutes. With breaks and the other steps the plan needs ${total + over}, which is ${over} more.`,
    ];
  }
  if (over > 0) {
    return [
      `This does not fit. At a usual pace it needs an estimated ${inMinutes(minutesOf(blocks))} with breaks, which is ${over} more than the ${total} allowed. Add time or ask for less.`,
    ];
  }
  return tight
    ? [`This fits ${inMinutes(total)} only at a quick pace. More time or a shorter piece would suit many pupils.`]
    : [];
}

export const draft: Drafter<typeof assignmentHelper> = async ({ assignment, totalMinutes, sessionMinutes }, kit) => {
  const task = readTask(assignment);
  const requirements = requirementsOf(task);
  if (requirements.length === 0)
    throw new UnusableInput('This does not say what pupils are to do or make. Type the task as you would set it.');
  const items = task.items.filter(({ role }) => role !== 'aside');
  const works = worksIn(items.slice(0, MOST_ITEMS));
  const kinds = TASK_KINDS.filter(({ id }) => works.some(({ piece }) => piece?.entry.stages === id));
  const pace = writingPace(ageNamedIn(assignment) ?? kit.context.age ?? '11-14', task.text);
  const found = stepsOf(works, task.text, pace, totalMinutes).map(forToday);
  const isGeneral = found.every(isAncillary);
  const work = isGeneral ? [...generalSteps(task.title), ...found] : found;
  if (work.some((step) => step.least * (step.days ?? 1) > LONGEST_PLAN)) {
    throw new UnusableInput(
      'One part of this would take more than 50 hours. Check its numbers, or plan one stage at a time.',
    );
  }
  const steps = framed(work, closing(task, work, requirements.length));
  const plan = schedule(steps, totalMinutes, sessionMinutes);

  return {
    title: task.title,
    notes: [
      ...task.notes,
      ...noteOnFit(plan, totalMinutes),
      ...(work.some(({ text }) => A_WAIT.test(text)) ? [NOT_IN_ONE_DAY] : []),
      ...(items.length > MOST_ITEMS ? [ONLY_THE_START] : []),
      ...(isGeneral ? [GENERAL_NOTE] : []),
      ...(task.activity ? [`This plans one activity in the lesson: “${task.activity}”.`] : []),
    ],
    sections: [
      {
        heading: HEADINGS.done,
        shape: 'steps',
        // The library says what finished means only where the teacher has said next to nothing.
        slots: [
          ...requirements.map(fixed),
          ...(requirements.length === 1 && !/,| (?:with|including) /.test(requirements[0]!)
            ? kinds.map(({ done }) => done)
            : []),
        ],
      },
      { heading: HEADINGS.needs, shape: 'list', slots: needsOf(task, kinds, work) },
      {
        heading: HEADINGS.steps,
        shape: 'timeline',
        slots: timeline(plan.blocks, task.items.find(({ role }) => role === 'extra')?.text),
      },
      { heading: HEADINGS.checkIns, shape: 'list', slots: checkIns(plan.blocks) },
      { heading: HEADINGS.short, shape: 'list', slots: ifShort(task, kinds, work, plan, totalMinutes).map(fixed) },
    ],
  };
};
