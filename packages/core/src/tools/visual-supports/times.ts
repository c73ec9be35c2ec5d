// Cards that show a stated length of time passing.
import type { Draft } from '../../compose/plan';
import { capitalise } from '../../text/words';

const NUMBERS = 'one two three four five six seven eight nine ten'.split(' ');
const NUMBER = String.raw`(\d{1,3}|${NUMBERS.join('|')}|fifteen|twenty|thirty)`;
const MINUTES = new RegExp(
  String.raw`(?<!(?:after|every|within|only|about every) |[\d-])\b${NUMBER}(?: more)?[- ]?min(?:ute)?s?\b(?! warning)`,
  'i',
);
const PARTS = new RegExp(String.raw`\b${NUMBER} (section|question|part|task|station|paragraph|job)s\b`, 'i');
const MOST_PARTS = 6;

const valueOf = (word: string) =>
  Number(word) || NUMBERS.indexOf(word.toLowerCase()) + 1 || { fifteen: 15, twenty: 20 }[word.toLowerCase()] || 30;

export function minutesIn(text: string): number | undefined {
  const stated = MINUTES.exec(text)?.[1];
  if (stated) return valueOf(stated);
  return /\bhalf an hour\b/i.test(text) ? 30 : /\b(?:an|one|1)[- ]hour\b/i.test(text) ? 60 : undefined;
}

/** The whole time, about half of it, and a last warning. */
export function minutesLeft(total: number): Draft[] {
  const half = total >= 20 ? Math.round(total / 10) * 5 : Math.ceil(total / 2);
  const marks = [...new Set([total, half, total > 20 ? 5 : total >= 10 ? 2 : 1])];
  return marks.map((left, index) => ({
    text: `${left} ${left === 1 ? 'minute' : 'minutes'} left`,
    picture: index === 0 ? 'play-button' : index === marks.length - 1 ? 'timer-clock' : 'hourglass-not-done',
  }));
}

/** Equal shares for the parts of a task, with what is left over for checking. The minutes add up to the total. */
export function shares(text: string, total: number): Draft[] | undefined {
  const [, count, part] = PARTS.exec(text) ?? [];
  const parts = count ? valueOf(count) : 0;
  const each = Math.floor((total * 0.9) / parts);
  if (!part || parts < 2 || parts > MOST_PARTS || each < 2 || /\beach\b/i.test(text)) return undefined;
  return [
    ...Array.from({ length: parts }, (_, index) => ({
      label: `${each} min`,
      text: `${capitalise(part)} ${index + 1}`,
      picture: 'writing-hand',
    })),
    { label: `${total - each * parts} min`, text: 'Go back and check', picture: 'eyes' },
  ];
}

/** One card for each thing to do, when the teacher says how many there are. */
export function tasksLeft(text: string): Draft[] | undefined {
  const [, count, part] = PARTS.exec(text) ?? [];
  const parts = count ? valueOf(count) : 0;
  if (!part || parts < 2 || parts > MOST_PARTS) return undefined;
  return Array.from({ length: parts }, (_, index) => ({
    text: `${capitalise(part)} ${index + 1}`,
    picture: 'check-box-with-check',
  }));
}
