// The rows of the grid, in the task's own words. Words get a row only if they are a whole action, and otherwise stay with their neighbour.
import type { Kit } from '../../compose/kit';
import { firstWord } from '../../lesson/verbs';
import { SHORTHAND } from '../../practice/skills/shorthand';
import { chanceOf, type Sorted } from '../../sorters/sorter';
import { withPlainVerb } from '../../task/address';
import { isJob, type Item } from '../../task/items/item';
import { withVerbOfPlace } from '../../task/jotted';
import { capitalise, uncapitalise, wordCount } from '../../text/words';
import { chanceOfAStep, kindIn, sortStep, surely, whyLeftOut } from '../../task/step-sorter';

export interface Row {
  /** With no full stop. */
  text: string;
  /** Each order in it, from its verb on. */
  actions: string[];
  kinds: Sorted[];
  /** In the task's own words, as opposed to the library's. */
  own: boolean;
  /** It is one of the library's, and its kind's advice may not be true of it. */
  isFiller?: boolean;
  /** It lists things that are not themselves this step, such as dates or what the teacher does. */
  isQuoted?: boolean;
  /** What joined it to the row before, in the same sentence. */
  joint?: string;
  /** Its number in the teacher's own list. */
  listedAs?: string;
}

export interface OwnRows {
  rows: Row[];
  /** What the sorter found among the steps and took out. */
  leftOut: ('masking' | 'threat')[];
}

export const MOST_ROWS = 12;
const FOLLOW_THE_TEACHER = 'Watch and listen to the teacher';
const MOST_ITEMS = 60;
const ENOUGH_ROWS = 3;
const SUMS_UP = 4;
const FEWEST_NUMBERED = 4;
const SHORTEST_ALONE = 4;
const LONGEST_JOTTING = 9;
const A_WHOLE_PIECE = 3;
const MOVES_A_THING = ['put-away', 'gear', 'dress', 'pack', 'hand-in', 'secure', 'cook'];
const PREPARES = ['choose', 'ideas', 'research', 'plan'];
const SURE_OF_A_STEP = 0.6;
// "Work must be saved with both names" is a step, though it is not worded as one.
const A_STEP_AS_A_RULE =
  /^(?:show|if)\b|\b(?:must|should|needs? to|ha(?:s|ve) to) (?:then )?be (?!based|typed|finished|completed|used|\w*spaced|detailed|supervised)\w+ed\b/i;
const A_PROTECTION = /^(?:\w+ and )?(?:aprons?|goggles|gloves|helmets?|lab coats?)$/i;
const A_DATE =
  /^(?=.*\d)(?:\w+day,? )?(?:\d+\w{0,2} )?(?:jan|feb|mar|apr|may|ju[nl]|aug|sep|oct|nov|dec)[a-z]*\.?(?: \d+\w{0,2})?$/i;
const AN_AMOUNT = /^(?:\d|(?:one|two|three|four|five) )/i;
const QUALIFIES = /^(?:an?|the|your|their|in|on|at|with|for|to|of|or|about|each|all)\b/i;
const A_WHOLE_TASK = /^(?:make|write|build|cook|bake|sew|create|design|prepare|do|complete|get ready|pack up|solve)\b/i;

function sentencesIn(items: readonly Item[]): Item[][] {
  const sentences: Item[][] = [];
  for (const item of items) {
    if (item.opens === false && sentences.length > 0) sentences.at(-1)!.push(item);
    else sentences.push([item]);
  }
  return sentences;
}

/** An opening sentence is the task's name when the steps follow it: "Make scones. Apron on, wash hands…". */
function withoutItsName([opening = [], ...rest]: Item[][]): Item[][] {
  const said = opening.filter(({ role }) => role !== 'name');
  const sumsUp =
    said.length === 1 && A_WHOLE_TASK.test(said[0]!.action ?? said[0]!.text) && (rest[0]?.length ?? 0) >= SUMS_UP;
  const isAName = opening.length <= ENOUGH_ROWS && !opening.some((item) => isJob(item) || withVerbOfPlace(item.text));
  return (sumsUp || isAName) && rest.flat().filter(isJob).length >= ENOUGH_ROWS ? rest : [opening, ...rest];
}

const weightOf = ({ kinds }: Row) => kindIn(kinds)?.weight ?? 0;

