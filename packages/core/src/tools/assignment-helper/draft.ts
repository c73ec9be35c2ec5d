import { UnusableInput, type Draft, type Drafter } from '../../compose/plan';
import { ageNamedIn } from '../../task/age';
import { readBrief, type Brief } from '../../task/brief';
import { inMinutes } from '../../task/minutes';
import { withArticle } from '../../task/part-steps';
import { breakDown, GENERAL_NOTE, generalSteps, isAncillary, type Step } from '../../task/steps';
import { listOf, uncapitalise } from '../../text/words';
import { checkIns } from './check-ins';
import { estimate, type TimedStep } from './estimate';
import { HEADINGS, type assignmentHelper } from './form';
import { ifShort } from './if-short';
import { needsOf } from './needs';
import { requirementsOf } from './requirements';
import { minutesOf, schedule, type Schedule } from './schedule';
import { timeline } from './timeline';

const ENOUGH_OWN_STEPS = 6;
const LONGEST_FIRST_STEP = 5;
const LONGEST_PLAN = 3000;
const LONGEST_CHECK = 15;
const MOST_CHECKS = 3;
const GET_READY: Step = { text: `Set out the things under “${HEADINGS.needs}”.`, kind: 'gather', minutes: 2 };
const TICK_OFF: Step = { text: `Tick off each line under “${HEADINGS.done}”.`, kind: 'check', minutes: 2 };

const fixed = (text: string): Draft => ({ text, fixed: true });
const exactly = (step: Step): TimedStep => ({ ...step, least: 1, most: step.minutes });

/** A lone step is the whole assignment, and one of an unknown sort is more likely long than short. */
const withRoom = (steps: readonly Step[]): Step[] =>
  steps.map((step) => ({
    ...step,
    minutes: Math.max(
      step.minutes,
      steps.length === 1
        ? 20
        : step.kind || !step.own
          ? 0
          : /^(?:make|create|produce|complete|finish)/i.test(step.text)
            ? 20
            : 8,
    ),
  }));

function inShortLists(things: readonly string[]): string[] {
  const fits = (some: readonly string[]) => listOf(some).split(' ').length <= LONGEST_CHECK;
  const lists: string[][] = [];
  for (const thing of things.filter((each) => fits([each]))) {
    const last = lists.at(-1);
    if (last && fits([...last, thing])) last.push(thing);
    else lists.push([thing]);
  }
  return lists.slice(0, MOST_CHECKS).map((list) => listOf(list));
}

/** Bringing it in is for another day. What can be done now is to pack it. */
const forToday = (step: Step): Step => ({
  ...step,
  text: step.text
    .replace(
      /^Bring (?:it )?(?:in|back|to school)\b(?= (?:on|by|for|first|next|after|tomorrow|\w+day)\b|\.)/,
      (words) => `Pack your work, ready to ${uncapitalise(words)}`,
    )
    .replace(/^Bring (?:in )?(?=(?:an?|your|[£$€]?\d+) (?!.* (?:to|in|on|by)\b))/, 'Pack '),
});

/** The closing steps that the assignment implies: looking for what it must contain, ticking off and handing in. */
function closing({ asks }: Brief, woven: readonly string[], steps: readonly Step[], lines: number): Step[] {
  const isDue =
    asks.some(({ role }) => role === 'due') && !steps.some(({ kind }) => kind === 'hand-in' || kind === 'present');
  return [
    ...(asks.some(({ role, text }) => role === 'rule' && /^Show .*\bwork/.test(text))
      ? [{ text: 'Check that each answer shows your working.', kind: 'check', minutes: 2 } as const]
      : []),
    ...inShortLists(woven.map(withArticle)).map((list): Step => ({
      text: `Check that you have included ${list}.`,
      kind: 'check',
      minutes: 3,
    })),
    ...(lines > 1 || !steps.some(({ kind }) => kind === 'check') ? [TICK_OFF] : []),
    ...(isDue
      ? [
          {
            text: 'Put your work in your bag or send it, ready for the day it is due.',
            kind: 'hand-in',
            minutes: 1,
          } as const,
        ]
      : []),
  ];
}

/** Opens with something small, and closes before anything is handed in. */
function framed(steps: readonly TimedStep[], start: Step, close: readonly Step[]): TimedStep[] {
  const [first, ...rest] = steps as [TimedStep, ...TimedStep[]];
  const isSmall = start === GET_READY && first.minutes <= LONGEST_FIRST_STEP && !first.days;
  const opened = isSmall
    ? [{ ...first, most: Math.min(first.most, LONGEST_FIRST_STEP) }, ...rest]
    : [exactly(start), ...steps];
  let at = opened.length;
  while (at > 1 && ['hand-in', 'present'].includes(opened[at - 1]!.kind ?? '')) at--;
  return [...opened.slice(0, at), ...close.map(exactly), ...opened.slice(at)];
}

function noteOnFit({ blocks, over, tight }: Schedule, total: number): string[] {
  const timed = minutesOf(
    blocks.filter(
      (block) =>
        block.type === 'again' || (block.type === 'work' && block.step.own && block.step.least === block.step.most),
    ),
  );
  if (over > 0 && timed <= total && timed > total * 0.9) {
    return [
      `The timed work takes ${timed} of the ${total} minutes. With breaks and the other steps the plan needs ${total + over}, which is ${over} more.`,
    ];
  }
  if (over > 0) {
    return [
      `This does not fit. At a brisk pace it needs an estimated ${inMinutes(minutesOf(blocks))} with breaks, which is ${over} more than the ${total} allowed. Add time or ask for less.`,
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
  const breakdown = await breakDown(kit, brief, ENOUGH_OWN_STEPS);
  const { kinds, steps: found, start, woven } = breakdown;
  const isGeneral = found.every(isAncillary);
  const age = ageNamedIn(assignment) ?? kit.context.age ?? '11-14';
  const work = estimate(
    isGeneral ? generalSteps(brief, found) : withRoom(found.map(forToday)),
    brief,
    age,
    totalMinutes,
  );
  if (work.some((step) => step.least * (step.days ?? 1) > LONGEST_PLAN)) {
    throw new UnusableInput(
      'One part of this would take more than 50 hours. Check its numbers, or plan one stage at a time.',
    );
  }
  const steps = framed(work, start ?? GET_READY, closing(brief, woven, work, requirements.length));
  const plan = schedule(steps, totalMinutes, sessionMinutes);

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
        // The library says what finished means only where the teacher has said next to nothing.
        slots: [
          ...requirements.map(fixed),
          ...(requirements.length === 1 && !/,| (?:with|including) /.test(requirements[0]!)
            ? kinds.map(({ done }) => done)
            : []),
        ],
      },
      { heading: HEADINGS.needs, shape: 'list', slots: needsOf(brief, breakdown) },
      {
        heading: HEADINGS.steps,
        shape: 'timeline',
        slots: timeline(plan.blocks, brief.asks.find(({ role }) => role === 'extra')?.text),
      },
      { heading: HEADINGS.checkIns, shape: 'list', slots: checkIns(plan.blocks) },
      { heading: HEADINGS.short, shape: 'list', slots: ifShort(brief, breakdown, work, plan, totalMinutes).map(fixed) },
    ],
  };
};
