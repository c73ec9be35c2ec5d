// The parts of one piece of work, where the pupil listed them. All text here has been tidied.
import { wordsOf } from '../../text/words';
import { startsWithVerb } from '../pupil-words/verbs';

const NEEDED =
  /\b(?:(?<!n’t )needs?(?: to (?:have|include|use|bring|take|pack|get(?= my(?!(?: \w+){1,2} (?:ready|done|signed)))))?(?! to\b)|(?:must|(?<!\b(?:we|they|\w+s|children) )should|ha(?:s|ve) to) (?:have|include|use|bring|take|(?<=. (?:we|you) have to )(?:do|put)(?= an? \w+(?:,| and)))|includes?|including|using|forget):? ([^.!?\n]+)/i;
const WITH_PARTS =
  /^[^.!?,]{0,80}?(?<!help|stuck|start|along|up|on|do) with (?!my\b|our\b|(?:\w+ )?(?:sticks|paper|card|cardboard|clay|paint|glue|wool|straws|Lego)\b)([^.!?\n]+)/i;
const LEFT =
  /\b(?:but (?:not|no)|(?:don’t have|haven’t got)(?= an? (?!clue))|but (?:I )?(?:don’t have|haven’t got|there’s no)(?! time| a clue)|(?:still|just) (?:need|have|got)(?: to (?:do|write|finish|add|make))?(?! to\b)|(?:haven’t|not) (?:done|written|started|made)|need to (?:do|write|finish|add|make)) ([^.!?\n]+)/i;
const TESTED_ON = [
  /\b(?:on(?! (?:\w+day|the \d|my))|about|covers?|topics are|over) ([^.!?\n]+)/i,
  /[.:] (?:(?:I )?(?:need|have|got) to (?:do|learn|revise|know) )?([^.!?\n]+)/,
  /\b(?:tests?|exams?|quiz|mocks?|assessment)(?: (?:is|on|this|next|tomorrow|week|\w+day))*,? ([^.!?\n]+)/i,
  /, ([^.!?\n]+)/,
  /\b(?:learn|revise|study|know) (?!for\b)([^.!?\n]+)/i,
];
const SUBJECTS =
  /\b(?:biology|chemistry|physics|science|history|geography|French|Spanish|German|Irish|Welsh|computing|business|algebra|geometry|maths?|English)\b/gi;
const AFTER_THE_LIST =
  / (?:(?:(?:it’s|is) )?due\b|(?:for|by|on) (?:\w+day|tomorrow|next week)\b|tomorrow\b|next \w+|left\b|yet\b|to do\b|in it\b|but\b|because\b|so\b|did you\b|(?<!(?:where|what|how|why|when) )(?:I|it’s|it|we|there’s)\b).*/i;
/** Children leave out the commas: "a title 5 facts a diagram". */
const BETWEEN_PARTS =
  /,? (?:and|or|plus|&|\+) |, |(?<!\b(?:of|for|on|in|at|to|from|with|about|like|least|the|an?|all|and|or|by|what|where|how|why|when|got|page|act|chapter|unit|war|\w+ing)|,) (?=(?:an?|my|\d+|how|why|what|where) \p{L})|(?<=\b\w{3,20}[^s\W]s) (?=\w{3,20}[^s\W]s\b)/u;
const NOT_A_PART =
  /^(?:\d+ more$|to|be|for|in|then|just|not|no|only|all(?! the \w)|it|them|this|that|more|loads|lots|enough|anything|nothing)\b|\b(?:help|is|are|was|has|keeps?|goes|looks|stuff|things|everything|idea|ideas|partner|group|friends?|\w+n’t)\b/i;
const LONGEST_PART = 7;

const isPart = (words: string) =>
  words !== '' &&
  wordsOf(words).length <= LONGEST_PART &&
  !NOT_A_PART.test(words) &&
  !(startsWithVerb(words) && /^\w+ (?:my|the|an?|it)\b/.test(words));

/** A list runs until something in it stops being the name of a thing. */
function listed(words = ''): string[] {
  const pieces = words
    .replace(AFTER_THE_LIST, '')
    .replace(/(?:,| and) (\w+ (?:my|it) .*)/, (rest, job: string) => (startsWithVerb(job) ? '' : rest))
    .replace(/,? (?:and|or)$|,$/, '')
    .split(BETWEEN_PARTS)
    .map((piece) => piece.trim().replace(/^(?:any|learn|revise) /, ''));
  const end = pieces.findIndex((piece) => !isPart(piece));
  return [...new Set(end < 0 ? pieces : pieces.slice(0, end))];
}

/** What it must have: "needs a map, 3 facts and a title". */
export const partsNeeded = (text: string): string[] =>
  [NEEDED, WITH_PARTS].map((lead) => listed(lead.exec(text)?.[1])).find((parts) => parts.length > 0) ?? [];

/** What is still to do: "I've done the plan but not the graph or the conclusion". */
export const partsLeft = (text: string): string[] => listed(LEFT.exec(text)?.[1]);

/** The school subjects named, when there are several. */
export function subjectsTested(text: string): string[] {
  const subjects = [...new Set(text.match(SUBJECTS))];
  return subjects.length > 1 && !/\b(?:tests?|exams?|quiz) (?:\w+ )?(?:on|about) (?!\w+day|the same)/i.test(text)
    ? subjects
    : [];
}

/** What a test is on, when it is several things: "test Friday. Cells, enzymes and the heart". */
export const topicsTested = (text: string): string[] =>
  subjectsTested(text).length > 0
    ? subjectsTested(text)
    : (TESTED_ON.map((lead) => listed(lead.exec(text)?.[1])).find(
        // Two names may be one topic: "Romeo and Juliet", "love and loss poems".
        (topics) =>
          topics.length >
          (topics.every((topic) => /^\p{Lu}/u.test(topic)) || /^\w+,(?!the )\w+ \w+s$/.test(topics.join()) ? 2 : 1),
      ) ?? []);

const DONE_SO_FAR =
  /\b(?:did|done|made|wrote|written|finished) (\d{1,2}) (?:(?:out )?of (?:the |my )?(\d{1,2}) )?((?:\w+ )??\w+s)\b/i;
const WANTED = /\b(?:(?:supposed|meant|have|need|got) to (?:have|do|be)|needs?|out of) (\d{1,2})(?=$|[.,]| and\b)/i;

/** How many are still to do: "I only did 2 note cards and we need 10". */
export function shortfallIn(text: string): { things: string; done: number; left: number } | undefined {
  const [, done, outOf, things] = DONE_SO_FAR.exec(text) ?? [];
  const left = Number(outOf ?? WANTED.exec(text)?.[1]) - Number(done);
  return things && left > 0 ? { things, done: Number(done), left } : undefined;
}
