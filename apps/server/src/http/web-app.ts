import { extname, join } from 'node:path';
import { serveStatic } from '@hono/node-server/serve-static';
import { Hono, type Context, type MiddlewareHandler } from 'hono';
import { except } from 'hono/combine';
import { compress } from 'hono/compress';
import { etag } from 'hono/etag';

const NAMED_BY_CONTENT = /[.-][0-9a-f]{32}(@\dx)?\.\w+$/;
const NOT_BUILT = 'The web app has not been built. Stop the server and run "npm start".';

const isNamedByContent = (c: Context) => NAMED_BY_CONTENT.test(c.req.path);

const cacheRules: MiddlewareHandler = async (c, next) => {
  await next();
  const lasting = c.res.status < 400 && isNamedByContent(c);
  c.header('Cache-Control', lasting ? 'public, max-age=31536000, immutable' : 'no-cache');
};

/** The exported web app. A path with no extension is one of its screens, so it gets the page. */
export function webApp(root: string): Hono {
  const page = serveStatic({ path: join(root, 'index.html') });
  return new Hono()
    .use(cacheRules, compress(), except(isNamedByContent, etag()))
    .get('*', serveStatic({ root, precompressed: true }))
    .get('*', async (c, next) => (extname(c.req.path) ? c.notFound() : page(c, next)))
    .get('*', (c) => c.text(NOT_BUILT, 503));
}
