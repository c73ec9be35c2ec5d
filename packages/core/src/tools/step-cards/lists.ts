// An order may end in a colon, with what it is about listed underneath. A card has no list under it.
import type { Moment } from '../../lesson/lesson';
import { listOf, uncapitalise, withoutFullStop, wordCount } from '../../text/words';

const MOST_ITEMS = 6;
const LONGEST_ITEM = 6;
const NAMES_THE_LIST = /\b(?:each of |one of )?the following(?: [\w-]+){0,2}$/;
const RUNS_INTO_IT = /\b(?:in|on|of|for|with|as|from|about|to|showing|including|using|containing)$/;

function itemsUnder(moments: readonly Moment[], index: number): string[] {
  const lead = moments[index]!;
  const below = moments.slice(index + 1, index + MOST_ITEMS + 2);
  const isInTheList = ({ text, heading, listed, indent, opensPassage, directives }: Moment) =>
    opensPassage &&
    heading === lead.heading &&
    listed === below[0]!.listed &&
    indent === below[0]!.indent &&
    directives.length === 0 &&
    !/[.?!:]$/.test(text);
  const end = below.findIndex((moment) => !isInTheList(moment));
  const items = end < 0 ? below : below.slice(0, end);
  const isPlain = ({ text, isCell }: Moment) =>
    !isCell && wordCount(text) <= LONGEST_ITEM && !/[_:,(|]| [-–—] /.test(text);
  return items.length >= 2 && items.length <= MOST_ITEMS && items.every(isPlain)
    ? items.map(({ text }) =>
        withoutFullStop(/^(?:An?|The|At|One|Two|Your|Any|How|What) /.test(text) ? uncapitalise(text) : text),
      )
    : [];
}

/** The order that ends the sentence at `index`, with its list. */
export function withItsList(order: string, moments: readonly Moment[], index: number): string | undefined {
  const items = moments[index]!.text.endsWith(':') ? itemsUnder(moments, index) : [];
  if (items.length === 0) return undefined;
  const list = listOf(items, /^(?:Choose|Pick|Select)\b|\bone of\b/.test(order) ? 'or' : 'and');
  if (NAMES_THE_LIST.test(order)) return order.replace(NAMES_THE_LIST, () => list);
  return `${order}${RUNS_INTO_IT.test(order) ? '' : ':'} ${list}`;
}
