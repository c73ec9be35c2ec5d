import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { createReporter } from '../src/reporter';

export function scratchFolder(): string {
  const folder = mkdtempSync(join(tmpdir(), 'inclusive-test-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

export async function loopbackServer(listener: RequestListener) {
  const server = createServer(listener).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const close = () => void server.close().closeAllConnections();
  onTestFinished(close);
  const { port } = server.address() as AddressInfo;
  return { url: `http://127.0.0.1:${port}`, port, close };
}

export function recordingReporter() {
  let text = '';
  return { ...createReporter({ write: (more) => (text += more) }), text: () => text };
}

export const post = (url: string, body: unknown, headers = {}, signal?: AbortSignal) =>
  fetch(url, {
    method: 'POST',
    headers: { 'X-Install-Id': crypto.randomUUID(), ...headers },
    body: typeof body === 'string' || body instanceof Uint8Array ? body : JSON.stringify(body),
    signal,
  });

export const STREAM = { Accept: 'application/x-ndjson' };

export const linesOf = async (response: Response) =>
  (await response.text())
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
