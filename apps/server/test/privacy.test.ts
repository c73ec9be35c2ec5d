import { readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { strToU8, zipSync } from 'fflate';
import { expect, it } from 'vitest';
import { post, scratchFolder, STREAM } from './helpers';
import { answering, mockEngine } from './mock-engine';
import { copyOfEmbedder, TIME_TO_DOWNLOAD } from './real-models';
import { cardsRequest, variedRequests } from './requests';
import { spawnServer } from './server-process';

const MARKER = 'quokkazxqv';
const SENTENCE = `Cut out the ${MARKER} shapes and glue them on the card.`;

const BAD_REQUESTS = [
  `{"prompt": ${MARKER}`,
  JSON.stringify(MARKER),
  { ...cardsRequest(), toolId: MARKER },
  { ...cardsRequest(), options: MARKER },
  cardsRequest({ stepCount: MARKER }),
  cardsRequest({ lesson: SENTENCE.repeat(300) }),
  cardsRequest({ lesson: SENTENCE.repeat(20_000) }),
];

const UPLOADS = [
  `{\\rtf1 ${SENTENCE}}`,
  `%PDF-1.7\n1 0 obj <</${MARKER} (${MARKER}`,
  `\0\x01${MARKER}`,
  zipSync({ 'word/document.xml': strToU8(`<${MARKER}><w:t>${MARKER}</`), [MARKER]: strToU8(MARKER) }),
  MARKER.repeat(900_000),
];

const ENGINE_FAULTS = [
  answering(`not JSON: ${MARKER}`),
  (response, body) => response.writeHead(500, MARKER).end(body),
  (response, body) => response.end(`<html>${body}`),
  (response, body) => response.socket.end(body),
];

it('leaves a marker sent down every path in no log, error or file', TIME_TO_DOWNLOAD, async () => {
  const [home, engine] = [scratchFolder(), await mockEngine()];
  await copyOfEmbedder(home, { vectors: true });
  const folders = Object.fromEntries(['HOME', 'TMPDIR', 'XDG_CACHE_HOME', 'MODELS_DIR'].map((name) => [name, home]));
  const server = spawnServer({ ...folders, MODEL_URL: engine.url }, [], home);
  const url = await server.ready();

  const outcomes = new Set();
  async function send(route, body, headers = {}) {
    const response = await post(`${url}/api/${route}`, body, headers);
    const reply = JSON.parse((await response.text()).trim().split('\n').at(-1));
    expect(reply.message ?? '').not.toContain(MARKER);
    outcomes.add(`${route} ${reply.code ?? reply.status}`);
  }

  let reachesEngine;
  for (const request of variedRequests(MARKER)) {
    engine.calls.length = 0;
    await send('generate', request, STREAM);
    if (engine.calls.some(({ body }) => body.includes(MARKER))) reachesEngine = request;
  }
  expect(reachesEngine).toBeDefined();
  for (engine.behaviour of ENGINE_FAULTS) {
    for (const headers of [{}, STREAM]) await send('generate', reachesEngine, headers);
  }
  const client = new AbortController();
  engine.behaviour = () => client.abort();
  await expect(post(`${url}/api/generate`, reachesEngine, {}, client.signal)).rejects.toThrow(/abort/);
  engine.close();
  await send('generate', reachesEngine);

  for (const body of BAD_REQUESTS) await send('generate', body);
  for (const body of UPLOADS) await send('extract', body);
  for (let i = 0; i < 31; i++) await send('generate', BAD_REQUESTS[2], { 'X-Install-Id': MARKER });
  await send('generate', cardsRequest(), { Origin: `https://${MARKER}.example` });
  await send(`${MARKER}?${MARKER}`, MARKER);
  await fetch(`${url}/${MARKER}/%E0%A4%A?${MARKER}`);

  const codes = [
    'ok',
    'engine',
    'bad-request',
    'unknown-tool',
    'invalid-input',
    'too-large',
    'rate-limited',
    'forbidden',
  ];
  expect([...outcomes]).toEqual(expect.arrayContaining(codes.map((code) => `generate ${code}`)));
  expect([...outcomes]).toEqual(
    expect.arrayContaining(['ok', 'damaged', 'unsupported', 'too-large'].map((code) => `extract ${code}`)),
  );

  expect(await server.stop()).toBe(0);
  expect(server.output()).toContain('A request failed');
  expect(server.output()).not.toContain(MARKER);
  const holdsMarker = (path) =>
    path.includes(MARKER) || (statSync(path).isFile() && readFileSync(path).includes(MARKER));
  expect(readdirSync(home, { recursive: true }).filter((name) => holdsMarker(join(home, name)))).toEqual([]);
});
