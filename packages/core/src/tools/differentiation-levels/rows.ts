// Chooses a rubric's rows: the teacher's own first, then whatever the task asks for, then the usual ones for its kind.
import type { Criterion, Field, Rubric } from '../../practice/rubrics/rubric';
import { criteriaSharedIn } from '../../practice/rubrics/shared-criteria';
import { LISTED_PARTS, LISTED_SKILLS } from '../../practice/rubrics/unnamed';
import { askingNames, asksFor, isCalled, keyOf, mentions, namesOf, overlaps, stemsOf } from './names';
import type { OwnRow } from './own-criteria';
import { amountsIn, partsListIn, thinkingIn } from './requirements';

const FEWEST_ROWS = 3;
export const MOST_ROWS = 4;
/** What a task lists in these is done well or badly, and not just put in. */
const LISTS_SKILLS: readonly Field[] = ['language', 'music', 'dance', 'drama', 'pe'];

const usualRows = (rubric?: Rubric) => rubric?.criteria.filter(({ isExtra }) => !isExtra) ?? [];

const speaksOf = (row: Criterion, part: string) =>
  [row.name, ...askingNames(row)].some((name) => mentions(part, name)) ||
  isCalled(row, part) ||
  stemsOf(`${row.name} ${row.levels[2]}`).includes(stemsOf(part).at(-1)!);

/** A number that the task sets belongs in the level that meets the goal. */
function withAmounts(rows: readonly Criterion[], sentences: readonly string[]): Criterion[] {
  const amounts = amountsIn(sentences);
  return rows.map((row) => {
    const amount = amounts.find(({ things }) => [row.name, ...askingNames(row)].map(keyOf).includes(keyOf(things)));
    const [first, second, secure, last] = row.levels;
    return amount ? { ...row, levels: [first, second, `${secure} (the task asks for “${amount.words}”)`, last] } : row;
  });
}

export function chooseRows(
  own: readonly OwnRow[],
  rubrics: readonly [Rubric, ...Rubric[]],
  sentences: readonly string[],
): Criterion[] {
  const [main, second] = rubrics;
  const text = sentences.join(' ');
  const isAsked = (row: Criterion) => asksFor(text, row);
  const taken = own.flatMap((row) => [row, ...row.from]);
  const [usual, alongside] = [usualRows(main), usualRows(second)];
  const askedOfItsKind = rubrics.flatMap(({ criteria }) => criteria.filter(isAsked));
  const ofItsKind = [...usual, ...askedOfItsKind];
  const features = criteriaSharedIn(main.field).filter(
    (row) => isAsked(row) && !ofItsKind.some((each) => overlaps(each, row)),
  );
  const thinking = thinkingIn(sentences, main.field).map(({ clause, row }) => {
    const judged = [...taken, ...ofItsKind].find((each) => namesOf(row).some((name) => isCalled(each, name)));
    return {
      clause,
      row: judged ?? row,
      takesClause: !judged || (judged.name === row.name && /\b(?:how|why)\b/.test(clause)),
    };
  });

  /** Adds rows in order of need, passing over any that would judge the same thing twice. */
  function fitted(needed: readonly Criterion[], room: number): Criterion[] {
    const rows: Criterion[] = [];
    const areSiblings = (a: Criterion, b: Criterion) =>
      [a, b].every((row) => ofItsKind.includes(row) && main.criteria.includes(row));
    const add = (candidates: readonly Criterion[], most: number) => {
      for (const row of candidates) {
        const isSaid = [...taken, ...rows].some(
          (each) => each === row || (!areSiblings(each, row) && overlaps(each, row)),
        );
        if (!isSaid && own.length + rows.length < most) rows.push(row);
      }
    };
    const judgesTheWork = taken.some((row) => main.criteria.includes(row));
    add([...(judgesTheWork && own.length >= FEWEST_ROWS ? [] : usual.slice(0, 1)), ...needed], room);
    add([...usual.slice(0, 2), ...alongside.slice(0, 2), ...usual], own.length > 0 ? FEWEST_ROWS : room);
    add(
      criteriaSharedIn(main.field).filter(({ name }) => name === 'Evaluation' || name === 'Planning'),
      FEWEST_ROWS,
    );
    return [
      ...main.criteria.filter((row) => rows.includes(row)),
      ...rows.filter((row) => !main.criteria.includes(row)),
    ];
  }

  const needed = [
    ...askedOfItsKind,
    ...(own.length < FEWEST_ROWS ? alongside.slice(0, 1) : []),
    ...thinking.map(({ row }) => row),
  ];
  let added = fitted([...needed, ...features], MOST_ROWS);
  const list = partsListIn(sentences, main.field);
  const isJudged = (part: string) => [...taken, ...added].some((row) => speaksOf(row, part));
  if (list && own.length < MOST_ROWS && !list.parts.every(isJudged))
    added = [
      ...fitted(needed, MOST_ROWS - 1),
      { name: `Asked for: “${list.words}”`, levels: LISTS_SKILLS.includes(main.field) ? LISTED_SKILLS : LISTED_PARTS },
    ];

  const named = added.map((row) => ({
    ...row,
    name: thinking.find((each) => each.row === row && each.takesClause)?.clause ?? row.name,
  }));
  return withAmounts([...own.map((row) => ({ ...row, askedBy: row.from[0]?.askedBy })), ...named], sentences);
}
