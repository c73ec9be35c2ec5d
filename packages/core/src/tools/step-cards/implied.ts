import { TASK_KINDS } from '../../practice/task-kinds/kinds';
import { withoutFullStop } from '../../text/words';
import type { Step } from './steps';

const SETS_A_PIECE_OF_WORK = /^(?:write|make|design|create|produce|prepare) (?:an?|your)(?: [\w-]+){1,3}/i;

/** A lesson that only says "Design a leaflet" implies the usual stages of making one. They fill cards that would be blank. */
export function withImpliedSteps(chosen: readonly Step[], count: number): Step[] {
  for (const [index, step] of chosen.entries()) {
    const work = SETS_A_PIECE_OF_WORK.exec(step.text)?.[0];
    const kind = work && TASK_KINDS.find(({ cue }) => cue.test(work));
    if (!kind) continue;
    const stages = [...kind.prepare, ...kind.make, kind.finish]
      .map(([, , text]) => withoutFullStop(text))
      .filter((text) => !text.includes('{'));
    const implied = stages.slice(0, count - chosen.length).map((text) => ({ ...step, text }));
    return [...chosen.slice(0, index + 1), ...implied, ...chosen.slice(index + 1)];
  }
  return [...chosen];
}
