// A list of steps, choices or things that the teacher typed, set out or inside one of their sentences.
import { isEverydayVerb, plainVerb } from '../../account/grammar';
import { typedLists, type TypedList } from '../../account/listed';
import { UnusableInput } from '../../compose/plan';
import { firstWord } from '../../lesson/verbs';
import { MOST_WORDS, size, stepLabel, withoutDoer } from './labels';

type Kind = 'sequence' | 'choice' | 'reminder';

export interface Listed {
  /** Each with the clock time that was given for it, if any. */
  items: { label: string; time?: string }[];
  /** What the words round the list make it. */
  kind?: Kind;
}

const MOST_CARDS = 16;
const LISTS_READ = 8;
const LONGEST_ITEM = 14;
const LATEST_START = 2;
const SUBJECT = String.raw`(?:s?he|they|we|everyone|(?:the )?(?:others|class|kids|children|students|pupils))`;
/** Words that end where a list's first item begins. */
const LEADS: readonly (readonly [Kind | undefined, RegExp])[] = [
  [
    'choice',
    /\b(?:(?:choos|pick|decid|select)\w* (?:\w+ ){0,2}(?:between|from|out of)|choice (?:of|between)|(?:options|choices)(?: \S+){0,5} (?:are|include)|on offer (?:is|are)|(?<=\w )(?:can|to|could) (?:choose|pick)(?! (?:an?|what|which|between|from|anything|up|how|one)\b)|likes|loves|enjoys|(?:^usually|wants(?! to))|(?:helps?|works?) (?:are|is|include)|(?:we|I|can) offer|(?<!not |n['’]t )allowed(?: to)?|available (?:are|is)|either) /gi,
  ],
  [
    'reminder',
    /\b(?:(?:forgets?|forgetting|loses|without)(?= (?:his|her|their|an?|the) )|(?:to|should|must) (?:bring|remember)(?! to)) /gi,
  ],
  [
    'sequence',
    /\b(?:(?:needs?|has|have|supposed|meant|expected|remember|got) to(?: do is| be(?! able))?|(?:want|need|like) (?:him|her|them) to|I (?:want|need|expect)(?! (?:him|her|them) to)|(?:should|must)(?: be)?|(?:routine|order|steps|morning|afternoon|\w*day|timetable|schedule|plan|lesson|session|stations|rotation|process|it)s? (?:is|are|goes|runs|will be)) /gi,
  ],
  [
    undefined,
    new RegExp(
      String.raw`(?:\b(?:${SUBJECT}(?:['’]ve got| have got| (?:have|has|do|does|needs?)(?! to\b)|(?:['’]ll| will)(?: be| have)?|(?:['’]re| are) going to)|there(?: is| are| will be|['’]s)|(?:can|could)(?: have| do| use| be)?|includes?|such as|e\.?g\.?|(?<=s )are)|^needs(?! to\b)|^it['’]s|\b${SUBJECT}(?= \w)(?<!class|kids|children|students|pupils)) `,
      'gi',
    ),
  ],
];
const ONLY_WHO =
  /^(?:(?:an?|one|my|autistic|adhd|asd|eal|non[- ]?(?:verbal|speaking)|[yps](?:ear|r)? ?\d+s?|\d+(?:th|st|nd|rd|yo)?|grader?|class|years?|old|aged?|boy|girl|lad|pupil|student|child|kid|reception|kindergarten)\b[- ]?){1,6}$/i;
/** Words of an account of what goes wrong, which no step or choice has. */
const AN_ACCOUNT =
  /\b(?:can['’]?t|cannot|won['’]?t|doesn['’]?t|isn['’]?t|never|always|often|usually|especially|refus\w+|cries|crying|scream\w*|shouts|hits|kicks|bites|bolts|throws|grabs|snatches|dumps|wanders|freezes|panics|hates|struggl\w+|forgets|keeps|loses|lost|melts|meltdowns?|shuts down|hides|upset|anxious|distressed|overwhelm\w+|distracted|frustrated|wrong|everywhere|chaos|nightmare|ends up|takes (?:him|her|ages|forever|\d+)|too (?:loud|much|many|hard|noisy)|no (?:speech|words|English|language|idea)|autistic|dyslexic|(?:reads?|reader) (?:fine|ok|well)|non-\w+|just \w+s|is hard)\b/i;
const A_TURN =
  /(?:^| )(?:but|because|so(?= (?:s?he|they|we|I|it|that)\b)|which|otherwise|although|depending|and(?= (?:s?he|it|I|everyone|nobody)\b(?! can\b| will\b)))(?!\w)/i;
const AN_ASIDE = / ?\((?!\d{1,2}[.:]\d\d\))[^()]*\)/g;
const AN_OCCASION =
  / (?:at|during|for|in) (?:the )?(?:\w+ )?(?:time|register|break|recess|snack|lunch|play|morning)$| when .*/i;
const WHILE = /,? (?:while|until|till|til) /i;
const A_CLOCK_TIME =
  /(?:\b(?:at|by|for|from|around|till|until) |\()?\b(\d{1,2}(?:[.:][0-5]\d(?: ?[ap]m)?| ?[ap]m)\b|(?<=(?:at|by|back for) )\d{1,2}(?:$| o['’]?clock))\)?(?: [-–](?= ))?/i;

const isOrder = (piece: string) => isEverydayVerb(firstWord(withoutDoer(piece)));
const isTold = (piece: string) =>
  /^\w+s (?:\w|$)/.test(piece) &&
  !/^\w+ (?:on|off|in|up|away|under|back)\b(?! (?:his|her|the))/.test(piece) &&
  isEverydayVerb(plainVerb(firstWord(piece)));
const isPlain = (piece: string) =>
  isOrder(piece) ||
  isTold(piece) ||
  /^\w{2,}ing\b/.test(piece) ||
  A_CLOCK_TIME.test(piece) ||
  size(piece.replace(/\b(?:the|an?|his|her) | \(.*/g, '')) <= MOST_WORDS;

/** The first item without the words that lead up to it. */
function opening(piece: string): { item: string; kind?: Kind } | undefined {
  if (isEverydayVerb(firstWord(piece)) && size(piece) <= MOST_WORDS && !/ (?:is|are|goes) /.test(piece))
    return undefined;
  const leads = LEADS.flatMap(([kind, lead]) =>
    [...piece.matchAll(lead)].map(({ 0: words, index }) => ({ kind, end: index + words.length })),
  ).sort((a, b) => b.end - a.end);
  return leads[0] && { item: piece.slice(leads[0].end), kind: leads.find(({ kind }) => kind)?.kind };
}

/** From the first item to the last, without what the sentence says before and after them. */
function runIn({ items, isMarked }: TypedList): { pieces: string[]; kind?: Kind; isLed: boolean } {
  const all = items.map((item) => item.replace(AN_ASIDE, '')).filter((item) => !ONLY_WHO.test(item));
  const at = all.slice(0, isMarked ? 1 : LATEST_START + 1).findIndex((piece, index) => {
    const item = opening(piece)?.item;
    return (
      item &&
      !AN_ACCOUNT.test(item) &&
      !all.slice(0, index).some((earlier) => isOrder(earlier) && !AN_ACCOUNT.test(earlier))
    );
  });
  const first = at < 0 ? undefined : opening(all[at]!);
  const pieces = first
    ? [first.item, ...all.slice(at + 1)]
    : all.slice(isMarked ? 0 : Math.max(0, all.findIndex(isPlain)));
  const end = pieces.findIndex((piece, index) => index > 0 && (A_TURN.test(piece) || AN_ACCOUNT.test(piece)));
  const last = end < 0 ? [] : [pieces[end]!.split(A_TURN)[0]!].filter((piece) => piece && !AN_ACCOUNT.test(piece));
  return {
    pieces: end < 0 ? pieces : [...pieces.slice(0, end), ...last],
    kind: first?.kind,
    isLed: first !== undefined,
  };
}

function kindBefore(lead: string): Kind | undefined {
  const words = lead.slice(-70);
  if (/\b(?:routine|steps|order|sequence)\b/i.test(words)) return 'sequence';
  if (/\b(?:options?|choices?|choos\w+|pick|on offer|available)\b(?! up)/i.test(words)) return 'choice';
  return /\b(?:forget\w*|bring|remember|equipment)\b/i.test(words) ? 'reminder' : undefined;
}

/** A step too long for one card may be two things that happen. */
function asSteps(piece: string): string[] {
  if (size(withoutDoer(piece).replace(/\b(?:the|an?|his|her) /g, '')) <= MOST_WORDS) return [piece];
  const [now = '', meanwhile] = piece.split(WHILE);
  if (meanwhile && size(meanwhile) > 2 && !/^\d/.test(meanwhile)) return [now, meanwhile.replace(/^they /, 'adults ')];
  const [either, or] = piece.split(' or ');
  if (either && or && isOrder(or)) return [either, `Or: ${or}`];
  const halves = piece.split(' and ');
  return halves.length === 2 && halves.every((half) => isOrder(half) && size(half) > 1) ? halves : [piece];
}

function listFrom(list: TypedList, wanted?: Kind): Listed | undefined {
  const { pieces: run, kind: led, isLed } = runIn(list);
  const endsWithOr = /(?:^| )or /.test(run[run.length - 1] ?? '');
  const stated = led ?? kindBefore(list.lead);
  const kind = stated === 'sequence' || wanted === 'sequence' || !endsWithOr ? stated : 'choice';
  const isChoice = (wanted ?? kind) === 'choice';
  const pieces = run.flatMap((piece) =>
    isChoice
      ? piece
          .replace(AN_OCCASION, '')
          .split(run.length > 1 || endsWithOr ? /(?:^| )or / : / and |\//)
          .filter(Boolean)
      : piece,
  );
  const fewest =
    kind === 'choice' && (led || wanted) ? 2 : list.isMarked || isLed || list.lead || pieces.every(isPlain) ? 3 : 4;
  const isList =
    pieces.length >= fewest &&
    !AN_ACCOUNT.test(pieces[0]!) &&
    pieces.every((piece) => size(piece) <= LONGEST_ITEM) &&
    pieces.filter(isPlain).length * 2 > pieces.length - Number(list.isMarked) &&
    // What a pupil does now is an account, unless nothing in it goes wrong.
    !(
      pieces.some(isTold) &&
      AN_ACCOUNT.test(list.items.join(' ')) &&
      pieces.filter(isTold).length * 3 >= pieces.length
    );
  if (!isList) return undefined;
  if (pieces.length > MOST_CARDS)
    throw new UnusableInput(`This would need ${pieces.length} cards. Split it into boards of ${MOST_CARDS} or fewer.`);
  const isAllTold = pieces.filter(isTold).length * 2 >= pieces.length;
  const items = pieces.flatMap(isChoice ? (piece) => [piece] : asSteps).flatMap((piece) => {
    const words = piece.replace(A_CLOCK_TIME, '').trim();
    const label = stepLabel(
      isAllTold ? words.replace(/^\w+/, (word) => (isEverydayVerb(plainVerb(word)) ? plainVerb(word) : word)) : words,
    );
    return label ? { label, time: A_CLOCK_TIME.exec(piece)?.[1] } : [];
  });
  // What is left of a list built round masking is no board.
  const isThings = kind !== 'reminder' || !pieces.some((piece) => isOrder(piece) && size(piece) > 2);
  return items.length >= Math.max(fewest, pieces.length * 0.6)
    ? { items: items.slice(0, MOST_CARDS), kind: isThings ? kind : 'sequence' }
    : undefined;
}

/** The longest list in the text. What it is wanted for settles whether "or" separates its items. */
export const listIn = (text: string, wanted?: Kind): Listed | undefined =>
  typedLists(text)
    .slice(0, LISTS_READ)
    .flatMap((list) => listFrom(list, wanted) ?? [])
    .sort((a, b) => b.items.length - a.items.length)[0];
