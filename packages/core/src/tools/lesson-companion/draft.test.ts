import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildRequest } from '../../generation/request';
import { createStandIn } from '../../generation/stand-in';
import { MOVE_LIMIT } from '../../practice/moves/situation';
import { LENSES } from '../../practice/tags';
import { QUOTE_LIMIT } from '../../practice/triggers/excerpt';
import { readDoc } from '../../shapes/read';
import { lessonCompanion } from './form';
import { WHOLE_LESSON } from './whole-lesson';

async function guide(lesson, lenses) {
  const doc = readDoc((await createStandIn().generate(buildRequest(lessonCompanion, { lesson, lenses }))).text);
  const [working, moves, oneThing] = doc.sections.map((section) => section.items);
  return { doc, working, moves, oneThing, matched: moves.filter(({ text }) => !text.startsWith(WHOLE_LESSON)) };
}

const STEPS = [
  'Show the video clip about tides.',
  'Have students discuss the question with a partner.',
  'Divide the class into groups of four.',
  'Students paint a picture of the shore.',
  'Students read the passage on page 12.',
  'Students write a paragraph about low tide.',
  'Each group presents to the class.',
  'The moon pulls on the sea.',
];

test('any lesson and lenses give one page that covers exactly those lenses, in order, with exact quotes', async () => {
  const lessons = fc.shuffledSubarray(STEPS, { minLength: 1 }).map((steps) => `Tides\n${steps.join('\n')}`);
  await fc.assert(
    fc.asyncProperty(lessons, fc.subarray([...LENSES], { minLength: 1 }), async (lesson, lenses) => {
      const { doc, moves, matched } = await guide(lesson, lenses);
      expect(doc.page).toBe('single');
      expect(doc.sections.map(({ heading }) => heading)).toEqual(lessonCompanion.outputSections({}));
      expect(new Set(moves.map(({ label }) => label))).toEqual(new Set(lenses));
      expect(moves.length).toBeLessThanOrEqual(9);
      expect(moves.length).toBeGreaterThanOrEqual(lenses.length <= 2 ? 2 * lenses.length : lenses.length);
      for (const { quote, text } of moves) {
        expect(lesson).toContain(quote);
        expect(quote.length).toBeLessThanOrEqual(QUOTE_LIMIT);
        expect(text.length).toBeLessThanOrEqual(MOVE_LIMIT);
      }
      const places = matched.map(({ quote }) => lesson.indexOf(quote));
      expect(places).toEqual([...places].sort((a, b) => a - b));
    }),
    { seed: 1, numRuns: 60 },
  );
});

test('a move uses the moment’s own material', async () => {
  const { matched } = await guide('Pots\nStudents shape the clay into a bowl.', ['sensory']);
  expect(matched[0]).toMatchObject({
    quote: 'Students shape the clay into a bowl.',
    text: expect.stringContaining('touch the clay'),
  });
});

test.each([
  'Students run the simulation twice.',
  'Students draw a conclusion.',
  'Pupils do not sing today.',
  'Farmers use soil to grow food.',
  'The wolf ran to the door and started to sing.',
])('no sensory move is forced on “%s”', async (line) => {
  const { matched, moves } = await guide(`A lesson\n${line}`, ['sensory']);
  expect(matched).toEqual([]);
  expect(moves).toHaveLength(2);
});

test('“If you do one thing” keeps the words to say whole', async () => {
  const { oneThing } = await guide('Rivers\nRecap last lesson.', ['anxiety']);
  expect(oneThing[0].text).toMatch(/^Say: “[^”]+\. [^”]+” Start here because/);
});

test('standards are never quoted', async () => {
  const lesson =
    'Poems\nStandards\n- Students write a poem and present to the class.\nProcedure\nStudents read the poem.';
  const { moves } = await guide(lesson, [...LENSES]);
  expect(new Set(moves.map(({ quote }) => quote))).toEqual(new Set(['Students read the poem.']));
});

test('a whole-lesson move uses the lesson’s key words', async () => {
  const { moves } = await guide('Rivers\nKey words: source, meander\nDivide the class into groups.', ['communication']);
  expect(moves.map(({ text }) => text).join(' ')).toContain('“source” and “meander”');
});

test('“Already working” quotes the lesson, or says that nothing stood out', async () => {
  expect((await guide('Fractions\nModel how to fold the strip.', ['social'])).working[0].quote).toBe(
    'Model how to fold the strip.',
  );
  expect((await guide('Fractions', ['social'])).working[0].text).toMatch(/^Nothing stood out/);
});
