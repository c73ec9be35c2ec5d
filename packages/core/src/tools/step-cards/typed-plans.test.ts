import { describe, expect, it } from 'vitest';
import { createKit } from '../../compose/kit';
import { standInModels } from '../../generation/stand-in';
import { declinedNotes } from './declined';
import { draft } from './draft';
import { portionsOf } from './portions';

async function cardsFor(lesson: string, stepCount: number): Promise<string[]> {
  const { sections } = await draft({ lesson, stepCount }, createKit(standInModels));
  const cards: string[] = [];
  for await (const slot of sections[0]!.slots)
    cards.push(...slot.flatMap((each) => (typeof each === 'function' ? [] : each.text)).slice(0, 1));
  return cards;
}

describe('a typed plan', () => {
  it('keeps two actions apart when cards are few', async () => {
    const cards = await cardsFor('Draw a fish. Paint the fish. Cut out the fish and hang it on the line.', 3);
    expect(cards).toHaveLength(3);
    expect(cards.join(' ')).not.toContain(' and ');
  });

  it('keeps the steps on either side of a demand for masking', async () => {
    const lesson = 'Get your poem, walk to the front, make eye contact, read your poem, answer one question.';
    expect(await cardsFor(lesson, 4)).toEqual([
      'Get your poem.',
      'Walk to the front.',
      'Read your poem.',
      'Answer one question.',
    ]);
  });

  it('takes no card from a set of instructions that pupils only study', async () => {
    const lesson = '1. Climb the tower.\n2. Light the beacon.\nPupils read the text and circle the imperative verbs.';
    expect(await cardsFor(lesson, 4)).toEqual(['Read the text.', 'Circle the imperative verbs.']);
  });

  it('shares a run of questions among the spare cards', () => {
    expect(portionsOf('Answer questions 1-5', 2)).toEqual(['Answer questions 1-3', 'Answer questions 4-5']);
    expect(portionsOf('Answer questions 1-9 odd', 3)).toEqual(['Answer questions 1-9 odd']);
  });

  it.each([
    ['She only gets her sensory break once it is done.', /^Breaks/],
    ['3 tokens = he earns a movement break.', /^Breaks/],
    ['Anyone shouting clips down.', /behaviour chart/],
  ])('declines “%s”', (terms, note) => {
    expect(declinedNotes(`Label the map. ${terms}`)).toEqual([expect.stringMatching(note)]);
  });

  it('has no quarrel with a break that is freely given, or with the rules of a game', () => {
    expect(declinedNotes('He has a sensory break if he needs one. If tagged, stand still until freed.')).toEqual([]);
  });
});
