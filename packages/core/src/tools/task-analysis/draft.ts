import type { Draft, Drafter, Slot } from '../../compose/plan';
import type { Load } from '../../practice/demands/demand';
import { IN_THE_SETTING, IN_THE_WORDING } from '../../practice/demands/pressures';
import { isAffirming } from '../../safety/affirming';
import { readBrief } from '../../task/brief';
import { isLeftOut } from '../../task/left-out';
import { breakDown, GENERAL_NOTE, generalSteps } from '../../task/steps';
import { ignoringMachineLines } from '../../task/machine-lines';
import { listOf, oneLine, shorten, withoutFullStop } from '../../text/words';
import { HEADINGS, type taskAnalysis } from './form';
import { grid } from './grid';
import { findStickingPoint, rate, type RatedStep, type StickingPoint } from './loads';

const ENOUGH_OWN_STEPS = 3;
const MOST_STEPS = 10;
const MOST_HIDDEN = 4;
const REHEARSAL_ONLY =
  'These supports are for rehearsal on a calm day. In a real alarm, an adult stays with the pupil and they leave at once, following the pupil’s evacuation plan.';

/** A load, and where in the task it falls: "Steps 2 and 4". */
interface Placed {
  load: Load;
  where: string;
}

function placed(steps: readonly RatedStep[], loadsOf: (step: RatedStep) => Load[]): Placed[] {
  return [...new Set(steps.flatMap(loadsOf))].map((load) => {
    const numbers = steps.filter((step) => loadsOf(step).includes(load)).map((step) => String(step.number));
    return { load, where: `${numbers.length > 1 ? 'Steps' : 'Step'} ${listOf(numbers)}` };
  });
}

const labelOf = ({ load, where }: Placed) => `${where}, ${load.demand}`;
const hiddenDemand = (each: Placed): Draft => ({ label: labelOf(each), text: each.load.hidden });
const support = (each: Placed): Slot => each.load.supports.map((text) => ({ label: labelOf(each), text }));

function describe({ step, load, observed }: StickingPoint, account: string): string {
  const where = `Step ${step.number}: ${withoutFullStop(shorten(step.text, 140))}`.replace(/(?<!\?)$/, '.');
  const why = `The demand to look at is ${load.demand}. ${load.hidden}`;
  const canQuote = isAffirming(account) && !isLeftOut(account);
  const basis = observed
    ? `That would fit what you saw${canQuote ? `: “${withoutFullStop(oneLine(account))}”` : ''}. Ask the pupil which part is hardest.`
    : account && canQuote
      ? `You saw “${withoutFullStop(oneLine(account))}”. Watch whether that begins at this step, and ask the pupil to talk or point you through it.`
      : 'This is a prediction from the task alone, so watch that step first.';
  return `${where} ${why} ${basis}`;
}

const plan: Drafter<typeof taskAnalysis> = async ({ task, setting, stalls }, kit) => {
  const brief = readBrief(task);
  const { kind, steps: found, start } = await breakDown(kit, brief, ENOUGH_OWN_STEPS);
  const isGeneral = found.length < 2 && !start && found[0]?.kind !== 'listen';
  const all = isGeneral
    ? generalSteps(brief, found)
    : [...(start && (found.length < 4 || start.kind === 'ideas' || start.kind === 'gather') ? [start] : []), ...found];
  const rated = all.slice(0, MOST_STEPS).map(rate);

  const sticking = await findStickingPoint(kit, rated, stalls);
  const { load: stuckOn } = sticking;
  const steps = rated.map((step) =>
    step === sticking.step ? { ...step, high: [...new Set([stuckOn, ...step.high])] } : step,
  );

  const high = placed(steps, (step) => step.high);
  const light = placed(steps, (step) => step.light).filter(({ load }) => load !== stuckOn);
  const inWholeTask = IN_THE_WORDING.filter(
    (load) => !brief.activity && load.cue.test(brief.text) && !high.some((each) => each.load.demand === load.demand),
  );
  const hasCompany = [...high.map(({ load }) => load), ...inWholeTask].some(
    ({ demand }) => demand === 'holding back a response',
  );
  const isSaid = (id: string) => id === 'in-groups' && hasCompany;
  const around = [
    ...inWholeTask.map((load) => ({ load, where: 'Every step' })),
    ...IN_THE_SETTING.filter(({ id, cue }) => cue.test(setting) && !isSaid(id)).map((load) => ({
      load,
      where: 'The setting',
    })),
  ].slice(0, 3);
  const [first, rest] = [high.filter(({ load }) => load === stuckOn), high.filter(({ load }) => load !== stuckOn)];
  const hidden = [...rest, ...light].slice(0, MOST_HIDDEN);
  const supported = [...first, ...rest, ...(high.length < 3 ? light.slice(0, 2) : []), ...around];

  const notes = [
    ...brief.notes,
    ...(kind?.id === 'evacuating' ? [REHEARSAL_ONLY] : []),
    ...(isGeneral ? [GENERAL_NOTE] : []),
    ...(kind && !isGeneral && all.some((step) => !step.own)
      ? [`The task gives few steps, so it is filled out with the usual ones for ${kind.name}.`]
      : []),
    ...(brief.activity ? [`This looks at one activity in the lesson: “${brief.activity}”.`] : []),
    ...(all.length > MOST_STEPS
      ? [
          `The task has ${all.length} steps, and these are the first ${MOST_STEPS}. That many is a demand in itself, so consider setting it in parts.`,
        ]
      : []),
  ];
  return {
    title: brief.title,
    notes,
    page: 'landscape',
    sections: [
      grid(steps),
      {
        heading: HEADINGS.hidden,
        shape: 'list',
        slots: [...(hidden.length > 0 ? hidden : first), ...around].map(hiddenDemand),
      },
      {
        heading: HEADINGS.stickingPoint,
        shape: 'paragraph',
        slots: [{ text: describe(sticking, stalls), fixed: true }],
      },
      { heading: HEADINGS.supports, shape: 'list', slots: supported.map(support) },
    ],
  };
};

export const draft = ignoringMachineLines('task', plan);
