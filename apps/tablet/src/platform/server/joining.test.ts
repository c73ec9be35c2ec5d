import { connectToServer } from '.';
import { testConnection } from '../../features/school/diagnosis';
import { askWith } from './agreement';
import { forgetMembership } from './membership';

jest.mock('../secure-store', () => {
  const kept = new Map();
  return { secureStore: { read: async (key) => kept.get(key), write: async (key, value) => kept.set(key, value) } };
});

const CODE = 'abcd-efgh-jkmn-pqrs';
const REQUEST = { system: '', prompt: 'Fold paper.', toolId: 'a-tool', options: {} };
const server = connectToServer('https://school.test', 'install-1');
const failureOf = (promise) => promise.catch((error) => error.failure?.kind);
const timesSent = () => fetch.mock.calls.filter(([url]) => url.endsWith('/generate')).length;

function serve({ modelHost, fault } = {}) {
  const reply = (status, body) => ({
    status,
    ok: status < 300,
    headers: new Map(),
    text: async () => JSON.stringify(body),
  });
  globalThis.fetch = jest.fn(async (url, { headers }) => {
    const joined = headers['X-Join-Code'] === CODE;
    if (url.endsWith('/health')) return reply(200, { status: 'ready', model: 'small', joined, modelHost });
    if (!joined) return reply(401, { status: 'error', code: 'not-joined', message: 'Join.' });
    return fault ? reply(502, { status: 'error', message: fault }) : reply(200, { status: 'ok', text: 'Done' });
  });
}

beforeEach(forgetMembership);

it('keeps only a code that works, and sends it to no other server', async () => {
  serve();
  expect(await failureOf(server.generate(REQUEST))).toBe('not-joined');
  await server.join(CODE);
  expect(await failureOf(server.join('an-old-code-from-last-year'))).toBe('not-joined');
  expect((await server.generate(REQUEST)).text).toBe('Done');
  expect(await failureOf(connectToServer('https://other.test', 'install-1').health())).toBe('not-joined');
});

it('sends nothing to be passed on until a teacher agrees, and asks again for a new host', async () => {
  serve({ modelHost: 'first.test' });
  await server.join(CODE);
  expect(await failureOf(server.generate(REQUEST))).toBe('not-agreed');
  const ask = jest.fn().mockResolvedValueOnce(false).mockResolvedValueOnce(true).mockResolvedValue(false);
  const stopAsking = askWith(ask);
  expect(await failureOf(server.generate(REQUEST))).toBe('not-agreed');
  expect(timesSent()).toBe(0);
  await server.generate(REQUEST);
  await server.generate(REQUEST);
  expect(timesSent()).toBe(2);

  serve({ modelHost: 'second.test' });
  expect(await failureOf(server.generate(REQUEST))).toBe('not-agreed');
  expect(ask.mock.calls.flat()).toEqual(['first.test', 'first.test', 'second.test']);
  stopAsking();
});

it('names the part of the connection that fails', async () => {
  const message = async (online = true) => (await testConnection(server, online)).message;
  expect(await message(false)).toMatch(/^Network:/);
  globalThis.fetch = jest.fn(() => Promise.reject(new TypeError('Network request failed')));
  expect(await message()).toMatch(/^Server: nothing answered.*certificate/);
  serve({ fault: 'The model server is not answering.' });
  expect(await message()).toMatch(/^Join code:/);
  await server.join(CODE);
  expect(await message()).toBe('Server: The model server is not answering.');
  serve();
  expect(await message()).toMatch(/^Everything works.*small/);
});
