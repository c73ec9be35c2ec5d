import type { Kit } from '../../compose/kit';
import { createFinder } from '../pupil-words/finder';
import { ADJUSTMENT_SITUATIONS } from './adjustments';
import { ASKING_SITUATIONS } from './asking';
import { BELONGING_SITUATIONS } from './belonging';
import { CHECKING_SITUATIONS } from './checking';
import { CHECKING_KIND_SITUATIONS } from './checking-kinds';
import { FALLING_OUT_SITUATIONS } from './falling-out';
import { INSTRUCTIONS_SITUATIONS } from './instructions';
import { JOINING_IN_SITUATIONS } from './joining-in';
import { MEANING_SITUATIONS } from './meaning';
import { REPAIR_SITUATIONS } from './repairs';
import type { HelpTopic, Situation } from './situation';
import { URGENT_SITUATIONS } from './urgent';

export const SITUATIONS = [
  INSTRUCTIONS_SITUATIONS,
  ASKING_SITUATIONS,
  JOINING_IN_SITUATIONS,
  FALLING_OUT_SITUATIONS,
  MEANING_SITUATIONS,
  CHECKING_SITUATIONS,
  ADJUSTMENT_SITUATIONS,
  BELONGING_SITUATIONS,
  REPAIR_SITUATIONS,
  CHECKING_KIND_SITUATIONS,
  URGENT_SITUATIONS,
].flat();

const finder = createFinder(SITUATIONS);

const FITS_ITS_TOPIC = 0.66;
// Likeness cannot tell who did what to whom, so a falling-out needs its cue or nearly the same words.
const FITS_A_FALLING_OUT = 0.85;
const FITS_ANOTHER_TOPIC = 0.75;
const URGENT_WITHOUT_CUE = 0.62;
const TOPIC_BONUS = 0.15;
const GENERAL_PENALTY = 0.35;
const BROAD_PENALTY = 0.22;

/** The topics that a pupil may have meant by each chip. A row about spelling is not a spelling check. */
const NEIGHBOURS: Record<HelpTopic, readonly HelpTopic[]> = {
  instructions: ['asking a teacher', 'checking my work'],
  'asking a teacher': ['instructions', 'checking my work', 'joining in', 'a falling-out'],
  'checking my work': ['instructions', 'asking a teacher'],
  'joining in': ['a falling-out', 'asking a teacher'],
  'a falling-out': ['joining in', 'what did they mean', 'asking a teacher'],
  'what did they mean': ['a falling-out', 'joining in', 'instructions', 'asking a teacher'],
};

export const isUrgent = (situation: Situation): boolean => URGENT_SITUATIONS.includes(situation);

export const generalSituation = (topic: HelpTopic): Situation =>
  SITUATIONS.find((situation) => situation.general && situation.topic === topic)!;

/** The situation that the words describe, or nothing. A pupil may tap the wrong topic, so a clear fit nearby counts. */
export async function findSituation(kit: Kit, text: string, topic: HelpTopic): Promise<Situation | undefined> {
  const matches = await finder.rank(kit, text);
  const urgent = matches.find(
    ({ entry, cued, score }, place) => isUrgent(entry) && (cued || (place === 0 && score >= URGENT_WITHOUT_CUE)),
  );
  if (urgent) return urgent.entry;
  const isNear = ({ topic: own }: Situation) => own === topic || NEIGHBOURS[topic].includes(own);
  const decided = matches.find(({ entry, cued }) => cued && entry.decisive && isNear(entry));
  if (decided) return decided.entry;
  const weight = ({ entry, score }: (typeof matches)[number]) =>
    score +
    (entry.topic === topic ? TOPIC_BONUS : 0) -
    (entry.general ? GENERAL_PENALTY : entry.broad ? BROAD_PENALTY : 0);
  const enough = topic === 'a falling-out' ? FITS_A_FALLING_OUT : FITS_ITS_TOPIC;
  const fitting = matches.filter(({ entry, score, cued }) => {
    if (isUrgent(entry)) return false;
    if (entry.topic === topic) return cued || score >= enough;
    return isNear(entry) && entry.topic !== 'checking my work' && score >= FITS_ANOTHER_TOPIC;
  });
  // The pupil's very words under the chip that they tapped count above any likeness.
  const surest = fitting.filter(({ entry, cued }) => cued && entry.topic === topic && !entry.broad && !entry.general);
  return (surest.length > 0 ? surest : fitting).sort((a, b) => weight(b) - weight(a))[0]?.entry;
}
