// What a pupil can do when the time will not stretch. Only the teacher can take away something that was asked for.
import { STEP_SHORT_CUTS } from '../../practice/task-kinds/along-the-way';
import type { TaskKind } from '../../practice/task-kinds/kind';
import { MAKES } from '../../practice/task-kinds/kinds';
import type { Ask } from '../../task/ask';
import type { Brief } from '../../task/brief';
import { inMinutes, sum } from '../../task/minutes';
import { shortName } from '../../task/naming';
import { isAncillary, type Breakdown } from '../../task/steps';
import { sentencesOf } from '../../text/sentences';
import { contentStems } from '../../text/words';
import { countOf, sizeOf } from './amounts';
import type { TimedStep } from './estimate';
import { endsOf, type Schedule } from './schedule';
import { nameOf } from './timeline';

const POINTS_BACK = /^\w+ (?:it|its|them|each|both|this)\b/i;
const LEADS_TO_IT = /^(?:read|watch|listen|research|pick|choose)\b/i;
const WORTH_CUTTING = 12;
const CAN_GO = /\bcan (?:go|wait)\b/;

function overage({ blocks, over }: Schedule, total: number): string[] {
  if (over === 0) return [];
  const runsOut = endsOf(blocks).findIndex((end) => end > total);
  const late = blocks.slice(runsOut).find((block) => block.type === 'work');
  return [
    `This plan is ${inMinutes(over)} over, and that is not your fault.${late ? ` Time runs out before ${nameOf(late)} is done.` : ''}`,
    `Before you start, ask your teacher for ${inMinutes(over)} more, or for less to do.`,
  ];
}

function smallerAmount(work: readonly TimedStep[], text: string): string | undefined {
  const words = countOf(text, 'words?') ?? 0;
  if (words >= 50 && !work.some((step) => step.isPart && countOf(step.text, 'words?')))
    return `Ask your teacher if ${Math.round((words * 0.6) / 10) * 10} words would be enough, in place of ${words}.`;
  const total = sum(work.map(({ minutes }) => minutes));
  const [run] = work
    .filter(
      (step) =>
        step.run &&
        step.minutes >= Math.max(WORTH_CUTTING, total / 4) &&
        sizeOf(step.run) > 2 &&
        /(?<!time|mark|trial)s$/.test(step.run.things),
    )
    .sort((a, b) => b.minutes - a.minutes)
    .map((step) => step.run!);
  return (
    run &&
    `Ask your teacher if ${Math.ceil(sizeOf(run) / 2)} of the ${sizeOf(run)} ${run.things} would be enough for now.`
  );
}

/** A kind's own advice, less any that drops something this assignment asks for. */
function coreOf({ core }: TaskKind, assignment: string): string {
  const asked = new Set(contentStems(assignment));
  const dropsWhatWasAsked = (sentence: string) =>
    CAN_GO.test(sentence) && contentStems(sentence).some((word) => word !== 'go' && asked.has(word));
  return sentencesOf(core)
    .filter((sentence) => !dropsWhatWasAsked(sentence))
    .join(' ');
}

function whatToKeep({ text }: Brief, { kinds, steps }: Breakdown, work: readonly TimedStep[]): string[] {
  const main = work.filter((step) => !isAncillary(step) && step.order && step.minutes > 2);
  const minutesFor = new Map<Ask, number>();
  for (const { order, minutes, days = 1 } of main)
    minutesFor.set(order!, (minutesFor.get(order!) ?? 0) + minutes * days);
  const orders = [...minutesFor.keys()];
  if (steps.filter((step) => step.isPart).length >= 2)
    return ['Put something down for every part first. Add detail only if there is time.'];
  // What is made matters more than the reading that leads to it, and what is asked first more than what follows.
  const worth = (order: Ask) =>
    minutesFor.get(order)! *
    (MAKES.test(order.text) || (order === orders[0] && !LEADS_TO_IT.test(order.text)) ? 2 : 1) *
    (POINTS_BACK.test(shortName(order.text)) ? 0.1 : 1);
  const [first] = [...orders].sort((a, b) => worth(b) - worth(a));
  if (!first) return [];
  const longest = main.filter(({ order }) => order === first).sort((a, b) => b.minutes - a.minutes)[0]!;
  if (longest.days) return ['If you miss a day, leave a gap and carry on the next day.'];
  if (/^(?:choose|pick)[^:]*:/i.test(first.text))
    return ['Finish the main part of the work that you chose. Leave any extras until last.'];
  const name = `“${shortName(first.text)}”`;
  const isBrokenDown = kinds.length === 1 && !longest.own;
  const shortCut = isBrokenDown ? coreOf(kinds[0]!, text) : longest.kind && STEP_SHORT_CUTS[longest.kind];
  if (orders.length === 1) return [shortCut ?? `Do what you can of ${name}. Do not rush.`];
  return [
    shortCut
      ? `The main job is ${name}. ${shortCut}`
      : `Do some of every step, so that none is left out. Then spend any time left on ${name}.`,
  ];
}

export function ifShort(
  brief: Brief,
  breakdown: Breakdown,
  work: readonly TimedStep[],
  plan: Schedule,
  total: number,
): string[] {
  const extra = brief.asks.find(({ role }) => role === 'extra');
  const smaller = smallerAmount(work, brief.text);
  return [
    ...overage(plan, total),
    ...(extra ? [`Leave out the optional part: “${shortName(extra.text)}”.`] : []),
    ...whatToKeep(brief, breakdown, work),
    ...(smaller ? [smaller] : []),
    'Still take a break, get a drink or go to the toilet when you need to.',
    'Mark where you got to, and tell or show your teacher what is left.',
  ];
}
