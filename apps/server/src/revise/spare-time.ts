// Revising and its exam use the model only while nobody else needs it.
import type { Completion, LanguageModel } from '@inclusive/core/compose/models';
import type { Asker } from '../engines/turns';

export class GaveWay extends Error {}

export interface SpareTime {
  /** A request's view of the model. Its revision is dropped if other work wants the place. */
  languageFor(asker: Asker): LanguageModel;
  /** Rejects with GaveWay if there is no place or other work takes it, and with a TimeoutError after `limitMs`. */
  complete(completion: Completion, limitMs: number, signal?: AbortSignal): Promise<unknown>;
  isFree(): boolean;
}

export function spareTime(inTurn: (asker: Asker) => LanguageModel, atOnce: number, revisionLimitMs: number): SpareTime {
  const spare = new Set<AbortController>();
  let urgent = 0;
  const isFree = () => urgent + spare.size < atOnce;

  async function complete(completion: Completion, limitMs: number, signal?: AbortSignal) {
    signal?.throwIfAborted();
    if (!isFree()) throw new GaveWay();
    const job = new AbortController();
    const timer = setTimeout(() => job.abort(new DOMException('Out of time', 'TimeoutError')), limitMs);
    const leave = () => job.abort(signal?.reason);
    signal?.addEventListener('abort', leave);
    spare.add(job);
    try {
      return await inTurn({ mode: 'teacher', signal: job.signal }).complete(completion);
    } finally {
      spare.delete(job);
      clearTimeout(timer);
      signal?.removeEventListener('abort', leave);
    }
  }

  function languageFor(asker: Asker): LanguageModel {
    const own = inTurn(asker);
    return {
      async complete(completion) {
        if (completion.unhurried) return complete(completion, revisionLimitMs, asker.signal);
        if (!isFree()) [...spare].at(-1)?.abort(new GaveWay());
        urgent++;
        return own.complete(completion).finally(() => urgent--);
      },
    };
  }

  return { languageFor, complete, isFree };
}
