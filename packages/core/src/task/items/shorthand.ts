// Only shorthand that has one meaning is spelt out. The rest stays as it was typed.
import { weekdayIndex, WEEKDAYS } from '../../text/weekdays';

const SHORT_DAY = /\b(?:mon|tues?|weds?|thu(?:rs?)?|fri)\b(?! (?!back|night|morning)[a-z]{4})/gi;

const SPELT_OUT: readonly [short: RegExp, long: string][] = [
  [/\bw\/o\b/g, 'without'],
  [/\bw\/ /g, 'with '],
  [/\b(?:chn|chdn|Ss|sts)\b/gi, 'pupils'],
  [/\bTTYP\b/g, 'Talk to your partner:'],
  [/\b(?:hwk?|h\/w)\b/gi, 'homework'],
  [/\b(?:pp|pgs?|p)\.? ?(?=\d+ ?[-–] ?\d)/g, 'pages '],
  [/\b(?:pg|p)\.? ?(?=\d)/g, 'page '],
  [/(?:\b[Qq]s? ?|#)(?=\d+ ?[-–] ?\d)/g, 'questions '],
  [/(?<= )(?:qs|qns|q['’]s)\b/gi, 'questions'],
  [/(?<=\ban? \d{1,2}) ?mins? (?=[a-z])/g, '-minute '],
  [/(?<=\b1) ?min\b/g, ' minute'],
  [/(?<=\d) ?mins?\b(?!\. [a-z])/g, ' minutes'],
  [
    /(?<=\d) minutes? (?=(?:[a-z]+ )?(?:talk|speech|presentation|video|podcast|oral|pitch|clip|film|routine|scene)\b)(?!of|on|for|to|then|and)/g,
    '-minute ',
  ],
  [/^reading(?::| [-–]) (?=\d+ minutes)/gim, 'Read for '],
  [/(?<=\d) ?pts\b/g, ' points'],
  [/\bpara(s?)\b/g, 'paragraph$1'],
  [/\bwk(s?)\b/gi, 'week$1'],
  [/\bch(?:apter)?\.? ?(?=\d+ ?(?:[-–]|and) ?\d+\b(?! \w+s\b))/gi, 'chapters '],
  [/\b[Cc]h\.? ?(?=\d)/g, 'chapter '],
  [/\b(v)ocab\b/gi, '$1ocabulary'],
  [/\bpic(s?)\b/g, 'picture$1'],
  [/,? incl?\.? (?=\w)/g, ', including '],
  [/(?<!\d )\bmin(?:imum)?\.? (?:of )?(?=\d)/gi, 'at least '],
  [/\b(\d+ (?:\w+ )?[a-z]+s) min(?:imum)?\b(?=[.,]|$)/gm, 'at least $1'],
  [
    /\bno more than ([\d,]{2,6}) words,? (?:and|but) at least (\d+(?:,\d{3})?)(?: words|(?=[.,]|$))/gim,
    '$2 to $1 words',
  ],
  [
    /\bat least ([\d,]{2,6}) words,? (?:and|but) no more than (\d+(?:,\d{3})?)(?: words|(?=[.,]|$))/gim,
    '$1 to $2 words',
  ],
  [/\bBetween ([\d,]{1,6}) and (?=[\d,]{1,6} (?:words|minutes|pages))/g, '$1 to '],
  [/\b(?:times )?tables:? x ?(\d\d?)\b|\bx ?(\d\d?) tables?\b/gi, '$1$2 times table'],
];

export const speltOut = (text: string): string =>
  SPELT_OUT.reduce((spelt, [short, long]) => spelt.replace(short, long), text).replace(
    SHORT_DAY,
    (day) => WEEKDAYS[weekdayIndex(day)]!,
  );
