import { once } from 'node:events';
import { statSync, writeFileSync } from 'node:fs';
import http from 'node:http';
import https from 'node:https';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { describe, expect, it } from 'vitest';
import { post, scratchFolder } from '../../test/helpers';
import { cardsRequest } from '../../test/requests';
import { serveApp } from '../../test/serve-app';
import { spawnServer } from '../../test/server-process';
import { readConfig } from '../config';
import { ownCertificate, schoolCertificate } from '../school/certificate';

const joinCode = 'a-code-for-these-tests';
const JOINED = { 'X-Join-Code': joinCode };
const service = { generate: async () => ({ status: 'ok', text: 'Done' }) };
// Every request goes to loopback. These headers are what make one another computer's.
const from = (address) => ({ 'X-Forwarded-For': address });
const statusOf = async (url, headers) => (await post(url, cardsRequest(), headers)).status;

async function get(url, options) {
  const [response] = await once((url.startsWith('https') ? https : http).get(url, options), 'response');
  return { status: response.statusCode, body: await text(response) };
}

describe('the join code', () => {
  it('is needed by everyone but the server’s own computer', async () => {
    const { url, generate, extract } = await serveApp(service, { joinCode });
    const tablet = from('192.0.2.1');
    expect(await statusOf(generate, {})).toBe(200);
    expect(await statusOf(generate, { ...tablet, ...JOINED })).toBe(200);
    expect(await statusOf(generate, { ...tablet, 'X-Join-Code': `${joinCode}x` })).toBe(401);
    expect(await statusOf(extract, tablet)).toBe(401);
    expect((await get(`${url}/api/check`, { headers: { Host: '192.0.2.7' } })).status).toBe(401);
  });

  it.each([{ proxies: 1 }, { isReplica: true }])('is needed from loopback too with %o', async (options) => {
    const { generate } = await serveApp(service, { joinCode, ...options });
    expect([await statusOf(generate, {}), await statusOf(generate, JOINED)]).toEqual([401, 200]);
  });

  it('shuts out an undeclared proxy when there is no code', async () => {
    expect(await statusOf((await serveApp(service)).generate, { ...from('192.0.2.1'), 'X-Join-Code': '' })).toBe(401);
  });
});

it('tells those who have joined when text goes on to another computer', async () => {
  const hostFor = (MODEL_URL, args = []) => readConfig({ MODEL_URL }, args).modelHost;
  for (const own of ['localhost', '127.0.0.2', '[::1]']) expect(hostFor(`http://${own}:1/v1`)).toBeUndefined();
  expect(hostFor('https://models.example/v1', ['--demo'])).toBeUndefined();
  const { url } = await serveApp(service, { joinCode, proxies: 1, modelHost: hostFor('https://models.example/v1') });
  const health = async (headers) => (await fetch(`${url}/api/health`, { headers })).json();
  expect(await health(JOINED)).toEqual({ status: 'ready', model: 'test', modelHost: 'models.example' });
  expect(await health({})).toEqual({ status: 'ready', model: 'test', joined: false });
});

describe('the limit for an address', () => {
  it('stops invented ids, whatever address they claim, and no other network', async () => {
    const { generate } = await serveApp(service, { joinCode, proxies: 1, addressLimit: 3 });
    const statuses = [];
    for (let i = 1; i <= 5; i++) {
      statuses.push(await statusOf(generate, { ...JOINED, ...from(`192.0.2.${i}, 2001:db8::${i}`) }));
    }
    expect(statuses).toEqual([200, 200, 200, 429, 429]);
    expect(await statusOf(generate, { ...JOINED, ...from('2001:db8:0:1::1') })).toBe(200);
  });

  it('is not drained by one device that is over its own', async () => {
    const { generate } = await serveApp(service, { joinCode, proxies: 1, addressLimit: 31 });
    for (let i = 0; i < 35; i++) await statusOf(generate, { ...JOINED, 'X-Install-Id': 'stuck' });
    expect([await statusOf(generate, JOINED), await statusOf(generate, JOINED)]).toEqual([200, 429]);
  });

  it('leaves the server’s own computer alone', async () => {
    const { generate } = await serveApp(service, { addressLimit: 1 });
    expect([await statusOf(generate, {}), await statusOf(generate, {})]).toEqual([200, 200]);
  });
});

it('keeps its certificate until the address changes, and checks a school’s', async () => {
  const folder = scratchFolder();
  const first = await ownCertificate(folder, '127.0.0.1');
  expect((await ownCertificate(folder, '127.0.0.1')).cert).toBe(first.cert);
  const named = await ownCertificate(folder, 'tools.school.example');
  expect(named.key.match(/BEGIN PRIVATE KEY/g)).toHaveLength(1);

  const files = { cert: join(folder, 'cert'), key: join(folder, 'key') };
  writeFileSync(files.cert, named.cert);
  writeFileSync(files.key, named.key);
  expect((await schoolCertificate(files, 'tools.school.example')).cert).toBe(named.cert);
  await expect(schoolCertificate(files, '127.0.0.1')).rejects.toThrow(/tools\.school\.example.*PUBLIC_URL/);
  writeFileSync(files.key, first.key);
  await expect(schoolCertificate(files, 'tools.school.example')).rejects.toThrow(/its own key/);
});

it('serves HTTPS with --lan, and explains plain HTTP on the same port', { timeout: 120_000 }, async () => {
  const DATA_DIR = scratchFolder();
  const server = spawnServer({ DATA_DIR, HOST: '127.0.0.1' }, ['--lan', '--demo']);
  const plain = await server.ready();
  const [, secure, code] = /open (https:\S+)\/join#(\S+)/.exec(server.output());
  const { authority } = await ownCertificate(DATA_DIR, '127.0.0.1');
  expect(server.output()).toContain(authority.fingerprint256);
  expect(Buffer.from(await (await fetch(`${plain}/school-certificate.crt`)).arrayBuffer())).toEqual(authority.raw);
  for (const name of ['certificate.pem', 'join-code.txt']) expect(statSync(join(DATA_DIR, name)).mode & 0o77).toBe(0);

  const headers = { ...from('192.0.2.1'), 'X-Join-Code': code };
  expect((await get(`${secure}/api/check`, { headers, ca: authority.toString() })).status).toBe(200);
  await expect(get(`${secure}/api/check`, { headers, agent: false })).rejects.toThrow(/certificate/);
  expect((await get(`${plain}/api/check`, { headers })).status).toBe(403);
  expect((await get(plain, { headers })).body).toContain('This address needs https');
  expect((await get(`${plain}/api/check`, {})).status).toBe(200);
  expect(await server.stop()).toBe(0);
});
