import { useMutation } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';
import { useOnline } from '../../data/hooks';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { space } from '../../ui/tokens';
import { useServer } from '../generation/useServer';
import { NOT_SAVED } from '../settings/words';
import { testConnection } from './diagnosis';
import { passedOn } from './ElsewherePrompt';
import { JoinLink } from './JoinLink';
import { useModelHost } from './useModelHost';

function Agreement() {
  const server = useServer();
  const { known, refetch } = useModelHost();
  const { mutate, isError } = useMutation({ mutationFn: server.agreeTo, onSuccess: () => refetch() });
  if (!known?.host) return null;
  const { host, agreed } = known;
  const state = agreed ? 'This device allows that.' : 'This device makes no results until you allow that.';
  return (
    <Notice kind="caution" message={isError ? NOT_SAVED : `${passedOn(host)} ${state}`}>
      <Button label={agreed ? 'Stop allowing' : 'Allow'} onPress={() => mutate(agreed ? undefined : host)} />
    </Notice>
  );
}

export function Connection() {
  const server = useServer();
  const online = useOnline();
  const { mutate, data, isPending } = useMutation({ mutationFn: () => testConnection(server, online) });
  return (
    <>
      <View>
        <Text strong>Server address</Text>
        <Text>{server.address ?? 'Not set yet'}</Text>
        <Text variant="hint">The school computer that makes the results.</Text>
      </View>
      <View style={styles.buttons}>
        <JoinLink />
        <Button label={isPending ? 'Testing…' : 'Test connection'} disabled={isPending} onPress={() => mutate()} />
      </View>
      {data && <Notice kind={data.works ? 'info' : 'problem'} message={data.message} />}
      <Agreement />
    </>
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md } });
