// Things that only a few kinds of task ask for, each found by one pattern.
import { capitalise, listOf, wordsOf } from '../../text/words';
import { clausesOf } from '../pupil-words/clauses';
import { asYours } from '../pupil-words/pronouns';
import type { Particulars } from '../pupil-words/slots';
import { kitIn } from './part-steps';

const PATTERNS: Readonly<Record<string, RegExp>> = {
  reader:
    /\b(?:letter|note|card|postcard) to (?!persuade|convince|say|ask|complain|thank)((?:the|my|our) \w+|\w+)(?: (?:about|for|to|asking|saying|persuading|on|why)\b|$)/i,
  compared: /\bcompar\w+ (?:and contrast\w* )?(?!how\b)([^,]+ (?:and|with|to) [^,]+)$/i,
  person: /\b(?:biography (?:of|on|about)|life of|I (?:chose|picked)|I’m doing) (?!an? )(.+)/i,
  artist: /\b(?:style of|inspired by) (.+)/i,
  language:
    /\b(French|Spanish|German|Welsh|Latin|Irish|Italian|Japanese|Mandarin)\b(?! (?:horn|[Rr]evolution|[Aa]rmada|danc|history|famine))/,
  fractionSkill:
    /\b((?:adding|subtracting|multiplying|dividing|simplifying|equivalent|comparing|ordering|improper) (?:and \w+ing )?fractions|fractions of amounts)\b/i,
  ofWhat: /\b(?:chart|graph|timeline) (?:of|showing) (.+?)(?: from\b|$)/i,
  site: /\b(Sparx|MyMaths|Seneca|IXL|Duolingo|Google Classroom|Khan Academy|Mathletics|Educake)\b/i,
  instrument:
    /\b(piano|guitar|violin|flute|drums|clarinet|trumpet|cello|recorder|saxophone|keyboard|ukulele|trombone|viola|oboe|tin whistle|fiddle|chanter|concertina|accordion|banjo|harp|cornet|bassoon)\b/i,
  pet: /\b((?:cat|kitten|dog|hamster|rabbit|guinea pig|gerbil|rat|budgie|chicken|horse|tortoise|lizard|gecko)s?|puppy|bunny|fish|goldfish)\b/i,
  items: /\b((?:state )?capitals|formulas|dates|quotes|definitions|flags)\b/i,
  part: /\bI(?:’m| am) ((?:the|an?) \w+)$/i,
  program: /\b(?:an?|my) ((?:\w+ ){0,2}(?:game|quiz|calculator|website|app|animation))\b/i,
  subject:
    /\b(?:draw|drawings?|paint|painting|sketch|sketching) (?:an? (?:picture|drawing|painting) )?(?:of )?((?:an?|my|some|the) (?!picture|drawing|painting).+?)(?: (?:for|in|using|with|from)\b|$)/i,
  labelled: /\b(?:label(?: a diagram of)?|diagram of) ((?:an?|the) (?!diagram).+)/i,
  dish: /\b(?:bake|baking|cook|cooking|make) (?!sale)(.+?)(?: (?:for|with|in)\b|$)/i,
  room: /^(?:(?:tidy|clean|clear)(?: up| out)? )?((?:the|my|our) (?!.*\b(?:is|are|has|have|was|\w+ed|made)\b).+?)(?: (?:before|after|for|and)\b|$)/i,
  holder:
    /\b((?:pencil case|desk|locker|tray|folder|binder|cubby|(?:school )?bag|backpack)(?: and (?:my )?(?:desk|locker|tray|bag))?)\b/i,
  occasion:
    /\b(?:ready|kit|stuff|things|bag|going|go) (?:for|to) (?!go\b|leave\b)(\w+(?: \w+){0,2}?)(?: (?:at|on|in|tomorrow|today|tonight)\b|$)/i,
  lost: /\b(?:find|for|lost) (my \w+(?: \w+)??)(?=$| (?:and|before|for|in|at|on|anywhere|again)\b)/i,
  described: /\b(?:description of|describe) ((?:an?|the|my) .+?)(?: (?:using|with|for)\b|$)/i,
  material:
    /\b(?:out of|from(?= (?:card|paper|clay|wood|junk|felt|recycl))) (?!it\b|them\b|time\b|ideas\b)(.+?)(?: (?:for|in|at|and \w+ it)\b|$)/i,
  howTo: /\binstructions (?:for|on) (\w+ing .+)/i,
  nights: /\b((?:\d|two|three|four|five) (?:nights|days))\b/i,
};
const TRAILING = / (?:for (?:homework|art|school|\w+day)|due|by \w+day|tomorrow)\b.*/i;
const LONGEST_THING = 8;

const TABLES = /\b(?:1[0-2]|[2-9])(?=s\b|x\b| ?times| and \d+s?\b(?! min)|,)/g;
const CLUTTER = /\b(?:Lego|toys|books|teddies|papers?|shoes|games|art stuff|pens)\b/gi;
const SPELLING_LIST = /\b(?:spellings?|words)(?: are| is|:)? ((?:[a-z]+, ){2,12}[a-z]+(?: and (?!I\b)[a-z]+)?)/i;

function spellingWords(text: string): Particulars {
  const words = SPELLING_LIST.exec(text)?.[1]
    ?.split(/, | and /)
    .map((word) => `“${word}”`);
  if (!words || words.length > 6) return {};
  const half = Math.ceil(words.length / 2);
  return {
    firstWords: listOf(words.slice(0, half)),
    otherWords: listOf(words.slice(half)),
  };
}

export function namedThings(text: string): Particulars {
  const clauses = [...clausesOf(text).map(({ words }) => words), text].map((words) => words.replace(TRAILING, ''));
  const found = Object.entries(PATTERNS).map(([slot, pattern]) => {
    const words = clauses.map((clause) => pattern.exec(clause)?.[1]).find(Boolean);
    return [slot, words && wordsOf(words).length <= LONGEST_THING ? asYours(words) : undefined];
  });
  const things: Particulars = Object.fromEntries(found);
  const person = things.person
    ?.split(' ')
    .map((word) => (/^(?:the|of|your)$/.test(word) ? word : capitalise(word)))
    .join(' ');
  const kit = kitIn(text);
  const tables = [...new Set(text.match(TABLES))].slice(0, 3);
  const clutter = [...new Set(text.match(CLUTTER))].slice(0, 3);
  return {
    ...things,
    person,
    kit: kit.length > 0 ? `your ${listOf(kit)}` : undefined,
    personQuoted: person && `“${person}”`,
    visit: /\b(?:dentist|doctor|orthodontist|hospital|optician)/i.exec(text)?.[0].replace(/^/, 'the '),
    medium: /\b(?:paint\w*|watercolou?rs?|acrylics?)\b/i.test(text)
      ? 'paint'
      : /\b(?:shading|tonal)\b/i.test(text)
        ? 'shading'
        : undefined,
    marks: /\bbar\b/i.test(text) ? 'bars' : /\b(?:line|scatter)\b/i.test(text) ? 'points' : undefined,
    tables: tables.length > 0 ? `the ${listOf(tables)} times table${tables.length > 1 ? 's' : ''}` : undefined,
    clutter: clutter.length > 0 ? `the ${listOf(clutter)}, then anything else on the floor` : undefined,
    ...spellingWords(text),
  };
}
