import type { Draft, Drafter } from '../../compose/plan';
import { SIGNS } from '../../practice/demands/demand';
import { AT_THE_ALARM } from '../../practice/demands/whole-task';
import { isAffirming } from '../../safety/affirming';
import { readBrief } from '../../task/brief';
import { isLeftOut } from '../../task/left-out';
import { ignoringMachineLines } from '../../task/machine-lines';
import { shortName } from '../../task/naming';
import { breakDown, GENERAL_NOTE, generalSteps } from '../../task/steps';
import { sentencesOf } from '../../text/sentences';
import { listOf, oneLine, overlap, withoutFullStop } from '../../text/words';
import { aroundTheSteps, fromItsLength, type Placed } from './around';
import { HEADINGS, type taskAnalysis } from './form';
import { grid } from './grid';
import { highsIn, lighterIn, saysTheSame, type High } from './loads';
import { inSmallerSteps, MOST_ROWS, rowsOf } from './rows';
import { findStickingPoints, type StickingPoint } from './sticking-point';

const ENOUGH_OWN_STEPS = 3;
const SAME_POINT = 0.35;
const REHEARSAL_ONLY =
  'These supports are for rehearsal on a calm day. In a real alarm, an adult stays with the pupil and they leave at once, following the pupil’s evacuation plan.';

const GOES_WITHOUT = /\b(?:not|without|doesn['’]?t|never) eat(?:s|ing)?\b|\b(?:skips|misses) (?:lunch|dinner)/i;
const MISSED_MEALS =
  'A meal should not depend on getting through the steps. Keep something that the pupil will eat to hand, and tell the family when a meal is missed.';

function onSteps({ load, steps }: High): Placed {
  if (steps.length === 0) return { load, where: 'Whenever it happens' };
  const numbers = listOf(steps.map(({ number }) => String(number)));
  const where = steps.length > 1 ? `Steps ${numbers}` : `Step ${numbers}, “${shortName(steps[0]!.text)}”`;
  return { load, where };
}

const line = ({ load, where }: Placed, text: string): Draft => ({ label: `${where}: ${load.demand}`, text });

function describe({ step, load, isPlaced, isAnywhere }: StickingPoint, seen: string): string {
  const where = isAnywhere ? 'This is not tied to one listed step.' : `Step ${step.number}: ${step.text}`;
  const saw = seen ? `You saw: “${withoutFullStop(seen)}”. ` : '';
  if (load !== step.usual)
    return `${where} ${saw}${seen ? 'That may point to' : 'The likeliest cause is'} a demand on ${load.demand}. ${load.hidden} Try the first support below, and ask the pupil what is hardest here.`;
  const watch = `Watch for ${SIGNS[load.demand]}`;
  if (!seen)
    return `${where} This is a prediction from the task alone: it is where the demand on ${load.demand} is heaviest. ${watch}, and have the first support below ready.`;
  const look = isPlaced ? 'That seems to begin at this step' : 'This is the heaviest step, so look here first';
  return `${where} ${saw}${look}. It leans on ${listOf([load.demand, ...step.usual.also])}. Do it once beside the pupil, asking them to say or show each move, to find which of those gives way.`;
}

const describeSecond = ({ step, load, isAnywhere }: StickingPoint) =>
  `What you saw may also point to a demand on ${load.demand}${isAnywhere ? '' : `, at step ${step.number}`}. ${load.hidden}`;

/** What the teacher saw comes first, and says more about its demand than the step's usual advice does. */
function withoutRepeats(points: readonly StickingPoint[], heaviest: readonly High[]): High[] {
  const highs = points.map(
    ({ load, step, isAnywhere }) =>
      heaviest.find((high) => high.load === load) ?? { load, steps: isAnywhere ? [] : [step] },
  );
  for (const { load, steps } of heaviest) {
    const isCovered = (high: High) =>
      saysTheSame(high.load, load) ||
      (high.load.demand === load.demand && steps.every((step) => high.steps.includes(step)));
    if (!highs.some(isCovered)) highs.push({ load, steps });
  }
  return highs;
}

const plan: Drafter<typeof taskAnalysis> = async ({ task, setting, stalls }, kit) => {
  const brief = inSmallerSteps(readBrief(task));
  const { kinds, steps: found, start } = await breakDown(kit, brief, ENOUGH_OWN_STEPS);
  const isGeneral = found.length < 2 && !start && found[0]?.kind !== 'listen';
  const needsStart = start && found.length < 7;
  const all = isGeneral ? generalSteps(brief, found) : [...(needsStart ? [start] : []), ...found];
  const { rows: steps, isCut } = rowsOf(all);

  const account =
    sentencesOf(stalls)
      .filter((each) => !isLeftOut(each))
      .join(' ') || stalls;
  const isEvacuation = kinds.some(({ id }) => id === 'evacuating');
  const points = isEvacuation
    ? [{ step: steps[0]!, load: AT_THE_ALARM, isPlaced: true }]
    : await findStickingPoints(kit, steps, account);
  const [sticking, second] = points as [StickingPoint, StickingPoint?];
  const heaviest = highsIn(steps, sticking.step);
  const highs = withoutRepeats(points, heaviest);
  const said = highs.map(({ load }) => load);
  const explained = heaviest.filter(({ load, steps: where }) => said.includes(load) || where.includes(sticking.step));
  const unsaid = explained.filter(
    ({ load }) => load === sticking.load || overlap(load.hidden, sticking.load.hidden) < SAME_POINT,
  );
  const inLength = fromItsLength(steps, said);
  const light = unsaid.length === 0 ? lighterIn(steps, [...said, ...explained.map(({ load }) => load)]) : [];
  const around = [...light.map(onSteps), ...inLength, ...aroundTheSteps(brief, all, setting, said)];
  const hidden = [...(unsaid.length + light.length > 0 ? unsaid : highs).map(onSteps), ...around];
  const seen = isAffirming(account) && !isLeftOut(account) ? oneLine(account) : '';

  const notes = [
    ...brief.notes,
    ...(isEvacuation ? [REHEARSAL_ONLY] : []),
    ...(GOES_WITHOUT.test(account) ? [MISSED_MEALS] : []),
    ...(isGeneral ? [GENERAL_NOTE] : []),
    ...(kinds.length > 0
      ? [
          `The task gives few steps, so it is filled out with the usual ones for ${listOf(kinds.map(({ name }) => name))}.`,
        ]
      : []),
    ...(brief.activity ? [`This looks at one activity in the lesson: “${brief.activity}”.`] : []),
    ...(all.length > MOST_ROWS
      ? [
          `The task has ${all.length} steps, so ${isCut ? 'the last are not shown' : 'some share a row'}. That many is a demand in itself, so consider setting it in parts.`,
        ]
      : []),
  ];
  return {
    title: brief.title,
    notes,
    page: 'landscape',
    sections: [
      grid(steps, highs),
      {
        heading: HEADINGS.hidden,
        shape: 'list',
        slots: hidden.map((each) => line(each, each.load.hidden)),
      },
      {
        heading: HEADINGS.stickingPoint,
        shape: 'paragraph',
        slots: [describe(sticking, seen), ...(second ? [describeSecond(second)] : [])].map((text) => ({
          text,
          fixed: true,
        })),
      },
      {
        heading: HEADINGS.supports,
        shape: 'list',
        slots: [...highs.map(onSteps), ...around].map((each) => line(each, each.load.support)),
      },
    ],
  };
};

export const draft = ignoringMachineLines('task', plan);
