import type { Kit } from '../compose/kit';
import { SITUATIONS } from '../practice/situations';
import { SAFETY_SITUATIONS } from '../practice/situations/safety';
import type { SafetySituation, Situation } from '../practice/situations/situation';
import { subjectOf } from './clauses';
import { likenessTo } from './likeness';
import { cueIn } from './match';
import { inLibraryTerms } from './school-terms';
import { wordsSharedWith } from './shared-words';

/** Fitted to model-labelled requests. People name the subject first, and what worries the pupil about it afterwards. */
const WEIGHTS = { subject: 0.56, whole: 0.3, words: 0.14, named: 0.14, namedFirst: 0.08, broad: -0.03 };
/** Less is asked of a situation that the subject itself names. */
const LEAST = { named: 0.34, unnamed: 0.44 };
const CALLED_OFF = /\b(?:cancell?ed|postponed|called off)\b/i;

const ALL: readonly Situation[] = [...SAFETY_SITUATIONS, ...SITUATIONS];
const sharedWords = wordsSharedWith(ALL, ({ title, phrases }) => [title, ...phrases]);

/** Found by its words alone, so that no score can put an everyday script in its place. */
export const findSafetySituation = (text: string): SafetySituation | undefined =>
  SAFETY_SITUATIONS.find(({ cue, oftenAnAside }) => cue.test(oftenAnAside ? subjectOf(text) : text));

export async function findSituation(kit: Kit, typed: string): Promise<Situation | undefined> {
  const text = inLibraryTerms(typed);
  const subject = subjectOf(text);
  // The usual run of something is the last thing to tell when it has been called off.
  if (CALLED_OFF.test(subject)) return SITUATIONS.find(({ id }) => id === 'timetable-change');
  const likeness = await likenessTo(kit, ALL);
  const [likeSubject, likeWhole] = await Promise.all([likeness(subject), likeness(text)]);
  const shared = sharedWords(text);
  const places = ALL.map(({ cue }) => cueIn(cue, text)?.index ?? Infinity);
  const firstPlace = Math.min(...places);
  const subjectEnd = text.indexOf(subject) + subject.length;
  const weighed = ALL.map((entry, at) => ({
    entry,
    least: places[at]! < subjectEnd ? LEAST.named : LEAST.unnamed,
    weight:
      WEIGHTS.subject * likeSubject(entry) +
      WEIGHTS.whole * likeWhole(entry) +
      WEIGHTS.words * shared(entry) +
      (places[at] === Infinity ? 0 : WEIGHTS.named + (places[at] === firstPlace ? WEIGHTS.namedFirst : 0)) +
      (entry.broad ? WEIGHTS.broad : 0),
  })).sort((a, b) => b.weight - a.weight);
  return weighed.find(({ weight, least }) => weight >= least)?.entry;
}
