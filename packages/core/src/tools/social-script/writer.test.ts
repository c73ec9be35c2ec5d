import { expect, it } from 'vitest';
import { withMyTeacher, withWriterNamed } from './writer';

const factsOf = (facts) => withMyTeacher(withWriterNamed({ situation: 'Sports day', facts, helps: '' }).facts);

it('takes “I” for the teacher when the same notes call the pupil “he”', () => {
  expect(factsOf('I will hold the tape. He can watch first.')).toBe(
    'my teacher will hold the tape. He can watch first.',
  );
});

it('leaves “I” to the pupil when “he” is an adult', () => {
  const facts = 'I will run with Mr Cole. He can help.';
  expect(factsOf(facts)).toBe(facts);
});
