import { BY_VERB_TASKS } from './by-verb';
import { EVERYDAY_TASKS } from './everyday';
import { HOME_JOB_TASKS } from './home-jobs';
import { LEARNING_TASKS } from './learning';
import { PROJECTS_TASKS } from './projects';
import { STUDY_TASKS } from './study';
import { SUBJECT_TASKS } from './subjects';
import type { PupilTask, TaskFamily } from './task';
import { TEXT_TYPE_TASKS } from './text-types';
import { WRITING_TASKS } from './writing';

export const PUPIL_TASKS = [
  WRITING_TASKS,
  STUDY_TASKS,
  LEARNING_TASKS,
  PROJECTS_TASKS,
  EVERYDAY_TASKS,
  TEXT_TYPE_TASKS,
  SUBJECT_TASKS,
  HOME_JOB_TASKS,
  BY_VERB_TASKS,
].flat();

export const taskById = (id: string): PupilTask => PUPIL_TASKS.find((task) => task.id === id)!;

export const CHORES: readonly TaskFamily[] = ['tidying', 'getting ready'];

/** "Homework" and "my work" say little about the task. */
export const isVague = ({ general, family }: PupilTask): boolean =>
  general === true && (family === 'worksheet' || family === 'any');
