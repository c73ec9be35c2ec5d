import type { Kit } from '../../compose/kit';
import { findNeed } from '../../practice/nudges';
import { CHORES, findTask, isVague, respellTask, taskById } from '../../practice/pupil-tasks';
import { findHoldUp } from '../../practice/pupil-tasks/hold-ups';
import { clutterSteps, kitIn } from '../../practice/pupil-tasks/part-steps';
import { partsLeft, partsNeeded, topicsTested } from '../../practice/pupil-tasks/parts';
import type { PupilTask } from '../../practice/pupil-tasks/task';
import { readThought, type Thought } from '../../practice/pupil-tasks/thoughts';
import { asksToHaveItDone } from '../../practice/pupil-words/asides';
import { brokenDown, inTurn, ownSteps, withOwnSteps, withReminders, type Job, type Outline } from './outline';
import { inOwnParts, partSteps, withShortfall } from './own-parts';

interface Request {
  /** What the pupil typed, tidied. */
  told: string;
  thoughts: Thought[];
  /** The kind of task that they tapped. */
  chosen: PupilTask;
  minutes: number;
}

const POINTS_BACK = /\b(?:it|them|their|its)\b/;
/** "Get the pony ready" and "the kitchen" only name the list that follows. */
const HEADS_A_LIST = /^get (?:\w+ ){0,3}ready\b|^sort out |^(?:the|my) \w+$/i;
const NEEDS_SEEING_TO = /^(?:s?he|it|they)(?:(?:’s|’ve) got| ha(?:s|ve) to(?! be)| needs?) /i;
const HAS_QUESTIONS = ['maths', 'worksheet', 'reading', 'revising'];

const isWorthKeeping = ({ kind, words }: Thought) =>
  kind === 'event' ||
  (/^(?:my|the|(?!it|there|that)\w+’s) /i.test(words) &&
    !/\b(?:head|brain)\b|\bat \d/.test(words) &&
    !findHoldUp(words));

const isInTheWay = ({ words }: Thought) => findHoldUp(words)?.step !== undefined;

async function asJob(kit: Kit, thought: Thought): Promise<Job> {
  const task = await findTask(kit, thought.words);
  return { thought, task: task?.general && task.family === 'any' ? undefined : task };
}

/** Work that is partly done starts from what is left. */
async function fromHalfWay(kit: Kit, { told, minutes }: Request, task: PupilTask): Promise<Outline | undefined> {
  const left = await Promise.all(partsLeft(told).map((words) => asJob(kit, readThought(words))));
  const carryOn = { ...brokenDown(taskById('task-carry-on'), told), name: task.name };
  if (left.length > 1)
    return left.every((job) => job.task ?? job.thought.kind === 'instruction')
      ? { ...inTurn(left, minutes), title: undefined, name: task.name }
      : { ...carryOn, chunks: partSteps(task, partsLeft(told)), done: 'Each part that was left has had a first go.' };
  if (left.length === 0 && partsNeeded(told).length > 1) return inOwnParts(task, told);
  if (task.id === 'task-essay' && /\bintro/i.test(told) && !/\bconclusion\b/i.test(told))
    return brokenDown(taskById('task-essay-body'), told);
  if (left[0]?.task && !left[0].task.general) return brokenDown(left[0].task, told);
  if (task.id === 'task-story' || task.id === 'task-story-rest') return brokenDown(taskById('task-story-rest'), told);
  return HAS_QUESTIONS.includes(task.family) ? undefined : carryOn;
}

async function forAList(kit: Kit, { thoughts, chosen, minutes, told }: Request): Promise<Outline> {
  const doable = thoughts.filter(({ kind, words }) => kind !== 'feeling' && kind !== 'done' && !findNeed(words));
  const read = await Promise.all(doable.filter(({ kind }) => kind !== 'event').map((thought) => asJob(kit, thought)));
  // "My essay is late" names a job, but "it is so boring" does not.
  const jobs = read.filter(
    ({ thought, task }) =>
      thought.kind !== 'remark' || isInTheWay(thought) || (task && !isVague(task) && !findHoldUp(thought.words)),
  );
  const events = doable.filter((thought) => !jobs.some((job) => job.thought === thought) && isWorthKeeping(thought));
  if (jobs.length > 1) return withReminders(inTurn(jobs, minutes), events);
  const [only] = jobs;
  const isKnown = only?.task && !isVague(only.task);
  return withReminders(isKnown ? brokenDown(only.task!, only.thought.words) : brokenDown(chosen, told), events);
}

