// In a jotted routine the verb often goes without saying: "coat on peg", "shoes off".
import { uncapitalise } from '../text/words';

const THING_THEN_PLACE =
  /^([\w-]+(?: [\w-]+){0,2}?) (?:back )?(?:(on|off|away|out|up|down|in|back)$|(?:in|on|into|onto|under) \w)/;
const SWITCHED = /\b(?:taps?|water|gas|lights?|power|oven|hob|kettle|machine|computer|screen|shower|heat|timer)$/i;
const A_JOURNEY = /\b(?:same|coming|going|way|bus|coach|train) back$/i;
const PULLED = /\b(?:trousers|pants|shorts|tights|socks?|sleeves?|zip|hood|underwear)$/i;

/** Lowers the first letter, unless the words look like a name. */
export const inSentence = (item: string): string => (/ \p{Lu}/u.test(item) ? item : uncapitalise(item));

/** A thing and where it goes, as an order. */
export function withVerbOfPlace(item: string): string | undefined {
  const [isPlaced, thing = '', way = 'in'] = THING_THEN_PLACE.exec(item) ?? [];
  if (!isPlaced || A_JOURNEY.test(item)) return undefined;
  if (/^hair(?: tied)?$/i.test(thing)) return 'Tie hair back';
  if (way === 'up' || way === 'down') return `${PULLED.test(thing) ? 'Pull' : 'Put'} ${inSentence(item)}`;
  if ((way === 'on' || way === 'off') && SWITCHED.test(thing)) return `Turn ${inSentence(item)}`;
  return `${way === 'off' || way === 'out' ? 'Take' : 'Put'} ${inSentence(item)}`;
}
