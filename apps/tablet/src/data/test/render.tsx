import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { render } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { StoreContext } from '../hooks';
import type { Store } from '../store';

export function renderWithStore(children: ReactNode, store: Store): void {
  // With no collection timer, nothing outlives the test.
  const forever = { gcTime: Infinity };
  const client = new QueryClient({ defaultOptions: { queries: forever, mutations: forever } });
  render(
    <StoreContext value={store}>
      <QueryClientProvider client={client}>{children}</QueryClientProvider>
    </StoreContext>,
  );
}
