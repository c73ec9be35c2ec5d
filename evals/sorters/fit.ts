// A logistic regression for each label, all fitted together by stochastic gradient descent.
import { cuesOf, NO_VECTOR, type SorterWeights } from '@inclusive/core/sorters/sorter';
import { seededRandom, shuffled } from '../seeded-random';
import type { Example } from './examples';

const PASSES = 20;
const FIRST_RATE = 0.5;
/** A unit vector's numbers are too small to be learnt from as fast as the cues. */
const VECTOR_GAIN = 2.5;
/** Hiding features stops a verdict resting on one word. Hiding the whole vector teaches the words to manage alone. */
const HIDDEN = { number: 0.3, cue: 0.5, vector: 0.15 };
const FEWEST_SIGHTINGS = { word: 2, pair: 3 };
const STEP = 0.1;
const NEGLIGIBLE = 0.45;

export function fitSorter(examples: readonly (Example & { vector: Float32Array })[]): SorterWeights {
  const labels = [...new Set(examples.flatMap((each) => each.labels))].sort();
  const dimensions = examples[0]!.vector.length;
  const found = examples.map(({ text, beside }) => [...cuesOf(text, beside)]);
  const sightings = new Map<string, number>();
  for (const [cue] of found.flat()) sightings.set(cue, (sightings.get(cue) ?? 0) + 1);
  const isCommon = (cue: string) => sightings.get(cue)! >= FEWEST_SIGHTINGS[cue.includes(' ') ? 'pair' : 'word'];

  // Each feature has a weight for every label.
  const blank = () => new Float32Array(labels.length);
  const share = (label: string) => examples.filter((each) => each.labels.includes(label)).length / examples.length;
  const bias = Float32Array.from(labels, (label) => Math.log(share(label)));
  const byNumber = Array.from({ length: dimensions }, blank);
  const byCue = new Map([NO_VECTOR, ...[...sightings.keys()].filter(isCommon).sort()].map((cue) => [cue, blank()]));
  const rows = examples.map(({ labels: own, vector }, place) => ({
    vector,
    wanted: Float32Array.from(labels, (label) => Number(own.includes(label))),
    cues: found[place]!.flatMap(([cue, strength]) => (byCue.has(cue) ? [[byCue.get(cue)!, strength] as const] : [])),
  }));

  const random = seededRandom(1);
  function learn({ vector, wanted, cues }: (typeof rows)[number], rate: number) {
    const shown: [weights: Float32Array, value: number][] = [[bias, 1]];
    const show = (weights: Float32Array, value: number, hidden: number) => {
      if (random() >= hidden) shown.push([weights, value / (1 - hidden)]);
    };
    if (random() < HIDDEN.vector) shown.push([byCue.get(NO_VECTOR)!, 1]);
    else vector.forEach((value, at) => show(byNumber[at]!, value * VECTOR_GAIN, HIDDEN.number));
    for (const [weights, strength] of cues) show(weights, strength, HIDDEN.cue);

    const sums = blank();
    for (const [weights, value] of shown) for (let i = 0; i < sums.length; i++) sums[i]! += weights[i]! * value;
    const steps = sums.map((sum, i) => rate * (wanted[i]! - 1 / (1 + Math.exp(-sum))));
    for (const [weights, value] of shown) for (let i = 0; i < steps.length; i++) weights[i]! += steps[i]! * value;
  }
  for (let pass = 0; pass < PASSES; pass++)
    shuffled(rows, random).forEach((row, place) =>
      learn(row, FIRST_RATE * (1 - (pass + place / rows.length) / PASSES)),
    );

  const inSteps = (weight: number) => Math.round(weight / STEP);
  return {
    dimensions,
    step: STEP,
    labels: labels.map((label, i) => {
      const cues = [...byCue].filter(([, weights]) => Math.abs(weights[i]!) > NEGLIGIBLE);
      return {
        label,
        bias: inSteps(bias[i]!),
        vector: byNumber.map((weights) => inSteps(weights[i]! * VECTOR_GAIN)),
        cues: cues.map(([cue]) => cue),
        cueWeights: cues.map(([, weights]) => inSteps(weights[i]!)),
      };
    }),
  };
}
