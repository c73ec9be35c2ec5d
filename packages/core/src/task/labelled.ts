// A task sheet set out as a form: "Length: 500 words". The label says what its line is, however the rest reads.
import { uncapitalise, withoutFullStop } from '../text/words';
import { ask, type Ask } from './ask';
import { isSurelyAnOrder } from './clauses';
import { impliedOrder } from './implied';
import { thingsIn } from './parts';

const LABELLED = /^([a-z][\w ]{2,24}): (.+)/i;
const ITS_FORM = /^(?:(?:text |task )?type|technique|genre|format|product)$/i;
const A_LIMIT = /^(?:length|word (?:count|limit)|duration|conditions)$/i;
const ABOUT_THE_WORK = /^(?:purpose|audience|topic|theme|weighting)$/i;
const ITS_PARTS = /^(?:(?:must |should )?(?:include|contain)|must have|sections)$/i;
const A_STAGE = /^(?:checkpoint|milestone|(?:first )?draft|final|submission)\b/i;
const A_DATE = /\b(?:week \d|(?:mon|tues|wednes|thurs|fri)day|\d\d?(?:st|nd|rd|th)\b|\d\d?\/\d)/i;

export function asksUnderLabel(line: string): Ask[] | undefined {
  const [, label, rest] = LABELLED.exec(withoutFullStop(line)) ?? [];
  if (!label || !rest || rest.includes('. ') || isSurelyAnOrder(rest)) return undefined;
  const made = impliedOrder(rest.split(' - ').at(-1)!);
  if (ITS_FORM.test(label) && made) return [{ ...ask('order', made), implied: true }];
  if (A_LIMIT.test(label)) return [ask('rule', `Keep to this: ${uncapitalise(rest)}`)];
  if (ABOUT_THE_WORK.test(label)) return [ask('rule', line)];
  if (ITS_PARTS.test(label)) return thingsIn(uncapitalise(rest)).map((text) => ({ role: 'part', text }));
  return A_STAGE.test(label) && A_DATE.test(rest) ? [ask('due', line)] : undefined;
}
