// A list that the teacher typed, or the list inside one of their sentences.
import { asInstruction, isEverydayVerb } from '../../account/grammar';
import { typedList } from '../../account/listed';
import { UnusableInput } from '../../compose/plan';
import type { FormatId } from '../../practice/visuals/formats';
import { sentencesOf } from '../../text/sentences';
import { withoutFullStop } from '../../text/words';
import { MOST_WORDS, namedActivities, size, stepLabel } from './labels';

export interface Listed {
  labels: string[];
  /** What the words before the list make it. */
  kind?: FormatId;
}

const MOST_CARDS = 16;
const LONGEST_ITEM = 9;
const LEADS: readonly (readonly [FormatId | undefined, RegExp])[] = [
  [
    'asking',
    /\b(?:ask(?:s|ing)? (?:\w+ )?for|request(?:s|ing)?|communicate|(?:to|and|can['’]?t|cannot) (?:say|tell (?:us|me|staff|adults|anyone)|show (?:us|me))(?: (?:that|when|if|whether))?(?: (?:s?he|they)(?:['’]s| is| are| needs?| wants?| feels?)(?: to)?)?):? /gi,
  ],
  [
    'choice',
    /\b(?:between|(?:choose|pick|select)s? from|choice of|(?:options|choices)(?: \w+){0,3} (?:are|include)|(?:choose|pick)s?(?! (?:an?|what|which|between|from|anything|up|how|one)\b)|likes|loves|enjoys|wants(?=[^.]*, [^.]* or )|(?:that )?helps? (?:are|is|include)|(?:we|can) offer|available (?:are|is)|there (?:is|are)(?=[^.]* or )|(?:can|could) (?:have|do|use|go to)(?=[^.]* or )):? /gi,
  ],
  [
    'reminder',
    /\b(?:forgets?|forgetting|(?:to|should|must) (?:bring|pack|remember)|check for|needs (?=(?:his|her|their|a) ))(?: to bring)?:? ?/gi,
  ],
  [
    'sequence',
    /\b(?:(?:needs?|has|have|supposed|meant|expected) to(?: do is)?|should|must|(?:routine|order|steps|morning|afternoon|\w*day|timetable|schedule|plan|stations|rotation)s?(?: is| are| goes)?(?= [^,]{1,25},)|we (?:have|do|will(?: be)?|are going to)|the (?:class|children|students|pupils)|they|we|s?he):? /gi,
  ],
  [undefined, /\b(?:are|include|needs|could|can|such as|like|e\.?g\.?) (?=[^,]{1,25},)/gi],
];
const DESCRIBES_THE_PUPIL = /^(?:no|not|needs|has|new to|very|just)\b|\b(?:pupil|student|boy|girl|child|grader|old)\b/i;
const SEPARATOR = /,? (?:and then|and finally|then|followed by) |, (?:and |or )?|; ?| \/ /;

const isAction = (piece: string) => isEverydayVerb(asInstruction(piece).split(' ')[0]!);

/** A last "and" or "or" joins two items, unless it is part of one, as in "salt and pepper". */
function withLastSplit(pieces: string[]): string[] {
  const last = pieces[pieces.length - 1] ?? '';
  const parts = /\b(?:show and tell|hide and seek|arts? and crafts?|fish and chips|sand and water)\b/i.test(last)
    ? [last]
    : last.split(/ (?:and|or) |\//);
  return [...pieces.slice(0, -1), ...parts];
}

function asLabels(pieces: string[]): string[] {
  const labels = pieces.slice(0, MOST_CARDS).map(stepLabel);
  const kept = labels.filter((label) => label !== undefined);
  if (kept.length < labels.length * 0.7) return [];
  if (pieces.length > MOST_CARDS) {
    throw new UnusableInput(`This would need ${pieces.length} cards. Split it into boards of ${MOST_CARDS} or fewer.`);
  }
  return kept;
}

const kindOf = (lead: string, list: string): FormatId | undefined =>
  list.includes(' or ') || /\b(?:options|choices|which|choos\w+|pick)\b/i.test(lead.slice(-60)) ? 'choice' : undefined;

/** One a line, numbered, or after a colon or dash. */
function markedList(text: string): Listed | undefined {
  const hasSlashes = text.split(' / ').length > 2;
  const { lead, items } = typedList(hasSlashes ? text.replace(/ \/ /g, '; ') : text);
  const isMarked = lead !== '' || text.trim().includes('\n');
  const isBare =
    items.every((item) => size(item) <= MOST_WORDS && !DESCRIBES_THE_PUPIL.test(item)) &&
    !/^(?:he|she|they|we|I)\b/i.test(text);
  if (items.length < (isMarked ? 2 : 3) || !(isMarked || isBare) || items.some((item) => size(item) > 2 * LONGEST_ITEM))
    return undefined;
  const kind = hasSlashes ? 'choice' : kindOf(lead, items.join(' '));
  const labels = asLabels(
    kind || (!text.includes('\n') && items.length > 2 && !/, and /.test(text)) ? withLastSplit(items) : items,
  );
  return labels.length >= 2 ? { labels, kind } : undefined;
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
      /,? (?:but|because|so|which) .*| (?:at|during|when) (?:the (?:start|end|table)|\w+ (?:time|play)|class|lessons|(?:s?he|they)\b)(?![^,]*,).*/,
      '',
    );
    const pieces = withLastSplit(list.split(SEPARATOR));
    if (
      pieces.length < (kind === 'choice' || kind === 'asking' ? 2 : 3) ||
      pieces.some((piece) => size(piece) > LONGEST_ITEM)
    )
      continue;
    const isPlain = (piece: string) =>
      isAction(piece) || size(piece) <= MOST_WORDS || namedActivities(piece).length > 0;
    // After a bare "he", a list is a routine only if every part is something to do.
    if (/\b(?:s?he|they) $/i.test(sentence.slice(0, start)) && kind === 'sequence' && !pieces.every(isAction)) continue;
    if (!pieces.every(isPlain) && kind !== 'asking') continue;
    const labels = asLabels(pieces);
    if ((labels.length === pieces.length && labels.length >= 2) || labels.length >= 3)
      found.push({ labels, kind: kind === 'sequence' ? (kindOf('', list) ?? kind) : kind });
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
