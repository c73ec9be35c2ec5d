import { restoreName } from '@inclusive/core/safety/names';
import { readDoc } from '@inclusive/core/shapes/read';
import type { ToolDef } from '@inclusive/core/tools/tool';
import type { Database, Sql } from './database';
import type { Device } from './device';
import { searchTextOf, stepCardSetOf, tidyTitle, type Generation, type StepCardSet } from './generation';
import type { Lock } from './lock';

export type NewGeneration = { tool: ToolDef } & Pick<Generation, 'inputs' | 'activity' | 'fileName'> &
  Partial<Pick<Generation, 'lessonSource'>>;

type Row = Omit<Generation, 'inputs'> & { inputs: string };

async function read(sql: Sql, id: string): Promise<Generation | undefined> {
  const [row] = await sql.query<Row>('SELECT * FROM generations WHERE id = ?', [id]);
  if (!row) return undefined;
  const { inputs, activity, fileName, errorCode } = row;
  return {
    ...row,
    inputs: JSON.parse(inputs),
    activity: activity ?? undefined,
    fileName: fileName ?? undefined,
    errorCode: errorCode ?? undefined,
  };
}

export function createGenerations(database: Database, lock: Lock, device: Device, onChange: () => void) {
  const timestamp = () => new Date(device.now()).toISOString();
  const visible = (generation?: Generation) => (generation && lock.allows(generation.mode) ? generation : undefined);

  async function change<T>(work: (sql: Sql) => Promise<T>): Promise<T> {
    const result = await database.transaction(work);
    onChange();
    return result;
  }

  async function write(sql: Sql, changed: Generation): Promise<Generation> {
    const next = { ...changed, updatedAt: timestamp() };
    await sql.query(
      'UPDATE generations SET status = ?, title = ?, outputMarkdown = ?, errorCode = ?, updatedAt = ? WHERE id = ?',
      [next.status, next.title, next.outputMarkdown, next.errorCode ?? null, next.updatedAt, next.id],
    );
    if (next.status === 'saved') {
      await sql.query('INSERT OR REPLACE INTO search_texts VALUES (?, ?)', [next.id, searchTextOf(next)]);
    }
    return next;
  }

  /** A hidden item and a missing one get the same answer. */
  async function readResult(sql: Sql, id: string): Promise<Generation> {
    const generation = visible(await read(sql, id));
    if (generation?.status === 'done' || generation?.status === 'saved') return generation;
    throw new Error('This result is no longer here.');
  }

  return {
    /** Undefined when there is no such item, or the PIN hides it. */
    get: async (id: string) => visible(await database.run((sql) => read(sql, id))),

    getStepCardSet: (id: string) =>
      database.run(async (sql): Promise<StepCardSet | undefined> => {
        if (!visible(await read(sql, id))) return undefined;
        const [row] = await sql.query<Omit<StepCardSet, 'steps'> & { steps: string }>(
          'SELECT * FROM step_card_sets WHERE generationId = ?',
          [id],
        );
        return row && { ...row, childName: row.childName ?? undefined, steps: JSON.parse(row.steps) };
      }),

    create: ({ tool, inputs, activity, lessonSource = null, fileName }: NewGeneration) =>
      change(async (sql) => {
        if (tool.mode === 'teacher') lock.requireOpen();
        const [id, now] = [device.randomId(), timestamp()];
        await sql.query(
          `INSERT INTO generations (id, toolId, mode, status, title, createdAt, updatedAt, lessonSource, fileName, activity, inputs)
           VALUES (?, ?, ?, 'pending', ?, ?, ?, ?, ?, ?, ?)`,
          [
            id,
            tool.id,
            tool.mode,
            tool.name,
            now,
            now,
            lessonSource,
            fileName ?? null,
            activity ?? null,
            JSON.stringify(inputs),
          ],
        );
        return (await read(sql, id))!;
      }),

    /** Only a pending item takes an answer, so a late one overwrites nothing and gives undefined. */
    finish: (id: string, outputMarkdown: string) =>
      change(async (sql) => {
        const pending = await read(sql, id);
        if (pending?.status !== 'pending') return undefined;
        const doc = readDoc(outputMarkdown);
        const title = tidyTitle(restoreName(doc).title) || pending.title;
        const done = await write(sql, { ...pending, status: 'done', title, outputMarkdown });
        const cards = stepCardSetOf(done, doc);
        if (cards) {
          const values = [id, cards.childName ?? null, cards.stepCount, JSON.stringify(cards.steps)];
          await sql.query('INSERT INTO step_card_sets VALUES (?, ?, ?, ?)', values);
        }
        return visible(done);
      }),

    fail: (id: string, errorCode: string) =>
      change(async (sql) => {
        const pending = await read(sql, id);
        if (pending?.status === 'pending') await write(sql, { ...pending, status: 'failed', errorCode });
      }),

    save: (id: string) => change(async (sql) => write(sql, { ...(await readResult(sql, id)), status: 'saved' })),

    rename: (id: string, typed: string) =>
      change(async (sql) => {
        const title = tidyTitle(typed);
        if (!title) throw new Error('Type a title.');
        return write(sql, { ...(await readResult(sql, id)), title });
      }),

    /** Drops an item unless it has been saved, so it is safe to call whenever a screen closes. */
    discard: (id: string) =>
      change(async (sql) => void (await sql.query(`DELETE FROM generations WHERE id = ? AND status != 'saved'`, [id]))),

    /** Deletes a saved item. */
    remove: (id: string) =>
      change(async (sql) => {
        await readResult(sql, id);
        await sql.query('DELETE FROM generations WHERE id = ?', [id]);
      }),
  };
}
