import { expect, test } from 'vitest';
import { aboutAnyPupil } from './any-pupil';

test.each([
  'Emily is sad when her',
  'DeShawn is sad when his',
  'Oluwaseun is sad when their',
  'He is sad when his',
  'They are sad when their',
])('“%s” reads the same as any other pupil', (opening) => {
  expect(aboutAnyPupil(`${opening} turn ends`)).toBe('She is sad when her turn ends');
});

test.each(['Diwali is next week', 'Santa visits on Friday', 'Ramadan starts soon'])('“%s” keeps its event', (text) => {
  expect(aboutAnyPupil(text)).toBe(text);
});
