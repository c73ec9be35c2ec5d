import { readFileSync } from 'node:fs';
import path from 'node:path';
import { readDoc } from '@inclusive/core/shapes/read';
import { MIGRATIONS } from './migrations';
import { FROZEN_PIN, FROZEN_SETTINGS } from './test/frozen';
import { openTestStore, titles } from './test/test-store';

const versions = MIGRATIONS.map((_, index) => index + 1);

test.each(versions)('a version %i database opens whole', async (version) => {
  const fixture = (extension) => readFileSync(path.join(__dirname, `test/version-${version}.${extension}`));
  const expected = fixture('jsonl')
    .toString()
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  const { store } = await openTestStore(fixture('db'));

  expect(store.settings.state.get()).toMatchObject(FROZEN_SETTINGS);
  expect(await titles(store)).toHaveLength(0);
  expect(await store.lock.unlock(FROZEN_PIN)).toBe(true);
  expect(await store.library.toolIds()).toHaveLength(19);

  for (const { generation, doc, cards } of expected) {
    const stored = await store.generations.get(generation.id);
    expect(stored).toMatchObject(generation);
    expect(readDoc(stored.outputMarkdown)).toMatchObject(doc);
    expect(await store.generations.getStepCardSet(generation.id)).toEqual(cards);
    expect(await titles(store, { search: doc.sections[0].heading })).toContain(generation.title);
  }
});
