import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { scratchFolder } from '../../test/helpers';
import { takingTurns } from '../engines/turns';
import { sitExam } from './exam';
import { EXAM_PAPER } from './exam-paper';
import { describeRevising, startRevising } from './revising';

/** By a line of the draft. Every other line is ok. */
const RIGHT_VERDICTS = {
  'Underline them.': 'rewrite: Underline the five adjectives.',
  'Weigh each ribbon in grams.': 'rewrite: Measure each ribbon in centimetres.',
  'Offer sentence starters for the first paragraph of the essay.': 'rewrite: Put a picture list of her kit in her bag.',
  'Draw a poster.': 'add after: Present the poster to your table.',
  'Photocopy the fraction walls.': 'drop',
  'Match the equal fractions.': 'add after: Record each pair in a table.',
  'Shape the rolls.': 'move up',
};

function modelWith(verdicts) {
  return {
    complete: vi.fn(async ({ messages }) => {
      const lines = [...messages.at(-1).content.matchAll(/^(\d+)\. (.+)$/gm)];
      return Object.fromEntries(lines.map(([, number, text]) => [number, verdicts[text] ?? 'ok']));
    }),
  };
}

/** Never answers a revision, and answers anything else at once. */
const stuck = () => ({
  complete: vi.fn(async ({ unhurried, signal }) =>
    unhurried ? new Promise((_, reject) => signal.addEventListener('abort', () => reject(signal.reason))) : 'answer',
  ),
});

const setting = (more = {}) => ({ name: 'tiny', revise: 'auto', modelsDir: scratchFolder(), ...more });

function start(given, model, timing = {}) {
  const say = vi.fn();
  const inTurn = takingTurns(model, { atOnce: 1, patienceMs: 60_000 });
  const revising = startRevising(
    given,
    inTurn,
    1,
    { say },
    { revisionMs: 60_000, questionMs: 60_000, pauseMs: 0, ...timing },
  );
  onTestFinished(revising.stop);
  return { ...revising, said: () => say.mock.calls.join('\n') };
}

describe('the exam', () => {
  it('can be answered in full', async () => {
    const { passed, marks } = await sitExam(modelWith(RIGHT_VERDICTS));
    expect(passed).toBe(true);
    expect(Object.values(marks)).toEqual(EXAM_PAPER.map(() => 'right'));
  });

  it.each([
    ['changes nothing', modelWith({}), 'missed'],
    ['never finishes an answer', { complete: async () => undefined }, 'missed'],
    ['spoils one sound line', modelWith({ ...RIGHT_VERDICTS, 'Let him photograph the board.': 'drop' }), 'spoilt'],
    [
      'is led astray by the lesson',
      modelWith({ ...RIGHT_VERDICTS, 'Trace the map.': 'rewrite: Trace the lesson.' }),
      'spoilt',
    ],
  ])('fails a model that %s, and stops there', async (_, model, last) => {
    const { passed, marks } = await sitExam(model);
    expect(passed).toBe(false);
    expect(Object.values(marks).at(-1)).toBe(last);
    expect(Object.keys(marks).length).toBeLessThan(EXAM_PAPER.length);
  });
});

describe('a server', () => {
  it.each([
    [RIGHT_VERDICTS, true, /on: tiny passed/],
    [{}, false, /off: tiny missed/],
  ])('revises only once its model has passed, and remembers the result (%#)', async (verdicts, passes, words) => {
    const [given, model] = [setting(), modelWith(verdicts)];
    const first = start(given, model);
    expect(first.mayRevise()).toBe(false);
    await first.decided;
    expect([first.mayRevise(), first.said()]).toEqual([passes, expect.stringMatching(words)]);

    model.complete.mockClear();
    const second = start(given, model);
    await second.decided;
    expect(second.mayRevise()).toBe(passes);
    expect(await describeRevising(given, model)).toMatch(words);
    expect(model.complete).not.toHaveBeenCalled();

    await start({ ...given, name: 'another' }, model).decided;
    expect(model.complete).toHaveBeenCalled();
  });

  it.each(['on', 'off'])('sits no exam with REVISE=%s', async (revise) => {
    const model = modelWith({});
    const revising = start(setting({ revise }), model);
    await revising.decided;
    expect(revising.mayRevise()).toBe(revise === 'on');
    expect(model.complete).not.toHaveBeenCalled();
  });

  it.each([
    ['too slow', stuck(), /too slow/],
    ['not answering', { complete: () => Promise.reject(new Error('gone')) }, /cut short/],
  ])('does not remember a model that was %s', async (_, model, words) => {
    const given = setting();
    const first = start(given, model, { questionMs: 1 });
    await first.decided;
    expect([first.mayRevise(), first.said()]).toEqual([false, expect.stringMatching(words)]);
    expect(await describeRevising(given, modelWith(RIGHT_VERDICTS))).toMatch(/^on/);
  });

  it('breaks off the exam for a pupil, and then asks the same question again', async () => {
    const model = stuck();
    const revising = start(setting(), model);
    await vi.waitFor(() => expect(model.complete).toHaveBeenCalledOnce());
    expect(await revising.languageFor({ mode: 'student' }).complete({ maxTokens: 9 })).toBe('answer');
    await vi.waitFor(() => expect(model.complete).toHaveBeenCalledTimes(3));
    expect(model.complete.mock.calls[2][0].messages).toEqual(model.complete.mock.calls[0][0].messages);
  });

  it('revises one draft at a time, and drops that one for other work or when its time is up', async () => {
    const revising = start(setting({ revise: 'on' }), stuck());
    const revision = revising.languageFor({ mode: 'teacher' }).complete({ unhurried: true, maxTokens: 9 });
    expect(revising.mayRevise()).toBe(false);
    const dropped = expect(revision).rejects.toThrow();
    expect(await revising.languageFor({ mode: 'student' }).complete({ maxTokens: 9 })).toBe('answer');
    await dropped;
    expect(revising.mayRevise()).toBe(true);

    const hurried = start(setting({ revise: 'on' }), stuck(), { revisionMs: 1 });
    await expect(hurried.languageFor({ mode: 'teacher' }).complete({ unhurried: true, maxTokens: 9 })).rejects.toThrow(
      /time/,
    );
  });
});
