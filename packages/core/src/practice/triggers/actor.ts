import type { Moment } from '../../lesson/lesson';
import { baseVerb, isImperative } from '../../lesson/verbs';
import { wordsOf } from '../../text/words';

const NAMES_PUPILS =
  /\b(?:students?|pupils?|learners?|(?:have|ask|let|tell|get|invite|encourage) (?:them|the (?:class|children))|give them (?:\S+ ){1,5}(?:minutes|hour) to|(?:half|some) of them to|(?:each|every|a) (?:group|team|pair)|in (?:pairs|groups))\b/i;
const CLASSROOM =
  /\b(?:class|teacher|educator|winners?|players?|teams?|groups?|partners?|game)\b|^(?:\w+ ){0,4}I (?:always |usually |then )?(?:start|give|put|ask|lecture|show|explain|have|let)\b/i;
const OWN_DOING = /^I (?!can\b|am\b|think\b)\w/;
const NAMES_THEM = /\b(?:they|them|we|(?<!of )(?:students|pupils|children|class))\b/i;
const STORY = /\b(?:was|were|had|said|went|did|came|took|he|she|his(?!\/)|(?<!\/)her)\b|^["“]|[!.,?]["”]$/i;
const FACT =
  /\b(?:is|are|has|means?|because|called|usually|often)\b|^(?:an?|the|this|these|it|some|most|many|when|if|he|she)\b/i;
const NOT_HAPPENING =
  /^(?:no|some|most|many) (?!(?:\w+ )?(?:could|can) )|^(?:the|this|these) \w+ (?:includes?|shows?|contains?)\b|\bshould (?:already )?know\b|\b(?:may|might) (?:think|struggle|confuse|forget|not|become|develop)\b|\b(?:learn|learning|understand) (?:that|how)\b/i;
const RATIONALE =
  /\b(?:develop\w*|skills|abilit(?:y|ies)|aware\w*|important|purpose|curriculum|outcomes?|grade \d|needs? to know|the learner|module|(?:is|are) designed)\b|^\w+ is an? /i;
const BACKGROUND = /background|rationale|overview|summary|misconception|prerequisite|memorandum|answers|preparation/i;
const TO_PUPILS = /\byour (?:own|partner|group|answers?|work|ideas)\b/i;
const MOST_MOMENTS_IN_NOTES = 30;

/** "Farmers use soil" has one. "Half fill the jar", "Outside: hunt for snails" and "Vocal warm-up" do not. */
function hasSubject(text: string): boolean {
  const [first = '', ...rest] = wordsOf(text);
  if (isImperative(text) || /^[^.]{1,25}:/.test(text) || !/[.!]$/.test(text) || rest.length < 3) return false;
  return rest
    .slice(0, 2)
    .some((word) => baseVerb(word) !== undefined && (first.endsWith('s') || /(?:s|ed)$/.test(word)));
}

/**
 * Who acts in a moment, if anyone. The reader gives pupils only what could become an instruction to them, but a cue
 * can also be trusted in a sentence about the class, or in a verbless line of a short plan.
 */
export function actorIn({ role, text, heading = '' }: Moment, momentCount: number): 'pupil' | 'teacher' | undefined {
  if (NOT_HAPPENING.test(text)) return undefined;
  if (role === 'pupil') return OWN_DOING.test(text) && !NAMES_THEM.test(text) ? 'teacher' : role;
  if (RATIONALE.test(text.replace(/mixed[- ]ability/i, '')) || BACKGROUND.test(heading)) return undefined;
  if (role === 'teacher') return NAMES_PUPILS.test(text) || TO_PUPILS.test(text) ? 'pupil' : role;
  if (STORY.test(text)) return undefined;
  const isNote = momentCount <= MOST_MOMENTS_IN_NOTES && text.length <= 90 && !FACT.test(text) && !hasSubject(text);
  if (isNote || NAMES_PUPILS.test(text)) return 'pupil';
  return CLASSROOM.test(text) ? 'teacher' : undefined;
}
