// Finds what is being learned, in a line or a whole lesson, and leaves behind any remark about the pupil.
import type { Kit } from '../../compose/kit';
import { readLesson } from '../../lesson/read';
import { TOPICS } from '../../practice/topics';
import { BACKDROPS } from '../../practice/topics/backdrops';
import type { Placed } from '../../practice/topics/place';
import { placeLesson } from '../../practice/topics/place-lesson';
import { withoutLabels } from '../../practice/topics/statement';
import type { Subject, Topic } from '../../practice/topics/topic';
import { readGoal } from '../../task/goal';
import { sentencesOf } from '../../text/sentences';
import { cut, oneLine, shorten } from '../../text/words';
import { beforeRemark, isRequest } from './remarks';

const TEACHING =
  /^(?:(?:(?:we|I)(?: are| am|['’]re|['’]m) (?:doing|teaching|learning(?: about| to)?|studying|starting|working on|looking at)|LO|LI|WALT|objective|SWBAT)\b:? (?:to )?){1,2}/i;
// A comma inside a list (“solids, liquids and gases”) or a number does not end the topic.
const CLAUSE_END =
  /[;()!]|(?<=\?)|\.(?: |$)| but |,(?! ?\d| (?:\S+ ){0,2}\S+(?:,| (?:and|&) )| and | how | why | \p{Ll}+(?:\.|$))/u;
const ABOUT_SOMEONE = /(?: [–—-] |: )\p{Lu}\p{Ll}+ (?:\p{Ll}+ed|threw|hit|is|has|was|will|can)\b.*/u;
// “… for Sam” says who it is for, and is no part of what is being learned.
const FOR_WHOM = /(?:^| )for \p{Lu}\p{Ll}+$/u;
const WHEN = / (?:(?:this|next) (?:week|term|half[- ]term)|tomorrow|today|at the moment|right now)$/i;
const GOAL_LINE = /^(?:LO|LI|WALT|objective|SWBAT)\b/i;
// A table's header row, a timing, or the teacher's first step.
const NOT_A_STATEMENT = /\t.*\t|^\|.*\|.*\|.*\||^(?:time|duration): \d|^I (?:will|am going to) /i;
const CURRICULUM_CODE = /^\S*\p{Lu}\S*\d\S*[-.]\S+$/u;
const NAMED_TOPICS = TOPICS.filter(({ reach }) => reach !== 'general');
const MOST_HEADER_LINES = 3;
const MOST_SEARCHED = 4000;
const LEAST_RECURRENCES = 3;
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
    .find((clause) => /\p{L}/u.test(clause) && !CURRICULUM_CODE.test(clause));
}

/** Where the text may say what is being learned, likeliest first. */
function statementsIn(text: string): string[] {
  const sentences = sentencesOf(text).filter((sentence) => !isRequest(sentence));
  const { title, goal, moments } = readLesson(sentences.length > 1 ? text : '');
  const stated = [
    goal && goal.length <= LONGEST_GOAL ? goal : undefined,
    sentences.find((sentence) => GOAL_LINE.test(sentence)),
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

/** The narrow topic that a whole lesson keeps coming back to, if one stands well clear of the rest. */
function recurringTopic(text: string, subjects: readonly Subject[]): Topic | undefined {
  const [first, second] = TOPICS.filter((topic) => !topic.reach && topic.subjects[0] !== 'history')
    .filter((topic) => subjects.length === 0 || topic.subjects.some((each) => subjects.includes(each)))
    .map((topic) => ({ topic, count: text.slice(0, MOST_SEARCHED).match(new RegExp(topic.cue, 'gi'))?.length ?? 0 }))
    .sort((a, b) => b.count - a.count);
  return first && first.count >= Math.max(LEAST_RECURRENCES, 2 * (second?.count ?? 0)) ? first.topic : undefined;
}

/** A plan's first line is often only the class or the scheme, so the first statement that names a topic is preferred. */
export async function readTopic(kit: Kit, text: string): Promise<{ statement: string; placed: Placed }> {
  const statements = statementsIn(text);
  const [first] = statements as [string];
  const statement =
    readGoal(first).isAction || /^(?:how|why)\b/i.test(first) ? first : (statements.find(namesATopic) ?? first);
  const placed = await placeLesson(kit, statement, text);
  const topic = placed.topic.reach === 'general' && !placed.backdrop && recurringTopic(text, placed.topic.subjects);
  if (!topic) return { statement, placed };
  return { statement: readGoal(statement).isAction ? statement : topic.name, placed: { topic } };
}
