import { expect, it } from 'vitest';
import { failureMessage } from './failure';
import { EXTRACT_CODES } from './wire';

it.each([
  [0, 'in 1 minute.'],
  [61, 'in 2 minutes.'],
  [3600, 'in 60 minutes.'],
  [undefined, 'later.'],
])('never invites a retry before the limit lifts (%s seconds)', (retryAfterSeconds, when) => {
  expect(failureMessage({ kind: 'rate-limited', retryAfterSeconds })).toContain(`Try again ${when}`);
});

it('gives a teacher the server’s own cure, and sends a pupil to an adult', () => {
  const failure = { kind: 'service', detail: 'Restart the engine.' };
  expect(failureMessage(failure, 'teacher')).toBe('Restart the engine.');
  expect(failureMessage(failure, 'student')).toMatch(/^(?!.*engine).*ask an adult/);
});

it('has a different message for each way that a file fails', () => {
  expect(new Set(EXTRACT_CODES.map((kind) => failureMessage({ kind }))).size).toBe(EXTRACT_CODES.length);
});
