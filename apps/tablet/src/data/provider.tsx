import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { claimStorage, restart } from '../platform/storage-access';
import { STORED, StoreContext, useObservable } from './hooks';
import { IdleLock } from './idle-lock';
import { NewerDatabaseError } from './migrations';
import { observable } from './observable';
import { openOnDevice } from './open-on-device';
import { StartProblem, type Problem } from './start-problem';
import type { Store } from './store';

interface Opened {
  store: Store;
  client: QueryClient;
}

function withQueries(store: Store): Opened {
  // 'always', because react-query would otherwise pause even local reads when offline.
  const always = { networkMode: 'always', retry: false } as const;
  const client = new QueryClient({ defaultOptions: { queries: always, mutations: { ...always, gcTime: 0 } } });
  const stored = { queryKey: [STORED] };
  client.setQueryDefaults(stored.queryKey, { gcTime: 0 });
  store.revision.subscribe(() => client.invalidateQueries(stored));

  const reach = () => {
    const { locked, pupilItemsHidden, turn } = store.lock.state.get();
    return [locked, pupilItemsHidden, turn].join();
  };
  let lastReach = reach();
  store.lock.state.subscribe(() => {
    if (reach() !== lastReach) client.resetQueries(stored);
    lastReach = reach();
  });
  return { store, client };
}

// Outside React, because the router can mount its root again, and the database can be opened only once.
const outcome = observable<Opened | Problem | undefined>(undefined);
let hasStarted = false;

function start() {
  hasStarted = true;
  outcome.set(undefined);
  claimStorage(outcome.set)
    .then(openOnDevice)
    .then((store) => outcome.set(withQueries(store)))
    .catch((error) => outcome.set(error instanceof NewerDatabaseError ? 'newer' : 'unreadable'));
}

/** Opens the database, then draws its children. If it cannot, it says why and leaves the file alone. */
export function DataProvider({ children }: { children: ReactNode }) {
  const opened = useObservable(outcome);
  useEffect(() => {
    if (!hasStarted) start();
  }, []);

  if (!opened) return null;
  if (typeof opened === 'string') return <StartProblem problem={opened} onRetry={() => restart(start)} />;
  return (
    <StoreContext value={opened.store}>
      <QueryClientProvider client={opened.client}>
        <IdleLock>{children}</IdleLock>
      </QueryClientProvider>
    </StoreContext>
  );
}
