import { expect, it } from 'vitest';
import cards from '../../sorters/card-wordings.json';
import sentences from '../../sorters/lesson-sentences.json';
import { secondOpinion } from './second-opinion';

const opinionOf = (text, sentence) => secondOpinion({ text, moment: { text: sentence, role: 'content' } });

it('has the labels that it asks for', () => {
  expect([...cards.labels, ...sentences.labels].map(({ label }) => label)).toEqual(['clear', 'task', 'teacher']);
});

it('backs a task, and doubts a verb taken out of a fact', async () => {
  expect(await opinionOf('Draw a plan of your garden', 'Draw a plan of your garden.')).toBeGreaterThan(0);
  expect(await opinionOf('Carry rocks down the valley', 'Glaciers carry rocks down the valley.')).toBeLessThan(0);
});
