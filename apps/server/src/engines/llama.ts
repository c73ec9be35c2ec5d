import { gguf } from '@huggingface/gguf';
import type { ChatMessage } from '@inclusive/core/compose/models';
import {
  getLlama,
  LlamaLogLevel,
  resolveChatWrapper,
  type ChatHistoryItem,
  type LlamaContextSequence,
  type Token,
} from 'node-llama-cpp';
import { sizeOf } from '../models/files';
import { ModelUnavailable } from '../models/hub';
import { Problem } from '../problem';

/** How much is read between looks at whether the client has left. */
const READ_AT_ONCE = 128;

interface Room {
  threads: number;
  /** Tokens in each sequence. */
  contextSize: number;
  sequences: number;
}

const historyItem = ({ role, content }: ChatMessage): ChatHistoryItem =>
  role === 'assistant' ? { type: 'model', response: [content] } : { type: role, text: content };

/** The engine's own reader can run on for minutes past the end of a damaged file. */
async function isWhole(modelPath: string): Promise<boolean> {
  const header = await gguf(modelPath, { allowLocalFile: true }).catch(() => undefined);
  const last = header?.tensorInfos.at(-1);
  return last !== undefined && header!.tensorDataOffset + last.offset < (await sizeOf(modelPath));
}

/** llama.cpp in this process, on the GPU if there is one. */
export async function loadLlama(modelPath: string, { threads, ...room }: Room) {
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
    const context = await model.createContext({ ...room, threads: Math.min(threads, llama.cpuMathCores) });
    const wrapper = resolveChatWrapper(model, { customWrapperSettings: { gemma4: { reasoning: false } } });
    const tokenise = (messages: readonly ChatMessage[]): Token[] =>
      wrapper
        .generateContextState({ chatHistory: [...messages.map(historyItem), { type: 'model', response: [] }] })
        .contextText.tokenize(model.tokenizer);
    return { llama, model, context, tokenise };
  } catch {
    await llama.dispose();
    throw new ModelUnavailable(
      `it could not be loaded. Either ${modelPath} is damaged (delete it and fetch it again) or there is too little free memory.`,
    );
  }
}

/** Reads what the sequence has not read already, all but the last token, which starts the answer. */
export async function readPrompt(sequence: LlamaContextSequence, prompt: Token[], signal?: AbortSignal) {
  const tokens = prompt.slice(0, -1);
  await sequence.adaptStateToTokens(tokens, false);
  for (let from = sequence.nextTokenIndex; from < tokens.length; from += READ_AT_ONCE) {
    signal?.throwIfAborted();
    await sequence.evaluateWithoutGeneratingNewTokens(tokens.slice(from, from + READ_AT_ONCE));
  }
}
