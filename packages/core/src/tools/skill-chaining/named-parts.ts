// What a request names: the skill, and the actions that it is made of.
import { subjectOf } from '../../account/clauses';
import { AFTER_OBJECT } from '../../account/first-person';
import { fromGerund, isEverydayVerb } from '../../account/grammar';
import { baseVerb, firstWord } from '../../lesson/verbs';
import { sentencesOf } from '../../text/sentences';
import { capitalise, shorten, withoutFullStop, wordSet } from '../../text/words';

const NAME_LIMIT = 240;
const A_HEADING = /^(?!\w{2,}ing\b)[^:]{1,40}(?::| [-–]) (?=\w)/;
const LEARNER =
  /^(?!\w{2,}ing\b(?<!learning|teaching))(?:.{0,60}?\b(?:(?:learn|learning|needs?|wants?|how|able|him|her|them) to|struggles with|can['’]?t|cannot|will(?: independently)?) ){1,3}/i;
const ASIDE =
  /,(?! (?:and |then )?(?!starting|including)\w{2,}ing\b| (?:\w+(?: \w+)?, ){0,4}\w+(?: \w+)? and ).*| [-–] .*| (?:so|because|as (?:s?he|they|part)|but|which|without|in \d+ (?:out )?of \d+|with \d+%)(?!\w).*/i;
const MANNER =
  / (?:independently|properly|safely|correctly|by (?:him|her|them)sel\w+|on (?:his|her|their) own)\b| ?\([^()]*\)/gi;
const OCCASION = / (?:for|at|after|before|during|when|in (?:our|life skills|food tech))\b.*/i;
const BETWEEN_PARTS = /,? (?:and then|and|then|&|\+) |, /g;
const ONLY_A_VERB = /^\w+(?: (?:up|out|on|off|in|together))?$/;
const COMPLETE_ALONE = /^(?:log|sign|clock|com|go|lin|sit|stand|queu|arriv|wait|pay|walk|gett|warm)/i;
const START_TO_END = /\bfrom (\w+ing\b[^.,]{0,50}?),? (?:right |all the way )?(?:through )?to (\w+ing\b[^.,]{0,70})/i;

const ROUTINE_VERBS = wordSet(`
  attach board buckle charge comb dial dump exit fasten lather lock mop pump rake refill sand saw scoop
  scrape scrub send slot solder spit unbuckle undo undress unload unlock unwrap unzip wring
`);

const isAnOrder = (word: string) => isEverydayVerb(word) || ROUTINE_VERBS.has(word.toLowerCase());

/** A step speaks to the learner. */
export const toTheLearner = (step: string): string =>
  step
    .replace(/\b(?:him|her)self\b/gi, 'yourself')
    .replace(/\b(?:his|her)\b/gi, (word, at: number) =>
      AFTER_OBJECT.test(step.slice(at + word.length)) ? 'you' : 'your',
    )
    .replace(/\bs?he(?:['’]s| has)(?= (?:arrived|got|finished|done|left|had)\b)/gi, 'you have')
    .replace(/\bs?he(?:['’]s| is)\b/gi, 'you are')
    .replace(/\bs?he (want|need|like|know)s\b/gi, 'you $1')
    .replace(/\bour\b/gi, 'the')
    .replace(/(?<!your|their) own\b/, ' your own');

/** The words as an order, if they surely open with an action. */
export function asAction(words: string): string | undefined {
  const first = firstWord(words);
  const verb = (first.endsWith('ing') && baseVerb(first)) || first;
  const action = isAnOrder(verb) ? capitalise(verb + words.slice(first.length)) : fromGerund(words);
  return action && toTheLearner(action);
}

const isGerund = (words: string) => /^\w{2,}ing\b/.test(words) && asAction(words) !== undefined;

/** The first sentence, after any words that say only who the learner is. */
export const openingOf = (text: string): string =>
  withoutFullStop(shorten(sentencesOf(text.slice(Math.max(0, text.indexOf(subjectOf(text)))))[0] ?? text, NAME_LIMIT));

/** The skill itself, without who is learning it or why. */
export function skillNamed(text: string): string {
  const first = openingOf(text);
  return first.replace(A_HEADING, '').replace(LEARNER, '').replace(MANNER, '').replace(ASIDE, '').trim() || first;
}

export function withoutOccasion(words: string): string {
  const action = words.replace(OCCASION, '');
  return ONLY_A_VERB.test(action) ? words : action;
}

/** Each action named, in order. In "peeling and chopping a carrot", both are done to the carrot. */
export function partsOf(named: string): string[] {
  const isInGerunds = isGerund(named);
  const opensAnAction = (rest: string) =>
    isGerund(rest) ||
    (isAnOrder(firstWord(rest)) &&
      (isInGerunds ? /^\w+ (?:an?|the|his|her|it|them|up)\b/ : /^\w+ (?!(?:\w+ )?of )\w/).test(rest));
  const joints = [...named.matchAll(BETWEEN_PARTS)].filter(({ 0: joint, index }) =>
    opensAnAction(named.slice(index + joint.length)),
  );
  const starts = [0, ...joints.map(({ 0: joint, index }) => index + joint.length)];
  const parts = starts.map((start, at) => named.slice(start, joints[at]?.index));
  return parts.map((part, at) => {
    const next = parts.slice(at + 1).find((later) => !ONLY_A_VERB.test(later)) ?? '';
    const [, object = ''] = /^\w+(?: up| out| in| on| off| away)?( .+)/.exec(next) ?? [];
    const isShared = part.includes(' ')
      ? /^ (?:an?|the|his|her|their) /.test(object)
      : !/^ (?:at|to|for|with) /.test(object);
    return isShared && ONLY_A_VERB.test(part) && !COMPLETE_ALONE.test(part) && !/^do(?:ing)? an? /i.test(next)
      ? part + object
      : part;
  });
}

/** "Putting on a hat and goggles" as putting on each. Only the library can say whether they are two skills. */
export function eachThingIn(named: string): string[] {
  const [, action, first, second] = /^(\w+ing(?: on| off| up| away)?) ([^,]+?) and ([^,]+)$/i.exec(named) ?? [];
  return action ? [`${action} ${first}`, `${action} ${second}`] : [];
}

/** The actions after the name in "Serving Mass: bringing the wine and ringing the bell". */
export function actionsAfterName(text: string): string[] {
  const parts = partsOf(/(?::| [-–]) (.+)/.exec(openingOf(text).replace(A_HEADING, ''))?.[1] ?? '');
  return parts.length > 1 && parts.every(asAction) ? parts : [];
}

/** The actions in "from getting the gear out to locking up". */
export function endsOf(text: string): { first: string[]; last: string[] } {
  const [, first, last] = START_TO_END.exec(text) ?? [];
  return { first: first ? partsOf(first) : [], last: last ? partsOf(last) : [] };
}
