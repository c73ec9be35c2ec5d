// What a pupil can do when the time will not stretch. Only the teacher can take away something that was asked for.
import { STEP_SHORT_CUTS } from '../../practice/task-kinds/along-the-way';
import type { TaskKind } from '../../practice/task-kinds/kind';
import { countOf, sizeOf } from '../../task/amounts';
import type { SetTask } from '../../task/items/read';
import { inMinutes, sum } from '../../task/minutes';
import { shortName } from '../../task/naming';
import { sentencesOf } from '../../text/sentences';
import { contentStems } from '../../text/words';
import { endsOf, type Schedule } from './schedule';
import { isAncillary, type Step } from './step';
import { nameOf } from './timeline';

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

function smallerAmount(work: readonly Step[], text: string): string | undefined {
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

function whatToKeep(assignment: string, kinds: readonly TaskKind[], steps: readonly Step[]): string[] {
  const main = steps.filter((step) => !isAncillary(step) && step.work && step.minutes > 2);
  const [longest] = [...main].sort((a, b) => b.minutes * (b.days ?? 1) - a.minutes * (a.days ?? 1));
  if (!longest) return [];
  if (longest.days) return ['If you miss a day, leave a gap and carry on the next day.'];
  if (steps.filter((step) => step.isPart).length >= 2)
    return ['Put something down for every part first. Add detail only if there is time.'];
  const isOneWork = main.every(({ work }) => work === longest.work);
  const kind = kinds.find(({ id }) => id === longest.work!.piece?.entry.stages);
  const shortCut = kind ? coreOf(kind, assignment) : longest.kind && STEP_SHORT_CUTS[longest.kind];
  if (!shortCut) return ['Do some of every step, so that none is left out. Do not rush.'];
  return [isOneWork ? shortCut : `The longest job is “${shortName(longest.work!.text)}”. ${shortCut}`];
}

export function ifShort(
  { text, items }: SetTask,
  kinds: readonly TaskKind[],
  steps: readonly Step[],
  plan: Schedule,
  total: number,
): string[] {
  const extra = items.find(({ role }) => role === 'extra');
  const smaller = smallerAmount(steps, text);
  return [
    ...overage(plan, total),
    ...(extra ? [`Leave out the optional part: “${shortName(extra.text)}”.`] : []),
    ...whatToKeep(text, kinds, steps),
    ...(smaller ? [smaller] : []),
    'Still take a break, get a drink or go to the toilet when you need to.',
    'Mark where you got to, and tell or show your teacher what is left.',
  ];
}
