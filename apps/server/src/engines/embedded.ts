import { gguf } from '@huggingface/gguf';
import type { ChatMessage, Completion } from '@inclusive/core/compose/models';
import {
  getLlama,
  LlamaGrammarEvaluationState,
  LlamaLogLevel,
  resolveChatWrapper,
  type ChatHistoryItem,
  type GbnfJsonSchema,
  type LlamaContextSequence,
  type Token,
} from 'node-llama-cpp';
import PQueue from 'p-queue';
import { sizeOf } from '../models/files';
import { ModelUnavailable } from '../models/hub';
import { Problem } from '../problem';
import { parseAnswer, type Engine } from './engine';
import { recentlyUsed } from './recently-used';

const CONTEXT_TOKENS = 2048;
/** Reading a job's instruction and examples is most of a call's time, so this many jobs stay read. */
const JOBS_KEPT = 4;
/** How much is read between looks at whether the client has left. */
const READ_AT_ONCE = 128;

export interface EmbeddedEngine extends Engine {
  device: string;
  close(): Promise<void>;
}

const historyItem = ({ role, content }: ChatMessage): ChatHistoryItem =>
  role === 'assistant' ? { type: 'model', response: [content] } : { type: role, text: content };

/** The engine's own reader can run on for minutes past the end of a damaged file. */
async function isWhole(modelPath: string): Promise<boolean> {
  const header = await gguf(modelPath, { allowLocalFile: true }).catch(() => undefined);
  const last = header?.tensorInfos.at(-1);
  return last !== undefined && header!.tensorDataOffset + last.offset < (await sizeOf(modelPath));
}

async function loadModel(modelPath: string, threads: number) {
  if (!(await isWhole(modelPath))) {
    throw new ModelUnavailable(`${modelPath} is damaged, or is not a GGUF file. Delete it and fetch it again.`);
  }
  const llama = await getLlama({ build: 'never', logLevel: LlamaLogLevel.disabled, maxThreads: threads }).catch(() => {
    throw new Problem(
      'The built-in engine has no build for this computer. Run "npm ci" again, or set MODEL_URL to a model server.',
    );
  });
  try {
    const model = await llama.loadModel({ modelPath });
    const context = await model.createContext({
      contextSize: CONTEXT_TOKENS,
      sequences: JOBS_KEPT,
      threads: Math.min(threads, llama.cpuMathCores),
    });
    return { llama, model, context };
  } catch {
    await llama.dispose();
    throw new ModelUnavailable(
      `it could not be loaded. Either ${modelPath} is damaged (delete it and fetch it again) or there is too little free memory.`,
    );
  }
}

/** Reads what the sequence has not read already, all but the last token, which starts the answer. */
async function readPrompt(sequence: LlamaContextSequence, prompt: Token[], signal?: AbortSignal) {
  const tokens = prompt.slice(0, -1);
  await sequence.adaptStateToTokens(tokens, false);
  for (let from = sequence.nextTokenIndex; from < tokens.length; from += READ_AT_ONCE) {
    signal?.throwIfAborted();
    await sequence.evaluateWithoutGeneratingNewTokens(tokens.slice(from, from + READ_AT_ONCE));
  }
}

/** llama.cpp in this process, on the GPU if there is one. Calls take turns. */
export async function loadEngine(name: string, modelPath: string, threads: number): Promise<EmbeddedEngine> {
  const { llama, model, context } = await loadModel(modelPath, threads);
  const wrapper = resolveChatWrapper(model, { customWrapperSettings: { gemma4: { reasoning: false } } });
  const sequenceFor = recentlyUsed(JOBS_KEPT, () => context.getSequence());
  const queue = new PQueue({ concurrency: 1 });

  /** Undefined when it does not fit. The library would make room by dropping the start. */
  function promptFor({ messages, maxTokens }: Completion): Token[] | undefined {
    const chatHistory = [...messages.map(historyItem), { type: 'model' as const, response: [] }];
    const prompt = wrapper.generateContextState({ chatHistory }).contextText.tokenize(model.tokenizer);
    return prompt.length + maxTokens < context.contextSize ? prompt : undefined;
  }

  async function answer(completion: Completion): Promise<unknown> {
    const { messages, schema, maxTokens, temperature, signal } = completion;
    signal?.throwIfAborted();
    const prompt = promptFor(completion);
    if (!prompt) return undefined;

    const sequence = sequenceFor(JSON.stringify(messages.slice(0, -1)));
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
