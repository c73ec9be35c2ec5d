// What to say about each thing that staff have tried. Masking and sanctions end: they are never improved.
import { clausesOf } from '../../account/clauses';
import type { Pattern } from '../../practice/patterns/pattern';
import { COERCION_NEXT, MASKING, TO_BUILD_ON, TO_LET_GO } from '../../practice/patterns/tried';
import { isLeftOut } from '../../task/left-out';

interface Reviewed {
  piece: string;
  next: string;
}

const A_PROMPT = /\b(?:remind|prompt|tell|ask|talk|explain|redirect|visual|cue|signal|checklist|prais|encourag)/i;

const whyLetGo = (piece: string) =>
  TO_LET_GO.find(({ cue }) => cue.test(piece))?.next ?? (isLeftOut(piece) ? COERCION_NEXT : undefined);

/** Those to let go come first. */
export function reviewTried(tried: string, patterns: readonly Pattern[]): Reviewed[] {
  const pieces = clausesOf(tried).flatMap((clause) => clause.split(/, | and /));
  // A bare "reminders" serves whatever stands beside it, so it is not built on where that is masking.
  const isStim = patterns[0]?.id === 'stimming';
  const mayMask = MASKING.cue.test(tried) || patterns.some(({ id }) => id === 'stimming');
  const [ended, kept]: [Reviewed[], Reviewed[]] = [[], []];
  for (const piece of pieces) {
    const isPrompt = A_PROMPT.test(piece);
    const why = whyLetGo(piece) ?? (isStim && isPrompt ? MASKING.next : undefined);
    const how = mayMask && isPrompt ? undefined : TO_BUILD_ON.find(({ cue }) => cue.test(piece))?.next;
    if (why) ended.push({ piece, next: why });
    else if (how) kept.push({ piece, next: how });
  }
  return [...ended, ...kept].filter(({ next }, index, all) => all.findIndex((other) => other.next === next) === index);
}
