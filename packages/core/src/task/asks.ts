// Reads a whole task, line by line and list by list, into what it asks of the pupil.
import { firstWord } from '../lesson/verbs';
import { MAKES } from '../practice/task-kinds/kinds';
import { stepKindByVerb } from '../practice/task-kinds/step-kinds';
import { sentencesOf } from '../text/sentences';
import { capitalise, contentStems, cut, listOf, oneLine, uncapitalise, withoutFullStop } from '../text/words';
import { asAJob, ask, DUE, isOrder, type Ask } from './ask';
import { clausesOf, opensAnOrder } from './clauses';
import { HAS_PARTS, impliedOrder } from './implied';
import { asksUnderLabel } from './labelled';
import { workNamedIn } from './naming';
import { withNeighboursJoined } from './neighbours';
import { isNumberedSheet, onNumberedSheet, withQuestionRuns } from './numbered';
import { thingsIn } from './parts';
import { asksIn, isListOfThings, OPENS_A_CHOICE, QUESTION } from './sentence';
import { spelled } from './spelled';

const NEARBY = 12;
const LONGEST_HEADING = 100;
const FEWEST_STAGES = 4;
const HANDS_ON = ['tool', 'handle', 'build', 'cook'];
const LIST_MARK = /^\s*(?:[-•*–]|(?:step |part |task |q)?\d{1,2}[.):]|\(?[a-h]\))\s+/i;
const INLINE_NUMBER = /(?:^| )\(?\d[.)] (?=\p{L})/u;
const OPENS_A_LIST =
  /\b(?:includ\w+|have|contain\w*|needs?|show|cover|about|mention|use|requirements?|criteria|checklist|sections|headings)\b[^.:]{0,20}:$/i;

const HOW_IT_IS_JUDGED = /\b(?:font|spaced|graded|marked|assessed|rubric)\b/i;
const AN_OBJECTIVE = /^(?:LO|LI|WALT|(?:learning )?(?:objective|intention|target))\b ?:/i;
const A_WARNING = /^(?:safety|caution|warning|remember|important)\b[^:]{0,8}: /i;

