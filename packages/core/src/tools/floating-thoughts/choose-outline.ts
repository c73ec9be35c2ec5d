import type { Kit } from '../../compose/kit';
import { CHORES, isVague, taskById } from '../../practice/pupil-tasks';
import { isDeclined } from '../../practice/pupil-tasks/declined';
import { findTask } from '../../practice/pupil-tasks/find';
import { holdUpOf } from '../../practice/pupil-tasks/hold-ups';
import { clutterSteps, kitIn } from '../../practice/pupil-tasks/part-steps';
import { partsLeft, partsNeeded, topicsTested } from '../../practice/pupil-tasks/parts';
import { isAboutTheWork, workWordsIn, type SortedThought } from '../../practice/pupil-tasks/remarks';
import { respellTask } from '../../practice/pupil-tasks/respell';
import type { PupilTask } from '../../practice/pupil-tasks/task';
import { isAWondering, readThought } from '../../practice/pupil-tasks/thoughts';
import { asksToHaveItDone } from '../../practice/pupil-words/asides';
import { wordCount } from '../../text/words';
import { brokenDown, inTurn, ownSteps, withOwnSteps, withReminders, type Job, type Outline } from './outline';
import { inOwnParts, partSteps, withShortfall } from './own-parts';

interface Request {
  /** What the pupil typed, tidied. */
  told: string;
  thoughts: SortedThought[];
  /** The kind of task that they tapped. */
  chosen: PupilTask;
  minutes: number;
}

const POINTS_BACK = /\b(?:it|them|their|its|her|him)\b/;
/** "Get the pony ready" and "the kitchen" only name the list that follows. */
const HEADS_A_LIST = /^get (?:\w+ ){0,3}ready\b|^(?:sort out|go for) |^(?:the|my) \w+$/i;
const ADDS_A_JOB = /(?:\b(?:and|also|then|plus)|\+)(?: I)?(?: also| still)?(?: \w+ to| have| got)? $/;
const HAS_DONE = /\bI(?:’ve| have)? (?:done|did|made|written|wrote|built|finished)\b/;
const LEARNT_WHOLE = ['times-tables', 'spellings', 'map-learning', 'vocabulary', 'lines', 'speaking-test'].map(
  (id) => `task-${id}`,
);
const LONGEST_NAME = 6;
const HAS_QUESTIONS = ['maths', 'worksheet', 'reading', 'revising'];

const isInTheWay = (thought: SortedThought) => holdUpOf(thought)?.step !== undefined;

/** "My essay is late" names a job, but "it is so boring" does not. */
const mayBeAJob = ({ kind, sense, words }: SortedThought) =>
  kind !== 'rule' &&
  !isAWondering(words) &&
  (sense === 'job' || sense === 'late' || sense === 'due' || (kind !== 'remark' && (!sense || sense === 'detail')));

async function asJob(kit: Kit, thought: SortedThought): Promise<Job> {
  // "Wash her" says too little to tell one kind of washing from another.
  const isBare = isInTheWay(thought) || /^\w+ (?:it|them|her|him)\b/.test(thought.words);
  const task = isBare ? undefined : await findTask(kit, thought.words);
  return { thought, task: task?.general && task.family === 'any' ? undefined : task };
}

const jobsIn = (kit: Kit, thoughts: SortedThought[]) => Promise.all(thoughts.map((thought) => asJob(kit, thought)));

/** Work that is partly done starts from what is left. */
async function fromHalfWay(kit: Kit, { told, minutes }: Request, task: PupilTask): Promise<Outline | undefined> {
  const left = await jobsIn(kit, partsLeft(told).map(readThought));
  const carryOn = { ...brokenDown(taskById('task-carry-on'), told), name: task.name };
  if (left.length > 1)
    return left.every((job) => job.task && !job.task.general && /^(?:the|an?|my) /.test(job.thought.words))
      ? { ...inTurn(left, minutes), title: undefined, name: task.name }
      : { ...carryOn, chunks: partSteps(task, partsLeft(told)), done: 'Each part that was left has had a first go.' };
  if (left.length === 0 && partsNeeded(told).length > 1) return { ...inOwnParts(task, told), start: carryOn.start };
  if (task.id === 'task-essay' && /\bintro/i.test(told) && !/\bconclusion\b/i.test(told))
    return brokenDown(taskById('task-essay-body'), told);
  if (left[0]?.task && !left[0].task.general) return brokenDown(left[0].task, told);
  if (task.id === 'task-story' || task.id === 'task-story-rest') return brokenDown(taskById('task-story-rest'), told);
  return HAS_QUESTIONS.includes(task.family) || task.id === 'task-essay-body' ? undefined : carryOn;
}

