import { INSTALL_ID_HEADER, NDJSON, type GenerationService } from '@inclusive/core/generation/wire';
import { serverAddress } from './address';
import { exchange } from './exchange';
import { readExtractReply, readGenerateReply, readHealth } from './replies';

const HEALTH_LIMIT_MS = 10_000;

/** The school's server: the only place that the app sends anything. */
export function connectToServer(addressSetting: string, installId: string) {
  const address = serverAddress(addressSetting);
  const route = (name: string) => address && `${address}/api/${name}`;
  const post = (body: BodyInit, headers: Record<string, string>) => ({
    method: 'POST',
    headers: { ...headers, [INSTALL_ID_HEADER]: installId },
    body,
  });

  const generate: GenerationService['generate'] = (request, { signal, onEvent } = {}) =>
    exchange({
      url: route('generate'),
      init: post(JSON.stringify(request), {
        'Content-Type': 'application/json',
        Accept: `${NDJSON}, application/json`,
      }),
      signal,
      read: (response, onProgress) =>
        readGenerateReply(response, (event) => {
          onProgress();
          onEvent?.(event);
        }),
    });

  return {
    generate,

    /** Sends the bytes alone: a file's name can hold a child's. */
    extract: (bytes: Uint8Array<ArrayBuffer>) =>
      exchange({
        url: route('extract'),
        init: post(bytes, { 'Content-Type': 'application/octet-stream' }),
        read: readExtractReply,
      }),

    health: (signal?: AbortSignal) =>
      exchange({ url: route('health'), signal, silenceLimitMs: HEALTH_LIMIT_MS, read: readHealth }),
  };
}

export type Server = ReturnType<typeof connectToServer>;
