import type { Kit } from '../../compose/kit';
import type { Draft } from '../../compose/plan';
import type { Lesson, Moment } from '../../lesson/lesson';
import { expandShorthand } from '../../lesson/shorthand';
import { findAssumptions, MOST_SENTENCES_IN_NOTES, type Finding } from '../../practice/assumptions/find';
import { SIGNS } from '../../practice/inclusive-signs';
import { SIGNS_BY_SUBJECT } from '../../practice/inclusive-signs/by-subject';
import { plainestSign, signInTheSteps, signsIn } from '../../practice/inclusive-signs/find';
import { SUPPORTS } from '../../practice/inclusive-signs/supports';
import { placeTopic } from '../../practice/topics/place';
import { withoutLabels } from '../../practice/topics/statement';
import { fold } from '../../text/words';

const MOST_SIGNS = 3;
/** Ordinary activities say less than planned supports, so they only make up this many. */
const ENOUGH_SIGNS = 2;
const LONGEST_FOCUS = 90;
const KEEP_IT = 'That is worth keeping, whatever else you change.';

const asMoment = (quote: string): Moment => ({
  quote,
  text: expandShorthand(quote),
  role: 'pupil',
  directives: [],
  voice: 'notes',
});

/** In short notes a support may sit on any line, such as the list of resources, but a title or a bare label shows none. */
export function placesForSigns(lesson: Lesson, sentences: readonly string[]): Moment[] {
  const places = sentences.length <= MOST_SENTENCES_IN_NOTES ? sentences.map(asMoment) : lesson.moments;
  const title = sentences.length > MOST_SIGNS && !sentences[0]!.endsWith('.') ? sentences[0] : undefined;
  return places.filter(({ quote }) => quote !== title && quote.includes(' '));
}

/** What any lesson in this subject offers, where its goal or title shows the subject. */
async function subjectSign(
  kit: Kit,
  { goal, title }: Lesson,
  sentences: readonly string[],
  flagged: readonly string[],
): Promise<Draft | undefined> {
  const stated = (words?: string) => sentences.find((each) => !!words && fold(each).includes(fold(words)));
  const heading = /^.{5,60}?(?=[,:] | [–—-] )/.exec(sentences[0] ?? '')?.[0];
  const quote = [stated(goal), stated(title), sentences[0], heading].find(
    (each) => each && each.length <= LONGEST_FOCUS && !flagged.includes(each) && findAssumptions([each]).length === 0,
  );
  if (!quote) return undefined;
  const [subject] = (await placeTopic(kit, withoutLabels(quote) || quote, quote)).topic.subjects;
  const sign = subject && SIGNS_BY_SUBJECT[subject];
  return sign ? { text: `${sign} ${KEEP_IT}`, quote } : undefined;
}

/** What the lesson does well. A sentence with a finding in it is praised only as a last resort, and for its activity. */
export async function whatIncludes(
  kit: Kit,
  lesson: Lesson,
  sentences: readonly string[],
  findings: readonly Finding[],
): Promise<Draft[]> {
  const flagged = [...new Set(findings.map(({ sentence }) => sentence))];
  const isClear = ({ quote }: Moment) => !flagged.some((sentence) => sentence.includes(quote));
  // A support may be noted anywhere, but a title or a goal is not an activity.
  const isSaidOfAnActivity = ({ quote }: Moment) =>
    lesson.moments.length === 0 ? quote.endsWith('.') : lesson.moments.some((moment) => quote.includes(moment.quote));
  const places = placesForSigns(lesson, sentences).filter(isClear);
  const supports = await signsIn(kit, places, MOST_SIGNS, SUPPORTS);
  const others = (await signsIn(kit, places.filter(isSaidOfAnActivity), ENOUGH_SIGNS)).filter(
    ({ text, quote }) => !supports.some((support) => support.text === text || support.quote === quote),
  );
  const signs = [...supports, ...others].slice(0, Math.max(supports.length, ENOUGH_SIGNS));
  if (signs.length > 0) return signs;
  const steps = lesson.moments.filter(isClear);
  const inTheSteps = signInTheSteps(steps);
  if (inTheSteps) return [inTheSteps];

  const gentle = flagged.filter((sentence) =>
    findings.every((each) => each.sentence !== sentence || each.assumption.risk !== 'labels'),
  );
  const lasting = SIGNS.filter(({ outlastsChange }) => outlastsChange);
  const [kept] = await signsIn(kit, gentle.map(asMoment), 1, lasting);
  if (kept) return [{ ...kept, text: `${kept.text} ${KEEP_IT}` }];
  return [(await subjectSign(kit, lesson, sentences, flagged)) ?? plainestSign(steps)];
}
