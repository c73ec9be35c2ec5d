// Splits what a pupil typed into thoughts, and tells them apart by their grammar.
import nlp from 'compromise';
import { clausesOf } from '../pupil-words/clauses';
import { startsWithVerb } from '../pupil-words/verbs';
import { respellTask } from './respell';

export type ThoughtKind =
  /** Starts with a verb, so it reads as a step as it stands. */
  | 'instruction'
  /** Names a thing, which may be a job: "maths homework". */
  | 'name'
  /** Says what the work must be like: "use five quotes". */
  | 'rule'
  /** Says something about a task without being one: "it is so boring". */
  | 'remark';

export interface Thought {
  /** The whole clause. */
  said: string;
  /** The same, less words such as "I have to". */
  words: string;
  kind: ThoughtKind;
  /** 0 is needed soon, 1 has no date, and 2 is for later. */
  urgency: number;
}

const FILLER =
  /^(?:I don’t know (?=there|I |my )|(?:um+|erm|ok|okay|well|oh|so|and|basically|this is(?= the prompt)|like|first(?! day)|next|finally|now|lastly|after)\b,? (?=\S+ \S)|and )+/i;
const SETTER = String.raw`(?:(?:my |the |our )?(?:\w+ )?(?:teacher|coach|sub|master|sheet|worksheet|board|question|prompt|test|task|homework|instructions?|mum|mom|mam|dad|nan|gran|grandma)|whaea|matua|miss|sir|madame|mrs?(?: \w+)?|ms \w+|it|he|she|they)`;
const SET_BY = new RegExp(
  String.raw`^${SETTER}(?: just| only)?(?::| (?:said|says?|told (?:me|us)|wants? (?:me|us)|asked (?:me|us)|is(?= to)|is making (?:me|us))(?: that)?:?) ["“']?(?:to )?`,
  'i',
);
const HAVING_TO =
  /^(?:(?:I|we|you)(?:’ve|’m|’re| am| are)? )?(?:(?:still|really|also|just|only) )*(?:(?:have|got|have got|need|needs|want|meant|supposed|forgot|trying|not) to |must |should |(?:(?<=. )(?:have got|have)|got)(?= (?:an?|my|some|\d+|\w+ (?:homework|test|practice|club))\b| \w+$| \w+ (?:at|on|due|tomorrow|tonight)\b) )|^(?:I )?(?:still )?haven’t (?:done|started|finished|made|written) (?=(?:an?|my|the) )|^(?:it’s my turn to|I (?:said|promised) I’d|I promised to) |^I have (?=\w+ (?:poster|essay|project|worksheet)\b)|^there’s (?=(?:my|an?|the|\w+ (?:homework|coursework)))/i;
const SOON = /\b(?:today|tonight|tomorrow|now|next lesson|overdue|late|urgent|yesterday|this (?:morning|afternoon))\b/;
const DUE = /^(?:it’s |it is |that’s |which is )?due\b/i;
const LATER = /\b(?:next (?:week|month|term)|weekend|weeks|(?:in|after) the holidays?|no rush)\b/;
const A_WISH = /\bwant to (?:play|watch|go on|sleep)\b/i;
const REMARK =
  /^(?:(?:it|its|this|that|thats|they|there|theres|i|im|ive|we|s?hes?|theyre|what|how|where|why|idk|not|no|every(?:thing|one)s?)\b|due\b|help(?: me)?$|please\b|too\b|so\b|(?:ok|okay|um+|well)$)|\b(?:is|are|was|prob(?:ably)?|going to be|dont know|cant|doesnt|keeps|got out|went|ate|dont (?:get|want|understand)|hate|boring|stuck|havent started)\b/;
const RULE =
  /^(?:(?:you |it )?(?:must |should |has to |needs to )?(?:use|include)\b|put (?:\d+|some|lots of) \w+ in$|it (?:has to|must|should|needs to) be\b|(?:don’t (?!know|get|want|like|understand|have|think|\w+ me\b)\w+|get (?:\w+ )?\d+(?=%| on|$)|make sure|remember to|don’t forget|at least|no more than)\b)/i;

