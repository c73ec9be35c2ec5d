import type { Lens } from '../tags';

export const STEP_LIMIT = 60;

/** For an instruction of no kind that the library knows. `{step}` is the instruction, as said to one pupil. */
export const ANY_STEP_MOVES: Record<Lens, string> = {
  sensory:
    'Before you say {step}, tell pupils what they will hear or feel as they do it. Keep the least crowded place free for anyone who needs it.',
  'executive function':
    'Give {step} as an instruction on its own, and show what it looks like when done. Hold back the next one until pupils have got there.',
  communication:
    'Show it as you say {step}, then wait ten seconds without adding words. Agree a hand sign for “Show me again.”',
  social:
    'When you say {step}, add whether pupils may watch and help each other. Name one person each can turn to with “Can you show me?”',
  'attention and movement':
    'Say {step} only when pupils can start at once, with no wait. Give them one thing to notice as they do it, and ask about it straight after.',
  literacy:
    'Put {step} on a large card with a sketch or photo of it, and read it aloud. Pupils can then check what to do from the picture.',
  anxiety:
    'Tell pupils a few minutes ahead that {step} is coming, and let them watch someone else first. Say that a first try is all you want.',
};
