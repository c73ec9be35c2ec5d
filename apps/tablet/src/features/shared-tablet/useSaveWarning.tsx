import type { Mode } from '@inclusive/core/tools/tool';
import { useState } from 'react';
import { useLock, useSettings } from '../../data/hooks';
import { Dialog } from '../../ui/Dialog';

/**
 * Call `guard(save)` from the Save button, and render `dialog` on the same screen.
 * On a shared tablet with no PIN, a pupil is told first that others can read what they save.
 */
export function useSaveWarning(mode: Mode) {
  const { hasPin } = useLock();
  const { personalDevice } = useSettings();
  const [waiting, setWaiting] = useState<{ save: () => void }>();
  const close = () => setWaiting(undefined);
  const isExposed = mode === 'student' && !hasPin && !personalDevice;
  return {
    guard: (save: () => void) => (isExposed ? setWaiting({ save }) : save()),
    dialog: waiting && (
      <Dialog
        title="Other people can see this"
        message="If you save it, anyone who uses this tablet can read it."
        cancelLabel="Don’t save"
        onCancel={close}
        confirm={{
          label: 'Save it',
          onPress() {
            close();
            waiting.save();
          },
        }}
      />
    ),
  };
}
