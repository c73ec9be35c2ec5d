// A task's steps: its own where it gives them, with a big piece of work broken into the usual steps for its kind.
import type { Kit } from '../compose/kit';
import { findTaskKind, kindOfOrder, MAKES, type KnownTask } from '../practice/task-kinds/kinds';
import { stepKindByVerb, usualMinutes, type StepKindId } from '../practice/task-kinds/step-kinds';
import { withFullStop } from '../text/sentences';
import type { Ask } from './ask';
import { partsOf } from './asks';
import { ordersIn, type Brief } from './brief';
import { shortName, workNamedIn } from './naming';
import { isTrimming, isWoven, partStep } from './part-steps';
import { withoutParts } from './parts';
import { piecesOf, usualStepsOf, withTopic } from './pieces';
import { afterChoosing, inWorkingOrder, verbsApart } from './sequence';

export interface Step {
  /** To the pupil, verb first, with a full stop. */
  text: string;
  kind?: StepKindId;
  minutes: number;
  /** In the task's own words, as opposed to the library's. */
  own?: boolean;
  /** One of the pieces that a piece of work was broken into. */
  piece?: boolean;
  /** It makes one of the parts that the task lists. */
  isPart?: boolean;
  /** The instruction that it is, or is a part of. */
  order?: Ask;
}

export interface Breakdown {
  /** The kinds of work that were broken into their usual steps. */
  kinds: KnownTask[];
  steps: Step[];
  /** A first step of two minutes, when the steps follow a kind's usual course from the beginning. */
  start?: Step;
  /** What the work must contain, but has no step of its own. */
  woven: string[];
}

const KIND_TEXT_LIMIT = 600;
const IS_SPOKEN = /\b(?:present|talk|speak|share|deliver|pitch)/i;
const IS_BEGUN = /^(?:finish|continue|carry on)\b/i;
const LOOK_BACK: Step = { text: 'Look through what you have done so far.', kind: 'skim', minutes: 3 };
const MAKE_SLIDES: Step = {
  text: 'Make your slides, with one point on each.',
  kind: 'slides',
  minutes: 15,
  piece: true,
};
const HAS_ITS_TIME = /^(?:read|practi[sc]e|do|spend|revise)\b.*\b\d+ minutes\b/i;
const SMALL =
  /^\w+ (?:at least )?(?:an?|one|two|three|four|five|six|ten|\d+) (?:\w+ )?(?:sentences?|lines|questions|facts|conclusions?)\b|^write (?:about )?1?\d\d words/i;
const SAME_JOB: Partial<Record<StepKindId, StepKindId>> = {
  read: 'research',
  notes: 'research',
  interview: 'research',
  listen: 'research',
  ideas: 'plan',
  redraft: 'check',
  'mark-own': 'check',
  'peer-check': 'check',
  debug: 'check',
  clean: 'tidy',
  wait: 'travel',
  'record-self': 'present',
  conclude: 'reason',
  gear: 'gather',
  'set-up': 'gather',
};

const jobOf = ({ kind }: Step) => (kind && SAME_JOB[kind]) ?? kind;

function ownStep(order: Ask, index: number, orders: readonly Ask[]): Step {
  const byVerb = stepKindByVerb(order.text);
  const before = orders[index - 1]?.text ?? '';
  const isSwapped = byVerb === 'mark-own' && stepKindByVerb(before) === 'peer-check';
  const isDictated = /^write (?:it|them|each)\b/i.test(order.text) && before.startsWith('Listen ');
  const isNoted = order.text.startsWith('Jot') && stepKindByVerb(before) === 'listen';
  const kind = isSwapped ? 'peer-check' : isDictated ? 'keep-up' : isNoted ? 'notes' : byVerb;
  return { text: withFullStop(order.text), kind, minutes: usualMinutes(kind), own: true, order };
}

/** Steps on the way to or from the work, which are not the work itself. */
export const isAncillary = ({ kind }: Step): boolean => kind === 'hand-in' || kind === 'check';

