import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { readDocument } from './document';
import { LIMITS } from './limits';
import { repairGlyphs } from './pdf-glyphs';
import { at, docx, japanese, odt, pdf, pptx, raised, shape, wordParagraph, zip } from './test/files';

const linesOf = async (file) => {
  const reply = await readDocument(file);
  return reply.status === 'ok' ? reply.text.split('\n') : reply;
};
const rtf = (body) => Buffer.from(`{\\rtf1\\ansi${body}}`, 'latin1');

describe('PDF', () => {
  it('rejoins wrapped lines, and keeps headings and list items apart', async () => {
    const page = [
      at(50, 100, 'Starter'),
      at(50, 112, 'Pupils sort the picture cards into two hoops, work-'),
      at(50, 124, 'ing in pairs, and then explain their choices to Mr'),
      at(50, 136, 'Okafor.'),
      at(50, 148, '1. Read the card'),
      at(50, 160, '2. Place it'),
    ];
    expect(await linesOf(pdf([page]))).toEqual([
      'Starter',
      'Pupils sort the picture cards into two hoops, working in pairs, and then explain their choices to Mr Okafor.',
      '1. Read the card',
      '2. Place it',
    ]);
  });

  it('drops repeated footers and page numbers, and keeps the title and numbered headings', async () => {
    const pages = ['Sort', 'Count', 'Draw'].map((verb, index) => [
      at(50, 30, 'Seeds'),
      at(50, 70, `Activity ${index + 1}`),
      at(50, 200, `${verb} the seeds.`),
      at(50, 770, 'Hill School science'),
      at(500, 770, `Page ${index + 1} of 3`),
    ]);
    expect((await linesOf(pdf(pages))).join('/')).toBe(
      'Seeds/Activity 1/Sort the seeds./Activity 2/Count the seeds./Activity 3/Draw the seeds.',
    );
  });

  it('gives a table row one line, however its cells wrap', async () => {
    const page = [
      ...[at(50, 200, '5 min'), at(150, 200, 'Pupils name the'), at(150, 212, 'shapes.'), at(350, 200, 'Cards')],
      ...[at(50, 240, '10 min'), at(150, 240, 'They draw one.'), at(350, 240, 'Rulers')],
    ];
    expect(await linesOf(pdf([page]))).toEqual([
      '5 min | Pupils name the shapes. | Cards',
      '10 min | They draw one. | Rulers',
    ]);
  });

  it('reads a font that only names its character map', async () => {
    expect(await linesOf(pdf([[japanese('算数の授業')]]))).toEqual(['算数の授業']);
  });

  it('reads a page of sums, which has few words', async () => {
    expect(
      await linesOf(pdf([[at(50, 200, '12 + 34 = ___'), at(50, 240, '56 + 78 = ___'), at(50, 280, '90 + 12 = 102')]])),
    ).toHaveLength(3);
  });

  it.each([
    ['1.5 Graphing', '', '1.5 Graphing'],
    ['Plot it.', ' Then stop.', 'Plot it. Then stop.'],
    ['Give it in cm', '', 'Give it in cm²'],
    ['Work out side', ' + 4', 'Work out side² + 4'],
    ['Area = side', '', 'Area = side²'],
  ])('drops a footnote’s mark and keeps a power: %s', async (before, after, read) => {
    const end = 50 + before.length * 6;
    const page = [
      at(50, 100, 'Pupils sort the picture cards into two hoops.'),
      at(50, 200, before),
      raised(end, 200, '2'),
      at(end + 3.6, 200, after),
    ];
    expect((await linesOf(pdf([page]))).at(-1)).toBe(read);
  });

  it('repairs the ligatures and accents of TeX fonts', () => {
    expect(repairGlyphs('\x1cnd the di\x1berence, ´el`eve').normalize()).toBe('find the difference, élève');
  });
});

