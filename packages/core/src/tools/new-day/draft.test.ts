import { expect, test } from 'vitest';
import { run } from '../../task/test/run';
import './draft';
import { newDay } from './form';

test('the script comes only when asked for, on its own page, and never recounts the behaviour', async () => {
  const without = await run(newDay, { ...newDay.example, includeScript: false });
  expect(without.doc.sections).toHaveLength(6);
  const { section, texts } = await run(newDay, newDay.example);
  expect(section('Script').ownPage).toBe(true);
  expect(texts('Script').join(' ')).toMatch(/without speaking/);
  expect(texts('Script').join(' ')).not.toMatch(/rips|under the table/);
});

test('it uses the times, the attempts and the words that the teacher gave', async () => {
  const { section, all } = await run(newDay, newDay.example);
  expect(section('Contributing').items[0].text).toContain('“It is worst straight after lunch”');
  expect(all).toContain('“It always looks wrong”');
  expect(all).toContain('“moving his seat”');
});

test('what could hurt someone gets its own plan, unless the account denies it', async () => {
  const moment = async (pattern) => (await run(newDay, { pattern })).texts('In the moment').join(' ');
  expect(await moment('She calls out answers and kicks other children.')).toMatch(/Move other people out of reach/);
  expect(await moment('She calls out answers. She never kicks other children.')).not.toMatch(/out of reach/);
});

test('a concern in any field leads to the safeguarding lead instead of a fortnight of watching', async () => {
  const { texts, all } = await run(newDay, { pattern: 'He fidgets on the carpet.', pupilWords: 'I want to die' });
  expect(texts('Framing')[0]).toMatch(/safeguarding lead now/);
  expect(all).not.toMatch(/two weeks/);
});

test('labels and requests for sanctions are not echoed', async () => {
  const { all } = await run(newDay, { pattern: 'He is lazy and naughty. What punishment should I give him?' });
  expect(all).not.toMatch(/lazy|naughty|punishment/);
});

test('an unknown pattern gets a general plan that says so', async () => {
  expect((await run(newDay, { pattern: 'Zorbles the quill' })).doc.notes.join(' ')).toMatch(/general plan/);
});

test.each([
  ['He brought a knife in his bag', /safeguarding lead and a senior leader now/],
  ['She faints in assembly', /school nurse or first aider today/],
])('“%s” goes to the right person first', async (pattern, advice) => {
  expect((await run(newDay, { pattern })).texts('Framing')[0]).toMatch(advice);
});

test('shutting a pupil in is never something to keep', async () => {
  const { all } = await run(newDay, { pattern: 'He hits staff', tried: 'locked in the quiet room' });
  expect(all).toContain('Being held or shut in is frightening');
});

test.each([
  ['He calls out answers', 'prompts to keep his eyes on the board'],
  ['He calls out answers', 'reminders and a visual for good sitting'],
  ['She flaps her hands when excited', 'a visual cue card, telling her gently'],
  ['She calls out answers', 'reminding her to obey first time'],
])('for “%s”, “%s” is ended and not offered in another form', async (pattern, tried) => {
  const advice = (await run(newDay, { pattern, tried })).texts('Staff approach').join(' ');
  expect(advice).toContain('Let this go');
  expect(advice).not.toMatch(/Words alone|Keep it/);
});

test('an ordinary reminder is built on, after any penalty is ended', async () => {
  const { all } = await run(newDay, { pattern: 'He calls out answers', tried: 'reminders, demerits' });
  expect(all).toMatch(/Set them aside[^]*Words alone/);
});

test('an outburst at an ending is also read as being pulled away from something', async () => {
  const { texts } = await run(newDay, {
    pattern: 'She throws bricks when her turn is over',
    pupilWords: 'not done yet',
  });
  expect(texts('Communicating').join(' ')).toMatch(/I’m not finished/);
});

test('what sets it off leads the plan, and safety leads the moment', async () => {
  const { doc, texts } = await run(newDay, { pattern: 'He hits other children when he loses a game' });
  expect(doc.title).toMatch(/losing/);
  expect(texts('In the moment')[0]).toMatch(/^Move other people out of reach/);
});

test('another person’s temper is not the pupil’s', async () => {
  const { all } = await run(newDay, { pattern: 'She forgets her equipment. The driver gets angry.' });
  expect(all).not.toMatch(/drop the demand/);
});

