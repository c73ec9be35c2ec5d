// Two things in the order that they happen, where the teacher's words settle that order.
import type { Kit } from '../../compose/kit';
import { wordCount } from '../../text/words';
import { card, type Board } from './cards';
import { MOST_WORDS, namedActivities, nameLabel, stepLabel } from './labels';
import { AN_ACCOUNT, isTold } from './runs';

const FIRST_THEN =
  /(?<!the )\bfirst:? (?!then\b|and\b|thing\b|time\b|day\b|grade)([^.,;]{2,60}?)[,;]? (?:and )?then:? ([^.,;]{2,60})/i;
export const ASKS_FOR_A_PAIR = /\b(?:now(?: and | ?[/&-] ?| )next|first(?: and | ?[/&-] ?| )then)\b/i;
const COMES_BEFORE =
  /(?:^|[.,] |\b(?:that|know|see) (?!that))((?:(?!that |know )\w+ )?\w+) (?:comes|is|happens) (before|after) ([\w ]{2,30})(?:$|[.,])/i;
const COMES_NEXT = /^(?: time)?(?: is| comes| will be)?(?: coming)? (?:next|after(?:wards| that| it)?)(?:$|[.,])/i;
const LEAVING =
  /\b(?:from|stop(?:ping)?|leav(?:e|ing)|(?:com|gett?)(?:e|ing)? off|finish(?:ing)?|put(?:ting)? away)(?: \w+){0,2} $/i;
const GOING_TO = /\b(?:then|before|until|followed by|to|for)(?: \w+){0,3} $/i;
const ONLY_WANTS =
  /(?<!n['’]t |not )\b(?:wants?|asks? for|asking for) (?:to (?:play (?:on |with )?|be on |go on )?)?(?:the |his |her )?$/i;
const CANNOT_WAIT = /^(?:go to (?:the )?)?(?:toilet|bathroom|loo|drink|water|medicine)$/i;
const THEN = /,? (?:(?:and )?then|followed by|-?>|→) /i;
const FURTHEST_APART = 60;
const CLAUSES_READ = 12;

/** A clause that is nothing but two names, such as "physio then bubbles". */
function bareNames(text: string): string[] | undefined {
  return text
    .split(/[.:;\n]|,(?! (?:and )?then)| [-–] /, CLAUSES_READ)
    .filter((clause) => !AN_ACCOUNT.test(clause))
    .map((clause) =>
      clause
        .trim()
        .replace(/^(?:now|first) /i, '')
        .split(THEN),
    )
    .filter((parts) => parts.length === 2 && parts.every((part) => wordCount(part) <= MOST_WORDS && !isTold(part)))
    .map((parts) => parts.flatMap((part) => nameLabel(part) ?? []))
    .find((labels) => labels.length === 2);
}

export function firstAndThen(text: string): string[] {
  const stated = FIRST_THEN.exec(text)?.slice(1).map(stepLabel);
  if (stated?.[0] && stated[1]) return [stated[0], stated[1]];
  const [, one, relation, other] = COMES_BEFORE.exec(text) ?? [];
  const pair = [nameLabel(one), nameLabel(other)].flatMap((label) => label ?? []);
  if (pair.length === 2) return relation === 'before' ? pair : pair.reverse();
  const bare = bareNames(text);
  if (bare) return bare;
  const [a, b] = namedActivities(text);
  if (!a) return [];
  const before = text.slice(0, a.at);
  if (!b) return ONLY_WANTS.test(before) ? ['Class activity', a.label] : [];
  const between = text.slice(a.end, b.at);
  if (ONLY_WANTS.test(before)) return [b.label, a.label];
  if (ONLY_WANTS.test(between)) return [a.label, b.label];
  if (between.length > FURTHEST_APART) return [];
  if (COMES_NEXT.test(text.slice(b.end)) || (ASKS_FOR_A_PAIR.test(before) && /^(?:,| and| ?\/) ?$/.test(between)))
    return [a.label, b.label];
  if (/^(?: \w+){0,2} after (?:the )?$/i.test(between)) return [b.label, a.label];
  const isInOrder = LEAVING.test(before)
    ? GOING_TO.test(between)
    : /\b(?:then|before|followed by)(?: \S+){0,4} $/i.test(between);
  return isInOrder ? [a.label, b.label] : [];
}

export async function firstThenBoard([first, then]: string[], kit: Kit): Promise<Board | undefined> {
  if (!first || !then) return undefined;
  if (!CANNOT_WAIT.test(then))
    return { format: 'first-then', cards: [await card(kit, first, 'First'), await card(kit, then, 'Then')] };
  const tip = `“${then}” has been put first, because a need of the body never waits for anything else.`;
  return { format: 'first-then', tip, cards: [await card(kit, then, 'First'), await card(kit, first, 'Then')] };
}
