import fc from 'fast-check';
import { expect, test } from 'vitest';
import { run } from '../../task/test/run';
import { createComposer } from '../../compose/service';
import { standInModels } from '../../generation/stand-in';
import './draft';
import { skillChaining } from './form';
import { splitIntoParts, stagesOf } from './stages';

const numbers = (span) => (span ? Array.from({ length: span.last - span.first + 1 }, (_, i) => span.first + i) : []);
const answering = (lines) => createComposer({ ...standInModels, language: { complete: async () => lines } });

test('in stage k the learner does the first or last k steps, and the adult the rest', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 40 }), fc.constantFrom('forward', 'backward'), (count, direction) => {
      const all = numbers({ first: 1, last: count });
      stagesOf(count, direction).forEach(({ learner, adult }, index) => {
        const order = direction === 'forward' ? [learner, adult] : [adult, learner];
        expect(order.flatMap(numbers)).toEqual(all);
        expect(numbers(learner)).toHaveLength(index + 1);
      });
      expect(splitIntoParts(count).flatMap(numbers)).toEqual(all);
      expect(Math.max(...splitIntoParts(count).map((part) => numbers(part).length))).toBeLessThanOrEqual(10);
    }),
    { seed: 1 },
  );
});

test('backward chaining starts at the last step, and the record sheet is left blank', async () => {
  const { section, texts, all } = await run(skillChaining, skillChaining.example);
  expect(section('Teaching stages').items[0].cells).toEqual([`5. ${texts('The chain')[4]}`, 'Step 5', 'Steps 1–4']);
  expect(section('Record sheet').items.map(({ cells }) => cells)).toEqual(Array(5).fill(Array(5).fill('')));
  expect(all).toMatch(/looks like step 5[^]*stop word/);
});

test('typed steps are used, repeats included, and a long skill is split into parts', async () => {
  const steps = Array(4).fill(['Dip the brush', 'Paint a stripe', 'Rinse the brush']).flat();
  const { section, texts } = await run(skillChaining, { skill: `Painting stripes\n${steps.join('\n')}` });
  expect(texts('The chain')).toEqual(steps.map((step) => `${step}.`));
  expect(section('The chain').items.map(({ label }) => label)).toEqual([
    ...Array(6).fill('Part 1'),
    ...Array(6).fill('Part 2'),
  ]);
});

test('masking is never chained', async () => {
  const { texts } = await run(skillChaining, { skill: 'Making eye contact' });
  expect(texts('The chain').join(' ')).toMatch(/eyes wherever is comfortable/);
});

test('the model’s steps are labelled, and never used for a risky skill or when off topic', async () => {
  const lines = ['Pick up the wand.', 'Dip it in the bubble mix.', 'Lift it out.', 'Blow through the ring.'];
  const drafted = await run(skillChaining, { skill: 'Blowing bubbles' }, answering(lines));
  expect(drafted.texts('The chain')).toEqual(lines);
  expect(drafted.doc.notes[0]).toMatch(/AI model drafted/);
  for (const skill of ['Blowing out candles', 'Using a stapler']) {
    expect((await run(skillChaining, { skill }, answering(lines))).all).not.toMatch(/wand/);
  }
});

test('a hazardous skill never borrows the steps of a harmless neighbour', async () => {
  const { all } = await run(skillChaining, { skill: 'filling a hot water bottle' });
  expect(all).not.toContain('under the tap');
  expect(all).toContain('risk assessment');
});

test.each(['Jacking up a tractor', 'Fuelling a strimmer', 'Opening a gas valve'])(
  'the model is not asked about “%s”, which is not known to be harmless',
  async (skill) => {
    const lines = [`Start ${skill}.`, 'Pull the lever.', 'Lift it out.', 'Push it back.'];
    const { all, notes } = await run(skillChaining, { skill }, answering(lines));
    expect(all).not.toContain('lever');
    expect(notes).toMatch(/general outline[^]*one step a line/);
  },
);

test.each([
  ['Changing for swimming', /^Changing for swimming/],
  ['Subtracting fractions', /^Subtracting fractions/],
  ['Taking off a helmet', /^Taking off a helmet/],
])('“%s” is not given the steps of its opposite or its neighbour', async (skill, title) => {
  expect((await run(skillChaining, { skill, direction: 'forward' })).doc.title).toMatch(title);
});

test('skills named together are chained together, in order', async () => {
  const { texts } = await run(skillChaining, { skill: 'Washing hands and brushing teeth' });
  expect(texts('The chain').join(' ')).toMatch(/soap[^]*toothpaste/);
});

