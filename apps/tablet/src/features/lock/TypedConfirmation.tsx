import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { Dialog } from '../../ui/Dialog';
import { Notice } from '../../ui/Notice';
import { TextField } from '../../ui/TextField';

const WORD = 'DELETE';

interface TypedConfirmationProps {
  title: string;
  message: string;
  confirmLabel: string;
  action: () => Promise<void>;
  onClose: () => void;
}

/** For what cannot be undone: a stray tap is not enough. */
export function TypedConfirmation({ title, message, confirmLabel, action, onClose }: TypedConfirmationProps) {
  const [typed, setTyped] = useState('');
  const { mutate, isPending, isError } = useMutation({ mutationFn: action, onSuccess: onClose });
  const disabled = typed.trim().toUpperCase() !== WORD || isPending;
  return (
    <Dialog
      title={title}
      message={message}
      onCancel={onClose}
      confirm={{ label: confirmLabel, onPress: mutate, disabled }}
    >
      <TextField
        label={`Type ${WORD} to confirm`}
        autoFocus
        autoCapitalize="characters"
        autoCorrect={false}
        value={typed}
        onChangeText={setTyped}
      />
      {isError && <Notice message="That did not finish, so some data may still be here. Try again." />}
    </Dialog>
  );
}
