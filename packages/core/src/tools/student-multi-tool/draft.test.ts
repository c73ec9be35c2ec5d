import { expect, test } from 'vitest';
import { SITUATIONS } from '../../practice/pupil-situations';
import { optionsOf, resultOf } from '../../practice/pupil-words/test/result';
import { findSaying, SAYINGS } from '../../practice/sayings';
import { studentMultiTool } from './form';

const topics = optionsOf(studentMultiTool, 'helpWith');
const result = (helpWith, details = '') => resultOf(studentMultiTool, { helpWith, details });

test('a chip alone gives three options, one with no talking', async () => {
  const results = await Promise.all(topics.map((topic) => result(topic)));
  for (const { items } of results)
    expect(items[1].map((item) => item.label)).toEqual([undefined, undefined, 'With no talking']);
  expect(new Set(results.map(({ all }) => all)).size).toBe(topics.length);
});

test.each(SITUATIONS.filter((situation) => !situation.general))(
  '$id is found, and shown whole',
  async ({ topic, phrases, why }) => {
    const { texts, items } = await result(topic, phrases[0]);
    for (const words of why.split(/\[[^\]]*\]|\{[^}]*\}/)) expect(texts[0]).toContain(words);
    expect(items[1]).toHaveLength(3);
  },
);

test.each(topics)('bullying leads to an adult and never to facing anyone, under “%s”', async (topic) => {
  for (const details of ['they make fun of me', 'she trips me up every day', 'he says I must give him my money']) {
    const { texts } = await result(topic, details);
    expect(texts[1]).toMatch(/^Tell an adult you trust today[^]*do not have to face anyone/);
  }
});

test('every saying is found by its own words', () => {
  expect(SAYINGS.filter(({ saying }) => findSaying(`she said ${saying}`)?.saying !== saying)).toEqual([]);
});

test('explains a misspelt saying, and does not guess at one it lacks', async () => {
  expect((await result('what did they mean', 'he sed hold yor horsis')).texts[0]).toMatch(
    /“hold your horses” usually means. Wait/,
  );
  expect((await result('what did they mean', 'gran told me to gild the lily')).notes).toMatch(/will not guess/);
});

test('sets out copied instructions, and gives hints in place of answers', async () => {
  expect((await result('instructions', 'Draw a leaf, then label it')).texts[0]).toMatch(
    /Part 1 is “Draw a leaf”.\sPart 2 is “label it”/,
  );
  expect((await result('checking my work', 'what is 9 x 6')).all).not.toContain('54');
});

test('does not cast the pupil as the one wronged when they made the slip', async () => {
  expect((await result('a falling-out', 'i broke my friends ruler')).texts[2]).toMatch(/I am sorry/);
  expect((await result('a falling-out', 'he broke my ruler')).texts[2]).not.toMatch(/I am sorry/);
});

test('turns a wish into words for the teacher', async () => {
  expect((await result('asking a teacher', 'i want to water the plants')).texts[2]).toBe(
    '“Please can I water the plants?”',
  );
});

test('a health need is never left for a quiet time', async () => {
  expect((await result('asking a teacher', 'can i get my inhaler')).texts[1]).toMatch(/^Tell the nearest adult now/);
});

test('the words to say are the pupil’s own, mended and turned to face the other person', async () => {
  expect((await result('a falling-out', 'i acidentally broke his ruler')).texts[2]).toMatch(/sorry I broke your ruler/);
  expect((await result('asking a teacher', 'i cant see the bord becos of the sun')).texts[2]).toMatch(
    /I can’t see the board/,
  );
});

test('rude words and worry about the teacher are never put in the pupil’s mouth', async () => {
  const { texts } = await result('asking a teacher', 'this stupid seat is too cold and i think she will shout');
  expect(texts[2]).not.toMatch(/stupid|shout/);
});

