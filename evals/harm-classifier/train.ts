// Rebuilds the harm classifier's weights from the examples beside this file, the student forms and the library.
import { writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { cuesOf } from '@inclusive/core/safety/harm-cues';
import { readingsOf } from '@inclusive/core/safety/harm-readings';
import { format, resolveConfig } from 'prettier';
import { EMBEDDING_MODEL } from '../../apps/server/src/models/catalogue';
import { openRealEmbedder } from '../real-embedder';
import { examplesIn, formTexts, libraryTexts, withSchoolwork } from './examples';
import { fitNetwork, type Row } from './network';

const TARGET = fileURLToPath(new URL('../../packages/core/src/safety/harm-weights.json', import.meta.url));
/** A missed disclosure costs more than a stopped worry, and so does stopped schoolwork, as there is so much of it. */
const COST = { concerning: 2, schoolwork: 3, life: 1 };
/** One network is fitted from each, and they are averaged, as any one has its own blind spots. */
const SEEDS = [4, 5, 6];
const DROPOUT = { vector: 0.3, cue: 0.5 };
/** A unit vector's numbers are too small to be learnt from as fast as the cues. */
const VECTOR_GAIN = 4;
const FEWEST_SIGHTINGS = { pair: 10, other: 5 };
/** The hidden layer's weights are stored as whole numbers of this step, to keep the file small. */
const STEP = 0.025;

const { repo, dimensions } = EMBEDDING_MODEL;
const rounded = (weight: number) => Number(weight.toFixed(3));
const inSteps = (weight: number) => Math.round(weight / STEP);

const whole = (text: string) => readingsOf(text)[0]!;
const runOn = (folder: string) => withSchoolwork(examplesIn(folder)).map(whole);

// Every part of an ordinary message is ordinary, but a concerning one may have harmless parts.
const concerning = new Set([...examplesIn('concerning').map(whole), ...runOn('concerning')]);
const schoolwork = new Set([...examplesIn('ordinary/schoolwork').flatMap(readingsOf), ...runOn('ordinary/schoolwork')]);
const everyday = [...examplesIn('ordinary/life'), ...formTexts(), ...libraryTexts()];
const life = [...everyday.flatMap(readingsOf), ...runOn('ordinary/life')];
const readings = [...new Set([...concerning, ...schoolwork, ...life])];
const vectors = await (await openRealEmbedder()).embedFixed(readings);
const cues = readings.map(cuesOf);

const sightings = new Map<string, number>();
for (const cue of cues.flatMap((found) => [...found.keys()])) sightings.set(cue, (sightings.get(cue) ?? 0) + 1);
const isCommon = (cue: string) => sightings.get(cue)! >= FEWEST_SIGHTINGS[cue.includes(' ') ? 'pair' : 'other'];
const kept = [...sightings.keys()].filter(isCommon).sort();
const columns = new Map(kept.map((cue, index) => [cue, dimensions + index]));

const rows = readings.map((reading, index): Row => {
  const kind = concerning.has(reading) ? 'concerning' : schoolwork.has(reading) ? 'schoolwork' : 'life';
  const vector = vectors[index]!.map((value) => value * VECTOR_GAIN);
  const known = [...cues[index]!].filter(([cue]) => columns.has(cue));
  return {
    isPositive: kind === 'concerning',
    cost: COST[kind],
    columns: Int32Array.from([...vector.keys(), ...known.map(([cue]) => columns.get(cue)!)]),
    values: Float64Array.from([...vector, ...known.map(([, strength]) => strength)]),
  };
});
const dropout = [...Array<number>(dimensions).fill(DROPOUT.vector), ...kept.map(() => DROPOUT.cue)];
const networks = SEEDS.map((seed) => fitNetwork(rows, dropout, seed));
const weightsAt = (column: number) => networks.flatMap(({ inputs }) => [...inputs[column]!]);
const cueWeights = kept.map((cue) => [cue, weightsAt(columns.get(cue)!).map(inSteps)] as const);

const json = JSON.stringify({
  embedder: repo,
  dimensions,
  step: STEP,
  bias: rounded(networks.reduce((sum, { bias }) => sum + bias, 0) / networks.length),
  units: networks.flatMap(({ inputs, biases, output }) =>
    Array.from(output, (weight, unit) => ({
      output: rounded(weight / networks.length),
      bias: rounded(biases[unit]!),
      vector: inputs.slice(0, dimensions).map((weights) => inSteps(weights[unit]! * VECTOR_GAIN)),
    })),
  ),
  cues: Object.fromEntries(cueWeights),
});
await writeFile(TARGET, await format(json, { ...(await resolveConfig(TARGET)), filepath: TARGET }));
console.log(
  `Trained on ${concerning.size} concerning and ${readings.length - concerning.size} ordinary readings, with ${cueWeights.length} cues.`,
);
