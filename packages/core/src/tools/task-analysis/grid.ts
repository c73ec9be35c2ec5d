import type { SectionPlan } from '../../compose/plan';
import { DEMANDS, type Demand } from '../../practice/demands/demand';
import { sum } from '../../task/minutes';
import { capitalise, shorten } from '../../text/words';
import { HEADINGS } from './form';
import type { RatedStep } from './loads';

const MOST_COLUMNS = 6;
const LONGEST_STEP = 140;

const isHigh = (step: RatedStep, demand: Demand) => step.high.some((load) => load.demand === demand);
const level = (step: RatedStep, demand: Demand) =>
  isHigh(step, demand) ? 'High' : step.some.includes(demand) ? 'Some' : '–';

/** Eleven columns would not fit a page, so the heaviest demands get one each and any others share the last. */
export function grid(steps: readonly RatedStep[]): SectionPlan {
  const weight = (demand: Demand) => sum(steps.map((step) => ({ High: 10, Some: 1, '–': 0 })[level(step, demand)]));
  const present = DEMANDS.filter((demand) => weight(demand) > 0).sort((a, b) => weight(b) - weight(a));
  const shown = DEMANDS.filter((demand) => present.slice(0, MOST_COLUMNS).includes(demand));
  const others = (step: RatedStep) => present.slice(MOST_COLUMNS).filter((demand) => isHigh(step, demand));
  const hasOthers = steps.some((step) => others(step).length > 0);
  return {
    heading: HEADINGS.grid,
    shape: 'table',
    columns: ['Step', ...shown.map(capitalise), ...(hasOthers ? ['Also high'] : [])],
    slots: steps.map((step) => ({
      text: `${step.number}. ${shorten(step.text, LONGEST_STEP)}`,
      cells: [
        ...shown.map((demand) => level(step, demand)),
        ...(hasOthers ? [capitalise(others(step).join(', ')) || '–'] : []),
      ],
      // The other sections point at these rows by number, so none may be dropped.
      fixed: true,
    })),
  };
}
