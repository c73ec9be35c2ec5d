import { expect, test } from 'vitest';
import { run } from '../../task/test/run';
import { buildRequest } from '../../generation/request';
import { createStandIn } from '../../generation/stand-in';
import './draft';
import { visualSupports } from './form';

async function board(situation, need = '') {
  const { shape, items } = (await run(visualSupports, { situation, need })).section('Words and pictures');
  expect(shape).toBe('board');
  return items.map(({ label, text }) => (label ? `${label} ${text}` : text));
}

test.each([
  [visualSupports.example.situation, '', ['1 Hang up coat', '2 Bag in tray', '3 Choose lunch', '4 Read a book']],
  ['Moving from painting to maths is hard', '', ['First Painting', 'Then Maths']],
  ['We do spelling after music and he will not stop', '', ['First Music', 'Then Spelling']],
  ['She picks between cars, paint or the swing', 'choice', ['Cars', 'Paint', 'Swing', 'Something else']],
  [
    'Choir is cancelled. We will have reading instead.',
    '',
    ['Not on Choir', 'Instead Reading', 'I have a question', 'I need a minute'],
  ],
])('labels come from the situation: %s', async (situation, need, labels) => {
  expect(await board(situation, need)).toEqual(labels);
});

test('a known routine supplies its own steps', async () => {
  expect(await board('Brushing teeth', 'sequence')).toContain('2 Toothpaste on');
});

test('an evacuation board is fixed, and masking never reaches a card', async () => {
  expect((await board('Fire drill: finish work, get coat, line up'))[1]).toBe('2 Walk out now');
  expect((await board('Carpet rules: quiet hands, sit still, eye contact')).join()).not.toMatch(
    /quiet hands|still|eye contact/i,
  );
});

test('too long a list is refused with the cure', async () => {
  const situation = `Day: ${Array(25).fill('maths').join(', ')}`;
  const reply = await createStandIn().generate(buildRequest(visualSupports, { situation, need: '' }));
  expect(reply.message).toMatch(/25 cards\. Split it/);
});

test('a public chart is declined with a reason, and never echoed', async () => {
  const { doc, texts } = await run(visualSupports, { situation: 'points chart on the door' });
  expect(doc.notes.join(' ')).toContain('left out');
  expect(texts('Best fit')[0]).not.toContain('points chart');
});

test('the toilet never waits for work', async () => {
  expect(await board('First spelling then toilet')).toEqual(['First Toilet', 'Then Spelling']);
});

test('the words that introduce a list are not on its first card', async () => {
  const { texts } = await run(visualSupports, { situation: 'Monday goes phonics, snack, PE, lunch' });
  expect(texts('Words and pictures')).toEqual(['Phonics', 'Snack', 'PE', 'Lunch']);
});

test('a strip for waiting ends at the thing waited for', async () => {
  const { texts } = await run(visualSupports, { situation: 'Is it snack yet, all the time', need: 'time' });
  expect(texts('Words and pictures').at(-1)).toBe('Snack');
});

test.each([
  [
    'Spelling lasts 10 minutes, then art',
    'time',
    ['Now Spelling', '10 minutes left', '5 minutes left', '2 minutes left', 'Next Art'],
  ],
  ['A 40 minute paper with two parts', 'time', ['18 min Part 1', '18 min Part 2', '4 min Go back and check']],
  ['Nan on Monday, club on Tuesday and Wednesday', '', ['Monday Nan', 'Tuesday Club', 'Wednesday Club']],
  [
    'Dr. Ode instead of Mrs. Ray on Friday',
    'change',
    ['Usually Mrs. Ray', 'Friday Dr. Ode', 'I have a question', 'I need a minute'],
  ],
  ['She needs to get her coat, find her bag and sit down', '', ['1 Get my coat', '2 Find my bag', '3 Sit down']],
])('times, days and people reach the cards: %s', async (situation, need, labels) => {
  expect(await board(situation, need)).toEqual(labels);
});

test('an older student is offered something discreet', async () => {
  const names = async (situation) =>
    (await run(visualSupports, { situation })).section('Two alternatives').items.map(({ label }) => label);
  expect(await names('Year 10 routine: books, pen, planner')).toContain('Pocket checklist');
  expect(await names('Year 3 routine: books, pen, planner')).not.toContain('Pocket checklist');
});

