import { UPLOAD_LIMIT_BYTES, type ExtractReply } from '@inclusive/core/generation/wire';
import PQueue from 'p-queue';
import { startThread } from '../worker-thread';
import { LIMITS } from './limits';
import { refuse } from './refusal';

const WATCH_MS = 100;
const queue = new PQueue({ concurrency: LIMITS.filesAtOnce });

/** A thread for each file, so that one that hangs can be stopped and nothing of a lesson outlives its request. */
function readInWorker(bytes: Uint8Array, seconds: number, signal?: AbortSignal): Promise<ExtractReply> {
  const worker = startThread(new URL('./read-thread.ts', import.meta.url), {
    workerData: new Uint8Array(bytes),
    resourceLimits: { maxOldGenerationSizeMb: LIMITS.heapMegabytes },
    // The parsers' warnings can quote the file, so the thread's output goes nowhere.
    stdout: true,
    stderr: true,
  });
  worker.stdout.resume();
  worker.stderr.resume();
  return new Promise<ExtractReply>((resolve, reject) => {
    const timer = setTimeout(() => resolve(refuse('effort')), seconds * 1000);
    // The heap limit does not cover buffers, which is where a PDF's compressed streams unpack.
    const ceiling = process.memoryUsage.rss() + LIMITS.growthMegabytes * 2 ** 20;
    const watch = setInterval(() => process.memoryUsage.rss() > ceiling && resolve(refuse('effort')), WATCH_MS);
    const onAbort = () => reject(signal?.reason);
    signal?.addEventListener('abort', onAbort);
    worker.once('message', resolve);
    worker.once('error', (error: NodeJS.ErrnoException) =>
      resolve(refuse(error.code === 'ERR_WORKER_OUT_OF_MEMORY' ? 'effort' : 'damaged')),
    );
    worker.once('exit', () => {
      clearTimeout(timer);
      clearInterval(watch);
      signal?.removeEventListener('abort', onAbort);
      resolve(refuse('damaged'));
    });
  }).finally(() => worker.terminate());
}

/** A document's text, one paragraph or table row a line, or why there is none. Rejects only when `signal` aborts. */
export async function extractText(
  bytes: Uint8Array,
  signal?: AbortSignal,
  seconds: number = LIMITS.seconds,
): Promise<ExtractReply> {
  if (bytes.length > UPLOAD_LIMIT_BYTES) return refuse('file-size');
  if (queue.size >= LIMITS.filesWaiting) return refuse('busy');
  return queue.add(() => readInWorker(bytes, seconds, signal), { signal });
}
