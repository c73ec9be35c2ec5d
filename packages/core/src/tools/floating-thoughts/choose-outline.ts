import type { Kit } from '../../compose/kit';
import { findNeed } from '../../practice/nudges';
import { findTask, isVague, taskById } from '../../practice/pupil-tasks';
import type { PupilTask } from '../../practice/pupil-tasks/task';
import type { Thought } from '../../practice/pupil-tasks/thoughts';
import { brokenDown, inTurn, ownParts, ownSteps, withReminders, type Job, type Outline } from './outline';
import { partsLeft, partsNeeded } from './parts';

interface Request {
  /** What the pupil typed, tidied. */
  told: string;
  thoughts: Thought[];
  /** The kind of task that they tapped. */
  chosen: PupilTask;
  minutes: number;
}

const CHORES = ['tidying', 'getting ready'];
const HAS_QUESTIONS = ['maths', 'worksheet', 'reading', 'revising'];

const isWorthKeeping = ({ kind, words }: Thought) =>
  kind === 'event' || (/^(?:my|the|\w+’s) /i.test(words) && !/\b(?:head|brain)\b/.test(words));

async function asJob(kit: Kit, thought: Thought): Promise<Job> {
  const task = await findTask(kit, thought.words);
  return { thought, task: task?.general && task.family === 'any' ? undefined : task };
}

/** Work that is partly done starts from what is left. */
async function fromHalfWay(kit: Kit, { told, minutes }: Request, task: PupilTask): Promise<Outline | undefined> {
  const left = await Promise.all(partsLeft(told).map((words) => asJob(kit, { words, kind: 'name', urgency: 1 })));
  if (left.length > 1) return { ...withReminders(inTurn(left, minutes), []), title: undefined, name: task.name };
  if (task.id === 'task-essay' && /\bintro/i.test(told) && !/\bconclusion\b/i.test(told))
    return brokenDown(taskById('task-essay-body'), told);
  if (left[0]?.task && !left[0].task.general) return brokenDown(left[0].task, told);
  if (task.id === 'task-story' || task.id === 'task-story-rest') return brokenDown(taskById('task-story-rest'), told);
  return HAS_QUESTIONS.includes(task.family) ? undefined : brokenDown(taskById('task-carry-on'), told);
}

async function forAList(kit: Kit, { thoughts, chosen, minutes, told }: Request): Promise<Outline> {
  const doable = thoughts.filter(({ kind, words }) => kind !== 'feeling' && kind !== 'done' && !findNeed(words));
  const read = await Promise.all(doable.filter(({ kind }) => kind !== 'event').map((thought) => asJob(kit, thought)));
  // "My essay is late" names a job, but "it is so boring" does not.
  const jobs = read.filter(({ thought, task }) => thought.kind !== 'remark' || (task && !isVague(task)));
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
  const task = found && (!isVague(found) || chosen.id === 'task-any' || isWrittenQuestions) ? found : chosen;
  const halfWay = thoughts.some(({ kind }) => kind === 'done') && (await fromHalfWay(kit, request, task));
  if (halfWay) return halfWay;
  const parts = task.family === 'getting ready' ? [] : partsNeeded(told);
  // The parts of a poster are all of the work, but those of a report only come on top of the writing.
  if (parts.length > 1 && (task.family !== 'writing' || task.general)) return ownParts(task, told, parts);

  // What follows "pack my bag" is what goes in it.
  if (
    chosen.family === 'getting ready' &&
    task.family === chosen.family &&
    /\b(?:need|bring|take|with)\b(?! to)/i.test(told)
  )
    return brokenDown(task, told);

  const listed = thoughts.filter(({ kind, words }) => (kind === 'instruction' || kind === 'name') && !findNeed(words));
  // "Get ready" only heads the list that follows it.
  const named = listed.length > 2 && /^get ready\b/i.test(listed[0]!.words) ? listed.slice(1) : listed;
  // A stray noun is a second job only if it is the same sort of work.
  const isLikeTheChip = ({ family }: PupilTask) =>
    CHORES.includes(family) === CHORES.includes(chosen.family) || chosen.family === 'any';
  const jobs = (await Promise.all(named.map((thought) => asJob(kit, thought)))).filter(
    (job) => job.thought.kind === 'instruction' || (job.task && !isVague(job.task) && isLikeTheChip(job.task)),
  );
  const steps = jobs.map(({ thought }) => thought).filter(({ kind }) => kind === 'instruction');
  const kinds = new Set(jobs.flatMap((job) => (job.task && !isVague(job.task) ? [job.task] : [])));
  // "Read it and answer the questions" is one known task, but "research owls and make a leaflet" is two.
  const coversBoth = jobs.length === 2 && task.family === 'reading' && !task.general;
  const narrowKinds = [...kinds].filter((each) => !each.general);
  const isSeveral =
    narrowKinds.length === jobs.length || new Set([...kinds].map(({ family }) => family)).size === jobs.length;
  if (jobs.length > 1 && isSeveral && !coversBoth) return withReminders(inTurn(jobs, minutes), []);
  if (
    steps.length > 2 ||
    (steps.length === 2 && !coversBoth && (task.general || task.broad || task.family === 'tidying'))
  )
    return ownSteps(
      kit,
      jobs.filter(({ thought }) => thought.kind === 'instruction'),
    );
  return { ...brokenDown(task, told), isGeneral: told !== '' && task.id === 'task-any' };
}
