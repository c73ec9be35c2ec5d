import { completionFor, usableLines, type Job } from '@inclusive/core/compose/job';
import type { LanguageModel } from '@inclusive/core/compose/models';

const WORD = 'pencil';

export const COPY: Job = {
  instruction: 'Copy the word.',
  examples: ['apple', 'river', 'music'].map((word) => ({ input: word, answer: [word] })),
  minLines: 1,
  maxLines: 1,
  maxLength: 30,
};

/** A damaged model still writes valid JSON under a grammar, so the answer itself is checked. */
export async function passesSmokeTest(model: LanguageModel): Promise<boolean> {
  const [line] = usableLines(COPY, await model.complete(completionFor(COPY, WORD)));
  return line?.toLowerCase().includes(WORD) ?? false;
}
