import { completionFor } from '@inclusive/core/compose/job';
import { expect, it, vi } from 'vitest';
import { answering, mockEngine } from '../../test/mock-engine';
import { REWRITE } from '../../test/requests';
import { connectEngine } from './openai-compatible';

const COMPLETION = completionFor(REWRITE, 'private words');

async function setUp(behaviour?) {
  const server = await mockEngine();
  server.behaviour = behaviour ?? server.behaviour;
  return { server, engine: await connectEngine({ url: server.url, apiKey: 'key' }) };
}

it('sends the schema, the key and the listed model', async () => {
  const { server, engine } = await setUp();
  expect(await engine.complete(COMPLETION)).toEqual(['private words']);
  expect(engine.name).toBe('mock.gguf');
  expect(server.calls[0].authorization).toBe('Bearer key');
  expect(JSON.parse(server.calls[0].body)).toMatchObject({
    model: '/models/mock.gguf',
    response_format: { json_schema: { schema: COMPLETION.schema } },
  });
});

it.each([
  ['cut by the token limit', answering('["Cut"]', 'length')],
  ['not JSON', answering('Sure! Here you go')],
])('gives no answer for one that is %s', async (_, behaviour) => {
  expect(await (await setUp(behaviour)).engine.complete(COMPLETION)).toBeUndefined();
});

it.each([
  [401, /MODEL_API_KEY/],
  [404, /MODEL names a model/],
  [500, /restart it/],
  [200, /did not answer as an OpenAI-compatible server/],
])('explains HTTP %i without repeating the body', async (status, cure) => {
  const { engine } = await setUp((response, body) => response.writeHead(status).end(body));
  const error = await engine.complete(COMPLETION).catch((caught) => caught);
  expect(error.message).toMatch(cure);
  expect(error.message).not.toContain('private');
});

it('says when the server is down', async () => {
  const { server, engine } = await setUp();
  server.close();
  await expect(engine.complete(COMPLETION)).rejects.toThrow(/not answering .*Check that it is running/);
});

it('hangs up on the server when the client leaves', async () => {
  const [client, hungUp] = [new AbortController(), vi.fn()];
  const { engine } = await setUp((response) => (response.on('close', hungUp), client.abort()));
  await expect(engine.complete({ ...COMPLETION, signal: client.signal })).rejects.toThrow(/abort/);
  await vi.waitFor(() => expect(hungUp).toHaveBeenCalled(), 10_000);
});
