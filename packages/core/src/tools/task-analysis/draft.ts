import type { Draft, Drafter } from '../../compose/plan';
import { isBackedBy } from '../../practice/demands/particulars';
import { ANY_STEP, AT_AN_ALARM, AT_AN_ALARM_MEANS } from '../../practice/demands/whole-task';
import { readTask } from '../../task/items/read';
import { ignoringMachineLines } from '../../task/machine-lines';
import { readAccount } from './account';
import { aroundTheSteps, fromItsLength, type Placed } from './around';
import { HEADINGS, type taskAnalysis } from './form';
import { grid } from './grid';
import {
  FAIRLY_HEAVY,
  heaviestFirst,
  highsIn,
  isSurelyHeavy,
  isSurelyKnown,
  loadOf,
  rate,
  timeLimitIn,
  type High,
  type RatedStep,
} from './loads';
import { notesOn } from './notes';
import { onOnePage, ownRows } from './rows';
import { kindIn, sortStep } from '../../task/step-sorter';
import { findStickingPoints, type StickingPoint } from './sticking-point';
import { withIncludedSteps, withoutSampleProblem, withSharedLimit } from './unpack';
import { filledOut } from './usual-steps';
import { describe, onItsStep, predict, titleOf } from './wording';

const LONGEST_READ = 3000;
/** A grid in which everything is high points at nothing. */
const MOST_HIGHS = 3;
const FEWEST_HIGHS = 2;

const loadsOf = (highs: readonly Pick<High, 'load'>[]) => highs.map(({ load }) => load);

const line = ({ load, where }: Placed, text: string): Draft => ({ label: `${where}: ${load.demand}`, text });

/** What the stalled steps ask in themselves, then the heaviest of the rest. */
function otherHighs(
  steps: readonly RatedStep[],
  first: readonly (High & { isGeneral?: boolean })[],
  most: number,
): High[] {
  const stalled = first
    .filter(({ step, isGeneral }) => (isGeneral ? isSurelyKnown(step) : isSurelyHeavy(step)))
    .map(({ step }) => step);
  const rest = heaviestFirst(steps).filter(
    (step) => isSurelyHeavy(step, FAIRLY_HEAVY) && !first.some((high) => high.step === step),
  );
  const own = highsIn(first.length > 1 ? [] : stalled, loadsOf(first)).filter(({ load }) =>
    first.some((high) => high.isGeneral || high.load.demand !== load.demand),
  );
  const others = highsIn(rest, loadsOf([...first, ...own]))
    .filter(({ step }, at) => isSurelyHeavy(step) || first.length + own.length + at < FEWEST_HIGHS)
    .slice(0, most);
  const highs = [...own, ...others].slice(0, Math.max(0, MOST_HIGHS - first.length));
  return [...highs, ...timeLimitIn(steps, loadsOf([...first, ...highs]))].sort((a, b) => a.step.number - b.step.number);
}

const plan: Drafter<typeof taskAnalysis> = async ({ task: typed, setting, stalls }, kit) => {
  const read = readTask(withIncludedSteps(withoutSampleProblem(typed)));
  const task = { ...read, items: withSharedLimit(read.items) };
  const own = await ownRows(kit, task.items);
  const found = await filledOut(kit, own.rows, task);
  const { rows, isCut } = onOnePage(found.rows);
  const steps = rate(rows, task.text.slice(0, LONGEST_READ));
  const ofTheWhole = await sortStep(kit, task.title);
  const wholeKind = found.filling && kindIn(ofTheWhole);
  const fallback = wholeKind && isBackedBy(task.text, wholeKind) ? wholeKind : ANY_STEP;
  const kinds = [...ofTheWhole, ...steps.flatMap((step) => step.kinds)];
  const account = await readAccount(kit, stalls, { steps, kinds });

  const alarm = AT_AN_ALARM.find(({ cue }) => cue.test(task.title) || cue.test(rows[0]!.text));
  const heaviest = heaviestFirst(steps)[0]!;
  const likeliest = alarm
    ? { step: steps[0]!, load: alarm.first }
    : { step: heaviest, load: loadOf(heaviest) ?? fallback };
  const words = account.signs.map((sign) => sign.words);
  const points: StickingPoint[] =
    alarm && words.length > 0
      ? [{ ...likeliest, words, meaning: AT_AN_ALARM_MEANS, isPlaced: true, hasCause: true }]
      : await findStickingPoints(
          kit,
          account.signs,
          found.filling === 'general' ? steps.filter(({ own }) => own) : steps,
          fallback,
        );

  const first = points.length > 0 ? points : [likeliest];
  const highs = [
    ...first,
    ...(alarm
      ? [{ step: steps.at(-1)!, load: alarm.last }]
      : otherHighs(
          steps.filter((step) => !account.mastered.includes(step)),
          first,
          points.length > 0 ? 1 : 2,
        )),
  ];
  const stated = [...highs.map(onItsStep), ...(alarm ? [] : aroundTheSteps(task, setting, loadsOf(highs)))];
  const placed = alarm || stated.length >= MOST_HIGHS ? stated : [...stated, ...fromItsLength(steps, loadsOf(stated))];
  const inTheMoment = account.inTheMoment && !alarm ? [{ label: 'In the moment', text: account.inTheMoment }] : [];

  return {
    title: found.filling ? task.title : titleOf(task.title, steps),
    notes: notesOn({
      ...found,
      leftOut: own.leftOut,
      typed,
      task,
      setting,
      stalls,
      account,
      isAnAlarm: !!alarm,
      isCut,
    }),
    page: 'landscape',
    sections: [
      grid(steps, highs),
      { heading: HEADINGS.hidden, shape: 'list', slots: placed.map((each) => line(each, each.load.hidden)) },
      {
        heading: HEADINGS.stickingPoint,
        shape: 'paragraph',
        slots: (points.length > 0 ? points.map(describe) : [predict(likeliest)]).map((text) => ({ text, fixed: true })),
      },
      {
        heading: HEADINGS.supports,
        shape: 'list',
        slots: [...placed.map((each) => line(each, each.load.support)), ...inTheMoment],
      },
    ],
  };
};

export const draft = ignoringMachineLines('task', plan);
