// A task's steps: its own where it gives them, with a big piece of work broken into the usual steps for its kind.
import type { Kit } from '../compose/kit';
import type { UsualStep } from '../practice/task-kinds/kind';
import { findTaskKind, kindOfOrder, MAKES, type KnownTask } from '../practice/task-kinds/kinds';
import { stepKindByVerb, usualMinutes, type StepKindId } from '../practice/task-kinds/step-kinds';
import { withFullStop } from '../text/sentences';
import { fill } from '../text/template';
import { contentStems, wordsOf } from '../text/words';
import { partsOf, type Ask } from './asks';
import { ordersIn, type Brief } from './brief';
import { shortName, workAndTopicIn, workNamedIn } from './naming';
import { isTrimming, isWoven, partStep } from './part-steps';
import { afterChoosing, inWorkingOrder, planningApart } from './sequence';
import { withoutParts } from './parts';
import { topicOf } from './topic';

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
const MOST_BROKEN_DOWN = 2;
const LONGEST_STEP = 20;
const HAS_ITS_TIME = /^(?:read|practi[sc]e|do|spend|revise)\b.*\b\d+ minutes\b/i;
/** Writing that needs its opening and ending whatever parts are listed. */
const FRAMED: readonly string[] = ['letter', 'persuasion'];
const SMALL =
  /^\w+ (?:at least )?(?:an?|one|two|three|four|five|six|ten|\d+) (?:\w+ )?(?:sentences?|lines|questions|facts|conclusions?)\b/i;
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
  const isSwapped = byVerb === 'mark-own' && stepKindByVerb(orders[index - 1]?.text ?? '') === 'peer-check';
  const kind = isSwapped ? 'peer-check' : byVerb;
  return { text: withFullStop(order.text), kind, minutes: usualMinutes(kind), own: true, order };
}

/** Steps on the way to or from the work, which are not the work itself. */
export const isAncillary = ({ kind }: Step): boolean => kind === 'hand-in' || kind === 'check';

function usualStepsOf(text: string, whole: string) {
  const slots = {
    topic: topicOf(text) ?? topicOf(whole) ?? 'your topic',
    work: workNamedIn(text) ?? 'work',
    order: withoutParts(text),
  };
  return ([kind, minutes, words]: UsualStep): Step => ({ text: fill(words, slots), kind, minutes });
}

/** The library's steps say once what the work is about, so that they belong to this task. */
function withTopic(steps: Step[], order: string): Step[] {
  const [work, named, topic] = [workNamedIn(order), workAndTopicIn(order), topicOf(order)];
  const full = named === work && topic && order.includes(`about ${topic}`) ? `${work} about ${topic}` : named;
  if (!work || !full || (topic && steps.some(({ text }) => text.includes(topic)))) return steps;
  const place = new RegExp(`(?<=your )${work.replace(/[^\w ]/g, '.')}(?=[.:,])`);
  const at = steps.findIndex(
    ({ text }) => place.test(text) && wordsOf(text + full).length - wordsOf(work).length < LONGEST_STEP,
  );
  return steps.map((step, index) => (index === at ? { ...step, text: step.text.replace(place, () => full) } : step));
}

/** The work itself. Parts that were asked for take the place of the usual pieces, or follow them. */
function piecesOf(kind: KnownTask, parts: readonly string[], usual: (step: UsualStep) => Step) {
  const pieces = kind.make.map((step): Step => ({ ...usual(step), piece: true }));
  // One part alone is worked into the usual pieces, and one that the instruction itself names is made with it.
  const apart = parts.filter((part) => !isWoven(part));
  const isLone = apart.length === 1 && (!isTrimming(apart[0]!) || kind.make[0]![2].includes('{order}'));
  const separate = isLone
    ? []
    : kind.parts
      ? parts.filter((part) => !isWoven(part))
      : parts.filter((part) => isTrimming(part) && !isWoven(part));
  const inOrder =
    kind.parts === 'object' ? [...separate].sort((a, b) => Number(isTrimming(a)) - Number(isTrimming(b))) : separate;
  const steps = inOrder.map((part) => partStep(part, kind.parts ?? 'text'));
  const woven = parts.filter((part) => !separate.includes(part));
  if (kind.parts === 'object' && steps.length >= 2) return { woven, work: [pieces[0]!, ...steps] };
  const practice = pieces.filter((piece) => piece.kind === 'rehearse');
  const content = separate.filter((part) => !isTrimming(part));
  if (content.length >= 2 || (content.length === 1 && separate.length >= 3)) {
    const isFramed =
      FRAMED.includes(kind.id) &&
      !separate.some((part) => /\b(?:intro|opening|greeting|conclu|ending|closing|sign)/i.test(part));
    const frame = (which: StepKindId) => pieces.filter((piece) => isFramed && piece.kind === which);
    return { woven, work: [...frame('first-line'), ...steps, ...frame('ending'), ...practice] };
  }
  // A usual piece that does the same job gives way to the part, which has the task's own amount.
  const isReplaced = (piece: Step) =>
    pieces.indexOf(piece) > 0 &&
    separate.some((part) => contentStems(piece.text).slice(0, 4).includes(contentStems(part).at(-1)!));
  return {
    woven,
    work: [...pieces.filter((piece) => !practice.includes(piece) && !isReplaced(piece)), ...steps, ...practice],
  };
}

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
  return { kinds: [kind], steps: [...steps, ...own], start: usual(kind.start), woven };
}

