import type * as Native from './storage-access';

const LOCK = 'inclusive-classroom-database';
const forever = () => new Promise<never>(() => {});

// Only one tab can hold the database's files. The next waits its turn, and opens by itself when the first closes.
export const claimStorage: typeof Native.claimStorage = (onObstacle) =>
  new Promise((resolve, reject) => {
    if (!window.isSecureContext) return onObstacle('insecure-address');
    // Otherwise the browser may clear the saved items when it is short of space. The app works whatever it answers.
    navigator.storage.persist().catch(() => undefined);
    const hold = () => (resolve(), forever());
    navigator.locks
      .request(LOCK, { ifAvailable: true }, (granted) => {
        if (granted) return hold();
        onObstacle('other-tab');
        return navigator.locks.request(LOCK, hold);
      })
      .catch(reject);
  });

// SQLite's worker cannot recover from a failed start.
export const restart: typeof Native.restart = () => window.location.reload();
