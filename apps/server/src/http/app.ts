import { Hono } from 'hono';
import { cors } from 'hono/cors';
import type { Reporter } from '../reporter';
import type { Certificate } from '../school/certificate';
import type { Backend } from './backend';
import { identifyCaller, joinedOnly, type Admission } from './caller';
import { extractRoute } from './extract';
import { refuse, reportFailure } from './failure';
import { generateRoute, type Timing } from './generate';
import { browserRules, ownSiteOnly } from './guard';
import { createAllowance, type Limits } from './limits';
import { httpsOnly } from './plain-http';
import { whole } from './replies';
import { checkRoute, healthRoute } from './status';
import { webApp } from './web-app';

export interface AppOptions extends Admission, Limits {
  backend: () => Backend;
  reporter: Reporter;
  webDir: string;
  allowedOrigins: string[];
  certificate?: Certificate;
  publicUrl?: string;
  modelHost?: string;
  timing?: Timing;
}

const ROUTES = 'This server has GET /api/health, GET /api/check, POST /api/generate and POST /api/extract.';

export function createApp(options: AppOptions): Hono {
  const { backend, reporter, webDir, allowedOrigins, certificate, timing } = options;
  const app = new Hono();
  app.use(browserRules, ownSiteOnly(allowedOrigins), identifyCaller(options));
  if (certificate) app.route('/', httpsOnly(certificate, options.publicUrl));
  return app
    .use('/api/*', cors({ origin: allowedOrigins, exposeHeaders: ['Retry-After'] }), (c, next) => {
      c.header('Cache-Control', 'no-store');
      return next();
    })
    .get('/api/health', healthRoute(backend, options.modelHost))
    .use('/api/*', joinedOnly(options))
    .get('/api/check', checkRoute(backend, options.counters))
    .route('/api/generate', generateRoute(backend, createAllowance('results', options), reporter, timing))
    .route('/api/extract', extractRoute(createAllowance('uploads', options)))
    .all('/api/*', (c) => refuse(c, 'not-found', ROUTES))
    .route('/', webApp(webDir))
    .onError((error, c) => (c.req.raw.signal.aborted ? c.body(null, 400) : whole(c, reportFailure(error, reporter))));
}
