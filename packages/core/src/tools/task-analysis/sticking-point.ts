// Places each thing that the teacher saw on a step, and names the demand that it may point to.
import type { Kit } from '../../compose/kit';
import { UNEXPLAINED } from '../../practice/demands/by-step';
import { sentencesOf } from '../../text/sentences';
import { heaviestFirst, loadOf, saysTheSame, usualSnags, type High, type RatedStep } from './loads';
import { LIKELY_STEP, stepLike, stepNamedIn, usualStepFor } from './placing';
import { signIn, troublesIn } from './signs';
import { toldIn } from './told';

export interface StickingPoint extends High {
  /** The teacher's words for it. Empty when it is a prediction. */
  words: string;
  /** Those words point at this step, as opposed to its being the heaviest. */
  isPlaced: boolean;
  /** It can happen at any step, or nothing shows which. */
  isAnywhere?: boolean;
  /** cause: the words show why. outcome: only how it ends. way: only what the pupil does. step: only where. */
  shows: 'cause' | 'outcome' | 'way' | 'step';
}

const MOST_POINTS = 3;
const LIGHT = 1;
const HEAVY = 3;
const SURER_THAN_TOLD = 0.75;
const THEN_NOTHING =
  /\b(?:then|and) (?:just )?(?:stops?|nothing|sits|stalls|that's it)\b|^(?:(?:stops?|stalls?|stuck|straight|right) )?after\b/i;
const AFTER_WHAT_GOES_WELL = /\bbut (?=\S+ \S+ \S)/i;
const BETWEEN_TWO_SIGNS = / and(?<=\S \S{1,20} \S{1,20} and) (?=(?:the|his|her|their) \S+ \S)/i;
const A_NEW_SUBJECT = /^(?:the|his|her|their) /i;
const THROUGHOUT = /\b(?:every|each) (?:step|bit|stage)\b/i;
const IN_PASSING = /\bon the way\b|\bin between\b|^if\b/i;
const NEVER_REACHED = /\b(?:never|doesn't|don't) (?:gets? (?:to|as far as|on ?to)|reach)/i;

/** "Copies the title then stops" is about the step after, and "never gets to the graph" about one before. */
function stepBeside(words: string, steps: readonly RatedStep[]): RatedStep | undefined {
  const unreached = words.split(NEVER_REACHED)[1];
  const named = stepNamedIn(unreached ?? words, steps);
  if (named && unreached) return heaviestFirst(steps.slice(0, Math.max(1, named.number - 1)))[0];
  return named && THEN_NOTHING.test(words) ? steps[named.number] : undefined;
}

function snagSeenIn(words: string, steps: readonly RatedStep[], named?: RatedStep): High | undefined {
  const seen = steps.flatMap((step) =>
    step.snags.flatMap((load) => {
      const sign = load.sign?.exec(words)?.[0];
      return sign
        ? [
            {
              load,
              step,
              worth: sign.length + (load.onlyIfSeen ? 10 : 0) + (step === named && !load.onlyIfSeen ? 8 : 0),
            },
          ]
        : [];
    }),
  );
  return seen.sort((a, b) => b.worth - a.worth)[0];
}

async function pointFor(kit: Kit, words: string, steps: readonly RatedStep[]): Promise<StickingPoint> {
  if (!words) {
    const step = heaviestFirst(steps)[0]!;
    return { step, load: loadOf(step).load, words, isPlaced: false, shows: 'step' };
  }
  const trouble = words.split(AFTER_WHAT_GOES_WELL).at(-1)!;
  const named = stepNamedIn(trouble, steps);
  const snag = snagSeenIn(words, steps, named);
  if (snag) return { load: snag.load, step: snag.step, words, isPlaced: true, shows: 'cause' };

  const meant = named ?? (await stepLike(kit, trouble, steps));
  const placed = stepBeside(trouble, steps) ?? meant;
  const nearest = await stepLike(kit, trouble, steps, LIKELY_STEP);
  const at = (step?: RatedStep, likely = nearest) => ({
    step: step ?? likely ?? heaviestFirst(steps)[0]!,
    words,
    isPlaced: step !== undefined,
    isAnywhere: THROUGHOUT.test(words) || (!step && (!likely || IN_PASSING.test(words))),
  });

  const [sign, told] = [await signIn(kit, words, steps), toldIn(words)];
  const isAtHome = sign?.stall.at.some((kind) => kind === named?.kind);
  if (sign && !sign.stall.isOutcome) {
    const { stall, score } = sign;
    const usual = usualStepFor(stall, steps);
    // A step that only fetches a thing is not where using it goes wrong.
    const fits = named && (isAtHome || !(stall.onlyThere || (usual && named.kind === 'gather')));
    if (!told || (told.isLoose && (!named || isAtHome)) || score >= SURER_THAN_TOLD)
      return { ...at((fits ? named : usual) ?? meant), load: stall, shows: 'cause' };
  }
  // "Never does it" says less about a heavy step than the step itself does.
  if (told?.isLoose && placed && loadOf(placed).weight >= HEAVY)
    return { ...at(placed), load: loadOf(placed).load, shows: 'step' };
  if (told && !(told.isLoose && sign && !placed)) {
    const usual =
      named && named.kind !== 'gather' && !NEVER_REACHED.test(words) && told.at ? named : usualStepFor(told, steps);
    const point = at(usual ?? (told.isAtTheStart ? (named ?? steps[0]) : placed));
    return { ...point, load: told, shows: 'cause', isAnywhere: point.isAnywhere || (told.isAnEvent && !placed) };
  }
  if (!sign) {
    const point = at(placed);
    const { load, weight } = loadOf(point.step);
    return weight > LIGHT && !point.isAnywhere
      ? { ...point, load, shows: 'step' }
      : { ...point, load: UNEXPLAINED, shows: 'way' };
  }
  const point = at(
    placed,
    /^still\b/i.test(words)
      ? steps[0]
      : (usualStepFor(sign.stall, steps) ?? (sign.stall.demand === 'starting' ? steps[0] : undefined)),
  );
  const closer = usualSnags(point.step).find(({ demand }) => demand === sign.stall.demand);
  return { ...point, load: closer ?? sign.stall, shows: 'outcome' };
}

/** "And" joins two signs only when each half makes sense alone: "the sheet is blank and the wrong book goes home". */
async function pointsIn(kit: Kit, words: string, steps: readonly RatedStep[]): Promise<StickingPoint[]> {
  const halves = await Promise.all(words.split(BETWEEN_TWO_SIGNS).map((half) => pointFor(kit, half, steps)));
  const standApart = halves.length === 1 || halves.every(({ shows, isPlaced }) => shows === 'cause' || isPlaced);
  return standApart ? halves : [await pointFor(kit, words, steps)];
}

/** One for each separate sign, in the order they were told. With no account, the heaviest step. */
export async function findStickingPoints(
  kit: Kit,
  steps: readonly RatedStep[],
  typed: string,
): Promise<StickingPoint[]> {
  const account = typed.replace(/’/g, "'").replace(/\b(can|won|don|doesn)t\b/gi, "$1't");
  const troubles = troublesIn(account);
  const all = (await Promise.all(troubles.map((words) => pointsIn(kit, words, steps)))).flat();
  const causes = all.filter(({ shows }) => shows === 'cause');
  const points: StickingPoint[] = [];
  for (const point of all) {
    const isItsOwnSentence =
      A_NEW_SUBJECT.test(point.words) || sentencesOf(account).some((sentence) => sentence.startsWith(point.words));
    const isElsewhere = point.isPlaced && !causes.some(({ step, isAnywhere }) => step === point.step && !isAnywhere);
    const standsAlone =
      point.shows === 'cause' ||
      (isElsewhere && (point.shows !== 'way' || (isItsOwnSentence && stepNamedIn(point.words, steps))));
    const same = points.find(
      ({ load, step, isAnywhere }) =>
        load === point.load ||
        (step === point.step && !isAnywhere && (point.shows !== 'cause' || saysTheSame(load, point.load))),
    );
    const before = points.at(-1);
    const goesBack = /^then\b/i.test(point.words) && before && point.step.number < before.step.number;
    const hasItsPlace = point.isAnywhere ? isItsOwnSentence || 'isAnEvent' in point.load : point.isPlaced && !goesBack;
    if (same) same.words += ` … ${point.words}`;
    // A sign that names no step most likely happens where the one before it does.
    else if (standsAlone)
      points.push(
        hasItsPlace || !before?.isPlaced
          ? point
          : { ...point, step: before.step, isPlaced: true, isAnywhere: before.isAnywhere },
      );
  }
  if (points.length > 1) return points.slice(0, MOST_POINTS);
  const whole = points[0]?.shows === 'cause' ? points[0] : await pointFor(kit, troubles.join(', ') || account, steps);
  const only =
    whole.shows === 'cause'
      ? whole
      : (points[0] ?? all.find(({ shows }) => shows === 'outcome') ?? all.find(({ isPlaced }) => isPlaced) ?? whole);
  return [{ ...only, words: account }];
}
