import { describe, expect, it } from 'vitest';
import { buildRequest } from '../../generation/request';
import { createStandIn } from '../../generation/stand-in';
import { docText } from '../../shapes/doc';
import { readDoc } from '../../shapes/read';
import { tools } from '../../tools';
import { initialInputs } from '../../tools/inputs';
import { compose } from '../compose';
import { regionalWording } from './regional';

const LINE = 'Pupils practise with coloured metre rules, then organise their maths.';

it.each([
  ['US', 'Students practice with colored meter rules, then organize their math.'],
  ['ca', 'Students practise with coloured metre rules, then organize their math.'],
  ['GB', LINE],
  ['AU', LINE],
  [undefined, LINE],
])('words a line for %s', (region, worded) => expect(regionalWording(region, '')(LINE)).toBe(worded));

describe('in the United States', () => {
  const worded = regionalWording('US', '');

  it.each([
    ['Tick each step at break.', 'Check each step at recess.'],
    ['Hold a rubber, not a rubber band.', 'Hold an eraser, not a rubber band.'],
    ['Open an exercise book.', 'Open a notebook.'],
  ])('uses its school words: %s', (text, local) => expect(worded(text)).toBe(local));

  it.each([
    'Ask {pupil} for a break.',
    'Your four-hour tour may surprise you, so exercise.',
    'Read about the Labour Party and Lady Jane Grey.',
    'Light passes through the pupil to the retina.',
    'The clock ticks.',
    'The British write colour, and Americans write color.',
  ])('leaves alone: %s', (text) => expect(worded(text)).toBe(text));

  it('keeps a word that the user typed, and every quote', async () => {
    const source = 'Pupils colour the grey map.';
    const slots = [{ text: 'Let each pupil pick a favourite colour.', label: 'Behaviour', quote: source }];
    const plan = { title: 'Organising', notes: ['For maths.'], sections: [{ heading: 'H', shape: 'moves', slots }] };
    const events = [];
    const doc = await compose(plan, {
      mode: 'teacher',
      source,
      wording: regionalWording('US', source),
      onEvent: (event) => events.push(event),
    });
    expect(docText(doc)).toBe(`Organizing\nFor math.\nH\nBehavior Let each pupil pick a favorite colour. ${source}`);
    expect(events.map(({ item }) => item)).toEqual(doc.sections[0].items);
  });

  it.each(tools)('loses no item of $name', async (tool) => {
    const form = { ...initialInputs(tool.fields), ...tool.example };
    const sizes = async (region) =>
      readDoc((await createStandIn().generate(buildRequest(tool, form, { context: { region } }))).text).sections.map(
        ({ heading, items }) => [heading, items.length],
      );
    expect(await sizes('US')).toEqual(await sizes('GB'));
  });
});
