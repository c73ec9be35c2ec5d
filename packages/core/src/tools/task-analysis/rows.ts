// The rows of the grid. A teacher looks at smaller steps than a pupil's sheet would list, on one page.
import { firstWord } from '../../lesson/verbs';
import { stepKindByVerb } from '../../practice/task-kinds/step-kinds';
import { ask, BEFORE_A_JOB, isOrder, type Ask } from '../../task/ask';
import type { Brief } from '../../task/brief';
import { opensAnOrder } from '../../task/clauses';
import type { Step } from '../../task/steps';
import { capitalise, uncapitalise, withoutFullStop } from '../../text/words';
import { ordersInPassive } from './passive';
import { rate, type RatedStep } from './loads';

export const MOST_ROWS = 12;
const FEWEST_STAGES = 3;
const FETCHES = /^(?:get|fetch|collect|grab) [^()]+$/i;

/** A method spelt out in brackets: "use RUCSAC (read it, underline key words, choose a method…)". */
function stagesOf(each: Ask): Ask[] {
  const stages = (isOrder(each) && /\(([^()]+)\)$/.exec(each.text)?.[1]?.split(', ')) || [];
  const areOrders = stages.every(opensAnOrder) && stages.filter((stage) => stage.includes(' ')).length >= 2;
  return stages.length >= FEWEST_STAGES && areOrders ? stages.map((stage) => ask('order', stage)) : [each];
}

/** Things fetched from different places are separate trips. */
function tripsIn(each: Ask): Ask[] {
  const things = FETCHES.test(each.text) && isOrder(each) ? each.text.split(/, (?:and )?/) : [];
  if (things.filter((thing) => / (?:from|off|out of) /.test(thing)).length < 2) return [each];
  return things.map((thing, at) => ask('order', at === 0 ? thing : `${firstWord(each.text)} ${thing}`));
}

/** On a pupil's sheet, showing working is a condition and an extra is optional. Here each is a step, with its own demands. */
export const inSmallerSteps = (brief: Brief): Brief => ({
  ...brief,
  asks: brief.asks
    .flatMap(ordersInPassive)
    .flatMap(tripsIn)
    .flatMap((each) =>
      stepKindByVerb(each.text) === 'working' ||
      (each.role === 'extra' && each !== brief.asks[0] && opensAnOrder(each.text))
        ? { ...each, role: 'order' }
        : stagesOf(each),
    ),
});

/** A teacher needs no verb put in front of their own jotting. */
const asJotted = (step: Step): Step => ({ ...step, text: capitalise(step.text.replace(BEFORE_A_JOB, '')) });

/** In a long task the lightest neighbours share a row, so that its last steps are not lost. */
export function rowsOf(steps: readonly Step[]): { rows: RatedStep[]; isCut: boolean } {
  const rows = steps
    .slice(0, MOST_ROWS * 2)
    .map(asJotted)
    .map(rate);
  const shared = new Set<RatedStep>();
  while (rows.length > MOST_ROWS) {
    const weights = rows.slice(1).map((second, at) => {
      const first = rows[at]!;
      return shared.has(first) || shared.has(second) ? Infinity : first.usual.weight + second.usual.weight;
    });
    const at = weights.indexOf(Math.min(...weights));
    if (weights[at] === Infinity) break;
    const [first, second] = [rows[at]!, rows[at + 1]!];
    const text = `${withoutFullStop(first.text)}, then ${uncapitalise(second.text)}`.replace('?, then', '? Then');
    const row = { ...(first.usual.weight >= second.usual.weight ? first : second), text };
    shared.add(row);
    rows.splice(at, 2, row);
  }
  return { rows: rows.slice(0, MOST_ROWS).map(rate), isCut: steps.length - shared.size > MOST_ROWS };
}
