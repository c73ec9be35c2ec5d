// Places what the teacher saw on a step, and names the demand that it may point to.
import { similarity, type Kit } from '../../compose/kit';
import type { Load, Stall } from '../../practice/demands/demand';
import { sum } from '../../task/minutes';
import { contentStems, wordSet } from '../../text/words';
import { weightOf, type RatedStep } from './loads';
import { signsIn, troublesIn, type Sign } from './signs';
import { toldIn, type Told } from './told';

export interface StickingPoint {
  step: RatedStep;
  load: Load;
  /** The teacher's account points at this step, as opposed to its being the heaviest. */
  isPlaced: boolean;
  /** It is set off by something that can happen at any step. */
  isAnywhere?: boolean;
}

const FOR_ITS_SORT = 0.55;
const FOR_A_SHARED_WORD = 0.2;
const A_TIE = 0.05;
const SURE_STEP = 0.3;
const SURER_THAN_TOLD = 0.8;
const MOST_POINTS = 2;
const THEN_NOTHING = /\b(?:then|and) (?:just )?(?:stops?|nothing|sits|stalls)\b|^(?:stops?|stalls?|stuck) after\b/i;
const NEVER_REACHED = /\b(?:never|doesn't|don't) (?:gets? (?:to|as far as|on ?to)|reach)/i;
const SAYS_LITTLE = wordSet(
  'get work tim start go mak put tak just on first next last end day every whil then thing say keep',
);

const heaviest = (steps: readonly RatedStep[]) => [...steps].sort((a, b) => weightOf(b) - weightOf(a))[0]!;

/** How many words each step shares with a clause. A word counts for less the more steps have it, and a verb double. */
function sharedWords(clause: string, steps: readonly RatedStep[]): number[] {
  const said = new Set(contentStems(clause).filter((word) => !SAYS_LITTLE.has(word) && !/\d/.test(word)));
  // A thing is often named for what is done with it: "the sharpener".
  for (const word of [...said]) said.add(word.replace(/(?<=\w{4})er$/, ''));
  const words = steps.map((step) => [...new Set(contentStems(step.text))]);
  const worth = (word: string, place: number) =>
    said.has(word) ? (place === 0 ? 2 : 1) / words.filter((each) => each.includes(word)).length : 0;
  return words.map((each) => Math.min(2, sum(each.map(worth))));
}

/** From 0 to 1: how usual a place each step is for the stall, beside the task's other steps. */
function usualness(steps: readonly RatedStep[], stall?: Stall): number[] {
  const present = stall?.at.filter((kind) => steps.some((step) => step.kind === kind)) ?? [];
  const sureness = stall?.isOutcome ? 0.3 : stall?.onlyThere ? 2 : 1;
  return steps.map(({ kind, raised }) => {
    if (raised.some(({ demand }) => demand === stall?.demand)) return Math.max(1, sureness);
    return kind && present.includes(kind) ? sureness / (1 + present.indexOf(kind)) : 0;
  });
}

async function stepFor(kit: Kit, steps: readonly RatedStep[], words: string, stall?: Stall) {
  const [said, shared, usual] = [await kit.embed(words), sharedWords(words, steps), usualness(steps, stall)];
  const scores = await Promise.all(
    steps.map(
      async ({ text }, at) =>
        similarity(said, await kit.embed(text)) / 2 + shared[at]! * FOR_A_SHARED_WORD + usual[at]! * FOR_ITS_SORT,
    ),
  );
  const most = Math.max(...scores);
  return most >= SURE_STEP ? steps[scores.findIndex((score) => score > most - A_TIE)] : undefined;
}

/** "Copies the title then stops" is about the step after, and "never gets to the graph" about one before. */
function stepBeside(account: string, steps: readonly RatedStep[]): RatedStep | undefined {
  const [done, unreached] = [THEN_NOTHING.test(account), account.split(NEVER_REACHED)[1]];
  const shared = sharedWords(unreached ?? account, steps);
  const named = Math.max(...shared) >= 1 ? steps[shared.indexOf(Math.max(...shared))] : undefined;
  if (!named) return undefined;
  if (unreached) return heaviest(steps.slice(0, Math.max(1, named.number - 1)));
  // The library's order may not be the pupil's, so after one of its steps the work itself is what has not begun.
  return done ? (named.own ? steps[named.number] : steps.find(({ piece }) => piece)) : undefined;
}

