// Reads a task as it was set: what to do, what it must have, and the words it was set in.
import { pupilActions } from '../lesson/actions';
import { activityChoices } from '../lesson/choices';
import type { Moment } from '../lesson/lesson';
import { readLesson } from '../lesson/read';
import { firstWord, isDoingVerb } from '../lesson/verbs';
import { stepKindByVerb } from '../practice/task-kinds/step-kinds';
import { sentencesOf } from '../text/sentences';
import { capitalise, oneLine, withoutFullStop } from '../text/words';
import { leftOutNotes, withoutDeclined } from './left-out';

export interface Order {
  /** To the pupil, verb first, with no full stop. */
  text: string;
  quote: string;
}

export interface Brief {
  /** The task's own words, less any that ask for masking or a sanction. */
  text: string;
  title: string;
  orders: Order[];
  /** Things that the work must contain: "a title", "5 facts". */
  parts: string[];
  materials: string[];
  /** Set when it is a whole lesson plan and only this activity was read. */
  activity?: string;
  notes: string[];
}

const PLAN_LENGTH = 2000;
// These say how the work must be, and are not a step of their own.
const CONDITION =
  /^(?:include|show (?:all )?(?:of )?(?:your|the) (?:work|method)|make sure|remember|keep(?! an? )|aim|bring your|use(?!.* to \w+ )|write (?:in|neatly)|answer in|work (?:on your own|alone|quietly|in silence|silently)$|cite|do not|try)/i;
const NEXT_ORDER = /(?:,? (?:and then|then|and)|,) (?=\w+ \w)/gi;
const OBJECT_FOLLOWS =
  /^\w+ (?:the|an?|your\w*|their|it|them|up|in|out|\d\w*|one|two|three|four|five|some|each|to|for)\b/i;
const INNER_CLAUSE = /\b(?:how|what|why|whether|if|when|which|who|that|so|because|including)\b|["“:]/i;
const PARTS_FOLLOW =
  /\b(?:with(?= (?:an?|\d+|at least|two|three|four|five|six) )|includ(?:e|es|ing)|contain(?:s|ing)?|(?:must|should) have|needs(?! to)):? (.+)/i;
const COMPANY = /^(?:an?|your|\w+) (?:partner|friend|group|adult|parent|classmates?|family|ruler|pencil)\b/i;

export const withStop = (text: string): string => (/[?.!]["”]?$/.test(text) ? text : `${text}.`);

const isTaskVerb = (words: string) => stepKindByVerb(words) !== undefined || isDoingVerb(firstWord(words));

/** "Learn your spellings" is nothing to put on a card, as it cannot be seen, but it is part of a task. */
function ordersIn(moment: Moment): string[] {
  const actions = pupilActions(moment);
  return actions.length === 0 && /^(?:learn|memori[sz]e) /i.test(moment.text)
    ? [withoutFullStop(moment.text)]
    : actions;
}

/** A card may hold two small actions, but each has its own demands and minutes. */
function separateOrders(order: string): string[] {
  for (const joint of order.matchAll(NEXT_ORDER)) {
    const [head, rest] = [order.slice(0, joint.index), order.slice(joint.index + joint[0].length)];
    const isListed = PARTS_FOLLOW.test(head) && !joint[0].includes('then');
    const isInner = INNER_CLAUSE.test(joint[0] === ', ' ? head.replace(/\b(?:what|how|why)\b/g, '') : head);
    const standsAlone = head.includes(' ') && !isInner && !isListed;
    // "…about light and sound waves" has a verb's spelling, but no object after it.
    const isOrder = OBJECT_FOLLOWS.test(rest) ? isTaskVerb(rest) : stepKindByVerb(rest) && !/ (?:about|of) /.test(head);
    if (standsAlone && isOrder) return [head, ...separateOrders(capitalise(rest))];
  }
  return [order];
}

function partsOf(moments: readonly Moment[]): string[] {
  let inList = false;
  const parts = moments.flatMap(({ text, listed, role }) => {
    if (listed && inList && role !== 'pupil') return [text];
    inList = /\b(?:includ\w+|have|contain\w*|needs?|show|cover)\b.{0,20}:$/i.test(text);
    const list = PARTS_FOLLOW.exec(text.replace(/\b(?:covering|that covers) /i, 'including sections on '))?.[1]?.split(
      /,? (?:and )?then | (?:about|by|due) (?!\d+ words)/i,
    )[0];
    if (!list || COMPANY.test(list)) return [];
    // "3 sections: climate, food and music" is three sections, each on one of those.
    const [, unit, named = list] = /^(?:\w+ )?(section|paragraph|slide|page)s(?::| on) (.+)/i.exec(list) ?? [];
    const things = named.split(/,? and (?=an? |the |\d|at least|some |your |\w+\.?$)|, /);
    return unit ? things.map((thing) => `a ${unit.toLowerCase()} on ${thing}`) : things;
  });
  const isThing = (part: string) => part.length > 2 && !/^(?:use|hand|write|make|then|check|give|present) /i.test(part);
  return [...new Set(parts.map((part) => withoutFullStop(part)).filter(isThing))];
}

export function readBrief(typed: string): Brief {
  const text = withoutDeclined(typed);
  const lesson = readLesson(text);
  const { choices, suggested } = activityChoices(lesson);
  const chosen = choices[text.length > PLAN_LENGTH ? suggested : 0]!;
  const orders = chosen.moments.flatMap((moment) =>
    ordersIn(moment)
      .flatMap(separateOrders)
      .filter((order) => order.includes(' ') && !CONDITION.test(order))
      .map((order) => ({ text: order, quote: moment.quote })),
  );
  return {
    text,
    title: lesson.title || withoutFullStop(oneLine(sentencesOf(text)[0] ?? '')),
    orders,
    parts: partsOf(chosen.moments),
    materials: lesson.materials,
    ...(chosen !== choices[0] && { activity: chosen.title }),
    notes: text === typed ? [] : leftOutNotes(typed),
  };
}
