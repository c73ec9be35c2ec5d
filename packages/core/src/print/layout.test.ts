import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { SHAPES } from '../shapes/doc';
import { layOut } from './layout';
import { widthOf } from './measure';
import { MARGIN } from './paper';
import { cardSet, doc, fullGuide, prose, SAMPLES, section, times } from './test/samples';

const print = (result, more = {}) => layOut({ doc: result, toolName: 'A Tool', date: new Date(2027, 0, 6), ...more });
const textMarks = (page) => page.filter((mark) => mark.kind === 'text');
const lineOf = (mark) => mark.spans.map((span) => span.text).join('');
const linesOf = (page) => textMarks(page).map(lineOf);
const textOf = (page) => linesOf(page).join(' ');
const inBody = (paper) => (mark) => mark.y <= paper.height - MARGIN.bottom + 0.5;

function strays({ paper, pages }) {
  return pages.flat().filter((mark) => {
    const isText = mark.kind === 'text';
    const length = isText ? mark.spans.reduce((sum, span) => sum + widthOf(span, mark.size), 0) : mark.width;
    const width = mark.turned ? 0 : length;
    const left = mark.x - width * { start: 0, middle: 0.5, end: 1 }[mark.align ?? 'start'];
    const isFooter = isText && /^(?:Page \d|Pictures: )/.test(lineOf(mark));
    const isLow = !isFooter && !inBody(paper)({ y: mark.y + (mark.height ?? 0) });
    return isLow || !(mark.y >= MARGIN.top && left >= MARGIN.side - 1 && left + width <= paper.width - MARGIN.side + 1);
  });
}

describe.each(['GB', 'US'])('on the paper of %s', (region) => {
  it.each(Object.keys(SAMPLES))('keeps %s inside the margins', (name) => {
    expect(strays(print(SAMPLES[name], { region, childName: 'W'.repeat(40) }))).toEqual([]);
  });

  it.each(times(8, (index) => index + 3))(
    'fills one page with %i cards of the longest kind, in large type',
    (count) => {
      const { paper, pages } = print(cardSet(count, 90), { region, childName: 'Ari' });
      expect(pages).toHaveLength(1);
      const cards = pages[0].filter((mark) => mark.kind === 'box' && mark.width > 400);
      const tickBoxes = pages[0].filter((mark) => mark.kind === 'box' && mark.width === mark.height && mark.x > 400);
      expect([cards.length, tickBoxes.length]).toEqual([count, count]);
      expect(cards.at(-1).y + cards.at(-1).height).toBeGreaterThan(paper.height * 0.88);
      expect(textMarks(pages[0]).find((mark) => lineOf(mark).startsWith('Tell')).size).toBeGreaterThanOrEqual(15);
    },
  );

  it('fits the fullest guide on one page', () => {
    expect(print(fullGuide, { region }).pages).toHaveLength(1);
  });

  it('never ends a page on a heading, wherever the break falls', () => {
    for (let count = 20; count < 50; count++) {
      const filler = section(
        'list',
        'Filler',
        times(count, () => ({ text: 'One line.' })),
      );
      const { paper, pages } = print(doc('T', [filler, { ...SAMPLES.grids.sections[0], heading: 'Second' }]), {
        region,
      });
      const page = pages.find((each) => linesOf(each.filter(inBody(paper))).includes('Second'));
      expect(textOf(page)).toMatch(/Second .*Tell the class/);
    }
  });
});

