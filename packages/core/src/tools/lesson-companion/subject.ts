import type { Kit } from '../../compose/kit';
import type { Lesson, Moment } from '../../lesson/lesson';
import { SETTING_OF } from '../../practice/moves/settings';
import { placeTopic } from '../../practice/topics/place';
import { withoutLabels } from '../../practice/topics/statement';
import { SUBJECTS } from '../../practice/topics/subjects';
import type { Subject } from '../../practice/topics/topic';
import type { Trigger } from '../../practice/triggers/trigger';
import { oneLine, shorten } from '../../text/words';

const LONGEST_HEADING = 100;

/** The lesson's subject, where its title or goal names it or a known topic. A mere likeness of wording is not enough. */
export async function whatIsTaught(
  kit: Kit,
  source: string,
  { title, goal = '' }: Lesson,
): Promise<Subject | undefined> {
  const heading = shorten(oneLine(source.trimStart().split('\n', 1)[0]!), LONGEST_HEADING);
  for (const stated of [title || heading, goal].filter(Boolean)) {
    const { topic } = await placeTopic(kit, withoutLabels(stated) || stated, `${heading}\n${title}`);
    const [subject] = topic.subjects;
    if (subject && (!topic.reach || SUBJECTS[subject].cue.test(heading))) return subject;
  }
  return undefined;
}

/** The same triggers, with those of this subject's own field no longer needing its words in the lesson. */
export const inSubject = <T extends Trigger>(triggers: readonly T[], subject?: Subject): T[] =>
  triggers.map((each) =>
    subject && each.setting && each.setting === SETTING_OF[subject] ? { ...each, setting: undefined } : each,
  );

/** How many different words of a field these moments use. */
const wordsOfField = (field: RegExp, moments: readonly Moment[]): number =>
  new Set(moments.flatMap(({ text }) => text.toLowerCase().match(field) ?? [])).size;

const CLEARLY_MORE = 1.5;

/** Drops a field that another clearly outweighs: a recipe has water and pouring in it, but it is no experiment. */
export function inMainFields<T extends Trigger>(
  triggers: readonly T[],
  moments: readonly Moment[],
  subject?: Subject,
): T[] {
  const most = Math.max(...triggers.map(({ setting }) => (setting ? wordsOfField(setting, moments) : 0)));
  return inSubject(triggers, subject).filter(
    ({ setting }) => !setting || wordsOfField(setting, moments) * CLEARLY_MORE > most,
  );
}