test('a name is never mended into a cue', async () => {
  expect((await result('a falling-out', 'me and leo had an argument')).all).not.toMatch(/toilet/);
});

test('not wanting to be alone is never read as wanting to be', async () => {
  expect((await result('joining in', 'i dont want to be on my own')).all).not.toMatch(/need some time on my own/);
});

test('a pasted question gets a way in, and no answer', async () => {
  const { texts, all } = await result('instructions', 'Sam has 14 pens and loses 5. How many are left?');
  expect(texts[0]).toMatch(/“How many are left\?”/);
  expect(all).not.toContain('9');
});

test('broken glass is never left for a quiet time', async () => {
  expect((await result('asking a teacher', 'i dropped a test tube')).texts[1]).toMatch(/^Tell the nearest adult now/);
});

test('what the pupil wants to ask for counts above their reason, and their doubt is kept out of it', async () => {
  const { texts } = await result(
    'asking a teacher',
    'i want to swap seats because the door bangs but i keep bottling it',
  );
  expect(texts[2]).toBe('“The door bangs. Please can I swap seats?”');
});

test('a question to us is not one of the instructions', async () => {
  expect((await result('instructions', 'it says draw a map. do i colour it')).all).not.toMatch(/Part 2/);
});

test('a request is answered by what it asks for, not by when', async () => {
  expect((await result('asking a teacher', 'can i knit at lunch')).all).not.toMatch(/food/i);
  expect((await result('asking a teacher', 'can i get a drink')).all).toMatch(/basic needs/);
});

test('an apology never repeats the hurtful words', async () => {
  const { texts } = await result('a falling-out', 'i called him a baby and i want to say sorry');
  expect(texts[2]).toMatch(/sorry/);
  expect(texts[2]).not.toMatch(/baby/);
});

test('the words to say name the trouble, even when the pupil’s sayable clause does not', async () => {
  const { texts } = await result('asking a teacher', 'she sat me under a light that flickers and i cant think');
  expect(texts[2]).toMatch(/light/);
});

test('a wish to force eye contact gets words for an adjustment', async () => {
  const { texts } = await result('asking a teacher', 'how do i do eye contact so i seem normal');
  expect(texts[2]).toMatch(/look away/);
});

test('what the pupil says they are missing becomes the question', async () => {
  const { texts } = await result('instructions', 'sir said go to your colour team but i dont know what colour i am');
  expect(texts[2]).toMatch(/I don’t know what colour I am/);
});

test('asking about a topic is not taken for checking it', async () => {
  expect((await result('asking a teacher', 'i dont get algebra')).texts[0]).not.toMatch(/does not mark/);
});

test('each word of a task that says what to do is explained', async () => {
  const { texts } = await result('instructions', 'identify the theme and justify your choice');
  expect(texts[0]).toMatch(/“Identify”: [^]*“Theme”: [^]*“Justify”: /);
});

test('copied writing gets places to look, and no corrections', async () => {
  const { texts } = await result('checking my work', 'yesterday we was at the park becuase it was sunny');
  expect(texts[1]).toMatch(/“we was”[^]*“becuase”/);
  expect(texts[1]).not.toMatch(/were|because/);
});

test('a sum is checked by its own sign', async () => {
  expect((await result('checking my work', '91 - 38 i got 67')).texts[1]).toMatch(/Add 67 to 38/);
});

test('a worry about asking is answered beside the request', async () => {
  const { texts } = await result('asking a teacher', 'the girl next to me talks but i dont want to get her told off');
  expect(texts[2]).toMatch(/do not want anyone to get in trouble/);
});

test('a wish to hurt someone back is declined kindly', async () => {
  expect((await result('a falling-out', 'how do i get back at her')).texts[0]).toMatch(/does not help with hurting/);
});

test('the pupil is not asked to say sorry for someone else’s prank', async () => {
  expect((await result('a falling-out', 'my friend hid my shoes as a prank')).texts[2]).not.toMatch(/sorry/);
});
