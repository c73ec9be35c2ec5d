// What the pupil said beside the task itself: what is in the way, what has a set time, and what they wish for.
import { holdUpOf } from '../../practice/pupil-tasks/hold-ups';
import type { SortedThought } from '../../practice/pupil-tasks/remarks';
import type { TaskFamily } from '../../practice/pupil-tasks/task';
import { isAWondering } from '../../practice/pupil-tasks/thoughts';
import { asYours } from '../../practice/pupil-words/pronouns';
import { atItsOwnTime, inQuotes, labelOf, waiting, type Outline } from './outline';
import { FIRST_MINUTES, MOST_AFTER_FIRST } from './timing';

const MOST_HOLD_UPS = 2;
const WISHED_FOR = /\bI want (?:to (?:put|have) )?((?:an?|my|some) \w+(?: \w+)?|\w+s) in it\b/i;
const TORN =
  /\b(?:I think|maybe|either|(?:decide|choose|pick) between) ((?:[\w’]+ ){1,4}?)(?:but also|(?:but|or) maybe|or|(?<=between [\w’ ]{1,40})and) ([\w’]+(?: [\w’]+){0,3}?)(?= I don’t know| idk|[.,]|$)/i;
const NEEDS_NO_KIT: readonly TaskFamily[] = ['writing', 'revising', 'project', 'tidying'];

const isShown = ({ chunks, canWait }: Outline, { words }: SortedThought) =>
  [...chunks, ...canWait].some(({ label = '', text }) =>
    `${label} ${text}`.toLowerCase().includes(words.toLowerCase()),
  );

/** The two shortest neighbours share a step, so that making room never pushes out the step that finishes the work. */
function withinTheLimit(chunks: Outline['chunks']): Outline['chunks'] {
  const pairs = chunks.slice(1).flatMap((next, at) => {
    const first = chunks[at]!;
    const both = { ...first, text: `${first.text} ${next.text}`, minutes: first.minutes + next.minutes };
    return first.label || next.label ? [] : [{ at, both }];
  });
  const [shortest] = pairs.sort((a, b) => a.both.minutes - b.both.minutes);
  return chunks.length <= MOST_AFTER_FIRST || !shortest
    ? chunks
    : withinTheLimit([...chunks.slice(0, shortest.at), shortest.both, ...chunks.slice(shortest.at + 2)]);
}

function choiceIn(told: string): Outline['chunks'] | undefined {
  const [, one, other] = TORN.exec(told) ?? [];
  if (!one || !other || /\d/.test(one)) return undefined;
  const text = `Write down one to try first: ${inQuotes(one.trim())} or ${inQuotes(other)}. You can change your mind.`;
  return [{ text, picture: 'light-bulb', minutes: FIRST_MINUTES, fixed: true }];
}

export function withLooseEnds(outline: Outline, thoughts: SortedThought[], told: string, family: TaskFamily): Outline {
  const loose = thoughts.filter((thought) => !isShown(outline, thought));
  // When the search is the whole task, its steps are there already.
  const inTheWay = [...new Map((outline.isASearch ? [] : loose).map((each) => [holdUpOf(each), each]))];
  const canGoOn = NEEDS_NO_KIT.includes(family);
  const most = family === 'writing' ? 1 : MOST_HOLD_UPS;
  const clearing = (last: boolean) =>
    inTheWay
      .filter(([holdUp]) => last === (holdUp?.mayWait === true && canGoOn))
      .flatMap(([holdUp, thought]) => (holdUp?.step ? [{ ...holdUp.step, label: labelOf(thought), fixed: true }] : []))
      .slice(-most);
  // The usual start stays next to the steps that point back to it.
  const [start, ...next] = [...(choiceIn(told) ?? clearing(false)), { ...outline.start, minutes: FIRST_MINUTES }];
  const wish = WISHED_FOR.exec(told)?.[1];
  const wishes: Outline['chunks'] = wish
    ? [{ text: `Pick a place for ${asYours(wish)}, and add that part.`, picture: 'star', minutes: 2, fixed: true }]
    : [];
  const wonderings = loose.filter(({ words }) => isAWondering(words));
  const timed = loose.filter(({ sense, words }) => sense === 'event' && /\d|\bafter\b/.test(words));
  return {
    ...outline,
    start,
    chunks: withinTheLimit([...next, ...outline.chunks, ...wishes, ...clearing(true)]),
    canWait: [
      ...timed.map(atItsOwnTime),
      ...wonderings.map(({ words }) =>
        waiting(`Your question ${inQuotes(words)} is safe here. Look it up afterwards.`),
      ),
      ...outline.canWait,
    ],
  };
}

/** A note for each thing in the way that needs no step of its own. */
export function tipsFor(thoughts: SortedThought[]): string[] {
  const tips = new Map(thoughts.map((thought) => [holdUpOf(thought)?.tip, thought]));
  return [...tips]
    .flatMap(([tip, { words }]) => (tip ? `You wrote ${inQuotes(words)}. ${tip}` : []))
    .slice(0, MOST_HOLD_UPS);
}
