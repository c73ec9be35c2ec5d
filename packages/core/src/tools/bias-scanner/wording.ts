// Puts a finding into words.
import type { Draft } from '../../compose/plan';
import type { Focus, Risk } from '../../practice/assumptions/assumption';
import type { Finding } from '../../practice/assumptions/find';
import { excerpt } from '../../practice/triggers/excerpt';
import { fill } from '../../text/template';
import { capitalise } from '../../text/words';

const WHY_FIRST: Record<Risk, string> = {
  exposes: 'it could leave a pupil feeling exposed in front of others',
  excludes: 'some pupils cannot take part as it stands',
  hurts: 'it could cause a pupil real distress',
  labels: 'pupils carry a message like this well beyond one lesson',
  hides: 'it can hide what a pupil really knows',
};

const SHORTEST_CLAUSE = 18;
const BETWEEN_CLAUSES = /[,;] (?:and |then )?| [–—-] /g;

export const quoteOf = ({ sentence, from, to }: Finding): string => excerpt(sentence, from, to);

/** Where a sentence holds several findings, each quotes only its own clause. */
export function clauseOf({ sentence, from, to }: Finding): string {
  const breaks = [...sentence.matchAll(BETWEEN_CLAUSES)];
  const start = Math.max(0, ...breaks.map((each) => each.index + each[0].length).filter((at) => at <= from));
  const end = Math.min(sentence.length, ...breaks.map((each) => each.index).filter((at) => at >= to));
  return excerpt(sentence.slice(start, end), from - start, to - start);
}

/** The teacher's own sentence with the words swapped, where that mends all of it, and then the library's wording. */
function rewrites(finding: Finding, isAlone: boolean): string[] {
  const { assumption, sentence } = finding;
  const general = assumption.rewrite;
  const swap = assumption.swaps?.find(([words]) => words.test(sentence));
  if (!swap || !isAlone || quoteOf(finding) !== sentence) return [general];
  const replacement = fill(swap[1], { them: /\b(?:their|them|they)\b/i.test(sentence) ? 'them' : 'you' });
  return [`Try: “${capitalise(sentence.replace(swap[0], replacement))}”`, general];
}

/** The two ways a finding is shown, given the others on the page and the focuses that were ticked. */
export function wordingFor(shown: readonly Finding[], ticked: readonly Focus[]) {
  const drafts = (finding: Finding, opening: string): Draft[] => {
    const { focus } = finding.assumption;
    const isAlone = !shown.some((other) => other !== finding && other.index === finding.index);
    return rewrites(finding, isAlone).map((rewrite) => ({
      label: focus.find((each) => ticked.includes(each)) ?? focus[0],
      quote: isAlone || clauseOf(finding).length < SHORTEST_CLAUSE ? quoteOf(finding) : clauseOf(finding),
      text: fill(`${opening} ${rewrite}`, { words: finding.sentence.slice(finding.from, finding.to).trim() }),
    }));
  };
  return {
    asFinding: (finding: Finding): Draft[] =>
      drafts(
        finding,
        `This assumes that ${finding.assumption.assumes}. It may leave out ${finding.assumption.leavesOut}.`,
      ),
    asFirstChange: (finding: Finding, opening = 'Start here'): Draft[] =>
      drafts(finding, `${opening}, because ${WHY_FIRST[finding.assumption.risk]}.`),
  };
}
