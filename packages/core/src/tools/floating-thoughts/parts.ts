// The parts of one piece of work, where the pupil listed them. All text here has been tidied.
import { wordsOf } from '../../text/words';

const NEEDED =
  /\b(?:needs?(?: to (?:have|include))?(?! to\b)|(?:must|should|has to) (?:have|include)|includes?|including):? ([^.!?\n]+)/i;
const WITH_PARTS =
  /\b(?:poster|leaflet|project|model|presentation|booklet|file)\b[^.!?]{0,60}? with ((?:\d+|an?) [^.!?\n]+)/i;
const LEFT =
  /\b(?:but not|(?:still|only|just) (?:need|have|got)(?: to (?:do|write|finish|add))?|(?:haven’t|not) (?:done|written|started)|need to (?:do|write|finish|add)) ((?:the|my|an?) [^.!?\n]+)/i;
const TRAILING =
  / (?:(?:(?:it’s|is) )?due\b|(?:for|by) (?:\w+day|tomorrow|next week)\b|left\b|yet\b|to do\b|(?:and |but )?(?:I|it’s)\b).*/i;
const LONGEST_PART = 8;

function listed(words: string | undefined): string[] {
  const parts =
    words
      ?.replace(TRAILING, '')
      .split(/,? (?:and|or) |, /)
      .map((part) => part.trim()) ?? [];
  const isPart = (part: string) =>
    part !== '' && wordsOf(part).length <= LONGEST_PART && !/\b(?:help|is)\b/i.test(part);
  return parts.every(isPart) ? parts : [];
}

/** What it must have: "needs a map, 3 facts and a title". */
export const partsNeeded = (text: string): string[] => listed((NEEDED.exec(text) ?? WITH_PARTS.exec(text))?.[1]);

/** What is still to do: "I've done the plan but not the graph or the conclusion". */
export const partsLeft = (text: string): string[] => listed(LEFT.exec(text)?.[1]);

const HOW_TO: readonly (readonly [RegExp, string])[] = [
  [/\b(?:title|heading|name)s?\b/i, 'Write it big, near the top.'],
  [/\bcover\b/i, 'Put the title, your name and one picture on it.'],
  [/\btimeline\b/i, 'List the dates in order, then mark them on a line.'],
  [/\b(?:bibliography|sources|references)\b/i, 'List the books and web pages you used.'],
  [/\b(?:graphs?|charts?|tables?)\b/i, 'Label it first, then put in the numbers.'],
  [/\b(?:introduction|conclusion)\b/i, 'Two or three sentences is enough for now.'],
  [/\b(?:facts?|information|reasons?|examples?|quotes?)\b/i, 'Find and write one at a time.'],
  [/\b(?:pictures?|drawings?|diagrams?|maps?|flags?|images?|photos?)\b/i, 'A quick, simple one is enough for now.'],
  [/\b(?:writing|paragraphs?|sentences?|description|explanation)\b/i, 'Note your ideas first, then write them out.'],
];

export const stepForPart = (part: string): string =>
  `Add ${part}. ${HOW_TO.find(([kind]) => kind.test(part))?.[1] ?? 'Do a rough one first.'}`;
