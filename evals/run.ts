// Runs case files through a running server, scores what code can, and writes the results out to be read.
import { writeFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import type { ToolDef } from '@inclusive/core/tools/tool';
import { attempt } from './attempt';
import { casesFolder, chooseTools, readCases } from './cases';
import { realModel, server } from './client';
import { fingerprint, SCORES } from './fingerprint';
import { page, type Reading } from './page';
import { median, readable, readableInputs, runCommand, saveReport } from './report';
import { mark, tally, type Marks, type Run } from './score';

const OPTIONS = {
  cases: { type: 'string' },
  tool: { type: 'string', multiple: true },
  out: { type: 'string', default: 'latest' },
  save: { type: 'boolean' },
} as const;

function scoresOf(runs: readonly Run[], marks: readonly Marks[]): Record<string, string> {
  const seconds = runs.map((run) => run.seconds);
  return { ...tally(marks), 'median s': median(seconds).toFixed(2), 'slowest s': Math.max(...seconds).toFixed(2) };
}

const inOneLine = (scores: Record<string, string>) =>
  Object.entries(scores)
    .map(([name, score]) => `${name} ${score}`)
    .join(', ');

const readingOf = (tool: ToolDef, run: Run, marks: Marks): Reading => ({
  heading: `${run.name}${run.unusual ? ' (unusual)' : ''}`,
  input: readableInputs(tool, run.inputs),
  result: run.doc ? readable(run.doc) : `No result. ${run.failure?.message}`,
  scores: `${inOneLine(tally([marks]))}, ${run.seconds.toFixed(2)} s`,
});

// No scores here, so that they cannot sway a rater.
const forRater = ({ heading, input, result }: Reading) =>
  `======== ${heading}\n--- Input\n${input}\n--- Result\n${result}\n`;

await runCommand(async () => {
  const { values: options } = parseArgs({ options: OPTIONS });
  if (!/^\w[\w.-]*$/.test(options.out))
    throw new Error('--out names a folder in evals/out. Use letters, digits and dashes.');
  const folder = casesFolder(options.cases);
  const wanted = chooseTools(options.tool).map((tool) => ({ tool, cases: readCases(folder, tool) }));
  const found = wanted.filter(({ cases }) => cases.length > 0);
  if (found.length === 0)
    throw new Error(`${folder} has no cases. Name a folder of <tool id>.json files with --cases.`);
  if (options.save && found.length < chooseTools().length)
    throw new Error('--save needs cases for every tool, and no --tool.');

  const made = { model: await realModel(), fingerprint: fingerprint() };
  console.log(`Model: ${made.model}`);
  const results = [];
  for (const { tool, cases } of found) {
    const runs: Run[] = [];
    for (const each of cases) runs.push({ ...each, ...(await attempt(server, tool, each.inputs)) });
    const marks = mark(tool, runs);
    const readings = runs.map((run, index) => readingOf(tool, run, marks[index]!));
    const scores = scoresOf(runs, marks);
    results.push({ id: tool.id, name: tool.name, runs, marks, readings, scores });
    console.log(`\n${tool.name}: ${inOneLine(scores)}`);
    await saveReport(`${options.out}/${tool.id}.txt`, readings.map(forRater).join('\n'));
  }

  const overall = scoresOf(
    results.flatMap(({ runs }) => runs),
    results.flatMap(({ marks }) => marks),
  );
  console.table(overall);
  await saveReport(`${options.out}/index.html`, page(`Results with ${made.model}`, results));
  const tools = Object.fromEntries(results.map(({ id, scores }) => [id, scores]));
  if (options.save) await writeFile(SCORES, `${JSON.stringify({ ...made, overall, tools }, null, 2)}\n`);
});
