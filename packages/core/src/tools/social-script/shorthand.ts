// Abbreviations, days and times written out.
import { capitalise } from '../../text/words';
import { weekdayIndex, WEEKDAYS } from '../../text/weekdays';

export const DAY = String.raw`(?:(?:mon|tues|wednes|thurs|fri|satur|sun)days?)`;
export const MONTH = String.raw`(?:jan(?:uary)?|feb(?:ruary)?|march|april|may|june|july|aug(?:ust)?|sept(?:ember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)`;
export const DATE = String.raw`(?:${DAY}|\d{1,2}(?:st|nd|rd|th)? (?:of )?${MONTH}|${MONTH} \d{1,2}(?:st|nd|rd|th)?)\b`;
export const CLOCK = String.raw`\d{1,2}(?:(?:[.:]\d\d)? ?[ap]m|[.:]\d\d)\b`;
const SPAN = String.raw`(\d{1,2}(?:[.:]\d\d)?(?: ?[ap]m)?) ?[-–] ?(\d{1,2}(?:[.:]\d\d)?(?: ?[ap]m)?)(?= *$|,| (?:in|at|on) | ${DAY})`;

const MONTHS = ['January', 'February', 'August', 'September', 'October', 'November', 'December'];

export const pattern = (source: string, flags = 'i'): RegExp => new RegExp(source, flags);

const withSmallWords = (note: string) =>
  note
    .replace(
      /(?<=\b(?:mum|mom|dad|gran|nan) (?:will )?(?:drop|pick)s?) (?=(?:off|up) (?:at|from|after|on)\b)/gi,
      ' me ',
    )
    .replace(/\b(at|in) (?=(?:normal|usual|same) time|mornings?\b(?! \w)|afternoons?\b(?! \w))/gi, '$1 the ')
    .replace(/\b(brings?|wears?|takes?|uses?|has|have|in) own\b/gi, '$1 my own');

export const withApostrophes = (text: string): string =>
  text
    .replace(/\b(do|does|did|is|are|was|has|have|wo|ca)nt\b/gi, '$1n’t')
    .replace(/\b(s?he|there|that|what)s\b/gi, '$1’s');

