import { similarity, type Kit } from '../../compose/kit';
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

// One phrase can be near by chance. With no cue, the words must be near to all of a situation's phrases taken together,
// and clearly nearer than to any other's.
const FITS_AS_A_WHOLE = 0.55;
const BEARS_OUT_A_CUE = 0.3;
const CLEAR_LEAD = 0.05;
const NEARLY_THE_SAME_WORDS = 0.8;
const FITS_ANOTHER_TOPIC = 0.5;
const URGENT_WITHOUT_CUE = 0.62;
const BROAD_PENALTY = 0.15;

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

/** Cosine to the middle of an entry's phrases. */
async function likenessTo(kit: Kit, { phrases }: Situation, words: Float32Array): Promise<number> {
  const vectors = await kit.embedFixed(phrases);
  const middle = words.map((_, at) => vectors.reduce((sum, vector) => sum + vector[at]!, 0));
  return similarity(words, middle) / (Math.sqrt(similarity(middle, middle)) || 1);
}

/** The situation that the words describe, or nothing. A pupil may tap the wrong topic, so a clear fit nearby counts. */
export async function findSituation(kit: Kit, text: string, topic: HelpTopic): Promise<Situation | undefined> {
  const plain = finder.respell(text);
  const matches = await kit.rank(SITUATIONS, plain);
  const urgent = matches.find(
    ({ entry, cued, score }, place) => isUrgent(entry) && (cued || (place === 0 && score >= URGENT_WITHOUT_CUE)),
  );
  if (urgent) return urgent.entry;

  const near = matches.filter(({ entry }) => !isUrgent(entry) && [topic, ...NEIGHBOURS[topic]].includes(entry.topic));
  const decided = near.find(({ entry, cued }) => cued && entry.decisive);
  if (decided) return decided.entry;

  const words = await kit.embed(plain);
  const weighed = await Promise.all(
    near
      .filter(({ entry }) => !entry.general)
      .map(async (match) => ({ ...match, likeness: await likenessTo(kit, match.entry, words) })),
  );
  const weight = ({ entry, likeness }: (typeof weighed)[number]) => likeness - (entry.broad ? BROAD_PENALTY : 0);
  const best = (some: typeof weighed) => [...some].sort((a, b) => weight(b) - weight(a))[0];

  const own = weighed.filter(({ entry }) => entry.topic === topic).sort((a, b) => b.likeness - a.likeness);
  const named = best(own.filter(({ cued, entry, likeness }) => cued && !entry.broad && likeness >= BEARS_OUT_A_CUE));
  if (named) return named.entry;
  const cued = best(own.filter((match) => match.cued));
  const [first, second] = own as [(typeof own)[number], (typeof own)[number]];
  const isClear = first.likeness >= FITS_AS_A_WHOLE && first.likeness - second.likeness >= CLEAR_LEAD;
  const alike = isClear ? first : own.find(({ score, cued }) => !cued && score >= NEARLY_THE_SAME_WORDS);
  const nearby = weighed.filter(
    ({ entry, cued, likeness }) =>
      cued && entry.topic !== 'checking my work' && !entry.broad && likeness >= FITS_ANOTHER_TOPIC,
  );
  return best([cued, alike, ...nearby].filter((match) => match !== undefined))?.entry;
}
