import type { Kit } from '../../compose/kit';
import type { Draft } from '../../compose/plan';
import type { Lesson, Moment } from '../../lesson/lesson';
import { expandShorthand } from '../../lesson/shorthand';
import { MOST_SENTENCES_IN_NOTES, type Finding } from '../../practice/assumptions/find';
import { NO_SIGN, openActivityIn, supportsIn } from '../../practice/inclusive-signs/find';

const MOST_SIGNS = 3;
const GOAL = /^(?:L[OI]|WALT|learning (?:goal|target|intention)|obj(?:ective)?)\b.{10,110}$/i;
const CLEAR_GOAL =
  'The goal is one clear line. Shown and said at the start, it tells pupils what matters, and it can stay the same while the ways of reaching it vary.';

const asMoment = (quote: string): Moment => ({
  quote,
  text: expandShorthand(quote),
  role: 'pupil',
  directives: [],
  voice: 'notes',
});

/** In short notes a support may sit on any line, such as the list of resources, but a title or a bare label shows none. */
export function supportsOf(lesson: Lesson, sentences: readonly string[]): Draft[] {
  const places = sentences.length <= MOST_SENTENCES_IN_NOTES ? sentences.map(asMoment) : lesson.moments;
  const title = sentences.length > MOST_SIGNS && !sentences[0]!.endsWith('.') ? sentences[0] : undefined;
  return supportsIn(places.filter(({ quote }) => quote !== title && quote.includes(' ')));
}

/** The least that can be said for a lesson whose activities all need changing. */
function statedGoal(sentences: readonly string[]): Draft[] {
  const quote = sentences.find((each) => GOAL.test(each));
  return quote ? [{ text: CLEAR_GOAL, quote }] : [];
}

/** What the lesson does well. A sentence with a finding in it is never praised. */
export async function whatIncludes(
  kit: Kit,
  { moments }: Lesson,
  sentences: readonly string[],
  supports: readonly Draft[],
  findings: readonly Finding[],
): Promise<Draft[]> {
  const isClear = ({ quote = '' }: { quote?: string }) =>
    !findings.some(({ sentence }) => sentence.includes(quote) || quote.includes(sentence));
  const planned = supports.filter(isClear).slice(0, MOST_SIGNS);
  if (planned.length > 0) return planned;
  return [(await openActivityIn(kit, moments.filter(isClear))) ?? statedGoal(sentences).find(isClear) ?? NO_SIGN];
}
