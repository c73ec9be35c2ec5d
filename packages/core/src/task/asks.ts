// Reads a whole task, line by line and list by list, into what it asks of the pupil.
import { sentencesOf } from '../text/sentences';
import { listOf, oneLine, uncapitalise, withoutFullStop } from '../text/words';
import { ask, DUE, isOrder, type Ask } from './ask';
import { clausesOf, opensAnOrder } from './clauses';
import { partsIn } from './parts';
import { asksIn, OPENS_A_CHOICE, QUESTION } from './sentence';
import { spelled } from './spelled';

const NEARBY = 12;
const LIST_MARK = /^\s*(?:[-•*–]|(?:step |part |task |q)?\d{1,2}[.):]|\(?[a-h]\))\s+/i;
const INLINE_NUMBER = /(?:^| )\(?\d[.)] (?=\p{L})/u;
const OPENS_A_LIST =
  /\b(?:includ\w+|have|contain\w*|needs?|show|cover|about|mention|use|requirements?|criteria|checklist|sections|headings)\b[^.:]{0,20}:$/i;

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

/** Marks in brackets stay with the question that they follow. */
function sentencesIn(line: string): string[] {
  const sentences = sentencesOf(line);
  const hasMarks = sentences.length > 1 && /^[([][^()[\]]{1,30}[)\]]\.?$/.test(sentences.at(-1)!);
  return hasMarks ? [...sentences.slice(0, -2), sentences.slice(-2).join(' ')] : sentences;
}

/** "Titration practical. Put on goggles…" opens with the task's name, and not with its first step. */
function openingName(firstLine: string): string | undefined {
  const [first = '', ...rest] = sentencesIn(firstLine);
  const isShort = (rest.length === 0 ? /^[^:,?]{3,45}(?<!\d)$/ : /^[^\d:,?]{3,45}$/).test(first);
  return isShort && !opensAnOrder(first) && clausesOf(first)[0]?.words === first ? first : undefined;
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
    asks.push(...(items.length > 0 ? asksInList(line, items) : sentencesIn(line).flatMap(asksIn)));
  }
  const [first, ...rest] = asks;
  const name = first && isOrder(first) && rest.filter(isOrder).length >= 2 && openingName(bare(lines[0]!));
  return tidied(name ? [ask('name', name), ...rest] : asks);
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
