import type { Kit } from '../../compose/kit';
import { anyLevels } from '../../practice/rubrics/any-criterion';
import type { Criterion, Rubric } from '../../practice/rubrics/rubric';
import { isAffirming } from '../../safety/affirming';
import type { SetTask } from '../../task/items/read';
import { isLeftOut, leftOutNotes } from '../../task/left-out';
import { capitalise, listOf, oneLine, overlap, uncapitalise, withoutFullStop } from '../../text/words';
import { coversTheVerb, levelsLike, levelsNamed } from './levels';
import { criterionCalled } from './named';

const FEWEST = 3;
const MOST = 4;
const SAME_ROW = 0.3;
// These judge a manner, so the row takes the name of what its levels describe.
const OF_THE_PERSON = /\b(?:loud\w*|neat\w*|speed|confiden\w+|behaviou?r|attitude|effort|normal|proper(?:ly)?)\b/i;
const ITS_MEANS = /(?<!^(?:work|stick)\w*) (?:using|with) .+/i;
const A_RULE_OF_CONDUCT = /^(?:no|not|without) (?:calling|shouting|talking|interrupting|chatting|moving)\b/i;

export interface Chosen {
  criteria: Criterion[];
  notes: string[];
}

function namesIn(typed: string): string[] {
  const separated = /[,;\n]/.test(typed) ? typed.split(/[,;\n]/) : typed.split(/ and /);
  const names = separated.map((name) => capitalise(withoutFullStop(oneLine(name).replace(/^(?:and |\d[.)] )/, ''))));
  return [...new Set(names.filter(Boolean))];
}

/** "Conclusion using particle theory" is secure only when it does use that. */
function withItsMeans({ levels }: Criterion, name: string): Criterion['levels'] {
  const [first, second, secure, last] = levels;
  const means = / using .+/.exec(name)?.[0];
  return means && !/\busing\b/.test(secure) ? [first, second, `${secure},${means}`, last] : levels;
}

/** The teacher's own criteria first, under their own names, made up to three from the task's. `wanted` are rows for what the task's own words ask. */
export async function chooseCriteria(
  kit: Kit,
  typed: string,
  rubric: Rubric,
  brief: SetTask,
  wanted: readonly Criterion[],
): Promise<Chosen> {
  const given = namesIn(typed);
  const names = given.filter((name) => !isLeftOut(name) && isAffirming(name) && !A_RULE_OF_CONDUCT.test(name));
  const used = new Set<Criterion>();
  const [criteria, unknown]: [Criterion[], string[]] = [[], []];
  for (const name of names.slice(0, MOST)) {
    const exact = criterionCalled(name, rubric.field);
    const nearest =
      levelsNamed(name.replace(ITS_MEANS, ''), used, rubric) ??
      levelsNamed(name, used, rubric) ??
      (await levelsLike(kit, name, used, rubric));
    const found = exact && !used.has(exact) ? exact : nearest && coversTheVerb(nearest, name) ? nearest : undefined;
    if (found) used.add(found);
    else unknown.push(`“${name}”`);
    criteria.push({
      name: found && OF_THE_PERSON.test(name) ? found.name : name,
      levels: found ? withItsMeans(found, name) : anyLevels(uncapitalise(name).replace(/^(?:an?|the) /, '')),
    });
  }
  const isSaid = ({ name, levels }: Criterion) =>
    criteria.some(
      (each) => overlap(each.levels.join(' '), levels.join(' ')) >= SAME_ROW || overlap(each.name, name) > 0,
    );
  const usual = rubric.criteria.filter((each) => !used.has(each)).sort((a, b) => Number(isSaid(a)) - Number(isSaid(b)));
  const asked = names.length >= FEWEST ? [] : wanted.filter((each) => !isSaid(each));
  const room = Math.max(0, Math.min(names.length > 0 ? FEWEST : MOST, MOST - asked.length) - criteria.length);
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
