import { INSTALL_ID_HEADER, JOIN_CODE_HEADER, NDJSON, type GenerationService } from '@inclusive/core/generation/wire';
import { serverAddress } from './address';
import { requireAgreement } from './agreement';
import { exchange } from './exchange';
import { readMembership, updateMembership } from './membership';
import { readCheck, readExtractReply, readGenerateReply, readHealth } from './replies';

const HEALTH_LIMIT_MS = 10_000;
const CHECK_LIMIT_MS = 20_000;

/** The school's server: the only place that the app sends anything. */
export function connectToServer(addressSetting: string, installId: string) {
  const address = serverAddress(addressSetting);
  const route = (name: string) => address && `${address}/api/${name}`;

  async function joinHeader(newCode?: string): Promise<Record<string, string>> {
    const code = newCode ?? (await readMembership(address)).joinCode;
    return code ? { [JOIN_CODE_HEADER]: code } : {};
  }

  const post = async (body: BodyInit, headers: Record<string, string>) => ({
    method: 'POST',
    headers: { ...headers, ...(await joinHeader()), [INSTALL_ID_HEADER]: installId },
    body,
  });

  const health = async (signal?: AbortSignal, newCode?: string) =>
    exchange({
      url: route('health'),
      init: { headers: await joinHeader(newCode) },
      signal,
      silenceLimitMs: HEALTH_LIMIT_MS,
      read: readHealth,
    });

  const generate: GenerationService['generate'] = async (request, { signal, onEvent } = {}) => {
    // Asked each time, because the server may have been pointed at another model since the last request.
    await requireAgreement(address, (await health(signal))?.modelHost);
    return exchange({
      url: route('generate'),
      init: await post(JSON.stringify(request), {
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
  };

  return {
    address,
    generate,
    health,

    /** Sends the bytes alone: a file's name can hold a child's. The server reads them itself and passes nothing on. */
    extract: async (bytes: Uint8Array<ArrayBuffer>) =>
      exchange({
        url: route('extract'),
        init: await post(bytes, { 'Content-Type': 'application/octet-stream' }),
        read: readExtractReply,
      }),

    /** Rejects with the server's own account of any part of it that is not working. */
    check: async () =>
      exchange({
        url: route('check'),
        init: { headers: await joinHeader() },
        silenceLimitMs: CHECK_LIMIT_MS,
        read: readCheck,
      }),

    /** A code is kept only once the server has taken it, so an old link cannot replace one that works. */
    async join(joinCode: string) {
      await health(undefined, joinCode);
      await updateMembership(address, { joinCode });
    },

    agreedHost: async () => (await readMembership(address)).agreedHost,
    agreeTo: (agreedHost: string | undefined) => updateMembership(address, { agreedHost }),
  };
}

export type Server = ReturnType<typeof connectToServer>;
