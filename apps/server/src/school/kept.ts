import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Problem, safeDescription } from '../problem';

/** A secret that lasts from one start to the next, in a file that only this account can read. */
export async function kept(
  folder: string,
  name: string,
  make: () => Promise<string>,
  stillGood = (text: string) => text.trim() !== '',
): Promise<string> {
  const path = join(folder, name);
  const stored = await readFile(path, 'utf8').catch(() => '');
  if (stored && stillGood(stored)) return stored;
  const made = await make();
  try {
    await mkdir(folder, { recursive: true, mode: 0o700 });
    await writeFile(`${path}.part`, made, { mode: 0o600 });
    await rename(`${path}.part`, path);
  } catch (error) {
    throw new Problem(`Cannot write ${path} (${safeDescription(error)}). Set DATA_DIR to a folder this account owns.`);
  }
  return made;
}
