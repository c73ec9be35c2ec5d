import { readBackup, writeBackup } from './backup-file';
import type { Database } from './database';
import type { Lock } from './lock';
import { addPupilNames, readPupilNames } from './pupil-names';
import { fromRow, readGeneration, writeGeneration, type Row } from './rows';

export function createBackup(database: Database, lock: Lock, onChange: () => void) {
  return {
    /** Every saved item, and the list of names, without which a second tablet would send them. Settings stay here. */
    async write() {
      lock.requireOpen();
      const rows = await database.run((sql) =>
        sql.query<Row>(`SELECT * FROM generations WHERE status = 'saved' ORDER BY id`),
      );
      const names = await database.run(readPupilNames);
      return { count: rows.length, names: names.length, json: writeBackup({ items: rows.map(fromRow), names }) };
    },

    /** Merges in one transaction. Where an item is in both places, the one changed last is kept. */
    async restore(bytes: Uint8Array) {
      lock.requireOpen();
      const { items, names } = readBackup(bytes);
      const counts = { added: 0, updated: 0, kept: 0, names: 0 };
      await database.transaction(async (sql) => {
        counts.names = await addPupilNames(sql, names);
        for (const item of items) {
          const here = await readGeneration(sql, item.id);
          const outcome = !here ? 'added' : here.updatedAt < item.updatedAt ? 'updated' : 'kept';
          if (outcome !== 'kept') await writeGeneration(sql, item);
          counts[outcome] += 1;
        }
      });
      onChange();
      return counts;
    },
  };
}
