import { UnusableInput, type Draft, type Drafter } from '../../compose/plan';
import { STEP_CHECK_INS, STEP_NEEDS } from '../../practice/task-kinds/along-the-way';
import { ageNamedIn } from '../../task/age';
import { readBrief } from '../../task/brief';
import { inMinutes } from '../../task/minutes';
import { breakDown, GENERAL_NOTE, generalSteps, isAncillary, type Step } from '../../task/steps';
import { capitalise, shorten, withoutFullStop } from '../../text/words';
import { estimate, type TimedStep } from './estimate';
import { HEADINGS, type assignmentHelper } from './form';
import { requirementsOf } from './requirements';
import { minutesOf, schedule, type Block, type Schedule } from './schedule';
import { timeline } from './timeline';

const ENOUGH_OWN_STEPS = 6;
const LONGEST_FIRST_STEP = 5;
const FIRST_LOOK = 10;
const MOST_NEEDS = 6;
const LONGEST_PLAN = 3000;
const GET_READY: Step = { text: 'Put the things on your list in front of you.', kind: 'gather', minutes: 2 };
const TICK_OFF: Step = { text: `Tick off each line under “${HEADINGS.done}”.`, kind: 'check', minutes: 2 };

const fixed = (text: string): Draft => ({ text, fixed: true });
const named = ({ text }: Step) => `“${shorten(withoutFullStop(text.replace(/[“”]/g, '')), 70)}”`;

/** A lone step is the whole assignment, and one of an unknown sort is more likely long than short. */
const withRoom = (steps: readonly Step[]): Step[] =>
  steps.map((step) => ({ ...step, minutes: Math.max(step.minutes, steps.length === 1 ? 20 : step.kind ? 0 : 10) }));

/** Opens with something small, and ends with a check, before anything is handed in. */
function withStartAndCheck(steps: readonly TimedStep[], start: Step, hasSeveralParts: boolean): TimedStep[] {
  const exactly = (step: Step): TimedStep => ({ ...step, least: Math.min(2, step.minutes), most: step.minutes });
  const [first, ...rest] = steps as [TimedStep, ...TimedStep[]];
  const isSmall = start === GET_READY && first.minutes <= LONGEST_FIRST_STEP;
  const opened = isSmall
    ? [{ ...first, most: Math.min(first.most, LONGEST_FIRST_STEP) }, ...rest]
    : [exactly(start), ...steps];
  if (!hasSeveralParts && steps.some((step) => step.kind === 'check')) return opened;
  const at = opened.length - (['hand-in', 'present'].includes(opened.at(-1)!.kind ?? '') ? 1 : 0);
  return [...opened.slice(0, at), exactly(TICK_OFF), ...opened.slice(at)];
}

/** After the first real step, about halfway, and at the end. */
function checkIns(blocks: readonly Block[]): Draft[] {
  const ends = blocks.flatMap((block, index) =>
    block.type === 'work' ? [{ ...block, at: minutesOf(blocks.slice(0, index + 1)) }] : [],
  );
  const last = ends.at(-1)!;
  const asks = ends.filter(({ step }) => step.kind && step.kind in STEP_CHECK_INS);
  const early = asks.find(({ at }) => at >= Math.min(5, last.at / 4) && at < last.at);
  const [middle] = asks
    .filter(({ at, step }) => early && at > early.at && at < last.at && step.kind !== early.step.kind)
    .sort((a, b) => Math.abs(a.at - last.at * 0.6) - Math.abs(b.at - last.at * 0.6));
  // A long first stretch is looked at part-way through, while a wrong turn is still cheap.
  const soon =
    early && early.minutes > 2 * FIRST_LOOK ? { ...early, at: early.at - early.minutes + FIRST_LOOK } : early;
  const along = [soon, middle].flatMap((end) =>
    end && (end === soon || last.at - end.at > 3)
      ? [{ label: `After ${inMinutes(end.at)}`, text: STEP_CHECK_INS[end.step.kind!]! }]
      : [],
  );
  return [
    ...along,
    {
      label: `After ${inMinutes(last.at)}`,
      text: 'Show your ticked list to an adult. Point to anything you are unsure about.',
    },
  ];
}

