// A teacher's list of steps often has only a word or two for each. A verb is added only where it is sure.
import { quoted } from '../../account/clauses';
import { asInstruction, isEverydayVerb, plainVerb } from '../../account/grammar';
import { firstWord, opensWithAction } from '../../lesson/verbs';
import { ADDED, EQUIPMENT, SERVED, SHORTHAND, WORN } from '../../practice/skills/shorthand';
import type { Skill } from '../../practice/skills/skill';
import { inSentence, withVerbOfPlace } from '../../task/jotted';
import { capitalise, contentStems, wordsOf } from '../../text/words';
import { asAction, toTheLearner } from './named-parts';

const SHORTHAND_WORDS = 2;
const OPENS_WITH_A_THING =
  /^(?:\w+ (?:case|bottle|bag|kit|box|book|folder|log|record|diary)|name|water|paste|brush|glue|tie|tap|light|pencil)s?(?: (?:in|on|away|off|out|from)\b(?! (?:the )?(?:icon|app|reader|button))|$(?<= \w+))/i;
const A_PLAIN_VERB =
  /^(?:put|take|get|hang|place|pack|open|close|fill|find|check|zip|unpack|choose|scan|return|empty)\b/i;
const A_TOUCH = /\b(?:handshake|shak\w+ (?:\w+ )?hands?|hug)\b(?! dry| off)/i;
const ANY_GREETING = 'Greet them your own way, such as a word, a nod or a wave';

/** The item as an order, when it says what to do without help from the rest of the list. */
export function asStep(item: string): string | undefined {
  // Touch is never a required step.
  if (A_TOUCH.test(item)) return ANY_GREETING;
  const words = item.replace(/^(?:will|must|should|(?:needs?|has) to|to) /i, '');
  if (OPENS_WITH_A_THING.test(words) && !A_PLAIN_VERB.test(words)) return withVerbOfPlace(words);
  if (isEverydayVerb(plainVerb(words))) return capitalise(plainVerb(words));
  const order = asInstruction(words);
  return asAction(order) ?? (opensWithAction(order) ? toTheLearner(order) : withVerbOfPlace(words));
}

/** What is done to each thing in a list, when the skill's name says so. */
function verbFor(thing: string, name: string): string | undefined {
  if (/^(?:in|out)door shoes$/i.test(thing)) return 'Put on';
  if (/\bunpack/i.test(name)) return WORN.test(thing) ? undefined : 'Take out';
  if (/\bpack/i.test(name) && !/^(?:coat|jacket|bag|backpack|chair)$/i.test(thing)) return 'Pack';
  if (/\b(?:undress|tak\w+ off)/i.test(name)) return WORN.test(thing) ? 'Take off' : undefined;
  if (/\b(?:arriv|morning|coming in|chang)/i.test(name)) return undefined;
  if (WORN.test(thing)) return 'Put on';
  if (/\b(?:cafeteria|canteen|(?:lunch|dinner) (?:line|queue|hall))\b/i.test(name) && SERVED.test(thing)) return 'Take';
  if (EQUIPMENT.test(thing)) return 'Get';
  if (/^(?:mak|cook|bak|prepar)/i.test(name) && ADDED.test(thing)) return 'Add';
  if (/\b(?:(?:sett?|lay)\w* (?:out|the table))/i.test(name)) return 'Set out';
  return /\b(?:collect|gather|fetch|getting (?:ready|out|lunch|dinner)|equipment)/i.test(name) ? 'Get' : undefined;
}

/** A word or two gives way to the library's step with the same words at the same point, or else gains its verb. */
export function inFull(items: string[], name: string, skill?: Skill): string[] {
  const known =
    skill?.steps.map(([text, label]) => ({
      text,
      words: contentStems(`${text} ${label}`),
      verbs: contentStems([...text.split(' and '), label].map(firstWord).join(' ')),
    })) ?? [];
  const typed = items.map(contentStems);
  const fits = (at: number, words: string[]) =>
    typed[at]!.length > 0 && typed[at]!.every((word) => words.includes(word));
  let reached = -1;
  return items.map((whole, at) => {
    // A place in the list says "first" or "last" already.
    const item = asStep(whole) ? whole : whole.replace(/ (?:go(?:es)? (?:on )?)?(?:first|next|last)$/i, '');
    const step = asStep(item);
    const { length } = wordsOf(item);
    if (step && length > 1) return step;
    const [short, meaning] = SHORTHAND.find(([words]) => words.test(item)) ?? [];
    if (short && meaning) return inSentence(item).replace(short, meaning);
    const verb = !step && verbFor(item, name);
    if (verb)
      return `${verb} ${toTheLearner(inSentence(item).replace(/^(?:(?:an?|the|his|her) )?(?!\d|any |some )/, 'the '))}`;
    // A library step that would stand for two of the teacher's is no match for either.
    const match = known.findIndex(
      ({ words, verbs }, index) =>
        index > reached &&
        fits(at, step ? verbs : words) &&
        !items.some((_, other) => other > at && fits(other, words)),
    );
    if (match >= 0 && length <= SHORTHAND_WORDS) {
      reached = match;
      return known[match]!.text;
    }
    return step ?? `Do the ${quoted(item)} step`;
  });
}
