import { uncapitalise, withoutFullStop, wordSet, wordsOf } from '../../text/words';
import { NAMES } from './slips';
import { startsWithVerb } from './verbs';

const LONGEST_NAME = 9;
const IN_A_CLAUSE =
  /\b(?:i|me|(?<!thank )you|it|its|is|are|was|were|will|has|have|does|did|not|no|\w+n’t|but|so|too|he|she|they|we|her|him|any\w*|\w*thing|stuff|help|hate|hard|boring|ignore|tell|say|what|how|why|when|who)\b|[?=:"“”]/i;
const STANDS_ALONE =
  /^(?:my|the|an?|this|these|that|our|all|some|(?:question|page|chapter|part|number)s? \d+|\d+(?! (?:page|word|mark|minute|paragraph|slide) )|\w+ing(?:$| (?:\d+|my|the|an?|to|for|out|up|in|into|on|about|from|chapter|page)))\b/i;
const PIECE_OF_WORK =
  /^(?:[\w’]+ ){0,3}(?:homework|essay|(?:work)?sheet|project|questions|story|poster|revision|coursework|test|exam|quiz|poem|letter|email|report|presentation|PowerPoint|speech|diary|model|leaflet|graph|room|bedroom|bag|paragraph|log|folder|practice|spellings|code|drawing|painting|write up|review|cards?|assignment|lines|conclusion|introduction)\b/i;
const DOUBLES = wordSet('get put cut plan set sit swap stir wrap log plot submit');

function doing(verb: string): string {
  if (DOUBLES.has(verb)) return `${verb}${verb.slice(-1)}ing`;
  return `${verb.replace(/(?<=[^e])e$/, '')}ing`;
}

/** The pupil's tidied name for their work, to go after "help me with". Nothing if it is a sentence. */
export function nameOfWork(tidied: string): string | undefined {
  const text = withoutFullStop(tidied.trim());
  const words = wordsOf(text);
  if (words.length === 0 || words.length > LONGEST_NAME) return undefined;
  const name = NAMES.has(words[0]!) ? text : uncapitalise(text);
  if (startsWithVerb(name) && words.length > 1) {
    const rest = name.replace(/^\w+/, '');
    const isOneJob =
      !IN_A_CLAUSE.test(rest) &&
      !rest
        .split(/,| and | then /)
        .slice(1)
        .some((part) => startsWithVerb(part.trim()));
    return isOneJob && !/^(?:tell|give|show|help)$/.test(words[0]!) ? doing(words[0]!) + rest : undefined;
  }
  if (IN_A_CLAUSE.test(name)) return undefined;
  if (/^an? \w+$/.test(name) && PIECE_OF_WORK.test(name)) return name.replace(/^an?/, 'my');
  return !STANDS_ALONE.test(name) && !/^\w+ing \w+ my /.test(name) && PIECE_OF_WORK.test(name) ? `my ${name}` : name;
}

const WORK =
  /\b((?:my|an?|this|the|our|some) )?((?:(?!(?:check\w*|my|an?|the|this|our|some|on|in|is|if|of|for|to|and|with|at|do|doing|did|done|finish\w*|start\w*|writ\w+|wrote|ma[dk]e|have|I|I’\w+|any|much|no|about|what|her|his|said|says|that|it|need|got|\w+n’t)\b)[\w’]+ ){0,2})((?:essay|story|letter|(?<!\bI )email|poem|report|paragraph|poster|presentation|PowerPoint|slides|speech|diary entry|write[ -]up|worksheet|(?<!\ba )sheet|homework|coursework|project|code|program|game|graph|chart|drawing|painting|leaflet|article|review|conclusion|description|sentences|paragraphs|questions|answers(?! (?:to|for) )|map|diagram|CV)\b(?: (?:about|on) (?:(?!(?:and|is|was|has|needs|for|before|in|to|due|but|I|it|its|it’s|\w+day|time|because|so)\b)[\w’]+ ?){1,4})?)/i;

const SUBJECT_LAST =
  /\b(?:maths?|English|science|biology|chemistry|physics|history|geography|art|French|Spanish|RE|DT) $/;

/** The piece of work that a sentence mentions: "history essay" in "I can't face my history essay". */
export function workIn(tidied: string): string | undefined {
  const match = WORK.exec(tidied);
  if (!match) return undefined;
  const [, opener, before = '', noun] = match;
  // With no "my" or "a" to open the name, the words before it may be a verb: "I change right answers".
  const work = `${opener || match.index === 0 ? before : (SUBJECT_LAST.exec(before)?.[0] ?? '')}${noun}`.trim();
  return NAMES.has(wordsOf(work)[0]!) ? work : uncapitalise(work);
}
