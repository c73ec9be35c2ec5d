import type { Kit } from '../../compose/kit';
import type { Lesson } from '../../lesson/lesson';
import { SETTING_OF } from '../../practice/moves/settings';
import { particularsOf } from '../../practice/topics/particulars';
import { placeTopic } from '../../practice/topics/place';
import { withoutLabels } from '../../practice/topics/statement';
import { SUBJECTS } from '../../practice/topics/subjects';
import type { Subject } from '../../practice/topics/topic';
import type { Trigger } from '../../practice/triggers/trigger';
import { oneLine, shorten } from '../../text/words';

const LONGEST_HEADING = 100;

export interface Taught {
  subject?: Subject;
  /** The subject is named or its topic is known, so it was not just guessed from a likeness of wording. */
  isSure?: boolean;
  name?: string;
  keyWords?: string;
}

/** The lesson's subject and topic, where its title or goal says what they are. */
export async function whatIsTaught(kit: Kit, source: string, { title, goal = '' }: Lesson): Promise<Taught> {
  const heading = shorten(oneLine(source.trimStart().split('\n', 1)[0]!), LONGEST_HEADING);
  for (const stated of [title || heading, goal].filter(Boolean)) {
    const statement = withoutLabels(stated) || stated;
    const placed = await placeTopic(kit, statement, `${heading}\n${title}`);
    const [subject] = placed.topic.subjects;
    const { name, keyWords } = particularsOf(placed, statement);
    if (subject) return { subject, name, keyWords, isSure: !placed.topic.reach || SUBJECTS[subject].cue.test(heading) };
  }
  return {};
}

/** The same triggers, with those of this subject's own field no longer needing its words in the lesson. */
export const inSubject = <T extends Trigger>(triggers: readonly T[], { subject, isSure }: Taught): T[] =>
  triggers.map((each) =>
    subject && isSure && each.setting && each.setting === SETTING_OF[subject] ? { ...each, setting: undefined } : each,
  );
