import { createBackup } from './backup';
import { queued, type Sql } from './database';
import { CLEAR_DESK, createDesk } from './desk';
import type { Device } from './device';
import { createGenerations } from './generations';
import { createLibrary } from './library';
import { openLock } from './lock';
import { migrate } from './migrations';
import { observable } from './observable';
import { createPupilNames } from './pupil-names';
import { openSettings } from './settings';

const INSTALL_ID_KEY = 'install-id';

// secure_delete overwrites what is deleted, and no write-ahead log or temporary file keeps a copy.
// The larger cache holds the search text of several thousand items.
const CONNECTION = `
  PRAGMA foreign_keys = ON;
  PRAGMA secure_delete = ON;
  PRAGMA temp_store = MEMORY;
  PRAGMA cache_size = -32000;
`;

// What the app left unsaved when it was closed, except the latest result of each teacher tool.
const DROP_LEFTOVERS = `
  DELETE FROM generations WHERE status IN ('pending', 'done', 'failed') AND id NOT IN (
    SELECT id FROM (
      SELECT id, max(updatedAt) FROM generations WHERE status = 'done' AND mode = 'teacher' GROUP BY toolId
    )
  )
`;

export type Store = Awaited<ReturnType<typeof openStore>>;

/** Rejects, leaving the file as it was, if the database is damaged or from a newer release. */
export async function openStore(sql: Sql, device: Device) {
  const database = queued(sql);
  await sql.exec(CONNECTION);
  await migrate(database);
  await sql.exec(DROP_LEFTOVERS);

  async function newInstallId() {
    const id = device.randomId();
    await device.secrets.write(INSTALL_ID_KEY, id);
    return id;
  }

  const installId = observable((await device.secrets.read(INSTALL_ID_KEY)) ?? (await newInstallId()));
  /** Goes up after each committed change to the results. */
  const revision = observable(0);
  const changed = () => revision.set(revision.get() + 1);
  const lock = await openLock(database, device);
  const settings = await openSettings(database, lock);

  async function deleteAllData() {
    lock.requireOpen();
    await database.transaction(() =>
      sql.exec(`${CLEAR_DESK}; DELETE FROM generations; DELETE FROM settings; INSERT INTO settings (id) VALUES (1)`),
    );
    changed();
    await Promise.all([settings.reload(), lock.reload()]);
    await database.run(() => sql.exec('VACUUM'));
    await device.clearCaches();
    installId.set(await newInstallId());
  }

  return {
    generations: createGenerations(database, lock, device, changed),
    library: createLibrary(database, lock),
    ...createDesk(database, lock, changed),
    pupilNames: createPupilNames(database, lock, changed),
    backup: createBackup(database, lock, changed),
    settings,
    lock,
    installId,
    revision,
    deleteAllData,
  };
}
