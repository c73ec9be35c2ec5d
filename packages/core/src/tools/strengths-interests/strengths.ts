import { STRENGTHS } from '../../practice/interests/strengths';
import { capitalise } from '../../text/words';
import { beforeRemark } from './remarks';

const MOST_STRENGTHS = 2;
const NOT_A_STRENGTH =
  /\b(?:not|non|struggles?|hard(?![- ]?work)|poor|weak|hates?|dislikes?|refuses?|finds|avoids?|low|slow)\b|n['’]t\b/i;

/** How each strength that the teacher names can go into the role. */
export function strengthUses(typed: string, isGrave: boolean): string[] {
  const named = typed.split(/[,;.]| but | though | and /).filter((part) => part.trim() && !NOT_A_STRENGTH.test(part));
  const known = named.flatMap((part) => STRENGTHS.find(({ cue }) => cue.test(part)) ?? []);
  const uses = [...new Set(known)]
    .filter(({ playful }) => !(playful && isGrave))
    .map(({ name, use }) => `${capitalise(name)} can go into this role: ${use}.`);
  const other = beforeRemark(named[0] ?? '');
  if (known.length > 0 || !other) return uses.slice(0, MOST_STRENGTHS);
  return [
    `You named “${other}” as a strength. Tell the student that you have noticed it, and ask how they would use it in this role.`,
  ];
}
