import { FailureError, type Failure } from '@inclusive/core/generation/failure';
import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useMemo } from 'react';
import { useInstallId, useOnline, useSettings } from '../../data/hooks';
import { connectToServer, type Server } from '../../platform/server';

const HEALTH = 'health';
const CHECK_WHEN_READY_MS = 60_000;
const CHECK_WHEN_WAITING_MS = 5_000;

export function useServer(): Server {
  const { serverUrl } = useSettings();
  const installId = useInstallId();
  return useMemo(() => connectToServer(serverUrl, installId), [serverUrl, installId]);
}

export function useServerStatus(): { problem?: Failure; loading: boolean; demo: boolean } {
  const server = useServer();
  const { serverUrl } = useSettings();
  const online = useOnline();
  const { data } = useQuery({
    queryKey: [HEALTH, serverUrl],
    // Being out of reach is an answer too, so it stays on screen during the next check.
    queryFn: ({ signal }) =>
      server.health(signal).then(
        (health) => ({ health, problem: undefined }),
        (error) => {
          if (!(error instanceof FailureError)) throw error;
          const problem: Failure = error.failure.kind === 'timeout' ? { kind: 'unreachable' } : error.failure;
          return { health: null, problem };
        },
      ),
    enabled: useIsFocused() && online,
    refetchInterval: ({ state: { data } }) =>
      data?.problem || data?.health?.status === 'loading' ? CHECK_WHEN_WAITING_MS : CHECK_WHEN_READY_MS,
  });
  return {
    problem: online ? data?.problem : { kind: 'offline' },
    loading: online && data?.health?.status === 'loading',
    demo: data?.health?.demo === true,
  };
}
