import type { Kit } from '../compose/kit';
import { sorterFrom, type Sorted } from '../sorters/sorter';
import weights from '../sorters/task-stall.json';

const sort = sorterFrom(weights);

/** With so many labels, words alone rank them fairly but give each a tiny chance. */
const ODDS_WITHOUT_A_VECTOR = 6;

/** What a teacher's words about a difficulty show: a cause, a reaction, a request or only background. */
export async function sortStall(kit: Kit, words: string): Promise<Sorted[]> {
  const text = words.toLowerCase();
  const gain = (await kit.embed(text)).length === weights.dimensions ? 1 : ODDS_WITHOUT_A_VECTOR;
  const sorted = await sort(kit, text);
  return sorted.map(({ label, chance }) => ({ label, chance: (gain * chance) / (1 + (gain - 1) * chance) }));
}
