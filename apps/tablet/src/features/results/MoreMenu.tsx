import { useMutation } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Quote from 'lucide-react-native/icons/quote';
import { useState } from 'react';
import { copyText } from '../../platform/clipboard';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { Notice } from '../../ui/Notice';

interface MoreMenuProps {
  text: () => string;
  /** Absent when the result has no source words to show. */
  sources?: { shown: boolean; toggle: () => void };
}

export function MoreMenu({ text, sources }: MoreMenuProps) {
  const [open, setOpen] = useState(false);
  const copy = useMutation({ mutationFn: copyText });
  function close() {
    setOpen(false);
    copy.reset();
  }
  return (
    <>
      <Button kind="quiet" label="More" icon={Ellipsis} onPress={() => setOpen(true)} />
      {open && (
        <Dialog title="More" cancelLabel="Close" onCancel={close}>
          <Button label="Copy as text" icon={Copy} onPress={() => copy.mutate(text())} />
          {copy.isSuccess && (
            <Notice kind="info" icon={Check} message="Copied. Paste it into a document or an email." />
          )}
          {copy.isError && <Notice message="The text could not be copied. Allow the clipboard, then try again." />}
          {sources && (
            <Button
              label={sources.shown ? 'Hide source words' : 'Show source words'}
              icon={Quote}
              onPress={() => {
                sources.toggle();
                close();
              }}
            />
          )}
        </Dialog>
      )}
    </>
  );
}
