// A plan's first line is often a timetable slot or a greeting, which makes a poor heading for a child's sheet.
import { capitalise, oneLine, withoutFullStop } from '../text/words';

const NOT_A_NAME =
  /^(?:hi|hello|hey|dear|good (?:morning|afternoon)|morning|kia ora|thanks?|sorry|cover|relief|notes for|sub plans?)\b|^(?:from|to|sent):|_{3}/i;
const SLOT =
  /\b(?:(?:Mon|Tue?s?|Weds?|Thu(?:rs?)?|Fri)|(?:Mon|Tues|Wednes|Thurs|Fri)day(?! \p{L}))\b|\b(?:[Ww](?:ee)?k|[Tt]erm|[Pp]er(?:iods?|\.)|P|L|[Ll]esson|[Ss]ession|[Ss]pell|[Bb]lock|[Rr]oom|[Dd]ay|[Uu]nit|Aut|Spr|Sum) ?[A-Z]?\d+(?:(?:, | of |[/.-])\d+)*\b|\b\d\d?\/\d\d(?:\/\d+)?$/gu;
const ABOUT_THE_CLASS = /\b(?:Mrs?|Ms|Miss|Mme) \p{Lu}|\b(?:class|(?:after|before) (?:lunch|break|recess))$/u;
const YEAR_AND_SUBJECT =
  /\S*\d\S*|\b(?:year|yr|grade|gr|class|stage|set|eng(?:lish)?|ela|literacy|reading|writing|maths?|sci(?:ence)?|history|geog(?:raphy)?|social studies|art|music|drama|computing|pe|re|rs|pshe|dt|french|spanish|plan|lesson)\b/gi;
const IN_A_SERIES = /^(?:Lesson|Session) [\d.]+: \p{Lu}\p{Ll}+$/u;
const JOINT = /(?: [-–—|/]+|:)(?= |$)/g;

const LONGEST_GOAL = 70;

/** What the lesson is about: the topic in its title, or its goal when the title has no clear one. */
export function nameOf(title: string, goal = ''): string {
  const parts = oneLine(NOT_A_NAME.test(title) ? '' : title.replace(SLOT, '').replace(/, ?(?=,)/g, '')).split(JOINT);
  const topics = parts
    .filter((part) => !ABOUT_THE_CLASS.test(part) && /\p{L}{3}/u.test(part.replace(YEAR_AND_SUBJECT, '')))
    .map((part) => withoutFullStop(oneLine(part)));
  const isPlain = topics.length === parts.length && parts.length <= 2 && title.search(SLOT) < 0;
  if (isPlain) return title;
  const isClear = topics.length === 1 && (/^[^\d,]+ [^\d,]+$/.test(topics[0]!) || IN_A_SERIES.test(title));
  return capitalise((!isClear && goal.length <= LONGEST_GOAL && goal) || topics.slice(0, 2).join(': ') || goal);
}
