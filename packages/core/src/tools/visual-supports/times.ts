// Cards that show a stated length of time passing.
import type { Draft } from '../../compose/plan';
import { capitalise } from '../../text/words';

const NUMBERS = 'one two three four five six seven eight nine ten'.split(' ');
export const NUMBER = String.raw`(\d{1,3}|${NUMBERS.join('|')}|fifteen|twenty|thirty)`;
const MINUTES = new RegExp(
  String.raw`(?<!(?:after|every|within|only|takes|takes (?:him|her)|spends|first|last|manages)(?: about| over)? |[\d-])\b${NUMBER}(?: more)?[- ]?min(?:ute)?s?\b(?! (?:warning|late|early|in\b(?! the)|before))`,
  'i',
);
const SPENT = new RegExp(`${MINUTES.source}(?= (?:of|on|each|to) )`, 'i');
const PARTS = new RegExp(String.raw`\b${NUMBER} (section|question|part|task|station|paragraph|job)s\b`, 'i');
const MOST_PARTS = 6;

export const valueOf = (word: string): number =>
  Number(word) || NUMBERS.indexOf(word.toLowerCase()) + 1 || { fifteen: 15, twenty: 20 }[word.toLowerCase()] || 30;

const HOURS =
  /(?<!(?:after|every|takes|spends) )\b(?:(half an hour|half[- ]hour)|(an|one|two|[1-3])[- ]?(?:hours?|hrs?|h)\b(?: ?(?:and )?(\d\d\b|a half))?)/i;
const EXTRA_TIME =
  /(?:\bplus|\+|\band (?:s?he )?(?:gets|has)|\b(?:s?he) (?:gets|has)) ?(\d{1,3}) ?(?:(%)|min\w*) extra/i;
const A_SHARE =
  /^(?:(\d{1,3}) ?(?:min\w*)? (?:for |on |of |to )?(\D.{0,30})|(\D.{0,24}?) \(?(?:for )?(\d{1,3})(?: ?min\w*)?\)?)$/i;

function statedMinutes(text: string): { total: number; at: number } | undefined {
  const [minutes, hours] = [SPENT.exec(text) ?? MINUTES.exec(text), HOURS.exec(text)];
  if (minutes && (!hours || text.search(MINUTES) < hours.index))
    return { total: valueOf(minutes[1]!), at: minutes.index };
  if (!hours) return undefined;
  const [, half, count = '', extra] = hours;
  const total = half ? 30 : (/^an$/i.test(count) ? 1 : valueOf(count)) * 60 + (extra ? Number(extra) || 30 : 0);
  return { total, at: hours.index };
}

/** How long the thing lasts for this student, with any extra time, and where the text says so. */
export function minutesIn(text: string): { total: number; at: number } | undefined {
  const extra = EXTRA_TIME.exec(text);
  const stated = statedMinutes(extra ? text.replace(extra[0], ' '.repeat(extra[0].length)) : text);
  if (!stated || !extra) return stated;
  const added = extra[2] ? Math.floor((stated.total * Number(extra[1])) / 100) : Number(extra[1]);
  return { ...stated, total: stated.total + added };
}

/** A list in which the teacher gives every part its minutes, without any item that gives their total. */
export function statedShares(items: readonly string[]): { minutes: number; part: string }[] | undefined {
  const shares = items.flatMap((item) => {
    const [, before, first, second, after] = A_SHARE.exec(item) ?? [];
    return (before ?? after) ? { minutes: Number(before ?? after), part: (first ?? second)! } : [];
  });
  const sum = shares.reduce((total, { minutes }) => total + minutes, 0);
  const isTimed = shares.length === items.length && items.length > 1 && items.some((item) => /\d ?min/.test(item));
  return isTimed ? shares.filter(({ minutes }, at) => at > 0 || shares.length < 4 || minutes * 2 !== sum) : undefined;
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
export function equalShares(text: string, total: number): Draft[] | undefined {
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
