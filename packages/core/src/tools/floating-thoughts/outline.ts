// The ways to lay work out as chunks: one task broken down, the pupil's own steps, or several jobs in turn.
import type { Kit } from '../../compose/kit';
import type { Draft } from '../../compose/plan';
import { choosePicture } from '../../pictures/choose';
import { holdUpOf } from '../../practice/pupil-tasks/hold-ups';
import { particularsOf } from '../../practice/pupil-tasks/particulars';
import type { SortedThought } from '../../practice/pupil-tasks/remarks';
import { respellTask } from '../../practice/pupil-tasks/respell';
import type { PupilTask } from '../../practice/pupil-tasks/task';
import type { Thought } from '../../practice/pupil-tasks/thoughts';
import { asYours } from '../../practice/pupil-words/pronouns';
import { withParticulars } from '../../practice/pupil-words/slots';
import { isEasyToRead } from '../../safety/reading';
import { capitalise, contentStems, listOf, shorten, wordsOf } from '../../text/words';
import { FIRST_MINUTES, type Timed } from './timing';

export interface Outline {
  /** Said in place of the pupil's name for the task. */
  title?: string;
  /** What to call the task when the pupil's words do not make a name. */
  name?: string;
  start: Draft;
  chunks: (Draft & Timed)[];
  canWait: Draft[];
  done: string;
  /** Nothing in the library fitted the pupil's words. */
  isGeneral?: boolean;
  /** The task is to find something. */
  isASearch?: boolean;
}

export interface Job {
  thought: SortedThought;
  task?: PupilTask;
}

const OWN_STEP_MINUTES = 6;
const SHORT_STEP = 4;
const LONGEST_EXTRA_STEP = 7;
const LONGEST_THOUGHT = 80;

export const inQuotes = (words: string): string => `“${shorten(words, LONGEST_THOUGHT)}”`;

export const waiting = (text: string): Draft => ({ text, picture: 'hourglass-not-done' });
const NEATENING = waiting('Checking it and making it neat. Do one part at a time first.');

/** Fills wording with the particulars of `words`, unless they make a sentence too long. The topic is said once. */
function wordingFor(words: string): (wording: string) => string {
  let particulars = particularsOf(words);
  return (wording) => {
    const text = withParticulars(wording, particulars);
    if (!isEasyToRead(text)) return withParticulars(wording, particularsOf(''));
    if (/\{(?:about|topic)\}/.test(wording)) particulars = { ...particulars, about: '' };
    return text;
  };
}

export function brokenDown(task: PupilTask, words: string): Outline {
  const worded = wordingFor(words);
  const filled = <T extends Draft>(action: T): T => ({ ...action, text: worded(action.text), fixed: true });
  return {
    name: task.name,
    start: filled(task.start),
    chunks: task.chunks.map(filled),
    canWait: [waiting(worded(task.canWait))],
    done: worded(task.done),
    isASearch: task.id === 'task-find-it',
  };
}

const LEARNS_FACTS = /^(?:learn (?:what|about|the (?:names|facts|words|parts))|revise|memori[sz]e)\b/i;
const HOT_OR_SHARP = /^(?:chop|iron|mow|peel|carve)\b/i;

const asStep = (words: string) =>
  `${capitalise(asYours(words))}.${HOT_OR_SHARP.test(words) ? ' Check with an adult first.' : ''}`;

/** "Research a god" is short because it leaves out how, and "make a drum out of a tin" is a whole task. */
function ownStep({ thought, task }: Job): string {
  const isBig = wordsOf(thought.words).length <= SHORT_STEP || /^(?:make|build) an? /i.test(thought.words);
  const needsHow =
    task &&
    task.cue?.test(respellTask(thought.words)) &&
    !task.general &&
    !['getting ready', 'tidying', 'any'].includes(task.family) &&
    isBig &&
    !/^\w+ (?:it|them|her|him)\b/.test(thought.words);
  if (needsHow) return `${asStep(thought.words)} ${wordingFor(thought.words)(task.inOneGo)}`;
  return (
    asStep(thought.words) + (LEARNS_FACTS.test(thought.words) ? ' Read a little, cover it, and test yourself.' : '')
  );
}

