// A model sits the exam once. Its result is kept beside the models.
import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { LanguageModel } from '@inclusive/core/compose/models';
import { revisionRequest } from '@inclusive/core/compose/revise/request';
import * as v from 'valibot';
import type { Config } from '../config';
import { parseAnswer } from '../engines/engine';
import { writeAtomically } from '../models/files';
import { examResultSchema, sitExam, type ExamResult } from './exam';
import { EXAM_PAPER } from './exam-paper';

export type Candidate = { name: string } & Pick<Config, 'model' | 'modelUrl' | 'modelsDir'>;

/** Another model, prompt or paper is another exam. */
function recordPath({ name, model, modelUrl, modelsDir }: Candidate): string {
  const file = model?.endsWith('.gguf') ? model : '';
  const exam = JSON.stringify([name, file, modelUrl, revisionRequest('', [], []), EXAM_PAPER], (_, value) =>
    value instanceof RegExp ? String(value) : value,
  );
  return join(modelsDir, 'exams', `${createHash('sha256').update(exam).digest('hex').slice(0, 16)}.json`);
}

export async function rememberedResult(candidate: Candidate): Promise<ExamResult | undefined> {
  const parsed = v.safeParse(
    examResultSchema,
    parseAnswer(await readFile(recordPath(candidate), 'utf8').catch(() => '')),
  );
  return parsed.success ? parsed.output : undefined;
}

export const wasTooSlow = ({ marks }: ExamResult): boolean => Object.values(marks).includes('slow');

/** Being too slow is not remembered, since the computer may only have been busy. */
export async function sitAndRemember(candidate: Candidate, model: LanguageModel): Promise<ExamResult> {
  const result = await sitExam(model);
  if (wasTooSlow(result)) return result;
  const record = JSON.stringify({ model: candidate.name, ...result }, undefined, 2);
  // With a read-only folder the exam is sat at each start.
  await writeAtomically(recordPath(candidate), record).catch(() => undefined);
  return result;
}
