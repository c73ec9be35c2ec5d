// A board made of the teacher's own words.
import type { Kit } from '../../compose/kit';
import type { Draft } from '../../compose/plan';
import type { Need } from '../../practice/visuals/support';
import { sentencesOf } from '../../text/sentences';
import { card, type Board } from './cards';
import { changeBoard, ROLE_LABELS } from './change-board';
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
const A_NAMED_DAY =
  /^(?!(?:the|an?|one|this|that|next|every|each|all|whole|normal|usual|his|her|my|our|no|on|for|it|we)\b)\w+(?: [A-Z]\w+)? day\b/i;
const THE_WHOLE_DAY = /\b(?:timetable|schedule|lessons|classes|day)$/i;
const SENTENCES_READ = 8;
const EVENTS_TO_A_CHANGE = 4;
const SOMETHING_ELSE: Draft = { text: 'Something else', picture: 'shuffle-tracks-button' };

/** In a list about swimming, "lesson" is the swim. */
function namedLesson(label: string, text: string): string {
  const [subject] = /^(?:Lesson|Session)$/.test(label) ? namedActivities(sentencesOf(text)[0]!.split(/[,:]/)[0]!) : [];
  return subject && /ing$|^(?:PE|Music|Art|Drama)$/.test(subject.label)
    ? `${subject.label} ${label.toLowerCase()}`
    : label;
}

/** Two options with one picture could not be told apart. */
const unlikeTheOthers = (option: Draft, at: number, all: Draft[]): Draft =>
  all.slice(0, at).some(({ picture }) => picture === option.picture) ? { ...option, picture: undefined } : option;

const listBoard =
  (wanted?: 'sequence' | 'choice'): Maker =>
  async (text, kit) => {
    const { items, kind = 'sequence' } = listIn(text, wanted) ?? {};
    if (!items) return undefined;
    const cards = await Promise.all(items.map(({ label, time }) => card(kit, namedLesson(label, text), time)));
    const format = wanted ?? kind;
    return { format, cards: format === 'choice' ? [...cards.map(unlikeTheOthers), SOMETHING_ELSE] : cards };
  };

/** A run of events, as opposed to a run of statements about what changes. */
const changedDayBoard: Maker = async (text, kit) => {
  const board = await listBoard()(text, kit);
  const count = board?.format === 'sequence' ? board.cards.length : 0;
  const sentences = sentencesOf(text).slice(0, SENTENCES_READ);
  const listing = sentences.find((sentence) => count > 3 && listIn(sentence)?.items.length === count);
  const changes = changesIn(listing ?? text).length;
  const isInOrder = /, (?:and )?then\b/i.test(text) || (board?.cards.filter(({ label }) => label).length ?? 0) > 1;
  if (!board || count === 0 || (!isInOrder && changes * EVENTS_TO_A_CHANGE > count)) return undefined;
  const others = changesIn(listing ? text.replace(listing, '') : '').filter(
    (fact) =>
      fact.role !== 'usual' && !THE_WHOLE_DAY.test(fact.text) && !board.cards.some((each) => each.text === fact.text),
  );
  const beside = await Promise.all(others.map((fact) => card(kit, fact.text, ROLE_LABELS[fact.role])));
  const name = nameLabel(A_NAMED_DAY.exec(text)?.[0]);
  const why =
    name && `${name} replaces the usual timetable. This shows every part of it in order, to check as often as needed.`;
  return { ...board, format: 'changed-day', beside, name: name && `${name} timetable`, why };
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
