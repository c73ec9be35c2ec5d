import { listOf } from '../text/words';
import type { Mode } from '../tools/tool';
import type { Check, Checked } from './doc';

/** A pupil is told only of the checks that mean something to them. */
const NAMES: Record<Mode, Partial<Record<Check, string>>> = {
  teacher: { affirming: 'affirming wording', whole: 'broken sentences', specific: 'filler', quotes: 'exact quotes' },
  student: { affirming: 'kind words', reading: 'short sentences' },
};

const SAYS = {
  teacher: {
    draft: 'This is a draft, so read it before you use it.',
    revised: 'The language model revised parts of it.',
    passed: (checks: string) => `Rules checked it for ${checks}.`,
    failed: (checks: string) => `A line that had to stay did not pass the check for ${checks}.`,
    lostAnItem: 'A line that did not pass was left out.',
  },
  student: {
    draft: 'This is a draft, so it may have mistakes.',
    revised: '',
    passed: (checks: string) => `A computer checked it for ${checks}.`,
    failed: () => 'You can ask an adult to read it with you.',
    lostAnItem: 'One part did not pass, so it is left out.',
  },
};

/** The quiet line at the foot of a result on screen. */
export function checkedLine({ passed, failed = [], lostAnItem, revised }: Checked, mode: Mode): string {
  const says = SAYS[mode];
  const named = (checks: Check[]) => listOf(checks.flatMap((check) => NAMES[mode][check] ?? []));
  return [
    says.draft,
    revised && says.revised,
    named(passed) && says.passed(named(passed)),
    failed.length > 0 && says.failed(named(failed)),
    lostAnItem && says.lostAnItem,
  ]
    .filter(Boolean)
    .join(' ');
}
