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

/** For a way of doing a step that the library does not know. `{it}` is the teacher's words for it. */
export const UNEXPLAINED: Load = {
  demand: 'self-checking',
  udl: '6.4',
  hidden:
    'The step may rely on something that is never spelt out, so the pupil’s way makes sense to them and nothing shows otherwise.',
  support:
    'For “{it}”, ask the pupil to show you their way, then show yours beside it. Turn the difference into a one-line rule or a picture, and keep that in view at this step.',
};
