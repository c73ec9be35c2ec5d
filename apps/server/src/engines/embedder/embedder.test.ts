import { statSync, truncateSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { similarity } from '@inclusive/core/compose/kit';
import { expect, it, vi } from 'vitest';
import { scratchFolder } from '../../../test/helpers';
import { copyOfEmbedder, TIME_TO_DOWNLOAD } from '../../../test/real-models';
import { createEmbedder } from './embedder';
import { cachedVectors } from './vector-cache';

it('finds meaning with the real model, and stores only fixed phrases', TIME_TO_DOWNLOAD, async () => {
  const folder = await copyOfEmbedder(scratchFolder());
  const embedder = createEmbedder(folder);
  const [noise, sums] = await embedder.embedFixed(['a loud room', 'adding fractions']);
  const typed = await embedder.embed('The hall is very noisy');
  expect(similarity(typed, noise)).toBeGreaterThan(similarity(typed, sums) + 0.2);
  for (const text of ['', 'word '.repeat(3000)]) {
    const vector = await embedder.embed(text);
    expect(similarity(vector, vector)).toBeCloseTo(1);
  }
  expect(Math.floor(statSync(join(folder, 'vectors.bin')).size / noise.byteLength)).toBe(2);
});

it('says what to delete when the model is damaged', TIME_TO_DOWNLOAD, async () => {
  const folder = await copyOfEmbedder(scratchFolder());
  writeFileSync(join(folder, 'model_quantized.onnx'), 'not a model');
  await expect(createEmbedder(folder).embed('hello')).rejects.toThrow(`delete ${folder}`);
});

it('embeds a phrase once, across restarts, and again if its record is cut short', async () => {
  const file = join(scratchFolder(), 'vectors.bin');
  const embed = vi.fn(async () => Float32Array.of(0.6, 0.8));
  const restart = () => cachedVectors(file, 2, embed);
  await Promise.all(['calm', 'calm'].map(restart()));
  expect(await restart()('calm')).toEqual(Float32Array.of(0.6, 0.8));
  expect(embed).toHaveBeenCalledTimes(1);
  truncateSync(file, statSync(file).size - 3);
  expect(await restart()('calm')).toEqual(Float32Array.of(0.6, 0.8));
  expect(await restart()('calm')).toEqual(Float32Array.of(0.6, 0.8));
  expect(embed).toHaveBeenCalledTimes(2);
});

it('does not trust a cut record that another process has written after', async () => {
  const file = join(scratchFolder(), 'vectors.bin');
  const embed = async () => Float32Array.of(0.6, 0.8);
  const vectorOf = cachedVectors(file, 2, embed);
  await vectorOf('calm');
  truncateSync(file, statSync(file).size - 4);
  await vectorOf('loud');
  expect(await cachedVectors(file, 2, embed)('calm')).toEqual(Float32Array.of(0.6, 0.8));
});

it('does not remember a failure', async () => {
  const embed = vi.fn().mockRejectedValueOnce(new Error('busy')).mockResolvedValue(Float32Array.of(1));
  const vectorOf = cachedVectors(join(scratchFolder(), 'vectors.bin'), 1, embed);
  await expect(vectorOf('calm')).rejects.toThrow('busy');
  expect(await vectorOf('calm')).toEqual(Float32Array.of(1));
});
