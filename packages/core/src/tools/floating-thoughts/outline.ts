// Decides what the chunks are: the pupil's own instructions in order, or one task broken down while others wait.
import type { Kit } from '../../compose/kit';
import type { Draft } from '../../compose/plan';
import { choosePicture } from '../../pictures/choose';
import { findNeed } from '../../practice/nudges';
import { findTask, isVague, taskById } from '../../practice/pupil-tasks';
import { particularsOf, partsOf } from '../../practice/pupil-tasks/particulars';
import type { PupilTask } from '../../practice/pupil-tasks/task';
import type { Thought } from '../../practice/pupil-tasks/thoughts';
import { fill } from '../../text/template';
import { capitalise, listOf, shorten } from '../../text/words';

export interface Outline {
  /** The pupil's words for what is being worked on, if they gave any. */
  focus: string;
  start: Draft;
  chunks: (Draft & { minutes: number })[];
  canWait: Draft[];
  done: string;
  /** Nothing in the library fitted the pupil's words. */
  isGeneral: boolean;
}

const OWN_STEP_MINUTES = 5;
const LONGEST_THOUGHT = 70;
const NEATENING: Draft = {
  text: 'Checking it and making it neat. Do one part at a time first.',
  picture: 'hourglass-not-done',
};

export const inQuotes = (words: string): string => `“${shorten(words, LONGEST_THOUGHT)}”`;

function brokenDown(task: PupilTask, words: string): Omit<Outline, 'focus' | 'isGeneral'> {
  const particulars = particularsOf(words);
  const filled = <T extends Draft>(action: T): T => ({ ...action, text: fill(action.text, particulars) });
  return {
    start: filled(task.start),
    chunks: task.chunks.map(filled),
    canWait: [{ text: task.canWait, picture: 'hourglass-not-done' }],
    done: task.done,
  };
}

async function ownSteps(kit: Kit, typed: string, steps: Thought[]): Promise<Outline> {
  const chunks = await Promise.all(
    steps.map(async ({ words }) => ({
      text: `${capitalise(words)}.`,
      picture: await choosePicture(kit, words),
      minutes: OWN_STEP_MINUTES,
      fixed: true,
    })),
  );
  return {
    focus: typed,
    start: { text: `Get what you need for the first part: ${inQuotes(steps[0]!.words)}.`, picture: 'open-hands' },
    chunks,
    canWait: [NEATENING],
    done: `Each part is ticked. The last one is ${inQuotes(steps[steps.length - 1]!.words)}.`,
    isGeneral: false,
  };
}

function ownParts(task: PupilTask, typed: string, parts: string[]): Outline {
  return {
    ...brokenDown(task, typed),
    focus: typed,
    chunks: parts.map((part) => ({
      text: `Work on this part only: ${inQuotes(part)}.`,
      picture: 'puzzle-piece',
      minutes: OWN_STEP_MINUTES,
      fixed: true,
    })),
    canWait: [NEATENING],
    done: `You have each part: ${listOf(parts.map(inQuotes))}.`,
    isGeneral: false,
  };
}

interface Job {
  thought: Thought;
  task?: PupilTask;
}

function oneOfMany(jobs: Job[], reminders: Thought[]): Outline {
  const [first, ...others] = [...jobs].sort((a, b) => a.thought.urgency - b.thought.urgency) as [Job, ...Job[]];
  const plan = brokenDown(first.task ?? taskById('task-any'), first.thought.words);
  const pressing = others.filter(({ thought }) => thought.urgency === 0);
  const waiting = others.map(({ thought }) => thought).filter(({ urgency }) => urgency > 0);
  return {
    ...plan,
    focus: first.thought.words,
    canWait: [
      ...pressing.map(({ thought }) => ({
        label: 'Straight after this',
        text: `${inQuotes(thought.words)}. Tell an adult if there is not enough time.`,
        picture: 'alarm-clock',
        fixed: true,
      })),
      ...[...waiting, ...reminders].map(({ words }) => ({ text: inQuotes(words), picture: 'pushpin', fixed: true })),
    ],
    isGeneral: first.task === undefined,
  };
}

/** `chosen` is the kind of task that the pupil tapped. */
export async function outline(kit: Kit, typed: string, thoughts: Thought[], chosen: PupilTask): Promise<Outline> {
  const isList = chosen.id === 'task-many';
  const doable = thoughts.filter(({ words, isFeeling }) => !isFeeling && !findNeed(words));
  const read = await Promise.all(
    doable.map(async (thought) => ({ thought, task: await findTask(kit, thought.words) })),
  );
  const jobs = read.filter(({ thought, task }) =>
    task ? task.family !== 'any' : !thought.isRemark && (isList || thought.isInstruction),
  );
  const steps = doable.filter((thought) => thought.isInstruction);
  const isSequence = steps.length >= 2 && steps.length === jobs.length && steps.every(({ urgency }) => urgency === 1);
  const families = new Set(jobs.flatMap(({ task }) => (task && task.family !== 'worksheet' ? [task.family] : [])));
  const found = await findTask(kit, typed, chosen.family);

  if (!isList && isSequence && (steps.length > 2 || !found || found.general)) return ownSteps(kit, typed, steps);
  const reminders = doable.filter((each) => each.urgency !== 1 && !jobs.some(({ thought }) => thought === each));
  if (jobs.length > 1 && (isList || (families.size > 1 && !isSequence))) return oneOfMany(jobs, reminders);
  // A vague word such as "homework" says less than the chip does.
  const isWrittenQuestions = chosen.family === 'writing' && /question|sheet/i.test(typed);
  const task = found && (!isVague(found) || chosen.id === 'task-any' || isWrittenQuestions) ? found : chosen;
  const parts = partsOf(typed);
  if (parts.length > 1) return ownParts(task, typed, parts);
  return { ...brokenDown(task, typed), focus: typed, isGeneral: typed !== '' && task.id === 'task-any' };
}
