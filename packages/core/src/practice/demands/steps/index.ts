import type { StepKind } from '../demand';
import { IN_MATHS_AND_MAKING } from './maths-and-making';
import { IN_ROUTINES } from './routines';
import { ON_SCREENS } from './screens';
import { IN_STUDY } from './study';
import { WITH_OTHERS } from './with-others';

export const STEP_KINDS: ReadonlyMap<string, StepKind> = new Map(
  [...IN_ROUTINES, ...ON_SCREENS, ...WITH_OTHERS, ...IN_STUDY, ...IN_MATHS_AND_MAKING].map((kind) => [kind.id, kind]),
);
