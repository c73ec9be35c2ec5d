// Where a list starts and ends inside a sentence.
import { isEverydayVerb, plainVerb } from '../../account/grammar';
import type { TypedList } from '../../account/listed';
import { firstWord } from '../../lesson/verbs';
import { wordCount } from '../../text/words';
import { MOST_WORDS, withoutDoer } from './labels';

export type Kind = 'sequence' | 'choice' | 'reminder';

const LATEST_START = 2;
const SUBJECT = String.raw`(?:s?he|they|we|everyone|(?:the )?(?:others|class|kids|children|students|pupils))`;
/** Words that end where a list's first item begins. */
const LEADS: readonly (readonly [Kind | undefined, RegExp])[] = [
  [
    'choice',
    /\b(?:(?:choos|pick|decid|select)\w* (?:\w+ ){0,2}(?:between|from|out of)|choice (?:of|between)|(?:options|choices)(?: \S+){0,5} (?:are|include)|on offer (?:is|are)|(?<=(?:can|to|could|they|kids|children|students) )(?:choose|pick)(?! (?:an?|what|which|between|from|anything|up|how|one)\b)|likes|loves|enjoys|(?:^usually|wants(?! to))|(?:helps?|works?) (?:are|is|include)|(?:we|I|can) offer|(?<!not |n['’]t )allowed(?: to)?|available (?:are|is)|either) /gi,
  ],
  [
    'reminder',
    /\b(?:(?:forgets?|forgetting|loses|without)(?= (?:his|her|their|an?|the) )|(?:to|should|must) (?:bring|remember)(?! to)) /gi,
  ],
  [
    'sequence',
    /\b(?:(?:needs?|has|have|supposed|meant|expected|remember|got) to(?: do is| be(?! able))?|(?:want|need|like) (?:him|her|them) to|I (?:want|need|expect)(?! (?:him|her|them) to)|(?:should|must)(?: be)?|please(?: (?:do|have (?:him|her|them)(?: do)?))?(?! not| do not)|(?:recommends?|suggests?)|(?:routine|order|steps|morning|afternoon|\w*day|timetable|schedule|plan|lesson|session|stations|rotation|process|it)s? (?:always |usually )?(?:is|are|goes|runs|will be)) /gi,
  ],
  [
    undefined,
    new RegExp(
      String.raw`(?:\b(?:${SUBJECT}(?:['’]ve got| have got| (?:have|has|do|does|needs?)(?! to\b)|(?:['’]ll| will)(?: be| have)?|(?:['’]re| are) going to)|there(?: is| are| will be|['’]s)|(?:can|could)(?: have| do| use| be)?|includes?|such as|e\.?g\.?|(?<=s )are)|^needs(?! to\b)|^(?:(?:after|before|at|on|in|every) (?:\w+ ){1,3})?it['’]s|\b${SUBJECT}(?= \w)(?<!class|kids|children|students|pupils)) `,
      'gi',
    ),
  ],
];
/** Whatever a routine is called, an order straight after "is" or "says" is its first step. */
const AFTER_ANY_NAME = /\w (?:is|says|goes)(?: to)?(?: first)? (\w+ .+)/;
const ONLY_WHO =
  /^(?:(?:an?|one|my|autistic|adhd|asd|eal|non[- ]?(?:verbal|speaking)|[yps](?:ear|r)? ?\d+s?|\d+(?:th|st|nd|rd|yo)?|grader?|class|years?|old|age[ds]?|(?:life skills|special|autism) (?:class|unit|group)|boy|girl|lad|pupil|student|child|kid|reception|kindergarten)\b[- ]?){1,6}$/i;
/** Words of an account of what goes wrong, which no step or choice has. */
export const AN_ACCOUNT =
  /\b(?:can['’]?t|cannot|won['’]?t|doesn['’]?t|(?:I|we) don['’]?t know|isn['’]?t|(?<=. )(?:never|always(?! goes))|(?:never|always) (?!goes)\w+s|often|usually|especially|refus\w+|cries|(?<!be )crying|scream\w*|shouts|hits|eats (?:the|paper)|chews|kicks|bites|bolts|throws|grabs|snatches|dumps|wanders|freezes|panics|hates|struggl\w+|forgets|keeps|loses|lost|melts|meltdowns?|shuts down|hides|upset|anxious|distressed|overwhelm\w+|distracted|frustrated|wrong|everywhere|chaos|nightmare|ends up|takes (?:him|her|ages|forever|\d+ ?min\w*)|too (?:loud|much|many|hard|noisy)|no (?:speech|words|English|language|idea)|autistic|dyslexic|(?:reads?|reader) (?:fine|ok|well)|non-\w+|just \w+s|is hard)\b/i;
const ONLY_ANNOUNCES = /\b(?:\d|two|three|four|few|these) (?:choices|options|steps)$/i;
const A_TURN =
  /(?:^| )(?:but|because|so(?= (?:s?he|they|we|I|it|that)\b)|which|otherwise|although|depending|and(?= (?:s?he|it|I|everyone|nobody)\b(?! can\b| will\b)))(?!\w)/i;
const AN_ASIDE = / ?\((?!\d{1,2}[.:]\d\d\))[^()]*\)/g;
const A_SAFETY_RULE =
  / (?:\(|but |and )?((?:only )?with (?:an? |the )?(?:adult|grown[- ]up)|adults? only|(?<=\()[^()]{0,16}\b(?:teacher|adult|staff|TA|careful|hot|sharp)\b[^()]{0,24}|(?<=\(|but |and )(?:never|don['’]t|do not) [^()]{1,40})\)?$/i;
export const A_CLOCK_TIME =
  /(?:\b(?:at|by|for|from|around|till|until) |\()?\b(\d{1,2}(?:[.:][0-5]\d(?: ?[ap]m)?| ?[ap]m)\b|(?<=(?:at|by|back for) )\d{1,2}(?:$| o['’]?clock))\)?(?: [-–](?= ))?/i;

export const isOrder = (piece: string) => isEverydayVerb(firstWord(withoutDoer(piece))) || /^have \w/i.test(piece);

/** Said of the pupil, as in "hangs her coat". */
export const isTold = (piece: string) =>
  /^\w+s (?:\w|$)/.test(piece) &&
  !/^\w+ (?:on|off|in|up|away|under|back)\b(?! (?:his|her|the))/.test(piece) &&
  isEverydayVerb(plainVerb(firstWord(piece)));

/** Has the form of a list item: an action, a timed event or a short name. */
export const isPlain = (piece: string) =>
  isOrder(piece) ||
  isTold(piece) ||
  /^\w{2,}ing\b/.test(piece) ||
  A_CLOCK_TIME.test(piece) ||
  wordCount(piece.replace(/\b(?:the|an?|his|her) | \(.*/g, '')) <= MOST_WORDS;

/** A safety rule at the end of a step gets its own card, so that shortening the step cannot lose it. */
function withRuleApart(item: string): string[] {
  const rule = wordCount(item) > MOST_WORDS + 1 || /\(| but /.test(item) ? A_SAFETY_RULE.exec(item) : null;
  return rule?.index ? [item.slice(0, rule.index), rule[1]!] : [item];
}

/** The first item without the words that lead up to it. */
function opening(piece: string): { item: string; kind?: Kind } | undefined {
  if (isEverydayVerb(firstWord(piece)) && wordCount(piece) <= MOST_WORDS && !/ (?:is|are|goes) /.test(piece))
    return undefined;
  const leads = LEADS.flatMap(([kind, lead]) =>
    [...piece.matchAll(lead)].map(({ 0: words, index }) => ({ kind, end: index + words.length })),
  ).sort((a, b) => b.end - a.end);
  if (leads[0]) return { item: piece.slice(leads[0].end), kind: leads.find(({ kind }) => kind)?.kind };
  const stated = AFTER_ANY_NAME.exec(piece)?.[1];
  return stated && isEverydayVerb(firstWord(stated)) ? { item: stated, kind: 'sequence' } : undefined;
}

/** In "show it as a poster, model or film", the others are things, so the first is the thing at its end. */
function likeTheRest(first: string, rest: string[]): string {
  const areThings = rest.length > 1 && rest.every((piece) => piece.split(' or ').every((part) => wordCount(part) <= 2));
  return (
    (areThings &&
      wordCount(first) > MOST_WORDS &&
      / (?:as|by|through|using) ((?:an? )?\w+(?: \w+)?)$/.exec(first)?.[1]) ||
    first
  );
}

/** From the first item to the last, without what the sentence says before and after them. */
export function runIn({ items, isMarked }: TypedList): { pieces: string[]; kind?: Kind; isLed: boolean } {
  const all = items
    .flatMap(withRuleApart)
    .map((item) => item.replace(AN_ASIDE, ''))
    .filter((item) => !ONLY_WHO.test(item) && !ONLY_ANNOUNCES.test(item));
  const isStep = (piece: string) => (isOrder(piece) || / will be /.test(piece)) && !AN_ACCOUNT.test(piece);
  // Once a step has come, words such as "has to" are inside the list and do not start it.
  const at = all.slice(0, isMarked ? 1 : LATEST_START + 1).findIndex((piece, index) => {
    const item = opening(piece)?.item;
    const setsTheScene = item && isTold(item) && /^(?:s?he )?(?:can|could|should) /i.test(all[index + 1] ?? '');
    return item && !setsTheScene && !AN_ACCOUNT.test(item) && !all.slice(0, index).some(isStep);
  });
  const first = at < 0 ? undefined : opening(all[at]!);
  const pieces = first
    ? [likeTheRest(first.item, all.slice(at + 1)), ...all.slice(at + 1)]
    : all.slice(isMarked ? 0 : Math.max(0, all.findIndex(isPlain)));
  const end = pieces.findIndex((piece, index) => index > 0 && (A_TURN.test(piece) || AN_ACCOUNT.test(piece)));
  const last = end < 0 ? [] : [pieces[end]!.split(A_TURN)[0]!].filter((piece) => piece && !AN_ACCOUNT.test(piece));
  return {
    pieces: end < 0 ? pieces : [...pieces.slice(0, end), ...last],
    kind: first?.kind,
    isLed: first !== undefined,
  };
}
