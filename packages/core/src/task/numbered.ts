// On a sheet with numbered items, those items are the work. The lines around them mostly explain it.
import { withoutMarkup } from '../lesson/lines';
import { sentencesOf } from '../text/sentences';
import { ask, isOrder, type Ask } from './ask';

const FEWEST_ITEMS = 3;
const NUMBERED = /^\s*(?:(?:step |part |task |q(?:uestion )?)?(\d{1,2})[.):]|\(?([a-h])\))\s+/i;
const A_STATEMENT = /^(?:they|he|she|we)\b(?! (?:will|should|must|need|have to))/i;
const ABOUT_THE_ITEMS =
  /^(?!read|look|watch|study|check|hand|mark)\w+ (?:out |all (?:of )?)?(?:these|each|the following|the questions|your answers)\b/i;
const A_HEADING = /^(?!read |watch |look |use |answer )[^.?]{3,60}$/i;
const BY_NUMBER = /^Answer questions? (\w+)(?: to (\w+))?$/;

export const isNumberedSheet = (lines: readonly string[]): boolean =>
  lines.filter((line) => NUMBERED.test(line)).length >= FEWEST_ITEMS;

/** Only what was typed as an order is one: a heading, a big question or a paragraph of facts is not. */
function besideTheItems(line: string, asks: readonly Ask[], isFirst: boolean): Ask[] {
  if (isFirst && A_HEADING.test(line)) return [ask('name', withoutMarkup(line).replace(/^#+ /, ''))];
  const sentences = sentencesOf(line);
  const isOffer = sentences.length === 2 && sentences[0]!.endsWith('?');
  const isSet = (each: Ask) => isOrder(each) && !each.implied && !each.text.startsWith('Answer: ');
  if (isOffer && asks.some(isSet)) return asks.filter(isSet).map((each) => ({ ...each, role: 'extra' }));
  const isBackground = sentences.some((sentence) => A_STATEMENT.test(sentence)) || !asks.some(isSet);
  return isBackground && asks.every(({ role }) => role === 'order' || role === 'aside' || role === 'name')
    ? sentences.map((sentence) => ask('aside', sentence))
    : asks.map((each) => (isOrder(each) && ABOUT_THE_ITEMS.test(each.text) ? { ...each, role: 'rule' } : each));
}

/** A sum or a story problem makes no sense as a step, so it goes by its number. */
export function onNumberedSheet(line: string, asks: readonly Ask[], isFirst: boolean): Ask[] {
  const [, number, letter] = NUMBERED.exec(line) ?? [];
  if (!number && !letter) return besideTheItems(line, asks, isFirst);
  const isProblem = asks[0]?.role === 'aside' && (/[=?×÷+]|\d ?[x/-] ?\d|marks?\)$/.test(line) || asks.some(isOrder));
  return isProblem && !/^\s*(?:step|part|task)/i.test(line)
    ? [ask('order', `Answer question ${number ?? letter}`)]
    : [...asks];
}

/** "Answer question 1" and "Answer question 2" become one run. */
export function withQuestionRuns(asks: readonly Ask[]): Ask[] {
  const joined: Ask[] = [];
  for (const each of asks) {
    const [, from, to = from] = BY_NUMBER.exec(joined.at(-1)?.text ?? '') ?? [];
    const next = BY_NUMBER.exec(each.text)?.[1];
    if (Number(next) === Number(to) + 1) joined.splice(-1, 1, ask('order', `Answer questions ${from} to ${next}`));
    else joined.push(each);
  }
  return joined;
}
