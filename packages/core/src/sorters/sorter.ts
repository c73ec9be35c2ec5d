// A sorter says what kinds of thing a text is about. `npm run train:sorters` learns its weights from labelled examples.
import type { Embedder } from '../compose/models';
import { stem, wordsOf } from '../text/words';

export interface SorterWeights {
  dimensions: number;
  /** Weights are stored as whole numbers of this step. */
  step: number;
  labels: { label: string; bias: number; vector: number[]; cues: string[]; cueWeights: number[] }[];
}

export interface Sorted {
  label: string;
  /** From 0 to 1. Each label is judged by itself, so several may be likely, or none. */
  chance: number;
}

/** Every label, likeliest first. `beside` is what stands round the text, such as its heading or a chosen chip. */
export type Sorter = (embedder: Pick<Embedder, 'embed'>, text: string, beside?: string) => Promise<Sorted[]>;

/** Stands in for the vector when there is none, as in demo mode. */
export const NO_VECTOR = '(no vector)';

/** Give a sorter this in place of the embedder when there are too many texts to embed. */
export const WORDS_ALONE = { embed: async () => new Float32Array() };

/** Words, pairs of words and the words beside, each with a strength that keeps a long text from swamping the vector. */
export function cuesOf(text: string, beside = ''): Map<string, number> {
  const stems = wordsOf(text).map((word) => (/^\d+$/.test(word) ? '0' : stem(word)));
  const own = [...stems, ...stems.map((word, place) => `${stems[place - 1] ?? '^'} ${word}`)];
  if (text.includes('?')) own.push('?');
  const weighed = (cues: readonly string[]) => {
    const distinct = [...new Set(cues)];
    return distinct.map((cue) => [cue, distinct.length ** -0.25] as const);
  };
  return new Map([...weighed(own), ...weighed(wordsOf(beside).map((word) => `@${stem(word)}`))]);
}

export function sorterFrom({ dimensions, step, labels }: SorterWeights): Sorter {
  const byCue = new Map<string, [place: number, weight: number][]>();
  labels.forEach(({ cues, cueWeights }, place) =>
    cues.forEach((cue, at) => (byCue.get(cue) ?? byCue.set(cue, []).get(cue)!).push([place, cueWeights[at]!])),
  );

  return async (embedder, text, beside) => {
    const [vector, cues] = [await embedder.embed(text), cuesOf(text, beside)];
    const hasVector = vector.length === dimensions;
    if (!hasVector) cues.set(NO_VECTOR, 1);
    const sums = labels.map(({ bias, vector: weights }) => {
      let sum = bias;
      if (hasVector) for (let i = 0; i < dimensions; i++) sum += vector[i]! * weights[i]!;
      return sum;
    });
    for (const [cue, strength] of cues)
      for (const [place, weight] of byCue.get(cue) ?? []) sums[place]! += strength * weight;
    return labels
      .map(({ label }, place) => ({ label, chance: 1 / (1 + Math.exp(-sums[place]! * step)) }))
      .sort((a, b) => b.chance - a.chance);
  };
}

export const chanceOf = (sorted: readonly Sorted[], label: string): number =>
  sorted.find((each) => each.label === label)?.chance ?? 0;
