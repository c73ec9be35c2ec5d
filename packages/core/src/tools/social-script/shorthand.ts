// Abbreviations written out, and the small words that notes drop put back.
import { capitalise } from '../../text/words';
import { weekdayIndex, WEEKDAYS } from '../../text/weekdays';

export const DAY = String.raw`(?:(?:mon|tues|wednes|thurs|fri|satur|sun)days?)`;
export const MONTH = String.raw`(?:jan(?:uary)?|feb(?:ruary)?|march|april|may|june|july|aug(?:ust)?|sept(?:ember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)`;
export const DATE = String.raw`(?:${DAY}|\d{1,2}(?:st|nd|rd|th)? (?:of )?${MONTH}|${MONTH} \d{1,2}(?:st|nd|rd|th)?)\b`;
export const CLOCK = String.raw`\d{1,2}(?:(?:[.:]\d\d)? ?[ap]m|[.:]\d\d)\b`;
const SPAN = String.raw`(\d{1,2}(?:[.:]\d\d)?(?: ?[ap]m)?) ?[-–] ?(\d{1,2}(?:[.:]\d\d)?(?: ?[ap]m)?)(?= *$|,| (?:in|at|on) | ${DAY})`;
const KIND = String.raw`(?:(?:main|top|big|small|new|old|same|other|whole|school|sports|lunch|dinner|dining|picnic|quiet|calm|sensory|medical|changing|leisure|car|front|back|side|shallow|deep|red|blue|green|yellow|water|sun|swim(?:ming)?|spare|sleeping|reading|fire|book) ){0,2}`;
const KNOWN_ONE = String.raw`(?:door|window|front(?! of (?!(?:the )?(?:coach|bus|line|queue)))|back|end|aisle|carpet|coach|bus|hall|gym|library|office|playground|yard|field|classroom|room(?! [\dA-Z]\d*\b| \d)|corner|area|cent(?:re|er)|entrance|gate|team|queue|row|table|canteen|cafeteria|corridor|intercom|menu|chalet|arena|exit|foyer|hallway|seaside|beach|zoo|farm|park|museum|castle|dentist|doctor|cinema|theatre|aquarium|pool)`;
const ANY_ONE = String.raw`(?:hat|cap|coat|raincoat|towel|bottle|bag|tray|plate|apron|helmet|costume|badge|lanyard|snack|drink|book|toy|teddy|torch|ticket|sticker|plaster|cubicle|locker|seat ?belt|packed lunch|baby)`;
const ENDS_THE_PHRASE = String.raw`(?=$|[,)]| (?:and|or|of|in|on|at|to|with|for|by|from|next|first|after|before|until|so|if|when|then)\b)`;

export const pattern = (source: string, flags = 'i'): RegExp => new RegExp(source, flags);

const WANTS_THE = pattern(
  String.raw`\b(near|by(?! coach| bus)|beside|to(?! back| park| row| queue| end| team| coach)|at|on|in|into|from|of|see|seeing) (?=${KIND}${KNOWN_ONE}${ENDS_THE_PHRASE})`,
  'gi',
);
const WANTS_A = pattern(
  String.raw`\b((?:bring|wear|get|need)(?:s|ing)?|takes?|uses?|ha(?:s|ve|ving)) (?=(${KIND}${ANY_ONE})${ENDS_THE_PHRASE})`,
  'gi',
);

/** Only before nouns that are listed, since a wrong article reads worse than a missing one. */
const withSmallWords = (note: string) =>
  note
    .replace(WANTS_THE, '$1 the ')
    .replace(WANTS_A, (_, verb: string, thing: string) => `${verb} ${/^[aeiou]/i.test(thing) ? 'an' : 'a'} `)
    .replace(
      /\b(scrapes?|puts?|raises?|in(?= pocket)|wash(?:es)?|rolls? up|hangs? up|packs?) (?=(?:plate|hands?|pocket|sleeves?|coat|bag)\b)/gi,
      '$1 my ',
    )
    .replace(
      /(?<=\b(?:mum|mom|dad|gran|nan) (?:will )?(?:drop|pick)s?) (?=(?:off|up) (?:at|from|after|on)\b)/gi,
      ' me ',
    )
    .replace(/\b(at|in) (?=(?:normal|usual|same) time|mornings?\b(?! \w)|afternoons?\b(?! \w))/gi, '$1 the ')
    .replace(/\b(brings?|wears?|takes?|uses?|has|have|in) own\b/gi, '$1 my own');

export const withApostrophes = (text: string): string =>
  text.replace(/\b(do|does|did|is|are|was|has|have|wo|ca)nt\b/gi, '$1n’t').replace(/\b(s?he|there|that)s\b/gi, '$1’s');

export const spelledOut = (note: string): string =>
  withSmallWords(note)
    .replace(/\b(\d) ?hrs? ?(\d\d)\b(?! ?min)/g, '$1hr $2 minutes')
    .replace(/(\d|few) ?mins?\b/g, '$1 minutes')
    .replace(/(\d) ?hrs?\b/g, (_, digit: string) => `${digit} ${digit === '1' ? 'hour' : 'hours'}`)
    .replace(/\b(?:mon|tues?|weds?|thur?s?|fri)\b/gi, (short) => WEEKDAYS[weekdayIndex(short)]!)
    .replace(new RegExp(String.raw`\b${DAY}\b`, 'gi'), capitalise)
    .replace(/\b(?:sat|sun)(?= \d)/gi, (short) => (/a/i.test(short) ? 'Saturday' : 'Sunday'))
    .replace(/(day), (\w+day)$/, '$1 and $2')
    .replace(/day ?[-–] ?(?=[A-Z]\w+day)/, 'day to ')
    .replace(pattern(String.raw`(?:from )?(?<![\d.:])${SPAN}`), 'from $1 to $2')
    .replace(new RegExp(String.raw`(day),? (?=${CLOCK})`, 'gi'), '$1 at ')
    .replace(/(?<=\d ?[ap]m) (?=[A-Z]\w+day)/, ' on ')
    .replace(/(day) (?=period \d)/i, '$1 in ')
    .replace(
      /\b(mr|mrs|ms|miss|dr)(\.?) (\p{Ll})(?<=\b(?:mr|mrs|ms|dr)\.? .)/giu,
      (_, title: string, dot: string, initial: string) => `${capitalise(title)}${dot} ${initial.toUpperCase()}`,
    )
    .replace(/\bipad/gi, 'iPad')
    .replace(/\b(comes|is|back|go|goes|leave|leaves|starts|visits) (?=[A-Z]\w+day\b(?! to))/g, '$1 on ')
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
