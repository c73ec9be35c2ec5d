import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { printoutHtml } from './html';
import { layOut } from './layout';
import { runsOf } from './measure';
import { pageSvg } from './svg';
import { doc, SAMPLES, section } from './test/samples';

const print = (result, childName?) =>
  layOut({ doc: result, toolName: 'A Tool', date: new Date(2027, 0, 6), childName });
const saying = (text) => doc(text, [section('list', text, [{ text, label: text, quote: text, picture: text }])]);

describe('runsOf', () => {
  it.each([
    ['Zoë Nguyễn', ['Zoë Nguyễn']],
    ['Give علي حسن 3 counters.', ['Give ', 'علي حسن', ' 3 counters.']],
    ['الصف 4، افتحوا!', ['الصف 4، افتحوا!']],
    ['Ask 王小明 👩🏽‍🔬', ['Ask ', '王小明', ' ', '👩🏽‍🔬']],
  ])('splits "%s" only where Lexend ends', (text, runs) => {
    expect(runsOf({ text }).map((run) => run.text)).toEqual(runs);
  });
});

describe('pageSvg', () => {
  it('hands the painter what Lexend lacks, and keeps the rest as text', () => {
    const { paper, pages } = print(doc('Cards for 王小明', []), 'علي');
    const painted = [];
    const svg = pageSvg(pages[0], paper, (run) => {
      painted.push([run.text, run.rightToLeft]);
      return { dataUrl: 'data:,', width: 1, ascent: 1, height: 1, pad: 0 };
    });
    expect(painted).toEqual([
      ['王小明', false],
      ['علي', true],
    ]);
    expect(svg).toContain('>Cards for</text><image');
  });

  it('keeps any text as text', () => {
    const markup = fc.constantFrom('<script>', '</text>', '"><image href="//x">', '&lt;', '\u0000', '\ud83d', '\u202e');
    const text = fc.array(fc.oneof(markup, fc.string({ unit: 'binary', maxLength: 8 }))).map((parts) => parts.join(''));
    fc.assert(
      fc.property(text, (words) => {
        const { paper, pages } = print(saying(words), words);
        const between = pageSvg(pages[0], paper).replace(
          /<\/?(?:svg|g|text|tspan|rect|line)(?: [\w:-]+="[^"<>]*")*>|&#\d+;/g,
          '',
        );
        expect(between).not.toMatch(/[<>&\p{Cc}\p{Cs}\u202e]/u);
      }),
      { seed: 7, numRuns: 60 },
    );
  });
});

describe('printoutHtml', () => {
  it('has one sheet a page and loads nothing from outside', () => {
    const printout = print(SAMPLES.boards);
    const html = printoutHtml(printout);
    expect(html.match(/<svg /g)).toHaveLength(printout.pages.length);
    expect(html.match(/url\(data:font/g)).toHaveLength(2);
    expect(html).not.toMatch(/url\((?!data:|#)|(?:src|href)="(?!#)/);
  });
});
