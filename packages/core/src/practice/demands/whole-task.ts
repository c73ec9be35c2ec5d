import type { Load } from './demand';

/** A demand that follows from a task's length, whatever its steps are about. */
export const MANY_STEPS: Load = {
  demand: 'working memory',
  udl: '6.3',
  hidden: 'There are {count} steps to keep in order, and finishing one does not prompt the next.',
  support: 'Put the {count} steps on a strip to tick, and point to it in place of repeating them.',
};

/** A small closing job, when it is the last step. */
export const AT_THE_END: Load & { cue: RegExp } = {
  cue: /^(?:return|hand (?:it |them )?in|put .*\b(?:back|away)|log (?:off|out)|sign out|drop it|post|hang)\b|\b(?:key|books?|sheets?) (?:back|in \w+)$/i,
  demand: 'working memory',
  udl: '6.3',
  hidden: 'This comes when the task already feels finished and attention has moved to what is next.',
  support: 'Keep a minute for it, and put a picture reminder where pupils will be when the step before it ends.',
};

/** An emergency has only its first and last demands, since the usual offers of a pause or a smaller step would be unsafe. */
export const AT_AN_ALARM: readonly { cue: RegExp; first: Load; last: Load }[] = [
  {
    cue: /^(?!(?:write|make|design|draw|create)\b).*\b(?:fire (?:drill|alarm|practice|bell)|evacuation (?:drill|practice|procedure|route)|(?:emergency|fire|school|building) evacuation|evacuat\w+ the (?:building|school|room)|when the alarm|^evacuat(?:ion$|e|ing))/i,
    first: {
      demand: 'managing emotion',
      udl: '7.4',
      hidden: 'The alarm is sudden and painfully loud, and everything has to stop with no warning.',
      support:
        'Walk the route on a quiet day, and name an adult who goes straight to the pupil and leaves with them at once. Keep ear defenders to hand, so that nobody stops to fetch them.',
    },
    last: {
      demand: 'holding back a response',
      udl: '9.2',
      hidden: 'The wait outside is crowded, with no sign of how long it will last.',
      support:
        'Keep the named adult beside the pupil at the end of the line, with something to hold and a card that shows what happens next.',
    },
  },
  {
    cue: /^(?!(?:write|make|design|draw|create)\b).*\b(?:lock ?down|earthquake|tornado|shelter[- ]in[- ]place|intruder) (?:drill|practice)/i,
    first: {
      demand: 'managing emotion',
      udl: '7.4',
      hidden: 'The signal is sudden, everything has to stop, and it may not be clear whether the danger is real.',
      support:
        'Rehearse on a quiet day with pictures, and name a nearby adult who helps the pupil to take cover at once, as the school’s plan says.',
    },
    last: {
      demand: 'holding back a response',
      udl: '9.2',
      hidden: 'Pupils have to stay in one cramped place, with no sign of how long it will last.',
      support:
        'Keep a bag in the safe place with ear defenders, something silent to hold and a card that shows what happens next.',
    },
  },
];
