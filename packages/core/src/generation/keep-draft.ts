import type { GenerationService } from './wire';

/** The same service, but `keep` ends the wait for a revision: the request is dropped and its draft is the answer. */
export function withDraftKept(service: GenerationService, keep: AbortSignal): GenerationService {
  let draft: string | undefined;
  const kept = () => (keep.aborted && draft ? ({ status: 'ok', text: draft } as const) : undefined);
  return {
    async generate(request, { signal, onEvent } = {}) {
      const alreadyKept = kept();
      if (alreadyKept) return alreadyKept;
      // Hermes has no AbortSignal.any.
      const either = new AbortController();
      const stop = () => either.abort();
      if (signal?.aborted) stop();
      for (const each of [signal, keep]) each?.addEventListener('abort', stop);
      try {
        return await service.generate(request, {
          signal: either.signal,
          onEvent(event) {
            if (event.type === 'progress') draft = event.draft ?? draft;
            onEvent?.(event);
          },
        });
      } catch (error) {
        const reply = kept();
        if (!reply) throw error;
        return reply;
      } finally {
        for (const each of [signal, keep]) each?.removeEventListener('abort', stop);
      }
    },
  };
}
