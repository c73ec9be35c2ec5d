import { NEEDS, PLATFORM } from '../../practice/task-kinds/needs';
import type { Brief } from '../../task/brief';
import type { Breakdown } from '../../task/steps';
import { fill } from '../../text/template';
import { capitalise, listOf } from '../../text/words';

const MOST_NEEDS = 7;

/** What the assignment's own words show to be needed. Each sort of thing is listed once, by its likeliest entry. */
export function needsOf({ asks, materials }: Brief, { kinds, steps }: Breakdown): string[] {
  const said = asks.filter(({ text }) => !/^(?:no|do not|don['’]t|never)\b/i.test(text)).map(({ text }) => text);
  const lines = [...said, ...steps.filter(({ own }) => !own).map(({ text }) => text)];
  const found = new Map<string, string>();
  for (const { sort, cue, need, unless, inAnyStep } of NEEDS) {
    const matches = (inAnyStep ? lines : said).flatMap(
      (line) => cue.exec(line)?.slice(1).find(Boolean) ?? (cue.test(line) ? [''] : []),
    );
    const isRuledOut = unless && asks.some(({ text }) => unless.test(text));
    if (matches.length === 0 || isRuledOut || found.has(sort)) continue;
    const named = cue === PLATFORM ? listOf([...new Set(matches)]) : matches[0];
    found.set(sort, fill(need, { it: named }));
  }
  if (found.has('drawing') && found.has('writing')) found.set('drawing', 'things to draw with');
  const isListed = (need: string) => NEEDS.some(({ sort, covers }) => found.has(sort) && covers?.test(need));
  const usual = kinds.flatMap(({ needs }) => needs).filter((need) => !isListed(need) && !/timer|clock/.test(need));
  const all = [...new Set([...materials, ...found.values(), ...usual])].slice(
    0,
    Math.max(MOST_NEEDS, materials.length),
  );
  return [
    ...(all.length > 0 ? all : ['the instructions, and anything they name']),
    'a timer or clock, and this sheet',
  ].map(capitalise);
}