/** Instructions that were copied in are already steps. */
export async function ownSteps(kit: Kit, jobs: Job[]): Promise<Outline> {
  const steps = jobs.map(({ thought }) => thought);
  const chunks = await Promise.all(
    jobs.map(async (job) => ({
      text: ownStep(job),
      picture: await choosePicture(kit, job.thought.words),
      minutes: OWN_STEP_MINUTES,
      fixed: true,
    })),
  );
  return {
    start: {
      text: `Get out what you need for the first part: ${inQuotes(steps[0]!.words)}.`,
      picture: 'open-hands',
    },
    chunks,
    canWait: [NEATENING],
    done: `Each part is ticked. The last one is ${inQuotes(steps[steps.length - 1]!.words)}.`,
  };
}

/** Adds the pupil's own instructions that the usual steps leave out: "and write a summary". */
export function withOwnSteps(outline: Outline, jobs: Job[]): Outline {
  const covered = contentStems([outline.name, outline.start.text, ...outline.chunks.map(({ text }) => text)].join(' '));
  const extra = jobs
    .filter(({ thought }) => thought.kind === 'instruction' && wordsOf(thought.words).length <= LONGEST_EXTRA_STEP)
    .filter(({ thought }) => !covered.includes(contentStems(thought.words).pop()!))
    .map((job) => ({ text: ownStep(job), picture: 'bullseye', minutes: QUICK_JOB_MINUTES, fixed: true }) as const);
  return { ...outline, chunks: [...outline.chunks, ...extra] };
}

const MOST_JOBS = 5;
const QUICK_JOB_MINUTES = 4;
const LONG_JOB_MINUTES = 10;
const LEAST_SHARE = 0.7;
const CANNOT_WAIT = ['task-meal', 'task-pet', 'task-dog-walk'];
const QUICK_JOBS = [
  'pet',
  'bag',
  'contact',
  'card',
  'email',
  'signed',
  'charge',
  'bins',
  'teeth',
  'swimming',
  'present',
  'find-it',
  'washing',
  'dishwasher',
].map((id) => `task-${id}`);
const QUICK_VERBS =
  /^(?:bring|give|hand|return|put|get|take|ask|tell|print|water|text|reply|send|check|sign|wipe|fill|empty|remember)\b/i;

const urgencyOf = ({ thought, task }: Job) => (task && CANNOT_WAIT.includes(task.id) ? 0 : thought.urgency);
export const labelOf = ({ words }: Thought): string => capitalise(shorten(words, LONGEST_THOUGHT));

const statedMinutes = ({ words }: Thought) => Number(/\b([1-9]\d?) ?min/i.exec(words)?.[1] ?? 0);

function minutesFor({ thought, task }: Job): number {
  if (statedMinutes(thought) > 0) return statedMinutes(thought);
  const holdUp = holdUpOf(thought)?.step;
  if (holdUp) return holdUp.minutes;
  const isQuick = task
    ? QUICK_JOBS.includes(task.id)
    : thought.kind !== 'instruction' || QUICK_VERBS.test(thought.words);
  return isQuick ? QUICK_JOB_MINUTES : LONG_JOB_MINUTES;
}

const isUnderWay = ({ thought, task }: Job) =>
  ['writing', 'making', 'project'].includes(task?.family ?? '') &&
  /\b(?:finish|finished|done|late|coursework|folio|half)\b/i.test(thought.words);

const FETCHING: Draft = { text: 'Go to where you will do this, and get one thing you need.', picture: 'open-hands' };

function startOf(job: Job): Draft {
  if (isUnderWay(job))
    return {
      label: labelOf(job.thought),
      text: 'Put it in front of you, and find where you stopped.',
      picture: 'open-hands',
    };
  const start = job.task ? brokenDown(job.task, job.thought.words).start : FETCHING;
  return { ...start, label: labelOf(job.thought) };
}

