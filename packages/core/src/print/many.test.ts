import { expect, it } from 'vitest';
import { DEMO_NOTE } from '../generation/stand-in';
import { readNames } from './class-list';
import { pdfFileName } from './file-name';
import { CARD_LAYOUTS } from './job';
import { layOut, layOutAll } from './layout';
import { pageSvg } from './svg';

const LONG = 'Measure the melted water from each of the three cups and record it in the results table.';
const job = (count, more = {}, picture = 'scissors') => ({
  toolName: 'Step Cards',
  date: new Date(2027, 0, 6),
  doc: {
    title: 'Ice for Bo',
    notes: [DEMO_NOTE],
    sections: [
      {
        heading: 'Steps',
        shape: 'cards',
        items: Array.from({ length: count }, (_, id) => ({ id, text: LONG, picture })),
      },
    ],
  },
  ...more,
});
const words = (marks) =>
  marks
    .flatMap((mark) => mark.spans ?? [])
    .map(({ text }) => text)
    .join(' ');

it.each(CARD_LAYOUTS)('fits 3 to 10 full cards on one sheet as %s, on A4 and Letter', (layout) => {
  for (const region of ['GB', 'US']) {
    for (let count = 3; count <= 10; count++) {
      const { pages, paper } = layOut(job(count, { layout, region, childName: 'Bo' }));
      expect(pages, `${count} in ${region}`).toHaveLength(1);
      expect(words(pages[0]).split(LONG)).toHaveLength(count + 1);
      for (const mark of pages[0]) expect(mark.x + (mark.width ?? 0)).toBeLessThan(paper.width - 40);
    }
  }
});

it('gives each child a sheet, on one paper, in a file named for none of them', () => {
  const jobs = ['Al', 'Bo', ''].map((childName) => job(3, { childName }));
  expect(layOutAll(jobs).pages).toEqual(jobs.flatMap((each) => layOut(each).pages));
  expect(pdfFileName(...jobs)).toBe('Step Cards - Ice - 2027-01-06.pdf');
  const wide = { ...job(3), toolName: 'Rubric', doc: { ...job(3).doc, title: 'Other', page: 'landscape' } };
  expect(layOutAll([wide, job(3)]).paper.width).toBe(595);
  expect(pdfFileName(wide, job(3))).toBe('Library - 2 items - 2027-01-06.pdf');
});

it('labels every page of a demo', () => {
  const { pages } = layOut(job(30));
  expect(pages.length).toBeGreaterThan(1);
  for (const page of pages) expect(words(page)).toContain('Demo result');
});

it('draws a photo, and no other address', () => {
  const svg = (picture) => pageSvg(layOut(job(3, {}, picture)).pages[0], { width: 595, height: 842 });
  expect(svg('data:image/jpeg;base64,AAAA')).toContain('href="data:image/jpeg;base64,AAAA"');
  for (const other of ['https://example.org/a.jpg', 'data:image/svg+xml;base64,AAAA', 'data:image/jpeg;base64,"><a']) {
    expect(svg(other)).not.toContain('<image');
  }
});

it('reads a pasted class list', () => {
  expect(readNames(' Al \r\n\nعلي، 王芳, Al')).toEqual({ names: ['Al', 'علي', '王芳', 'Al'] });
  expect(readNames('Shah, Priya\r\nJones, Sam\r\n').names).toEqual(['Priya Shah', 'Sam Jones']);
  expect(readNames('Priya\tShah\nSam\tJones').names).toEqual(['Priya Shah', 'Sam Jones']);
  expect(readNames('Al\n'.repeat(41)).problem).toContain('41 names');
  expect(readNames(`Al\n${'x'.repeat(41)}`).problem).toContain('Name 2');
});
