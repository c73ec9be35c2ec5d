// Stretches of a sentence that open like an order and are not one, or are only part of one.
import { IS_LETTERED, isDoingVerb, isVerb, opensWithAction } from '../../lesson/verbs';
import { stretch, takesEndings } from './phrases';
import type { Word } from './tagged';

const SMALL_WORD = /^(?:the|an?|of|and|in|on|to|for|with)$/;
const TAKES_A_NAME = /^(?:open|watch|read|play|sing|visit|draw|find|label)$/;
const LONGEST_HEADING = 8;

/** "Bob the Fox" and "Pass Law" are headings. */
function isHeading(words: readonly Word[]): boolean {
  if (words.length > LONGEST_HEADING || TAKES_A_NAME.test(words[0]!.bare)) return false;
  const main = words.filter(({ bare, typed, isEnclosed }) => !SMALL_WORD.test(bare) && !isEnclosed && typed[0] !== '(');
  return main.length >= 2 && main.every(({ typed }) => /^\p{Lu}\p{Ll}+$/u.test(typed));
}

const OPENS_NO_ITEM = /^(?:then|and|or|so|with|each|no|not|they|in|on|at|for|but|\w{2,}ing|\w+ly|\w{3,}ed)$/i;

// "Colour seas in blue, land in green" is one order.
const PARALLEL_ITEM =
  /^\w+ in (?!the|your|their|pairs|books)\w+, (?!\w+ing |(?:glue|stick|record|write|put|draw|dip|wrap) )\w+ in (?!pairs|books|table)\w+(?:$|[,.])/;

/** "Label the bags sun" stops short of ", hand, shade". */
function cutsAList(words: readonly Word[], first: number, last: number): boolean {
  const rest = stretch(words, last + 1, last + 9);
  if (rest.startsWith('/ ')) return !isDoingVerb(words[last + 2]?.bare ?? '');
  if (!words[last]?.typed.endsWith(',')) return false;
  if (PARALLEL_ITEM.test(`${stretch(words, Math.max(first + 1, last - 2), last)} ${rest}`)) return true;
  const [, item, more, nextItem = ''] =
    /^([^\s,]+)((?: [^\s,]+){0,2})(?:, and|, or|,| and| or) ([^\s,.]+)/.exec(rest) ?? [];
  if (!item || OPENS_NO_ITEM.test(item) || OPENS_NO_ITEM.test(nextItem)) return false;
  return !isDoingVerb(nextItem) && !(more && opensWithAction(rest));
}

/** A verb in capitals in the middle of a sentence is a name, as in "answers and SNAP programs". */
const isName = (words: readonly Word[], first: number) =>
  first > 0 &&
  /^\p{Lu}/u.test(words[first]?.typed ?? '') &&
  words[first - 1]!.typed === 'and' &&
  !/Determiner|Possessive|QuestionWord|Pronoun/.test(words[first + 1]?.tag ?? '');

/** "Slice the apples" is only the end of "Peel, core and slice the apples". */
const endsARunOfVerbs = (words: readonly Word[], first: number) =>
  first <= 4 &&
  /^\w+(?:, \w+)*,? and$/.test(stretch(words, 0, first - 1)) &&
  isDoingVerb(words[0]!.bare) &&
  words[0]!.bare !== 'go';

const A_PUPIL =
  /^(?:students?|pupils?|learners?|child(?:ren)?|kids|class|groups?|pairs?|partners?|teams?|players?|every(?:one|body)|they|them|you|we|one|other|each|job|task|challenge|time|minutes)\b/;

/** In "sailors used the wind to cross the sea" and "the motor will turn", someone else does the action. */
export function hasAnotherActor(words: readonly Word[], first: number): boolean {
  const link = words[first - 1];
  return (
    (link?.bare === 'to' ||
      link?.tag === 'Modal' ||
      (words[0]!.tag === 'Determiner' && /Noun|Plural/.test(link?.tag ?? ''))) &&
    !words.slice(Math.max(0, first - 5), first).some(({ bare }) => A_PUPIL.test(bare))
  );
}

const STILL_FORBIDS = /(?:\bdo not|\bdon['’]t|\bnever) [^,;:–—]* (?:and|or)$/i;

// These are nouns, or a preposition, unless what follows shows them to be verbs.
const NOUN_AFTER_ALL =
  /^(?:log|line(?! up)|sound|hand|light|star|sample|title|grade|stage) (?!(?:the|this|these|an?|your|their|each|every|one|two|\w+ (?:in|up)$|it|them|any|all|in|on|off|out|up|back|over|to|into|onto|wh\w+|how|\d+ \w+s)\b)|^names? (?:and \w+ |tags? |labels? )?on\b|^number (?:sentences?|lines?|bonds)\b|^(?:research|design) (?:assignment|activity|task|project)\b|^does\b.*\?|^round (?!.*(?:nearest|\d|decimal|answer|number|figure|place))/i;

/** "Plant fossils provide proof of forests" has a subject and a verb of its own. */
function isStatement(words: readonly Word[]): boolean {
  const [opening, noun, ...rest] = words;
  const verb = rest.find(({ tag }) => tag !== 'Adverb');
  return (
    (words.length > 6 || /\w+ly$/.test(rest[1]?.bare ?? '')) &&
    isDoingVerb(opening!.bare) &&
    !/^(?:watch|help|let|have|make|see|hear)$/.test(opening!.bare) &&
    /^\p{Ll}{3,}[^s]s$/u.test(noun!.typed) &&
    /Infinitive|Verb/.test(verb?.tag ?? '') &&
    (isVerb(verb!.bare) || takesEndings(verb!.bare)) &&
    !A_PUPIL.test(noun!.bare)
  );
}

export function isMisread(words: readonly Word[], first: number, last: number, isOneAction = false): boolean {
  const typed = stretch(words, first, last);
  const isAim = first === 1 && words[0]!.typed === 'To';
  const isOneChoice = words[first - 1]?.bare === 'or';
  const isSubject = words[first + 2]?.tag === 'Copula' && /Noun|Plural/.test(words[first + 1]!.tag) && last > first + 1;
  const isInAQuestion = /\?\W*$/.test(typed) && !/[:"“'‘(–—]|, | - |^talk to/i.test(typed);
  const lead = stretch(words, Math.max(0, first - 2), first - 1);
  const isOnlyWhen = /^(?:when|until|if|unless) (?:they|you)$/i.test(lead);
  const cutsARange = /^\d+ [-–] \d+\b/.test(stretch(words, last, last + 2)) && !/ into /.test(typed);
  return (
    isAim ||
    cutsARange ||
    STILL_FORBIDS.test(stretch(words, Math.max(0, first - 10), first - 1)) ||
    isOnlyWhen ||
    /^(?:we|they|you) (?:usually|often|sometimes|normally)$/i.test(lead) ||
    (lead === 'I will' && isDoingVerb(words[first]!.bare)) ||
    (first <= 3 && isStatement(words)) ||
    isOneChoice ||
    isSubject ||
    isInAQuestion ||
    IS_LETTERED.test(typed) ||
    NOUN_AFTER_ALL.test(typed) ||
    isHeading(words) ||
    isName(words, first) ||
    endsARunOfVerbs(words, first) ||
    (!isOneAction && cutsAList(words, first, last))
  );
}
