import { expect, it, vi } from 'vitest';
import { withDraftKept } from './keep-draft';

/** A server that sends its draft, then revises until it is stopped. */
function revising() {
  const generate = vi.fn(
    (_, { signal, onEvent }) =>
      new Promise((_resolve, reject) => {
        signal.addEventListener('abort', () => reject(new Error('stopped')));
        onEvent({ type: 'progress', message: 'Reading it over', draft: '# Draft' });
        onEvent({ type: 'progress', message: 'Next in line' });
      }),
  );
  const keep = new AbortController();
  return { generate, keep, service: withDraftKept({ generate }, keep.signal) };
}

it('drops the request and answers with its draft, and with the same draft to a retry', async () => {
  const { generate, keep, service } = revising();
  const reply = service.generate({});
  keep.abort();
  expect(await reply).toEqual({ status: 'ok', text: '# Draft' });
  expect(await service.generate({})).toEqual({ status: 'ok', text: '# Draft' });
  expect(generate).toHaveBeenCalledOnce();
});

it('gives no draft when the request is cancelled', async () => {
  const cancel = new AbortController();
  const reply = revising().service.generate({}, { signal: cancel.signal });
  cancel.abort();
  await expect(reply).rejects.toThrow('stopped');
});
