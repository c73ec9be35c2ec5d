// A board for "how long?", measured in minutes where the teacher gives them and otherwise in things that happen.
import { typedLists } from '../../account/listed';
import type { Kit } from '../../compose/kit';
import type { Draft } from '../../compose/plan';
import { isLeftOut } from '../../task/left-out';
import { capitalise } from '../../text/words';
import { card, fromLines, type Board } from './cards';
import { firstAndThen } from './first-then';
import { namedActivities, nameLabel, stepLabel } from './labels';
import { listIn } from './lists';
import { equalShares, minutesIn, minutesLeft, sharesByMarks, statedShares, tasksLeft } from './times';

const ENDING =
  /\b(?:stop\w*|com\w+ off|get\w* off|put\w* (?:\w+ ){0,2}away|leav\w+|ends|(?:is|['’]s) up|pack\w* up)\b/i;
const ASKS_WHEN =
  /\b(?:when(?:['’]s| is| it['’]?s| it is| will it be|(?= (?:\w+ ){1,2}(?:is|starts)\b))|(?:is it|if it['’]?s)(?: nearly| time for)?|(?:how (?:much )?long(?:er)?|wait\w*) (?:until|till?|to|before|for)|what time is|(?:if|is)(?= (?:the )?\w+ (?:is )?(?:here|coming))) ([^.,;]{2,24})/i;
const HOME = /^(?:\w+ ){0,3}(?:home|mum|mom|mam|dad|pick ?up|dismissal)\b/i;
const AN_END = /\b(?:home|back to class|finish\w*|done|(?:mum|mom|dad) \w+)$/i;
const AWAITS_A_TURN = /\bwait\w* (?:\w+ ){0,2}turn\b|\b(?:shar(?:e|ing)|turns)\b.{0,60}\beach\b/i;
const ROUGHLY = /\b(?:about|around|nearly|roughly|almost|up to|approx\w*|over|~) ?$/i;
const WHAT_LASTS =
  /(?:^|[.,] )([^.,]{2,40}?) (?:is|are|lasts?|runs|(?:ends|stops|finishes) after|goes(?: on)?)(?: for)?(?: about| around| nearly| only| usually)? $/i;
const WHAT_IS_LEFT =
  /\b(?:leav(?:e|ing)|(?:com(?:e|ing)|get(?:ting)?) (?:off|out of)) the (\w+(?: room| corner| area| tent| pit)?)/i;
const WORK_AGAIN = /^[^.]{0,80}?\b((?:movement |sensory |short )?break)\b[^.]{0,20}?\bthen (?:another )?(\d{1,2})\b/i;
const SPENT_ON = /^\S+ ?\w* (?:of|on|in|at|with|for) (?:the |his |her )?$|^\S+[- ]\w+ $/i;
const WHAT_FOLLOWS = /\b(?:then|before|until|followed by) (?:s?he (?:can|gets to) )?(?:\S+ ){0,3}$/i;
const THEN_CAN = /\bthen (?:(?:s?he |they )?(?:can|gets? to|ha(?:s|ve) to)|it['’]s|we have) ([^.,]{2,30})(?:$|[.,])/i;
const A_PAPER = /\b(?:exam|test|paper|mock|prelim|assessment|quiz)s?\b/i;
const LOSES_PACE =
  /\b(?:questions?|sections?|essay|Q\d|pac(?:e|ing)|out of time|too long on|(?:never|not) (?:finish|reach)\w*)\b/i;
const WENT_WRONG = /^(?:took|spent|never|ran out|missed|left|did(?:n['’]t| not))\b/i;
const SHORTEST_PAPER = 20;
const MARKS_TIP =
  'Write on each “half” card the questions that it covers, so that every section has its time. Or list each part with its minutes, to get a card for each.';
const UNTIL_TIP =
  'Write the real activity on the first two cards each day, so that the wait is measured in things that happen.';
const UNTIL = fromLines([
  ['This activity', 'pencil'],
  ['One more activity', 'index-pointing-up'],
  ['Tidy up', 'basket'],
]);
const WINDING_DOWN = fromLines([
  ['5 minutes left', 'timer-clock'],
  ['One last bit', 'index-pointing-up'],
  ['Finished for now', 'bookmark'],
]);
const MY_TURN: Draft = { text: 'My turn', picture: 'index-pointing-up' };
const THEIR_TURN: Draft = { text: 'Their turn', picture: 'person' };
const FINISHED: Draft = { text: 'Finished', picture: 'chequered-flag' };

function awaitedIn(text: string): string | undefined {
  const words = ASKS_WHEN.exec(text)?.[1] ?? '';
  const [named] = namedActivities(words);
  return HOME.test(words) ? 'Home' : named && named.at <= 'the next '.length ? named.label : undefined;
}

const nextIn = (text: string) =>
  namedActivities(text).find(({ at }) => WHAT_FOLLOWS.test(text.slice(Math.max(0, at - 40), at)))?.label;

async function pacingBoard(text: string, kit: Kit): Promise<Board | undefined> {
  const shares = typedLists(text)
    .map(({ items }) => statedShares(items))
    .find(Boolean);
  const cards = shares?.flatMap(({ minutes, part }) => {
    const label = stepLabel(part);
    return label ? card(kit, label, `${minutes} min`) : [];
  });
  return cards?.length
    ? {
        format: /\b(?:exam|test|paper|mock|section|Q\d)/i.test(text) ? 'pacing' : 'time-steps',
        cards: await Promise.all(cards),
      }
    : undefined;
}

/** The teacher's list, ending at the thing that the student is waiting for. */
async function eventsBoard(text: string, kit: Kit): Promise<Board | undefined> {
  const { items, kind } = listIn(text) ?? {};
  if (!items || kind === 'choice' || items.some(({ label }) => /^(?:about )?\d+ ?min\w*(?: each)?$/i.test(label)))
    return undefined;
  if (A_PAPER.test(text) && items.some(({ label }) => WENT_WRONG.test(label))) return undefined;
  const each = /\b(\d{1,3}) ?min\w* each\b/i.exec(text)?.[1];
  const cards = await Promise.all(items.map(({ label, time }) => card(kit, label, time ?? (each && `${each} min`))));
  const awaited = awaitedIn(text);
  const isShown =
    AN_END.test(cards[cards.length - 1]!.text) ||
    (awaited && cards.some(({ text: label }) => label.toLowerCase().includes(awaited.toLowerCase())));
  return { format: 'time-steps', cards: isShown ? cards : [...cards, awaited ? await card(kit, awaited) : FINISHED] };
}

async function minutesBoard(text: string, kit: Kit): Promise<Board | undefined> {
  const { total, at = 0 } = minutesIn(text) ?? {};
  if (!total) return undefined;
  const paced = equalShares(text, total);
  if (paced) return { format: 'pacing', cards: paced };
  if (total >= SHORTEST_PAPER && A_PAPER.test(text) && LOSES_PACE.test(text))
    return { format: 'pacing', name: 'Pacing strip for the whole paper', tip: MARKS_TIP, cards: sharesByMarks(total) };
  const [before, after] = [text.slice(Math.max(0, at - 80), at), text.slice(at)];
  const isRough = ROUGHLY.test(before);
  const passing = minutesLeft(total).map((each) => (isRough ? { ...each, text: `About ${each.text}` } : each));
  if (AWAITS_A_TURN.test(text)) return { format: 'time', cards: [THEIR_TURN, ...passing, MY_TURN] };
  const now =
    nameLabel(WHAT_LASTS.exec(before)?.[1]?.replace(/^(?:the |each |his |her )?(?:sessions?|slots?|turns?)$/i, '')) ??
    (/\bwaits? (?:for |about )?$/i.test(before) ? 'Waiting' : undefined) ??
    nameLabel(WHAT_IS_LEFT.exec(text)?.[1]) ??
    namedActivities(after).find((named) => SPENT_ON.test(after.slice(0, named.at)))?.label ??
    namedActivities(before).find(({ end }) => /^(?: time)? for (?:about |the first )?$/.test(before.slice(end)))?.label;
  const [, rest, more] = WORK_AGAIN.exec(after) ?? [];
  if (rest && more) {
    const work = now ?? namedActivities(text)[0]?.label ?? 'Work';
    const cards = [card(kit, work, `${total} min`), card(kit, capitalise(rest)), card(kit, work, `${more} min`)];
    return { format: 'time-steps', cards: [...(await Promise.all(cards)), FINISHED] };
  }
  const next = [
    nextIn(after),
    nameLabel(THEN_CAN.exec(after)?.[1]),
    awaitedIn(text),
    now === 'Waiting' && namedActivities(after)[0]?.label,
    /\btidy[- ]up\b/i.test(text) && 'Tidy up',
  ].find((label) => label && label !== now);
  return {
    format: 'time',
    cards: [...(now ? [await card(kit, now, 'Now')] : []), ...passing, next ? await card(kit, next, 'Next') : FINISHED],
  };
}

export async function tasksBoard(text: string, kit: Kit): Promise<Board | undefined> {
  const tasks = tasksLeft(text);
  // What comes after is shown only as the next thing in the day, never as something to earn.
  const next = isLeftOut(text) ? undefined : nextIn(text);
  return tasks && { format: 'tasks', cards: [...tasks, next ? await card(kit, next, 'Next') : FINISHED] };
}

async function untimedBoard(text: string, kit: Kit): Promise<Board | undefined> {
  const [now, next] = firstAndThen(text);
  if (now && next && ENDING.test(text))
    return { format: 'time', cards: [await card(kit, now, 'Now'), ...WINDING_DOWN, await card(kit, next, 'Next')] };
  const awaited = awaitedIn(text);
  return awaited && awaited !== 'Home'
    ? { format: 'time-steps', tip: UNTIL_TIP, cards: [...UNTIL, await card(kit, awaited, 'Next')] }
    : undefined;
}

export const timeBoard = async (text: string, kit: Kit): Promise<Board | undefined> =>
  (await pacingBoard(text, kit)) ??
  (await eventsBoard(text, kit)) ??
  (await minutesBoard(text, kit)) ??
  (await tasksBoard(text, kit)) ??
  (await untimedBoard(text, kit));