const DONE_TO_SOMEONE = /^(?:blow |re-?)?(?!hate|love|like|miss|for|with|about|and|not)[a-z]{3,8} (?:her|him)$/;
const ANOTHER_PIECE =
  /^(?:an?|my) (?:\w+ )?(?:poster|essay|report|story|poem|presentation|PowerPoint|leaflet|model|letter|worksheet|test|quiz)\b|^my (?:\w+ ){0,2}(?:spellings|tables?|scales|vocab|reading|lines)(?<!my table)(?:$| for )/i;

/** Unlike "give away" in "sort it into keep and give away". */
const HAS_AN_OBJECT = /^\S+ (?!(?:away|out)$)/;
const HAS_ITS_OWN_VERB = /^(?:\w+ ){1,3}(?:needs|has to|(?:is|starts) at)\b/i;

/** "And" parts two thoughts only before a new verb, so "cats and dogs" and "draw and label" stay whole. */
function splitAtAnd(piece: string, everyAnd: boolean): string[] {
  const parts: string[] = [];
  for (const part of piece.split(/ (?:and|&|\+) (?!tell$|seek\b)/)) {
    const previous = parts[parts.length - 1];
    const isNew =
      (piece.includes(` + ${part}`) && /^\p{L}{3}/u.test(part)) ||
      ((startsWithVerb(part) || HAVING_TO.test(part)) && HAS_AN_OBJECT.test(part) && previous?.includes(' '));
    const isOwnJob =
      ANOTHER_PIECE.test(part) ||
      (everyAnd && HAS_ITS_OWN_VERB.test(part)) ||
      (everyAnd && (/^(?:my|an?|the) /.test(part) || !/\b(?:about|on|between|of|with)\b|\d$/i.test(previous ?? '')));
    if (previous === undefined || isNew || (isOwnJob && !(startsWithVerb(previous) && !previous.includes(' '))))
      parts.push(part);
    else parts[parts.length - 1] = `${previous} and ${part}`;
  }
  return parts;
}

/** "Do worms have eyes" opens like an order. */
export const isAWondering = (words: string): boolean =>
  /^(?:do|does|can) (?!I |my |you |it )\w+ (?:sleep|dream|have|eat|feel|know|think|drink|see|hear|die|live|breathe)\b|^I wonder\b/i.test(
    words,
  );

function kindOf(words: string, plain: string): ThoughtKind {
  if (RULE.test(words)) return 'rule';
  if (isAWondering(words)) return 'remark';
  if ((startsWithVerb(words) || DONE_TO_SOMEONE.test(words)) && !/^help(?: me)?$|^have (?:the|all|\d)/i.test(words))
    return 'instruction';
  return REMARK.test(plain.replace(/ (?:(?:is|was) due|words are)\b.*/, '')) ? 'remark' : 'name';
}

const NOT_YET = /^(?:(?:I )?(?:still )?haven’t|(nothing)) (?!got|get|had|have)(\w+)( .+)?$/i;

/** "Haven't fed the fish" is the job "feed the fish". */
function asAnOrder(words: string): string {
  const [, nothing, verb, rest = ''] = NOT_YET.exec(words) ?? [];
  if (
    !verb ||
    /^(?:start|pick|chose|decid|eat)/.test(verb) ||
    (!nothing && /^(?: (?:it|yet|any\w*|much)\b|$)/.test(rest))
  )
    return words;
  const word = nlp(verb);
  word.tag('Verb');
  const order = `${word.verbs().toInfinitive().text()}${nothing ? ' it all' : ''}${rest}`;
  return startsWithVerb(order) ? order.replace(/ yet$/, '') : words;
}

export function readThought(piece: string): Thought {
  const bare = piece
    .replace(FILLER, '')
    .replace(SET_BY, '')
    .replace(FILLER, '')
    .replace(HAVING_TO, '')
    .replace(/^be doing /, 'do ')
    .replace(/^["“]|["”]$| \+$/g, '');
  const words = asAnOrder(bare);
  const plain = respellTask(words);
  return {
    said: piece,
    words,
    kind: kindOf(words, plain),
    urgency: SOON.test(plain) ? 0 : LATER.test(plain) || A_WISH.test(piece) ? 2 : 1,
  };
}

