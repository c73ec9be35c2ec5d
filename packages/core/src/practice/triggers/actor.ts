import type { Moment } from '../../lesson/lesson';

const NAMES_PUPILS =
  /\b(?:students?|pupils?|learners?|(?:have|ask|let|tell|get|invite|encourage) (?:them|the (?:class|children))|(?:each|every|a) (?:group|team|pair)|in (?:pairs|groups))\b/i;
const CLASSROOM =
  /\b(?:class|teacher|educator|winners?|players?|teams?|partners?)\b|^(?:\w+ ){0,4}I (?:always |usually |then )?(?:start|give|put|ask|lecture|show|explain|have|let)\b/i;
const STORY = /\b(?:was|were|had|said|went|did|came|took)\b/i;
const FACT =
  /\b(?:is|are|has|means?|because|called|usually|often)\b|^(?:an?|the|this|these|it|some|most|many|when|if|he|she)\b/i;
const NOT_HAPPENING =
  /^(?:no|some|most|many) (?!(?:\w+ )?(?:could|can) )|^(?:the|this|these) \w+ (?:includes?|shows?|contains?)\b|\bshould (?:already )?know\b|\b(?:may|might) (?:think|struggle|confuse|forget|not)\b|\b(?:learn|learning|understand) (?:that|how)\b/i;
const MOST_MOMENTS_IN_NOTES = 30;

/**
 * Who acts in a moment, if anyone. The reader gives pupils only what could become an instruction to them, but a cue
 * can also be trusted in a sentence about the class, or in a verbless line of a short plan.
 */
export function actorIn({ role, text }: Moment, momentCount: number): 'pupil' | 'teacher' | undefined {
  if (NOT_HAPPENING.test(text)) return undefined;
  if (role === 'pupil') return role;
  if (role === 'teacher') return NAMES_PUPILS.test(text) ? 'pupil' : role;
  if (STORY.test(text)) return undefined;
  const isNote = momentCount <= MOST_MOMENTS_IN_NOTES && text.length <= 90 && !FACT.test(text);
  if (isNote || NAMES_PUPILS.test(text)) return 'pupil';
  return CLASSROOM.test(text) ? 'teacher' : undefined;
}
