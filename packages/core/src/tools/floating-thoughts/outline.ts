// Decides what the chunks are: the pupil's own instructions in order, several jobs in turn, or one task broken down.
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
import { FIRST_MINUTES } from './timing';

export interface Outline {
  /** The pupil's words for what is being worked on, if they gave any. */
  focus: string;
  /** Said in place of the focus, when there is more than one. */
  title?: string;
  /** What to call the task when the pupil's words do not make a name. */
  name?: string;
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

const UNFINISHED: Draft = {
  text: 'Any part that is left when its time is up. Note where you got to.',
  picture: 'hourglass-not-done',
};

const parked = ({ words }: Thought): Draft => ({
  text: `${inQuotes(words)} is safe on this list for later.`,
  picture: 'pushpin',
  fixed: true,
});

function brokenDown(task: PupilTask, words: string): Omit<Outline, 'focus' | 'isGeneral'> {
  const particulars = particularsOf(words);
  const filled = <T extends Draft>(action: T): T => ({ ...action, text: fill(action.text, particulars) });
  return {
    name: task.name,
    start: filled(task.start),
    chunks: task.chunks.map(filled),
    canWait: [{ text: task.canWait, picture: 'hourglass-not-done' }],
    done: fill(task.done, particulars),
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

const MOST_JOBS = 5;
const LEAST_MINUTES_EACH = 7;
const QUICK_JOB_MINUTES = 4;
const LONG_JOB_MINUTES = 10;
const CANNOT_WAIT = ['task-meal', 'task-pet', 'task-dog-walk'];
const QUICK_JOBS = ['task-pet', 'task-bag', 'task-contact', 'task-card'];

const urgencyOf = ({ thought, task }: Job) => (task && CANNOT_WAIT.includes(task.id) ? 0 : thought.urgency);

/** Each job that fits the time becomes one chunk under the pupil's own words, the most pressing first. */
function inTurn(jobs: Job[], reminders: Thought[], minutes: number): Outline {
  const ordered = [...jobs].sort((a, b) => urgencyOf(a) - urgencyOf(b));
  const room = Math.min(
    MOST_JOBS,
    Math.floor((minutes - FIRST_MINUTES) / LEAST_MINUTES_EACH),
    jobs.filter((job) => urgencyOf(job) < 2).length,
  );
  const today = ordered.slice(0, Math.max(2, room));
  const first = today[0]!;
  const taskOf = (job: Job) => job.task ?? taskById('task-any');
  const labelOf = (job: Job) => capitalise(shorten(job.thought.words, LONGEST_THOUGHT));
  const left = ordered.slice(today.length);
  return {
    focus: '',
    title: 'One thing at a time',
    start: { ...brokenDown(taskOf(first), first.thought.words).start, label: labelOf(first) },
    chunks: today.map((job) => ({
      label: labelOf(job),
      text: fill(taskOf(job).inOneGo, particularsOf(job.thought.words)),
      picture: taskOf(job).start.picture,
      minutes: QUICK_JOBS.includes(taskOf(job).id) ? QUICK_JOB_MINUTES : LONG_JOB_MINUTES,
      fixed: true,
    })),
    canWait: [
      ...left.map((job) =>
        urgencyOf(job) === 0
          ? {
              label: 'Straight after this',
              text: `${inQuotes(job.thought.words)}. Tell an adult if there is not enough time.`,
              picture: 'alarm-clock',
              fixed: true,
            }
          : parked(job.thought),
      ),
      ...reminders.map(parked),
      ...(left.length + reminders.length === 0 ? [UNFINISHED] : []),
    ],
    done: `You have worked on each of these, and ticked it: ${listOf(today.map(({ thought }) => inQuotes(thought.words)))}.`,
    isGeneral: today.every((job) => job.task === undefined),
  };
}

/** `chosen` is the kind of task that the pupil tapped. */
export async function outline(
  kit: Kit,
  typed: string,
  thoughts: Thought[],
  chosen: PupilTask,
  minutes: number,
): Promise<Outline> {
  const isList = chosen.id === 'task-many';
  const doable = thoughts.filter(({ words, isFeeling }) => !isFeeling && !findNeed(words));
  const read = await Promise.all(
    doable.map(async (thought) => ({ thought, task: await findTask(kit, thought.words) })),
  );
  const jobs = read.filter(({ thought, task }) =>
    task ? task.family !== 'any' || !task.general : !thought.isRemark && (isList || thought.isInstruction),
  );
  const steps = doable.filter((thought) => thought.isInstruction);
  const isSequence = steps.length >= 2 && steps.length === jobs.length && steps.every(({ urgency }) => urgency === 1);
  const families = new Set(jobs.flatMap(({ task }) => (task && task.family !== 'worksheet' ? [task.family] : [])));
  const found = await findTask(kit, typed, chosen.family);

  if (!isList && isSequence && (steps.length > 2 || !found || found.general)) return ownSteps(kit, typed, steps);
  const reminders = doable.filter((each) => each.urgency !== 1 && !jobs.some(({ thought }) => thought === each));
  // "Research owls and make a leaflet" is two kinds of work, and breaking down one would lose the other.
  const narrowTasks = new Set(jobs.flatMap(({ task }) => (task && !task.general ? [task] : [])));
  const isTwoKinds = isSequence && narrowTasks.size === jobs.length;
  if (jobs.length > 1 && (isList || isTwoKinds || (families.size > 1 && !isSequence)))
    return inTurn(jobs, reminders, minutes);
  // A vague word such as "homework" says less than the chip does.
  const isWrittenQuestions = chosen.family === 'writing' && /question|sheet/i.test(typed);
  const task = found && (!isVague(found) || chosen.id === 'task-any' || isWrittenQuestions) ? found : chosen;
  const parts = partsOf(typed);
  if (parts.length > 1) return ownParts(task, typed, parts);
  return { ...brokenDown(task, typed), focus: typed, isGeneral: typed !== '' && (!found || task.id === 'task-any') };
}
