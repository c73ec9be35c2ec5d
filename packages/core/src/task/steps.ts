// A task's steps: its own where it gives them, filled out with the usual steps for its kind where it does not.
import { typedList } from '../account/listed';
import type { Kit } from '../compose/kit';
import { expandShorthand } from '../lesson/shorthand';
import type { TaskKind, UsualStep } from '../practice/task-kinds/kind';
import { findTaskKind, type KnownTask, type TaskKindId } from '../practice/task-kinds/kinds';
import { findStepKind, usualMinutes, type StepKindId } from '../practice/task-kinds/step-kinds';
import { TITLE_LIMIT } from '../shapes/doc';
import { fill } from '../text/template';
import { contentStems, listOf, shorten, uncapitalise, withoutFullStop } from '../text/words';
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
const MOST_PARTS = 8;
const MAKES =
  /^(?:write|make|create|design|produce|prepare|build|paint|compose|record|plan and|give|code|draft|carry out|keep an?)\b/i;
const SMALL = /\b(?:an?|one|two|three|four|five|six|ten|\d+) (?:\w+ )?(?:sentences?|paragraphs?|lines?|questions)\b/i;
// Work that is put together from separate parts, so the parts that were asked for are its steps.
const MADE_OF_PARTS: readonly TaskKindId[] = ['poster', 'report', 'presentation', 'lab-report', 'review'];
const SEPARATE_PART =
  /\b(?:bibliography|reference list|references|sources|glossary|diagram|pictures?|illustrations?|map|graph)\b/i;
const TRIMMING =
  /\b(?:title|name|(?:sub-?)?headings?|glossary|images?|pictures?|photos?|sources|references|bibliography)\b/i;
const COUNTED = /^(?:an?|the|your|their|some|at least|\d\S*|one|two|three|four|five|six|ten|what|how|why|where|who)\b/i;
// Work that needs a base first, to which the parts are then added.
const BUILT_ON: readonly TaskKindId[] = ['model', 'program', 'map', 'diagram'];
const SAME_JOB: Partial<Record<StepKindId, StepKindId>> = { read: 'research', notes: 'research', redraft: 'check' };

const jobOf = (kind?: StepKindId) => (kind && SAME_JOB[kind]) ?? kind;

async function ownStep(kit: Kit, { text }: Order): Promise<Step> {
  const kind = await findStepKind(kit, text.replace(/^use .*? to (?=\w+ )/i, ''));
  return { text: withStop(text), kind, minutes: usualMinutes(kind), own: true };
}

function partStep(part: string): Step {
  const isDrawn =
    /\b(?:diagram|drawing|pictures?|illustrations?|map|graph|photos?|images?|sketch(?:es)?|pencil)\b/i.test(part);
  const isTitle = /\b(?:title|name|heading)\b/i.test(part);
  const kind = isDrawn ? 'draw' : isTitle || /bibliography|reference|sources|glossary/i.test(part) ? 'copy' : 'write';
  return {
    text: `Add ${COUNTED.test(part) ? '' : 'the '}${uncapitalise(part)}.`,
    kind,
    minutes: isTitle ? 2 : PART_MINUTES,
    piece: true,
  };
}

function piecesOf(kind: KnownTask, parts: readonly string[], usual: (step: UsualStep) => Step): Step[] {
  const pieces = kind.make.map((step) => ({ ...usual(step), piece: true }));
  if (BUILT_ON.includes(kind.id) && parts.length >= 2) {
    const [base, added = base] = pieces as [Step, Step?];
    return [base, ...parts.map((part) => ({ ...partStep(part), kind: added.kind })), ...pieces.slice(2)];
  }
  if (MADE_OF_PARTS.includes(kind.id) && parts.filter((part) => !TRIMMING.test(part)).length >= 2) {
    return [...parts.map(partStep), ...pieces.filter((piece) => piece.kind === 'rehearse')];
  }
  const covered = contentStems(pieces.map((piece) => piece.text).join(' '));
  const isMissing = (part: string) => SEPARATE_PART.test(part) && !covered.includes(contentStems(part).at(-1)!);
  return [...pieces, ...parts.filter(isMissing).map(partStep)];
}

/** An amount that was asked for ("5 facts") goes on the first usual step that deals with that thing. */
function withAmounts(steps: Step[], parts: readonly string[]): Step[] {
  const amounts = parts.filter((part) => /\d/.test(part) && !steps.some(({ text }) => text.includes(part)));
  const placeOf = (part: string) =>
    steps.find(({ own, text }) => !own && contentStems(text).includes(contentStems(part).at(-1)!));
  return steps.map((step) => {
    const here = amounts.filter((part) => placeOf(part) === step);
    return here.length > 0 ? { ...step, text: `${withoutFullStop(step.text)} (${listOf(here)}).` } : step;
  });
}

