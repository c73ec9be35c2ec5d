import { spawn, spawnSync } from 'node:child_process';
import { completionFor } from '@inclusive/core/compose/job';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { loadEngine } from '../src/engines/embedded';
import { connectEngine } from '../src/engines/openai-compatible';
import { linesOf, loopbackServer, post, STREAM } from './helpers';
import { SMALL_MODEL, smallModelPath, TIME_TO_DOWNLOAD } from './real-models';
import { cardsRequest, REWRITE, unusualRequests } from './requests';
import { spawnServer } from './server-process';

const LLAMA_SERVER = process.env.LLAMA_SERVER || 'llama-server';
const COMPLETION = completionFor(REWRITE, 'Pupils then measure the water.');

async function expectEngineContract(engine) {
  const answer = await engine.complete(COMPLETION);
  expect(answer).toEqual([expect.stringMatching(/water/)]);
  expect(await engine.complete({ ...COMPLETION, maxTokens: 2 })).toBeUndefined();
  expect(await engine.complete(completionFor(REWRITE, 'word '.repeat(3000)))).toBeUndefined();
  expect(['yes', 'no']).toContain(await engine.complete({ ...COMPLETION, schema: { enum: ['yes', 'no'] } }));

  const client = new AbortController();
  const abandoned = engine.complete({ ...completionFor(REWRITE, 'Pupils then sing.'), signal: client.signal });
  client.abort();
  await expect(abandoned).rejects.toThrow(/abort/);
  expect(await Promise.all([engine.complete(COMPLETION), engine.complete(COMPLETION)])).toEqual([answer, answer]);
}

/** The reply to the first request that turns to the language model, and the request. */
async function generateWithModel(url) {
  for (const request of unusualRequests('brass')) {
    const lines = await linesOf(await post(`${url}/api/generate`, request, STREAM));
    if (lines.some((line) => line.message === 'Choosing the words')) return { request, reply: lines.at(-1) };
  }
  expect.fail('No tool turned to the language model.');
}

describe('the embedded engine', TIME_TO_DOWNLOAD, () => {
  it('keeps the contract', async () => {
    const engine = await loadEngine('small', await smallModelPath(), 1);
    onTestFinished(() => engine.close());
    await expectEngineContract(engine);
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
  const absent = !process.env.LLAMA_SERVER && spawnSync(LLAMA_SERVER, ['--version']).error !== undefined;
  if (absent) console.warn('Skipping the llama-server test: install llama.cpp, or set LLAMA_SERVER to the program.');
  skip(absent, 'llama-server is not installed');

  const { port, url: address, close } = await loopbackServer(() => undefined);
  close();
  const options = `--host 127.0.0.1 --port ${port} -c 2048 -np 1 -t 1 --api-key secret --no-webui`.split(' ');
  const llama = spawn(LLAMA_SERVER, ['-m', await smallModelPath(), ...options], { stdio: 'ignore' });
  onTestFinished(() => void llama.kill('SIGKILL'));
  await vi.waitFor(async () => expect((await fetch(`${address}/health`)).status).toBe(200), {
    timeout: 120_000,
    interval: 200,
  });

  await expectEngineContract(await connectEngine({ url: `${address}/v1`, apiKey: 'secret' }));

  const url = await spawnServer({ MODEL_URL: `${address}/v1`, MODEL_API_KEY: 'secret' }).ready();
  const { request, reply } = await generateWithModel(url);
  expect(reply.status).toBe('ok');
  llama.kill('SIGKILL');
  const response = await post(`${url}/api/generate`, request);
  expect([response.status, (await response.json()).message]).toEqual([
    502,
    expect.stringContaining('is not answering'),
  ]);
});
