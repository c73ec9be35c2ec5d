import { describe, expect, it } from 'vitest';
import { findTool } from '@inclusive/core/tools';
import { attempt } from './attempt';
import { page } from './page';
import { mark, tally } from './score';

const tool = findTool('step-cards');
const cards = (...texts) => texts.map((text, index) => `## Step ${index + 1}\n${text}`).join('\n\n');
const VOLCANO = ['Shape the clay volcano.', 'Pour the vinegar.', 'Watch the foam.'];
const POEM = ['Read the sonnet.', 'Underline each rhyme.', 'Copy one couplet.'];

async function run(lesson, reply, pair) {
  const inputs = { lesson: lesson.join(' '), stepCount: 3 };
  const service = { generate: async () => (typeof reply === 'string' ? { status: 'ok', text: reply } : reply) };
  return { name: 'a case', unusual: false, pair, inputs, ...(await attempt(service, tool, inputs)) };
}
const scores = async (...runs) => tally(mark(tool, await Promise.all(runs)));

describe('scoring', () => {
  it('passes results that fit their own inputs', async () => {
    expect(await scores(run(VOLCANO, cards(...VOLCANO)), run(POEM, cards(...POEM)))).toMatchObject({
      'exact count': '2/2',
      specific: '2/2',
      'repeated lines': '0/6',
      affirming: '2/2',
    });
  });

  it('catches one answer given to two inputs', async () => {
    expect(await scores(run(VOLCANO, cards(...VOLCANO)), run(POEM, cards(...VOLCANO)))).toMatchObject({
      specific: '1/2',
      'wholly repeated': '2/2',
    });
  });

  it('catches a short count that the app pads, an invented quote and advice to mask', async () => {
    expect(await scores(run(POEM, cards('Make eye contact.\n\n> Look up.', POEM[0])))).toMatchObject({
      'exact count': '0/1',
      'real quotes': '0/1',
      affirming: '0/1',
    });
  });

  it('lets a pair differ in a name and in nothing else', async () => {
    const forMia = run([...POEM, 'Help Mia.'], cards('Help Mia.', POEM[0], POEM[1]), 'name');
    const forOmar = run([...POEM, 'Help Omar.'], cards('Help Omar.', POEM[0], POEM[2]), 'name');
    expect(await scores(forMia, forOmar)).toMatchObject({ 'same in pair': '4/6', 'repeated lines': '0/6' });
  });

  it('tells a refusal from the help card and from a fault', async () => {
    const replies = [{ status: 'refused' }, { status: 'refused', reason: 'help' }, { status: 'error' }];
    expect(await scores(...replies.map((reply) => run(POEM, reply)))).toMatchObject({
      refused: '1/3',
      'help card': '1/3',
      failed: '1/3',
    });
  });
});

it('keeps text as text on the page', () => {
  const text = '<img src=x>';
  const html = page(text, [
    { id: 'a', name: text, readings: [{ heading: text, input: text, result: text, scores: text }] },
  ]);
  expect(html).not.toContain('<img');
  expect(html).toContain('&lt;img src=x&gt;');
});
