// Puts each thing that the teacher saw on a step, with the demand that it may point to.
import type { Kit } from '../../compose/kit';
import { MEANINGS, type Load } from '../../practice/demands/demand';
import type { Sign } from './account';
import { loadOf, type High, type RatedStep } from './loads';
import { place } from './placing';

export interface StickingPoint extends High {
  /** The teacher's words for it. */
  words: string[];
  meaning: string;
  /** Those words point at this step, as opposed to its being the heaviest. */
  isPlaced: boolean;
  /** The words show why it stalls, and not only where. */
  hasCause: boolean;
  /** Its advice suits any work, so the step's own is given too. */
  isGeneral?: boolean;
  isThroughout?: boolean;
}

const MOST_POINTS = 3;
const SURE_BESIDE_ANOTHER = 0.18;
const SURER_THAN_A_SNAG = 0.45;

function pointFor(sign: Sign, placed: Pick<StickingPoint, 'step' | 'isPlaced'>, fallback: Load): StickingPoint {
  const { stall, strength } = sign;
  const words = [sign.words];
  const mayYield = !stall || stall.isGeneral || strength < SURER_THAN_A_SNAG;
  const snags = sign.snags.filter(({ load }) => mayYield || load.demand === stall.demand);
  const snag = snags.find(({ step }) => step === placed.step)?.load;
  const load = snag ?? stall ?? loadOf(placed.step) ?? fallback;
  return {
    ...placed,
    load,
    words,
    meaning: load.demand === stall?.demand ? stall.meaning : MEANINGS[load.demand],
    hasCause: (snag ?? stall) !== undefined,
    isGeneral: !snag && stall?.isGeneral,
    isThroughout: !snag && (stall?.falls === 'throughout' || (stall?.falls === 'anywhere' && !placed.isPlaced)),
  };
}

const isAboutTheWork = ({ hasCause, isPlaced }: StickingPoint) => hasCause || isPlaced;

/** One for each separate sign, in the order they were told. */
export async function findStickingPoints(
  kit: Kit,
  signs: readonly Sign[],
  steps: readonly RatedStep[],
  fallback: Load,
): Promise<StickingPoint[]> {
  const surest = Math.max(...signs.map(({ strength }) => strength));
  const all: StickingPoint[] = [];
  for (const sign of signs) {
    // Beside a surer sign, a doubtful cause is more likely a detail of the same stall.
    const stall = sign.strength < Math.min(surest, SURE_BESIDE_ANOTHER) ? undefined : sign.stall;
    all.push(pointFor({ ...sign, stall }, await place(kit, { ...sign, stall }, steps, all.at(-1)?.step), fallback));
  }
  const kept: StickingPoint[] = [];
  const isPartOf = (point: StickingPoint, { load, step }: StickingPoint) =>
    load === point.load || (!point.hasCause && step === point.step);
  for (const point of [...all].sort((a, b) => +b.hasCause - +a.hasCause || +b.isPlaced - +a.isPlaced)) {
    const standsAlone = kept.length === 0 || point.hasCause || (point.isPlaced && point.load !== fallback);
    if (standsAlone && kept.length < MOST_POINTS && !kept.some((other) => isPartOf(point, other))) kept.push(point);
  }
  return all
    .filter((point) => kept.includes(point))
    .map((point) => ({
      ...point,
      words: all.flatMap((each) =>
        each === point || (isAboutTheWork(each) && kept.find((other) => isPartOf(each, other)) === point)
          ? each.words
          : [],
      ),
    }));
}
