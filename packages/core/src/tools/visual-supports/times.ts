// Cards that show a stated length of time passing.
import type { Draft } from '../../compose/plan';
import { capitalise } from '../../text/words';

const NUMBERS = 'one two three four five six seven eight nine ten'.split(' ');
export const NUMBER = String.raw`(\d{1,3}|${NUMBERS.join('|')}|fifteen|twenty|thirty)`;
const USES_UP = String.raw`(?:takes|took)(?: him| her)?|spen(?:ds?|t|ding)|use[sd](?: up)?|waste[sd]`;
const MINUTES = new RegExp(
  String.raw`(?<!(?:(?<!(?:ends|stops|stop|finishes|come off|swap) )after|every|within|only|${USES_UP}|(?<!for the )first|last|manages)(?: about| over| nearly)? |[\d-]|\d (?:to|or) )\b${NUMBER}(?: more)?[- ]?min(?:ute)?s?\b(?! (?:warning|late|early|in\b(?! the)|before))`,
  'i',
);
const SPENT = new RegExp(`${MINUTES.source}(?= (?:of|on|each|to) )`, 'i');
const WHOLE_PAPER = new RegExp(`${MINUTES.source}(?= (?:\\w+ )?(?:exam|test|paper|mock|quiz))`, 'i');
const PARTS = new RegExp(
  String.raw`\b${NUMBER} (section|question|part|task|station|paragraph|job|worksheet|page|sum|problem|sentence)s\b`,
  'i',
);
const ONLY_SOME =
  /\b(?:first|last|final|opening|other|only|just|on|after|through|did|does|answer(?:s|ed)|attempt(?:s|ed)|finishe[sd]|complete[sd]|manage[sd]|wr(?:ote|ites)|misse[sd]|skip(?:s|ped)|le(?:ft|aves))(?: out| about| the)? $/i;
const GIVES_THE_WHOLE =
  /(?:^|[.,:;(–-] ?|\b(?:has|have|gets|are|contains|to \w+|(?:exam|test|paper|mock|quiz|min\w*|hours?|hrs?)(?: long)?,?(?: (?:with|for|of|in|and|is))?) )$/i;
const STILL_UNDONE = /^ (?:left|blank|to go|short|still|un\w+ed|out of|of (?:the )?\d)/i;
const AND_MORE = /^,? (?:and|plus|then|and then) (?:an?|the|one|two|\d) (?!hour|min)/i;
const ANOTHER_PART = /\b(?:sections?|essays?|the rest|part [a-d\d])\b/i;
const MOST_PARTS = 6;

export const valueOf = (word: string): number =>
  Number(word) || NUMBERS.indexOf(word.toLowerCase()) + 1 || { fifteen: 15, twenty: 20 }[word.toLowerCase()] || 30;

const HOURS = new RegExp(
  String.raw`(?<!(?:after|every|first|${USES_UP})(?: about| over| nearly)?(?: half)? )\b(?:(half an hour|half[- ]hour)|(an|one|two|[1-3])[- ]?(?:hours?|hrs?|h)\b(?: ?(?:and )?(\d\d\b|a half))?)`,
  'i',
);
const EXTRA_TIME =
  /(?:\bplus|\+|\band (?:s?he )?(?:gets|has)|\b(?:s?he) (?:gets|has)) ?(\d{1,3}) ?(?:(%)|min\w*) extra/i;
const A_SHARE =
  /^(?:(\d{1,3}) ?(?:min\w*)? (?:for |on |of |to )?(\D.{0,30})|(\D.{0,24}?) \(?(?:for )?(\d{1,3})(?: ?min\w*)?\)?)$/i;

function statedMinutes(text: string): { total: number; at: number } | undefined {
  const [minutes, hours] = [WHOLE_PAPER.exec(text) ?? SPENT.exec(text) ?? MINUTES.exec(text), HOURS.exec(text)];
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
    const [, before, first, second, after] = A_SHARE.exec(item.replace(/\b(?:about|around|roughly) /i, '')) ?? [];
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

/** A count of the whole task. One that tells how far the student got, or leaves a part out, would hide the rest. */
function allPartsIn(text: string): { part: string; parts: number } | undefined {
  const hit = PARTS.exec(text);
  if (!hit) return undefined;
  const [words, count = '', part = ''] = hit;
  const isPartial =
    ONLY_SOME.test(text.slice(0, hit.index)) ||
    STILL_UNDONE.test(text.slice(hit.index + words.length)) ||
    (/^question/i.test(part) && ANOTHER_PART.test(text)) ||
    AND_MORE.test(text.slice(hit.index + words.length));
  return isPartial ? undefined : { part, parts: valueOf(count) };
}

/** Covers the whole of any paper, whatever its parts are. The minutes add up to the total. */
export function sharesByMarks(total: number): Draft[] {
  const half = Math.floor(total * 0.45);
  const looking = Math.floor(total / 2) - half;
  return [
    { label: `${looking} min`, text: 'Look at every section', picture: 'page-facing-up' },
    { label: `${half} min`, text: 'First half of marks', picture: 'writing-hand' },
    { label: `${half} min`, text: 'Second half of marks', picture: 'writing-hand' },
    { label: `${total - looking - half * 2} min`, text: 'Go back and check', picture: 'eyes' },
  ];
}

/** Equal shares for the parts of a task, with what is left over for checking. The minutes add up to the total. */
export function equalShares(text: string, total: number): Draft[] | undefined {
  const { part, parts = 0 } = allPartsIn(text) ?? {};
  if (!GIVES_THE_WHOLE.test(text.slice(0, text.search(PARTS)))) return undefined;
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
  const { part, parts = 0 } = allPartsIn(text) ?? {};
  if (!part || parts < 2 || parts > MOST_PARTS) return undefined;
  return Array.from({ length: parts }, (_, index) => ({
    text: `${capitalise(part)} ${index + 1}`,
    picture: 'check-box-with-check',
  }));
}
