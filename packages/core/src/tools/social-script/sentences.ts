// One note as a whole sentence, where only one sentence can be meant.
import nlp from 'compromise';
import { withArticle } from '../../account/articles';
import { isEverydayVerb, plainVerb } from '../../account/grammar';
import { capitalise, uncapitalise, wordCount, wordSet } from '../../text/words';
import { asSubject, inSentence, isClause, isOrder, isPerson, lacksItsSubject, SURE_VERBS, verbPlace } from './clause';
import { articleOf, FAMILY_NAME, isName, isNoun, isPlural, PLACES, takesNoArticle } from './nouns';
import { CLOCK, DATE, DAY, MONTH, pattern } from './shorthand';
import { AUXILIARIES, DETERMINERS, keyOf, PREPOSITIONS, PRONOUNS } from './small-words';

const WHEN = String.raw`(?:tomorrow|today|tonight|some ?time\b|next (?:week|term|month|year|${DAY})|this (?:week|term|morning|afternoon|${DAY})|(?:every|each) (?:other |second )?(?:${DAY}|day|week|morning|afternoon|term|month|year)|(?:once|twice|\w+ times) an? (?:day|week|term|month|year)|first thing|all (?:day|week|morning|afternoon))`;
const AMOUNT = String.raw`(?:(?:about|around|up to|under|over|roughly|only|less than) )?(?:\d[\d.]*(?: to \d+)?|an?|a few|a couple of|one|two|three|four|five|six|ten|twenty|half an) (?:whole |full |school )?(?:second|minute|hour|day|night|week|month|term)s?(?: and a half| \d+ (?:minutes|nights?))?`;
const DURATION = pattern(
  String.raw`^(usually )?(?:for )?(${AMOUNT})(?: long| max| in total| or so|ish)?( each(?: way| time)?)?$`,
);
const A_TIME = pattern(String.raw`(?:(?:on|at|from|in|by) )?(?:${DATE}|${CLOCK}|${WHEN}|(?<=in )${MONTH}\b|period \d)`);
const OPENS_WITH_TIME = pattern(String.raw`^(?:usually |probably |only )?${A_TIME.source}`);
const ENDS_WITH_TIME = pattern(String.raw`^(.{2,60}?) (${A_TIME.source}.*)`);
const ENDS_WITH_LENGTH = pattern(String.raw`^(\w+(?: (?!for|in|after|every|about|around)\w+)?) (${AMOUNT})$`);
const STATES = wordSet(`
  tied recorded filmed due compulsory optional allowed provided available required needed welcome open closed shut locked free full empty fine ok
  okay loud noisy quiet quieter busy crowded dark dim bright hot cold warm wet muddy slippery echoey heavy tight deep
  shallow big small long short quick slow different unchanged unknown untimed timed confirmed decided chosen known
  appointed hired announced unannounced cancelled canceled covered banned supervised included collected handed kept
  stored served called picked marked seated broken ready likely possible private present away absent nearby online
  indoors outdoors outside inside upstairs downstairs early late far safe booked mixed shared dimmed checked taken given
`);
const DEGREE = /^(?:not|still|also|all|very|quite|really|a|bit|usually|often|sometimes|always|yet|too|pretty|fully)$/;
const A_CHOICE =
  /^(?:can(?:not|['’]t)?(?! (?:be|get (?:a bit |quite |very )?\w+$|take \d|hurt|sting)\b)|(?:do|does)(?:n['’]t| not) (?:have|need) to|ha(?:s|ve) to|needs? to|must|should|may (?:use|bring|wear|sit|leave|take|have to)|might have to) /i;
const SAID_OF_AN_EVENT =
  /^(?:usually |only |sometimes )?(?:takes (?:about|place|around|half|up to|an? (?:hour|few|minute|while)|\d+)|lasts|starts|begins|ends|finishes|happens|costs|runs (?:for|from|until)|depends|involves|includes|stings|sounds|smells|echoes|(?:goes|gets|can (?:be|get)) (?:a bit |very |quite )?(?:dark|dim|loud|noisy|busy|crowded|bumpy|muddy|hot|cold|quiet)\b|(?:might|may|could|can) (?:not )?(?:happen|rain|tickle|sting|hurt|bleed|change|take|last|run|be(?! (?:an?|some|lots)\b| \w+s$)))/i;