test('a list is read whole when one of its steps is to choose', async () => {
  expect(await board('He has to sign in, choose a book, find a seat, then read')).toHaveLength(4);
});

test('the chosen need decides what a list is for', async () => {
  expect(await board('We have paint, clay, chalk', 'choice')).toEqual(['Paint', 'Clay', 'Chalk', 'Something else']);
});

test('each thing to ask for gets a card, wherever it is named', async () => {
  expect(await board('He is often thirsty and never says. Same when he feels sick.', 'asking')).toEqual([
    'I need a drink',
    'I feel ill',
    'Something else',
  ]);
});

test.each([
  [
    'Lab tidy. Gas off, put it back in the cupboard, wipe bench, sweep floor',
    '',
    ['1 Gas off', '2 Put back in cupboard', '3 Wipe bench', '4 Sweep floor'],
  ],
  [
    'Friday is different. Register, photos at 9.15, picnic, home',
    'change',
    ['1 Register', '2 (9.15) Photos', '3 Picnic', '4 Home'],
  ],
  [
    'Needs to let me know she is ready, feels faint or wants a pen',
    'asking',
    ['I am ready', 'I feel faint', 'I want a pen', 'Something else'],
  ],
])('the teacher’s own list beats the library: %s', async (situation, need, labels) => {
  expect(await board(situation, need)).toEqual(labels);
});

test('a wait with no known end is never counted down', async () => {
  const labels = await board('The bus is late by 5 to 30 minutes. She can have comics or music', 'time');
  expect(labels).toContain('I can choose Comics');
  expect(labels.join()).not.toMatch(/minutes|Finished/);
});

test('an undecided plan shows both ways that it may go', async () => {
  expect(await board('Games might be in the hall or on the field')).toEqual([
    'Plan A In the hall',
    'Plan B On the field',
    'Not known yet',
  ]);
});

test.each([
  [
    'Snack line. plate, pick a fruit or a cracker, has to pour his milk, sit',
    'sequence',
    ['1 Plate', '2 Pick fruit or cracker', '3 Pour my milk', '4 Sit'],
  ],
  ['Asks how long until home. The afternoon is music, story, tidy up', 'time', ['Music', 'Story', 'Tidy up', 'Home']],
  [
    'The test is 40 minutes plus 25% extra time',
    'time',
    ['Now Test', '50 minutes left', '25 minutes left', '5 minutes left', 'Finished'],
  ],
  ['The fair is in 3 days and she asks how many sleeps', 'time', ['3 days to go', '2 days to go', 'Tomorrow', 'Fair']],
  [
    'Art is in the hall not the studio. Same teacher.',
    'change',
    ['Usually Art in studio', 'New Art in hall', 'Same Teacher', 'I have a question', 'I need a minute'],
  ],
  [
    'Will not say when he needs a ruler, is cold or can’t see the board',
    'asking',
    ['I need a ruler', 'I am cold', 'I can’t see it', 'Something else'],
  ],
])('everything that the teacher states reaches a card: %s', async (situation, need, labels) => {
  expect(await board(situation, need)).toEqual(labels);
});

test('an account of what goes wrong is not taken for a list of steps', async () => {
  const labels = await board('Brushing teeth takes him ages, paste everywhere, forgets the back ones', 'sequence');
  expect(labels.join()).not.toMatch(/ages|everywhere|forgets/i);
});

test('an alarm that is only feared does not replace the teacher’s steps', async () => {
  const situation = 'Toast club. Wash hands, make toast, eat, wash up. He worries about the alarm';
  expect(await board(situation, 'sequence')).toEqual(['1 Wash hands', '2 Make toast', '3 Eat', '4 Wash up']);
});

test('a safety rule in a list keeps its place', async () => {
  const situation = 'Baking: mix, get the tray out of the oven with an adult, never touch the shelf, wash up';
  expect(await board(situation, 'sequence')).toEqual([
    '1 Mix',
    '2 Tray out of oven',
    '3 With an adult',
    '4 Never touch the shelf',
    '5 Wash up',
  ]);
});

