// The app cannot tell a basic need from a club, so it redoes the sums and never suggests a cut of its own.
import { changedUnder, followedLines, writtenUnder } from '../../edit/follow';
import { isOwn } from '../../edit/operations';
import type { Doc, Item } from '../../shapes/doc';
import { fold } from '../../text/words';
import { totalCost } from '../inputs';
import type { ListRow } from '../tool';
import { lighterBy, spoonsLeft } from './budget';
import { afterActivity, aimFor, balance, balancePicture, costs, HEADINGS, MARKS, QUIET_MINUTES } from './sums';
import { summary, thatSaves, verdict, type Totals } from './sums';

interface Activity extends ListRow {
  id: string;
}

const COST = /\bcosts? (\d{1,3})\b|\b(\d{1,3}) ?spoons?\b(?! (?:left|over))|^(\d{1,3})$/i;
const COSTS = /^Costs \d+ spoons?\./;
const BALANCE = /\b(?:\d+ left|Now \d+ over)\./;
const SPOONS = /\b(?:You|I) have (\d{1,2}) spoons?\b/i;
const SAVES = /That saves (\d+)\./;
const AIM = /Aim for \d+ spoons?, not \d+\./;

const numberIn = (text: string, pattern: RegExp) => Number(pattern.exec(text)?.slice(1).find(Boolean) ?? 0);
const isSaving = (item: Item) => SAVES.test(item.text);
const isSum = (item: Item) => !item.label && !isOwn(item) && !isSaving(item);
const meterOf = ({ sections }: Doc) => sections.find(({ meter }) => meter)?.meter;

const dayOf = (doc: Doc): Activity[] =>
  writtenUnder(doc, HEADINGS.day).map(({ id, label, text }) => ({
    id,
    name: label ?? text.split(/[,.:]| (?:costs? )?\d/i)[0]!,
    cost: numberIn(text, COST),
    must: text.includes(MARKS.must) || text.includes(MARKS.never),
  }));

const totalsOf = (day: Activity[], spoons: number, changes: Item[]): Totals => ({
  spoons,
  needed: totalCost(day),
  kept: totalCost(day.filter(({ must }) => must)),
  savings: changes.filter(isSaving).map(({ text }) => numberIn(text, SAVES)),
});

function withBalances(items: Item[], day: Activity[], spoons: number): Item[] {
  const balances = spoonsLeft(day, spoons);
  return items.map((item) => {
    const at = day.findIndex(({ id }) => id === item.id);
    if (at < 0) return item;
    const [{ cost }, left] = [day[at]!, balances[at]!];
    const text =
      item.text === String(cost)
        ? `${costs(cost)} ${balance(left)}`
        : item.text.replace(COSTS, costs(cost)).replace(BALANCE, balance(left));
    const showsBalance = [0, -1].some((either) => balancePicture(either) === item.picture);
    return { ...item, text, ...(showsBalance && { picture: balancePicture(left) }) };
  });
}

/** Advice for an activity at its new cost, or nothing when there is nothing left to save. */
function atCost(item: Item, activity: Activity): Item[] {
  if (!isSaving(item)) return [item];
  const isLighter = AIM.test(item.text);
  const saves = isLighter ? Math.min(numberIn(item.text, SAVES), lighterBy(activity)) : activity.cost;
  const text = item.text.replace(AIM, aimFor(activity.cost, saves)).replace(SAVES, thatSaves(saves));
  return saves > 0 ? [{ ...item, text }] : [];
}

/** Under a new name it may be a basic need, which the old advice would cut. */
const stillThere = (old: Activity, day: Activity[]) =>
  day.find(({ id, name }) => id === old.id && fold(name) === fold(old.name));

function followedAdvice(items: Item[], was: Activity[], now: Activity[]): Item[] {
  // A name can come twice in a day, and each time have a change of its own. Changes go to the later ones first.
  const unclaimed = [...was].reverse();
  const followed = [...items].reverse().flatMap((item) => {
    const isNamed = ({ name }: Activity) => name === item.label;
    const old = unclaimed.find((each) => isNamed(each) && isAbout(item, each)) ?? was.find(isNamed);
    if (!old) return [item];
    if (isSaving(item) && unclaimed.includes(old)) unclaimed.splice(unclaimed.indexOf(old), 1);
    const activity = stillThere(old, now);
    if (!activity || (isSaving(item) && activity.must && !old.must)) return [];
    return activity.cost === old.cost ? [item] : atCost(item, activity);
  });
  return followed.reverse();
}

const isAbout = (item: Item, activity: Activity) =>
  !isSaving(item) || (!activity.must && atCost(item, activity)[0]?.text === item.text);

function withVerdict(items: Item[], was: Totals, now: Totals): Item[] {
  if (JSON.stringify(was) === JSON.stringify(now)) return items;
  const [sums, advice] = [items.filter(isSum), items.filter((item) => !isSum(item))];
  const [opening, outcome, ask] = followedLines('verdict', sums, verdict(was), verdict(now));
  const others = advice.filter((item) => !isSaving(item));
  return [opening, ...advice.filter(isSaving), outcome, ...others, ask].filter((item) => item !== undefined);
}

function followedRest(item: Item, was: Activity[], now: Activity[]): Item {
  const { label = '', ...unlabelled } = item;
  const isAfter = ({ name }: Activity) => fold(label) === fold(afterActivity(name));
  return was.some(isAfter) && !now.some(isAfter) ? { ...unlabelled, text: QUIET_MINUTES } : item;
}

/** The meter and every sum follow the day, and the number in "You have 8 spoons". */
export function followDay(before: Doc, after: Doc): Doc {
  const had = meterOf(before)?.total;
  if (had === undefined) return after;
  const said = writtenUnder(after, HEADINGS.spoons).map(({ text }) => numberIn(text, SPOONS));
  const spoons = said.find(Boolean) ?? had;
  const [was, now] = [dayOf(before), dayOf(after)];
  const totals = totalsOf(was, had, writtenUnder(before, HEADINGS.change));
  const meter = { used: totalCost(now), total: spoons };
  const sections = after.sections.map((section) => (section.meter ? { ...section, meter } : section));
  const [old, fresh] = [summary(was, had), summary(now, spoons)];

  function withSummary(items: Item[]): Item[] {
    if (JSON.stringify(old) === JSON.stringify(fresh)) return items;
    const lines = followedLines('summary', items.filter(isSum), old, fresh);
    return [...lines.filter((item) => item !== undefined), ...items.filter((item) => !isSum(item))];
  }
  function withChanges(items: Item[]): Item[] {
    const advised = followedAdvice(items, was, now);
    return withVerdict(advised, totals, totalsOf(now, spoons, advised));
  }
  return changedUnder({ ...after, sections }, [
    [HEADINGS.spoons, withSummary],
    [HEADINGS.day, (items) => withBalances(items, now, spoons)],
    [HEADINGS.change, withChanges],
    [HEADINGS.rest, (items) => items.map((item) => followedRest(item, was, now))],
  ]);
}
