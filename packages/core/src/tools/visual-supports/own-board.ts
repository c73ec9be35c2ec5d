// A board made of the teacher's own words.
import { inLibraryTerms } from '../../account/school-terms';
import type { Kit } from '../../compose/kit';
import type { Draft } from '../../compose/plan';
import { FORMATS } from '../../practice/visuals/formats';
import { MESSAGES } from '../../practice/visuals/messages';
import type { Need } from '../../practice/visuals/support';
import { isLeftOut } from '../../task/left-out';
import { card, fromLines, type Board } from './cards';
import { oneDayIn, swapIn, weekIn } from './changes';
import { asLabel, firstAndThen, namedActivities } from './labels';
import { listIn } from './lists';
import { minutesIn, minutesLeft, shares, tasksLeft } from './times';
import { eitherWayBoard, openWaitBoard } from './uncertain';

const A_DAY = /day\b|\b(?:tomorrow|timetable|schedule|mon|tues?|weds?|thur?s?|fri)\b/i;
const EVENTS_IN_A_DAY = 4;
const CANNOT_WAIT = /^(?:go to (?:the )?)?(?:toilet|bathroom|loo|drink|water|medicine)$/i;
const COUNTS_DAYS =
  /\b(?:how (?:many (?:more )?(?:days|sleeps|weeks)|long)|(?:days|sleeps|weeks)|count\w*(?: ?down)?) (?:is it |left |to go )?(?:until|till?|to|before) ([^.,;?–-]{2,40})/i;
const ASKS_WHICH_DAY = /\bask\w* (?:\w+ )?when\b[^.]{0,30}?\b(trip|holidays?|birthday|party|christmas|vacation)\b/i;
const ENDING = /\b(?:stop\w*|com\w+ off|get\w* off|put\w* (?:\w+ ){0,2}away|leav\w+|ends?|is (?:over|up))\b/i;
const ASKS_WHEN =
  /\b(?:when(?: is| it['’]?s| it is| will it be|(?= \w+ is(?:[.,]|$)))|(?:is it|if it['’]?s)(?: nearly| time for)?|how long (?:until|till|to)|what time is) ([^.,;]{2,30})/i;
const UNTIL_TIP =
  'Write the real activity on the first two cards each day, so that the wait is measured in things that happen.';
const UNTIL = fromLines([
  ['This activity', 'pencil'],
  ['One more activity', 'index-pointing-up'],
  ['Tidy up', 'basket'],
]);
const AN_ADULT = /^(?:M(?:rs?|s|iss)|Dr)\b|\b(?:teacher|TA|aide)$/;
const COVER = /\b(?:supply|substitute|cover teacher)\b/i;
const AWAITS_A_TURN = /\bwait\w* (?:\w+ ){0,2}turn\b/i;
const DIFFERENT_ADULT: Draft = { text: 'Different adult', picture: 'person' };
const MY_TURN: Draft = { text: 'My turn', picture: 'index-pointing-up' };
const THEIR_TURN: Draft = { text: 'Their turn', picture: 'person' };
const FINISHED: Draft = { text: 'Finished', picture: 'chequered-flag' };
const SOMETHING_ELSE: Draft = { text: 'Something else', picture: 'shuffle-tracks-button' };
const AFTER_A_CHANGE = fromLines([
  ['I have a question', 'red-question-mark'],
  ['I need a minute', 'pause-button'],
]);

async function changeBoard(text: string, kit: Kit): Promise<Board | undefined> {
  const swap = swapIn(text);
  if (!swap) return undefined;
  const { old, instead, when = 'This time' } = swap;
  const hasCover =
    COVER.test(inLibraryTerms(text)) && !COVER.test(inLibraryTerms(instead ?? '')) && !AN_ADULT.test(old);
  if (instead)
    return {
      format: 'change',
      cards: [
        await card(kit, old, 'Usually'),
        await card(kit, instead, when),
        ...(hasCover ? [{ ...DIFFERENT_ADULT, label: when }] : []),
        ...AFTER_A_CHANGE,
      ],
    };
  if (AN_ADULT.test(inLibraryTerms(old)))
    return {
      format: 'change',
      tip: 'Add the name and photo of whoever is covering, and give a return day only if you are sure of it.',
      cards: [
        await card(kit, old, `Away ${when.replace(/^T(?=o|his)|^N/, (letter) => letter.toLowerCase())}`),
        { ...DIFFERENT_ADULT, label: 'With me' },
        ...AFTER_A_CHANGE,
      ],
    };
  const notOn = `Not ${/^(?:to|this|next)/i.test(when) ? when.toLowerCase() : `on ${when}`}`;
  return {
    format: 'change',
    tip: 'Write or draw the real replacement on the “New plan” card before you show it.',
    cards: [
      await card(kit, old, notOn),
      { label: 'Instead', text: 'New plan', picture: 'spiral-calendar' },
      ...AFTER_A_CHANGE,
    ],
  };
}

async function countdownBoard(text: string, kit: Kit): Promise<Board | undefined> {
  const isDays = /\b(?:days|sleeps|weeks|holidays?|birthday|christmas|vacation|trip)\b/i.test(text);
  const event = isDays && asLabel(COUNTS_DAYS.exec(text)?.[1] ?? ASKS_WHICH_DAY.exec(text)?.[1] ?? '');
  if (!event) return undefined;
  const days = [5, 4, 3, 2].map((left) => ({ text: `${left} days to go`, picture: 'spiral-calendar' }));
  const { picture = 'star' } = await card(kit, event);
  return {
    format: 'countdown',
    name: `Countdown: ${event}`,
    cards: [...days, { text: 'Tomorrow', picture: 'sunrise' }, { text: event, picture }],
  };
}

