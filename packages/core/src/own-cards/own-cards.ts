import { findPicture } from '../edit/find-picture';
import { CARD_LIMIT, CARDS_HEADING, type Doc, type Item } from '../shapes/doc';
import { capitalise, characterCount, oneLine } from '../text/words';
import { ROUTINES } from './routines';

const MOST_CARDS = 10;

const LIST_MARK = /^(?:[-*•]|\d+[.)]|step \d+[:.]?) /i;
const KNOWN = new Map(ROUTINES.flatMap(({ steps }) => steps));

/** One card a line, with a picture where its words name one. */
export function readCards(typed: string): { cards: Item[]; problem?: string } {
  const lines = typed
    .split(/[\r\n]/)
    .map((line) => capitalise(oneLine(line).replace(LIST_MARK, '')))
    .filter(Boolean);
  const cards = lines
    .slice(0, MOST_CARDS)
    .map((text, index) => ({ id: `1.${index + 1}`, text, picture: KNOWN.get(text) ?? findPicture(text) }));
  if (lines.length > MOST_CARDS)
    return { cards, problem: `That is ${lines.length} steps. Use ${MOST_CARDS} or fewer.` };
  const long = lines.findIndex((text) => characterCount(text) > CARD_LIMIT);
  return long < 0
    ? { cards }
    : { cards, problem: `Step ${long + 1} has more than ${CARD_LIMIT} characters. Split it in two.` };
}

export const cardsDoc = (title: string, items: Item[]): Doc => ({
  title: oneLine(title) || 'My steps',
  notes: [],
  sections: [{ heading: CARDS_HEADING, shape: 'cards', items }],
});
