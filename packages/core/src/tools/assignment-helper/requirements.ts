import { pupilActions } from '../../lesson/actions';
import { readLesson } from '../../lesson/read';
import { expandShorthand } from '../../lesson/shorthand';
import { isImperative } from '../../lesson/verbs';
import { separateOrders, withStop, type Brief } from '../../task/brief';
import { sentencesOf } from '../../text/sentences';
import { capitalise, oneLine, uncapitalise, withoutFullStop } from '../../text/words';

const SHORT_ASSIGNMENT = 1000;
const LIST_MARK = /^\s*(?:[-•*]|\d{1,2}[.)]|[a-z]\))\s+/;
const ABOUT_PUPILS = /\b(?:pupils?|students?|children|chn|learners?|they)\b/i;
const MUST =
  /^(?:they|(?:the |all |each )?(?:pupils?|students?|children|learners?)) (?=(?:will|must|should|need|have to|can|may|are to) )/i;
const STATES_A_NEED = /\b(?:due|deadline|must|at least|no more than|marks|\d+[- ]words?)\b/i;
const ASKS_OR_COUNTS =
  /[\d?;]|\b(?:one|two|three|four|five|six|seven|eight|nine|ten|twelve|twenty|\w+day|should|need\w*|requir\w+|includ\w+|ha(?:ve|s) to|will|not|optional|expected|please|each|your)\b/i;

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

/** One line for each thing to do, so that each can be ticked. */
function inLines(sentence: string): string[] {
  const [, lead = '', orders = sentence] = /^([^:]{3,40}: )(.+)/.exec(sentence) ?? [];
  const [first, ...rest] = isImperative(orders) ? separateOrders(withoutFullStop(orders)) : [orders];
  return [lead + first, ...rest].map(withStop);
}

/** All that an assignment says, less the background of a long one. Of a lesson plan, what it asks of pupils. */
export function requirementsOf({ text, title, orders, isLessonPlan }: Brief): string[] {
  const sentences = withListsJoined(text.split('\n')).flatMap(sentencesOf);
  const isOrdered = (each: string) => orders.some(({ quote }) => quote.includes(each));
  if (isLessonPlan) {
    const limits = sentences.filter((each) => STATES_A_NEED.test(each) && !isOrdered(each));
    return [...new Set([...orders.map((order) => withStop(order.text)), ...limits])];
  }
  const isBareTitle = (each: string) =>
    each === title && sentences.length > 1 && orders[0]?.quote !== each && !/[\d?]/.test(each);
  const listed = new Set(
    text.split('\n').flatMap((line) => (LIST_MARK.test(line) ? oneLine(line.replace(LIST_MARK, '')) : [])),
  );
  const isBackground = (each: string) =>
    text.length > SHORT_ASSIGNMENT &&
    !(
      ASKS_OR_COUNTS.test(each) ||
      STATES_A_NEED.test(each) ||
      listed.has(each) ||
      isImperative(each) ||
      isOrdered(each)
    );
  return [
    ...new Set(
      sentences
        .filter((each) => !isBareTitle(each) && !isBackground(each))
        .map(toPupil)
        .flatMap(inLines),
    ),
  ];
}
