// Calls a running server the way the app does.
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { createInterface } from 'node:readline';
import { Readable } from 'node:stream';
import type { ReadableStream } from 'node:stream/web';
import * as v from 'valibot';
import {
  extractReplySchema,
  generateEventSchema,
  generateReplySchema,
  healthSchema,
  INSTALL_ID_HEADER,
  NDJSON,
  type ExtractReply,
  type GenerationService,
  type Health,
} from '@inclusive/core/generation/wire';
import { decodeTextFile } from '@inclusive/core/lesson/text-file';

const SERVER = process.env.SERVER_URL ?? 'http://127.0.0.1:8080';

// A new install id each time, since a run makes more requests than one install may.
const headersFor = (type: string) => ({ 'Content-Type': type, [INSTALL_ID_HEADER]: randomUUID() });

export const serviceAt = (url: string): GenerationService => ({
  async generate(request, { signal, onEvent } = {}) {
    const headers = { ...headersFor('application/json'), Accept: NDJSON };
    const { body } = await fetch(`${url}/api/generate`, {
      method: 'POST',
      headers,
      body: JSON.stringify(request),
      signal,
    });
    let last: unknown;
    for await (const line of createInterface(Readable.fromWeb(body as ReadableStream))) {
      last = JSON.parse(line);
      if (v.is(generateEventSchema, last)) onEvent?.(last);
    }
    return v.parse(generateReplySchema, last);
  },
});

export const server = serviceAt(SERVER);

export const healthAt = async (url: string): Promise<Health> =>
  v.parse(healthSchema, await (await fetch(`${url}/api/health`)).json());

export async function extractAt(url: string, file: Uint8Array): Promise<ExtractReply> {
  const headers = headersFor('application/octet-stream');
  const reply = await fetch(`${url}/api/extract`, { method: 'POST', headers, body: new Uint8Array(file) });
  return v.parse(extractReplySchema, await reply.json());
}

export async function importLesson(path: string): Promise<ExtractReply> {
  const file = await readFile(path);
  return /\.(?:txt|md)$/i.test(path) ? decodeTextFile(file) : extractAt(SERVER, file);
}

/** The name of the model being measured. Refuses the stand-in. */
export async function realModel(): Promise<string> {
  const health = await healthAt(SERVER).catch(() => undefined);
  if (health?.status === 'ready' && !health.demo) return health.model;
  throw new Error(`No server with real models is ready at ${SERVER}. Run "npm start", or set SERVER_URL.`);
}
