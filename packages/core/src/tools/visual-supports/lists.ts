// A list that the teacher typed, or the list inside one of their sentences.
import { asInstruction, isEverydayVerb } from '../../account/grammar';
import { typedList } from '../../account/listed';
import { UnusableInput } from '../../compose/plan';
import type { FormatId } from '../../practice/visuals/formats';
import { sentencesOf } from '../../text/sentences';
import { withoutFullStop } from '../../text/words';
import { messageLabel, MOST_WORDS, namedActivities, size, stepLabel } from './labels';

export interface Listed {
  labels: string[];
  /** The clock time given with each label, if any. */
  times: (string | undefined)[];
  /** What the words before the list make it. */
  kind?: FormatId;
}

const MOST_CARDS = 16;
const SURELY_A_LIST = 4;
const LONGEST_ITEM = 9;
const LEADS: readonly (readonly [FormatId | undefined, RegExp])[] = [
  [
    'asking',
    /\b(?:ask(?:s|ing)? (?:\w+ )?for|request(?:s|ing)?|communicate|(?:to|and|can['’]?t|cannot) (?:say|tell (?:us|me|staff|adults|anyone|the \w+)|show (?:us|me)|let (?:\w+ ){1,3}know)(?:(?: (?:in|at) (?:the )?\w+)? (?:that|when|if|whether))?):? /gi,
  ],
  [
    'choice',
    /\b(?:between|(?:choose|pick|select)s? from|choice of|(?:options|choices)(?: \w+){0,3} (?:are|include)|(?:choose|pick)s?(?! (?:an?|what|which|between|from|anything|up|how|one)\b)|likes|loves|enjoys|wants(?=[^.]*, [^.]* or )|(?:that )?helps? (?:are|is|include)|(?:we|can) offer|we['’]ve got|(?<!not |n['’]t )allowed(?: to)?|available (?:are|is)|there(?: is| are|['’]s)(?=[^.]* or )|(?:can|could)(?: have| do| use| go to| be)?(?=[^.]* or )):? /gi,
  ],
  [
    'reminder',
    /\b(?:forgets?|forgetting|(?:to|should|must) (?:bring|pack|remember)|check for|needs (?=(?:his|her|their|a) ))(?: to bring)?:? ?/gi,
  ],
  [
    'sequence',
    /\b(?:(?:needs?|has|have|supposed|meant|expected) to(?: do is| be)?|(?:should|must)(?: be)?|(?:routine|order|steps|morning|afternoon|\w*day|timetable|schedule|plan|stations|rotation)s?(?: is| are| goes)?(?= [^,]{1,25},)|it goes|we (?:have(?: got)?|do|will(?: be)?|are going to)|the (?:class|children|students|pupils)|they|we|s?he):? /gi,
  ],
  [undefined, /\b(?:are|include|needs|(?:could|can)(?: be)?|such as|like|e\.?g\.?) (?=[^,]{1,25},)/gi],
];
const DESCRIBES_THE_PUPIL =
  /^(?:no (?:speech|words|English|language)|not|needs|has|new to|very|just)\b|\b(?:pupil|student|boy|girl|child|grader|old)\b/i;
const A_STATEMENT = /\b(?:s?he|they|we|I|is|are|was|has|gets|asks|needs|can|could|will)\b|n['’]t\b/i;
const A_CLOCK_TIME = /(?:\b(?:at|by) )?\b(\d{1,2}(?:[.:]\d\d(?: ?[ap]m)?| ?[ap]m)\b|(?<=at )\d{1,2}$)/i;
const SEPARATOR = /,? (?:and then|and finally|then|followed by) |, (?:and |or )?|; ?| \/ /;

const isAction = (piece: string) =>
  isEverydayVerb(asInstruction(piece).split(' ')[0]!) ||
  (/^\w+[^s]s (?:the|his|her|in)\b/.test(piece) && !!stepLabel(piece));
const isPlain = (piece: string) => isAction(piece) || size(piece) <= MOST_WORDS || namedActivities(piece).length > 0;

/** One long or unusual item does not stop a longer run from being a list. */
const nearlyAll = (pieces: string[], test: (piece: string) => boolean) =>
  pieces.filter((piece) => !test(piece)).length <= Math.floor((pieces.length - 1) / 2);

/** A last "and" or "or" joins two items, unless it is part of one, as in "salt and pepper". */
function withLastSplit(pieces: string[]): string[] {
  const last = pieces[pieces.length - 1] ?? '';
  const parts = /\b(?:show and tell|hide and seek|arts? and crafts?|fish and chips|sand and water)\b/i.test(last)
    ? [last]
    : last.split(last.includes(' or ') ? ' or ' : / and |\//);
  return [...pieces.slice(0, -1), ...parts];
}

function asLabels(pieces: string[], kind?: FormatId): Pick<Listed, 'labels' | 'times'> {
  const read = pieces.slice(0, MOST_CARDS);
  const kept = read.flatMap((piece) => {
    const label = kind === 'asking' ? messageLabel(piece) : stepLabel(piece.replace(A_CLOCK_TIME, '').trim());
    return label ? { label, time: A_CLOCK_TIME.exec(piece)?.[1] } : [];
  });
  if (kept.length < read.length * 0.7) return { labels: [], times: [] };
  if (pieces.length > MOST_CARDS) {
    throw new UnusableInput(`This would need ${pieces.length} cards. Split it into boards of ${MOST_CARDS} or fewer.`);
  }
  return { labels: kept.map(({ label }) => label), times: kept.map(({ time }) => time) };
}

const kindOf = (lead: string, list: string): FormatId | undefined =>
  list.includes(' or ') || /\b(?:options|choices|which|choos\w+|pick)\b/i.test(lead.slice(-60)) ? 'choice' : undefined;

/** One a line, numbered, or after a colon or dash. */
function markedList(text: string): Listed | undefined {
  const hasSlashes = text.split(' / ').length > 2;
  const { lead, items } = typedList((hasSlashes ? text.replace(/ \/ /g, '; ') : text).replace(/ is(?= moved )/g, ''));
  // "Friday is sports day, register, races, …" opens with words that only introduce the list.
  if (!lead && items.length > SURELY_A_LIST && !text.includes('\n') && A_STATEMENT.test(items[0]!)) items.shift();
  const isMarked = lead !== '' || text.trim().includes('\n');
  const isBare =
    items.every((item) => !DESCRIBES_THE_PUPIL.test(item) && (size(item) <= MOST_WORDS || !A_STATEMENT.test(item))) &&
    nearlyAll(items, isPlain) &&
    !/^(?:he|she|they|we|I)\b/i.test(text);
  if (items.length < (isMarked ? 2 : 3) || !(isMarked || isBare) || items.some((item) => size(item) > 2 * LONGEST_ITEM))
    return undefined;
  const kind = hasSlashes ? 'choice' : kindOf(lead, items.join(' '));
  const listed = asLabels(
    kind || (!text.includes('\n') && items.length > 2 && !/, and /.test(text)) ? withLastSplit(items) : items,
  );
  return listed.labels.length >= 2 ? { ...listed, kind } : undefined;
}

const longest = (lists: Listed[]) => lists.sort((a, b) => b.labels.length - a.labels.length)[0];

function listInProse(sentence: string): Listed | undefined {
  const firstBreak = sentence.search(/,| then | or | and /);
  const found: Listed[] = [];
  for (const [kind, leads] of LEADS) {
    // The lead nearest to the list leaves the shortest first item.
    const starts = [...sentence.matchAll(leads)].map((lead) => lead.index + lead[0].length);
    const start = starts.filter((at) => at <= firstBreak).pop() ?? starts[0];
    if (start === undefined) continue;
    const list = withoutFullStop(sentence.slice(start)).replace(
      /,? (?:but|because|so|which|while|without(?= \w+ing)) .*| (?:at|during|when) (?:the (?:(?:start|end) of|table)|\w+ (?:time|play)|class|lessons|(?:s?he|they)\b)(?![^,]*,).*/,
      '',
    );
    const pieces = withLastSplit(list.split(SEPARATOR));
    if (
      pieces.length < (kind === 'choice' || kind === 'asking' ? 2 : 3) ||
      pieces.some((piece) => size(piece) > LONGEST_ITEM)
    )
      continue;
    // After a bare "he", a list is a routine only if its parts are things to do.
    const isTold = kind === 'sequence' && /\b(?:s?he|they) $/i.test(sentence.slice(0, start));
    if (isTold && !nearlyAll(pieces, isAction)) continue;
    if (!nearlyAll(pieces, isPlain) && kind !== 'asking') continue;
    const { labels, times } = asLabels(isTold ? pieces.map((piece) => `she ${piece}`) : pieces, kind);
    if ((labels.length === pieces.length && labels.length >= 2) || labels.length >= 3)
      found.push({ labels, times, kind: kind === 'sequence' ? (kindOf('', list) ?? kind) : kind });
  }
  // A lead word inside an item, as in "choose lunch", starts only the tail of the list.
  return longest(found);
}

export function listIn(text: string): Listed | undefined {
  const sentences = sentencesOf(text);
  const isOneList = text.trim().includes('\n') || /^[^.]*(?:^| )1[.)] /.test(text);
  const found = [
    ...(isOneList ? [markedList(text.slice(Math.max(0, text.search(/[^.\n]*:\s*\n/))))] : []),
    ...sentences.map((sentence) =>
      /: | [-–] |\(|→|>/.test(sentence)
        ? (markedList(sentence) ?? listInProse(sentence))
        : (listInProse(sentence) ?? markedList(sentence)),
    ),
  ].filter((each) => each !== undefined);
  return longest(found);
}
