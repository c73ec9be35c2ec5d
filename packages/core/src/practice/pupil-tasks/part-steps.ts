// What to do with each thing that a pupil may name inside a task.
import { contentStems, listOf } from '../../text/words';
import type { Action } from '../pupil-words/action';
import { partsNeeded } from './parts';
import type { Chunk } from './task';

const FEATURES: readonly (readonly [RegExp, string])[] = [
  [/\b(?:title|headline|(?:sub ?)?heading|name)s?\b/i, 'Keep it short, and write it big.'],
  [/\bcover\b/i, 'Put the title, your name and one picture on it.'],
  [/\btimeline\b/i, 'List the dates in order, then mark them on a line.'],
  [/\b(?:bibliography|sources|references|where I got)\b/i, 'List the books and web pages you used.'],
  [/\b(?:graphs?|charts?|tables?)\b/i, 'Label it first, then put in the numbers.'],
  [/\bmethod\b/i, 'List what you did, in order.'],
  [/\bresults\b/i, 'Put your numbers in a table.'],
  [/\b(?:prediction|hypothesis)\b/i, 'Say what you expect to happen, and why.'],
  [/\bevaluation\b/i, 'Say one thing that went well, and one to change.'],
  [/\bintro(?:duction)?\b/i, 'Say what it is about, in two or three sentences.'],
  [/\bconclusion\b/i, 'Say what you found, in two or three sentences.'],
  [/\bopinion\b/i, 'Start with “I think”, and give one reason.'],
  [/\b(?:feelings?|emotions?)\b/i, 'Use “I felt”, and say why.'],
  [/\bsimiles?\b/i, 'Compare one thing to another, with “like” or “as”.'],
  [/\bmetaphors?\b/i, 'Say that one thing is something else.'],
  [/\bpersonification\b/i, 'Make a thing act like a person.'],
  [/\balliteration\b/i, 'Put words with the same first sound together.'],
  [/\b(?:adjectives?|describing words|noun phrases?)\b/i, 'Find a thing you named, and say what it is like.'],
  [/\b(?:adverbials?|adverbs?)\b/i, 'Say when, where or how something happens.'],
  [/\b(?:conjunctions?|connectives?)\b/i, 'Join two ideas with “because”, “but” or “when”.'],
  [/\brhetorical\b/i, 'Ask the reader something that needs no answer.'],
  [/^(?:an?|my|the) (?:speech|talk)$/i, 'Note three things to say, then try them out loud.'],
  [/\b(?:speech|dialogue|witness\w*|interview)\b/i, 'Write what one person says, inside speech marks.'],
  [/\bcliff ?hanger\b/i, 'Stop right before the reader finds out what happens.'],
  [/\b(?:setting|senses)\b/i, 'Say what you can see, hear and smell there.'],
  [/\bcounter ?argument\b/i, 'Give the other side’s view, then your answer.'],
  [/\ba quote\b/i, 'Put the exact words inside speech marks.'],
  [/^(?:an? |my |the )?thesis(?: statement)?$/i, 'Give your main answer in one sentence.'],
  [/\b(?:facts?|information|reasons?|examples?|quotes?|evidence|statistics?)\b/i, 'Write one at a time.'],
  [/\b(?:verbs|words|clauses|punctuation|commas|language|techniques|rhymes?)\b/i, 'Underline each one you use.'],
  [/\b(?:labels?|captions?|key)\b/i, 'A few words for each is enough.'],
  [/\b(?:pictures?|drawings?|paintings?|diagrams?|maps?|flags?|images?|photos?)\b/i, 'Simple is enough for now.'],
  [/\b(?:writing|paragraphs?|sentences?|description|explanation)\b/i, 'Note your ideas first, then write them out.'],
];

/** How to do a usual feature of school work. Nothing for a part that is subject matter, such as "the train". */
export const howToAdd = (part: string): string | undefined => FEATURES.find(([kind]) => kind.test(part))?.[1];

