import { FailureError } from '@inclusive/core/generation/failure';

export const SILENCE_LIMIT_MS = 60_000;
export const CEILING_MS = 5 * 60_000;

interface Exchange<T> {
  url: string | undefined;
  init?: Pick<RequestInit, 'method' | 'headers' | 'body'>;
  signal?: AbortSignal;
  silenceLimitMs?: number;
  /** Calls `onProgress` to show that the server is still at work. */
  read(response: Response, onProgress: () => void): Promise<T>;
}

/** One request. It rejects with a FailureError, unless it was the caller who stopped it. */
export async function exchange<T>({ url, init, signal, silenceLimitMs = SILENCE_LIMIT_MS, read }: Exchange<T>) {
  if (!url) throw new FailureError({ kind: 'no-address' });
  const controller = new AbortController();
  const stop = () => controller.abort();
  const ceiling = setTimeout(stop, CEILING_MS);
  let silence = setTimeout(stop, silenceLimitMs);
  const onProgress = () => {
    clearTimeout(silence);
    silence = setTimeout(stop, silenceLimitMs);
  };
  signal?.addEventListener('abort', stop);
  if (signal?.aborted) stop();
  try {
    return await read(await fetch(url, { ...init, signal: controller.signal }), onProgress);
  } catch (error) {
    if (signal?.aborted || error instanceof FailureError) throw error;
    throw new FailureError({ kind: controller.signal.aborted ? 'timeout' : 'unreachable' });
  } finally {
    clearTimeout(silence);
    clearTimeout(ceiling);
    signal?.removeEventListener('abort', stop);
  }
}
