import { pupilActions } from '../../lesson/actions';
import { readLesson } from '../../lesson/read';
import { expandShorthand } from '../../lesson/shorthand';
import { withStop, type Brief } from '../../task/brief';
import { sentencesOf } from '../../text/sentences';
import { capitalise, oneLine, uncapitalise, withoutFullStop } from '../../text/words';

const SHORT_ASSIGNMENT = 2000;
const LIST_MARK = /^\s*(?:[-•*]|\d{1,2}[.)]|[a-z]\))\s+/;
const ABOUT_PUPILS = /\b(?:pupils?|students?|children|chn|learners?|they)\b/i;
const MUST =
  /^(?:they|(?:the |all |each )?(?:pupils?|students?|children|learners?)) (?=(?:will|must|should|need|have to|can|may|are to) )/i;
const STATES_A_NEED = /\b(?:due|deadline|must|at least|no more than|marks|\d+[- ]words?)\b/i;

const numbersIn = (text: string): string[] => text.match(/\d+/g) ?? [];

/** Said to the pupil, unless rewording would lose a number or a bracket. */
function toPupil(sentence: string): string {
  const spelled = capitalise(expandShorthand(sentence));
  if (MUST.test(spelled)) return spelled.replace(MUST, 'You ').replace(/\btheir\b/g, 'your');
  if (!ABOUT_PUPILS.test(sentence) || sentence.includes('(')) return spelled;
  const [first, ...rest] = readLesson(sentence).moments.flatMap(pupilActions);
  const reworded = first && `${[first, ...rest.map(uncapitalise)].join(', then ')}.`;
  return reworded && numbersIn(sentence).every((number) => numbersIn(reworded).includes(number)) ? reworded : spelled;
}

/** A list joins the line that introduces it, so that "5 facts" keeps its meaning. */
function withListsJoined(lines: readonly string[]): string[] {
  const joined: string[] = [];
  let isOpen = false;
  for (const line of lines) {
    const text = oneLine(line.replace(LIST_MARK, '').replace(/^#+ |\*\*/g, ''));
    if (isOpen && LIST_MARK.test(line) && text.length < 60) {
      const lead = joined.pop()!;
      joined.push(`${lead}${lead.endsWith(':') ? '' : ';'} ${withoutFullStop(text)}`);
    } else if (text) {
      joined.push(text);
      isOpen = text.endsWith(':');
    }
  }
  return joined;
}

/** All that a short assignment says. Of a long one, what it asks of pupils and any deadline or limit. */
export function requirementsOf({ text, title, orders }: Brief): string[] {
  const sentences = withListsJoined(text.split('\n')).flatMap(sentencesOf);
  if (text.length > SHORT_ASSIGNMENT) {
    const asked = orders.map((order) => withStop(order.text));
    const limits = sentences.filter(
      (each) => STATES_A_NEED.test(each) && !orders.some(({ quote }) => quote.includes(each)),
    );
    return [...new Set([...asked, ...limits])];
  }
  const isBareTitle = (each: string) =>
    each === title && sentences.length > 1 && orders[0]?.quote !== each && !/[\d?]/.test(each);
  return [...new Set(sentences.filter((each) => !isBareTitle(each)).map(toPupil))];
}
