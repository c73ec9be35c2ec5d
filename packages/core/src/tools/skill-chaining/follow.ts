import { changedUnder, followed, writtenUnder } from '../../edit/follow';
import type { Doc, Item } from '../../shapes/doc';
import { oneLine } from '../../text/words';
import { firstStage, HEADINGS, LABELS, LOOKS_LIKE, looksLike, moveOn, numbered } from './lines';
import { partLabel, partsNotes, stageRows } from './lines';
import type { Direction } from './stages';

/** The chain's steps before and after an edit. */
interface Change {
  was: Item[];
  now: Item[];
}

/** A step's row in a table, from its head to its last cell. */
interface Row {
  id: string;
  number: number;
  boxes: string[];
}

const STEP_NUMBER = /^(\d+)\. /;
const PART = /^Part \d+$/;

const boxesOf = ({ text, cells = [] }: Pick<Item, 'text' | 'cells'>) => [text, ...cells];
const numberIn = (box: string) => Number(STEP_NUMBER.exec(box)?.[1]);
const unnumbered = (box: string) => box.replace(STEP_NUMBER, '');

/** A step that only changes its number keeps the user's words for it. */
function followedBox(shown: string, was = '', now = ''): string {
  const number = numberIn(now);
  if (!number) return followed(shown, was, now);
  return numbered(number, followed(unnumbered(shown), unnumbered(was), unnumbered(now)));
}

/** A row belongs to the step whose number it bears. One that the user removed stays out, and their own go last. */
function followedTable(shown: Item[], was: Row[], now: Row[]): Item[] {
  const itemFor = ({ number, boxes }: Row) =>
    shown.find((item) => boxesOf(item).some((box) => numberIn(box) === number)) ??
    shown.find(({ text }) => text === unnumbered(boxes[0]!));
  const rows = now.flatMap(({ id, boxes }): Item[] => {
    const old = was.find((row) => row.id === id);
    if (!old) return [{ id, text: boxes[0]!, cells: boxes.slice(1) }];
    const item = itemFor(old);
    if (!item) return [];
    const [text, ...cells] = boxesOf(item).map((box, at) => followedBox(box, old.boxes[at], boxes[at]));
    return [{ ...item, text: text!, cells }];
  });
  const linked = was.map(itemFor);
  return [...rows, ...shown.filter((item) => !linked.includes(item))];
}

function withParts(items: Item[], { was, now }: Change): Item[] {
  const labelIn = (steps: Item[], id: string) => partLabel(steps.findIndex((step) => step.id === id) + 1, steps.length);
  return items.map((item) => {
    const { label: shown, ...rest } = item;
    const isSettled = was.some(({ id }) => id === item.id) && labelIn(was, item.id) === labelIn(now, item.id);
    if (isSettled || !now.includes(item) || (shown && !PART.test(shown))) return item;
    const label = labelIn(now, item.id);
    return { ...rest, ...(label && { label }) };
  });
}

function withKnownSteps(text: string, { was, now }: Change): string {
  const numberNow = (old: string) => now.findIndex(({ id }) => id === was[Number(old) - 1]?.id) + 1;
  const renumbered = (sentence: string) => sentence.match(/\d+/g)!.map(numberNow).filter(Boolean);
  return oneLine(text.replace(LOOKS_LIKE, (sentence) => looksLike(renumbered(sentence).sort((a, b) => a - b))));
}

const reworded = (items: Item[], label: string, change: (text: string) => string) =>
  items.map((item) => (item.label === label ? { ...item, text: change(item.text) } : item));

/** The stages, the record sheet and each line that names a step follow the chain. */
export function followChain(before: Doc, after: Doc, { direction }: { direction: Direction }): Doc {
  const [was, now] = [writtenUnder(before, HEADINGS.chain), writtenUnder(after, HEADINGS.chain)];
  const isSame =
    was.length === now.length && was.every(({ id, text }, at) => id === now[at]!.id && text === now[at]!.text);
  if (isSame) return after;

  const stages = (steps: Item[]) => stageRows(steps, direction).map(boxesOf);
  const record = (steps: Item[]) => steps.map(({ text }, at) => [numbered(at + 1, text)]);
  const table = (heading: string, boxesFor: (steps: Item[]) => string[][]) => (items: Item[]) => {
    const columns = after.sections.find((section) => section.heading === heading)?.columns;
    const rowsOf = (steps: Item[]) =>
      boxesFor(steps).map((boxes): Row => {
        const number = boxes.map(numberIn).find(Boolean)!;
        return { id: `${heading} ${steps[number - 1]!.id}`, number, boxes: columns!.map((_, at) => boxes[at] ?? '') };
      });
    // Another backend may not have written a table.
    return columns ? followedTable(items, rowsOf(was), rowsOf(now)) : items;
  };
  const line = (write: typeof moveOn) => (text: string) => followed(text, write(was, direction), write(now, direction));
  const notes = [...after.notes.filter((note) => !partsNotes(was.length).includes(note)), ...partsNotes(now.length)];

  return changedUnder({ ...after, notes }, [
    [HEADINGS.chain, (items) => withParts(items, { was, now })],
    [HEADINGS.stages, table(HEADINGS.stages, stages)],
    [
      HEADINGS.fading,
      (items) =>
        reworded(reworded(items, LABELS.firstStage, line(firstStage)), LABELS.start, (text) =>
          withKnownSteps(text, { was, now }),
        ),
    ],
    [HEADINGS.movingOn, (items) => reworded(items, LABELS.moveOn, line(moveOn))],
    [HEADINGS.record, table(HEADINGS.record, record)],
  ]);
}
