import { INSTALL_ID_HEADER } from '@inclusive/core/generation/wire';
import type { Context, MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { RateLimiterMemory, RateLimiterRes } from 'rate-limiter-flexible';
import { refuse } from './failure';

const REQUESTS_AN_HOUR = 30;

const INSTALL_ID = /^[\x21-\x7e]{1,128}$/;

export const sizeLimit = (maxSize: number, message: string): MiddlewareHandler =>
  bodyLimit({ maxSize, onError: (c) => refuse(c, 'too-large', message) });

/** An hourly allowance for each install id. The function it gives spends one request, or returns the refusal. */
export function createAllowance(what: string): (c: Context) => Promise<Response | undefined> {
  const limiter = new RateLimiterMemory({ points: REQUESTS_AN_HOUR, duration: 3600 });
  return async (c) => {
    const id = c.req.header(INSTALL_ID_HEADER) ?? '';
    if (!INSTALL_ID.test(id)) {
      return refuse(c, 'bad-request', `Send a random id of up to 128 characters in the ${INSTALL_ID_HEADER} header.`);
    }
    try {
      await limiter.consume(id);
    } catch (spent) {
      if (!(spent instanceof RateLimiterRes)) throw spent;
      const seconds = Math.max(1, Math.ceil(spent.msBeforeNext / 1000));
      const wait = seconds > 60 ? `${Math.ceil(seconds / 60)} minutes` : 'a minute';
      c.header('Retry-After', String(seconds));
      return refuse(
        c,
        'rate-limited',
        `This device has used its ${REQUESTS_AN_HOUR} ${what} for the hour. Try again in ${wait}.`,
      );
    }
  };
}
