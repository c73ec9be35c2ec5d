// Run after the web export, so that the server need not compress the app again for each tablet.
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

const [folder = 'dist'] = process.argv.slice(2);

// Only files named by their content, whose compressed copy cannot go stale.
for (const name of readdirSync(folder, { recursive: true })) {
  const path = join(folder, name);
  if (/[.-][\da-f]{32}\.(?:js|wasm|ttf)$/.test(name))
    writeFileSync(`${path}.gz`, gzipSync(readFileSync(path), { level: 9 }));
}
