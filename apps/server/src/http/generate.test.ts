import { once } from 'node:events';
import { generateEventSchema } from '@inclusive/core/generation/wire';
import * as v from 'valibot';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { linesOf, post, STREAM } from '../../test/helpers';
import { cardsRequest, requestsTyping } from '../../test/requests';
import { serveApp } from '../../test/serve-app';
import { Problem } from '../problem';
import { MOST_AT_ONCE } from './generate';

const REQUEST = cardsRequest();
const OK = { text: 'Done', status: 'ok' };
const READING = { type: 'progress', message: 'Reading' };
const BOTH_WAYS = [{}, STREAM];

/** A service that reports progress, then waits to be told how to end. */
function heldService() {
  let started;
  const call = new Promise((resolve) => (started = resolve));
  const generate = (_, { signal, onEvent }) =>
    new Promise((finish, fail) => {
      onEvent?.(READING);
      started({ signal, finish, fail });
    });
  return { generate, call };
}

describe('answers', () => {
  it('gives the same reply whole and as the last line of a stream of items', async () => {
    const { generate } = await serveApp();
    const reply = await (await post(generate, REQUEST)).json();
    expect(reply).toMatchObject({ status: 'ok', text: expect.stringContaining('## Step 1') });

    const response = await post(generate, REQUEST, STREAM);
    expect(response.headers.get('Content-Type')).toBe('application/x-ndjson');
    expect(response.headers.get('Cache-Control')).toBe('no-store');
    const lines = await linesOf(response);
    expect(lines.pop()).toEqual(reply);
    const items = v.parse(v.array(generateEventSchema), lines).filter((line) => line.type === 'item');
    expect(items).toHaveLength(reply.text.match(/^## Step/gm).length);
  });

  it('works from the four plain fields', async () => {
    const { system, prompt, toolId, options } = REQUEST;
    const response = await post((await serveApp()).generate, { system, prompt, toolId, options });
    expect((await response.json()).status).toBe('ok');
  });

  it('sends lines while the work goes on, and keeps a quiet stream alive', async () => {
    const service = heldService();
    const { generate } = await serveApp(service, { timing: { keepAliveMs: 5, ceilingMs: 60_000 } });
    let text = '';
    for await (const chunk of (await post(generate, REQUEST, STREAM)).body.pipeThrough(new TextDecoderStream())) {
      text += chunk;
      if (text.includes('Still working')) (await service.call).finish(OK);
    }
    expect(text).toMatch(/^.*Reading.*\n(.*Still working.*\n)+.*"Done".*\n$/);
  });

  it('is loading until it has a model', async () => {
    const { url, generate, backend } = await serveApp();
    const health = async () => (await fetch(`${url}/api/health`)).json();
    expect(await health()).toEqual({ status: 'ready', model: 'test' });
    backend.service = undefined;
    expect((await health()).status).toBe('loading');
    const response = await post(generate, REQUEST);
    expect([response.status, (await response.json()).code]).toEqual([503, 'loading']);
  });
});

it('gives a pupil the help card even while loading or over the allowance', async () => {
  const { generate, backend } = await serveApp({ generate: async () => OK });
  const mine = { 'X-Install-Id': 'mine' };
  const worried = requestsTyping(() => 'I want to hurt myself').find(({ toolId }) => toolId === 'floating-thoughts');
  for (let i = 0; i < 30; i++) await post(generate, REQUEST, mine);
  expect((await (await post(generate, worried, mine)).json()).reason).toBe('help');
  backend.service = undefined;
  expect((await (await post(generate, worried)).json()).reason).toBe('help');
  expect((await post(generate, { ...worried, schoolwork: true })).status).toBe(503);
});

describe('stopping', () => {
  it.each(BOTH_WAYS)('stops work when the client leaves (%o)', async (headers) => {
    const [service, client] = [heldService(), new AbortController()];
    const { generate, reporter } = await serveApp(service);
    post(generate, REQUEST, headers, client.signal).catch(() => undefined);
    const { signal } = await service.call;
    expect(signal.aborted).toBe(false);
    client.abort();
    await once(signal, 'abort');
    expect(reporter.text()).toBe('');
  });

  it.each(BOTH_WAYS)('ends at the ceiling even if the work ignores it (%o)', async (headers) => {
    const service = heldService();
    const { generate } = await serveApp(service, { timing: { keepAliveMs: 60_000, ceilingMs: 5 } });
    const response = await post(generate, REQUEST, headers);
    expect(response.status).toBe(headers === STREAM ? 200 : 504);
    expect((await linesOf(response)).at(-1)).toMatchObject({ status: 'error', code: 'timeout' });
    expect((await service.call).signal.aborted).toBe(true);
  });

  it('lets a running request finish at shutdown', async () => {
    const service = heldService();
    const server = await serveApp(service);
    const response = await post(server.generate, REQUEST, STREAM);
    const closed = server.close(60_000);
    (await service.call).finish(OK);
    expect((await linesOf(response)).at(-1)).toEqual(OK);
    await closed;
  });
});

describe('failures', () => {
  it.each([
    ['{"toolId":', 400, 'bad-request', /not a JSON object/],
    [{ ...REQUEST, toolId: 7 }, 400, 'bad-request', /"toolId"/],
    [{ ...REQUEST, toolId: 'no-such-tool' }, 400, 'unknown-tool', /updated/],
    [cardsRequest({ stepCount: 99 }), 400, 'invalid-input', /stepCount/],
    [{ ...REQUEST, system: 'x'.repeat(600_000) }, 413, 'too-large', /Shorten/],
  ])('refuses bad request %# with its own status, streamed or not', async (body, status, code, message) => {
    const { generate } = await serveApp();
    for (const headers of BOTH_WAYS) {
      const response = await post(generate, body, headers);
      expect(response.status).toBe(status);
      expect(await response.json()).toEqual({
        text: '',
        status: 'error',
        code,
        message: expect.stringMatching(message),
      });
    }
  });

  it('passes on what is wrong with the engine', async () => {
    const { generate } = await serveApp({ generate: () => Promise.reject(new Problem('Restart the engine.')) });
    const response = await post(generate, REQUEST);
    expect([response.status, (await response.json()).message]).toEqual([502, 'Restart the engine.']);
  });

  it('keeps the words of any other error out of the reply and the log', async () => {
    const service = heldService();
    const { generate, reporter } = await serveApp(service);
    const response = await post(generate, REQUEST, STREAM);
    (await service.call).fail(new SyntaxError('Unexpected "private words"'));
    const reply = (await linesOf(response)).at(-1);
    expect(reply.code).toBe('internal');
    expect(reply.message).not.toContain('private');
    expect(reporter.text()).toBe('A request failed: SyntaxError\n');
  });
});

it('says "busy" at once when too many requests are running, and recovers', async () => {
  let finish;
  const finished = new Promise((resolve) => (finish = resolve));
  const { generate } = await serveApp({ generate: (_, { onEvent }) => (onEvent?.(READING), finished) });
  const held = await Promise.all(Array.from({ length: MOST_AT_ONCE }, () => post(generate, REQUEST, STREAM)));
  const refused = await post(generate, REQUEST, STREAM);
  expect([refused.status, refused.headers.get('Retry-After'), (await refused.json()).code]).toEqual([
    503,
    '10',
    'busy',
  ]);
  finish(OK);
  await Promise.all(held.map(linesOf));
  expect((await post(generate, REQUEST)).status).toBe(200);
});

describe('the hourly allowance', () => {
  it('is 30 for each install id, apart from uploads, and comes back', async () => {
    const { generate, extract } = await serveApp({ generate: async () => OK });
    const mine = { 'X-Install-Id': 'mine' };
    const statuses = await Promise.all(
      Array.from({ length: 32 }, async () => (await post(generate, REQUEST, mine)).status),
    );
    expect(statuses.sort()).toEqual([...Array(30).fill(200), 429, 429]);

    const refused = await post(generate, REQUEST, mine);
    const seconds = Number(refused.headers.get('Retry-After'));
    expect(seconds).toBeGreaterThan(3000);
    expect((await refused.json()).message).toMatch(/Try again in \d+ minutes/);
    expect((await post(generate, REQUEST)).status).toBe(200);
    expect((await post(extract, '{\\rtf1 Cut out the shapes and glue them on the card.}', mine)).status).toBe(200);

    vi.setSystemTime(Date.now() + seconds * 1000);
    onTestFinished(() => vi.useRealTimers());
    expect((await post(generate, REQUEST, mine)).status).toBe(200);
  });

  it.each(['', 'x'.repeat(129)])('needs an install id of a sensible length (%#)', async (id) => {
    const response = await post((await serveApp()).generate, REQUEST, { 'X-Install-Id': id });
    expect([response.status, (await response.json()).message]).toEqual([400, expect.stringContaining('X-Install-Id')]);
  });
});
