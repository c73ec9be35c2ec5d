import { existsSync } from 'node:fs';
import { basename, resolve } from 'node:path';
import { Problem } from '../problem';
import { formatSize, type Reporter } from '../reporter';
import type { HubModel, ListedModel } from './catalogue';
import { ModelUnavailable } from './hub';
import type { ModelStore } from './store';

const HUB_NAME = /^(\w[\w.-]*\/\w[\w.-]*)(?:\/((?:\w[\w.-]*\/)*\w[\w.-]*\.gguf))?$/;

export interface Choice<Running> {
  store: Pick<ModelStore, 'pathOf' | 'languageModel'>;
  reporter: Reporter;
  /** Loads and tries a model. Rejects with ModelUnavailable when another should be tried. */
  start(name: string, path: string): Promise<Running>;
}

const nameOf = ({ repo, file }: HubModel) => basename(file ?? repo, '.gguf');

/** The first on the list that fits, can be had and works. A model on disk skips those above it, so no request is made. */
export async function startBestModel<Running>(
  list: readonly ListedModel[],
  memory: number,
  { store, reporter, start }: Choice<Running>,
): Promise<Running> {
  const onDisk = (model: HubModel) => existsSync(store.pathOf(model));
  for (const model of list.slice(Math.max(0, list.findIndex(onDisk)))) {
    try {
      if (model.memory > memory) {
        throw new ModelUnavailable(
          `it needs ${formatSize(model.memory)} of memory, and this computer has ${formatSize(memory)}.`,
        );
      }
      const why = onDisk(model) ? 'it is already on this computer' : 'it is the best listed model that works here';
      const running = await start(nameOf(model), await store.languageModel(model));
      reporter.say(`Chose ${nameOf(model)}: ${why}.`);
      return running;
    } catch (error) {
      if (!(error instanceof ModelUnavailable)) throw error;
      reporter.say(`Not using ${nameOf(model)}: ${error.message}`);
    }
  }
  throw new Problem(
    'No language model could be used, for the reasons above. You can also set MODEL to a GGUF file, ' +
      'set MODEL_URL to a model server, or look around with "npm start -- --demo".',
  );
}

/** The model that MODEL names: a file, OWNER/REPO or OWNER/REPO/FILE.gguf. */
export async function startNamedModel<Running>(
  setting: string,
  workingDir: string,
  { store, start }: Choice<Running>,
): Promise<Running> {
  const path = resolve(workingDir, setting);
  const [, repo, file] = HUB_NAME.exec(setting) ?? [];
  try {
    if (existsSync(path)) return await start(basename(path, '.gguf'), path);
    if (!repo || repo.endsWith('.gguf')) throw new ModelUnavailable(`there is no file at ${path}.`);
    return await start(nameOf({ repo, file }), await store.languageModel({ repo, file }));
  } catch (error) {
    if (!(error instanceof ModelUnavailable)) throw error;
    throw new Problem(
      `Cannot use MODEL=${setting}: ${error.message}\n` +
        'Set MODEL to a GGUF file, OWNER/REPO or OWNER/REPO/FILE.gguf, or unset it for the default.',
    );
  }
}
