// Notes as sentences, where only one sentence can be meant. Any other note is left for the model, or shown as a note.
import { hasFiniteVerb, isEverydayVerb, isNounPhrase, plainVerb } from '../../account/grammar';
import { capitalise, uncapitalise } from '../../text/words';
import { CLOCK, DATE, DAY, MONTH, pattern, spelledOut } from './shorthand';

const WHEN = String.raw`(?:tomorrow|today|sometime|next (?!to|door)\w+|this (?:week|term|morning|afternoon|${DAY})|every (?:other )?(?:${DAY}|day|week|morning|afternoon))`;
const JOINT = String.raw`(?:in|at|on|with|by|for|after|before|during|outside|inside|from|until|near|next to|to|and|or|about|around|all day)`;
/** Things and people that take "the", as the subject of a note. */
const COUNTED = String.raw`(?:(?:first|last|new|fire|whole|school|main|head|supply|cover|swimming|quiet|lunch|class|form|usual|bus|changing) ){0,2}(?:alarm|bell|visit|visitor|class|coach|bus|van|minibus|taxi|train|trip|journey|pool|hall|gym|room|test|exam|teacher|tutor|nurse|dentist|doctor|lesson|party|appointment|photographer|invigilator|secretary|chair|machine|camera|timer|priest|needle|injection|flight|funeral|drill|classroom|house|garden|performance|instructor|driver|audience|baby|session|meeting|cage|dog|timetable|office|library|door|gate|music|water|guide|leader|principal|sub|disco|concert|club|ceremony|film|TA|aide|siren|costume|gown)`;
const SUBJECT = String.raw`(?:I|we|you|s?he|they|it|there|this|that|every(?:one|body)|no(?:body| one)|some(?:one|body)|not every\w+|the|an?|his|her|my|our|their|M(?:rs?|s|iss|x|me)|Dr|m[uoa]m|dad|gran\w*|nana?|aunt\w*|uncle|(?:\w+ ){1,2}M(?:rs?|s))`;
const AUXILIARY = String.raw`(?:is|are|was|were|will|has|have|can|may|might|would|do|does)(?:n['’]t)?`;
const DURATION = pattern(
  String.raw`^(usually )?((?:about |around |up to )?(?:\d[\d.]*|an?|one|two|three|four|five|half an) ?(?:minute|hour|day|night|week|month)s?(?: \d+ (?:minutes|nights?))?)(?: long)?$`,
);
const A_CHOICE =
  /^(?:can(?! (?:be|get (?:a bit |quite |very )?\w+$|take \d|hurt|sting)\b)|(?:do|does)(?:n['’]t| not) (?:have|need) to|ha(?:s|ve) to|needs? to) /i;
const SAID_OF_AN_EVENT =
  /^(?:takes (?:about|place|around|half|an? (?:hour|few|minute|while)|\d+)|lasts|starts|begins|ends|finishes|happens|costs|(?:goes|gets|can (?:be|get)) (?:a bit |very |quite )?(?:dark|dim|loud|noisy|busy|crowded|bumpy|muddy|hot|cold)|(?:might|may|could) (?:not )?(?:happen|rain|tickle|sting|bleed|change$))\b/i;
const A_PLAIN_ORDER =
  /^(?:bring|wear|choose|sit|put|wait|tell|ask|go|meet|line up|say|eat|stay|arrive|follow|listen|hand in|(?:use|get|take|press)(?= (?:an?|the|his|her|my) )) \w/i;
const OPENS_WITH_A_SUBJECT = pattern(
  String.raw`^(?:(?:then|first|sometimes|usually|afterwards),? )?${SUBJECT}\b|^(?:\w+ ){0,2}(?:\w+[^s\W]s|people|children|staff|lunch|dinner|break|recess) (?:${AUXILIARY}|stay|get|go|come|walk|sit|wear|watch|help)\b|^(?:if|when|after|before|on|at|in|below)\b.* (?:I|we|s?he|they|it|there) `,
);
const CARRIES_ON = pattern(
  String.raw`^(?:${JOINT}|but|so|which|because|including|like|not|then|I|we|s?he|they|it|the)\b`,
);
const OPENS_WITH_NAME = pattern(
  String.raw`^(?:(?!\w+ing |New |First |Class |School )[A-Z]\w+[ -][A-Z\d]|(?:M(?:rs?|s|iss)|Dr|M[uoa]m|Dad|Christmas|Easter|Diwali|Eid|Halloween|Valentine|Lego|Minecraft|Google|English|French|Spanish|\w+day)\b)`,
  '',
);

export const asNote = (typed: string): string => {
  const note = spelledOut(typed);
  return OPENS_WITH_NAME.test(note) ? note : uncapitalise(note);
};

/** "Leaves on Monday" has a verb, but does not say whose. */
export function lacksItsSubject(note: string): boolean {
  const word = note.split(' ')[0]!;
  return (
    /^(?:has|gets|needs|keeps|knows|goes|comes|sits|stays|brings|wears|meets|eats|leaves|arrives|chooses|waits|takes|uses|lives|will|won['’]t|doesn['’]t|does not) (?!(?:are|will)\b)/i.test(
      note,
    ) ||
    (plainVerb(word) !== word && isEverydayVerb(plainVerb(word)) && /^\w+ (?:an?|the|his|her|my|it|them)\b/i.test(note))
  );
}

type Rule = readonly [test: RegExp, write: (note: string) => string];

const timed = (time: string) =>
  pattern(
    String.raw`^${time}(?: (?:mornings?|afternoons?|evening|night|${DATE}))?(?:$| (?!at ${CLOCK} (?!${JOINT}))${JOINT}\b)`,
  );

/** For notes that say when, how long or what is allowed. They mean the same wherever they stand. */
const SELF_CONTAINED: readonly Rule[] = [
  [
    DURATION,
    (note) =>
      uncapitalise(note)
        .replace(DURATION, `It $1${/minute|hour/.test(note) ? 'takes' : 'lasts'} $2`)
        .replace(/(?<=days|hours?) (?=\d)/, ' and '),
  ],
  [A_CHOICE, (note) => `I ${uncapitalise(note.replace(/^\S+/, plainVerb))}`],
  [/^allowed to /i, (note) => `I am ${uncapitalise(note)}`],
  [/^(?:don['’]t|do not) know\b/i, (note) => `We ${uncapitalise(note)}`],
  [/^not sure\b/i, (note) => `We are ${uncapitalise(note)}`],
  [/^same \w+(?: \w+| and \w+)?$/i, (note) => `I will have the ${uncapitalise(note)}`],
  [
    pattern(
      String.raw`^${COUNTED} (?:${AUXILIARY}|(?:leave|take|start|end|last|ring|sound|come|goe|get|stay|use|wear|know|open|close|visit|sit|walk|check|look|ask|help|meet|arrive|announce|tell|show|give|live)s) (?!of\b)`,
    ),
    (note) => `The ${uncapitalise(note)}`,
  ],
];

/** After a comma, these could be about whatever came before. */
const AT_THE_START: readonly Rule[] = [
  [SAID_OF_AN_EVENT, (note) => `It ${uncapitalise(note).replace(pattern(`^\\w+ (?=${DATE})`), '$&on ')}`],
  [/^(?:might|may|will|could) be (?:an? |some |lots |\w+s$)/i, (note) => `There ${uncapitalise(note)}`],
  [pattern(`^${DAY} to `), (note) => `It is from ${note}`],
  [timed(DATE), (note) => `It is on ${note}`],
  [timed(CLOCK), (note) => `It is at ${note}`],
  [pattern(`^${MONTH}$`), (note) => `It is in ${capitalise(note)}`],
  [timed(`(?:sometime )?${WHEN}`), (note) => `It is ${uncapitalise(note)}`],
  [/^(?:in|at) the (?:\w+ )?\w+(?:$| with M)/i, (note) => `It is ${uncapitalise(note)}`],
  [/^(?:M(?:rs?|s|iss)|Dr)\.? \w+$/, (note) => `${note} will be there`],
  [timed(`(?:from|starting) ${DATE}(?! to)`), (note) => note.replace(/^\w+/, 'It starts on')],
  [
    /^(?:very|quite|really|a bit) (?:loud|noisy|busy|crowded|dark|bright|hot|cold|echoey)$/i,
    (note) => `It is ${uncapitalise(note)}`,
  ],
  [
    pattern(`^(?:bus|coach|train|taxi|van) (?:at )?${CLOCK}$`),
    (note) => uncapitalise(note).replace(/^(\w+) (?:at )?/, 'The $1 is at '),
  ],
  [
    /^(?:new \w+|sub|date|time|teacher|venue|room) not (?:yet )?(?:\w+ed|chosen|known)(?: yet)?$/i,
    (note) => `The ${uncapitalise(note).replace(' not ', /[^s]s not /.test(note) ? ' are not ' : ' is not ')}`,
  ],
  [/^(?:\w+ ){1,4}staying the same$/i, (note) => note.replace(/(?:is |are )?staying/, 'will stay')],
  [/^packed lunch(?:$| (?:back|at|in|on) )/i, (note) => `I will have a ${uncapitalise(note)}`],
  [
    /^(?:M(?:rs?|s|iss)\.? \w+|m[uoa]m|dad) (?:still )?(?:in|on|at|t?here)\b/i,
    (note) => note.replace(/ (still )?(?=(?:in|on|at|t?here)\b)/, ' will $1be '),
  ],
  [/^not (?:his|her|their|my) fault$/i, (note) => `It is ${uncapitalise(note)}`],
  [/^(?:no|lots of) (?!need|idea|one)\w+(?: \w+(?<!ed))?$/i, (note) => `There will be ${uncapitalise(note)}`],
];

const applied = (rules: readonly Rule[], note: string) => rules.find(([test]) => test.test(note))?.[1](note);

const SURELY_A_CLAUSE =
  /\b(?:would|(?:I|we|they|s?he) \w+)\b|^(?:M(?:rs?|s|iss)\.? \w+|(?:not )?every(?:one|body)) [a-z]+[^s'’]s\b/i;

export function hasItsVerb(note: string): boolean {
  const [first = ''] = note.split(', ');
  return SURELY_A_CLAUSE.test(first) || hasFiniteVerb(first);
}

/** Only plurals, since a lone noun may be a name or want any article. */
export function namesThings(note: string): boolean {
  const things = note.split(pattern(` (?:${JOINT}|every)\\b`))[0]!.replace(/^\d+ /, '');
  return !note.includes(',') && /^(?!\w+ing )[a-z ]+[^su]s$/i.test(things) && isNounPhrase(things);
}

const isWhole = (note: string) =>
  (OPENS_WITH_A_SUBJECT.test(note) && (SURELY_A_CLAUSE.test(note) || hasFiniteVerb(note))) ||
  /^\p{Lu}\p{Ll}+ (?:died|was)\b/u.test(note);

export const standsAlone = (typed: string): boolean =>
  isWhole(typed) || applied(SELF_CONTAINED, spelledOut(typed)) !== undefined;

function withItsSubject(note: string, who: string): string | undefined {
  if (pattern(String.raw`^back (?:${JOINT}|home|${DATE}|${WHEN})\b`).test(note))
    return `${who} will be ${uncapitalise(note).replace(pattern(`^back (?=${DATE})`), 'back on ')}`;
  if (lacksItsSubject(note))
    return `${who} ${uncapitalise(/^(?:I|They)$/.test(who) ? note.replace(/^\S+/, plainVerb) : note)}`;
  return A_PLAIN_ORDER.test(note) && !/^\w+ (?:\w+ )?(?:is|are|will)\b/.test(note)
    ? `I ${uncapitalise(note)}`
    : undefined;
}

export interface Sentence {
  /** Without its full stop. */
  words: string;
  /** False when more notes trail after a comma. */
  isComplete: boolean;
}

/** `who` does whatever a note gives no subject for. */
export function asSentence(typed: string, who = 'I'): Sentence | undefined {
  const note = spelledOut(typed);
  const [first = '', ...rest] = note.split(', ');
  const opening =
    applied(SELF_CONTAINED, first) ??
    (isWhole(first) || (/^(?:if|when|after|before|on|at|in)\b/i.test(note) && isWhole(note)) ? first : undefined) ??
    applied(AT_THE_START, first) ??
    withItsSubject(first, who);
  const isList = / (?:and|or) /.test(rest.at(-1) ?? '');
  return opening === undefined
    ? undefined
    : {
        words: capitalise([opening, ...rest].join(', ')),
        isComplete: isList || rest.every((piece) => CARRIES_ON.test(piece)),
      };
}
