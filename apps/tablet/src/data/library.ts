import type { Mode } from '@inclusive/core/tools/tool';
import type { Database, SqlValue } from './database';
import { searchable, type Generation } from './generation';
import type { Lock } from './lock';

export const SEARCH_LIMIT = 100;
export const PAGE_SIZE = 40;

export interface LibraryFilter {
  search?: string;
  mode?: Mode;
  toolId?: string;
}

export type LibraryRow = Pick<Generation, 'id' | 'toolId' | 'mode' | 'title' | 'createdAt'>;

export function createLibrary(database: Database, lock: Lock) {
  function where({ search = '', mode, toolId }: LibraryFilter): [string, SqlValue[]] {
    const conditions: [string, SqlValue][] = [['status = ?', 'saved']];
    if (!lock.allows('teacher')) conditions.push(['mode = ?', 'student']);
    if (lock.state.get().pupilItemsHidden) {
      conditions.push(['id IN (SELECT value FROM json_each(?))', JSON.stringify([...lock.madeThisTurn])]);
    }
    if (mode) conditions.push(['mode = ?', mode]);
    if (toolId) conditions.push(['toolId = ?', toolId]);
    // instr, because LIKE folds only ASCII and reads % and _ as wildcards.
    for (const word of searchable(search.slice(0, SEARCH_LIMIT)).match(/\S+/g) ?? []) {
      conditions.push(['instr((SELECT words FROM search_texts WHERE generationId = id), ?)', word]);
    }
    return [conditions.map(([clause]) => clause).join(' AND '), conditions.map(([, value]) => value)];
  }

  return {
    /** A page of saved items, newest first, that hold every word of the search. Nothing is read once `signal` aborts. */
    list: (filter: LibraryFilter = {}, offset = 0, signal?: AbortSignal) =>
      database.run(async (sql) => {
        if (signal?.aborted) return [];
        const [conditions, values] = where(filter);
        return sql.query<LibraryRow>(
          `SELECT id, toolId, mode, title, createdAt FROM generations WHERE ${conditions}
           ORDER BY createdAt DESC, id DESC LIMIT ? OFFSET ?`,
          [...values, PAGE_SIZE, offset],
        );
      }),

    /** The tools that have something saved, for the filter. */
    toolIds: () =>
      database.run(async (sql) => {
        const [conditions, values] = where({});
        const rows = await sql.query<LibraryRow>(`SELECT DISTINCT toolId FROM generations WHERE ${conditions}`, values);
        return rows.map((row) => row.toolId);
      }),
  };
}
