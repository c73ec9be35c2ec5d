import type { Kit } from '../../compose/kit';
import { sorterFrom } from '../../sorters/sorter';
import weights from '../../sorters/task-remarks.json';
import { DECLINED, declinedIn, isDeclined, type Declined } from './declined';
import { HOLD_UPS, type HoldUpId } from './hold-ups';
import { respellTask } from './respell';
import type { Thought } from './thoughts';

/** What a thought can be besides a hold-up. detail: a fact about the task. event: it happens at its own time. */
export const SENSES = ['job', 'detail', 'rule', 'due', 'event', 'part-done', 'feeling'] as const;

export type Sense = (typeof SENSES)[number] | HoldUpId | Declined;

export interface SortedThought extends Thought {
  /** Left out when the sorter is not sure. */
  sense?: Sense;
}

const sort = sorterFrom(weights);
const SURE = 0.35;
/** An order or a bare name is most likely work, so it takes more to call it anything else. */
const SURE_AGAINST_ITS_GRAMMAR = 0.55;
const MOST_THOUGHTS = 30;
/** Wordings that leave no doubt. */
const PLAINLY: readonly [words: RegExp, sense: Sense][] = [
  [
    /^(?:im|i am|i feel) (?:\w+ )?(?:worried|scared|nervous|anxious|stressed|upset|sad|lonely)\b|\bprob(?:ably)? (?:mad|cross|annoyed|raging|fuming)|^my \w+ died\b/,
    'feeling',
  ],
  [/^(?!.*\bdue\b).{3,40} at \d\d?(?: \d\d)?(?: ?[ap]m)?$/, 'event'],
  [/^(?:ive|i have|i) (?:already |only )?(?:done|did|written|wrote) (?:the|my|half|\d)\b/, 'part-done'],
  [/\btoo many ideas\b/, 'too-many-ideas'],
  [/\btabs open\b/, 'many-tabs'],
  [/^i keep (?:rubbing|deleting|erasing)\b/, 'redoing'],
];

async function sorted(kit: Kit, thought: Thought): Promise<SortedThought> {
  const plain = respellTask(thought.said);
  const stated =
    declinedIn(thought.said) ?? (thought.kind !== 'instruction' && PLAINLY.find(([words]) => words.test(plain))?.[1]);
  if (stated) return { ...thought, sense: stated };
  const { label, chance } = (await sort(kit, plain))[0]!;
  const soundsLikeWork = thought.kind === 'instruction' || thought.kind === 'name';
  const isSure =
    chance >= (soundsLikeWork && label !== 'job' && !(label in DECLINED) ? SURE_AGAINST_ITS_GRAMMAR : SURE);
  // "Snacks" in a list is a thing to pack, and no sign of hunger.
  const isOneWord = !thought.said.includes(' ') && label in HOLD_UPS;
  return isSure && !isOneWord ? { ...thought, sense: label as Sense } : thought;
}

export const sortThoughts = async (kit: Kit, thoughts: readonly Thought[]): Promise<SortedThought[]> => [
  ...(await Promise.all(thoughts.slice(0, MOST_THOUGHTS).map((thought) => sorted(kit, thought)))),
  ...thoughts.slice(MOST_THOUGHTS),
];

export const isAboutTheWork = ({ sense }: SortedThought): boolean =>
  sense === undefined || sense === 'job' || sense === 'detail' || sense === 'rule' || sense === 'due';

/** What the pupil typed, less their remarks on how it is going. */
export const workWordsIn = (told: string, thoughts: readonly SortedThought[]): string =>
  thoughts
    .filter((thought, at) => !isAboutTheWork(thought) && (at > 0 || thought.kind === 'remark' || isDeclined(thought)))
    .reduce((rest, { said }) => rest.replace(said, '.'), told)
    .replace(/(?:,| (?:and|but|so|also))* \.[.,]*/g, '.')
    .replace(/^[\s.,]+|[\s.]+$/g, '');
