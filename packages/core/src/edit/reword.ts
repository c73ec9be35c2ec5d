// Rewording by rule. Quoted words are someone's own, or are to be said exactly, so they are left whole.
import { capitalise, wordsOf } from '../text/words';

const FEWEST_WORDS = 4;
const QUOTED = /(“[^“”]*”|"[^"]*")/;

/** The text with the inside of each quotation blanked, at the same length. A closing stop stays, to end its sentence. */
const outsideQuotes = (text: string) =>
  text
    .split(QUOTED)
    .map((piece, index) => (index % 2 ? piece.replace(/[^“”"](?![”"])/g, '_') : piece))
    .join('');

const ASIDE = / \([^()]{4,80}\)/;
const REASON = /,? (?:because|so that|in order to)\b|, (?:so|since|which|such as|for example)\b/g;
const SENTENCE_END = /(?<!\b(?:e\.g|i\.e|Mr|Mrs|Ms|Dr|\d))[.!?][”"]? (?=[\p{Lu}“])/gu;
// Words to say, and anything that limits or forbids, are the point of an item.
const ESSENTIAL = /[“"]|\b(?:never|not|no|unless|only|safe\w*|danger\w*|hurt|harm\w*|adult)\b|n[’']t\b/i;

/** Without an aside, a closing reason or a last sentence. Undefined when nothing can go. */
export function shorter(text: string): string | undefined {
  const bare = outsideQuotes(text);
  const aside = ASIDE.exec(bare);
  if (aside && !ESSENTIAL.test(aside[0])) return text.slice(0, aside.index) + text.slice(aside.index + aside[0].length);

  const lastEnd = [...bare.matchAll(SENTENCE_END)].pop();
  const lastStart = lastEnd ? lastEnd.index + lastEnd[0].length : 0;
  const reason = [...bare.matchAll(REASON)].find(({ index }) => index > lastStart && !text.endsWith('?'));
  const cuts = [
    ...(reason ? [{ at: reason.index, from: lastStart, stop: '.' }] : []),
    ...(lastEnd ? [{ at: lastStart - 1, from: 0, stop: '' }] : []),
  ];
  const cut = cuts.find(
    ({ at, from }) => wordsOf(text.slice(from, at)).length >= FEWEST_WORDS && !ESSENTIAL.test(text.slice(at)),
  );
  return cut && text.slice(0, cut.at) + cut.stop;
}

const pairs = (list: string) => new Map(list.split(', ').map((pair) => pair.split(' = ') as [string, string]));

/** Swaps that hold wherever the words stand. */
const PLAINER = pairs(
  'approximately = about, in order to = to, prior to = before, whilst = while, utilise = use, utilize = use, ' +
    'commence = start, sufficient = enough, numerous = many, frequently = often, rapidly = fast, ' +
    'independently = without help, individually = one by one, simultaneously = at the same time, ' +
    'subsequently = later, initially = at first, additional = extra, beneath = under, aloud = out loud, ' +
    'assistance = help, vocabulary list = word list, requires = needs, demonstrates = shows, identical = matching',
);
/** Swaps that hold only for the verb of an instruction: "Record the time", but not "keep a record". */
const PLAINER_ORDERS = pairs(
  'identify = find, locate = find, select = choose, construct = build, create = make, produce = make, ' +
    'observe = watch, examine = look closely at, record = write down, discuss = talk about, calculate = work out, ' +
    'determine = work out, demonstrate = show, illustrate = draw, obtain = get, collect = get, gather = get, ' +
    'retrieve = get, place = put, insert = put, complete = finish, attempt = try, ' +
    'consider = think about, ensure = make sure, investigate = find out about, research = find out about, ' +
    'predict = guess, estimate = guess, annotate = add notes to, classify = sort, categorise = sort, ' +
    'summarise = sum up, describe = tell about, provide = give, distribute = hand out, review = look back at, ' +
    'evaluate = judge, modify = change, assemble = put together, indicate = show',
);
const ANYWHERE = new RegExp(`(?<!\\ban? )\\b(?:${[...PLAINER.keys()].join('|')})\\b`, 'gi');
const AS_AN_ORDER = new RegExp(
  `(?<=^|[.!?:] |, |\\b(?:and|then) )(?:${[...PLAINER_ORDERS.keys()].join('|')})` +
    '(?= (?:the|an?|your|their|each|every|all|one|two|three|\\d+|what|which|how)\\b)',
  'gi',
);

const swapFrom = (swaps: Map<string, string>) => (found: string) => {
  const plain = swaps.get(found.toLowerCase()) ?? found;
  return /^\p{Lu}/u.test(found) ? capitalise(plain) : plain;
};

/** With everyday words for formal ones. Undefined when it has none that are known. */
export function simpler(text: string): string | undefined {
  const plain = text
    .split(QUOTED)
    .map((piece, index) =>
      index % 2 ? piece : piece.replace(AS_AN_ORDER, swapFrom(PLAINER_ORDERS)).replace(ANYWHERE, swapFrom(PLAINER)),
    )
    .join('');
  return plain === text ? undefined : plain;
}
