import type { Kit } from '../../compose/kit';
import { createFinder } from '../pupil-words/finder';
import { ASKING_SITUATIONS } from './asking';
import { CHECKING_SITUATIONS } from './checking';
import { FALLING_OUT_SITUATIONS } from './falling-out';
import { INSTRUCTIONS_SITUATIONS } from './instructions';
import { JOINING_IN_SITUATIONS } from './joining-in';
import { MEANING_SITUATIONS } from './meaning';
import type { HelpTopic, Situation } from './situation';
import { URGENT_SITUATIONS } from './urgent';

export const SITUATIONS = [
  INSTRUCTIONS_SITUATIONS,
  ASKING_SITUATIONS,
  JOINING_IN_SITUATIONS,
  FALLING_OUT_SITUATIONS,
  MEANING_SITUATIONS,
  CHECKING_SITUATIONS,
  URGENT_SITUATIONS,
].flat();

const finder = createFinder(SITUATIONS);

const FITS_ITS_TOPIC = 0.66;
const FITS_ANOTHER_TOPIC = 0.75;
const URGENT_WITHOUT_CUE = 0.62;
const TOPIC_BONUS = 0.15;
const GENERAL_PENALTY = 0.35;

export const isUrgent = (situation: Situation): boolean => URGENT_SITUATIONS.includes(situation);

export const generalSituation = (topic: HelpTopic): Situation =>
  SITUATIONS.find((situation) => situation.general && situation.topic === topic)!;

/** The situation that the words describe, or nothing. A pupil may tap the wrong topic, so a clear fit elsewhere counts. */
export async function findSituation(kit: Kit, text: string, topic: HelpTopic): Promise<Situation | undefined> {
  const matches = await finder.rank(kit, text);
  const urgent = matches.find(
    ({ entry, cued, score }, place) => isUrgent(entry) && (cued || (place === 0 && score >= URGENT_WITHOUT_CUE)),
  );
  if (urgent) return urgent.entry;
  const weight = ({ entry, score }: (typeof matches)[number]) =>
    score + (entry.topic === topic ? TOPIC_BONUS : 0) - (entry.general ? GENERAL_PENALTY : 0);
  return matches
    .filter(({ entry }) => !isUrgent(entry))
    .filter(({ entry, score, cued }) =>
      entry.topic === topic ? cued || score >= FITS_ITS_TOPIC : score >= FITS_ANOTHER_TOPIC,
    )
    .sort((a, b) => weight(b) - weight(a))[0]?.entry;
}