const A_SCHOOL = /^\p{Lu}.* (?:Academy|School|College|High|Middle|Intermediate|Primary|Elementary|Grammar|Secondary)$/u;
const LONGEST_NAME = 5;

type Rule = readonly [test: RegExp, write: (note: string) => string];

const withItsPreposition = (time: string) =>
  time
    .replace(pattern(`^(?=(?:${DATE}|\\d{1,2}\\w\\w) to )`), 'from ')
    .replace(pattern(`^(usually |probably |only )?(?=${DATE})`), '$1on ')
    .replace(pattern(`^(?=${CLOCK})`), 'at ')
    .replace(/^(?=period \d)/i, 'in ');

/** For notes with no subject, whose first words say what kind they are. */
const SET_FORMS: readonly Rule[] = [
  [
    DURATION,
    (note) =>
      uncapitalise(note)
        .replace(DURATION, `It $1${/second|minute|hour/.test(note) ? 'takes' : 'lasts'} $2$3`)
        .replace(/(?<=days|hours?) (?=\d)/, ' and '),
  ],
  [pattern(`^${AMOUNT} (?:on|by|in|each way)\\b`), (note) => `It is ${uncapitalise(note)}`],
  [A_CHOICE, (note) => `I ${uncapitalise(note.replace(/^\S+/, plainVerb))}`],
  [
    /^(?:due|expected|aiming to be|should be) (?:back|home) /i,
    (note) =>
      note.replace(
        /^.*?(back|home) (.*)/i,
        (_, where: string, time: string) => `The plan is to be ${where} ${withItsPreposition(time)}`,
      ),
  ],
  [
    /^no (?:labels?|logos?|phones?|watches|talking|running|diving|touching|jewell?e?ry|gum|nuts)\b(?!.* allowed)/i,
    (note) => `The rule is ${uncapitalise(note)}`,
  ],
  [
    /^(?:an? )?(?:togs|swimmers|bathers|swimsuit|trunks|towel|wellies|gumboots|raincoat|sunscreen|hat|water bottle) and /i,
    (note) =>
      `I will need my ${uncapitalise(note)
        .replace(/\ban? /g, '')
        .replace(/ and (?=.* and )/g, ', ')}`,
  ],
  [/^(?:not )?allowed /i, (note) => `I am ${uncapitalise(note)}`],
  [/^(?:don['’]t|do not|won['’]t) (?:yet )?know\b/i, (note) => `We ${uncapitalise(note)}`],
  [/^(?:not sure|unsure|not told)\b/i, (note) => `We are ${uncapitalise(note)}`],
  [
    /^no (?:need|idea)\b/i,
    (note) => note.replace(/^no need/i, 'There is no need').replace(/^no idea/i, 'We do not know'),
  ],
  [/^same (?:as|every|each)\b/i, (note) => `It is the ${uncapitalise(note)}`],
  [/^(?:same|own) /i, (note) => `I will have ${/^own/i.test(note) ? 'my' : 'the'} ${uncapitalise(note)}`],
  [SAID_OF_AN_EVENT, (note) => `It ${uncapitalise(note).replace(/(?<=^\w+ ).*/, withItsPreposition)}`],
  [
    pattern(`^(?:start|starting|finish|finishing|end|ending|from(?! .* to )) (?:${A_TIME.source}|after |at \\d)`),
    (note) =>
      note.replace(
        /^(\w+) (.*)/,
        (_, verb: string, time: string) => `It ${/^s|^fr/i.test(verb) ? 'starts' : 'ends'} ${withItsPreposition(time)}`,
      ),
  ],
  [/^(?:might|may|will|could) be /i, (note) => `There ${uncapitalise(note)}`],
  [/^(?:mornings?|afternoons?|half days?) only\b/i, (note) => `It will be ${uncapitalise(note)}`],
  [pattern(`^${MONTH}$`), (note) => `It is in ${capitalise(note)}`],
  [/^(?:straight |just )?(?:after|before|during|from \d|until)\b/i, (note) => `It is ${uncapitalise(note)}`],
  [/^packed lunch(?:$| (?:back|at|in|on) )/i, (note) => `I will have a ${uncapitalise(note)}`],
  [/^not (?:his|her|their|my|anyone['’]s) fault$|^not an? |^not for /i, (note) => `It is ${uncapitalise(note)}`],
  [/^(?:about )?\d+ (?:in|to|per) (?!\d)/i, (note) => `There are ${uncapitalise(note).replace(/\d+/, '$& people')}`],
  [
    /^(?:seat|lane|locker|peg|table|bus|group|cabin) (?:number )?[A-Z]?\d+$/i,
    (note) => `My ${uncapitalise(note).replace(/ (?=\S+$)/, ' is ')}`,
  ],
  [
    /^(?:back|front|end of (?:the |a )?) ?row\b/i,
    (note) => `I will be ${/^end/i.test(note) ? 'at' : 'in'} the ${uncapitalise(note)}`,
  ],
  [/^[£$€]\d[\d.]*(?: each| entry| (?:on|at) the door)?$/, (note) => `It costs ${note}`],
  [
    /^(?:about )?\d[\d.]* ?(?:km|m|miles?|metres|meters)(?:$| (?:a?round|along|through|across) )/i,
    (note) => `It is ${uncapitalise(note)}`,
  ],
  [
    /^(?:announced|parked|held|done|given out|run|led|chosen|picked|decided) (?:in|on|at|by|every) /i,
    (note) => `It is ${uncapitalise(note)}`,
  ],
  [
    /^no (?:\w+ ){1,3}(?:allowed|needed|required|given)\b/i,
    (note) => note.replace(/(\w+) (?=allowed|needed|required|given)/, (_, noun: string) => `${noun} ${be([noun])} `),
  ],
  [/^(?:ground|first|second|third|top) floor$/i, (note) => `It is on the ${uncapitalise(note)}`],
  [
    /^(?:in )?(?:pairs|(?:small )?groups(?: of \w+)?)$/i,
    (note) => `We will be in ${uncapitalise(note).replace(/^in /, '')}`,
  ],
  [/^then (?:out|back|in|on|over|up|down) /i, (note) => note.replace(/^then/i, 'Then we go')],
  [/^(?:top|bottom|middle|end) (?:locker|bunk|peg)$/i, (note) => `I will have ${asThing(note)}`],
  [/^\d+ minute \w+ each$/i, (note) => `We have a ${note}`],
  [/^room [A-Z]?\d+$/i, (note) => `It is in ${note}`],
  [
    /^(?:(?:own|home|old|normal|warm) clothes|(?:full |school |normal )?uniform|PE kit)$/i,
    (note) => `We wear ${uncapitalise(note).replace(/^own/, 'our own')}`,
  ],
  [/^(?:need|needs) (?!(?:to|it|them)\b)/i, (note) => `I need ${asThing(note.replace(/^\w+ /, ''))}`],
  [
    /^(?!no |bring |wear |use|show|has |get|take|scan|swipe)(?:[\w%-]+ ){1,2}(?:pass|pencil case|bottle|extra time|rest breaks)$/i,
    (note) => `I will have ${asThing(note)}`,
  ],
  [
    /^(?:with|on stage|in (?:M\w+\.? \w+['’]s|an?|the \w+) (?:group|team))\b/i,
    (note) => `I will be ${uncapitalise(note)}`,
  ],
  [
    /^(?:going )?by (?:coach|bus|minibus|train|taxi|car|ferry)\b/i,
    (note) => `We go ${uncapitalise(note).replace(/^going /, '')}`,
  ],
];

const isState = (words: readonly string[]) => {
  const [state, next] = words.map(keyOf).filter((word) => !DEGREE.test(word));
  return (
    STATES.has(state ?? '') &&
    (!next || PREPOSITIONS.has(next) || /^(?:and|but|if|when|back|the|week|\d.*)$/.test(next))
  );
};

const be = (subject: readonly string[]) => {
  const end = subject.findIndex((word) => PREPOSITIONS.has(word));
  return subject.includes('and') || isPlural(subject.at(end < 0 ? -1 : end - 1)!) ? 'are' : 'is';
};

/** The verb that a note such as "hats compulsory" or "lights off" leaves out at this place. */
function verbBefore(subject: readonly string[], rest: readonly string[]): string | undefined {
  const [head, said] = [keyOf(subject.at(-1)), rest.join(' ')];
  if (DETERMINERS.has(head) || PREPOSITIONS.has(head) || DEGREE.test(head) || /^(?:and|or|then|\d+)$/.test(head))
    return undefined;
  const isTooFar = subject.some((word) => PREPOSITIONS.has(word));
  if (
    /^(?:off|on|out|down|up|away|under)(?:$| (?:at|in|by|for|before|after|during|and|\d))/.test(said) &&
    !isTooFar &&
    !isPerson(subject)
  ) {
    const verb = /^off/.test(said) && !/^(?:lights?|music|phones?|power)$/.test(head) ? 'come' : 'go';
    return be(subject) === 'are' ? verb : `${verb}${verb === 'go' ? 'es' : 's'}`;
  }
  if (/^(?:still |all )?(?:the )?same(?: as .*)?$/.test(said))
    return `${be(subject)}${/^same/.test(said) ? ' the' : ''}`;
  if (/^(?:as (?:normal|usual)$|to be (?:confirmed|decided)|not (?:yet )?\w+ed\b)/.test(said)) return be(subject);
  if (/^(?:still|now) \p{Lu}/u.test(said) || (isPerson(subject) && /^M(?:rs?|s|iss)\.? \S+$/.test(said)))
    return be(subject);
  if (isState(rest) && !isTooFar && !/^called/.test(said) && !STATES.has(head)) return be(subject);
  const isSomeone =
    (isPerson(subject) || FAMILY_NAME.test(subject[0]!)) &&
    !isTooFar &&
    !/['’]s$/.test(subject[0]!) &&
    !/^(?:class|school|dog|baby)$/.test(head) &&
    !/^(?:no|lots|\d+)$/i.test(subject[0]!);
  return isSomeone && /^(?:still |not |also )?(?:\w{2,}ing\b|(?:in|on|at|with|t?here)\b)/.test(said)
    ? 'will be'
    : undefined;
}

function withItsVerb(note: string): string | undefined {
  const words = note.split(' ');
  if (/^no /i.test(note) || words.some((word) => AUXILIARIES.has(keyOf(word)) && word !== 'be' && word !== 'May'))
    return undefined;
  for (let at = 1; at < Math.min(words.length, LONGEST_NAME + 1); at++) {
    const [subject, rest] = [words.slice(0, at), words.slice(at)];
    const verb = verbBefore(subject, rest);
    if (verb)
      return `${asSubject(subject.join(' '))} ${verb} ${rest.join(' ')}`
        .replace(/will be (still|not|also)/, 'will $1 be')
        .replace(pattern(`(?<= out| off) (?=${CLOCK}|\\d+$)`), ' at ');
  }
  const [, lasting, length] = ENDS_WITH_LENGTH.exec(note) ?? [];
  if (lasting && isThing(lasting)) return `${asSubject(lasting)} ${be(lasting.split(' '))} ${length} long`;
  const [, thing = '', time = ''] = ENDS_WITH_TIME.exec(note) ?? [];
  const subject = thing.split(' ');
  if (
    !thing ||
    !(isThing(thing) || FAMILY_NAME.test(thing)) ||
    /^(?:every|each|once|twice|all)/.test(time) ||
    /^(?:\d+|one|two|three|four) /i.test(thing)
  )
    return undefined;
  if (/\b(?:teacher|sub|substitute|reliever|visitor)$/i.test(thing))
    return `There will be ${asThing(thing)} ${withItsPreposition(time)}`;
  if (subject.length === 1 && FAMILY_NAME.test(thing))
    return `I will be ${/['’]s$/.test(thing) ? 'at' : 'with'} ${capitalise(thing)} ${withItsPreposition(time)}`;
  return `${asSubject(thing)} ${be(subject)} ${withItsPreposition(time)}`;
}

const NOT_IN_A_NAME =
  /^(?:still|now|then|each|off|all|but|so|maybe|mostly|mainly|usually|sometimes|often|just|very|only|as|e\.g|please)$/;

/** In "lock turns left" and "library open", the name has ended and something is being said of it. */
const saysSomething = (word: string, at: number, name: readonly string[]) =>
  at > 0 &&
  !DETERMINERS.has(name[at - 1]!) &&
  !/^(?:and|or|\d+)$/.test(name[at - 1]!) &&
  ((SURE_VERBS.has(word) && !isNoun(word)) ||
    /^(?:go|come|get|stay)$/.test(word) ||
    (STATES.has(word) && !STATES.has(name[at - 1]!)) ||
    (at < name.length - 1 &&
      word !== plainVerb(word) &&
      isEverydayVerb(plainVerb(word)) &&
      !/^(?:and|or)$/.test(name[at + 1]!)));

/** Names something, perhaps with where or when it is. Its last word before those has to be known as a noun. */
export function isThing(note: string): boolean {
  const words = note
    .replace(/ a (?:day|week)(?= )| \(.*| (?:only|afterwards|after|sometimes|every \w+|an? (?:day|week))$/, '')
    .split(' ');
  const end = words.findIndex(
    (word) => PREPOSITIONS.has(word) || /^(?:called|once|while|unless|that|which|who|where|not)$/.test(word),
  );
  const name = end < 0 ? words : words.slice(0, end);
  const [keys, head = ''] = [name.map(keyOf), name.at(-1)];
  const isNamed = /^[\p{Lu}\d]/u.test(head) && (name.length > 1 || /^\p{Lu}+s?$/u.test(head));
  return (
    (isNamed || words[end] === 'called' || isNoun(head) || /^\w{3,}ing$|^\w+-\w+$/.test(head)) &&
    keys.filter((word) => !DETERMINERS.has(word) && !/^(?:and|or)$/.test(word)).length <= LONGEST_NAME &&
    !keys.some(
      (word, at) =>
        PRONOUNS.has(word) ||
        AUXILIARIES.has(word) ||
        NOT_IN_A_NAME.test(word) ||
        (at > 0 && /^(?:no|an?|the|if|when)$/.test(word) && !/^(?:and|or)$/.test(keys[at - 1]!)),
    ) &&
    !/^(?:announced|held|done|given|taken|run|led|chosen|picked|decided|kept|made)$|^\d+[a-z]{1,2}$(?<!st|nd|rd|th)/.test(
      keys[0]!,
    ) &&
    !(name.length === 1 && !articleOf(head) && nlp(keys[0]!).has('#Adjective')) &&
    !keys.some(saysSomething) &&
    !/ (?:on|off|up|down|under|in|out)$/.test(note) &&
    !/[:=?]/.test(note.replace(/\d:\d/g, ''))
  );
}

export function asThing(note: string): string {
  const [, name = '', rest = ''] =
    /^(.*?)( (?:afterwards|called|if|when|every|each|until|only|not|once|sometimes)\b.*)?$/.exec(inSentence(note))!;
  const head = name.split(' ').find((_, at, words) => !words[at + 1] || PREPOSITIONS.has(words[at + 1]!))!;
  const isCounted = /^(?:about|around|several|many|four|five|six|ten|extra|other)\b/i.test(name);
  return (
    (isCounted || (takesNoArticle(head) && !/packed/.test(name)) ? name : withArticle(name)) +
    rest.replace(/^ not /, ', not ')
  );
}

function asPlace(note: string): string | undefined {
  const words = note.split(' ');
  if (A_SCHOOL.test(note)) return `The school is ${note}`;
  const isNamed = words.length > 1 && words.every((word) => /^\p{Lu}/u.test(word));
  if (/^St\.? \p{Lu}/u.test(note) || (isNamed && PLACES.has(keyOf(words.at(-1))))) return `It is at ${note}`;
  if (/^\w+['’]s(?: house)?$/.test(note) && FAMILY_NAME.test(words[0]!)) return `I will be at ${note}`;
  if (/^(?:hospital|clinic|leisure cent(?:re|er))$/i.test(note)) return `It is at the ${note.toLowerCase()}`;
  const isVenue =
    /^(?:the )?(?:medical|music|art|meeting|staff|nurse['’]s) (?:room|office)$|^(?:the )?(?:(?:main|school|sports|big|town|village|parish|local|leisure) )?(?:hall|gym|library|church|cafeteria|auditorium|cent(?:re|er))$/i;
  return isVenue.test(note) ? `It is in the ${note.toLowerCase().replace(/^the /, '')}` : undefined;
}

function asWholeClause(note: string): string {
  const words = note.split(' ');
  const at = verbPlace(note);
  const subject = words.slice(0, at).join(' ');
  if (/^\p{Lu}\p{Ll}+ is \d{1,2}$/u.test(note) && !articleOf(subject)) return note;
  return `${/^(?:partner|buddy|carers?|(?:key|social) worker|peg|locker|seat|desk|kit|group|birthday)$/i.test(subject) ? `My ${subject.toLowerCase()}` : asSubject(subject)} ${words.slice(at).join(' ')}`;
}

function withItsSubject(note: string, who: string): string | undefined {
  if (
    pattern(String.raw`^(?:back|home) (?:in|at|on|by|for|after|before|to|about|around|home|${A_TIME.source})`).test(
      note,
    )
  )
    return `${who} will be ${uncapitalise(note).replace(/(?<=^\w+ ).*/, withItsPreposition)}`;
  if (lacksItsSubject(note))
    return `${who} ${uncapitalise(/^(?:I|They)$/.test(who) ? note.replace(/^((?:just|only|also|usually|still|sometimes) )?(\S+)/i, (_, adverb = '', verb: string) => adverb + plainVerb(verb)) : note)}`;
  if (isOrder(note)) return uncapitalise(note).replace(/^(then )?/, '$1I ');
  const isDoing =
    /^(?:mostly |mainly )?\w{2,}ing (?:(?:an?|the|his|her|my|to|with|at|in|on|up|out|there|back|home)\b|(?<!(?:flash|chang|swimm|runn|danc|sleep|climb|boxing|hear)ing )(?!rooms|lessons|bags|times|shoes|sessions)\w+s\b)/i;
  return (isDoing.test(note) ||
    /^(?:making|doing|using|playing|watching|learning|eating|wearing|visiting) \w/i.test(note)) &&
    !/^(?:morning|evening|nothing|something|everything|building|meeting)/i.test(note)
    ? `${who} will be ${uncapitalise(note)}`
    : undefined;
}

/** Undefined for a note that only names something, or that cannot be read. `who` does whatever has no subject. */
export function asSentence(note: string, who = 'I'): string | undefined {
  const words = note.split(' ');
  const set =
    isClause(note) && !A_CHOICE.test(note) && !/^(?:don|not sure|might|may |could|due |should be)/i.test(note)
      ? undefined
      : SET_FORMS.find(([test]) => test.test(note));
  if (set) return set[1](note);
  if (isClause(note) && !isOrder(note) && !lacksItsSubject(note)) return asWholeClause(note);
  const [, term, meaning] = /^([^=]{2,40}) ?= ?(.+)/.exec(note) ?? [];
  if (term) return `${asSubject(term.trim())} means ${meaning}`;
  const afterTime = note
    .replace(pattern(`(?:${A_TIME.source}|mornings?|afternoons?|evening|night|and|,)`, 'gi'), '')
    .trim();
  const isOnlyTime =
    !afterTime ||
    PREPOSITIONS.has(keyOf(afterTime.split(' ')[0])) ||
    /^(?:\d|only|usually|probably|the \d)/i.test(afterTime);
  if ((OPENS_WITH_TIME.test(note) || /^\d\d?\w\w to /.test(note)) && isOnlyTime)
    return `It is ${withItsPreposition(inSentence(note)).replace(/(?<= to \w+day) from/, ', from')}`;
  const timeFirst = OPENS_WITH_TIME.test(note) && note.endsWith(afterTime) && !/^(?:in|by) /i.test(note);
  const time = withItsPreposition(note.slice(0, -afterTime.length).trim());
  const where = timeFirst
    ? (asPlace(afterTime) ?? (/^(?:break|lunch|recess|assembly)(?:time)?$/.test(afterTime) && `It is at ${afterTime}`))
    : undefined;
  if (where) return where.replace(/^It is /, `It is ${time}, `);
  if (timeFirst && wordCount(afterTime) <= 2 && isThing(afterTime))
    return `${asSubject(afterTime)} ${be(afterTime.split(' '))} ${time}`;
  if (/^(?:in|at|on|outside|inside|near|next to|by|for|to raise)\b/i.test(note) || isState(words))
    return `It is ${uncapitalise(note)}`;
  const isOnlySomeone = wordCount(note) <= 2 && /^(?:M(?:rs?|s|iss|x|me)|Dr|Whaea|Matua)\b/.test(note);
  if (isOnlySomeone) return `${note} will be there`;
  return withItsSubject(note, who) ?? asPlace(note) ?? withItsVerb(note);
}

/** A lone name could be a person, a pet or a place. */
export const isOnlyAName = (note: string): boolean =>
  wordCount(note) <= 2 && isName(note.split(' ')[0]!) && !articleOf(note.split(' ').at(-1)!);
