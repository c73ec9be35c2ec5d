import { expect, it } from 'vitest';
import { linesOf, post, STREAM } from './helpers';
import { answering, mockEngine } from './mock-engine';
import { TIME_TO_DOWNLOAD } from './real-models';
import { cardsRequest } from './requests';
import { spawnServer } from './server-process';

const REQUEST = cardsRequest({ lesson: 'Fold the card. Cut out a star. Paint the star gold.', stepCount: 3 });

it.each([
  ['on', ['item', 'item', 'item', 'replace'], 'Cut a star out of the card.'],
  ['off', ['item', 'item', 'item'], 'Cut out a star.'],
])('with REVISE=%s, streams %o', TIME_TO_DOWNLOAD, async (REVISE, types, card) => {
  const engine = await mockEngine();
  const url = await spawnServer({ MODEL_URL: engine.url, REVISE }).ready();
  engine.behaviour = answering(JSON.stringify({ 1: 'ok', 2: 'rewrite: Cut a star out of the card.', 3: 'ok' }));
  const lines = await linesOf(await post(`${url}/api/generate`, REQUEST, STREAM));
  expect(lines.flatMap(({ type }) => (type && type !== 'progress' ? type : []))).toEqual(types);
  expect(lines.at(-1).text).toContain(`## Step 2\n${card}\n`);
});
