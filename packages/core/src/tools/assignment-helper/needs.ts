import { NEEDS, PAPER_AND_PEN, PLATFORM } from '../../practice/task-kinds/needs';
import type { TaskKind } from '../../practice/task-kinds/kind';
import type { SetTask } from '../../task/items/read';
import { FORBIDS } from '../../task/items/roles';
import { fill } from '../../text/template';
import { capitalise, listOf } from '../../text/words';
import type { Step } from './step';

const MOST_NEEDS = 7;
const WRITES =
  /^(?:write|sentence|notes|summarise|reason|conclude|develop|question|answer|calculate|record|reflect|extended|organiser|label)$/;

/** What the assignment's own words show to be needed. Each sort of thing is listed once, by its likeliest entry. */
export function needsOf({ items, materials }: SetTask, kinds: readonly TaskKind[], steps: readonly Step[]): string[] {
  const own = steps.flatMap(({ work, text, isPart }) => (isPart ? [text] : (work?.text ?? [])));
  const said = [...new Set([...own, ...items.map(({ text }) => text).filter((text) => !FORBIDS.test(text))])];
  const lines = [...said, ...steps.map(({ text }) => text)];
  const found = new Map<string, string>();
  for (const { sort, cue, need, unless, inAnyStep } of NEEDS) {
    const matches = (inAnyStep ? lines : said).flatMap(
      (line) => cue.exec(line)?.slice(1).find(Boolean) ?? (cue.test(line) ? [''] : []),
    );
    const isRuledOut = unless && items.some(({ text }) => unless.test(text));
    if (matches.length === 0 || isRuledOut || found.has(sort)) continue;
    const named = cue === PLATFORM ? listOf([...new Set(matches)]) : matches[0];
    found.set(sort, fill(need, { it: named }));
  }
  if (!found.has('device') && steps.some(({ kind }) => WRITES.test(kind ?? ''))) found.set('writing', PAPER_AND_PEN);
  if (
    steps.some(({ kind, text }) => kind === 'recall' && !/^\w+ (?:it|them)\b/.test(text)) &&
    !found.has('words') &&
    !found.has('text')
  )
    found.set('words', 'a list or notes to learn from');
  if (found.has('drawing') && found.has('writing')) found.set('drawing', 'things to draw with');
  if (found.has('paper') && found.has('writing')) found.set('writing', 'a pen or pencil');
  const isListed = (need: string) => NEEDS.some(({ sort, covers }) => found.has(sort) && covers?.test(need));
  const usual = kinds
    .flatMap(({ needs }) => needs)
    .map((need) => (found.has('writing') ? need.replace(/^paper and (?=things)/, '') : need))
    .filter((need) => !isListed(need) && !/timer|clock/.test(need));
  const all = [...new Set([...materials, ...found.values(), ...usual])].slice(
    0,
    Math.max(MOST_NEEDS, materials.length),
  );
  return [
    ...(all.length > 0 ? all : ['the instructions, and anything they name']),
    'a timer or clock, and this sheet',
  ].map(capitalise);
}
