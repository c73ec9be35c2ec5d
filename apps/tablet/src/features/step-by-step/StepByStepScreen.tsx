import { stepsOf } from '@inclusive/core/steps/checklist';
import { findTool } from '@inclusive/core/tools';
import { useMutation } from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import type { Generation } from '../../data/generation';
import { useGeneration, useLock, useStore } from '../../data/hooks';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { PinScreen } from '../lock/TeacherGate';
import { printable } from '../results/printable';
import { PupilTurn } from '../shared-tablet/PupilTurn';
import { Steps } from './Steps';
import { useHandOver } from './useHandOver';

const NOT_KEPT = 'Your ticks were not saved. You can still carry on.';

function useSteps(generation: Generation) {
  const { generations } = useStore();
  const steps = useMemo(() => stepsOf(printable(generation).doc), [generation]);
  const [ticks, setTicks] = useState(generation.ticks);
  const keep = useMutation({ mutationFn: (next: readonly string[]) => generations.setTicks(generation.id, next) });
  function onTicks(next: readonly string[]) {
    setTicks(next);
    keep.mutate(next);
  }
  return { steps, ticks, onTicks, notice: keep.isError && <Notice message={NOT_KEPT} /> };
}

function TeacherSteps({ generation }: { generation: Generation }) {
  const { controls, onBack } = useHandOver(generation.id);
  return (
    <Steps {...useSteps(generation)} onBack={onBack}>
      {!findTool(generation.toolId)?.stepsAreForStaff && controls}
    </Steps>
  );
}

function PupilSteps({ generation }: { generation: Generation }) {
  return <Steps {...useSteps(generation)} onTimerRunning={useStore().lock.noteActivity} />;
}

export function StepByStepScreen({ id }: { id: string }) {
  const { data, isPending, isFetching } = useGeneration(id);
  const { handedOver, locked } = useLock();
  // Held here, because the lock hides a teacher's result from every query once it is handed over.
  const [held, setHeld] = useState<Generation>();
  if (!held && data && !isFetching) setHeld(data);

  const isInReach = handedOver === id || (!locked && data !== null);
  if (held?.mode === 'teacher' && isInReach) return <TeacherSteps generation={held} />;
  // A hidden item and a missing one both ask for the PIN.
  if (locked && data === null && held?.mode !== 'student') return <PinScreen />;
  return (
    <PupilTurn active={held?.mode === 'student'}>
      {held?.mode === 'student' && data ? (
        <PupilSteps generation={held} />
      ) : (
        <Screen side="student" title="Step by step">
          {!isPending && !data && (
            <Notice kind="info" message="These steps are not here now. Go back to choose again." />
          )}
        </Screen>
      )}
    </PupilTurn>
  );
}