const CLUTTER: readonly (Action & { things: RegExp })[] = [
  {
    things:
      /\b(?:rubbish|trash|garbage|wrappers|packets|scraps|tissues|cans|banana|apple|sandwich|(?:old|mouldy) food)\b/gi,
    text: 'Put the {things} in the bin.',
    picture: 'wastebasket',
  },
  {
    things: /\b(?:cups|mugs|plates|bowls|glasses|dishes|bottles)\b/gi,
    text: 'Take the {things} to the kitchen.',
    picture: 'cup-with-straw',
  },
  {
    things: /\b(?:clothes|socks|towels|washing(?! up)|laundry|uniform|PE kit)\b/gi,
    text: 'Gather the {things}. Put what is dirty in the wash, and put the rest away.',
    picture: 't-shirt',
  },
  { things: /\b(?:brushes|paint pots|palettes?)\b/gi, text: 'Rinse the {things} at the sink.', picture: 'paintbrush' },
  {
    things: /\b(?:bits of paper|papers|letters|(?:work)?sheets|notes)\b/gi,
    text: 'Sort the {things} into three piles: keep, hand in and bin.',
    picture: 'card-index-dividers',
  },
  {
    things:
      /\b(?:Legos?|toys|teddies|plushies|dolls|figures|warhammer|cards|games|(?:art|craft) stuff|make ?up|pens)\b/gi,
    text: 'Put away the {things}, one handful at a time.',
    picture: 'teddy-bear',
  },
  { things: /\b(?:books|comics|shoes|boxes|bags)\b/gi, text: 'Put the {things} back where they go.', picture: 'books' },
];

/** One step for each sort of mess that the pupil named. */
export const clutterSteps = (told: string): (Chunk & { things: string[] })[] =>
  CLUTTER.flatMap(({ things: pattern, text, picture }) => {
    const things = [...new Set(told.match(pattern))];
    return things.length > 0 ? [{ text: text.replace('{things}', listOf(things)), picture, minutes: 5, things }] : [];
  });

const KIT =
  /\b(?:(?:PE|swimming|football|gym|games|dance|cooking|art|reading|library|water|packed|pencil|permission|trip|bus|shin|sleeping|ear|gum|spare|dinner|lunch) (?:kit|stuff|things|books?|bottle|lunch|case|slip|letter|pass|pads|guards|bag|defenders|shield|clothes|money|box|boots|shoes)|towel|goggles|costume|swimsuit|trunks|boots|cleats|trainers|socks|coat|tie|homework|planner|calculator|ingredients|apron|charger|Chromebook|laptop|iPad|headphones|toothbrush|(?<!in |in my )(?:pyjamas|pjs)|teddy|pillow|torch|snacks?|drink|money|pound|keys|lanyard|glasses|fidgets?|violin|guitar|flute|clarinet|leotard|sun ?cream|sunscreen|togs|bathers|swimmers|jandals|runners|sneakers|wellies|gumboots|raincoat|waterproofs|flashlight|helmet|skates|mouthguard|jumper|hoodie|hat)\b/gi;

const TO_TAKE = /(?:\b(?:needs?|bring|take|pack\w*|forget|remember|find|with)\b|[:,.](?!\d))[^]*/i;

export const MEDICINE = /\b(?:meds|medicine|medication|tablets|inhaler|epipen)\b/i;

/** With no commas, a plural ends the name of a thing: "gloves lunch". */
const AFTER_A_PLURAL = /(?<=\w[^s\W]s)(?<!sports|maths|games|physics|tennis|bus) (?!of |for )/;
const LONGEST_THING = 3;

/** The things to take that the pupil named, in their order. Those that they listed count, known or not. */
export function kitIn(told: string): string[] {
  const known = (TO_TAKE.exec(told)?.[0] ?? told).match(KIT) ?? [];
  const listed = partsNeeded(told)
    .filter((part) => !/\bneeds?\b/.test(part))
    .flatMap((part) => part.replace(/^(?:an?|my|the|some) /, '').split(AFTER_A_PLURAL));
  const others = listed.filter(
    (thing) =>
      listed.length > 1 && !thing.match(KIT) && !MEDICINE.test(thing) && thing.split(' ').length <= LONGEST_THING,
  );
  return [...new Set([...known, ...others])].sort((a, b) => told.lastIndexOf(a) - told.lastIndexOf(b));
}

export const isAllKnownKit = (list: string): boolean =>
  contentStems(list.replace(KIT, '').replace(MEDICINE, '')).length === 0;
