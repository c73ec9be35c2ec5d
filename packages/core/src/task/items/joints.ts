// Splits a sentence at its commas and joining words. Every word ends up in one of the clauses.
import nlp from 'compromise';
import { withoutSubject, withPlainVerb } from '../address';
import { wordCount } from '../../text/words';
import { withoutAsides } from './item';
import { hasAnObject, isAnOrder } from './orders';
import { actionIn, DUE, EXTRA, FORBIDS, FORMAT, LEAD_IN } from './roles';

export const ENCLOSED = String.raw`"[^"]{0,300}"|“[^”]{0,300}”|(?<!\w)['‘][^'‘’]{2,200}['’](?!\w)|\([^()]*\)|\[[^[\]]*\]`;
// "Write > or <" and "5 > 3" use the sign as a sign.
const AN_ARROW = String.raw`(?<![<=,]| or| and) > (?!or |and |[<=]|\d+(?! ?[a-z]))`;
const JOINT = new RegExp(
  `(${ENCLOSED})|,? (?:and |& )?then,? |; | (?:->|→|=>) |${AN_ARROW}|,? (?:and|&|\\+|plus) |, `,
  'gi',
);
const MOST_JOINTS = 60;
const LOOK_AHEAD = 8;
const LONGEST_CLAUSE = 50;
const CARRIES_ON =
  /^(?:or|so|but|not|with|without|in(?! through| by)|on|at|by|for(?= )|from|to|into|as|like|such|e\.?g|i\.?e|etc|about|until|till|which(?= (?:is|are|has|will))|because|where(?= you)|each(?= with|$)|all(?= in| with)|first(?= \w+$)(?! person)|one (?:at a|for|per|on each|from)|using|including|showing|explaining|describing|saying|making|starting|keeping|giving|leaving|taking|\w{3,}ly$)\b|^(?:\S+ ){1,2}per \w+$/i;
/** A list after one of these belongs to it. */
const TAKES_A_LIST =
  /^(?:get(?! (?:\w+ ){0,2}\w+ed\b| (?:in|on|off|to|it|into)\b)|fetch|collect|grab|bring|pack(?! up| away)|take out|gather)\b/i;
const OPENS_A_LIST =
  / (?:with|includ\w+|using|showing|covering|about|between|like|such as|that has) | (?:for|of|on|into|if|as)(?: \S+){1,2}(?:, \S+)*$/i;
const A_DOING = /^\w{2,}ing (?:(?:in|out|up|to|for) )?(?:the|an?|your|their|it|them|each|up|out)\b/i;
const LISTS_WORDS =
  /^(?:label|name|list|define|identify|write|add|show|compare|describe|record|measure|learn|mark) (?:the )?\S+(?:, \S+)*$| (?:using|with|including) (?:the words )?\S+(?:, \S+)*$/i;
/** What follows is wanted for every one of them: "a slide for each planet - name, size". */
const FOR_EACH = /\b(?:for|on) each(?: \w+)?(?::| [-–]) |\beach with /i;
const A_LINK = /^(?:first(?:ly)?|next|then|finally|lastly|now|so|also|afterwards?|after that|ok|okay|basically)$/i;
const INNER_PURPOSE =
  /\b(?:how to|how \w+|(?:them|people|readers?|us|children) to|should|could|can|will|must|that|who) \w+/i;
const PAIRED =
  /\b(?:compare and contrast|cause and effect|copy and paste|drag and drop|show and tell|read and write|push and pull|question and answer|design and make|start and (?:end|finish)|wet and dry|stop and \w+|glow and (?:a )?grow)\b/i;

const NAMES_ITS_SOURCES = /^(?:using|with (?:reference to|the (?:help|aid) of)|based on|referring to|drawing on) /i;
const A_FIGURE = /\b(?:[Ff]ig(?:ures?|\.)?|[Ss]ources?|[Ee]xtracts?|[Ii]nterpretations?|Table|Text|Document) [\dA-F]\b/;

interface Piece {
  joint: string;
  typed: string;
  /** Without "then" and without the pupils as its subject. */
  words: string;
  hadSubject: boolean;
}

export interface Clause {
  words: string;
  /** What joined it to the clause before. */
  joint: string;
}

const isADoing = (words: string) =>
  A_DOING.test(words) || (words.includes(' ') && withPlainVerb(words, /ing$/) !== words);

