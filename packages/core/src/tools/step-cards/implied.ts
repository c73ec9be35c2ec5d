import { TASK_KINDS } from '../../practice/task-kinds/kinds';
import { withoutFullStop } from '../../text/words';
import type { Step } from './steps';

const SETS_A_PIECE_OF_WORK = /^(?:write|make|design|create|produce|prepare) (?:an?|your)(?: [\w-]+){1,3}/i;
/** Below every step that the lesson states, so that these only fill cards that would be blank. */
const WORTH = 0.2;

/** A lesson that only says "Design a leaflet" implies the usual stages of making one. */
export function withImpliedSteps(steps: readonly Step[]): Step[] {
  for (const [index, step] of steps.entries()) {
    const work = SETS_A_PIECE_OF_WORK.exec(step.text ?? '')?.[0];
    const kind = work && TASK_KINDS.find(({ cue }) => cue.test(work));
    if (!kind) continue;
    const stages = [...kind.prepare, ...kind.make, kind.finish].map(([, , text]) => withoutFullStop(text));
    const implied = stages
      .filter((text) => !text.includes('{'))
      .map((text) => ({ ...step, text, source: text, worth: WORTH }));
    return [...steps.slice(0, index + 1), ...implied, ...steps.slice(index + 1)];
  }
  return [...steps];
}
