import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { claimStorage, restart } from '../platform/storage-access';
import { STORED, StoreContext } from './hooks';
import { IdleLock } from './idle-lock';
import { NewerDatabaseError } from './migrations';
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

  let wasLocked = store.lock.state.get().locked;
  store.lock.state.subscribe(() => {
    const { locked } = store.lock.state.get();
    if (locked !== wasLocked) client.resetQueries(stored);
    wasLocked = locked;
  });
  return { store, client };
}

/** Opens the database, then draws its children. If it cannot, it says why and leaves the file alone. */
export function DataProvider({ children, open = openOnDevice }: { children: ReactNode; open?: () => Promise<Store> }) {
  const [opened, setOpened] = useState<Opened>();
  const [problem, setProblem] = useState<Problem>();
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    claimStorage(setProblem)
      .then(open)
      .then((store) => setOpened(withQueries(store)))
      .catch((error) => setProblem(error instanceof NewerDatabaseError ? 'newer' : 'unreadable'));
  }, [open, attempt]);

  if (!opened) {
    return problem && <StartProblem problem={problem} onRetry={() => restart(() => setAttempt(attempt + 1))} />;
  }
  return (
    <StoreContext value={opened.store}>
      <QueryClientProvider client={opened.client}>
        <IdleLock>{children}</IdleLock>
      </QueryClientProvider>
    </StoreContext>
  );
}
