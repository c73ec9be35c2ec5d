import type { Load } from './demand';

/** A demand that follows from a task's length, whatever its steps are about. */
export const MANY_STEPS: Load = {
  demand: 'working memory',
  udl: '6.3',
  hidden: 'There are {count} steps to keep in order, and finishing one does not prompt the next.',
  support:
    'Put the {count} steps on a strip to tick, from “{first}” to “{last}”, and point to it in place of repeating them.',
};
