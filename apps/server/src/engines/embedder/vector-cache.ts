import { createHash } from 'node:crypto';
import { appendFile, readFile, truncate } from 'node:fs/promises';
import { similarity } from '@inclusive/core/compose/kit';

const KEY_BYTES = 16;

const keyOf = (phrase: string) => createHash('sha256').update(phrase).digest().subarray(0, KEY_BYTES);

/** A record is a hash of the phrase, then its vector. One that a crash cut short is not of unit length, and is passed over. */
async function readRecords(path: string, dimensions: number): Promise<Map<string, Float32Array>> {
  const size = KEY_BYTES + dimensions * Float32Array.BYTES_PER_ELEMENT;
  const file = await readFile(path);
  const end = file.length - (file.length % size);
  if (end < file.length) await truncate(path, end);
  const { buffer } = new Uint8Array(file);
  const records = new Map<string, Float32Array>();
  for (let at = 0; at < end; at += size) {
    const vector = new Float32Array(buffer, at + KEY_BYTES, dimensions);
    if (Math.abs(similarity(vector, vector) - 1) < 1e-4) records.set(file.toString('hex', at, at + KEY_BYTES), vector);
  }
  return records;
}

/**
 * Remembers the vectors of the product's own phrases, in one file that is only ever added to, so that processes
 * can share it without locks. A file that cannot be read or written only costs the time to embed again.
 */
export function cachedVectors(path: string, dimensions: number, embed: (phrase: string) => Promise<Float32Array>) {
  const known = new Map<string, Promise<Float32Array>>();
  let stored: ReturnType<typeof readRecords> | undefined;

  async function load(phrase: string): Promise<Float32Array> {
    const key = keyOf(phrase);
    stored ??= readRecords(path, dimensions).catch(() => new Map());
    const kept = (await stored).get(key.toString('hex'));
    if (kept) return kept;
    const vector = await embed(phrase);
    await appendFile(path, Buffer.concat([key, new Uint8Array(vector.buffer)])).catch(() => undefined);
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
