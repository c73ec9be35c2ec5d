// Gives the plain design each tool's own prompt, and as its one example the product's result for the tool's example.
import { writeFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { createComposer } from '@inclusive/core/compose/service';
import { buildRequest } from '@inclusive/core/generation/request';
import { standInModels } from '@inclusive/core/generation/stand-in';
import { exampleForm } from '../../apps/server/src/warm-up';
import { chooseTools } from '../cases';
import { openRealEmbedder } from '../real-embedder';
import { runCommand } from '../report';
import { PROMPTS, readPrompts } from './prompts';

/** No reader sees these, so the model need not write them. */
const ANNOTATIONS = /\n\n<!--.*-->$/gm;

await runCommand(async () => {
  const { values: options } = parseArgs({ options: { tool: { type: 'string', multiple: true } } });
  const composer = createComposer({ ...standInModels, embedder: await openRealEmbedder() });
  const prompts = readPrompts();
  for (const tool of chooseTools(options.tool)) {
    const request = buildRequest(tool, exampleForm(tool));
    const answer = (await composer.generate(request)).text.replace(ANNOTATIONS, '').trim();
    prompts[tool.id] = {
      system: request.system,
      template: tool.promptTemplate,
      example: { prompt: request.prompt, answer },
    };
  }
  await writeFile(PROMPTS, `${JSON.stringify(prompts, null, 2)}\n`);
});
