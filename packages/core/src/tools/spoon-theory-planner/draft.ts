import type { Draft, Drafter } from '../../compose/plan';
import { adviceFor, type ActivityAdvice } from '../../practice/energy';
import type { Give } from '../../practice/energy/activity';
import { capitalise } from '../../text/words';
import { totalCost } from '../inputs';
import type { ListRow } from '../tool';
import { isKept, smallestChanges, spoonsLeft, type Change } from './budget';
import { HEADINGS, type spoonTheoryPlanner } from './form';

type Activity = ListRow & ActivityAdvice;

const MARKS: Partial<Record<Give, string>> = { never: ' This always stays.', stop: ' You do not have to do this.' };

const spoonCount = (count: number) => `${count} ${count === 1 ? 'spoon' : 'spoons'}`;
const line = (text: string, more: Omit<Draft, 'text'> = {}): Draft => ({ text, ...more, fixed: true });
const costliest = (rows: readonly Activity[]) => [...rows].sort((a, b) => b.cost - a.cost)[0];
const labelOf = (row: Activity) => capitalise(row.name);

function summary(day: Activity[], spoons: number): Draft[] {
  const needed = totalCost(day);
  const sums = `You have ${spoonCount(spoons)}. Your day needs ${needed}.`;
  if (needed < spoons) return [line(`${sums} It fits, with ${spoonCount(spoons - needed)} to spare.`)];
  if (needed === spoons) return [line(`${sums} It fits exactly, with none to spare.`)];
  const runsOutAt = day[spoonsLeft(day, spoons).findIndex((left) => left < 0)]!;
  return [
    line(`${sums} That is ${spoonCount(needed - spoons)} over.`),
    line(`Your spoons run out at “${runsOutAt.name}”. The day is too full, and that is not your fault.`),
  ];
}

function dayLines(day: Activity[], spoons: number): Draft[] {
  return spoonsLeft(day, spoons).map((left, index) => {
    const row = day[index]!;
    const balance = left < 0 ? `Now ${-left} over.` : `${left} left.`;
    const mark = MARKS[row.give] ?? (row.must ? ' Must do.' : '');
    const picture = left < 0 ? 'low-battery' : 'spoon';
    return line(`Costs ${spoonCount(row.cost)}. ${balance}${mark}`, { label: labelOf(row), picture });
  });
}

function changeLine({ row, saves, moved }: Change<Activity>): Draft {
  if (row.give === 'stop')
    return line(`${row.lighter} That saves ${saves}.`, { label: labelOf(row), picture: 'open-hands' });
  const how = moved
    ? row.isTimetabled
      ? 'Ask an adult if you can rest somewhere quiet instead today.'
      : 'Ask if this can wait for another day.'
    : `${row.lighter} Aim for ${spoonCount(row.cost - saves)}, not ${row.cost}.`;
  return line(`${how} That saves ${saves}.`, {
    label: labelOf(row),
    picture: moved ? 'spiral-calendar' : 'pinching-hand',
  });
}

function whenOver(day: Activity[], spoons: number): Draft[] {
  const needed = totalCost(day);
  const changes = smallestChanges(day, needed - spoons);
  const after = changes.reduce((total, { saves }) => total - saves, needed);
  const lines = changes.map(changeLine);
  const outcome = `With ${changes.length === 1 ? 'this change' : 'these changes'}, your day needs ${spoonCount(after)}.`;
  if (after <= spoons)
    return [
      ...lines,
      line(`${outcome} That fits. You can show this plan to an adult.`, { picture: 'check-mark-button' }),
    ];

  const kept = totalCost(day.filter(isKept));
  const hardest = costliest(day.filter((row) => isKept(row) && row.give !== 'never' && row.cost > 0));
  // It may be a need that we do not know, so only the pupil can say whether it can wait.
  const optional = costliest(day.filter((row) => row.isGeneral && !isKept(row) && row.cost > 0));
  const ask = `Show this to an adult you trust. Say or point: “I am ${spoonCount(after - spoons)} over. Please help me change my day.”`;
  return [
    kept > spoons &&
      line(`Your must-do things and basic needs alone take ${spoonCount(kept)}. You have ${spoons}.`, {
        picture: 'low-battery',
      }),
    ...lines,
    changes.length > 0 && line(`${outcome} That is still ${after - spoons} over.`, { picture: 'spoon' }),
    optional &&
      line('If you do not need this today, ask if it can move to another day.', {
        label: labelOf(optional),
        picture: 'spiral-calendar',
      }),
    hardest &&
      line(`This stays, but help could make it lighter. ${hardest.lighter}`, {
        label: labelOf(hardest),
        picture: 'handshake',
      }),
    line(ask, { picture: 'teacher' }),
  ].filter((each) => typeof each === 'object');
}

function whenItFits(day: Activity[]): Draft[] {
  const masking = day.find((row) => row.give === 'stop');
  if (masking) return [line(masking.lighter, { label: labelOf(masking), picture: 'open-hands' })];
  const hardest = costliest(day.filter((row) => row.give !== 'never' && row.cost > 0));
  const fits = line('Nothing has to change. Tell an adult if your spoons run out early.', {
    picture: 'check-mark-button',
  });
  if (!hardest) return [fits];
  return [
    fits,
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
      ? line(hardest.recharge, { label: `After “${hardest.name}”`, picture: 'battery' })
      : line('Take ten quiet minutes, or move in a way you like.', { picture: 'battery' }),
    line('Spend ten minutes on a thing you love, like music, drawing or a game. It may give some energy back.', {
      picture: 'red-heart',
    }),
    line('Food, drink, toilet, medicine and rest always stay, even with no spoons left.', { picture: 'shield' }),
  ];
}

export const draft: Drafter<typeof spoonTheoryPlanner> = async ({ spoons, activities }, kit) => {
  const day = await Promise.all(
    activities.map(async (row): Promise<Activity> => {
      const { give, lighter, recharge, isGeneral, isTimetabled } = await adviceFor(kit, row.name);
      return { ...row, give, lighter, recharge, isGeneral, isTimetabled };
    }),
  );
  const used = totalCost(day);
  return {
    title: `My day with ${spoonCount(spoons)}`,
    sections: [
      { heading: HEADINGS.spoons, shape: 'meter', meter: { used, total: spoons }, slots: summary(day, spoons) },
      { heading: HEADINGS.day, shape: 'list', slots: dayLines(day, spoons) },
      { heading: HEADINGS.change, shape: 'list', slots: used > spoons ? whenOver(day, spoons) : whenItFits(day) },
      { heading: HEADINGS.rest, shape: 'list', slots: recharge(day, spoons) },
    ],
  };
};