async function timeBoard(text: string, kit: Kit): Promise<Board | undefined> {
  const total = /\b(?:takes|spends) (?:about |over )?\d/i.test(text) ? undefined : minutesIn(text);
  const paced = total && shares(text, total);
  if (paced) return { format: 'pacing', cards: paced };
  if (total && AWAITS_A_TURN.test(text)) return { format: 'time', cards: [THEIR_TURN, ...minutesLeft(total), MY_TURN] };
  const pair = firstAndThen(text);
  const [awaited] = namedActivities(ASKS_WHEN.exec(text)?.[1] ?? '');
  const current = namedActivities(text).find(({ label }) => label !== awaited?.label);
  const [now, next] = pair.length > 0 || !total ? pair : [current?.label, awaited?.label];
  if (!total && !next && awaited && !/^(?:home|dismissal|go)/i.test(awaited.label))
    return { format: 'time', tip: UNTIL_TIP, cards: [...UNTIL, await card(kit, awaited.label, 'Next')] };
  if (!total && (!next || tasksLeft(text))) return undefined;
  const passing = total
    ? minutesLeft(total)
    : ENDING.test(text)
      ? [
          ...minutesLeft(5).slice(0, 1),
          { text: 'One last bit', picture: 'index-pointing-up' },
          { text: 'Finished for now', picture: 'bookmark' },
        ]
      : fromLines(FORMATS.time.starter).slice(1, 3);
  return {
    format: 'time',
    cards: [...(now ? [await card(kit, now, 'Now')] : []), ...passing, next ? await card(kit, next, 'Next') : FINISHED],
  };
}

async function firstThenBoard([first, then]: string[], kit: Kit): Promise<Board | undefined> {
  if (!first || !then) return undefined;
  if (!CANNOT_WAIT.test(then))
    return { format: 'first-then', cards: [await card(kit, first, 'First'), await card(kit, then, 'Then')] };
  const tip = `“${then}” has been put first, because a need of the body never waits for anything else.`;
  return { format: 'first-then', tip, cards: [await card(kit, then, 'First'), await card(kit, first, 'Then')] };
}

async function listBoard(text: string, need: Need | undefined, kit: Kit): Promise<Board | undefined> {
  const { labels = [], times = [], kind } = listIn(text) ?? {};
  const isUnordered = (format?: string) => format === 'choice' || format === 'asking';
  const isAtOdds = kind !== undefined && need !== undefined && isUnordered(kind) !== isUnordered(need);
  // Things to do are not things to say, and a pair is too few to overrule the need.
  if (labels.length < 2 || (isAtOdds && (need === 'asking' || labels.length < 3))) return undefined;
  const format = isUnordered(need) ? need! : (kind ?? 'sequence');
  if (format === 'sequence' && labels.length === 2) return firstThenBoard(labels, kit);
  const cards = await Promise.all(
    labels.map((label, at) =>
      card(kit, format === 'asking' && /^break$/i.test(label) ? 'I need a break' : label, times[at]),
    ),
  );
  if (need === 'change' && format === 'sequence' && A_DAY.test(text)) return { format: 'changed-day', cards };
  return { format, cards: isUnordered(format) ? [...cards, SOMETHING_ELSE] : cards };
}

/** Several things to ask for, named anywhere in the account, unless the teacher's own list has more. */
function messagesBoard(text: string): Board | undefined {
  const account = inLibraryTerms(text);
  const cards = MESSAGES.filter(([named]) => named.test(account)).map(([, text, picture]) => ({ text, picture }));
  const listed = listIn(text);
  const least = Math.max(2, listed && listed.kind !== 'sequence' ? listed.labels.length : 0);
  return cards.length >= least
    ? { format: 'asking', name: 'Asking cards', cards: [...cards, SOMETHING_ELSE] }
    : undefined;
}

async function tasksBoard(text: string, kit: Kit): Promise<Board | undefined> {
  const tasks = tasksLeft(text);
  if (!tasks) return undefined;
  // What comes after is shown only as the next thing in the day, never as something to earn.
  const [next] = isLeftOut(text) ? [] : namedActivities(/\b(?:before|then|until) .*/i.exec(text)?.[0] ?? '');
  return { format: 'tasks', cards: [...tasks, next ? await card(kit, next.label, 'Next') : FINISHED] };
}

export async function ownBoard(text: string, need: Need | undefined, kit: Kit): Promise<Board | undefined> {
  const week = [weekIn(text), oneDayIn(text)].find((days) => days.length > 0) ?? [];
  if (week.length > 0)
    return { format: 'week', cards: await Promise.all(week.map(({ day, label }) => card(kit, label, day))) };
  const listed = listIn(text);
  const isWholeDay = listed !== undefined && listed.kind !== 'choice' && listed.labels.length >= EVENTS_IN_A_DAY;
  return (
    (!need || need === 'time' ? await openWaitBoard(text, kit) : undefined) ??
    (!need || need === 'change' ? await eitherWayBoard(text, kit) : undefined) ??
    (need === 'change' && !isWholeDay ? await changeBoard(text, kit) : undefined) ??
    (await countdownBoard(text, kit)) ??
    (need === 'asking' ? messagesBoard(text) : undefined) ??
    (await listBoard(text, need, kit)) ??
    (need === 'time' ? await timeBoard(text, kit) : undefined) ??
    (!need || need === 'time' || need === 'sequence' ? await tasksBoard(text, kit) : undefined) ??
    (!need || need === 'sequence' ? await firstThenBoard(firstAndThen(text), kit) : undefined)
  );
}
