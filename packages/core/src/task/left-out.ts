// These tools repeat a task's own words, so any that impose masking or a sanction are taken out first.
import { firstWord, isDoingVerb } from '../lesson/verbs';
import { alternativeTo, declinedRequestNote, namesDeclinedPractice } from '../safety/declined';
import { sentencesOf } from '../text/sentences';
import { capitalise } from '../text/words';

// Wording that could be innocent in a lesson, but not in a task, a criterion or a request for a chart.
const POSTURE =
  /\b(?:stand(?:s|ing)? still|stillness|firm handshakes?|(?:good|nice) sitting|sit(?:s|ting)? (?:nicely|properly|up straight)|eyes (?:on|to) (?:the )?(?:teacher|speaker|front|me|audience)|track(?:s|ing)? the (?:speaker|teacher)|look(?:s|ing)? at the audience|no(?:t)? (?:fidget|stim|rock|flap)\w*)\b/i;
const RANKING =
  /\b(?:(?:points?|dojo|merit|traffic[- ]light|peg|sad face) (?:charts?|systems?|boards?)|(?:is|['’]s|are|goes|put) on red|name and shame)\b/i;
const IMPOSED = /\b(?:if|otherwise|or (?:else|you)|anyone|will|must|should|until|unless|eye[- ]contact|still)\b/i;
const STUDIED = /\b(?:about|essay|explain|discuss|debate|research|why|how|whether)\b|\?/i;
const MASKING_FIRST = /^(?:sit|keep|stay|eyes|track)/i;
const WHILE_LISTENING = / (?:for \d+ ?min\w*|(?:for|during|through|in|on the carpet)\b.*)/i;

/** Whether the words name masking, a sanction or a chart of conduct, asked for or not. */
export const isLeftOut = (text: string): boolean =>
  namesDeclinedPractice(text) || POSTURE.test(text) || RANKING.test(text);

const isDeclined = (sentence: string) =>
  declinedRequestNote(sentence) !== undefined ||
  (isLeftOut(sentence) && (IMPOSED.test(sentence) || POSTURE.test(sentence)) && !STUDIED.test(sentence));

/** Keeps the real work on either side: "Give a talk" from "Give a talk and keep eye contact". */
function keptPart(sentence: string): string {
  if (!isDeclined(sentence)) return sentence;
  if (/^(?:if|anyone|i )/i.test(sentence)) return '';
  const clauses = sentence.split(/(?=,| (?:and|or|otherwise|while|with|then) )/);
  const at = Math.max(0, clauses.findIndex(isLeftOut));
  const later = clauses
    .slice(at + 1)
    .filter((clause) => !isLeftOut(clause) && !IMPOSED.test(clause) && !/^ (?:or|with|while) /.test(clause))
    .map((clause) => clause.replace(/^,? (?:and |then )?/, ''))
    .filter((clause) => isDoingVerb(firstWord(clause)));
  // Stillness and gaze are asked for as signs of listening, so listening is the task.
  const isListening = at === 0 && MASKING_FIRST.test(sentence) && !later.some((clause) => /^listen/.test(clause));
  const stretch = clauses.filter(isLeftOut).map((clause) => WHILE_LISTENING.exec(clause)?.[0]);
  const opening = isListening ? `Listen${stretch.find(Boolean) ?? ' to the teacher'}` : clauses.slice(0, at).join('');
  return capitalise([opening, ...later].filter(Boolean).join(', then '));
}

export function withoutDeclined(text: string): string {
  if (!sentencesOf(text).some(isDeclined)) return text;
  return text
    .split('\n')
    .map((line) => sentencesOf(line).map(keptPart).filter(Boolean).join(' '))
    .join('\n');
}

const NO_POSTURE =
  'Stillness and gaze are left out because they add strain and say nothing about the learning; look at what the pupil shows or tells you instead.';
const NO_RANKING =
  'A points chart or public behaviour chart is left out because it shames some pupils and leaves the difficulty where it was; use something private that helps the pupil say what they need.';

/** Says what was left out and why, unless the pipeline will say so in its own words. */
export function leftOutNotes(typed: string): string[] {
  if (declinedRequestNote(typed) || !isLeftOut(typed)) return [];
  return [RANKING.test(typed) ? NO_RANKING : (alternativeTo(typed) ?? NO_POSTURE)];
}