/** "Spelling test: swap and mark" names the work, and gives only what comes after it. */
async function onlySurroundsTheWork(kit: Kit, { asks }: Brief, own: readonly Step[]): Promise<boolean> {
  const name = asks.find(({ role }) => role === 'name');
  const kind = name && own.length <= 2 ? await kindOfOrder(kit, name.text, true) : undefined;
  return kind !== undefined && own.every((step) => jobOf(step) === 'check' || isAncillary(step));
}

/** With `enough` steps of its own, or more, the task is left as it was set. */
export async function breakDown(kit: Kit, brief: Brief, enough: number): Promise<Breakdown> {
  const own = inWorkingOrder(ordersIn(brief).map(ownStep));
  if (own.every(isAncillary) || (await onlySurroundsTheWork(kit, brief, own))) return withoutOrders(kit, brief, own);

  const isAlone = own.filter((step) => !isAncillary(step)).length === 1;
  const canBreak = (step: Step) =>
    own.length < enough && !isAncillary(step) && !HAS_ITS_TIME.test(step.text) && (isAlone || !SMALL.test(step.text));
  const found = await Promise.all(
    own.map((step) => (canBreak(step) ? kindOfOrder(kit, step.order!.text, isAlone) : undefined)),
  );
  const big = own.filter(
    (_, index) =>
      found[index] &&
      (isAlone ||
        (found[index].make.length > 1 &&
          (found[index].prepare.length > 0 || found[index].isActivity) &&
          (!found[index].id.startsWith('any-') || own.length <= 2) &&
          !/^(?:compare|explain|sort|copy)/i.test(own[index]!.text))),
  );
  const broken =
    big.length > MOST_BROKEN_DOWN
      ? []
      : big.filter((step, at) => at === 0 || found[own.indexOf(step)] !== found[own.indexOf(big[0]!)]);
  const works = own.filter((step) => big.includes(step) || (MAKES.test(step.text) && !SMALL.test(step.text)));
  const parts = partsOf(brief.asks, (text) =>
    (works.length > 0 ? works : own).some(({ order }) => order!.text === text),
  );

  const result: Breakdown = { kinds: [], steps: [], woven: [] };
  for (const [index, step] of own.entries()) {
    const [kind, order] = [found[index], step.order!];
    const wanted = parts.get(order) ?? [];
    if (!kind || !broken.includes(step)) {
      const unsaid = wanted.filter((part) => !step.text.includes(part));
      const added = unsaid.filter(
        (part) =>
          !isWoven(part) &&
          MAKES.test(step.text) &&
          !/^(?:answer|solve)/i.test(step.text) &&
          (isTrimming(part) || step.kind !== 'write'),
      );
      const listed =
        !MAKES.test(step.text) || wanted.length < 3
          ? []
          : wanted.filter((part) => step.text.includes(part) && !isWoven(part));
      if (listed.length >= 3 && isAlone) {
        result.steps.push(...listed.map((part) => ({ ...partStep(part, 'text'), order })));
        continue;
      }
      result.steps.push(
        ...planningApart(step),
        ...afterChoosing(step),
        ...added.map((part) => ({ ...partStep(part, 'object'), order })),
      );
      result.woven.push(...unsaid.filter((part) => !added.includes(part)));
      continue;
    }
    const usual = usualStepsOf(order.text, brief.text);
    const { work, woven } = piecesOf(kind, wanted, usual);
    const others = [...result.steps, ...own.slice(index + 1)];
    const isNew = (each: Step) => !others.some((other) => jobOf(other) === jobOf(each));
    const isLast = own
      .slice(index + 1)
      .every(({ kind }) => kind === 'hand-in' || kind === 'present' || kind === 'save');
    const opening = index > 0 && ['gather', 'ideas', 'gear'].includes(kind.start[0]) ? [kind.start] : [];
    const steps = [
      ...[...opening, ...kind.prepare].map(usual).filter(isNew),
      ...work.filter(
        (piece, at) =>
          at === 0 ||
          piece.isPart ||
          piece.kind === 'write' ||
          !own.slice(index + 1).some((later) => later.kind === piece.kind),
      ),
      ...(isLast ? [usual(kind.finish)].filter(isNew) : []),
    ];
    // Preparing a talk is not the whole of giving one.
    const ending = step.kind === 'present' && !steps.some((each) => each.kind === 'present') ? [step] : [];
    result.steps.push(...withTopic(steps, order.text).map((each) => ({ ...each, order })), ...ending);
    result.kinds.push(kind);
    result.woven.push(...woven);
    if (index === 0) result.start = usual(kind.start);
  }
  return result;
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