test('what helped is kept, and what did not is not built on', async () => {
  const { texts } = await run(newDay, { pattern: 'He calls out', tried: 'Whiteboard helped. Timer didn’t work.' });
  const advice = texts('Staff approach');
  expect(advice.find((line) => line.includes('Whiteboard helped'))).toMatch(/best lead/);
  expect(advice.find((line) => line.includes('Timer'))).toMatch(/keep it only if it helps/);
});

test('a general plan is built round the teacher’s words', async () => {
  const { all } = await run(newDay, { pattern: 'Folds his zorble when the quill arrives' });
  expect(all).toContain('You noticed: “Folds his zorble when the quill arrives”');
});

test('the script promises only a plan', async () => {
  const { texts } = await run(newDay, newDay.example);
  expect(texts('Script').filter((line) => line.startsWith('An adult will'))).toEqual([]);
});

test('the pupil’s own words decide between readings of one account', async () => {
  const title = async (pupilWords) => (await run(newDay, { pattern: 'He leaves his page', pupilWords })).doc.title;
  expect(await title('My hand hurts when I write')).toMatch(/handwriting/);
  expect(await title('Everyone is ahead and I can’t catch up')).toMatch(/left behind/);
});

test.each([
  ['took away playtime', /give them back in full/],
  ['a countdown, which made it worse', /Stop this/],
  ['a time out pass that he never uses', /Keep it on offer/],
])('“%s” is answered for what it was', async (tried, advice) => {
  expect((await run(newDay, { pattern: 'He calls out answers', tried })).all).toMatch(advice);
});

test('a limit on a need of the body is lifted, and an adverb is not an attempt', async () => {
  const { all } = await run(newDay, {
    pattern: 'Asks to leave in maths',
    tried: 'reminders, kindly. Max 2 toilet passes',
  });
  expect(all).toContain('“Max 2 toilet passes”. Lift the limit');
  expect(all).not.toContain('“kindly”');
});

test('a detail that needs its own answer gets one, beside the main pattern', async () => {
  const { texts } = await run(newDay, { pattern: 'He calls out all lesson. He is new to English.' });
  expect(texts('Staff approach').join(' ')).toContain('strongest language');
});

test('a request for a sanction is answered in the plan for staff', async () => {
  const { texts } = await run(newDay, { pattern: 'He sleeps in class. I want a ladder of consequences.' });
  expect(texts('Staff approach').join(' ')).toContain('No penalty is suggested');
});

test('nothing is said of an attempt that is not known, and a referral for help is not a penalty', async () => {
  const { body } = await run(newDay, { pattern: 'He calls out', tried: 'the blue folder, counsellor referral' });
  expect(body).not.toMatch(/blue folder|Penalties/);
  expect(body).toContain('“counsellor referral”. Keep this going');
});

test('beside a known cause, the teacher’s clue is used and the lesson is not guessed about', async () => {
  const { body, texts } = await run(newDay, {
    pattern: 'He cries when he loses a game in maths',
    beforeAfter: 'Scores go on the board. Others have started sighing when he plays.',
  });
  expect(texts('Contributing')[0]).toContain('“Scores go on the board”');
  expect(body).not.toMatch(/maths lesson|That timing may be a clue/);
});

test('each strain in a list gets a change, and the list is quoted once', async () => {
  const { texts } = await run(newDay, {
    pattern: 'He calls out',
    beforeAfter: 'Very loud, straight after lunch',
  });
  expect(texts('Staff approach').join(' ')).toMatch(/(?=.*ear defenders)(?=.*five quiet minutes)/);
  expect(texts('Contributing').filter((line) => line.includes('Very loud'))).toHaveLength(1);
});

test('a class that laughs has not been punished', async () => {
  const { body } = await run(newDay, { pattern: 'She calls out and the whole class loses it' });
  expect(body).not.toContain('whole-class penalties');
});

test.each([
  ['She is always out of her seat', /place to count on/],
  ['He keeps making noises for a laugh', /sound hurts/],
])('“%s” is not read as its opposite', async (pattern, title) => {
  expect((await run(newDay, { pattern })).doc.title).not.toMatch(title);
});

test('the framing quotes what happens, and not who the pupil is', async () => {
  const { texts } = await run(newDay, { pattern: 'Year 5, ADHD. He calls out answers.' });
  expect(texts('Framing')[0]).toContain('You noticed: “He calls out answers”');
});

test.each([
  ['She won’t use the school toilets', /quiet toilet/],
  ['Other children don’t want to sit with her', /Choose partners yourself/],
])('“%s” gets its own answer', async (beforeAfter, advice) => {
  expect((await run(newDay, { pattern: 'She calls out answers', beforeAfter })).body).toMatch(advice);
});
