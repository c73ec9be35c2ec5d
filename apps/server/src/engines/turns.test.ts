import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { takingTurns } from './turns';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** Each job takes `jobMs`, and answers with its name. Like a real engine, it is slow to notice an abort. */
function line(jobMs, options = {}) {
  const begun = [];
  const model = {
    async complete({ name, signal }) {
      begun.push(name);
      await new Promise((resolve) => setTimeout(resolve, jobMs));
      signal.throwIfAborted();
      if (name === 'broken') throw new Error('engine');
      return name;
    },
  };
  const languageFor = takingTurns(model, { atOnce: 1, patienceMs: 12_000, ...options });
  function ask(name, { mode = 'teacher', signal, ...job } = {}) {
    const events = [];
    const language = languageFor({ mode, signal, onEvent: (event) => events.push(event) });
    const again = () => language.complete({ name, maxTokens: 50, ...job });
    const asked = { events, again, outcome: 'waiting', places: () => events.map(({ place }) => place) };
    again().then(
      (answer) => (asked.outcome = answer),
      (error) => (asked.outcome = error),
    );
    return asked;
  }
  return { ask, begun };
}

it('serves pupils, then short jobs, then revising, and tells each their place', async () => {
  const { ask, begun } = line(500);
  const first = ask('first');
  ask('revise', { unhurried: true, maxTokens: 5 });
  const long = ask('long', { maxTokens: 200 });
  ask('short');
  ask('pupil', { mode: 'student', maxTokens: 300 });
  await vi.runAllTimersAsync();
  expect(begun).toEqual(['first', 'pupil', 'short', 'long', 'revise']);
  expect(first.events).toEqual([]);
  expect(long.places()).toEqual([1, 2, 3, 2, 1, 0]);
});

it('gives up on a slow model after one request’s patience, sooner for a pupil', async () => {
  const { ask, begun } = line(40_000, { atOnce: 3 });
  const [teacher, pupil] = [ask('teacher'), ask('pupil', { mode: 'student' })];
  const revise = ask('revise', { unhurried: true });
  await vi.advanceTimersByTimeAsync(6000);
  expect([teacher.outcome, pupil.outcome]).toEqual(['waiting', undefined]);
  await vi.advanceTimersByTimeAsync(6000);
  expect(teacher.outcome).toBeUndefined();
  expect(await teacher.again()).toBeUndefined();
  expect(begun).toHaveLength(3);
  await vi.runAllTimersAsync();
  expect(revise.outcome).toBe('revise');
});

it('says at once that the model is busy to those whom it could not reach in time', async () => {
  const { ask } = line(900);
  const pupils = Array.from({ length: 30 }, (_, index) => ask(`pupil ${index}`, { mode: 'student' }));
  await vi.advanceTimersByTimeAsync(0);
  const turnedAway = pupils.filter(({ outcome }) => outcome === undefined);
  expect(turnedAway).toHaveLength(24);
  expect(turnedAway[0].events).toEqual([{ type: 'progress', message: expect.stringContaining('busy') }]);
  await vi.advanceTimersByTimeAsync(6000);
  expect(pupils.filter(({ outcome }) => outcome?.startsWith('pupil'))).toHaveLength(6);
});

it('moves the line on when someone leaves it or the engine fails', async () => {
  const { ask, begun } = line(500);
  const client = new AbortController();
  const [broken, left, last] = [ask('broken'), ask('left', { signal: client.signal }), ask('last')];
  client.abort();
  await vi.runAllTimersAsync();
  expect([broken.outcome.message, left.outcome.name, last.outcome]).toEqual(['engine', 'AbortError', 'last']);
  expect(begun).toEqual(['broken', 'last']);
});
