import type { Kit } from '../../compose/kit';
import weights from '../../sorters/pupil-tasks.json';
import { chanceOf, sorterFrom } from '../../sorters/sorter';
import { sum } from '../../task/minutes';
import { wordsOf } from '../../text/words';
import { isRealWord } from '../pupil-words/dictionary';
import { startsWithVerb } from '../pupil-words/verbs';
import { PUPIL_TASKS } from '.';
import { respellTask } from './respell';
import { isBorneOutBy } from './signs';
import type { PupilTask, TaskFamily } from './task';

const sort = sorterFrom(weights);

/** Keeps the best of several unlikely tasks from seeming sure. */
const DOUBT = 0.1;
/** Many tiny chances would add up to outweigh one real one. */
const NOISE = 0.02;
const SURE_OF_A_TASK = { cued: 0.36, uncued: 0.5 };
/** The sorter leans on what a task is about, so the word that names the task counts several times over. */
const CUE_WEIGHT = 4;
/** The least chance for a task whose cue is all that was typed, or agrees with the chip. */
const CUE_BORNE_OUT = 0.1;
const SURE_OF_A_FAMILY = 0.5;
/** How much the chip that was tapped counts for a task in its own family, a related one, or any other. */
const BY_CHIP = { same: 2, related: 0.6, other: 0.01 };
const RELATED: Partial<Record<TaskFamily, readonly TaskFamily[]>> = {
  writing: ['worksheet', 'project', 'reading'],
  reading: ['worksheet'],
  maths: ['worksheet', 'revising'],
  revising: ['worksheet', 'maths', 'reading'],
  project: ['making', 'writing'],
  making: ['project'],
  tidying: ['getting ready'],
  'getting ready': ['tidying', 'any'],
};
/** What is made counts above what it is about: a poster on fractions is a poster. */
const ITS_TOPIC = /(?<=\w{4}) (?:about|on|showing|explaining|needs?|with) .*/;
/** Pupils tap "reading" for writing about a book too. */
const IS_WRITTEN = /\b(?:write|review|report|summar\w+|essay)\b/i;
const MADE: readonly TaskFamily[] = ['writing', 'project'];

function weightOf({ family }: PupilTask, chip: TaskFamily): number {
  const related = RELATED[chip];
  return !related ? 1 : family === chip ? BY_CHIP.same : related.includes(family) ? BY_CHIP.related : BY_CHIP.other;
}

/**
 * The kind of task that some words describe. Failing that it is their family's general task, or nothing.
 * The task is usually named in the `opening` clause, so that has a vote of its own.
 */
export async function findTask(
  kit: Kit,
  text: string,
  chip: TaskFamily = 'any',
  opening = text,
): Promise<PupilTask | undefined> {
  const views = [respellTask(text), respellTask(opening).replace(ITS_TOPIC, '')].filter(Boolean);
  const words = wordsOf(text);
  if (
    !words.some((word) => /\d/.test(word) || isRealWord(word)) &&
    !PUPIL_TASKS.some(({ cue }) => cue?.test(views[0] ?? ''))
  )
    return undefined;
  const votes = await Promise.all(views.map((view) => sort(kit, view)));
  const head = views.at(-1)!;
  const name = head.replace(/^(?:my|an?|the) /, '');
  // "Deliver a letter" names a piece of work, but is not the making of one.
  const doneToIt = chip === 'any' && !startsWithVerb(head) && /^(\w+)(?<!ing) (?:an?|the|my) /.exec(head)?.[1];
  const meant = chip === 'reading' && IS_WRITTEN.test(opening) ? 'any' : chip;
  const scores = PUPIL_TASKS.map((task) => {
    const chance = sum(votes.map((vote) => chanceOf(vote, task.id.replace('task-', '')))) / votes.length;
    const cued = task.cue?.exec(head)?.[0];
    if (cued && doneToIt && !cued.startsWith(doneToIt) && MADE.includes(task.family))
      return { task, isCued: false, score: 0 };
    const isBorneOut = cued && (cued === name || (task.family === chip && chip !== 'any' && !task.general));
    const evidence =
      Math.max(chance < NOISE ? 0 : chance, isBorneOut ? CUE_BORNE_OUT : 0) *
      (cued && (!task.general || cued === name) ? CUE_WEIGHT : 1);
    return { task, isCued: !!cued, score: evidence * weightOf(task, meant) };
  }).sort((a, b) => b.score - a.score);
  const total = sum(scores.map(({ score }) => score)) + DOUBT;
  const { task, isCued, score } = scores[0]!;
  const fits = isBorneOutBy(task, views[0]!);
  if (fits && score / total >= SURE_OF_A_TASK[isCued ? 'cued' : 'uncued']) return task;
  if (!fits && chip !== task.family) return undefined;
  const ofItsFamily = sum(scores.map((each) => (each.task.family === task.family ? each.score : 0)));
  return ofItsFamily / total >= SURE_OF_A_FAMILY
    ? PUPIL_TASKS.find(({ general, family }) => general && family === task.family && family !== 'any')
    : undefined;
}
