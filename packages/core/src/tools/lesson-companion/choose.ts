// Decides which of the moves that fit a lesson go on its one page.
import type { Family } from '../../practice/moves/family';
import { MOVE_LIMIT, type Advice } from '../../practice/moves/situation';
import type { Lens } from '../../practice/tags';
import type { Hit } from '../../practice/triggers/trigger';
import { fill } from '../../text/template';
import { overlap } from '../../text/words';
import { clarity } from './clarity';
import { isSameAdvice } from './fit';

export interface Option {
  lens: Lens;
  text: string;
  hit: Pick<Hit<{ id: string; replaces?: boolean }>, 'trigger' | 'index' | 'quote'>;
  merit: number;
  /** How often this kind of moment shuts a pupil out, where that is known. */
  weight?: number;
  /** The lesson's instruction that it is built round. Such a move always serves better than a whole-lesson one. */
  ownStep?: string;
  /** From a family or a verb alone, so it rests on a looser reading of the moment. */
  broad?: boolean;
}

/** By how many lenses are ticked. */
const MOVES_ON_A_PAGE = [0, 3, 6, 6, 8, 7, 7, 7];
const MOST_PER_LENS = 3;
const MOST_BROAD_ON_A_MOMENT = 3;
const ENOUGH_ON_A_MOMENT = 2;
const SHORTLIST = 7;
const TOO_ALIKE = 0.3;
/** Once every lens has its share, a move must be this good to be worth a teacher's time. */
const WORTH_ADDING = 2.7;
/** Below this, a whole-lesson move is likelier to help. */
const BETTER_THAN_GENERAL = -0.8;

/** How far to trust that the moment is of the trigger's kind, and that its quote shows it. */
const sureness = ({ agreement, isMainAction, recurrences, moment, quote }: Hit<unknown>) =>
  1.5 * agreement + (isMainAction ? 0.5 : 0) + (recurrences > 1 ? 0.3 : 0) + clarity(moment, quote);

/** An everyday verb says little about a moment, so only its most natural moves are worth much. */
const standing = ({ weight }: Advice, rank: number) => (rank === 0 ? 0.3 : -(weight === 0 ? 0.25 : 0.1) * rank);

/** `words` is the lesson's own list of key words, if it has one. */
export function optionsFor(hits: readonly Hit<Advice>[], lenses: readonly Lens[], words?: string): Option[] {
  return hits.flatMap((hit) =>
    hit.trigger.moves.flatMap(([lens, , template], rank) => {
      const text = fill(template, { thing: hit.thing, words });
      if (!lenses.includes(lens) || text.includes('{') || text.length > MOVE_LIMIT) return [];
      const merit = 0.6 * hit.trigger.weight + sureness(hit) + standing(hit.trigger, rank);
      return [{ lens, text, hit, merit, weight: hit.trigger.weight }];
    }),
  );
}

/** Broader moves, which rank below a narrow situation's own and above a whole-lesson one. */
export function familyOptions(
  hits: readonly Hit<Advice | Family>[],
  families: readonly Family[],
  lenses: readonly Lens[],
): Option[] {
  const placed = hits.flatMap((hit) => {
    const family = families.find(({ id, situations }) => id === hit.trigger.id || situations.includes(hit.trigger.id));
    return family ? [{ hit, family }] : [];
  });
  const named = new Set(placed.filter(({ family }) => !family.companyOnly).map(({ hit }) => hit.index));
  return placed.flatMap(({ hit, family }) => {
    if (family.companyOnly && named.has(hit.index)) return [];
    const doubts = [family === hit.trigger, family.companyOnly].filter(Boolean).length;
    const merit = sureness(hit) - 0.5 * doubts;
    return lenses.map((lens) => ({
      lens,
      text: family.moves[lens],
      hit,
      broad: true,
      merit: merit + (family.minor?.includes(lens) ? -1 : 0.5),
    }));
  });
}

