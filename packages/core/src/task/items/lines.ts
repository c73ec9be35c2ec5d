// A sheet or a plan, line by line. A label such as "Length:" says what its line is, however the rest reads.
import { sentencesOf } from '../../text/sentences';
import { listOf, oneLine, uncapitalise, withoutFullStop, wordCount } from '../../text/words';
import { withoutSubject } from '../address';
import { isJob, type Item } from './item';
import { isAnOrder } from './orders';
import { EXTRA } from './roles';
import { asPart, itemsIn, OPENS_A_CHOICE } from './sentence';
import { asTheTeachers, isForTheTeacher } from './teacher';

const LONGEST_HEADING = 18;
const FEWEST_NUMBERED = 3;
// On a sheet for pupils, "they" are whatever the sheet is about.
const GIVES_FACTS = /^(?!.*\byour?\b)(?:.*\. )?They (?!will|should|must|need|have to)/;
const LIST_MARK = /^\s*(?:[-•*–☐□]|(?:step |q)?(\d{1,2})[.):]|\(?([a-h])\))\s+/i;
const INLINE_NUMBER = /(?:^| )\(?\d[.)] (?=\p{L})/u;
const LABELLED = /^([\p{L}][\p{L}\d /&'’-]{0,28}?)(?: \([^()]{1,20}\))?:(?: (.+))?$/u;
export const MATERIALS =
  /^(?:materials|equipment|resources|supplies|apparatus|ingredients|you(?: will|['’]ll)? need)(?: needed)?$/i;
const LABELS: readonly [label: RegExp, role: Item['role']][] = [
  [MATERIALS, 'aside'],
  [
    /^(?:LO|LI|WALT|WILF|SWBAT|SC|I can|aims?|goals?|(?:learning )?(?:objective|intention|target|outcome)s?|standards?|expectations?|strand|curriculum.*|(?:key )?(?:vocabulary|words)|differentiation|support|SEND?|EAL|ELLs?|IEPs?|[LMH]A|(?:accommodation|modification|adaptation|adjustment)s?|assessment|prior \w+|(?:teacher )?notes?|tip|hint|subject|unit|class|(?:your|our|big|key|[ei]nquiry|driving|essential) question)$/i,
    'aside',
  ],
  [
    /^(?:safety|caution|warning|remember|important|rules?|length|word (?:count|limit)|duration|time|conditions|purpose|audience|topic|theme|weighting|marks|grading|worth)$/i,
    'rule',
  ],
  [/^(?:due(?: date)?|deadline|checkpoint.*|milestone.*|(?:first )?draft|final|submission)$/i, 'due'],
];
const ITS_FORM = /^(?:(?:text |task )?type|technique|genre|format|product|mode)$/i;
const OPENS_PARTS =
  /\b(?:includ\w+|have|contain\w*|needs?|show|cover|requirements?|criteria|checklist|sections|headings|with)\b[^.:]{0,20}:$/i;

interface Line {
  text: string;
  isListed: boolean;
  number?: string;
}

function linesOf(text: string): Line[] {
  return text
    .split('\n')
    .flatMap((line) => {
      const [opening = '', ...numbered] = line.split(INLINE_NUMBER);
      return numbered.length >= 2 && /(?:^| )\(?1[.)] /.test(line)
        ? [opening, ...numbered.map((item) => `- ${item}`)]
        : [line];
    })
    .map((line) => {
      const mark = LIST_MARK.exec(line);
      const words = oneLine(line.slice(mark?.[0].length).replace(/^#+ |\*\*/g, ''));
      return { text: words, isListed: mark !== null, number: mark?.[1] ?? mark?.[2] };
    })
    .filter((line) => line.text);
}

const AFTER_A_LETTER = /(?<=\w [A-F]\.) (?=(\p{Lu}\w* \w+))/gu;

function sentencesIn(line: string): string[] {
  // The letter in "Source B." is taken for an initial, unless a sentence plainly follows it.
  const apart = line.replace(AFTER_A_LETTER, (space, next: string) =>
    isAnOrder(next) || /^(?:A|The|How|Wh\w+|Using|To) /.test(next) ? '\n' : space,
  );
  const sentences: string[] = [];
  for (const sentence of sentencesOf(apart)) {
    const closesABracket = /^[^(]*\)/.test(sentence) && /\([^()]*$/.test(sentences.at(-1) ?? '');
    const isOnlyAMark = sentences.length > 0 && /^\(\d+ (?:points|marks)\)$/.test(sentence);
    if (isOnlyAMark) sentences.push(`${sentences.pop()!.replace(/[.!]$/, '')} ${sentence}`);
    else sentences.push(closesABracket ? `${sentences.pop()} ${sentence}` : sentence);
  }
  return sentences;
}

function onLine({ text, isListed, number }: Line, isPlan: boolean): Item[] {
  const [, label = '', rest = ''] = LABELLED.exec(text) ?? [];
  const role = isPlan && /^homework$/i.test(label) ? 'aside' : LABELS.find(([words]) => words.test(label))?.[1];
  if (role && !(role === 'due' && isAnOrder(rest))) return [{ role, text: withoutFullStop(text) }];
  if (ITS_FORM.test(label)) return [{ role: 'name', text: rest.split(' - ').at(-1)! }];
  const isProblem = number && !isAnOrder(text) && /[=?×÷]|\d ?[x+/] ?\d/.test(text);
  if (isProblem) return [{ role: 'job', text: `Answer question ${number}`, action: `Answer question ${number}` }];

  const isStage =
    rest !== '' &&
    !EXTRA.test(text) &&
    (isPlan || /^(?:part|step|task|stage|section|lesson|week|day) \w{1,2}$/i.test(label));
  let followsAdult = false;
  const sentences = sentencesIn(isStage ? rest : text);
  return sentences.flatMap((sentence) => {
    const teachers = isPlan ? asTheTeachers(sentence, followsAdult) : undefined;
    followsAdult = teachers !== undefined;
    const items = teachers ? [teachers] : itemsIn(sentence);
    return items.map((item): Item => {
      if (item.role === 'question' && (isPlan || /^(?:your|our|big|key) question/i.test(sentence)))
        return { ...item, role: 'aside' };
      return isListed || isStage ? { ...item, isAlone: item.isAlone && sentences.length > 1, listedAs: number } : item;
    });
  });
}

/** The items of a list, and of the line that opens it with a colon. */
function inList(lead: Line, listed: readonly Line[], isPlan: boolean): Item[] {
  const opening = sentencesIn(lead.text);
  const last = withoutSubject(withoutFullStop(opening.pop()!)).words;
  const before = opening.flatMap((sentence) => itemsIn(sentence));
  const texts = listed.map(({ text }) => uncapitalise(withoutFullStop(text)));
  if (OPENS_A_CHOICE.test(last)) return [...before, ...itemsIn(`${last}: ${listOf(texts, 'or')}`)];
  const role = LABELS.find(([words]) => words.test(last))?.[1];
  if (role) return [...before, { role, text: `${last}: ${texts.join(', ')}` }];
  if (!OPENS_PARTS.test(lead.text))
    return [...before, ...itemsIn(last).filter(isJob), ...listed.flatMap((line) => onLine(line, isPlan))];
  const owner = last.replace(
    /,? (?:(?:that|which|and) )?(?:(?:must|should|needs to) )?(?:includ\w+|with|contain\w*|have)(?: the following)?$/i,
    '',
  );
  const parts = listed.flatMap((line, at) => {
    const items = onLine(line, isPlan).map(asPart);
    return items.every(({ isPart, role }) => isPart || role === 'name')
      ? [asPart({ role: 'thing', text: texts[at]! })]
      : items;
  });
  return [...before, ...(wordCount(owner) > 2 ? itemsIn(owner) : []), ...parts];
}

export function itemsOnLines(text: string): Item[] {
  const lines = linesOf(text);
  const isPlan = isForTheTeacher(text);
  if (lines.length === 1 && !isPlan) return sentencesIn(lines[0]!.text).flatMap((sentence) => itemsIn(sentence));
  const isSheet = !isPlan && lines.filter(({ number }) => number).length >= FEWEST_NUMBERED;
  const items: Item[] = [];
  for (let at = 0; at < lines.length; at++) {
    const line = lines[at]!;
    const isMarked = lines[at + 1]?.isListed;
    const isEntry = (next?: Line) =>
      next && (isMarked ? next.isListed : next.text.length < 60 && !/[.:]$|: /.test(next.text));
    const listed: Line[] = [];
    while (line.text.endsWith(':') && isEntry(lines[at + 1])) listed.push(lines[++at]!);
    if (isSheet && !line.isListed && GIVES_FACTS.test(line.text)) continue;
    const found = listed.length > 0 ? inList(line, listed, isPlan) : onLine(line, isPlan);
    const isHeading =
      at === 0 &&
      lines.length > 2 &&
      !line.isListed &&
      !/\.$|^[^-:]*\?$/.test(line.text) &&
      wordCount(line.text) <= LONGEST_HEADING;
    const isSet = found[0] && isJob(found[0]) && /^\w+ (?:an?|the|your|\d+) /i.test(line.text);
    items.push(...(isHeading && !isSet ? [{ role: 'name', text: withoutFullStop(line.text) } as const] : found));
  }
  return items;
}
