// Runs Step Cards and Lesson Companion on lesson files, checks what code can check, and writes the results out to be read.
import { basename } from 'node:path';
import { buildRequest } from '@inclusive/core/generation/request';
import { generateWhole, PADDING_CARD } from '@inclusive/core/generation/whole-result';
import { LENSES } from '@inclusive/core/practice/tags';
import { readDoc } from '@inclusive/core/shapes/read';
import { cut, oneLine } from '@inclusive/core/text/words';
import { lessonCompanion } from '@inclusive/core/tools/lesson-companion/form';
import { stepCards } from '@inclusive/core/tools/step-cards/form';
import { LONG_TEXT_LIMIT, type Inputs, type ToolDef } from '@inclusive/core/tools/tool';
import { importLesson, realModel, server } from './client';
import { median, readable, saveReport } from './report';

const STEP_COUNT = 5;

const report: string[] = [];
const runs: { tool: ToolDef; seconds: number; isWhole: boolean; quotes: boolean[]; padding: number }[] = [];

async function run(tool: ToolDef, inputs: Inputs & { lesson: string; lenses?: readonly string[] }): Promise<void> {
  const started = performance.now();
  const doc = readDoc(await generateWhole(server, tool, buildRequest(tool, inputs)));
  const items = doc.sections.flatMap((section) => section.items);
  const labels = new Set(
    doc.sections.find(({ heading }) => heading === 'Moves')?.items.map(({ label }) => label?.toLowerCase()),
  );
  runs.push({
    tool,
    seconds: (performance.now() - started) / 1000,
    isWhole: inputs.lenses
      ? labels.size === inputs.lenses.length && inputs.lenses.every((lens) => labels.has(lens))
      : items.length === STEP_COUNT,
    quotes: items.flatMap(({ quote }) => (quote ? [oneLine(inputs.lesson).includes(quote)] : [])),
    padding: items.filter(({ text }) => text === PADDING_CARD).length,
  });
  report.push(`--- ${tool.name}${inputs.lenses ? `, lenses: ${inputs.lenses.join(', ')}` : ''}\n${readable(doc)}`);
}

console.log(`Model: ${await realModel()}`);
for (const [index, path] of process.argv.slice(2).entries()) {
  const failed = (why: string) => {
    console.log(`${basename(path)}: ${why}`);
    report.push(`--- No result: ${why}`);
  };
  const imported = await importLesson(path);
  report.push(`======== ${basename(path)}`);
  if (imported.status === 'error') {
    failed(imported.message ?? imported.code);
    continue;
  }
  const lesson = cut(imported.text, LONG_TEXT_LIMIT);
  report.push(lesson);
  // Every other lesson ticks all seven lenses, and the rest take three in turn.
  const lenses = index % 2 === 0 ? LENSES : LENSES.filter((_, place) => (place + index) % LENSES.length < 3);
  await run(stepCards, { lesson, stepCount: STEP_COUNT }).catch((error: Error) => failed(error.message));
  await run(lessonCompanion, { lesson, lenses }).catch((error: Error) => failed(error.message));
}

console.table(
  [stepCards, lessonCompanion].map((tool) => {
    const own = runs.filter((each) => each.tool === tool);
    const quotes = own.flatMap((each) => each.quotes);
    return {
      tool: tool.name,
      'right count or lenses': `${own.filter((each) => each.isWhole).length} of ${own.length}`,
      'real quotes': `${quotes.filter(Boolean).length} of ${quotes.length}`,
      'padded cards': own.reduce((sum, each) => sum + each.padding, 0),
      'median s': median(own.map((each) => each.seconds)).toFixed(2),
      'slowest s': Math.max(...own.map((each) => each.seconds)).toFixed(2),
    };
  }),
);
await saveReport('lessons.txt', report.join('\n\n'));
if (runs.some((each) => !each.isWhole || each.quotes.includes(false))) process.exitCode = 1;
