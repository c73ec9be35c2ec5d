// A board made of the teacher's own words.
import type { Kit } from '../../compose/kit';
import type { Draft } from '../../compose/plan';
import type { Need } from '../../practice/visuals/support';
import { card, type Board } from './cards';
import { changeBoard } from './change-board';
import { changesIn } from './changes';
import { countdownBoard, weekBoard } from './days';
import { firstAndThen, firstThenBoard } from './first-then';
import { nameLabel } from './labels';
import { listIn } from './lists';
import { messagesIn } from './messages';
import { tasksBoard, timeBoard } from './time-board';
import { eitherWayBoard, openWaitBoard, whichTodayBoard } from './uncertain';

type Maker = (text: string, kit: Kit) => Promise<Board | undefined>;

const EVENTS_TO_A_CHANGE = 4;
const SOMETHING_ELSE: Draft = { text: 'Something else', picture: 'shuffle-tracks-button' };

const listBoard =
  (wanted?: 'sequence' | 'choice'): Maker =>
  async (text, kit) => {
    const { items, kind = 'sequence' } = listIn(text, wanted) ?? {};
    if (!items) return undefined;
    const cards = await Promise.all(items.map(({ label, time }) => card(kit, label, time)));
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

const pairBoard: Maker = (text, kit) => firstThenBoard(firstAndThen(text), kit);

/** For each need, the boards that could meet it, surest first. */
const MAKERS: Record<Need | 'any', readonly Maker[]> = {
  sequence: [weekBoard, listBoard('sequence'), tasksBoard, pairBoard],
  time: [weekBoard, openWaitBoard, countdownBoard, timeBoard],
  choice: [listBoard('choice')],
  change: [weekBoard, eitherWayBoard, whichTodayBoard, changedDayBoard, changeBoard],
  asking: [askingBoard],
  any: [weekBoard, openWaitBoard, eitherWayBoard, countdownBoard, listBoard(), tasksBoard, pairBoard],
};

export async function ownBoard(text: string, need: Need | undefined, kit: Kit): Promise<Board | undefined> {
  for (const make of MAKERS[need ?? 'any']) {
    const board = await make(text, kit);
    if (board) return board;
  }
  return undefined;
}
