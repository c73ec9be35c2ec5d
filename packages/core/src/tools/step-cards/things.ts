// A card stands alone, so it names the thing that the lesson left to be understood, where only one thing fits.
import { uncapitalise } from '../../text/words';

const PARTICLE = '(?: (?:up|out|down|off|back|away|through|at|a?round|over|for(?= (?:an?|the) )))';
const AFTER_A_THING =
  '(?=$| (?:in|into|on|onto|with|from|to|for|at|by|using|up|down|out|off|over|together|that|which|about|as|so|around|under|underneath|you|\\w+ly)\\b)';
const OBJECT = new RegExp(
  `^\\S+${PARTICLE}? (?!(?:in|on|to|with|into|for|wh\\w+|how|if|that)\\b)(?:(the|your|an?|each|some|\\d+|one|two|three|four|five|six|eight|ten) )?((?:[\\p{L}\\d’'-]+ ){0,2}?[\\p{L}-]{3,})${AFTER_A_THING}`,
  'iu',
);
const NOT_A_THING =
  /\b(?:partners?|groups?|pairs?|teams?|teacher|class|pupils?|students?|children|learners?|minutes?|seconds|turns?|own|time|others?|end|lesson|board|together|down|round|out|off|tin|pan|table|floor|room|circle|books?|hands?|look|reasons?|things?|again|\w+ly)$|(?:^| )(?:as|many|much|of|the|is|are|has|no|not|but|or|and|from|its?|them|your\w*|th[eo]se|this|each|every|both|along|where|some\w+|any\w*|first|last|next|rest|one|all|more|together|what|-)(?: |$)/i;
/** What these take is a tool or an addition, and not the thing being worked on. */
const TAKES_NO_WORK =
  /^(?:walk|go|use|add|pour|spread(?! out)|sprinkle|ask|tell|give|follow|remove|\w+ (?:off|away))\b/i;
const STAND_IN = new RegExp(
  `^(\\S+(?: and \\w+)?${PARTICLE}? )(it|them|these|those|each)(?=$|[,.]| (?:in|into|on|onto|to|with|by|for|as|at|from|up|down|out|off|over|again|back|and|using|under|so|until|around|together|within|face|flat|against|\\w+ly|partway)\\b)`,
);
const IN_A_PLACE =
  'in(?: (?:order|half|(?:the |your )?(?:\\w+ )?(?:\\w*books?|cop(?:y|ies)|jotters?|journals?|table|chart|grid)))?(?=$| and| under|,)';
const MOVES_THE_THING = new RegExp(
  `^(?:(?:tape|stick|glue|paste|pin|copy|transfer|dip|fold|sort|convert|roll|cut)(?= (?:(?:into|onto|on|to|under)\\b|${IN_A_PLACE}))|(?:put|place|order|rank|sort)(?= (?:in order|from(?! an? | the | your )|by)\\b))`,
  'i',
);
// These are done to all that the pupil has made, whatever was named last.
const OF_THE_WORK =
  /^(?:(?:turn in|hand in|submit|upload|edit|redraft|proofread|publish|photograph|export)(?=$| (?:in|on|to|with|for|using|by)\b)|(?:read|show|present)(?= to (?:an?|the|your|another) )|check(?= (?:against|using|with)\b)|save(?= (?:to|as|in)\b)|hang(?= (?:up )?(?:on (?:the )?(?:\w+ )?(?:line|rack|wall|trees?)|to dry)\b))/i;
const OF_THE_RESULTS = /^(?:record|enter)(?= (?:in|on) (?:\w+ ){0,2}(?:table|chart|\w*sheet|\w*book|grid)\b)/i;

/** What an order acts on, as a later card would name it: "Cut out six shapes" gives "the shapes". */
export function objectOf(order: string): string | undefined {
  const [, determiner = '', name] = OBJECT.exec(order) ?? [];
  return name && !NOT_A_THING.test(name) && !TAKES_NO_WORK.test(order)
    ? `${/your/i.test(determiner) ? 'your' : 'the'} ${uncapitalise(name)}`
    : undefined;
}

/** "Edit in green" and "Record in the table" can mean only one thing. */
export const withOwnWork = (order: string): string =>
  order.replace(OF_THE_WORK, '$& your work').replace(OF_THE_RESULTS, '$& your results');

/** "Sort them" or "Stick in order" with `thing` put in, or undefined when it has no place for that thing. */
export function withThing(order: string, thing: string): string | undefined {
  if (MOVES_THE_THING.test(order)) return order.replace(MOVES_THE_THING, (verb) => `${verb} ${thing}`);
  const [whole, verb, standIn] = STAND_IN.exec(order) ?? [];
  if (!whole || (standIn === 'it') === /[^s]s$/.test(thing)) return undefined;
  return `${verb}${standIn === 'each' ? 'each of ' : ''}${thing}${order.slice(whole.length)}`;
}
