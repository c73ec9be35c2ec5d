import type { Kit } from '../compose/kit';
import { firstWord } from '../lesson/verbs';
import { ALL_SKILLS, isSupervised } from '../practice/skills';
import type { Skill } from '../practice/skills/skill';
import { contentStems } from '../text/words';
import { fromGerund } from './grammar';
import { isForAnotherOfItsKind } from './kinds';
import { fitting } from './match';

// Sounding alike is never enough alone, because a near neighbour's steps are simply wrong: a tie is not a shoelace.
const BAR = { cued: 0.56, uncued: 0.74 };

/** A wrong step here could injure someone, so none is guessed. */
export const RISKY =
  /\b(?:kni(?:fe|ves)|chop\w*|slic\w+|grat(?:er|ing)|oven|grill\w*|toastie|(?:sandwich|panini) (?:press|maker)|hob|stove|hot|boil\w*|fry\w*|cook\w*|bak(?:e|ing)|iron\w*|(?:camp|bon)?fire|flames?|smok\w+|lighter|lighting|bees?|beehive|hives?|snakes?|livestock|axe|harness|kiln|fillet\w*|snares?|guillotine|weld\w*|matches|candles?|bunsen|saw|guns?|solder\w*|blades?|chisel|lathe|sewing machine|mower|ladder|horses?|pony|weights|trampolin\w+|drill|hammer|needle|medic\w+|tablets|pills?|inhaler|puffer(?! (?:jacket|coat))|asthma|insulin|epi-?pen|inject\w*|catheter|first aid|shav\w+|razor|bleach|chemicals?|acid|(?<!\bon \w+ )roads?|traffic|driv\w+|swim(?:ming)?(?! (?:bag|kit|hat|cap|costume))|div(?:e|ing)|bath|tampon|electric\w*|plug\w*|climb\w*|roll|handstand|cartwheel|wheelchair|lens(?:es)? in|contact lens\w*)\b/i;

const ANOTHER_METHOD =
  /\b(?:excel|spreadsheet|desmos|simultaneous|quadratic|algebraic|inequalit\w+|fractions?|decimals?|negative|mixed numbers?|improper|microwave|graphing calculator)\b/i;

const WHEN = / (?:for|after|before|during) .*/i;

/** A glue gun is not a glue stick: a hazard or a method that the skill says nothing of means that it is another skill. */
function coversParticulars(skill: Skill, text: string): boolean {
  const { name, phrases, steps, adapt } = skill;
  const kinds = isSupervised(skill) ? [ANOTHER_METHOD] : [RISKY, ANOTHER_METHOD];
  const particulars = kinds.flatMap((kind) => contentStems(kind.exec(text.replace(WHEN, ''))?.[0] ?? ''));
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

const ANY_ACTION = new Set(
  contentStems(
    'use using make do doing having get put take go going come through off learn manage how school adult own again straight back step routine complete',
  ),
);
const GETS_IT_DONE =
  /^(?:prepar|practi[cs]|complet|perform|operat|creat|calculat|work|find|solv|sett|start|follow|play|cook|bak|runn)ing$/i;
const WHERE_OR_WHEN = /(?<=\S \S{1,30}) (?:for|at|after|before|during|when|in (?:the|our|an?))\b.*/i;
/** How much it counts that a skill has the request's own words, beside sounding like it. */
const WORDS_WEIGHT = 0.6;

const telling = (words: string) => contentStems(words).filter((word) => !ANY_ACTION.has(word) && !/\d/.test(word));

const wordsOfSkill = ({ name, phrases, steps }: Skill) =>
  new Set(contentStems([name, ...phrases, ...steps.flatMap(([step, label]) => [step, label])].join(' ')));

/** "Tying boots" is not putting them on: the thing is the same, and the action is one that the skill never has. */
function isAnotherAction(skill: Skill, text: string): boolean {
  const action = /^\p{L}{2,}ing\b/iu.exec(text)?.[0];
  const verb = action && fromGerund(action);
  return !!verb && !GETS_IT_DONE.test(action) && lacksAction(skill, `${action} ${verb}`, text);
}

const OPENING_ORDER = /^(\p{L}+)(?: (?:up|down|out|in|on|off))? (?:an?|the|his|her|their|your) /iu;

/** The same for a request worded as an order: "unjam the stapler" is not stapling. */
export function isAnotherOrder(skill: Skill, text: string): boolean {
  const verb = OPENING_ORDER.exec(text)?.[1];
  if (!verb || contentStems(verb).length === 0 || (/[aeiouy].*(?<!str)ing$/i.test(verb) && fromGerund(verb)))
    return false;
  const gerunds = [verb.replace(/e$/, ''), verb + verb.slice(-1)].map((root) => `${root}ing`);
  return !gerunds.some((gerund) => GETS_IT_DONE.test(gerund)) && lacksAction(skill, verb, text);
}

function lacksAction({ name, phrases, steps, cue }: Skill, action: string, text: string): boolean {
  if (cue?.exec(text)?.index === 0) return false;
  const known = contentStems([name, ...phrases, ...steps.map(([step]) => firstWord(step))].join(' '));
  return !contentStems(action).some((word) => ANY_ACTION.has(word) || known.includes(word));
}

/** How much of the request's wording the skill accounts for, from 0 to 1. */
export function shareCovered(skill: Skill, text: string): number {
  const known = wordsOfSkill(skill);
  const words = contentStems(text).filter((word) => word.length >= 3);
  return words.length === 0 ? 1 : words.filter((word) => known.has(word)).length / words.length;
}

/** Whether the skill's steps already hold this action: its first telling word, and half of them all. */
export function includesAction(skill: Skill, action: string): boolean {
  const known = wordsOfSkill(skill);
  const head = action.replace(WHERE_OR_WHEN, '');
  const words = telling(head);
  if (words.length === 0) return contentStems(head).some((word) => known.has(word));
  return known.has(words[0]!) && words.filter((word) => known.has(word)).length * 2 >= words.length;
}

/** In "mopping the floor in the café" the café is only where it happens, and a dressing gown is not dressing. */
function isNamed(skill: Skill, text: string): boolean {
  const head = text.replace(WHERE_OR_WHEN, '');
  const words = telling(head);
  const known = wordsOfSkill(skill);
  const unknown = words.filter((word) => !known.has(word));
  const hit = skill.cue?.exec(text);
  if (!hit) return unknown.length * 4 <= words.length;
  const [next = ''] = telling(/^\w* ([a-z]+)/.exec(head.slice(hit.index + hit[0].length))?.[1] ?? '');
  const isTheThing = hit.index === 0 || (hit.index < head.length && !unknown.includes(next));
  const isTheAction = skill.phrases.some(
    (phrase) => phrase.startsWith(firstWord(head).toLowerCase()) && contentStems(phrase)[0] === words[0],
  );
  return isTheThing || isTheAction || unknown.length * 2 <= words.length;
}

export async function findSkill(kit: Kit, text: string): Promise<Skill | undefined> {
  return (await fitting(kit, ALL_SKILLS, text, BAR))
    .filter(
      ({ entry }) =>
        isNamed(entry, text) &&
        coversParticulars(entry, text) &&
        !isForAnotherOfItsKind(entry, text) &&
        !isReverse(entry, text) &&
        !isAnotherAction(entry, text),
    )
    .map(({ entry, score }) => ({ entry, weight: score + WORDS_WEIGHT * shareCovered(entry, text) }))
    .sort((a, b) => b.weight - a.weight)[0]?.entry;
}
