import { NO_NAMES, type NameGuard } from '@inclusive/core/safety/names';
import { useQuery } from '@tanstack/react-query';
import { createContext, useContext, useSyncExternalStore } from 'react';
import type { Observable } from './observable';
import type { Store } from './store';

export { useOnline } from '../platform/network';

export const StoreContext = createContext<Store | undefined>(undefined);

/** Queries under this key are fetched again after each change, and emptied when the lock opens or shuts. */
export const STORED = 'stored';

export function useStore(): Store {
  const store = useContext(StoreContext);
  if (!store) throw new Error('useStore needs a DataProvider above it.');
  return store;
}

export const useObservable = <T>({ subscribe, get }: Observable<T>) => useSyncExternalStore(subscribe, get);

/** Setting `lastMode` to student also locks the teacher's side. */
export function useSettings() {
  const { state, update } = useStore().settings;
  return { ...useObservable(state), update };
}

export function useLock() {
  const { state, lock, unlock } = useStore().lock;
  return { ...useObservable(state), lock, unlock };
}

export const useInstallId = (): string => useObservable(useStore().installId);

/** `data` is null when there is no such item, or the PIN hides it. */
export function useGeneration(id: string) {
  const { generations } = useStore();
  return useQuery({ queryKey: [STORED, 'generation', id], queryFn: async () => (await generations.get(id)) ?? null });
}

/** For drawing only, since it knows no names until they have been read. What is sent awaits `pupilNames.guard`. */
export function useNameGuard(): NameGuard {
  const { pupilNames } = useStore();
  return useQuery({ queryKey: [STORED, 'name-guard'], queryFn: pupilNames.guard }).data ?? NO_NAMES;
}

/** Newest first, and empty while the PIN hides them. */
export function useRecentLessons() {
  const { lessons } = useStore();
  return useQuery({ queryKey: [STORED, 'lessons'], queryFn: lessons.recent }).data ?? [];
}
