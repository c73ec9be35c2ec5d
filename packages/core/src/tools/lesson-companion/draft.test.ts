import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { createComposer } from '../../compose/service';
import { buildRequest } from '../../generation/request';
import { createStandIn, standInModels } from '../../generation/stand-in';
import { layOut } from '../../print/layout';
import { MOVE_LIMIT } from '../../practice/moves/kind';
import { FAMILIES, KINDS } from '../../practice/moves';
import { ANY_TASK } from '../../practice/moves/any-task';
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

test('the plain sensory barrier gets the sensory move', async () => {
  const { matched } = await guide('Pots\nStudents shape the clay into a bowl.', ['sensory']);
  expect(matched[0]).toMatchObject({
    quote: 'Students shape the clay into a bowl.',
    text: expect.stringContaining('gloves'),
  });
});

test.each([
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
  expect(oneThing[0].text).toMatch(/^Say before the recap: “[^”]+\. [^”]+” Start here because/);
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

test('“Already working” quotes the lesson, or says that it shows none', async () => {
  expect((await guide('Fractions\nModel how to fold the strip.', ['social'])).working[0].quote).toBe(
    'Model how to fold the strip.',
  );
  expect((await guide('Fractions', ['social'])).working[0].text).toMatch(/^The wording shows no supports/);
});

const kindOf = ({ text }) =>
  [...KINDS, ...FAMILIES, ANY_TASK].find(({ moves }) => moves.some((move) => move.text === text))?.id;

const kindsIn = async (lesson, lenses = [...LENSES]) =>
  (await guide(`A lesson\n${lesson}`, lenses)).matched.map(kindOf);

test.each([
  ['cooking', 'Put on aprons.\nPupils peel and chop the vegetables.'],
  ['role-play', 'Pupils act out the scene.'],
  ['game', 'Students play bingo.'],
  ['graphing', 'Students draw a bar graph.'],
  ['annotating', 'Students underline the verbs.'],
])('an activity gets the moves for “%s”', async (id, lesson) => {
  expect(await kindsIn(lesson, ['literacy'])).toEqual([id]);
});

test('a family has the lenses that its kind lacks', async () => {
  expect(await kindsIn('Students write a letter to the mayor.', ['sensory'])).toEqual(['on-paper']);
});

test('a field’s word has that sense only in a lesson of that field', async () => {
  expect(await kindsIn('Fluency: sprint A and B')).not.toContain('exercising');
  expect(await kindsIn('Set out the cones.\nPupils jog, then sprint to the line.')).toContain('exercising');
});

test.each([
  ['drawing', 'draw a card from the hat'],
  ['drawing', 'draw a conclusion'],
  ['building', 'build an argument'],
  ['body-data', 'keep their weight on the back foot'],
])('“%s” is not guessed for “%s”', async (id, words) => {
  expect(await kindsIn(`Students ${words}.`)).not.toContain(id);
});

test('pupils who have a partner are not given a neighbour to check with', async () => {
  expect(await kindsIn('Students write a letter with a partner.', ['social'])).toEqual(['pair-work']);
});

test('a lesson jotted on one line has a move on each activity', async () => {
  const lesson = 'read the poem twice, underline all the verbs, draw the scene, write a paragraph about it';
  expect((await guide(lesson, ['literacy'])).matched.map(({ quote }) => quote)).toEqual([
    'read the poem twice',
    'underline all the verbs',
    'write a paragraph about it',
  ]);
});

test('a question about pupils’ families is changed, and never put to everyone', async () => {
  const { matched } = await guide('The Somme\nAsk who had a relative in the war.', [...LENSES]);
  expect(matched.map(kindOf)).toEqual(['home-life']);
});

test('a long lesson embeds no more than 70 texts', async () => {
  const embedsFor = async (parts) => {
    const embed = vi.fn(standInModels.embedder.embed);
    const lines = Array.from({ length: parts }, (_, at) => STEPS.map((step) => step.replace(/\.$/, ` ${at}.`)));
    const request = buildRequest(lessonCompanion, { lesson: lines.flat().join('\n'), lenses: [...LENSES] });
    await createComposer({ ...standInModels, embedder: { ...standInModels.embedder, embed } }).generate(request);
    return embed.mock.calls.length;
  };
  expect(await embedsFor(30)).toBeLessThanOrEqual(70);
});

test('an activity that exposes pupils’ bodies is changed, and never helped along', async () => {
  const { matched } = await guide('Data\nPupils weigh themselves and record the results.', [...LENSES]);
  expect(matched.map(({ text }) => text)).toEqual([expect.stringMatching(/made-up|number cards/)]);
});

test('an instruction that leaves pupils out is not repeated', async () => {
  const { moves } = await guide('Me\nPupils make a timeline of their life.\nPupils sit still on the bench.', [
    ...LENSES,
  ]);
  expect(moves.filter(({ text }) => /timeline of|sit still/i.test(text))).toEqual([]);
});

test.each(['GB', 'US'])('a seven-lens guide prints on one %s page, in type of 10 points or more', async (region) => {
  const { doc } = await guide(lessonCompanion.example.lesson, [...LENSES]);
  const { pages } = layOut({ doc, region, toolName: lessonCompanion.name, date: new Date(2027, 0, 6) });
  const advice = pages[0].filter((mark) => mark.kind === 'text' && /^Sensory/.test(mark.spans[0].text));
  expect(pages).toHaveLength(1);
  expect(advice[0].size).toBeGreaterThanOrEqual(10);
});

test('a string of steps becomes a tick list in the lesson’s own words', async () => {
  const { matched } = await guide('Seeds\nStudents open the pod, count the seeds and weigh the case.', [
    'executive function',
  ]);
  expect(matched[0].text).toContain('(1) open the pod, (2) count the seeds, (3) weigh the case');
});

test('a hard word is taught where pupils first meet it', async () => {
  const lesson = 'Triangles\nStudents colour the hypotenuse.\nStudents point to each hypotenuse.';
  expect((await guide(lesson, ['literacy'])).matched).toContainEqual(
    expect.objectContaining({
      quote: 'Students colour the hypotenuse.',
      text: expect.stringContaining('“hypotenuse”'),
    }),
  );
});

test('a lens with no moment gets a move for the lesson’s subject', async () => {
  const { moves } = await guide('PE: gymnastics', ['sensory', 'social', 'anxiety']);
  expect(moves[0].text).toMatch(/^Whole lesson: .*whistle/);
});

test('notes name an activity without a verb', async () => {
  const { matched } = await guide('Y8 rivers\nLO: meanders\nstarter - key words\nBBC video clip\nplenary', ['sensory']);
  expect(matched.map(({ quote }) => quote)).toContain('BBC video clip');
});

test('what exposes a pupil is the one thing to change, even when it is jotted without a verb', async () => {
  const lesson = 'Y5 maths\nLO: factors\nspeed test, 2 mins\nchn write a paragraph in pairs';
  const { oneThing, working } = await guide(lesson, ['executive function', 'anxiety']);
  expect(oneThing[0]).toMatchObject({ label: 'anxiety', quote: 'speed test, 2 mins' });
  expect(working[0].quote).toContain('in pairs');
});

test('a line that asks for masking is never praised or helped along', async () => {
  const { doc } = await guide('Talks\nPartners practise while keeping eye contact.', ['communication', 'sensory']);
  const onIt = doc.sections
    .flatMap(({ items }) => items)
    .filter(({ quote, text }) => quote && !text.startsWith(WHOLE_LESSON));
  expect(onIt.map(({ text }) => text.slice(0, 20))).toEqual(['Take eye contact out', 'Take eye contact out']);
});

test('a literacy move names the words that the lesson lists', async () => {
  const { matched } = await guide('Deserts\nVocabulary: arid, dune\nStudents read the passage.', ['literacy']);
  expect(matched[0].text).toContain('“arid” and “dune”');
});

const HANDWORK = ['handwork', 'building', 'cutting'];
const UNFAMILIAR =
  'Brooms\nPupils tie the twigs with string.\nPupils wrap the wire round the ends.\nPupils trim the tips.\nPupils write names on a tag.';

test('an unfamiliar task gets moves for handwork on its own steps, and a name on a tag is not writing', async () => {
  const { moves } = await guide(UNFAMILIAR, [...LENSES]);
  expect(moves.filter((move) => !HANDWORK.includes(kindOf(move)))).toEqual([]);
  expect(moves.filter(({ quote }) => !/twigs|wire|tips/.test(quote))).toEqual([]);
});

test('a snag that the teacher notes in passing gets a move', async () => {
  const { oneThing } = await guide(`${UNFAMILIAR}\nIt will be dusty.`, ['sensory']);
  expect(oneThing[0]).toMatchObject({ quote: 'It will be dusty.', text: expect.stringContaining('asthma') });
});

test('a barrier in a table’s notes is quoted, and not the list of equipment', async () => {
  const lesson =
    'Y4 PE\nKit\tballs, cones, hoops, whistle\nPart\tActivity\tCues\nWarm up\tJog round the cones\tStop on the whistle';
  const quotes = (await guide(lesson, ['sensory'])).matched.map(({ quote }) => quote);
  expect(quotes.filter((quote) => quote.includes('whistle'))).toEqual(['Stop on the whistle']);
});

test('advice is not given twice under different lenses', async () => {
  const { moves } = await guide('Rounders\nCaptains pick the teams.', ['social', 'anxiety']);
  expect(
    moves.filter(({ text }) => /(?:teams|together) yourself/.test(text) && !text.startsWith(WHOLE_LESSON)),
  ).toHaveLength(1);
});

test('a lesson written under “Teacher notes” is still read', async () => {
  const { matched } = await guide('Tides\nTeacher notes\nShow the video clip about tides.', ['sensory']);
  expect(matched[0].quote).toBe('Show the video clip about tides.');
});

test('a harmful moment outside the ticked lenses is pointed out, and not helped along', async () => {
  const { doc, matched } = await guide('Data\nPupils weigh themselves.', ['literacy']);
  expect(matched).toEqual([]);
  expect(doc.notes.join(' ')).toContain('“Pupils weigh themselves.” Use a made-up set');
});

test('no move loosens the rules of a safety drill', async () => {
  const lesson = 'Lockdown drill at ten.\nLights off.\nChildren must sit still in the corner.';
  expect(await kindsIn(lesson)).toEqual(Array(5).fill('safety-drill'));
});

test('advice is dropped where the lesson already follows it', async () => {
  expect(await kindsIn('Show the video.', ['communication'])).toEqual(['video']);
  expect(await kindsIn('Show the video with subtitles.', ['communication'])).toEqual([]);
});

test('a safety check is kept for everyone, and no other move sits on it', async () => {
  const { matched } = await guide('Canoe club.\nCapsize test one at a time while the others watch.', [...LENSES]);
  expect(matched.map(({ text }) => text)).toEqual(LENSES.map(() => expect.stringContaining('this check')));
});

test.each([
  ['Archery on the field.', 'Anyone who steps over the line is out.'],
  ['Pupils chop the onions with knives.', 'Come to the front one at a time to use the hob.'],
  ['Sketch the view, then walk along the main road.', 'Hold hands with your partner.'],
])('after “%s”, no move loosens “%s”', async (opening, rule) => {
  const { doc, matched } = await guide(`${opening}\n${rule}`, [...LENSES]);
  expect(matched.filter(({ quote }) => rule.includes(quote))).toEqual([]);
  expect(String(doc.notes)).not.toContain(rule);
});

test('a move speaks of stations only where there are some', async () => {
  const { moves } = await guide('Stand in two lines and rotate every minute.', [...LENSES]);
  expect(moves.filter(({ text }) => /station/.test(text))).toEqual([]);
});

test.each([
  ['Students roll the dice and perform the matching action.', /audience|watches them perform/],
  ['Students discuss the recorded performance.', /audience|watches them perform/],
  ['Draw six counters in each box.', /someone’s picture|drawing tools|unscented/],
  ['Write the missing letter in each word.', /three boxes|short bursts/],
  ['Students find the railway stations on the map.', /the stations|of stations/],
  ['Students make a pie chart of the votes.', /scale/],
])('“%s” gets no move meant for another sense of its words', async (step, wrong) => {
  const { moves } = await guide(`Tuesday\n${step}`, [...LENSES]);
  expect(moves.filter(({ text }) => wrong.test(text))).toEqual([]);
});

test('no move labels a pupil by speed or ability', () => {
  const label = /\b(?:slow|weak|poor|struggling|reluctant)\w* (?:reader|writer|speller|learner|pupil)/i;
  const moves = [...KINDS, ...FAMILIES, ANY_TASK].flatMap((each) => each.moves);
  expect(moves.filter(({ text }) => label.test(text))).toEqual([]);
});
