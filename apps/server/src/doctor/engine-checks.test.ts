import { expect, it } from 'vitest';
import { answering, mockEngine } from '../../test/mock-engine';
import { connectEngine } from '../engines/openai-compatible';
import { checkLongPrompt, checkSchema } from './engine-checks';

it('catches an engine that ignores the schema', async () => {
  const mock = await mockEngine();
  const engine = await connectEngine(mock);
  mock.behaviour = answering('"Blue"');
  await expect(checkSchema(engine)).rejects.toThrow(/ignores JSON schemas/);
  mock.behaviour = (response, body) =>
    answering(JSON.stringify(JSON.parse(body).response_format.json_schema.schema.enum[0]))(response);
  expect(await checkSchema(engine)).toMatch(/held/);
});

it('catches an engine that cuts or refuses a long prompt', async () => {
  const mock = await mockEngine();
  const engine = await connectEngine(mock);
  const reading = (limit) => (response, body) => {
    const prompt_tokens = Math.min(limit, body.split(' ').length);
    response.end(JSON.stringify({ usage: { prompt_tokens }, choices: [{ message: {} }] }));
  };
  mock.behaviour = reading(4096);
  expect(await checkLongPrompt(engine)).toMatch(/read whole/);
  mock.behaviour = reading(1024);
  await expect(checkLongPrompt(engine)).rejects.toThrow(/silently cut/);
  mock.behaviour = (response) => response.writeHead(400).end('exceeds the context size');
  await expect(checkLongPrompt(engine)).rejects.toThrow(/refused/);
});
