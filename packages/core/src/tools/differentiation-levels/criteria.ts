import type { Kit } from '../../compose/kit';
import { COMMON_CRITERIA } from '../../practice/rubrics/common-criteria';
import { CRITERIA_BY_FIELD } from '../../practice/rubrics/criteria-by-field';
import { PLAIN_CRITERIA } from '../../practice/rubrics/plain-criteria';
import type { Criterion, Field, Rubric } from '../../practice/rubrics/rubric';
import { anyCriterion } from '../../practice/rubrics/rubrics';
import { isAffirming } from '../../safety/affirming';
import type { Brief } from '../../task/brief';
import { isLeftOut, leftOutNotes } from '../../task/left-out';
import { partsIn } from '../../task/parts';
import { capitalise, contentStems, listOf, oneLine, overlap, uncapitalise, withoutFullStop } from '../../text/words';

const FEWEST = 3;
const MOST = 4;
const SAME_MEANING = 0.62;
const SAME_ROW = 0.3;
const LONGEST_PARTS = 130;
const LONGEST_PART = 7;
const COUNTED = /^((?:at least )?(?:\d+|three|four|five|six|eight|ten)) ((?:\w+ ){0,2}\w+s)$/;
// These judge a manner, so the row takes the name of what its levels describe.
const OF_THE_PERSON = /\b(?:loud\w*|neat\w*|speed|confiden\w+|behaviou?r|attitude|effort)\b/i;
const IS_DONE =
  /^(?:I can|can|is|has|must|(?:us|includ|writ|mak|giv)es?|(?:show|add|keep|explain|check|follow|draw|label|hold|work|stay)s?) (?!of\b)/i;
const A_RULE_OF_CONDUCT = /^(?:no|not|without) (?:calling|shouting|talking|interrupting|chatting|moving)\b/i;
const TWO_SENSES = /\b(?:scale|balance|tone|volume|form|control|proportion|perspective)\b/i;
const ASKS_FOR =
  /\b(?:using|use|uses|with|includ\w+|focus\w* on|show your|in (?=pairs|groups|the style)|inspired by)\b[^.]*/gi;
// Only these rows are sure enough to add on the strength of one word in the task.
const ASKED_BY_NAME =
  /^(?:Sources|Quotations|Imagery|Dialogue|Working with others|Variables|Loops|Selection|Tenses|Opinions|Graph|Artist’s influence)$/;

export interface Chosen {
  criteria: Criterion[];
  notes: string[];
}

function namesIn(typed: string): string[] {
  const separated = /[,;\n]/.test(typed) ? typed.split(/[,;\n]/) : typed.split(/ and /);
  const names = separated.map((name) => capitalise(withoutFullStop(oneLine(name).replace(/^(?:and |\d[.)] )/, ''))));
  return [...new Set(names.filter(Boolean))];
}

const stemsOf = (name: string) => contentStems(name).filter((word) => !/^(?:use|skill|good|correct|clear)$/.test(word));

/** The task's own row of that name, then the name as its field means it, then as any field does. */
async function levelsFor(kit: Kit, name: string, used: ReadonlySet<Criterion>, { criteria, field }: Rubric) {
  const unused = <T extends Criterion>(all: readonly T[]) => all.filter((each) => !used.has(each));
  const [words, mine] = [stemsOf(name), unused(criteria)];
  const shared = (each: Criterion) => stemsOf(each.name).filter((word) => words.includes(word)).length;
  const byField = (wanted?: Field) =>
    unused(CRITERIA_BY_FIELD).find((each) => each.field === wanted && each.cue.test(name));
  // "Scale" means one thing on a graph and another in a drawing, and the task's own rows know which.
  const word = TWO_SENSES.exec(name)?.[0].toLowerCase();
  const plain = unused(PLAIN_CRITERIA).find(({ cue }) => cue.test(name));
  const named =
    mine.find((each) => shared(each) > 0 && shared(each) === stemsOf(each.name).length) ??
    (words.length > 1 ? plain : undefined) ??
    (field && byField(field)) ??
    mine.find((each) => shared(each) > 0) ??
    plain ??
    mine.find(({ levels }) => word && levels.some((level) => level.includes(word)));
  if (named) return named;
  const common = await kit.rank(unused(COMMON_CRITERIA), name);
  const cued = common.find((match) => match.cued)?.entry;
  const anywhere = byField(undefined);
  if (anywhere && (!cued || words.length === 1)) return anywhere;
  if (cued) return cued;
  const [near] = await kit.rank(
    mine.map((criterion) => ({ criterion, phrases: [criterion.name, ...criterion.levels] })),
    name,
  );
  if (near && near.score >= SAME_MEANING) return near.entry.criterion;
  return common[0] && common[0].score >= SAME_MEANING ? common[0].entry : undefined;
}

