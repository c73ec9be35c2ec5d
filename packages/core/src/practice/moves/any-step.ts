import type { Lens } from '../tags';

export const STEP_LIMIT = 60;

/** For an instruction of no kind that the library knows. `{step}` is the instruction, as said to one pupil. */
export const ANY_STEP_MOVES: Partial<Record<Lens, string>> = {
  'executive function':
    'Give {step} as an instruction on its own, and show what it looks like when done. Hold back the next one until pupils have got there.',
  literacy:
    'Put {step} on a large card with a sketch or photo of it, and read it aloud. Pupils can then check what to do from the picture.',
};
