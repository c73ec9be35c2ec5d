import { ACTIVITY_FAMILIES } from './activity-families';
import type { Family } from './family';
import { LANGUAGE_FAMILIES } from './language-families';
import { NOTE_NAMES } from './note-names';
import { PAGE_FAMILIES } from './page-families';
import { SUBJECT_FAMILIES } from './subject-families';
import { TASK_FAMILIES } from './task-families';

/** An instruction belongs to the first family that it fits. */
export const FAMILIES: readonly Family[] = [
  LANGUAGE_FAMILIES,
  SUBJECT_FAMILIES,
  PAGE_FAMILIES,
  ACTIVITY_FAMILIES,
  TASK_FAMILIES,
]
  .flat()
  .map((family) => ({ ...family, noteName: NOTE_NAMES[family.id] }));
