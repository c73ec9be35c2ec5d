import { stepCards } from '@inclusive/core/tools/step-cards/form';
import { openStore } from './store';
import { openFile, openTestStore, testDevice, titles } from './test/test-store';

const cards = (word) => `# Cards\n\n## Step 1\n${word}`;

/** What each confirmed step must have left behind. */
const STATES = [undefined, undefined, ['done', 'Wrap'], ['saved', 'Wrap'], ['saved', 'Melt']];

test('killed before any statement of a save, the app restarts with all that it confirmed', async () => {
  let confirmed = 0;
  for (let lifetime = 0; confirmed < STATES.length - 1; lifetime++) {
    const file = await openFile();
    let left = Infinity;
    // A dead app runs nothing more, not even a rollback.
    const mortal =
      (call) =>
      async (...args) => {
        if (left-- <= 0) throw new Error('Killed');
        return call(...args);
      };
    const { generations } = await openStore(
      { exec: mortal(file.sql.exec), query: mortal(file.sql.query) },
      testDevice(),
    );
    let id = 'none';
    const steps = [
      async () => ({ id } = await generations.create({ tool: stepCards, inputs: { lesson: 'Ice' } })),
      () => generations.finish(id, cards('Wrap')),
      () => generations.save(id),
      () => generations.replaceMarkdown(id, cards('Melt')),
    ];
    left = lifetime;
    try {
      for (confirmed = 0; confirmed < steps.length; confirmed++) await steps[confirmed]();
    } catch (error) {
      expect(error.message).toBe('Killed');
    }

    // SQLite's journal does this when the file is next opened. This build keeps no journal to copy.
    await file.sql.exec('ROLLBACK').catch(() => undefined);
    const { store } = await openTestStore(file.bytes());
    const [status, word] = STATES[confirmed] ?? [];
    const found = await store.generations.get(id);
    expect([found?.status, found?.outputMarkdown]).toEqual([status, word && cards(word)]);
    expect((await store.generations.getStepCardSet(id))?.steps[0].text).toBe(word);
    expect(await titles(store, { search: word })).toEqual(status === 'saved' ? ['Cards'] : []);
  }
}, 30_000);
