// Compiles the server and its libraries into apps/server/dist, so that an install needs no workspace and no compiler.
import { readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { build } from 'esbuild';
import { root } from './checkout.mjs';

const outdir = join(root, 'apps/server/dist');
const { dependencies } = JSON.parse(readFileSync(join(root, 'package.json'), 'utf8'));

rmSync(outdir, { recursive: true, force: true });
const { metafile } = await build({
  absWorkingDir: root,
  // The command, and each module that `startThread` is given.
  entryPoints: [
    'main.ts',
    'engines/drafting/drafting-thread.ts',
    'engines/embedder/worker.ts',
    'extract/read-thread.ts',
  ].map((path) => `apps/server/src/${path}`),
  entryNames: '[name]',
  outdir,
  bundle: true,
  splitting: true,
  format: 'esm',
  platform: 'node',
  target: 'node20',
  // These load files of their own at run time, so they are installed.
  external: Object.keys(dependencies),
  banner: {
    js: `#!/usr/bin/env node\nimport { createRequire as requireFrom } from 'node:module';\nconst require = requireFrom(import.meta.url);`,
  },
  metafile: true,
});

const packageOf = (path) => /^.*node_modules\/(?:@[^/]+\/)?[^/]+/.exec(path)?.[0] ?? [];
const notices = [...new Set(Object.keys(metafile.inputs).flatMap(packageOf))].sort().map((folder) => {
  const read = (file) => readFileSync(join(root, folder, file), 'utf8');
  const { name, version, license = 'see below' } = JSON.parse(read('package.json'));
  const texts = readdirSync(join(root, folder)).filter((file) => /^(licen[cs]e|copyright|notice)/i.test(file));
  return [`== ${name} ${version} (${license}) ==`, ...texts.map(read)].join('\n\n');
});
writeFileSync(join(outdir, 'THIRD-PARTY-LICENCES.txt'), notices.join('\n\n'));
