import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import PQueue from 'p-queue';
import { writeAtomically } from '../../models/files';

const OPEN_FILES = 32;

/**
 * Remembers the vectors of the product's own phrases. One file a phrase, so that processes can share
 * a folder without locks. A file that cannot be read or written only costs the time to embed again.
 */
export function cachedVectors(folder: string, dimensions: number, embed: (phrase: string) => Promise<Float32Array>) {
  const known = new Map<string, Promise<Float32Array>>();
  const disk = new PQueue({ concurrency: OPEN_FILES });

  async function load(phrase: string): Promise<Float32Array> {
    const path = join(folder, createHash('sha256').update(phrase).digest('hex').slice(0, 32));
    const stored = await disk.add(() => readFile(path)).catch(() => undefined);
    if (stored?.length === dimensions * Float32Array.BYTES_PER_ELEMENT) {
      return new Float32Array(Uint8Array.from(stored).buffer);
    }
    const vector = await embed(phrase);
    await disk.add(() => writeAtomically(path, new Uint8Array(vector.buffer))).catch(() => undefined);
    return vector;
  }

  return (phrase: string): Promise<Float32Array> => {
    if (!known.has(phrase)) {
      const vector = load(phrase);
      known.set(phrase, vector);
      vector.catch(() => known.delete(phrase));
    }
    return known.get(phrase)!;
  };
}
