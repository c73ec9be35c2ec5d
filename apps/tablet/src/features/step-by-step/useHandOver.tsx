import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useEffect, useState } from 'react';
import { useLock, useStore } from '../../data/hooks';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { useBackHandler } from '../../ui/leaving';
import { PinEntry } from '../lock/PinEntry';

/** Locks the teacher's side and holds the tablet on this screen, until the PIN is typed. */
export function useHandOver(id: string) {
  const { handOver, takeBack } = useStore().lock;
  const { hasPin, locked } = useLock();
  const [dialog, setDialog] = useState<'hand-over' | 'leave'>();
  const close = () => setDialog(undefined);
  const leave = () => setDialog('leave');
  useBackHandler(locked, leave);
  useEffect(() => takeBack, [takeBack]);

  function confirm() {
    close();
    handOver(id);
  }

  const controls = locked ? (
    dialog === 'leave' && (
      <Dialog title="For teachers" cancelLabel="Back to my steps" onCancel={close}>
        <PinEntry />
      </Dialog>
    )
  ) : (
    <>
      <Button kind="quiet" label="Hand to a pupil" icon={LockKeyhole} onPress={() => setDialog('hand-over')} />
      {dialog === 'hand-over' && (
        <Dialog
          title={hasPin ? 'Hand the tablet over?' : 'Set a PIN first'}
          message={
            hasPin
              ? 'The pupil sees only these steps and Help. To take it back, tap Back and type your PIN.'
              : 'With no PIN, a pupil can leave these steps and open the teacher’s side. Save this result, then set a PIN in Settings.'
          }
          cancelLabel={hasPin ? 'Cancel' : 'Close'}
          onCancel={close}
          confirm={hasPin ? { label: 'Lock and hand over', onPress: confirm } : undefined}
        />
      )}
    </>
  );
  return { controls, onBack: locked ? leave : undefined };
}
