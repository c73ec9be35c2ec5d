import { expect, it } from 'vitest';
import { readLesson } from '../../lesson/read';
import { trustIn } from './doubts';
import { isForPupil } from './faults';
import { fitToCard } from './shorten';

const step = (text, sentence, voice, first = 0) => ({ text, first, moment: { text: sentence, voice } });

it('leaves the board to the teacher unless pupils are sent to it', () => {
  const card = 'Draw a kite on the board';
  expect(trustIn(step(card, 'Draw a kite on the board.', 'teacher'))).toBe(0);
  expect(trustIn(step(card, 'Ask pupils to draw a kite on the board.', 'teacher', 3))).toBe(1);
});

it('prefers a question that stands alone to one about a list under it', () => {
  const asking = (question) => trustIn(step(`Answer the question: ${question}`, question, 'pupil'));
  expect(asking('Where do the following birds nest?')).toBeLessThan(asking('Where do puffins nest?'));
});

it.each(['Caught the last ferry', 'Painted the barn red', 'Paint can be thinned', 'Turn back to the map and say'])(
  'never shows “%s”',
  (text) => expect(isForPupil(text)).toBe(false),
);

it.each(['Feed the fish', 'Shred the paper', 'Write a rule using must', 'Look and say'])('still shows “%s”', (text) =>
  expect(isForPupil(text)).toBe(true),
);

it('words a turn that a team gets as an order', () => {
  expect(fitToCard('Get a chance to launch its rocket')).toEqual({ text: 'Launch your rocket' });
});

it('splits sentences at a missing space, and not after initials', () => {
  const { moments } = readLesson('Mark four U.K. ports on your map.Colour the sea blue.');
  expect(moments.map(({ text }) => text)).toEqual(['Mark four U.K. ports on your map.', 'Colour the sea blue.']);
});
