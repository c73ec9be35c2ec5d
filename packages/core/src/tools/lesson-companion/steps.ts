import { pupilActions } from '../../lesson/actions';
import type { Moment } from '../../lesson/lesson';
import { firstWord, isDoingVerb, isTeachingVerb } from '../../lesson/verbs';
import { ASSUMPTIONS } from '../../practice/assumptions';
import { ANY_STEP_MOVES, STEP_LIMIT } from '../../practice/moves/any-step';
import type { Lens } from '../../practice/tags';
import { actorIn } from '../../practice/triggers/actor';
import { QUOTE_LIMIT } from '../../practice/triggers/excerpt';
import { isAffirming } from '../../safety/affirming';
import { fill } from '../../text/template';
import type { Option } from './choose';

const ANY_STEP = { id: 'any-step' };
const MOST_STEPS = 12;
const MERIT = -4.5;
const NOT_TO_PRESS =
  /^(?:say|do|eat|drink|taste|bring|wait|hear|get|enter|\w+ with)\b| (?:on|to|with)$|\b(?:looks?(?! at)|eyes?|still|fidget\w*|silen\w+|group|home|if)\b/i;

/** Short, whole and plainly the pupils’ own, so that it can be handed back to the teacher as words to say. */
const isSayable = (step: string) =>
  step.length <= STEP_LIMIT &&
  /^[\p{L}\d-]+(?: [\p{L}\d-]+){2,}$/u.test(step) &&
  !NOT_TO_PRESS.test(step) &&
  !isTeachingVerb(firstWord(step)) &&
  isAffirming(step);

/** A move that repeats an instruction must not repeat one that leaves a pupil out. */
export const mayBeRepeated = ({ text }: Moment): boolean =>
  !ASSUMPTIONS.some(({ cue, weight }) => weight > 1 && cue.test(text));

/** The last resort before a whole-lesson move: one that is built round an instruction of the lesson’s own. */
export function stepOptions(moments: readonly Moment[], lenses: readonly Lens[]): Option[] {
  const steps = moments.flatMap((moment, index) => {
    if (moment.quote.length > QUOTE_LIMIT || actorIn(moment, moments.length) !== 'pupil') return [];
    if (/:|^\w+ing\b/.test(moment.quote) || !/^\p{Lu}.*\.$/u.test(moment.quote)) return [];
    const step = pupilActions(moment).find(isSayable);
    return step && mayBeRepeated(moment) ? [{ step, moment, index }] : [];
  });
  return steps.slice(0, MOST_STEPS).flatMap(({ step, moment, index }) => {
    const signs = [isDoingVerb(firstWord(step)), moment.directives.some(({ reported }) => reported)];
    return lenses
      .filter((lens) => lens in ANY_STEP_MOVES)
      .map((lens) => ({
        lens,
        text: fill(ANY_STEP_MOVES[lens]!, { step: `“${step}”` }),
        hit: { trigger: ANY_STEP, index, quote: moment.quote },
        merit: MERIT + 0.3 * signs.filter(Boolean).length,
        lastResort: true,
      }));
  });
}
