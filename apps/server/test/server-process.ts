import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { onTestFinished } from 'vitest';

const AS_BUILT = [process.execPath, fileURLToPath(new URL('../dist/main.js', import.meta.url))];

/** The real server in a process of its own, on a free port. */
export function spawnServer(
  env: Record<string, string> = {},
  args: string[] = [],
  cwd?: string,
  [program, ...own] = AS_BUILT,
) {
  const child = spawn(program!, [...own, ...args], {
    cwd,
    env: { ...process.env, PORT: '0', HOST: '', MODEL: '', MODEL_URL: '', THREADS: '1', REVISE: 'off', ...env },
  });
  onTestFinished(() => void child.kill('SIGKILL'));
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));
  const exited = once(child, 'close').then(([code]) => code);

  const printed = (pattern: RegExp) =>
    new Promise<RegExpExecArray>((resolve, reject) => {
      const look = () => pattern.test(output) && resolve(pattern.exec(output)!);
      look();
      child.stdout.on('data', look);
      void exited.then(() => reject(new Error(`The server ended:\n${output}`)));
    });

  return {
    child,
    exited,
    printed,
    output: () => output,
    ready: async () => (await printed(/ready at (\S+)\n/))[1],
    stop: (signal: NodeJS.Signals = 'SIGTERM') => (child.kill(signal), exited),
  };
}
