import type { Kit } from '../../compose/kit';
import type { Draft } from '../../compose/plan';
import type { Lesson, Moment } from '../../lesson/lesson';
import { expandShorthand } from '../../lesson/shorthand';
import type { Finding } from '../../practice/assumptions/find';
import { SIGNS } from '../../practice/inclusive-signs';
import { plainestSign, signsIn } from '../../practice/inclusive-signs/find';

const MOST_SIGNS = 3;
const MOST_SENTENCES_IN_NOTES = 40;
const KEEP_IT = 'Keep that as you make the changes below.';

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

/** What the lesson does well. A sentence with a finding in it is praised only as a last resort, and for its activity. */
export async function whatIncludes(
  kit: Kit,
  lesson: Lesson,
  sentences: readonly string[],
  findings: readonly Finding[],
): Promise<Draft[]> {
  const flagged = [...new Set(findings.map(({ sentence }) => sentence))];
  const isClear = ({ quote }: Moment) => !flagged.some((sentence) => sentence.includes(quote));
  const signs = await signsIn(kit, placesForSigns(lesson, sentences).filter(isClear), MOST_SIGNS);
  if (signs.length > 0) return signs;

  const gentle = flagged.filter((sentence) =>
    findings.every((each) => each.sentence !== sentence || each.assumption.risk !== 'labels'),
  );
  const lasting = SIGNS.filter(({ outlastsChange }) => outlastsChange);
  const [kept] = await signsIn(kit, gentle.map(asMoment), 1, lasting);
  return [kept ? { ...kept, text: `${kept.text} ${KEEP_IT}` } : plainestSign(lesson.moments.filter(isClear))];
}
