// A task's steps: its own where it gives them, filled out with the usual steps for its kind where it does not.
import type { Kit } from '../compose/kit';
import { expandShorthand } from '../lesson/shorthand';
import type { TaskKind, UsualStep } from '../practice/task-kinds/kind';
import { findTaskKind, type KnownTask, type TaskKindId } from '../practice/task-kinds/kinds';
import { findStepKind, usualMinutes, type StepKindId } from '../practice/task-kinds/step-kinds';
import { TITLE_LIMIT } from '../shapes/doc';
import { fill } from '../text/template';
import { contentStems, shorten, uncapitalise } from '../text/words';
import { withStop, type Brief, type Order } from './brief';
import { topicOf } from './topic';

export interface Step {
  /** To the pupil, verb first, with a full stop. */
  text: string;
  kind?: StepKindId;
  minutes: number;
  /** In the task's own words, as opposed to the library's. */
  own?: boolean;
  /** One of the pieces that the main work was broken into. */
  piece?: boolean;
}

export interface Breakdown {
  kind?: KnownTask;
  steps: Step[];
  /** The kind's first step, when the steps follow its usual course from the beginning. */
  start?: Step;
}

const KIND_TEXT_LIMIT = 600;
const PART_MINUTES = 8;
const MAKES =
  /^(?:write|make|create|design|produce|prepare|build|paint|compose|record|plan and|give|code|draft|carry out)\b/i;
const SMALL = /\b(?:an?|one|two|three|four|five|six|ten|\d+) (?:\w+ )?(?:sentences?|paragraphs?|lines?|questions)\b/i;
// Work that is put together from separate parts, so the parts that were asked for are its steps.
const MADE_OF_PARTS: readonly TaskKindId[] = [
  'poster',
  'report',
  'diagram',
  'map',
  'presentation',
  'lab-report',
  'review',
];
const SEPARATE_PART =
  /\b(?:bibliography|reference list|references|sources|glossary|diagram|pictures?|illustrations?|map|graph)\b/i;
const TRIMMING = /\b(?:title|name|images?|pictures?|photos?|sources|references|bibliography)\b/i;
const COUNTED = /^(?:an?|the|your|their|some|at least|\d\S*|one|two|three|four|five|six|ten|what|how|why|where|who)\b/i;
// Work that needs a base first, to which the parts are then added.
const BUILT_ON: readonly TaskKindId[] = ['model', 'program'];
const SAME_JOB: Partial<Record<StepKindId, StepKindId>> = { read: 'research', notes: 'research', redraft: 'check' };

const jobOf = (kind?: StepKindId) => (kind && SAME_JOB[kind]) ?? kind;

async function ownStep(kit: Kit, { text }: Order): Promise<Step> {
  const kind = await findStepKind(kit, text.replace(/^use .*? to (?=\w+ )/i, ''));
  return { text: withStop(text), kind, minutes: usualMinutes(kind), own: true };
}

function partStep(part: string): Step {
  const isDrawn = /\b(?:diagram|drawing|pictures?|illustrations?|map|graph|photos?|images?)\b/i.test(part);
  const isTitle = /\b(?:title|name|heading)\b/i.test(part);
  const kind = isDrawn ? 'draw' : isTitle || /bibliography|reference|sources|glossary/i.test(part) ? 'copy' : 'write';
  return {
    text: `Add ${COUNTED.test(part) ? '' : 'the '}${uncapitalise(part)}.`,
    kind,
    minutes: isTitle ? 2 : PART_MINUTES,
    piece: true,
  };
}

