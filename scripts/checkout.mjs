// Installs and builds whatever a checkout is missing. It runs before there are any dependencies.
import { spawnSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

const NOT_SOURCE = /^\.|^(node_modules|dist|ios|android)$|\.(test|generated)\.|\.tsbuildinfo$|^expo-env\./;

export const root = fileURLToPath(new URL('..', import.meta.url));
const readJson = (path) => JSON.parse(readFileSync(join(root, path), 'utf8'));

export function npm(doing, command) {
  console.log(`${doing} (npm ${command})`);
  if (spawnSync(`npm ${command}`, { cwd: root, shell: true, stdio: ['ignore', 'inherit', 'inherit'] }).status === 0)
    return;
  console.error(`"npm ${command}" failed for the reason above. Put that right, then try again.`);
  process.exit(1);
}

/** npm writes its record of what it installed last, so an interrupted install has none. */
function isInstalled() {
  const record = 'node_modules/.package-lock.json';
  if (!existsSync(join(root, record))) return false;
  const installed = readJson(record).packages;
  return Object.entries(readJson('package-lock.json').packages).every(([path, { version, optional, devOptional }]) =>
    installed[path] ? installed[path].version === version : path === '' || optional || devOptional,
  );
}

function lastChange(path) {
  const entry = statSync(path, { throwIfNoEntry: false });
  if (!entry?.isDirectory()) return entry?.mtimeMs ?? 0;
  const sources = readdirSync(path).filter((name) => !NOT_SOURCE.test(name));
  return Math.max(0, ...sources.map((name) => lastChange(join(path, name))));
}

function isBuilt(app, product) {
  const built = lastChange(join(root, app, 'dist', product));
  return [app, 'packages/core', 'package-lock.json'].every((path) => lastChange(join(root, path)) <= built);
}

export function install() {
  if (!isInstalled()) npm('Installing the dependencies', 'ci --include=dev --no-audit --no-fund');
}

export function buildWebApp() {
  if (!isBuilt('apps/tablet', 'index.html')) npm('Building the web app', 'run build -w @inclusive/tablet');
}

/** Run from its sources, the server takes seconds longer to start and holds a compiler in memory for each thread. */
export function buildServer() {
  if (!isBuilt('apps/server', 'THIRD-PARTY-LICENCES.txt')) npm('Building the server', 'run build -w @inclusive/server');
}
