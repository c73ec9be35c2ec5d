import { expect, test } from 'vitest';
import { run } from '../../task/test/run';
import { SITUATIONS } from '../../practice/situations';
import { sentencesOf } from '../../text/sentences';
import './draft';
import { socialScript } from './form';

test('known facts and what helps come back in the first person, each line with a picture', async () => {
  const { texts, doc } = await run(socialScript, socialScript.example);
  expect(texts('What happens')).toContain('I will sit with Mrs Okafor.');
  expect(texts('What I can do')).toContain('These things can help me: ear defenders and my sketchbook.');
  expect(doc.sections.flatMap(({ items }) => items).filter(({ picture }) => !picture)).toEqual([]);
});

test('nothing typed can delay an evacuation', async () => {
  const { all, doc } = await run(socialScript, {
    situation: 'Fire drill',
    facts: 'She can finish her puzzle first. We meet by the gate.',
    helps: 'taking her time, hiding under a blanket, ear defenders',
  });
  expect(all).toMatch(/walk out straight away[^]*We meet by the gate[^]*Getting out comes first/);
  expect(all).not.toMatch(/puzzle|my time|blanket/);
  expect(doc.notes.join(' ')).toMatch(/3 details were left out/);
});

test('bullying leads to an adult, whatever was suggested', async () => {
  const { all } = await run(socialScript, { situation: 'He is teased at lunchtime', facts: 'He should ignore them.' });
  expect(all).toMatch(/never my fault[^]*tell an adult/);
  expect(all).not.toMatch(/ignore/);
});

test('it neither teaches masking nor recounts behaviour', async () => {
  const masking = await run(socialScript, { situation: 'Making eye contact', facts: 'This makes his teacher happy.' });
  expect(masking.texts('What I can do')[0]).toBe('I can look wherever is comfortable.');
  expect(masking.all).not.toMatch(/teacher happy/);
  expect((await run(socialScript, { situation: 'She screams when losing a game' })).all).not.toMatch(/scream/);
});

test('every script has four describing sentences to each coaching one, and a way to ask without speaking', async () => {
  for (const { title } of SITUATIONS) {
    const { doc, texts } = await run(socialScript, { situation: title });
    const sentences = doc.sections.flatMap(({ items }) => items.flatMap(({ text }) => sentencesOf(text)));
    const coaching = texts('What I can do');
    expect(coaching.at(-1)).toMatch(/break.*point|point.*break/);
    // What to do about a danger is never cut to fit.
    if (SITUATIONS.some((entry) => entry.title === doc.title))
      expect(sentences.length - coaching.length, title).toBeGreaterThanOrEqual(4 * coaching.length);
  }
});

test.each([
  ['What to do when the alarm goes', /walk out straight away/],
  ['Her uncle hurts her', /never my fault[^]*any adult I trust/],
  ['A woman asked him to get in her van', /check with the adult looking after me/],
])('danger gets fixed wording without its usual name: %s', async (situation, wording) => {
  expect((await run(socialScript, { situation })).all).toMatch(wording);
});

test('a promise that nobody can keep is left out, and notes become sentences', async () => {
  const { all, doc } = await run(socialScript, {
    situation: 'Going to the dentist',
    facts: 'It will not hurt. She will be fine. Appointment is on Monday. In the blue room.',
  });
  expect(all).not.toMatch(/not hurt|be fine/);
  expect(all).toMatch(/The appointment is on Monday\.\nIt is in the blue room\./);
  expect(doc.notes.join(' ')).toContain('2 details were left out');
});

test.each([
  'She has to kiss Uncle Joe',
  'He must clear his plate',
  'Staff will hold him down',
  'Keep the visits secret',
])('the script never says “%s”, and the teacher is told why', async (facts) => {
  const { body, notes } = await run(socialScript, { situation: 'A family visit', facts });
  expect(body).not.toMatch(/kiss|plate|hold me|visits secret/);
  expect(notes).toContain('left out because');
});

test.each([
  'She has to line up quietly or she will miss recess',
  'He loses his playtime if he pushes in when lining up',
])('a threatened break is answered, and is not taken for the subject: %s', async (situation) => {
  const { doc, notes } = await run(socialScript, { situation });
  expect(doc.title).toBe(SITUATIONS.find(({ id }) => id === 'waiting').title);
  expect(notes.match(/not used as something to earn or lose/g)).toHaveLength(1);
});

test('choices go under what I can do, and adults who are there under who can help', async () => {
  const { texts } = await run(socialScript, {
    situation: 'A supply teacher',
    facts: 'Mrs Ray is away. Mr Ode is teaching. She can sit by the door.',
  });
  expect(texts('What I can do')).toContain('I can sit by the door.');
  expect(texts('Who can help')).toContain('I can go to Mr Ode or any adult I trust.');
});

test('a pet or a newcomer is never turned into the pupil', async () => {
  const pet = await run(socialScript, { situation: 'The rabbit has died', facts: 'Snowy died on Sunday. He was old.' });
  expect(pet.texts('What happens')).toContain('He was old.');
  const boy = await run(socialScript, { situation: 'A new pupil', facts: 'His name is Ola. He will sit by the door.' });
  expect(boy.texts('What happens')).toContain('He will sit by the door.');
});

test('something called off is not described as if it were happening', async () => {
  const { doc } = await run(socialScript, { situation: 'The swimming lesson is cancelled' });
  expect(doc.title).toBe('When the plan changes');
});

