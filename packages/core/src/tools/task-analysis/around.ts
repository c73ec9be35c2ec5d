// What the setting and the task's conditions add to every step, each under the words that show it.
import type { Load } from '../../practice/demands/demand';
import { IN_THE_SETTING, IN_THE_WORDING } from '../../practice/demands/pressures';
import { MANY_STEPS } from '../../practice/demands/whole-task';
import { isAffirming } from '../../safety/affirming';
import type { Brief } from '../../task/brief';
import { isLeftOut } from '../../task/left-out';
import type { Step } from '../../task/steps';
import { fill } from '../../text/template';
import { withoutFullStop } from '../../text/words';
import { saysTheSame } from './loads';

/** A load, and where in the task it falls. */
export interface Placed {
  load: Load;
  where: string;
}

const MOST_AROUND = 2;
const LONG_TASK = 5;
const LONGEST_PHRASE = 8;

/** `said` are the loads already placed on steps. */
export function aroundTheSteps(
  { asks }: Brief,
  steps: readonly Step[],
  setting: string,
  said: readonly Load[],
): Placed[] {
  const unlisted = asks.filter((ask) => !steps.some(({ own, order }) => own && order === ask));
  const sources = [
    { name: 'Setting', phrases: setting.split(/[,;.] /), loads: [...IN_THE_SETTING, ...IN_THE_WORDING] },
    {
      name: 'Whole task',
      phrases: unlisted.map(({ text }) => text.replace(/^Keep to this[^:]*: /, '')),
      loads: IN_THE_WORDING,
    },
  ];
  const found: Placed[] = [];
  for (const { name, phrases, loads } of sources) {
    for (const phrase of phrases.filter((each) => isAffirming(each) && !isLeftOut(each))) {
      const load = loads.find(({ cue }) => cue.test(phrase));
      if (!load || found.some((each) => each.load.demand === load.demand)) continue;
      const words = phrase.split(' ').length <= LONGEST_PHRASE ? `, “${withoutFullStop(phrase)}”` : '';
      if (![...said, ...found.map((each) => each.load)].some((other) => saysTheSame(other, load)))
        found.push({ load, where: name + words });
    }
  }
  return found.slice(0, MOST_AROUND);
}

/** The load of keeping a long run of the task's own steps in order. */
export function fromItsLength(steps: readonly Step[], said: readonly Load[]): Placed[] {
  if (steps.filter(({ own }) => own).length < LONG_TASK || said.some((other) => saysTheSame(other, MANY_STEPS)))
    return [];
  const words = { count: steps.length };
  const load = { ...MANY_STEPS, hidden: fill(MANY_STEPS.hidden, words), support: fill(MANY_STEPS.support, words) };
  return [{ load, where: `Steps 1 to ${steps.length}` }];
}
