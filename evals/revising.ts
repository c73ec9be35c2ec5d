// What revising does to the model that MODEL names: its marks in the whole exam, then each change to read and rate.
// It runs in this process with no time limit, so that a slow computer changes only the seconds.
import { parseArgs } from 'node:util';
import type { LanguageModel } from '@inclusive/core/compose/models';
import { createComposer } from '@inclusive/core/compose/service';
import { buildRequest } from '@inclusive/core/generation/request';
import { readDoc } from '@inclusive/core/shapes/read';
import { readConfig } from '../apps/server/src/config';
import { openEngine } from '../apps/server/src/engines/open-models';
import { createReporter } from '../apps/server/src/reporter';
import { answerTo, markOf } from '../apps/server/src/revise/exam';
import { EXAM_PAPER } from '../apps/server/src/revise/exam-paper';
import { casesFolder, chooseTools, readCases } from './cases';
import { openRealEmbedder } from './real-embedder';
import { median, numberOption, readable, readableInputs, runCommand } from './report';

await runCommand(async () => {
  const { values, positionals } = parseArgs({
    options: { cases: { type: 'string' }, each: { type: 'string', default: '8' }, 'no-exam': { type: 'boolean' } },
    allowPositionals: true,
  });
  const engine = await openEngine(readConfig(process.env, []), createReporter(process.stderr));
  for (const question of values['no-exam'] ? [] : EXAM_PAPER) {
    console.log(`${markOf(question, await answerTo(question, engine)).padEnd(7)}${question.name}`);
  }

  const seconds: number[] = [];
  // Drafts are made without the model, so that every model revises the same ones.
  const language: LanguageModel = {
    async complete(completion) {
      if (!completion.unhurried) return undefined;
      const started = performance.now();
      const answer = await engine.complete(completion);
      seconds.push((performance.now() - started) / 1000);
      console.log(
        `--- Answer, in ${seconds.at(-1)!.toFixed(1)} s\n${JSON.stringify(answer) ?? 'Cut short, or too long to read.'}`,
      );
      return answer;
    },
  };
  const embedder = await openRealEmbedder();
  for (const tool of chooseTools(positionals.length > 0 ? positionals : undefined)) {
    for (const { name, inputs } of readCases(casesFolder(values.cases), tool).slice(
      0,
      numberOption('each', values.each),
    )) {
      const result = async (mayRevise: boolean) =>
        readDoc((await createComposer({ language, embedder, mayRevise }).generate(buildRequest(tool, inputs))).text);
      console.log(
        `\n======== ${tool.id}: ${name}\n${readableInputs(tool, inputs)}\n--- Draft\n${readable(await result(false))}`,
      );
      const revised = await result(true);
      console.log(revised.checked?.revised ? `--- Revised\n${readable(revised)}` : '--- Unchanged');
    }
  }
  console.log(`\n${engine.name}: ${seconds.length} revisions, median ${median(seconds).toFixed(1)} s`);
  await engine.close?.();
});
process.exit();
