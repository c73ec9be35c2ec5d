import { firstWord } from '../../lesson/verbs';
import { overlap } from '../../text/words';
import type { Step } from './steps';

export const SURE = 0.7;
const SAME_STEP = 0.7;

const wording = (step: Step) => (step.text ?? step.source).replace(/^Place /, 'Put ');

/** The best `count` steps, in lesson order: sure ones, the first and the last, and no two alike. */
export function chooseSteps(steps: readonly Step[], count: number, settled: readonly Step[] = []): Step[] {
  const sure = steps.filter((step) => step.worth >= SURE);
  const ends = [settled.length === 0 ? sure[0] : undefined, sure[sure.length - 1]];
  const chosen = [...settled];

  function gain(step: Step): number {
    const sameVerb = chosen.filter((other) => firstWord(wording(other)) === firstWord(wording(step)));
    const likeness = (others: Step[]) => Math.max(0, ...others.map((other) => overlap(wording(step), wording(other))));
    if (likeness(sameVerb) >= SAME_STEP) return -Infinity;
    // One card from each of two sentences covers more of the lesson than two from one.
    const sameSentence = chosen.some((other) => other.moment === step.moment);
    return (
      step.worth +
      (ends.includes(step) ? 0.2 : 0) -
      0.3 * likeness(chosen) -
      0.04 * sameVerb.length -
      (sameSentence ? 0.15 : 0)
    );
  }

  while (chosen.length < settled.length + count) {
    const [best] = steps
      .filter((step) => !chosen.includes(step))
      .map((step) => ({ step, gain: gain(step) }))
      .sort((a, b) => b.gain - a.gain);
    if (!best || best.gain === -Infinity) break;
    chosen.push(best.step);
  }
  return steps.filter((step) => chosen.includes(step));
}
