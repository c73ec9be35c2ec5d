// The asks in one sentence of a task, including those on either side of a colon.
import { capitalise, uncapitalise, withoutFullStop } from '../text/words';
import { withoutSubject, withPlainVerb } from './address';
import { asAJob, ask, askOf, isOrder, TO_THE_TOOL, type Ask } from './ask';
import { clausesOf, isSurelyAnOrder, opensAnOrder, PUT_SOMEWHERE } from './clauses';
import { A_FORMAT, HAS_PARTS, impliedOrder, routineOrder } from './implied';
import { numberedParts, thingsIn } from './parts';

const MOST_LEADS = 5;
const FEWEST_LISTED = 3;
const SUBJECT =
  'maths?|english|literacy|science|biology|chemistry|physics|history|geography|art|music|PE|RE|PSHE|DT|computing|drama|ELA|social studies|french|spanish|german';
const LABEL = new RegExp(
  String.raw`^(?:(?:(?:year|yr|y|grade|ks) ?\d{1,2}|\d{1,2}(?:st|nd|rd|th)[ -]grade|GCSE|${SUBJECT}|homework|hw|hwk|task|assignment|instructions?|directions|activity|LO|LI|WALT|objective|(?:part|step|week) \w|weekly|this week|do now|starter|bell ?ringer|main|plenary)\b[ ,]*)+(?:[:–-] |:$|(?<=\d )(?=\w))`,
  'i',
);
const LEAD = /^((?:[^:(“"]|\([^()]*\)|"[^"]*"|“[^”]*”){2,120}?)(?::| [-–—]) (.+)/;
const EXTRA =
  /^(?:extension|ext|challenge|optional|bonus|extra(?: credit| challenge)?|stretch)\b[^:]{0,12}[:–-] ?|^[^:(]{0,20}\(optional\): |^if (?:you (?:finish|have time|want|like|can)|there(?: is|['’]?s) time|time)[^,]*, |\(optional\)| if (?:you (?:want|like|wish|have time|finish)|there(?: is|['’]?s) time|time\b|finished early).*/i;
export const QUESTION =
  /^(?:wh\w+|how|is|are|was|were|do(?:es)?|did|can|should|would|to what)\b.*\?(?: ?[([].{0,15})?$|\?$/i;
const LABELLED_PARTS = /^(?:[\w ]{3,15}: [^,:]{3,60}, ){2}/;
const THE_TEACHER_WILL = /^I(?:['’]ll| will) (?!.*\b(?:they|them|you|pupils|students|children|class)\b)/;
const WHOLLY_QUOTED = /^["“'‘](?![^ ]* (?:an?|the|your) )[^"“”?]{12,200}["”'’]$/;
export const OPENS_A_CHOICE = /\b(?:choose|pick|select|do|complete) (?:any )?(?:one|two|three|\d|from)\b[^:]{0,50}:?$/i;

/** "Book review, 3 paragraphs, a rating": a piece of work, and then what it must have. */
function withParts(lead: Ask, list: string): Ask[] {
  const [things = '', ...later] = list.split(/,? (?:and )?then |,? (?=due\b)/);
  const listed = thingsIn(things);
  // "Lab report, enzyme lab" says which one, and lists nothing.
  if (listed.length === 1 && /^\w+ (?:lab|practical|experiment|unit|topic)$/i.test(things))
    return [{ ...lead, text: `${lead.text} on the ${things}` }, ...later.map(askOf)];
  const topic = listed.find((thing) => /^(?:on|about) /.test(thing));
  const asks = listed
    .filter((thing) => thing !== topic)
    .map((thing): Ask =>
      A_FORMAT.test(thing) && !/words \w/.test(thing)
        ? askOf(thing)
        : /^(?:APA|MLA)$/.test(thing)
          ? ask('rule', `Follow ${thing} style`)
          : { role: 'part', text: thing },
    );
  return [topic ? { ...lead, text: `${lead.text} ${topic}` } : lead, ...asks, ...later.map(askOf)];
}

/** "Book review, 3 paragraphs + a rating" is one piece of work and its parts. */
function asNamedWork(words: string): Ask[] | undefined {
  const [, name, list] = /^((?:\d+[- ](?:word|page|slide|minute) )?(?:[^,(\d]|(?<=\p{L})\d)+), (.+)/u.exec(words) ?? [];
  const order = name && askOf(name).implied && impliedOrder(name);
  const isAStep = (thing: string) => /^\w+ (?:the|an?|your|it|them|\d)/.test(thing) && opensAnOrder(thing);
  return order && HAS_PARTS.test(order) && !thingsIn(list!.split(/\bthen\b/)[0]!).some(isAStep)
    ? withParts(ask('order', order), list!)
    : undefined;
}

/** "Question, state flag, 3 trials, graph": a few could be orders, but none has to be. */
export function isListOfThings(words: string): boolean {
  if (words.split(', ').length < FEWEST_LISTED) return false;
  const asks = thingsIn(words).map((thing) => askOf(withPlainVerb(withoutSubject(thing).words, /ing$/)));
  const isSurelyAJob = ({ role, text, implied }: Ask) =>
    role === 'due' || (role === 'order' && (implied ? !HAS_PARTS.test(text) : isSurelyAnOrder(text)));
  const typedAsOrders = asks.filter((each) => isOrder(each) && !each.implied);
  return asks[0]?.role !== 'rule' && !asks.some(isSurelyAJob) && typedAsOrders.length * 2 < asks.length;
}

function asksInClauses(sentence: string, followsName = false): Ask[] {
  const asks =
    asNamedWork(sentence) ??
    clausesOf(sentence).flatMap(({ words, alongside, runsOn }) => {
      const found = askOf(words.replace(EXTRA, ''));
      if (EXTRA.test(words)) return { ...found, role: 'extra' as const };
      return asNamedWork(words) ?? { ...found, alongside, ...(runsOn && { datesLast: true }) };
    });
  if (asks.length < FEWEST_LISTED || asks.filter((each) => isOrder(each) || PUT_SOMEWHERE.test(each.text)).length < 2)
    return asks;
  // The first item may be the name of the list.
  return asks.map((each, at) => (at > 0 || followsName || PUT_SOMEWHERE.test(each.text) ? asAJob(each) : each));
}

export const asksIn = (typed: string): Ask[] => asksAfter(typed, false);

function asksAfter(typed: string, followsName: boolean): Ask[] {
  const sentence = withoutFullStop(typed.replace(LABEL, ''));
  if (THE_TEACHER_WILL.test(sentence) || WHOLLY_QUOTED.test(sentence)) return [ask('aside', sentence)];
  const sections = numberedParts(sentence);
  if (sections.length > 0) return sections.map((text) => ({ role: 'part', text }));
  if (EXTRA.exec(sentence)?.index === 0) {
    const rest = withoutSubject(sentence.replace(EXTRA, '').replace(EXTRA, '')).words;
    return [
      ask(
        'extra',
        opensAnOrder(rest) || QUESTION.test(rest) ? rest : (impliedOrder(rest) ?? `try ${uncapitalise(rest)}`),
      ),
    ];
  }
  const [, work, list = ''] = LEAD.exec(sentence) ?? [];
  const made = work && LABELLED_PARTS.test(list) && impliedOrder(work);
  if (made)
    return [
      ask('order', made),
      ...list.split(', ').map((text): Ask => ({ role: 'part', text: text.replace(' + ', ' and ') })),
    ];
  // Each colon is read by going one level down, so a sentence of many is not split at them.
  const [, lead, rest] = (sentence.split(/: | [-–—] /).length <= MOST_LEADS && LEAD.exec(sentence)) || [];
  const isQuestion = QUESTION.test(sentence) && !opensAnOrder(sentence.replace(/^do /i, ''));
  if (isQuestion && !lead)
    return [
      TO_THE_TOOL.test(sentence) || /^have you/i.test(sentence)
        ? ask('aside', sentence)
        : ask('order', `Answer: ${capitalise(sentence)}`),
    ];
  // A dash late in a list belongs to one item.
  if (!lead || !rest || (lead.split(', ').length > FEWEST_LISTED && sentence[lead.length] !== ':'))
    return isListOfThings(sentence) && !asNamedWork(sentence)
      ? [ask('aside', sentence)]
      : asksInClauses(sentence, followsName);

  const before = asksInClauses(lead);
  const head = before.at(-1);
  if (!head) return asksIn(rest);
  const joined = (): Ask[] => [...before.slice(0, -1), { ...head, text: `${head.text}: ${rest}` }];
  if (head.role === 'due' || head.role === 'rule' || OPENS_A_CHOICE.test(lead)) return joined();
  if (
    /^(?:materials|equipment|resources|you will need|notes?|tip|hint|reminder|(?:your|our|big|key|[ei]nquiry|driving|essential) question)$/i.test(
      lead,
    )
  )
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
  if (head.implied && HAS_PARTS.test(head.text) && isListOfThings(rest))
    return [...before.slice(0, -1), ...withParts(head, rest)];
  if (!isOrder(head) && isListOfThings(rest) && !LEAD.test(rest.split(',')[0]!))
    return withParts(ask('name', lead), rest);
  const after = asksAfter(rest, true);
  const orders = after.filter(isOrder).length;
  const areThings =
    /^\w+,/.test(rest) && thingsIn(rest).filter((item) => item.includes(' ') && opensAnOrder(item)).length < 2;
  const areSteps =
    !(areThings && isOrder(head)) &&
    (opensAnOrder(withoutSubject(rest).words) ||
      after[0]?.role === 'rule' ||
      after.filter(
        ({ text, role }) =>
          role === 'order' && rest.toLowerCase().includes(text.toLowerCase().split(' ').slice(0, 2).join(' ')),
      ).length >= (/^(?:after|as|when|once)\b/i.test(rest) ? 1 : 2));
  if (
    (orders >= 2 && (areSteps || !isOrder(head) || routineOrder(lead))) ||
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
