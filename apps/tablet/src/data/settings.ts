import type { AgeBand } from '@inclusive/core/generation/wire';
import type { Mode } from '@inclusive/core/tools/tool';
import type { Database, Sql } from './database';
import type { Lock } from './lock';
import { observable } from './observable';

/** The PIN's hash shares this row, but only the lock reads it. */
export interface Settings {
  textSize: 'standard' | 'large';
  reduceMotion: boolean;
  lastMode: Mode;
  ageBand: AgeBand | undefined;
  /** Empty until set. The browser always uses the server that it came from. */
  serverUrl: string;
  /** The school's named adult, shown to a pupil who needs help. Empty until set. */
  trustedAdult: string;
  /** The school's own helpline, shown in place of the region's. Empty until set. */
  helpline: string;
  /** One pupil's own tablet: nothing clears by itself, and their saved items stay in reach. */
  personalDevice: boolean;
}

const OPEN_TO_PUPILS: ReadonlySet<string> = new Set<keyof Settings>(['textSize', 'reduceMotion', 'lastMode']);

type Flag = 'reduceMotion' | 'personalDevice';
type SettingsRow = Omit<Settings, Flag | 'ageBand'> & Record<Flag, number> & { ageBand: AgeBand | null };

async function read(sql: Sql): Promise<Settings> {
  const [row] = await sql.query<SettingsRow>(
    'SELECT textSize, reduceMotion, lastMode, ageBand, serverUrl, trustedAdult, helpline, personalDevice FROM settings',
  );
  return {
    ...row!,
    reduceMotion: row!.reduceMotion === 1,
    personalDevice: row!.personalDevice === 1,
    ageBand: row!.ageBand ?? undefined,
  };
}

export async function openSettings(database: Database, lock: Lock) {
  const state = observable(await database.run(read));

  async function update(change: Partial<Settings>): Promise<void> {
    if (Object.keys(change).some((key) => !OPEN_TO_PUPILS.has(key))) lock.requireOpen();
    if (change.lastMode === 'student') lock.lock();
    const stored = await database.transaction(async (sql) => {
      const next = { ...(await read(sql)), ...change };
      await sql.query(
        `UPDATE settings SET textSize = ?, reduceMotion = ?, lastMode = ?, ageBand = ?, serverUrl = ?, trustedAdult = ?,
         helpline = ?, personalDevice = ?`,
        [
          next.textSize,
          Number(next.reduceMotion),
          next.lastMode,
          next.ageBand ?? null,
          next.serverUrl,
          next.trustedAdult,
          next.helpline,
          Number(next.personalDevice),
        ],
      );
      return next;
    });
    state.set(stored);
    if ('personalDevice' in change) await lock.reload();
  }

  return { state, update, reload: () => update({}) };
}