async function forAList(kit: Kit, { thoughts, chosen, minutes, told }: Request): Promise<Outline> {
  const read = await jobsIn(
    kit,
    thoughts.filter((thought) => mayBeAJob(thought) || isInTheWay(thought) || !thought.sense),
  );
  const jobs = read.filter(
    ({ thought, task }) =>
      isInTheWay(thought) ||
      (task && !isVague(task)) ||
      thought.sense === 'job' ||
      (thought.kind === 'instruction' && !thought.sense) ||
      (thought.kind === 'name' && thought.sense !== 'due' && wordCount(thought.words) <= LONGEST_NAME),
  );
  const events = thoughts.filter(({ sense }) => sense === 'event');
  if (jobs.length > 1) return withReminders(inTurn(jobs, minutes), events);
  const whole = await findTask(kit, told);
  const task = jobs[0]?.task ?? (whole?.cue?.test(respellTask(told)) && !whole.general ? whole : chosen);
  return withReminders(brokenDown(task, jobs[0]?.thought.words ?? ''), events);
}

async function mainTask(kit: Kit, { thoughts, chosen, told }: Request, work: string): Promise<PupilTask> {
  const opening = thoughts.find((thought, at) =>
    at === 0 ? thought.kind !== 'remark' || isAboutTheWork(thought) : thought.sense === 'job',
  );
  const found = await findTask(kit, opening ? work : told, chosen.family, opening?.words);
  // A vague word such as "homework" says less than the chip does.
  const isWrittenQuestions = chosen.family === 'writing' && /question|sheet/i.test(work);
  return found && (!isVague(found) || chosen.id === 'task-any' || isWrittenQuestions) ? found : chosen;
}

export async function chooseOutline(kit: Kit, request: Request): Promise<Outline> {
  const { told, thoughts, chosen, minutes } = request;
  if (chosen.id === 'task-many') return forAList(kit, request);

  // A request to have the work done still says what the work is.
  const work =
    workWordsIn(told, thoughts) || (thoughts.some((each) => isDeclined(each) && each.sense !== 'to-tool') ? '' : told);
  const task = await mainTask(kit, request, work);
  // With several topics to learn, one of them ("graphs") does not say what the task is.
  const isForATest =
    chosen.family === 'revising' || (chosen.family === 'maths' && /\b(?:test|exam|quiz)\b/i.test(work));
  if (isForATest && !LEARNT_WHOLE.includes(task.id) && topicsTested(work).length > 1)
    return inOwnParts(taskById('task-revising'), work);
  const isPartDone =
    (/^finish (?:off )?my /i.test(told) && thoughts.filter(mayBeAJob).length === 1) ||
    thoughts.some(({ sense }) => sense === 'part-done') ||
    (HAS_DONE.test(told) && partsLeft(told).length > 0);
  const halfWay = isPartDone && (await fromHalfWay(kit, request, task));
  if (halfWay) return withShortfall(halfWay, told);
  // What follows "pack my bag" or "it needs" belongs to the one task.
  const inside =
    task.family === 'getting ready' ? kitIn(work) : task.family === 'tidying' ? clutterSteps(work) : partsNeeded(work);
  if (inside.length > 1) return inOwnParts(task, work);
  // In getting ready, several things in the way are the work.
  if (chosen.family === 'getting ready' && thoughts.filter(isInTheWay).length > 1) return forAList(kit, request);

  const listed = thoughts.filter(mayBeAJob);
  const isHeaded = listed.length > 2 && HEADS_A_LIST.test(listed[0]!.words);
  const named = isHeaded ? listed.slice(1) : listed;
  // A stray noun is a second job only if it is the same sort of work.
  const isLikeTheChip = ({ family }: PupilTask) =>
    CHORES.includes(family) === CHORES.includes(chosen.family) || chosen.family === 'any';
  const read = await jobsIn(kit, named);
  if (
    read[0] &&
    read[0].thought === thoughts[0] &&
    read[0].thought.kind === 'name' &&
    read[0].task?.family !== task.family
  )
    read[0].task = task;
  const jobs = read.filter(
    ({ thought, task: own }) =>
      thought.kind === 'instruction' ||
      (own && (thought.sense === 'job' || (!thought.sense && !own.general)) && isLikeTheChip(own)),
  );
  const orders = jobs.filter(({ thought }) => thought.kind === 'instruction');
  const second = jobs[1]?.thought;
  // "Read it and answer the questions" is one known task, but "research owls and make a leaflet" is two.
  const coversBoth =
    jobs.length === 2 &&
    !task.general &&
    (!ADDS_A_JOB.test(told.slice(0, told.indexOf(second!.words))) ||
      (task.family === 'reading' && !['revising', 'maths'].includes(jobs[1]!.task?.family ?? '')) ||
      POINTS_BACK.test(second!.words));
  if (jobs.length === 2 && task.family === 'reading' && /\bquestions\b/.test(second!.words))
    return brokenDown(taskById('task-comprehension'), work);
  const areUnalike = new Set(jobs.flatMap((job) => job.task ?? [])).size === jobs.length;
  const isOneSequence = orders.length > 2 && chosen.family !== 'any';
  if (jobs.length > 1 && areUnalike && !coversBoth && !isOneSequence) return inTurn(jobs, minutes);
  if (orders.length > 2 || (orders.length === 2 && (task.general || isHeaded))) return ownSteps(kit, orders);
  const others = jobs.filter((job) => job.thought !== named[0] && job.task !== task);
  return {
    ...withOwnSteps(inOwnParts(task, work), asksToHaveItDone(told) ? [] : others),
    isGeneral: told !== '' && task.id === 'task-any',
  };
}
