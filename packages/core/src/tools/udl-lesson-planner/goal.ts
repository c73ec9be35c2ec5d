import { CONCEPTS_BY_NAME, keyOf } from '../../practice/glossary/names';
import { withoutLabels } from '../../practice/topics/statement';
import type { Topic } from '../../practice/topics/topic';
import { readGoal } from '../../task/goal';
import { sentencesOf } from '../../text/sentences';
import { fill } from '../../text/template';
import { withoutFullStop, wordsOf } from '../../text/words';

const QUESTION = /^(?:how|why|what|who|should|was|were|is|did) (?:do|does|did|is|are|was|were|can|we|the|\w+ed)\b|\?$/i;
const WISH =
  /^learning (?:how )?to |^.{0,60}?\b(?:(?:to|will|should) be able to|want (?:them|my \w+(?: \w+)?|the class) to(?! be able)|need to learn(?: how)? to) /i;

/** The first sentence that says what is to be learned, without its labels. */
export function statementIn(text: string): string {
  const [first = text] = sentencesOf(text)
    .map(withoutLabels)
    .filter((sentence) => /\p{L}/u.test(sentence));
  return readGoal(withoutFullStop(first).replace(WISH, '')).words;
}

export function aimOf(statement: string, { goal }: Pick<Topic, 'goal'>): string {
  const { words, isAction } = readGoal(statement);
  // “Split digraph” names an idea, though it starts with a verb.
  if (
    isAction &&
    !/^learn (?!about)/.test(words) &&
    !CONCEPTS_BY_NAME.has(wordsOf(words).slice(0, 2).map(keyOf).join(' '))
  ) {
    const shown = words
      .replace(/^(?:understand|know)(?= (?:what|how|why|the difference))/, 'explain')
      .replace(/^(?=understand|know|appreciate)/, 'show that they ')
      .replace(/^learn(?= about)/, 'explain something new');
    return `By the end, everyone can ${shown}.`;
  }
  if (QUESTION.test(words)) return `By the end, everyone can give a reasoned answer to “${words.replace(/\??$/, '?')}”`;
  return `The topic is “${words}”. By the end, everyone can ${fill(goal, { topic: 'this topic' })}.`;
}
