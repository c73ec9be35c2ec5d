import { totalmem } from 'node:os';
import type { Embedder } from '@inclusive/core/compose/models';
import type { Config } from '../config';
import { LANGUAGE_MODELS } from '../models/catalogue';
import { startBestModel, startNamedModel, type Choice } from '../models/choose';
import { ModelUnavailable } from '../models/hub';
import { ModelStore } from '../models/store';
import { Problem } from '../problem';
import type { Reporter } from '../reporter';
import { startEmbedder } from './embedder/embedder';
import type { Engine } from './engine';
import { connectEngine } from './openai-compatible';
import { passesSmokeTest } from './smoke-test';

/** In a container, this is less than the computer has. */
export const usableMemory = () => Math.min(totalmem(), process.constrainedMemory() || Infinity);

async function remoteEngine(url: string, config: Config, reporter: Reporter): Promise<Engine> {
  const engine = await connectEngine({ url, model: config.model, apiKey: config.modelApiKey });
  if (!(await passesSmokeTest(engine))) {
    throw new Problem(
      'The model at MODEL_URL got a simple test wrong. Use an instruction-tuned model with reasoning off, on a server that supports JSON schemas.',
    );
  }
  reporter.say(`Running ${engine.name} at ${new URL(url).host}.`);
  return engine;
}

/** Starts the model that MODEL names, or else the best on the list. */
export function startModel<Running>(config: Config, reporter: Reporter, start: Choice<Running>['start']) {
  const choice = { store: new ModelStore({ ...config, reporter }), reporter, start };
  return config.model
    ? startNamedModel(config.model, config.workingDir, choice)
    : startBestModel(LANGUAGE_MODELS, usableMemory(), choice);
}

async function embeddedEngine(config: Config, reporter: Reporter): Promise<Engine> {
  const { loadEngine } = await import('./embedded');
  async function start(name: string, path: string) {
    const engine = await loadEngine(name, path, config.threads);
    if (!(await passesSmokeTest(engine).catch(() => false))) {
      await engine.close();
      throw new ModelUnavailable(`it got a simple test wrong. ${path} may be damaged: delete it and fetch it again.`);
    }
    reporter.say(`Running ${name} on ${engine.device}.`);
    return engine;
  }
  return startModel(config, reporter, start);
}

export async function openEmbedder(config: Config, reporter: Reporter): Promise<Embedder> {
  return startEmbedder(await new ModelStore({ ...config, reporter }).embeddingModel());
}

export const openEngine = (config: Config, reporter: Reporter): Promise<Engine> =>
  config.modelUrl ? remoteEngine(config.modelUrl, config, reporter) : embeddedEngine(config, reporter);
