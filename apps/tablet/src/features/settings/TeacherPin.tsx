import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLock, useStore } from '../../data/hooks';
import { IDLE_MS } from '../../data/lock';
import { isPin } from '../../data/pin-hash';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { space } from '../../ui/tokens';
import { PinField } from '../lock/PinField';
import { Group } from './Group';
import { NOT_SAVED } from './words';

const OFF = 'No PIN is set. A PIN keeps pupils out of the teacher’s tools, saved items and settings.';
const ON = `The PIN is on. It locks when Student is chosen, when the app restarts, and after ${IDLE_MS / 60_000} minutes without use.`;

function NewPinDialog({ title, onClose }: { title: string; onClose: () => void }) {
  const { lock } = useStore();
  const [pin, setPin] = useState('');
  const [again, setAgain] = useState('');
  const { mutate, isPending, isError } = useMutation({ mutationFn: () => lock.setPin(pin), onSuccess: onClose });
  const ready = isPin(pin) && pin === again && !isPending;
  return (
    <Dialog
      title={title}
      message="Choose 4 digits that you will remember. Resetting a forgotten PIN deletes the saved teacher items."
      onCancel={onClose}
      confirm={{ label: 'Save PIN', onPress: mutate, disabled: !ready }}
    >
      <PinField label="New PIN" autoFocus value={pin} onChange={setPin} />
      <PinField
        label="Type it again"
        value={again}
        onChange={setAgain}
        onSubmit={() => ready && mutate()}
        error={isPin(again) && pin !== again ? 'The two PINs are different.' : undefined}
      />
      {isError && <Notice message={NOT_SAVED} />}
    </Dialog>
  );
}

function ClearPinDialog({ onClose }: { onClose: () => void }) {
  const { mutate, isError } = useMutation({ mutationFn: useStore().lock.clearPin, onSuccess: onClose });
  return (
    <Dialog
      title="Clear the PIN?"
      message="Anyone using this device will be able to open the teacher’s tools and saved items."
      onCancel={onClose}
      confirm={{ label: 'Clear PIN', onPress: mutate }}
    >
      {isError && <Notice message={NOT_SAVED} />}
    </Dialog>
  );
}

export function TeacherPin() {
  const { hasPin, lock } = useLock();
  const [dialog, setDialog] = useState<'new' | 'clear'>();
  const close = () => setDialog(undefined);
  const action = hasPin ? 'Change PIN' : 'Set PIN';
  return (
    <Group title="Teacher PIN">
      <Text role="status">{hasPin ? ON : OFF}</Text>
      <View style={styles.buttons}>
        <Button label={action} onPress={() => setDialog('new')} />
        {hasPin && <Button label="Clear PIN" onPress={() => setDialog('clear')} />}
        {hasPin && <Button label="Lock now" onPress={lock} />}
      </View>
      {dialog === 'new' && <NewPinDialog title={action} onClose={close} />}
      {dialog === 'clear' && <ClearPinDialog onClose={close} />}
    </Group>
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm } });
