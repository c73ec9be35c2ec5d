import { existsSync } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { lock } from 'proper-lockfile';
import { Problem, safeDescription } from '../problem';
import { formatSize, type Reporter } from '../reporter';
import { EMBEDDING_MODEL, type HubModel } from './catalogue';
import { convertToGguf } from './convert/convert';
import { readLlama, SETTINGS_FILES } from './convert/llama';
import { download } from './download';
import { listRepository, ModelUnavailable, type HubFile, type Listing } from './hub';

const WORTH_A_BAR_BYTES = 5e6;

export interface StoreOptions {
  modelsDir: string;
  hub: string;
  reporter: Reporter;
}

/** Where downloaded models are kept. A file under its final name is always whole, and is used without asking the hub. */
export class ModelStore {
  constructor(private readonly options: StoreOptions) {}

  pathOf({ repo, file }: HubModel): string {
    return join(this.folderOf(repo), file ? basename(file) : 'model-Q8_0.gguf');
  }

  /** The path of the model's GGUF file. */
  async languageModel(model: HubModel): Promise<string> {
    const target = this.pathOf(model);
    await this.provide(model, [target], async (listing, staging) => {
      if (model.file) return this.fetchInto(model.repo, listing, [model.file], staging);
      const shards = listing.files.map(({ name }) => name).filter((name) => /^model[^/\\]*\.safetensors$/.test(name));
      if (shards.length === 0) {
        throw new ModelUnavailable(`it has no safetensors. Name a GGUF file in it, as ${model.repo}/FILE.gguf.`);
      }
      await this.download(filesNamed(listing, SETTINGS_FILES), staging);
      await readLlama(staging);
      await this.fetchInto(model.repo, listing, shards, staging);
      await convertToGguf(staging, join(staging, basename(target)), (done, total) =>
        this.options.reporter.progress('Converting', done, total),
      );
    });
    return target;
  }

  /** The folder that holds the embedding model's files. */
  async embeddingModel(): Promise<string> {
    const { repo } = EMBEDDING_MODEL;
    const names = Object.values(EMBEDDING_MODEL.files);
    const targets = names.map((file) => this.pathOf({ repo, file }));
    await this.provide({ repo }, targets, (listing, staging) => this.fetchInto(repo, listing, names, staging)).catch(
      (error) => {
        if (!(error instanceof ModelUnavailable)) throw error;
        throw new Problem(
          `Cannot fetch ${repo} from ${this.options.hub}: ${error.message}\n` +
            'A web filter may be blocking it. Allow that site, set HF_ENDPOINT to a mirror, or copy MODELS_DIR from another computer.',
        );
      },
    );
    return this.folderOf(repo);
  }

  private folderOf(repo: string): string {
    return join(this.options.modelsDir, repo.replace('/', '--'));
  }

  /** Has `make` build the targets in a staging folder, then moves them into place. One process does so at a time. */
  private async provide(
    model: HubModel,
    targets: string[],
    make: (listing: Listing, staging: string) => Promise<void>,
  ) {
    if (targets.every(existsSync)) return;
    const listing = await listRepository(this.options.hub, model.repo, model.revision);
    const folder = this.folderOf(model.repo);
    const unfinished = join(folder, 'unfinished');
    const staging = join(unfinished, listing.commit);
    let unlock: (() => Promise<void>) | undefined;
    try {
      await mkdir(folder, { recursive: true });
      unlock = await lock(folder, { stale: 20_000, retries: { forever: true, minTimeout: 200, maxTimeout: 1000 } });
      if (targets.every(existsSync)) return;
      await mkdir(staging, { recursive: true });
      await make(listing, staging);
      for (const target of targets) await rename(join(staging, basename(target)), target);
      await rm(unfinished, { recursive: true });
    } catch (error) {
      if (error instanceof ModelUnavailable) await rm(unfinished, { recursive: true, force: true });
      if (!(error instanceof Error && 'syscall' in error)) throw error;
      throw new Problem(
        `Could not write to ${folder} (${safeDescription(error)}). Free some disk space, or set MODELS_DIR to another folder.`,
      );
    } finally {
      await unlock?.();
    }
  }

  private async fetchInto(repo: string, listing: Listing, names: string[], staging: string) {
    const files = filesNamed(listing, names);
    const size = formatSize(files.reduce((sum, file) => sum + file.size, 0));
    this.options.reporter.say(
      `Downloading ${repo} once (${size}, licence: ${listing.licence}) to ${this.options.modelsDir}`,
    );
    await this.download(files, staging);
  }

  private async download(files: HubFile[], staging: string) {
    for (const file of files) {
      await download(file, join(staging, basename(file.name)), (done) => {
        if (file.size > WORTH_A_BAR_BYTES) this.options.reporter.progress('Downloading', done, file.size);
      });
    }
  }
}

function filesNamed(listing: Listing, names: readonly string[]): HubFile[] {
  return names.map((name) => {
    const file = listing.files.find((listed) => listed.name === name);
    if (!file) throw new ModelUnavailable(`it has no file ${name}.`);
    return file;
  });
}
