import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { open, rename, rm } from 'node:fs/promises';
import { setTimeout as pause } from 'node:timers/promises';
import { Problem, safeDescription } from '../problem';
import { sizeOf } from './files';
import { rejectIfRefused, unreachable, type HubFile } from './hub';

const FRUITLESS_TRIES = 4;
const FIRST_PAUSE_MS = 200;

type OnProgress = (bytes: number) => void;

/** Adds what one connection yields to `part`. Returns why it ended, in case that was early. */
async function fetchRest(file: HubFile, part: string, onProgress: OnProgress): Promise<string> {
  const had = await sizeOf(part);
  const output = await open(part, 'a');
  try {
    const response = await fetch(file.url, { headers: had > 0 ? { Range: `bytes=${had}-` } : {} });
    rejectIfRefused(response);
    if (!response.ok || !response.body) return `HTTP ${response.status}`;
    let done = response.status === 206 ? had : 0;
    await output.truncate(done);
    for await (const chunk of response.body) {
      await output.appendFile(chunk);
      onProgress(Math.min(file.size, (done += chunk.length)));
    }
    await output.sync();
    return 'the file ended early';
  } catch (error) {
    // fetch reports every network failure as a TypeError. Anything else is the disk's, or a refusal.
    if (error instanceof TypeError) return safeDescription(error);
    throw error;
  } finally {
    await output.close();
  }
}

async function isIntact(file: HubFile, path: string): Promise<boolean> {
  if ((await sizeOf(path)) !== file.size) return false;
  if (!file.sha256) return true;
  const hash = createHash('sha256');
  for await (const chunk of createReadStream(path)) hash.update(chunk);
  return hash.digest('hex') === file.sha256;
}

/** Resumes after a dropped connection or a restart. `target` appears only once it is whole. */
export async function download(file: HubFile, target: string, onProgress: OnProgress): Promise<void> {
  if ((await sizeOf(target)) === file.size) return;
  const part = `${target}.part`;
  let furthest = await sizeOf(part);
  let fruitless = 0;
  while (furthest < file.size) {
    await pause(fruitless ** 2 * FIRST_PAUSE_MS);
    const cause = await fetchRest(file, part, onProgress);
    const reached = await sizeOf(part);
    fruitless = reached > furthest ? 0 : fruitless + 1;
    furthest = Math.max(furthest, reached);
    if (fruitless === FRUITLESS_TRIES) throw unreachable(file.url, cause);
  }
  if (!(await isIntact(file, part))) {
    await rm(part);
    throw new Problem(`${file.name} arrived damaged and was deleted. Start again to download it afresh.`);
  }
  await rename(part, target);
}
