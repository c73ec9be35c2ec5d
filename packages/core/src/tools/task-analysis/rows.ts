// The rows of the grid: the task's steps as they were typed, filled out only where it gives very few.
import type { Kit } from '../../compose/kit';
import { firstWord } from '../../lesson/verbs';
import { METHODS } from '../../practice/demands/methods';
import { findTaskKind, kindOfOrder } from '../../practice/task-kinds/kinds';
import { stepKindByVerb, type StepKindId } from '../../practice/task-kinds/step-kinds';
import { withPlainVerb } from '../../task/address';
import { isJob, type Item } from '../../task/items/item';
import type { SetTask } from '../../task/items/read';
import { usualStepsOf } from '../../task/pieces';
import { capitalise, uncapitalise, withoutFullStop, wordCount } from '../../text/words';

export interface Row {
  /** With no full stop. */
  text: string;
  /** From its verb on, where a lead-in comes first. */
  action?: string;
  kind?: StepKindId;
  /** In the task's own words, as opposed to the library's. */
  own: boolean;
  /** It was joined to the row before by "and". */
  alongside?: boolean;
  /** Its number in the teacher's own list. */
  listedAs?: string;
}

export const MOST_ROWS = 12;
export const FOLLOW_THE_TEACHER = 'Watch and listen to the teacher';
const ENOUGH_ROWS = 3;
const SUMS_UP = 4;
const LONGEST_JOTTING = 7;
const LONGEST_READ = 600;
const FETCHES = /^(?:get|fetch|collect|grab) [^()]+$/i;
// "Work must be saved with both names" is a step, though it is not worded as one.
const A_PASSIVE_STEP =
  /\b(?:must|should|needs? to|ha(?:s|ve) to) (?:then )?be (?!based|typed|finished|completed|used|\w*spaced|detailed|supervised)\w+ed\b/i;
const A_WHOLE_TASK = /^(?:make|write|build|cook|bake|sew|create|design|prepare|do|complete|get ready|pack up|solve)\b/i;

/** "Measuring the line" is a kind of step, and "measuring tape" is not. */
const kindOfThing = (words: string) =>
  /^\w+ing (?:the|an?|your|their) /i.test(words) ? stepKindByVerb(withPlainVerb(words, /ing$/)) : undefined;

function rowsFor({ role, text, action, alongside, isAlone, isUsed, listedAs }: Item): Row[] {
  const row = (words: string, kind?: StepKindId): Row => ({
    text: capitalise(words),
    kind,
    own: true,
    alongside,
    listedAs,
  });
  if (role === 'shown') return [row(`${FOLLOW_THE_TEACHER}: “${text}”`, 'listen')];
  if (role === 'question') return [row(`Answer: ${capitalise(text)}`, stepKindByVerb(`Answer: ${text}`))];
  if (role === 'rule')
    return A_PASSIVE_STEP.test(text) || /^(?:show|if)\b/i.test(text) ? [row(text, stepKindByVerb(text))] : [];
  if (role === 'thing')
    return isAlone && wordCount(text) > LONGEST_JOTTING ? [] : [row(isUsed ? `use ${text}` : text, kindOfThing(text))];
  if (!action) return [];
  // Things fetched from different places are separate trips.
  const trips = FETCHES.test(text) ? text.split(/, (?:and )?/) : [];
  if (trips.filter((thing) => / (?:from|off|out of) /.test(thing)).length < 2)
    return [{ ...row(text, stepKindByVerb(action)), action }];
  return trips.map((thing, at) => row(at === 0 ? thing : `${firstWord(text)} ${thing}`, 'gather'));
}

/** An opening sentence is the task's name when the steps follow it: "Make scones. Apron on, wash hands…". */
function withoutItsName(items: readonly Item[]): readonly Item[] {
  const end = items.findIndex(({ opens }, at) => at > 0 && opens);
  const [opening, rest] = [items.slice(0, end), items.slice(end)];
  if (end === -1 || rest.filter(isJob).length < ENOUGH_ROWS) return items;
  const next = rest.findIndex(({ opens }, at) => at > 0 && opens);
  const sumsUp =
    opening.filter(({ role }) => role !== 'name').length === 1 &&
    (A_WHOLE_TASK.test(opening.at(-1)!.text) ||
      (opening.length === 1 && wordCount(opening[0]!.text) <= 2 && !stepKindByVerb(opening[0]!.text))) &&
    (next === -1 ? rest.length : next) >= SUMS_UP;
  const isAName =
    opening.length <= ENOUGH_ROWS &&
    !opening.some(isJob) &&
    !opening.some(({ text }) => / (?:on|off|out|up|away)$/.test(text));
  return sumsUp || isAName ? rest : items;
}

