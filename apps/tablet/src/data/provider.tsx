import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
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

/** Call once, as early as can be: the database then opens while the router loads. */
export function openData() {
  outcome.set(undefined);
  claimStorage(outcome.set)
    .then(openOnDevice)
    .then((store) => outcome.set(withQueries(store)))
    .catch((error) => outcome.set(error instanceof NewerDatabaseError ? 'newer' : 'unreadable'));
}

/** Draws its children once `openData` has opened the database. If it cannot, it says why and leaves the file alone. */
export function DataProvider({ children }: { children: ReactNode }) {
  const opened = useObservable(outcome);
  if (!opened) return null;
  if (typeof opened === 'string') return <StartProblem problem={opened} onRetry={() => restart(openData)} />;
  return (
    <StoreContext value={opened.store}>
      <QueryClientProvider client={opened.client}>
        <IdleLock>{children}</IdleLock>
      </QueryClientProvider>
    </StoreContext>
  );
}
