// For hundreds of labels with a dozen examples each, which is too few for a regression: each label is the middle of its
// examples. Its chances mean something only beside one another, as odds.
import { cuesOf, NO_VECTOR, type SorterWeights } from '@inclusive/core/sorters/sorter';
import type { Example } from './examples';

const GAIN = { vector: 14, cue: 1.4 };
const BIAS = -15;
/** What a fair match would score, for when there is no vector. */
const USUAL_LIKENESS = 0.55;
const STEP = 0.1;
const NEGLIGIBLE = 0.25;

function unit(numbers: number[]): number[] {
  const length = Math.hypot(...numbers);
  return numbers.map((number) => number / length);
}

export function fitCentres(examples: readonly (Example & { vector: Float32Array })[]): SorterWeights {
  const rows = examples.map((each) => ({ ...each, cues: [...cuesOf(each.text).keys()] }));
  const sightings = new Map<string, number>();
  for (const cue of rows.flatMap(({ cues }) => cues)) sightings.set(cue, (sightings.get(cue) ?? 0) + 1);
  const rarity = (cue: string) => 1 + Math.log((1 + rows.length) / (1 + sightings.get(cue)!));
  const inSteps = (weight: number) => Math.round(weight / STEP);

  function centreOf(label: string) {
    const own = rows.filter(({ labels }) => labels.includes(label));
    const middle = Array.from(own[0]!.vector, (_, at) => own.reduce((sum, { vector }) => sum + vector[at]!, 0));
    const totals = new Map<string, number>();
    for (const { cues } of own)
      unit(cues.map(rarity)).forEach((share, at) => totals.set(cues[at]!, (totals.get(cues[at]!) ?? 0) + share));
    const shares = unit([...totals.values()]);
    const weighed = [...totals.keys()]
      .map((cue, at) => ({ cue, weight: GAIN.cue * rarity(cue) * shares[at]! }))
      .filter(({ weight }) => weight > NEGLIGIBLE)
      .concat({ cue: NO_VECTOR, weight: GAIN.vector * USUAL_LIKENESS });
    return {
      label,
      bias: inSteps(BIAS),
      vector: unit(middle).map((number) => inSteps(number * GAIN.vector)),
      cues: weighed.map(({ cue }) => cue),
      cueWeights: weighed.map(({ weight }) => inSteps(weight)),
    };
  }
  const labels = [...new Set(examples.flatMap((each) => each.labels))].sort();
  return { dimensions: examples[0]!.vector.length, step: STEP, labels: labels.map(centreOf) };
}