function ownRows({ items }: SetTask): Row[] {
  const rows: Row[] = [];
  const steps = items.length === 1 ? [{ ...items[0]!, isAlone: false }] : withoutItsName(items);
  for (const [at, item] of steps.entries()) {
    if (!item.isPart || (item.isUsed && !steps[at - 1]?.isPart)) rows.push(...rowsFor(item));
    else if (steps[at - 1]?.isPart && rows.length > 0) rows.at(-1)!.text += `, ${item.text}`;
    else rows.push({ text: `Include: ${item.text}`, own: true });
  }
  return rows;
}

/** The library's steps go in place of the row that names them, less any that the other rows already give. */
function around(rows: readonly Row[], at: number, usual: readonly Row[]): Row[] {
  const others = rows.filter((_, index) => index !== at);
  const isGiven = ({ text }: Row) =>
    others.some((row) => firstWord(row.text) === firstWord(text) && (firstWord(text) !== 'Write' || at === -1));
  return [...rows.slice(0, Math.max(0, at)), ...usual.filter((step) => !isGiven(step)), ...rows.slice(at + 1)];
}

export interface Steps {
  rows: Row[];
  /** What the library's steps are the usual ones for. */
  filledFrom?: string;
}

export async function stepsIn(kit: Kit, task: SetTask): Promise<Steps> {
  const rows = ownRows(task);
  const said = task.text.slice(0, LONGEST_READ);
  const method = METHODS.find(({ cue }) => cue.test(said));
  const at = rows.findIndex(({ text }) => method?.cue.test(text));
  if (method && (rows.length < ENOUGH_ROWS || (at === 0 && rows.length === ENOUGH_ROWS))) {
    const usual = method.steps.map((text) => ({ text, kind: stepKindByVerb(text), own: false }));
    return {
      rows: around(
        rows.filter((row, index) => index <= at || !/^\d/.test(row.text)),
        at,
        usual,
      ),
      filledFrom: method.name,
    };
  }
  const jobs = task.items.filter(isJob);
  if (rows.length >= ENOUGH_ROWS || (rows.length > 1 && isJob(task.items.at(-1)!))) return { rows };
  const order =
    jobs[0]?.action ??
    [withPlainVerb(rows[0]?.text ?? '', /ing$/)].find((words) => words !== rows[0]?.text && words.includes(' '));
  const kind =
    (order && (await kindOfOrder(kit, order, true))) ||
    (rows[0]?.kind && order ? undefined : await findTaskKind(kit, said));
  if (!kind) return { rows };
  const usual = [kind.start, ...kind.prepare, ...kind.make, kind.finish]
    .map(usualStepsOf(capitalise(order ?? `work on “${task.title}”`), said, kind.name.replace(/^an? /, '')))
    .map(({ text, kind: stepKind }) => ({ text: withoutFullStop(text), kind: stepKind, own: false }));
  const parts = rows.filter(({ text }) => /^(?:Include:|Use) /.test(text));
  return { rows: [...usual.slice(0, -1), ...parts, ...usual.slice(-1)], filledFrom: kind.name };
}

/** In a long task, neighbours share a row so that its last steps are not lost: first those joined by "and", then the shortest. */
export function onOnePage(steps: readonly Row[]): { rows: Row[]; isCut: boolean } {
  const rows = steps.slice(0, MOST_ROWS * 2);
  while (rows.length > MOST_ROWS) {
    const lengths = rows
      .slice(1)
      .map(({ text, alongside }, at) => (rows[at]!.text.length + text.length) / (alongside ? 2 : 1));
    const at = lengths.indexOf(Math.min(...lengths));
    const [first, second] = [rows[at]!, rows[at + 1]!];
    rows.splice(at, 2, {
      ...first,
      kind: first.kind ?? second.kind,
      text: `${first.text}${second.alongside ? ' and' : ';'} ${uncapitalise(second.text)}`,
    });
  }
  return { rows, isCut: steps.length > MOST_ROWS * 2 };
}
