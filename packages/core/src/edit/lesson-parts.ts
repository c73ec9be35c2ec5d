// A lesson too long for one request, cut into parts that a teacher can recognise and choose from.
import { sentencesOf } from '../text/sentences';
import { characterCount, cut, oneLine, shorten } from '../text/words';

export const PART_OF_LESSON_NOTE = 'This rests on part of the lesson. The rest was left out for length.';

/** A part ends at the first heading after `LEAST`, a paragraph's end after `USUAL`, and always by `MOST`. */
const [LEAST, USUAL, MOST] = [600, 1800, 3000];
const HEADING = /^[#\p{Lu}\d][^.!?]{2,60}$/u;

export interface LessonPart {
  text: string;
  size: number;
  title: string;
  opening: string;
}

/** Lines, with any that is longer than a part broken at its sentences, or anywhere if it has none. */
const linesOf = (lesson: string): string[] =>
  lesson
    .split(/\r\n?|\n/)
    .flatMap((line) => (line.length < MOST ? [line] : sentencesOf(line)))
    .flatMap((line) => (line.length < MOST ? [line] : (line.match(new RegExp(`[^]{1,${MOST / 2}}`, 'gu')) ?? [])));

function described(text: string): LessonPart {
  const [first = '', ...rest] = text.split('\n');
  const title = shorten(oneLine(first.replace(/^#+/, '')), 70);
  return { text, size: characterCount(text), title, opening: shorten(oneLine(cut(rest.join(' '), 300)), 130) };
}

export function lessonParts(lesson: string): LessonPart[] {
  const texts: string[] = [];
  let [open, previous] = ['', ''];
  for (const line of linesOf(lesson)) {
    const followsGap = previous.trim() === '';
    const isHeading = HEADING.test(line.trim()) && (followsGap || /[.!?]\s*$/.test(previous));
    if (
      open.length + line.length >= MOST ||
      (open.length >= LEAST && isHeading) ||
      (open.length >= USUAL && followsGap)
    ) {
      texts.push(open);
      open = '';
    }
    open += `${line}\n`;
    previous = line;
  }
  return [...texts, open]
    .map((text) => text.trim())
    .filter(Boolean)
    .map(described);
}

/** The chosen parts, in the lesson's order. */
export const joinParts = (parts: readonly LessonPart[], chosen: readonly number[]): string =>
  parts.flatMap(({ text }, index) => (chosen.includes(index) ? [text] : [])).join('\n\n');

/** As many parts from the start as fit. */
export function firstParts(parts: readonly LessonPart[], limit: number): number[] {
  let used = 0;
  return parts.flatMap(({ size }, index) => ((used += size + 2) <= limit ? [index] : []));
}
