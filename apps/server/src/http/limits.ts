import { INSTALL_ID_HEADER } from '@inclusive/core/generation/wire';
import type { Context, MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { RateLimiterRes } from 'rate-limiter-flexible';
import type { Counters } from './counters';
import { refuse } from './failure';

const REQUESTS_AN_HOUR = 30;

const INSTALL_ID = /^[\x21-\x7e]{1,128}$/;

export const sizeLimit = (maxSize: number, message: string): MiddlewareHandler =>
  bodyLimit({
    maxSize,
    onError(c) {
      // Left unread, the body stalls the connection, which is then cut under the client's next request.
      void c.req.raw.body?.pipeTo(new WritableStream()).catch(() => undefined);
      return refuse(c, 'too-large', message);
    },
  });

export interface Limits {
  counters: Counters;
  /** Requests an hour from one address, whatever install ids they claim. */
  addressLimit: number;
}

/** Spends one request, or gives the refusal. */
export type Allowance = (c: Context) => Promise<Response | undefined>;

export function countersAreDown(c: Context): Response {
  c.header('Retry-After', '10');
  return refuse(c, 'limits', 'The server cannot reach Valkey, which counts requests. Check that Valkey is running.');
}

function usedUp(c: Context, cause: string, { msBeforeNext }: RateLimiterRes): Response {
  const seconds = Math.max(1, Math.ceil(msBeforeNext / 1000));
  const wait = seconds > 60 ? `${Math.ceil(seconds / 60)} minutes` : 'a minute';
  c.header('Retry-After', String(seconds));
  return refuse(c, 'rate-limited', `${cause} for the hour. Try again in ${wait}.`);
}

/** An hourly allowance for each install id, within a far larger one for each address. */
export function createAllowance(what: string, { counters, addressLimit }: Limits): Allowance {
  const devices = counters.hourly(`${what}:device`, REQUESTS_AN_HOUR);
  const networks = counters.hourly(`${what}:network`, addressLimit);
  const deviceUsed = `This device has used its ${REQUESTS_AN_HOUR} ${what}`;
  const networkUsed = `This network has used its ${addressLimit} ${what} (ADDRESS_LIMIT)`;

  return async (c) => {
    const id = c.req.header(INSTALL_ID_HEADER) ?? '';
    if (!INSTALL_ID.test(id)) {
      return refuse(c, 'bad-request', `Send a random id of up to 128 characters in the ${INSTALL_ID_HEADER} header.`);
    }
    const refusal = (cause: string) => (error: unknown) =>
      error instanceof RateLimiterRes ? usedUp(c, cause, error) : countersAreDown(c);
    const spend = (counter: typeof devices, key: string, cause: string) =>
      counter.consume(key).then(() => undefined, refusal(cause));

    const { network } = c.get('caller');
    if (!network) return spend(devices, id, deviceUsed);
    // Looking first stops invented ids from filling the store. Spending last stops one stuck device from draining the school.
    const alreadyUsedUp = await networks
      .get(network)
      .then((used) => (used?.remainingPoints === 0 ? usedUp(c, networkUsed, used) : undefined), refusal(networkUsed));
    return alreadyUsedUp ?? (await spend(devices, id, deviceUsed)) ?? spend(networks, network, networkUsed);
  };
}
