// The moves that could go on the page, and how far each can be trusted.
import type { Kit } from '../../compose/kit';
import type { Moment } from '../../lesson/lesson';
import { familyOf, type Family } from '../../practice/moves/family';
import { MOVE_LIMIT, type Advice, type Situation } from '../../practice/moves/situation';
import { LENSES, type Lens } from '../../practice/tags';
import { instructionsIn } from '../../practice/triggers/instructions';
import { agreementOf, type Hit, type Trigger } from '../../practice/triggers/trigger';
import { fill } from '../../text/template';
import { clarity } from './clarity';

/** The words of the lesson that a move sits under. */
export interface Place {
  index: number;
  quote: string;
}

export interface Option extends Place {
  lens: Lens;
  text: string;
  /** The id of the library entry that it comes from. */
  source: string;
  merit: number;
  /** How often this kind of moment shuts a pupil out, where that is known. */
  weight?: number;
  /** Its entry's moves all make the same change, so one is enough. */
  alone?: boolean;
  /** The cue that it rests on, where that could have another sense. */
  hit?: Hit<Trigger>;
}

const SHORTLIST = 5;
const AGREEMENT = { usual: 0.5, worth: 1.5 };
const BY_VERB_ALONE = { sure: 0.3, unsure: -0.2 };

/** How far to trust that the moment is of the trigger's kind, and that its quote shows it. */
const sureness = ({ isMainAction, recurrences, moment, quote }: Hit<unknown>) =>
  (isMainAction ? 0.7 : 0) + (recurrences > 1 ? 0.2 : 0) + clarity(moment, quote);

/** An everyday verb says little about a moment, so only its most natural moves are worth much. */
const standing = ({ weight }: Advice, rank: number) => (rank === 0 ? 0.3 : -(weight === 0 ? 0.2 : 0.1) * rank);

/** An entry's moves at one place. One with a gap that `values` cannot fill is left out. */
export function adviceOptions(
  advice: Advice,
  { index, quote }: Place,
  trust: number,
  values: Record<string, string | undefined> = {},
): Option[] {
  const { id: source, weight } = advice;
  return advice.moves.flatMap(([lens, , template], rank) => {
    const text = fill(template, values);
    const merit = 0.45 * weight + trust + standing(advice, rank);
    return text.includes('{') || text.length > MOVE_LIMIT ? [] : [{ lens, text, source, index, quote, merit, weight }];
  });
}

/** `words` is the lesson's own list of key words, if it has one. */
export const situationOptions = (hits: readonly Hit<Situation>[], words?: string): Option[] =>
  hits.flatMap((hit) =>
    adviceOptions(hit.trigger, hit, sureness(hit), { thing: hit.thing, words }).map((option) => ({ ...option, hit })),
  );

const movesOf = (family: Family, { index, quote }: Place, trust: number): Option[] =>
  LENSES.map((lens) => {
    const merit = trust + (family.minor?.includes(lens) ? -0.4 : 0.5) - (family.companyOnly ? 0.4 : 0);
    return { lens, text: family.moves[lens], source: family.id, index, quote, merit };
  });

/** Broader moves, which rank below a narrow situation's own. */
export function familyOptions(hits: readonly Hit<Situation | Family>[], families: readonly Family[]): Option[] {
  const placed = hits.flatMap((hit) => {
    const family = families.find((each) => each === hit.trigger || each.situations.includes(hit.trigger.id));
    return family ? [{ hit, family }] : [];
  });
  const named = new Set(placed.filter(({ family }) => !family.companyOnly).map(({ hit }) => hit.index));
  return placed.flatMap(({ hit, family }) => {
    if (family.companyOnly && named.has(hit.index)) return [];
    const trust = sureness(hit) - (family === hit.trigger ? 0.2 : 0);
    return movesOf(family, hit, trust).map((option) => ({ ...option, hit }));
  });
}

/** The same for instructions that no cue knows, going by the verb alone. */
export const instructionOptions = (moments: readonly Moment[], families: readonly Family[]): Option[] =>
  instructionsIn(moments).flatMap((each) => {
    const family = familyOf(each, families);
    const trust = BY_VERB_ALONE[each.isSure ? 'sure' : 'unsure'];
    return family ? movesOf(family, each, trust + clarity(each.moment, each.quote)) : [];
  });

/** The best few for each lens whose cue has the right sense. Only these are embedded, however long the lesson. */
export async function shortlist(
  kit: Kit,
  options: readonly Option[],
  lenses: readonly Lens[],
  fits: (option: Option) => boolean,
): Promise<Option[]> {
  const kept: Option[] = [];
  for (const option of options.filter(({ lens }) => lenses.includes(lens)).sort((a, b) => b.merit - a.merit)) {
    const rivals = kept.filter(({ lens }) => lens === option.lens);
    const hasTwins = rivals.filter(({ text }) => text === option.text).length > 1;
    if (rivals.length === SHORTLIST || hasTwins || !fits(option)) continue;
    const agreement = option.hit ? await agreementOf(kit, option.hit) : AGREEMENT.usual;
    if (agreement > 0) kept.push({ ...option, merit: option.merit + AGREEMENT.worth * (agreement - AGREEMENT.usual) });
  }
  return kept;
}
