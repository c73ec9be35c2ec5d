import type { Load } from './demand';

/** A demand that follows from a task's length, whatever its steps are about. */
export const MANY_STEPS: Load = {
  demand: 'working memory',
  hidden: 'There are {count} steps to keep in order, and finishing one does not prompt the next.',
  support: 'Put the {count} steps on a strip to tick, and point to it in place of repeating them.',
};

/** An emergency has only its first and last demands, since the usual offers of a pause or a smaller step would be unsafe. */
export const AT_AN_ALARM: readonly { cue: RegExp; first: Load; last: Load }[] = [
  {
    cue: /^(?!(?:write|make|design|draw|create)\b).*\b(?:fire (?:drill|alarm|practice|bell)|evacuation (?:drill|practice|procedure|route)|(?:emergency|fire|school|building) evacuation|evacuat\w+ the (?:building|school|room)|when the alarm|^evacuat(?:ion$|e|ing))/i,
    first: {
      demand: 'managing emotion',
      hidden: 'The alarm is sudden and painfully loud, and everything has to stop with no warning.',
      support:
        'Walk the route on a quiet day, and name an adult who goes straight to the pupil and leaves with them at once. Keep ear defenders to hand, so that nobody stops to fetch them.',
    },
    last: {
      demand: 'holding back a response',
      hidden: 'The wait outside is crowded, with no sign of how long it will last.',
      support:
        'Keep the named adult beside the pupil at the end of the line, with something to hold and a card that shows what happens next.',
    },
  },
  {
    cue: /^(?!(?:write|make|design|draw|create)\b).*\b(?:lock ?down|earthquake|tornado|shelter[- ]in[- ]place|intruder) (?:drill|practice)/i,
    first: {
      demand: 'managing emotion',
      hidden: 'The signal is sudden, everything has to stop, and it may not be clear whether the danger is real.',
      support:
        'Rehearse on a quiet day with pictures, and name a nearby adult who helps the pupil to take cover at once, as the school’s plan says.',
    },
    last: {
      demand: 'holding back a response',
      hidden: 'Pupils have to stay in one cramped place, with no sign of how long it will last.',
      support:
        'Keep a bag in the safe place with ear defenders, something silent to hold and a card that shows what happens next.',
    },
  },
];

/** For a step of no known kind. */
export const ANY_STEP: Load = {
  demand: 'working memory',
  hidden: 'The instruction names the job, but pupils have to recall how it is done and judge when it is finished.',
  support:
    'Do this step once beside the pupil and ask which part is hard. Leave its small moves in view as numbered photos or words.',
};

export const AT_AN_ALARM_MEANS =
  'The pupil may be frightened, or unsure whether it is real, and fear leaves little room for following steps.';
