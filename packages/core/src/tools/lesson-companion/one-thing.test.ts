import { expect, test } from 'vitest';
import { writtenUnder } from '../../edit/follow';
import { unseenVersion, wordingOf } from '../../edit/spares';
import { editing } from '../../edit/test/editing';
import { lessonCompanion } from './form';
import { followMoves, HEADINGS } from './one-thing';

const { moves, oneThing } = HEADINGS;

const placeOf = (line, doc) =>
  writtenUnder(doc, moves).findIndex(
    ({ text, label, quote }) =>
      text.startsWith(line.text.split(' Start here')[0]) && label === line.label && quote === line.quote,
  );

async function guide() {
  const result = await editing(lessonCompanion);
  return { ...result, place: () => placeOf(result.items(oneThing)[0], result.stored()) };
}

test('the one thing takes its move’s new words and moment, and keeps its reason', async () => {
  const result = await guide();
  const [at, reason] = [result.place(), / Start here.*/.exec(result.texts(oneThing)[0])[0]];
  result.type(moves, at, 'Dim the lights. Then wait.');
  result.set(moves, at, { quote: 'Tidy up.' });
  expect(result.items(oneThing)).toMatchObject([{ text: `Dim the lights.${reason}`, quote: 'Tidy up.' }]);
});

test('a removed move gives way to the next most urgent, and cannot come back as a spare', async () => {
  const result = await guide();
  const { spares } = result.items(oneThing)[0];
  result.remove(moves, placeOf(spares[0], result.stored()));
  result.remove(moves, result.place());
  expect(result.items(oneThing)).toEqual([{ id: '3.1', ...spares[1] }]);
  result.remove(moves, result.place());
  expect(result.all()).not.toContain(oneThing);
});

test('a teacher’s own wording stays until its move changes', async () => {
  const result = await guide();
  const at = result.place();
  result.type(oneThing, 0, 'Do this one.');
  result.type(moves, at === 0 ? 1 : 0, 'Open a window.');
  expect(result.texts(oneThing)).toEqual(['Do this one.']);
  result.type(moves, at, 'Dim the lights');
  expect(result.texts(oneThing)).toEqual(['Dim the lights.']);
});

test('another version recommends one of its own moves', async () => {
  const doc = (await guide()).stored();
  const version = unseenVersion(doc, [wordingOf(doc)], followMoves);
  expect(placeOf(writtenUnder(version, oneThing)[0], version)).toBeGreaterThanOrEqual(0);
});
