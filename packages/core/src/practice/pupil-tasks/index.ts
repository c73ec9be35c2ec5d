import { CUE_BONUS, type Kit, type Match } from '../../compose/kit';
import { clausesOf } from '../pupil-words/clauses';
import { createFinder } from '../pupil-words/finder';
import { BY_VERB_TASKS } from './by-verb';
import { EVERYDAY_TASKS } from './everyday';
import { findSkillTask } from './from-skill';
import { HOME_JOB_TASKS } from './home-jobs';
import { LEARNING_TASKS } from './learning';
import { PROJECTS_TASKS } from './projects';
import { onlyMentions, restsOnAnOpenWord } from './senses';
import { STUDY_TASKS } from './study';
import { SUBJECT_TASKS } from './subjects';
import type { PupilTask, TaskFamily } from './task';
import { TEXT_TYPE_TASKS } from './text-types';
import { WRITING_TASKS } from './writing';

export const PUPIL_TASKS = [
  WRITING_TASKS,
  STUDY_TASKS,
  LEARNING_TASKS,
  PROJECTS_TASKS,
  EVERYDAY_TASKS,
  TEXT_TYPE_TASKS,
  SUBJECT_TASKS,
  HOME_JOB_TASKS,
  BY_VERB_TASKS,
].flat();

export const taskById = (id: string): PupilTask => PUPIL_TASKS.find((task) => task.id === id)!;

export const CHORES: readonly TaskFamily[] = ['tidying', 'getting ready'];

const finder = createFinder(PUPIL_TASKS);
export const respellTask = finder.respell;

const SURE_WITHOUT_CUE = 0.62;
const SURE_OF_AN_OPEN_WORD = 0.5;
const SURE_BY_MEANING_ALONE = 0.75;
const FAMILY_BONUS = 0.2;
const NARROW_BONUS = 0.55;
const BROAD_BONUS = 0.35;
/** The other sorts of work that a pupil may mean by each chip. */
const ALSO_FITS: Partial<Record<TaskFamily, readonly TaskFamily[]>> = {
  writing: ['worksheet', 'project', 'reading'],
  reading: ['worksheet', 'writing'],
  maths: ['worksheet', 'revising'],
  revising: ['worksheet', 'maths', 'reading', 'project'],
  project: ['making', 'writing'],
  making: ['project'],
  tidying: [],
  'getting ready': [],
};
// These chips say plainly what sort of work it is, so no word from another sort outweighs them.
const PLAIN_CHIPS: readonly TaskFamily[] = ['maths', 'making', 'tidying'];
// The task is named first. What comes up after that is mostly a part of it, or a remark.
const AFTERTHOUGHT_PENALTY = 0.3;
// "Persuasive letter" says more than "persuasive" or "letter".
const INSIDE_ANOTHER_CUE_PENALTY = 0.3;
// What is made counts above what it is about: a poster on fractions is a poster.
const TOPIC_PENALTY = 0.7;
const TOPIC_STARTS = /\b(?:about|on|showing|explaining|needs (?!to))\b/;
// "Homework" and "questions" say little, so any other cue comes first.
const VAGUE_PENALTY = 0.3;

export const isVague = ({ general, family }: PupilTask): boolean =>
  general === true && (family === 'worksheet' || family === 'any');

/** A cue is enough in the family that the pupil tapped. Elsewhere, a doubtful one needs the meaning to agree. */
function isBorneOut({ entry, score }: Match<PupilTask>, plain: string, family?: TaskFamily): boolean {
  if (entry.family === family ? family !== 'any' : family === 'project' && entry.family === 'making') return true;
  const likeness = score - CUE_BONUS;
  if (onlyMentions(entry, plain)) return likeness >= SURE_BY_MEANING_ALONE;
  return !restsOnAnOpenWord(entry, plain) || likeness >= SURE_OF_AN_OPEN_WORD;
}

const fitsChip = ({ family }: PupilTask, chip: TaskFamily = 'any') =>
  family === chip || (ALSO_FITS[chip]?.includes(family) ?? true);

/** The kind of task that the words describe, or nothing when none clearly fits. `family` is the chip tapped. */
export async function findTask(kit: Kit, text: string, family?: TaskFamily): Promise<PupilTask | undefined> {
  if (text === '') return undefined;
  const plain = respellTask(text);
  const ranked = await kit.rank(PUPIL_TASKS, plain);
  const cued = ranked.filter((match) => match.cued);
  const opening =
    clausesOf(text)
      .map(({ words }) => respellTask(words))
      .find((words) => cued.some(({ entry }) => entry.cue!.test(words))) ?? plain;
  const isInOpening = ({ cue }: PupilTask) => plain.search(cue!) < plain.indexOf(opening) + opening.length;
  const isOnlyAPart = (entry: PupilTask) =>
    family === 'project' && entry.family !== family && !entry.cue!.test(plain.split(/ needs? (?!to )/)[0]!);
  const outweighsChip = ({ entry, score }: Match<PupilTask>) =>
    !PLAIN_CHIPS.includes(family!) && isInOpening(entry) && score - CUE_BONUS >= SURE_OF_AN_OPEN_WORD;

  const matches = cued.filter(
    (match) =>
      isBorneOut(match, plain, family) &&
      ((fitsChip(match.entry, family) && !isOnlyAPart(match.entry)) || outweighsChip(match)),
  );
  const topicAt = plain.search(TOPIC_STARTS);
  const cueWords = matches.map(({ entry }) => entry.cue!.exec(plain)![0]);
  const weighed = matches.map(({ entry, score }, at) => {
    const narrowness = entry.general ? 0 : entry.broad ? BROAD_BONUS : NARROW_BONUS;
    const isInsideAnother = cueWords.some((words) => words !== cueWords[at] && words.includes(cueWords[at]!));
    const penalty = Math.max(
      isVague(entry) ? VAGUE_PENALTY : 0,
      topicAt > 0 && plain.search(entry.cue!) > topicAt ? TOPIC_PENALTY : 0,
      isInOpening(entry) ? 0 : AFTERTHOUGHT_PENALTY,
      isInsideAnother ? INSIDE_ANOTHER_CUE_PENALTY : 0,
    );
    return { entry, weight: score + (entry.family === family ? FAMILY_BONUS : 0) + narrowness - penalty };
  });
  const alike = ranked.find(
    ({ entry, score }) => score >= (entry.family === family ? SURE_WITHOUT_CUE : SURE_BY_MEANING_ALONE),
  );
  const best = cued.length > 0 ? weighed.sort((a, b) => b.weight - a.weight)[0] : alike;
  return best?.entry ?? findSkillTask(kit, plain);
}
