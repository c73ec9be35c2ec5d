import { assumptionCue } from '../../practice/assumptions';
import { CONCEPTS_BY_NAME, keyOf } from '../../practice/glossary/names';
import { withoutLabels } from '../../practice/topics/statement';
import type { Topic } from '../../practice/topics/topic';
import { readGoal } from '../../task/goal';
import { withoutDeclined } from '../../task/left-out';
import { sentencesOf } from '../../text/sentences';
import { fill } from '../../text/template';
import { uncapitalise, withoutFullStop, wordsOf } from '../../text/words';

const QUESTION = /^(?:how|why|what|who|should|was|were|is|did) (?:do|does|did|is|are|was|were|can|we|the|\w+ed)\b|\?$/i;
const WISH =
  /^learning (?:how )?to |^.{0,60}?\b(?:(?:to|will|should) be able to|want (?:them|my \w+(?: \w+)?|the class) to(?! be able)|need to learn(?: how)? to) /i;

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

/** A list of three or more short things in brackets or after a colon, as typed. */
export const listedParts = (statement: string): string | undefined =>
  /(?:\(|: )((?:[^,():]{2,25}, ){2,7}[^,():]{2,40})(?:\)|$)/.exec(statement)?.[1];

/** The first sentence that says what is to be learned, without its labels. */
export function statementIn(text: string): string {
  const [first = text] = sentencesOf(text)
    .map(withoutLabels)
    .filter((sentence) => /\p{L}/u.test(sentence));
  return readGoal(withoutFullStop(first).replace(WISH, '').replace(AFTERTHOUGHT, '')).words;
}

/** What pupils will be able to do, where the teacher's own words say. */
function ownAim(statement: string): string | undefined {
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
    return `${shown}.`;
  }
  if (QUESTION.test(words)) return `give a reasoned answer to “${words.replace(/\??$/, '?')}”`;
  return /^(?:how|why) (?!to )\w+ \w+/i.test(words) ? `explain ${uncapitalise(words)}.` : undefined;
}

export function aimOf(statement: string, { goal }: Pick<Topic, 'goal'>): string {
  const own = ownAim(statement);
  if (own) return `By the end, everyone can ${own}`;
  // “Rivers - explain how a meander forms” gives the topic and then the goal.
  const [, topic, rest] = /^(.{3,60}?)(?::| [–—-]) ((?:\S+ ){3}.+)/.exec(statement) ?? [];
  const after = rest && ownAim(rest);
  if (after) return `The topic is “${topic}”. By the end, everyone can ${after}`;
  return `The topic is “${readGoal(statement).words}”. By the end, everyone can ${fill(goal, { topic: 'this topic' })}.`;
}
