// A network with one hidden layer, fitted by stochastic gradient descent. A seed makes it repeatable.
import { seededRandom, shuffled } from '../seeded-random';

export interface Row {
  /** The features that are not 0, and their values in the same order. */
  columns: Int32Array;
  values: Float64Array;
  isPositive: boolean;
  /** What a mistake on this row costs, beside the others. */
  cost: number;
}

const UNITS = 10;
const PASSES = 60;
const FIRST_RATE = 0.01;
const DECAY_PER_PASS = 0.07;

/** `dropout` has each feature's chance of being hidden from a step, so that no verdict rests on one feature. */
export function fitNetwork(rows: readonly Row[], dropout: readonly number[], seed: number) {
  const random = seededRandom(seed);
  const smallWeights = () => Float64Array.from({ length: UNITS }, () => (random() - 0.5) / 10);
  const inputs = dropout.map(smallWeights);
  const biases = smallWeights();
  const output = smallWeights();
  let bias = 0;

  function learn({ columns, values, isPositive, cost }: Row, rate: number) {
    const shown = values.map((value, i) => {
      const chance = dropout[columns[i]!]!;
      return random() < chance ? 0 : value / (1 - chance);
    });
    const hidden = biases.slice();
    for (let i = 0; i < shown.length; i++) {
      const value = shown[i]!;
      const weights = inputs[columns[i]!]!;
      if (value !== 0) for (let unit = 0; unit < UNITS; unit++) hidden[unit]! += value * weights[unit]!;
    }
    const logOdds = hidden.reduce((sum, level, unit) => sum + Math.max(0, level) * output[unit]!, bias);
    const step = rate * cost * (Number(isPositive) - 1 / (1 + Math.exp(-logOdds)));
    const steps = hidden.map((level, unit) => (level > 0 ? step * output[unit]! : 0));
    bias += step;
    for (let unit = 0; unit < UNITS; unit++) {
      output[unit]! += step * Math.max(0, hidden[unit]!);
      biases[unit]! += steps[unit]!;
    }
    for (let i = 0; i < shown.length; i++) {
      const value = shown[i]!;
      const weights = inputs[columns[i]!]!;
      if (value !== 0) for (let unit = 0; unit < UNITS; unit++) weights[unit]! += value * steps[unit]!;
    }
  }

  for (let pass = 0; pass < PASSES; pass++) {
    const left = 1 - pass / PASSES;
    for (const weights of inputs) weights.set(weights.map((weight) => weight * (1 - DECAY_PER_PASS * left)));
    for (const row of shuffled(rows, random)) learn(row, FIRST_RATE * left);
  }
  return { inputs, biases, output, bias };
}
