import fc from 'fast-check';
import { expect, it } from 'vitest';
import { plainText } from '../shapes/plain-text';
import { readDoc } from '../shapes/read';
import { writeDoc } from '../shapes/write';
import { oneLine } from '../text/words';
import { record, startHistory, undo } from './history';
import { lessonParts } from './lesson-parts';
import { addItem, changeHead, changeItem, docProblem, itemsOf, moveItem, removeItem, settled } from './operations';
import { shorter, simpler } from './reword';
import { unseenVersion, withNextSpare, wordingOf } from './spares';

const docOf = (shape, ...items) => ({ title: 'Boats', notes: [], sections: [{ heading: 'Steps', shape, items }] });
const [fold, float] = [
  { id: 'a', text: 'Fold it', spares: [{ text: 'Crease it' }] },
  { id: 'b', text: 'Float it' },
];
const cards = docOf('cards', fold, float);

it('stores any typed words exactly, in any order', () => {
  const property = fc.property(fc.string({ maxLength: 60 }), (typed) => {
    const doc = settled(moveItem(changeItem(addItem(cards, 0, 'c'), 'c', { text: oneLine(typed) }), 'c', -1));
    expect(readDoc(writeDoc(doc))).toEqual(doc);
  });
  fc.assert(property, { seed: 1 });
});

it('keeps numbers in their places, and refuses an overlong card or an empty result', () => {
  const board = docOf('board', { ...fold, label: '1' }, { ...float, label: '2' });
  expect(plainText(moveItem(board, 'b', -1))).toBe('Boats\n\nSteps\n• 1: Float it\n• 2: Fold it');
  expect(docProblem(changeItem(cards, 'a', { text: 'x'.repeat(91) }))).toContain('90');
  expect(docProblem(removeItem(removeItem(cards, 'a'), 'b'))).toContain('at least one');
});

it('keeps the number of a row, which other sections cite', () => {
  const grid = docOf('table', { id: 'a', text: '1. Fold it' }, { id: 'b', text: '2. Float it' });
  expect(itemsOf(removeItem(grid, 'a'))).toEqual([{ id: 'b', text: '2. Float it' }]);
});

it.each(['Gold | *Silver*', ''])('stores “%s” as a heading or a column name', (name) => {
  const doc = changeHead(docOf('table', { ...float, cells: ['Yes'] }), 0, { heading: name, columns: ['Step', name] });
  expect(readDoc(writeDoc(doc)).sections).toMatchObject([{ heading: name, columns: ['Step', name], items: [float] }]);
});

it('undoes a run of typing as one step', () => {
  const typed = ['F', 'Fl'].reduce(
    (h, text) => record(h, (doc) => changeItem(doc, 'a', { text }), 'a'),
    startHistory(cards),
  );
  expect(undo(typed).doc).toEqual(cards);
});

it('swaps in a spare, and gives a new version only while there is one', () => {
  expect(withNextSpare(fold, cards.sections[0], 'idea')).toEqual({
    id: 'a',
    text: 'Crease it',
    spares: [{ text: 'Fold it' }],
  });
  const second = unseenVersion(cards, [wordingOf(cards)]);
  expect(itemsOf(second)[0].text).toBe('Crease it');
  expect(unseenVersion(cards, [cards, second].map(wordingOf))).toBeUndefined();
});

it('rewords only what it safely can', () => {
  expect(shorter('Put the steps on the board, so pupils can check them.')).toBe('Put the steps on the board.');
  expect(shorter('Offer a quiet place to sit. Never block the door.')).toBeUndefined();
  expect(shorter('Say to the pupil: “Take your time. I will wait.”')).toBeUndefined();
  expect(simpler('Record the time and keep a record.')).toBe('Write down the time and keep a record.');
  expect(simpler('Fold it')).toBeUndefined();
});

it('cuts a lesson into small parts and loses no word', () => {
  const lesson = `${'Day one\nPupils fold a boat. '.repeat(300)}${'x'.repeat(7000)}`;
  const parts = lessonParts(lesson);
  expect(parts.every(({ size }) => size <= 3000)).toBe(true);
  expect(
    parts
      .map(({ text }) => text)
      .join('')
      .replace(/\s/g, ''),
  ).toBe(lesson.replace(/\s/g, ''));
});
