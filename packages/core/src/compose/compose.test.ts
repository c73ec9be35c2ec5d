import { describe, expect, it, vi } from 'vitest';
import { compose } from './compose';
import { usableLines } from './job';
import { bestOf } from './plan';

async function itemsFrom(slots, mode = 'teacher') {
  const plan = { title: 'T', sections: [{ heading: 'H', shape: 'list', slots }] };
  return (await compose(plan, { mode, source: 'the lazy fox ran' })).sections[0]?.items ?? [];
}

describe('checking a plan', () => {
  it.each([
    ['a deficit label', 'They are lazy.'],
    ['a quote that is not in the input', { text: 'Pause here.', quote: 'the slow fox' }],
    ['an unfilled slot', 'Show {thing}.'],
    ['a model that gave nothing', async () => undefined],
  ])('moves on from %s', async (_, candidate) => {
    expect((await itemsFrom([[candidate, 'Offer a choice.']])).map((item) => item.text)).toEqual(['Offer a choice.']);
  });

  it('leaves the user’s quoted words alone', async () => {
    expect(await itemsFrom(['Act out “the lazy fox”.'])).toHaveLength(1);
  });

  it('keeps only the exact opening of a very long quote', async () => {
    const source = 'and so on '.repeat(200).trim();
    const plan = {
      title: 'T',
      sections: [{ heading: 'H', shape: 'list', slots: [{ text: 'Pause.', quote: source }] }],
    };
    const [{ quote }] = (await compose(plan, { mode: 'teacher', source })).sections[0].items;
    expect(quote).toBe(source.slice(0, 399));
  });

  it('holds pupils’ sentences to 20 words', async () => {
    const long = `${'word '.repeat(21)}.`;
    expect(await itemsFrom([long], 'student')).toEqual([]);
    expect(await itemsFrom([long])).toHaveLength(1);
  });

  it('never repeats an item, and keeps only unused spares', async () => {
    const items = await itemsFrom(bestOf(['Dim the lights.', 'Open a window.', 'Move the desk.'], 2));
    expect(items.map((item) => item.text)).toEqual(['Dim the lights.', 'Open a window.']);
    expect(items[0].spares).toEqual([{ text: 'Move the desk.' }]);
  });

  it('does not call the model for a spare', async () => {
    const model = vi.fn();
    await itemsFrom([['Dim the lights.', model]]);
    expect(model).not.toHaveBeenCalled();
  });
});

it('drops model lines that are cut, empty or copied from the examples', () => {
  const job = { examples: [{ input: 'x', answer: ['Copied.'] }], maxLength: 10 };
  expect(usableLines(job, ['Copied.', ' ', 'Far too long to keep', 'Fine.'])).toEqual(['Fine.']);
  expect(usableLines(job, { not: 'lines' })).toEqual([]);
});
