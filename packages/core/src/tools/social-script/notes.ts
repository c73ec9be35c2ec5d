// A teacher's notes as sentences, where one sentence is surely meant.
import { lacksArticle, withArticle } from '../../account/articles';
import { hasFiniteVerb, isEverydayVerb, isNounPhrase, plainVerb } from '../../account/grammar';
import { sentencesOf } from '../../text/sentences';
import { capitalise, listOf, oneLine, uncapitalise, withoutFullStop, wordsOf } from '../../text/words';
import { CLOCK, DATE, DAY, pattern, spelledOut, withApostrophes } from './shorthand';

const PLACE = String.raw`(?:in|at|on|with|by|for(?= about| \d| a | two| three)|after|before|during|outside|inside|from|until|near|next to)`;
const WHEN = String.raw`(?:${DATE}|${CLOCK}|tomorrow|today|sometime|next \w+|this \w+|every \w+)`;
/** Things and people that take "the", as the subject of a note. */
const COUNTED = String.raw`(?:(?:first|last|new|fire|whole|school|main|head|midday|supply|cover|swimming|quiet|lunch|class|usual|bus|changing) ){0,2}(?:alarm|bell|visit|visitor|day|coach|bus|minibus|taxi|train|trip|journey|ride|walk|pool|hall|room|test|exam|teacher|nurse|dentist|doctor|lesson|show|play|party|appointment|photographer|invigilator|librarian|chair|machine|camera|flash|timer|judge|referee|priest|lifeguard|optician|hairdresser|barber|needle|injection|flight|funeral|drill|toilets?|classroom|house|performance|race|match|instructor|driver|supervisor|audience|baby|laptop|lights|session|meeting|venue|cage|dog|timetable|office|library|door|gate|music|water|guide|leader|manager|therapist|principal|sub|substitute|disco|concert|club|uniform|ceremony|film|queue|line|TA|aide|signal|siren|band|whistle|school(?<=whole school)|supply|route|cost|theme|topic|plan|tank|pet|venue|dress code|price|group|seat|head|builders|meeting (?:point|place)|assembly point)`;
const EVENTS = String.raw`(?:lunch|dinner|breakfast|snack|break|recess|tea|assembly|registration|pick[- ]?up|drop[- ]?off|bedtime|lights out|home time|PE)`;
const PERSON = String.raw`(?:(?:M(?:rs?|s|iss)|Dr)\.? \w+|mum|mom|dad)(?: \([^)]{1,20}\))?`;
const NUMBER = String.raw`(?:\d+|two|three|four|five|six)`;
const NO_NOUN =
  /^(?:it|s?he|this|that|there|each|every\w*|no\w*|some\w*|any\w*|only|gran\w*|nan\w*|aunt\w*|uncle|break|homeroom)\b|\b(?:also|still|now|who|that)$/i;
const LONGEST_FRAGMENT = 6;
const LONGEST_NOTE = 9;
const MOST_PIECES = 20;
const AFTER_A_HEADING = /: | [-–] (?!\d)/;
const OPENS_A_CLAUSE = /^(?:if|when|after|before|on|at|in|first|then|afterwards|sometimes|usually)\b/i;
const LISTS_THINGS = /\b(?:brings?|wears?|packs?|needs?|see|do|are) /i;

const OPENS_WITH_NAME = new RegExp(
  String.raw`^(?:(?!\w+ing |New |First |Class |School )[A-Z]\w+[ -][A-Z\d]|(?:M(?:rs?|s|iss)|Dr|Mum|Mom|Dad|Christmas|Easter|Diwali|Eid|Halloween|Lego|Minecraft|English|French|Spanish|\w+day)\b)`,
);
const asPhrase = (line: string): string => (OPENS_WITH_NAME.test(line) ? line : uncapitalise(line));

const SAID_OF_AN_EVENT =
  /^(?:takes (?:about|place|around|half|an? (?:hour|few|minute|while)|\d+)|lasts|starts|begins|ends|finishes|happens|runs|opens|closes|costs)\b/i;
const ONLY_A_VERB =
  /^(?:bring|wear|get|choose|sit|take|put|wait|tell|ask|go|meet|line up|say|keep|scrape|wash|eat|collect|find|stay|leave|arrive|give|follow|listen|try|hold|carry|roll up|hand in) \w/i;
const opensWithOrder = (note: string) =>
  (ONLY_A_VERB.test(note) ||
    (isEverydayVerb(note.split(' ')[0]!) &&
      /^\w+ (?:up |back |off )?(?:a|an|the|to|in|on|at|by|with|for|from|outside|inside|his|her|my|our|first|near|mum|mom|dad)\b/i.test(
        note,
      ))) &&
  !/^\w+ (?:\w+ )?(?:is|are|has|will|was|starts|ends|lasts|takes|leaves|goes|comes|stays|uses)\b/i.test(note);
