// Spells out the shorthand of a set task, on top of the shorthand of a lesson plan.
import { expandShorthand } from '../lesson/shorthand';

const DAY = '(?:mon|tues?|wed(?:nes|s)?|thu(?:rs?)?|fri)';
const SHORT_DAY = new RegExp(String.raw`\b(?<=(?:for|by|on|due|next|in|before) )(${DAY})\b`, 'gi');
const DAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday'];

const spelledOut = (text: string) =>
  expandShorthand(
    text
      .replace(/\bnon[- ]calc(?:ulator)?\b/gi, 'non-calculator')
      .replace(/\bLO\b(?![:–-])/g, 'learning objective')
      .replace(/\bp(?:g|p)?\.? ?(?=\d)/gi, 'page '),
  )
    .replace(/(?<=\w )hwk?\b/gi, 'homework')
    .replace(/^((?:working )?in (?:groups of \w+|pairs|groups|teams)|with a partner) (?!of\b)(?=\w+ \w)/gim, '$1, ')
    .replace(/(?<=[a-z]{3}) x ?(\d)(?=[.,]|$)/gm, ' $1 times')
    .replace(/(minutes) x ?(\d) (days|nights)/g, '$1 a day for $2 $3')
    .replace(/\bq['’]s\b/gi, 'questions')
    .replace(/\? OR (?=\p{Lu})/gu, '? or: ')
    .replace(/\bthe (?:child|pupil|student)['’]s own\b/gi, 'your own')
    .replace(/\bof their (?:own )?choice\b/gi, 'of your choice')
    .replace(/\b(page|chapter)(?= \d+ ?(?:[-–]|and) ?\d+\b(?! \w+s\b))/gi, '$1s')
    .replace(SHORT_DAY, (day) => DAYS.find((each) => each.toLowerCase().startsWith(day.slice(0, 3).toLowerCase()))!);

/** A plus sign is kept, because it separates jobs where "and" may not. */
export const spelled = (text: string): string =>
  text
    .split(' + ')
    .map(spelledOut)
    .join(' + ')
    .replace(/\bcheck own work/gi, 'check your own work')
    .replace(/(check a partner’s work) with (?:a|your) partner/gi, '$1');
