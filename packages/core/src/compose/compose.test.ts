import { describe, expect, it, vi } from 'vitest';
import { record, startHistory } from '../edit/history';
import { changeItem } from '../edit/operations';
import { checkedLine } from '../shapes/checked';
import { readDoc } from '../shapes/read';
import { writeDoc } from '../shapes/write';
import { compose } from './compose';
import { usableLines } from './job';

async function itemsFrom(slots, mode = 'teacher') {
  const plan = { title: 'T', sections: [{ heading: 'H', shape: 'list', slots }] };
  return (await compose(plan, { mode, source: 'the lazy fox ran' })).sections[0]?.items ?? [];
}

describe('checking a plan', () => {
  it.each([
    ['a deficit label', 'They are lazy.'],
    ['a quote that is not in the input', { text: 'Pause here.', quote: 'the slow fox' }],
    ['an unfilled slot', 'Show {thing}.'],
    ['a sentence that is cut off', 'Give each pair a copy of the.'],
    ['an open quotation', 'Say: “You can stop.'],
    ['a slot filled with nothing', 'Put the  , then begin.'],
    ['a doubled word', 'Show the the map.'],
    ['a placeholder', 'Greet [student name] at the door.'],
    ['filler', 'Provide support as needed.'],
    ['filler beside real advice', 'Dim the lights. Use visual aids.'],
    ['medical advice', 'Suggest a higher dose.'],
    ['a model that gave nothing', async () => undefined],
  ])('moves on from %s', async (_, candidate) => {
    expect((await itemsFrom([[candidate, 'Offer a choice.']])).map((item) => item.text)).toEqual(['Offer a choice.']);
  });

  it.each([
    'A ruler',
    'Choose plan A.',
    'Write F = m × a.',
    'Offer help with the first sum.',
    'Give feedback on one line only.',
    'Say: “I need…”',
  ])('keeps %s', async (text) => expect(await itemsFrom([text])).toHaveLength(1));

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
    const long = `${'word '.repeat(20)}end.`;
    expect(await itemsFrom([long], 'student')).toEqual([]);
    expect(await itemsFrom([long])).toHaveLength(1);
  });

  it('never repeats an item, and keeps only unused spares', async () => {
    const items = await itemsFrom(Array(2).fill(['Dim the lights.', 'Open a window.', 'Move the desk.']));
    expect(items.map((item) => item.text)).toEqual(['Dim the lights.', 'Open a window.']);
    expect(items[0].spares).toEqual([{ text: 'Move the desk.' }]);
  });

  it('does not call the model for a spare', async () => {
    const model = vi.fn();
    await itemsFrom([['Dim the lights.', model]]);
    expect(model).not.toHaveBeenCalled();
  });
});

describe('what a result says was checked', () => {
  const checkedIn = async (slots, mode = 'teacher') => {
    const doc = await compose({ title: 'T', sections: [{ heading: 'H', shape: 'list', slots }] }, { mode, source: '' });
    return checkedLine(readDoc(writeDoc(doc)).checked, mode);
  };

  it('is worded for its reader, and calls the result a draft', async () => {
    expect(await checkedIn(['Dim the lights.'])).toMatch(
      /draft.*affirming wording, broken sentences, filler and exact quotes\.$/,
    );
    expect(await checkedIn(['Dim the lights.'], 'student')).toMatch(/draft.*kind words and short sentences\.$/);
  });

  it('does not claim a check that fixed wording fails', async () => {
    expect(await checkedIn([{ text: `${'word '.repeat(21)}end.`, fixed: true }], 'student')).not.toContain(
      'short sentences',
    );
    expect(await checkedIn([{ text: 'Sit still.', fixed: true }])).toMatch(
      /did not pass the check for affirming wording/,
    );
  });

  it('owns up to an item lost to the checks, but not to one that was replaced or was a repeat', async () => {
    expect(await checkedIn(['Dim the lights.', 'Sit still.'])).toContain('left out');
    expect(await checkedIn([['Sit still.', 'Dim the lights.'], 'Dim the lights.'])).not.toContain('left out');
  });

  it('is gone after an edit, and was never there for another backend', async () => {
    const doc = await compose(
      { title: 'T', sections: [{ heading: 'H', shape: 'list', slots: ['Wait.'] }] },
      { mode: 'teacher', source: '' },
    );
    expect(record(startHistory(doc), () => changeItem(doc, '1.1', { text: 'Sit still.' })).doc.checked).toBeUndefined();
    expect(readDoc('## H\nWait.').checked).toBeUndefined();
  });
});

it('drops a near copy of an example, unless the input has its words', () => {
  const job = { examples: [{ input: 'x', answer: ['Sort the shells by size.'] }], maxLength: 90 };
  expect(usableLines(job, ['Sort your shells by size.'], 'Clap the rhythm.')).toEqual([]);
  expect(usableLines(job, ['Sort your shells by size.'], 'Shells: sort them by size')).toHaveLength(1);
});

it('drops model lines that are cut, empty or copied from the examples', () => {
  const job = { examples: [{ input: 'x', answer: ['Copied.'] }], maxLength: 10 };
  expect(usableLines(job, ['Copied.', ' ', 'Far too long to keep', 'Fine.'])).toEqual(['Fine.']);
  expect(usableLines(job, { not: 'lines' })).toEqual([]);
});
