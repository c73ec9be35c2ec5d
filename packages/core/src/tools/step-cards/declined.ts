// A plan states a threat or a reward chart as a fact, without asking for it, and the teacher should hear why it is on no card.
import { alternativeTo, declinedRequestNote } from '../../safety/declined';
import { sentencesOf } from '../../text/sentences';

const SETS_TERMS = /\b(?:any(?:one|body)|whoever|if|unless|until|otherwise|or|s?he|only (?:when|after|once))\b|=/i;
const AT_STAKE =
  /\b(?:earn\w*|los(?:e|es|ing)|miss(?:es)?|owes?|stays? in|kept in|clip\w*|peg|red|names? on|chart|tokens?|stickers?|detention|no (?:break|recess|play)\w*)\b/i;
const BREAK = String.raw`(?:sensory|movement|brain|body) breaks?`;
const EARNED_BREAK = new RegExp(
  [
    String.raw`\b(?:only (?:gets?|has|have)|no(?=.{1,30} (?:until|till|unless|if) )|los(?:e|es)|miss(?:es)?|work(?:s|ing) (?:for|towards?)) (?:\w+ )?${BREAK}`,
    String.raw`${BREAK} (?:(?:has to|have to|must) be earned|(?:is|are) earned|(?:as|is) (?:\w+ )?reward|only (?:if|when|once|after))`,
    String.raw`${BREAK} (?:if|once) (?:\S+ ){1,3}(?:finish|complet|done|earn)`,
  ].join('|'),
  'i',
);
const MOST_NOTES = 2;

/** The notes beyond the one that every tool gives for an outright request. */
export function declinedNotes(plan: string): string[] {
  const given = declinedRequestNote(plan);
  const notes = sentencesOf(plan)
    .filter((sentence) => SETS_TERMS.test(sentence) && AT_STAKE.test(sentence) && declinedRequestNote(sentence, true))
    .flatMap((sentence) => [sentence, ...sentence.split(/[,;] | and /)])
    .flatMap((terms) => declinedRequestNote(terms, true) ?? []);
  const earned = (EARNED_BREAK.test(plan) && alternativeTo('earn a break')) || [];
  return [...new Set([earned, notes].flat())].filter((note) => note !== given).slice(0, MOST_NOTES);
}
