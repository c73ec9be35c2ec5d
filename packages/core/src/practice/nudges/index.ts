import type { TaskFamily } from '../pupil-tasks/task';
import { createFinder } from '../pupil-words/finder';
import { NEEDS, UPSET } from './needs';
import type { Need, Nudge, StuckReason } from './nudge';
import { NUDGES } from './nudges';
import { SNAGS } from './snags';
import { WORRIES } from './worries';

const { respell } = createFinder([...NEEDS, ...WORRIES, ...SNAGS, UPSET]);

/** With no reason to go on, a known task is treated as hard to start. */
export function nudgeFor(reason: StuckReason, family: TaskFamily): Nudge {
  const forFamily = NUDGES.filter((nudge) => nudge.family === family);
  return (
    forFamily.find((nudge) => nudge.reason === reason) ?? forFamily.find(({ reason }) => reason === "can't start")!
  );
}

/** A need is taken only from the pupil's plain words, and not from a topic such as "a story about a hungry wolf". */
const withoutTopics = (text: string) =>
  respell(text).replace(
    /\b(?:about|on(?! my| youtube| tiktok)|clean\w*|read\w*) (?:(?!i\b|im\b|but\b|and\b)\w+ ?){1,5}/g,
    '',
  );

export function findNeed(text: string): Need | undefined {
  const words = withoutTopics(text);
  return NEEDS.find((need) => need.cue.test(words));
}

export const findUpset = (text: string): Need | undefined => (UPSET.cue.test(withoutTopics(text)) ? UPSET : undefined);

export const findSnag = (text: string): Need | undefined => SNAGS.find(({ cue }) => cue.test(withoutTopics(text)));

/** The worry that the pupil named, the first that fits. */
export function findWorry(text: string): Need | undefined {
  const words = respell(text);
  return WORRIES.find((worry) => worry.cue.test(words));
}