describe('office files', () => {
  const cell = (...paragraphs) => `<w:tc>${paragraphs.map(wordParagraph).join('')}</w:tc>`;

  it('keeps Word rows whole, and opens a table that is only a box', async () => {
    const rows = `<w:tr>${cell('Main')}${cell('Fold the strip', 'Shade one half.')}</w:tr><w:tr>${cell('Plenary', 'Share.')}</w:tr>`;
    expect(
      await linesOf(docx(`${wordParagraph('\ufb01sh &amp; chi\u200bps &lt;b&gt;')}<w:tbl>${rows}</w:tbl>`)),
    ).toEqual(['fish & chips <b>', 'Main | Fold the strip. Shade one half.', 'Plenary', 'Share.']);
  });

  it('keeps a power in every format', async () => {
    const word = '<w:r><w:t>Find 2</w:t></w:r><w:r><w:rPr><w:vertAlign w:val="superscript"/></w:rPr><w:t>3</w:t></w:r>';
    const slide = shape('Find 2</a:t></a:r><a:r><a:rPr baseline="30000"/><a:t>3');
    expect(await linesOf(docx(`<w:p>${word}</w:p>`))).toEqual(['Find 2³']);
    expect(await linesOf(pptx([['slide1', slide]]))).toEqual(['Find 2³']);
    expect(await linesOf(rtf(' Find 2{\\super 3} + 4\\super 2\\nosupersub  + 1'))).toEqual(['Find 2³ + 4² + 1']);
    const style = (name, position) =>
      `<style:style style:name="${name}"><style:text-properties style:text-position="${position}"/></style:style>`;
    const span = (name, text) => `<text:span text:style-name="${name}">${text}</text:span>`;
    const styles = style('T1', 'super 58%') + style('T2', '0% 100%');
    expect(await linesOf(odt(`${styles}<text:p>Find 2${span('T1', 3)}${span('T2', ' + 1')}</text:p>`))).toEqual([
      'Find 2³ + 1',
    ]);
  });

  it('reads slides in the order shown, title first, without their numbers', async () => {
    const file = pptx([
      ['slide2', shape('Body') + shape('Title', 'title') + shape('1', 'sldNum')],
      ['slide10', shape('Second')],
      ['slide1', shape('Third')],
    ]);
    expect(await linesOf(file)).toEqual(['Title', 'Body', 'Second', 'Third']);
  });

  it('reads OpenDocument lists and rows, without comments or deletions', async () => {
    const body =
      '<text:tracked-changes><text:p>Deleted</text:p></text:tracked-changes>' +
      '<text:h>Warm<text:s/>up<office:annotation><text:p>Comment</text:p></office:annotation></text:h>' +
      '<text:list><text:list-item><text:p>Jog</text:p></text:list-item></text:list>' +
      '<table:table-row><table:table-cell><text:p>5</text:p></table:table-cell><table:table-cell><text:p>Stretch</text:p></table:table-cell></table:table-row>';
    expect(await linesOf(odt(body))).toEqual(['Warm up', '• Jog', '5 | Stretch']);
  });

  it('reads RTF code pages, Unicode and rows, and leaks no picture data', async () => {
    const file = rtf(
      String.raw`\ansicpg1252{\fonttbl{\f0 Arial;}{\f1\fcharset204 Arial;}}\f0 Caf\'e9 \u8364? {\f1\'e4\'e0}{\pict 89504e47}\par` +
        String.raw`\pard\intbl Start\cell Read\par Write\cell\row\pard End`,
    );
    expect(await linesOf(file)).toEqual(['Café € да', 'Start | Read. Write', 'End']);
  });
});

describe('refusals', () => {
  const compound = (name) => Buffer.concat([Buffer.from('d0cf11e0a1b11ae1', 'hex'), Buffer.from(name, 'utf16le')]);
  const key = `<${'ab'.repeat(32)}>`;
  const locked = `/ID [<01> <01>] /Encrypt << /Filter /Standard /V 1 /R 2 /P -4 /O ${key} /U ${key} >>`;

  it.each([
    ['a scan', pdf([[]]), 'no-text', /^No readable text found — paste the lesson instead\.$/],
    ['a symbol font', pdf([[at(50, 200, '& # q q ! " $ % & w . . h # # j k ! & ? @ ; q')]]), 'no-text', /jumbled/],
    ['a locked PDF', pdf([[at(50, 200, 'Hello')]], locked), 'password', /password/],
    ['a locked Word file', compound('EncryptedPackage'), 'password', /password/],
    ['a locked OpenDocument file', odt('', '<manifest:encryption-data/>'), 'password', /password/],
    ['an old Word file', compound('WordDocument'), 'unsupported', /old Office/],
    ['a spreadsheet', zip({ 'xl/workbook.xml': '<workbook/>' }), 'unsupported', /kind of file/],
    ['a photo', Buffer.from('89504e470d0a1a0a0000', 'hex'), 'unsupported', /kind of file/],
    ['half a Word file', docx(wordParagraph('Hello')).slice(0, 80), 'damaged', /damaged/],
    ['half an RTF file', rtf(' Hello').subarray(0, -1), 'damaged', /damaged/],
    ['too many pages', pdf(Array(LIMITS.pages + 1).fill([])), 'too-large', /100 pages/],
    ['too much text', rtf(` ${'word '.repeat(LIMITS.characters / 4)}`), 'too-large', /characters/],
    ['a file that unpacks too far', odt(' '.repeat(LIMITS.unzippedMegabytes * 2 ** 20)), 'too-large', /unpacks/],
  ])('names the cause for %s', async (_, file, code, message) => {
    expect(await readDocument(file)).toEqual({ status: 'error', code, message: expect.stringMatching(message) });
  });

  it('gives clean text or a message for any corrupted file', async () => {
    const files = [
      pdf([[at(50, 200, 'Count the seeds.')]]),
      docx(wordParagraph('Count')),
      odt('<text:p>Count</text:p>'),
      rtf(' Count\\par'),
    ];
    const damage = fc.array(fc.tuple(fc.nat(), fc.nat(255)), { minLength: 1, maxLength: 5 });
    await fc.assert(
      fc.asyncProperty(fc.constantFrom(...files), damage, async (file, changes) => {
        const bytes = Uint8Array.from(file);
        for (const [place, value] of changes) bytes[place % bytes.length] = value;
        const reply = await readDocument(bytes);
        expect(reply.status === 'ok' ? reply.text : reply.message).toMatch(/^[^\0-\x09\x0b-\x1f]+$/);
      }),
      { seed: 4, numRuns: 80 },
    );
  });
});
