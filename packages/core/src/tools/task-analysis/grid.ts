import type { SectionPlan } from '../../compose/plan';
import { DEMANDS, type Demand } from '../../practice/demands/demand';
import { sum } from '../../task/minutes';
import { withFullStop } from '../../text/sentences';
import { capitalise, shorten } from '../../text/words';
import { HEADINGS } from './form';
import { demandsOf, type High, type RatedStep } from './loads';

const MOST_COLUMNS = 7;
const LONGEST_STEP = 320;

/** Eleven columns would not fit a page. Every high demand gets one, then each step's main demand, while there is room. */
export function grid(steps: readonly RatedStep[], highs: readonly High[]): SectionPlan {
  const isHigh = (step: RatedStep, demand: Demand) =>
    highs.some((high) => high.load.demand === demand && high.step === step);
  const level = (step: RatedStep, demand: Demand) =>
    isHigh(step, demand) ? 'High' : demandsOf(step).includes(demand) ? 'Some' : '–';
  const worth = (step: RatedStep, demand: Demand) =>
    isHigh(step, demand) ? 1000 : demandsOf(step)[0] === demand ? 20 : demandsOf(step).includes(demand) ? 1 : 0;
  const weight = (demand: Demand) => sum(steps.map((step) => worth(step, demand)));
  const present = DEMANDS.filter((demand) => weight(demand) > 0).sort((a, b) => weight(b) - weight(a));
  const shown = DEMANDS.filter((demand) => present.slice(0, MOST_COLUMNS).includes(demand));
  return {
    heading: HEADINGS.grid,
    shape: 'table',
    columns: ['Step', ...shown.map(capitalise)],
    slots: steps.map((step) => ({
      text: `${step.number}. ${shorten(withFullStop(step.text), LONGEST_STEP)}`,
      cells: shown.map((demand) => level(step, demand)),
      // The other sections point at these rows by number, so none may be dropped.
      fixed: true,
    })),
  };
}
