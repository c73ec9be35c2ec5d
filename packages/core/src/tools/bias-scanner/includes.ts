import type { Kit } from '../../compose/kit';
import type { Draft } from '../../compose/plan';
import type { Lesson, Moment } from '../../lesson/lesson';
import { expandShorthand } from '../../lesson/shorthand';
import { findAssumptions, MOST_SENTENCES_IN_NOTES, type Finding } from '../../practice/assumptions/find';
import { SIGNS } from '../../practice/inclusive-signs';
import { SIGNS_BY_SUBJECT } from '../../practice/inclusive-signs/by-subject';
import { NO_SIGN, signsIn } from '../../practice/inclusive-signs/find';
import { SUPPORTS } from '../../practice/inclusive-signs/supports';
import { placeTopic } from '../../practice/topics/place';
import { withoutLabels } from '../../practice/topics/statement';
import { fold } from '../../text/words';

const MOST_SIGNS = 3;
/** Ordinary activities say less than planned supports, so they only make up this many. */
const ENOUGH_SIGNS = 2;
const LONGEST_FOCUS = 90;
const SHARED_FOCUS =
  'The whole class shares this one focus, which gives every pupil a common starting point. Keep it, and add a support that anyone can use, such as a finished example left in view.';
const KEEP_IT = 'That is worth keeping, whatever else you change.';

const asMoment = (quote: string): Moment => ({
  quote,
  text: expandShorthand(quote),
  role: 'pupil',
  directives: [],
  voice: 'notes',
});

/** In short notes a support may sit on any line, such as the list of resources. */
export const placesForSigns = (lesson: Lesson, sentences: readonly string[]): Moment[] =>
  sentences.length <= MOST_SENTENCES_IN_NOTES ? sentences.map(asMoment) : lesson.moments;

/** The least that can be said. A line that the scan has passed may still hold something, so no task is praised. */
async function sharedFocus(
  kit: Kit,
  { goal, title }: Lesson,
  sentences: readonly string[],
  flagged: readonly string[],
): Promise<Draft> {
  const stated = (words?: string) => sentences.find((each) => !!words && fold(each).includes(fold(words)));
  const heading = /^.{5,60}?(?=[,:] | [–—-] )/.exec(sentences[0] ?? '')?.[0];
  const quote = [stated(goal), stated(title), sentences[0], heading].find(
    (each) => each && each.length <= LONGEST_FOCUS && !flagged.includes(each) && findAssumptions([each]).length === 0,
  );
  if (!quote) return { text: NO_SIGN };
  const [subject] = (await placeTopic(kit, withoutLabels(quote) || quote, quote)).topic.subjects;
  const sign = subject && SIGNS_BY_SUBJECT[subject];
  return { text: sign ? `${sign} ${KEEP_IT}` : SHARED_FOCUS, quote };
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
  const isSaidOfAnActivity = ({ quote }: Moment) => lesson.moments.some((moment) => quote.includes(moment.quote));
  const places = placesForSigns(lesson, sentences).filter(isClear);
  const supports = await signsIn(kit, places, MOST_SIGNS, SUPPORTS);
  const others = (await signsIn(kit, places.filter(isSaidOfAnActivity), ENOUGH_SIGNS)).filter(
    ({ text, quote }) => !supports.some((support) => support.text === text || support.quote === quote),
  );
  const signs = [...supports, ...others].slice(0, Math.max(supports.length, ENOUGH_SIGNS));
  if (signs.length > 0) return signs;

  const gentle = flagged.filter((sentence) =>
    findings.every((each) => each.sentence !== sentence || each.assumption.risk !== 'labels'),
  );
  const lasting = SIGNS.filter(({ outlastsChange }) => outlastsChange);
  const [kept] = await signsIn(kit, gentle.map(asMoment), 1, lasting);
  return [kept ? { ...kept, text: `${kept.text} ${KEEP_IT}` } : await sharedFocus(kit, lesson, sentences, flagged)];
}