describe('layOut', () => {
  it('chooses the paper by region, and turns it for a landscape result', () => {
    expect(print(cardSet(3)).paper).toEqual({ width: 595, height: 842 });
    expect(print(cardSet(3), { region: 'ca' }).paper).toEqual({ width: 612, height: 792 });
    expect(print(SAMPLES.rubric, { region: 'US' }).paper).toEqual({ width: 792, height: 612 });
  });

  it('heads the page with tool, date, title, name and notes', () => {
    const [page] = print(
      { ...cardSet(3), notes: ['A demo.'] },
      { childName: 'علي', region: 'US', mode: 'student' },
    ).pages;
    expect(linesOf(page).slice(0, 5)).toEqual(['A Tool', 'January 6, 2027', 'Equivalent fractions', 'علي', 'A demo.']);
  });

  it('numbers pages only when there are several, and credits pictures only where they print', () => {
    expect(textOf(print(fullGuide).pages[0])).not.toMatch(/Page \d|OpenMoji/);
    const [first, second] = print(SAMPLES.plan).pages.map(textOf);
    expect(first).toMatch(/OpenMoji.*CC BY-SA.* Page 1 of 2$/);
    expect(second).toMatch(/Answer: Nine\. Page 2 of 2$/);
  });

  it('shares cards evenly between pages when one would make them small', () => {
    const { pages } = print(cardSet(10, 150));
    expect(pages.map((page) => page.filter((mark) => mark.kind === 'box' && mark.width > 400).length)).toEqual([5, 5]);
  });

  it.each([
    ['cards', [{ text: 'Fold the paper.' }]],
    ['board', [{ text: 'Coat' }]],
    ['list', [{ text: 'I can ask for a break.', picture: 'pencil' }]],
  ])("keeps a teacher's notes off a child's %s", (shape, items) => {
    const noted = doc('T', [section(shape, 'Mine', items)], { notes: ['Eye contact is left out.'] });
    for (const layout of ['page', 'strip']) expect(textOf(print(noted, { layout }).pages[0])).not.toContain('Eye');
  });

  it("prints a teacher's notes on a page for staff, and never the line on what was checked", () => {
    const staff = section('list', 'Staff approach', [{ text: 'Agree one signal.' }]);
    const [page] = print(doc('T', [staff], { notes: ['For staff.'], checked: { passed: ['whole'] } })).pages;
    expect(linesOf(page).slice(2)).toEqual(['T', 'For staff.', 'Staff approach', 'Agree one signal.']);
  });

  it("keeps staff's title and notes off a pupil's own page", () => {
    const script = section('paragraph', 'Script', [{ text: 'I can ask for a break.' }], { ownPage: true });
    const staff = section('list', 'Staff approach', [{ text: 'Agree one signal.' }]);
    const { pages } = print(doc('Leaves the room', [staff, script, staff], { notes: ['For staff.'] }));
    expect(pages).toHaveLength(2);
    expect(linesOf(pages[1])).toEqual([
      'A Tool · Script',
      '6 January 2027',
      'My plan',
      'I can ask for a break.',
      'Page 2 of 2',
    ]);
  });

  it.each([
    ['Words and pictures', 'My steps'],
    ['Mornings', 'Mornings'],
  ])('titles a child’s board headed “%s” as “%s”', (heading, title) => {
    const board = section('board', heading, [{ label: '1', text: 'Coat' }], { ownPage: true });
    expect(linesOf(print(doc('T', [section('list', 'Staff', [{ text: 'Point.' }]), board])).pages[1])[2]).toBe(title);
  });

  it('gives a child’s pictured script a second page rather than small type', () => {
    const lines = times(20, () => ({ text: 'I can wait.', picture: 'pencil' }));
    const marks = textMarks(print(doc('T', [section('list', 'Why', lines)])).pages.flat());
    expect(marks.filter((mark) => lineOf(mark) === 'I can wait.').map(({ size }) => size)).toEqual(Array(20).fill(17));
  });

  it('counts on through steps that follow steps, and starts again after anything else', () => {
    const part = (shape, count) =>
      section(
        shape,
        'H',
        times(count, () => ({ text: 'Go.' })),
      );
    const [page] = print(doc('T', [part('steps', 1), part('steps', 2), part('list', 1), part('steps', 1)])).pages;
    expect(linesOf(page).filter((line) => /^\d$/.test(line))).toEqual(['1', '2', '3', '1']);
  });

  it.each(SHAPES)('prints a source only for moves, as the screen does: %s', (shape) => {
    const [page] = print(doc('T', [section(shape, 'H', [{ text: 'Go.', quote: 'Source' }])])).pages;
    expect(textOf(page).includes('Source')).toBe(shape === 'moves');
  });

  it('sets High apart from Some, without colour', () => {
    const grid = section('table', 'H', [{ text: 'Go.', cells: ['High', 'Some'] }], { columns: ['Step', 'A', 'B'] });
    const [page] = print(doc('T', [grid])).pages;
    const isRinged = ({ x }) => page.some((mark) => mark.kind === 'box' && mark.x < x && x < mark.x + mark.width);
    const look = (mark) => [lineOf(mark), !!mark.spans[0].bold, isRinged(mark)];
    expect(textMarks(page).slice(-2).map(look)).toEqual([
      ['High', true, true],
      ['Some', false, false],
    ]);
  });

  it("repeats a table's column heads on each page", () => {
    const { pages } = print(doc('T', [SAMPLES.grids.sections[1]]));
    expect(pages.map((page) => linesOf(page).includes('Day 5'))).toEqual([true, true]);
  });

  it('draws the overage of a meter, in dashes and in words', () => {
    const [page] = print(doc('T', [SAMPLES.plan.sections[0]])).pages;
    const bowls = page.filter((mark) => mark.kind === 'box' && mark.width > 10);
    expect([bowls.filter((mark) => mark.filled).length, bowls.filter((mark) => mark.dashed).length]).toEqual([8, 2]);
    expect(textOf(page)).toContain('2 over');
  });

  it('runs an overlong single page on, rather than cutting it', () => {
    const long = doc('T', [section('paragraph', 'P', [{ text: `${prose(20_000)} Zebra` }])], { page: 'single' });
    expect(textOf(print(long).pages.at(-1))).toContain('Zebra');
  });

  it('prints every word of any result once, inside the margins, with no blank page', () => {
    const lengths = fc.array(fc.oneof({ weight: 8, arbitrary: fc.integer({ min: 1, max: 40 }) }, fc.constant(900)), {
      minLength: 1,
      maxLength: 9,
    });
    const sections = fc.array(fc.tuple(fc.constantFrom(...SHAPES), lengths, fc.boolean()), {
      minLength: 1,
      maxLength: 3,
    });
    fc.assert(
      fc.property(
        sections,
        fc.constantFrom('GB', 'US'),
        fc.constantFrom(undefined, 'landscape'),
        (plans, region, page) => {
          let count = 0;
          const item = (length) => ({
            text: times(length, () => `w${count++}`).join(' '),
            label: length % 2 ? 'Label' : undefined,
            picture: 'pencil',
            minutes: 5,
          });
          const made = plans.map(([shape, sizes, ownPage]) => section(shape, 'Heading', sizes.map(item), { ownPage }));
          const printout = print(doc('Title', made, { page }), { region });
          const words = printout.pages.map((marks) => textOf(marks).match(/\bw\d+/g) ?? []);
          expect(words.flat().sort()).toEqual(times(count, (index) => `w${index}`).sort());
          expect(
            printout.pages.filter((marks, index) => words[index].length === 0 && textMarks(marks).length < 5),
          ).toEqual([]);
          expect(strays(printout)).toEqual([]);
        },
      ),
      { seed: 7, numRuns: 40 },
    );
  });
});
