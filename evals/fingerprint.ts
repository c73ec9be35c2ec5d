import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';

export const SCORES = new URL('scores.json', import.meta.url);

const CORE = new URL('../packages/core/src/', import.meta.url);
const NO_PART_IN_A_RESULT = /^print\/|\.(?:test|generated)\.ts$/;

/** A hash of the prompts, the library and the code that chooses from it. */
export function fingerprint(): string {
  const paths = readdirSync(CORE, { recursive: true, encoding: 'utf8' })
    .map((path) => path.replaceAll('\\', '/'))
    .filter((path) => /\.(?:ts|json)$/.test(path) && !NO_PART_IN_A_RESULT.test(path));
  const hash = createHash('sha256');
  for (const path of paths.sort()) hash.update(readFileSync(new URL(path, CORE), 'utf8').replaceAll('\r\n', '\n'));
  return hash.digest('hex').slice(0, 16);
}
