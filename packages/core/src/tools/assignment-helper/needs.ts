import { NEEDS } from '../../practice/assignments/needs';
import { PLATFORM } from '../../practice/assignments/platforms';
import { FORBIDS } from '../../task/items/roles';
import { fill } from '../../text/template';
import { capitalise, listOf } from '../../text/words';
import { isOneOf, pieceOf, SURE, type Part } from './part';
import type { Step } from './step';

const ON_PAPER = ['writing', 'answering', 'noting', 'planning', 'figuring', 'finding', 'drawing', 'testing'];
const MATERIALS = /^(?:materials|equipment|resources|supplies|you(?: will|['’]ll) need)(?: needed)?:? (.+)/im;

/** What the assignment's kinds of work and its own words show to be needed. */
export function needsOf(text: string, parts: readonly Part[], steps: readonly Step[]): string[] {
  const said = parts.filter(
    (part) => !isOneOf(part, 'chat', 'threat', 'optional', 'choice') && !FORBIDS.test(part.words),
  );
  const foundBy = (pattern: RegExp, among: readonly Part[]) => [
    ...new Set(
      among.flatMap(({ words }) => [...words.matchAll(new RegExp(pattern, `${pattern.flags}g`))].map(([, it]) => it!)),
    ),
  ];
  const platforms = foundBy(PLATFORM, said);
  const found = new Map(
    platforms.length > 0 ? [['device', `a charged device and your login for ${listOf(platforms)}`]] : [],
  );
  const materials = MATERIALS.exec(text)?.[1];
  if (materials) found.set('named', materials.split('. ')[0]!);
  for (const { sort, kinds, words, need } of NEEDS) {
    const among = kinds
      ? said.filter((part) => isOneOf(part, ...kinds) && (part.sureness >= SURE || pieceOf(part)))
      : said;
    const named = words ? foundBy(words, among) : [];
    if (!found.has(sort) && (words ? named : among).length > 0) found.set(sort, fill(need, { it: listOf(named) }));
  }
  if (found.get('papers')?.includes('notes')) found.delete('notes');
  if (parts.some(({ label }) => label === 'choice')) found.set('materials', 'the things for the task you choose');
  const writes = steps.some(
    ({ effort, part }) => (ON_PAPER.includes(effort) && part?.label !== 'online') || part?.label === 'spellings',
  );
  if (writes || found.size === 0)
    found.set('writing', `paper and a pen or pencil${found.size > 0 ? '' : ', or a device to write on'}`);
  return [...found.values(), 'a timer or clock, and this sheet'].map(capitalise);
}
