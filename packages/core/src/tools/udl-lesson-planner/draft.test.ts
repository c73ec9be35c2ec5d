import fc from 'fast-check';
import { expect, it } from 'vitest';
import { GLOSSARY } from '../../practice/glossary';
import { UDL } from '../../practice/udl';
import { BARRIERS } from '../../practice/udl-options/barriers';
import { NAMED_BY } from '../../practice/udl-options/named';
import { TOPICS } from '../../practice/topics';
import { kindNamed } from '../../practice/topics/kinds';
import weights from '../../sorters/lesson-barrier.json';
import { sum } from '../../task/minutes';
import { run } from '../../task/test/run';
import { HEADINGS, udlLessonPlanner } from './form';
import { timeline } from './timeline';

const plan = (topic, more = {}) => run(udlLessonPlanner, { topic, ...more });

it('fills any lesson length exactly, with no empty part and no long stretch of listening', () => {
  fc.assert(
    fc.property(fc.integer({ min: 10, max: 180 }), fc.boolean(), (length, isYoung) => {
      const minutes = timeline(kindNamed('any'), length, isYoung).map((part) => part.minutes);
      return (
        sum(minutes) === length &&
        minutes.every((each) => Number.isInteger(each) && each > 0) &&
        minutes[1] <= (isYoung ? 7 : 12)
      );
    }),
    { seed: 5, numRuns: 400 },
  );
});

it.each(TOPICS)('gives “$name” two numbered options under each principle, and no empty slot', async ({ name }) => {
  const { section, body } = await plan(name);
  for (const [heading, guidelines] of [
    [HEADINGS.engagement, '789'],
    [HEADINGS.representation, '123'],
    [HEADINGS.expression, '456'],
  ]) {
    const numbers = section(heading).items.map(({ label }) => /UDL (\d\.\d)/.exec(label)[1]);
    expect(numbers.filter((number) => number in UDL && guidelines.includes(number[0])).length).toBeGreaterThanOrEqual(
      2,
    );
  }
  expect(body).not.toContain('{');
});

it('has a barrier for each of the sorter’s labels', () => {
  expect(BARRIERS.map(({ id }) => id).sort()).toEqual(weights.labels.map(({ label }) => label));
});

it('answers a note on the class that came with the goal, and does not teach it', async () => {
  const { section, body } = await plan('Magnets. One girl has hearing aids.');
  expect(section(HEADINGS.barriers).items[1].label).toBe('Hearing');
  expect(body).not.toContain('One girl');
});

it('restates a label put on pupils as a barrier in the design', async () => {
  const { body } = await plan('Magnets', { barriers: 'low ability readers' });
  expect(body).toContain('only in print');
  expect(body).not.toContain('low ability');
});

it('uses the resources there are, and not those there are not', async () => {
  const { body } = await plan('Magnets', { resources: 'no tablets, sticky notes' });
  expect(body).toContain('sticky notes');
  expect(body).not.toContain('tablets');
});

it('says when its design is a general one', async () => {
  expect((await plan('Zorbing safari induction')).notes).toContain('general');
});

it('brings in the topic’s own definition, misconception and question', async () => {
  const { definition, watchOut, question } = GLOSSARY.find(({ term }) => term === 'pressure');
  const { body } = await plan('pressure');
  for (const fact of [definition.slice(1), watchOut, question]) expect(body).toContain(fact);
});

it('keeps the class and subject out of the goal', async () => {
  const { texts } = await plan('GCSE geog: evaluate sea defences');
  expect(texts(HEADINGS.goal)[0]).toMatch(/^By the end, everyone can evaluate sea defences\./);
});

it('names every resource, known or not', async () => {
  const { body } = await plan('Magnets', { resources: '6 iPads, iron filings and compasses' });
  expect(body).toContain('use the iPads');
  expect(body).toContain('iron filings and compasses');
});

it('says which barrier it has no answer for', async () => {
  expect((await plan('Magnets', { barriers: 'noise; the hamster escaped' })).body).toContain('“the hamster escaped”');
});

it('teaches listening where the lesson asked for was how to look attentive', async () => {
  const { body, texts } = await plan('Good listening means sitting still, legs crossed', { resources: 'prize box' });
  expect(texts(HEADINGS.goal)[0]).toContain('what helps them to listen');
  expect(body).not.toMatch(/legs crossed|prize/);
});

it('keeps a many-part goal whole, and checks the parts that were listed', async () => {
  const { texts } = await plan('Rivers - explain how landforms are made (meander, oxbow, delta)');
  expect(texts(HEADINGS.goal)[0]).toContain(
    '“Rivers”. By the end, everyone can explain how landforms are made (meander, oxbow, delta).',
  );
  expect(texts(HEADINGS.check).join(' ')).toContain(
    'each pupil can explain how landforms are made (meander, oxbow, delta)',
  );
});