function piecesOf(sentence: string): Piece[] {
  const cuts = [...sentence.matchAll(JOINT)].filter((match) => !match[1]).slice(0, MOST_JOINTS);
  const all = [undefined, ...cuts].map((cut, at) =>
    sentence.slice(cut ? cut.index + cut[0].length : 0, cuts[at]?.index),
  );
  // "Packing a bag and walking to the gate" lists orders.
  const doings = all.filter(isADoing);
  const areDoings = doings.length > 1 && doings[0] === all[0];
  let endings = areDoings ? /ing$/ : /^$/;
  return all.map((typed, at) => {
    const { words, hadSubject } = withoutSubject(typed);
    // "Each child takes a card, reads it" goes on in the third person.
    if (hadSubject && !typed.endsWith(words)) endings = /s$/;
    const standsAlone = words.includes(' ') || !isAnd(cuts[at]?.[0] ?? '');
    return {
      joint: cuts[at - 1]?.[0] ?? '',
      typed,
      words: hasAnObject(words) || (areDoings && standsAlone) ? withPlainVerb(words, endings) : words,
      hadSubject,
    };
  });
}

const isAnd = (joint: string) => /and|&|\+|plus/.test(joint) && !joint.includes('then');
const isBareVerb = (words: string) => /^[\w-]+(?:, [\w-]+)*$/.test(words) && isAnOrder(words);

/** "Flour, sugar and salt": the things run on to an "and" or an "or" before the next order. */
function closesAList(pieces: readonly Piece[]): boolean {
  const end = pieces.findIndex(
    ({ words, joint }) =>
      /then|[;>→]/.test(joint) ||
      (isAnOrder(words) &&
        (words.includes(' ') ||
          (isAnd(joint) &&
            !/^(?:label|colou?r|design|sketch|plan|estimate|sand|water|glue|paint|drink)$/.test(words)))),
  );
  const things = end === -1 ? pieces : pieces.slice(0, end);
  return (
    things.some(({ joint, words }) => isAnd(joint) || / or /.test(words)) &&
    !things.some(({ words }) => isPlaced(words))
  );
}

const isPlaced = (words: string) => / (?:on|off|up|out|away|back)$|^(?:[a-z]+ ){1,2}(?:in|on) \w+$/i.test(words);

/** "A long, thin strip" and "independent, dependent and control variables" are not yet at their noun. */
function endsInAnAdjective(words: string): boolean {
  const last = /(?:^|\ban? )([a-z]+)$/.exec(words)?.[1];
  return last !== undefined && last !== 'against' && nlp(last).has('#Adjective');
}

function splitsAtAnd(current: string, { words, joint }: Piece): boolean {
  const outer = withoutAsides(current);
  if (PAIRED.test(`${outer.split(' ').at(-1)} and ${words}`) || /^either\b/i.test(current)) return false;
  if (actionIn(words)) {
    if (
      isBareVerb(actionIn(current) ?? current) ||
      (INNER_PURPOSE.test(outer) && !joint.includes(',') && !/^\S+ (?:it|them|your|an?|\d)/.test(words))
    )
      return false;
    return hasAnObject(words) || (words.includes(' ') && (actionIn(current) !== undefined || joint.includes(',')));
  }
  if (FOR_EACH.test(outer)) return false;
  if (actionIn(current))
    return joint.includes('+') && !OPENS_A_LIST.test(outer) && !TAKES_A_LIST.test(current) && words.includes(' ');
  if (endsInAnAdjective(outer.split(', ').at(-1)!) || / (?:primary|short|long)$/.test(outer)) return false;
  if (joint.includes('+') && outer.includes(' ') && !/^(?:wh|how)/.test(words)) return true;
  return (
    joint.includes(',') ||
    (outer.split(', ').at(-1)!.includes(' ') && /^(?:an?|your|at least|\d+|one|two|three) /i.test(words))
  );
}

