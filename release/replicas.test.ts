// Two replicas, nginx, Valkey and llama-server, all real, and all on loopback.
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it } from 'vitest';
import { post, scratchFolder, STREAM } from '../apps/server/test/helpers';
import {
  ENGINE_KEY,
  eventually,
  freePort,
  runProgram,
  skipWithout,
  startLlamaServer,
} from '../apps/server/test/programs';
import { generateWithModel } from '../apps/server/test/requests';
import { spawnServer } from '../apps/server/test/server-process';

const JOIN_CODE = 'a-code-for-these-tests';
const JOINED = { 'X-Join-Code': JOIN_CODE };
const ADDRESS_LIMIT = 100;
/** Spends the allowance and is answered at once, with 400. */
const CHEAP = { system: '', prompt: '', toolId: 'no-such-tool' };

const startValkey = (port) =>
  runProgram('valkey-server', ['--bind', '127.0.0.1', '--port', `${port}`, '--save', '', '--dir', scratchFolder()]);

function startNginx(port, replicaPorts) {
  const folder = scratchFolder();
  const temporary = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi'].map((kind) => `${kind}_temp_path ${folder};`);
  const replicas = replicaPorts.map((each) => `server 127.0.0.1:${each} fail_timeout=1s;`);
  // nginx ignores `user` unless it is run as root, when it would look for a group that Debian lacks.
  writeFileSync(
    join(folder, 'nginx.conf'),
    `user root; daemon off; master_process off; pid ${folder}/pid; error_log stderr; events {}
    http {
      ${temporary.join(' ')}
      upstream classroom { ${replicas.join(' ')} }
      server { listen 127.0.0.1:${port}; include ${join(import.meta.dirname, '../deploy/proxy.conf')}; }
    }`,
  );
  runProgram('nginx', ['-e', 'stderr', '-p', folder, '-c', join(folder, 'nginx.conf')]);
  return `http://127.0.0.1:${port}`;
}

it('shares its limits, streams, and recovers from the loss of each part', async ({ skip }) => {
  skipWithout(skip, 'llama-server', 'valkey-server', 'nginx');
  const [enginePort, valkeyPort, proxyPort, ...ports] = await Promise.all(Array.from({ length: 5 }, freePort));
  let valkey = startValkey(valkeyPort);
  let engine = await startLlamaServer(enginePort);
  const settings = {
    JOIN_CODE,
    PROXIES: '1',
    ADDRESS_LIMIT: `${ADDRESS_LIMIT}`,
    VALKEY_URL: `redis://127.0.0.1:${valkeyPort}`,
    MODEL_URL: engine.url,
    MODEL_API_KEY: ENGINE_KEY,
  };
  const replicas = ports.map((port) => spawnServer({ ...settings, PORT: `${port}` }));
  const direct = await Promise.all(replicas.map((replica) => replica.ready()));
  const proxy = startNginx(proxyPort, ports);

  const codeOf = async (response) => `${response.status} ${(await response.json()).code ?? 'ok'}`;
  const send = (body, headers = {}, url = proxy) =>
    post(`${url}/api/generate`, body, { ...JOINED, ...headers }).then(codeOf);
  const check = (url) => fetch(`${url}/api/check`, { headers: JOINED }).then(codeOf);
  const allWell = () =>
    eventually(async () => expect(await Promise.all([proxy, ...direct].map(check))).toEqual(Array(3).fill('200 ok')));
  await allWell();
  expect(await send(CHEAP, { 'X-Join-Code': 'wrong' })).toBe('401 not-joined');

  // One device's 30 are counted across both replicas.
  const device = { 'X-Install-Id': 'one-device' };
  for (let i = 0; i < 30; i++) expect(await send(CHEAP, device, direct[i % 2])).toBe('400 unknown-tool');
  for (const url of [proxy, ...direct]) expect(await send(CHEAP, device, url)).toBe('429 rate-limited');

  // Invented ids and addresses get only what is left of the real address's allowance.
  const invented = [];
  for (let i = 0; i < ADDRESS_LIMIT; i++) invented.push(await send(CHEAP, { 'X-Forwarded-For': `192.0.2.${i}` }));
  expect(invented.filter((code) => code === '429 rate-limited')).toHaveLength(30);

  await valkey.kill();
  expect([await send(CHEAP), await check(proxy)]).toEqual(['503 limits', '503 limits']);
  valkey = startValkey(valkeyPort);
  await allWell();

  const { request } = await generateWithModel(proxy, JOINED);
  await engine.kill();
  expect([await send(request), await check(proxy)]).toEqual(['502 engine', '502 engine']);
  engine = await startLlamaServer(enginePort);
  expect(await send(request)).toBe('200 ok');

  await replicas[0].stop('SIGKILL');
  for (let i = 0; i < 4; i++) expect(await send(CHEAP)).toBe('400 unknown-tool');

  // With the engine paused the result cannot be whole, so a line that arrives has been streamed.
  engine.child.kill('SIGSTOP');
  const stream = await post(`${proxy}/api/generate`, request, { ...JOINED, ...STREAM });
  const lines = stream.body.pipeThrough(new TextDecoderStream()).values();
  let text = (await lines.next()).value;
  expect(text).toContain('"progress"');
  const stopped = replicas[1].stop();
  await replicas[1].printed(/Stopping/);
  engine.child.kill('SIGCONT');
  for await (const more of lines) text += more;
  expect(JSON.parse(text.trim().split('\n').at(-1)).status).toBe('ok');
  expect(await stopped).toBe(0);

  expect(await send(CHEAP)).toBe('503 unavailable');
  await spawnServer({ ...settings, PORT: `${ports[0]}` }).ready();
  await eventually(async () => expect(await send(request)).toBe('200 ok'));
});
