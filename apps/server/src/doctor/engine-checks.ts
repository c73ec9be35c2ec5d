import { completionFor } from '@inclusive/core/compose/job';
import type { Completion } from '@inclusive/core/compose/models';
import type { Engine } from '../engines/engine';
import { COPY } from '../engines/smoke-test';
import { Problem } from '../problem';

/** Nothing in the prompt hints at it, so only an engine that enforces the schema can give it. */
const ONLY_ANSWER = 'kept-to-schema';
/** About 1,500 tokens. The built-in engine, which every job must fit, has room for 2,048. */
const LONG_PROMPT_SENTENCES = 200;
const SENTENCE = 'The class reads a short story. ';
/** Every tokenizer needs at least a token for each of these words. */
const WORDS_A_SENTENCE = 6;

const fixedAnswer = (content: string): Completion => ({
  messages: [{ role: 'user', content }],
  schema: { type: 'string', enum: [ONLY_ANSWER] },
  temperature: 0,
  maxTokens: 24,
});

export async function checkSchema(engine: Engine): Promise<string> {
  if ((await engine.complete(fixedAnswer('Name a colour.'))) === ONLY_ANSWER) return 'answers are held to it.';
  throw new Problem('the engine ignores JSON schemas. Update it, or use llama-server or vLLM.');
}

/** Goes by the engine's own count of what it read, since a small model may forget what it was given whole. */
export async function checkLongPrompt(engine: Engine): Promise<string> {
  const read = await engine.countRead(fixedAnswer(SENTENCE.repeat(LONG_PROMPT_SENTENCES)));
  const words = LONG_PROMPT_SENTENCES * WORDS_A_SENTENCE;
  const cure = 'Give it a context of at least 4,096 tokens for each request.';
  if (read === undefined) throw new Problem(`the engine refused ${words} words, or did not say what it read. ${cure}`);
  if (read < words) throw new Problem(`the engine silently cut ${words} words to ${read} tokens. ${cure}`);
  return `${words} words were read whole, as ${read} tokens.`;
}

export async function measureSpeed(engine: Engine): Promise<string> {
  const words = ['window', 'garden', 'ladder'];
  const started = performance.now();
  for (const word of words) await engine.complete(completionFor(COPY, word));
  const seconds = (performance.now() - started) / 1000 / words.length;
  return `${seconds.toFixed(2)} seconds for a one-word answer. A result may need several longer ones, or none.`;
}
