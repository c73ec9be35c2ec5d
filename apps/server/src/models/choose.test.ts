import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { recordingReporter, scratchFolder } from '../../test/helpers';
import { mockHub } from '../../test/mock-hub';
import { startBestModel, startNamedModel } from './choose';
import { ModelUnavailable } from './hub';
import { ModelStore } from './store';

const listed = (name, memory = 1e9) => ({ repo: `school/${name}`, file: `${name}.gguf`, memory });
const LIST = [listed('huge', 9e9), listed('gated'), listed('broken'), listed('good')];

async function setUp() {
  const served = ['huge', 'broken', 'good'].map((name) => [`school/${name}`, { [`${name}.gguf`]: Buffer.from(name) }]);
  const hub = await mockHub(Object.fromEntries(served));
  const reporter = recordingReporter();
  const store = new ModelStore({ hub: hub.url, modelsDir: scratchFolder(), reporter });
  const start = async (name) =>
    name === 'broken' ? Promise.reject(new ModelUnavailable('it got a test wrong.')) : name;
  return { hub, reporter, store, start };
}

describe('the model list', () => {
  it('passes over what is too big, refused or broken, and says why', async () => {
    const choice = await setUp();
    expect(await startBestModel(LIST, 8e9, choice)).toBe('good');
    expect(choice.reporter.text()).toMatch(
      /huge: it needs 9.0 GB[^]*gated: .*403[^]*broken: it got a test wrong[^]*Chose good/,
    );
  });

  it('makes no request once a model is on disk, though a better one is listed', async () => {
    const choice = await setUp();
    await choice.store.languageModel(listed('good'));
    choice.hub.requests.length = 0;
    expect(await startBestModel(LIST, 64e9, choice)).toBe('good');
    expect(choice.hub.requests).toEqual([]);
  });

  it('does not settle for a worse model because the network is down', async () => {
    const choice = await setUp();
    choice.hub.close();
    await expect(startBestModel(LIST, 64e9, choice)).rejects.toThrow(/Check the connection/);
    expect(choice.reporter.text()).toBe('');
  });

  it('says what else to try when nothing works', async () => {
    await expect(startBestModel(LIST, 1e6, await setUp())).rejects.toThrow(/MODEL_URL/);
  });
});

describe('MODEL', () => {
  it('takes a file, relative to where the command was typed, or a hub name', async () => {
    const [choice, folder] = [await setUp(), scratchFolder()];
    writeFileSync(join(folder, 'own.gguf'), '');
    expect(await startNamedModel('own.gguf', folder, choice)).toBe('own');
    expect(await startNamedModel('school/good/good.gguf', folder, choice)).toBe('good');
  });

  it.each(['models/typo.gguf', './a/b/typo.gguf', 'typo', '../..x'])(
    'keeps the missing file %s from the hub',
    async (setting) => {
      const choice = await setUp();
      await expect(startNamedModel(setting, scratchFolder(), choice)).rejects.toThrow(/there is no file at/);
      expect(choice.hub.requests).toEqual([]);
    },
  );

  it('asks which file, for a repository of GGUF files', async () => {
    await expect(startNamedModel('school/good', scratchFolder(), await setUp())).rejects.toThrow(
      'school/good/FILE.gguf',
    );
  });
});
