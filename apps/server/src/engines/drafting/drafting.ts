import type { LanguageModel } from '@inclusive/core/compose/models';
import type { GenerateOptions, GenerateReply, GenerateRequest } from '@inclusive/core/generation/wire';
import { startThread } from '../../worker-thread';
import { connect, type DraftingSide, type RoutesSide } from './calls';

interface Job extends GenerateOptions {
  language: LanguageModel;
  mayRevise?: boolean;
}

export type Drafting = (request: GenerateRequest, job: Job) => Promise<GenerateReply>;

/** Left to itself, V8 lets each thread's garbage grow in step with the computer's memory. */
const HEAP = { maxOldGenerationSizeMb: 512, maxYoungGenerationSizeMb: 12 };

/**
 * The composer and the embedder in `folder`, on threads of their own. If they die, the next request starts them again.
 * The tools warm up in the background from `warmFrom`.
 */
export async function startDrafting(folder: string, warmFrom: Promise<unknown>): Promise<Drafting> {
  const jobs = new Map<number, Job>();
  let count = 0;
  let thread: ReturnType<typeof start> | undefined;

  function start() {
    const worker = startThread(new URL('./drafting-thread.ts', import.meta.url), {
      workerData: { folder },
      resourceLimits: HEAP,
    });
    const calls = connect<DraftingSide, RoutesSide>(worker, {
      complete: async (id, completion) => jobs.get(id)?.language.complete(completion),
      report: (id, event) => jobs.get(id)?.onEvent?.(event),
    });
    worker.once('error', (error) => {
      thread = undefined;
      calls.$close(error);
    });
    return calls;
  }

  thread = start();
  await thread.start();
  warmFrom.then(() => thread?.warmUp()).catch(() => undefined);

  return async (request, job) => {
    job.signal?.throwIfAborted();
    const [id, calls] = [++count, (thread ??= start())];
    const stop = () => void calls.stop(id).catch(() => undefined);
    jobs.set(id, job);
    job.signal?.addEventListener('abort', stop);
    try {
      return await calls.generate(id, request, job.mayRevise);
    } finally {
      jobs.delete(id);
      job.signal?.removeEventListener('abort', stop);
    }
  };
}
