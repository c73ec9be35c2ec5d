// Signs read from the shape of the teacher's account, and answered in its own words.
import type { ToldStall } from '../../practice/demands/demand';
import { TOLD_STALLS } from '../../practice/demands/told-stalls';
import { isAffirming } from '../../safety/affirming';
import { isLeftOut } from '../../task/left-out';
import { fill } from '../../text/template';
import { withoutFullStop } from '../../text/words';

const END_OF_PHRASE =
  /[^\w' -]| (?:-|(?:and|but|so|then|instead|because|first|(?:(?:when|if|until|unless|what|that) )?(?:he|she|they))\b)/i;

/** A label or a sanction is never repeated. */
export const isQuotable = (words: string): boolean => isAffirming(words) && !isLeftOut(words);

export const asQuoted = (words: string): string =>
  withoutFullStop(words.replace(/^["“](.*)["”]$/, '$1')).replace(/[“”]/g, '"');

export function toldIn(words: string): ToldStall | undefined {
  const told = TOLD_STALLS.find(({ cue }) => cue.test(words));
  if (!told || !isQuotable(words)) return undefined;
  const opening = told.cue.exec(words)!.slice(1).find(Boolean) ?? '';
  // A cue takes only a few words, and a quotation must not stop in the middle of a phrase.
  const it = opening + words.slice(words.indexOf(opening) + opening.length).split(END_OF_PHRASE)[0];
  return { ...told, hidden: fill(told.hidden, { it }), support: fill(told.support, { it }) };
}