function splitsAtComma(current: string, pieces: readonly Piece[]): boolean {
  const [{ words, typed }, next] = pieces as [Piece, Piece?];
  const [action, outer] = [actionIn(current), withoutAsides(current)];
  if (FORBIDS.test(current)) return FORBIDS.test(words) || (hasAnObject(words) && isAnOrder(words));
  if (
    !action &&
    LEAD_IN.test(current) &&
    current.includes(' ') &&
    !FORMAT.test(current) &&
    !current.includes(',') &&
    isAnOrder(words)
  )
    return false;
  if (DUE.test(words) || EXTRA.test(typed) || (FORBIDS.test(words) && !/^not /i.test(words))) return true;
  if (action && !words.includes(' ') && LISTS_WORDS.test(action) && !isAnOrder(words)) return false;
  if (FOR_EACH.test(outer) && !actionIn(words)) return false;
  const isListed = action !== undefined && !isPlaced(words) && closesAList(pieces);
  // "Cut, fold and stick the net" has one object.
  if (isBareVerb(words))
    return (
      !(isBareVerb(current) && next && isAnd(next.joint) && hasAnObject(next.words)) &&
      !(isListed && OPENS_A_LIST.test(outer))
    );
  if (actionIn(words)) return true;
  if (/^\d+$/.test(words) || endsInAnAdjective(outer)) return false;
  if (LEAD_IN.test(words) && next && /^(?:when|once|after|if|while)\b/i.test(words)) return true;
  if ((CARRIES_ON.test(typed) || (action && A_DOING.test(typed))) && !/^at least/i.test(typed)) return false;
  if (!action)
    return !(
      / (?:for|of|with|about|between|like|such as) \w+(?:, \w+)*$/i.test(outer) &&
      wordCount(words) === 1 &&
      closesAList(pieces.slice(0, 3))
    );
  if (FORMAT.test(words) || isPlaced(words) || /^\d+ minutes /.test(words)) return true;
  return (
    !TAKES_A_LIST.test(action) &&
    !(
      isListed &&
      (OPENS_A_LIST.test(outer) ||
        (wordCount(words) <= 2 &&
          wordCount(outer.split(', ')[0]!) <= 4 &&
          !/ (?:it|them|out|up|in|off|away)$/.test(outer)))
    )
  );
}

/** "Find the mean, median and range" and "Say who it is, what they did" are each one order. */
function sharesTheVerb(current: string, pieces: readonly Piece[]): boolean {
  const [action, { words, joint }] = [actionIn(current) ?? '', pieces[0]!];
  if (/then|[;>→]/.test(joint) || actionIn(words) || FORMAT.test(words) || DUE.test(words)) return false;
  if (/^\w+ (?:us |about )?(?:wh\w+|how) /i.test(action)) return /^(?:wh(?:at|y|ere|o)|how) /.test(words);
  return (
    /^(?:find the|calculate|work out) /i.test(action) && (joint === ', ' ? closesAList(pieces) : action.includes(', '))
  );
}

/** "Using the map and your own knowledge, explain…" has not reached its order yet. */
const awaitsItsOrder = (current: string, { joint }: Piece) =>
  NAMES_ITS_SOURCES.test(current) && !/then|[;>→]/.test(joint) && !actionIn(current);

/** "Study Figure 4, a map, and Figure 5, a photograph" only says what the figures are. */
const describesAFigure = (current: string, { joint, words }: Piece) =>
  A_FIGURE.test(current) &&
  !/then|[;>→]/.test(joint) &&
  (/^(?:an?|the|which) /i.test(words) || A_FIGURE.exec(words)?.index === 0);

function startsAClause(current: string, pieces: readonly Piece[]): boolean {
  const piece = pieces[0]!;
  if (awaitsItsOrder(current, piece) || describesAFigure(current, piece)) return false;
  if (piece.hadSubject && !(LEAD_IN.test(current) && !actionIn(current))) return true;
  if (sharesTheVerb(current, pieces)) return false;
  if (isAnd(piece.joint)) return !FORBIDS.test(current) && splitsAtAnd(current, piece);
  if (piece.joint === ', ') return splitsAtComma(current, pieces);
  if (/[,;>→]/.test(piece.joint)) return true;
  // "Low then high power" and "if touching red then stop" are each one thing.
  return (
    !/\bif\b/i.test(current) &&
    (actionIn(piece.words) !== undefined ||
      (!(/\d$/.test(current) && /^\d/.test(piece.words)) && !endsInAnAdjective(current.split(' ').at(-1)!)))
  );
}

export function clausesIn(sentence: string): Clause[] {
  const pieces = piecesOf(sentence);
  const clauses: Clause[] = [];
  for (const [at, { joint, typed, words }] of pieces.entries()) {
    const current = clauses.at(-1);
    if (
      !current ||
      wordCount(current.words) > LONGEST_CLAUSE ||
      startsAClause(current.words, pieces.slice(at, at + LOOK_AHEAD))
    )
      clauses.push({ words: EXTRA.test(typed) ? typed : words, joint });
    else current.words += joint + typed;
  }
  return clauses.filter(({ words }) => /[\p{L}\d]/u.test(words) && !A_LINK.test(words));
}
