import { withStepToggled } from '@inclusive/core/steps/checklist';
import { useMutation } from '@tanstack/react-query';
import type { Generation } from '../../data/generation';
import { useGeneration, useStore } from '../../data/hooks';

/** Read from the store, since the step-by-step screen changes them while this sheet stays open beneath it. */
export function useTicks(generation: Generation) {
  const { generations } = useStore();
  const { data, refetch } = useGeneration(generation.id);
  const keep = useMutation({
    mutationFn: (next: readonly string[]) => generations.setTicks(generation.id, next),
    onSuccess: () => refetch(),
  });
  const ticks = keep.isPending ? keep.variables : (data ?? generation).ticks;
  return { ticks, toggle: (id: string) => keep.mutate(withStepToggled(ticks, id)), failed: keep.isError };
}
