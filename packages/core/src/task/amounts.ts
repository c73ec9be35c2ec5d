// The amounts and times that an assignment states.
const NUMBER_WORDS = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');
export const COUNT = `(\\d{1,3}(?:,\\d{3})|\\d{1,5}|${NUMBER_WORDS.join('|')})`;
const HALF_A_DAY = 720;
/** Fewer words than this are a list to learn or use. */
export const A_PIECE_OF_WRITING = 30;
const WORDS_A_PAGE = 220;

/** Numbered or counted things, so that a long run of them can be split by number. */
export interface Run {
  /** Plural, as typed. */
  things: string;
  from: number;
  to: number;
  /** The words of a range, such as "5-7". Left out for a count. */
  range?: string;
}

export const toNumber = (count: string) =>
  NUMBER_WORDS.indexOf(count.toLowerCase()) + 1 || Number(count.replace(',', ''));
export const sizeOf = ({ from, to }: Run): number => to - from + 1;

/** The lower end of "500-800 words". */
export function countOf(text: string, unit: string): number | undefined {
  const count = new RegExp(
    `(?<!(?:page|chapter|unit|question|year|paper|no more than) )\\b${COUNT}\\+?(?: ?(?:-|–|to) ?[\\d,]{1,6})?[- ](?:(?!minute|of )[a-z-]+ ){0,2}?(?:${unit})\\b`,
    'i',
  ).exec(text)?.[1];
  return count ? toNumber(count) : undefined;
}

export function runOf(text: string, unit: string): Run | undefined {
  const [, things, range, from, to] =
    new RegExp(`\\b(${unit}) ((\\d{1,3}) ?(?:-|–|to|and) ?(\\d{1,3}))\\b`, 'i').exec(text) ?? [];
  if (things && Number(to) > Number(from))
    return { things: things.toLowerCase(), from: Number(from), to: Number(to), range };
  const count = countOf(text, unit);
  const named = new RegExp(`\\b(?:${unit})\\b`, 'i').exec(text)?.[0];
  return count && named ? { things: named.toLowerCase(), from: 1, to: count } : undefined;
}

/** The length asked for, in words. */
export function wordsIn(text: string): number | undefined {
  const pages = /\bhalf(?: an?)?[- ](?:page|side)/i.test(text)
    ? 0.5
    : /\b(?:least|write|about) an? (?:A4 )?(?:page|side)/i.test(text)
      ? 1
      : countOf(text, 'pages?|sides?(?! ?=)');
  return countOf(text, 'words?') ?? (pages && pages * WORDS_A_PAGE);
}

/** "From 11:20 to 13:00". */
function minutesBetween(text: string): number | undefined {
  const [, ...clock] = /\b(\d\d?):(\d\d) ?(?:[ap]m )?(?:to|until|-|–) ?(\d\d?):(\d\d)\b/.exec(text) ?? [];
  const [fromHour = 0, fromMinute = 0, toHour = 0, toMinute = 0] = clock.map(Number);
  const isOnAClock = /\b(?:every|observe|record|attend|[ap]m)\b/i.test(text);
  return (isOnAClock && ((toHour - fromHour + 24) * 60 + toMinute - fromMinute) % HALF_A_DAY) || undefined;
}

export function statedMinutes(text: string): number | undefined {
  const [, count, unit] =
    new RegExp(
      `(?:\\b(?:for|in|spend|do|complete|read|practi[sc]e(?: \\w+)?) (?:at least |about )?|\\(|“\\w+ )${COUNT} ?(min|hour)`,
      'i',
    ).exec(text) ??
    new RegExp(`\\b${COUNT} ?(min)\\w* (?:a|each|every|per|daily)\\b`, 'i').exec(text) ??
    /^(?:revise|study|play|work|run|walk)\b.* (\d+) (min)utes\.?$/i.exec(text) ??
    [];
  return count ? toNumber(count) * (unit!.toLowerCase() === 'hour' ? 60 : 1) : minutesBetween(text);
}

/** How long a thing lasts: "the 12-minute video". */
export const lengthOf = (text: string): number | undefined =>
  Number(/\b(\d{1,3})-minute\b/.exec(text)?.[1]) || undefined;

/** A timed paper's own length, which no pace can shorten: "1hr 30", "90 mins". */
export function paperLength(text: string): number | undefined {
  if (!/\b(?:(?:past|practice|exam|mock) paper|paper \d|timed)\b/i.test(text)) return undefined;
  const [, hours, more, minutes] =
    /\b(\d(?:\.5)?) ?h(?:rs?|ours?)?\b(?: ?(\d\d)(?! marks))?|\b(\d{2,3})[ -]?min/i.exec(text) ?? [];
  return Number(hours ?? 0) * 60 + Number(more ?? minutes ?? 0) || undefined;
}

export const DAILY =
  /\b(?:(?:each|every|per|a) (?:day|night|evening|morning)|daily|nightly|(?:for|over) \w+ (?:days|nights)|(?:diary|log|journal|record)\b.*\b(?:for|over) \w+ weeks?|\w+ (?:times|nights|days) (?:this|a) week|(?:days|nights|mornings) in a row|\d nights|\d[- ]day (?:\w+ )?(?:log|diary|journal)|x ?\d (?:days|nights)|Monday ?(?:-|–|to) ?(?:Thurs|Fri)day)\b/i;

/** On how many days a thing is done, where the assignment says. */
export function daysOf(text: string): number | undefined {
  if (/\bmon(?:day)? ?(?:-|–|to|through) ?fri|\b(?:weekday|school (?:day|night))/i.test(text)) return 5;
  if (/\bMonday ?(?:-|–|to) ?Thursday/.test(text)) return 4;
  const apart = Number(/\bevery (\d) days/i.exec(text)?.[1] ?? 0);
  const weeks =
    countOf(/\b(?:for|over) \w+ weeks/i.exec(text)?.[0] ?? '', 'weeks') ??
    (/\b(?:for|over) (?:a|one|the) week\b/i.test(text) ? 1 : undefined);
  if (apart) return weeks && Math.ceil((weeks * 7) / apart);
  return (
    countOf(text, 'days|day(?= (?:\\w+ )?(?:log|diary|journal))|nights|mornings|evenings|times (?:this|a) week') ??
    (weeks && weeks * 7)
  );
}
