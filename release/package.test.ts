import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it } from 'vitest';
import { post, scratchFolder } from '../apps/server/test/helpers';
import { SMALL_MODEL } from '../apps/server/test/real-models';
import { cardsRequest, generateWithModel } from '../apps/server/test/requests';
import { spawnServer } from '../apps/server/test/server-process';

const ROOT = join(import.meta.dirname, '..');
const npm = (cwd, ...args) => execFileSync('npm', args, { cwd, stdio: 'pipe' });
const dependenciesOf = (folder) => JSON.parse(readFileSync(join(ROOT, folder, 'package.json'), 'utf8')).dependencies;

it('installs the versions that the server is tested with', () => {
  expect(dependenciesOf('apps/server')).toMatchObject(dependenciesOf('.'));
});

it('does the main job when installed from its tarball, outside the checkout', async () => {
  const folder = scratchFolder();
  npm(ROOT, 'pack', '--pack-destination', folder);
  const [tarball] = readdirSync(folder);
  writeFileSync(join(folder, 'package.json'), '{}');
  npm(folder, 'install', '--prefer-offline', '--no-audit', '--no-fund', `./${tarball}`);
  expect(readdirSync(join(folder, 'node_modules')).filter((name) => /^@?(expo|react|metro|tsx)/.test(name))).toEqual(
    [],
  );

  const command = [join(folder, 'node_modules/.bin/inclusive-classroom')];
  const settings = { MODEL: SMALL_MODEL, WEB_DIR: '', HOST: '127.0.0.1', DATA_DIR: folder };
  const server = spawnServer(settings, ['--lan'], folder, command);
  const url = await server.ready();

  // The offline copy lists every file of the app, so this finds any that packing left out.
  const files = [...(await (await fetch(`${url}/sw.js`)).text()).matchAll(/url:"([^"]+)"/g)].map(([, path]) => path);
  expect(files).toEqual(expect.arrayContaining(['index.html', expect.stringMatching(/\.wasm$/)]));
  for (const path of files)
    expect([path, (await fetch(`${url}/${path}`, { method: 'HEAD' })).status]).toEqual([path, 200]);

  const upload = await post(`${url}/api/extract`, '{\\rtf1 Cut out the shapes and glue them on the card.}');
  expect((await upload.json()).text).toContain('glue them');
  const { text } = await (await post(`${url}/api/generate`, cardsRequest({ stepCount: 4 }))).json();
  expect(text.match(/^## Step \d/gm)).toHaveLength(4);
  expect(text).not.toContain('Demo result');
  expect((await generateWithModel(url)).reply.status).toBe('ok');
  expect(await server.stop()).toBe(0);

  const doctor = spawnServer(settings, ['doctor'], folder, command);
  expect([await doctor.exited, doctor.output()]).toEqual([0, expect.stringMatching(/OK +Schema[^]*OK +Long prompts/)]);
});
