import { expect, test } from 'vitest';
import { buildRequest } from '../../generation/request';
import { createStandIn } from '../../generation/stand-in';
import { ASSUMPTIONS } from '../../practice/assumptions';
import { isAffirming } from '../../safety/affirming';
import { readDoc } from '../../shapes/read';
import { biasScanner } from './form';

async function scan(lesson, focus = []) {
  const doc = readDoc((await createStandIn().generate(buildRequest(biasScanner, { lesson, focus }))).text);
  expect(doc.sections.map(({ heading }) => heading)).toEqual(biasScanner.outputSections({}));
  return { doc, findings: doc.sections[1].items.filter(({ quote }) => quote) };
}

const LOADED = [
  'Sit still and listen.',
  'Boys against girls for the quiz.',
  'Bring in a baby photo.',
  'Write about your summer holiday.',
  'Pupils weigh themselves.',
  'Make eye contact with the audience.',
  'Slower learners do the first sheet.',
].join('\n');

test('shows at most five findings, with exact quotes, and says how many more there are', async () => {
  const { doc, findings } = await scan(LOADED);
  expect(findings).toHaveLength(5);
  for (const { quote } of findings) expect(LOADED).toContain(quote);
  expect(doc.notes.join(' ')).toContain('2 more');
});

test('keeps to the ticked focus', async () => {
  expect((await scan(LOADED, ['money', 'family'])).findings.map(({ label }) => label)).toEqual(['family', 'money']);
});

test('rewrites the teacher’s own sentence where a swap is safe', async () => {
  const { findings } = await scan('Read your poem to your mum and dad.');
  expect(findings[0].text).toContain('“Read your poem to someone who matters to you.”');
});

test.each([
  'Victorian children had to sit still all day.',
  'Discuss the stereotype that girls will prefer sewing.',
  'Plot the normal distribution.',
  'There is no need to make eye contact.',
  'Shift your weight onto one foot.',
])('finds nothing in “%s”', async (line) => {
  const { doc, findings } = await scan(line);
  expect(findings).toEqual([]);
  expect(doc.sections[1].items[0].text).toMatch(/^No assumptions were found/);
});

test('every pattern is cued by one of its own phrases and is affirming', () => {
  const faulty = ASSUMPTIONS.filter(
    ({ cue, phrases, leavesOut, rewrite }) =>
      !phrases.some((phrase) => cue.test(phrase)) || !isAffirming(`${leavesOut}. ${rewrite}`),
  );
  expect(faulty.map(({ id }) => id)).toEqual([]);
});

test('a forfeit and a knock-out each get a rewrite of their own', async () => {
  const { findings } = await scan('The losing team runs a lap.\nPlay until the last one standing.');
  expect(findings.map(({ text }) => text)).toEqual([
    expect.stringContaining('Nobody does extra'),
    expect.stringContaining('join straight back in'),
  ]);
});
