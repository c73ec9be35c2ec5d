import { oneLine, withoutFullStop, wordsOf } from '../../text/words';
import { taskWords } from '../pupil-words/asides';

const TOPIC =
  /\b(?:about|abowt|abot|abut|on|resea?rch|learn|revise|revising|describe) (?!for\b|about\b|on\b)([^.,;:!?“”"]+)/i;
const AFTER_THE_TOPIC =
  / (?:for|by|due|before|but|because|cos|so|tom+or+ow?|today|tonight|next week|and (?:i|it|its|it['’]s|then|my|make|write|do|draw|wh?ere|what|how|why)|\d+ words|on \w+day|i|is due|with an?)\b.*/i;
const NOT_A_TOPIC = /^(?:\w+day|page|p\d|paper|time|it|this|that|my own|the (?:board|computer|sheet|floor|table)|\d)/i;
const PLACE = /\b(?:pages?|chapters?|exercise|unit) \d{1,4}[a-z]?\b/i;
const RANGE = /\b(?:questions?|qs?) ?(\d{1,3}) ?(?:to|-|–) ?(\d{1,3})\b/i;
const COUNT = /\b(\d{1,3}) (?:\w+ ){0,2}(?:questions|sums|problems|equations)\b(?! left| to go)/i;
const SUBJECT = /\b(?:biology|chemistry|physics|science|history|geography|french|spanish|german|computing|maths)\b/i;
const SKILL =
  /\b(?:(?:long|short|column) )?(?:division|multiplication|addition|subtraction|percentages|decimals|angles|perimeter|area|ratio|rounding|place value|probability)\b/i;
const AMOUNT = /\b\d{1,4} (?:words|pages|sentences|paragraphs|slides|chapters|facts|lines)\b/i;
const PARTS =
  /\b(?:needs?(?: to (?:have|include))?(?! to\b)|(?:must|should|has to) (?:have|include)|includes?|including):? ([^.!?]+)/i;
const WITH_PARTS =
  /\b(?:poster|leaflet|project|model|presentation|booklet|file)\b[^.!?]{0,60}? with ((?:\d+|an?) [^.!?]+)/i;
const DEADLINE = / (?:(?:(?:it['’]?s|is) )?due\b|(?:for|by) (?:\w+day|tom+or+ow?|next week)\b).*/i;
const CHATTER = /^(?:wh?at['’]?s?|how|why)\b|\b(?:i|im|idk|dunno|you|just|cant|dont|hate|help)\b/i;
const LONGEST_QUOTE = 8;
const LONGEST_NAME = 10;

const quoted = (words: string) => (words && wordsOf(words).length <= LONGEST_QUOTE ? `“${words}”` : undefined);

/** "Volcano" in "my volcano poster". */
const NAMED_WORK =
  /^(?:my |an? |the )?([a-z]+(?: [a-z]+)?) (?:poster|project|story|poem|essay|leaflet|presentation|report)$/i;
const NOT_A_NAME =
  /\b(?:an?|the|my|do|write|make|finish|start|for|this|big|long|short|school|book|group|english|art)\b/i;
const MAKING = /^(?:make|making|build|building|design|sew) /i;

function topicOf(text: string): string | undefined {
  const words = TOPIC.exec(text)?.[1]?.replace(AFTER_THE_TOPIC, '').trim();
  if (words !== undefined) return NOT_A_TOPIC.test(words) ? undefined : quoted(words);
  const name = NAMED_WORK.exec(text)?.[1];
  return name && !NOT_A_NAME.test(name) && !SUBJECT.test(name) ? quoted(name) : undefined;
}

function thingOf(text: string): string | undefined {
  const words = taskName(text.replace(MAKING, '').replace(AFTER_THE_TOPIC, '')) ?? '';
  return wordsOf(words).length > 1 && !/\b(?:i|im|is|my art|homework|coursework)\b/i.test(words)
    ? quoted(words)
    : undefined;
}

function questionsOf(text: string): { first: string; rest: string } {
  const range = RANGE.exec(text);
  const [from, to] = range ? [Number(range[1]), Number(range[2])] : [1, Number(COUNT.exec(text)?.[1] ?? 0)];
  if (to - from < 2) return { first: 'the first question', rest: 'the next questions' };
  const rest = `questions ${from + 1} to ${to}`;
  return { first: `question ${from}`, rest: to - from > 5 ? `${rest}, three at a time` : rest };
}

/** The pupil's words as a name for the task. Nothing if they are a question, a remark or a long sentence. */
export function taskName(text: string): string | undefined {
  const name = withoutFullStop(taskWords(text).replace(DEADLINE, ''));
  return name && !CHATTER.test(name) && wordsOf(name).length <= LONGEST_NAME ? name : undefined;
}

export const amountOf = (text: string): string | undefined => AMOUNT.exec(text)?.[0];

/** The things that a piece of work must have, where the pupil listed them: "needs a map, 3 facts and a title". */
export function partsOf(text: string): string[] {
  const parts =
    (PARTS.exec(text) ?? WITH_PARTS.exec(text))?.[1]
      ?.replace(DEADLINE, '')
      .split(/,? and |, /)
      .map((part) => part.trim()) ?? [];
  return parts.every((part) => quoted(part) && !/\b(?:i|im|help|is|its|due)\b/i.test(part)) ? parts : [];
}

/** The pupil's own topic, page and question numbers, with plain words for any that they did not give. */
export function particularsOf(typed: string) {
  const text = oneLine(typed);
  const place = PLACE.exec(text)?.[0].toLowerCase().replace(/s /, ' ');
  const topic = topicOf(text);
  const amount = amountOf(text)?.toLowerCase();
  const amountIn = (unit: RegExp) => (amount && unit.test(amount) ? amount : undefined);
  return {
    task: quoted(taskName(text)?.replace(/[“”]/g, '') ?? '') ?? 'your task',
    facts: amountIn(/facts/) ?? 'three facts',
    points: amountIn(/slides/)?.split(' ')[0] ?? 'three',
    ideas: amountIn(/sentences/)?.split(' ')[0] ?? 'three',
    about: topic ? ` about ${topic}` : '',
    thing: thingOf(text) ?? 'your idea',
    topic: topic ?? SUBJECT.exec(text)?.[0] ?? 'your topic',
    place: place ?? 'your book or sheet',
    passage: place ?? `the ${amountIn(/chapters|pages/) ?? 'text'}`,
    skill: SKILL.exec(text)?.[0].toLowerCase() ?? 'this kind of question',
    ...questionsOf(text),
  };
}