test.each([
  'He spent 40 minutes on the first three questions of a 60 minute history test',
  'The exam is 60 minutes, with four questions and an essay',
  'She left two sections blank in the one hour paper',
])('a pacing strip covers the whole paper when only some parts are counted: %s', async (situation) => {
  expect(await board(situation, 'time')).toEqual([
    '3 min Look at every section',
    '27 min First half of marks',
    '27 min Second half of marks',
    '3 min Go back and check',
  ]);
});

test('a safety rule outside the list gets its own card', async () => {
  const labels = await board('Soldering: clamp, heat, add solder, cool. Goggles must stay on.', 'sequence');
  expect(labels.at(-1)).toBe('Safety Goggles must stay on');
});

test('what is said about the student changes the advice and the pictures', async () => {
  const steps = 'Steps: sign in, get a tray, sit down.';
  const newcomer = await run(visualSupports, { situation: `${steps} She has no English yet.` });
  expect(newcomer.texts('How to introduce it').join(' ')).toMatch(/home language/);
  const discreet = await run(visualSupports, { situation: `${steps} It must not look babyish.` });
  expect(discreet.section('Words and pictures').items.filter(({ picture }) => picture)).toEqual([]);
});

test('one message in two wordings gets one card', async () => {
  const labels = await board('Needs to tell me he needs help, a drink or a pen. He never asks for help.', 'asking');
  expect(labels.filter((label) => /help/i.test(label))).toHaveLength(1);
});

test('a change board says when things go back to usual', async () => {
  expect(await board('Mr Ode is covering. Back on Tuesday.', 'change')).toContain('Back to usual Tuesday');
});

test('no part of a list that asks for masking reaches a card', async () => {
  expect((await board('Card that says eyes on me, quiet hands, lips zipped, feet still')).join()).not.toMatch(
    /lips|feet/i,
  );
});

test.each([
  ['stretches then spinner', '', ['First Stretches', 'Then Spinner']],
  ['A first/then for phonics and lego', '', ['First Phonics', 'Then Lego']],
  [
    'Could not tell us he was thirsty last week. Needs toilet, help',
    'asking',
    ['I need a drink', 'I need the toilet', 'Help, please', 'Something else'],
  ],
  [
    'No art on Friday. No choir. Register, quiz, picnic, games, film, home.',
    'change',
    ['1 Register', '2 Quiz', '3 Picnic', '4 Games', '5 Film', '6 Home', 'Not on Art', 'Not on Choir'],
  ],
  [
    'Steps: mark wood, clamp it (adult checks it), saw',
    'sequence',
    ['1 Mark wood', '2 Clamp it', '3 Adult checks it', '4 Saw'],
  ],
])('terse and roundabout notes reach the cards: %s', async (situation, need, labels) => {
  expect(await board(situation, need)).toEqual(labels);
});

test('no two options share a picture', async () => {
  const { items } = (
    await run(visualSupports, { situation: 'Options: toast, crackers, milk', need: 'choice' })
  ).section('Words and pictures');
  expect(items.filter(({ picture }) => picture === 'bread')).toHaveLength(1);
});

test('a routine keeps its first step, whatever the routine is called', async () => {
  const situation = 'The job after swimming is rinse hair, get dry, get dressed, then line up';
  expect((await board(situation, 'sequence'))[0]).toBe('1 Rinse hair');
});

test('a communication aid is never something to earn', async () => {
  const { notes, body } = await run(visualSupports, { situation: 'He should earn his AAC by finishing maths' });
  expect(notes).toContain('never earned or taken away');
  expect(body).toContain('keeps their communication aid');
});

test('a dislike of touch is answered', async () => {
  const situation = 'Nurse visit: wait, shoes off, get measured, back to class. She hates being touched.';
  expect((await run(visualSupports, { situation })).body).toContain('where touch may come up');
});

test.each([
  ['Ms Okafor is taking the class on Monday', true],
  ['Ms Okafor is away on Monday', false],
])('a hello is suggested only with an adult who is coming: %s', async (situation, isSuggested) => {
  const { body } = await run(visualSupports, { situation, need: 'change' });
  expect(body.includes('short hello')).toBe(isSuggested);
});
