// The line for the language model. Every job has a stand-by made by rules, so nobody has to wait long for it.
import type { Completion, LanguageModel } from '@inclusive/core/compose/models';
import type { GenerateEvent } from '@inclusive/core/generation/wire';
import type { Mode } from '@inclusive/core/tools/tool';

/** Until a job has been timed. */
const FIRST_GUESS_MS = 1000;
export const BUSY = { type: 'progress', message: 'The AI model is busy, so the library is answering' } as const;
const CHOSEN: GenerateEvent = { type: 'progress', message: 'Your turn', place: 0 };

const placeInLine = (place: number): GenerateEvent => ({
  type: 'progress',
  message: `You are number ${place} in the queue`,
  place,
});

interface Waiter {
  /** Lowest first. */
  rank: number;
  place?: number;
  tell?: (event: GenerateEvent) => void;
  start(): void;
}

interface Line {
  /** How many jobs the engine works on together. */
  atOnce: number;
  /** What one teacher's request may spend on the model in all, the queue included. A pupil's gets half. */
  patienceMs: number;
}

export interface Asker {
  mode: Mode;
  signal?: AbortSignal;
  onEvent?: (event: GenerateEvent) => void;
}

/** Pupils, then teachers, then revising. Within each, the shorter answer first. */
const rankOf = ({ maxTokens, unhurried }: Completion, mode: Mode) =>
  (unhurried ? 2 : mode === 'student' ? 0 : 1) + maxTokens / (maxTokens + 1);

/** Gives each request its own view of `model`, which has no answer once the request's patience is used up. */
export function takingTurns(model: LanguageModel, { atOnce, patienceMs }: Line): (asker: Asker) => LanguageModel {
  let waiting: Waiter[] = [];
  let running = 0;
  let usualMs = FIRST_GUESS_MS;

  function advance() {
    while (running < atOnce && waiting.length > 0) {
      const next = waiting.shift()!;
      running++;
      if (next.place) next.tell?.(CHOSEN);
      next.start();
    }
    waiting.forEach((waiter, index) => {
      if (waiter.place !== index + 1) waiter.tell?.(placeInLine((waiter.place = index + 1)));
    });
  }

  /** Settles as soon as the signal aborts, though the engine's place is free only once it has stopped. */
  const inTurn = (completion: Completion, signal: AbortSignal, rank: number, tell: Waiter['tell']) =>
    new Promise((resolve, reject) => {
      async function start() {
        const began = performance.now();
        await model.complete({ ...completion, signal }).then(resolve, reject);
        if (!completion.unhurried) usualMs += (performance.now() - began - usualMs) / 3;
        running--;
        advance();
      }
      const waiter = { rank, tell, start };
      signal.addEventListener('abort', () => {
        reject(signal.reason);
        waiting = waiting.filter((other) => other !== waiter);
        advance();
      });
      waiting = [...waiting, waiter].sort((a, b) => a.rank - b.rank);
      advance();
    });

  function wouldTakeTooLong(rank: number, leftMs: number): boolean {
    const ahead = waiting.filter((other) => other.rank <= rank).length + running;
    return ahead >= atOnce && (Math.floor(ahead / atOnce) + 1) * usualMs > leftMs;
  }

  return ({ mode, signal, onEvent }) => {
    let deadline: number | undefined;
    return {
      async complete(completion) {
        signal?.throwIfAborted();
        const rank = rankOf(completion, mode);
        deadline ??= performance.now() + (mode === 'student' ? patienceMs / 2 : patienceMs);
        const leftMs = completion.unhurried ? Infinity : deadline - performance.now();
        if (leftMs <= 0) return undefined;
        if (wouldTakeTooLong(rank, leftMs)) return void onEvent?.(BUSY);

        const job = new AbortController();
        const stop = () => job.abort();
        const timer = completion.unhurried ? undefined : setTimeout(stop, leftMs);
        signal?.addEventListener('abort', stop);
        try {
          return await inTurn(completion, job.signal, rank, onEvent);
        } catch (error) {
          signal?.throwIfAborted();
          if (!job.signal.aborted) throw error;
          deadline = 0;
          return undefined;
        } finally {
          clearTimeout(timer);
          signal?.removeEventListener('abort', stop);
        }
      },
    };
  };
}
