import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useState } from 'react';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { PinEntry } from './PinEntry';

/** For a screen that pupils share. Render it only while locked, and its dialog closes with the right PIN. */
export function UnlockButton({ label, kind }: { label: string; kind?: 'quiet' }) {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        label={label}
        kind={kind}
        icon={LockKeyhole}
        onPress={() => setAsking(true)}
        style={{ alignSelf: 'flex-start' }}
      />
      {asking && (
        <Dialog title="For teachers" onCancel={() => setAsking(false)}>
          <PinEntry />
        </Dialog>
      )}
    </>
  );
}
