import type { Kit } from '../../compose/kit';
import type { Draft } from '../../compose/plan';
import type { Moment } from '../../lesson/lesson';
import { FAMILIES } from '../moves/families';
import { familyOf } from '../moves/family';
import { QUOTE_LIMIT } from '../triggers/excerpt';
import { instructionsIn } from '../triggers/instructions';
import { agreementOf, findHits, settingTest } from '../triggers/trigger';
import { ACTIVITIES } from './activities';
import { SIGNS_BY_FAMILY } from './by-family';
import { SUPPORTS } from './supports';

const NUMBERED_STEPS =
  'The work is set out as separate steps like this one, so pupils can take one at a time and find their place again.';
const LEAST_NUMBERED = 3;
const WHOLE_STEP = /^\p{Lu}[^:?]{20,}$/u;

export const NO_SIGN: Draft = {
  text: 'The wording shows no supports yet, though a plan seldom records all that you do. An easy one to add is to show the order of the lesson at the start, with a choice of ways to take part.',
};

/** A piece from the middle of a long sentence does not show what is being praised. */
const standsAlone = ({ quote, moment }: { quote: string; moment: Moment }) =>
  moment.quote.indexOf(quote) <= 1 || !/^\p{Ll}/u.test(quote);

/** The help that the teacher has planned, most telling first, each with its own quote. */
export function supportsIn(moments: readonly Moment[]): Draft[] {
  const found: Draft[] = [];
  for (const { trigger, quote } of findHits(SUPPORTS, moments).filter(standsAlone)) {
    if (!found.some((other) => other.text === trigger.text || other.quote === quote))
      found.push({ text: trigger.text, quote });
  }
  return found;
}

function signInTheSteps(moments: readonly Moment[]): Draft | undefined {
  const families = FAMILIES.filter(settingTest(moments));
  const steps = instructionsIn(moments).filter((step) => step.moment.role !== 'teacher' && standsAlone(step));
  const ids = steps.map((step) => familyOf(step, families)?.id);
  const [id, text] = Object.entries(SIGNS_BY_FAMILY).find(([each]) => ids.includes(each)) ?? [];
  if (text) return { text, quote: steps[ids.indexOf(id)]!.quote };
  const numbered = moments.filter(
    ({ role, opensNumberedItem, quote }) =>
      role === 'pupil' && opensNumberedItem && WHOLE_STEP.test(quote) && quote.length <= QUOTE_LIMIT,
  );
  return numbered.length >= LEAST_NUMBERED ? { text: NUMBERED_STEPS, quote: numbered[0]!.quote } : undefined;
}

/** One activity that lets pupils in by its nature, for a lesson that names no support. */
export async function openActivityIn(kit: Kit, moments: readonly Moment[]): Promise<Draft | undefined> {
  for (const hit of findHits(ACTIVITIES, moments).filter(standsAlone)) {
    if ((await agreementOf(kit, hit)) > 0) return { text: hit.trigger.text, quote: hit.quote };
  }
  return signInTheSteps(moments);
}