function overage({ blocks, over }: Schedule, total: number): string[] {
  if (over === 0) return [];
  const runsOut = blocks.findIndex((_, index) => minutesOf(blocks.slice(0, index + 1)) > total);
  const [block] = blocks.slice(runsOut).filter((each) => each.type === 'work');
  return [
    `This plan is ${inMinutes(over)} over, and that is not your fault. Time runs out at ${named(block!.step)}.`,
    `Before you start, agree with your teacher on ${inMinutes(over)} more, or on a smaller amount of work.`,
  ];
}

function noteOnFit({ blocks, over, tight }: Schedule, total: number): string[] {
  if (over > 0) {
    return [
      `This does not fit. At a quick pace it needs an estimated ${inMinutes(minutesOf(blocks))} with breaks, which is ${over} more than the ${total} allowed. Add time or ask for less.`,
    ];
  }
  return tight
    ? [`This fits ${inMinutes(total)} only at a quick pace. More time or a shorter piece would suit many pupils.`]
    : [];
}

export const draft: Drafter<typeof assignmentHelper> = async ({ assignment, totalMinutes, sessionMinutes }, kit) => {
  const brief = readBrief(assignment);
  const requirements = requirementsOf(brief);
  if (requirements.length === 0)
    throw new UnusableInput('This does not say what pupils are to do or make. Type the task as you would set it.');
  const { kind, steps: found, start } = await breakDown(kit, brief, ENOUGH_OWN_STEPS);
  const isGeneral = found.every(isAncillary);
  const age = ageNamedIn(assignment) ?? kit.context.age ?? '11-14';
  const work = estimate(isGeneral ? generalSteps(brief, found) : withRoom(found), brief.text, age);
  if (work.some((step) => step.least > LONGEST_PLAN)) {
    throw new UnusableInput(
      'One part of this would take more than 50 hours. Check its numbers, or plan one stage at a time.',
    );
  }
  const steps = withStartAndCheck(work, start ?? GET_READY, requirements.length > 1 || /\d/.test(brief.text));
  const plan = schedule(steps, totalMinutes, sessionMinutes);

  const isOneKind = found.some((step) => !step.own);
  const byStep = steps
    .filter((step) => step.own || !isOneKind)
    .flatMap((step) => (step.kind && STEP_NEEDS[step.kind]) ?? []);
  const usualNeeds = isGeneral
    ? ['the instructions, and anything they name']
    : [...(isOneKind ? kind!.needs : []), ...byStep.filter((need) => !isOneKind || !/paper|questions|text/.test(need))];
  const needs = [...new Set([...brief.materials, ...usualNeeds])].slice(
    0,
    Math.max(MOST_NEEDS, brief.materials.length),
  );
  const longest = [...work].sort((a, b) => b.minutes - a.minutes)[0]!;
  const others = work.length > 1 ? ', so that the other steps still get a turn' : '';
  const core = isOneKind ? kind!.core : `Ask your teacher how much of ${named(longest)} is enough${others}.`;

  return {
    title: brief.title,
    notes: [
      ...brief.notes,
      ...noteOnFit(plan, totalMinutes),
      ...(isGeneral ? [GENERAL_NOTE] : []),
      ...(brief.activity ? [`This plans one activity in the lesson: “${brief.activity}”.`] : []),
    ],
    sections: [
      {
        heading: HEADINGS.done,
        shape: 'steps',
        slots: [...requirements.map(fixed), ...(isOneKind ? [kind!.done] : [])],
      },
      {
        heading: HEADINGS.needs,
        shape: 'list',
        slots: [...needs.filter((need) => !/timer|clock/.test(need)), 'a timer or clock, and this sheet'].map(
          capitalise,
        ),
      },
      { heading: HEADINGS.steps, shape: 'timeline', slots: timeline(plan.blocks) },
      { heading: HEADINGS.checkIns, shape: 'list', slots: checkIns(plan.blocks) },
      {
        heading: HEADINGS.short,
        shape: 'list',
        slots: [
          ...overage(plan, totalMinutes).map(fixed),
          fixed(core),
          'Still take a break, get a drink or go to the toilet when you need to.',
          'Mark where you got to, and tell or show your teacher what is left.',
        ],
      },
    ],
  };
};
