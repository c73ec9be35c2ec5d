import { expect, test } from 'vitest';
import { activitiesIn, isActivity } from './activities';

const moment = (text, heading) => ({ text, quote: text, heading, role: 'pupil', directives: [] });

test('overviews and phase labels are not activities', () => {
  const lines = ['This unit works well outdoors.', 'Weaving will be explored.', 'Model', 'Model how to weave.'];
  expect(lines.filter((line) => isActivity(moment(line)))).toEqual(['Model how to weave.']);
  expect(isActivity(moment('Pupils weave a mat.', 'Overview'))).toBe(false);
});

test('a lesson jotted on one line offers each of its steps', () => {
  const line = 'read the poem, underline the verbs, draw the scene, write a caption';
  expect(activitiesIn([moment(line)]).map(({ quote }) => quote)).toEqual([line, ...line.split(', ')]);
});
