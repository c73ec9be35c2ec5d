import { once } from 'node:events';
import { Redis as Valkey } from 'iovalkey';
import { RateLimiterMemory, RateLimiterValkey } from 'rate-limiter-flexible';
import { Problem, safeDescription } from '../problem';

const HOUR = 3600;
const PATIENCE_MS = 2000;
const RECONNECT_MS = 500;

/** Where requests are counted. Each count is forgotten an hour after it began. */
export interface Counters {
  hourly(name: string, points: number): Pick<RateLimiterMemory, 'get' | 'consume'>;
  ping(): Promise<unknown>;
}

export const memoryCounters: Counters = {
  hourly: (keyPrefix, points) => new RateLimiterMemory({ keyPrefix, points, duration: HOUR }),
  ping: async () => undefined,
};

/** Shared by every replica. While Valkey is away a count fails at once, and the client keeps trying to reconnect. */
export async function valkeyCounters(url: string): Promise<Counters> {
  const storeClient = new Valkey(url, {
    enableOfflineQueue: false,
    autoResendUnfulfilledCommands: false,
    commandTimeout: PATIENCE_MS,
    retryStrategy: () => RECONNECT_MS,
  }).on('error', () => undefined);
  await once(storeClient, 'ready').catch((error) => {
    storeClient.disconnect();
    throw new Problem(
      `Valkey is not answering at VALKEY_URL (${safeDescription(error)}). Check that it is running, and the password.`,
    );
  });
  return {
    hourly: (name, points) =>
      new RateLimiterValkey({ storeClient, keyPrefix: `inclusive-classroom:${name}`, points, duration: HOUR }),
    ping: () => storeClient.ping(),
  };
}
