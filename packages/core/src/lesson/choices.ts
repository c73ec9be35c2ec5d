import { LIKELY } from './directive';
import { splitLeadIn } from './labels';
import type { Activity, Lesson } from './lesson';

export const WHOLE_LESSON = 'Whole lesson';

const OPENING = 'Opening';
// A starter and a plenary around them show that the activities are stages of one lesson.
const FRAME = [/starter|do now|hook|warm|intro/i, /plenary|exit|closure|conclusion/i];
const A_COLLECTION = /\b(?:games|activities|exercises|stations)\b/i;
/** More sentences than one lesson's stages usually have. */
const A_LONG_LESSON = 80;
const FEWEST_STEPS = 2;
/** Enough for the usual set of cards, or failing that, nearly enough. */
const ENOUGH_STEPS = [6, 5, 4];

const stepCount = ({ moments }: Activity) =>
  moments.flatMap((moment) => moment.directives).filter((directive) => directive.certainty >= LIKELY).length;

/**
 * What the teacher may pick from. A request's `activity` is a position in `choices`.
 * Where they are apart, and not stages of one lesson, the suggestion is the first that can fill a set of cards alone.
 */
export function activityChoices(lesson: Lesson): { choices: Activity[]; suggested: number } {
  const whole = { title: WHOLE_LESSON, moments: lesson.moments };
  const separate = lesson.activities
    .filter((activity) => stepCount(activity) >= FEWEST_STEPS)
    .map((activity) => ({ ...activity, title: activity.title || OPENING }));
  if (separate.length < 2) return { choices: [whole], suggested: 0 };
  const isFramed = FRAME.every((stage) => lesson.moments.some(({ heading = '' }) => stage.test(heading)));
  const areApart =
    separate.some(({ title }) => splitLeadIn(`${title}:`)?.kind === 'activity') ||
    A_COLLECTION.test(lesson.title) ||
    lesson.moments.length > A_LONG_LESSON;
  const firstWith = (steps: number) =>
    1 + separate.findIndex((each) => each.title !== OPENING && stepCount(each) >= steps);
  return {
    choices: [whole, ...separate],
    suggested: (areApart && !isFramed && ENOUGH_STEPS.map(firstWith).find(Boolean)) || 0,
  };
}
