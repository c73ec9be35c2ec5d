import type { StepKindId } from '../task-kinds/step-kinds';
import type { Load, StepDemand } from './demand';
import { IN_PRACTICAL_WORK } from './practical-steps';
import { IN_ROUTINES } from './routine-steps';
import { WITH_OTHERS } from './shared-steps';
import { IN_STUDY } from './study-steps';

export const STEP_DEMANDS: Record<StepKindId, StepDemand> = {
  ...IN_ROUTINES,
  ...WITH_OTHERS,
  ...IN_STUDY,
  ...IN_PRACTICAL_WORK,
};

/** For a step of no known kind. */
export const ANY_STEP: StepDemand = {
  demand: 'working memory',
  weight: 1,
  also: ['self-checking'],
  udl: '6.3',
  hidden: 'The instruction names the job, but pupils have to recall how it is done and judge when it is finished.',
  support: 'Show this step being done once, and leave a photo or example of the finished step in view.',
};

/** For a sign that the library does not know. */
export const UNEXPLAINED: Load = {
  demand: 'working memory',
  udl: '6.3',
  hidden: 'The task may take something for granted here, such as how this part is done or what shows that it is over.',
  support:
    'At a calm time, go through this part with the pupil and ask what gets in the way. Put what you agree on a card or photo kept right there, and start it together next time.',
};
