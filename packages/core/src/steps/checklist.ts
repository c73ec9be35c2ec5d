import type { Doc, Item, Section } from '../shapes/doc';
import { smallerSteps } from './smaller';

const isDoneInOrder = ({ shape, items }: Section) =>
  shape === 'steps' || shape === 'cards' || (shape === 'board' && items[0]?.label === '1');

/** Everything in a result that is done in order, and nothing else. A timeline is the whole plan, so a checklist beside it stays out. */
export function stepsOf({ sections }: Doc): Item[] {
  const timeline = sections.find(({ shape }) => shape === 'timeline');
  return timeline?.items ?? sections.filter(isDoneInOrder).flatMap(({ items }) => items);
}

export interface Task extends Pick<Item, 'id' | 'text' | 'label' | 'picture' | 'minutes'> {
  /** The step that this is a smaller part of. */
  partOf?: Item;
}

// A split is kept among the ticks, so it is resumed and reset with them.
const splitMark = (id: string) => `${id}/split`;

const partsOf = (step: Item): Task[] =>
  smallerSteps(step.text).map((text, at) => ({ id: `${step.id}/${at}`, text, picture: step.picture, partOf: step }));

export function tasksOf(steps: readonly Item[], ticks: readonly string[]): Task[] {
  return steps.flatMap((step): Task[] => {
    const parts = ticks.includes(splitMark(step.id)) && !ticks.includes(step.id) ? partsOf(step) : [];
    return parts.length > 0 ? parts : [step];
  });
}

/** Undefined when the task cannot be made smaller. */
export const withSplit = (ticks: readonly string[], task: Task): string[] | undefined =>
  task.partOf || smallerSteps(task.text).length === 0 ? undefined : [...ticks, splitMark(task.id)];

/** The last part of a step ticks the whole step, which then counts as one again. */
export function withTick(ticks: readonly string[], { id, partOf }: Task): string[] {
  const next = [...ticks, id];
  if (!partOf || !partsOf(partOf).every((part) => next.includes(part.id))) return next;
  return [...ticks.filter((tick) => !tick.startsWith(`${partOf.id}/`)), partOf.id];
}

/** Ticks or unticks a whole step, and forgets its smaller parts. */
export function withStepToggled(ticks: readonly string[], id: string): string[] {
  const others = ticks.filter((tick) => tick !== id && !tick.startsWith(`${id}/`));
  return ticks.includes(id) ? others : [...others, id];
}
