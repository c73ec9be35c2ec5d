// An assignment is not always typed in the order that it is done.
import { firstWord } from '../../lesson/verbs';
import { objectOf, standingOf } from '../../task/named-work';
import { workNamedIn } from '../../task/naming';
import { lastWord, madeBy, OWN_HOMEWORK, PRODUCES, type Work } from './work';

const LEADS_UP =
  /^(?:plan|brainstorm|choose|pick|select|decide|research|find(?! the)|gather|collect|think|outline|ask (?!.* to )|read|watch|interview)\b| first$|^\w+ (?:it )?first\b/i;
const MAKES_IT = /^(?:write|make|create|design|draw|build|produce|compose)\b/i;
const COMES_FIRST = /^(?:choose|pick) (?:\w+ )?from the (?:\w+ )?list$|^(?:plan|sketch)\b.* first$/i;

/** A heading, or an opening order, that only sums up the work after it. */
function sumsUp(first: Work, rest: readonly Work[]): boolean {
  if (first.parts.length > 0 || rest.length === 0) return false;
  const noun = first.piece && lastWord(first.piece.noun);
  const isRemade = ({ action }: Work) =>
    /^(?:make|build|write|draft|create|carry) it\b/i.test(action) ||
    (noun !== undefined &&
      (/\b(?:first|rough) (?:draft|copy)/i.test(action) || (MAKES_IT.test(action) && action.includes(noun)))) ||
    (first.piece?.entry.stages === 'recording' && /^(?:record|film)\b/i.test(action));
  if (first.isOnlyNamed)
    return (
      rest.some(
        (later) => isRemade(later) || (MAKES_IT.test(later.action) && standingOf(madeBy(later)) !== 'trimming'),
      ) ||
      (first.piece?.entry.form === 'set' && rest.length >= 3) ||
      (!first.piece && rest.some(({ action }) => /^(?:answer|do (?:question|page)|complete)/i.test(action)))
    );
  const isRepeated = rest.some(
    ({ action }) =>
      firstWord(action).toLowerCase() === firstWord(first.action).toLowerCase() && !objectOf(action.split(' (')[0]!),
  );
  return (
    rest.length >= 3 &&
    (isRepeated ||
      /^(?:prepare|get ready) for\b/i.test(first.action) ||
      (PRODUCES.test(first.action) && rest.some(isRemade)))
  );
}

/** In "Write a report. Choose a topic and research it", the first sentence names what the rest lead up to. */
export function inWorkingOrder(typed: readonly Work[]): Work[] {
  const comesFirst = ({ action }: Work) => COMES_FIRST.test(action);
  const [first, ...rest] = [...typed.filter(comesFirst), ...typed.filter((each) => !comesFirst(each))];
  if (!first) return [];
  if (sumsUp(first, rest)) {
    const heir =
      rest.find((each) => each.piece) ?? rest.find(({ action }) => /^(?:write|draft)/i.test(action)) ?? rest.at(-1)!;
    heir.features.push(...first.features);
    if (heir.piece || /draft/i.test(heir.action)) heir.words ??= first.words;
    const name = workNamedIn(first.text);
    if (name) rest[0]!.text = rest[0]!.text.replace(/(?<=^\w+ )it\b/, () => `your ${name}`);
    return rest;
  }
  const leadsUp = ({ action }: Work) =>
    first.piece || /^(?:write|make|create|design|build) an?\b/i.test(first.action)
      ? LEADS_UP.test(action) && !OWN_HOMEWORK.test(action) && !/^read (?:it|your)/i.test(action)
      : / first$/.test(action);
  const end = rest.findIndex((each) => !leadsUp(each));
  const before = end === -1 ? rest : rest.slice(0, end);
  return [...before, first, ...rest.slice(before.length)];
}