const opensWithTheirVerb = (note: string) => {
  const word = note.split(' ')[0]!;
  return (
    /^(?:has|gets|needs|keeps|likes|loves|knows|goes|comes|sits|stays|brings|wears|meets|eats|leaves|arrives|raises|presses|listens|chooses|waits|takes|uses|doesn['’]t|does not)\b/i.test(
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

const ROLE = 'teacher|tutor|TA|driver|leader|sub|supply|instructor|supervisor|coach|nurse|head|principal';
const NOT_SETTLED = /^((?:\w+ ){0,2}\w+) (not (?:yet )?(?!confirmed|decided)(?:\w+ed|chosen)(?: yet)?)$/i;
const ON_A_DAY = pattern(String.raw`^((?:\w+ )??\w+) ((?:on )?${DAY}(?: morning| afternoon| at ${CLOCK})?)$`);
const UNCHANGED = /^((?:\w+ )??\w+) ((?:the )?same)$/i;

const isThing = (words?: string) =>
  words !== undefined &&
  !NO_NOUN.test(words) &&
  !pattern(
    String.raw`\b(?:${PLACE}|${WHEN}|next|every|back|due|is|are|stays?|starts?|ends?|leaves?|comes?|go(?:es|ing)?|we|they|I|the|an?|his|her|mum|mom|dad|M(?:rs?|s|iss))\b|(?:ly|ing|ed)$|\b(?:left|went|came|was|has|had|got)$`,
  ).test(words);

/** Puts back the verb between a thing and what is said of it, which `parts` captures. */
function withIs(note: string, parts: RegExp): string {
  const [, thing = '', rest] = parts.exec(note)!;
  const isPlural = /[^su]s$/.test(thing);
  const hasThe = isPlural || thing.includes(' ') || (lacksArticle(uncapitalise(thing)) && isNounPhrase(thing));
  return `${hasThe ? `The ${uncapitalise(thing)}` : thing} ${isPlural ? 'are' : 'is'} ${rest}`;
}

type Rule = readonly [test: RegExp | ((note: string) => boolean), write: (note: string) => string];

/** For notes that lack a subject, or that the tagger takes for sentences. */
const WITHOUT_SUBJECT: readonly Rule[] = [
  [
    pattern(
      String.raw`^${COUNTED} (?:is|are|will|has|have|might|may|can|gets?|go|(?!M(?:r?s|iss) )\w+(?<!s)s (?!of\b)|(?:plays|attends|rings|goes|comes)$)`,
    ),
    (note) => `The ${uncapitalise(note)}`,
  ],
  [
    /^(?:coach|bus|train|walk|journey|drive) (?:about )?\d+ (?:minute|hour)s?$/i,
    (note) => `The ${uncapitalise(note).replace(' ', ' takes ')}`,
  ],
  [
    /^(?:visit|test|talk|tour|taster|transition)(?: morning| afternoon| day| session)? (?:on|at|in) /i,
    (note) => `There is a ${uncapitalise(note)}`,
  ],
  [/^class (?:is|will|has|(?:\w+ ){1,2}(?:has )?died)\b/i, (note) => `My ${uncapitalise(note)}`],
  [
    pattern(String.raw`^(?:\w+ )?(?:${ROLE}) (?:still |now )?(?:M(?:rs?|s|iss)|Dr)\b\.? \w+$`),
    (note) => `The ${uncapitalise(note).replace(/ (?=(?:still |now )?(?:M(?:rs?|s|iss)|Dr)\b)/, ' is ')}`,
  ],
  [(note) => isThing(NOT_SETTLED.exec(note)?.[1]), (note) => withIs(note, NOT_SETTLED)],
  [
    (note) => isThing(ON_A_DAY.exec(note)?.[1]) && !/^\w+ \w+[^s]s /.test(note),
    (note) => withIs(note, ON_A_DAY).replace(pattern(`(is|are) (?=${DAY})`), '$1 on '),
  ],
  [
    (note) => isThing(UNCHANGED.exec(note)?.[1]),
    (note) => withIs(note, UNCHANGED).replace(/(?:the )?same$/, 'the same'),
  ],
  [
    (note) => isThing(/^((?:\w+ )?\w+s),? not (?:our|the|his|her) \w+$/.exec(note)?.[1]),
    (note) => `There will be ${uncapitalise(note).replace(/,? not/, ', not')}`,
  ],
  [
    /^(?:mouth|arm|teeth|eyes|ears|tummy|throat|legs?|brother|sister|cousin) (?:is|has|might|may|will|can)\b/i,
    (note) => `My ${uncapitalise(note)}`,
  ],
  [/^(?:can['’]?t|cannot|need) \w/i, (note) => `I ${uncapitalise(note)}`],
  [/^(?:don['’]t|do not) know\b/i, (note) => `We ${uncapitalise(note)}`],
  [/^not sure\b/i, (note) => `We are ${uncapitalise(note)}`],
  [
    /^(?:coach|bus|minibus|train) (?:to the \w+(?: \w+)?|there(?: and back)?)$/i,
    (note) => `We go by ${uncapitalise(note)}`,
  ],
  [/^(?:might |may )?(?:have|need) to /i, (note) => `I ${uncapitalise(note)}`],
  [
    /^(?:might|may|will|could|can) (?:rain|tickle|sting|take \d|(?:get|be|feel) (?:a bit |quite |very )?(?:\w+y|loud|hot|co[lo][dl]|dark|wet|bright|crowded|strange)(?:er)?$)/i,
    (note) => `It ${uncapitalise(note)}`,
  ],
  [
    /^(?:goes|gets) (?:a bit |very |quite )?(?:dark|dim|loud|noisy|busy|crowded|bumpy|muddy)\b/i,
    (note) => `It ${uncapitalise(note)}`,
  ],
  [lacksThe, (note) => `The ${uncapitalise(note)}`],
  [SAID_OF_AN_EVENT, (note) => `It ${uncapitalise(note).replace(pattern(`^\\w+ (?=${DATE})`), '$&on ')}`],
  [
    /^(?:paired|grouped|seated|partnered|collected|picked up|dropped off|met) (?:with|by|at|in|next)\b/i,
    (note) => `I will be ${uncapitalise(note)}`,
  ],
  [/^(?:might|may|will|could) be (?:an? |some |lots |\w+s$)/i, (note) => `There ${uncapitalise(note)}`],
  [/^(?:can|may|will|(?:don['’]t|do not) (?:have|need) to) (?!\d)/i, (note) => `I ${uncapitalise(note)}`],
  [/^(?:allowed|able) to /i, (note) => `I am ${uncapitalise(note)}`],
  [opensWithTheirVerb, (note) => `I ${note.replace(/^\S+/, plainVerb)}`],
  [opensWithOrder, (note) => `I ${uncapitalise(note)}`],
  [
    /^(?:going|travell?ing|walking|leaving|staying|sitting|sharing|coming) (?:by|to|at|in|with|on|a|next|back|for)\b(?!.*\b(?:is|will)\b)/i,
    (note) => `I will be ${uncapitalise(note)}`,
  ],
  [
    /^(?:(?!(?:is|are|be|been|was|were|gets?|has|have|no|with|s?he|we|they)\b)\w+ ){1,4}(?<!(?:not|all|only|if|as|when) )(?:allowed|needed|invited|required|provided|optional|available|welcome|included|handed in|closed|cancell?ed)$/i,
    (note) => {
      const [, things = '', state] = /^(.*?) (handed in|\w+)$/.exec(note)!;
      const verb = /[^s]s$| and /.test(things) ? 'are' : 'is';
      return `${lacksArticle(uncapitalise(things)) ? `The ${uncapitalise(things)}` : things} ${verb} ${state}`;
    },
  ],
];

/** For notes that lack a verb. */
const WITHOUT_VERB: readonly Rule[] = [
  [/^(?:M(?:rs?|s|iss)|Dr)\.? \w+$/, (note) => `${note} will be there`],
  [
    pattern(String.raw`^${PERSON} (?:still |also )?(?:${PLACE}|t?here|\w+ing)\b`),
    (note) => note.replace(pattern(`^(${PERSON})( still| also)?`), '$1 will$2 be'),
  ],
  [/^(?:in .{1,30} (?:group|team|class)$|with )/i, (note) => `I will be ${uncapitalise(note)}`],
  [
    pattern(String.raw`^back (?:(?:${PLACE}|for|to|home|around|about) |${WHEN})`),
    (note) => `I will be ${uncapitalise(note).replace(pattern(`^back (?=${DATE})`), 'back on ')}`,
  ],
  [pattern(`^${DAY} to `), (note) => `It is ${note}`],
  [pattern(`^${DATE}`), (note) => `It is on ${note}`],
  [pattern(`^${CLOCK}`), (note) => `It is at ${note}`],
  [pattern(String.raw`^(?:${PLACE}|${WHEN}|due|optional|not)\b`), (note) => `It is ${uncapitalise(note)}`],
  [/^same \w+(?: \w+| and \w+)?$/i, (note) => `The ${note.slice('same '.length)} will be the same`],
  [
    /^(?:about |around )?(?:\d+|an?|one|two|three|four|five) ?(?:minute|hour|day|night|week|month)s?(?: long)?$/i,
    (note) => `It ${/minute|hour/.test(note) ? 'takes' : 'lasts'} ${uncapitalise(note).replace(/ long$/, '')}`,
  ],
  [/^\d days,? (?:and )?\d nights?$/, (note) => `It lasts ${note.replace(/,? (?:and )?(?=\d)/, ' and ')}`],
  [/^(?:about )?\d+ (?:minute|hour)s? (?:on|by|in) /i, (note) => `It is ${note}`],
  [
    /^(?:shoes|coats|hats|phones|aprons|goggles|bags) (?:off|on|away)\b/i,
    (note) => `We ${/^\w+ off/i.test(note) ? 'take' : 'put'} our ${uncapitalise(note)}`,
  ],
  [/^\d+ (?:to|per|in) (?:a |each )?\w+$/i, (note) => `There are ${note}`],
  [
    pattern(
      String.raw`^(?:(?:lots of|no|an?|some) (?!\d|bit\b|need\b|idea\b|one\b)|${NUMBER} (?:\w+ )?(?!minutes|hours|days|nights|times)(?:\w+s|children|people)(?:$| ${PLACE} ))`,
    ),
    (note) => `There will be ${uncapitalise(note)}`,
  ],
  [
    /^(?:(?:loud|bright|flashing) \w+(?: and (?:\w+ )?\w+s)?|(?:different|new) \w+)$/i,
    (note) => `There will be ${withArticle(uncapitalise(note))}`,
  ],
  [
    pattern(String.raw`^${EVENTS} (?:${PLACE} |${CLOCK}|(?:\d+ minutes )?(?:later|earlier))`),
    (note) => note.replace(pattern(`^${EVENTS}`), '$& is').replace(pattern(`is (?=${CLOCK})`), 'is at '),
  ],
  [
    pattern(String.raw`^${COUNTED} (?:${PLACE}|${WHEN}|very|(?:up|down)stairs|\w+ing|\w+ed)\b(?! only|.* so )`),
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
    /^\w+(?: \w+){0,2} (?:not (?:yet )?(?:confirmed|known|decided)(?: yet)?|tb[cad]|unknown)$/i,
    (note) => `We do not know about the ${uncapitalise(note.replace(/ (?:not|tb[cad]|unknown)\b.*/i, ''))} yet`,
  ],
  [/^(?:called|named) \S+(?: \S+)?$/i, (note) => `The name is ${capitalise(note.replace(/^\w+ /, ''))}`],
  [
    /^(?:very|quite|really|a bit) \w+$|^up the \w+$/i,
    (note) => `It ${/^up/i.test(note) ? 'goes' : 'is'} ${uncapitalise(note)}`,
  ],
  [/^new \w+ (?:in|from|after|next) /i, (note) => `There will be a ${uncapitalise(note)}`],
  [/^all optional$/i, () => 'They are all optional'],
  [/^own clothes$/i, () => 'I can wear my own clothes'],
  [/^(?:nurse|head|principal|counsell?or)['’]s (?:office|room)$/i, (note) => `It is in the ${uncapitalise(note)}`],
  [
    /^(?:apron|coat|hat|helmet|jumper) (?:on|off)$/i,
    (note) => `I ${/off$/.test(note) ? 'take' : 'put'} my ${uncapitalise(note)}`,
  ],
  [/^home (?:at|by|after) /i, (note) => `I go ${uncapitalise(note)}`],
  [/^walking(?: there)?$/i, () => 'We walk there'],
  [/^room \w+$/i, (note) => `It is in ${note}`],
  [
    pattern(`^packed lunch(?:es)?(?:$| (?:back|${PLACE}) )`),
    (note) => note.replace(/^\w+ \w+/, 'I will have a packed lunch'),
  ],
  // Only plurals, since a lone noun may be a name or want any article.
  [
    (note) => {
      const things = note.split(pattern(` (?:${PLACE}|every|each) `))[0]!;
      return note.includes(' ') && /^[a-z ]+[^s]s$/i.test(things) && isNounPhrase(things);
    },
    (note) => `There will be ${asPhrase(note)}`,
  ],
];

const applied = (rules: readonly Rule[], note: string) =>
  rules.find(([test]) => (test instanceof RegExp ? test.test(note) : test(note)))?.[1](note);

/** "Jobs: feeding, filing" names its own subject. */
function fromHeading(note: string): string | undefined {
  const [, heading, list] = /^((?:\d+ )?\p{L}+)(?::| [-–]) ([^:–]+)$/u.exec(note) ?? [];
  if (!heading || !list || list.includes(' - ') || hasFiniteVerb(list)) return undefined;
  const verb = /[^s]s$/.test(heading) ? 'are' : pattern(`^(?:${COUNTED}|date|time|place)$`).test(heading) && 'is';
  const items = / (?:and|or) [^,]*$/.test(list) ? list : listOf(list.split(', '));
  return verb ? `The ${uncapitalise(heading)} ${verb} ${items}` : undefined;
}

/** The note as a sentence without its full stop, or undefined when no rule can safely make one. */
export function asSentence(typed: string): string | undefined {
  const note = spelledOut(typed);
  const [opening = '', ...rest] = note.split(AFTER_A_HEADING);
  if (rest.length > 0 && !hasFiniteVerb(opening)) return fromHeading(note);
  const sentence =
    applied(WITHOUT_SUBJECT, note) ??
    (hasFiniteVerb(note.split(', ')[0]!) || (OPENS_A_CLAUSE.test(note) && hasFiniteVerb(note))
      ? note
      : applied(WITHOUT_VERB, note)) ??
    (wordsOf(note).length > LONGEST_FRAGMENT && !note.includes(',') ? note : undefined);
  // Nothing says who it is that might.
  return sentence && !/^(?:might|could) /i.test(sentence) ? capitalise(sentence) : undefined;
}

export const asNote = (typed: string): string => asPhrase(spelledOut(typed));

/** Whether a piece after a comma belongs to the words before it. */
function runsOn(last: string, piece: string, later: string[]): boolean {
  if (/^(?:but|so|which|or|because|including|like|not|all|depending)\b/.test(piece)) return true;
  if (pattern(`^${DAY}$`).test(spelledOut(piece)) && pattern(`${DAY}$`).test(spelledOut(last))) return true;
  const bare = spelledOut(piece.replace(/^(?:and|then) /, ''));
  if (hasFiniteVerb(bare) || applied(WITHOUT_SUBJECT, bare) || pattern(`^(?:back|same|no|lots|${WHEN})\\b`).test(bare))
    return false;
  // Fragments keep each other's company, since "small" means nothing alone.
  if (!asSentence(last)) return true;
  const isList = /\b(?:and|or)\b/.test([piece, ...later].join(' ')) || LISTS_THINGS.test(last);
  return pattern(`^${PLACE} `).test(piece) || (isList && (hasFiniteVerb(last) || opensWithOrder(last)));
}

/** Commas part notes when each piece stands alone. In "We pack pens, books and lunch" they do not. */
function splitAtCommas(line: string): string[] {
  const pieces = line.split(/, (?![^(]{0,80}\))/);
  const isOneSentence =
    AFTER_A_HEADING.test(line) ||
    (OPENS_A_CLAUSE.test(line) &&
      /^(?:if|when|after|before)\b|^[^,]*, (?:we|s?he|they|I|it|the|there|everyone|M(?:rs?|s|iss))\b/i.test(line) &&
      hasFiniteVerb(pieces[1] ?? ''));
  if (
    isOneSentence ||
    pieces.length > MOST_PIECES ||
    (hasFiniteVerb(pieces[0]!) && pieces.some((piece) => wordsOf(piece).length > LONGEST_NOTE))
  )
    return [line];
  const notes: string[] = [];
  pieces.forEach((piece, at) => {
    const joint = /^(?:uses|wears|has|brings) /.test(piece) ? ' and' : ',';
    const isJoined = at > 0 && runsOn(notes[notes.length - 1]!, piece, pieces.slice(at + 1));
    notes.push(isJoined ? `${notes.pop()}${joint} ${piece}` : piece.replace(/^(?:and|then) /, ''));
  });
  return notes;
}

/** A dash parts two notes unless it leads into a list. */
const splitAtDashes = (line: string) => (/ [-–] [^,]{1,40},/.test(line) ? [line] : line.split(/ [-–] (?!\d)/));

/** Each separate fact, as typed. */
export const notesIn = (text: string): string[] =>
  sentencesOf(withApostrophes(text).replace(/(\d) ?mins?\./g, '$1 minutes.'))
    .flatMap((sentence) => withoutFullStop(oneLine(sentence).replace(/^(?:[-*•]|\d{1,2}[.)] ) ?/, '')).split('; '))
    .flatMap(splitAtDashes)
    .flatMap(splitAtCommas)
    .filter((note) => /[\p{L}\d]/u.test(note));
