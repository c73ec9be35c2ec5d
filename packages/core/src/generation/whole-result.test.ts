import fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';
import { readDoc } from '../shapes/read';
import { writeDoc } from '../shapes/write';
import { findTool } from '../tools';
import { initialInputs } from '../tools/inputs';
import { FailureError } from './failure';
import { buildRequest } from './request';
import { generateWhole, PADDING_CARD, paddingNotice } from './whole-result';

const ok = (text) => ({ text, status: 'ok' });
const cards = (count, word = 'Fold') =>
  ok(Array.from({ length: count }, (_, i) => `## Step ${i + 1}\n${word} sheet ${i + 1}`).join('\n\n'));
const sections = (headings) => ok(headings.map((heading) => `## ${heading}\nSome words.`).join('\n\n'));
const SIX = ['Framing', 'Communicating', 'Contributing', 'Teach next', 'In the moment', 'Staff approach'];

function ask(toolId, inputs, ...replies) {
  const tool = findTool(toolId);
  const generate = vi.fn(async () => {
    const reply = replies.shift();
    if (reply instanceof Error) throw reply;
    return reply;
  });
  const request = buildRequest(tool, { ...initialInputs(tool.fields), ...tool.example, ...inputs });
  return { generate, doc: generateWhole({ generate }, tool, request).then(readDoc) };
}
const askForCards = (stepCount, ...replies) => ask('step-cards', { stepCount }, ...replies);
const askNewDay = (includeScript, ...replies) => ask('new-day', { includeScript }, ...replies);
const texts = (doc) => doc.sections.flatMap(({ items }) => items.map(({ text }) => text));
const headings = (doc) => doc.sections.map(({ heading }) => heading);

describe('cards', () => {
  it('are exactly the number asked for, with a second request only after a wrong count', async () => {
    const count = fc.integer({ min: 1, max: 14 });
    const property = fc.asyncProperty(fc.integer({ min: 3, max: 10 }), count, count, async (wanted, first, second) => {
      const { doc, generate } = askForCards(wanted, cards(first), cards(second));
      expect(texts(await doc)).toHaveLength(wanted);
      expect(generate).toHaveBeenCalledTimes(first === wanted ? 1 : 2);
    });
    await fc.assert(property, { seed: 1 });
  });

  it('are trimmed from the end, or padded', async () => {
    expect(texts(await askForCards(3, cards(5), cards(5)).doc).at(-1)).toBe('Fold sheet 3');
    expect(texts(await askForCards(3, cards(1), cards(1)).doc)).toEqual(['Fold sheet 1', PADDING_CARD, PADDING_CARD]);
  });

  it('are asked for twice from our own server too, and say why they were padded', async () => {
    const items = [{ id: '1.1', text: 'Fold it', picture: 'scissors' }];
    const short = ok(writeDoc({ title: 'Boats', notes: [], sections: [{ heading: 'Steps', shape: 'cards', items }] }));
    const { doc, generate } = askForCards(3, short, short);
    expect(paddingNotice(await doc)).toContain('2 cards say');
    expect(generate).toHaveBeenCalledTimes(2);
    expect(paddingNotice(await askForCards(3, cards(3)).doc)).toBeUndefined();
  });

  it('never take a photo or an address from a reply', async () => {
    const photo = 'data:image/jpeg;base64,AAAA';
    const items = [photo, 'https://example.org/a.jpg', 'scissors'].map((picture, at) => ({
      id: `1.${at}`,
      text: `Cut ${at}`,
      picture,
      spares: [{ text: 'Tear', picture: photo }],
    }));
    const reply = ok(writeDoc({ title: '', notes: [], sections: [{ heading: 'Steps', shape: 'cards', items }] }));
    const kept = JSON.stringify(await askForCards(3, reply).doc);
    expect(kept).not.toMatch(/data:|https:/);
    expect(kept).toContain('scissors');
  });

  it('come from whichever answer was nearer', async () => {
    expect(texts(await askForCards(5, cards(2), cards(5, 'Cut')).doc)[0]).toBe('Cut sheet 1');
    expect(texts(await askForCards(5, cards(4), cards(1, 'Cut')).doc)[0]).toBe('Fold sheet 1');
  });

  it('come from a numbered list, and keep within their length', async () => {
    const [long, ...rest] = texts(await askForCards(3, ok(`1. ${'Draw a line '.repeat(20)}\n2. Cut\n3. Glue`)).doc);
    expect(long).toMatch(/^Draw.{60,85}…$/);
    expect(rest).toEqual(['Cut', 'Glue']);
  });

  it('are never padding alone', async () => {
    const prose = ok('Here are some thoughts.');
    await expect(askForCards(3, prose, prose).doc).rejects.toMatchObject({ failure: { kind: 'empty' } });
  });
});

describe('sections', () => {
  it('are asked for again when one is missing', async () => {
    const { doc, generate } = askNewDay(true, sections(SIX), sections([...SIX, 'Script']));
    expect(await doc).toMatchObject({ notes: [], sections: { length: 7 } });
    expect(generate).toHaveBeenCalledTimes(2);
  });

  it('are named in a note when still missing or empty', async () => {
    const short = ok(`${sections(SIX.slice(0, 4)).text}\n\n## In the moment`);
    const { notes } = await askNewDay(false, short, short).doc;
    expect(notes).toEqual(['This result is not whole. It has no “In the moment” or “Staff approach”.']);
  });

  it('may be numbered or in another case', async () => {
    const { doc, generate } = askNewDay(false, sections(SIX.map((each, i) => `${i + 1}. ${each.toUpperCase()}:`)));
    expect((await doc).notes).toEqual([]);
    expect(generate).toHaveBeenCalledTimes(1);
  });

  it('leave out one that the form switched off', async () => {
    expect(headings(await askNewDay(false, sections([...SIX, 'Script'])).doc)).toEqual(SIX);
  });
});

describe('failures', () => {
  const help = { text: '', status: 'refused', reason: 'help' };

  it.each([
    [{ text: '', status: 'refused' }, { kind: 'refused' }],
    [help, { kind: 'help' }],
    [{ text: '', status: 'error' }, { kind: 'service' }],
    [{ text: '', status: 'error', code: 'timeout' }, { kind: 'service' }],
    [
      { text: '', status: 'error', code: 'unusable-input', message: 'Add more.' },
      { kind: 'rejected', detail: 'Add more.' },
    ],
    [ok(' \n'), { kind: 'empty' }],
    [new FailureError({ kind: 'timeout' }), { kind: 'timeout' }],
  ])('are never retried: %o', async (reply, failure) => {
    const { doc, generate } = askForCards(3, reply, cards(3));
    await expect(doc).rejects.toMatchObject({ failure });
    expect(generate).toHaveBeenCalledTimes(1);
  });

  it('of the second request leave the first answer', async () => {
    const { doc } = askForCards(3, cards(2), new FailureError({ kind: 'rate-limited' }));
    expect(texts(await doc)).toEqual(['Fold sheet 1', 'Fold sheet 2', PADDING_CARD]);
  });

  it('of the second request still lead to help, and still cancel', async () => {
    await expect(askForCards(3, cards(2), help).doc).rejects.toMatchObject({ failure: { kind: 'help' } });
    await expect(askForCards(3, cards(2), new Error('Aborted')).doc).rejects.toThrow('Aborted');
  });
});
