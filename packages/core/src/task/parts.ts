// The things that a piece of work must contain: "with a title, a key and 8 landmarks".
import { withoutFullStop } from '../text/words';

const PARTS_FOLLOW =
  /(?:\bwith(?= (?:an?|\d+|at least|two|three|four|five|six) |[^,]{3,25}, )|\binclud(?:e|es|ing)|\bcontain(?:s|ing)?|\b(?:must|should) (?:have|cover|show|mention|use)|(?<=^|^(?:it|you|this) )needs?(?! to)|\bcovering|\bthat (?:has|covers)|^(?:mention|cover|use|add))\b:? (.+)/i;
const FEATURES_FOLLOW =
  /(?:, |\busing )((?:at least )?(?:\d+ )?(?:(?:first|third) person|(?:past|present) tense|similes|metaphors|fronted adverbials|adjectives|speech marks|dialogue|freeze frames)(?:,| and) .+)/i;
const IN_BRACKETS =
  /^(?:write|make|create|design|produce|complete)\b(?:(?! with | including )[^(])*\((?!e\.?g)([a-z][^(),]*,[^(),]+,[^()]+)\)/i;
const LIST_ENDS =
  /,? (?:and )?then | due | by (?=next|the end|\w+day|tomorrow|\d(?!\d* words))| \([^()]*\b(?:words|marks|minutes)\)$| but | to (?:support|show|back|help|make|explain)\b|\betc\b/i;
const BETWEEN = /(?:, (?:and )?|; | and | plus | \+ )(?![^(]{0,60}\))/;
const NOT_A_PART =
  /^pages? \d|^(?:your|the) (?:\w+ )?(?:notes|textbook|organi[sz]er)\b|^(?:an?|your|the|\w+)(?: \w+)? (?:partner|friend|group|adult|parent|classmates?|family|ruler|pencil|pen|buddy|class|calculator|dictionary|protractor|timer|mirror|grown-up)\b/i;
// Pairs that are one thing.
const PAIRS =
  /\b(beginning, middle|black|before|pros|advantages|strengths|causes?|similarities|for|likes|food|flora|name|question|past|capital letters|beginning|middle) and (?=end|white|after|cons|disadvantages|weaknesses|effects?|differences|against|dislikes|drink|fauna|date|answer|present|full stops)/gi;

// Only the last "and" of a list parts its items: "causes, short and long term effects, responses".
const PAIRED_MID_LIST = /(?<=^|, )([a-z]+) (?:and|\+) (?=(?!an? |the )[a-z]+ [^,]{1,30},)/gi;

/** The items of a list of things. */
export function thingsIn(list: string): string[] {
  const [, unit, named = list] = /^(?:\w+ )?(section|paragraph|slide|page)s(?::| on| about) (.+, .+)/i.exec(list) ?? [];
  const things = named
    .replace(PAIRS, (pair) => pair.replace(/ /g, '\u00a0'))
    .replace(PAIRED_MID_LIST, '$1\u00a0and\u00a0')
    .split(BETWEEN)
    .map((thing) => withoutFullStop(thing.replace(/\u00a0/g, ' ').trim()))
    .filter((thing) => thing.length > 1);
  // In "a slide on rivers and lakes", a last word alone belongs to the item before it.
  if (
    named.endsWith(` and ${things.at(-1)}`) &&
    things.length >= 2 &&
    !things.at(-1)!.includes(' ') &&
    / (?:on|about|of|for) /.test(things.at(-2)!)
  )
    things.push(things.splice(-2).join(' and '));
  // In "labels showing food, water and shelter", the list belongs to its first item.
  if (
    / (?:showing|for|explaining|naming) \w+$/.test(things[0] ?? '') &&
    things.slice(1).every((thing) => !thing.includes(' '))
  )
    return [withoutFullStop(named)];
  return unit ? things.map((thing) => `a ${unit.toLowerCase()} on ${thing}`) : things;
}

export function partsIn(clause: string): string[] {
  // What every box or slide needs is worked in as each is made.
  if (/^(?:each|every) /i.test(clause)) return [];
  const list = (IN_BRACKETS.exec(clause) ?? PARTS_FOLLOW.exec(clause) ?? FEATURES_FOLLOW.exec(clause))?.[1]?.split(
    LIST_ENDS,
  )[0];
  return list && !NOT_A_PART.test(list) ? thingsIn(list.replace(/\)$/, (end) => (list.includes('(') ? end : ''))) : [];
}

/** An order without the list of parts at its end. */
export const withoutParts = (order: string): string =>
  PARTS_FOLLOW.test(order) && partsIn(order).length >= 2
    ? order
        .slice(0, order.search(PARTS_FOLLOW))
        .replace(/[ ,(]+$/, '')
        .replace(/ (?:that|which)$/, '') || order
    : order;