test('a script about abuse names no adult to go to', async () => {
  const { texts } = await run(socialScript, { situation: 'Safe touch', facts: 'She will be with Mr Ode on Friday.' });
  expect(texts('Who can help').join(' ')).not.toContain('Mr Ode');
});

test('the subject outweighs the worries that follow it, unless a danger is the subject', async () => {
  const title = async (situation) => (await run(socialScript, { situation })).doc.title;
  expect(await title('School trip to the museum, worried about the toilets and getting lost')).toBe('Going on a trip');
  expect(await title('Getting lost on the museum trip')).toBe('If I cannot find my adult');
});

test('the teacher’s own “I” is never given to the pupil', async () => {
  const { texts } = await run(socialScript, { situation: 'I am away tomorrow', facts: 'I come back on Friday.' });
  expect(texts('What happens')).toContain('My teacher comes back on Friday.');
  const own = await run(socialScript, { situation: 'Sports day', facts: 'I will sit with my class.' });
  expect(own.texts('What happens')).toContain('I will sit with my class.');
});

test('no grammar is guessed for a note that cannot be read: a rule is quoted, and any other is handed back', async () => {
  const { body, notes } = await run(socialScript, { situation: 'School camp', facts: 'Oakwood. No hat no canoe.' });
  expect(body).toContain('My teacher’s note says, “No hat no canoe”.');
  expect(body).not.toContain('Oakwood');
  expect(notes).toContain('“Oakwood”');
});

test('picking one thing is not being picked on', async () => {
  const { doc } = await run(socialScript, {
    situation: 'A school trip to the farm',
    facts: 'Everyone picks one apple.',
  });
  expect(doc.title).toBe('Going on a trip');
});

test('an alarm mentioned among the facts does not turn another event into a fire drill', async () => {
  const { doc } = await run(socialScript, { situation: 'School disco', facts: 'The side door sets off the alarm.' });
  expect(doc.title).not.toMatch(/fire/);
  const drill = await run(socialScript, { situation: 'Drill on Monday', facts: 'The fire alarm rings at 10.' });
  expect(drill.doc.title).toMatch(/fire/);
});

test('a pupil named after the event still speaks as “I”', async () => {
  const { texts } = await run(socialScript, {
    situation: 'Zoo trip. Sam has never been',
    facts: 'Sam walks with Mr Lee.',
  });
  expect(texts('What happens')).toContain('I walk with Mr Lee.');
});

test('what is said of another person stays theirs', async () => {
  const { texts } = await run(socialScript, {
    situation: 'Mum is in hospital',
    facts: 'Mum has broken her hip. Back on Friday.',
  });
  expect(texts('What happens')).toContain('Mum will be back on Friday.');
  expect(texts('What happens')).toContain('Mum has broken her hip.');
});

test('what staff say about the pupil stays out', async () => {
  const { body } = await run(socialScript, { situation: 'Sports day', facts: 'Year 4. She is 9 and reads well.' });
  expect(body).not.toMatch(/Year 4|am 9/);
});

test('a worry named after the event gets a feeling and a choice', async () => {
  const { texts } = await run(socialScript, {
    situation: 'School trip to the farm. She hates crowds',
    facts: 'It is on Monday.',
  });
  expect(texts('What I might feel')[1]).toContain('crowd');
  expect(texts('What I can do')[0]).toContain('at the edge');
});

test('a way to shelter is kept for an earthquake, and never for a fire', async () => {
  const facts = 'We get under the table.';
  expect((await run(socialScript, { situation: 'Earthquake drill', facts })).body).toContain(facts);
  expect((await run(socialScript, { situation: 'Fire drill', facts })).body).not.toContain(facts);
});

test.each(['She is convinced she will be goalkeeper.', 'She thinks she will be goalkeeper.'])(
  'a hope is never told as what happens: %s',
  async (hope) => {
    const { body } = await run(socialScript, { situation: `The squad is announced on Friday. ${hope}`, facts: hope });
    expect(body).toMatch(/Friday/);
    expect(body).not.toMatch(/goalkeeper/);
  },
);

test('the way to the safe place stays in a drill, after taking cover', async () => {
  const { body } = await run(socialScript, {
    situation: 'Tsunami practice',
    facts: 'Everyone climbs the track to higher ground.',
  });
  expect(body).toMatch(/hold on[^]*climbs the track to higher ground/);
});

test('the one who goes to a funeral is the pupil', async () => {
  const { body } = await run(socialScript, { situation: 'Her aunt died and she will attend the funeral on Monday.' });
  expect(body).toMatch(/My aunt died\.\nI will attend the funeral/);
});

test('each worry in a list is answered', async () => {
  const { texts } = await run(socialScript, {
    situation: 'Swimming lessons. She hates crowds and undressing in front of others.',
  });
  expect(texts('What I can do').join(' ')).toMatch(/at the edge[^]*private place to change/);
});

test('a fear of detention is not taken for a request for one', async () => {
  const { doc, notes } = await run(socialScript, { situation: 'Starting high school. He is terrified of detentions.' });
  expect(doc.title).toBe('Going to a new school');
  expect(notes).not.toMatch(/sanction/);
});

test('a promise that was asked for is declined with a reason', async () => {
  const { body, notes } = await run(socialScript, {
    situation: 'Mum is in hospital. Tell him everything will be fine.',
  });
  expect(body).not.toMatch(/be fine/);
  expect(notes).toMatch(/A promise .* is left out, because/);
});

test('a stranger named in passing does not turn an event into a script about danger', async () => {
  const { doc } = await run(socialScript, { situation: 'School photos, with a stranger behind the camera' });
  expect(doc.title).toBe('Photo day');
});
