import { once } from 'node:events';
import { mkdirSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { UPLOAD_LIMIT_BYTES } from '@inclusive/core/generation/wire';
import { describe, expect, it } from 'vitest';
import { post, scratchFolder } from '../../test/helpers';
import { serveApp } from '../../test/serve-app';

/** For what fetch will not send: a chosen Host, an untidied path, a body that never ends. */
async function rawStatus(url, options, body = '') {
  const sent = request(url, options).on('error', () => undefined);
  sent.write(body);
  const [response] = await once(sent, 'response');
  sent.destroy();
  return response.statusCode;
}

describe('uploads', () => {
  it('gives the text, or a 4xx with a code', async () => {
    const { extract } = await serveApp();
    const read = await post(extract, '{\\rtf1 Cut out the shapes and glue them on the card.}');
    expect(await read.json()).toEqual({ status: 'ok', text: 'Cut out the shapes and glue them on the card.' });
    const broken = await post(extract, '%PDF-1.7 and nothing more');
    expect([broken.status, (await broken.json()).code]).toEqual([422, 'damaged']);
  });

  it('refuses more than 5 MB without waiting for the end, whether or not the length is declared', async () => {
    const { extract } = await serveApp();
    const declared = { method: 'POST', headers: { 'Content-Length': UPLOAD_LIMIT_BYTES + 1 } };
    expect(await rawStatus(extract, declared, 'x')).toBe(413);
    expect(await rawStatus(extract, { method: 'POST' }, Buffer.alloc(UPLOAD_LIMIT_BYTES + 1))).toBe(413);
  });
});

describe('other sites', () => {
  it.each([
    [{ Host: 'localhost:1', Origin: 'http://localhost:1' }, 200],
    [{ Host: '192.0.2.7:8080' }, 200],
    [{ Host: '[::1]:8080' }, 200],
    [{ Host: 'tools.school.example', Origin: 'https://tools.school.example' }, 200],
    [{ Host: 'other.example', Origin: 'http://other.example' }, 403],
    [{ Host: 'localhost.other.example' }, 403],
    [{ Origin: 'https://other.example' }, 403],
    [{ Host: 'localhost:1', Origin: 'http://localhost:2' }, 403],
    [{ Origin: 'null' }, 403],
  ])('answers %o with %i', async (headers, status) => {
    const { url } = await serveApp(undefined, { allowedOrigins: ['https://tools.school.example'] });
    expect(await rawStatus(`${url}/api/health`, { headers })).toBe(status);
  });

  it('lets a listed origin send an install id', async () => {
    const Origin = 'http://localhost:8081';
    const { generate } = await serveApp(undefined, { allowedOrigins: [Origin] });
    const { headers } = await fetch(generate, {
      method: 'OPTIONS',
      headers: { Origin, 'Access-Control-Request-Headers': 'x-install-id' },
    });
    expect(headers.get('Access-Control-Allow-Origin')).toBe(Origin);
    expect(headers.get('Access-Control-Allow-Headers')).toBe('x-install-id');
  });
});

describe('the web app', () => {
  const PAGE = '<title>App</title>';
  const BUNDLE = `entry-${'0a'.repeat(16)}.js`;

  async function serveBuild() {
    const folder = scratchFolder();
    const webDir = join(folder, 'dist');
    mkdirSync(webDir);
    const files = {
      'index.html': PAGE,
      [BUNDLE]: 'run();'.repeat(1000),
      'sw.js': '//',
      'sqlite.wasm': '\0asm',
      '../outside.txt': 'x',
    };
    for (const [name, text] of Object.entries(files)) writeFileSync(join(webDir, name), text);
    return (await serveApp(undefined, { webDir })).url;
  }

  it('gives the page for any screen, under a policy that names no other host', async () => {
    const url = await serveBuild();
    for (const path of ['/', '/library/12', '/library/caf%C3%A9']) {
      const response = await fetch(url + path);
      expect([await response.text(), response.headers.get('Cache-Control')]).toEqual([PAGE, 'no-cache']);
      expect(response.headers.get('Content-Security-Policy')).toMatch(/^default-src 'self'[^*.]+$/);
    }
  });

  it('gives 404, not the page, for a missing file or route', async () => {
    const url = await serveBuild();
    for (const path of [`/old-${BUNDLE}`, '/api/nothing', '/api/generate', '/../outside.txt']) {
      expect(await rawStatus(url, { path })).toBe(404);
    }
  });

  it('compresses, and caches for good only what is named by its content', async () => {
    const url = await serveBuild();
    const bundle = await fetch(`${url}/${BUNDLE}`);
    expect(bundle.headers.get('Content-Encoding')).toBe('gzip');
    expect(bundle.headers.get('Cache-Control')).toContain('immutable');
    expect(await bundle.text()).toHaveLength(6000);
    const { headers } = await fetch(`${url}/sw.js`);
    expect(headers.get('Cache-Control')).toBe('no-cache');
    expect(await rawStatus(`${url}/sw.js`, { headers: { 'If-None-Match': headers.get('ETag') } })).toBe(304);
    expect((await fetch(`${url}/sqlite.wasm`)).headers.get('Content-Type')).toBe('application/wasm');
  });

  it('says when it has not been built', async () => {
    expect(await (await fetch((await serveApp()).url)).text()).toContain('npm start');
  });
});
