import type { Activity, Lesson } from './lesson';

/** What the teacher may pick from. A request's `activity` is a position in `choices`. */
export function activityChoices(lesson: Lesson): { choices: Activity[]; suggested: number } {
  return { choices: lesson.activities, suggested: 0 };
}