async function withoutOrders(kit: Kit, brief: Brief, own: Step[]): Promise<Breakdown> {
  const kind = await findTaskKind(kit, brief.text.slice(0, KIND_TEXT_LIMIT));
  const order: Ask = { role: 'order', text: `Work on “${shortName(brief.title)}”` };
  const parts = partsOf([order, ...brief.asks], (text) => text === order.text).get(order) ?? [];
  if (!kind) return { kinds: [], steps: [...parts.map((part) => partStep(part, 'object')), ...own], woven: [] };
  const usual = usualStepsOf(order.text, brief.text);
  const { work, woven } = piecesOf(kind, parts, usual);
  const finish = own.some((step) => jobOf(step) === 'check') ? [] : [usual(kind.finish)];
  const whole = { ...order, text: brief.title };
  const steps = [...kind.prepare.map(usual), ...work, ...finish].map((step) => ({ ...step, order: whole }));
  return {
    kinds: [kind],
    steps: [...steps, ...own.filter((step) => step.kind !== 'go-on')],
    start: usual(kind.start),
    woven,
  };
}

/** "Spelling test: swap and mark" names the work, and gives only what comes after it. */
async function onlySurroundsTheWork(kit: Kit, { asks }: Brief, own: readonly Step[]): Promise<boolean> {
  const name = asks.find(({ role }) => role === 'name');
  const kind = name && own.length <= 2 ? await kindOfOrder(kit, name.text, true) : undefined;
  return (
    kind !== undefined && own.every((step) => jobOf(step) === 'check' || step.kind === 'go-on' || isAncillary(step))
  );
}

/** Beside other instructions, only work with several stages of its own is worth breaking down. */
const isBig = (kind: KnownTask, step: Step, count: number) =>
  kind.make.length > 1 &&
  (kind.isActivity ? step.kind === 'dress' : kind.prepare.length > 0 && MAKES.test(step.text)) &&
  count <= (kind.isGeneral ? 2 : 3) &&
  (kind.isActivity || workNamedIn(step.text) !== undefined) &&
  !SMALL.test(step.text) &&
  !/^(?:answer|solve)/i.test(step.text);

/** The first big piece of work. Any others stay in the task's own words, which say more than the library's would. */
async function toBreakDown(kit: Kit, own: readonly Step[], isAlone: boolean) {
  for (const step of own) {
    if (isAncillary(step) || HAS_ITS_TIME.test(step.text) || IS_BEGUN.test(step.text)) continue;
    const kind = await kindOfOrder(kit, step.order!.text, isAlone);
    if (kind && (isAlone || isBig(kind, step, own.filter((each) => !isAncillary(each)).length))) return { step, kind };
  }
  return undefined;
}

/** An instruction as it stands, with a step for each separate part that it must have. */
function leftWhole(step: Step, wanted: readonly string[], isAlone: boolean): Pick<Breakdown, 'steps' | 'woven'> {
  const isMade = MAKES.test(step.text) && !/^(?:answer|solve)/i.test(step.text);
  const asSteps = (parts: readonly string[], medium: 'text' | 'object') =>
    parts.map((part) => ({ ...partStep(part, medium), order: step.order }));
  const remaining = IS_BEGUN.test(step.text) ? wanted.filter((part) => !isWoven(part)) : [];
  if (remaining.length >= 2)
    return { steps: [LOOK_BACK, ...asSteps(remaining, 'text')], woven: wanted.filter(isWoven) };
  const listed = wanted.filter((part) => step.text.includes(part) && !isWoven(part));
  if (isMade && isAlone && listed.length >= 3) return { steps: asSteps(listed, 'text'), woven: [] };
  const work = step.kind === 'build' && listed.length >= 3 ? workNamedIn(step.text) : undefined;
  if (work) {
    const layOut: Step = {
      text: `Plan where each part goes on your ${work}.`,
      kind: 'plan',
      minutes: 5,
      order: step.order,
    };
    const base = /\b(?:board|poster|leaflet|brochure|booklet|file)$/.test(work)
      ? layOut
      : { ...step, text: withFullStop(withoutParts(step.text)) };
    return { steps: [base, ...asSteps(listed, 'object')], woven: wanted.filter((part) => !listed.includes(part)) };
  }
  const unsaid = wanted.filter((part) => !step.text.includes(part));
  const added = unsaid.filter((part) => isMade && !isWoven(part) && (isTrimming(part) || step.kind !== 'write'));
  return {
    steps: [...verbsApart(step), ...afterChoosing(step), ...asSteps(added, 'object')],
    woven: unsaid.filter((part) => !added.includes(part)),
  };
}

