import { once } from 'node:events';
import { join } from 'node:path';
import type { Worker } from 'node:worker_threads';
import type { Embedder } from '@inclusive/core/compose/models';
import PQueue from 'p-queue';
import { EMBEDDING_MODEL } from '../../models/catalogue';
import { Problem } from '../../problem';
import { startThread } from '../../worker-thread';
import { cachedVectors } from './vector-cache';

/** Embeds with the model in `folder`. Someone's words go ahead of the library's phrases. Idle, it lets the process end. */
export function createEmbedder(folder: string): Embedder {
  const queue = new PQueue({ concurrency: 1 });
  let thread: Worker | undefined;

  async function ask(text: string): Promise<Float32Array> {
    const worker = (thread ??= startThread(new URL('./worker.ts', import.meta.url), { workerData: { folder } }));
    try {
      worker.ref();
      worker.postMessage(text);
      const [vector] = await once(worker, 'message');
      return vector;
    } catch {
      thread = undefined;
      throw new Problem(
        `The embedding model failed to run. If this happens again, delete ${folder} and restart the server to fetch it afresh.`,
      );
    } finally {
      worker.unref();
    }
  }

  const embed = (text: string, priority: number) => queue.add(() => ask(text), { priority });
  const fixedVector = cachedVectors(join(folder, 'vectors.bin'), EMBEDDING_MODEL.dimensions, (phrase) =>
    embed(phrase, 0),
  );
  return { embed: (text) => embed(text, 1), embedFixed: (phrases) => Promise.all(phrases.map(fixedVector)) };
}

export async function startEmbedder(folder: string): Promise<Embedder> {
  const embedder = createEmbedder(folder);
  await embedder.embed('A damaged model should fail now, not in a lesson.');
  return embedder;
}
