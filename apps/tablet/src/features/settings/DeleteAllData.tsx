import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useStore } from '../../data/hooks';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { TypedConfirmation } from '../lock/TypedConfirmation';
import { Group } from './Group';

export function DeleteAllData() {
  const store = useStore();
  const [stage, setStage] = useState<'asking' | 'deleted'>();
  return (
    <Group title="Data on this device">
      <Text>
        Delete every saved item, the list of names, the PIN and these settings. PDFs that you have shared or downloaded
        stay where they are.
      </Text>
      <Button
        label="Delete all data"
        icon={Trash}
        onPress={() => setStage('asking')}
        style={{ alignSelf: 'flex-start' }}
      />
      {stage === 'deleted' && <Notice kind="info" message="All data has been deleted." />}
      {stage === 'asking' && (
        <TypedConfirmation
          title="Delete all data?"
          message="This deletes every teacher’s and pupil’s saved item, the list of names, the PIN and the settings. It cannot be undone."
          confirmLabel="Delete everything"
          action={() => store.deleteAllData().then(() => setStage('deleted'))}
          onClose={() => setStage((now) => (now === 'asking' ? undefined : now))}
        />
      )}
    </Group>
  );
}
