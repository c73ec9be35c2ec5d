// What to call the task in the words for asking for help.
import type { StuckReason } from '../../practice/nudges/nudge';
import { respellTask } from '../../practice/pupil-tasks/respell';
import type { PupilTask } from '../../practice/pupil-tasks/task';
import type { Thought } from '../../practice/pupil-tasks/thoughts';
import { taskWords } from '../../practice/pupil-words/asides';
import { clausesOf } from '../../practice/pupil-words/clauses';
import { isSpelt } from '../../practice/pupil-words/tidy';
import { nameOfWork, workIn } from '../../practice/pupil-words/work-name';
import { contentStems, uncapitalise, wordsOf } from '../../text/words';

const A_PUZZLE = /^(?:what|how|why|when|where) (?!is\b|are\b|do\b|does\b|did\b)[\w’ ]+$/i;
const NOT_GETTING = /^(?:I )?(?:don’t (?:get|understand|know)|can’t (?:do|start)|(?:I’m )?stuck (?:on|with)) /i;
/** A sum is no name, and a script with a swear word would get the pupil into trouble. */
const NOT_TO_SAY = /=|\b(?:shit|fuck|crap|bloody|damn|piss|stupid|dumb)/i;
const LONGEST_PUZZLE = 8;

/** The pupil's own name for it, from their tidied words. */
export function nameFor(told: string, named: Thought | undefined, reason: StuckReason): string | undefined {
  const words = told.replace(NOT_GETTING, '');
  if (NOT_TO_SAY.test(words)) return undefined;
  if (reason === "don't get it" && A_PUZZLE.test(words) && wordsOf(words).length <= LONGEST_PUZZLE)
    return uncapitalise(words);
  const work = workIn(words);
  return (
    nameOfWork(
      taskWords(named?.words ?? words).replace(
        / (?:(?:is )?due|(?:from |for |since )?when|where|what if|that’s|(?:by|for|on) \w+day|(?:by |for )?tomorrow)\b.*/,
        '',
      ),
    ) ??
    (work && `my ${work}`)
  );
}

const READS_ON =
  /^(?:(?:my|the|an?|this|our|what|how|why) |\w+ing\b(?! (?:test|book|log|sheet|paper|practice|gala|lesson))|\d+ (?:\w+ )?\w+s\b|(?:\w+ )?\w+s$|\w+$)/i;

/** A name that may need "the" or "my" goes after a colon, where any words read properly. */
export const inASentence = (name: string): string => (READS_ON.test(name) ? name : `this: ${name}`);

/** A script must be true, so a narrow name such as "my algebra" is used only if the pupil used it. */
export function trueName({ name, general }: PupilTask, told: string): string {
  const theirs = contentStems(respellTask(told));
  return general || contentStems(name).some((stem) => theirs.includes(stem)) ? name : 'this task';
}

const LONGEST_FEAR = 11;

/** What the pupil fears will happen, to go after "I am worried that". */
export function fearIn(told: string): string | undefined {
  const fear = clausesOf(told.replace(/^(?:I’m (?:scared|worried|afraid)(?: that)?|what if|that) /i, ''))
    .map(({ words }) => words)
    .find((words) => /^(?:I|my|the|everyone|people|they|it|no one)\b.*(?:\bwill|\bmight|\bwon’t|’ll) \w/i.test(words));
  return fear && wordsOf(fear).length <= LONGEST_FEAR && isSpelt(fear) ? uncapitalise(fear) : undefined;
}

/** The work that follows "do it for me". */
export function workAskedFor(told: string): string | undefined {
  const rest = /\b(?:do|write) (?:it|this) for me[:,]? (.+)/i.exec(told)?.[1];
  return rest && workIn(rest) ? taskWords(rest) : undefined;
}
