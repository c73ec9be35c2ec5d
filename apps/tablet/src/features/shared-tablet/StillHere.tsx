import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { useStore } from '../../data/hooks';
import { IDLE_MS, IDLE_WARNING_MS } from '../../data/lock';
import { Dialog } from '../../ui/Dialog';
import { Side } from '../../ui/theme';

const CHECK_EVERY_MS = 5000;

/** A slow reader gets a quiet chance to keep their screen. Nothing counts down. */
export function StillHere() {
  const { idleFor, noteActivity } = useStore().lock;
  const isFocused = useIsFocused();
  const [asking, setAsking] = useState(false);
  useEffect(() => {
    if (!isFocused) return undefined;
    const timer = setInterval(() => idleFor() >= IDLE_MS - IDLE_WARNING_MS && setAsking(true), CHECK_EVERY_MS);
    return () => clearInterval(timer);
  }, [idleFor, isFocused]);

  if (!asking) return null;
  return (
    <Side side="student">
      <Dialog
        title="Are you still here?"
        message="If not, this screen will clear soon, to keep your words private."
        cancelLabel="I’m still here"
        onCancel={() => {
          noteActivity();
          setAsking(false);
        }}
      />
    </Side>
  );
}
