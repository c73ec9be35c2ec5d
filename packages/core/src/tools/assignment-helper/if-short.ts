// What a pupil can do when the time will not stretch. Only the teacher can take away something that was asked for.
import { effortOf } from '../../practice/assignments/efforts';
import { sizeOf } from '../../task/amounts';
import { inMinutes, sum } from '../../task/minutes';
import { endsOf, type Schedule } from './schedule';
import type { Step } from './step';
import { nameOf } from './timeline';

const WORTH_CUTTING = 12;

function overage({ blocks, over }: Schedule, total: number): string[] {
  if (over === 0) return [];
  const runsOut = endsOf(blocks).findIndex((end) => end > total);
  const late = blocks.slice(runsOut).find((block) => block.type === 'work');
  return [
    `This plan is ${inMinutes(over)} over, and that is not your fault.${late ? ` Time runs out at ${nameOf(late)}.` : ''}`,
    `Before you start, ask your teacher for ${inMinutes(over)} more, or for less to do.`,
  ];
}

function smallerAmount(steps: readonly Step[]): string {
  const words = sum(steps.map((step) => step.words ?? 0));
  if (words > 0)
    return `Ask your teacher if about ${Math.round((words * 0.6) / 10) * 10} words would be enough for now.`;
  const total = sum(steps.map(({ minutes }) => minutes));
  const runs = steps.flatMap(({ run, minutes }) =>
    run &&
    minutes >= Math.max(WORTH_CUTTING, total / 3) &&
    sizeOf(run) > 2 &&
    /(?<!time|mark|trial|line)s$/.test(run.things)
      ? [run]
      : [],
  );
  return runs.length === 1
    ? `Ask your teacher if ${Math.ceil(sizeOf(runs[0]!) / 2)} of the ${sizeOf(runs[0]!)} ${runs[0]!.things} would be enough for now.`
    : 'Ask your teacher which part matters most, and do that part next.';
}

/** The advice for the sort of effort that takes most of the time. */
function shortCutFor(steps: readonly Step[]): string | undefined {
  if (steps.some(({ days }) => days)) return 'If you miss a day, leave a gap and carry on the next day.';
  const spent = ({ effort }: Step) =>
    effort === 'risky' ? Infinity : sum(steps.filter((step) => step.effort === effort).map(({ minutes }) => minutes));
  return [...steps]
    .sort((a, b) => spent(b) - spent(a) || 0)
    .map(({ effort }) => effortOf(effort).shortCut)
    .find(Boolean);
}

export function ifShort(steps: readonly Step[], plan: Schedule, total: number, hasAnExtra: boolean): string[] {
  return [
    ...overage(plan, total),
    ...(hasAnExtra ? ['Leave out the optional part.'] : []),
    shortCutFor(steps) ?? [],
    smallerAmount(steps),
    'Still take a break, get a drink or go to the toilet when you need to.',
    'Mark where you got to, and tell or show your teacher what is left.',
  ].flat();
}
