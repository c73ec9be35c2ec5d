// Boards that span days: a week's pattern, or the days left until something.
import type { Kit } from '../../compose/kit';
import { capitalise } from '../../text/words';
import { weekdayIndex, WEEKDAYS } from '../../text/weekdays';
import { card, type Board } from './cards';
import { nameLabel } from './labels';
import { NUMBER, valueOf } from './times';

const DAY = /\b(?:mon(?:day)?|tue(?:s(?:day)?)?|wed(?:s|nesday)?|thu(?:rs?(?:day)?)?|fri(?:day)?)s?\b/gi;

const ON_ONE_DAY =
  /(?:^|\. |\bhas |\bhave |\bgoes to )([\w'’ ]{2,30}?)(?: is| are)? (?:only )?(?:on|every) ((?:mon|tues|wednes|thurs|fri)day)/i;
const ASKS_DAILY = /\b(?:every ?(?:day|morning)|daily|what day|which day|(?:if it['’]?s|is it) (?:\w+ )?today)\b/i;

/** "Choir is on Tuesdays, but she asks every day" as that one day among the others. */
function oneDayIn(text: string): { day: string; label: string }[] {
  const [, thing, on] = (ASKS_DAILY.test(text) && ON_ONE_DAY.exec(text)) || [];
  const label = nameLabel(thing?.replace(/^.*\b(?:has|have|goes to) /, ''));
  return label && on
    ? WEEKDAYS.map((day) => ({ day, label: day === capitalise(on.toLowerCase()) ? label : 'Not today' }))
    : [];
}

/** "Mum on Monday and Tuesday, club on Wednesday" as one label for each day. */
function weekIn(text: string): { day: string; label: string }[] {
  const labels = new Map<string, string>();
  for (const piece of text.split(/[,;\n.]|: (?=[^,]*,)(?<!day: )/)) {
    const days = (piece.match(DAY) ?? []).map((day) => weekdayIndex(day));
    const isRange =
      days.length === 2 && /day ?(?:to|[-–]) ?\w|\b(?:mon|tue|wed)\w* ?(?:to|[-–]) ?(?:tue|wed|thu|fri)/i.test(piece);
    const words = piece
      .replace(DAY, ' ')
      .replace(
        /[:=/&–-]|\b(?:on|and|is|are|it['’]s|to|every|collects?|picks?(?: up)?)\b|\b(?:him|her)(?: up)?\s*$/gi,
        ' ',
      );
    const label = days.length > 0 && nameLabel(words.replace(/^.*\bs?he(?:['’]s| goes| has)? /i, ''));
    if (!label) continue;
    for (const day of isRange ? WEEKDAYS.slice(days[0], days[1]! + 1) : days.map((at) => WEEKDAYS[at]!))
      labels.set(day, label);
  }
  return new Set(labels.values()).size < 2 || labels.size < 3
    ? []
    : WEEKDAYS.filter((day) => labels.has(day)).map((day) => ({ day, label: labels.get(day)! }));
}

export async function weekBoard(text: string, kit: Kit): Promise<Board | undefined> {
  const week = [weekIn(text), oneDayIn(text)].find((days) => days.length > 0);
  if (!week) return undefined;
  const daily = nameLabel(/, every ?day:? ([^.,]{2,40})/i.exec(text)?.[1]);
  const days = daily ? [...week, { day: 'Every day', label: daily }] : week;
  return { format: 'week', cards: await Promise.all(days.map(({ day, label }) => card(kit, label, day))) };
}

const COUNTS_DAYS =
  /\b(?:how many (?:more )?(?:days|sleeps|weeks)|sleeps|count\w* ?down|days (?:until|till?|to go|left))\b/i;
const ASKS_WHEN = /\b(?:how long|ask\w* (?:\w+ ){0,4}(?:when|if|is it))\b/i;
const UNTIL = /\b(?:days|sleeps|weeks|long|down) (?:is it |left |to go )?(?:until|till?|to|before) ([^.,;?–-]{2,40})/i;
const IS_IN = new RegExp(
  String.raw`(?:^|[.,] |\bthat )((?:(?! that )[^.,]){2,40}?) (?:is|are|starts?) (?:in )?${NUMBER} (?:more )?(?:days|sleeps|weeks)`,
  'i',
);
const A_BIG_DAY = /\b(?:trip|camp|excursion|holidays?|birthday|party|christmas|vacation|half[- ]term|residential)\b/i;
const DAYS_LEFT = new RegExp(String.raw`\b${NUMBER} (?:more |school )?(days|sleeps|weeks)\b`, 'i');
const MOST_DAYS = 15;
const USUAL_DAYS = 5;
const SCHOOL_DAYS = [
  { text: '1 school day left', picture: 'spiral-calendar' },
  { label: 'Weekends', text: 'No school today', picture: 'house' },
];
const WEEKEND_TIP =
  'Copy “No school today” into its place for each weekend day, and send the same calendar home to check at bedtime.';

export async function countdownBoard(text: string, kit: Kit): Promise<Board | undefined> {
  const [, count, unit] = DAYS_LEFT.exec(text) ?? [];
  const awaited = UNTIL.exec(text)?.[1];
  const isDays =
    count !== undefined ||
    /\b(?:days|sleeps)\b/i.test(text) ||
    A_BIG_DAY.test(awaited ?? /\bwhen\b[^.]{0,30}/.exec(text)?.[0] ?? '');
  if (!isDays || !(COUNTS_DAYS.test(text) || ASKS_WHEN.test(text) || (IS_IN.test(text) && / is in /.test(text))))
    return undefined;
  const event = [
    awaited,
    IS_IN.exec(text)?.[1],
    A_BIG_DAY.exec(text)?.[0],
    /\b(?:his|her|the) \w+(?= is in )/i.exec(text)?.[0],
  ]
    .map((words) => nameLabel(words))
    .find(Boolean);
  if (!event && !COUNTS_DAYS.test(text)) return undefined;
  const isWeeks = unit?.toLowerCase() === 'weeks';
  const total = count ? valueOf(count) * (isWeeks ? 7 : 1) : USUAL_DAYS;
  const down = (from: number, name: string) =>
    Array.from(
      { length: Math.min(from, MOST_DAYS) - 1 },
      (_, at) => `${Math.min(from, MOST_DAYS) - at} ${name} ${name.includes(' ') ? 'left' : 'to go'}`,
    );
  const isSchoolDays = /\bschool days\b/i.test(text);
  const left =
    total <= MOST_DAYS
      ? down(total, isSchoolDays ? 'school days' : 'days')
      : [...down(Math.floor(total / 7), 'weeks'), ...down(7, 'days')];
  const { text: last, picture = 'star' } = await card(kit, event ?? 'The day is here');
  return {
    format: 'countdown',
    tip: isSchoolDays ? WEEKEND_TIP : undefined,
    name: event && `Countdown: ${event}`,
    cards: [
      ...left.map((words) => ({ text: words, picture: 'spiral-calendar' })),
      ...(isSchoolDays ? SCHOOL_DAYS : [{ text: 'Tomorrow', picture: 'sunrise' }]),
      { text: last, picture },
    ],
  };
}
