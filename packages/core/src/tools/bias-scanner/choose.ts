import type { Lesson } from '../../lesson/lesson';
import type { Finding } from '../../practice/assumptions/find';

export const MOST_FINDINGS = 5;
const MOST_WITH_MILD_ONES = 3;

const span = ({ from, to }: Finding) => to - from;

/** Two cues that mostly cover the same words have found the same thing. */
function coincide(a: Finding, b: Finding): boolean {
  const shared = Math.min(a.to, b.to) - Math.max(a.from, b.from);
  return a.index === b.index && shared > 0.4 * Math.max(span(a), span(b));
}

/** The place where a whistle is blown is a better quote than the list of equipment that names it. */
export function inActivitiesFirst(findings: readonly Finding[], { moments }: Lesson): Finding[] {
  const inActivity = findings.filter(({ sentence }) => moments.some(({ quote }) => sentence.includes(quote)));
  return [...new Set([...inActivity, ...findings])];
}

/** One finding for each kind of assumption and each stretch of words, weightiest first. */
export function distinct(findings: readonly Finding[]): Finding[] {
  const kept: Finding[] = [];
  for (const finding of [...findings].sort((a, b) => b.assumption.weight - a.assumption.weight)) {
    if (!kept.some((other) => other.assumption === finding.assumption || coincide(other, finding))) kept.push(finding);
  }
  return kept;
}

/**
 * The findings to show, weightiest first. A second one on a sentence counts for less. Everyday barriers only top up a
 * short list, and are not raised at all with a teacher who has plainly planned for access.
 */
export function toShow(findings: readonly Finding[], isWellSupported: boolean): Finding[] {
  const isFirstOnSentence = (finding: Finding) => findings.find(({ index }) => index === finding.index) === finding;
  const merit = (finding: Finding) => finding.assumption.weight + (isFirstOnSentence(finding) ? 0.9 : 0);
  const marked = findings.filter(({ assumption }) => assumption.weight > 1).sort((a, b) => merit(b) - merit(a));
  const mild = findings.filter(
    (finding) => finding.assumption.weight === 1 && isFirstOnSentence(finding) && !isWellSupported,
  );
  return [...marked.slice(0, MOST_FINDINGS), ...mild.slice(0, Math.max(0, MOST_WITH_MILD_ONES - marked.length))];
}
