import type { Kit } from '../compose/kit';
import { SKILLS } from '../practice/skills';
import type { Skill } from '../practice/skills/skill';
import { contentStems } from '../text/words';
import { fitting } from './match';

// High, because a near neighbour's steps are simply wrong: a tie is not a shoelace.
const BAR = { cued: 0.56, uncued: 0.8 };

/** A wrong step here could injure someone, so none is guessed. */
export const RISKY =
  /\b(?:kni(?:fe|ves)|chop\w*|slic\w+|grat(?:er|ing)|oven|hob|stove|hot|boil\w*|fry\w*|cook\w*|bak(?:e|ing)|iron\w*|(?:camp|bon)?fire|flames?|smok\w+|lighter|lighting|bees?|beehive|hives?|snakes?|livestock|axe|harness|kiln|weld\w*|matches|candles?|bunsen|saw|guns?|solder\w*|blades?|chisel|lathe|sewing machine|mower|ladder|horses?|pony|weights|trampolin\w+|drill|hammer|needle|medic\w+|tablets|pills?|inhaler|insulin|epi-?pen|inject\w*|catheter|first aid|shav\w+|razor|bleach|chemicals?|acid|roads?|traffic|driv\w+|swim(?:ming)?(?! (?:bag|kit|hat|cap|costume))|div(?:e|ing)|bath|tampon|electric\w*|plug\w*|climb\w*|roll|handstand|cartwheel|wheelchair|lens(?:es)? in|contact lens\w*)\b/i;

/** A glue gun is not a glue stick: a hazard that the skill says nothing of means that it is another skill. */
function coversHazard({ name, phrases, steps, adapt }: Skill, text: string): boolean {
  const hazard = RISKY.exec(text)?.[0];
  const known = contentStems([name, ...phrases, ...steps.map(([step]) => step), adapt].join(' '));
  return !hazard || contentStems(hazard).every((word) => known.includes(word));
}

export async function findSkill(kit: Kit, text: string): Promise<Skill | undefined> {
  return (await fitting(kit, SKILLS, text, BAR)).find(({ entry }) => coversHazard(entry, text))?.entry;
}
