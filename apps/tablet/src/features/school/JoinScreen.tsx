import { FailureError } from '@inclusive/core/generation/failure';
import { JOIN_CODE } from '@inclusive/core/generation/join-link';
import { useQuery } from '@tanstack/react-query';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { useServer } from '../generation/useServer';
import { NOT_SAVED } from '../settings/words';
import { diagnosis } from './diagnosis';

/** Where the QR code leads. It takes only the code from the link, so no link can point the app at another server. */
export function JoinScreen() {
  const { '#': code = '' } = useLocalSearchParams<{ '#'?: string }>();
  const server = useServer();
  const { isSuccess, error, refetch } = useQuery({
    queryKey: ['join', code],
    async queryFn() {
      if (!JOIN_CODE.test(code)) throw new FailureError({ kind: 'not-joined' });
      await server.join(code);
      return true;
    },
    gcTime: 0,
  });
  if (isSuccess) return <Redirect href="/" />;
  return (
    <Screen title="Join your school" onBack={() => router.replace('/')}>
      {error ? (
        <Notice message={error instanceof FailureError ? diagnosis(error.failure) : NOT_SAVED}>
          <Button label="Try again" onPress={() => void refetch()} />
        </Notice>
      ) : (
        <Text>Joining…</Text>
      )}
    </Screen>
  );
}