export async function chooseOutline(kit: Kit, request: Request): Promise<Outline> {
  const { told, thoughts, chosen, minutes } = request;
  if (chosen.id === 'task-many') return forAList(kit, request);

  const withoutDone = thoughts
    .filter(({ kind }) => kind !== 'done')
    .map(({ words }) => words)
    .join('. ');
  const found = await findTask(kit, thoughts.some(({ kind }) => kind === 'done') ? withoutDone : told, chosen.family);
  // A vague word such as "homework" says less than the chip does.
  const isWrittenQuestions = chosen.family === 'writing' && /question|sheet/i.test(told);
  // In "I need a poster, a timeline and a speech", no one part is the task.
  const needed = chosen.family === 'project' ? partsNeeded(told) : [];
  const isOnePart = needed.length > 1 && !found?.cue?.test(respellTask(told.slice(0, told.indexOf(needed[0]!))));
  const task =
    found && !isOnePart && (!isVague(found) || chosen.id === 'task-any' || isWrittenQuestions) ? found : chosen;
  // With several topics to learn, one of them ("graphs") does not say what the task is.
  const isForATest =
    chosen.family === 'revising' || (chosen.family === 'maths' && /\b(?:test|exam|quiz)\b/i.test(told));
  if (isForATest && task.family !== 'revising' && task.id !== 'task-times-tables' && topicsTested(told).length > 1)
    return inOwnParts(taskById('task-revising'), told);
  const halfWay = thoughts.some(({ kind }) => kind === 'done') && (await fromHalfWay(kit, request, task));
  if (halfWay) return withShortfall(halfWay, told);
  // What follows "pack my bag" or "it needs" belongs to the one task.
  const inside =
    task.family === 'getting ready' ? kitIn(told) : task.family === 'tidying' ? clutterSteps(told) : partsNeeded(told);
  if (inside.length > 1) return inOwnParts(task, told);

  // With no known task to break down, several things in the way are the work.
  const errands = thoughts.filter((thought) => thought.kind === 'instruction' || isInTheWay(thought));
  if (CHORES.includes(chosen.family) && task.general && errands.length > 1 && errands.some(isInTheWay))
    return forAList(kit, { ...request, thoughts: errands });

  // "Get my bike ready" is no task of its own, so the things said after it are the work.
  const [heading, ...said] = thoughts;
  const toSeeTo = said.filter(
    ({ kind, words }) => kind === 'instruction' || kind === 'name' || NEEDS_SEEING_TO.test(words),
  );
  if (chosen.family === 'any' && toSeeTo.length > 1 && HEADS_A_LIST.test(heading!.words))
    return { ...inTurn(await Promise.all(toSeeTo.map((thought) => asJob(kit, thought))), minutes), title: undefined };

  const listed = thoughts.filter(({ kind, words }) => (kind === 'instruction' || kind === 'name') && !findNeed(words));
  const named = listed.length > 2 && HEADS_A_LIST.test(listed[0]!.words) ? listed.slice(1) : listed;
  // A stray noun is a second job only if it is the same sort of work.
  const isLikeTheChip = ({ family }: PupilTask) =>
    CHORES.includes(family) === CHORES.includes(chosen.family) || chosen.family === 'any';
  const jobs = (await Promise.all(named.map((thought) => asJob(kit, thought)))).filter(
    (job) =>
      job.thought.kind === 'instruction' ||
      (job.task && !isVague(job.task) && job.task !== chosen && isLikeTheChip(job.task)),
  );
  const steps = jobs.map(({ thought }) => thought).filter(({ kind }) => kind === 'instruction');
  const kinds = new Set(jobs.flatMap((job) => (job.task && !isVague(job.task) ? [job.task] : [])));
  // "Read it and answer the questions" is one known task, but "research owls and make a leaflet" is two.
  const saysHow =
    jobs[0]?.thought.kind === 'name' &&
    jobs[1]?.thought.kind === 'instruction' &&
    !/\b(?:and|also|then)\b(?: I)?(?: also| still)?(?: \w+ to)? $/.test(
      told.slice(0, told.indexOf(jobs[1].thought.words)),
    );
  const coversBoth =
    jobs.length === 2 &&
    !task.general &&
    (saysHow || task.family === 'reading' || jobs[1]!.task?.general || POINTS_BACK.test(jobs[1]!.thought.words));
  const narrowKinds = [...kinds].filter((each) => !each.general);
  const isSeveral =
    narrowKinds.length === jobs.length || new Set([...kinds].map(({ family }) => family)).size === jobs.length;
  if (jobs.length > 1 && isSeveral && !coversBoth) return inTurn(jobs, minutes);
  if (steps.length > 2 || (steps.length === 2 && !coversBoth && (task.general || task.broad)))
    return ownSteps(
      kit,
      jobs.filter(({ thought }) => thought.kind === 'instruction'),
    );
  const others = jobs.filter((job) => job.thought !== named[0] && !task.cue?.test(respellTask(job.thought.words)));
  return {
    ...withOwnSteps(inOwnParts(task, told), asksToHaveItDone(told) ? [] : others),
    isGeneral: told !== '' && task.id === 'task-any',
  };
}
