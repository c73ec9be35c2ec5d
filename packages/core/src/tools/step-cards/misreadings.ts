// Stretches of a sentence that open like an order and are not one, or are only part of one.
import { baseVerb, isDoingVerb } from '../../lesson/verbs';
import { stretch } from './phrases';
import type { Word } from './tagged';

const SMALL_WORD = /^(?:the|an?|of|and|in|on|to|for|with)$/;

/** "Bob the Fox" and "Pass Law" are headings. */
function isHeading(words: readonly Word[]): boolean {
  const main = words.filter(({ bare, typed, isEnclosed }) => !SMALL_WORD.test(bare) && !isEnclosed && typed[0] !== '(');
  return main.length >= 2 && main.every(({ typed }) => /^\p{Lu}\p{Ll}+$/u.test(typed));
}

/** "Label the bags sun" stops short of ", hand, shade". */
function cutsAList(words: readonly Word[], last: number): boolean {
  const rest = stretch(words, last + 1, last + 9);
  if (rest.startsWith('/ ')) return !isDoingVerb(words[last + 2]?.bare ?? '');
  if (!words[last]?.typed.endsWith(',')) return false;
  const [, ...items] = /^([^\s,]+)(?: [^\s,]+){0,2}(?:,| and| or|, and|, or) ([^\s,]+)/.exec(rest) ?? [];
  const isNoItem = (word: string) =>
    isDoingVerb(word) ||
    /^(?:then|and|or|so|with|each|no|not|they|the[ny]|in|on|at|for|but|\w{2,}ing|\w+ly)$/i.test(word);
  return items.length > 0 && !isNoItem(items[0]!) && (/^(?:and|or)$/.test(items[1]!) || !isNoItem(items[1]!));
}

/** A verb in capitals in the middle of a sentence is a name, as in "answers and SNAP programs". */
const isName = (words: readonly Word[], first: number) =>
  first > 0 &&
  /^\p{Lu}/u.test(words[first]?.typed ?? '') &&
  /^(?:and|or)$/.test(words[first - 1]!.typed) &&
  !/Determiner|Possessive|QuestionWord|Pronoun/.test(words[first + 1]?.tag ?? '');

const A_PUPIL =
  /^(?:students?|pupils?|learners?|child(?:ren)?|kids|class|groups?|pairs?|partners?|teams?|players?|every(?:one|body)|they|them|you|we|one|other|each|job|task|challenge|time|minutes)\b/;

/** In "sailors used the wind to cross the sea" and "the motor will turn", someone else does the action. */
export function hasAnotherActor(words: readonly Word[], first: number): boolean {
  const link = words[first - 1];
  return (
    (link?.bare === 'to' || link?.tag === 'Modal') &&
    !words.slice(Math.max(0, first - 5), first).some(({ bare }) => A_PUPIL.test(bare))
  );
}

// These are nouns, or a preposition, unless what follows shows them to be verbs.
const NOUN_AFTER_ALL =
  /^(?:log|line|sound|hand|light|star|sample|title|grade|stage) (?!(?:the|this|these|an?|your|their|each|every|one|two|\w+ (?:in|up)$|it|them|any|all|in|on|off|out|up|back|over|to|into|onto|wh\w+|how|\d+ \w+s)\b)|^round (?!.*(?:nearest|\d|decimal|answer|number|figure|place))/i;

export function isMisread(words: readonly Word[], first: number, last: number): boolean {
  const typed = stretch(words, first, last);
  const isAim = first === 1 && words[0]!.typed === 'To';
  const isOneChoice = words[first - 1]?.bare === 'or';
  const isInAQuestion = /\?\W*$/.test(typed) && !/[:"“'‘(–—,]| - |^talk to/i.test(typed);
  const isLettered = /^\w+ [A-D] \p{Ll}+s\b/u.test(typed) && baseVerb(words[first]!.bare) !== undefined;
  return (
    isAim ||
    isOneChoice ||
    isInAQuestion ||
    isLettered ||
    NOUN_AFTER_ALL.test(typed) ||
    isHeading(words) ||
    isName(words, first) ||
    cutsAList(words, last)
  );
}
