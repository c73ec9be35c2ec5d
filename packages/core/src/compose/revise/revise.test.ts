import { describe, expect, it, vi } from 'vitest';
import { buildRequest } from '../../generation/request';
import { standInModels } from '../../generation/stand-in';
import { readDoc } from '../../shapes/read';
import { tools } from '../../tools';
import { initialInputs } from '../../tools/inputs';
import { compose } from '../compose';
import { createComposer } from '../service';
import { revise } from './revise';

const typed = 'Pupils fold the card. They cut out a star.\nPupils paint the star gold, then hang it up.';
const ADVICE = ['Dim the lights.', 'Open a window.', 'Move the desk.'];
const list = (slots = ADVICE, more = {}) => ({ heading: 'Try', shape: 'list', slots, ...more });
const cards = (...slots) => ({ heading: 'Steps', shape: 'cards', slots });

async function revised(section, answer, more = {}) {
  const complete = vi.fn(async (completion) => (typeof answer === 'function' ? answer(completion) : answer));
  const events = [];
  const setting = { mode: 'teacher', typed, task: typed, model: { complete }, ...more };
  const doc = await compose(
    { title: 'T', sections: [section].flat() },
    {
      ...setting,
      source: typed.replace('\n', ' '),
      onEvent: (event) => events.push(event),
      revise: (drafted) => revise(drafted, setting),
    },
  );
  const items = doc.sections.flatMap((each) => each.items);
  return { doc, items, texts: items.map(({ text }) => text), events, complete };
}

describe('a revision', () => {
  it.each([
    [{ 2: 'rewrite: Open the door.' }, ['Dim the lights.', 'Open the door.', 'Move the desk.']],
    [{ 1: 'drop' }, ['Open a window.', 'Move the desk.']],
    [{ 3: 'move up' }, ['Dim the lights.', 'Move the desk.', 'Open a window.']],
    [{ 1: 'add before: Shut the door.' }, ['Shut the door.', ...ADVICE]],
    [{ 1: 'drop', 3: 'add after: Shut the door.' }, ['Open a window.', 'Move the desk.', 'Shut the door.']],
  ])('makes the edits %o', async (answer, texts) => expect((await revised(list(), answer)).texts).toEqual(texts));

  it('arrives as a replacement after the whole draft, which stays as a spare', async () => {
    const { doc, items, events } = await revised(list(), { 2: 'rewrite: Open the door.' });
    expect(events.map(({ type }) => type)).toEqual(['item', 'item', 'item', 'replace']);
    expect(events[3].items).toEqual(items);
    expect(items[1]).toEqual({ id: '1.2', text: 'Open the door.', spares: [{ text: 'Open a window.' }] });
    expect(doc.checked.revised).toBe(true);
  });

  it.each([
    ['masking', 'Ask him to sit still.'],
    ['filler', 'Provide support as needed.'],
    ['a repeat', 'Move the desk.'],
    ['a cut sentence', 'Open the window so that'],
    ['an invented number', 'Open the window for 25 minutes.'],
    ['an address', 'See www.example.org for more.'],
    ['the prompt’s example', 'Clip a marker on the needle after every few stitches.'],
    ['its own safety advice', 'Take your time in a fire drill.'],
    ['too much', `Open ${'a very wide window and '.repeat(12)}stop.`],
  ])('leaves the draft’s item in place of %s', async (_, text) => {
    const { texts, doc } = await revised(list(), { 2: `rewrite: ${text}` });
    expect(texts).toEqual(ADVICE);
    expect(doc.checked.revised).toBeUndefined();
  });

  it('is held to the tool’s own marks and to a pupil’s reading level', async () => {
    const answer = { 1: `rewrite: Dim ${'some more and '.repeat(7)}stop.` };
    expect((await revised(list(), answer)).texts).not.toEqual(ADVICE);
    expect((await revised(list(), answer, { mode: 'student' })).texts).toEqual(ADVICE);
    expect((await revised(list(ADVICE, { accepts: ({ text }) => text.length < 20 }), answer)).texts).toEqual(ADVICE);
  });

  it.each([
    ['fails', () => Promise.reject(new Error('engine'))],
    ['is cut or does not fit', undefined],
    ['is something else', ['drop']],
    ['names no such line', { 9: 'drop' }],
    ['finds nothing wrong', { 1: 'ok', 2: 'ok', 3: 'ok' }],
  ])('leaves the draft when it %s', async (_, answer) => {
    const { texts, events } = await revised(list(), answer);
    expect(texts).toEqual(ADVICE);
    expect(events).toHaveLength(3);
  });

  it('stops when the client leaves', async () => {
    const client = new AbortController();
    await expect(revised(list(), () => client.abort(), { signal: client.signal })).rejects.toThrow(/abort/);
  });

  it('shows fixed and computed parts to the model, and never changes them', async () => {
    const sections = [
      list([{ text: 'Walk out with your class.', fixed: true }, 'Leave your bag.']),
      { heading: 'Times', shape: 'timeline', slots: [{ text: 'Fold.', minutes: 5 }] },
      list(['Tell an adult.', 'Open a window.'], { heading: 'Help' }),
    ];
    const { texts, complete } = await revised(sections, { 1: 'rewrite: Open the door.', 2: 'drop', 3: 'drop' });
    expect(texts).toEqual([
      'Walk out with your class.',
      'Leave your bag.',
      'Fold.',
      'Tell an adult.',
      'Open the door.',
    ]);
    const [{ messages, schema }] = complete.mock.calls[0];
    expect(schema.required).toEqual(['1']);
    for (const part of [typed, ...texts.slice(0, -1)]) expect(messages.at(-1).content).toContain(part);
    expect((await revised(sections[0], {})).complete).not.toHaveBeenCalled();
  });

  it('keeps each label, and a count that the heading promises', async () => {
    const labelled = ADVICE.map((text, at) => ({ text, label: `Lens ${at}` }));
    expect((await revised(list(labelled), { 1: 'drop', 2: 'add after: Shut the door.' })).texts).toEqual(ADVICE);
    expect((await revised(list(ADVICE, { heading: 'Three ways in' }), { 1: 'drop' })).texts).toEqual(ADVICE);
  });
});

