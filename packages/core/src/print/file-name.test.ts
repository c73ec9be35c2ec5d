import { describe, expect, it } from 'vitest';
import { pdfFileName } from './file-name';
import { doc } from './test/samples';

const nameFor = (title, childName?, toolName = 'Step Cards') =>
  pdfFileName({ doc: doc(title, []), toolName, childName, date: new Date(2027, 0, 6) });

describe('pdfFileName', () => {
  it.each([
    ['Fractions week 3', undefined, 'Step Cards - Fractions week 3'],
    ['Ari’s arithmetic', 'Ari', 'Step Cards - arithmetic'],
    ['Fractions for ZOE SMITH', 'Zoë Smith', 'Step Cards - Fractions'],
    ['Will the egg float', 'Will', 'Step Cards - the egg float'],
    ['王小明的分数', '王小明', 'Step Cards - 的分数'],
    ['علي', 'علي', 'Step Cards'],
    ['../a/b: "c"?\n\u202efdp.exe', undefined, 'Step Cards - a b c fdp exe'],
    ['Step cards: volcanoes', undefined, 'Step cards volcanoes'],
  ])('names %j', (title, child, name) => {
    expect(nameFor(title, child)).toBe(`${name} - 2027-01-06.pdf`);
  });

  it('stays within what file systems allow', () => {
    expect(new TextEncoder().encode(nameFor('𠮷'.repeat(80), '', 'Strengths & Interests')).length).toBeLessThan(255);
  });
});
