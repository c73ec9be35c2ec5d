import { readGoal } from '../../task/goal';
import { listOf } from '../../text/words';
import { ANY_SUBJECT } from './any-topic';
import type { Placed } from './place';
import { SUBJECTS } from './subjects';

const LONGEST_MENTION = 80;
const USING =
  /^(?:(?:to )?use|using|identify(?:ing)?|intro(?:duction)? to|understanding|learning about|(?:compar|play|compos|mak|perform|creat)ing(?= (?:how|why|an?|the|two) )) /i;

/** The teacher's own words for the topic, marked as theirs so that they fit into any sentence. */
function mention(statement: string): string {
  const words = (readGoal(statement).topic ?? statement).replace(/[“”"]/g, '').replace(USING, '');
  return words.length <= LONGEST_MENTION ? `“${words}”` : 'today’s topic';
}

export function keyWordsOf({ topic, backdrop, concept }: Placed): readonly string[] {
  if (backdrop && topic.subjects.includes(backdrop.subject)) return backdrop.words;
  return concept ? [] : (topic.words ?? []);
}

/** What fills the slots that a topic's texts share. */
export function particularsOf(placed: Placed, statement: string) {
  const { topic, backdrop } = placed;
  const words = keyWordsOf(placed).map((word) => `“${word}”`);
  const own = mention(statement);
  return {
    topic: own,
    name: topic.reach || topic.subjects[0] === 'history' ? own : topic.name,
    keyWords: words.length > 0 ? listOf(words) : 'the lesson’s key words',
    source: backdrop?.source ?? `a picture linked to ${own}`,
  };
}

export const practiceFor = ({ topic }: Placed) => ({
  ...ANY_SUBJECT,
  ...(topic.subjects[0] && SUBJECTS[topic.subjects[0]]),
});
