// Signs read from the shape of the teacher's account, and answered in its own words.
import type { ToldStall } from '../../practice/demands/demand';
import { TOLD_STALLS } from '../../practice/demands/told-stalls';
import { isAffirming } from '../../safety/affirming';
import { isLeftOut } from '../../task/left-out';
import { fill } from '../../text/template';
import { withoutFullStop } from '../../text/words';

/** A label or a sanction is never repeated. */
export const isQuotable = (words: string): boolean => isAffirming(words) && !isLeftOut(words);

export const asQuoted = (words: string): string =>
  withoutFullStop(words.replace(/^["“](.*)["”]$/, '$1')).replace(/[“”]/g, '"');

export function toldIn(words: string): ToldStall | undefined {
  const told = TOLD_STALLS.find(({ cue }) => cue.test(words));
  if (!told || !isQuotable(words)) return undefined;
  const it = told.cue.exec(words)!.slice(1).find(Boolean);
  return { ...told, hidden: fill(told.hidden, { it }), support: fill(told.support, { it }) };
}
