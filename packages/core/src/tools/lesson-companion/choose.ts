// Decides which of the moves that fit a lesson go on its one page.
import type { Lens } from '../../practice/tags';
import { likenessTest } from './likeness';
import type { Option } from './options';

/** By how many lenses are ticked. */
const MOVES_ON_A_PAGE = [0, 3, 5, 6, 6, 7, 7, 7];
const MOST_PER_LENS = 3;
const TOO_ALIKE = 0.3;
/** Once every lens has its share, a move must be this good to be worth a teacher's time. */
const WORTH_ADDING = 4.4;
/** A second move on a sure moment is worth more than a first on a doubtful one, so these stay small. */
const COST = { sameWords: 0.45, sameSentence: 0.1, sameSource: 0.2, likeness: 2 };
const MOST_CROWDING = 3;

const crowding = (chosen: readonly Option[], isBeside: (other: Option) => boolean) =>
  Math.min(MOST_CROWDING, chosen.filter(isBeside).length);

/** The fewest moves a ticked lens gets, whole-lesson ones included. */
export const leastPerLens = (lenses: readonly Lens[]): number => (lenses.length <= 2 ? 2 : 1);

/** Gives the options that could join `chosen`, best first, counting what each would cost in variety and spread. */
function ranker() {
  const likeness = likenessTest();
  const repeats = (option: Option, other: Option) =>
    (option.lens === other.lens && (option.source === other.source || option.clause === other.clause)) ||
    (option.source === other.source && option.mendsHarm) ||
    likeness(option.text, other.text) >= TOO_ALIKE;
  const meritBeside = ({ merit, index, clause, source, text }: Option, chosen: readonly Option[]) =>
    merit -
    COST.sameWords * crowding(chosen, (other) => other.clause === clause) -
    COST.sameSentence * crowding(chosen, (other) => other.index === index) -
    COST.sameSource * crowding(chosen, (other) => other.source === source) -
    COST.likeness * Math.max(0, ...chosen.map((other) => likeness(text, other.text)));
  return (options: readonly Option[], chosen: readonly Option[]): Option[] =>
    options
      .filter((option) => !chosen.some((other) => repeats(option, other)))
      .map((option) => ({ option, merit: meritBeside(option, chosen) }))
      .sort((a, b) => b.merit - a.merit)
      .map(({ option }) => option);
}

/**
 * The page's moves in lesson order, each followed by its spares. It is filled a round at a time, so that no lens gets
 * another move before the rest have had their turn.
 */
export function chooseMoves(options: readonly Option[], lenses: readonly Lens[]): Option[][] {
  const ranked = ranker();
  const least = leastPerLens(lenses);
  const chosen: Option[] = [];
  const countFor = (lens: Lens) => chosen.filter((option) => option.lens === lens).length;
  const taken = () => lenses.reduce((sum, lens) => sum + Math.max(countFor(lens), least), 0);
  const isWorthAdding = ({ merit, quote, source, need }: Option) =>
    merit >= WORTH_ADDING && !chosen.some((other) => other.source === source || (other.quote === quote && need < 3));
  for (let round = 1; round <= MOST_PER_LENS; round++) {
    while (round <= least || taken() < MOVES_ON_A_PAGE[lenses.length]!) {
      const wanted = options.filter(
        (option) =>
          lenses.includes(option.lens) && countFor(option.lens) < round && (round <= least || isWorthAdding(option)),
      );
      const [best] = ranked(wanted, chosen);
      if (!best) break;
      chosen.push(best);
    }
  }
  return chosen
    .sort((a, b) => a.index - b.index || a.from - b.from)
    .map((option) => {
      const others = chosen.filter((other) => other !== option);
      const all = [
        option,
        ...ranked(
          options.filter(({ lens }) => lens === option.lens),
          others,
        ),
      ];
      return all.filter((each, at) => all.findIndex(({ text }) => text === each.text) === at);
    });
}
