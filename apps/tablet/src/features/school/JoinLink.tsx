import { FailureError } from '@inclusive/core/generation/failure';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import * as v from 'valibot';
import { useInstallId, useSettings } from '../../data/hooks';
import { connectToServer } from '../../platform/server';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { TextField } from '../../ui/TextField';
import { NOT_SAVED } from '../settings/words';
import { diagnosis } from './diagnosis';
import { typedLink } from './read-link';

function whyNot(error: Error): string {
  if (v.isValiError(error)) return error.message;
  return error instanceof FailureError ? diagnosis(error.failure) : NOT_SAVED;
}

function JoinDialog({ onClose }: { onClose: () => void }) {
  const { update } = useSettings();
  const installId = useInstallId();
  const queries = useQueryClient();
  const [typed, setTyped] = useState('');
  const { mutate, error, isPending } = useMutation({
    async mutationFn() {
      const { address, code } = v.parse(typedLink, typed);
      if (code) await connectToServer(address, installId).join(code);
      await update({ serverUrl: address });
      void queries.invalidateQueries();
    },
    onSuccess: onClose,
  });
  return (
    <Dialog
      title="Join your school’s server"
      message="Scan the server’s QR code with the camera, copy the link, and paste it here."
      onCancel={onClose}
      confirm={{ label: 'Join', onPress: mutate, disabled: isPending }}
    >
      <TextField
        label="Join link"
        placeholder="https://"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={() => mutate()}
        error={error ? whyNot(error) : undefined}
      />
    </Dialog>
  );
}

/** In a browser too, because an app added to an iPad's home screen does not share Safari's storage. */
export function JoinLink() {
  const [joining, setJoining] = useState(false);
  return (
    <>
      <Button label="Enter join link" onPress={() => setJoining(true)} />
      {joining && <JoinDialog onClose={() => setJoining(false)} />}
    </>
  );
}