/** A row for what the task itself says the work must have. */
function askedFor({ asks }: Brief, { criteria, field }: Rubric): Criterion[] {
  const parts = asks.flatMap(({ role, text }) => (role === 'part' ? [text] : role === 'aside' ? [] : partsIn(text)));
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
      'Improves one of them after feedback, and explains what it adds',
    ] as const;
    return [{ name: 'What was asked for', levels }];
  }
  const asked = asks.flatMap(({ role, text }) => (role === 'aside' ? [] : (text.match(ASKS_FOR) ?? []))).join(' ');
  const isNew = ({ name }: Criterion) =>
    !criteria.some((each) => stemsOf(each.name).some((word) => stemsOf(name).includes(word)));
  const known = [
    ...CRITERIA_BY_FIELD.filter((each) => each.field === field && ASKED_BY_NAME.test(each.name)),
    ...COMMON_CRITERIA.filter(({ name }) => ASKED_BY_NAME.test(name)),
  ];
  return known
    .filter((each) => each.cue?.test(asked) && isNew(each) && !criteria.some(({ name }) => each.cue?.test(name)))
    .slice(0, 1);
}

/** The teacher's own criteria first, under their own names, made up to three from the task's. */
export async function chooseCriteria(kit: Kit, typed: string, rubric: Rubric, brief: Brief): Promise<Chosen> {
  const given = namesIn(typed);
  const names = given.filter((name) => !isLeftOut(name) && isAffirming(name) && !A_RULE_OF_CONDUCT.test(name));
  const used = new Set<Criterion>();
  const [criteria, unknown]: [Criterion[], string[]] = [[], []];
  for (const name of names.slice(0, MOST)) {
    const found = await levelsFor(kit, name, used, rubric);
    if (found) used.add(found);
    else unknown.push(`“${name}”`);
    criteria.push({
      name: found && OF_THE_PERSON.test(name) ? found.name : name,
      levels: (found ?? anyCriterion(uncapitalise(name), IS_DONE.test(name))).levels,
    });
  }
  const isSaid = ({ name, levels }: Criterion) =>
    criteria.some(
      (each) => overlap(each.levels.join(' '), levels.join(' ')) >= SAME_ROW || overlap(each.name, name) > 0,
    );
  const usual = rubric.criteria.filter((each) => !used.has(each)).sort((a, b) => Number(isSaid(a)) - Number(isSaid(b)));
  const asked = askedFor(brief, rubric).filter((each) => !used.has(each) && !isSaid(each));
  const room = Math.max(0, (names.length > 0 ? FEWEST : MOST - asked.length) - criteria.length);
  return {
    criteria: [...criteria, ...usual.slice(0, room), ...asked].slice(0, MOST),
    notes: [
      ...(names.length < given.length ? leftOutNotes(`${brief.text}\n${typed}`) : []),
      ...(unknown.length > 0
        ? [`The levels for ${listOf(unknown)} are general ones. Add an example from your subject to each.`]
        : []),
      ...(names.length > MOST
        ? [`A rubric is easiest to use with four criteria, so this leaves out: ${names.slice(MOST).join(', ')}.`]
        : []),
    ],
  };
}
