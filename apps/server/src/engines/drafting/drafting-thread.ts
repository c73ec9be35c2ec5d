// Reading a long lesson can hold a thread for a second, so it happens here and not where the routes are answered.
import { parentPort, workerData } from 'node:worker_threads';
import type { Embedder } from '@inclusive/core/compose/models';
import { createComposer } from '@inclusive/core/compose/service';
import PQueue from 'p-queue';
import { warmUp } from '../../warm-up';
import { startEmbedder } from '../embedder/embedder';
import { connect, type DraftingSide, type RoutesSide } from './calls';

const running = new Map<number, AbortController>();
let started: Promise<Embedder> | undefined;
const embedder = () => (started ??= startEmbedder(workerData.folder));

/** One text at a time from each request, so that a pupil's sentence never waits behind the whole of a lesson. */
function ownLane(shared: Embedder, signal: AbortSignal): Embedder {
  const lane = new PQueue({ concurrency: 1 });
  return { ...shared, embed: (text) => lane.add(() => (signal.throwIfAborted(), shared.embed(text))) };
}

const routes = connect<RoutesSide, DraftingSide>(parentPort!, {
  start: async () => void (await embedder()),
  warmUp: async () => warmUp(await embedder()),

  async generate(id, request, mayRevise) {
    const { signal } = running.set(id, new AbortController()).get(id)!;
    try {
      const composer = createComposer({
        embedder: ownLane(await embedder(), signal),
        language: { complete: (completion) => routes.complete(id, { ...completion, ...{ signal: undefined } }) },
        mayRevise,
      });
      return await composer.generate(request, { signal, onEvent: (event) => void routes.report.asEvent(id, event) });
    } finally {
      running.delete(id);
    }
  },

  stop: (id) => running.get(id)?.abort(),
});
