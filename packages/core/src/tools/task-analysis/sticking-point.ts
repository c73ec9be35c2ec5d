// Places what the teacher saw on a step, and names the demand that it may point to.
import { similarity, type Kit } from '../../compose/kit';
import type { Load, Stall } from '../../practice/demands/demand';
import { STALLS } from '../../practice/demands/stalls';
import { contentStems, wordSet } from '../../text/words';
import { weightOf, type RatedStep } from './loads';

export interface StickingPoint {
  step: RatedStep;
  load: Load;
  /** The teacher's account points at this step, as opposed to its being the heaviest. */
  isPlaced: boolean;
}

const SURE_STALL = 0.5;
const SURE_ANYWHERE = 0.62;
const MUCH_CLOSER = 0.2;
const SURE_STEP = 0.3;
const GOES_WELL = /\b(?:fine|okay|ok|happily|well|no problem|gets? done|great|good|loves?|enjoys?|can do|manages)\b/i;
const THEN_NOTHING = /\b(?:then|and) (?:just )?(?:stops?|nothing|sits|stalls)\b|^(?:stops?|stalls?|stuck) after\b/i;
const SAYS_LITTLE = wordSet(
  'get work tim start go mak put tak just on first next last end day every whil then thing say keep',
);

const heaviest = (steps: readonly RatedStep[]) => [...steps].sort((a, b) => weightOf(b) - weightOf(a))[0];

/** The step that shares most words with a clause. A word counts for less the more steps have it, and a verb double. */
function stepNamedIn(clause: string, steps: readonly RatedStep[]): RatedStep | undefined {
  const said = new Set(contentStems(clause).filter((word) => !SAYS_LITTLE.has(word) && !/\d/.test(word)));
  const words = steps.map((step) => [...new Set(contentStems(step.text))]);
  const worth = (word: string, place: number) =>
    said.has(word) ? (place === 0 ? 2 : 1) / words.filter((each) => each.includes(word)).length : 0;
  const scores = words.map((each) => each.reduce((total, word, place) => total + worth(word, place), 0));
  const best = Math.max(...scores);
  return best >= 0.6 ? steps[scores.indexOf(best)] : undefined;
}

/** "Does the reading, but the writing stalls" is about the writing, and "copies the title then stops" about what follows. */
function stepIn(account: string, steps: readonly RatedStep[]): RatedStep | undefined {
  const trouble = account.split(/\bbut\b/i).at(-1)!;
  const clauses = trouble.split(/[.;,]|\b(?:then|until)\b/i).filter((clause) => !GOES_WELL.test(clause));
  const named = clauses.flatMap((clause) => stepNamedIn(clause, steps) ?? []).at(-1);
  // The library's order may not be the pupil's, so after one of its steps the work itself is what has not begun.
  const next = named?.own ? steps[named.number] : steps.find(({ piece }) => piece);
  if (named) return THEN_NOTHING.test(trouble) ? (next ?? named) : named;
  const numbered = /\bstep (\d+)/i.exec(account)?.[1];
  return numbered ? steps[Number(numbered) - 1] : undefined;
}

/** The steps of the likeliest sort for a stall that the task has. */
const usualPlaces = ({ at }: Stall, steps: readonly RatedStep[]) =>
  at.map((kind) => steps.filter((step) => step.kind === kind)).find((found) => found.length > 0) ?? [];

const possibleIn = (steps: readonly RatedStep[]) =>
  STALLS.filter((stall) => !stall.onlyThere || usualPlaces(stall, steps).length > 0);

/** A telling word first, then a general sign, then a close likeness. */
async function stallIn(kit: Kit, account: string, steps: readonly RatedStep[]): Promise<Stall | undefined> {
  const ranked = await kit.rank(possibleIn(steps), account);
  const cued = possibleIn(steps).flatMap((stall) => ranked.find(({ entry, cued }) => entry === stall && cued) ?? []);
  const telling = cued.filter(({ entry }) => !entry.isOutcome);
  const [first] = telling;
  const closer = telling.find(({ score }) => first && score > first.score + MUCH_CLOSER);
  const isAtHome = (stall: Stall) => stall.isOutcome || stall.at.length === 0 || usualPlaces(stall, steps).length > 0;
  const like = ranked.find(
    ({ entry, score, cued }) => !cued && score >= (isAtHome(entry) ? SURE_STALL : SURE_ANYWHERE),
  );
  const general = cued.find(({ entry }) => entry.isOutcome);
  return (closer ?? first ?? general ?? like)?.entry;
}

/** The step that the account is plainly about although they share no word. */
async function stepLike(
  kit: Kit,
  account: string,
  steps: readonly RatedStep[],
  sure = SURE_STEP,
): Promise<RatedStep | undefined> {
  const said = await kit.embed(account);
  const scores = await Promise.all(steps.map(async ({ text }) => similarity(said, await kit.embed(text))));
  const best = Math.max(...scores);
  return best >= sure ? steps[scores.indexOf(best)] : undefined;
}

async function place(kit: Kit, steps: readonly RatedStep[], account: string, stall?: Stall): Promise<StickingPoint> {
  const named = stepIn(account, steps);
  const places = stall ? usualPlaces(stall, steps) : [];
  const isOpen = places.length > 1 && places[0]!.own && stall?.demand !== 'starting';
  const usual = isOpen ? await stepLike(kit, account, places, -1) : places[0];
  // A shared noun, or any word shared with a step that the library supplied, is weaker evidence than the sort of step.
  const namesItsVerb = named && contentStems(account).includes(contentStems(named.text)[0]!);
  const fitsTheStall = named?.kind && stall?.at.includes(named.kind);
  const isNamedSurely = named?.own && (fitsTheStall || (!stall?.onlyThere && (namesItsVerb || stall?.isOutcome)));
  const placed = isNamedSurely
    ? named
    : (usual ?? named ?? (account && (!stall || stall.isOutcome) ? await stepLike(kit, account, steps) : undefined));
  const step =
    placed ?? (stall?.demand === 'starting' ? (steps.find(({ own }) => own) ?? steps[0]!) : heaviest(steps)!);
  return { step, load: stall ?? step.usual, isPlaced: placed !== undefined };
}

/** The likeliest sticking point, then a second where the account gives a separate sign of its own. */
export async function findStickingPoints(
  kit: Kit,
  steps: readonly RatedStep[],
  typed: string,
): Promise<StickingPoint[]> {
  const account = typed.replace(/’/g, "'").replace(/\b(can|won|don|doesn)t\b/gi, "$1't");
  const stall = account ? await stallIn(kit, account, steps) : undefined;
  const clauses = account.split(/[.;,] | or /).filter((clause) => !GOES_WELL.test(clause));
  const apart =
    stall && clauses.some((clause) => stall.cue.test(clause))
      ? clauses.filter((clause) => !stall.cue.test(clause))
      : [];
  for (const clause of apart) {
    const other = possibleIn(steps).find(({ cue }) => cue.test(clause));
    if (!other || other.isOutcome || other.demand === stall?.demand) continue;
    return [await place(kit, steps, account.replace(clause, ''), stall), await place(kit, steps, clause, other)];
  }
  return [await place(kit, steps, account, stall)];
}
