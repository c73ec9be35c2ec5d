// Tells apart, in a teacher's goal, what is to be learned from how and where it is taught.
import nlp from 'compromise';
import { contentStems, wordsOf } from '../../text/words';
import { isRealWord } from '../pupil-words/dictionary';
import { isAnOrder } from './own-aim';

/** Numbers and contractions are left out, and spellings of one word are brought together. */
export const stemsOf = (text: string): string[] =>
  contentStems(text.replace(/(?<=[a-z]{3}[iy])z(?=e|ing|ation)/g, 's').replace(/(?<=calculat)ions?/gi, 'e')).filter(
    (each) => /^(?:\p{L}{2}[^']*|3d)$/u.test(each),
  );

/** These say that something is taught, and nothing about what. */
const OF_ANY_LESSON = new Set(
  stemsOf(`
    able accurately activity after analyse answer apply appropriate argue most still assessment basic before begin between book build
    calculate challenge compare confidently consolidate context continue contrast convert correct correctly create
    decide describe determine diff difference different discuss doing draw during efficiently eoc etc evaluate exam example
    explain explore extend fact find first focus form foundation four gcse get give given group happen higher idea
    identify incl including independently interpret intervention intro introduce introduction investigate keep key
    kind know label learn lesson look made main make many measure method mock more much name need new order own part
    plan prac practice practise problem question quiz read real really recap recognise relate represent required
    reteach review revise revision sats say several sheet show simple skill solve sort start step strategy task teach
    tell test than thing three topic two type understand unit use used using variety versus vs way whether word work
    worksheet write
  `),
);
const MATERIALS = new Set(
  stemsOf(`
    ball balloon bar base bead bed biscuit block bottle box cake calculator candy card carton catalogue chalk
    chocolate chromebook class clay cleaner clip coin concrete conker context cookie counter crayon cube cup data
    desmos diagram dice dienes egg farm field flashlight flyer football game garden geogebra globe hand hoop ipad jar
    jelly kai lamp laptop leaves lego life line local lollies macaroni manipulative map marshmallow menu model number
    numicon oreo paper partner pasta pattern phet photo picture pipe pizza plate playdough playground receipt recipe
    rod ruler school score simulation skittles smarties sneaker sport station stick straw string strip sugar sweet
    tape temperature ten tile torch video wall whiteboard wool world yard yarn
  `),
);

const USING = / (?:using|with|through) ([^,:;()]+)/gi;
/** The book or theme that a lesson is taught through. */
const VEHICLE = /,? (?:using (?:the )?\p{Lu}\p{Ll}|(?:based on|link(?:ed|ing)? to|inspired by) )[^.:;()]*/u;
const A_METHOD = /using (?:the )?(?:Pythag|Punnett|Newton|Ohm|Venn|Roman num|Scratch|Python)/;
const NAME = String.raw`\p{Lu}\p{L}+(?: \p{Lu}\p{L}+){0,3}`;
const A_NAMED_PLACE = new RegExp(
  String.raw` (?:in|at|around|near) (?:our|the school|the local) \p{Ll}+| (?:(?:in|at|around|near|from) (?:the )?|(?=${NAME} vs ))(${NAME})(?: (?:to|and|vs) (?:the )?${NAME})?(?=$|[,:;?.]| [(–—-])`,
  'u',
);
/** Only for what is the same lesson wherever it is set, such as a point of grammar. */
const ANY_SETTING =
  / (?:about |on |in (?:an? |the |our |\p{Lu})|(?:of|from|for) \p{Lu}|to (?:describe|write|our )|for (?:an? |our ))[^,:;()]*?(?= with | \(|[,:;)]|$)(?: \([^()]*\))?/u;
const BETWEEN_PARTS = /[;:] |(?<=\?) |\. |,? then | [–—-] |, (?!\d)/;
const BETWEEN_PHRASES = / (?:using|with|by|to|for|where|across|of the) /;
const ASIDE = / \([^()]*\)/g;
const MOST_UNIT_WORDS = 3;
const MOST_NAME_WORDS = 8;

export const partsOf = (statement: string): string[] =>
  statement
    .replace(ASIDE, '')
    .split(BETWEEN_PARTS)
    .filter((part) => subjectWordsOf(part).length > 0);

/** Its parts, and those parts split again where they join two things. */
export const piecesOf = (statement: string): string[] =>
  partsOf(statement).flatMap((part) => [part, ...part.split(/ (?:and|vs) /), ...part.split(BETWEEN_PHRASES)]);

/** The stems that say what is to be learned. */
export function subjectWordsOf(statement: string): string[] {
  const materials = [...statement.matchAll(USING)].flatMap(([, words]) => stemsOf(words!));
  const elsewhere = stemsOf(statement.replace(USING, ' '));
  const words = [...elsewhere, ...materials.filter((each) => !MATERIALS.has(each))];
  return [...new Set(words)].filter((each) => !OF_ANY_LESSON.has(each));
}

const isAPlace = (name: string, phrase: string) =>
  nlp(name).has('#Place') || (!phrase.includes(' vs ') && !wordsOf(name).every(isRealWord));

/** The words, exactly as typed, that give the lesson's book, theme or place. Empty if there are none. */
export function settingOf(statement: string, takesAny = false): string {
  const [vehicle] = VEHICLE.exec(statement) ?? [];
  if (vehicle && !A_METHOD.test(vehicle)) return vehicle;
  const [place, name] = A_NAMED_PLACE.exec(statement) ?? [];
  // In “Angles in Polygons”, the capital is only a heading's.
  if (place && (!name || isAPlace(name, place))) return place;
  return (takesAny && ANY_SETTING.exec(statement)?.[0]) || '';
}

/** A goal without the name of its unit, as in “Earth and space: why we have seasons”. */
export const withoutUnit = (goal: string): string => goal.replace(/^(?:\S+ ){0,2}\S+(?::| [–—-]) (?=\S+ \S+ \S)/, '');

const STUDYING =
  /^(?:(?:understand|explain|describe|explore|identify|investigate|introduce|know|name|recogni[sz]e)(?: and)? )+|^intro(?:duction)? to /i;

/** A few of the teacher's words that name the topic, and so can follow “on”. An order or a question names none. */
export function shortNameOf(statement: string): string | undefined {
  const [first = '', second] = statement
    .replace(VEHICLE, '')
    .replace(ASIDE, '')
    .split(/[:;] | [–—-] /);
  // A few words before a colon or dash name only the unit.
  const opening = second && wordsOf(first).length <= MOST_UNIT_WORDS ? `${first}: ${second}` : first;
  const name = opening.replace(STUDYING, '');
  const isAName = !/[?,]|^(?:that|\w+ (?:an?|the|our|my|their)) /i.test(name) && !isAnOrder(name);
  return isAName && wordsOf(name).length <= MOST_NAME_WORDS && subjectWordsOf(name).length > 0 ? name : undefined;
}

const BEFORE_A_LIST = /[():;.]| [–—-] | (?:of|use|using|among|between|about|on|to|with|for|in|by) (?:the )?/;
const A_TERM = /^(?!incl$|etc$|(?:an?|the|how|why|what|their|its|two|then) )[\p{L}-]{3,}(?: [\p{L}-]{3,})?$/u;

/** Three or more terms that the teacher listed, as in “pitch, tempo and dynamics”. */
export const termsListedIn = (statement: string): string[] =>
  statement
    .split(BEFORE_A_LIST)
    .map((stretch) => stretch.trim().split(/,? and |, | ?\/ ?/))
    .find((items) => items.length > 2 && items.every((item) => A_TERM.test(item) && !isAnOrder(`${item} it`))) ?? [];

export const quoted = (words: string): string =>
  `“${words
    .replace(/[“"]([^“”"]*)[”"]/g, '‘$1’')
    .replace(/[“”"]/g, '')
    .replace(/^[, ]+/, '')}”`;
