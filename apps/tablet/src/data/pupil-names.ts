// The teacher's list of pupils' names. The PIN hides it, but it guards a pupil's words as well as a teacher's.
import { guardNames, type NameGuard } from '@inclusive/core/safety/names';
import type { Database, Sql } from './database';
import type { Lock } from './lock';

const namesFrom = async (sql: Sql, statement: string) =>
  (await sql.query<{ name: string }>(statement)).map(({ name }) => name);

export const readPupilNames = (sql: Sql) => namesFrom(sql, 'SELECT name FROM pupil_names ORDER BY position');

/** Gives the number that were not there already. */
export async function addPupilNames(sql: Sql, names: readonly string[]): Promise<number> {
  const here = new Set(await readPupilNames(sql));
  const added = [...new Set(names)].filter((name) => !here.has(name));
  for (const name of added) await sql.query('INSERT INTO pupil_names (name) VALUES (?)', [name]);
  return added.length;
}

export function createPupilNames(database: Database, lock: Lock, onChange: () => void) {
  return {
    /** Empty while the PIN hides it. */
    get: () => database.run(async (sql) => (lock.allows('teacher') ? readPupilNames(sql) : [])),

    async set(names: readonly string[]): Promise<void> {
      lock.requireOpen();
      await database.transaction(async (sql) => {
        await sql.exec('DELETE FROM pupil_names');
        await addPupilNames(sql, names);
      });
      onChange();
    },

    /** Needs no PIN, since it shows no name that it is not given. It covers the names last printed for, too. */
    guard: (): Promise<NameGuard> =>
      database.run(async (sql) =>
        guardNames(await namesFrom(sql, 'SELECT name FROM pupil_names UNION SELECT name FROM class_names')),
      ),
  };
}
