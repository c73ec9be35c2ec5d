// What the pupil said beside the task itself: what is in the way, what has a set time, and what they wish for.
import { findHoldUp } from '../../practice/pupil-tasks/hold-ups';
import type { Thought } from '../../practice/pupil-tasks/thoughts';
import { asYours } from '../../practice/pupil-words/pronouns';
import { atItsOwnTime, inQuotes, labelOf, type Outline } from './outline';
import { FIRST_MINUTES } from './timing';

const MOST_HOLD_UPS = 2;
const HAS_A_TIME = /\bat \d{1,2}(?:[.:]\d\d)?(?: ?[ap]m)?$|\b(?:is|starts) after (?:supper|dinner|tea|lunch|school)$/i;
const WISHED_FOR = /\bI want (?:to (?:put|have) )?((?:an?|my|some) \w+(?: \w+)?|\w+s) in it\b/i;

const isShown = ({ chunks, canWait }: Outline, { words }: Thought) =>
  [...chunks, ...canWait].some(({ label = '', text }) =>
    `${label} ${text}`.toLowerCase().includes(words.toLowerCase()),
  );

export function withLooseEnds(outline: Outline, thoughts: Thought[], told: string, isAChore: boolean): Outline {
  const loose = thoughts.filter((thought) => !isShown(outline, thought));
  // When the search is the whole task, its steps are there already.
  const inTheWay = [...new Map((outline.isASearch ? [] : loose).map((each) => [findHoldUp(each.words), each]))];
  const clearing = (last: boolean) =>
    inTheWay
      .filter(([holdUp]) => last === (holdUp?.mayWait === true && !isAChore))
      .flatMap(([holdUp, thought]) => (holdUp?.step ? [{ ...holdUp.step, label: labelOf(thought), fixed: true }] : []))
      .slice(0, MOST_HOLD_UPS);
  // The usual start stays next to the steps that point back to it.
  const [start, ...next] = [...clearing(false), { ...outline.start, minutes: FIRST_MINUTES }];
  const wish = WISHED_FOR.exec(told)?.[1];
  const wishes: Outline['chunks'] = wish
    ? [{ text: `Pick a place for ${asYours(wish)}, and add that part.`, picture: 'star', minutes: 2, fixed: true }]
    : [];
  const timed = loose.filter(({ kind, words }) => kind !== 'instruction' && HAS_A_TIME.test(words));
  return {
    ...outline,
    start,
    chunks: [...next, ...outline.chunks, ...wishes, ...clearing(true)],
    canWait: [...timed.map(atItsOwnTime), ...outline.canWait],
  };
}

/** A note for each thing in the way that needs no step of its own. */
export function tipsFor(thoughts: Thought[]): string[] {
  const tips = new Map(thoughts.map(({ words }) => [findHoldUp(words)?.tip, words]));
  return [...tips]
    .flatMap(([tip, words]) => (tip ? [`You wrote ${inQuotes(words)}. ${tip}`] : []))
    .slice(0, MOST_HOLD_UPS);
}
