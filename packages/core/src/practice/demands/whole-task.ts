import type { Load } from './demand';

/** A demand that follows from a task's length, whatever its steps are about. */
export const MANY_STEPS: Load = {
  demand: 'working memory',
  udl: '6.3',
  hidden: 'There are {count} steps to keep in order, and finishing one does not prompt the next.',
  support: 'Put the {count} steps on a strip to tick, and point to it in place of repeating them.',
};

/** The one sticking point for an evacuation, where the usual offers of a pause or a smaller step would be unsafe. */
export const AT_THE_ALARM: Load = {
  demand: 'managing emotion',
  udl: '7.4',
  hidden: 'The alarm is sudden and painfully loud, and everything has to stop with no warning.',
  support:
    'Walk the route on a quiet day, and name an adult who goes straight to the pupil, with ear defenders, and leaves with them at once.',
};
