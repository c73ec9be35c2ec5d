import { readGoal } from '../../task/goal';
import { listOf, wordsOf } from '../../text/words';
import { ANY_SUBJECT } from './any-topic';
import type { Placed } from './place';
import { SUBJECTS } from './subjects';

const MOST_MENTION_WORDS = 9;
const MOST_JOINED_WORDS = 5;
const MOST_KEY_WORDS = 3;
const USING =
  /^(?:(?:to )?use|using|identify(?:ing)?|intro(?:duction)? to|understanding|learning about|(?:compar|play|compos|mak|perform|creat)ing(?= (?:how|why|an?|the|two|life) )) /i;

/** The teacher's own words for the topic, marked as theirs. A long or many-part one would clog every sentence. */
function mention(statement: string, { concept, backdrop }: Placed): string {
  const words = (readGoal(statement).topic ?? statement).replace(/[“”"]/g, '').replace(USING, '');
  const parts = words.split(/: | [–—-] /);
  const whole = parts.length === 1 || wordsOf(words).length <= MOST_JOINED_WORDS ? words : undefined;
  // What comes before a colon, or a part of one word, is the course or unit, and says less than the opening of a longer one.
  const openings = (words.includes(': ') ? parts.slice(1) : parts)
    .map((part) => part.split(/ and (?=\w+ing )|, | \(/)[0]!)
    .filter((part) => part.includes(' '));
  const short = [whole, concept?.term, ...openings, backdrop?.cue.exec(words)?.[0], ...parts].find(
    (each) => each && wordsOf(each).length <= MOST_MENTION_WORDS,
  );
  return short ? `“${short}”` : 'today’s topic';
}

function libraryWords({ topic, backdrop, concept }: Placed): readonly string[] {
  if (backdrop && topic.subjects.includes(backdrop.subject)) return backdrop.words;
  if (!concept) return topic.words ?? [];
  const related = [...(concept.words ?? []).map(({ word }) => word), ...(concept.seeAlso ?? [])];
  return [concept.term, ...related].slice(0, MOST_KEY_WORDS);
}

/** The terms that the teacher named come before the library's. */
export function keyWordsOf(placed: Placed): readonly string[] {
  const known = libraryWords(placed);
  const named = known.length > 0 ? (placed.terms ?? []) : [];
  return [...new Set([...named, ...known])].slice(0, MOST_KEY_WORDS);
}

/** What fills the slots that a topic's texts share. */
export function particularsOf(placed: Placed, statement: string) {
  const { topic, backdrop } = placed;
  const words = keyWordsOf(placed).map((word) => `“${word}”`);
  const own = mention(statement, placed);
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
  ...(topic.scaffold && { scaffold: topic.scaffold }),
});
