import type { Kit } from '../compose/kit';
import { SITUATIONS } from '../practice/situations';
import { SAFETY_SITUATIONS } from '../practice/situations/safety';
import type { SafetySituation, Situation } from '../practice/situations/situation';
import { sentencesOf } from '../text/sentences';
import { contentStems } from '../text/words';
import { subjectOf } from './clauses';
import { likenessTo } from './likeness';
import { cueIn } from './match';
import { inLibraryTerms } from './school-terms';
import { wordsSharedWith } from './shared-words';

/** Fitted to model-labelled requests. People name the subject first, and what worries the pupil about it afterwards. */
const WEIGHTS = { subject: 0.56, whole: 0.3, words: 0.14, named: 0.14, namedFirst: 0.08, broad: -0.03 };
/** Less is asked of a situation that the subject itself names. */
const LEAST = { named: 0.34, unnamed: 0.44, onlyWhere: 0.56 };
const CALLED_OFF = /\b(?:cancell?ed|postponed|called off)\b/i;

const ALL: readonly Situation[] = [...SAFETY_SITUATIONS, ...SITUATIONS];
const sharedWords = wordsSharedWith(ALL, ({ title, phrases }) => [title, ...phrases]);

const REPORTS_OF_HARM = ['not-safe', 'bullying', 'body-safety', 'stranger'];
const ONLY_FEARED =
  /\b(?:what if|(?:worried|worries|scared|afraid|anxious|thinks)\b[^.]{0,40}\b(?:will|might|going to))\b/i;
const A_DRILL = /\b(?:drill|emergency|alarm|siren|safety)\b/i;

/** The sentence that says what a request is about. */
export const topicOf = (text: string): string =>
  sentencesOf(text.slice(Math.max(0, text.indexOf(subjectOf(text)))))[0] ?? text;

/**
 * Found by its words alone, so that no score can put an everyday script in its place. Harm counts wherever it is
 * reported. A drill or a hazard mentioned in passing does not take over a request about some other event.
 */
export function findSafetySituation(text: string, details = ''): SafetySituation | undefined {
  const subject = subjectOf(text);
  const topic = topicOf(text);
  const namesAnEvent = SITUATIONS.some(({ inOrder, cue }) => inOrder && cueIn(cue, inLibraryTerms(topic)));
  const whole = `${text}\n${details}`;
  const scope = ({ id, oftenAnAside }: SafetySituation) => {
    if (oftenAnAside) return subject;
    if (id === 'bullying' && namesAnEvent)
      return sentencesOf(whole)
        .filter((sentence) => !ONLY_FEARED.test(sentence) || /\bagain\b/i.test(sentence))
        .join('\n');
    if (REPORTS_OF_HARM.includes(id) || A_DRILL.test(topic)) return whole;
    return namesAnEvent ? topic : id === 'online' ? whole : text;
  };
  return SAFETY_SITUATIONS.find((entry) => entry.cue.test(scope(entry)));
}

const ANY_REQUEST = new Set(
  contentStems(`going getting having being doing coming taking starting ready first time new next last week day today tomorrow
    school class whole year help need want know doesn't don't can't won't forget order before after during between off him keep
    worried scared anxious nervous upset hate hard struggle refuse cope`),
);
const AFTER_THE_HEAD = / (?:for|at|in|on|with|before|after|during) .*/i;

/** How much of the wording the situation accounts for, from 0 to 1. */
export function shareExplained({ title, phrases, happens, why, feel, can }: Situation, words: string): number {
  const known = new Set(
    contentStems([title, ...phrases, why, feel, ...[...happens, ...can].map(([text]) => text)].join(' ')),
  );
  const asked = contentStems(inLibraryTerms(words)).filter((word) => !ANY_REQUEST.has(word) && !/\d/.test(word));
  return asked.length === 0 ? 1 : asked.filter((word) => known.has(word)).length / asked.length;
}

export async function findSituation(kit: Kit, typed: string): Promise<Situation | undefined> {
  const text = inLibraryTerms(typed);
  const subject = subjectOf(text);
  // The usual run of something is the last thing to tell when it has been called off.
  if (CALLED_OFF.test(subject)) return SITUATIONS.find(({ id }) => id === 'timetable-change');
  const likeness = await likenessTo(kit, ALL);
  const [likeSubject, likeWhole] = await Promise.all([likeness(subject), likeness(text)]);
  const shared = sharedWords(text);
  const head = subject.replace(AFTER_THE_HEAD, '');
  const headEnd = text.indexOf(head) + head.length;
  const places = ALL.map(({ cue }) => cueIn(cue, text)?.index ?? Infinity);
  // In "a fingerprint for the canteen", the canteen is only where something else happens.
  const isOnlyWhere = (entry: Situation, at: number) => places[at]! >= headEnd && shareExplained(entry, head) === 0;
  const firstPlace = Math.min(...places);
  const subjectEnd = text.indexOf(subject) + subject.length;
  const weighed = ALL.map((entry, at) => ({
    entry,
    least: places[at]! >= subjectEnd ? LEAST.unnamed : isOnlyWhere(entry, at) ? LEAST.onlyWhere : LEAST.named,
    weight:
      WEIGHTS.subject * likeSubject(entry) +
      WEIGHTS.whole * likeWhole(entry) +
      WEIGHTS.words * shared(entry) +
      (places[at] === Infinity ? 0 : WEIGHTS.named + (places[at] === firstPlace ? WEIGHTS.namedFirst : 0)) +
      (entry.broad ? WEIGHTS.broad : 0),
  })).sort((a, b) => b.weight - a.weight);
  return weighed.find(({ weight, least }) => weight >= least)?.entry;
}