it('answers something that pupils cannot yet do, in the teacher’s words', async () => {
  const { texts } = await plan('Magnets', { barriers: 'some cannot tie knots' });
  expect(texts(HEADINGS.barriers).join(' ')).toContain('“some cannot tie knots”');
  expect(texts(HEADINGS.expression).join(' ')).toContain('fiddly part');
});

it.each([
  ['Carnivorous plants and their traps', 'need to grow'],
  ['Adding vectors', 'tens and ones'],
  ['Subtracting negative numbers', 'tens and ones'],
  ['Apostrophes for possession, using The Roman Mysteries', 'source'],
  ['Reading tea leaves', 'quotation'],
])('does not teach a neighbouring lesson for “%s”', async (topic, other) => {
  expect((await plan(topic)).body).not.toContain(other);
});

it('designs round the verb when it lacks the content', async () => {
  const { texts } = await plan('comparing two canal locks');
  expect(texts(HEADINGS.goal)[0]).toContain('everyone can compare two canal locks');
  expect(texts(HEADINGS.check)[0]).toContain('one similarity and one difference');
});

it('models and checks each part that was named, and keeps what was added', async () => {
  const { texts } = await plan('Ratio: writing a ratio, then simplifying it. Ends with a paint chart');
  expect(texts(HEADINGS.timeline).join(' ')).toMatch(
    /write ratios for pictures, simplify them.*Ends with a paint chart/,
  );
  expect(texts(HEADINGS.check).join(' ')).toContain('Give 12:20. Look for 3:5');
});

it('offers no food to tired pupils who are fasting', async () => {
  expect((await plan('Magnets', { barriers: 'tired and fasting' })).body).not.toContain('food');
});

it('answers a slip that the teacher has seen, in their words', async () => {
  const { texts } = await plan('Area of a circle', { barriers: 'they always double the radius' });
  expect(texts(HEADINGS.barriers).join(' ')).toContain('“they always double the radius”');
  expect(texts(HEADINGS.representation).join(' ')).toContain('the slip that you noted beside a sound one');
});

it('leaves remarks out of the list of resources', async () => {
  const { body } = await plan('Magnets', { resources: 'nails if I can find them, the wifi comes and goes' });
  expect(body).toContain('Have the nails ready');
});

it('keeps a topic’s safety rule when the lesson is not the library’s own', async () => {
  const { texts } = await plan('Science: magnets in maglev trains');
  expect(texts(HEADINGS.timeline)[1]).toContain('magnets stay away from mouths');
});

it('answers each barrier in a sentence, known or not', async () => {
  const { section } = await plan('Magnets', { barriers: 'One is hard of hearing and one carries a teddy everywhere' });
  expect(section(HEADINGS.barriers).items.slice(1)).toMatchObject([
    { label: 'Hearing' },
    { text: expect.stringContaining('“one carries a teddy everywhere”') },
  ]);
});

it('hands round things, and not people or reward apps', async () => {
  const { body } = await plan('Magnets', { resources: 'Nails, Mrs Okafor, ClassDojo' });
  expect(body).toContain('Have the nails ready');
  expect(body).toContain('with Mrs Okafor');
  expect(body).not.toContain('Dojo');
});

it('has pupils do the teacher’s own task when the design is a general one', async () => {
  const { texts } = await plan('Create a banner for the regatta');
  expect(texts(HEADINGS.timeline)[2]).toContain('The task is to create a banner for the regatta.');
});

it.each(['Years 5 and 6 combined', 'P4/5 composite'])('does not teach the class note “%s”', async (note) => {
  expect((await plan(`Coastal erosion. ${note}.`)).doc).toEqual((await plan('Coastal erosion.')).doc);
});

it('says why pupils are not grouped by learning style', async () => {
  expect(JSON.stringify(await plan('Magnets. Group the kids by VAK.'))).toContain('not grouped by learning style');
});

it('has an entry for each barrier that can be named outright', () => {
  expect(BARRIERS.map(({ id }) => id)).toEqual(expect.arrayContaining(Object.keys(NAMED_BY)));
});

it('gives the piece that the lesson ends in its own time and check', async () => {
  const { body } = await plan('Y8 history: why the Normans won at Hastings. Pupils will write a PEEL paragraph.');
  expect(body).toMatch(/practice time for the paragraph[^]*In each paragraph/);
});

it('does not plan what belongs to another lesson', async () => {
  const { body } = await plan('Y8 science: the heart (dissection next week)');
  expect(body).not.toMatch(/dissection|practical/);
});

it.each(['Inspect a horse’s hoof and frame, and spot signs of laminitis', 'Grade a fleece by its staple and crimp'])(
  'plans no design-and-make lesson for an unfamiliar subject: %s',
  async (topic) => {
    expect((await plan(topic)).body).not.toMatch(/make something that works|clamps/);
  },
);
