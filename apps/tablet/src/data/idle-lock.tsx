import { useEffect, type ReactNode } from 'react';
import { AppState, View } from 'react-native';
import { onKeyOrPointer } from '../platform/activity';
import { useStore } from './hooks';

const CHECK_EVERY_MS = 15_000;

/** Shuts the teacher's side when the device has been left alone, awake or asleep. */
export function IdleLock({ children }: { children: ReactNode }) {
  const { lockIfIdle, noteActivity } = useStore().lock;

  useEffect(() => {
    const timer = setInterval(lockIfIdle, CHECK_EVERY_MS);
    const waking = AppState.addEventListener('change', lockIfIdle);
    const stopListening = onKeyOrPointer(noteActivity);
    return () => {
      clearInterval(timer);
      waking?.remove();
      stopListening();
    };
  }, [lockIfIdle, noteActivity]);

  return (
    <View style={{ flex: 1 }} onTouchStart={noteActivity}>
      {children}
    </View>
  );
}
