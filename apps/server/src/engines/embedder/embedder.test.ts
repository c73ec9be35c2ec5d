import { readdirSync, writeFileSync } from 'node:fs';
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
  expect(readdirSync(join(folder, 'vectors'))).toHaveLength(2);
});

it('says what to delete when the model is damaged', TIME_TO_DOWNLOAD, async () => {
  const folder = await copyOfEmbedder(scratchFolder());
  writeFileSync(join(folder, 'model_quantized.onnx'), 'not a model');
  await expect(createEmbedder(folder).embed('hello')).rejects.toThrow(`delete ${folder}`);
});

it('embeds a phrase once, across restarts, and again if its file is cut short', async () => {
  const folder = scratchFolder();
  const embed = vi.fn(async () => Float32Array.of(0.6, 0.8));
  const restart = () => cachedVectors(folder, 2, embed);
  await Promise.all(['calm', 'calm'].map(restart()));
  expect(await restart()('calm')).toEqual(Float32Array.of(0.6, 0.8));
  expect(embed).toHaveBeenCalledTimes(1);
  writeFileSync(join(folder, readdirSync(folder)[0]), 'cut');
  expect(await restart()('calm')).toEqual(Float32Array.of(0.6, 0.8));
  expect(embed).toHaveBeenCalledTimes(2);
});

it('does not remember a failure', async () => {
  const embed = vi.fn().mockRejectedValueOnce(new Error('busy')).mockResolvedValue(Float32Array.of(1));
  const vectorOf = cachedVectors(scratchFolder(), 1, embed);
  await expect(vectorOf('calm')).rejects.toThrow('busy');
  expect(await vectorOf('calm')).toEqual(Float32Array.of(1));
});
