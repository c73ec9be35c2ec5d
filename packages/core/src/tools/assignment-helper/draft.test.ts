import fc from 'fast-check';
import { expect, it } from 'vitest';
import { JOB_KINDS } from '../../practice/assignments/jobs';
import { PIECE_KINDS } from '../../practice/assignments/pieces';
import weights from '../../sorters/assignment-parts.json';
import { sum } from '../../task/minutes';
import { run } from '../../task/test/run';
import { assignmentHelper, HEADINGS } from './form';
import { ROLES } from './part';

const plan = (assignment, totalMinutes = 60, sessionMinutes = 20) =>
  run(assignmentHelper, { assignment, totalMinutes, sessionMinutes });

it('adds up exactly or states the exact overage, starts small and breaks in time', async () => {
  const assignment = fc.constantFrom(
    ...Object.keys(PIECE_KINDS).map((piece) => `Make a ${piece} about owls.`),
    ...Object.keys(JOB_KINDS).map((job) => `${job}, then write 3 sentences`),
    'Write a 900-word essay about tides.',
    'Read for 25 minutes, then answer questions 1-30.',
    'Something unheard of',
  );
  await fc.assert(
    fc.asyncProperty(
      assignment,
      fc.integer({ min: 10, max: 600 }),
      fc.integer({ min: 5, max: 90 }),
      async (text, total, session) => {
        const { section, notes } = await plan(text, total, session);
        const { items } = section(HEADINGS.steps);
        const over = Number(/which is (\d+) more/.exec(notes)?.[1] ?? 0);
        expect(sum(items.map(({ minutes }) => minutes))).toBe(total + over);
        expect(items.every(({ minutes }) => Number.isInteger(minutes) && minutes > 0)).toBe(true);
        expect(items[0].minutes).toBeLessThanOrEqual(5);
        let worked = 0;
        for (const item of items) {
          worked = /^Take a break|spare time| again on /.test(item.text) ? 0 : worked + item.minutes;
          expect(worked).toBeLessThanOrEqual(session);
        }
      },
    ),
    { seed: 3, numRuns: 250 },
  );
});

it('keeps every deliverable and number, in a list or a bracket', async () => {
  const { texts } = await plan(
    'Students must make a leaflet (A5) about bees.\nIt must include:\n- 7 facts\n- a map\nDue 14 June.',
  );
  const done = texts(HEADINGS.done).join(' ');
  for (const words of ['leaflet', 'A5', 'bees', '7 facts', 'a map', '14 June']) expect(done).toContain(words);
  expect(texts(HEADINGS.steps)).toEqual(expect.arrayContaining(['Write 7 facts.', 'Make a map.']));
});

it('says when the work cannot fit, and only then', async () => {
  const essay = 'Write a 2000-word essay about tides.';
  expect((await plan(essay, 30)).notes).toContain('does not fit');
  expect((await plan(essay, 400)).notes).not.toContain('fit');
});

it('shares a word count and a run of questions between steps without losing any', async () => {
  const essay = await plan('Write an 800-word essay about tides.', 150);
  expect(
    sum(
      [
        ...essay
          .texts(HEADINGS.steps)
          .join()
          .matchAll(/about (\d+) (?:more )?words/g),
      ].map(([, words]) => Number(words)),
    ),
  ).toBe(800);
  const sums = await plan('Complete questions 3-22.', 40, 15);
  const runs = [
    ...sums
      .texts(HEADINGS.steps)
      .join()
      .matchAll(/questions (\d+) to (\d+)/g),
  ];
  expect(runs.flatMap(([, from, to]) => Array.from({ length: to - from + 1 }, (_, i) => +from + i))).toEqual(
    Array.from({ length: 20 }, (_, i) => i + 3),
  );
});

it('gives a stated time exactly', async () => {
  const { section } = await plan('Read for 15 minutes. Draw your favourite part.', 60, 30);
  expect(section(HEADINGS.steps).items.find(({ text }) => text.startsWith('Read')).minutes).toBe(15);
});

it('leaves out masking and sanctions, but not a subject that names them', async () => {
  const { body, notes } = await plan(
    'Give a talk about owls and keep eye contact. Anyone who forgets will get a detention.',
  );
  expect(body).toContain('owls');
  expect(body).not.toMatch(/eye contact|detention/i);
  expect(notes).toMatch(/left out/);
  expect((await plan('Write an essay about punishment in Tudor times.')).body).toContain('punishment in Tudor times');
});

it('gives every part of a mixed homework its own step', async () => {
  const { texts } = await plan('Learn 12 words for Monday and write 4 sentences using them', 40, 40);
  expect(texts(HEADINGS.steps)).toEqual(
    expect.arrayContaining([expect.stringMatching(/^Learn .*words/), 'Write 4 sentences using them.']),
  );
});

