import { restoreName } from '@inclusive/core/safety/names';
import { TITLE_LIMIT } from '@inclusive/core/shapes/doc';
import { readDoc } from '@inclusive/core/shapes/read';
import { cut } from '@inclusive/core/text/words';
import type { ToolDef } from '@inclusive/core/tools/tool';
import type { Database, Sql } from './database';
import type { Device } from './device';
import { forgetLesson, rememberLesson } from './desk';
import { tidyTitle, type Generation, type StepCardSet } from './generation';
import type { Lock } from './lock';
import { fromRow, readGeneration as read, writeGeneration, type Row } from './rows';

export type NewGeneration = { tool: ToolDef } & Pick<Generation, 'inputs' | 'activity' | 'fileName'> &
  Partial<Pick<Generation, 'lessonSource'>>;

const COPY = ' (copy)';

export function createGenerations(database: Database, lock: Lock, device: Device, onChange: () => void) {
  const timestamp = () => new Date(device.now()).toISOString();
  const visible = (generation?: Generation) => (generation && lock.allowsItem(generation) ? generation : undefined);

  async function change<T>(work: (sql: Sql) => Promise<T>): Promise<T> {
    const result = await database.transaction(work);
    onChange();
    return result;
  }

  const write = (sql: Sql, changed: Generation) => writeGeneration(sql, { ...changed, updatedAt: timestamp() });

  function newId(): string {
    const id = device.randomId();
    lock.madeThisTurn.add(id);
    return id;
  }

  function blank({ tool, inputs, activity, lessonSource = null, fileName }: NewGeneration): Generation {
    if (tool.mode === 'teacher') lock.requireOpen();
    const now = timestamp();
    const form = { toolId: tool.id, mode: tool.mode, inputs, activity, lessonSource, fileName };
    const state = { status: 'pending', title: tool.name, outputMarkdown: '', ticks: [] } as const;
    return { id: newId(), ...form, ...state, createdAt: now, updatedAt: now };
  }

  function answered(pending: Generation, outputMarkdown: string): Generation {
    const title = tidyTitle(restoreName(readDoc(outputMarkdown)).title) || pending.title;
    return { ...pending, status: 'done', title, outputMarkdown };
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

    /** The teacher's latest result that is neither saved nor discarded, as one is after the app was killed. */
    latestUnsaved: (toolId: string) =>
      database.run(async (sql) => {
        const [row] = await sql.query<Row>(
          `SELECT * FROM generations WHERE status = 'done' AND mode = 'teacher' AND toolId = ? ORDER BY updatedAt DESC`,
          [toolId],
        );
        return visible(row && fromRow(row));
      }),

    create: (form: NewGeneration) => change((sql) => writeGeneration(sql, blank(form))),

    /** Saves a result that was made on the device, with no request. */
    add: (form: NewGeneration, outputMarkdown: string) =>
      change((sql) => write(sql, { ...answered(blank(form), outputMarkdown), status: 'saved' })),

    /** Only a pending item takes an answer, so a late one overwrites nothing and gives undefined. */
    finish: (id: string, outputMarkdown: string) =>
      change(async (sql) => {
        const pending = await read(sql, id);
        if (pending?.status !== 'pending') return undefined;
        const done = answered(pending, outputMarkdown);
        await rememberLesson(sql, done);
        return visible(await write(sql, done));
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

    /** After an edit, of a saved or an unsaved result. The title and the ticks stay. */
    replaceMarkdown: (id: string, outputMarkdown: string) =>
      change(async (sql) => write(sql, { ...(await readResult(sql, id)), outputMarkdown })),

    setTicks: (id: string, ticks: readonly string[]) =>
      change(async (sql) => {
        const handedOver = lock.state.get().handedOver === id ? await read(sql, id) : undefined;
        return write(sql, { ...(handedOver ?? (await readResult(sql, id))), ticks: [...new Set(ticks)] });
      }),

    /** A saved copy with no ticks, which is the newest item in the Library. */
    duplicate: (id: string) =>
      change(async (sql) => {
        const original = await readResult(sql, id);
        const title = `${cut(original.title, TITLE_LIMIT - COPY.length)}${COPY}`;
        const fresh = { id: newId(), title, ticks: [], createdAt: timestamp() };
        return write(sql, { ...original, ...fresh, status: 'saved' });
      }),

    /** Drops an item unless it has been saved, so it is safe to call whenever a screen closes. */
    discard: (id: string) =>
      change(async (sql) => void (await sql.query(`DELETE FROM generations WHERE id = ? AND status != 'saved'`, [id]))),

    /** Deletes a saved item, and its lesson from the recent ones. */
    remove: (id: string) =>
      change(async (sql) => {
        await forgetLesson(sql, await readResult(sql, id));
        await sql.query('DELETE FROM generations WHERE id = ?', [id]);
      }),
  };
}
