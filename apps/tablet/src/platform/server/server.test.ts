import { ReadableStream } from 'node:stream/web';
import * as fc from 'fast-check';
import { connectToServer } from '.';
import { CEILING_MS, SILENCE_LIMIT_MS } from './exchange';
import { readLines } from './lines';

// This decoder takes Jest for Node, and asks Expo's TextDecoder for more than UTF-8. No test here reads a file.
jest.mock('@exodus/bytes/encoding-lite.js', () => ({}));

const REQUEST = { system: 'Be kind.', prompt: 'Fold paper.', toolId: 'a-tool', options: {} };
const OK = { text: '## Step 1\nFold it', status: 'ok' };
const PROGRESS = { type: 'progress', message: 'Reading' };
const server = connectToServer('https://school.test/', 'install-1');
const bytes = (text) => new TextEncoder().encode(text);

/** A backend with no health route, which is all that these tests need. */
const backend = (respond) =>
  jest.fn(async (url, init) => (url.endsWith('/health') ? { status: 404, text: async () => '' } : respond(init)));

function answer(status, body, headers = {}) {
  const response = { status, ok: status < 300, headers: new Map(Object.entries(headers)), text: async () => body };
  globalThis.fetch = backend(() => response);
}

/** A streamed answer that the test writes to, and that breaks when the request is aborted. */
function stream() {
  let writer;
  const body = new ReadableStream({ start: (controller) => void (writer = controller) });
  globalThis.fetch = backend(({ signal }) => {
    signal.addEventListener('abort', () => writer.error(new Error('Aborted')));
    return { status: 200, ok: true, headers: new Map([['Content-Type', 'application/x-ndjson']]), body };
  });
  return { send: (line) => writer.enqueue(bytes(`${JSON.stringify(line)}\n`)), end: () => writer.close() };
}

const failureOf = (promise) => promise.catch((error) => error.failure ?? error.message);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('reads the same lines however the bytes are split', async () => {
  const lines = ['Zoë 🐢', '', '{"a":"علي"}'];
  const whole = bytes(lines.join('\n'));
  const property = fc.asyncProperty(fc.array(fc.nat(whole.length)), async (cuts) => {
    const edges = [0, ...cuts.sort((a, b) => a - b), whole.length];
    const read = [];
    await readLines(ReadableStream.from(edges.slice(1).map((end, i) => whole.slice(edges[i], end))), (line) =>
      read.push(line),
    );
    expect(read).toEqual(lines);
  });
  await fc.assert(property, { seed: 1, numRuns: 40 });
});

describe('generate', () => {
  it('takes a plain JSON reply', async () => {
    answer(200, JSON.stringify(OK));
    expect(await server.generate(REQUEST)).toEqual(OK);
    expect(fetch).toHaveBeenCalledWith(
      'https://school.test/api/generate',
      expect.objectContaining({
        body: JSON.stringify(REQUEST),
        headers: expect.objectContaining({ 'X-Install-Id': 'install-1' }),
      }),
    );
  });

  it.each([
    [429, '', { 'Retry-After': '90' }, { kind: 'rate-limited', retryAfterSeconds: 90 }],
    [429, '', { 'Retry-After': 'soon' }, { kind: 'rate-limited' }],
    [502, '<html>Bad gateway</html>', {}, { kind: 'service' }],
    [503, '{"status":"error","message":"Still loading."}', {}, { kind: 'service', detail: 'Still loading.' }],
    [400, '{"status":"error","message":"Too long."}', {}, { kind: 'rejected', detail: 'Too long.' }],
    [200, '\n<!doctype html><title>Sign in</title>', {}, { kind: 'intercepted' }],
    [511, '', {}, { kind: 'intercepted' }],
    [200, '', {}, { kind: 'empty' }],
  ])('names the cause of a %i with %j', async (status, body, headers, failure) => {
    answer(status, body, headers);
    expect(await failureOf(server.generate(REQUEST))).toEqual(failure);
  });

  it('tells a server out of reach from one that was never set', async () => {
    globalThis.fetch = jest.fn(() => Promise.reject(new TypeError('Network request failed')));
    expect(await failureOf(server.generate(REQUEST))).toEqual({ kind: 'unreachable' });
    expect(await failureOf(connectToServer('', 'install-1').generate(REQUEST))).toEqual({ kind: 'no-address' });
  });

  it('waits past a minute while there is progress', async () => {
    const { send, end } = stream();
    const onEvent = jest.fn();
    const reply = server.generate(REQUEST, { onEvent });
    for (const line of [PROGRESS, PROGRESS, OK]) {
      await jest.advanceTimersByTimeAsync(SILENCE_LIMIT_MS - 1);
      send(line);
    }
    end();
    expect(await reply).toEqual(OK);
    expect(onEvent.mock.calls).toEqual([[PROGRESS], [PROGRESS]]);
  });

  it('times out after a minute of silence', async () => {
    stream();
    const failure = failureOf(server.generate(REQUEST));
    await jest.advanceTimersByTimeAsync(SILENCE_LIMIT_MS);
    expect(await failure).toEqual({ kind: 'timeout' });
  });

  it('times out at the ceiling despite progress', async () => {
    const { send } = stream();
    const failure = failureOf(server.generate(REQUEST));
    for (let tenth = 0; tenth < 10; tenth++) {
      send(PROGRESS);
      await jest.advanceTimersByTimeAsync(CEILING_MS / 10);
    }
    expect(await failure).toEqual({ kind: 'timeout' });
  });

  it('does not pass off a stream cut short as a result', async () => {
    const { send, end } = stream();
    send(PROGRESS);
    end();
    expect(await failureOf(server.generate(REQUEST))).toEqual({ kind: 'service' });
  });

  it('does not report a cancel as a failure', async () => {
    stream();
    const controller = new AbortController();
    const outcome = failureOf(server.generate(REQUEST, { signal: controller.signal }));
    await jest.advanceTimersByTimeAsync(0);
    controller.abort();
    expect(await outcome).toBe('Aborted');
  });
});

it.each([
  [422, '{"status":"error","code":"password"}', { kind: 'password' }],
  [
    415,
    '{"status":"error","code":"unsupported","message":"Save it as .docx."}',
    { kind: 'unsupported', detail: 'Save it as .docx.' },
  ],
  [413, '<html>Too large</html>', { kind: 'too-large' }],
])('names why an upload got a %i', async (status, body, failure) => {
  answer(status, body);
  expect(await failureOf(server.extract(bytes('%PDF')))).toEqual(failure);
});
