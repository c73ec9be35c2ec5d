import { IN_READING_AND_WRITING } from './literacy-snags';
import { IN_MAKING } from './making-snags';
import { IN_MATHS } from './maths-snags';
import { IN_DAILY_ROUTINES } from './routine-snags';
import { IN_SCIENCE } from './science-snags';
import { ON_SCREENS } from './screen-snags';
import type { Snag } from './snag';
import { IN_STUDY_AND_EXAMS } from './study-snags';
import { IN_TALK_AND_GROUPS } from './talk-snags';

/** Those tied to one sort of task come first, since they say most about it. */
export const SNAGS: readonly Snag[] = [
  ...IN_DAILY_ROUTINES,
  ...IN_MATHS,
  ...IN_READING_AND_WRITING,
  ...IN_TALK_AND_GROUPS,
  ...IN_SCIENCE,
  ...IN_MAKING,
  ...ON_SCREENS,
  ...IN_STUDY_AND_EXAMS,
].sort((a, b) => Number(!a.within) - Number(!b.within));
