import { LIKELY } from './directive';
import { splitLeadIn } from './labels';
import type { Activity, Lesson } from './lesson';

export const WHOLE_LESSON = 'Whole lesson';

const OPENING = 'Opening';
// A starter and a plenary around them show that the activities are stages of one lesson.
const FRAME = [/starter|do now|hook|warm|intro/i, /plenary|exit|closure|conclusion/i];
const A_COLLECTION = /\b(?:games|activities|exercises|stations)\b/i;
/** More steps than one lesson's stages usually have. */
const A_LONG_LESSON = 24;
const FEWEST_STEPS = 2;
/** Just enough for the usual set of cards, and so many that more would be no better. */
const [ENOUGH_STEPS, AMPLE_STEPS] = [5, 8];
/** Two verbs in a sentence often make one card, so fewer orders than this will not fill a set. */
const FEWEST_SENTENCES = 4;
const SURE = 0.65;
// These only lead into a step, say how to do one, or tell a story.
const NO_STEP_BY_ITSELF =
  /^(?:found|became|keep|remember|make sure|think|use (?!.* to )|work (?:in|with)|\w+ the (?:following|questions)(?: questions| that follow)?\W*$|\S+(?: \S+)?$)/i;
const BEFORE_OR_AFTER = /warm(?:ing|ed)?[- ]up|cool(?:ing)?[- ]down/i;

const stepCount = ({ moments }: Activity) =>
  moments.flatMap((moment) => moment.directives).filter((directive) => directive.certainty >= LIKELY).length;

const fullStepCount = ({ moments }: Activity) =>
  moments
    .flatMap((moment) => moment.directives)
    .filter(({ certainty, words }) => certainty >= SURE && !NO_STEP_BY_ITSELF.test(words)).length;

const isMainWork = ({ title, moments }: Activity) =>
  moments.filter((moment) => fullStepCount({ title, moments: [moment] }) > 0).length >= FEWEST_SENTENCES &&
  title !== OPENING &&
  !BEFORE_OR_AFTER.test(`${title} ${moments[0]?.text}`);

/**
 * What the teacher may pick from. A request's `activity` is a position in `choices`.
 * Where they are apart, and not stages of one lesson, the suggestion is the first that best fills a set of cards alone.
 */
export function activityChoices(lesson: Lesson): { choices: Activity[]; suggested: number } {
  const whole = { title: WHOLE_LESSON, moments: lesson.moments };
  const separate = lesson.activities
    .filter((activity) => stepCount(activity) >= FEWEST_STEPS)
    .map((activity) => ({ ...activity, title: activity.title || OPENING }));
  if (separate.length < 2) return { choices: [whole], suggested: 0 };
  const isFramed = FRAME.every((stage) => lesson.moments.some(({ heading = '' }) => stage.test(heading)));
  const areApart =
    lesson.activities.filter(({ title }) => splitLeadIn(`${title}:`)?.kind === 'activity').length >= 2 ||
    A_COLLECTION.test(lesson.title);
  const counts = separate.map((each) => (isMainWork(each) ? Math.min(fullStepCount(each), AMPLE_STEPS) : 0));
  const most = Math.max(...counts);
  const standsAlone = areApart ? most >= ENOUGH_STEPS : most >= AMPLE_STEPS && fullStepCount(whole) > A_LONG_LESSON;
  return { choices: [whole, ...separate], suggested: standsAlone && !isFramed ? 1 + counts.indexOf(most) : 0 };
}
