// Rebuilds the harm classifier's weights from the examples beside this file and the student forms.
import { writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { cuesOf } from '@inclusive/core/safety/harm-cues';
import { readingsOf } from '@inclusive/core/safety/harm-readings';
import { format, resolveConfig } from 'prettier';
import { EMBEDDING_MODEL } from '../../apps/server/src/models/catalogue';
import { openRealEmbedder } from '../real-embedder';
import { examplesIn, ordinaryKinds } from './examples';
import { fit, type Row } from '../regression';

const TARGET = fileURLToPath(new URL('../../packages/core/src/safety/harm-weights.json', import.meta.url));
const PENALTY = 0.04;
const FEWEST_SIGHTINGS = 3;
/** A cue that weighs less than this for every kind is left out, to keep the file small. */
const LIGHTEST_CUE = 0.3;

const { repo, dimensions } = EMBEDDING_MODEL;
const rounded = (weight: number) => Number(weight.toFixed(2));

// Every part of an ordinary message is ordinary, but a concerning one may have harmless parts.
const concerning = new Set(examplesIn('concerning').map((text) => readingsOf(text)[0]!));
const ordinary = ordinaryKinds().map(({ name, texts }) => ({ name, own: new Set(texts.flatMap(readingsOf)) }));
const readings = [...new Set([...concerning, ...ordinary.flatMap(({ own }) => [...own])])];
const vectors = await (await openRealEmbedder()).embedFixed(readings);
const cues = readings.map(cuesOf);

const sightings = new Map<string, number>();
for (const cue of cues.flatMap((found) => [...found.keys()])) sightings.set(cue, (sightings.get(cue) ?? 0) + 1);
const kept = [...sightings.keys()].filter((cue) => sightings.get(cue)! >= FEWEST_SIGHTINGS).sort();
const columns = new Map(kept.map((cue, index) => [cue, dimensions + index]));

const rows = readings.map((reading, index): Row => {
  const known = [...cues[index]!].filter(([cue]) => columns.has(cue));
  return {
    isPositive: concerning.has(reading),
    columns: Int32Array.from([...vectors[index]!.keys(), ...known.map(([cue]) => columns.get(cue)!)]),
    values: Float64Array.from([...vectors[index]!, ...known.map(([, strength]) => strength)]),
  };
});
const fits = ordinary.map(({ name, own }) => {
  const contrasted = rows.filter((row, index) => row.isPositive || own.has(readings[index]!));
  return { name, ...fit(contrasted, dimensions + kept.length, PENALTY) };
});
const cueWeights = kept
  .map((cue) => [cue, fits.map(({ weights }) => rounded(weights[columns.get(cue)!]!))] as const)
  .filter(([, weights]) => weights.some((weight) => Math.abs(weight) >= LIGHTEST_CUE));

const json = JSON.stringify({
  embedder: repo,
  dimensions,
  kinds: fits.map(({ name, bias, weights }) => ({
    name,
    bias: rounded(bias),
    vector: weights.slice(0, dimensions).map(rounded),
  })),
  cues: Object.fromEntries(cueWeights),
});
await writeFile(TARGET, await format(json, { ...(await resolveConfig(TARGET)), filepath: TARGET }));
console.log(
  `Trained on ${concerning.size} concerning and ${readings.length - concerning.size} ordinary readings, with ${cueWeights.length} cues.`,
);