it('does not let trimmings take the place of the main work', async () => {
  const { texts } = await plan('Make a presentation about owls. Include a title slide and sources.', 90, 90);
  expect(texts(HEADINGS.steps)).toEqual(
    expect.arrayContaining([expect.stringMatching(/^Put your main points/), 'Write the sources.']),
  );
});

it('keeps every deliverable and number of a long assignment, and drops its background', async () => {
  const background = 'Castles stood on hills and beside rivers across the land. '.repeat(20);
  const { texts } = await plan(
    `Castles\n${background}\nWrite a 400 word guide.\nInclude a glossary.\n${background}\nThe plan is on A3 with 7 labels.`,
    200,
  );
  expect(texts(HEADINGS.done).join(' ')).toMatch(/400 word guide.*glossary.*A3 with 7 labels/);
  expect(texts(HEADINGS.done).join(' ')).not.toContain('stood on hills');
});

it.each([
  'Read chapters 2-9 and summarise each',
  '2500 words by Monday',
  'Do the past paper (1hr 45)',
  'Practise 15 mins a day for 6 days',
])('says that “%s” does not fit an hour', async (assignment) => {
  expect((await plan(assignment)).notes).toContain('does not fit');
});

it('gives each listed part of an unfamiliar task a step', async () => {
  const { texts } = await plan('Scrapbook spread: heading, 3 photos, 2 captions');
  expect(texts(HEADINGS.steps).join(' ')).toMatch(/Add 3 photos[^]*Write 2 captions/);
});

it('spreads daily work over its days, at the stated minutes', async () => {
  const { section } = await plan('Read for 10 minutes a day for 4 days.', 60);
  const { items } = section(HEADINGS.steps);
  expect(items.find(({ text }) => text.startsWith('Read')).minutes).toBe(10);
  expect(items.find(({ text }) => text.includes('other 3 days')).minutes).toBe(30);
});

it('lists what the words call for, and nothing that they rule out', async () => {
  const { texts } = await plan('Read chapters 1-2 of Skellig, then do the quiz on Seneca. No calculator.');
  expect(texts(HEADINGS.needs).join()).toMatch(/Seneca.*Skellig/);
  expect(texts(HEADINGS.needs).join()).not.toMatch(/calculator/i);
});

it('does the work after the steps that lead up to it', async () => {
  const steps = (await plan('Make a kite. Choose a shape.', 90, 90)).texts(HEADINGS.steps);
  expect(steps[0]).toBe('Choose a shape.');
  expect(steps.slice(1).join()).toContain('kite');
});

it('never offers to drop what was asked for', async () => {
  const short = (await plan('Draw a comic about ants in full colour.')).texts(HEADINGS.short).join(' ');
  expect(short).toContain('Ask your teacher which part matters most');
  expect(short).not.toMatch(/colour|leave out/i);
});

it('splits a sentence that is too long for a pupil', async () => {
  const { texts } = await plan(
    'Write a letter to the people who run the town library about its opening hours using the notes that you made on our visit.',
  );
  expect(texts(HEADINGS.done)[0]).toMatch(/opening hours\. Use the notes/);
});

it('gives a part’s word count to that part alone', async () => {
  const { body } = await plan('Lab report: method, results table, conclusion (300 words)', 120, 40);
  expect(body).toContain('Write the conclusion (300 words)');
  expect(body).not.toMatch(/about \d+ words|words would be enough/);
});

it('plans a piece of work once when its heading names it too', async () => {
  const { texts } = await plan('Opinion essay: Are zoos fair?\nWrite a 400-word essay.', 120, 40);
  expect(texts(HEADINGS.steps).filter((text) => /^Write an (?:opening|introduction)/.test(text))).toHaveLength(1);
});

it('does not start again on work that only needs finishing', async () => {
  const steps = (await plan('Finish your story. You need 2 paragraphs and a title.')).texts(HEADINGS.steps).join(' ');
  expect(steps).toContain('Write 2 paragraphs');
  expect(steps).not.toMatch(/Plan|opening/);
});

it('reads a task sheet’s labels as facts about the work, and not as steps', async () => {
  const { texts } = await plan('Task 2\nType\tShort story\nLength\t300 words\nDraft\tWeek 2', 90, 45);
  expect(texts(HEADINGS.done).join(' ')).toMatch(/Short story.*300 words.*Week 2/);
  expect(texts(HEADINGS.steps).join(' ')).not.toMatch(/length|type|week/i);
});

it('keeps the statement that is to be weighed up', async () => {
  const { texts } = await plan('“Zoos do more harm than good.” How far do you agree?');
  expect(texts(HEADINGS.done)[0]).toContain('Zoos do more harm than good');
  expect(texts(HEADINGS.steps).join(' ')).toContain('Write a conclusion');
});

