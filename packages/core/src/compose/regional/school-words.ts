// School words that differ in North America. Each pattern is as narrow as it must be to keep one sense of its word.
import type { Variety } from './spelling';

type SchoolWord = readonly [british: RegExp, local: string, unless?: RegExp];

const NORTH_AMERICAN: readonly SchoolWord[] = [
  [/\bpupil(?=s?\b)/gi, 'student', /\b(?:iris|retina|cornea|lens|dilat\w+)\b/i],
  [/\bmaths\b/gi, 'math'],
  [/\b(?:break ?time|playtime)\b|(?<=\b(?:at|after|before|during|until) )break\b(?! cards?)/gi, 'recess'],
  [/\bhead ?teacher/gi, 'principal'],
  [/\bform tutor/gi, 'homeroom teacher'],
  [/\bsupply(?= teacher)/gi, 'substitute'],
  [/\bsafeguarding lead/gi, 'child protection lead'],
  [/\bsafeguarding(?= (?:procedure|polic))/gi, 'child protection'],
  [/\btimetable(?=s?\b)/gi, 'schedule'],
  [/\bcorridor/gi, 'hallway'],
  [/\b(?:canteen|dinner hall)/gi, 'cafeteria'],
  [/\bexercise book/gi, 'notebook'],
  [/\bPE kit\b/g, 'gym clothes'],
  [/\bear defenders\b/gi, 'noise-reducing headphones'],
  [
    /(?<=\b(?:an?|the|your|my|their) )rubber(?=[.,]|$| (?:and|or|above|on|to)\b)/gi,
    'eraser',
    /\b(?:materials?|insulat\w+)\b/i,
  ],
  [/\bfelt[- ]tip(?: pen)?/gi, 'marker'],
  [/\bsticky tape\b/gi, 'tape'],
  [/\bjumper/gi, 'sweater', /\b(?:long|high|triple|ski) jump/i],
  [/\bfull stop/gi, 'period'],
  [/\bspeech(?= marks?\b)/gi, 'quotation'],
  [/(?<!square )\bbrackets\b/gi, 'parentheses'],
  [/\banti-?clockwise/gi, 'counterclockwise'],
  [/\btrapezium/gi, 'trapezoid'],
  [/(?<=\b(?:an?|the|no) )queue(?=s?\b)/gi, 'line'],
  [/\btick(?=(?:s|ed|ing)?\b)/gi, 'check', /\b(?:clocks?|timers?|bites?|axis|number line|tick marks?)\b/i],
  [/\brubbish\b(?! at)/gi, 'trash', /\b(?:am|is|are|was|feels?|I['’]m) rubbish/i],
];

const THE_TOILET = /(?<=\b(?:go to|goes to|going to|use|need|needs|using) the )toilet\b(?! (?:paper|seat))/gi;

export const SCHOOL_WORDS: Record<Variety, readonly SchoolWord[]> = {
  US: [...NORTH_AMERICAN, [THE_TOILET, 'bathroom']],
  CA: [...NORTH_AMERICAN, [THE_TOILET, 'washroom']],
};