async function place(kit: Kit, steps: readonly RatedStep[], account: string, words: string, stall?: Stall) {
  const numbered = steps[Number(/\bstep (\d+)/i.exec(account)?.[1]) - 1];
  const isGeneral = !stall || stall.isOutcome;
  const troubles = troublesIn(account).join(', ');
  const usual = steps.find(({ kind }) => kind && stall?.at.includes(kind));
  const placed =
    numbered ??
    (isGeneral ? stepBeside(account, steps) : undefined) ??
    (words ? await stepFor(kit, steps, words, stall) : undefined) ??
    (troubles && (isGeneral || usual) ? await stepFor(kit, steps, troubles, stall) : undefined);
  const step = placed ?? (stall?.demand === 'starting' ? (usual ?? steps[0]!) : heaviest(steps));
  const isAnywhere = !isGeneral && !placed && !usual && stall.demand !== 'starting' && steps.every(({ own }) => own);
  return { step, load: stall ?? step.usual, isPlaced: placed !== undefined, isAnywhere };
}

async function placeTold(
  kit: Kit,
  steps: readonly RatedStep[],
  account: string,
  { words, load, isAnEvent, isAtTheStart }: Told,
): Promise<StickingPoint> {
  const clause = isAnEvent ? undefined : troublesIn(account).find((each) => each.includes(words));
  const placed =
    (await stepFor(kit, steps, words)) ??
    (clause ? await stepFor(kit, steps, clause) : undefined) ??
    (isAtTheStart ? steps[0] : undefined);
  return { step: placed ?? heaviest(steps), load, isPlaced: placed !== undefined, isAnywhere: !placed };
}

/** A clause that only names a step, as in "the folding, and waiting", is a sticking point with no sign of its own. */
function onlyNamed(account: string, steps: readonly RatedStep[], signs: readonly Sign[]): StickingPoint[] {
  const [first = ''] = troublesIn(account);
  const shared = sharedWords(first, steps);
  const step = steps[shared.indexOf(2)];
  const isAName = /^(?:the \w+|\w+ing)(?: \w+){0,2}$/i.test(first) && !signs.some(({ words }) => words.includes(first));
  return step && isAName ? [{ step, load: step.usual, isPlaced: true }] : [];
}

/** The likeliest sticking point, then a second where the account gives a separate sign of its own. */
export async function findStickingPoints(
  kit: Kit,
  steps: readonly RatedStep[],
  typed: string,
): Promise<StickingPoint[]> {
  const account = typed.replace(/’/g, "'").replace(/\b(can|won|don|doesn)t\b/gi, "$1't");
  const found = account ? await signsIn(kit, account, steps) : [];
  // The teacher's own words give way only to a library entry that is nearly the same account.
  const sure = found.filter(({ stall, score }) => !stall.isOutcome && score >= SURER_THAN_TOLD);
  const told = toldIn(account).filter(
    ({ words, isAnEvent }) =>
      !sure.some((sign) => sign.words.includes(words) && !(isAnEvent && sign.stall.at.length === 0)),
  );
  const standsBeside = (sign: Sign) =>
    !told.some(({ words }) => sign.words.includes(words)) &&
    (sure.includes(sign) || (sign.cued && !sign.stall.isOutcome && usualness(steps, sign.stall).some(Boolean)));
  const signs = told.length > 0 ? found.filter(standsBeside) : found;
  if (signs.length + told.length === 0) return [await place(kit, steps, account, '')];
  const points = await Promise.all(
    [...told, ...signs]
      .sort((a, b) => account.indexOf(a.words) - account.indexOf(b.words))
      .map((each) =>
        'stall' in each ? place(kit, steps, account, each.words, each.stall) : placeTold(kit, steps, account, each),
      ),
  );
  const named = onlyNamed(account, steps, signs).filter(({ step }) => !points.some((point) => point.step === step));
  return [...named, ...points].slice(0, MOST_POINTS);
}