it('gives each job in a list of names its own verb', async () => {
  const { texts } = await plan('Tonight: Zorbo book 4 ex C, 6 flashcards, bar chart');
  expect(texts(HEADINGS.steps)).toEqual(
    expect.arrayContaining(['Do Zorbo book 4 ex C.', 'Make 6 flashcards.', 'Make the bar chart.']),
  );
});

it('quotes a part that it does not know', async () => {
  const { texts } = await plan('Owl fact file: wingspan, a map, 3 facts');
  expect(texts(HEADINGS.steps)).toContain('Write this part of your fact file: “wingspan”.');
});

it('gives spare time to the big steps, and not to the chores', async () => {
  const { section } = await plan('Find 4 recipes. Screenshot each. Write 300 words about the best.', 200, 90);
  const minutesOf = (verb) => section(HEADINGS.steps).items.find(({ text }) => text.startsWith(verb)).minutes;
  expect(minutesOf('Screenshot')).toBeLessThanOrEqual(5);
  expect(minutesOf('Find')).toBeGreaterThan(minutesOf('Screenshot'));
  expect(minutesOf('Write')).toBeGreaterThan(minutesOf('Find'));
});

it('plans one option of a choice, and not all of them', async () => {
  const { texts } = await plan('Pupils should pick one:\n- Build a kite\n- Write a riddle\n- Paint a fox');
  expect(texts(HEADINGS.done).join()).toMatch(/kite.*riddle.* or paint a fox/);
  expect(texts(HEADINGS.steps).join()).not.toMatch(/kite|riddle/);
});

it('does not squeeze a step to hide that the work cannot fit', async () => {
  const { section, notes } = await plan('Visit a museum, upholster a stool and write 3 sentences.', 20, 90);
  const minutesOf = (verb) => section(HEADINGS.steps).items.find(({ text }) => text.startsWith(verb)).minutes;
  expect(minutesOf('Visit')).toBeGreaterThanOrEqual(45);
  expect(minutesOf('Upholster')).toBeGreaterThanOrEqual(15);
  expect(notes).toContain('does not fit');
});

it('makes what is to be handed in, and says when a wait takes it past one day', async () => {
  const { texts, notes } = await plan('Soak 5 peas overnight. Hand in: your peas, a table and a conclusion.');
  expect(texts(HEADINGS.steps).join(' ')).toMatch(
    /Soak.*Make a table.*Write a conclusion.*ready for the day it is due/,
  );
  expect(notes).toContain('cannot be done in one day');
});

it('keeps each part with its place, and each item of a list with its verb', async () => {
  const steps = async (text) => (await plan(text, 60, 60)).texts(HEADINGS.steps);
  expect(await steps('Owl leaflet. Front: a title. Back: 3 facts')).toEqual(
    expect.arrayContaining([
      'Add this to your leaflet: “Front: a title”.',
      'Add this to your leaflet: “Back: 3 facts”.',
    ]),
  );
  expect(await steps('For each one find the mean, median, and range.')).toContain(
    'For each one find the mean, median, and range.',
  );
});

it('has an entry for every label of its sorter, and no other', () => {
  expect(weights.labels.map(({ label }) => label)).toEqual(
    [...ROLES, ...Object.keys(JOB_KINDS), ...Object.keys(PIECE_KINDS)].sort(),
  );
});

it.each(['Do not copy and paste from a website.', 'Don’t cut and stick the pictures.'])(
  'never makes a step from half of the ban “%s”',
  async (ban) => {
    const { texts } = await plan(`Make a poster about owls. ${ban}`);
    expect(texts(HEADINGS.done)).toContain(ban);
    expect(texts(HEADINGS.steps).join(' ')).not.toMatch(/paste|stick/i);
  },
);

it('keeps what an adult says about the pupil off the pupil’s sheet', async () => {
  const { body } = await plan(
    'Write 4 sentences about owls (he has dyslexia and hates this). She is autistic and gives up.',
  );
  expect(body).toContain('4 sentences about owls');
  expect(body).not.toMatch(/dyslexia|autistic|hates|gives up/);
});

it('gives each counted paragraph of a piece its own step', async () => {
  const { texts } = await plan(
    'Write a letter to a friend. Include 3 paragraphs (the trip, the food, the weather).',
    90,
  );
  expect(texts(HEADINGS.steps).join(' ')).toMatch(/greet your reader.*“the trip”.*“the food”.*“the weather”.*sign off/);
});

it.each([
  ['Make an equation sheet for the quiz.', /equation sheet/, /artist/],
  ['Film a review of a comic.', /Record your/, /Draw/],
  ['Make a poster about owls. Weighting 10%.', /poster/, /Weighting/],
])('gives “%s” no steps from another kind of work', async (text, wanted, foreign) => {
  const { items } = (await plan(text)).section(HEADINGS.steps);
  const steps = items.map((item) => item.text).join(' ');
  expect(steps).toMatch(wanted);
  expect(steps).not.toMatch(foreign);
});
