// Splits a sentence of a task at each new thing to do. Unlike a lesson, all of a task is the pupil's, so no words are lost.
import { firstWord } from '../lesson/verbs';
import { uncapitalise, wordSet } from '../text/words';
import { afterRunUp, inSecondPerson, opensWithVerb, withoutSubject, withPlainVerb } from './address';
import { impliedOrder } from './implied';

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
const LISTS_THINGS = /\b(?:with|including|includes?|using|such as|like|needs?|labell?ed|showing)\b/i;
/** Seldom anything but a new instruction when they open a clause. */
const SURELY_VERBS = wordSet(`
  add analyse analyze annotate answer ask bring calculate choose collect compare complete convert create decide
  describe discuss do draw edit evaluate explain fill find get give go identify include justify learn listen make
  perform practice practise predict prepare present proofread put read redraft rehearse remove revise rewrite save say
  send solve submit suggest summarise summarize take tell tidy translate underline upload wait wash wipe write
`);
// Two words that start like an order and name a thing.
const A_THING =
  /^(?:(?:water|paint|glue|colou?r|plant|sketch|clamp|test|tape|measure|lunch|swim|work|note|exercise|answer|mark|record|line|time|order|title|plot|sound|light|number|place|word|name|cover|list|label|design|map|graph|pack|drop|hand|building|track|set|use|play|score|star) (?:rating|bottles?|sticks?|brush(?:es)?|box(?:es)?|bags?|cases?|pots?|pencils?|stands?|tubes?|measure|kit|books?|booklet|sheets?|scheme|graphs?|slide|page|twist|effects?|waves?|lines?|value|count|connectives|words|of|key|skills|pens?|choice|design|spacing)\b(?! (?:the|an?|your)\b)|show and tell|\w+ of\b(?<!think of))/i;
const PAIRED =
  /^ ?(?:compare and contrast|cause and effect|copy and paste|drag and drop|show and tell|read and write|reading and writing|stop and|pros and|rise and|hide and|question and answer|design and technology|cut and stick (?:\w*sheet|activity))/i;
const A_LEAD_IN =
  /^(?:as you|(?:after|before|while) \w+ing|when you|once you|while you|after you|before you|for each|in your|on (?:the|your|a)|at home|from memory|without)\b[^,]{0,40}$/i;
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
  !(
    OFTEN_NOUNS.has(firstWord(words).toLowerCase()) &&
    /^\w+, (?:\d|an? )|^\w+ (?:review|report|project|paper|essay|test|quiz|task|homework|practical|presentation|discussion|work (?:on|about))\b/i.test(
      words,
    )
  ) &&
  !/^\S+(?: (?!wh|how|that|if|it\b|the\b|an?\b|you|they|sure)\S+){0,2} (?:is|are|was|were|has|must|should|will) /i.test(
    words,
  );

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
  const outer = current.replace(/\([^()]*\)|"[^"]*"|“[^”]*”/g, '');
  const hasObject = OBJECT_FOLLOWS.test(words);
  if (INNER_PURPOSE.test(outer) && isAnd && !joint.includes(','))
    return /^\S+ (?:it|them)\b/.test(words) && SURELY_VERBS.has(verb);
  if (SURELY_VERBS.has(verb)) return !isBare || inChain || /^(?:pr?e|submit|upload|answer)/.test(verb);
  if (INNER_CLAUSE.test(outer) && isAnd && !inChain) return /^(?:\S+ (?:it|them|your|their|\d)|record the)/.test(words);
  const isListed = LISTS_THINGS.test(outer) || /^(?:get|fetch|collect|bring|pack|use|take out)\b/i.test(current);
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

export interface Clause {
  words: string;
  /** It was joined to the one before by "and". */
  alongside: boolean;
}

export function clausesOf(sentence: string): Clause[] {
  const pieces = piecesOf(sentence);
  const opening = pieces[0]!.typed;
  let endings = withPlainVerb(opening, /ing$/) === opening ? /^$/ : /ing$/;
  let isAbout = /\b(?:until they (?:get|have)|their (?:own|books?|work|partner|answers|results|findings))\b/i.test(
    sentence,
  );
  const inChain =
    pieces.filter(
      ({ joint, typed }) =>
        (joint === '' || joint.includes(',')) && opensAnOrder(withoutSubject(withPlainVerb(typed, /ing$/)).words),
    ).length >= 2 && pieces.length >= 3;
  const clauses: Clause[] = [];
  for (const { joint, typed } of pieces) {
    const current = clauses.at(-1);
    const hasBegun = clauses.some(({ words }) => opensAnOrder(words)) || opensAnOrder(withoutSubject(typed).words);
    const split = hasBegun ? undefined : afterRunUp(typed);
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
    const isNew =
      !current ||
      hadSubject ||
      isAfterLead ||
      SURE_JOINT.test(joint) ||
      STARTS_A_RULE.test(words) ||
      (/[+/]/.test(joint) &&
        !LISTS_THINGS.test(current.words) &&
        (opensAnOrder(words) || impliedOrder(words) !== undefined)) ||
      isNewOrder(current.words, joint, words, inChain, clauses.length === 1);
    const second = current && !isNew ? secondThingMade(current.words, joint, words) : undefined;
    if (isAfterLead && A_LEAD_IN.test(current.words)) current.words = `${words} ${uncapitalise(current.words)}`;
    else if (second) clauses.push({ words: second, alongside: false });
    else if (isNew) clauses.push({ words, alongside: /^,? (?:and|&) $/.test(joint) });
    else current.words += joint.replace('+', 'and') + (isAbout ? inSecondPerson(typed) : typed);
  }
  return clauses.filter(({ words }) => /[\p{L}\d]/u.test(words));
}
