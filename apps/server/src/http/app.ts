import type { Health } from '@inclusive/core/generation/wire';
import { Hono } from 'hono';
import { cors } from 'hono/cors';
import type { Reporter } from '../reporter';
import type { Backend } from './backend';
import { extractRoute } from './extract';
import { refuse, reportFailure } from './failure';
import { generateRoute, type Timing } from './generate';
import { browserRules, ownSiteOnly } from './guard';
import { whole } from './replies';
import { webApp } from './web-app';

export interface AppOptions {
  backend: () => Backend;
  reporter: Reporter;
  webDir: string;
  allowedOrigins: string[];
  timing?: Timing;
}

const ROUTES = 'This server has GET /api/health, POST /api/generate and POST /api/extract.';

export function createApp({ backend, reporter, webDir, allowedOrigins, timing }: AppOptions): Hono {
  return new Hono()
    .use(browserRules, ownSiteOnly(allowedOrigins))
    .use('/api/*', cors({ origin: allowedOrigins, exposeHeaders: ['Retry-After'] }), (c, next) => {
      c.header('Cache-Control', 'no-store');
      return next();
    })
    .get('/api/health', (c) => {
      const { service, model, demo } = backend();
      return c.json<Health>({ status: service ? 'ready' : 'loading', model, demo });
    })
    .route('/api/generate', generateRoute(backend, reporter, timing))
    .route('/api/extract', extractRoute())
    .all('/api/*', (c) => refuse(c, 'not-found', ROUTES))
    .route('/', webApp(webDir))
    .onError((error, c) => (c.req.raw.signal.aborted ? c.body(null, 400) : whole(c, reportFailure(error, reporter))));
}
