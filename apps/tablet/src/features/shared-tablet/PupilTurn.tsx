import { router } from 'expo-router';
import { useEffect, useRef, type ReactNode } from 'react';
import { useLock, useSettings } from '../../data/hooks';
import { FinishSlot } from '../../ui/Screen';
import { FinishedButton } from './FinishedButton';
import { StillHere } from './StillHere';

/** Wraps a route that can hold a pupil's words. When their turn ends it forgets them and returns to the hub. */
export function PupilTurn({ active = true, children }: { active?: boolean; children: ReactNode }) {
  const { turn } = useLock();
  const isShared = !useSettings().personalDevice && active;
  const seen = useRef(turn);
  useEffect(() => {
    if (seen.current !== turn && isShared) router.dismissTo('/student');
    seen.current = turn;
  }, [turn, isShared]);

  return (
    <FinishSlot key={isShared ? turn : 'kept'} value={isShared && <FinishedButton />}>
      {children}
      {isShared && <StillHere />}
    </FinishSlot>
  );
}
