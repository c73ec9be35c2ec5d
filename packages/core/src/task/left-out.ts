// These tools repeat a task's own words, so any that impose masking or a sanction are taken out first.
import { firstWord, isVerb } from '../lesson/verbs';
import { declinedRequestNote, namesDeclinedPractice } from '../safety/declined';
import { imposesPractice, practiceIn } from '../safety/practices';
import { sentencesOf } from '../text/sentences';
import { capitalise } from '../text/words';

const IMPOSED = /\b(?:if|otherwise|or (?:else|you)|anyone|will|must|should|until|unless|eye[- ]contact|still)\b/i;
const STUDIED = /\b(?:about|essay|explain|discuss|debate|research|why|how|whether)\b|\?/i;
const MASKING_FIRST = /^(?:sit|keep|stay|eyes|track|hands|arms|legs|fold)/i;
const ONLY_SEATED = /^(?:stay|remain|sit) (?:seated|up|(?:in|on) (?:\w+ )?(?:seat|chair|spot))$/i;
const WHILE_LISTENING =
  / (?:for \d+ ?min\w*|(?:for|during|through|in(?! (?:\w+ )?(?:laps?|pockets?|eyes?)\b)|on the carpet)\b.*)/i;

export const NOTHING_LEFT = 'Listen to the teacher, then respond in your own way (speech, sign or writing)';

const isImposed = (text: string) => !!practiceIn(text, 'named', 'imposed');

/** Whether words about a pupil name masking, a sanction or other coercion, asked for or not. */
export const isLeftOut = (text: string): boolean => !!practiceIn(text, 'named', 'imposed', 'ofAPupil');

const isDeclined = (sentence: string) =>
  declinedRequestNote(sentence) !== undefined ||
  (((namesDeclinedPractice(sentence) && IMPOSED.test(sentence)) || imposesPractice(sentence)) &&
    !STUDIED.test(sentence));

const withoutJoint = (clause: string) => clause.replace(/^,? (?:and |then )?/, '');

/** Keeps the real work on either side: "Give a talk" from "Give a talk and keep eye contact". */
function keptPart(sentence: string): string {
  if (!isDeclined(sentence)) return sentence;
  if (/^(?:if|anyone|i )/i.test(sentence)) return '';
  const clauses = sentence.split(
    /(?=,| (?:and|or|otherwise|while|with|without|then|to(?= earn )|at(?= (?:break|play|recess))) )/,
  );
  const firstImposed = clauses.findIndex((_, index) => isImposed(clauses.slice(0, index + 1).join('')));
  const at = firstImposed === 1 && ONLY_SEATED.test(clauses[0]!) ? 0 : Math.max(0, firstImposed);
  const later = clauses
    .slice(at + 1)
    .filter((clause) => !isImposed(clause) && !IMPOSED.test(clause) && !/^ (?:or|with|while) /.test(clause))
    .map(withoutJoint)
    .filter((clause) => isVerb(firstWord(clause)) && !isImposed(clause));
  // Stillness and gaze are asked for as signs of listening, so listening is the task.
  const isListening =
    (at === 0 ? MASKING_FIRST : /^sit/).test(withoutJoint(clauses[at]!)) &&
    !/\blisten/i.test([...clauses.slice(0, at), ...later].join(' '));
  const [stretch] = clauses
    .slice(at)
    .map(withoutJoint)
    .filter((clause) => isImposed(clause) || /\bstill\b/i.test(clause))
    .flatMap((clause) => WHILE_LISTENING.exec(clause)?.[0] ?? []);
  const inItsPlace = isListening && stretch ? `listen${stretch}` : '';
  return capitalise([clauses.slice(0, at).join(''), inItsPlace, ...later].filter(Boolean).join(', then '));
}

export function withoutDeclined(text: string): string {
  if (!sentencesOf(text).some(isDeclined)) return text;
  const kept = text
    .split('\n')
    .map((line) => sentencesOf(line).map(keptPart).filter(Boolean).join(' '))
    .join('\n');
  return kept.trim() ? kept : NOTHING_LEFT;
}

/** Says what was left out and why, unless the pipeline will say so in its own words. */
export function leftOutNotes(typed: string): string[] {
  const note = (practiceIn(typed, 'imposed', 'ofAPupil') ?? practiceIn(typed, 'named'))?.note;
  return note && !declinedRequestNote(typed) ? [note] : [];
}

const A_PENALTY =
  /\b(?:earn|los[et]|losing|miss|no (?:break|play|recess|lunch|snack)|stay\w* in|ke(?:ep|pt) (?:\w+ )?in|tak\w+ away|detention|punish|chart|time[- ]out)/i;
const BETWEEN_CLAUSES = /[.,;\n]| (?=(?:or|otherwise|if|unless|until|when|because|after|to (?:earn|get)) )/i;

/** An account without its threats and rewards, whose words name what is at stake and not what it is about. */
export function apartFromPenalties(text: string): { rest: string; penalties: string[] } {
  const clauses = text.split(BETWEEN_CLAUSES);
  const penalties = clauses.filter((clause) => A_PENALTY.test(clause) && isLeftOut(clause));
  return { rest: penalties.reduce((rest, penalty) => rest.replace(penalty, ''), text), penalties };
}
