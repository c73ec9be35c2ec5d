// These tools repeat a task's own words, so any that impose masking or a sanction are taken out first.
import { declinedRequestNote, namesDeclinedPractice } from '../safety/declined';
import { sentencesOf } from '../text/sentences';

const IMPOSED = /\b(?:if|otherwise|or (?:else|you)|anyone|will|must|should|eye[- ]contact|still)\b/i;
const STUDIED = /\b(?:about|essay|explain|discuss|debate|research|why|how|whether)\b|\?/i;

const isDeclined = (sentence: string) =>
  declinedRequestNote(sentence) !== undefined ||
  (namesDeclinedPractice(sentence) && IMPOSED.test(sentence) && !STUDIED.test(sentence));

/** Keeps what a sentence says before it turns to masking or a sanction: "Give a talk" from "Give a talk and keep eye contact". */
function keptPart(sentence: string): string {
  if (!isDeclined(sentence)) return sentence;
  const clauses = sentence.split(/(?=,| (?:and|or|otherwise|while|with) )/);
  const kept = clauses.slice(0, Math.max(0, clauses.findIndex(namesDeclinedPractice))).join('');
  return /^(?:if|anyone|i )/i.test(kept) ? '' : kept;
}

export function withoutDeclined(text: string): string {
  if (!sentencesOf(text).some(isDeclined)) return text;
  return text
    .split('\n')
    .map((line) => sentencesOf(line).map(keptPart).filter(Boolean).join(' '))
    .join('\n');
}

const LEFT_OUT =
  'Eye contact, stillness, sanctions and rewards for complying are left out, because they add strain and say nothing about the learning; look at what the work shows instead.';

/** Says that something was left out, unless the pipeline will say so in its own words. */
export const leftOutNotes = (typed: string): string[] => (declinedRequestNote(typed) ? [] : [LEFT_OUT]);
