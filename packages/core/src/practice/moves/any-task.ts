import { ALONE, SAFETY_DRILL } from './grounds';
import { anxiety, attention, communication, executive, literacy, sensory, social, type Kind } from './kind';

/** For something that pupils surely do, of no kind that the library knows. */
export const ANY_TASK: Kind = {
  id: 'any-task',
  notIn: SAFETY_DRILL,
  size: 0,
  moves: [
    executive(
      1,
      'Walk through the start of this with the class, and show what it looks like when it is done. Then go straight to anyone who has not begun, as starting is often the hardest part.',
    ),
    communication(
      1,
      'Give this instruction in one literal sentence while you show it, then wait ten seconds. Let pupils check by showing you their first step, so that they need not find words to ask.',
    ),
    anxiety(
      1,
      'Let pupils see someone else have a go at this first, and say that their own first try does not count. Fear of getting it wrong then need not stop them.',
    ),
    social(
      1,
      'Name one classmate that each pupil can turn to during this, and give the words “Can you show me?” Getting help then does not depend on confidence or friendships.',
      { done: ALONE },
    ),
    attention(
      1,
      'Say how long this part will take, and give a minute’s notice before it ends. Let pupils shift or stand as they do it, since moving helps many to stay with a task.',
    ),
    literacy(
      1,
      'Say this instruction aloud, and put a quick sketch beside any written version of it. Pupils can then start without having to decode it first.',
    ),
    sensory(
      1,
      'Keep a place for doing this at the quieter edge of the space, with ear defenders to hand. The noise and movement of a whole class at work wear some pupils down.',
    ),
  ],
};
