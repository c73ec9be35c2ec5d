import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { oneLine } from '../text/words';
import { pupilActions } from './actions';
import { activityChoices } from './choices';
import { languageProblem } from './language';
import { readLesson } from './read';

const actionsIn = (text) => readLesson(text).moments.flatMap(pupilActions);

const PLAN = `# Bridges

## Standards
Students will compare designs against criteria.

## Materials
- Straws, tape
- Coins (ten per pair)

## Procedure
1. Demonstrate how to join two straws.
2. Have students sketch their design, then build the bridge.
3. In pairs, students load the bridge with coins.

## Homework
Students find a photo of a bridge.`;

describe('reading a lesson', () => {
  it('keeps the teaching and sets aside standards, materials and homework', () => {
    const lesson = readLesson(PLAN);
    expect(lesson.title).toBe('Bridges');
    expect(lesson.materials).toEqual(['Straws', 'tape', 'Coins']);
    expect(lesson.moments.map((moment) => moment.role)).toEqual(['teacher', 'pupil', 'pupil']);
    expect(actionsIn(PLAN)).toEqual([
      'Sketch your design',
      'Build the bridge',
      'Load the bridge with coins with a partner',
    ]);
  });

  it.each([
    ['Windows line ends and a byte-order mark', `\ufeff${PLAN.replace(/\n/g, '\r\n')}`],
    ['old Mac line ends', PLAN.replace(/\n/g, '\r')],
    ['non-breaking and trailing spaces', PLAN.replace(/ the /g, '\u00a0the ').replace(/\n/g, '  \n')],
    ['no Markdown marks', PLAN.replace(/^#+ /gm, '').replace(/^- /gm, '• ')],
    ['no blank lines', PLAN.replace(/\n+/g, '\n')],
    ['a wrapped line', PLAN.replace('build the bridge', 'build the\nbridge')],
  ])('gives the same actions with %s', (_, text) => {
    expect(actionsIn(text)).toEqual(actionsIn(PLAN));
  });

  it('reads shorthand, and leaves out groupings by attainment', () => {
    const notes =
      'WALT order decimals\nDo Now: 4 qs on WBs\nchn order the cards in 3s\nLA: chn use tenths only\nPlenary: TTYP - which was largest?';
    expect(readLesson(notes).goal).toBe('Order decimals');
    expect(actionsIn(notes)).toEqual([
      'Answer 4 questions on your whiteboard',
      'Order the cards in a group of 3',
      'Talk to your partner: which was largest?',
    ]);
  });

  it.each([' | ', '\t'])('takes pupils’ actions from their column of a table', (gap) => {
    const rows = [
      ['Time', 'Teacher activity', 'Pupil activity', 'Resources'],
      ['5 min', 'Draw a number line.', 'Copy the line into their books.', 'Rulers'],
    ];
    expect(actionsIn(rows.map((row) => row.join(gap)).join('\n'))).toEqual(['Copy the line into your book']);
  });

  it.each(['Maps', 'Time', 'Materials'])('takes “%s” on the first line as a title, not a label', (title) => {
    const lesson = readLesson(`${title}\nPupils write a letter to the council.`);
    expect([lesson.title, lesson.moments.length]).toEqual([title, 1]);
  });

  it('keeps a subject with its verb across “then”', () => {
    expect(actionsIn('Each pair then builds a tower. Students then measure the tower.')).toEqual([
      'Build a tower',
      'Measure the tower',
    ]);
  });

  it('reads a stage’s label whatever is in its brackets', () => {
    const { moments } = readLesson('Soil\nMain (pairs, 30m): chn sieve the soil.\nSummarize (9): chn draw the jar.');
    expect(moments.flatMap(pupilActions)).toEqual(['Sieve the soil', 'Draw the jar']);
    expect(moments.map(({ heading }) => heading)).toEqual(['Main (pairs, 30m)', 'Summarize (9)']);
  });

  it('sets aside an answer key that repeats the lesson’s headings', () => {
    const sheet = '# Homes\n## Task 1\nDraw your house.\n## Answers\n## Task 1\nCount the windows.';
    expect(actionsIn(sheet)).toEqual(['Draw your house']);
  });

  it.each([
    'Owls\nTEACHER SECTION\nLet the learners count the feathers.\nLEARNER SECTION\nDraw your owl.',
    'Owls\nDraw your owl.\nAssessment\nLearning Outcome 1\nMemorandum\nThe wings\nCount the feathers on each of the wings.',
    '# Owls\n## Main\nDraw your owl.\n## Support/Extension\n- Word bank\n### Confident readers\nCount the feathers.',
  ])('sets aside a whole section that nobody teaches from', (lesson) => {
    expect(actionsIn(lesson)).toEqual(['Draw your owl']);
  });

  it('leaves “your” as the pupil’s unless they copy it', () => {
    expect(actionsIn('Have students copy your diagram. Students write a line: was your plan fair?')).toEqual([
      'Copy the teacher’s diagram',
      'Write a line: was your plan fair?',
    ]);
  });

  it('keeps a time that the action depends on', () => {
    expect(actionsIn('After 5 minutes, pupils read the thermometer.')).toEqual([
      'Read the thermometer after 5 minutes',
    ]);
  });

  it('tells a worksheet’s orders from its facts', () => {
    const sheet = 'Owls\n\nOwls hunt at night. Group hunting is rare. Underline the verbs in your text.';
    expect(actionsIn(sheet)).toEqual(['Underline the verbs in your text']);
  });

  it('offers separate activities, and suggests the first that can fill a set of cards', () => {
    const lesson = readLesson(
      'Clay\nActivity 1: Warm up\nRoll your clay. Pinch the top. Press the base.\nActivity 2: Pots\nMake a coil. Wet the edge. Join the ends. Stack the coils. Press the seams. Wash your hands.',
    );
    const { choices, suggested } = activityChoices(lesson);
    expect(choices.map((choice) => choice.title)).toEqual(['Whole lesson', 'Activity 1: Warm up', 'Activity 2: Pots']);
    expect(suggested).toBe(2);
  });

  it('suggests the whole lesson when its headings are only stages', () => {
    const stage = 'Pupils roll the clay. Pupils pinch the top. Pupils press the base. Pupils wet the edge.';
    const { choices, suggested } = activityChoices(readLesson(`# Clay\n## Shaping\n${stage}\n## Joining\n${stage}`));
    expect([choices.length, suggested]).toEqual([3, 0]);
  });

  it.each([
    'Lesson: Clay pots. Pupils roll the clay. Pupils pinch the top.',
    'they roll the clay pinch the top wet the edge',
    'same method as before (roll the clay, pinch the top, wet the edge)',
    'roll the clay > pinch the top > wet the edge > join the ends',
  ])('finds the steps of a plan typed on one line: %s', (line) => {
    expect(actionsIn(line).slice(0, 2)).toEqual(['Roll the clay', 'Pinch the top']);
  });

  it('never throws, and every quote is in the input', () => {
    const piece = fc.oneof(
      fc.string({ unit: 'binary', maxLength: 12 }),
      fc.constantFrom(
        ...PLAN.split(/(?<=\s)/),
        '\n',
        '\t',
        ' | ',
        '**',
        'Plenary: ',
        'chn ',
        '; ',
        '(',
        '"',
        '{x}',
        '[a](b)',
      ),
    );
    fc.assert(
      fc.property(fc.array(piece, { maxLength: 60, size: 'max' }), (pieces) => {
        const text = pieces.join('');
        for (const moment of readLesson(text).moments) {
          expect(oneLine(text)).toContain(moment.quote);
          pupilActions(moment);
        }
      }),
      { seed: 1, numRuns: 400 },
    );
  });
});

describe('the language of a lesson', () => {
  it('names a lesson that is not English', () => {
    expect(languageProblem('Les élèves lisent le texte et dessinent une carte dans le cahier.')).toMatch(/English/);
    expect(languageProblem('学生们两人一组阅读课文，然后画一张地图。')).toMatch(/English/);
  });

  it.each([
    'Gearrann na páistí cruthanna amach agus greamaíonn siad sa leabhar iad.',
    'Bydd y plant yn darllen y stori ac yna yn tynnu llun mewn llyfr.',
    'Ka pānui ngā tamariki i te pukapuka, ā, ka tuhi i ngā kupu hou.',
  ])('names “%s” as not English', (lesson) => {
    expect(languageProblem(lesson)).toMatch(/English/);
  });

  it('lets through a terse plan with words of te reo in it', () => {
    expect(languageProblem('Te reo: ākonga read ngā kupu, draw maunga, label awa, sing waiata')).toBeUndefined();
  });

  it('lets through an English plan for a French lesson', () => {
    expect(
      languageProblem('Pupils match le chat, la vache, les poules and le chien to the pictures in their books.'),
    ).toBeUndefined();
  });
});