const bare = (line: string) => oneLine(line.replace(LIST_MARK, '').replace(/^#+ |\*\*|_{3,}/g, ''));

function linesOf(text: string): string[] {
  return text.split('\n').flatMap((line) => {
    const [opening = '', ...numbered] = line.split(INLINE_NUMBER);
    return (numbered.length >= 2 ? [opening, ...numbered.map((item) => `- ${item}`)] : [line]).filter(bare);
  });
}

/** The items that follow a line which ends in a colon. */
function asksInList(lead: string, lines: readonly string[], asksOn: (line: string) => Ask[]): Ask[] {
  const items = lines.map(bare);
  const said = sentencesOf(lead).flatMap(asksIn);
  if (OPENS_A_CHOICE.test(lead)) {
    const options = listOf(
      items.map((item) => uncapitalise(withoutFullStop(item))),
      'or',
    );
    return [...said.slice(0, -1), ask('order', `${said.at(-1)?.text ?? 'Choose'}: ${options}`)];
  }
  const areParts =
    OPENS_A_LIST.test(lead) ||
    (said.some(isOrder) && !items.some((item) => opensAnOrder(item) || QUESTION.test(item) || !/\p{L}{3}/u.test(item)));
  const listed = items.flatMap((item, index): Ask[] =>
    areParts &&
    !(opensAnOrder(item) && !/^\w+ (?:to \w+$|with |and \w+$)|^\w+$/.test(item)) &&
    !DUE.test(item) &&
    !/^no /i.test(item)
      ? [{ role: 'part', text: uncapitalise(withoutFullStop(item)) }]
      : asksOn(lines[index]!),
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
    const followsWork = asks
      .slice(Math.max(0, index - NEARBY), index)
      .filter(({ role }) => role !== 'rule' && role !== 'part')
      .slice(-2)
      .some((earlier) => isOrder(earlier) && MAKES.test(earlier.text));
    if (followsWork && each.role === 'aside' && isListOfThings(each.text) && !HOW_IT_IS_JUDGED.test(each.text))
      return thingsIn(uncapitalise(each.text)).map((text) => ({ role: 'part', text }));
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

/** "Sew a purse. Cut, pin, sew the sides, turn it out": its verb comes round again among the steps. */
const sumsUpTheRest = (opening: string, later: readonly Ask[]) =>
  later.length >= FEWEST_STAGES &&
  HANDS_ON.includes(stepKindByVerb(opening) ?? '') &&
  clausesOf(opening).length === 1 &&
  later.slice(1).some(({ text }) => firstWord(text).toLowerCase() === firstWord(opening).toLowerCase());

/** "Titration practical. Put on goggles…" opens with the task's name, and not with its first step. */
function openingName(firstLine: string, [first, ...rest]: readonly Ask[]): string | undefined {
  const [opening = '', ...more] = sentencesIn(firstLine);
  const orders = rest.filter(isOrder);
  if (!first || !isOrder(first)) return undefined;
  if (opensAnOrder(opening)) return sumsUpTheRest(opening, orders) ? opening : undefined;
  if (opening.endsWith('!') && orders.length >= 2) return opening;
  if (!first.implied || !(HAS_PARTS.test(first.text) || first.text.endsWith(' test'))) return undefined;
  const work = contentStems(opening.split(/:| (?:on|about) /)[0]!).at(-1)!;
  if (orders.some(({ text }) => MAKES.test(text) && contentStems(workNamedIn(text) ?? '').includes(work)))
    return opening;
  const isShort = (more.length === 0 ? /^[^:,?]{3,45}(?<!\d)$/ : /^[^\d:,?]{3,45}$/).test(opening);
  return isShort && orders.length >= 2 && clausesOf(opening)[0]?.words === opening ? opening : undefined;
}

const SET_BY_ITS_RULES =
  /(?<=[.\n] ?)(?:the |your )?(report|essay|poster|presentation) (?:must|should) (?:have|include|contain) /i;

/** "Report must have…" sets a report, when nothing before it has. */
const withImpliedPiece = (text: string) =>
  text.replace(SET_BY_ITS_RULES, (rule, named: string, at: number) => {
    const piece = named.toLowerCase();
    return text.slice(0, at).toLowerCase().includes(piece)
      ? rule
      : `${capitalise(impliedOrder(piece)!)}. It must have `;
  });

export function readAsks(text: string): Ask[] {
  const lines = linesOf(withImpliedPiece(spelled(text)));
  const isSheet = isNumberedSheet(lines);
  const listed = lines.filter((line) => LIST_MARK.test(line)).map(bare);
  const isJobList = listed.filter(opensAnOrder).length * 2 >= listed.length;
  const asksOn = (typed: string): Ask[] => {
    if (A_WARNING.test(bare(typed))) return [ask('rule', bare(typed))];
    if (lines.length > 2 && AN_OBJECTIVE.test(bare(typed))) return [ask('aside', bare(typed))];
    const labelled = lines.length > 2 ? asksUnderLabel(bare(typed)) : undefined;
    if (labelled) return labelled;
    const found = sentencesIn(bare(typed)).flatMap(asksIn);
    if (isSheet) return onNumberedSheet(typed, found, typed === lines[0]);
    return isJobList && LIST_MARK.test(typed) && found.length === 1 ? found.map(asAJob) : found;
  };
  const asks: Ask[] = [];
  for (let at = 0; at < lines.length; at++) {
    const typed = lines[at]!;
    const isMarked = LIST_MARK.test(lines[at + 1] ?? '');
    const isItem = (next?: string) =>
      next !== undefined && (isMarked ? LIST_MARK.test(next) : next.length < 60 && !/[.:]$/.test(next));
    const items: string[] = [];
    while (bare(typed).endsWith(':') && isItem(lines[at + 1])) items.push(lines[++at]!);
    asks.push(...(items.length > 0 ? asksInList(bare(typed), items, asksOn) : asksOn(typed)));
  }
  const name = openingName(bare(lines[0] ?? ''), asks);
  const heading = lines.length > 2 ? asksOn(lines[0]!) : [];
  const isHeaded =
    heading.length > 1 &&
    / [-–—] .* [-–—] /.test(cut(lines[0]!, LONGEST_HEADING)) &&
    heading.every((each) => each.implied || each.role === 'name') &&
    asks.filter(isOrder).length > FEWEST_STAGES;
  if (isHeaded) asks.splice(0, heading.length, ask('name', bare(lines[0]!)));
  return tidied(withQuestionRuns(withNeighboursJoined(name ? [ask('name', name), ...asks.slice(1)] : asks)));
}
