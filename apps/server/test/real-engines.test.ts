import { completionFor } from '@inclusive/core/compose/job';
import { describe, expect, it, onTestFinished } from 'vitest';
import { checkLongPrompt, checkSchema } from '../src/doctor/engine-checks';
import { loadEngine } from '../src/engines/embedded';
import { connectEngine } from '../src/engines/openai-compatible';
import { post } from './helpers';
import { ENGINE_KEY, freePort, skipWithout, startLlamaServer } from './programs';
import { SMALL_MODEL, smallModelPath, TIME_TO_DOWNLOAD } from './real-models';
import { cardsRequest, generateWithModel, REWRITE } from './requests';
import { spawnServer } from './server-process';

const COMPLETION = completionFor(REWRITE, 'Pupils then measure the water.');

async function expectEngineContract(engine) {
  const answer = await engine.complete(COMPLETION);
  expect(answer).toEqual([expect.stringMatching(/water/)]);
  expect(await engine.complete({ ...COMPLETION, maxTokens: 2 })).toBeUndefined();
  expect(await engine.complete(completionFor(REWRITE, 'word '.repeat(3000)))).toBeUndefined();
  expect(['yes', 'no']).toContain(await engine.complete({ ...COMPLETION, schema: { enum: ['yes', 'no'] } }));
  expect(await checkSchema(engine)).toMatch(/held/);
  expect(await checkLongPrompt(engine)).toMatch(/read whole/);

  const client = new AbortController();
  const abandoned = engine.complete({ ...completionFor(REWRITE, 'Pupils then sing.'), signal: client.signal });
  client.abort();
  await expect(abandoned).rejects.toThrow(/abort/);
  expect(await Promise.all([engine.complete(COMPLETION), engine.complete(COMPLETION)])).toEqual([answer, answer]);
}

describe('the embedded engine', TIME_TO_DOWNLOAD, () => {
  it('keeps the contract', async () => {
    const engine = await loadEngine('small', await smallModelPath(), 1);
    onTestFinished(() => engine.close());
    await expectEngineContract(engine);
  });

  it('makes more room for a revision, and only for that', async () => {
    const engine = await loadEngine('small', await smallModelPath(), 1);
    onTestFinished(() => engine.close());
    const ofWords = (count) => ({ ...completionFor(REWRITE, 'word '.repeat(count)), schema: { enum: ['yes'] } });
    expect(await engine.complete(ofWords(2000))).toBeUndefined();
    expect(await engine.complete({ ...ofWords(2000), unhurried: true })).toBe('yes');
    expect(await engine.complete({ ...ofWords(7000), unhurried: true })).toBeUndefined();
  });

  it('makes results over HTTP', async () => {
    const server = spawnServer({ MODEL: SMALL_MODEL });
    const url = await server.ready();
    expect(await (await fetch(`${url}/api/health`)).json()).toEqual({
      status: 'ready',
      model: 'SmolLM2-135M-Instruct',
    });
    const { text } = await (await post(`${url}/api/generate`, cardsRequest({ stepCount: 4 }))).json();
    expect(text.match(/^## Step \d/gm)).toHaveLength(4);
    expect(text).not.toContain('Demo result');
    expect((await generateWithModel(url)).reply.status).toBe('ok');
    expect(await server.stop()).toBe(0);
  });
});

it('works through a real llama-server, and says when it dies', TIME_TO_DOWNLOAD, async ({ skip }) => {
  skipWithout(skip, 'llama-server');
  const llama = await startLlamaServer(await freePort());
  await expectEngineContract(await connectEngine({ url: llama.url, apiKey: ENGINE_KEY }));

  const url = await spawnServer({ MODEL_URL: llama.url, MODEL_API_KEY: ENGINE_KEY }).ready();
  const { request, reply } = await generateWithModel(url);
  expect(reply.status).toBe('ok');
  await llama.kill();
  const response = await post(`${url}/api/generate`, request);
  expect([response.status, (await response.json()).message]).toEqual([
    502,
    expect.stringContaining('is not answering'),
  ]);
});
