// A teacher's notes leave out the small words that a child reading alone needs.
import { lacksArticle, withArticle } from '../../account/articles';
import { hasFiniteVerb, isEverydayVerb, isNounPhrase, plainVerb } from '../../account/grammar';
import { sentencesOf } from '../../text/sentences';
import { capitalise, oneLine, uncapitalise, withoutFullStop, wordsOf } from '../../text/words';

const DAY = String.raw`(?:(?:mon|tues|wednes|thurs|fri|satur|sun)days?)`;
const MONTH = String.raw`(?:jan(?:uary)?|feb(?:ruary)?|march|april|may|june|july|aug(?:ust)?|sept(?:ember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)`;
const DATE = String.raw`(?:${DAY}|\d{1,2}(?:st|nd|rd|th)? (?:of )?${MONTH}|${MONTH} \d{1,2}(?:st|nd|rd|th)?)\b`;
const CLOCK = String.raw`\d{1,2}(?:(?:[.:]\d\d)? ?[ap]m|[.:]\d\d)\b`;
const SPAN = String.raw`(\d{1,2}(?:[.:]\d\d)?(?: ?[ap]m)?) ?[-–] ?(\d{1,2}(?:[.:]\d\d)?(?: ?[ap]m)?)(?= *$|,| (?:in|at|on) )`;
const PLACE = String.raw`(?:in|at|on|with|by|for(?= about| \d| a | two| three)|after|before|during|outside|inside|from|until|near|next to)`;
const WHEN = String.raw`(?:${DATE}|${CLOCK}|tomorrow|today|sometime|next \w+|this \w+|every \w+)`;
/** Things and people that take "the", as the subject of a note. */
const COUNTED = String.raw`(?:(?:first|last|new|fire|whole|school|main|head|midday|supply|cover|swimming|quiet|lunch|class|usual|bus|changing) ){0,2}(?:alarm|bell|visit|visitor|day|coach|bus|minibus|taxi|train|trip|journey|ride|walk|pool|hall|room|test|exam|teacher|nurse|dentist|doctor|lesson|show|play|party|appointment|photographer|needle|injection|flight|funeral|drill|toilets?|classroom|house|performance|race|match|instructor|driver|supervisor|audience|baby|laptop|lights|session|meeting|venue|cage|dog|timetable|office|library|door|gate|music|water|guide|leader|manager|therapist|principal|sub|substitute|disco|concert|club|uniform|ceremony|film|queue|line|TA|aide|signal|siren|band|whistle|school(?<=whole school)|supply|route|cost|theme|topic|plan|tank|pet|venue|dress code|price|group|seat|head|builders|meeting (?:point|place)|assembly point)`;
const EVENTS = String.raw`(?:lunch|dinner|breakfast|snack|break|recess|tea|assembly|registration|pick[- ]?up|drop[- ]?off|bedtime|home time|PE)`;
const WEEKDAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday'];
const NO_NOUN =
  /^(?:it|s?he|this|that|there|each|every\w*|no\w*|some\w*|any\w*|only|gran\w*|nan\w*|aunt\w*|uncle|break|homeroom)\b|\b(?:also|still|now|who|that)$/i;
const LONGEST_FRAGMENT = 6;
const LONGEST_NOTE = 9;

const pattern = (source: string) => new RegExp(source, 'i');
const OPENS_WITH_NAME = new RegExp(
  String.raw`^(?:(?!\w+ing |New |First |Class |School )[A-Z]\w+[ -][A-Z\d]|(?:M(?:rs?|s|iss)|Dr|Mum|Mom|Dad|Christmas|Easter|Diwali|Eid|Halloween|Lego|Minecraft|English|French|Spanish|\w+day)\b)`,
);
const asPhrase = (line: string): string => (OPENS_WITH_NAME.test(line) ? line : uncapitalise(line));

export const withApostrophes = (text: string): string =>
  text.replace(/\b(do|does|did|is|are|was|has|have|wo|ca)nt\b/gi, '$1n’t').replace(/\b(s?he|there|that)s\b/gi, '$1’s');

