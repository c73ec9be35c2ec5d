// The small real models, fetched once into the usual cache.
import { cpSync } from 'node:fs';
import { basename, join } from 'node:path';
import { readConfig } from '../src/config';
import { ModelStore } from '../src/models/store';
import { createReporter } from '../src/reporter';

export const SMALL_MODEL = 'HuggingFaceTB/SmolLM2-135M-Instruct';
export const TIME_TO_DOWNLOAD = { timeout: 600_000 };

const store = new ModelStore({ ...readConfig(process.env, []), reporter: createReporter() });

export const smallModelPath = () => store.languageModel({ repo: SMALL_MODEL });

/** Puts the embedding model in `modelsDir`, by default with no stored vectors. */
export async function copyOfEmbedder(modelsDir: string, { vectors = false } = {}): Promise<string> {
  const source = await store.embeddingModel();
  const copy = join(modelsDir, basename(source));
  const filter = (path: string) => !path.endsWith('.part') && (vectors || !basename(path).startsWith('vectors'));
  cpSync(source, copy, { recursive: true, filter });
  return copy;
}
