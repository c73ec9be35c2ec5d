import { assumptionCue } from '../../practice/assumptions';
import type { Lesson } from '../../practice/topics/lesson';
import { ownAim } from '../../practice/topics/own-aim';
import { withoutLabels } from '../../practice/topics/statement';
import { quoted } from '../../practice/topics/wording';
import { isAffirming } from '../../safety/affirming';
import { readGoal } from '../../task/goal';
import { isLeftOut, withoutDeclined } from '../../task/left-out';
import { sentencesOf, withFullStop } from '../../text/sentences';
import { fill } from '../../text/template';
import { withoutFullStop } from '../../text/words';

const WISH =
  /^learning (?:how )?to |^.{0,60}?\b(?:(?:to|will|should) be able to|want (?:them|my \w+(?: \w+)?|the class) to(?! be able)|need to learn(?: how)? to) /i;

const LONGEST_NOTE = 110;
const MOST_NOTES = 3;
const AFTERTHOUGHT =
  /(?:,| [–—-]) (?:get|need|want|hoping|they|I|we)(?:['’]\w+)? (?!(?:are |am )?learning|can |will ).*/;
const ABOUT_THE_LESSON =
  /^(?:(?:I |we )?(?:want|would like|hoping) to (?:use|include|finish|end)|(?:build|lead|work)\w* (?:up )?to|end\w* with|finish\w* with|(?:students|pupils|they) (?:should|will|then) (?!not|be ))/i;
/** A sentence with one of these is about the class or the day, and adds nothing to the topic. */
const A_REMARK =
  /\b(?:I|we|they|s?he|it|there|my|is|are|was|were|has|have|will|needs?|wants?|please|kids?|students|pupils|class|lesson|week|today|tomorrow|\w+day|test|quiz|mock|exam|observ\w+|inspect\w+|ofsted|page|ch|thanks)\b|n['’]t\b/i;
const WHICH_CLASSES =
  /^(?:\S*\d )?(?:composite|multi-?(?:grade|age)|mixed[- ]age|(?:both|two) year groups)(?: group| room)?$|^(?:\d(?:st|nd|rd|th)|(?:years?|grades?|[YP]) ?\d) ?(?:and|&|\/) ?\S+(?: together| combined)?$/i;
const A_TOPIC_FIRST = /^.{3,60}?(?::| [–—-]) /;
const OWN_WAY_TO_LISTEN = 'Explore what helps them to listen';
const MASKING = ['stillness', 'eye-contact'].map(assumptionCue);

/** The topic without any demand to mask. Where looking attentive was the whole lesson, listening takes its place. */
export function teachable(typed: string): string {
  const [first = ''] = sentencesOf(typed);
  const isAboutLookingAttentive =
    /\b(?:listen|sit)/i.test(first) && MASKING.some((cue) => cue.test(first.split(/[,;]| and /)[0]!));
  return isAboutLookingAttentive ? OWN_WAY_TO_LISTEN : withoutDeclined(typed);
}

const linesOf = (text: string) =>
  sentencesOf(text)
    .filter((sentence, at) => at === 0 || !WHICH_CLASSES.test(withoutFullStop(sentence)))
    .map((sentence) => withoutFullStop(withoutLabels(sentence)))
    .filter((sentence) => /\p{L}/u.test(sentence));

export interface Asked {
  /** What is to be learned, in the teacher's words and without its labels. */
  statement: string;
  /** What the teacher added about the lesson, such as the piece of work that it leads to. */
  notes: string[];
}

export function readAsked(text: string): Asked {
  const [first = text, ...later] = linesOf(text);
  const opening = readGoal(first.replace(WISH, '').replace(AFTERTHOUGHT, '')).words;
  const added = later
    .filter((line) => line.length <= LONGEST_NOTE && isAffirming(line) && !isLeftOut(line))
    .slice(0, MOST_NOTES);
  const notes = added.filter((line) => ABOUT_THE_LESSON.test(line));
  const more = added.filter((line) => !notes.includes(line) && !A_REMARK.test(line));
  return { statement: more.reduce((all, line) => `${withFullStop(all)} ${line}`, opening), notes };
}

/** What pupils are to do, where the teacher's words say so after any name for the topic. */
export const actionIn = (statement: string): string | undefined => ownAim(statement.replace(A_TOPIC_FIRST, ''));

export function aimOf(statement: string, { goal, isExact }: Lesson): string {
  const aim = ownAim(statement);
  const sign = fill(goal, { topic: 'this topic' });
  const afterTopic = isExact ? undefined : actionIn(statement);
  if (!aim)
    return `The lesson is on ${withFullStop(quoted(statement))} By the end, everyone can ${afterTopic ?? sign}.`;
  return `By the end, everyone can ${aim}.${isExact ? '' : ` To show it, pupils ${sign}.`}`;
}
