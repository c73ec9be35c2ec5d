import { assumptionCue } from '../../practice/assumptions';
import { ownAim } from '../../practice/topics/own-aim';
import { withoutLabels } from '../../practice/topics/statement';
import type { Topic } from '../../practice/topics/topic';
import { isAffirming } from '../../safety/affirming';
import { readGoal } from '../../task/goal';
import { isLeftOut, withoutDeclined } from '../../task/left-out';
import { sentencesOf } from '../../text/sentences';
import { fill } from '../../text/template';
import { withoutFullStop } from '../../text/words';

const WISH =
  /^learning (?:how )?to |^.{0,60}?\b(?:(?:to|will|should) be able to|want (?:them|my \w+(?: \w+)?|the class) to(?! be able)|need to learn(?: how)? to) /i;

const LONGEST_NOTE = 110;
const MOST_NOTES = 3;
const AFTERTHOUGHT = /, (?:get|need|want|hoping|they|I|we) .*/;
const OWN_WAY_TO_LISTEN = 'Find what helps them to listen, and show that they have understood';
const MASKING = ['stillness', 'eye-contact'].map(assumptionCue);

/** The topic without any demand to mask. Where looking attentive was the whole lesson, listening takes its place. */
export function teachable(typed: string): string {
  const [first = ''] = sentencesOf(typed);
  const isAboutLookingAttentive =
    /\b(?:listen|sit)/i.test(first) && MASKING.some((cue) => cue.test(first.split(/[,;]| and /)[0]!));
  return isAboutLookingAttentive ? OWN_WAY_TO_LISTEN : withoutDeclined(typed);
}

/** The first sentence that says what is to be learned, without its labels. */
export function statementIn(text: string): string {
  const [first = text] = sentencesOf(text)
    .map(withoutLabels)
    .filter((sentence) => /\p{L}/u.test(sentence));
  return readGoal(withoutFullStop(first).replace(WISH, '').replace(AFTERTHOUGHT, '')).words;
}

/** What the teacher added after the goal, such as the piece of work that it leads to. */
export function notesAfter(statement: string, text: string): string[] {
  const sentences = sentencesOf(text).map((sentence) => withoutFullStop(withoutLabels(sentence)));
  return sentences
    .slice(sentences.findIndex((sentence) => /\p{L}/u.test(sentence)) + 1)
    .filter((note) => note.includes(' ') && note.length <= LONGEST_NOTE && !statement.includes(note))
    .filter((note) => isAffirming(note) && !isLeftOut(note))
    .slice(0, MOST_NOTES);
}

export function aimOf(statement: string, { goal }: Pick<Topic, 'goal'>): string {
  const { topic, aim } = ownAim(statement) ?? {
    topic: readGoal(statement).words,
    aim: `${fill(goal, { topic: 'this topic' })}.`,
  };
  return `${topic ? `The topic is “${topic}”. ` : ''}By the end, everyone can ${aim}`;
}
