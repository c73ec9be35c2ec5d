// Sorts everything that a task says by what it asks of the pupil.
import { expandShorthand } from '../lesson/shorthand';
import { firstWord } from '../lesson/verbs';
import { sentencesOf } from '../text/sentences';
import { capitalise, listOf, oneLine, uncapitalise, withoutFullStop } from '../text/words';
import { isTaskVerb, withoutSubject } from './address';
import { clausesOf, opensAnOrder } from './clauses';
import { impliedOrder } from './implied';
import { partsIn, thingsIn } from './parts';

export interface Ask {
  /**
   * order: a thing to do. extra: one that is optional. rule: how the work must be. part: an item in a list of what it
   * must contain. due: when it is wanted. name: what the task is called. aside: anything else.
   */
  role: 'order' | 'extra' | 'rule' | 'part' | 'due' | 'name' | 'aside';
  /** To the pupil, with no full stop. */
  text: string;
  /** Done in the same sitting as the one before. */
  alongside?: boolean;
}

const NEARBY = 12;
const LIST_MARK = /^\s*(?:[-•*–]|(?:step |part |task |q)?\d{1,2}[.):]|\(?[a-h]\))\s+/i;
const INLINE_NUMBER = /(?:^| )\(?\d[.)] (?=\p{L})/u;
const SUBJECT =
  'maths?|english|literacy|science|biology|chemistry|physics|history|geography|art|music|PE|RE|PSHE|DT|computing|drama|ELA|social studies|french|spanish|german';
