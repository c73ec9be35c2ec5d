import type { Mode } from '@inclusive/core/tools/tool';
import type { Database, Sql } from './database';
import { CLEAR_DESK } from './desk';
import type { Device } from './device';
import { observable } from './observable';
import { hashPin, isPin, matchesPin, PIN_LENGTH } from './pin-hash';

export const PIN_TRIES = 5;
export const LOCKOUT_MS = 60_000;
export const IDLE_MS = 10 * 60_000;
/** How long before idle clears a pupil's screen they are asked whether they are still there. */
export const IDLE_WARNING_MS = 60_000;
/** Longer than a lesson, so that "Forgotten the PIN" is not a pupil's way to erase the teacher's work. */
export const RESET_WAIT_MS = 60 * 60_000;

export class LockedError extends Error {
  constructor() {
    super('This needs the teacher PIN.');
  }
}

export interface LockState {
  hasPin: boolean;
  locked: boolean;
  /** 0 during a lockout. */
  triesLeft: number;
  /** When a forgotten PIN may be reset, if someone has asked. */
  resetAt: number | null;
  /** On a shared tablet that is locked, the only pupils' items in reach are those in `madeThisTurn`. */
  pupilItemsHidden: boolean;
  /** Goes up each time a pupil finishes, or leaves a shared tablet alone. */
  turn: number;
  /** The teacher's result whose steps a pupil may tick while the lock is shut. */
  handedOver?: string;
}

interface PinRow {
  pinHash: string | null;
  wrongPins: number;
  pinResetAt: number | null;
  personalDevice: number;
}

const NO_PIN = { pinHash: null, wrongPins: 0, pinResetAt: null };

async function readRow(sql: Sql): Promise<PinRow> {
  const [row] = await sql.query<PinRow>('SELECT pinHash, wrongPins, pinResetAt, personalDevice FROM settings');
  return row!;
}

function stateOf(
  { pinHash, wrongPins, pinResetAt, personalDevice }: PinRow,
  entered: boolean,
  turn: number,
): LockState {
  const locked = pinHash !== null && !entered;
  return {
    hasPin: pinHash !== null,
    locked,
    triesLeft: PIN_TRIES - wrongPins,
    resetAt: pinResetAt,
    pupilItemsHidden: locked && !personalDevice,
    turn,
  };
}

export type Lock = Awaited<ReturnType<typeof openLock>>;

export async function openLock(database: Database, device: Device) {
  let row = await database.run(readRow);
  // Held in memory only, so a restart locks.
  let entered = false;
  let lastActive = device.now();
  let turn = 0;
  let handedOver: string | undefined;
  // Ids, not a starting time, so that moving the clock uncovers nothing.
  const madeThisTurn = new Set<string>();
  const state = observable(stateOf(row, entered, turn));
  const publish = () => state.set({ ...stateOf(row, entered, turn), handedOver });

  /** Stores what `change` returns, and shows it only once it is committed. */
  async function update(change: (stored: PinRow, sql: Sql) => Promise<Partial<PinRow> & { entered?: boolean }>) {
    const next = await database.transaction(async (sql) => {
      const stored = await readRow(sql);
      const changed = { ...stored, ...(await change(stored, sql)) };
      const values = [changed.pinHash, changed.wrongPins, changed.pinResetAt];
      await sql.query('UPDATE settings SET pinHash = ?, wrongPins = ?, pinResetAt = ?', values);
      return changed;
    });
    row = next;
    entered = next.entered ?? entered;
    if (next.entered) lastActive = device.now();
    if (entered || row.pinHash === null) handedOver = undefined;
    publish();
  }

  // A timer, not a stored time, so moving the clock does nothing. A restart begins the wait again.
  let lockout: ReturnType<typeof setTimeout> | undefined;
  function waitOutLockout() {
    if (row.wrongPins < PIN_TRIES || lockout) return;
    lockout = setTimeout(async () => {
      await update(async () => ({ wrongPins: 0 })).catch(() => undefined);
      lockout = undefined;
      waitOutLockout();
    }, LOCKOUT_MS);
  }
  waitOutLockout();

  function lock() {
    if (!entered) return;
    entered = false;
    publish();
  }

  function endTurn() {
    madeThisTurn.clear();
    entered = false;
    turn += 1;
    publish();
  }

  const idleFor = () => Math.abs(device.now() - lastActive);

  function lockIfIdle() {
    if (idleFor() < IDLE_MS) return;
    lastActive = device.now();
    if (row.personalDevice) lock();
    else endTurn();
  }

  function requireOpen() {
    if (state.get().locked) throw new LockedError();
  }

  return {
    state,
    lock,
    lockIfIdle,
    idleFor,
    endTurn,
    requireOpen,
    /** Each new item's id goes in here, which keeps it in the pupil's reach until their turn ends. */
    madeThisTurn,
    allows: (mode: Mode) => mode === 'student' || !state.get().locked,
    /** As `allows`, and also keeps one pupil's items from the next. */
    allowsItem({ id, mode }: { id: string; mode: Mode }) {
      const { locked, pupilItemsHidden } = state.get();
      return mode === 'teacher' ? !locked : !pupilItemsHidden || madeThisTurn.has(id);
    },

    handOver(id: string) {
      requireOpen();
      handedOver = id;
      lock();
    },

    takeBack() {
      handedOver = undefined;
      publish();
    },

    noteActivity() {
      lockIfIdle();
      lastActive = device.now();
    },

    /** Whether the PIN opened the lock. During a lockout even the right one does not. */
    async unlock(pin: string): Promise<boolean> {
      await update(async ({ pinHash, wrongPins }) => {
        if (pinHash === null || wrongPins >= PIN_TRIES) return {};
        if (await matchesPin(pin, pinHash)) return { entered: true, wrongPins: 0, pinResetAt: null };
        return { wrongPins: wrongPins + 1 };
      });
      waitOutLockout();
      return !state.get().locked;
    },

    async setPin(pin: string) {
      requireOpen();
      if (!isPin(pin)) throw new Error(`A PIN is ${PIN_LENGTH} digits.`);
      await update(async () => ({ ...NO_PIN, pinHash: await hashPin(pin, device.randomId()), entered: true }));
    },

    async clearPin() {
      requireOpen();
      await update(async () => NO_PIN);
    },

    askForReset: () => update(async ({ pinResetAt }) => ({ pinResetAt: pinResetAt ?? device.now() + RESET_WAIT_MS })),

    /** The way out of a forgotten PIN. What the PIN hid goes with it, so nothing is revealed. */
    reset: () =>
      update(async ({ pinResetAt }, sql) => {
        if (pinResetAt === null || device.now() < pinResetAt) throw new LockedError();
        await sql.exec(`DELETE FROM generations WHERE mode = 'teacher'; UPDATE settings SET serverUrl = ''`);
        await sql.exec(CLEAR_DESK);
        await device.clearCaches();
        return NO_PIN;
      }),

    /** After the settings row has been replaced. */
    reload: () => update(async () => ({})),
  };
}
