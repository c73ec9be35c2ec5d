import type { Draft, Drafter } from '../../compose/plan';
import { adviceFor, type ActivityAdvice } from '../../practice/energy';
import type { ItemContent } from '../../shapes/doc';
import { capitalise } from '../../text/words';
import { totalCost } from '../inputs';
import type { ListRow } from '../tool';
import { isKept, smallestChanges, spoonsLeft, type Change } from './budget';
import type { spoonTheoryPlanner } from './form';
import { afterActivity, aimFor, balance, balancePicture, costs, HEADINGS, MARKS, QUIET_MINUTES } from './sums';
import { summary, thatSaves, verdict } from './sums';

type Activity = ListRow & ActivityAdvice;

const line = (text: string, more: Omit<Draft, 'text'> = {}): Draft => ({ text, ...more, fixed: true });
const fixed = (lines: readonly (ItemContent | undefined)[]): Draft[] =>
  lines.flatMap((each) => (each ? [{ ...each, fixed: true }] : []));
const costliest = (rows: readonly Activity[]) => [...rows].sort((a, b) => b.cost - a.cost)[0];
const labelOf = (row: Activity) => capitalise(row.name);

function dayLines(day: Activity[], spoons: number): Draft[] {
  return spoonsLeft(day, spoons).map((left, index) => {
    const row = day[index]!;
    const mark = row.give === 'never' || row.give === 'stop' ? MARKS[row.give] : row.must ? MARKS.must : '';
    return line(`${costs(row.cost)} ${balance(left)} ${mark}`, { label: labelOf(row), picture: balancePicture(left) });
  });
}

function changeLine({ row, saves, moved }: Change<Activity>): Draft {
  if (row.give === 'stop')
    return line(`${row.lighter} ${thatSaves(saves)}`, { label: labelOf(row), picture: 'open-hands' });
  const how = moved
    ? (row.without ?? 'Ask an adult if you can rest somewhere quiet instead today.')
    : `${row.lighter} ${aimFor(row.cost, saves)}`;
  return line(`${how} ${thatSaves(saves)}`, {
    label: labelOf(row),
    picture: moved ? 'spiral-calendar' : 'pinching-hand',
  });
}

const verdictOn = (day: Activity[], spoons: number, changes: Change<Activity>[] = []) =>
  verdict({
    spoons,
    needed: totalCost(day),
    kept: totalCost(day.filter(isKept)),
    savings: changes.map(({ saves }) => saves),
  });

function whenOver(day: Activity[], spoons: number): Draft[] {
  const changes = smallestChanges(day, totalCost(day) - spoons);
  const [tooMuch, outcome, ask] = verdictOn(day, spoons, changes);
  const lines = [tooMuch, ...changes.map(changeLine), outcome];
  if (!ask) return fixed(lines);

  const hardest = costliest(day.filter((row) => isKept(row) && row.give !== 'never' && row.cost > 0));
  return fixed([
    ...lines,
    hardest &&
      line(`This stays, but help could make it lighter. ${hardest.lighter}`, {
        label: labelOf(hardest),
        picture: 'handshake',
      }),
    ask,
  ]);
}

function whenItFits(day: Activity[], spoons: number): Draft[] {
  const masking = day.find((row) => row.give === 'stop');
  if (masking) return [line(masking.lighter, { label: labelOf(masking), picture: 'open-hands' })];
  const hardest = costliest(day.filter((row) => row.give !== 'never' && row.cost > 0));
  const fits = fixed(verdictOn(day, spoons));
  if (!hardest) return fits;
  return [
    ...fits,
    line(`There is a lighter way if you need it. ${hardest.lighter}`, {
      label: labelOf(hardest),
      picture: 'pinching-hand',
    }),
  ];
}

function recharge(day: Activity[], spoons: number): Draft[] {
  const moved = smallestChanges(day, totalCost(day) - spoons).flatMap((change) => (change.moved ? [change.row] : []));
  const staying = day.filter((row) => !moved.includes(row));
  const hardest = costliest(staying.filter((row) => row.give !== 'never'));
  return [
    hardest
      ? line(hardest.recharge, { label: afterActivity(hardest.name), picture: 'battery' })
      : line(QUIET_MINUTES, { picture: 'battery' }),
    line('Spend ten minutes on a thing you love, like music, drawing or a game. It may give some energy back.', {
      picture: 'red-heart',
    }),
    line('Food, drink, toilet, medicine and rest always stay, even with no spoons left.', { picture: 'shield' }),
  ];
}

export const draft: Drafter<typeof spoonTheoryPlanner> = async ({ spoons, activities }, kit) => {
  const day = await Promise.all(
    activities.map(async (row): Promise<Activity> => {
      const { give, lighter, recharge, without } = await adviceFor(kit, row.name);
      return { ...row, give, lighter, recharge, without };
    }),
  );
  const used = totalCost(day);
  return {
    // No number, since a title does not follow edits.
    title: 'My spoon plan',
    sections: [
      { heading: HEADINGS.spoons, shape: 'meter', meter: { used, total: spoons }, slots: fixed(summary(day, spoons)) },
      { heading: HEADINGS.day, shape: 'list', slots: dayLines(day, spoons) },
      {
        heading: HEADINGS.change,
        shape: 'list',
        slots: used > spoons ? whenOver(day, spoons) : whenItFits(day, spoons),
      },
      { heading: HEADINGS.rest, shape: 'list', slots: recharge(day, spoons) },
    ],
  };
};
