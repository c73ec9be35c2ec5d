// Sorts each clause that a teacher types with a goal: the lesson itself, a note on the class, or a request.
import type { Kit } from '../../compose/kit';
import { isAffirming } from '../../safety/affirming';
import { chanceOf } from '../../sorters/sorter';
import { withoutDeclined } from '../../task/left-out';
import { withoutFullStop } from '../../text/words';
import { likeliestSubject, sortPlanning } from './kind-of';
import { leadOf, type Lead } from './leads';
import { isAnOrder } from './own-aim';
import { beforeRemark } from './remarks';
import { requestsIn } from './requests';

export const LIKELY = 0.3;
export const SURE = 0.7;
export const A_HINT = 0.15;
const MOST_CLAUSES = 3;
const BEFORE_A_NEW_SUBJECT =
  /(?:[,;] (?:and |but |so )?| [–—-] | (?:and|but|because|so|as) (?:as soon as )?| \()(?=(?:I|we|they|s?he|please|need|want|hoping)[ '’]|it(?:['’]s| is| was| can))/i;
const ABOUT_SOMEONE = /(?= [–—-] \p{Lu}\p{Ll}+ (?:\p{Ll}+ed|threw|hit|is|has|was|will|can)\b)/u;
/** “Why ice floats but iron doesn’t” only sounds as if it ended in a remark. */
const AN_OPEN_QUESTION = /\b(?:how|why|what|whether|which)\b[^,;:?(–—-]{0,80}$/i;
const A_PERSON = /\b(?:s?he|him|her|my|boy|girl|child|pupil|student|refus\w+|hates|struggl\w+|lazy|ADHD|autis\w+)\b/i;
const ARRANGEMENTS =
  /^(?:(?:time|duration|materials|resources|equipment|standards|expectations|outcomes|name|where|homework):|gear \d)/i;
const WHICH_CLASSES =
  /^(?:\d(?:st|nd|rd|th)|(?:years?|grades?|[YP]) ?\d) ?(?:and|&|\/) ?\S+ (?:together|combined|composite)$/i;
const ABOUT_ONE_PUPIL = /^s?he(?:['’]s| \w+(?:s|ed|n['’]?t)) /i;
const A_REMARK =
  /^(?:I|we|they|s?he|it|there(?= (?:is|are)|['’]s)|this|his|her|please|how (?:do|can) I|can you)[ '’](?!s (?:vs|and|or) )/i;

export interface Clause extends Lead {
  typed: string;
  /** It is `doubtful` when nothing shows that it is about the lesson, or that it is not. */
  is: 'content' | 'doubtful' | 'remark' | 'declined' | 'label';
  subjectChance: number;
  requests: string[];
}

async function readClause(kit: Kit, typed: string): Promise<Clause> {
  const lead = leadOf(typed);
  const sorted = await sortPlanning(kit, lead.words || typed);
  const requests = requestsIn(await sortPlanning(kit, typed), typed);
  const subjectChance = likeliestSubject(sorted).chance;
  const own = Math.max(subjectChance, chanceOf(sorted, 'lesson-detail'));
  const [note, admin] = [chanceOf(sorted, 'class-note'), chanceOf(sorted, 'admin')];

  function whatItIs(): Clause['is'] {
    if (requests.length > 0 || withoutDeclined(typed) !== typed) return 'declined';
    if (!/\p{L}{2}/u.test(lead.words) || ARRANGEMENTS.test(typed)) return 'label';
    if (lead.role === 'goal') return 'content';
    if (WHICH_CLASSES.test(typed) || ABOUT_ONE_PUPIL.test(typed)) return 'remark';
    if (note > Math.max(LIKELY, own) || (own < SURE && (A_REMARK.test(lead.words) || !isAffirming(typed))))
      return 'remark';
    if (lead.role || ((own >= LIKELY || isAnOrder(lead.words)) && Math.max(note, admin) < A_HINT)) return 'content';
    return admin > Math.max(LIKELY, own) ? 'label' : 'doubtful';
  }
  return { ...lead, typed, is: whatItIs(), subjectChance, requests };
}

/** A remark may run on from the topic with no mark between them. */
async function apartFromRemark(kit: Kit, clause: string, opens: boolean): Promise<Clause[]> {
  const kept = beforeRemark(clause.split(ABOUT_SOMEONE)[0]!);
  const rest = clause.slice(kept.length).trim();
  if (kept && rest && !(AN_OPEN_QUESTION.test(kept) && !A_PERSON.test(rest))) {
    const [topic, remark] = [await readClause(kit, kept.replace(/[\s(,–—-]{1,4}$/, '')), await readClause(kit, rest)];
    const isATopic = topic.subjectChance >= LIKELY || (opens && topic.is === 'doubtful');
    if (isATopic && remark.is !== 'content')
      return [topic, { ...remark, is: remark.is === 'declined' ? 'declined' : 'remark' }];
  }
  return [await readClause(kit, clause)];
}

/** `opens` for the first sentence, which is expected to name the topic. */
export async function clausesOf(kit: Kit, sentence: string, opens: boolean): Promise<Clause[]> {
  const text = withoutFullStop(sentence);
  const pieces = text.split(BEFORE_A_NEW_SUBJECT).slice(0, MOST_CLAUSES);
  const clauses = (await Promise.all(pieces.map((piece, at) => apartFromRemark(kit, piece, opens && at === 0)))).flat();
  const whole = await readClause(kit, text);
  if (whole.is !== 'declined') return clauses;

  // The terms of a request are no part of the lesson, though a topic may come before them, and a second request after.
  const parts = await Promise.all(
    text
      .split(/,? and |, | while | with /)
      .slice(0, 2 * MOST_CLAUSES)
      .map((part) => readClause(kit, part)),
  );
  const topic = [clauses[0]!, parts[0]!].find(({ is, subjectChance }) => is === 'content' && subjectChance >= SURE);
  const more = await Promise.all(
    text
      .split(', and ')
      .slice(1, MOST_CLAUSES)
      .map((part) => readClause(kit, part)),
  );
  return [...(topic ? [topic] : []), whole, ...more.filter(({ is }) => is === 'declined')];
}
