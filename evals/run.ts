// Runs case files through a running server and the plain design, scores what code can, and writes the results out to be read.
import { writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { readConfig } from '../apps/server/src/config';
import { createReporter } from '../apps/server/src/reporter';
import { attempt, stopAfter, type Attempt } from './attempt';
import { casesFolder, chooseTools, readRounds, type Trial } from './cases';
import { realModel, server } from './client';
import { fingerprint, SCORES } from './fingerprint';
import { page } from './page';
import { plainCache } from './plain/cache';
import { openPlainModel } from './plain/model';
import { median, numberOption, runCommand, saveReport } from './report';
import { forRater, inOneLine, scoreTool, tallyOf, type Scored } from './scored';

const OPTIONS = {
  cases: { type: 'string' },
  tool: { type: 'string', multiple: true },
  out: { type: 'string', default: 'latest' },
  save: { type: 'boolean' },
  /** How long the plain design may spend on cases that are not in its cache. The next run carries on. */
  'plain-minutes': { type: 'string', default: '10' },
  /** The plain design alone, which needs no server. */
  'plain-only': { type: 'boolean' },
} as const;

const PLAIN_CACHE = fileURLToPath(new URL('out/.plain-cache', import.meta.url));

type Attempts = Map<Trial, Attempt>;

const openPlain = () => openPlainModel(readConfig(process.env, []), createReporter());

/** With no `model`, it is the one that the server would choose. */
async function runPlain(trials: readonly Trial[], minutes: number, model?: string): Promise<Attempts> {
  const opened = model === undefined ? await openPlain() : undefined;
  const cache = plainCache(PLAIN_CACHE, model ?? opened!.model);
  async function sameModel() {
    const plain = await openPlain();
    if (plain.model === model) return plain;
    throw new Error(`The server runs ${model}, and the plain design ${plain.model}. Set MODEL, or --plain-minutes 0.`);
  }
  if (minutes > 0) await cache.fill(trials, async () => opened ?? sameModel(), stopAfter(60 * minutes));
  const attempts: Attempts = new Map();
  for (const trial of trials) {
    const cached = await cache.read(trial);
    if (cached) attempts.set(trial, cached);
  }
  console.log(`The plain design has answered ${attempts.size} of ${trials.length} cases.`);
  return attempts;
}

function scoreTools(attempts: Iterable<[Trial, Attempt]>): Scored[] {
  const runs = [...attempts].map(([trial, result]) => ({ ...trial, ...result }));
  const tools = [...new Set(runs.map(({ tool }) => tool))];
  return tools.map((tool) =>
    scoreTool(
      tool,
      runs.filter((run) => run.tool === tool),
    ),
  );
}

function timedScores(scored: readonly Scored[]): Record<string, string> {
  const seconds = scored.flatMap(({ runs }) => runs.map((run) => run.seconds));
  return { ...tallyOf(scored), 'median s': median(seconds).toFixed(2), 'slowest s': Math.max(...seconds).toFixed(2) };
}

async function saveForRater(folder: string, scored: readonly Scored[]) {
  for (const each of scored) await saveReport(`${folder}/${each.tool.id}.txt`, forRater(each));
}

function sideBySide(ours: Scored, plain?: Scored) {
  const readings = ours.readings.map((reading, index) => ({
    ...reading,
    plain: plain?.readings[plain.runs.findIndex(({ inputs }) => inputs === ours.runs[index]!.inputs)],
  }));
  return { id: ours.tool.id, name: ours.tool.name, readings };
}

await runCommand(async () => {
  const { values: options } = parseArgs({ options: OPTIONS });
  if (!/^\w[\w.-]*$/.test(options.out))
    throw new Error('--out names a folder in evals/out. Use letters, digits and dashes.');
  const minutes = numberOption('plain-minutes', options['plain-minutes']);
  const rounds = readRounds(casesFolder(options.cases), chooseTools(options.tool));
  const trials = rounds.flat();
  if (options.save && (options['plain-only'] || rounds[0]!.length < chooseTools().length))
    throw new Error('--save needs cases for every tool, and neither --tool nor --plain-only.');

  if (options['plain-only']) {
    const plain = scoreTools(await runPlain(trials, minutes));
    console.table(tallyOf(plain));
    return saveForRater(`${options.out}/plain`, plain);
  }

  const made = { model: await realModel(), fingerprint: fingerprint() };
  console.log(`Model: ${made.model}`);
  const attempts: Attempts = new Map();
  for (const trial of trials) attempts.set(trial, await attempt(server, trial.tool, trial.inputs));
  const ours = scoreTools(attempts);
  for (const each of ours) console.log(`\n${each.tool.name}: ${inOneLine(timedScores([each]))}`);
  await saveForRater(options.out, ours);

  const plainAttempts = await runPlain(trials, minutes, made.model);
  const plain = scoreTools(plainAttempts);
  await saveForRater(`${options.out}/plain`, plain);
  // Some measures compare a tool's results with each other, so the two designs are also scored on the same cases.
  const compared = {
    ours: tallyOf(scoreTools([...attempts].filter(([trial]) => plainAttempts.has(trial)))),
    plain: tallyOf(plain),
  };
  const overall = timedScores(ours);
  const row = (name: string) => ({
    ours: overall[name],
    'ours, same cases': compared.ours[name] ?? '',
    plain: compared.plain[name] ?? '',
  });
  console.table(Object.fromEntries(Object.keys(overall).map((name) => [name, row(name)])));

  const sections = ours.map((each) =>
    sideBySide(
      each,
      plain.find(({ tool }) => tool === each.tool),
    ),
  );
  await saveReport(`${options.out}/index.html`, page(`Results with ${made.model}`, sections));
  const tools = Object.fromEntries(ours.map((each) => [each.tool.id, timedScores([each])]));
  if (options.save) await writeFile(SCORES, `${JSON.stringify({ ...made, overall, compared, tools }, null, 2)}\n`);
});
