import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { oneLine } from '../text/words';
import { CARDS_HEADING, SHAPES } from './doc';
import { readDoc } from './read';
import { writeDoc } from './write';

const AWKWARD = [
  '*',
  '**',
  '_',
  '`',
  '```',
  '#',
  '> ',
  '- ',
  '1. ',
  '|',
  '\\',
  '<b>',
  '<!--',
  '-->',
  '[a](b)',
  '[a]: b',
  '&amp;',
  '---',
  '===',
  ':',
  ' ',
  'Step 1',
  '$&',
  'علي',
  '😀',
];
const line = fc
  .array(fc.oneof(fc.constantFrom(...AWKWARD), fc.string({ maxLength: 5 })), { minLength: 1, maxLength: 5 })
  .map((pieces) => oneLine(pieces.join('')))
  .filter(Boolean);
const record = (model, requiredKeys) => fc.record(model, { requiredKeys, noNullPrototype: true });
const unseen = {
  id: line,
  picture: line,
  minutes: fc.nat(),
  spares: fc.array(record({ text: line, quote: line }, ['text']), { maxLength: 2 }),
};
const some = (item) => fc.array(item, { minLength: 1, maxLength: 3 });
const items = some(record({ text: line, label: line, quote: line, ...unseen }, ['id', 'text']));
const cells = (count) => fc.array(fc.oneof(line, fc.constant('')), { minLength: count, maxLength: count });
const section = fc.oneof(
  record(
    {
      heading: line,
      shape: fc.constantFrom(...SHAPES.filter((s) => s !== 'cards' && s !== 'table')),
      items,
      ownPage: fc.boolean(),
      meter: record({ used: fc.nat(), total: fc.nat() }),
    },
    ['heading', 'shape', 'items'],
  ),
  record(
    {
      heading: line,
      shape: fc.constant('table'),
      columns: cells(3),
      items: some(
        record({ text: line, cells: cells(2), label: line, quote: line, ...unseen }, ['id', 'text', 'cells']),
      ),
    },
    ['heading', 'shape', 'columns', 'items'],
  ),
);
const cards = items.map((each) => [{ heading: CARDS_HEADING, shape: 'cards', items: each }]);
const doc = record(
  {
    title: line,
    notes: fc.array(line, { maxLength: 2 }),
    page: fc.constant('single'),
    sections: fc.oneof(cards, some(section)),
  },
  ['title', 'notes', 'sections'],
);

describe('a Doc as Markdown', () => {
  it('reads back as it was written', () => {
    fc.assert(
      fc.property(doc, (each) => void expect(readDoc(writeDoc(each))).toEqual(each)),
      { seed: 3, numRuns: 1000 },
    );
  });

  it('reads any text without throwing', () => {
    const anything = fc.array(
      fc.oneof(line, fc.constantFrom('\n', '\n\n', '\r\n', '    '), fc.string({ unit: 'binary' })),
    );
    fc.assert(
      fc.property(anything, (pieces) => void expect(readDoc(pieces.join('')).sections).toBeInstanceOf(Array)),
      { seed: 4, numRuns: 500 },
    );
    for (const mark of ['>', '> ', '- ', '1. ', '-\t', '- > '])
      expect(readDoc(`## A\n${mark.repeat(10_000)}x`).sections).toHaveLength(1);
  });

  it('puts a card’s words on the line after its heading, and leaves quotes exact', () => {
    const item = { id: '1', text: 'Get your book', quote: 'work out 3*4 <now>' };
    const markdown = writeDoc({
      title: 'T',
      notes: [],
      sections: [{ heading: CARDS_HEADING, shape: 'cards', items: [item] }],
    });
    expect(markdown).toContain('## Step 1\nGet your book\n\n> work out 3*4 <now>\n');
  });

  it('reads another backend’s plain Markdown, keeping HTML, links and sums as text', () => {
    const { sections } = readDoc(
      '## Step 1\nDo 3*4 and 5*6\n## Step 2: Write <your name>\n## Tips\n- **Go** to [x](javascript:y)',
    );
    expect(sections.map(({ shape, items }) => [shape, items.map((item) => item.text)])).toEqual([
      ['cards', ['Do 3*4 and 5*6', 'Write <your name>']],
      ['list', ['Go to [x](javascript:y)']],
    ]);
  });
});
