import { NEEDS } from '../../practice/task-kinds/needs';
import type { Brief } from '../../task/brief';
import type { Breakdown } from '../../task/steps';
import { capitalise } from '../../text/words';

const MOST_NEEDS = 7;

/** What the assignment's own words show to be needed. Each sort of thing is listed once, by its likeliest entry. */
export function needsOf({ asks, materials }: Brief, { kinds, steps }: Breakdown): string[] {
  const said = asks.filter(({ text }) => !/^(?:no|do not|don['’]t|never)\b/i.test(text)).map(({ text }) => text);
  const lines = [...said, ...steps.filter(({ own }) => !own).map(({ text }) => text)];
  const found = new Map<string, string>();
  for (const { sort, cue, need, unless, inAnyStep } of NEEDS) {
    const match = (inAnyStep ? lines : said).map((line) => cue.exec(line)).find(Boolean);
    const isRuledOut = unless && asks.some(({ text }) => unless.test(text));
    if (match && !isRuledOut && !found.has(sort))
      found.set(
        sort,
        need.replace('{it}', () => match.slice(1).find(Boolean) ?? ''),
      );
  }
  const isListed = (need: string) => NEEDS.some(({ sort, covers }) => found.has(sort) && covers?.test(need));
  const usual = kinds.flatMap(({ needs }) => needs).filter((need) => !isListed(need) && !/timer|clock/.test(need));
  const all = [...new Set([...materials, ...found.values(), ...usual])].slice(
    0,
    Math.max(MOST_NEEDS, materials.length),
  );
  return [
    ...(all.length > 0 ? all : ['anything your teacher gave you for this task']),
    'a timer or clock, and this sheet',
  ].map(capitalise);
}
