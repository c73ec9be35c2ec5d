import type { Load } from './demand';

/** Demands that follow from a task's shape, whatever its steps are about. */
export const FROM_THE_SHAPE = {
  manySteps: {
    demand: 'working memory',
    udl: '6.3',
    hidden: 'There are {count} steps to keep in order, and finishing one does not prompt the next.',
    support:
      'Put the {count} steps on a strip to tick, from “{first}” to “{last}”, and point to it in place of repeating them.',
  },
  changeOfJob: {
    demand: 'switching',
    udl: '6.2',
    hidden:
      'Pupils have to stop one kind of job and start another, from “{first}” to “{last}”, with nothing to mark the change.',
    support: 'Show both on a Now and Next card, and say what finished looks like for “{first}”.',
  },
} satisfies Record<string, Load>;
