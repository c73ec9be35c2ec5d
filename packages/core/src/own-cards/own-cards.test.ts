import { expect, it } from 'vitest';
import { readDoc } from '../shapes/read';
import { writeDoc } from '../shapes/write';
import { cardsDoc, readCards } from './own-cards';
import { ROUTINES } from './routines';

it('makes a card of each line, without its list mark', () => {
  expect(readCards('1. cut out the shapes\r\n\n- Zorble').cards).toMatchObject([
    { text: 'Cut out the shapes', picture: 'scissors' },
    { text: 'Zorble', picture: undefined },
  ]);
  expect(readCards('Go\n'.repeat(11)).problem).toContain('11 steps');
  expect(readCards(`Go\n${'x'.repeat(91)}`).problem).toContain('Step 2');
});

it.each(ROUTINES)('$title becomes an ordinary result', ({ title, steps }) => {
  const { cards, problem } = readCards(steps.map(([text]) => text).join('\n'));
  expect(problem).toBeUndefined();
  const { sections } = readDoc(writeDoc(cardsDoc(title, cards)));
  expect(sections[0].items.map(({ text, picture }) => [text, picture])).toEqual(steps);
});
