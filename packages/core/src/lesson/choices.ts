import type { Activity, Lesson } from './lesson';

export const WHOLE_LESSON = 'Whole lesson';

const OPENING = 'Opening';
// A starter and a plenary around them show that the activities are stages of one lesson.
const FRAME = [/starter|do now|hook|warm|intro/i, /plenary|exit|closure|conclusion/i];
const FEWEST_STEPS = 2;
const ENOUGH_STEPS = 4;

const stepCount = ({ moments }: Activity) => moments.filter((moment) => moment.role === 'pupil').length;

/**
 * What the teacher may pick from. A request's `activity` is a position in `choices`.
 * The suggestion is the first activity that can fill a set of cards alone, or else the whole lesson.
 */
export function activityChoices(lesson: Lesson): { choices: Activity[]; suggested: number } {
  const whole = { title: WHOLE_LESSON, moments: lesson.moments };
  const separate = lesson.activities
    .filter((activity) => stepCount(activity) >= FEWEST_STEPS)
    .map((activity) => ({ ...activity, title: activity.title || OPENING }));
  const isFramed = FRAME.every((stage) => lesson.moments.some(({ heading = '' }) => stage.test(heading)));
  if (separate.length < 2) return { choices: [whole], suggested: 0 };
  return {
    choices: [whole, ...separate],
    suggested: isFramed
      ? 0
      : 1 + separate.findIndex((each) => each.title !== OPENING && stepCount(each) >= ENOUGH_STEPS),
  };
}
