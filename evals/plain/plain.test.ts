import { buildRequest } from '@inclusive/core/generation/request';
import { findTool, tools } from '@inclusive/core/tools';
import { describe, expect, it, vi } from 'vitest';
import { exampleForm } from '../../apps/server/src/warm-up';
import { scratchFolder } from '../../apps/server/test/helpers';
import { attempt } from '../attempt';
import { plainCache } from './cache';
import { plainMessages } from './prompts';

const trial = (lesson) => ({ tool: findTool('step-cards'), name: lesson, inputs: { lesson, stepCount: 3 } });
const cards = (count) => Array.from({ length: count }, (_, index) => `## Step ${index + 1}\nCut it.`).join('\n\n');
const writing = (text) => ({ generate: vi.fn(async () => ({ status: 'ok', text })) });

describe('the cache of the plain design', () => {
  const [poem, clay] = [trial('Read the poem.'), trial('Shape the clay.')];

  it('answers from disk for the same model and case only', async () => {
    const folder = scratchFolder();
    await plainCache(folder, 'small').fill([poem], async () => writing(cards(3)));
    const open = vi.fn();
    await plainCache(folder, 'small').fill([poem], open);
    expect(open).not.toHaveBeenCalled();
    expect(await plainCache(folder, 'small').read(poem)).toMatchObject({ isWhole: true });
    expect(await plainCache(folder, 'small').read(clay)).toBeUndefined();
    expect(await plainCache(folder, 'large').read(poem)).toBeUndefined();
  });

  it('carries on from a retry that time cut short', async () => {
    const cache = plainCache(scratchFolder(), 'small');
    const time = new AbortController();
    const cutShort = writing(cards(2));
    cutShort.generate
      .mockResolvedValueOnce({ status: 'ok', text: cards(2) })
      .mockImplementationOnce(async () => (time.abort(), time.signal.throwIfAborted()));
    await cache.fill([poem, clay], async () => cutShort, time.signal);
    expect(await cache.read(poem)).toBeUndefined();

    const later = writing(cards(3));
    await cache.fill([poem], async () => later);
    expect(later.generate).toHaveBeenCalledTimes(1);
    expect(await cache.read(poem)).toMatchObject({ isWhole: true });
  });
});

// When this fails, run: npm run eval:prompts -- --tool ID
it.each(tools)('the plain design’s example for $id is a whole result', async (tool) => {
  const [, , example] = plainMessages(buildRequest(tool, exampleForm(tool)));
  expect(await attempt(writing(example.content), tool, exampleForm(tool))).toMatchObject({ isWhole: true });
});
