// A picture for a line in the teacher's own words. Only what a line plainly names is drawn.
import type { PictureId } from '../../pictures/catalogue';
import { CLOCK, DATE, MONTH, pattern } from './shorthand';

const NAMED: readonly (readonly [RegExp, PictureId])[] = [
  [
    /\b(?:(?:not|n['’]t) (?:\w+ )?(?:know|told|decided|confirmed|sure|appointed|hired|chosen)|nobody knows)/i,
    'red-question-mark',
  ],
  [/^There (?:will be|is|are) no\b/, 'cross-mark'],
  [/\bthe same\b/, 'check-mark-button'],
  [/\b(?:ear (?:defenders|muffs)|ear ?plugs|earmuffs|headphones)\b/i, 'headphone'],
  [/\b(?:alarm|siren|bell)s?\b/, 'bell'],
  [/\b(?:injections?|needle|nurses?|doctors?|dentist|hospital|vaccin\w+)\b/i, 'health-worker'],
  [/\b(?:minibus|bus|(?:the|by) coach (?:leaves|takes)|by coach)\b/i, 'bus'],
  [/\b(?:photographer|flash|camera)\b/i, 'camera'],
  [/\b(?:pool|swim\w*|shallow end)\b/i, 'person-swimming'],
  [/\b(?:toilets?|bathroom|restroom)\b/i, 'toilet'],
  [/\b(?:dog|labrador|puppy)\b/i, 'dog'],
  [/\b(?:lunch|dinner|breakfast|kai|snack)\b(?<!(?:after|before|at) \w+)/i, 'fork-and-knife-with-plate'],
  [/\b(?:sing\w*|songs?|music|concert)\b(?<!single|singled)/i, 'musical-notes'],
  [/\blights?\b/i, 'light-bulb'],
  [/^(?:My )?(?:m[uoa]m|dad|gran\w*|nana?|parents|family|aunt\w*|uncle)\b/i, 'family'],
  [
    /^(?:M(?:rs?|s|iss|me)\b|Whaea|Matua|(?:My|The|A) (?:\w+ )?(?:teacher|principal|supervisor|TA|SNA|EA|aide)|Teachers)/,
    'teacher',
  ],
  [/\b(?:takes|lasts) .*\b(?:second|minute|hour)/, 'stopwatch'],
  [pattern(`${DATE}|\\bin ${MONTH}\\b|\\b(?:next week|tomorrow)`), 'spiral-calendar'],
  [pattern(CLOCK), 'three-oclock'],
  [/\b(?:sits?|seat)\b/i, 'chair'],
  [/\b(?:walks?|line up)\b/i, 'person-walking'],
  [/\bwaits?\b/i, 'hourglass-not-done'],
  [/\b(?:wears?|uniform|costumes?|clothes)\b/i, 't-shirt'],
  [/\bdoor\b/i, 'door'],
  [/^It is (?:in|at|on the)\b/, 'round-pushpin'],
];

export const pictureFor = (line: string): PictureId | undefined => NAMED.find(([words]) => words.test(line))?.[1];
