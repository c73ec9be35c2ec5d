import { expect, test } from 'vitest';
import { isActivity, isAlreadyDone } from './fit';

const moment = (text, heading) => ({ text, quote: text, heading, role: 'pupil', directives: [] });

test('overviews and phase labels are not activities', () => {
  const lines = ['This unit works well outdoors.', 'Weaving will be explored.', 'Model', 'Model how to weave.'];
  expect(lines.filter((line) => isActivity(moment(line)))).toEqual(['Model how to weave.']);
  expect(isActivity(moment('Pupils weave a mat.', 'Overview'))).toBe(false);
});

test('advice is dropped only where the lesson already follows it', () => {
  const moments = ['Put on gloves.', 'Mix the clay.', 'Wash up.', 'Spread the glue.'].map((line) => moment(line));
  expect(isAlreadyDone('Put out gloves.', moments, 1)).toBe(true);
  expect(isAlreadyDone('Put out gloves.', moments, 3)).toBe(false);
});