/** "Due tomorrow" is not a thought of its own: it dates the one before. */
function withDueDates(thoughts: Thought[]): Thought[] {
  const isDate = (thought?: Thought) => thought !== undefined && DUE.test(thought.words);
  return thoughts.flatMap((thought, at) => {
    const next = thoughts[at + 1];
    if (at > 0 && isDate(thought)) return [];
    return [next && isDate(next) ? { ...thought, urgency: next.urgency } : thought];
  });
}

/** A comma inside one instruction only lists things: "label the root, stem and leaf". */
function withListsRejoined(text: string, isList: boolean): string[] {
  const pieces: string[] = [];
  for (const { words, link } of clausesOf(text)) {
    const previous = pieces[pieces.length - 1];
    const goesOn = !isList && link === ',' && previous && ['instruction', 'rule'].includes(readThought(previous).kind);
    if (goesOn && readThought(words).kind === 'name') pieces[pieces.length - 1] = `${previous}, ${words}`;
    // In "list the cures they tried", the last words say which cures.
    else if (previous && /^they /.test(words) && text.includes(`${previous} ${words}`) && startsWithVerb(previous))
      pieces[pieces.length - 1] = `${previous} ${words}`;
    else pieces.push(words);
  }
  return pieces;
}

const OVERLOAD = /^I(?:’ve| have)(?: got)? (?:so much|too much|loads|lots)(?: of \w+)?(?: to do)?:? (?=\w+ \w)/i;
const AFTER_A_JOB =
  /(?<=\b(?:homework|project|essay|test|reading|revision|spellings|worksheet|poster|quiz|coursework|practice)) (?=(?:maths?|science|English|history|geography|French|Spanish|art|spellings|times tables|reading(?! book)|(?<!practice )piano|tidy|clean|revise|pack|feed)\b)/gi;

const BEFORE_A_CHORE =
  /(?<=\b(?:dressed|breakfast|teeth|hair|bag|room|shower|pjs|dishes|dinner|homework|shirt|uniform)) (?=(?:pjs|iron|get (?:the|my)|teeth|breakfast|eat|brush|pack|feed|tidy|wash|get dressed|have (?:an?|breakfast))\b)/gi;

/** A list typed in one breath: "science project English reading". */
const withCommas = (list: string) => list.replace(OVERLOAD, '').replace(AFTER_A_JOB, ', ');

/** "Wash her dry her brush her". */
const AFTER_A_PRONOUN =
  /(?<=\b[a-z]{3,12} (her|him|it|them)) (?=(?!and|then|to|with|for|in|on|so|but|or)(?:[a-z]{3,8} ){1,2}\1\b)/g;

const LIKE_A_STEP = /^\w+ (?:(?:out|up|off|down) )?(?:an?|my|the) /i;

/** `text` is tidied. In a list, every "and" may part two jobs. */
export function readThoughts(text: string, isList: boolean): Thought[] {
  const pieces = withListsRejoined(
    (isList ? withCommas(text) : text).replace(BEFORE_A_CHORE, ', ').replace(AFTER_A_PRONOUN, ' then '),
    isList,
  ).flatMap((words) => splitAtAnd(words, isList));
  const thoughts = pieces.map(readThought).filter(({ words }) => words !== '');
  // What comes after "have to", or on either side of "then", is a step though its verb is not one that we know.
  const isAStep = ({ kind, words }: Thought, next?: Thought) =>
    kind === 'name' &&
    LIKE_A_STEP.test(words) &&
    ((next?.kind === 'instruction' && text.includes(`${words} then `)) ||
      ['then', 'have to', 'need to'].some((lead) => text.includes(`${lead} ${words}`)));
  return withDueDates(
    thoughts.map((each, at) => (isAStep(each, thoughts[at + 1]) ? { ...each, kind: 'instruction' } : each)),
  );
}
