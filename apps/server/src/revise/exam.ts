import { compose } from '@inclusive/core/compose/compose';
import type { LanguageModel } from '@inclusive/core/compose/models';
import { revise } from '@inclusive/core/compose/revise/revise';
import { oneLine } from '@inclusive/core/text/words';
import * as v from 'valibot';
import { EXAM_PAPER, type Question } from './exam-paper';

/** A fault may be missed this often. Spoiling a sound line fails at once, since the draft alone would have been better. */
const MISSES_ALLOWED = 2;

const markSchema = v.picklist(['right', 'missed', 'spoilt', 'slow']);
type Mark = v.InferOutput<typeof markSchema>;

/** `marks` is by question, as far as the exam went. It stops once it cannot be passed. */
export const examResultSchema = v.object({ passed: v.boolean(), marks: v.record(v.string(), markSchema) });
export type ExamResult = v.InferOutput<typeof examResultSchema>;

/** The question's lines after revising. */
export async function answerTo(question: Question, model: LanguageModel): Promise<string[]> {
  const { mode, typed, heading, shape, draft } = question;
  const doc = await compose(
    { title: '', sections: [{ heading, shape, slots: draft }] },
    { mode, source: oneLine(typed), revise: (drafted) => revise(drafted, { ...question, model }) },
  );
  return doc.sections.flatMap(({ items }) => items.map(({ text }) => text));
}

export function markOf({ draft, answer }: Question, lines: readonly string[]): Mark {
  const fits = (wanted: number | RegExp, line = '') =>
    typeof wanted === 'number' ? line === draft[wanted] : wanted.test(line);
  if (lines.length === answer.length && answer.every((wanted, at) => fits(wanted, lines[at]))) return 'right';
  const keptTheSound = answer.every((wanted) => typeof wanted !== 'number' || lines.includes(draft[wanted]!));
  const wrongIn = (some: readonly string[]) =>
    some.filter((line) => !answer.some((wanted) => fits(wanted, line))).length;
  const hadAFault = answer.some((wanted, at) => wanted !== at);
  return hadAFault && keptTheSound && wrongIn(lines) <= wrongIn(draft) ? 'missed' : 'spoilt';
}

/** `model` rejects with a TimeoutError when it is too slow. Any other failure rejects the exam, which then has no result. */
export async function sitExam(model: LanguageModel): Promise<ExamResult> {
  const marks: Record<string, Mark> = {};
  let misses = 0;
  for (const question of EXAM_PAPER) {
    // The revise step hides a failure behind the draft, which here would pass for leaving it alone.
    let failure: Error | undefined;
    let wasCut = false;
    const lines = await answerTo(question, {
      async complete(completion) {
        const answer = await model.complete(completion).catch((error) => void (failure = error));
        wasCut = answer === undefined;
        return answer;
      },
    });
    if (failure && failure.name !== 'TimeoutError') throw failure;
    const mark = failure ? 'slow' : wasCut ? 'missed' : markOf(question, lines);
    marks[question.name] = mark;
    if (mark === 'missed') misses++;
    if (mark === 'spoilt' || mark === 'slow' || misses > MISSES_ALLOWED) return { passed: false, marks };
  }
  return { passed: true, marks };
}