/** The best few for each lens. Weighing every option against every other is what a long lesson would make slow. */
export function shortlist(options: readonly Option[], lenses: readonly Lens[]): Option[] {
  const byMerit = [...options].sort((a, b) => b.merit - a.merit);
  const kinds = [byMerit.filter(({ ownStep }) => !ownStep), byMerit.filter(({ ownStep }) => ownStep)];
  return lenses.flatMap((lens) =>
    kinds.flatMap((kind) => kind.filter((each) => each.lens === lens).slice(0, SHORTLIST)),
  );
}

const repeats = (option: Option, other: Option) =>
  (option.lens === other.lens &&
    (option.hit.trigger.id === other.hit.trigger.id || option.hit.index === other.hit.index)) ||
  (option.hit.trigger.id === other.hit.trigger.id && option.hit.trigger.replaces) ||
  isSameAdvice(option.text, other.text) ||
  overlap(option.text, other.text) >= TOO_ALIKE;

/** If the moment was misread, every broad move on it is wrong, so few are staked on one moment. */
const isOneTooMany = ({ broad, hit }: Option, chosen: readonly Option[]) =>
  broad === true && chosen.filter((other) => other.hit.index === hit.index).length >= MOST_BROAD_ON_A_MOMENT;

/** Merit, less what it would cost in variety and in spread across the lesson. */
function meritBeside(option: Option, chosen: readonly Option[], momentCount: number): number {
  const { index, trigger } = option.hit;
  const gap = Math.min(momentCount, ...chosen.map(({ hit }) => Math.abs(hit.index - index)));
  const sameMoment = chosen.filter(({ hit }) => hit.index === index).length;
  const sameKind = option.ownStep ? 0 : chosen.filter(({ hit }) => hit.trigger.id === trigger.id).length;
  const likeness = Math.max(0, ...chosen.map(({ text }) => overlap(text, option.text)));
  return (
    option.merit + Math.min(0.4, (4 * gap) / momentCount) - 0.7 * sameMoment ** 2 - 0.7 * sameKind ** 2 - 5 * likeness
  );
}

/** Options that could join `chosen`, best first. */
export function ranked(options: readonly Option[], chosen: readonly Option[], momentCount: number): Option[] {
  return options
    .filter((option) => !chosen.some((other) => repeats(option, other)) && !isOneTooMany(option, chosen))
    .map((option) => ({ option, merit: meritBeside(option, chosen, momentCount) }))
    .sort((a, b) => b.merit - a.merit)
    .map(({ option }) => option);
}

/** The fewest moves a ticked lens gets, whole-lesson ones included. */
export const leastPerLens = (lenses: readonly Lens[]): number => (lenses.length <= 2 ? 2 : 1);

/** Fills the page a round at a time, so that no lens gets another move before the rest have had their turn. */
export function chooseMoves(options: readonly Option[], lenses: readonly Lens[], momentCount: number): Option[] {
  // A lens with little to choose from goes early, before its moment is taken.
  const weighted = options
    .filter(({ merit, ownStep }) => ownStep || merit >= BETTER_THAN_GENERAL)
    .map((option) => {
      const rivals = options.filter(({ lens }) => lens === option.lens).length;
      return { ...option, merit: option.merit + 1 / rivals };
    });
  const chosen: Option[] = [];
  const countFor = (lens: Lens) => chosen.filter((option) => option.lens === lens).length;
  const taken = () => lenses.reduce((sum, lens) => sum + Math.max(countFor(lens), leastPerLens(lenses)), 0);
  const isWorthAdding = ({ merit, hit }: Option) =>
    merit >= WORTH_ADDING && chosen.filter((other) => other.hit.index === hit.index).length < ENOUGH_ON_A_MOMENT;
  for (let round = 1; round <= MOST_PER_LENS; round++) {
    while (round <= leastPerLens(lenses) || taken() < MOVES_ON_A_PAGE[lenses.length]!) {
      const [best] = ranked(
        weighted.filter(
          (option) => countFor(option.lens) < round && (isWorthAdding(option) || round <= leastPerLens(lenses)),
        ),
        chosen,
        momentCount,
      );
      if (!best) break;
      chosen.push(best);
    }
  }
  return chosen.sort((a, b) => a.hit.index - b.hit.index);
}
