import { randomUUID } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';
import { clearCaches } from '../platform/caches';
import { secureStore } from '../platform/secure-store';
import { forgetMembership } from '../platform/server/membership';
import type { Sql } from './database';
import { openStore, type Store } from './store';

const FILE_NAME = 'inclusive-classroom.db';

export async function openOnDevice(): Promise<Store> {
  // Only the async API: on the web, the sync one cuts long results short.
  const connection = await openDatabaseAsync(FILE_NAME);
  const sql: Sql = {
    exec: (script) => connection.execAsync(script),
    query: (statement, values = []) => connection.getAllAsync(statement, values),
  };
  return openStore(sql, {
    now: () => Date.now(),
    randomId: randomUUID,
    secrets: secureStore,
    clearCaches: () => forgetMembership().then(clearCaches),
  });
}
