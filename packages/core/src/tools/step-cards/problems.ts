// A question on a worksheet may be too long for a card, or mean nothing without the sentences that lead up to it.
import type { Moment } from '../../lesson/lesson';
import { CARD_LIMIT } from '../../shapes/doc';
import { shorten, withoutFullStop } from '../../text/words';

const LONGEST_RUN_UP = 3;
const SETS_A_SUM = /^(?:Find|Calculate|Work out) /;
const OPENING = 42;
const ENDS_WEAKLY =
  /,?(?: (?:the|an?|of|to|and|or|in|on|at|for|with|that|is|are|be|can|has|have|you|your|from|by))+(?=…$)/;

function runUpTo(moments: readonly Moment[], index: number): readonly Moment[] {
  let start = index;
  while (start > 0 && !moments[start]!.opensPassage && index - start <= LONGEST_RUN_UP) start--;
  return moments.slice(start, index);
}

/** The whole of the problem that the question at `index` ends, or failing that, where to find it on the sheet. */
export function wholeProblem(moments: readonly Moment[], index: number): string | undefined {
  const { text, voice, listed, number } = moments[index]!;
  const runUp = runUpTo(moments, index);
  const isGiven = ({ role, text: each }: Moment) => role === 'content' && each.endsWith('.') && !each.includes('___');
  const isSet = runUp.length === 0 || listed === 'number' || runUp.some((each) => /\d/.test(each.text));
  if (voice !== 'pupil' || !isSet || runUp.length > LONGEST_RUN_UP || !runUp.every(isGiven)) return undefined;
  const verb = text.includes('?') ? 'Answer' : 'Solve';
  if (verb === 'Solve' && !(SETS_A_SUM.test(text) && runUp.some((each) => /\d/.test(each.text)))) return undefined;
  const problem = [...runUp.map((each) => each.text), text.replace(/ ___.*/, '')].join(' ');
  if (`${verb}: ${problem}`.length < CARD_LIMIT)
    return runUp.length > 0 ? withoutFullStop(`${verb}: ${problem}`) : undefined;
  const opening = shorten(runUp[0]?.text ?? text, OPENING).replace(ENDS_WEAKLY, '');
  if (/["“”(]/.test(opening)) return undefined;
  const name = number ? `${/\d/.test(number) ? 'question' : 'part'} ${number}, which` : 'the question that';
  return `Answer ${name} starts “${opening}”`;
}
