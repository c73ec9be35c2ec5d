import { CUE_BONUS, type Kit, type Match } from '../../compose/kit';
import { createFinder } from '../pupil-words/finder';
import { EVERYDAY_TASKS } from './everyday';
import { LEARNING_TASKS } from './learning';
import { PROJECTS_TASKS } from './projects';
import { onlyMentions, restsOnAnOpenWord } from './senses';
import { STUDY_TASKS } from './study';
import type { PupilTask, TaskFamily } from './task';
import { WRITING_TASKS } from './writing';

export const PUPIL_TASKS = [WRITING_TASKS, STUDY_TASKS, LEARNING_TASKS, PROJECTS_TASKS, EVERYDAY_TASKS].flat();

export const taskById = (id: string): PupilTask => PUPIL_TASKS.find((task) => task.id === id)!;

const finder = createFinder(PUPIL_TASKS);
export const respellTask = finder.respell;

const SURE_WITHOUT_CUE = 0.62;
const SURE_OF_AN_OPEN_WORD = 0.5;
const SURE_BY_MEANING_ALONE = 0.75;
const FAMILY_BONUS = 0.2;
const NARROW_BONUS = 0.2;
// "Homework" and "questions" say little, so any other cue comes first.
const VAGUE_PENALTY = 0.3;

export const isVague = ({ general, family }: PupilTask): boolean =>
  general === true && (family === 'worksheet' || family === 'any');

/** A cue is enough in the family that the pupil tapped. Elsewhere, a doubtful one needs the meaning to agree. */
function isBorneOut({ entry, score }: Match<PupilTask>, plain: string, family?: TaskFamily): boolean {
  if (entry.family === family && family !== 'any') return true;
  const likeness = score - CUE_BONUS;
  if (onlyMentions(entry, plain)) return likeness >= SURE_BY_MEANING_ALONE;
  return !restsOnAnOpenWord(entry, plain) || likeness >= SURE_OF_AN_OPEN_WORD;
}

/** The kind of task that the words describe, or nothing when none clearly fits. */
export async function findTask(kit: Kit, text: string, family?: TaskFamily): Promise<PupilTask | undefined> {
  if (text === '') return undefined;
  const ranked = await finder.rank(kit, text);
  const plain = respellTask(text);
  const isCued = ranked.some(({ cued }) => cued);
  const matches = ranked.filter((match) =>
    isCued
      ? match.cued && isBorneOut(match, plain, family)
      : match.score >= (match.entry.family === family ? SURE_WITHOUT_CUE : SURE_BY_MEANING_ALONE),
  );
  const weighed = matches.map(({ entry, score, cued }) => {
    const bonus = (entry.family === family ? FAMILY_BONUS : 0) + (cued && !entry.general ? NARROW_BONUS : 0);
    return { entry, weight: score + bonus - (isVague(entry) ? VAGUE_PENALTY : 0) };
  });
  return weighed.sort((a, b) => b.weight - a.weight)[0]?.entry;
}
