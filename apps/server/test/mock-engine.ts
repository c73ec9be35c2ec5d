// A stand-in for an OpenAI-compatible server, for the failures that a real one will not give on demand.
import type { ServerResponse } from 'node:http';
import { text } from 'node:stream/consumers';
import { loopbackServer } from './helpers';

type Behaviour = (response: ServerResponse, body: string) => void;

export const answering =
  (content: string, finish = 'stop'): Behaviour =>
  (response) =>
    response.end(JSON.stringify({ choices: [{ finish_reason: finish, message: { content } }] }));

const copying: Behaviour = (response, body) =>
  answering(JSON.stringify([JSON.parse(body).messages.at(-1).content]))(response, body);

export async function mockEngine() {
  const engine = { behaviour: copying, calls: [] as { body: string; authorization?: string }[] };
  const server = await loopbackServer(async (request, response) => {
    if (request.url === '/v1/models') return response.end(JSON.stringify({ data: [{ id: '/models/mock.gguf' }] }));
    const body = await text(request);
    engine.calls.push({ body, authorization: request.headers.authorization });
    engine.behaviour(response, body);
  });
  return Object.assign(engine, { url: `${server.url}/v1`, close: server.close });
}
