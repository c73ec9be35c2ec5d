import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useLock } from '../../data/hooks';
import { LOCKOUT_MS } from '../../data/lock';
import { isPin } from '../../data/pin-hash';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { ForgottenPin } from './ForgottenPin';
import { PinField } from './PinField';

/** Tries the PIN as soon as its last digit is typed. */
export function PinEntry() {
  const { unlock, triesLeft, resetAt } = useLock();
  const [digits, setDigits] = useState('');
  const [forgotten, setForgotten] = useState(false);
  const attempt = useMutation({ mutationFn: unlock });

  function type(next: string) {
    setDigits(isPin(next) ? '' : next);
    if (isPin(next)) attempt.mutate(next, { onSuccess: () => triesLeft === 1 && attempt.reset() });
  }

  const wrong = `That is not the PIN. ${triesLeft} ${triesLeft === 1 ? 'try' : 'tries'} left.`;
  return (
    <>
      {triesLeft === 0 ? (
        <Notice message={`Too many wrong tries. Wait ${LOCKOUT_MS / 1000} seconds, then try again.`} />
      ) : (
        <PinField
          label="Teacher PIN"
          autoFocus
          value={digits}
          onChange={type}
          error={attempt.data === false ? wrong : undefined}
        />
      )}
      {attempt.isError && <Notice message="The PIN could not be checked. Check that this device has free space." />}
      {resetAt !== null && <Text variant="hint">Someone has asked to reset the PIN. The right PIN cancels that.</Text>}
      <Button kind="quiet" label="Forgotten the PIN?" onPress={() => setForgotten(true)} />
      {forgotten && <ForgottenPin onClose={() => setForgotten(false)} />}
    </>
  );
}
