import type { Database } from './database';

/** Entry N takes the database from version N to N + 1. Once released, an entry never changes: add another. */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE generations (
    id TEXT PRIMARY KEY,
    toolId TEXT NOT NULL,
    mode TEXT NOT NULL CHECK (mode IN ('teacher', 'student')),
    status TEXT NOT NULL CHECK (status IN ('pending', 'done', 'failed', 'saved')),
    title TEXT NOT NULL CHECK (length(title) <= 80),
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    errorCode TEXT,
    lessonSource TEXT CHECK (lessonSource IN ('typed', 'file')),
    fileName TEXT,
    activity INTEGER,
    inputs TEXT NOT NULL,
    ticks TEXT NOT NULL DEFAULT '[]',
    outputMarkdown TEXT NOT NULL DEFAULT ''
  );
  CREATE INDEX generations_by_date ON generations (status, createdAt, id, mode, toolId, title);

  CREATE TABLE step_card_sets (
    generationId TEXT PRIMARY KEY REFERENCES generations ON DELETE CASCADE,
    childName TEXT,
    stepCount INTEGER NOT NULL,
    steps TEXT NOT NULL
  );

  CREATE TABLE search_texts (
    generationId TEXT PRIMARY KEY REFERENCES generations ON DELETE CASCADE,
    words TEXT NOT NULL
  );

  CREATE TABLE drafts (
    toolId TEXT PRIMARY KEY,
    form TEXT NOT NULL
  );

  CREATE TABLE recent_lessons (
    position INTEGER PRIMARY KEY,
    text TEXT NOT NULL,
    fileName TEXT,
    isPart INTEGER NOT NULL
  );

  CREATE TABLE class_names (
    position INTEGER PRIMARY KEY,
    name TEXT NOT NULL
  );

  CREATE TABLE settings (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    textSize TEXT NOT NULL DEFAULT 'standard',
    reduceMotion INTEGER NOT NULL DEFAULT 0,
    lastMode TEXT NOT NULL DEFAULT 'teacher',
    ageBand TEXT,
    serverUrl TEXT NOT NULL DEFAULT '',
    trustedAdult TEXT NOT NULL DEFAULT '',
    helpline TEXT NOT NULL DEFAULT '',
    personalDevice INTEGER NOT NULL DEFAULT 0,
    pinHash TEXT,
    wrongPins INTEGER NOT NULL DEFAULT 0,
    pinResetAt INTEGER
  );
  INSERT INTO settings (id) VALUES (1);
  `,
  `
  CREATE TABLE pupil_names (
    position INTEGER PRIMARY KEY,
    name TEXT NOT NULL UNIQUE
  );
  `,
];

export class NewerDatabaseError extends Error {
  constructor() {
    super('The saved items were written by a newer version of the app.');
  }
}

export async function migrate(database: Database, migrations = MIGRATIONS): Promise<void> {
  const [header] = await database.run((sql) => sql.query<{ user_version: number }>('PRAGMA user_version'));
  const version = header!.user_version;
  if (version > migrations.length) throw new NewerDatabaseError();
  if (version === migrations.length) return;
  // All in one transaction, so that after a failure the previous release can still open the file.
  await database.transaction(async (sql) => {
    for (const script of migrations.slice(version)) await sql.exec(script);
    await sql.exec(`PRAGMA user_version = ${migrations.length}`);
  });
}
