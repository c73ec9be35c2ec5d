import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import type { StandInMode } from '@inclusive/core/generation/stand-in';

const ROOT = path.join(import.meta.dirname, '../..');
export const WEB_DIR = path.resolve(ROOT, process.env.WEB_DIR ?? 'apps/tablet/dist');

export type DemoServer = Awaited<ReturnType<typeof startServer>>;

/** The real server in demo mode, on a free port. */
export async function startServer(webDir = WEB_DIR, settings: Record<string, string> = {}) {
  const child = spawn(process.execPath, ['apps/server/dist/main.js', '--demo'], {
    cwd: ROOT,
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0', WEB_DIR: webDir, ...settings },
    stdio: ['pipe', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const lines = createInterface({ input: child.stdout })[Symbol.asyncIterator]();

  async function untilItSays(pattern: RegExp): Promise<string> {
    for (let line = await lines.next(); !line.done; line = await lines.next()) {
      const found = pattern.exec(line.value);
      if (found) return found[0];
    }
    throw new Error(`The server stopped before it said ${pattern}.`);
  }

  return {
    url: await untilItSays(/http:\/\/localhost:\d+/),
    async answerWith(mode: StandInMode) {
      child.stdin.write(`${mode}\n`);
      await untilItSays(new RegExp(`Demo mode: ${mode}`));
    },
    async stop() {
      child.kill('SIGKILL');
      await exited;
    },
  };
}
