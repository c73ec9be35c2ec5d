// Levels for the criteria that a teacher names, in the sense that each has in this kind of work.
import type { Kit } from '../../compose/kit';
import { firstWord, isVerb } from '../../lesson/verbs';
import type { Criterion, Levels, Rubric } from '../../practice/rubrics/rubric';
import { criteriaSharedIn } from '../../practice/rubrics/shared-criteria';
import { BY_VERB, SOMETHING_DONE, UNNAMED_IN } from '../../practice/rubrics/unnamed';
import { THINKING } from '../../practice/rubrics/thinking';
import { fill } from '../../text/template';
import { capitalise, oneLine, stem, uncapitalise, withoutFullStop } from '../../text/words';
import { askingNames, isCalled, keyOf, mentions, namesOf, stemsOf } from './names';

export interface OwnRow extends Criterion {
  /** The library's rows that gave it its levels. None when they are general ones. */
  from: Criterion[];
}

const SAME_MEANING = 0.62;
const BONUS = { inItsRubric: 0.08, forItsWords: 0.25 };
// These judge a manner, so the row takes the name of what its levels describe.
const A_MANNER =
  /\b(?:loud\w*|neat\w*|speed|confiden\w+|effort|posture|enthusias\w+|memori[sz]\w+|independen\w+|accent|normal|proper(?:ly)?)\b/i;
const ITS_MARKS = /\(?\b\d+ ?(?:%|marks?|pts|points)\)?\W*$|\/\d+$|\(\d+\)/g;

export function namesIn(typed: string): string[] {
  const separated = /[,;\n]/.test(typed) ? typed.split(/[;\n]|,(?![^()]{0,80}\))/) : typed.split(/ and | ?\/ ?|\. /);
  const names = separated.map((name) =>
    capitalise(withoutFullStop(oneLine(name.replace(ITS_MARKS, '')).replace(/^(?:and |\d[.)] |[-•] )/, ''))),
  );
  return [...new Set(names.filter(Boolean))];
}

const mapLevels = (levels: Levels, change: (level: string, at: number) => string): Levels => [
  change(levels[0], 0),
  change(levels[1], 1),
  change(levels[2], 2),
  change(levels[3], 3),
];

function saysWhatIsDone(name: string): boolean {
  const first = firstWord(name).toLowerCase();
  return (
    /^(?:(?:I )?can|\w+(?:s|ing) (?:to|the|an?|their)) /i.test(name) ||
    (/^\w+s (?!of |and )/.test(name) && isVerb(first.slice(0, -1)))
  );
}

const opensWith = (name: string, verb: string) =>
  stem(firstWord(name.replace(/^(?:I )?can /i, '')).toLowerCase()) === stem(verb);

/** A row for "explains the graph" has to judge explaining, however near its subject is. */
const hasItsVerb = ({ name: own, levels }: Criterion, name: string) =>
  THINKING.flatMap(askingNames).every((verb) => !opensWith(name, verb) || mentions(`${own} ${levels[2]}`, verb));

/** "Spelling and paragraphs" is two rows' worth. */
function bothHalves(name: string, rows: readonly Criterion[]): Criterion[] | undefined {
  const halves = name.split(/ (?:and|&|\+) | ?\/ ?/).map((half) => rows.find((row) => isCalled(row, half)));
  return halves.length === 2 && halves[0] && halves[1] ? [...new Set([halves[0], halves[1]])] : undefined;
}

async function nearest(kit: Kit, name: string, rows: readonly Criterion[], own: readonly Criterion[]) {
  const entries = rows.map((row) => {
    const within = namesOf(row).filter((each) => mentions(name, each));
    const share = Math.max(0, ...within.map((each) => stemsOf(each).length / (stemsOf(name).length || 1)));
    const phrases = own.includes(row) ? [...namesOf(row), row.levels[2]] : [row.name, row.levels[2], ...within];
    return { row, phrases, bonus: share * BONUS.forItsWords + (own.includes(row) ? BONUS.inItsRubric : 0) };
  });
  const [best] = (await kit.rank(entries, name))
    .map(({ entry, score }) => ({ row: entry.row, fit: score + entry.bonus }))
    .sort((a, b) => b.fit - a.fit);
  return best && best.fit >= SAME_MEANING ? [best.row] : undefined;
}

export async function ownRows(kit: Kit, names: readonly string[], rubrics: readonly Rubric[]): Promise<OwnRow[]> {
  const own = rubrics.flatMap(({ criteria }) => criteria);
  const all = [...new Set([...own, ...rubrics.flatMap(({ field }) => criteriaSharedIn(field))])];
  const found = new Map<string, Criterion[]>();
  const first = (rows: Criterion[]) => (rows.length > 0 ? rows.slice(0, 1) : undefined);
  // The surer ways go first for every name, so that a loose match never takes another name's row.
  const ways = [
    (name: string, free: Criterion[]) =>
      first(free.filter((row) => own.includes(row) && keyOf(row.name) === keyOf(name))),
    (name: string, free: Criterion[]) => first(free.filter((row) => row.askedBy && keyOf(row.name) === keyOf(name))),
    (name: string, free: Criterion[]) => first(free.filter((row) => isCalled(row, name))),
    bothHalves,
    (name: string, free: Criterion[]) =>
      nearest(
        kit,
        name,
        free.filter((row) => hasItsVerb(row, name)),
        own,
      ),
    (name: string) =>
      first([...THINKING, ...BY_VERB].filter((row) => askingNames(row).some((verb) => opensWith(name, verb)))),
  ];
  for (const way of ways) {
    for (const name of names.filter((each) => !found.has(each))) {
      const taken = [...found.values()].flat();
      const rows = await way(
        name,
        all.filter((row) => !taken.includes(row)),
      );
      if (rows) found.set(name, rows);
    }
  }

  return names.map((name) => {
    const from = found.get(name) ?? [];
    const [row, other] = from;
    if (!row) {
      const general = saysWhatIsDone(name) ? SOMETHING_DONE : UNNAMED_IN[rubrics[0]!.field];
      return { name, from, levels: mapLevels(general, (level) => fill(level, { it: `“${uncapitalise(name)}”` })) };
    }
    const levels = other
      ? mapLevels(row.levels, (level, at) => `${level}; ${uncapitalise(other.levels[at]!)}`)
      : row.levels;
    return { name: A_MANNER.test(name) && !other ? row.name : name, from, levels };
  });
}
