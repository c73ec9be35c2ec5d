import type { Completion } from '@inclusive/core/compose/models';
import {
  LlamaGrammarEvaluationState,
  type GbnfJsonSchema,
  type LlamaContextSequence,
  type Token,
} from 'node-llama-cpp';
import PQueue from 'p-queue';
import { Problem } from '../problem';
import { parseAnswer, type Engine } from './engine';
import { loadLlama, readPrompt } from './llama';
import { recentlyUsed } from './recently-used';

const CONTEXT_TOKENS = 2048;
/** The longest lesson with its draft. It takes memory, so it is made only when a revision first needs it. */
const REVISING_TOKENS = 6144;
/** Reading a job's instruction and examples is most of a call's time, so the latest jobs stay read. Each costs memory and a second at the start. */
const JOBS_KEPT = 2;

export interface EmbeddedEngine extends Engine {
  device: string;
  close(): Promise<void>;
}

/** Answers under a schema. Calls take turns. */
export async function loadEngine(name: string, modelPath: string, threads: number): Promise<EmbeddedEngine> {
  const { llama, model, context, tokenise } = await loadLlama(modelPath, {
    threads,
    contextSize: CONTEXT_TOKENS,
    sequences: JOBS_KEPT,
  });
  const sequenceFor = recentlyUsed(JOBS_KEPT, () => context.getSequence());
  const queue = new PQueue({ concurrency: 1 });

  let roomy: LlamaContextSequence | undefined;

  /** Undefined when it does not fit. The library would make room by dropping the start. */
  function promptFor({ messages, maxTokens, unhurried }: Completion): Token[] | undefined {
    const prompt = tokenise(messages);
    return prompt.length + maxTokens < (unhurried ? REVISING_TOKENS : context.contextSize) ? prompt : undefined;
  }

  async function roomySequence() {
    const room = { contextSize: REVISING_TOKENS, threads: context.idealThreads };
    return (roomy ??= (await model.createContext(room)).getSequence());
  }

  async function answer(completion: Completion): Promise<unknown> {
    const { messages, schema, maxTokens, temperature, signal } = completion;
    signal?.throwIfAborted();
    const prompt = promptFor(completion);
    if (!prompt) return undefined;

    const isLong = prompt.length + maxTokens >= context.contextSize;
    const sequence = isLong ? await roomySequence() : sequenceFor(JSON.stringify(messages.slice(0, -1)));
    await readPrompt(sequence, prompt, signal);
    const grammar = await llama.createGrammarForJsonSchema<GbnfJsonSchema>(schema as GbnfJsonSchema);
    const grammarEvaluationState = new LlamaGrammarEvaluationState({ model, grammar });
    const written: Token[] = [];
    for await (const token of sequence.evaluate(prompt.slice(-1), { temperature, grammarEvaluationState })) {
      signal?.throwIfAborted();
      written.push(token);
      // The grammar would go on to four line breaks. The answer is whole as soon as it parses.
      const whole = parseAnswer(model.detokenize(written));
      if (whole !== undefined || written.length >= maxTokens) return whole;
    }
    return undefined;
  }

  return {
    name,
    device: llama.gpu ? `the GPU (${llama.gpu})` : `the CPU (${context.idealThreads} threads)`,
    countRead: async (completion) => promptFor(completion)?.length,
    complete: (completion) =>
      queue
        .add(() => answer(completion))
        .catch(() => {
          completion.signal?.throwIfAborted();
          throw new Problem('The language model failed. Try again. If it keeps failing, restart the server.');
        }),
    async close() {
      await queue.onIdle();
      await llama.dispose();
    },
  };
}
