import LogOut from 'lucide-react-native/icons/log-out';
import { useState } from 'react';
import { useLock, useStore } from '../../data/hooks';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';

/** Routes give this to a pupil's `Screen` through `FinishSlot`, so no screen mounts it itself. */
export function FinishedButton() {
  const { endTurn } = useStore().lock;
  const { hasPin } = useLock();
  const [asking, setAsking] = useState(false);
  const saved = hasPin
    ? 'What you saved is locked away. Your teacher can open it for you.'
    : 'What you saved stays in the Library.';
  return (
    <>
      <Button label="I’m finished" icon={LogOut} onPress={() => setAsking(true)} />
      {asking && (
        <Dialog
          title="Clear the screen?"
          message={`Anything you did not save will go, so the next person cannot see it. ${saved}`}
          cancelLabel="Not yet"
          onCancel={() => setAsking(false)}
          confirm={{ label: 'Clear it', onPress: endTurn }}
        />
      )}
    </>
  );
}
