import { STRENGTHS } from '../../practice/interests/strengths';
import { beforeRemark } from './remarks';

const MOST_STRENGTHS = 3;
const NOT_A_STRENGTH =
  /\b(?:not|non|struggles?|hard(?![- ]?work)|poor|weak|hates?|dislikes?|refuses?|finds|avoids?|low|slow|below|behind|is about|none|unsure)\b|n['’]t\b/i;

const ASK_THEM = 'tell the student that you have noticed it, and ask how they would use it in this role';

/** How each strength that the teacher names can go into the role. */
export function strengthUses(typed: string, isGrave: boolean): string[] {
  const named = typed
    .replace(/ ?\([^()]*\)/g, '')
    .split(/[,;.]| but | though /)
    .filter((part) => !NOT_A_STRENGTH.test(part))
    .map(beforeRemark)
    .filter(Boolean)
    .map((words) => ({ words, strength: STRENGTHS.find(({ cue }) => cue.test(words)) }));
  const known = named.filter(
    ({ strength }, at) => strength && named.findIndex((each) => each.strength === strength) === at,
  );
  return (known.length > 0 ? known : named.slice(0, 1))
    .filter(({ strength }) => !(strength?.playful && isGrave))
    .slice(0, MOST_STRENGTHS)
    .map(({ words, strength }) => `Build on “${words}”: ${strength?.use ?? ASK_THEM}.`);
}
