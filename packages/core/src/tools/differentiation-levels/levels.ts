// Finds the library's levels for a criterion that a teacher named.
import type { Kit } from '../../compose/kit';
import { saysWhatIsDone } from '../../practice/rubrics/any-criterion';
import { COMMON_CRITERIA } from '../../practice/rubrics/common-criteria';
import { CRITERIA_BY_FIELD } from '../../practice/rubrics/criteria-by-field';
import { PLAIN_CRITERIA } from '../../practice/rubrics/plain-criteria';
import type { Criterion, Field, Rubric } from '../../practice/rubrics/rubric';
import { ANY_SKILL, SKILL_RUBRICS } from '../../practice/rubrics/rubrics';
import { contentStems } from '../../text/words';

const SAME_MEANING = 0.63;
const TWO_SENSES = /\b(?:scale|balance|tone|volume|form|control|proportion|perspective)\b/i;
const NAMES_SOMETHING_ELSE =
  /^ (?!(?:and|or|of|to|in|on|for|from|with|using|that|is|are|an?|the|my|their|skills?|use|choices?|quality|accuracy|work|table|techniques?|language|words|statement|paragraph|sentences?|writing|points?|\w+(?:ly|ed))\b)[a-z]/i;

const SAYS_ONLY_THAT_IT_IS_THERE =
  /^(?:uses|includes|has|shows|gives|adds|makes|writes|draws|contains|keeps|stays|works|follows|speaks|provides|demonstrates)\b/i;

export const stemsOf = (name: string): string[] =>
  contentStems(name).filter((word) => !/^(?:use?|using|skil|good|correct|clear)$/.test(word));

/** "Sentence length" is about length, so a cue that only describes the next word does not count. */
function isNamedBy(name: string, cue?: RegExp): boolean {
  const found = cue?.exec(name);
  if (!found) return false;
  const rest = name.slice(found.index + found[0].length);
  return !NAMES_SOMETHING_ELSE.test(rest) || /(?:ing|[^s]s)$/.test(found[0]) || cue!.test(rest);
}

/** "Looks after materials" is about the looking after, so levels that only share its noun are for something else. */
export function coversTheVerb({ name, levels, cue }: Criterion & { cue?: RegExp }, typed: string): boolean {
  if (!saysWhatIsDone(typed) || SAYS_ONLY_THAT_IT_IS_THERE.test(typed)) return true;
  return cue?.exec(typed)?.index === 0 || stemsOf([name, ...levels].join(' ')).includes(stemsOf(typed)[0]!);
}

/** The task's own row of that name, then the name as its field means it, then as any field does. */
export function levelsNamed(
  name: string,
  used: ReadonlySet<Criterion>,
  { criteria, field }: Rubric,
): Criterion | undefined {
  const [words, mine] = [
    stemsOf(name),
    criteria.filter((each) => !used.has(each) && !ANY_SKILL.criteria.includes(each) && !('support' in each)),
  ];
  const among = (all: readonly (Criterion & { cue?: RegExp })[]) =>
    all.find((each) => !used.has(each) && isNamedBy(name, each.cue));
  const shared = (each: Criterion) => stemsOf(each.name).filter((word) => words.includes(word)).length;
  const byField = (wanted?: Field) => among(CRITERIA_BY_FIELD.filter((each) => each.field === wanted));
  const skill = SKILL_RUBRICS.find((each) => each.field === field && !each.isProduct && isNamedBy(name, each.cue));
  // "Scale" means one thing on a graph and another in a drawing, and the task's own rows know which.
  const word = TWO_SENSES.exec(name)?.[0].toLowerCase();
  const plain = among(PLAIN_CRITERIA);
  return (
    among(PLAIN_CRITERIA.filter(({ isExact }) => isExact)) ??
    mine.find((each) => shared(each) > 0 && shared(each) === stemsOf(each.name).length) ??
    (words.length > 1 ? plain : undefined) ??
    (field && byField(field)) ??
    mine.find((each) => stemsOf(each.name).includes(words.at(-1)!)) ??
    plain ??
    mine.find(({ levels }) => word && levels.some((level) => level.includes(word))) ??
    (words.length === 1 ? byField(undefined) : undefined) ??
    skill?.criteria.find((each) => !used.has(each) && !each.name.startsWith('Spotting')) ??
    among(COMMON_CRITERIA) ??
    byField(undefined) ??
    mine.find(({ levels }) => levels.filter((level) => stemsOf(level).includes(words.join(' '))).length >= 2)
  );
}

/** Failing a name, a row that means nearly the same. */
export async function levelsLike(
  kit: Kit,
  name: string,
  used: ReadonlySet<Criterion>,
  { criteria }: Rubric,
): Promise<Criterion | undefined> {
  const rows = [
    ...criteria.map((criterion) => ({ criterion, phrases: [criterion.name, ...criterion.levels] })),
    ...COMMON_CRITERIA.map((criterion) => ({ criterion, phrases: criterion.phrases })),
  ];
  const [near] = await kit.rank(
    rows.filter(({ criterion }) => !used.has(criterion)),
    name,
  );
  return near && near.score >= SAME_MEANING ? near.entry.criterion : undefined;
}
