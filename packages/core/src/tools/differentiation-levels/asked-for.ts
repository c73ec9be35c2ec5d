// Rows for what the task itself says the work must have or use.
import { anyFeature } from '../../practice/rubrics/any-criterion';
import type { Criterion, Rubric } from '../../practice/rubrics/rubric';
import { isAffirming } from '../../safety/affirming';
import type { Goal } from '../../task/goal';
import type { Item } from '../../task/items/item';
import type { SetTask } from '../../task/items/read';
import { isLeftOut } from '../../task/left-out';
import { inASentence, namedIn } from '../../task/named-work';
import { partsIn, thingsIn } from '../../task/parts';
import { capitalise, listOf, overlap } from '../../text/words';
import { levelsNamed, stemsOf } from './levels';
import { criterionCalled } from './named';

const LONGEST_PARTS = 130;
const LONGEST_PART = 7;
const LONGEST_FEATURE = 5;
const MOST_FEATURES = 2;
const HAS_TECHNIQUES: readonly Rubric['field'][] = ['writing', 'language', 'music', 'art', 'drama', 'computing'];
const COUNTED = /^((?:at least )?(?:\d+|three|four|five|six|eight|ten)) ((?:\w+ ){0,2}\w+s)$/;
const ASKS_FOR_LEVELS = /\b(?:versions?|levels|ability|kids?|rubric)\b/i;
// What the work is to draw on, and the end of "Need it for three groups".
const NO_PART = /^(?:(?:evidence|information|knowledge) (?:about|of)|it|this) /;
const A_SUPPORT =
  /\b(?:(?:story|mind) map|(?:venn|carroll) diagram|frame|template|organi[sz]er|word (?:bank|mat)|planner|checklist|notes|plan)s?$/i;
const TO_USE = /(?<=\w,? )using ([^.:;(]{3,90}?)(?= (?:to|for|in|on|so|when|that|which|where|as|\w+ly)\b| \(|$)/i;

function forParts(parts: readonly string[], { criteria }: Rubric): Criterion[] {
  const list = listOf(parts);
  const hasRow = (part: string) => criteria.some(({ name }) => overlap(name, part) >= 0.5);
  const [, count, things] = (parts.length === 1 && COUNTED.exec(list)) || [];
  if (things && isAffirming(list)) {
    const levels = [
      `Makes a start on the ${things}, choosing from examples`,
      `Includes some ${things} of their own`,
      `Includes ${count} ${things}`,
      `Explains which of the ${things} matters most, and why`,
    ] as const;
    return [{ name: capitalise(list), levels }];
  }
  const areShort = parts.every((part) => part.split(' ').length <= LONGEST_PART && !/ly\b/.test(part));
  if (parts.length >= 2 && areShort && !parts.every(hasRow) && list.length <= LONGEST_PARTS && isAffirming(list)) {
    const levels = [
      `Includes one of these: ${listOf(parts, 'or')}`,
      parts.length > 2
        ? 'Includes two of the things asked for, using a checklist'
        : 'Completes one of the two and starts the other',
      `Includes ${list}`,
      'Includes them all, and explains what each one adds to the work',
    ] as const;
    return [{ name: 'What was asked for', levels }];
  }
  return [];
}

function forFeature(feature: string, rubric: Rubric): Criterion[] {
  const name = capitalise(feature.replace(/^(?:an?|the|their) /, ''));
  const exact = criterionCalled(name, rubric.field);
  if (exact) return rubric.criteria.some((each) => overlap(each.name, exact.name) > 0) ? [] : [{ ...exact, name }];
  const known = levelsNamed(name, new Set(), rubric);
  // Outside writing, a feature's name is often a word with another sense, so the levels must speak of the very thing.
  const isExact =
    known &&
    (rubric.field === 'writing' || stemsOf([known.name, ...known.levels].join(' ')).includes(stemsOf(name).at(-1)!));
  if (isExact)
    return rubric.criteria.some((each) => overlap(each.name, known.name) >= 0.5)
      ? []
      : [{ name, levels: known.levels }];
  // Elsewhere, what is used is usually equipment, which is a support and not something to grade.
  return HAS_TECHNIQUES.includes(rubric.field) ? [anyFeature(name, feature)] : [];
}

function partsOf({ text, isPart, isUsed }: Item, at: number, items: readonly Item[]): string[] {
  if (isUsed) return partsIn(`Use ${text}`);
  if (!isPart) return partsIn(text);
  const [part, next] = [inASentence(text, namedIn(text)?.noun), items[at + 1]];
  // Only the last "and" of a list parts its items.
  return next?.isPart && !next.opens ? [part] : thingsIn(part);
}

export function askedFor({ items }: SetTask, goal: Goal, rubric: Rubric): Criterion[] {
  // A goal that opens with "Use" names a skill, and not a list of parts.
  const parts = items
    .filter(({ role, text, isUsed }, at) => role !== 'aside' && !(at === 0 && isUsed) && !NO_PART.test(text))
    .flatMap(partsOf)
    .filter((part) => overlap(part, goal.words) > 0 || !ASKS_FOR_LEVELS.test(part));
  const features = items
    .flatMap(({ text }) => thingsIn(TO_USE.exec(text)?.[1]?.replace(/\b(?:your|my)\b/g, 'their') ?? ''))
    .filter(
      (each) =>
        each.split(' ').length <= LONGEST_FEATURE && isAffirming(each) && !isLeftOut(each) && !A_SUPPORT.test(each),
    )
    .filter((each) => !/^\w+ (?:it|them|the|an?)\b/.test(each));
  if (features.length === 0 || features.length > MOST_FEATURES)
    return forParts(parts.length > 0 ? parts : features, rubric);
  return features.flatMap((feature) => forFeature(feature, rubric));
}