/** A kind's usual steps, less any whose job is done by the steps `before` or `after` it. */
function brokenDown(
  step: Step,
  kind: KnownTask,
  wanted: readonly string[],
  whole: string,
  before: readonly Step[],
  after: readonly Step[],
): Breakdown {
  const order = step.order!;
  const usual = usualStepsOf(order.text, whole);
  const { work: pieces, woven } = piecesOf(kind, wanted, usual);
  // Slides that are only handed in need no practice, and a talk's slides are made before its practice.
  const work = pieces.flatMap((each) => {
    if (each.kind !== 'rehearse') return [each];
    if (kind.parts === 'slides') return IS_SPOKEN.test(whole) ? [each] : [];
    return /\d slides/.test(whole) && !pieces.some(({ text }) => text.includes('slides'))
      ? [MAKE_SLIDES, each]
      : [each];
  });
  const isNew = (each: Step) => ![...before, ...after].some((other) => jobOf(other) === jobOf(each));
  const isLast = after.every(({ kind }) => kind === 'hand-in' || kind === 'present' || kind === 'save');
  const opening = before.length > 0 && ['gather', 'ideas', 'gear'].includes(kind.start[0]) ? [kind.start] : [];
  const steps = [
    ...[...opening, ...kind.prepare].map(usual).filter(isNew),
    ...work.filter(
      (piece, at) =>
        at === 0 || piece.isPart || piece.kind === 'write' || !after.some((later) => later.kind === piece.kind),
    ),
    ...(isLast ? [usual(kind.finish)].filter(isNew) : []),
  ];
  // Preparing a talk is not the whole of giving one.
  const giving = steps.some((each) => each.kind === 'present')
    ? []
    : verbsApart(step).filter((each) => each.kind === 'present');
  return {
    kinds: [kind],
    steps: [...withTopic(steps, order.text).map((each) => ({ ...each, order })), ...giving],
    woven,
    ...(before.length === 0 && { start: usual(kind.start) }),
  };
}

/** With `enough` steps of its own, or more, the task is left as it was set. */
export async function breakDown(kit: Kit, brief: Brief, enough: number): Promise<Breakdown> {
  const own = inWorkingOrder(ordersIn(brief).map(ownStep));
  if (own.every(isAncillary) || (await onlySurroundsTheWork(kit, brief, own))) return withoutOrders(kit, brief, own);

  const isAlone = own.filter((step) => !isAncillary(step)).length === 1;
  const main = await toBreakDown(kit, own.length < enough ? own : [], isAlone);
  const works = own.filter((step) => step === main?.step || (MAKES.test(step.text) && !SMALL.test(step.text)));
  const owners = new Set((works.length > 0 ? works : own).map(({ order }) => order!.text));
  const parts = partsOf(brief.asks, (text) => owners.has(text));

  const all: Breakdown = { kinds: [], steps: [], woven: [] };
  for (const [index, step] of own.entries()) {
    const [kind, wanted] = [step === main?.step ? main.kind : undefined, parts.get(step.order!) ?? []];
    const made: Breakdown = kind
      ? brokenDown(step, kind, wanted, brief.text, all.steps, own.slice(index + 1))
      : { kinds: [], ...leftWhole(step, wanted, isAlone) };
    all.steps.push(...made.steps);
    all.kinds.push(...made.kinds);
    all.woven.push(...made.woven);
    all.start ??= made.start;
  }
  return all;
}

export const GENERAL_NOTE =
  'This is not a kind of task that the library knows, so the steps around it are general ones. Type the task as a few instructions for a closer fit.';

/** Steps that any task has, around whatever this one says. */
export function generalSteps({ title }: Brief, own: readonly Step[]): Step[] {
  const order: Ask = { role: 'order', text: title };
  const work: Step = { text: `Work on “${shortName(title)}”.`, minutes: 20, piece: true, order };
  return [
    { text: 'Read or listen to the instructions, to find what comes first.', kind: 'skim', minutes: 3 },
    ...(own.every(isAncillary) ? [work] : []),
    ...own,
    ...(own.some(isAncillary)
      ? []
      : [{ text: 'Check that you have done what was asked.', kind: 'check', minutes: 4 } as const]),
  ];
}
