import type { Kit } from '../compose/kit';
import { firstWord } from '../lesson/verbs';
import { SKILLS } from '../practice/skills';
import type { Skill } from '../practice/skills/skill';
import { contentStems } from '../text/words';
import { fromGerund } from './grammar';
import { fitting } from './match';

// High, because a near neighbour's steps are simply wrong: a tie is not a shoelace.
const BAR = { cued: 0.56, uncued: 0.8 };

/** A wrong step here could injure someone, so none is guessed. */
export const RISKY =
  /\b(?:kni(?:fe|ves)|chop\w*|slic\w+|grat(?:er|ing)|oven|grill\w*|toastie|(?:sandwich|panini) (?:press|maker)|hob|stove|hot|boil\w*|fry\w*|cook\w*|bak(?:e|ing)|iron\w*|(?:camp|bon)?fire|flames?|smok\w+|lighter|lighting|bees?|beehive|hives?|snakes?|livestock|axe|harness|kiln|weld\w*|matches|candles?|bunsen|saw|guns?|solder\w*|blades?|chisel|lathe|sewing machine|mower|ladder|horses?|pony|weights|trampolin\w+|drill|hammer|needle|medic\w+|tablets|pills?|inhaler|insulin|epi-?pen|inject\w*|catheter|first aid|shav\w+|razor|bleach|chemicals?|acid|(?<!\bon \w+ )roads?|traffic|driv\w+|swim(?:ming)?(?! (?:bag|kit|hat|cap|costume))|div(?:e|ing)|bath|tampon|electric\w*|plug\w*|climb\w*|roll|handstand|cartwheel|wheelchair|lens(?:es)? in|contact lens\w*)\b/i;

const ANOTHER_METHOD =
  /\b(?:excel|spreadsheet|desmos|simultaneous|quadratic|algebraic|inequalit\w+|decimals?|negative|mixed numbers?|improper)\b/i;

/** A glue gun is not a glue stick: a hazard or a method that the skill says nothing of means that it is another skill. */
function coversParticulars({ name, phrases, steps, adapt }: Skill, text: string): boolean {
  const particulars = [RISKY, ANOTHER_METHOD].flatMap((kind) => contentStems(kind.exec(text)?.[0] ?? ''));
  const known = contentStems([name, ...phrases, ...steps.map(([step]) => step), adapt].join(' '));
  return particulars.every((word) => known.includes(word));
}

const OPPOSITES: readonly (readonly [RegExp, RegExp])[] = [
  [/\b(?:before|for swim\w*)\b/i, /\bafter\b/i],
  [
    /\b(?:put\w* (?:\w+ ){0,2}on|do\w* up|fasten\w*|tying|zipping|buttoning)\b/i,
    /\b(?:tak\w+ (?:\w+ ){0,2}off|remov\w+|undo\w*|un(?:zip|button|fasten|t[iy])\w*)\b/i,
  ],
  [/\bpack(?:ing)?\b/i, /\bunpack\w*/i],
  [/\bpack(?:ing)?\b/i, /\bchang\w+/i],
  [/\bload\w*/i, /\b(?:unload|empty)\w*/i],
  [/\blog\w* (?:in|on)/i, /\blog\w* (?:out|off)/i],
  [/\badd(?:s|ing|ition)?\b/i, /\b(?:subtract|multipl|divi[ds])/i],
  [/\bsubtract/i, /\b(?:multipl|divi[ds])/i],
  [/\bmultipl/i, /\bdivi[ds]/i],
];

/** Doing and undoing sound alike to an embedder, and their steps run in opposite orders. */
const isReverse = ({ name }: Skill, text: string) =>
  OPPOSITES.some((pair) =>
    [pair, [...pair].reverse()].some(
      ([asked, other]) => asked!.test(text) && !other!.test(text) && other!.test(name) && !asked!.test(name),
    ),
  );

const NAME_WORDS = new Set(SKILLS.flatMap(({ name }) => contentStems(name)));
const ANY_ACTION = new Set(
  contentStems('use make do doing having get put take go going through off learn manage how school adult'),
);
const OTHER_NUMBERS = /\b(?:fraction|percent|equation)/i;
const WHERE = / (?:in|at) the .*/i;
const WORDS_THAT_NAME = 2;

const wordsOfSkill = ({ name, phrases, steps }: Skill) =>
  new Set(contentStems([name, ...phrases, ...steps.map(([step]) => step)].join(' ')));

/** "Subtracting fractions" is not column subtraction: its opening words name something that the skill never mentions. */
function namesAnother(skill: Skill, text: string): boolean {
  const known = wordsOfSkill(skill);
  const opening = contentStems(text.replace(/^[^:]{0,40}: /, '')).filter((word) => !ANY_ACTION.has(word));
  return opening.slice(0, WORDS_THAT_NAME).some((word) => NAME_WORDS.has(word) && !known.has(word));
}

/** "Tying boots" is not putting them on: the thing is the same, and the action is one that the skill never has. */
function isAnotherAction({ name, phrases, steps, cue }: Skill, text: string): boolean {
  const action = /^\p{L}{2,}ing\b/iu.exec(text)?.[0];
  const verb = action && fromGerund(action);
  if (!verb || cue?.exec(text)?.index === 0) return false;
  const known = contentStems([name, ...phrases, ...steps.map(([step]) => firstWord(step))].join(' '));
  return !contentStems(`${action} ${verb}`).some((word) => ANY_ACTION.has(word) || known.includes(word));
}

/** How much of the request's wording the skill accounts for, from 0 to 1. */
export function shareCovered(skill: Skill, text: string): number {
  const known = wordsOfSkill(skill);
  const words = contentStems(text).filter((word) => word.length >= 3);
  return words.length === 0 ? 1 : words.filter((word) => known.has(word)).length / words.length;
}

const SHORTEST_WORD = 3;
const isWithin = (part: string, whole: string) =>
  part === whole || (Math.min(part.length, whole.length - part.length) >= SHORTEST_WORD && whole.includes(part));

/** "The buckle on her sandals" is not a belt: with no word of the skill's name, most of the request must be known. */
function isAccountedFor(skill: Skill, text: string): boolean {
  const telling = (words: string) => contentStems(words).filter((word) => !ANY_ACTION.has(word));
  const [asked, named, known] = [telling(text), telling(skill.name), wordsOfSkill(skill)];
  return (
    asked.some((word) => named.some((each) => isWithin(word, each) || isWithin(each, word))) ||
    asked.filter((word) => known.has(word)).length * 2 > asked.length
  );
}

export async function findSkill(kit: Kit, text: string): Promise<Skill | undefined> {
  const fits = (await fitting(kit, SKILLS, text, BAR)).filter(
    ({ entry, cued }) =>
      coversParticulars(entry, text) &&
      isAccountedFor(entry, text) &&
      !isReverse(entry, text) &&
      !isAnotherAction(entry, text) &&
      !((!cued || OTHER_NUMBERS.test(text) || !entry.cue?.test(text.replace(WHERE, ''))) && namesAnother(entry, text)),
  );
  return (fits.find(({ entry, cued }) => cued && shareCovered(entry, text) === 1) ?? fits[0])?.entry;
}