const spelledOut = (note: string) =>
  note
    .replace(/(\d) ?mins?\b/g, '$1 minutes')
    .replace(/(\d) ?hrs?\b/g, (_, digit: string) => `${digit} ${digit === '1' ? 'hour' : 'hours'}`)
    .replace(/\b(?:mon|tues?|weds?|thur?s?|fri)\b/gi, (short) =>
      WEEKDAYS.find((day) => day.startsWith(capitalise(short.toLowerCase().slice(0, 3))))!,
    )
    .replace(new RegExp(String.raw`\b${DAY}\b`, 'gi'), capitalise)
    .replace(/(day), (\w+day)$/, '$1 and $2')
    .replace(/day ?[-–] ?(?=[A-Z]\w+day)/, 'day to ')
    .replace(pattern(String.raw`(?:from )?(?<![\d.:])${SPAN}`), 'from $1 to $2')
    .replace(new RegExp(String.raw`(day),? (?=${CLOCK})`, 'gi'), '$1 at ')
    .replace(/(day) (?=period \d)/i, '$1 in ')
    .replace(
      /\b(mr|mrs|ms|miss|dr)(\.?) (\p{Ll})(?<=\b(?:mr|mrs|ms|dr)\.? .)/giu,
      (_, title: string, dot: string, initial: string) => `${capitalise(title)}${dot} ${initial.toUpperCase()}`,
    )
    .replace(/\b(brings?|takes?|has|have|needs?) packed lunch/, '$1 a packed lunch')
    .replace(
      /\b(near|by|next to|at|on|in) (?=(?:door|window|front|back|end|aisle|carpet|coach(?<=on coach)|bus(?<=on bus)|hall|gym|library|office|playground|field|classroom)\b(?! \w+s\b))/g,
      '$1 the ',
    )
    .replace(/\b(front|back|end) of (?=coach|bus|line|row|room|class|hall|queue)/g, '$1 of the ')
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
      /\b(to|at|do|does) (?=(?:seaside|beach|zoo|farm|park|museum|castle|dentist|doctor|cinema|theatre|aquarium|pool|library|school run)\b)/g,
      '$1 the ',
    )
    .replace(/\bhaving baby\b/, 'having a baby')
    .replace(/(?<=seaside|beach|zoo|farm|museum|trip|visit|drill|party|test|teacher|them|\d) (?=[A-Z]\w+day$)/, ' on ')
    .replace(/\bwk\b/g, 'week')
    .replace(/(?<=day) [ap]m\b/, (half) => (half === ' am' ? ' morning' : ' afternoon'))
    .replace(new RegExp(String.raw`\b(starts|ends|finishes|leaves?) (?=${CLOCK})`, 'i'), '$1 at ')
    .replace(/ [+&] /g, ' and ')
    .replace(/\bw\/ ?/g, 'with ')
    .replace(/\bapprox\.? /g, 'about ')
    .replace(/\b(?:1:1|1-1|one-to-one) (?=TA|aide)/, '');

const SAID_OF_AN_EVENT =
  /^(?:takes (?:about|place|around|half|an? (?:hour|few|minute|while)|\d+)|lasts|starts|begins|ends|finishes|happens|runs|opens|closes|costs)\b/i;
const opensWithOrder = (note: string) =>
  isEverydayVerb(note.split(' ')[0]!) &&
  /^\w+ (?:up |back |off )?(?:a|an|the|to|in|on|at|by|with|for|from|outside|inside|his|her|my|our|own|old|first|near|mum|mom|dad|\w+(?:s|ed))\b/i.test(
    note,
  ) &&
  !/^\w+ (?:\w+ )?(?:is|are|has|will|was|starts|ends|lasts|takes|leaves|goes|comes|stays|uses)\b/i.test(note);
