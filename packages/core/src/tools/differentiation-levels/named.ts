// Criteria that are known by their whole name, or that a task's words surely ask for.
import { NAMED_CRITERIA } from '../../practice/rubrics/named';
import type { Criterion, Field, NamedCriterion } from '../../practice/rubrics/rubric';
import { uncapitalise } from '../../text/words';

const ONLY_SAYS_IT_IS_THERE =
  /^(?:(?:I can|can|us(?:es?|ing)(?: of)?|includes?|has|shows|correct|accurate|good|clear|effective|appropriate|relevant|strong|range of|quality of|an?|the|some) )+| (?:used?|correct(?:ly)?|accurate(?:ly)?|skills?|included|throughout)$/gi;

const suits = ({ fields }: NamedCriterion, field?: Field) => !fields || fields.includes(field!);

function called(name: string, field?: Field): Criterion | undefined {
  const bare = name.replace(ONLY_SAYS_IT_IS_THERE, '');
  const known = NAMED_CRITERIA.filter(
    (each) => suits(each, field) && (each.called.test(name) || each.called.test(bare)),
  );
  return known.find(({ fields }) => fields) ?? known[0];
}

/** A name that joins two known criteria gets the levels of both. */
export function criterionCalled(name: string, field?: Field): Criterion | undefined {
  const [first, second, ...more] = name.split(/ (?:and|&|\+) | ?\/ ?/).map((part) => called(part, field));
  const whole = called(name, field);
  if (whole || !first || !second || more.length > 0) return whole;
  const both = (at: number) => `${first.levels[at]}; ${uncapitalise(second.levels[at]!)}`;
  return first === second ? first : { name, levels: [both(0), both(1), both(2), both(3)] };
}

export const criteriaAskedBy = (task: string, field?: Field): NamedCriterion[] =>
  NAMED_CRITERIA.filter((each) => suits(each, field) && each.inTask?.test(task)).sort(
    (a, b) => task.search(a.inTask!) - task.search(b.inTask!),
  );