/** Two rows as one, which is of the heavier one's kind. */
const joined = (first: Row, second: Row): Row => ({
  ...first,
  text: second.joint
    ? first.text + second.joint + second.text
    : `${first.text.replace(/[^?]$/, '$&.')} ${capitalise(second.text)}`,
  actions: [...first.actions, ...second.actions],
  kinds: weightOf(second) > weightOf(first) || first.kinds.length === 0 ? second.kinds : first.kinds,
});

const joinedWhere = (rows: readonly Row[], belongTogether: (before: Row, row: Row) => boolean): Row[] =>
  rows.reduce<Row[]>((kept, row) => {
    const before = kept.at(-1);
    return before && belongTogether(before, row) ? [...kept.slice(0, -1), joined(before, row)] : [...kept, row];
  }, []);

const isAmongOrders = (sentence: readonly Item[]) => sentence.filter(isJob).length >= ENOUGH_ROWS;

/** The words of an item that asks something of the pupil, as an order where they surely make one. */
async function wordsFor(
  kit: Kit,
  item: Item,
  sentence: readonly Item[],
): Promise<{ text: string; action?: string } | undefined> {
  const { role, text, action } = item;
  const order = (words: string) => ({ text: words, action: words });
  if (role === 'job') return { text, action };
  if (role === 'shown') return { text: `${FOLLOW_THE_TEACHER}: “${text}”`, action: FOLLOW_THE_TEACHER };
  if (role === 'question') return { text: `Answer: ${capitalise(text)}`, action: text };
  if (role === 'rule' && (A_STEP_AS_A_RULE.test(text) || /^stick to it/i.test(text))) return order(text);
  if (role !== 'thing') return undefined;
  if (item.isUsed) return order(`use ${text}`);
  const [short, meaning] =
    (sentence.length >= SUMS_UP && isAmongOrders(sentence) && SHORTHAND.find(([words]) => words.test(text))) || [];
  if (short && meaning) return order(uncapitalise(uncapitalise(text).replace(short, meaning)));
  const isAmongDoings = sentence.filter((other) => /ing$/.test(firstWord(other.text))).length * 2 > sentence.length;
  const plain = isAmongDoings ? withPlainVerb(text, /ing$/) : text;
  if (plain !== text) return order(plain);
  const movesAThing =
    sentence.length > 2 &&
    (/^\w+ (?:on|off)$/.test(text) || MOVES_A_THING.includes(kindIn(await sortStep(kit, text), 0)?.id ?? ''));
  const placed = movesAThing && !QUALIFIES.test(text) && withVerbOfPlace(A_PROTECTION.test(text) ? `${text} on` : text);
  return placed ? order(uncapitalise(placed)) : { text };
}

async function rowsIn(kit: Kit, sentence: readonly Item[]): Promise<Row[]> {
  const [{ role, text, listedAs }] = sentence as [Item];
  const whole = (lead: string, items: readonly Item[], kind: string): Row => {
    const listed = items.map((item) => uncapitalise(item.text)).join(', ');
    return { text: `${lead}: ${listed}`, actions: [lead], kinds: surely(kind), own: true, isQuoted: true, listedAs };
  };
  if (role === 'due' && sentence.length >= ENOUGH_ROWS) return [whole('Keep to the dates', sentence, 'project')];
  if (role === 'name' && sentence.length > 1 && A_DATE.test(text))
    return [whole(`By ${text}`, sentence.slice(1), 'project')];
  const parts = sentence.filter(({ isPart, isUsed }) => isPart && !isUsed);
  const rows = await Promise.all(
    sentence.map(async (item, at): Promise<Row[]> => {
      const words = parts.includes(item) ? undefined : await wordsFor(kit, item, sentence);
      if (!words) return [];
      const kinds = await sortStep(kit, words.action ?? words.text);
      const joint = at > 0 ? (item.joint ?? '').replace(/^$|.*[>→].*/, ', ') : undefined;
      const actions = words.action ? [words.action] : [];
      return [{ text: words.text, actions, kinds, own: true, isQuoted: item.role === 'shown', joint, listedAs }];
    }),
  );
  const [first, ...rest] = rows.flat();
  return [
    ...(first ? [{ ...first, joint: undefined }, ...rest] : []),
    ...(parts.length > 0 ? [whole('Include', parts, 'requirements')] : []),
  ];
}

const isOneWord = ({ text }: Row) => /^[\w-]+(?:, [\w-]+)*$/.test(text);