function turnOf(job: Job): Outline['chunks'][number] {
  const { thought, task } = job;
  const isSetLength = statedMinutes(thought) > 0 || task?.family === 'getting ready';
  const chunk = { minutes: minutesFor(job), isSetLength, picture: task?.start.picture ?? 'bullseye', fixed: true };
  const holdUp = holdUpOf(thought)?.step;
  if (holdUp) return { ...chunk, ...holdUp, isSetLength: true, label: labelOf(thought) };
  // Work that is late or being finished may be past the library's usual first moves.
  if (task && isUnderWay(job))
    return {
      ...chunk,
      label: labelOf(job.thought),
      text: 'Work on the next part that is not done yet. Mark where you stop.',
    };
  if (task && !(thought.kind === 'instruction' && task.family === 'any'))
    return { ...chunk, label: labelOf(job.thought), text: wordingFor(thought.words)(task.inOneGo) };
  if (thought.kind === 'instruction') return { ...chunk, text: asStep(thought.words) };
  const move = /^(?:s?he|they) ha\w+ to /i.test(thought.words)
    ? 'Practise this together a few times.'
    : 'Write down the first thing this needs, and do it if you can.';
  return { ...chunk, label: labelOf(job.thought), text: `${move} Ask an adult if you are not sure how.` };
}

/** The most pressing jobs that fit the time, and always two. */
function forToday(ordered: Job[], minutes: number): Job[] {
  let left = minutes - FIRST_MINUTES;
  return ordered
    .filter((job, place) => {
      const needs = minutesFor(job) * LEAST_SHARE;
      const fits = place < 2 || (needs <= left && urgencyOf(job) < 2);
      if (fits) left -= needs;
      return fits;
    })
    .slice(0, MOST_JOBS);
}

export const atItsOwnTime = ({ words }: Thought): Draft => ({
  text: `You wrote ${inQuotes(words)}. Set an alarm, or ask someone to remind you.`,
  picture: 'alarm-clock',
  fixed: true,
});

function forLater(job: Job): Draft {
  const words = inQuotes(capitalise(job.thought.words));
  if (job.thought.sense === 'event') return atItsOwnTime(job.thought);
  if (job.thought.kind === 'remark' && !job.task && !holdUpOf(job.thought))
    return {
      text: `${words} is on your mind too. You can tell an adult about it at any time.`,
      picture: 'thought-balloon',
      fixed: true,
    };
  if (urgencyOf(job) > 0) return { text: `${words} is safe on this list for later.`, picture: 'pushpin', fixed: true };
  return {
    label: 'Straight after this',
    text: `${words}. Tell an adult if there is not enough time.`,
    picture: 'alarm-clock',
    fixed: true,
  };
}

/** Each job that fits the time becomes a chunk under the pupil's own words, the most pressing first. */
export function inTurn(jobs: Job[], minutes: number): Outline {
  const ordered = [...jobs].sort((a, b) => urgencyOf(a) - urgencyOf(b));
  const today = forToday(ordered, minutes);
  const left = ordered.filter((job) => !today.includes(job));
  // With only two jobs there is room for the second to have a small start of its own.
  const [first, second] = today as [Job, Job];
  const hasRoom = today.length === 2 && second.task && minutesFor(second) === LONG_JOB_MINUTES && minutes >= 20;
  // Something in the way that is quickly cleared makes the best start.
  const quick =
    today.length > 2 && !first.task
      ? today.find((job) => holdUpOf(job.thought)?.step && minutesFor(job) < QUICK_JOB_MINUTES)
      : undefined;
  const named = `You have given each of these a turn: ${listOf(today.map(({ thought }) => inQuotes(thought.words)))}.`;
  return {
    title: 'One thing at a time',
    start: quick ? { ...holdUpOf(quick.thought)!.step!, label: labelOf(quick.thought) } : startOf(first),
    chunks: hasRoom
      ? [turnOf(first), { ...startOf(second), minutes: FIRST_MINUTES }, turnOf(second)]
      : today.filter((job) => job !== quick).map(turnOf),
    canWait: left.map(forLater),
    done: isEasyToRead(named)
      ? named
      : 'Each job above has had a turn. You have marked where you stopped on any that are not finished.',
  };
}

/** Adds what the pupil mentioned that is not work for now, so that nothing they typed is lost. */
export function withReminders(outline: Outline, reminders: SortedThought[]): Outline {
  return { ...outline, canWait: [...outline.canWait, ...reminders.map((thought) => forLater({ thought }))] };
}
