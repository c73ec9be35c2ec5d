// Splits a sentence of a task at each new thing to do. Unlike a lesson, all of a task is the pupil's, so no words are lost.
import { firstWord } from '../lesson/verbs';
import { uncapitalise, wordSet } from '../text/words';
import { afterRunUp, inSecondPerson, isTaskVerb, opensWithVerb, withoutSubject, withPlainVerb } from './address';
import { A_FORMAT, HAS_PARTS, impliedOrder, routineOrder } from './implied';

const JOINT =
  /("[^"]*"|“[^”]*”|\([^()]*\))|,? (?:and |& )?then,? |; | (?:\+|->|→|>|=>|\/) |,? (?:and|&|but) |, | [-–—] (?!\d)|(?<!\b(?:is|are|all|draft|final|copy|version|plan|outline|it['’]s)) (?=due\b)| before (?=\w+ing (?:it|them|the|your|an?)\b)/gi;
const SURE_JOINT = /then|[;>→]|before/i;
const OBJECT_FOLLOWS =
  /^\S+ (?:the|an?|your\w*|their|his|her|each|every\w*|it|them|me|both|up|down|out|off|back|away|round|all|any|some|at least|#?\d\S*|one|two|three|four|five|six|ten|what|how|why|which|where|whether|who)(?: |$)/i;
const STARTS_A_RULE =
  /^(?:(?:\w+ ){0,2}due\b|no (?!more than)|(?:it |this )?(?:needs?|must|should)\b|do not|don['’]t|worth \d|if |extension\b|optional\b)/i;
const INNER_CLAUSE = /\b(?:how|what|why|whether|if|when|where|which|who|that|so|because|until|about)\b/i;
const INNER_PURPOSE =
  /\b(?:how to|(?:them|people|readers?|us|children|him|her) to(?! (?:an?|the|your)\b)|should|could|can|will|must) \w+/i;
const LISTS_THINGS = /\b(?:with|including|includes?|using|to use|such as|like|needs?|labell?ed|showing)\b/i;
// In "must have Plan, Test and Review sections", the capitals make them names.
const NAMED_PARTS = /\b(?:have|has|include) (?:\p{Lu}\p{Ll}+(?:, |$))+$/u;
const FETCHES = /^(?:get(?! \w+ed\b)|fetch|collect|bring|pack|use|take out)\b/i;
const BRACKETS = /\([^()]*\)|"[^"]*"|“[^”]*”/g;
/** Seldom anything but a new instruction when they open a clause. */
const SURELY_VERBS = wordSet(`
  add analyse analyze annotate answer ask bring calculate choose collect compare complete convert create decide
  describe discuss do draw edit evaluate explain fill find get give go identify include justify learn listen make
  perform practice practise predict prepare present proofread put read redraft rehearse remove revise rewrite save say
  send solve submit suggest summarise summarize take tell tidy translate underline upload wait wash wipe write
`);
// Two words that start like an order and name a thing.
const A_THING =
  /^(?:(?:water|paint|glue|colou?r|plant|sketch|clamp|test|tape|measure|lunch|swim|work|note|exercise|answer|mark|record|line|time|order|title|plot|sound|light|number|place|word|name|cover|list|label|design|map|graph|pack|drop|hand|building|track|set|use|play|score|star|punch|cue) (?:rating|(?<=punch |cue |score )cards?|bottles?|sticks?|brush(?:es)?|box(?:es)?|bags?|cases?|pots?|pencils?|stands?|tubes?|measure|kit|books?|booklet|sheets?|scheme|graphs?|slide|page|twist|effects?|waves?|lines?|value|count|connectives|words|of|key|skills|pens?|choice|design|spacing)\b(?! (?:the|an?|your)\b)|show and tell|\w+ of\b(?<!think of))/i;
const PAIRED =
  /^ ?(?:compare and contrast|cause and effect|copy and paste|drag and drop|show and tell|read and write|reading and writing|stop and|pros and|push and pull|rise and|hide and|question and answer|design and technology|cut and stick (?:\w*sheet|activity))/i;
const A_LEAD_IN =
  /^(?:as you|using|(?:after|before|while) \w+ing|when you|once you|while (?:you|it)|in (?:pairs|groups|teams)|after you|before you|for each|in your|on (?:the|your|a)|at home|inside|underneath|from memory|without)\b[^,]{0,40}$/i;
// These open a clause as often as a noun in a list.
const OFTEN_NOUNS = wordSet(`
  act aim balance bat bowl box catch change chart circle colour color comment cover dance date design draft drink email end
  estimate experiment file film form glue graph group guess hammer heat jump key label land lift light line link list
  map mark model name note number order outline paint pass photograph pin place plan plant play plot point pose
  position question race rate record reference report research roll sand saw scale score sequence shade shape sign
  sketch slide smell sound spin spot star state step storyboard study survey table tally tape taste test text thread
  time title touch track travel turn twist type use view water wave wind work
`);

export const opensAnOrder = (words: string): boolean =>
  opensWithVerb(words) &&
  !A_THING.test(words) &&
  !routineOrder(words) &&
  !(
    OFTEN_NOUNS.has(firstWord(words).toLowerCase()) &&
    /^\w+, (?:\d|an? )|^\w+ (?:review|report|project|paper|essay|test|quiz|task|homework|practical|presentation|discussion|work (?:on|about))\b/i.test(
      words,
    )
  ) &&
  !/^\S+(?: (?!wh|how|that|if|it\b|the\b|an?\b|you|they|sure)\S+){0,2} (?:is|are|was|were|has|must|should|will) /i.test(
    words,
  );

export const isSurelyAnOrder = (words: string): boolean =>
  opensAnOrder(words) && (OBJECT_FOLLOWS.test(words) || SURELY_VERBS.has(firstWord(words).toLowerCase()));

interface Piece {
  joint: string;
  typed: string;
}

function piecesOf(sentence: string): Piece[] {
  const pieces: Piece[] = [];
  let [start, joint] = [0, ''];
  for (const match of sentence.matchAll(JOINT)) {
    if (match[1]) continue;
    pieces.push({ joint, typed: sentence.slice(start, match.index) });
    [joint, start] = [match[0], match.index + match[0].length];
  }
  return [...pieces, { joint, typed: sentence.slice(start) }];
}

function isNewOrder(current: string, joint: string, words: string, inChain: boolean, isFirst: boolean): boolean {
  if (!opensAnOrder(words) || /^show$/i.test(current)) return false;
  const verb = firstWord(words).toLowerCase();
  const [isBare, isAnd] = [!words.includes(' '), /and|&/.test(joint)];
  if (isAnd && /^(?:perform|present|graph)$/i.test(words)) return true;
  // "Plan and carry out a test" and "Cut, fold and stick the net" share one object.
  if (/^[\w-]+(?:, [\w-]+)*$/.test(current) && opensWithVerb(current) && (isAnd || !inChain || (isBare && isFirst)))
    return false;
  if (/^(?:either|choose one)\b/i.test(current) && isAnd) return false;
  if (isAnd && PAIRED.test(`${current} and ${words}`.slice(Math.max(0, current.lastIndexOf(' '))))) return false;
  const outer = current.replace(BRACKETS, '');
  const hasObject = OBJECT_FOLLOWS.test(words);
  if (INNER_PURPOSE.test(outer) && isAnd && !joint.includes(','))
    return /^\S+ (?:it|them)\b/.test(words) && SURELY_VERBS.has(verb);
  if (SURELY_VERBS.has(verb)) return !isBare || inChain || /^(?:pr?e|submit|upload|answer)/.test(verb);
  if (INNER_CLAUSE.test(outer) && isAnd && !inChain) return /^(?:\S+ (?:it|them|your|their|\d)|record the)/.test(words);
  const isListed = LISTS_THINGS.test(outer) || FETCHES.test(current);
  if (!hasObject && isAnd && OFTEN_NOUNS.has(verb) && / (?:on|about|of) \w+$/.test(outer)) return false;
  if (isBare) return inChain && !(isListed && OFTEN_NOUNS.has(verb));
  if (hasObject || !OFTEN_NOUNS.has(verb)) return true;
  return inChain || (/^\S+ (?:in|on|to|with|for|into|using|\w+s\b)/.test(words) && !isListed);
}

/** In "Make 15 flashcards and a mind map", the second thing is a piece of work of its own. */
function secondThingMade(current: string, joint: string, words: string): string | undefined {
  const isMade =
    /^(?:make|create|write|produce|draw|complete) (?:an?|\d+|the) /i.test(current) &&
    !LISTS_THINGS.test(current) &&
    !INNER_CLAUSE.test(current.replace(/\babout\b/, ''));
  return isMade && /and/.test(joint) && /^(?:an?|\d+) /.test(words) ? impliedOrder(words) : undefined;
}

/** In "Read chapter 4, 5 questions, spellings", each thing after a comma is a job with its verb left out. */
function isNextJob(current: string, joint: string, words: string): boolean {
  if (joint.includes(',') && routineOrder(current)) return true;
  const order = impliedOrder(words);
  if (!order || (!/[,+/]/.test(joint) && !/\d minutes$/.test(current))) return false;
  if (routineOrder(words)) return true;
  if (LISTS_THINGS.test(current.replace(BRACKETS, '')) || FETCHES.test(current)) return false;
  const saysHowMuch = HAS_PARTS.test(order)
    ? A_FORMAT.test(words)
    : /^\d+ (?!minutes|times)|^(?:page|question)/.test(words) &&
      /(?:sheet|paper|test|quiz|book|\d)$/.test(current) &&
      !/^read/i.test(current);
  if (saysHowMuch) return false;
  // "Read the poem, story and letter" lists what one verb is done to.
  const isObject = /^(?:the|an?|your) /i.test(words) || (!words.includes(' ') && HAS_PARTS.test(order));
  return !isObject && (opensAnOrder(current) || impliedOrder(current) !== undefined);
}

export const PUT_SOMEWHERE =
  / (?:on|off|out|away)$| (?:in|on|from) (?:\w+ ){0,2}(?:bin|box|board|tray|locker|cart|desk)$/;
const FEWEST_JOTTED = 3;
const LONGEST_JOTTING = 8;
const CARRIES_ON =
  /^(?:or|so|not|each|all|both|first|with|without|in|on|at|by|for|from|to|into|as|like|such|e\.?g|i\.?e|etc|about|until|wh(?:at|y|en|ere|ich|o|ile|ether)|how|if|because|an?|the|your|their|its|one (?:at|for|per|of|on|from)|\w{3,}(?:ly|ed)|(?!spelling|reading|\w*writing|morning)\w+ing)\b|^\d+ .*$(?<! in| out)/i;

/** A routine or a night's homework jotted down between commas, where only some items have a verb. */
function isJottedList(pieces: readonly Piece[]): boolean {
  const items = pieces.filter(({ joint }) => joint === '' || joint.includes(',')).map(({ typed }) => typed);
  const orders = items.filter((item) => opensAnOrder(item) || impliedOrder(item));
  const isPlacing = items.some((item) => !orders.includes(item) && PUT_SOMEWHERE.test(item));
  return items.length >= FEWEST_JOTTED && orders.length >= (isPlacing ? 1 : 2);
}

/** In such a list each item is a job, unless it is one more object of the verb before: "weigh flour, sugar and salt". */
function isNextJotting(current: string, [piece, ...later]: readonly Piece[]): boolean {
  const { joint, typed } = piece!;
  if (joint !== ', ' || CARRIES_ON.test(typed) || typed.split(' ').length > LONGEST_JOTTING) return false;
  const outer = current.replace(BRACKETS, '');
  if (/(?:^|, )no \w+$/i.test(outer)) return false;
  if (LISTS_THINGS.test(outer) || FETCHES.test(outer) || /:|\b(?:about|an? \w+$)/.test(outer)) return false;
  if (!opensAnOrder(current)) return true;
  const closing = later.find((next) => next.joint !== ', ' || opensAnOrder(next.typed));
  const isClosed =
    closing && /^ (?:and|&) $/.test(closing.joint) && !opensAnOrder(closing.typed) && !/^\d/.test(closing.typed);
  return !isClosed && /^\S+ (?!or )/.test(typed) && !/^(?:label|name|list|define|add)\b/i.test(current);
}

export interface Clause {
  words: string;
  /** It was joined to the one before by "and". */
  alongside: boolean;
  /** Nothing but a space came before it. */
  runsOn?: boolean;
}

export function clausesOf(sentence: string): Clause[] {
  const pieces = piecesOf(sentence);
  // "Plan, draft, edit, publish" has no object for its verbs to share.
  if (pieces.length >= 3 && pieces.every(({ typed }) => isTaskVerb(typed)))
    return pieces.map(({ typed }) => ({ words: typed, alongside: false }));
  const opening = pieces[0]!.typed;
  let endings =
    withPlainVerb(opening, /ing$/) === opening || (pieces.length > 1 && A_LEAD_IN.test(opening)) ? /^$/ : /ing$/;
  let isAbout = /\b(?:until they (?:get|have)|their (?:own|books?|work|partner|answers|results|findings))\b/i.test(
    sentence,
  );
  const inChain =
    pieces.filter(
      ({ joint, typed }) =>
        (joint === '' || joint.includes(',')) && opensAnOrder(withoutSubject(withPlainVerb(typed, /ing$/)).words),
    ).length >= 2 && pieces.length >= 3;
  const clauses: Clause[] = [];
  let hasBegun = false;
  const isJotted = isJottedList(pieces);
  for (const [at, { joint, typed }] of pieces.entries()) {
    const current = clauses.at(-1);
    if (current && NAMED_PARTS.test(current.words.slice(-80)) && /^\p{Lu}/u.test(typed)) {
      current.words += joint + typed;
      continue;
    }
    hasBegun ||= current !== undefined && opensAnOrder(current.words);
    const split = hasBegun || opensAnOrder(withoutSubject(typed).words) ? undefined : afterRunUp(typed);
    if (split && /^(?:in|with|using|on|over) /i.test(split.runUp))
      clauses.push({ words: split.runUp, alongside: false });
    const { words: bare, hadSubject } = withoutSubject(split?.rest ?? typed);
    if (hadSubject && !/^(?:you|your)\b/i.test(split?.rest ?? typed)) isAbout = true;
    if (hadSubject && !typed.endsWith(bare)) endings = /s$/;
    const plain = withPlainVerb(bare, /before/.test(joint) ? /ing$/ : endings);
    const words = isAbout ? inSecondPerson(plain) : plain;
    const isAfterLead =
      current &&
      !opensAnOrder(current.words) &&
      joint !== ' and ' &&
      opensAnOrder(words) &&
      words.includes(' ') &&
      !current.words.includes(',');
    // "Do bronze then silver"
    const sharesTheVerb =
      joint === ' then ' && /^[a-z]+(?: [a-z]+)?$/.test(words) && !opensWithVerb(words) && !impliedOrder(words);
    const isNew =
      !current ||
      hadSubject ||
      isAfterLead ||
      (SURE_JOINT.test(joint) && !sharesTheVerb) ||
      STARTS_A_RULE.test(words) ||
      (/[+/]/.test(joint) &&
        !LISTS_THINGS.test(current.words) &&
        (opensAnOrder(words) || impliedOrder(words) !== undefined)) ||
      isNextJob(current.words, joint, words) ||
      (isJotted && isNextJotting(current.words, pieces.slice(at, at + LONGEST_JOTTING))) ||
      isNewOrder(current.words, joint, words, inChain, clauses.length === 1);
    const second = current && !isNew ? secondThingMade(current.words, joint, words) : undefined;
    if (isAfterLead && A_LEAD_IN.test(current.words)) current.words = `${words} ${uncapitalise(current.words)}`;
    else if (second) clauses.push({ words: second, alongside: false });
    else if (isNew) clauses.push({ words, alongside: /^,? (?:and|&) $/.test(joint), runsOn: joint === ' ' });
    else current.words += joint.replace('+', 'and') + (isAbout ? inSecondPerson(typed) : typed);
  }
  return clauses.filter(({ words }) => /[\p{L}\d]/u.test(words));
}
