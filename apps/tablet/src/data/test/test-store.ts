import { randomUUID } from 'node:crypto';
import { writeDoc } from '@inclusive/core/shapes/write';
import { tools } from '@inclusive/core/tools';
import type { Mode, ToolDef } from '@inclusive/core/tools/tool';
import initSqlJs from 'sql.js';
import type { Sql } from '../database';
import type { Device } from '../device';
import { openStore, type Store } from '../store';

const engine = initSqlJs();

/** Real SQLite, with its file in memory. */
export async function openFile(bytes?: Uint8Array) {
  const file = new (await engine).Database(bytes && Uint8Array.from(bytes));
  const sql: Sql = {
    exec: async (script) => void file.exec(script),
    async query<Row>(text: string, values = []) {
      const statement = file.prepare(text, values);
      const rows: Row[] = [];
      try {
        while (statement.step()) rows.push(statement.getAsObject() as Row);
      } finally {
        statement.free();
      }
      return rows;
    },
  };
  return { sql, bytes: () => Buffer.from(file.export()) };
}

/** Its clock moves on a millisecond each time it is read. */
export function testDevice() {
  const secrets = new Map<string, string>();
  const device = {
    time: Date.UTC(2027, 0, 11, 9),
    cached: [] as string[],
    now: () => device.time++,
    randomId: (): string => randomUUID(),
    secrets: {
      read: async (key: string) => secrets.get(key) ?? null,
      write: async (key: string, value: string) => void secrets.set(key, value),
    },
    clearCaches: async () => void (device.cached = []),
  };
  return device satisfies Device;
}

export async function openTestStore(bytes?: Uint8Array, device = testDevice()) {
  const file = await openFile(bytes);
  return { ...file, device, store: await openStore(file.sql, device) };
}

export const toolFor = (mode: Mode): ToolDef => tools.find((tool) => tool.mode === mode)!;

export const markdown = (title: string, text: string) =>
  writeDoc({ title, notes: [], sections: [{ heading: 'Ideas', shape: 'list', items: [{ id: 'first', text }] }] });

export async function saveResult(store: Store, title: string, { text = 'Some words', tool = toolFor('teacher') } = {}) {
  const { id } = await store.generations.create({ tool, inputs: tool.example });
  await store.generations.finish(id, markdown(title, text));
  return store.generations.save(id);
}

export const titles = async (...[store, filter]: [Store, Parameters<Store['library']['list']>[0]?]) =>
  (await store.library.list(filter)).map((row) => row.title);
