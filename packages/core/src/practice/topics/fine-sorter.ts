import { sorterFrom, type Sorted, type Sorter, type SorterWeights } from '../../sorters/sorter';
import { contentStems } from '../../text/words';

const FROM_WORDS_ALONE = 3;
const FOR_ITS_NAME = 12;
const POSSIBLE = 0.12;
const CLEAR_LEAD = 4;

/** A few words give no label much of a chance, but may still put one far ahead of the rest. */
export const hasClearLead = ([first, second]: readonly Sorted[]): boolean =>
  first!.chance >= Math.max(POSSIBLE, CLEAR_LEAD * second!.chance);

/**
 * A sorter with many small labels. From words alone, as in demo mode, their chances run low, so they are raised, and
 * most for a label that the text spells out. A subject has examples enough without that.
 */
export function fineSorterFrom(weights: SorterWeights): Sorter {
  const sort = sorterFrom(weights);
  const labels = new Set(weights.labels.map(({ label }) => label));
  const isASubject = (label: string) => label.startsWith('in-') || labels.has(`in-${label}`);
  return async (embedder, text) => {
    const sorted = await sort(embedder, text);
    if ((await embedder.embed(text)).length === weights.dimensions) return sorted;
    const said = contentStems(text);
    const isNamed = (label: string) => contentStems(label).every((each) => said.includes(each));
    const gain = (label: string) => (isASubject(label) ? 1 : FROM_WORDS_ALONE * (isNamed(label) ? FOR_ITS_NAME : 1));
    return sorted
      .map(({ label, chance }) => ({ label, chance: 1 - (1 - chance) ** gain(label) }))
      .sort((a, b) => b.chance - a.chance);
  };
}
