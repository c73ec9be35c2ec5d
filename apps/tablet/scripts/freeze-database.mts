// Writes the fixture for the current database version: one saved result from each tool, a PIN and settings.
// Once that version is released its fixture is frozen, and every later release has to open it.
import { writeFileSync } from 'node:fs';
import { buildRequest } from '@inclusive/core/generation/request';
import { createStandIn } from '@inclusive/core/generation/stand-in';
import { readDoc } from '@inclusive/core/shapes/read';
import { tools } from '@inclusive/core/tools';
import { initialInputs } from '@inclusive/core/tools/inputs';
import { isDeviceOnly } from '@inclusive/core/tools/tool';
import { MIGRATIONS } from '../src/data/migrations';
import { FROZEN_PIN, FROZEN_SETTINGS } from '../src/data/test/frozen';
import { openTestStore } from '../src/data/test/test-store';

const { store, bytes } = await openTestStore();
const service = createStandIn();
const expected: string[] = [];

for (const tool of tools) {
  const names = Object.fromEntries(tool.fields.filter(isDeviceOnly).map(({ key }) => [key, 'Zoë']));
  const inputs = { ...initialInputs(tool.fields), ...tool.example, ...names };
  const reply = await service.generate(buildRequest(tool, inputs));
  if (reply.status !== 'ok') throw new Error(`${tool.name} gave no result: ${reply.message ?? reply.status}`);
  const { id } = await store.generations.create({ tool, inputs });
  await store.generations.finish(id, reply.text);
  const { outputMarkdown, ...generation } = await store.generations.save(id);
  const cards = await store.generations.getStepCardSet(id);
  expected.push(JSON.stringify({ generation, doc: readDoc(outputMarkdown), cards }));
}
await store.settings.update(FROZEN_SETTINGS);
await store.lock.setPin(FROZEN_PIN);

const fixture = (extension: string) =>
  new URL(`../src/data/test/version-${MIGRATIONS.length}.${extension}`, import.meta.url);
writeFileSync(fixture('db'), bytes());
writeFileSync(fixture('jsonl'), `${expected.join('\n')}\n`);
console.log(`Froze version ${MIGRATIONS.length} with ${expected.length} results.`);
