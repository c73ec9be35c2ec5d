// Rebuilds the named sorters, or all of them. With --trial, holds back a tenth of the examples and scores those instead.
import { writeFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { sorterFrom } from '@inclusive/core/sorters/sorter';
import { openRealEmbedder } from '../real-embedder';
import { seededRandom, shuffled } from '../seeded-random';
import { examplesFor, sorterNames } from './examples';
import { fitSorter } from './fit';
import { fitCentres } from './fit-centres';
import { situationExamples } from './situation-examples';

const { values, positionals } = parseArgs({ options: { trial: { type: 'boolean' } }, allowPositionals: true });
const unknown = positionals.find((name) => !sorterNames().includes(name));
if (unknown) throw new Error(`There is no sorter "${unknown}". Choose from: ${sorterNames().join(', ')}.`);

type Embedded = Parameters<typeof fitSorter>[0];

const PUPIL_SITUATIONS = 'pupil-situations';
const fit = (name: string, examples: Embedded) => (name === PUPIL_SITUATIONS ? fitCentres : fitSorter)(examples);

async function save(name: string, examples: Embedded) {
  const weights = fit(name, examples);
  const json = JSON.stringify(weights).replaceAll('{"label"', '\n{"label"');
  await writeFile(new URL(`../../packages/core/src/sorters/${name}.json`, import.meta.url), `${json}\n`);
  console.log(`${name}: ${weights.labels.length} labels from ${examples.length} examples.`);
}

async function trial(name: string, examples: Embedded) {
  const mixed = shuffled(examples, seededRandom(2));
  const heldBack = mixed.splice(0, Math.ceil(mixed.length / 10));
  const sort = sorterFrom(fit(name, mixed));
  const guesses = await Promise.all(
    heldBack.map(async ({ text, beside, labels, vector }) => {
      const { label, chance } = (await sort({ embed: async () => vector }, text, beside))[0]!;
      return { chance, isRight: labels.includes(label) };
    }),
  );
  const labelled = heldBack.filter(({ labels }) => labels.length > 0).length;
  console.log(`${name}: the likeliest label for ${heldBack.length} examples, of which ${labelled} have one`);
  console.table(
    [0, 0.1, 0.3, 0.5, 0.8].map((least) => {
      const given = guesses.filter(({ chance }) => chance >= least);
      return { 'least chance': least, given: given.length, right: given.filter(({ isRight }) => isRight).length };
    }),
  );
}

const embedder = await openRealEmbedder();
for (const name of positionals.length > 0 ? positionals : sorterNames()) {
  const examples = [...examplesFor(name), ...(name === PUPIL_SITUATIONS ? situationExamples() : [])];
  const vectors = await embedder.embedFixed(examples.map(({ text }) => text));
  await (values.trial ? trial : save)(
    name,
    examples.map((each, place) => ({ ...each, vector: vectors[place]! })),
  );
}
