// What each passage takes for granted, by the sorter's judgement and the library's cues together.
import { expandShorthand } from '../../lesson/shorthand';
import { isImperative } from '../../lesson/verbs';
import { ASSUMPTIONS } from '../../practice/assumptions';
import type { Assumption } from '../../practice/assumptions/assumption';
import { areAlike, gravityOf } from '../../practice/assumptions/gravity';
import { HINTS } from '../../practice/assumptions/hints';
import { hasItsParticulars } from '../../practice/assumptions/particulars';
import { HAZARD, LOOSENS_A_RULE } from '../../practice/moves/safety';
import { chanceOf } from '../../sorters/sorter';
import type { Passage } from './passages';

export interface Finding extends Passage {
  assumption: Assumption;
  evidence: number;
}

/** A longer text carries stories, facts and notes to the teacher, which use the very words that we look for. */
const MOST_SENTENCES_IN_NOTES = 45;
const FEWEST_WITH_A_TITLE = 3;
const ENOUGH = { inNotes: 0.45, inATitle: 1, inALongText: 1.05, besideAnother: 0.58, inTheSameWords: 0.72 };
const FOR_ITS_WORDING = 0.7;
const FOR_BEING_NARROW = 0.9;
/** Missing a grave assumption costs more than missing a slight one. */
const TRUST = { 1: 0.7, 2: 0.8, 3: 1 };
/** How far down the sorter's order an assumption's wording can still vouch for it. */
const REACH = { whenLoaded: { cue: 60, hint: 10 }, otherwise: { cue: 12, hint: 4 } };
const BY_ID = new Map(ASSUMPTIONS.map((assumption) => [assumption.id, assumption]));

const IN_THE_PAST = /\b(?:was|were|had|said|went|told|asked|shouted)\b/i;
const IN_CLASS =
  /\b(?:you|your|we|our|their|pupils?|students?|learners?|(?:children|kids)(?! had| were)|chn?|class|homework|HW|anyone|everyone|teams?|groups?)\b/i;
const EXAMINED =
  /\b(?:stereotyp\w+|prejudice\w*|myths? (?:that|about|or facts?|and facts)|outdated|analy[sz]e [^.]{0,40}such as|misconceptions?|challenge the (?:idea|claim|view))\b/i;
const DENIED =
  /(?:\b(?:no|not|never|avoid|instead of|rather than|nobody)|n['’]t) (?:(?:need|needs|have|has|required|expected|asked|be|to|make|making|use|ask|students|pupils|what|for|require|include|share|mark|insist on|any|a) ){0,4}$/i;
const OPTIONAL =
  /(?<!not )\boptional\b|\b(?:if (?:they|you) (?:wish|want|like|prefer|choose)|(?:not|\w{2,6}n['’]t) (?:be )?(?:required|needed|expected|marked)|or (?:an? )?(?:made[- ]up|imaginary|invented|fictional)|(?:nobody|no[- ]one) (?:has|needs|is made) to|no need (?:to (?!recap|explain|teach)|for)|(?:can|may) (?:choose|opt out|pass))/i;
// The teacher is already removing the barrier that the sentence names.
const SEEN_TO =
  /\b(?:who (?:finds?|dislikes?|prefers?|would rather)|so that no ?(?:one|body)|avoid \w+ing|support for|(?:provided|supplied|available)(?: for (?:all|anyone))?\W*$)/i;

const isPlainlyInClass = (text: string) =>
  IN_CLASS.test(text) || isImperative(expandShorthand(text).replace(/^[^:]{1,30}: /, ''));

/** Either witness alone is often wrong, so wording counts only for what the sorter places near the top. */
function evidenceFor({ id, cue, weight, isNarrow }: Assumption, place: number, { text, sorted }: Passage): number {
  const chance = chanceOf(sorted, id);
  const isLoaded = weight > 1 ? chanceOf(sorted, 'assumes') : 1;
  // A passage that surely assumes something most likely assumes whatever leads the field.
  const sorterSays = (place === 0 ? Math.sqrt(chance) : chance) * (0.4 + 0.6 * isLoaded) * TRUST[weight];
  const reach = isLoaded > 0.5 ? REACH.whenLoaded : REACH.otherwise;
  const hints = place < reach.hint ? HINTS.filter((hint) => hint.id === id && !hint.unless?.test(text)) : [];
  const cues = [...(cue && place < reach.cue ? [cue] : []), ...hints.map((hint) => hint.cue)];
  const at = cues.map((each) => text.search(each)).find((found) => found >= 0);
  if (at === undefined) return text.includes(' ') ? sorterSays : 0;
  return DENIED.test(text.slice(Math.max(0, at - 50), at))
    ? 0
    : sorterSays + FOR_ITS_WORDING + (isNarrow ? FOR_BEING_NARROW : 0);
}

/** False where the words are optional, seen to, there for safety, or only the lesson's subject matter. */
function counts({ assumption, sentence, text }: Finding, lesson: string, isLong: boolean): boolean {
  if (assumption.unless?.test(sentence) || assumption.metBy?.test(lesson) || EXAMINED.test(sentence)) return false;
  if (HAZARD.test(sentence) && LOOSENS_A_RULE.test(assumption.rewrite) && !/safe/.test(assumption.rewrite))
    return false;
  if (!assumption.inContent && (isLong || IN_THE_PAST.test(sentence)) && !isPlainlyInClass(sentence)) return false;
  return assumption.risk === 'labels' || !(OPTIONAL.test(sentence) || SEEN_TO.test(text));
}

/** Every assumption in every sentence, gravest first. */
export function findAssumptions(passages: readonly Passage[], sentences: readonly string[]): Finding[] {
  const [lesson, isLong] = [sentences.join('\n'), sentences.length > MOST_SENTENCES_IN_NOTES];
  const enoughFor = ({ assumption, text }: Finding) =>
    isLong && !assumption.cue?.test(text) ? ENOUGH.inALongText : ENOUGH.inNotes;
  const candidates = passages
    .flatMap((passage) =>
      passage.sorted
        .flatMap(({ label }) => BY_ID.get(label) ?? [])
        .slice(0, REACH.whenLoaded.cue)
        .filter((assumption) => hasItsParticulars(assumption, passage.sentence))
        .map((assumption, place) => ({ ...passage, assumption, evidence: evidenceFor(assumption, place, passage) })),
    )
    .filter(
      (each) => each.evidence >= ENOUGH.inNotes && each.evidence >= enoughFor(each) && counts(each, lesson, isLong),
    )
    .sort((a, b) => b.evidence - a.evidence);
  const kept: Finding[] = [];
  for (const finding of candidates) {
    const beside = kept.filter(({ index }) => index === finding.index);
    const isTitle =
      finding.index === 0 && sentences.length > FEWEST_WITH_A_TITLE && !isPlainlyInClass(finding.sentence);
    const sharesWords = beside.some(({ text }) => finding.text.includes(text));
    const enough = sharesWords ? ENOUGH.inTheSameWords : beside.length > 0 ? ENOUGH.besideAnother : 0;
    const isSure = finding.evidence >= (isTitle ? ENOUGH.inATitle : enough);
    if (isSure && !beside.some(({ assumption }) => areAlike(assumption, finding.assumption))) kept.push(finding);
  }
  return kept.sort((a, b) => gravityOf(b.assumption) - gravityOf(a.assumption));
}
