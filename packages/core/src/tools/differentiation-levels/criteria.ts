import type { Kit } from '../../compose/kit';
import { COMMON_CRITERIA } from '../../practice/rubrics/common-criteria';
import type { Criterion, Rubric } from '../../practice/rubrics/rubric';
import { anyCriterion } from '../../practice/rubrics/rubrics';
import { isAffirming } from '../../safety/affirming';
import type { Brief } from '../../task/brief';
import { isLeftOut, leftOutNotes } from '../../task/left-out';
import { capitalise, contentStems, listOf, oneLine, overlap, withoutFullStop } from '../../text/words';

const FEWEST = 3;
const MOST = 4;
const SAME_MEANING = 0.62;
const SAME_ROW = 0.6;
const LONGEST_PARTS = 130;
// These judge a manner, so the row takes the name of what its levels describe.
const OF_THE_PERSON = /\b(?:loud\w*|neat\w*|speed|confiden\w+|behaviou?r|attitude|effort)\b/i;
const A_RULE_OF_CONDUCT = /^(?:no|not|without) (?:calling|shouting|talking|interrupting|chatting|moving)\b/i;
const TWO_SENSES = /\b(?:scale|balance|tone|volume|form|control|proportion|perspective)\b/i;
const ASKS_FOR = /\b(?:using|use|uses|with|includ\w+|focus\w* on|show your|in (?=pairs|groups))\b[^.]*/gi;

export interface Chosen {
  criteria: Criterion[];
  notes: string[];
}

function namesIn(typed: string): string[] {
  const separated = /[,;\n]/.test(typed) ? typed.split(/[,;\n]/) : typed.split(/ and /);
  const names = separated.map((name) => capitalise(withoutFullStop(oneLine(name).replace(/^(?:and |\d[.)] )/, ''))));
  return [...new Set(names.filter(Boolean))];
}

/** The task's own row of that name, or a common one, or the task's own row of that meaning. */
async function levelsFor(kit: Kit, name: string, unused: readonly Criterion[], own: readonly Criterion[]) {
  const words = contentStems(name).filter((word) => word !== 'use' && word !== 'skill');
  const mine = unused.filter((each) => own.includes(each));
  const sameName = mine.find((each) => contentStems(each.name).some((word) => words.includes(word)));
  if (sameName) return sameName;
  // "Scale" means one thing on a graph and another in a drawing, and the task's own rows know which.
  const word = TWO_SENSES.exec(name)?.[0].toLowerCase();
  const inLevels = word && mine.find(({ levels }) => levels.some((level) => level.includes(word)));
  if (inLevels) return inLevels;
  const common = await kit.rank(
    COMMON_CRITERIA.filter((each) => unused.includes(each)),
    name,
  );
  const cued = common.find((match) => match.cued);
  if (cued) return cued.entry;
  const near = await kit.rank(
    mine.map((criterion) => ({ criterion, phrases: [criterion.name, ...criterion.levels] })),
    name,
  );
  if (near[0] && near[0].score >= SAME_MEANING) return near[0].entry.criterion;
  return common[0] && common[0].score >= SAME_MEANING ? common[0].entry : undefined;
}

/** A row for what the task itself says the work must have. */
function askedFor({ parts, text }: Brief, own: readonly Criterion[]): Criterion[] {
  const list = listOf(parts);
  if (parts.length >= 2 && list.length <= LONGEST_PARTS && isAffirming(list)) {
    const levels = [
      `Makes a start on one of these: ${listOf(parts, 'or')}`,
      'Completes one of the parts asked for and starts another',
      `Includes ${list}`,
      'Links the parts so that each adds something the others do not',
    ] as const;
    return [{ name: 'Parts asked for', levels }];
  }
  const asked = text.match(ASKS_FOR)?.join(' ') ?? '';
  const isNew = ({ name }: Criterion) =>
    !own.some((each) => contentStems(each.name).some((word) => contentStems(name).includes(word)));
  return COMMON_CRITERIA.filter((each) => each.cue?.test(asked) && isNew(each)).slice(0, 1);
}

/** The teacher's own criteria first, under their own names, made up to three from the task's. */
export async function chooseCriteria(kit: Kit, typed: string, rubric: Rubric, brief: Brief): Promise<Chosen> {
  const given = namesIn(typed);
  const names = given.filter((name) => !isLeftOut(name) && isAffirming(name) && !A_RULE_OF_CONDUCT.test(name));
  let unused = [...rubric.criteria, ...COMMON_CRITERIA];
  const [criteria, unknown]: [Criterion[], string[]] = [[], []];
  for (const name of names.slice(0, MOST)) {
    const found = await levelsFor(kit, name, unused, rubric.criteria);
    unused = unused.filter((each) => each !== found);
    if (!found) unknown.push(`“${name}”`);
    criteria.push({
      name: found && OF_THE_PERSON.test(name) ? found.name : name,
      levels: (found ?? anyCriterion(name.toLowerCase())).levels,
    });
  }
  const isSaid = ({ levels }: Criterion) => criteria.some((each) => overlap(each.levels[0], levels[0]) >= SAME_ROW);
  const usual = [
    ...rubric.criteria.filter((each) => unused.includes(each) && !isSaid(each)),
    ...askedFor(brief, rubric.criteria),
  ];
  const room = Math.max(0, (names.length > 0 ? FEWEST : MOST) - criteria.length);
  return {
    criteria: [...criteria, ...usual.slice(0, room)],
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