const LABEL = new RegExp(
  String.raw`^(?:(?:(?:year|yr|y|grade|ks) ?\d{1,2}|\d{1,2}(?:st|nd|rd|th)[ -]grade|GCSE|${SUBJECT}|homework|hw|hwk|task|assignment|instructions?|directions|activity|LO|LI|WALT|objective|(?:part|step|week) \w|weekly|this week)\b[ ,]*)+(?:[:–-] |:$|(?<=\d )(?=\w))`,
  'i',
);
const LEAD = /^((?:[^:(“"]|\([^()]*\)|"[^"]*"|“[^”]*”){2,120}?)(?::| [-–—]) (.+)/;
const DAY = '(?:mon|tues?|wed(?:nes|s)?|thu(?:rs?)?|fri)';
const SHORT_DAY = new RegExp(String.raw`\b(?<=(?:for|by|on|due|next|in|before) )(${DAY})\b`, 'gi');
const DAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday'];
const DUE = new RegExp(
  String.raw`^(?:(?:it|this|\w+ \w+) is |it['’]s |all |(?:\w+ )?(?:draft|final|copy|version|plan|outline) )?(?:due\b|deadline\b)|^(?:by|for|in by) (?:next |tomorrow|\w+day\b)`,
  'i',
);
const EXTRA =
  /^(?:extension|ext|challenge|optional|bonus|extra(?: credit| challenge)?|stretch)\b[^:]{0,12}[:–-] ?|^if (?:you (?:finish|have time|want|like|can)|there(?: is|['’]?s) time|time)[^,]*, |\(optional\)| if (?:you (?:want|like|wish|have time|finish)|there(?: is|['’]?s) time|time\b|finished early).*/i;
const RULE =
  /^(?:include|mention|cover (?!the \w+ (?:with|in))|show (?:all )?(?:of )?(?:your |the )?(?:work|method|steps)|make sure|ensure|remember|stick (?:to|with)|keep (?:it|to|your|the|each)|aim (?:for|to)|be |try to|have |spend .*\beach\b|refer to|look,? (?:say,? )?cover|ask (?:at least )?\w+ questions$|use (?!.*\bto (?!support|back)\w+ )|write (?:in (?:full|complete|(?:the )?(?:first|third|past|present)|pen|paragraphs|your own|role|black|blue)|neatly)|answer in|work (?:on your own|alone|quietly|independently|in silence|silently)$|do not|don['’]t|never|avoid|no |only |at least|max|min(?:imum)?\b|needs? |must |should |you (?:need|have|will be|must|should|may|can)\b|(?:it|this|they|each \w+|(?:your|the) (?:\w+ ){0,2}\w+) (?:must|should|needs?|has to|have to|can|may)\b)/i;
const REQUIRED = / (?:is |are )?(?:required|needed|essential)$/i;
const IN_COMPANY =
  /^(?:work(?:ing)? )?(?:in (?:(?:a |small |your )?(?:groups?|teams?)(?: of \w+)?|pairs|threes|fours)|with (?:a|your) (?:partner|group))$/i;
const A_FORMAT =
  /^(?:about |approx\w* )?(?:\d[\d,]*(?: ?[-–] ?\d+)?|one|two|half a) ?(?:words|pages?|sides?|marks|points|minutes|hours?|slides|paragraphs|lines)\b(?! (?:on|about|of|by|for|explain|describ|in [A-Z]))|^A[2-5]\b(?! \w)/i;
const QUESTION = /^(?:wh\w+|how|is|are|was|were|do(?:es)?|did|can|should|would|to what)\b.*\?(?: ?[([].{0,15})?$|\?$/i;
const OPENS_A_LIST =
  /\b(?:includ\w+|have|contain\w*|needs?|show|cover|about|mention|use|requirements?|criteria|checklist|sections|headings)\b[^.:]{0,20}:$/i;
const OPENS_A_CHOICE = /\b(?:choose|pick|select|do|complete) (?:any )?(?:one|two|three|\d|from)\b[^:]{0,50}:?$/i;
const TO_THE_TOOL = /^(?:I|we)(?:['’]\w+)? |^(?:my|mixed|some(?: of)?|most|thanks|can you|please (?:help|give me))\b/i;

const spelled = (text: string): string =>
  text
    .split(' + ')
    .map(spelledOut)
    .join(' + ')
    .replace(/\bcheck own work/gi, 'check your own work')
    .replace(/(check a partner’s work) with (?:a|your) partner/gi, '$1');

const spelledOut = (text: string) =>
  expandShorthand(
    text
      .replace(/\bnon[- ]calc(?:ulator)?\b/gi, 'non-calculator')
      .replace(/\bLO\b(?![:–-])/g, 'learning objective')
      .replace(/\bp(?:g|p)?\.? ?(?=\d)/gi, 'page '),
  )
    .replace(/(?<=\w )hwk?\b/gi, 'homework')
    .replace(/^((?:working )?in (?:groups of \w+|pairs|groups|teams)|with a partner) (?!of\b)(?=\w+ \w)/gim, '$1, ')
    .replace(/(?<=[a-z]{3}) x ?(\d)(?=[.,]|$)/gm, ' $1 times')
    .replace(/(minutes) x ?(\d) (days|nights)/g, '$1 a day for $2 $3')
    .replace(/\bq['’]s\b/gi, 'questions')
    .replace(/\? OR (?=\p{Lu})/gu, '? or: ')
    .replace(/\bthe (?:child|pupil|student)['’]s own\b/gi, 'your own')
    .replace(/\bof their (?:own )?choice\b/gi, 'of your choice')
    .replace(SHORT_DAY, (day) => DAYS.find((each) => each.toLowerCase().startsWith(day.slice(0, 3).toLowerCase()))!);

const ask = (role: Ask['role'], text: string): Ask => ({ role, text: capitalise(withoutFullStop(text.trim())) });
const isOrder = ({ role }: Ask) => role === 'order';

function askOf(words: string): Ask {
  if (DUE.test(words)) return ask('due', words.replace(/^(?:in )?(?=by|for)/i, 'Due '));
  if (IN_COMPANY.test(words)) return ask('rule', `Work ${uncapitalise(words.replace(/^work(?:ing)? /i, ''))}`);
  if (/^be (?:ready|prepared) to /i.test(words)) return ask('order', words.replace(/^be \w+/i, 'Get ready'));
  if (REQUIRED.test(words)) return ask('rule', `Include ${uncapitalise(words.replace(REQUIRED, ''))}`);
  if (/^either /i.test(words)) return ask('order', `Choose one: ${words.slice('either '.length)}`);
  if (/^(?:worth |out of )?\d+ (?:marks|points)$/i.test(words))
    return ask('aside', `It is worth ${words.replace(/^\D+/, '')}`);
  if (
    /^(?:at least|no more than|about|around) (?:\S+ ){1,2}(?:words|pages?|sides?|paragraphs|lines|slides)(?: long)?$/i.test(
      words,
    )
  )
    return ask('rule', `Make it ${uncapitalise(words)}`);
  if (A_FORMAT.test(words) && !/^\d+ (?:minutes|hours?) \w/.test(words)) return ask('rule', `Keep to this: ${words}`);
  if (RULE.test(words)) return ask('rule', words.replace(/^(?=needs |must |should )/i, 'It '));
  const order =
    opensAnOrder(words) && (isTaskVerb(firstWord(words)) || !impliedOrder(words))
      ? words
      : TO_THE_TOOL.test(words)
        ? undefined
        : impliedOrder(words);
  return ask(order ? 'order' : 'aside', order ?? words);
}

/** "Book review, 3 paragraphs, a rating": a piece of work, and then what it must have. */
function withParts(lead: Ask, list: string): Ask[] {
  const [things = '', ...later] = list.split(/,? (?:and )?then |,? (?=due\b)/);
  const listed = thingsIn(things);
  const topic = listed.find((thing) => /^(?:on|about) /.test(thing));
  const asks = listed
    .filter((thing) => thing !== topic)
    .map((thing): Ask =>
      A_FORMAT.test(thing)
        ? askOf(thing)
        : /^(?:APA|MLA)$/.test(thing)
          ? ask('rule', `Follow ${thing} style`)
          : { role: 'part', text: thing },
    );
  return [topic ? { ...lead, text: `${lead.text} ${topic}` } : lead, ...asks, ...later.map(askOf)];
}

function asksInClauses(sentence: string): Ask[] {
  return clausesOf(sentence).flatMap(({ words, alongside }) => {
    const found = askOf(words.replace(EXTRA, ''));
    if (EXTRA.test(words)) return { ...found, role: 'extra' as const };
    const [, name, list] = (isOrder(found) && !opensAnOrder(words) && /^([^,(]+), (.+)/.exec(words)) || [];
    const named = name && !/\d/.test(name) && impliedOrder(name);
    return named ? withParts(ask('order', named), list!) : { ...found, alongside };
  });
}

function asksIn(typed: string): Ask[] {
  const sentence = withoutFullStop(typed.replace(LABEL, ''));
  if (EXTRA.exec(sentence)?.index === 0) {
    const rest = withoutSubject(sentence.replace(EXTRA, '').replace(EXTRA, '')).words;
    return [
      ask(
        'extra',
        opensAnOrder(rest) || QUESTION.test(rest) ? rest : (impliedOrder(rest) ?? `try ${uncapitalise(rest)}`),
      ),
    ];
  }
  const [, lead, rest] = LEAD.exec(sentence) ?? [];
  const isQuestion = QUESTION.test(sentence) && !opensAnOrder(sentence.replace(/^do /i, ''));
  if (isQuestion && !lead)
    return [
      TO_THE_TOOL.test(sentence) || /^have you/i.test(sentence)
        ? ask('aside', sentence)
        : ask('order', `Answer: ${capitalise(sentence)}`),
    ];
  if (!lead || !rest) return asksInClauses(sentence);

  const before = asksInClauses(lead);
  const head = before.at(-1);
  if (!head) return asksIn(rest);
  const joined = (): Ask[] => [...before.slice(0, -1), { ...head, text: `${head.text}: ${rest}` }];
  if (head.role === 'due' || head.role === 'rule' || OPENS_A_CHOICE.test(lead)) return joined();
  if (/^(?:materials|equipment|resources|you will need|notes?|tip|hint|reminder)$/i.test(lead))
    return [ask('aside', sentence)];
  if (
    isOrder(head) &&
    (QUESTION.test(rest) ||
      /^["“'‘]/.test(rest) ||
      (/\b(?:answer|essay|question|paragraph|prompt|title)$/.test(lead) &&
        clausesOf(rest).length === 1 &&
        opensAnOrder(rest)))
  )
    return joined();
  const after = asksIn(rest);
  const orders = after.filter(isOrder).length;
  const areThings =
    /^\w+,/.test(rest) && thingsIn(rest).filter((item) => item.includes(' ') && opensAnOrder(item)).length < 2;
  const areSteps =
    !(areThings && isOrder(head)) && (opensAnOrder(withoutSubject(rest).words) || after[0]?.role === 'rule');
  if (
    (orders >= 2 && (areSteps || !isOrder(head))) ||
    (orders === 1 && areSteps && !(isOrder(head) && opensAnOrder(lead)))
  )
    return [...before.slice(0, -1), ask('name', before.length > 1 ? head.text : lead), ...after];
  if (!isOrder(head)) return orders > 0 ? [ask('name', lead), ...after] : [ask('aside', sentence)];
  if (areSteps) return [...before, ...after];
  const isMade =
    /^(?:write|make|create|design|draw|produce|complete the|build|prepare)\b/i.test(head.text) &&
    !/\b(?:these|following|words|between)\b/i.test(lead);
  return isMade && thingsIn(rest).length >= 2 ? [...before.slice(0, -1), ...withParts(head, rest)] : joined();
}

const bare = (line: string) => oneLine(line.replace(LIST_MARK, '').replace(/^#+ |\*\*|_{3,}/g, ''));

function linesOf(text: string): string[] {
  return text.split('\n').flatMap((line) => {
    const [opening = '', ...numbered] = line.split(INLINE_NUMBER);
    return (numbered.length >= 2 ? [opening, ...numbered.map((item) => `- ${item}`)] : [line]).filter(bare);
  });
}

/** The items that follow a line which ends in a colon. */
function asksInList(lead: string, items: readonly string[]): Ask[] {
  const said = sentencesOf(lead).flatMap(asksIn);
  if (OPENS_A_CHOICE.test(lead)) {
    const options = listOf(
      items.map((item) => uncapitalise(withoutFullStop(item))),
      'or',
    );
    return [...said.slice(0, -1), ask('order', `${said.at(-1)?.text ?? 'Choose'}: ${options}`)];
  }
  const areParts =
    OPENS_A_LIST.test(lead) || (said.some(isOrder) && !items.some((item) => opensAnOrder(item) || QUESTION.test(item)));
  const listed = items.flatMap((item): Ask[] =>
    areParts && !opensAnOrder(item) && !DUE.test(item) && !/^no /i.test(item)
      ? [{ role: 'part', text: uncapitalise(withoutFullStop(item)) }]
      : sentencesOf(item).flatMap(asksIn),
  );
  const last = said.pop();
  if (last && /^Answer .*\b(?:following|below|these|questions)\b/.test(last.text))
    return [
      ...said,
      ...(/ in /.test(last.text) ? [ask('rule', last.text.replace(/ .*? in /, ' in '))] : []),
      ...listed,
    ];
  const isOnlyALead = !last || !isOrder(last) || (/\b(?:following|below|these)$/i.test(last.text) && !areParts);
  const kept = last && {
    ...last,
    text: last.text.replace(
      /,? (?:(?:that|which|and) )?(?:(?:must|should) )?(?:includ\w+|with|contain\w+)(?: the following)?$/i,
      '',
    ),
  };
  return [...said, ...(isOnlyALead || !kept ? [] : [kept]), ...listed];
}

/** "Answer the questions" says nothing more when they follow, and a short first line with no verb is a name. */
function tidied(asks: Ask[]): Ask[] {
  return asks.flatMap((each, index): Ask[] => {
    const later = asks.slice(index + 1, index + NEARBY).filter(isOrder);
    if (
      /^Answer (?:all )?(?:the|these)(?: following)? questions(?: below)?$/.test(each.text) &&
      later.some(({ text }) => text.startsWith('Answer:'))
    )
      return [];
    if (
      index === 0 &&
      isOrder(each) &&
      /^\w+ (?:\w+ ){1,3}project\b/.test(each.text) &&
      later.some(({ text }) => !/^(?:hand|bring|submit|present)/i.test(text))
    )
      return [{ ...each, role: 'rule' }];
    const followsWriting = /^Write /.test(asks[index - 1]?.text ?? '') && isOrder(asks[index - 1]!);
    if (followsWriting && /^(?:Say|Tell \w+) (?:what|why|how|where|who)\b/.test(each.text))
      return [ask('rule', each.text.replace(/^(?:Say|Tell \w+)/, 'Mention'))];
    if (followsWriting && each.role === 'aside' && /^Intro\w*, /.test(each.text))
      return [ask('rule', `Follow this order: ${uncapitalise(each.text)}`)];
    const isOpening = index < 3 && asks.slice(0, index + 1).every(({ role }) => role === 'aside' || role === 'name');
    return isOpening && (index === 0 || !/\d/.test(each.text)) && each.text.split(' ').length <= 8
      ? [{ ...each, role: 'name' }]
      : [each];
  });
}

export function readAsks(text: string): Ask[] {
  const lines = linesOf(spelled(text));
  const asks: Ask[] = [];
  for (let at = 0; at < lines.length; at++) {
    const line = bare(lines[at]!);
    const isMarked = LIST_MARK.test(lines[at + 1] ?? '');
    const isItem = (next?: string) =>
      next !== undefined && (isMarked ? LIST_MARK.test(next) : next.length < 60 && !/[.:]$/.test(next));
    const items: string[] = [];
    while (line.endsWith(':') && isItem(lines[at + 1])) items.push(bare(lines[++at]!));
    const sentences = sentencesOf(line.replace(/(?<=[.?]) (?=[([][^()[\]]{1,30}[)\]]\.?$)/, '\u2060')).map((each) =>
      each.replace(/\u2060/g, ' '),
    );
    const found = items.length > 0 ? asksInList(line, items) : sentences.flatMap(asksIn);
    // "Titration practical. Put on goggles…" opens with the task's name, and not with its first step.
    const [first = ''] = sentences;
    const isName =
      asks.length === 0 &&
      (sentences.length === 1 ? /^[^:,?]{3,45}(?<!\d)$/ : /^[^\d:,?]{3,45}$/).test(first) &&
      (/^show and tell/i.test(first) || !opensAnOrder(first)) &&
      clausesOf(first)[0]?.words === first &&
      (sentences.length > 1 || lines.length > 1);
    asks.push(
      ...found.map((each, index) =>
        isName && index === 0 && isOrder(each) ? { ...each, named: withoutFullStop(first) } : each,
      ),
    );
  }
  const [first, ...rest] = asks as (Ask & { named?: string })[];
  return tidied(first?.named && rest.filter(isOrder).length >= 2 ? [ask('name', first.named), ...rest] : asks);
}

/** What each order's work must contain: its own list, and the lists and rules after it. */
export function partsOf(asks: readonly Ask[], isWork: (order: string) => boolean): Map<Ask, string[]> {
  const parts = new Map<Ask, string[]>();
  let owner = asks.find((each) => isOrder(each) && isWork(each.text));
  for (const each of asks) {
    if (isOrder(each) && isWork(each.text)) owner = each;
    const found = each.role === 'part' ? [each.text] : each === owner || each.role === 'rule' ? partsIn(each.text) : [];
    if (owner) parts.set(owner, [...(parts.get(owner) ?? []), ...found]);
  }
  return parts;
}
