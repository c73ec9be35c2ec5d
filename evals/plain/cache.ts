// The plain design takes minutes for each case on a CPU, so what it wrote is kept, and scored afresh on every run.
import { createHash } from 'node:crypto';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { buildRequest } from '@inclusive/core/generation/request';
import type { GenerateReply, GenerationService } from '@inclusive/core/generation/wire';
import { writeAtomically } from '../../apps/server/src/models/files';
import { attempt, type Attempt } from '../attempt';
import type { Trial } from '../cases';
import { plainMessages } from './prompts';

class NotWrittenYet extends Error {}

/** One file for each reply, named by the model, the whole prompt, and whether it was the retry. */
export function plainCache(folder: string, model: string) {
  async function attemptWith({ tool, inputs }: Trial, write: GenerationService['generate'], signal?: AbortSignal) {
    const request = buildRequest(tool, inputs);
    const key = createHash('sha256').update(JSON.stringify([model, plainMessages(request), request.options]));
    const name = key.digest('hex').slice(0, 32);
    let count = 0;
    async function generate(): Promise<GenerateReply> {
      const path = join(folder, `${name}-${++count}.md`);
      if (!existsSync(path)) await writeAtomically(path, (await write(request, { signal })).text);
      return { status: 'ok', text: readFileSync(path, 'utf8') };
    }
    return { ...(await attempt({ generate }, tool, inputs)), modelCalls: count };
  }

  /** Undefined until the case's reply, and its retry if it needs one, have been written. */
  const read = (trial: Trial): Promise<Attempt | undefined> =>
    attemptWith(trial, () => Promise.reject(new NotWrittenYet())).catch((error) =>
      error instanceof NotWrittenYet ? undefined : Promise.reject(error),
    );

  /** Writes what is missing, in order, until the signal stops it. The model is opened only if something is. */
  async function fill(trials: readonly Trial[], open: () => Promise<GenerationService>, signal?: AbortSignal) {
    let writer: GenerationService | undefined;
    for (const [index, trial] of trials.entries()) {
      if (await read(trial)) continue;
      if (signal?.aborted) return;
      console.log(`Plain design: case ${index + 1} of ${trials.length}, for ${trial.tool.name}`);
      writer ??= await open();
      await attemptWith(trial, writer.generate, signal).catch((error) => signal?.aborted || Promise.reject(error));
    }
  }

  return { read, fill };
}
