// Reads a task as it was set: what to do, what it must have, and the words it was set in.
import { startsWithVerb } from '../account/grammar';
import { typedList } from '../account/listed';
import { pupilActions } from '../lesson/actions';
import { activityChoices } from '../lesson/choices';
import type { Moment } from '../lesson/lesson';
import { readLesson } from '../lesson/read';
import { expandShorthand } from '../lesson/shorthand';
import { firstWord, isDoingVerb, opensWithAction } from '../lesson/verbs';
import { stepKindByVerb } from '../practice/task-kinds/step-kinds';
import { sentencesOf } from '../text/sentences';
import { capitalise, oneLine, withoutFullStop, wordsOf } from '../text/words';
import { leftOutNotes, NOTHING_LEFT, withoutDeclined } from './left-out';
import { withoutGroupLabels } from './group-labels';
import { MACHINE_NOTE, withoutMachineLines } from './machine-lines';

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
  /** Written for a teacher, so that much of it asks nothing of pupils. */
  isLessonPlan: boolean;
  /** Set when it is a whole lesson plan and only this activity was read. */
  activity?: string;
  notes: string[];
}

const PLAN_LENGTH = 2000;
const PLAN_WORDS =
  /\b(?:lesson plan|plenary|activity \d|learning outcomes?|educator|starter|warm[- ]up|objectives?|standards?|differentiation|procedures?|closure|guided practice|teacher (?:will|models?|explains?|asks?)|(?:ask|tell|have|give) (?:the )?(?:students|pupils|children|class))\b/gi;
const MINUTES_OF =
  /\b((?<=\ban? )\d+(?= ?mins? \w)|\d+(?= ?mins? (?:talk|speech|presentation|video|podcast)\b)) ?mins?\b/gi;
const IN_ITS_PLACE_NOTE =
  'That leaves no work to plan, so this is about listening and responding. Type what pupils are to learn or make for a closer fit.';
const QUESTIONS = /\b(?:questions \d+ ?(?:-|–|to) ?\d+|(?<!page )\d+ (?:\w+ )?questions)\b/i;
// These say how the work must be, and are not a step of their own.
const CONDITION =
  /^(?:include|show (?:all )?(?:of )?(?:your|the) (?:work|method)|make sure|remember|stick (?:to|with)|keep(?! an? )|aim|bring your|use(?!.* to \w+ )|write (?:in|neatly)|answer in|work (?:on your own|alone|quietly|in silence|silently)$|do not|try)/i;
const NEXT_ORDER = /(?:,? (?:and then|then|and)|,) (?=\w+ \w|(?:present|perform|submit)$)/gi;
const OBJECT_FOLLOWS =
  /^\w+ (?:the|an?|your\w*|their|it|them|up|in|out|\d\w*|one|two|three|four|five|some|each|to|for)\b/i;
