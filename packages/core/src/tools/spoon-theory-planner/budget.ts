// Every number in the plan.
import type { Give } from '../../practice/energy/activity';
import { totalCost } from '../inputs';
import type { ListRow } from '../tool';

export interface Row extends ListRow {
  give: Give;
}

export interface Change<T> {
  row: T;
  saves: number;
  /** Out of today altogether, rather than made lighter. */
  moved: boolean;
}

export const isKept = (row: Row): boolean => (row.must && row.give !== 'stop') || row.give === 'never';

/** A lighter version is trusted to save half at most. */
export const lighterBy = (row: ListRow): number => Math.floor(row.cost / 2);
const mostByShrinking = (rows: readonly Row[]) => rows.reduce((sum, row) => sum + lighterBy(row), 0);

const subsetsOf = <T>(rows: readonly T[]): T[][] =>
  rows.reduce<T[][]>((subsets, row) => subsets.concat(subsets.map((subset) => [...subset, row])), [[]]);

/** The least to move so that shrinking covers the rest, or everything that can move when nothing is enough. */
function rowsToMove<T extends Row>(flexible: readonly T[], over: number): T[] {
  const movable = flexible.filter((row) => row.give === 'move');
  const shrinkable = mostByShrinking(flexible);
  // The form allows 15 rows, so there are at most 32,768 subsets.
  const enough = subsetsOf(movable).filter((rows) => totalCost(rows) + shrinkable - mostByShrinking(rows) >= over);
  // On a tie the later rows move, since that is when the spoons are gone.
  return enough.reduce(
    (best, rows) => ((totalCost(rows) - totalCost(best) || rows.length - best.length) <= 0 ? rows : best),
    movable,
  );
}

/** The smallest changes that cover `over`, in the day's order. Shrinking comes before moving; only masking is dropped. */
export function smallestChanges<T extends Row>(rows: readonly T[], over: number): Change<T>[] {
  const stopped = rows.filter((row) => row.give === 'stop' && row.cost > 0);
  const flexible = rows.filter((row) => !isKept(row) && row.give !== 'stop' && row.cost > 0);
  const moved = rowsToMove(flexible, over - totalCost(stopped));
  const changes = [...stopped, ...moved].map((row) => ({ row, saves: row.cost, moved: true }));
  let left = over - totalCost(stopped) - totalCost(moved);
  const biggestFirst = flexible
    .filter((row) => !moved.includes(row))
    .reverse()
    .sort((a, b) => b.cost - a.cost);
  for (const row of biggestFirst) {
    const saves = Math.min(left, lighterBy(row));
    if (saves <= 0) continue;
    changes.push({ row, saves, moved: false });
    left -= saves;
  }
  return changes.sort((a, b) => rows.indexOf(a.row) - rows.indexOf(b.row));
}

/** The spoons left after each row. A negative number is an overage. */
export function spoonsLeft(rows: readonly ListRow[], spoons: number): number[] {
  return rows.map((_, index) => spoons - totalCost(rows.slice(0, index + 1)));
}
