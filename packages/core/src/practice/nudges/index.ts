import type { Kit } from '../../compose/kit';
import { sorterFrom } from '../../sorters/sorter';
import weights from '../../sorters/task-worries.json';
import { respellTask } from '../pupil-tasks/respell';
import type { TaskFamily } from '../pupil-tasks/task';
import { NEEDS, UPSET } from './needs';
import type { Need, Nudge, Start, StuckReason } from './nudge';
import { NUDGES } from './nudges';
import { WORRIES } from './worries';

const sortWorry = sorterFrom(weights);
const SURE_OF_A_WORRY = 0.45;

/** With no reason to go on, a known task is treated as hard to start. */
export function nudgeFor(reason: StuckReason, family: TaskFamily): Nudge {
  const forFamily = NUDGES.filter((nudge) => nudge.family === family);
  return (
    forFamily.find((nudge) => nudge.reason === reason) ?? forFamily.find(({ reason }) => reason === "can't start")!
  );
}

/** A need is taken only from the pupil's plain words, and not from a topic such as "a story about a hungry wolf". */
const withoutTopics = (text: string) =>
  respellTask(text).replace(
    /\b(?:about|on(?! my| youtube| tiktok)|clean\w*|read\w*) (?:(?!i\b|im\b|but\b|and\b)\w+ ?){1,5}/g,
    '',
  );

export function findNeed(text: string): Need | undefined {
  const words = withoutTopics(text);
  return NEEDS.find((need) => need.cue.test(words));
}

export const findUpset = (text: string): Need | undefined => (UPSET.cue.test(withoutTopics(text)) ? UPSET : undefined);

export async function findWorry(kit: Kit, text: string): Promise<Start | undefined> {
  if (text === '') return undefined;
  const { label, chance } = (await sortWorry(kit, respellTask(text)))[0]!;
  return chance >= SURE_OF_A_WORRY ? WORRIES[label] : undefined;
}
