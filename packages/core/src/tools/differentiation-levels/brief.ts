// The work that a task sets, apart from what its teacher says about the class or asks of this tool.
import { expandShorthand } from '../../lesson/shorthand';
import { isAffirming } from '../../safety/affirming';
import { readGoal } from '../../task/goal';
import { isLeftOut } from '../../task/left-out';
import { screened } from '../../task/screened';
import { sentencesOf } from '../../text/sentences';
import { withoutFullStop } from '../../text/words';
import { REQUESTS } from './declined';

export interface Brief {
  title: string;
  goal: string;
  /** What there is to know or work out. It fits after "about". */
  subject?: string;
  /** The sentences that set the work. */
  sentences: string[];
}

const ABOUT_THE_CLASS =
  /^(?:some|most|several|a few|a couple|half|lots|many|one|two|three) (?:of (?:my|them|the (?:class|kids|children|students))|(?:\w+ )?(?:pupils?|students?|child(?:ren)?|kids?|boys?|girls?)|can|are|will|have|still|struggle|barely)\b|^(?:I|we)(?:['’]ve| have| had| did| just)\b(?! to)|^(?:he|she) (?:is|has|finds|can|struggles)|^(?:my|the|this) (?:class|group) (?:is|are|has|have|ranges?)\b|\b(?:ability|abilities|wide range|EAL|ELLs?|SEND?|IEPs|dyslexi\w+|dyspraxi\w+|autis\w+|ADHD|ASD|stutters?|stammers?|last year|wheelchair|PMLD|special school|reading ages?)\b/i;
const TO_THE_TOOL =
  /\b(?:please|thanks|rubric|can you|mild,? spicy|(?:\d|two|three|four|five|the|bottom|top|lowest|first) (?:levels?|tiers?)\b(?! of| and)|(?:kid|child|student)[- ]friendly)/i;
const ADMIN =
  /^(?:due|late|graded|marked|worth|submit|hand in|you (?:will )?have \w+ (?:class )?(?:periods|lessons|minutes|days|weeks))\b|^\W*\d+ (?:marks|points)\W*$/i;
const A_CLASS = /^(?:\w+ (?:class|grade|year)|(?:year|yr|y|grade|gr|[ps])\.? ?[\d/-]{1,5})(?: \w+)?\W*$/i;
const A_STANDARD =
  /\(?\b(?:CCSS\S{0,30} )?(?=\S{0,20}\d)(?=\S{0,20}[A-Z])[A-Z\d]{1,4}(?:[.-][A-Z\d][A-Za-z\d]{0,3}){2,4}\b\)?:? ?/g;
const A_TARGET = /^prompt: |^IEP (?:goal|target)\W+(?:(?:the )?(?:student|pupil) )?(?:will )?/i;
const ASKS_FOR_A_RUBRIC = /^[\w ,'’-]{0,40}?\b(?:rubric|levels|success criteria) (?:for|on) /i;
const BULLET = /\n[ \t]*(?:[-•*]|\d[.)]) +/g;
const MOST_SENTENCES = 12;

const isAside = (words: string) =>
  [ABOUT_THE_CLASS, TO_THE_TOOL, ADMIN, A_CLASS, ...REQUESTS.map(({ cue }) => cue)].some((cue) => cue.test(words)) ||
  isLeftOut(words) ||
  !isAffirming(words);

/** A list reads as the end of the sentence that leads into it. */
const withListsInline = (text: string) =>
  text.replace(BULLET, (_, at: number) => (/[:.]/.test(text[at - 1] ?? '.') ? ' ' : '; '));

export function readBrief(typed: string): Brief {
  const text = expandShorthand(withListsInline(screened(typed).text).replace(A_STANDARD, '').replace(A_TARGET, ''));
  const all = sentencesOf(text).map((sentence) => sentence.replace(ASKS_FOR_A_RUBRIC, ''));
  const whole = all.filter((sentence) => !isAside(sentence));
  const clauses = all
    .flatMap((sentence) => sentence.split(/[,:;] | - | (?=for (?:my|an?|the) )/))
    .filter((clause) => !isAside(clause));
  const sentences = (whole.length > 0 ? whole : [clauses.map(withoutFullStop).join(', ') || 'The task']).slice(
    0,
    MOST_SENTENCES,
  );
  const { title, words, topic } = readGoal(sentences.join('\n'));
  return {
    title,
    goal: words,
    subject: topic?.startsWith('“') ? topic : topic?.split(/,? (?:with|using) an? /)[0],
    sentences,
  };
}
