// A card stands alone, so it has to name the thing that the lesson left to be understood.
import { uncapitalise } from '../../text/words';

const PARTICLE = '(?: (?:up|out|down|off|back|away|through|at|a?round|over|for(?= (?:an?|the) )))';
const AFTER_A_THING =
  '(?=$|[,.:;]| (?:[-–(]|and|or|in|into|on|onto|with|from|to|for|at|by|using|up|down|out|off|over|together|that|which|about|as|so|then|around|under|just|above|below|between|you|they|\\w+ly)\\b)';
const THING = `(?:(the|your|their|an?|each|some|this|these|\\d+|one|two|three|four|five|six|eight|ten) )?((?:[\\p{L}\\d’'-]+ ){0,2}?[\\p{L}-]{3,})${AFTER_A_THING}`;
const OBJECT = new RegExp(
  `^\\S+${PARTICLE}? (?!(?:it|them|this|these|in|on|to|with|into|for|what|how|why|which|who|if|whether|that|and|or)\\b)${THING}`,
  'iu',
);
const NAMED = new RegExp(`\\b(?=(?:the|your|their|an?|some|\\d+|two|three|four|five|six|ten) )${THING}`, 'giu');
const NOT_A_THING =
  /\b(?:partners?|groups?|pairs?|teams?|teacher|class|pupils?|students?|children|learners?|minutes?|seconds|turns|own|time|other|end|lesson|board|together|down|table|floor|room|books?|not|but|is|are|it|them)$/i;
const STAND_IN = new RegExp(
  `^(\\S+(?: and \\w+)?${PARTICLE}? )(it|them|these|those|this|one|each|yours|your own)(?=$|[,.]| (?:in|into|on|onto|to|with|by|for|as|at|from|up|down|out|off|over|again|back|and|using|under|so|until|around|together|within|face|\\w+ly|partway)\\b)`,
);
const NO_OBJECT =
  /^((?!put on \S+ ?\S*$)(?:tape|mix|transfer|press|rub|drop|thread|lay|dip|copy|convert|hold|put|place|add|tick|fix|stick|glue|record|turn in|hand in|submit|label|compare|check|sort|order|measure|swap|show|share|present|perform|rehearse|test|mark|annotate|highlight|edit|cut|colou?r|paint|complete|read|reread|redraft|rank|match|plot|trace|fold|weigh|count|draw|underline|circle|translate|solve|improve|paste|pin|cut out|write up))(?=$| (?:in|into|on|onto|to|with|by|using|under|against|for|from|as)\b)/i;
// These are done to all that the pupil has made, whatever was named last.
const OF_THE_WORK = /^(?:turn in|hand in|submit|swap)$/i;

function named([, determiner = '', name = '']: RegExpMatchArray): string[] {
  return NOT_A_THING.test(name) ||
    /(?:^| )(?:of|the|is|are|has|no|or|and|from|its|each|along|where|some\w+|any\w+|first|-)(?: |$)/i.test(name)
    ? []
    : [`${/your|their/i.test(determiner) ? 'your' : 'the'} ${uncapitalise(name)}`];
}

/** What an order acts on, as a later card would name it: "Cut out six shapes" gives "the shapes". */
export const objectOf = (order: string): string[] =>
  [OBJECT.exec(order)].flatMap((match) => (match ? named(match) : []));

/** The last thing that the words name. */
export const lastThingIn = (words: string): string[] => [...words.matchAll(NAMED)].flatMap(named).slice(-1);

export const lacksItsObject = (order: string): boolean => NO_OBJECT.test(order);

/** "Sort them" or "Stick in order" with `thing` put in, or undefined when it has no place for that thing. */
export function withThing(order: string, thing: string): string | undefined {
  if (lacksItsObject(order))
    return order.replace(NO_OBJECT, (verb) => `${verb} ${OF_THE_WORK.test(verb) ? 'your work' : thing}`);
  const [whole, verb, standIn = ''] = STAND_IN.exec(order) ?? [];
  const isPlural = /[^s]s$/.test(thing);
  if (!whole || (/them|these|those|each/.test(standIn) ? !isPlural : /^(?:it|this)$/.test(standIn) && isPlural))
    return undefined;
  const name = thing.replace(/^\w+ /, '');
  const wording: Record<string, string> = {
    each: `each of ${thing}`,
    one: isPlural ? `one of ${thing}` : `one ${name}`,
    yours: `your ${name}`,
    'your own': `your own ${name}`,
  };
  return `${verb}${wording[standIn] ?? thing}${order.slice(whole.length)}`;
}
