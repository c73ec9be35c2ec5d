// Real programs that some tests run beside the server. Each is taken from its setting, or from the PATH.
import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { expect, onTestFinished, vi, type TestContext } from 'vitest';
import { loopbackServer } from './helpers';
import { smallModelPath } from './real-models';

const SETTINGS = { 'llama-server': 'LLAMA_SERVER', 'valkey-server': 'VALKEY_SERVER', nginx: 'NGINX' };
type Program = keyof typeof SETTINGS;

export const ENGINE_KEY = 'secret';

export const eventually = <T>(check: () => Promise<T>) => vi.waitFor(check, { timeout: 120_000, interval: 250 });

/** A program named by its setting is never skipped, so a wrong path fails. */
export function skipWithout(skip: TestContext['skip'], ...programs: Program[]): void {
  const absent = programs.filter((name) => !process.env[SETTINGS[name]] && spawnSync(name, ['--version']).error);
  if (absent.length === 0) return;
  const reason = absent.map((name) => `install ${name}, or set ${SETTINGS[name]} to it`).join('; ');
  console.warn(`Skipping a test: ${reason}.`);
  skip(reason);
}

export async function freePort(): Promise<number> {
  const { port, close } = await loopbackServer(() => undefined);
  close();
  return port;
}

export function runProgram(name: Program, args: string[]) {
  const child = spawn(process.env[SETTINGS[name]] || name, args, { stdio: 'ignore' });
  const exited = once(child, 'exit');
  const kill = async () => void (child.kill('SIGKILL'), await exited);
  onTestFinished(kill);
  return { child, kill };
}

export async function startLlamaServer(port: number) {
  const options = `--host 127.0.0.1 --port ${port} -c 2048 -np 1 -t 1 --api-key ${ENGINE_KEY} --no-webui`.split(' ');
  const llama = runProgram('llama-server', ['-m', await smallModelPath(), ...options]);
  await eventually(async () => expect((await fetch(`http://127.0.0.1:${port}/health`)).status).toBe(200));
  return { ...llama, url: `http://127.0.0.1:${port}/v1` };
}
