import { SUBJECTS } from '../../practice/topics/subjects';
import type { Subject } from '../../practice/topics/topic';

const LONGEST_HEADING = 60;

/** The subject that the lesson's opening names. A topic that merely sounds like one is not enough. */
export function subjectNamedIn(source: string): Subject | undefined {
  const heading = source.trimStart().split('\n', 1)[0]!.slice(0, LONGEST_HEADING);
  const named = (Object.keys(SUBJECTS) as Subject[]).filter((subject) => SUBJECTS[subject].cue.test(heading));
  return named.length === 1 ? named[0] : undefined;
}
