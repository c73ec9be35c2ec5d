// Finds what is being learned, in a line or a whole lesson, and leaves behind any remark about the pupil.
import { readLesson } from '../../lesson/read';
import { TOPICS } from '../../practice/topics';
import { BACKDROPS } from '../../practice/topics/backdrops';
import { LESSONS } from '../../practice/topics/lessons';
import { withoutLabels } from '../../practice/topics/statement';
import { readGoal } from '../../task/goal';
import { sentencesOf } from '../../text/sentences';
import { cut, oneLine, shorten, withoutFullStop } from '../../text/words';
import { beforeRemark, isRequest } from './remarks';

const TEACHING =
  /^(?:(?:(?:we|I)(?: are| am|['’]re|['’]m) (?:doing|teaching|learning(?: about| to)?|studying|starting|working on|looking at)|LO|LI|WALT|objective|SWBAT)\b:? (?:to )?){1,2}/i;
const BEFORE_A_CLAUSE = /(?=[;!]|, | \(| but | [–—-] )/;
const ABOUT_SOMEONE = /(?: [–—-] |: )\p{Lu}\p{Ll}+ (?:\p{Ll}+ed|threw|hit|is|has|was|will|can)\b.*/u;
// “… for Sam” says who it is for, and is no part of what is being learned.
const FOR_WHOM = /(?:^| )for \p{Lu}\p{Ll}+$/u;
const WHEN = / (?:(?:this|next) (?:week|term|half[- ]term)|tomorrow|today|at the moment|right now)$/i;
const ABOUT_THE_CLASS = /^(?:we|I|they|it)(?:['’]\w+)? /i;
const GOAL_LINE = /^(?:LO|LI|WALT|objective|SWBAT)\b/i;
/** The book is only the setting when the next sentence says what pupils do with it. */
const TASK_AFTER_A_BOOK =
  /^we(?: are|['’]re| have been) reading [^.\n]{1,100}\.\s+(?:students|pupils|children) (?:will |need to |have to )?((?:track|trace|compare|analy[sz]e|explain|identify|describe|write|collect|summari[sz]e|predict) [^.\n]{1,150})/i;
const TOPIC_LINE = /^(?:topic|focus|(?:[ei]nquiry|essential|key|big) question): (.+)/im;
/** “Spr 2 L5” or “Lesson 1 of 5” only says where the lesson comes. */
const PLACE_IN_THE_YEAR =
  /^(?:(?:aut(?:umn)?|spr(?:ing)?|sum(?:mer)?|lesson|lab|room|wk|of|L|T) ?[\d.]{1,4}[ ,:–—-]+)+/i;
// A table's header row, a timing, or the teacher's first step.
const NOT_A_STATEMENT =
  /\t.*\t|^\|.*\|.*\|.*\||^(?:time|duration|materials|resources|vocab\w*|standards|expectations|outcomes|name):|^I (?:will|am going to) /i;
/** An aside that is long, holds a code or was cut short is about the arrangements. */
const A_LONG_ASIDE = / \((?:[^()]*$|[^()]{28,}\)|[A-Z]{2,4} \d[^()]*\))/g;
const CURRICULUM_CODE = /^\S*\p{Lu}\S*\d\S*[-.]\S+$/u;
const NAMED_TOPICS = [...LESSONS, ...TOPICS].filter(({ reach }) => reach !== 'general');
const MOST_HEADER_LINES = 3;
const LONGEST_GOAL = 120;
const MOST_READ = 300;
const MOST_TOPIC_LENGTH = 160;

/** The clauses that say what is being learned, as typed, up to the first remark that follows them. */
function topicIn(text: string): string | undefined {
  const [sentence = ''] = sentencesOf(withoutLabels(cut(oneLine(text), MOST_READ)).replace(PLACE_IN_THE_YEAR, ''));
  let topic = '';
  for (const clause of withoutFullStop(sentence.replace(ABOUT_SOMEONE, '')).split(BEFORE_A_CLAUSE)) {
    const [joint = ''] = /^[\s;!,(–—-]*(?:but )?/.exec(clause) ?? [];
    const words = clause.slice(joint.length);
    if (topic && ABOUT_THE_CLASS.test(words)) break;
    const kept = beforeRemark(words).replace(FOR_WHOM, '').replace(WHEN, '');
    const own = topic ? kept : withoutLabels(kept).replace(TEACHING, '');
    const isCutAside = joint.includes('(') && kept !== words;
    if (/[\p{L}\d]/u.test(own) && !CURRICULUM_CODE.test(own) && !isCutAside) topic += topic ? joint + own : own;
    if (topic && kept !== words) break;
  }
  return withoutFullStop(topic.replace(A_LONG_ASIDE, '')) || undefined;
}

/** Where the text may say what is being learned, likeliest first. */
function statementsIn(text: string): string[] {
  const sentences = sentencesOf(text).filter((sentence) => !isRequest(sentence));
  const { title, goal, moments } = readLesson(sentences.length > 1 ? text : '');
  const stated = [
    TASK_AFTER_A_BOOK.exec(text)?.[1],
    goal && goal.length <= LONGEST_GOAL ? goal : undefined,
    sentences.find((sentence) => GOAL_LINE.test(sentence)),
    TOPIC_LINE.exec(text)?.[1],
    title,
    goal,
    ...sentences.slice(0, MOST_HEADER_LINES).filter((line) => !moments.some(({ quote }) => line.includes(quote))),
    sentences.find(topicIn),
  ].filter((each): each is string => !!each && !isRequest(each) && !NOT_A_STATEMENT.test(each));
  const names = [...new Set(stated.flatMap((each) => topicIn(each) ?? []))];
  const short = names.filter((each) => each.length <= MOST_TOPIC_LENGTH);
  if (short.length > 0) return short;
  return [shorten(names[0] ?? (beforeRemark(cut(sentences[0] ?? '', MOST_READ)) || 'this lesson'), MOST_TOPIC_LENGTH)];
}

const namesATopic = (statement: string) => [...NAMED_TOPICS, ...BACKDROPS].some(({ cue }) => cue.test(statement));

/** A plan's first line is often only the class or the scheme, so the first statement that names a topic is preferred. */
export function readTopic(text: string): string {
  const statements = statementsIn(text);
  const [first] = statements as [string];
  return readGoal(first).isAction || /^(?:how|why)\b/i.test(first) ? first : (statements.find(namesATopic) ?? first);
}