test('a step typed without its verb is given one', async () => {
  const { texts } = await run(skillChaining, { skill: 'Art start: apron, paper on easel, sleeves up, choose a brush' });
  expect(texts('The chain')).toEqual([
    'Put on the apron.',
    'Put paper on easel.',
    'Pull sleeves up.',
    'Choose a brush.',
  ]);
});

test('a skill told as a run of actions keeps every one, in order', async () => {
  const skill = 'Logging on, finding the quiz, typing her code and pressing start';
  expect((await run(skillChaining, { skill })).texts('The chain')).toEqual([
    'Log on.',
    'Find the quiz.',
    'Type your code.',
    'Press start.',
  ]);
});

test.each(['Polishing shoes', 'Repairing a microscope'])(
  '“%s” shares only a thing with a known skill, so it gets an outline',
  async (skill) => {
    expect((await run(skillChaining, { skill })).notes).toContain('general outline');
  },
);

test('a threat beside a skill does not change which skill is taught', async () => {
  const { doc, texts } = await run(skillChaining, { skill: 'Washing hands. He loses break if he refuses.' });
  expect(doc.title).toMatch(/^Washing hands/);
  expect(texts('The chain').join(' ')).not.toContain('break');
});

test('a list of things takes its verb from the skill, and an unknown word is never given one', async () => {
  const chain = async (skill) => (await run(skillChaining, { skill })).texts('The chain');
  expect(await chain('Dressing for rain: trousers, wellies, zipper, hat')).toEqual([
    'Put on the trousers.',
    'Put on the wellies.',
    'Do up the zip.',
    'Put on the hat.',
  ]);
  expect(await chain('Opening up: unlock the shed, karakia, get the rakes, count them')).toContain(
    'Do the “karakia” step.',
  );
});

test('two verbs with one object are both done to it, and who the learner is makes no step', async () => {
  const steps = (await run(skillChaining, { skill: 'peeling and grating a carrot, Y5' })).texts('The chain').join(' ');
  expect(steps).toMatch(/peeler[^]*grater/);
  expect(steps).not.toMatch(/y5/i);
});

test('an outline keeps each action that the teacher names, between steps that suit its kind', async () => {
  const { texts } = await run(skillChaining, { skill: 'Herding the alpacas and tagging them' });
  expect(texts('The chain').slice(2, 4)).toEqual(['Herd the alpacas.', 'Tag them.']);
  expect(texts('The chain').at(-1)).toBe('Wash your hands with soap.');
});

test('“it” takes the library’s steps only when they are for the same thing', async () => {
  const chain = async (skill) => (await run(skillChaining, { skill })).texts('The chain').join(' ');
  expect(await chain('Putting on a coat and zipping it')).toContain('slider');
  expect(await chain('Filling a holdall and zipping it')).not.toContain('coat');
});

test('a list built round masking is not taught, whatever its steps say', async () => {
  const skill = 'Quiet hands: notice it, stop, fold hands, keep them on the table';
  expect((await run(skillChaining, { skill })).texts('The chain').join(' ')).toContain('stim or rest');
});

test('the learner is never left to give a dose', async () => {
  const { texts, notes } = await run(skillChaining, { skill: 'Washing hands and giving his own insulin' });
  expect(texts('The chain').join(' ')).not.toContain('insulin');
  expect(notes).toContain('medical team');
});

test('a difficulty mentioned in passing is answered, and an ability is not taken for one', async () => {
  const help = async (canDo) =>
    (await run(skillChaining, { skill: 'Making toast', canDo })).texts('Fading help').join();
  expect(await help('gets the bread, but is scared of the toaster')).toContain('from a distance');
  expect(await help('does the buttons')).not.toContain('easier version');
});

test.each([
  ['Packing for Scouts. He needs torch, map, whistle and woggle.', 'Pack the woggle.'],
  ['Logging in to the laptop and opening Scratch', 'Click the Scratch icon.'],
])('the things that the teacher names are in the chain: %s', async (skill, step) => {
  expect((await run(skillChaining, { skill, direction: 'forward' })).texts('The chain')).toContain(step);
});

test.each([
  ['unjam the stapler', /^Stapling/],
  ['restring the violin', /ready to play/],
  ['pull up the bobbin thread', /^Winding/],
])('another action on the same thing is another skill: %s', async (skill, neighbour) => {
  expect((await run(skillChaining, { skill })).doc.title).not.toMatch(neighbour);
});