export const spelledOut = (note: string): string =>
  withSmallWords(note)
    .replace(/\b(\d) ?hrs? ?(\d\d)\b(?! ?min)/g, '$1hr $2 minutes')
    .replace(/(\d) ?[-–] ?(?=\d+ ?(?:min|sec|h(?:ou)?r|day|week))|(?<=\d)(st|nd|rd|th) ?[-–] ?(?=\d)/g, '$1$2 to ')
    .replace(
      /(\d) ?min(?= (?:warning|break|walk|drive|ride|journey|timer|session|lesson|wait|bus|coach))/g,
      '$1 minute',
    )
    .replace(/(\d|few) ?mins?\b/g, '$1 minutes')
    .replace(/(\d|few) ?secs?\b/g, '$1 seconds')
    .replace(/(\d) ?hrs?\b/g, (_, digit: string) => `${digit} ${digit === '1' ? 'hour' : 'hours'}`)
    .replace(/\b(?:mon|tues?|weds?|thur?s?|fri)\b/gi, (short) => WEEKDAYS[weekdayIndex(short)]!)
    .replace(new RegExp(String.raw`\b${DAY}\b`, 'gi'), capitalise)
    .replace(/\b(?:sat|sun)(?= \d|[-–/]\w)|(?<=day ?[-–/] ?|day (?:to|and) )(?:sat|sun)\b/gi, (short) =>
      /a/i.test(short) ? 'Saturday' : 'Sunday',
    )
    .replace(/(days?), (\w+days?)(?=$| (?:morning|afternoon|at|in|from))/, '$1 and $2')
    .replace(/\b(?:Jan|Feb|Aug|Sept?|Oct|Nov|Dec)\b\.?/g, (short) =>
      MONTHS.find((month) => month.startsWith(short.slice(0, 3)))!,
    )
    .replace(/\bmat leave\b/gi, 'maternity leave')
    .replace(/\btb[ca]\b/gi, 'to be confirmed')
    .replace(/\bif (?=rains|snows)/g, 'if it ')
    .replace(/\b(types?|enters?) (?=(?:\d.digit )?(?:PIN|code|password))/gi, '$1 my ')
    .replace(/(?<!\b(?:in|on|for|to)) (?=each (?:nostril|arm|ear|eye)\b)/g, ' in ')
    .replace(/(?<!\bthe) (?=next one\b)/g, ' the ')
    .replace(/\bappt\b/gi, 'appointment')
    .replace(/day ?[-–] ?(?=[A-Z]\w+day)/, 'day to ')
    .replace(pattern(String.raw`(?:from )?(?<![\d.:])${SPAN}`), 'from $1 to $2')
    .replace(
      /(?<=^|days?,? )(?=\d{1,2}(?:[.:]\d\d)?(?:[ap]m)? to \d{1,2}(?:[.:]\d\d)?(?:[ap]m)?(?:$|,| with))/g,
      'from ',
    )
    .replace(new RegExp(String.raw`(days?),? (?=${CLOCK})`, 'gi'), '$1 at ')
    .replace(/(?<=\d ?[ap]m) (?=[A-Z]\w+day)/, ' on ')
    .replace(/(day) (?=period \d)/i, '$1 in ')
    .replace(
      /\b(mr|mrs|ms|miss|dr)(\.?) (\p{Ll})(?<=\b(?:mr|mrs|ms|dr)\.? .)/giu,
      (_, title: string, dot: string, initial: string) => `${capitalise(title)}${dot} ${initial.toUpperCase()}`,
    )
    .replace(/\bipad/gi, 'iPad')
    .replace(
      /\b(comes|is|are|back|go|goes|leave|leaves|starts|visits|closed|open|away) (?=[A-Z]\w+days?\b(?! to|['’]))/g,
      '$1 on ',
    )
    .replace(new RegExp(String.raw`(?<=\d(?:st|nd|rd|th)? |\bin )${MONTH}\b`, 'gi'), capitalise)
    .replace(
      /(?<=^|called |teacher |with |is )miss (\p{Ll})(?=\p{L}+$)/iu,
      (_, initial: string) => `Miss ${initial.toUpperCase()}`,
    )
    .replace(/\byr? ?(\d{1,2})\b/gi, 'Year $1')
    .replace(/\b(?:sats|gcses?|pe|ta|hpv)\b/gi, (short) => short.toUpperCase().replace(/(?<=SAT|GCSE)S/, 's'))
    .replace(
      /(?<=seaside|beach|zoo|farm|museum|trip|visit|drill|rally|party|test|teacher|them|\d) (?=[A-Z]\w+day$)/,
      ' on ',
    )
    .replace(/\bwk(s?)\b/g, 'week$1')
    .replace(/\bincl\b\.?/g, 'including')
    .replace(/day\/(?=\w+day\/)/g, 'day, ')
    .replace(/day\/(?=\w+day)/g, 'day and ')
    .replace(/(?<=\p{L}{2})(?<!\band)\/(?=\p{L}{2})/gu, ' or ')
    .replace(pattern(String.raw`\b(leaves|arrives|comes) (?=${DATE})`), '$1 on ')
    .replace(/(?<=day) [ap]m\b/g, (half) => (half === ' am' ? ' morning' : ' afternoon'))
    .replace(new RegExp(String.raw`\b(starts|ends|finishes|leaves?) (?=${CLOCK})`, 'i'), '$1 at ')
    .replace(/ [+&] /g, ' and ')
    .replace(/\bw\/ ?/g, 'with ')
    .replace(/\bapprox\.? /g, 'about ')
    .replace(/\b(?:1:1|1-1|one-to-one) (?=TA|aide)/, '');
