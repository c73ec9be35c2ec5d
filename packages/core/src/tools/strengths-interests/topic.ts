// Finds what is being learned, in a line or a whole lesson, and leaves behind any remark about the pupil.
import { readLesson } from '../../lesson/read';
import { withoutLabels } from '../../practice/topics/statement';
import { sentencesOf } from '../../text/sentences';
import { cut, oneLine, shorten } from '../../text/words';
import { beforeRemark, isRequest } from './remarks';

const TEACHING =
  /^(?:(?:we|I)(?: are| am|['’]re|['’]m) (?:doing|teaching|learning(?: about| to)?|studying|starting|working on|looking at)|LO|LI|WALT|objective|SWBAT)\b:? (?:to )?/i;
// A comma inside a list (“solids, liquids and gases”) or a number does not end the topic.
const CLAUSE_END =
  /[;()!]|(?<=\?)|\.(?: |$)| but |,(?! ?\d| (?:\S+ ){0,2}\S+(?:,| (?:and|&) )| and | how | why | \p{Ll}+(?:\.|$))/u;
const ABOUT_SOMEONE = /(?: [–—-] |: )\p{Lu}\p{Ll}+ (?:\p{Ll}+ed|threw|hit|is|has|was|will|can)\b.*/u;
// “… for Sam” says who it is for, and is no part of what is being learned.
const FOR_WHOM = /(?:^| )for \p{Lu}\p{Ll}+$/u;
const WHEN = / (?:(?:this|next) (?:week|term|half[- ]term)|tomorrow|today|at the moment|right now)$/i;
const LONGEST_GOAL = 80;
const MOST_READ = 300;
const MOST_TOPIC_LENGTH = 110;

function topicIn(text: string): string | undefined {
  return withoutLabels(cut(oneLine(text), MOST_READ).replace(ABOUT_SOMEONE, ''))
    .split(CLAUSE_END)
    .map((clause) =>
      beforeRemark(withoutLabels(clause))
        .replace(FOR_WHOM, '')
        .replace(TEACHING, '')
        .replace(WHEN, '')
        .replace(/[ :–—-]+$/, ''),
    )
    .find((clause) => /\p{L}/u.test(clause));
}

export function statementIn(text: string): string {
  const sentences = sentencesOf(text).filter((sentence) => !isRequest(sentence));
  const { title, goal } = readLesson(sentences.length > 1 ? text : '');
  const stated = [goal && goal.length <= LONGEST_GOAL ? goal : undefined, title, goal, sentences.find(topicIn)].filter(
    (each): each is string => !!each && !isRequest(each),
  );
  const names = stated.flatMap((each) => topicIn(each) ?? []);
  return (
    names.find((each) => each.length <= MOST_TOPIC_LENGTH) ??
    shorten(names[0] ?? (beforeRemark(cut(sentences[0] ?? '', MOST_READ)) || 'this lesson'), MOST_TOPIC_LENGTH)
  );
}
