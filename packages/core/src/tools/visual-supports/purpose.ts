// What a visual is needed for: the kind of need, and the ready-made board that meets it.
import type { Kit } from '../../compose/kit';
import { SUPPORT_EVIDENCE } from '../../practice/visuals/evidence';
import type { Need, Support } from '../../practice/visuals/support';
import { SUPPORTS } from '../../practice/visuals/supports';
import { chanceOf, sorterFrom } from '../../sorters/sorter';
import weights from '../../sorters/visual-purposes.json';
import { sentencesOf } from '../../text/sentences';

const NEEDS: readonly Need[] = ['sequence', 'time', 'choice', 'change', 'asking'];
const SENTENCES_READ = 5;
const CHARACTERS_READ = 600;
/** One sentence may be an aside, so it counts for less than the whole. */
const SENTENCE_SHARE = 0.6;
const SURE_OF_A_NEED = 0.45;

const sort = sorterFrom(weights);

export interface Purpose {
  need?: Need;
  /** Likeliest first. */
  supports: { support: Support; chance: number }[];
}

export async function purposeOf(text: string, kit: Kit): Promise<Purpose> {
  const read = text.slice(0, CHARACTERS_READ);
  const whole = await sort(kit, read);
  const parts = await Promise.all(
    sentencesOf(read)
      .slice(0, SENTENCES_READ)
      .map((each) => sort(kit, each)),
  );
  const chance = (label: string) =>
    Math.max(chanceOf(whole, label), ...parts.map((part) => SENTENCE_SHARE * chanceOf(part, label)));
  const [need] = NEEDS.filter((each) => chance(`need-${each}`) >= SURE_OF_A_NEED).sort(
    (a, b) => chance(`need-${b}`) - chance(`need-${a}`),
  );
  const supports = SUPPORTS.filter(({ id }) => SUPPORT_EVIDENCE[id]?.test(text) ?? true).map((support) => ({
    support,
    chance: chance(support.id),
  }));
  return { need, supports: supports.sort((a, b) => b.chance - a.chance) };
}