function withFragmentsJoined(sentence: readonly Row[]): Row[] {
  // In a long list, an activity is often just named: "partner practice".
  const isAStep = ({ text, kinds, joint }: Row) =>
    sentence.length >= SUMS_UP && !AN_AMOUNT.test(text)
      ? chanceOf(kinds, 'fragment') < SURE_OF_A_STEP
      : chanceOfAStep(kinds) >= SURE_OF_A_STEP && (!!joint || wordCount(text) >= SHORTEST_ALONE);
  // In "bus, change, shower, lesson, dry", each word is a stage.
  const isWordByWord = sentence.length > SUMS_UP && sentence.every(({ text }) => wordCount(text) < SHORTEST_ALONE);
  const isFragment = (row: Row) =>
    row.actions.length === 0 &&
    !(isWordByWord && isOneWord(row)) &&
    !(row.joint?.includes(', then') && !isOneWord(row)) &&
    (isOneWord(row) ||
      (!!row.joint &&
        (QUALIFIES.test(row.text) || (AN_AMOUNT.test(row.text) && wordCount(row.text) < SHORTEST_ALONE))) ||
      !isAStep(row));
  // Between commas, "and" joins the halves of one entry: "set voltage and wire speed".
  const isPaired = ({ text, joint }: Row) =>
    joint === ' and ' && sentence[sentence.findIndex((row) => row.text === text) + 1]?.joint === ', ';
  const rows = joinedWhere(
    sentence.map((row) => (isFragment(row) ? { ...row, kinds: [] } : row)),
    (before, row) =>
      isFragment(row) ||
      (isFragment(before) && !row.joint?.includes('then')) ||
      (isOneWord(before) && isOneWord(row) && !(isWordByWord && row.joint === ', ')) ||
      isPaired(row),
  );
  // A whole sentence with no action in it is about the task, and no part of it.
  const isRemark = (row: Row) => isFragment(row) || (row.actions.length === 0 && wordCount(row.text) > LONGEST_JOTTING);
  return rows.length === 1 && isRemark(rows[0]!) ? [] : rows;
}

/** In "Write an essay. Choose a prompt.", the choosing is done first. */
function inWorkingOrder(rows: Row[]): Row[] {
  const [first, ...rest] = rows;
  if (!first || !A_WHOLE_TASK.test(first.text) || weightOf(first) < A_WHOLE_PIECE || rest[0]?.joint) return rows;
  const at = [...rest, first].findIndex((row) => row === first || !PREPARES.includes(kindIn(row.kinds)?.id ?? ''));
  return [...rest.slice(0, at), first, ...rest.slice(at)];
}

export async function ownRows(kit: Kit, items: readonly Item[]): Promise<OwnRows> {
  const sentences = withoutItsName(sentencesIn(items.slice(0, MOST_ITEMS))).filter(({ length }) => length > 0);
  const read = await Promise.all(sentences.map((sentence) => rowsIn(kit, sentence)));
  const rows = inWorkingOrder(
    read.flatMap((sentence) => withFragmentsJoined(sentence.filter((row) => !whyLeftOut(row.text, row.kinds)))),
  );
  // The teacher's own numbering is kept, so that both mean the same by "step 4".
  const isNumbered = new Set(rows.flatMap(({ listedAs }) => listedAs ?? [])).size >= FEWEST_NUMBERED;
  return {
    rows: joinedWhere(
      withOneListOfParts(rows),
      (before, { listedAs }) => isNumbered && listedAs !== undefined && listedAs === before.listedAs,
    ),
    leftOut: [...new Set(read.flat().flatMap((row) => whyLeftOut(row.text, row.kinds) ?? []))],
  };
}

function withOneListOfParts(rows: readonly Row[]): Row[] {
  const listsParts = (row?: Row) => row?.actions[0] === 'Include';
  return joinedWhere(
    rows.map((row, at) =>
      listsParts(row) && listsParts(rows[at - 1]) ? { ...row, text: row.text.replace(/^\w+: /, ''), joint: ', ' } : row,
    ),
    (before, row) => listsParts(before) && listsParts(row),
  );
}

/** In a long task, the shortest neighbours share a row so that its last steps are not lost. */
export function onOnePage(steps: readonly Row[]): { rows: Row[]; isCut: boolean } {
  const rows = steps.slice(0, MOST_ROWS * 2);
  while (rows.length > MOST_ROWS) {
    const lengths = rows.slice(1).map(({ text, joint }, at) => (rows[at]!.text.length + text.length) / (joint ? 3 : 1));
    const at = lengths.indexOf(Math.min(...lengths));
    rows.splice(at, 2, joined(rows[at]!, rows[at + 1]!));
  }
  return { rows, isCut: steps.length > MOST_ROWS * 2 };
}
