// Steps that a plan takes for granted. Only one made of the lesson's own particulars may fill a spare card.
import type { Lesson } from '../../lesson/lesson';
import { CARD_LIMIT } from '../../shapes/doc';
import { listOf, uncapitalise } from '../../text/words';
import { openingFor } from './opening';
import { isShortPlan } from './proposals';
import type { Step } from './steps';

const PLAIN_THING = /^[\p{L}\d-]+(?: [\p{L}\d-]+){0,3}$/u;
// What is the teacher's, or not safe for a child to fetch.
const NOT_TO_FETCH =
  /\b(?:projector|screen|slides?|slideshow|powerpoint|video|clip|board|poster|speakers?|internet|access|answers?|none|optional|teacher|tips|per|each|for|kni(?:fe|ves)|\w*saws?|blades?|scalpels?|acid|burners?|matches|kettle|oven|hob|hot|boiling|guns?|irons?|solution|cutters?|chisels?|drills?)\b/i;

function getting({ materials }: Lesson): string | undefined {
  const things = materials.filter((each) => PLAIN_THING.test(each) && !NOT_TO_FETCH.test(each)).map(uncapitalise);
  return things
    .map((_, fewer) => `Get these ready: ${listOf(things.slice(0, things.length - fewer))}`)
    .find(({ length }) => length < CARD_LIMIT);
}

/** What comes before `steps` without being said, surest first. */
export function usualStepsBefore(lesson: Lesson, steps: readonly Step[]): string[] {
  const lacks = (verbs: RegExp) => !steps.some(({ text }) => verbs.test(text));
  const needsAnOpening = !isShortPlan(lesson.moments) && lacks(/^(?:Read|Listen|Watch)\b/);
  const opening = needsAnOpening && steps[0] && openingFor(steps[0].moment, lesson, 'sheet');
  const things = lacks(/^(?:Get|Collect|Pick up) (?!into)/) && getting(lesson);
  return [things, opening && opening.includes('“') && opening].flatMap((text) => text || []);
}
