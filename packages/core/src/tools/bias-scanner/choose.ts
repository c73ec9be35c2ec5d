import type { Focus } from '../../practice/assumptions/assumption';
import type { Finding } from './findings';

const MOST_SENTENCES = 5;
const MOST_IN_A_SENTENCE = 2;
const MOST_MILD_ONES = 2;

/** Each assumption once, where the evidence for it is strongest. */
export const distinct = (findings: readonly Finding[]): Finding[] =>
  findings.filter((finding) => findings.find(({ assumption }) => assumption === finding.assumption) === finding);

function bySentence(findings: readonly Finding[]): Finding[][] {
  const places = [...new Set(findings.map(({ index }) => index))];
  return places.map((place) => findings.filter(({ index }) => index === place).slice(0, MOST_IN_A_SENTENCE));
}

/**
 * The sentences to show with their findings, gravest first, with room kept for each ticked focus. Everyday barriers
 * are raised only when there is nothing else, and never with a teacher who has plainly planned for access.
 */
export function toShow(findings: readonly Finding[], ticked: readonly Focus[], isWellSupported: boolean): Finding[][] {
  const marked = bySentence(findings.filter(({ assumption }) => assumption.weight > 1));
  if (marked.length === 0) return isWellSupported ? [] : bySentence(findings.slice(0, MOST_MILD_ONES));
  const forEachFocus = ticked.map((focus) =>
    marked.find((group) => group.some(({ assumption }) => assumption.focus[0] === focus)),
  );
  const shown = [...new Set([marked[0], ...forEachFocus, ...marked])].filter(Boolean).slice(0, MOST_SENTENCES);
  return marked.filter((group) => shown.includes(group));
}