describe('revised cards', () => {
  const DRAFT = ['Fold the card.', 'Cut out a star.'];
  const answer = { 2: 'add after: Paint the star gold.' };

  it('are never fewer than drafted or more than were asked for', async () => {
    expect((await revised(cards(...DRAFT), answer, { cardCount: 2 })).texts).toEqual(DRAFT);
    expect((await revised(cards(...DRAFT), { 1: 'drop' }, { cardCount: 2 })).texts).toEqual(DRAFT);
  });

  it('take their quote and picture from code', async () => {
    const { items } = await revised(cards(...DRAFT), answer, { cardCount: 3, pictureFor: async () => 'paintbrush' });
    expect(items[2]).toMatchObject({ quote: 'Pupils paint the star gold, then hang it up.', picture: 'paintbrush' });
  });

  it.each(['Bake a lemon cake.', 'Pupils cut out a star.', 'Paint the star gold.'])('cannot say: %s', async (text) => {
    expect((await revised(cards(...DRAFT), { 2: `rewrite: ${text}` })).texts).toEqual(DRAFT);
  });
});

describe.each(tools)('$name', (tool) => {
  const request = buildRequest(tool, { ...initialInputs(tool.fields), ...tool.example });
  const resultWith = async (verdict, mayRevise) => {
    const complete = async ({ unhurried, schema }) =>
      unhurried ? Object.fromEntries(schema.required.map((line) => [line, verdict])) : undefined;
    return readDoc(
      (await createComposer({ ...standInModels, language: { complete }, mayRevise }).generate(request)).text,
    );
  };

  it('keeps every section and label under a model that drops everything, and is untouched with revising off', async () => {
    const outline = ({ sections }) =>
      sections.map(({ heading, items }) => [heading, new Set(items.flatMap(({ label }) => label ?? []))]);
    const draft = await resultWith('ok', true);
    expect(outline(await resultWith('drop', true))).toEqual(outline(draft));
    expect(await resultWith('move up', false)).toEqual(draft);
  });
});
