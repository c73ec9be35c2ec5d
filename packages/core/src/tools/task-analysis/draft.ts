import type { Draft, Drafter } from '../../compose/plan';
import { SIGNS } from '../../practice/demands/demand';
import { AT_AN_ALARM } from '../../practice/demands/whole-task';
import { readTask } from '../../task/items/read';
import { isLeftOut } from '../../task/left-out';
import { ignoringMachineLines } from '../../task/machine-lines';
import { shortName } from '../../task/naming';
import { sentencesOf, withFullStop } from '../../text/sentences';
import { capitalise, oneLine, wordCount } from '../../text/words';
import { aroundTheSteps, fromItsLength, type Placed } from './around';
import { HEADINGS, type taskAnalysis } from './form';
import { grid } from './grid';
import { highsIn, rate, type High } from './loads';
import { notesOn } from './notes';
import { stepNamedIn } from './placing';
import { onOnePage, stepsIn, type Row } from './rows';
import { successesIn } from './signs';
import { findStickingPoints, type StickingPoint } from './sticking-point';
import { asQuoted, isQuotable } from './told';

const LONGEST_READ = 3000;
const LONGEST_NAME = 18;

const nameOf = ({ text, action = text }: Row) =>
  wordCount(text) <= LONGEST_NAME ? text.replace(/[“"]([^”"]*)[”"]/g, '‘$1’') : capitalise(shortName(action));

const onItsStep = ({ load, step, isAnywhere }: High & Pick<StickingPoint, 'isAnywhere'>): Placed => ({
  load,
  where: isAnywhere ? 'Whenever it happens' : `Step ${step.number}, “${nameOf(step)}”`,
});

const line = ({ load, where }: Placed, text: string): Draft => ({ label: `${where}: ${load.demand}`, text });

/** Steps that any task has, around whatever this one says. */
const withGeneralSteps = (rows: readonly Row[], title: string): Row[] => [
  { text: 'Take in the instructions', kind: 'skim', own: false },
  ...(rows.length > 0 ? rows : [{ text: `Work on “${shortName(title)}”`, own: true }]),
  { text: 'Check that you have done what was asked', kind: 'check', own: false },
];

function describe({ step, load, words, isPlaced, isAnywhere, shows }: StickingPoint): string {
  const where = isAnywhere
    ? 'This may not be tied to one step, so note where it begins.'
    : `Step ${step.number}: ${withFullStop(nameOf(step))}`;
  if (!words)
    return `${where} This is a prediction from the task alone: it is where the demand on ${load.demand} is heaviest. Watch for ${SIGNS[load.demand]}, and have the first support below ready.`;
  const saw = isQuotable(words) ? `You saw: “${asQuoted(words)}”. That` : 'What you saw';
  const look = isPlaced || isAnywhere ? '' : ' It may not be only at this step, but look here first.';
  if (shows === 'way') return `${where} ${saw} is worth asking the pupil about. ${load.hidden}${look}`;
  if (shows !== 'step') return `${where} ${saw} may point to a demand on ${load.demand}. ${load.hidden}${look}`;
  return `${where} ${saw} ${isPlaced ? 'seems to begin' : 'may begin'} here, where the main demand is on ${load.demand}. ${load.hidden} Ask the pupil which part is hardest.`;
}

const plan: Drafter<typeof taskAnalysis> = async ({ task: typed, setting, stalls }, kit) => {
  const task = readTask(typed);
  const found = await stepsIn(kit, task);
  const { rows, isCut } = onOnePage(found.rows.length < 2 ? withGeneralSteps(found.rows, task.title) : found.rows);
  const steps = rate(rows, task.text.slice(0, LONGEST_READ));

  const account = oneLine(
    sentencesOf(stalls)
      .filter((each) => !isLeftOut(each))
      .join(' ') || stalls,
  );
  const alarm = AT_AN_ALARM.find(({ cue }) => cue.test(task.title) || cue.test(rows[0]!.text));
  const points: StickingPoint[] = alarm
    ? [{ step: steps[0]!, load: alarm.first, words: account, isPlaced: true, shows: 'cause' }]
    : await findStickingPoints(kit, steps, account);
  const mastered = successesIn(account).map((clause) => stepNamedIn(clause, steps));
  const open = steps.filter((step) => !mastered.includes(step));
  const heavy = alarm ? [{ step: steps.at(-1)!, load: alarm.last }] : highsIn(open, points, account ? 1 : 2);
  const said = [...points, ...heavy].map(({ load }) => load);
  const stated = [...heavy.map(onItsStep), ...(alarm ? [] : aroundTheSteps(task, setting, said))];
  const others = alarm || stated.length > 1 ? stated : [...stated, ...fromItsLength(steps, said)];
  // A sticking point that the teacher saw is explained under its own heading.
  const hidden = account && others.length > 0 ? others : [...points.map(onItsStep), ...others];

  return {
    title: task.title,
    notes: notesOn({ ...found, task, setting, stalls, isAnAlarm: alarm !== undefined, isCut }),
    page: 'landscape',
    sections: [
      grid(steps, [...points.filter(({ isAnywhere }) => !isAnywhere), ...heavy]),
      { heading: HEADINGS.hidden, shape: 'list', slots: hidden.map((each) => line(each, each.load.hidden)) },
      {
        heading: HEADINGS.stickingPoint,
        shape: 'paragraph',
        slots: points.map((point) => ({ text: describe(point), fixed: true })),
      },
      {
        heading: HEADINGS.supports,
        shape: 'list',
        slots: [...points.map(onItsStep), ...others].map((each) => line(each, each.load.support)),
      },
    ],
  };
};

export const draft = ignoringMachineLines('task', plan);
