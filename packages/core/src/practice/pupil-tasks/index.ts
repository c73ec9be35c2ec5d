import { CUE_BONUS, type Kit, type Match } from '../../compose/kit';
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

const finder = createFinder(PUPIL_TASKS);
export const respellTask = finder.respell;

const SURE_WITHOUT_CUE = 0.62;
const SURE_OF_AN_OPEN_WORD = 0.5;
const SURE_BY_MEANING_ALONE = 0.75;
const FAMILY_BONUS = 0.2;
const NARROW_BONUS = 0.55;
const BROAD_BONUS = 0.25;
// These chips say plainly what sort of work it is, so a word from another sort counts for less.
const PLAIN_CHIPS: readonly TaskFamily[] = ['maths', 'tidying', 'getting ready'];
const STRAY_PENALTY = 0.7;
// What is made counts above what it is about: a poster on fractions is a poster.
const TOPIC_PENALTY = 0.7;
const TOPIC_STARTS = /\b(?:about|on|showing|explaining)\b/;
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

/** The kind of task that the words describe, or nothing when none clearly fits. */
export async function findTask(kit: Kit, text: string, family?: TaskFamily): Promise<PupilTask | undefined> {
  if (text === '') return undefined;
  const plain = respellTask(text);
  const ranked = await kit.rank(PUPIL_TASKS, plain);
  const isCued = ranked.some(({ cued }) => cued);
  const matches = ranked.filter((match) =>
    isCued
      ? match.cued && isBorneOut(match, plain, family)
      : match.score >= (match.entry.family === family ? SURE_WITHOUT_CUE : SURE_BY_MEANING_ALONE),
  );
  const topicAt = plain.search(TOPIC_STARTS);
  const weighed = matches.map(({ entry, score, cued }) => {
    const narrowness = !cued || entry.general ? 0 : entry.broad ? BROAD_BONUS : NARROW_BONUS;
    const isOnlyTheTopic = cued && topicAt > 0 && plain.search(entry.cue!) > topicAt;
    const isStray = PLAIN_CHIPS.includes(family ?? 'any') && ['writing', 'reading', 'making'].includes(entry.family);
    const penalty = Math.max(
      isStray ? STRAY_PENALTY : 0,
      isVague(entry) ? VAGUE_PENALTY : 0,
      isOnlyTheTopic ? TOPIC_PENALTY : 0,
    );
    return { entry, weight: score + (entry.family === family ? FAMILY_BONUS : 0) + narrowness - penalty };
  });
  return weighed.sort((a, b) => b.weight - a.weight)[0]?.entry ?? findSkillTask(kit, plain);
}