function piecesOf(kind: KnownTask, { parts }: Brief, usual: (step: UsualStep) => Step): Step[] {
  const pieces = kind.make.map((step) => ({ ...usual(step), piece: true }));
  if (BUILT_ON.includes(kind.id) && parts.length >= 2) {
    const [base, added] = pieces as [Step, Step];
    return [base, ...parts.map((part) => ({ ...partStep(part), kind: added.kind })), ...pieces.slice(2)];
  }
  if (MADE_OF_PARTS.includes(kind.id) && parts.filter((part) => !TRIMMING.test(part)).length >= 2) {
    return [...parts.map(partStep), ...pieces.filter((piece) => piece.kind === 'rehearse')];
  }
  const covered = contentStems(pieces.map((piece) => piece.text).join(' '));
  const isMissing = (part: string) => SEPARATE_PART.test(part) && !covered.includes(contentStems(part).at(-1)!);
  return [...pieces, ...parts.filter(isMissing).map(partStep)];
}

const isBig = (step: Step, kind: TaskKind) => kind.make.length > 1 && !SMALL.test(step.text);

/** With `enough` steps of its own, or more, the task is left as it was set. */
export async function breakDown(kit: Kit, brief: Brief, enough: number): Promise<Breakdown> {
  const own = await Promise.all(brief.orders.map((order) => ownStep(kit, order)));
  const gist =
    brief.text.length > KIND_TEXT_LIMIT ? [brief.title, ...own.map((step) => step.text)].join(' ') : brief.text;
  const kind = await findTaskKind(kit, expandShorthand(gist.slice(0, KIND_TEXT_LIMIT)));
  if (!kind || own.length >= enough) return { kind, steps: own };

  const topic = topicOf(brief.text) ?? 'your topic';
  const usual = ([id, minutes, text]: UsualStep): Step => ({ text: fill(text, { topic }), kind: id, minutes });
  const isMain = (step: Step) => kind.cue.test(step.text) && MAKES.test(step.text) && !SMALL.test(step.text);
  const main = own.length === 1 && (kind.cue.test(own[0]!.text) || !kind.cue.test(gist)) ? own[0] : own.find(isMain);
  // The thing to make may be named without a verb: "Your poster must include…".
  const isImplied = !main && own.every((step) => ['hand-in', 'check', 'choose', 'research'].includes(step.kind ?? ''));
  if (!main && !isImplied) return { kind, steps: own };

  const at = main ? own.indexOf(main) : own.filter((step) => step.kind === 'choose' || step.kind === 'research').length;
  const [before, after] = [own.slice(0, at), own.slice(main ? at + 1 : at)];
  const isNew = (step: Step) => ![...before, ...after].some((other) => jobOf(other.kind) === jobOf(step.kind));
  const start = usual(kind.start);
  const work = main && !isBig(main, kind) ? [main] : piecesOf(kind, brief, usual);
  const isLast = (step: Step) => step.kind === 'present' || step.kind === 'hand-in';
  const steps = [
    ...before,
    ...kind.prepare.map(usual).filter(isNew),
    ...work,
    ...after.filter((step) => !isLast(step)),
    ...[usual(kind.finish)].filter(isNew),
    ...after.filter(isLast),
  ];
  return { kind, steps, ...(before.length === 0 && { start }) };
}

export const GENERAL_NOTE =
  'This is not a kind of task that the library knows, so the steps are general ones. Type the task as a few instructions for a closer fit.';

/** Steps that any task has, around whatever this one says. */
export function generalSteps({ title }: Brief, own: readonly Step[]): Step[] {
  const work: Step = {
    text: `Work on “${shorten(title, TITLE_LIMIT)}”, one part at a time.`,
    minutes: 20,
    piece: true,
  };
  return [
    { text: 'Read the instructions and mark anything to ask about.', kind: 'read', minutes: 3 },
    { text: 'Collect what you need.', kind: 'gather', minutes: 3 },
    ...(own.length > 0 ? own : [work]),
    { text: 'Check your work against the instructions.', kind: 'check', minutes: 4 },
  ];
}

/** A task with no title is named after the order that says what is made, which is often not the first. */
export function titleOf({ title, orders }: Brief, kind?: TaskKind): string {
  const isUntitled = orders[0]?.quote.startsWith(title);
  return (isUntitled && orders.find((order) => kind?.cue.test(order.text))?.text) || title;
}
