// Two asks that were typed apart, and make sense only together.
import { contentStems, uncapitalise } from '../text/words';
import { asAJob, ask, isOrder, type Ask } from './ask';
import { isSurelyAnOrder } from './clauses';

const A_STATEMENT = /^["“'‘].{12,}["”'’]$/;
const WEIGHS_IT =
  /^(?:(?:evaluate|discuss|assess)(?: this| the (?:statement|view|claim)$|$)|answer: .*\b(?:you agree|this (?:statement|view))\b)/i;
const LONGEST_NAME = 4;
const NEARBY = 20;

function together(first: Ask, second: Ask, earlier: readonly Ask[]): Ask[] {
  const [statement, question] = A_STATEMENT.test(first.text) ? [first, second] : [second, first];
  if (A_STATEMENT.test(statement.text) && WEIGHS_IT.test(question.text))
    return [ask('order', `Write an extended answer: ${statement.text} ${question.text.replace(/^Answer: /, '')}`)];
  const orders = earlier.filter(isOrder);
  // An opening question is what the writing is about, and no separate job.
  if (
    orders.length === 0 &&
    first.text.startsWith('Answer: ') &&
    /^Write .*\b(?:paragraphs?|words|essay)\b/.test(second.text)
  )
    return [ask('name', first.text.replace('Answer: ', '')), second];
  const isNamed = first.text.split(' ').length <= LONGEST_NAME && !isSurelyAnOrder(first.text);
  if (!second.datesLast || !isNamed || orders.length === 0) return [first, second];
  // "Note cards due Friday" dates work that is already set, or else sets some more.
  const isSet = orders.some(({ text }) =>
    contentStems(first.text)
      .slice(first.implied ? 1 : 0)
      .every((word) => contentStems(text).includes(word)),
  );
  const name = first.implied ? first.text.replace(/^\w+ (?:an? |the )?/, '') : first.text;
  return isSet ? [ask('due', `${name} ${uncapitalise(second.text)}`)] : [asAJob(first), second];
}

export function withNeighboursJoined(asks: readonly Ask[]): Ask[] {
  const joined: Ask[] = [];
  for (const each of asks) {
    const last = joined.pop();
    joined.push(...(last ? together(last, each, joined.slice(-NEARBY)) : [each]));
  }
  return joined;
}
