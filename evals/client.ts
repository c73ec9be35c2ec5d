// Calls a running server the way the app does.
import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import * as v from 'valibot';
import {
  extractReplySchema,
  generateReplySchema,
  healthSchema,
  INSTALL_ID_HEADER,
  type ExtractReply,
  type GenerationService,
} from '@inclusive/core/generation/wire';
import { decodeTextFile } from '@inclusive/core/lesson/text-file';

const SERVER = process.env.SERVER_URL ?? 'http://127.0.0.1:8080';

async function post(route: string, type: string, body: string | Uint8Array<ArrayBuffer>): Promise<unknown> {
  // A new install id each time, since a run makes more requests than one install may.
  const headers = { 'Content-Type': type, [INSTALL_ID_HEADER]: randomUUID() };
  return (await fetch(`${SERVER}/api/${route}`, { method: 'POST', headers, body })).json();
}

export const server: GenerationService = {
  generate: async (request) =>
    v.parse(generateReplySchema, await post('generate', 'application/json', JSON.stringify(request))),
};

export async function importLesson(path: string): Promise<ExtractReply> {
  const bytes = new Uint8Array(await readFile(path));
  if (/\.(?:txt|md)$/i.test(path)) return decodeTextFile(bytes);
  return v.parse(extractReplySchema, await post('extract', 'application/octet-stream', bytes));
}

/** The name of the model being measured. Refuses the stand-in. */
export async function realModel(): Promise<string> {
  const health = v.parse(healthSchema, await (await fetch(`${SERVER}/api/health`)).json());
  if (health.demo || health.status !== 'ready') throw new Error(`${SERVER} must be ready and running real models.`);
  return health.model;
}
