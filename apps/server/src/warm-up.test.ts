import { createComposer } from '@inclusive/core/compose/service';
import { standInModels } from '@inclusive/core/generation/stand-in';
import { expect, it, vi } from 'vitest';
import { requestsTyping } from '../test/requests';
import { warmUp } from './warm-up';

const { embedder, language } = standInModels;

it('asks for one phrase at a time, so that requests can get in between', { timeout: 120_000 }, async () => {
  let waiting = 0;
  let most = 0;
  await warmUp({
    ...embedder,
    async embedFixed(phrases) {
      most = Math.max(most, (waiting += phrases.length));
      return embedder.embedFixed(phrases).finally(() => (waiting -= phrases.length));
    },
  });
  expect(most).toBe(1);
});

it('no tool puts typed words in the cache of fixed phrases', { timeout: 120_000 }, async () => {
  const embedFixed = vi.fn(embedder.embedFixed);
  const composer = createComposer({ language, embedder: { ...embedder, embedFixed } });
  for (const request of requestsTyping((text) => text.replace(/ |$/g, ' quokka '))) await composer.generate(request);
  expect(embedFixed).toHaveBeenCalled();
  expect(embedFixed.mock.calls.flat(2).filter((phrase) => phrase.includes('quokka'))).toEqual([]);
});
