// What the setting and the task's conditions add to every step, each under the words that show it.
import type { Load } from '../../practice/demands/demand';
import { IN_THE_SETTING, IN_THE_WORDING } from '../../practice/demands/pressures';
import { MANY_STEPS } from '../../practice/demands/whole-task';
import { isAffirming } from '../../safety/affirming';
import type { SetTask } from '../../task/items/read';
import { isLeftOut } from '../../task/left-out';
import { fill } from '../../text/template';
import { withoutFullStop, wordCount } from '../../text/words';
import { isOnTime, saysTheSame } from './loads';
import type { Row } from './rows';

/** A load, and where in the task it falls. */
export interface Placed {
  load: Load;
  where: string;
}

/** The more that is already said, the longer a task has to be for its length to matter. */
const LONG_TASK = 4;
const MOST_AROUND = 2;
const LONGEST_PHRASE = 12;
// Ticking off how the body is held would make a behaviour chart of the steps.
const HOLDS_THE_BODY =
  /^(?:(?:stay|remain) (?:seated|sitting|silent|quiet|in your|on your)|sit (?:through|up|quietly|silently|in silence)|keep (?:\w+ )?(?:hands|feet|legs|arms|body|bottom|quiet))\b/i;

/** What around the steps adds a demand, any time limit first. `said` are the loads already placed on them. */
export function aroundTheSteps({ items }: SetTask, setting: string, said: readonly Load[]): Placed[] {
  const conditions = items.filter(({ role }) => role === 'rule' || role === 'due').map(({ text }) => text);
  const sources = [
    { name: 'Setting', phrases: setting.split(/[,;.] /), loads: [...IN_THE_SETTING, ...IN_THE_WORDING] },
    { name: 'Whole task', phrases: conditions, loads: IN_THE_WORDING },
  ];
  return sources
    .flatMap(({ name, phrases, loads }) =>
      loads.flatMap((load) => {
        const phrase = phrases.find((each) => wordCount(each) <= LONGEST_PHRASE && load.cue.test(each));
        const isNew =
          phrase &&
          isAffirming(phrase) &&
          !isLeftOut(phrase) &&
          !said.some((other) => saysTheSame(other, load) || (isOnTime(other) && isOnTime(load)));
        return isNew ? [{ load, where: `${name}, “${withoutFullStop(phrase)}”` }] : [];
      }),
    )
    .sort((a, b) => Number(isOnTime(b.load)) - Number(isOnTime(a.load)))
    .filter(
      ({ load, where }, at, all) =>
        !all.slice(0, at).some((other) => other.where === where || other.load.demand === load.demand),
    )
    .slice(0, MOST_AROUND);
}

/** The load of keeping a long run of steps in order. */
export function fromItsLength(steps: readonly Row[], said: readonly Load[]): Placed[] {
  if (steps.length < LONG_TASK * said.length || said.some((other) => saysTheSame(other, MANY_STEPS))) return [];
  if (steps.some(({ text, own }) => !own || HOLDS_THE_BODY.test(text))) return [];
  const words = { count: steps.length };
  const load = { ...MANY_STEPS, hidden: fill(MANY_STEPS.hidden, words), support: fill(MANY_STEPS.support, words) };
  return [{ load, where: `Steps 1 to ${steps.length}` }];
}
