// The plain design, for measuring only: the whole prompt and one example go to the model, and its Markdown comes back.
import type { ChatMessage } from '@inclusive/core/compose/models';
import type { GenerateRequest, GenerationService } from '@inclusive/core/generation/wire';
import type { Token } from 'node-llama-cpp';
import PQueue from 'p-queue';
import type { Config } from '../../apps/server/src/config';
import { loadLlama, readPrompt } from '../../apps/server/src/engines/llama';
import { startModel } from '../../apps/server/src/engines/open-models';
import type { Reporter } from '../../apps/server/src/reporter';
import { plainMessages } from './prompts';

/** Room for the longest lesson, an example and a whole answer. */
const CONTEXT_TOKENS = 8192;
/** The library's own default for chat, which keeps a small model from looping. */
const REPEATS = { penalty: 1.1, window: 64 };

export interface PlainModel extends GenerationService {
  model: string;
}

/** Calls take turns, and what one call has read is not read again by the next. */
async function load(name: string, path: string, threads: number): Promise<PlainModel> {
  const { model, context, tokenise } = await loadLlama(path, { threads, contextSize: CONTEXT_TOKENS, sequences: 1 });
  const sequence = context.getSequence();
  const queue = new PQueue({ concurrency: 1 });

  async function write(messages: ChatMessage[], options: GenerateRequest['options'], signal?: AbortSignal) {
    const { temperature, maxTokens = CONTEXT_TOKENS } = options;
    signal?.throwIfAborted();
    const prompt = tokenise(messages);
    await readPrompt(sequence, prompt, signal);
    const written: Token[] = [];
    const repeatPenalty = { penalty: REPEATS.penalty, punishTokens: () => written.slice(-REPEATS.window) };
    for await (const token of sequence.evaluate(prompt.slice(-1), { temperature, repeatPenalty })) {
      signal?.throwIfAborted();
      if (written.push(token) >= maxTokens) break;
    }
    return model.detokenize(written);
  }

  return {
    model: name,
    generate: async (request, { signal } = {}) => ({
      status: 'ok',
      text: await queue.add(() => write(plainMessages(request), request.options, signal)),
    }),
  };
}

/** The model that the server would choose, on the same engine and threads. */
export function openPlainModel(config: Config, reporter: Reporter): Promise<PlainModel> {
  if (config.modelUrl) throw new Error('The plain design runs on the built-in engine only. Unset MODEL_URL.');
  return startModel(config, reporter, (name, path) => load(name, path, config.threads));
}
