// Reads an assignment into parts, each with a label that says what it is.
import { OPENS_A_CHOICE } from '../../task/items/sentence';
import { wordCount } from '../../text/words';
import { ABOUT_SOMEONE, labelled } from './label';
import { isOneOf, LIKELY, pieceOf, standsAlone, SURE, type Label, type Part } from './part';
import { rejoined } from './rejoin';
import { fragmentsOf, sentencesIn, type Sentence } from './sentences';
import type { Sort } from './sort';

const LONGEST_TITLE = 5;
const HANDS_IN = /^(?:(?:you |they )?needs? to |must )?(?:(?:hand|turn) in|submit):? (?!with|on|by|to|via|as|at|in )/i;
const GOES_WITH_IT = /^(?:submit|hand in)(?: it)?(?: along| together)? with /i;
const SETS_TOPICS = /^(?:(?:study|revise)\b[^:]{0,60}|[^:]{0,40}\brevision): ([^:]+)$/i;
const AN_AMOUNT = /\d (?:pages|questions|chapters|words)\b/;
const REPORTED =
  /^(?:the|his|her|their) (?:\w+ )?(?:teacher|sheet|brief|task) (?:says|said|told (?:me|us))(?: that)?:? /i;
const NAMES_A_NEED =
  /\b(?:s?he|who|I have|my \w+)\b.{0,40}\b(?:ADHD|ASD|autis\w+|dys(?:lex|prax|calcul|graph)i[ac]|IEP|EHCP|anxiety)\b/i;
/** A label at the start of a sentence says what all of it is. */
const LABELLED: readonly [opening: RegExp, label: Label][] = [
  [/^(?:due|deadline|draft|final|checkpoint)[^:]{0,8}: (?:week|term|\w+day|\d)/i, 'due'],
  [/^(?:weight\w+|worth|counts for|out of) \d|^\d+% (?:weight|of (?:the|your) (?:\w+ )?(?:grade|mark))/i, 'rule'],
  [/^(?:topic|theme|prompt|motion|scenario):/i, 'prompt'],
  [/^(?:ext(?:ension)?|optional|bonus)\b[^:]{0,12}:|\(optional\)/i, 'optional'],
  [
    /^(?:(?:left|right) side|front|back|top|bottom|inside|outside|middle|sides|for each(?: \w+)?|(?:slide|paragraph|panel|side) \d)(?::| -) /i,
    'content',
  ],
  [
    /^(?:(?:purpose|audience|conditions|length|weighting|marks|materials|equipment|resources|safety|note|tip|hint|you(?: will)? need):|(?:graded|marked|assessed) on\b)/i,
    'rule',
  ],
];

/** Without brackets that hold a remark for another adult. */
async function withoutRemarks(text: string, sort: Sort): Promise<string> {
  let kept = text;
  for (const [aside, inner] of text.matchAll(/ ?\(([^()]{12,})\)/g))
    if (
      NAMES_A_NEED.test(inner!) ||
      (ABOUT_SOMEONE.test(inner!) && !AN_AMOUNT.test(inner!) && isOneOf(await sort(inner!), 'chat', 'threat'))
    )
      kept = kept.replace(aside, '');
  return kept;
}

async function partsOfSentence(typed: Sentence, place: number, sort: Sort, before?: Part): Promise<Part[]> {
  const kept = await withoutRemarks(typed.text.replace(REPORTED, ''), sort);
  if (!kept) return [];
  const handedIn = HANDS_IN.test(kept) && kept.split(/, | and /).length > 2;
  const text = kept.replace(handedIn ? HANDS_IN : GOES_WITH_IT, 'Include ');
  const sentence = { ...typed, text };
  const whole = await labelled({ text, joint: '' }, sentence, place, sort);
  const as = (label: Label) => [{ ...whole, label, words: whole.isOrder && label !== 'prompt' ? whole.words : text }];
  const stated = LABELLED.find(([opening]) => opening.test(text));
  if (stated) return as(stated[1]);
  // After a fact, "they" are whatever the fact was about.
  if (before?.label === 'prompt' && /^They (?!will|should|must|need|have to|then)/.test(text)) return as('prompt');

  const parts: Part[] = [];
  for (const fragment of fragmentsOf(text)) parts.push(await labelled(fragment, sentence, place, sort));
  const jobs = parts.filter((part) => standsAlone(part) && part.sureness > SURE && !/^(?:I|s?he)\b/i.test(part.text));
  const topics = SETS_TOPICS.exec(text)?.[1];
  if (topics && !/\d/.test(topics) && !parts.slice(1).some(({ isOrder }) => isOrder))
    return [{ ...whole, label: 'revise', sureness: 1 }];
  const offersWork =
    / or |, /.test(text) && parts[1]?.joint === ': ' && standsAlone(parts[1]) && parts[1].sureness > LIKELY;
  if (OPENS_A_CHOICE.test(whole.words) && (offersWork || (text.includes(': ') && jobs.length > 2))) return as('choice');
  const setsWork = jobs.some(({ isOrder }) => isOrder) || jobs.length > 1;
  const { label, sureness } = await sort(text);
  if (!setsWork && NAMES_A_NEED.test(text)) return as('chat');
  if (
    !setsWork &&
    sureness > (whole.isOrder || (label === 'chat' && !ABOUT_SOMEONE.test(text)) ? SURE : LIKELY) &&
    !whole.isIncluded &&
    isOneOf({ label }, 'chat', 'threat', 'due')
  )
    return as(label);
  if (sureness > SURE && label === 'optional') return as(label);
  if (!setsWork && !parts.some(pieceOf) && ((label === 'prompt' && !whole.isOrder) || /\?(?: \(.*)?$/.test(text)))
    return as('prompt');
  // What is "your" something is in hand already.
  return rejoined(parts, typed.isListed).map((part) =>
    handedIn && /^your /i.test(part.words) ? { ...part, label: 'due' } : part,
  );
}

function looksLikeATitle(part: Part): boolean {
  const { sentence, isListed, isOrder, words, sureness } = part;
  if (sentence > 0 || isListed || pieceOf(part)) return false;
  const isInCapitals = /^\p{Lu}\D* \p{Lu}\D*$/u.test(words) && wordCount(words) <= LONGEST_TITLE;
  if (isOrder) return isInCapitals && isOneOf(part, 'unknown', 'chore', 'content');
  return isOneOf(part, 'content', 'feature', 'trim') || (isInCapitals && sureness < SURE);
}

export async function readParts(text: string, sort: Sort): Promise<Part[]> {
  const parts: Part[] = [];
  for (const [place, sentence] of sentencesIn(text).entries())
    parts.push(...(await partsOfSentence(sentence, place, sort, parts.at(-1))));
  const hasWorkBelow = parts.some((part) => part.sentence > 0 && standsAlone(part));
  return parts.map((part) => (hasWorkBelow && looksLikeATitle(part) ? { ...part, label: 'heading' } : part));
}
