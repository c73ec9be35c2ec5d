import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useLock, useStore } from '../../data/hooks';
import { Dialog } from '../../ui/Dialog';
import { Notice } from '../../ui/Notice';
import { TypedConfirmation } from './TypedConfirmation';

const TITLE = 'Forgotten the PIN?';
const COST =
  'Resetting the PIN deletes every saved teacher item and the list of pupils’ names, unseen. Pupils’ items stay.';

const timeOf = (moment: number) =>
  new Date(moment).toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' });

export function ForgottenPin({ onClose }: { onClose: () => void }) {
  const { lock } = useStore();
  const { resetAt } = useLock();
  const [openedAt] = useState(Date.now);
  const ask = useMutation({ mutationFn: lock.askForReset });

  if (resetAt === null) {
    const message = `${COST} There is a wait of one hour first, so that a pupil cannot do it during a lesson.`;
    return (
      <Dialog
        title={TITLE}
        message={message}
        onCancel={onClose}
        confirm={{ label: 'Start the wait', onPress: ask.mutate }}
      >
        {ask.isError && <Notice message="The wait could not be started. Check that this device has free space." />}
      </Dialog>
    );
  }
  if (openedAt < resetAt) {
    const message = `Come back here after ${timeOf(resetAt)} to reset it. Nothing has been deleted, and the right PIN cancels the reset.`;
    return <Dialog title={TITLE} message={message} onCancel={onClose} cancelLabel="Close" />;
  }
  return (
    <TypedConfirmation
      title={TITLE}
      message={COST}
      confirmLabel="Reset the PIN"
      action={lock.reset}
      onClose={onClose}
    />
  );
}
