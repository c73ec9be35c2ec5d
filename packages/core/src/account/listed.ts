import { firstWord } from '../lesson/verbs';
import { sentencesOf } from '../text/sentences';
import { oneLine, withoutFullStop } from '../text/words';
import { isEverydayVerb, plainVerb } from './grammar';

export interface TypedList {
  /** The words before the list, which may be none. */
  lead: string;
  items: string[];
  /** Set out as a list, by lines, numbers, a colon, a dash or brackets. Otherwise it may only be prose with commas. */
  isMarked: boolean;
}

const SENTENCES_READ = 30;
const TERSE_WORDS = 6;
const MARKER = /^(?:[-*•]|(?:step )?\d{1,2}[.):](?!\d))\s*/i;
const INLINE_NUMBER = /(?:^| )\d{1,2}[.)] /;
const INTRODUCES = /: |(?<!\d[.:]\d\d|\d[ap]m) [-–—=] /;
const A_BRACKETED_LIST = /\(((?:[^(),]{1,60},){2}[^()]{1,200})\)/;
const OUTSIDE_BRACKETS = String.raw`(?![^()]{0,80}\))`;
const ARROW = new RegExp(String.raw`(?:(?<!-)-+>|→|>|;| / )${OUTSIDE_BRACKETS}`);
const COMMA = new RegExp(
  String.raw`(?:,(?!\d{3})|[;→>]|(?<!-)-+>| (?:(?:and )?then|and finally|followed by) )${OUTSIDE_BRACKETS}`,
  'i',
);
const CARRIES_ON = /\. (?=(?:then|after that|afterwards|finally|lastly|next,)[ ,])/gi;
const LEAD_WORD = /^(?:(?:and|then|next(?! \w+$)|finally|lastly|after that|afterwards),? )+/i;
const ONE_THING =
  /\b(?:show and tell|hide and seek|arts? and crafts?|fish and chips|sand and water|mac and cheese|salt and pepper|snakes and ladders|cut and (?:stick|paste)|(?:back|up) and (?:forth|down))\b/i;

const tidy = (pieces: string[]) =>
  pieces
    .map((piece) => withoutFullStop(oneLine(piece).replace(MARKER, '').replace(LEAD_WORD, '')))
    .filter((piece) => /\p{L}/u.test(piece) && !/^(?:etc|after that|finally|next|first)$/i.test(piece));

const opensWithVerb = (words: string) => isEverydayVerb(plainVerb(firstWord(words))) || /^\w{2,}ing \w/.test(words);

/** A last "and" joins two items when they are alike: two actions, or two things. */
function lastItems(last: string): string[] {
  const joints = ONE_THING.test(last) ? [] : [...last.matchAll(/ (?:and|&) (?!(?:s?he|it|I|everyone|nobody)\b)/g)];
  const pair = joints
    .map(({ 0: joint, index }) => [last.slice(0, index), last.slice(index + joint.length)] as const)
    .find(([left, right]) =>
      opensWithVerb(right) && right.includes(' ') ? true : opensWithVerb(left) === opensWithVerb(right),
    );
  return pair ? [...pair] : [last];
}

function itemsOf(words: string): string[] {
  if (words.split(ARROW).length > 2) return tidy(words.split(ARROW));
  const items = tidy(words.replace(/^first,? (?=.* then )/i, '').split(COMMA));
  const isClosed = /, (?:and|then) [^,]*$| then [^,]*$/.test(words);
  return items.length < 2 || isClosed ? items : [...items.slice(0, -1), ...lastItems(items[items.length - 1]!)];
}

function fromLines(lines: string[]): TypedList {
  const firstMarked = lines.findIndex((line) => MARKER.test(line));
  const marked = lines.filter((line) => MARKER.test(line));
  if (marked.length > 1) return { lead: lines.slice(0, firstMarked).join(' '), items: tidy(marked), isMarked: true };
  const start = lines.findIndex((line) => line.endsWith(':')) + 1 || Number(/^\S{3,}ing\b/.test(lines[0]!));
  return { lead: lines.slice(0, start).join(' '), items: tidy(lines.slice(start)), isMarked: true };
}

function fromNumbers(text: string): TypedList[] {
  const start = text.search(/(?:^| )1[.)] /);
  const items = text.slice(start).split(INLINE_NUMBER).slice(1);
  return start >= 0 && / 2[.)] /.test(text)
    ? [{ lead: text.slice(0, start), items: tidy(items.map((item) => sentencesOf(item)[0] ?? '')), isMarked: true }]
    : [];
}

function fromSentence(sentence: string, before: string): TypedList[] {
  const bracketed = A_BRACKETED_LIST.exec(sentence);
  const stretches = sentence.split(INTRODUCES, SENTENCES_READ);
  return [
    ...(bracketed ? [{ lead: sentence.slice(0, bracketed.index), items: itemsOf(bracketed[1]!), isMarked: true }] : []),
    ...stretches.map((stretch, at) => ({
      lead: `${before} ${stretches.slice(0, at).join(': ')}`,
      items: itemsOf(stretch),
      isMarked: at > 0 || before.endsWith(':'),
    })),
  ];
}

/** "Coat off. Bag on peg. Sit down." */
function fromTerseSentences(sentences: string[]): TypedList {
  const isTerse = (sentence: string) => sentence.split(' ').length <= TERSE_WORDS && !/[,:]/.test(sentence);
  const start = Math.max(0, sentences.findIndex(isTerse));
  const length = [...sentences.slice(start), ','].findIndex((sentence) => !isTerse(sentence));
  return {
    lead: sentences.slice(0, start).join(' '),
    items: tidy(sentences.slice(start, start + length)),
    isMarked: false,
  };
}

/** Everything in the text that could be a list, longest first. Prose splits too, so callers check the items' form. */
export function typedLists(text: string): TypedList[] {
  const lines = text
    .split(/[\r\n]+/)
    .map(oneLine)
    .filter(Boolean);
  const sentences = sentencesOf(lines.join('\n').replace(CARRIES_ON, ', ')).slice(0, SENTENCES_READ);
  const numbered = lines.length > 2 ? [] : fromNumbers(lines.join(' '));
  const inProse = () => [
    ...sentences.flatMap((sentence, at) => fromSentence(sentence, sentences.slice(0, at).join(' '))),
    lines.length > 2 ? fromLines(lines) : fromTerseSentences(sentences),
  ];
  return (numbered.length > 0 ? numbered : inProse())
    .filter(({ items }) => items.length > 0)
    .map((list) => ({ ...list, lead: withoutFullStop(list.lead.trim()) }))
    .sort((a, b) => b.items.length - a.items.length);
}