/** Steps on the way to or from the work, which are not the work itself. */
export const isAncillary = ({ kind }: Step): boolean => kind === 'hand-in' || kind === 'check';

const isBig = (step: Step, kind: TaskKind) => kind.make.length > 1 && !SMALL.test(step.text);

/** With `enough` steps of its own, or more, the task is left as it was set. */
export async function breakDown(kit: Kit, brief: Brief, enough: number): Promise<Breakdown> {
  const own = await Promise.all(brief.orders.map((order) => ownStep(kit, order)));
  const gist =
    brief.text.length > KIND_TEXT_LIMIT ? [brief.title, ...own.map((step) => step.text)].join(' ') : brief.text;
  const kind = await findTaskKind(kit, expandShorthand(gist.slice(0, KIND_TEXT_LIMIT)));
  // Several things to make are each a step: the usual course of one would crowd out the others.
  const products = own.filter(({ text, kind }) => (MAKES.test(text) || kind === 'draw') && !SMALL.test(text));
  if (!kind || own.length >= enough || products.length > 2) return { kind, steps: own };

  const topic = topicOf(brief.text) ?? 'your topic';
  const usual = ([id, minutes, text]: UsualStep): Step => ({ text: fill(text, { topic }), kind: id, minutes });
  const isMain = (step: Step) => kind.cue.test(step.text) && MAKES.test(step.text) && !SMALL.test(step.text);
  const main =
    own.length === 1 && (kind.cue.test(own[0]!.text) || own[0]!.kind === 'answer' || !kind.cue.test(gist))
      ? own[0]
      : own.find(isMain);
  // The thing to make may be named without a verb: "Your poster must include…".
  const isImplied = !main && own.every((step) => ['hand-in', 'check', 'choose', 'research'].includes(step.kind ?? ''));
  if (!main && !isImplied) return { kind, steps: own };

  const at = main ? own.indexOf(main) : own.filter((step) => step.kind === 'choose' || step.kind === 'research').length;
  const [before, after] = [own.slice(0, at), own.slice(main ? at + 1 : at)];
  const isNew = (step: Step) => ![...before, ...after].some((other) => jobOf(other.kind) === jobOf(step.kind));
  const start = usual(kind.start);
  // With two things to make, there is no telling which one a part belongs to.
  const parts = products.length > 1 ? [] : brief.parts;
  // The order itself names what is drawn or built, which the usual first piece cannot.
  const named = (pieces: Step[]) =>
    main && BUILT_ON.includes(kind.id) ? [{ ...pieces[0]!, text: main.text }, ...pieces.slice(1)] : pieces;
  const asUsual = (step: Step) => (step.kind === 'answer' ? { ...step, kind: kind.make[0]![0] } : step);
  const work = main && !isBig(main, kind) ? [asUsual(main)] : named(piecesOf(kind, parts, usual));
  const isLast = (step: Step) => step.kind === 'present' || step.kind === 'hand-in';
  const steps = [
    ...before,
    ...kind.prepare.map(usual).filter(isNew),
    ...work,
    ...after.filter((step) => !isLast(step)),
    ...[usual(kind.finish)].filter(isNew),
    ...after.filter(isLast),
  ];
  return { kind, steps: withAmounts(steps, parts), ...(before.length === 0 && { start }) };
}

export const GENERAL_NOTE =
  'This is not a kind of task that the library knows, so the steps are general ones. Type the task as a few instructions for a closer fit.';

/** Steps that any task has, around whatever this one says. */
export function generalSteps({ title, text }: Brief, own: readonly Step[]): Step[] {
  // "Scrapbook page: title, 3 photos, a caption" lists its own parts, where a list of topics has no amounts.
  const { lead, items } = typedList(text);
  const hasParts =
    lead !== '' && items.length >= 3 && items.length <= MOST_PARTS && items.some((item) => /^\d+ /.test(item));
  const work: Step = {
    text: `Work on “${shorten(title, TITLE_LIMIT)}”, one part at a time.`,
    ...(/\d[- ]words?\b/i.test(text) && { kind: 'write' }),
    minutes: 20,
    piece: true,
  };
  return [
    { text: 'Read the instructions and mark anything to ask about.', kind: 'read', minutes: 3 },
    { text: 'Collect what you need.', kind: 'gather', minutes: 3 },
    ...(own.every(isAncillary) ? (hasParts ? items.map(partStep) : [work]) : []),
    ...own,
    ...(own.some(isAncillary)
      ? []
      : [{ text: 'Check your work against the instructions.', kind: 'check', minutes: 4 } as const]),
  ];
}
