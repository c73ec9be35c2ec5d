import type { Kit } from '../../compose/kit';
import { STRENGTHS } from '../../practice/interests/strengths';
import { fineSorterFrom, hasClearLead } from '../../practice/topics/fine-sorter';
import { barriersNamedIn } from '../../practice/udl-options/named';
import { isAffirming } from '../../safety/affirming';
import weights from '../../sorters/pupil-strength.json';

const sort = fineSorterFrom(weights);

const MOST_READ = 8;
const MOST_STRENGTHS = 3;
const LIKELY = 0.35;
const NOT_A_STRENGTH =
  /\b(?:not|non|nothing|struggles?|hard(?![- ]?work)|poor|weak|hates?|dislikes?|refuses?|avoids?|low|slow|below|behind|is about|none|unsure)\b|n['’]t\b/i;
/** In “draws better than he writes”, only the first half is the strength. */
const BY_COMPARISON = / than (?:s?he|they) .*/i;

const ASK_THEM = 'tell the student that you have noticed it, and ask how they would use it in this role';

/** How each strength that the teacher names can go into the role. */
export async function strengthUses(kit: Kit, typed: string, isGrave: boolean): Promise<string[]> {
  const named = typed
    .replace(/ ?\([^()]*\)/g, '')
    .split(/, (?!\p{Lu}\p{Ll}+(?:,| and ))|[;.]| but | though /u)
    .map((part) => part.trim())
    .filter((part) => part && !NOT_A_STRENGTH.test(part) && isAffirming(part))
    .slice(0, MOST_READ);
  const uses = new Map<string, string>();
  for (const words of named) {
    const sorted = await sort(kit, words.replace(BY_COMPARISON, ''));
    const { label, chance } = barriersNamedIn(words).includes('aac') ? { label: 'aac', chance: 1 } : sorted[0]!;
    const { use, playful } = STRENGTHS[label]!;
    if ((chance >= LIKELY || hasClearLead(sorted)) && !(playful && isGrave) && !uses.has(use)) uses.set(use, words);
  }
  if (uses.size === 0 && named[0] && !NOT_A_STRENGTH.test(typed)) uses.set(ASK_THEM, named[0]);
  return [...uses].slice(0, MOST_STRENGTHS).map(([use, words]) => `Build on “${words}”: ${use}.`);
}
