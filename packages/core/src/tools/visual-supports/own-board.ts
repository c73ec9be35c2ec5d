// A board made of the teacher's own words.
import type { Kit } from '../../compose/kit';
import type { Draft } from '../../compose/plan';
import type { Need } from '../../practice/visuals/support';
import { sentencesOf } from '../../text/sentences';
import { card, type Board } from './cards';
import { changeBoard } from './change-board';
import { changesIn } from './changes';
import { countdownBoard, weekBoard } from './days';
import { firstAndThen, firstThenBoard } from './first-then';
import { namedActivities, nameLabel } from './labels';
import { listIn } from './lists';
import { messagesIn } from './messages';
import { tasksBoard, timeBoard } from './time-board';
import { eitherWayBoard, openWaitBoard, whichTodayBoard } from './uncertain';

type Maker = (text: string, kit: Kit) => Promise<Board | undefined>;

const SAYS_IT_DIFFERS = /\b(?:differ\w+|instead|no|not|chang\w+|moved|special|late|early|normal|usual)\b/i;
const OF_TELLING = /\b(?:tell|say|ask|know|request|signal|communicat)/i;
const EVENTS_TO_A_CHANGE = 4;
const SOMETHING_ELSE: Draft = { text: 'Something else', picture: 'shuffle-tracks-button' };

/** In a list about swimming, "lesson" is the swim. */
function namedLesson(label: string, text: string): string {
  const [subject] = /^(?:Lesson|Session)$/.test(label) ? namedActivities(sentencesOf(text)[0]!.split(/[,:]/)[0]!) : [];
  return subject && /ing$|^(?:PE|Music|Art|Drama)$/.test(subject.label)
    ? `${subject.label} ${label.toLowerCase()}`
    : label;
}

const listBoard =
  (wanted?: 'sequence' | 'choice'): Maker =>
  async (text, kit) => {
    const { items, kind = 'sequence' } = listIn(text, wanted) ?? {};
    if (!items) return undefined;
    const cards = await Promise.all(items.map(({ label, time }) => card(kit, namedLesson(label, text), time)));
    const format = wanted ?? kind;
    return { format, cards: format === 'choice' ? [...cards, SOMETHING_ELSE] : cards };
  };

/** A run of events, as opposed to a run of statements about what changes. */
const changedDayBoard: Maker = async (text, kit) => {
  const board = await listBoard()(text, kit);
  const count = board?.format === 'sequence' ? board.cards.length : 0;
  const changes = changesIn(text).length;
  const isInOrder = /, (?:and )?then\b/i.test(text) || (board?.cards.filter(({ label }) => label).length ?? 0) > 1;
  if (!board || count === 0 || (!isInOrder && changes * EVENTS_TO_A_CHANGE > count)) return undefined;
  return { ...board, format: 'changed-day' };
};

const askingBoard: Maker = async (text, kit) => {
  const said = await messagesIn(text, kit);
  const { items = [], kind } = listIn(text, 'choice') ?? {};
  const isOfThings = kind === 'choice' && said.length < 2 && items.every(({ label }) => nameLabel(label));
  const cards = isOfThings ? await Promise.all(items.map(({ label }) => card(kit, label, 'I want'))) : said;
  return cards.length > 1 ? { format: 'asking', name: 'Asking cards', cards: [...cards, SOMETHING_ELSE] } : undefined;
};

/** "Paint or sand", wherever it comes in the account. */
const twoOptionsBoard: Maker = async (text, kit) => {
  const [one, other] = namedActivities(text);
  if (!one || !other || !/^ or (?:the )?$/.test(text.slice(one.end, other.at))) return undefined;
  return { format: 'choice', cards: [await card(kit, one.label), await card(kit, other.label), SOMETHING_ELSE] };
};

const pairBoard: Maker = (text, kit) => firstThenBoard(firstAndThen(text), kit);

/** For each need, the boards that could meet it, surest first. */
const MAKERS: Record<Need | 'any', readonly Maker[]> = {
  sequence: [weekBoard, listBoard('sequence'), tasksBoard, pairBoard],
  time: [weekBoard, openWaitBoard, countdownBoard, timeBoard],
  choice: [listBoard('choice'), twoOptionsBoard],
  change: [weekBoard, eitherWayBoard, whichTodayBoard, changedDayBoard, changeBoard],
  asking: [askingBoard],
  any: [weekBoard, openWaitBoard, eitherWayBoard, countdownBoard, listBoard(), tasksBoard, pairBoard],
};

/** Choosing, asking or waiting may be only one step of a routine, so a long list of steps outweighs a guess. */
const isRoutine = (text: string) => {
  const { items = [], kind } = listIn(text) ?? {};
  return kind !== 'choice' && items.length > (kind ? 3 : 4);
};

/** A guessed need can be wrong, so any other board is tried after its own. */
export async function ownBoard(
  text: string,
  chosen: Need | undefined,
  kit: Kit,
  guessed?: Need,
): Promise<Board | undefined> {
  const isTrusted =
    (guessed === 'change' && (SAYS_IT_DIFFERS.test(text) || !isRoutine(text))) ||
    (!isRoutine(text) && (guessed === 'time' || (guessed === 'asking' && OF_TELLING.test(text))));
  for (const make of chosen ? MAKERS[chosen] : [...(isTrusted ? MAKERS[guessed] : []), ...MAKERS.any]) {
    const board = await make(text, kit);
    if (board) return board;
  }
  return undefined;
}
