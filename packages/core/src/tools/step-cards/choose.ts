import { firstWord } from '../../lesson/verbs';
import { overlap } from '../../text/words';
import type { Step } from './steps';

/** Below this a card is nearly always wrong, and a blank one serves better. */
const FAINTEST = 0.18;
const FAINTEST_STATED = 0.04;
const SURE = 0.45;
const SAME_STEP = 0.7;
const ENDING_BONUS = 0.15;

const wording = (step: Step) => step.text.replace(/^Place /, 'Put ');

/** Two wordings of the same words of the lesson. */
export const isSameStep = (a: Step, b: Step): boolean =>
  a.moment === b.moment && a.first <= b.last && b.first <= a.last;

/** The best `count` steps, in lesson order: no two alike, and with the one that finishes the work. */
export function chooseSteps(steps: readonly Step[], count: number): Step[] {
  const ending = steps.filter((step) => step.worth >= SURE).pop();
  const chosen: Step[] = [];

  function gain(step: Step): number {
    const sameVerb = chosen.filter((other) => firstWord(wording(other)) === firstWord(wording(step)));
    const likeness = (others: Step[]) => Math.max(0, ...others.map((other) => overlap(wording(step), wording(other))));
    if (chosen.some((other) => isSameStep(step, other)) || likeness(sameVerb) >= SAME_STEP) return -Infinity;
    const finishes = ending !== undefined && isSameStep(step, ending);
    return step.worth + (finishes ? ENDING_BONUS : 0) - 0.25 * likeness(chosen) - 0.08 * sameVerb.length;
  }

  const open = steps.filter((step) => step.worth >= (step.isStated ? FAINTEST_STATED : FAINTEST));
  while (chosen.length < count) {
    const [best] = open.map((step) => ({ step, gain: gain(step) })).sort((a, b) => b.gain - a.gain);
    if (!best || best.gain === -Infinity) break;
    chosen.push(best.step);
  }
  return steps.filter((step) => chosen.includes(step));
}

/** What could take a chosen card's place and keep the order: another step near it, or another wording. */
export function sparesFor(place: number, chosen: readonly Step[], steps: readonly Step[]): Step[] {
  const others = chosen.filter((_, index) => index !== place);
  const [from, to] = [chosen[place - 1], chosen[place + 1]].map((step) => step && steps.indexOf(step));
  return steps
    .slice(from, to)
    .filter(
      (step) => step !== chosen[place] && step.worth >= SURE / 2 && !others.some((other) => isSameStep(step, other)),
    )
    .sort((a, b) => b.worth - a.worth)
    .slice(0, 2);
}
