import type { Lesson } from '../../lesson/lesson';
import type { Focus, Risk } from '../../practice/assumptions/assumption';
import type { Finding } from '../../practice/assumptions/find';
import { clauseOf } from './wording';

const MOST_FINDINGS = 5;
const MOST_MILD_ONES = 2;
/** Orders findings of the same weight. */
const GRAVITY: Record<Risk, number> = { hurts: 0.4, exposes: 0.3, labels: 0.2, excludes: 0.1, hides: 0 };

const gravity = ({ assumption }: Finding) =>
  assumption.weight + (assumption.isGravest ? 1 : 0) + GRAVITY[assumption.risk];

/** Two cues in one clause have nearly always found the same thing. */
const coincide = (a: Finding, b: Finding) =>
  a.index === b.index && (clauseOf(a).includes(clauseOf(b)) || clauseOf(b).includes(clauseOf(a)));

/** The place where a whistle is blown is a better quote than the list of equipment that names it. */
export function inActivitiesFirst(findings: readonly Finding[], { moments }: Lesson): Finding[] {
  const inActivity = findings.filter(({ sentence }) => moments.some(({ quote }) => sentence.includes(quote)));
  return [...new Set([...inActivity, ...findings])];
}

/** One finding for each kind of assumption and each clause, gravest first. */
export function distinct(findings: readonly Finding[]): Finding[] {
  const kept: Finding[] = [];
  for (const finding of [...findings].sort((a, b) => gravity(b) - gravity(a))) {
    if (!kept.some((other) => other.assumption === finding.assumption || coincide(other, finding))) kept.push(finding);
  }
  return kept;
}

/**
 * The findings to show, gravest first, with room kept for each ticked focus. Everyday barriers are raised only when
 * there is nothing else, and never with a teacher who has plainly planned for access.
 */
export function toShow(findings: readonly Finding[], ticked: readonly Focus[], isWellSupported: boolean): Finding[] {
  const marked = findings.filter(({ assumption }) => assumption.weight > 1);
  if (marked.length === 0) return isWellSupported ? [] : findings.slice(0, MOST_MILD_ONES);
  const forEachFocus = ticked.flatMap((focus) => marked.find(({ assumption }) => assumption.focus[0] === focus) ?? []);
  const shown = [...new Set([marked[0]!, ...forEachFocus, ...marked])].slice(0, MOST_FINDINGS);
  return marked.filter((finding) => shown.includes(finding));
}
