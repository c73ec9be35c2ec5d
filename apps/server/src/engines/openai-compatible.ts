import type { Completion } from '@inclusive/core/compose/models';
import * as v from 'valibot';
import { Problem, safeDescription } from '../problem';
import { parseAnswer, type Engine } from './engine';

export interface RemoteModel {
  /** Ends in /v1. */
  url: string;
  /** Left out, the first model that the server lists. */
  model?: string;
  apiKey?: string;
}

const LISTING_TIMEOUT_MS = 10_000;
const PROMPT_TOO_LONG = /context[ _](size|length|window)/i;

const modelsSchema = v.object({ data: v.looseTuple([v.object({ id: v.string() })]) });
const completionSchema = v.object({
  usage: v.nullish(v.object({ prompt_tokens: v.optional(v.number()) })),
  choices: v.looseTuple([
    v.object({ finish_reason: v.nullish(v.string()), message: v.object({ content: v.nullish(v.string(), '') }) }),
  ]),
});

function cureFor(status: number): string {
  if (status === 401 || status === 403) return 'Check MODEL_API_KEY.';
  if (status === 404) return 'Check MODEL_URL, and that MODEL names a model that it has.';
  return 'Check that it has finished loading and supports JSON schemas, or restart it.';
}

/** Any server that speaks OpenAI's chat API. Its error bodies can quote the prompt, so none is ever repeated. */
export async function connectEngine({ url, model, apiKey }: RemoteModel): Promise<Engine> {
  const failed = (cause: string) => new Problem(`The model server at MODEL_URL ${cause}`);

  /** The reply, or undefined when the prompt did not fit. */
  async function call<T extends v.GenericSchema>(path: string, schema: T, init: RequestInit) {
    const headers = { 'Content-Type': 'application/json', ...(apiKey && { Authorization: `Bearer ${apiKey}` }) };
    const { status, text } = await fetch(`${url}/${path}`, { ...init, headers, redirect: 'error' })
      .then(async (response) => ({ status: response.status, text: await response.text() }))
      .catch((error) => {
        if (error.name === 'AbortError') throw error;
        throw failed(`is not answering (${safeDescription(error)}). Check that it is running at that address.`);
      });
    if (status === 400 && PROMPT_TOO_LONG.test(text)) return undefined;
    if (status !== 200) throw failed(`answered HTTP ${status}. ${cureFor(status)}`);
    const reply = v.safeParse(schema, parseAnswer(text));
    if (!reply.success)
      throw failed('did not answer as an OpenAI-compatible server with a model would. Check MODEL_URL.');
    return reply.output;
  }

  const listModels = () => call('models', modelsSchema, { signal: AbortSignal.timeout(LISTING_TIMEOUT_MS) });
  const id = model ?? (await listModels())?.data[0].id;

  function chat({ messages, schema, maxTokens, temperature, signal }: Completion) {
    const body = JSON.stringify({
      model: id,
      messages,
      temperature,
      max_tokens: maxTokens,
      response_format: { type: 'json_schema', json_schema: { name: 'answer', schema } },
    });
    return call('chat/completions', completionSchema, { method: 'POST', body, signal });
  }

  return {
    // llama-server names a model by its full path, which is no business of the app's.
    name: id?.split(/[\\/]/).at(-1) ?? 'unnamed',
    ping: listModels,
    countRead: async (completion) => (await chat(completion))?.usage?.prompt_tokens,
    async complete(completion) {
      const choice = (await chat(completion))?.choices[0];
      return choice?.finish_reason === 'stop' ? parseAnswer(choice.message.content) : undefined;
    },
  };
}
