import { isIP } from 'node:net';
import { hostname } from 'node:os';
import type { MiddlewareHandler } from 'hono';
import { secureHeaders } from 'hono/secure-headers';
import { hostOf } from '../school/addresses';
import { refuse } from './failure';

/**
 * Stops other sites from using the server through a visitor's browser, whether they call it directly (Origin)
 * or point a name of their own at it (Host). The native app sends no Origin.
 */
export function ownSiteOnly(allowedOrigins: readonly string[]): MiddlewareHandler {
  const machine = hostname().toLowerCase();
  const names = new Set([
    'localhost',
    machine,
    `${machine}.local`,
    ...allowedOrigins.map((url) => new URL(url).hostname),
  ]);
  return async (c, next) => {
    const url = new URL(c.req.url);
    const origin = c.req.header('Origin');
    const ownHost = names.has(url.hostname) || isIP(hostOf(c.req.url)) !== 0;
    const ownOrigin = !origin || [`http://${url.host}`, `https://${url.host}`, ...allowedOrigins].includes(origin);
    if (ownHost && ownOrigin) return next();
    return refuse(
      c,
      'forbidden',
      'This server answers only its own app. To use it from this address, set PUBLIC_URL to it or add it to ALLOWED_ORIGINS.',
    );
  };
}

const SELF = "'self'";
const MADE_ON_DEVICE = [SELF, 'blob:', 'data:'];

/** The browser itself then stops the app from contacting anyone else. */
export const browserRules = secureHeaders({
  strictTransportSecurity: false,
  contentSecurityPolicy: {
    defaultSrc: MADE_ON_DEVICE,
    scriptSrc: [SELF, "'wasm-unsafe-eval'"],
    workerSrc: [SELF, 'blob:'],
    styleSrc: [SELF, "'unsafe-inline'"],
    baseUri: [SELF],
    formAction: [SELF],
    frameAncestors: [SELF],
  },
});
