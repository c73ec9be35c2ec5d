// Spells out the shorthand of a set task, on top of the shorthand of a lesson plan.
import { expandShorthand } from '../lesson/shorthand';
import { isTaskVerb } from './address';

const DAY = '(?:mon|tues?|wed(?:nes|s)?|thu(?:rs?)?|fri)';
const SHORT_DAY = new RegExp(String.raw`\b(?<=(?:for|by|on|due|next|in|before|first|this|test|quiz) )(${DAY})\b`, 'gi');
const LEAD_IN =
  /(?<=^|\. |then )((?:working )?in (?:groups of \w+|pairs|groups|teams)|with a partner|(?:inside|underneath)(?= (?:put|write|draw|add|stick))|while it (?:is \w+ing|\w{3,}s)) (?!of\b)(?=\w+ \w)/gim;
const DAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday'];

const spelledOut = (text: string) =>
  expandShorthand(
    text
      .replace(/\bnon[- ]calc(?:ulator)?\b/gi, 'non-calculator')
      .replace(/\bLO\b(?![:–-])/g, 'learning objective')
      .replace(/\b(?:[Pp][gp]|p|P(?!\d\b))\.? ?(?=\d)/g, 'page '),
  )
    .replace(/(?<=\w )hwk?\b/gi, 'homework')
    .replace(LEAD_IN, '$1, ')
    .replace(
      /(?<=, | and )(?:(?:parents?|adult) (?:to )?)?signs? (?:the )?((?:reading )?(?:diary|record|log))\b/gi,
      'get your $1 signed',
    )
    .replace(/\b(?:times )?tables x ?(\d\d?)\b/gi, '$1 times table')
    .replace(/(?<!\d )\bmin(?:imum)?\.? (?:of )?(?=\d)/g, 'at least ')
    .replace(/\b(spellings|words|sentences|questions|sums) x ?(\d+)\b/gi, '$2 $1')
    .replace(/(?<=\w)(?: using| with)? (look,? (?:say,? )?cover,? write,? (?:and )?check)\b/gi, ' ($1)')
    .replace(/^reading(?::| [-–]) (?=\d+ minutes)/gim, 'Read for ')
    .replace(
      /(minutes) x ?(\d)(?: (days|nights))?/g,
      (_, unit, count, days = 'days') => `${unit} a day for ${count} ${days}`,
    )
    // Before a verb, the letter in "Source B." ends a sentence and is not an initial.
    .replace(/(?<=\w [A-E]\.) (?=(\w+))/g, (space, next) => (isTaskVerb(next) ? '\n' : space))
    .replace(/(?<=[a-z]{3}) x ?(\d)(?=[.,]|$)/gm, ' $1 times')
    .replace(/\bq['’]s\b/gi, 'questions')
    .replace(/\? OR (?=\p{Lu})/gu, '? or: ')
    .replace(/\bthe (?:child|pupil|student)['’]s own\b/gi, 'your own')
    .replace(/\bof their (?:own )?choice\b/gi, 'of your choice')
    .replace(/\b(page|chapter)(?= \d+ ?(?:[-–]|and) ?\d+\b(?! \w+s\b))/gi, '$1s')
    .replace(SHORT_DAY, (day) => DAYS.find((each) => each.toLowerCase().startsWith(day.slice(0, 3).toLowerCase()))!);

/** A plus sign is kept, because it separates jobs where "and" may not. */
export const spelled = (text: string): string =>
  text
    .replace(/(?<=\b(?:ex|exercises?|tasks?|chapters?|units?) \d\d?) \+ (?=\d)/gi, ' and ')
    .split(' + ')
    .map(spelledOut)
    .join(' + ')
    .replace(/\bcheck own work/gi, 'check your own work')
    .replace(/(check a partner’s work) with (?:a|your) partner/gi, '$1');
