// A board that sets what usually happens beside what is new.
import type { Kit } from '../../compose/kit';
import type { Draft } from '../../compose/plan';
import { capitalise } from '../../text/words';
import { card, fromLines, type Board } from './cards';
import { changesIn, dayOfChange, type Fact, type Role } from './changes';

const MOST_FACTS = 7;
const ORDER: readonly Role[] = ['usual', 'off', 'away', 'new', 'same'];
export const ROLE_LABELS = { usual: 'Usually', off: 'Not on', away: 'Not here', new: 'New', same: 'Same' };
const AFTER_A_CHANGE = fromLines([
  ['I have a question', 'red-question-mark'],
  ['I need a minute', 'pause-button'],
]);
const UNNAMED = {
  adult: {
    text: 'Different adult',
    tip: 'Add the name and photo of whoever is covering, and give a return day only if you are sure of it.',
  },
  day: {
    text: 'A day off school',
    tip: 'Ask the family where the student will be, and add that and the day that school starts again.',
  },
  plan: { text: 'A different activity', tip: 'Write or draw the real replacement on its card before you show it.' },
};

const AT_SHORT_NOTICE =
  /\b(?:today|this (?:morning|afternoon)|last[- ]minute|(?:short|no) notice|minutes before|on the day)\b/i;
const BACK_ON =
  /\b(?:back|returns?|normal again|back to normal) (?:on |in )?((?:next )?(?:mon|tues|wednes|thurs|fri)day|tomorrow|next (?:week|term)|after \w+(?:[- ]term)?)\b/i;
const LASTS =
  /\b(?:for (?:the next )?(?=(?:about )?(?:an?|\d+|two|three|four|five|six) (?:day|week|month|term|fortnight))((?:about )?\w+ \w+)|(until (?:\w+day|half[- ]term|easter|christmas|the holidays)|all (?:next )?week|(?:just|only) (?:for )?(?:today|one day|this week)))/i;

/** When things go back to usual, if the teacher says. */
function endOfChange(text: string): Draft[] {
  const back = /\b(?:should|might|may|hopefully|probably) (?:be )?back\b/i.test(text)
    ? undefined
    : BACK_ON.exec(text)?.[1];
  const [, length, until] = LASTS.exec(text) ?? [];
  const words = back ?? length ?? until;
  return words
    ? [{ label: back ? 'Back to usual' : 'How long', text: capitalise(words), picture: 'spiral-calendar' }]
    : [];
}

export async function changeBoard(text: string, kit: Kit): Promise<Board | undefined> {
  const found = changesIn(text).slice(0, MOST_FACTS);
  const has = (role: Role) => found.some((fact) => fact.role === role);
  const isVague = found.length === 1 && /^(?:Different|New) \w+$/.test(found[0]!.text);
  if (isVague || found.every(({ role }) => role === 'same' || role === 'usual')) return undefined;
  const isClosed = found.some((fact) => fact.role === 'off' && fact.text === 'School');
  const unnamed = has('new') ? undefined : UNNAMED[has('away') ? 'adult' : isClosed ? 'day' : 'plan'];
  const facts: Fact[] = unnamed ? [...found, { role: 'new', text: unnamed.text }] : found;
  const labels = {
    ...ROLE_LABELS,
    new: dayOfChange(text.replace(BACK_ON, '')) ?? (has('off') ? 'Instead' : 'New'),
  };
  const ordered = ORDER.flatMap((role) => facts.filter((fact) => fact.role === role));
  const cards = await Promise.all(ordered.map((fact) => card(kit, fact.text, labels[fact.role])));
  return {
    format: AT_SHORT_NOTICE.test(text) ? 'swap-today' : 'swap',
    focus: facts
      .filter(({ role }) => role === 'new')
      .sort((a, b) => Number(b.text.includes(' ')) - Number(a.text.includes(' ')))[0]!.text,
    tip: unnamed?.tip,
    cards: [...cards, ...endOfChange(text).filter((end) => end.text !== labels.new), ...AFTER_A_CHANGE],
  };
}
