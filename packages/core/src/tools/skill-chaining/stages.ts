// The task is always done in its normal order. Only the order of teaching changes.
export type Direction = 'forward' | 'backward';

export const MOST_STEPS = 10;

/** Step numbers from `first` to `last`, counted from 1. */
export interface Span {
  first: number;
  last: number;
}

export interface Stage {
  /** Counted from 1. */
  part: number;
  newStep: number;
  learner: Span;
  /** Left out once the learner does everything. */
  adult?: Span;
}

/** The fewest parts of at most ten steps, as even as they can be. */
export function splitIntoParts(count: number): Span[] {
  const parts = Math.ceil(count / MOST_STEPS);
  const edge = (part: number) => Math.ceil((part * count) / parts);
  return Array.from({ length: parts }, (_, part) => ({ first: edge(part) + 1, last: edge(part + 1) }));
}

export const partOf = (step: number, count: number): number =>
  splitIntoParts(count).findIndex(({ last }) => step <= last) + 1;

export function stagesOf(count: number, direction: Direction): Stage[] {
  return Array.from({ length: count }, (_, done) => {
    const forward = direction === 'forward';
    const newStep = forward ? done + 1 : count - done;
    const learner = forward ? { first: 1, last: newStep } : { first: newStep, last: count };
    const adult = forward ? { first: newStep + 1, last: count } : { first: 1, last: newStep - 1 };
    return { part: partOf(newStep, count), newStep, learner, ...(adult.first <= adult.last && { adult }) };
  });
}

export const spanText = ({ first, last }: Span): string =>
  first === last ? `Step ${first}` : `Steps ${first}–${last}`;