const INNER_CLAUSE = /\b(?:how|what|why|whether|if|when|which|who|that|so|because|including)\b|["“:]/i;
const PARTS_FOLLOW =
  /\b(?:with(?= (?:an?|\d+|at least|two|three|four|five|six) )|includ(?:e|es|ing)|contain(?:s|ing)?|(?:must|should) have|needs(?! to)):? (.+)/i;
const PARTS_AFTER_COLON = /^((?:create|make|design) (?:(?!with|includ|contain)[^:]){5,80}): (?=[^,]{2,30},)/i;
const A_THING =
  /^(?:water|paint|glue|colou?r|plant|sketch) (?:bottles?|sticks?|brush(?:es)?|box(?:es)?|bags?|cases?|pots?|pencils)$/i;
const LONGEST_ITEM = 9;
const COMPANY = /^(?:an?|your|\w+) (?:partner|friend|group|adult|parent|classmates?|family|ruler|pencil)\b/i;

export const withStop = (text: string): string => (/[?.!]["”)]?$/.test(text) ? text : `${withoutFullStop(text)}.`);

const isTaskVerb = (words: string) => stepKindByVerb(words) !== undefined || isDoingVerb(firstWord(words));

/** "Learn your spellings" is nothing to put on a card, as it cannot be seen, but it is part of a task. */
function ordersIn(moment: Moment): string[] {
  const actions = pupilActions(moment);
  return actions.length === 0 && /^(?:learn|memori[sz]e) /i.test(moment.text)
    ? [capitalise(withoutFullStop(moment.text))]
    : actions;
}

/** A teacher's quick list, "weigh, rub in, add milk, bake". An item with no verb belongs to the one before. */
function listedOrders(sentence: string): string[] | undefined {
  const { items } = typedList(sentence);
  const isOrder = (item: string) =>
    (isTaskVerb(item) && !A_THING.test(item)) || (/^(?!\w+ing )\w{4,} the /.test(item) && opensWithAction(item));
  const isList = sentence.includes(',') && items.every((item) => wordsOf(item).length <= LONGEST_ITEM);
  if (!isList || !isOrder(items[0] ?? '') || items.filter(isOrder).length < 3) return undefined;
  const orders: string[] = [];
  for (const item of items) {
    const isFetched = stepKindByVerb(orders.at(-1) ?? '') === 'gather';
    const isOwnStep = isOrder(item) || (!isFetched && !item.includes(' ') && startsWithVerb(item));
    if (isOwnStep) orders.push(...separateOrders(capitalise(item)));
    else orders.push(`${orders.pop()}, ${item}`);
  }
  return orders;
}

/** A card may hold two small actions, but each has its own demands and minutes. */
export function separateOrders(order: string): string[] {
  for (const joint of order.matchAll(NEXT_ORDER)) {
    const [head, rest] = [order.slice(0, joint.index), order.slice(joint.index + joint[0].length)];
    const isListed = PARTS_FOLLOW.test(head) && !joint[0].includes('then');
    const isInner = INNER_CLAUSE.test(joint[0] === ', ' ? head.replace(/\b(?:what|how|why)\b/g, '') : head);
    const standsAlone = head.includes(' ') && !isInner && !isListed;
    // "…about light and sound waves" has a verb's spelling, but no object after it.
    const isOrder = OBJECT_FOLLOWS.test(rest) ? isTaskVerb(rest) : stepKindByVerb(rest) && !/ (?:about|of) /.test(head);
    if (standsAlone && isOrder) return [head, ...separateOrders(capitalise(rest))];
  }
  return [order.replace(/^(?:Present|Perform|Submit)$/, '$& your work')];
}

function partsOf(moments: readonly Moment[]): string[] {
  let inList = false;
  const parts = moments.flatMap(({ text, listed, role }) => {
    if (listed && inList && role !== 'pupil') return [text];
    inList = /\b(?:includ\w+|have|contain\w*|needs?|show|cover)\b.{0,20}:$/i.test(text);
    const spelled = text
      .replace(/\b(?:covering|that covers) /i, 'including sections on ')
      .replace(PARTS_AFTER_COLON, '$1 including ');
    const list = PARTS_FOLLOW.exec(spelled)?.[1]?.split(/,? (?:and )?then | (?:about|by|due) (?!\d+ words)/i)[0];
    if (!list || COMPANY.test(list)) return [];
    // "3 sections: climate, food and music" is three sections, each on one of those.
    const [, unit, named = list] = /^(?:\w+ )?(section|paragraph|slide|page)s(?::| on) (.+)/i.exec(list) ?? [];
    const things = named.split(/,? and (?=an? |the |\d|at least|some |your |\w+\.?$)|, /);
    return unit ? things.map((thing) => `a ${unit.toLowerCase()} on ${thing}`) : things;
  });
  const isThing = (part: string) => part.length > 2 && !/^(?:use|hand|write|make|then|check|give|present) /i.test(part);
  return [...new Set(parts.map((part) => withoutFullStop(part)).filter(isThing))];
}

/** Homework is often set with no verb: "p54 q1-15". */
function impliedOrders(text: string): Order[] {
  const spelled = expandShorthand(text);
  const [questions, page] = [QUESTIONS.exec(spelled)?.[0], /\bpage \d+/i.exec(spelled)?.[0]];
  return questions ? [{ text: `Answer ${questions}${page ? ` on ${page}` : ''}`, quote: text }] : [];
}

export function readBrief(typed: string): Brief {
  const forPupils = withoutMachineLines(typed);
  const kept = withoutDeclined(forPupils);
  const text = withoutGroupLabels(kept)
    .replace(MINUTES_OF, '$1-minute')
    .replace(/\bnon[- ]calc\b/gi, 'non-calculator');
  const lesson = readLesson(text);
  const { choices, suggested } = activityChoices(lesson);
  const isLessonPlan = text.length > PLAN_LENGTH && (text.match(PLAN_WORDS)?.length ?? 0) >= 3;
  const chosen = choices[isLessonPlan ? suggested : 0]!;
  const orders = chosen.moments.flatMap((moment) => {
    const listed = isLessonPlan ? undefined : listedOrders(moment.text);
    return (
      listed ??
      ordersIn(moment)
        .flatMap(separateOrders)
        .filter((order) => order.includes(' '))
    )
      .filter((order) => !CONDITION.test(order))
      .map((order) => ({ text: order, quote: moment.quote }));
  });
  return {
    text,
    title: capitalise(
      lesson.title || withoutFullStop(oneLine(sentencesOf(text)[0] ?? '').replace(/^(?:\d[.)]|[-•*]) /, '')),
    ),
    orders: orders.length > 0 ? orders : impliedOrders(text),
    parts: partsOf(chosen.moments),
    materials: lesson.materials,
    isLessonPlan,
    ...(chosen !== choices[0] && { activity: chosen.title }),
    notes: [
      ...(forPupils === typed ? [] : [MACHINE_NOTE]),
      ...(kept === forPupils ? [] : leftOutNotes(typed)),
      ...(kept === NOTHING_LEFT ? [IN_ITS_PLACE_NOTE] : []),
    ],
  };
}