const opensWithTheirVerb = (note: string) => {
  const word = note.split(' ')[0]!;
  return (
    /^(?:has|gets|needs|keeps|likes|loves|knows|goes|comes|sits|stays|brings|wears|meets|eats|leaves|arrives|doesn['’]t|does not)\b/i.test(
      note,
    ) ||
    (plainVerb(word) !== word &&
      isEverydayVerb(plainVerb(word)) &&
      /^\w+ (?:a|an|the|his|her|my|to|with|it|them|\w+s \w+)\b/i.test(note))
  );
};

/** "Form tutor is Miss Obi" wants "the". "Akela is in charge" does not, so a lone word needs more to go on. */
function lacksThe(note: string): boolean {
  const [, subject, rest = ''] = /^(\p{L}+(?: \p{Ll}+)?) (?:is|will be) (.*)/u.exec(note) ?? [];
  if (!subject || NO_NOUN.test(subject) || OPENS_WITH_NAME.test(note) || !lacksArticle(uncapitalise(subject)))
    return false;
  return subject.includes(' ') || /^(?:called|named|the same|\d|\p{Lu}\p{Ll})/u.test(rest);
}

type Rule = readonly [test: RegExp | ((note: string) => boolean), write: (note: string) => string];

/** For notes that lack a subject, whatever else they have. */
const WITHOUT_SUBJECT: readonly Rule[] = [
  [
    pattern(
      String.raw`^${COUNTED} (?:is|are|will|has|have|might|may|can|gets?|go|\w+s (?!of\b)|(?:plays|attends|rings|goes|comes)$)`,
    ),
    (note) => `The ${uncapitalise(note)}`,
  ],
  [
    /^(?:new |form |class )?(?:teacher|tutor|TA|driver|leader|sub|supply) (?=M(?:rs?|s|iss)\b\.? \w+$)/i,
    (note) => `The ${uncapitalise(note).replace(/ (?=M(?:rs?|s|iss)\b)/, ' is ')}`,
  ],
  [
    /^(?:coach|bus|train|walk|journey|drive) (?:about )?\d+ (?:minute|hour)s?$/i,
    (note) => `The ${uncapitalise(note).replace(' ', ' takes ')}`,
  ],
  [/^(?:visit|test|talk|tour) (?:on|at|in) /i, (note) => `There is a ${uncapitalise(note)}`],
  [/^class (?:is|will|has)\b/i, (note) => `My ${uncapitalise(note)}`],
  [lacksThe, (note) => `The ${uncapitalise(note)}`],
  [SAID_OF_AN_EVENT, (note) => `It ${uncapitalise(note).replace(pattern(`^\\w+ (?=${DATE})`), '$&on ')}`],
  [
    /^(?:paired|grouped|seated|partnered|collected|picked up|dropped off|met) (?:with|by|at|in|next)\b/i,
    (note) => `I will be ${uncapitalise(note)}`,
  ],
  [
    /^(?:might|may|will|could) be (?:an? |some |lots )?\w+$/i,
    (note) => `${/(?:y|loud|hot|cold|dark|wet|bright|ed)$/.test(note) ? 'It' : 'There'} ${uncapitalise(note)}`,
  ],
  [/^(?:can|may|will|(?:don['’]t|do not) (?:have|need) to) (?!\d)/i, (note) => `I ${uncapitalise(note)}`],
  [/^(?:allowed|able) to /i, (note) => `I am ${uncapitalise(note)}`],
  [opensWithTheirVerb, (note) => `I ${note.replace(/^\S+/, plainVerb)}`],
  [opensWithOrder, (note) => `I ${uncapitalise(note)}`],
  [
    /^(?:going|travell?ing|walking|leaving|staying|sitting|sharing|coming) (?:by|to|at|in|with|on|a|next|back|for)\b(?!.*\b(?:is|will)\b)/i,
    (note) => `I will be ${uncapitalise(note)}`,
  ],
];

/** For notes that lack a verb. */
const WITHOUT_VERB: readonly Rule[] = [
  [/^(?:M(?:rs?|s|iss)|Dr)\.? \w+$/, (note) => `${note} will be there`],
  [
    pattern(String.raw`^(?:(?:M(?:rs?|s|iss)|Dr)\.? \w+|mum|mom|dad) (?:${PLACE}|there|\w+ing)\b`),
    (note) => note.replace(/^(?:\w+\.? [A-Z]\w*|\w+)/, '$& will be'),
  ],
  [
    pattern(String.raw`^back (?:(?:${PLACE}|for|to|home) |${WHEN})`),
    (note) => `I will be ${uncapitalise(note).replace(pattern(`^back (?=${DATE})`), 'back on ')}`,
  ],
  [pattern(`^${DAY} to `), (note) => `It is ${note}`],
  [pattern(`^${DATE}`), (note) => `It is on ${note}`],
  [pattern(`^${CLOCK}`), (note) => `It is at ${note}`],
  [pattern(String.raw`^(?:${PLACE}|${WHEN}|due|optional|not)\b`), (note) => `It is ${uncapitalise(note)}`],
  [/^same /i, (note) => `I will have the ${uncapitalise(note)}`],
  [
    /^(?:about |around )?(?:\d+|one|two|three|four|five) ?(?:minute|hour|day|night|week)s?(?: long)?$/i,
    (note) => `It takes ${uncapitalise(note).replace(/ long$/, '')}`,
  ],
  [/^(?:about )?\d+ (?:minute|hour)s? (?:on|by|in) /i, (note) => `It is ${note}`],
  [
    /^(?:shoes|coats|hats|phones|aprons|goggles|bags) (?:off|on|away)\b/i,
    (note) => `We ${/^\w+ off/i.test(note) ? 'take' : 'put'} our ${uncapitalise(note)}`,
  ],
  [/^\d+ (?:to|per|in) (?:a |each )?\w+$/i, (note) => `There are ${note}`],
  [
    /^(?:lots of|no|one|two|three|four|\d+|an?|some|loud|bright) (?!\d)/i,
    (note) => `There will be ${uncapitalise(note)}`,
  ],
  [
    pattern(String.raw`^${EVENTS} (?:${PLACE}|${CLOCK})`),
    (note) => note.replace(pattern(`^${EVENTS}`), '$& is').replace(pattern(`is (?=${CLOCK})`), 'is at '),
  ],
  [
    pattern(String.raw`^${COUNTED} (?:${PLACE}|${WHEN}|very|\w+ing|\w+ed)\b(?! only)`),
    (note) =>
      `The ${uncapitalise(note).replace(pattern(`^${COUNTED}`), (thing) => `${thing} ${/[^su]s$/.test(thing) ? 'are' : 'is'}`)}`,
  ],
  [
    pattern(
      String.raw`^(?:hospital|clinic|church|library|hall|gym|office|park|pool|theatre|museum|leisure centre|(?:main|sports) hall)(?: ${PLACE} |$)`,
    ),
    (note) => `It is ${/^(?:\w+ )?(?:hall|gym|office)/i.test(note) ? 'in' : 'at'} the ${uncapitalise(note)}`,
  ],
  [
    /^(?:locker|seat|bus|table|peg) (?:number )?\d+$/i,
    (note) => `My ${uncapitalise(note).replace(/(?:number )?(?=\d+$)/, 'number is ')}`,
  ],
  [
    /^\w+(?: \w+)? (?:not (?:yet )?(?:confirmed|known|decided)(?: yet)?|tb[cad]|unknown)$/i,
    (note) => `We do not know about the ${uncapitalise(note.replace(/ (?:not|tb[cad]|unknown)\b.*/i, ''))} yet`,
  ],
  [/^(?:called|named) \S/i, (note) => `The name is ${capitalise(note.replace(/^\w+ /, ''))}`],
  [
    /^(?:very|quite|really|a bit) \w+$|^up the \w+$/i,
    (note) => `It ${/^up/i.test(note) ? 'goes' : 'is'} ${uncapitalise(note)}`,
  ],
  [/^new \w+ (?:in|from|after|next) /i, (note) => `There will be a ${uncapitalise(note)}`],
  [/^room \w+$/i, (note) => `It is in ${note}`],
  [
    /^(?:\w+[ -]){1,2}only\b/i,
    (note) => `It is ${note.replace(/^.*?(?= only)/, (thing) => withArticle(uncapitalise(thing)))}`,
  ],
  [/^packed lunch(?:es)?$/i, () => 'I will have a packed lunch'],
  [
    /^(?:\w+ ){1,5}(?:allowed|needed|invited|required|provided|optional|available|welcome|included)$/i,
    (note) =>
      note.replace(
        /(\w+) (\w+)$/,
        (_, thing: string, state: string) =>
          `${thing} ${/[^s]s$/.test(thing) || note.includes(' and ') ? 'are' : 'is'} ${state}`,
      ),
  ],
  [
    (note) => isNounPhrase(note.split(pattern(` (?:${PLACE}|for|of|out)\\b`))[0]!),
    (note) => `There will be ${withArticle(asPhrase(note))}`,
  ],
];

const applied = (rules: readonly Rule[], note: string) =>
  rules.find(([test]) => (test instanceof RegExp ? test.test(note) : test(note)))?.[1](note);

/** The note as a sentence without its full stop, or undefined when no rule can safely make one. */
export function asSentence(typed: string): string | undefined {
  const note = spelledOut(typed);
  const sentence =
    applied(WITHOUT_SUBJECT, note) ??
    (hasFiniteVerb(note) ? note : applied(WITHOUT_VERB, note)) ??
    (wordsOf(note).length > LONGEST_FRAGMENT ? note : undefined);
  return sentence && capitalise(sentence);
}

export const asNote = (typed: string): string => asPhrase(spelledOut(typed));

/** Commas part notes when each piece stands alone. In "We pack pens, books and lunch" they do not. */
function splitAtCommas(line: string): string[] {
  const pieces = line.split(/, (?![^(]{0,80}\))/);
  const isOneSentence =
    /^(?:if|when|after|before|on|at|in|first|then|afterwards|sometimes|usually)\b/i.test(line) &&
    hasFiniteVerb(pieces[1] ?? '');
  // A lone word such as "small" means nothing away from its neighbours.
  const hasLoneWord = pieces.length > 1 && !pieces[0]!.includes(' ') && !asSentence(pieces[0]!);
  if (isOneSentence || hasLoneWord || pieces.some((piece) => wordsOf(piece).length > LONGEST_NOTE)) return [line];
  return pieces.reduce<string[]>((notes, piece) => {
    const last = notes[notes.length - 1];
    const bare = piece.replace(/^(?:and|then) /, '');
    const isDetail =
      last !== undefined &&
      hasFiniteVerb(last) &&
      !hasFiniteVerb(bare) &&
      !pattern(`^(?:back|same|no|lots|${WHEN})\\b`).test(bare) &&
      !applied(WITHOUT_SUBJECT, bare);
    const isNextDay = pattern(`^${DAY}$`).test(spelledOut(bare)) && pattern(`${DAY}$`).test(spelledOut(last ?? ''));
    const runsOn =
      last !== undefined &&
      (isNextDay || /^(?:but|so|which|or|because|including|like|not|all)\b/.test(piece) || isDetail);
    return runsOn
      ? [...notes.slice(0, -1), `${last}${/^(?:uses|wears|has|brings) /.test(piece) ? ' and' : ','} ${piece}`]
      : [...notes, bare];
  }, []);
}

/** Each separate fact, as typed. */
export const notesIn = (text: string): string[] =>
  sentencesOf(withApostrophes(text).replace(/(\d) ?mins?\./g, '$1 minutes.'))
    .flatMap((sentence) =>
      withoutFullStop(oneLine(sentence).replace(/^(?:[-*•]|\d{1,2}[.)] ) ?/, '')).split(/; | [-–] (?!\d)/),
    )
    .flatMap(splitAtCommas)
    .filter((note) => /[\p{L}\d]/u.test(note));
