// Tells apart, in a teacher's goal, what is to be learned from how and where it is taught.
import nlp from 'compromise';
import { contentStems, wordsOf } from '../../text/words';
import { GLOSSARY } from '../glossary';
import { namesOf } from '../glossary/names';
import { isRealWord } from '../pupil-words/dictionary';

/** Numbers and contractions are left out, and spellings of one word are brought together. */
export const stemsOf = (text: string): string[] =>
  contentStems(text.replace(/(?<=[a-z]{3}[iy])z(?=e|ing|ation)/g, 's').replace(/(?<=calculat)ions?/gi, 'e')).filter(
    (each) => /^(?:\p{L}{2}[^']*|3d)$/u.test(each),
  );

/** These say that something is taught, and nothing about what. */
const OF_ANY_LESSON = new Set(
  stemsOf(`
    intro introduction introduce lesson topic recap review revise revision reteach practice practise learn teach
    understand know explore investigate identify recognise describe explain compare contrast name label sort group
    order find work solve calculate use make draw write read build create show say tell give get keep look test measure
    convert plan basic simple different difference between type kind part main key first new own more than vs versus
    two three four step method skill problem question idea fact example thing way many much happen form apply evaluate
    analyse discuss determine interpret represent including incl during correctly accurately strategy real given etc
    context before after quiz assessment eoc sats mock intervention required consolidate extend challenge task activity
 sheet worksheet book unit their today begin start continue independently confidently efficiently answer
 decide whether relate able correct appropriate several variety made using used doing need higher foundation gcse exam focus word really
  `),
);
const MATERIALS = new Set(
  stemsOf(`
    counter cube block base ten dienes numicon tile rod strip wall card dice coin manipulative concrete bar model number
    line diagram picture photo video clip paper plate string straw stick balloon torch flashlight lamp ball globe ruler
    calculator whiteboard ipad laptop chromebook desmos geogebra phet simulation lego playdough clay crayon chocolate
    sweet candy skittles smarties oreo biscuit cookie pizza cake sugar pasta macaroni marshmallow jelly pipe cleaner bead
    flyer catalogue menu recipe receipt game station pattern school class local garden bed playground yard field sport
    football score data life world context temperature partner hand
  `),
);

const IN_A_TERM = new Set(stemsOf(GLOSSARY.flatMap(namesOf).join(' ')));

const USING = / (using|with|through) ([^,:;()]+)/gi;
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
  / (?:about |on |in (?:an? |the |our |\p{Lu})|(?:of|from) \p{Lu}|to (?:describe|write)|for (?:an? |our ))[^,:;()]*?(?= with | \(|[,:;)]|$)(?: \([^()]*\))?/u;
const BETWEEN_PARTS = /[;:] |(?<=\?) |\. |,? then | [–—-] |, (?!\d)/;
const ASIDE = / \([^()]*\)/g;
const AN_ACTIVITY =
  /\b(?:experiment|practical|lab|debate|game|hunt|fieldwork|role[- ]?play)\b|^(?:making|building|reading an?|designing) /i;
const MOST_NAME_WORDS = 12;

export const partsOf = (statement: string): string[] =>
  statement
    .replace(ASIDE, '')
    .split(BETWEEN_PARTS)
    .filter((part) => subjectWordsOf(part).length > 0);

/** Its parts, and those parts split again where they join two things. */
export const piecesOf = (statement: string): string[] =>
  partsOf(statement).flatMap((part) => [
    part,
    ...part.split(/ (?:and|vs) /),
    part.split(/ (?:using|with|by|to|for) /)[0]!,
  ]);

/** The stems that say what is to be learned. What a lesson is taught “using” is a material, unless it is a term. */
export function subjectWordsOf(statement: string): string[] {
  const materials = [...statement.matchAll(USING)].flatMap(([, link, words]) =>
    stemsOf(words!).filter((each) => link !== 'using' || IN_A_TERM.has(each)),
  );
  const elsewhere = stemsOf(statement.replace(USING, ' '));
  const words = [...elsewhere, ...materials.filter((each) => !MATERIALS.has(each))];
  return [...new Set(words)].filter((each) => !OF_ANY_LESSON.has(each));
}

const isAName = (words: string) => !wordsOf(words).every(isRealWord) || nlp(words).has('#Place');

/** The words, exactly as typed, that give the lesson's book, theme or place. Empty if there are none. */
export function settingOf(statement: string, takesAny = false): string {
  const [vehicle] = VEHICLE.exec(statement) ?? [];
  if (vehicle && !A_METHOD.test(vehicle)) return vehicle;
  const [place, name] = A_NAMED_PLACE.exec(statement) ?? [];
  // In “Angles in Polygons”, the capital is only a heading's.
  if (place && (!name || isAName(name))) return place;
  return (takesAny && ANY_SETTING.exec(statement)?.[0]) || '';
}

/** Something for pupils to do that the teacher added after the topic. */
export const activityIn = (statement: string): string | undefined =>
  partsOf(statement)
    .slice(1)
    .find((part) => AN_ACTIVITY.test(part));

/** What the teacher said that the lesson is taught with. */
export const meansIn = (statement: string): string | undefined => / (using [^,:;().]+)/.exec(statement)?.[1];

/** Whether the goal names several things to be learned. */
export const isAList = (statement: string): boolean =>
  partsOf(statement.replace(settingOf(statement), '').replace(/^[^,]*?(?::| [–—-]) |[()]/g, '')).filter(
    (part) => !AN_ACTIVITY.test(part),
  ).length > 1;

/** The goal in the teacher's own words, or its opening part where the whole would clog every sentence. */
export function shortNameOf(statement: string): string | undefined {
  const bare = statement.replace(VEHICLE, '').replace(ASIDE, '');
  const [opening = ''] = bare.split(/; |(?<=\?) |\. | [–—-] |(?<=(?: \S{1,20}){3}), /);
  return [statement, bare, opening].find((each) => each && wordsOf(each).length <= MOST_NAME_WORDS);
}

export const quoted = (words: string): string => `“${words.replace(/[“”"]/g, '').replace(/^[, ]+/, '')}”`;
