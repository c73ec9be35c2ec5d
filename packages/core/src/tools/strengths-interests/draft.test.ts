import { expect, test } from 'vitest';
import { buildRequest } from '../../generation/request';
import { createStandIn } from '../../generation/stand-in';
import { docText } from '../../shapes/doc';
import { readDoc } from '../../shapes/read';
import { strengthsInterests } from './form';
import { interestNames } from './interests';
import { NO_PREPARATION } from './ways';

const generate = (topic, interests, strengths = '') =>
  createStandIn().generate(buildRequest(strengthsInterests, { topic, interests, strengths }));

async function plan(...inputs) {
  const doc = readDoc((await generate(...inputs)).text);
  expect(doc.sections.map(({ heading }) => heading)).toEqual(strengthsInterests.outputSections({}));
  expect(doc.sections[1].items).toHaveLength(3);
  return { doc, ways: doc.sections[1].items };
}

test('joins each interest’s own things to the kind of learning', async () => {
  const { ways } = await plan('Equivalent fractions', 'trains, Minecraft');
  expect(ways.map(({ label }) => label)).toEqual([`Trains, ${NO_PREPARATION}`, 'Minecraft', 'Trains']);
  expect(ways[0].text).toMatch(/12 carriages.*2\/4/);
  expect(ways[1].text).toContain('chest');
});

test('an unknown interest and topic still give three ways in, and say that they are general', async () => {
  const { doc, ways } = await plan('Zorbing', 'antique spoons');
  expect(ways.every(({ text }) => text.includes('antique spoons'))).toBe(true);
  expect(doc.notes.join(' ')).toMatch(/no details on “antique spoons”.*general ones/);
});

test('a grave topic is not made into a game or a joke', async () => {
  const { doc } = await plan('Life in the trenches', 'football', 'funny');
  expect(docText(doc)).not.toMatch(/commentary|joke/);
});

test('a request to use the interest as a reward is not echoed', async () => {
  const { doc } = await plan('Place value. Give Lego time as a reward.', 'Lego');
  expect(doc.sections.flatMap(({ items }) => items.map(({ text }) => text)).join(' ')).not.toContain('reward');
});

test('a teacher who knows of no interest gets ways to find one', async () => {
  const { ways } = await plan('Angles', 'no idea, keeps his hood up');
  expect(ways.map(({ label }) => label)).toEqual([
    `Offer a choice, ${NO_PREPARATION}`,
    'Ask on paper',
    'Let them bring it',
  ]);
});

test('weapons are kept out of the examples, with a note', async () => {
  const { doc, ways } = await plan('Angles', 'guns, trains');
  expect(JSON.stringify(ways)).not.toMatch(/guns|army/i);
  expect(doc.notes.join(' ')).toContain('Weapons');
});

test('reads interests out of a sentence and leaves out dislikes', () => {
  expect(interestNames('She loves horses and Pokémon, but hates football')).toEqual(['horses', 'Pokémon']);
});

test('asks for an interest when only dislikes are given', async () => {
  expect(await generate('Angles', 'hates sport')).toMatchObject({
    status: 'error',
    message: expect.stringContaining('Name something'),
  });
});

test('who the plan is for is kept out of the topic', async () => {
  const { doc } = await plan('Making graphs y4, for Priya', 'trains');
  expect(docText(doc)).toContain('“Making graphs”');
  expect(docText(doc)).not.toContain('Priya');
});

test.each([
  'Rock types yr 3, Noor wont join in',
  'rock types noor refuses to write',
  'Noor is so lazy. We are doing rock types',
  'Y3 science: rock types (Noor has ADHD)',
  'Rock types - Noor threw a chair last time',
])('a remark about the pupil is never repeated: %s', async (topic) => {
  const { doc } = await plan(topic, 'trains, Noor gets bored', 'Noor refuses everything');
  expect(docText(doc)).toMatch(/“rock types”/i);
  expect(docText(doc)).not.toMatch(/noor|lazy|ADHD|chair/i);
});

test('the role has a job in the lesson, and each strength goes into it', async () => {
  const { doc } = await plan('Balancing equations', 'football', 'draws well, organised, hates writing');
  expect(doc.sections[2].items.map(({ text }) => text)).toEqual([
    expect.stringMatching(/tally of atoms.*Match analyst/),
    expect.stringContaining('sketch'),
    expect.stringContaining('checklist'),
  ]);
});

test('a topic that only sounds like a remark is kept', async () => {
  const { doc } = await plan('What a plant needs to grow', 'trains');
  expect(docText(doc)).toContain('“What a plant needs to grow”');
});

test('more about one interest is not a second interest', () => {
  expect(interestNames('trams - knows every stop, her rabbits')).toEqual(['trams', 'rabbits']);
});

test('an interest that the library does not know takes the way that needs no details', async () => {
  const { ways } = await plan('Equivalent fractions', 'antique spoons, trains');
  expect(ways.map(({ label }) => label)).toEqual([`Trains, ${NO_PREPARATION}`, 'Trains', 'Antique spoons']);
});

test('a class or a curriculum code is not taken for the goal', async () => {
  const { doc } = await plan(
    'Stage 2 Maths - Term 3\nOutcome: MA2-GM-03\nLI: to compare angles\nSort the cards.',
    'trains',
  );
  expect(doc.sections[0].items[0].text).toMatch(/^The student has the same goal as the class: to compare angles\./);
});

test.each([
  ['goats!! talks about nothing else', ['goats']],
  ['helping at her aunt’s stables', ['the stables']],
  ['kayaking w/ her auntie', ['kayaking']],
  ['kites. NOT balloons, those upset him', ['kites']],
])('finds only the interests in “%s”', (typed, names) => {
  expect(interestNames(typed)).toEqual(names);
});

test('a word inside the name of an interest does not choose its world', async () => {
  const { doc } = await plan('Equivalent fractions', 'Sharks lineups');
  expect(doc.notes.join(' ')).toContain('no details on “Sharks lineups”');
});

test('a goal with a formula in it is quoted whole', async () => {
  const { doc } = await plan('Geometric sequences, u = a(r)^n, finding a term', 'trains');
  expect(doc.sections[0].items[0].text).toContain('“Geometric sequences, u = a(r)^n, finding a term”');
});

test('a team is not taken for its animal, nor a detail for a second interest', async () => {
  const { ways } = await plan('Perimeter', 'Castleford Tigers. kits, grounds, old results');
  expect(ways.map(({ label }) => label.split(',')[0])).toEqual(Array(3).fill('Castleford Tigers'));
  expect(ways[0].text).toContain('something to do with Castleford Tigers, using');
});

test('takes the goal from the task that follows the class’s book', async () => {
  const { doc } = await plan('We’re reading Holes. Pupils will compare two characters.', 'trains');
  expect(docText(doc)).toContain('the same goal as the class: to compare two characters.');
});

test('the note names just what is left out, and no section uses it', async () => {
  const { doc } = await plan('Angles', 'literally only Mortal Kombat and kites');
  expect(doc.notes.join(' ')).toContain('nothing here is built on “Mortal Kombat”');
  expect(JSON.stringify(doc.sections)).not.toMatch(/kombat|literally/i);
});

test('an aid listed among the strengths is allowed for', async () => {
  const { doc } = await plan('Angles', 'kites', 'jokes with her AAC, wears ear defenders');
  expect(doc.sections[0].items[1].text).toContain('ear defenders');
  expect(JSON.stringify(doc.sections[2])).toContain('in their own system');
});
