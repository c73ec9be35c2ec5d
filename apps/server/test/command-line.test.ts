import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it } from 'vitest';
import { loopbackServer, post, scratchFolder } from './helpers';
import { mockEngine } from './mock-engine';
import { copyOfEmbedder, smallModelPath, TIME_TO_DOWNLOAD } from './real-models';
import { cardsRequest } from './requests';
import { spawnServer } from './server-process';

async function failureOf(env, args = []) {
  const server = spawnServer(env, args);
  expect(await server.exited).toBe(1);
  expect(server.output()).not.toMatch(/^\s+at /m);
  return server.output();
}

it('runs the labelled demo, switched from standard input, and stops cleanly', { timeout: 120_000 }, async () => {
  const server = spawnServer({}, ['--demo=error']);
  const url = await server.ready();
  expect(await (await fetch(`${url}/api/health`)).json()).toEqual({ status: 'ready', model: 'stand-in', demo: true });
  const generate = async () => (await post(`${url}/api/generate`, cardsRequest())).json();
  expect((await generate()).status).toBe('error');

  server.child.stdin.write('refusal\n');
  await server.printed(/Demo mode: refusal/);
  expect((await generate()).status).toBe('refused');

  server.child.stdin.end('ok\n');
  await server.printed(/Demo mode: ok/);
  expect((await generate()).text).toContain('Demo result');
  expect(await server.stop()).toBe(0);
});

it('names a port that is in use', async () => {
  const { port } = await loopbackServer(() => undefined);
  expect(await failureOf({ PORT: String(port) }, ['--demo'])).toMatch(new RegExp(`Port ${port} is in use.*PORT=`));
});

it('names a missing model, a damaged one and a dead engine', TIME_TO_DOWNLOAD, async () => {
  const MODELS_DIR = scratchFolder();
  await copyOfEmbedder(MODELS_DIR);
  const MODEL = join(MODELS_DIR, 'own.gguf');
  expect(await failureOf({ MODELS_DIR, MODEL })).toContain(`there is no file at ${MODEL}`);
  const whole = readFileSync(await smallModelPath());
  const blanked = Buffer.from(whole).fill(0, 10e6);
  for (const damaged of ['GGUF and then nonsense', whole.subarray(0, 5000), whole.subarray(0, -100), blanked]) {
    writeFileSync(MODEL, damaged);
    expect(await failureOf({ MODELS_DIR, MODEL })).toMatch(/own\.gguf (is|may be) damaged.*delete it/i);
  }

  const engine = await mockEngine();
  engine.close();
  expect(await failureOf({ MODELS_DIR, MODEL_URL: engine.url })).toMatch(/ECONNREFUSED.*Check that it is running/);
});
