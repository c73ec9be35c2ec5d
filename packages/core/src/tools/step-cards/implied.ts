import type { Kit } from '../../compose/kit';
import { kindOfOrder } from '../../practice/task-kinds/kinds';
import { usualStepsOf } from '../../task/pieces';
import { withoutFullStop } from '../../text/words';
import type { Step } from './steps';

const SETS_A_PIECE_OF_WORK = /^(?:write|make|design|create|produce|prepare) (?:an?|your) /i;

/** A lesson that only says "Design a leaflet" implies the usual stages of making one. They fill cards that would be blank. */
export async function withImpliedSteps(kit: Kit, chosen: readonly Step[], count: number): Promise<readonly Step[]> {
  for (const [index, step] of chosen.entries()) {
    const kind = chosen.length < count && SETS_A_PIECE_OF_WORK.test(step.text) && (await kindOfOrder(kit, step.text));
    if (!kind || kind.isGeneral) continue;
    const stages = [...kind.prepare, ...kind.make, kind.finish].filter((text) => !text.includes('{order}'));
    const implied = stages
      .slice(0, count - chosen.length)
      .map(usualStepsOf(step.text))
      .map((text) => ({ ...step, text: withoutFullStop(text) }));
    return [...chosen.slice(0, index + 1), ...implied, ...chosen.slice(index + 1)];
  }
  return chosen;
}
