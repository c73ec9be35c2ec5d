// Rebuilds the weights that rank step cards, from the labelled lessons beside this file.
import { writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { readLesson } from '@inclusive/core/lesson/read';
import { cuesFor } from '@inclusive/core/tools/step-cards/cues';
import { proposalsOf } from '@inclusive/core/tools/step-cards/proposals';
import { format, resolveConfig } from 'prettier';
import { fit, type Row } from '../regression';
import { examples, labelKey } from './examples';

const TARGET = fileURLToPath(new URL('../../packages/core/src/tools/step-cards/card-weights.json', import.meta.url));
const FEWEST_SIGHTINGS = 5;
/** Each cue's value. A proposal has dozens, and small values keep the descent steady. */
const STRENGTH = 0.25;
const PENALTY = 1.2;
const WORTH = { central: 1, right: 0.7, wrong: 0 };
const NEGLIGIBLE = 0.015;

let lost = 0;
const labelled = examples().flatMap(({ lesson: text, cards }) => {
  const lesson = readLesson(text);
  const [proposals, cuesOf] = [proposalsOf(lesson.moments), cuesFor(lesson)];
  lost += [...cards.keys()].filter((card) => !proposals.some(({ text }) => labelKey(text) === card)).length;
  return proposals.map((proposal) => ({
    cues: cuesOf(proposal),
    worth: WORTH[cards.get(labelKey(proposal.text)) ?? 'wrong'],
  }));
});

const sightings = new Map<string, number>();
for (const cue of labelled.flatMap(({ cues }) => cues)) sightings.set(cue, (sightings.get(cue) ?? 0) + 1);
const kept = [...sightings.keys()].filter((cue) => sightings.get(cue)! >= FEWEST_SIGHTINGS).sort();
const places = new Map(kept.map((cue, index) => [cue, index]));

const rows = labelled.flatMap(({ cues, worth }): Row[] => {
  const columns = Int32Array.from(cues.flatMap((cue) => places.get(cue) ?? []));
  const values = new Float64Array(columns.length).fill(STRENGTH);
  return [
    { columns, values, isPositive: true, share: worth / labelled.length },
    { columns, values, isPositive: false, share: (1 - worth) / labelled.length },
  ].filter(({ share }) => share > 0);
});
const { weights, bias } = fit(rows, kept.length, PENALTY);

const rounded = (weight: number) => Number(weight.toFixed(2));
const cues = kept.map((cue, index) => [cue, rounded(weights[index]! * STRENGTH)] as const);
const json = JSON.stringify({
  bias: rounded(bias),
  cues: Object.fromEntries(cues.filter(([, weight]) => Math.abs(weight) > NEGLIGIBLE)),
});
await writeFile(TARGET, await format(json, { ...(await resolveConfig(TARGET)), filepath: TARGET }));
console.log(`Trained on ${labelled.length} proposed cards, with ${kept.length} cues.`);
if (lost > 0)
  console.log(`${lost} cards labelled right are no longer proposed. If they were reworded, update their labels.`);
