import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

/** Keeps the screen on where the device allows it. Returns its own undo. */
export function stayAwake(): () => void {
  const held = activateKeepAwakeAsync();
  held.catch(() => undefined);
  return () => void held.then(() => deactivateKeepAwake()).catch(() => undefined);
}
