export type StorageObstacle = 'other-tab' | 'insecure-address';

/** Resolves when the database may be opened. Until then, `onObstacle` says what is in the way. */
export async function claimStorage(_onObstacle: (obstacle: StorageObstacle) => void): Promise<void> {}

/** Tries a failed start again. */
export function restart(tryAgain: () => void): void {
  tryAgain();
}
