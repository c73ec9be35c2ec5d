// Where a note's subject ends and its verb begins. Settled by lists, since a tagger guesses badly at notes.
import { isEverydayVerb, plainVerb } from '../../account/grammar';
import { uncapitalise, wordSet } from '../../text/words';
import { articleOf, isKnownName, isName, isPlural, PEOPLE, TITLE, wantsThe } from './nouns';
import { AUXILIARIES, DETERMINERS, keyOf, PREPOSITIONS } from './small-words';

/** After a noun, these are verbs far more often than they are part of its name. */
export const SURE_VERBS = wordSet(`
  leave take start begin end finish last ring come go get stay use wear know open close sit ask arrive announce tell give
  live happen say bring need make keep run move lie sleep eat speak teach see hear want cost include contain mean depend
  stop collect lock rattle explain choose decide agree allow send put hold let become sound smell feel look seem hurt
  sting tickle beep buzz echo travel return follow attend supervise lead carry wait meet stand drive cry shout clap cheer
  sing love remain continue rotate vary greet expect provide serve
`);
const PAST = wordSet('died broke burst fell went came left said told got took gave made found had passed happened');
const ADVERBS = wordSet(
  'usually sometimes often always never still also only just then now all normally mostly probably',
);
const LEADING_ADVERB = /^(?:just|only|also|usually|still|sometimes) /i;
const OBJECTS = /^(?:an?|the|his|her|my|our|their|him|me|us|them|it|everyone|home|families|parents|each)$/;
const OPENS_ANOTHER_CLAUSE = wordSet('but so because if when where while until that which who unless once');
const A_PRONOUN = /^(?:i|we|you|s?he|they|it|there|that)(?:'\w+)?$/;
const ADJECTIVES = wordSet(
  'no new different same extra short long early late several few many more first last two three',
);

export const isPerson = (words: readonly string[]): boolean =>
  PEOPLE.has(keyOf(words.at(-1))) || TITLE.test(words.at(-2) ?? '') || (words.length <= 2 && isKnownName(words[0]!));

function isVerbAt(words: readonly string[], at: number): boolean {
  const [word, next] = [keyOf(words[at]), keyOf(words[at + 1])];
  if (/^\p{Lu}/u.test(words[at]!)) return false;
  if (AUXILIARIES.has(word) && !/^be/.test(word)) return keyOf(words[at - 1]) !== 'to';
  const subject = words.slice(0, at).filter((each) => !ADVERBS.has(keyOf(each)));
  const last = keyOf(subject.at(-1));
  const isYearGroup = /^(?:year|grade)$/.test(keyOf(subject.at(-2)));
  if (!last || DETERMINERS.has(last) || PREPOSITIONS.has(last) || ADJECTIVES.has(last) || /^(?:and|or)$|'s$/.test(last))
    return false;
  if (/^(?:starts|begins|ends|finishes)$/.test(word) && /^(?:next|on|in|at|after|tomorrow)$/.test(next)) return true;
  if (PAST.has(word)) return word !== 'left' || isPerson(subject);
  const verb = plainVerb(word);
  const isSeveral =
    isPlural(last) || /^(?:tall|short|old|young)est$/.test(last) || subject.includes('and') || isYearGroup;
  const agrees =
    verb === word
      ? isSeveral || (/^(?:class|audience|family|team)$/.test(last) && SURE_VERBS.has(verb))
      : !isPlural(last) || isPerson(subject);
  if (!agrees || (/^\d+$/.test(last) && !isYearGroup)) return false;
  if (SURE_VERBS.has(verb)) return true;
  const isDoing = isEverydayVerb(verb) || /^(?:visit|text|email|phone|help|flash|squirt)$/.test(verb);
  return (
    isDoing &&
    (OBJECTS.test(next) ||
      (isPerson(subject) &&
        (!/^(?:class|school)$/.test(last) || /^(?:whole|the|our|from)$/.test(keyOf(subject.at(-2))))) ||
      (verb === word && PREPOSITIONS.has(next) && last !== 'sports'))
  );
}

/** The place of the main verb among the words, or -1 if the note has no subject with a verb. */
export function verbPlace(note: string): number {
  const words = note.split(' ');
  const start = words.findIndex((word) => !ADVERBS.has(keyOf(word)));
  if (A_PRONOUN.test(keyOf(words[start])) && words.length > start + 1) return start + 1;
  for (let at = 1; at < words.length; at++) {
    if (OPENS_ANOTHER_CLAUSE.has(keyOf(words[at]))) return -1;
    if (/^(?:i|we|s?he|they)(?:'\w+)?$|^(?:it|there)'s$/.test(keyOf(words[at])))
      return /^(?:if|when|after|afterwards|before|on|at|in|once|during|first|next|every|some|most|for)$/.test(
        keyOf(words[0]),
      )
        ? at + 1
        : -1;
    if (isVerbAt(words, at)) return at;
  }
  return -1;
}

export const isClause = (note: string): boolean => verbPlace(note) > 0;

/** "Lies on a mat" has a verb, but does not say whose. */
export function lacksItsSubject(note: string): boolean {
  const [first, next = ''] = note.replace(LEADING_ADVERB, '').split(' ').map(keyOf);
  if (/^(?:has|hasn't|will|won't|doesn't|does|is|isn't)$/.test(first!)) return true;
  const verb = plainVerb(first!);
  if (verb === first || !next || isClause(note)) return false;
  return SURE_VERBS.has(verb) || (isEverydayVerb(verb) && (OBJECTS.test(next) || /^(?:walk|work|help)$/.test(verb)));
}

const SURE_ORDERS = wordSet(`
  bring wear choose sit put wait tell ask go meet say eat stay arrive follow listen get take leave come keep give stand
  walk find make hold collect enter sing carry lie pay kneel crouch ring call text email
`);

export function isOrder(note: string): boolean {
  const [first = '', next = ''] = note
    .replace(/^then /i, '')
    .split(' ')
    .map(keyOf);
  if (isClause(note) && verbPlace(note) <= 2) return false;
  const hasObject =
    OBJECTS.test(next) || /^(?:up|\d|hands|own)$/.test(next) || /^(?:hand|sign|log|check) in$/.test(`${first} ${next}`);
  return (
    SURE_ORDERS.has(first) ||
    (/^(?:use|press|pick|type|scan|tap|swipe|wash|show|pack|scrape|hang|change|raise|open|read|write)$/.test(first) &&
      next !== '' &&
      next !== 'of') ||
    (isEverydayVerb(first) && hasObject && !/^(?:start|finish|group|line|test)$/.test(next === 'up' ? '' : first))
  );
}

/** Lowers the first letter, unless the note opens with a name. */
export function inSentence(note: string): string {
  const [first = '', second = ''] = note.split(' ');
  const isProper =
    isName(first) ||
    (/^[\p{Lu}\d]/u.test(second) &&
      /^\p{Lu}/u.test(first) &&
      !/^(?:\w+day|[A-Z]{2,}s?|M(?:rs?|s|iss)\.?|\d+[.:]\d+\w*|\d+[ap]m)$/.test(second) &&
      !/ing$|^(?:New|First|Class|School|Whole|Funeral)$/.test(first) &&
      !DETERMINERS.has(keyOf(first)) &&
      !PREPOSITIONS.has(keyOf(first)) &&
      (!/^\d/.test(second) || /^(?:Year|Grade|Room)$/.test(first))) ||
    /^(?:\w+days?(?<!(?:holi|birth|to|week|every|mid)days?)|Christmas|Easter|Halloween|English|French|Spanish|Irish|Mass|Lego|Loop|Tangle|March|May)\b/i.test(
      first,
    );
  return isProper ? note : uncapitalise(note);
}

/** "Alarm" as "The alarm". */
export function asSubject(words: string): string {
  const all = words.split(' ');
  const end = all.findIndex(
    (word, at) => at > 0 && (PREPOSITIONS.has(word) || /^(?:and|or|called)$/.test(word) || TITLE.test(word)),
  );
  const phrase = (end < 0 ? all : all.slice(0, end)).filter((word) => !ADVERBS.has(word));
  const first = keyOf(all[0]);
  const isSettled =
    phrase.length === 0 ||
    phrase.some((word) => DETERMINERS.has(keyOf(word)) && !/^(?:last|next)$/i.test(word)) ||
    [PREPOSITIONS, ADVERBS, OPENS_ANOTHER_CLAUSE].some((kind) => kind.has(first)) ||
    A_PRONOUN.test(keyOf(phrase.at(-1))) ||
    /^(?:\d(?!\d?(?:st|nd|rd|th))|not$|afterwards|(?:some|every|no)(?:one|body|thing))|'s$/.test(first) ||
    /^.+\p{Lu}\p{Ll}/u.test(all[0]!) ||
    (inSentence(words) === words && /^\p{Lu}\p{Ll}/u.test(words));
  if (phrase.length === 1 && articleOf(first) === 'my') return `My ${uncapitalise(words)}`;
  const isOne =
    /^(?:whole|first|last|new|main|rest|nearest|midday)$/.test(first) ||
    /^(?:class|lights|blinds|doors|water|weather)$/.test(keyOf(phrase.at(-1))) ||
    wantsThe(phrase.at(-1) ?? '');
  return !isSettled && isOne && !/^(?:last|next) (?:week|year|term|time)/i.test(words)
    ? `The ${uncapitalise(words)}`
    : words;
}
