// Rewords what a sentence asks of pupils as orders said to one pupil: verb first, one action each.
import { capitalise, oneLine, uncapitalise, withoutFullStop } from '../text/words';
import type { Directive } from './directive';
import type { Moment } from './lesson';
import { baseVerb, firstWord, isDoingVerb, isImperative, opensWithAction } from './verbs';

const JOINT = /,? (?:and )?then,? |[;,]? and (?:also |finally )?|; |, /g;
const OBJECT_FOLLOWS =
  /^\S+ (?:the|an?|your|their|his|her|each|one|two|three|\d+|it|them|up|down|out|back|to|in|into|on|at|with|what|how|which|why|this|these|some|all|any|around|about)\b/i;
export const POINTS_BACK =
  /\b(?:it|them|they|its)\b|\b(?:this|these|those|that)(?:$| (?:in|on|to|down|up|with|into|for|as|out|again)\b)/i;
// After these, "and" continues a clause inside the order rather than starting a new one.
const INNER_CLAUSE =
  /\b(?:how|what|why|whether|if|when|where|which|who|that|so|because|to \w+ (?:the|an?|your))\b|["“:]/i;

const inBaseForm = (clause: string) => {
  const verb = firstWord(clause);
  return (baseVerb(verb) ?? verb) + clause.slice(verb.length);
};

/** "measures it and records it": the later verbs follow the first into the base form. */
function withBaseVerbs(words: string): string {
  const ending = /(?:ing|s)$/.exec(firstWord(words))?.[0];
  const based = inBaseForm(words);
  if (!ending || based === words) return based;
  return based.replace(/(?<=(?:\band|\bor|\bthen|,) )\w+\b.{0,8}/g, (rest, at: number) => {
    const verb = firstWord(rest);
    const isPaired = /^\w+ (?:and|or) $/.test(based.slice(0, at));
    const isVerbHere =
      verb.endsWith(ending) && isDoingVerb(baseVerb(verb) ?? '') && (isPaired || OBJECT_FOLLOWS.test(rest));
    return isVerbHere ? inBaseForm(rest) : rest;
  });
}

// "Have them vote, and then show them the answer": the end is the teacher's again.
const BACK_TO_TEACHER =
  /(?:(?:,? and|[,;—]) ?(?:then )?(?:show|tell|ask|remind|give|challenge|help|encourage) (?:them|the class|students|pupils)\b|, and (?:show|explain|point out|remind|model)\b).*/;

/** Words about pupils, turned to face one pupil. */
function toSecondPerson(words: string): string {
  return words
    .replace(BACK_TO_TEACHER, '')
    .replace(/,? (?:and )?(?:then )?(?:have|let) them /, ', then ')
    .replace(/\b(to|with|for|from|after|at|give|tell|show|ask) you\b/gi, '$1 the teacher')
    .replace(/(?<!talk to )\byour\b/gi, 'the teacher’s')
    .replace(/\b(?:his(?: or |\/)her|their)\b/gi, 'your')
    .replace(/\b(?:themselves|(?:him|her)self)\b/gi, 'yourself')
    .replace(/\btheirs\b/gi, 'yours')
    .replace(/\bhim(?: or |\/)her\b/gi, 'you')
    .replace(
      /\b(?:he(?: or |\/)she|they)\b(?= ?(?:['’](?:ve|d|ll)|have|had|can|could|would|will|might|think|thought|know|feel|felt|want|need|like|see|saw|hear|notice|learn|found|find|got|get|made|chose|did|do|agree|read|wrote|use|work|go|finish|observe|predict|remember|just|already|roll|play|collect|creat|drew|built|are \w+ing))/gi,
      'you',
    )
    .replace(/^((?:(?!\w{3}[^s]s\b)[^])*?)\bthey\b(?! (?:are|were)\b)/i, '$1you')
    .replace(/\byou (?:has|is)\b/g, (phrase) => (phrase.endsWith('has') ? 'you have' : 'you are'));
}

function inPlainWords(words: string): string {
  return words
    .replace(/\b(?:working )?in pairs\b/gi, 'with a partner')
    .replace(/\b(?:working )?in (?:your )?(?:small |table )?(group|team)s\b(?! of)/gi, 'in your $1')
    .replace(/\bin (group|team)s of\b/gi, 'in a $1 of')
    .replace(/\b(?:independently|individually)\b/gi, 'on your own')
    .replace(
      /\b(in|into|on) (?:your )?(book|notebook|journal|whiteboard|mini[- ]whiteboard|desk|sketchbook|worksheet)s\b/gi,
      '$1 your $2',
    )
    .replace(
      /^work (with a partner|in (?:your \w+|a \w+ of \w+)|on your own|together) to (.+)/i,
      (_, company: string, task: string) => withSetting(task, company),
    )
    .replace(/^(?:begin|start|finish) (?:by )?(?=\w+ing (?:the|an?|your|up|to|on) )(.*)/i, (_, task: string) =>
      withBaseVerbs(task),
    )
    .replace(/^talk to your partner(?: ?[-–—:,] ?| (?=(?:wh|how).*\?))/i, 'talk to your partner: ')
    .replace(/\b(tell|ask|show|with|to|\w+(?<!your|the|own|\ba)(?= own)) (partner|own)\b/gi, '$1 your $2')
    .replace(/\b(your \w+ (?:notebook|book|journal))s\b/gi, '$1');
}

/** The setting goes with the first action, where a pupil needs it. */
function withSetting(words: string, setting?: string): string {
  if (!setting) return words;
  const [first = '', ...rest] = splitActions(words);
  return /[:?]/.test(first) ? words : [`${withoutFullStop(first)} ${uncapitalise(setting)}`, ...rest].join(', then ');
}

/** Splits where a new action starts. One that leans on the last ("…and label it") stays with it. */
function splitActions(words: string): string[] {
  const actions: string[] = [];
  let start = 0;
  for (const joint of words.matchAll(JOINT)) {
    const head = words.slice(start, joint.index);
    const rest = words.slice(joint.index + joint[0].length);
    const isThen = /then|;/.test(joint[0]);
    const nextClause = rest.split(JOINT)[0]!;
    const startsAction =
      isImperative(rest) &&
      opensWithAction(rest) &&
      (isThen || OBJECT_FOLLOWS.test(rest) || (joint[0] === ', ' && !/\b(?:and|or)\b/.test(rest)));
    const standsAlone =
      head.split(' ').length >= 3 &&
      nextClause.split(' ').length >= 3 &&
      !POINTS_BACK.test(nextClause.replace(/post[- ]its?/i, ''));
    if (startsAction && standsAlone && (isThen ? !/["“:]/.test(head) : !INNER_CLAUSE.test(head))) {
      actions.push(head);
      start = joint.index + joint[0].length;
    }
  }
  return [...actions, words.slice(start)];
}

const withoutAsides = (words: string) =>
  oneLine(
    words
      .replace(/(?<=\s)[([][^()[\]]*\p{L}{3}[^()[\]]*[)\]]/gu, '')
      .replace(/\b\w+\/(?=\p{L}{3})/gu, (first) => `${first.slice(0, -1)} or `),
  )
    .replace(/ ([,.:;?])/g, '$1')
    .replace(/^([^(]*)\)\.?$/, '$1')
    .replace(/^([^"“]*)["”]\.?$/, '$1');

export function ordersFrom({ form, words, setting, reported, role }: Directive): string[] {
  if (form === 'unclear') return [];
  const bare = withoutFullStop(withoutAsides(words).replace(/(?: ___)+$/, ''));
  if (form === 'question') return [`Answer the question: ${capitalise(bare)}`];
  const facing = (text: string) => inPlainWords(reported ? toSecondPerson(text) : text);
  const actions = splitActions(withSetting(facing(withBaseVerbs(bare)), setting && facing(setting)));
  const whose = role ? ` if you are ${uncapitalise(role).replace(/^(?:one|another) .*/, 'chosen')}` : '';
  return actions.map(
    (action) => capitalise(withoutFullStop(role ? action.replace(/\b(?:his|her)(?= \w)/g, 'your') : action)) + whose,
  );
}

/** What a sentence of the lesson asks pupils to do, as orders with no full stop. Empty when it asks nothing. */
export const pupilActions = ({ role, directive }: Moment): string[] =>
  role === 'pupil' && directive ? ordersFrom(directive) : [];
