import { readBackup, writeBackup } from './backup-file';
import type { Database } from './database';
import type { Lock } from './lock';
import { fromRow, readGeneration, writeGeneration, type Row } from './rows';

export function createBackup(database: Database, lock: Lock, onChange: () => void) {
  return {
    /** Every saved item, the pupils' too. Settings, the PIN and the class list stay on the device. */
    async write() {
      lock.requireOpen();
      const rows = await database.run((sql) =>
        sql.query<Row>(`SELECT * FROM generations WHERE status = 'saved' ORDER BY id`),
      );
      return { count: rows.length, json: writeBackup(rows.map(fromRow)) };
    },

    /** Merges in one transaction. Where an item is in both places, the one changed last is kept. */
    async restore(bytes: Uint8Array) {
      lock.requireOpen();
      const items = readBackup(bytes);
      const counts = { added: 0, updated: 0, kept: 0 };
      await database.transaction(async (sql) => {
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
