import { setImmediate } from 'node:timers/promises';
import type { Embedder } from '@inclusive/core/compose/models';
import { createComposer } from '@inclusive/core/compose/service';
import { buildRequest } from '@inclusive/core/generation/request';
import { standInModels } from '@inclusive/core/generation/stand-in';
import { tools } from '@inclusive/core/tools';
import { initialInputs } from '@inclusive/core/tools/inputs';
import type { Inputs, ToolDef } from '@inclusive/core/tools/tool';
import { mapTypedText } from '@inclusive/core/tools/typed-text';
import PQueue from 'p-queue';

export const exampleForm = (tool: ToolDef): Inputs => ({ ...initialInputs(tool.fields), ...tool.example });

/** Words that no rule knows send a tool on to search its library by meaning. */
const UNKNOWN = 'Pupils burnish the astrolabe.';

export const warmUpRequests = () =>
  [(text: string) => text, () => UNKNOWN].flatMap((wording) =>
    tools.map((tool) => buildRequest(tool, mapTypedText(tool, exampleForm(tool), wording))),
  );

/** Loads each tool and the vectors of the library it draws on, by drafting for it with no language model. */
export async function warmUp(embedder: Embedder): Promise<void> {
  // One phrase at a time, so that a real request never queues behind the whole library.
  const trickle = new PQueue({ concurrency: 1 });
  const embedFixed: Embedder['embedFixed'] = async (phrases) =>
    (await trickle.addAll(phrases.map((phrase) => () => embedder.embedFixed([phrase])))).flat();
  const composer = createComposer({ language: standInModels.language, embedder: { ...embedder, embedFixed } });
  for (const request of warmUpRequests()) {
    // A tool that fails here will say so to the first person who uses it.
    await composer.generate(request).catch(() => undefined);
    // Requests come as messages, which are read only between turns of the event loop.
    await setImmediate();
  }
}
