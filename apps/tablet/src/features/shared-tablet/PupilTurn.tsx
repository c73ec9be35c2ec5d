import { router, useIsFocused } from 'expo-router';
import { useEffect, useRef, type ReactNode } from 'react';
import { useLock, useSettings } from '../../data/hooks';
import { FinishSlot } from '../../ui/Screen';
import { FinishedButton } from './FinishedButton';
import { StillHere } from './StillHere';

/** Wraps a route that can hold a pupil's words. When their turn ends it forgets them and returns to the hub. */
export function PupilTurn({ active = true, children }: { active?: boolean; children: ReactNode }) {
  const { turn } = useLock();
  const isShared = !useSettings().personalDevice && active;
  // Help, or steps that a teacher handed over, may be open on top. They stay, and the words beneath still go.
  const isFocused = useIsFocused();
  const seen = useRef(turn);
  useEffect(() => {
    if (seen.current !== turn && isShared && isFocused) router.dismissTo('/student');
    seen.current = turn;
  }, [turn, isShared, isFocused]);

  return (
    <FinishSlot key={isShared ? turn : 'kept'} value={isShared && <FinishedButton />}>
      {children}
      {isShared && <StillHere />}
    </FinishSlot>
  );
}
