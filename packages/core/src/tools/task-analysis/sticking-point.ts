// Places each thing that the teacher saw on a step, and names the demand that it may point to.
import type { Kit } from '../../compose/kit';
import { ANY_STEP, UNEXPLAINED } from '../../practice/demands/by-step';
import { sentencesOf } from '../../text/sentences';
import { fill } from '../../text/template';
import { heaviestFirst, loadOf, saysTheSame, usualSnags, type High, type RatedStep } from './loads';
import { nearestStep, stepLike, stepNamedIn, usualStepFor } from './placing';
import { signIn, troublesIn } from './signs';
import { asQuoted, isQuotable, toldIn } from './told';

export interface StickingPoint extends High {
  /** The teacher's words for it. Empty when it is a prediction. */
  words: string;
  /** Those words point at this step, as opposed to its being the heaviest. */
  isPlaced: boolean;
  /** It is set off by something that can happen at any step. */
  isAnywhere?: boolean;
  /** cause: the words show why. outcome: only how it ends. way: only what the pupil does. step: only where. */
  shows: 'cause' | 'outcome' | 'way' | 'step';
}

const MOST_POINTS = 3;
const SURER_THAN_TOLD = 0.75;
const THEN_NOTHING =
  /\b(?:then|and) (?:just )?(?:stops?|nothing|sits|stalls|that's it)\b|^(?:(?:stops?|stalls?|stuck|straight|right) )?after\b/i;
const A_NAME = /^(?:at )?(?:the|step|(?!\w*thing)\w+ing)\b(?: \S+){0,4}$|^\w+$/i;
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
  const named = stepNamedIn(words, steps);
  const snag = snagSeenIn(words, steps, named);
  if (snag) return { load: snag.load, step: snag.step, words, isPlaced: true, shows: 'cause' };

  const [sign, told] = [await signIn(kit, words, steps), toldIn(words)];
  const cause =
    sign && !sign.stall.isOutcome && (!told || told.isLoose || sign.score >= SURER_THAN_TOLD) ? sign.stall : undefined;
  const at = (step: RatedStep | undefined, otherwise = heaviestFirst(steps)[0]!) => ({
    step: step ?? otherwise,
    words,
    isPlaced: step !== undefined,
  });
  if (cause) {
    const usual = usualStepFor(cause, steps);
    // A step that only fetches a thing is not where using it goes wrong.
    const fits = named && (cause.at.includes(named.kind!) || !(cause.onlyThere || (usual && named.kind === 'gather')));
    return { ...at((fits ? named : usual) ?? (await stepLike(kit, words, steps))), load: cause, shows: 'cause' };
  }
  const placed = stepBeside(words, steps) ?? named ?? (await stepLike(kit, words, steps));
  if (told && !(told.isLoose && sign && !placed)) {
    const usual =
      named && named.kind !== 'gather' && !NEVER_REACHED.test(words) && told.at ? named : usualStepFor(told, steps);
    return {
      ...at(usual ?? (told.isAtTheStart ? (named ?? steps[0]) : placed), await nearestStep(kit, words, steps)),
      load: told,
      shows: 'cause',
      isAnywhere: told.isAnEvent && !placed,
    };
  }
  if (!sign) {
    const point = at(placed, words ? await nearestStep(kit, words, steps) : undefined);
    const { load } = loadOf(point.step);
    // A step's usual demand may have nothing to do with what was seen, unless the words only name the step.
    if (!words || (A_NAME.test(words) && load !== ANY_STEP) || !isQuotable(words))
      return { ...point, load, shows: 'step' };
    return {
      ...point,
      load: { ...UNEXPLAINED, support: fill(UNEXPLAINED.support, { it: asQuoted(words) }) },
      shows: 'way',
    };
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

/** One for each separate sign, in the order they were told. With no account, the heaviest step. */
export async function findStickingPoints(
  kit: Kit,
  steps: readonly RatedStep[],
  typed: string,
): Promise<StickingPoint[]> {
  const account = typed.replace(/’/g, "'").replace(/\b(can|won|don|doesn)t\b/gi, "$1't");
  const troubles = troublesIn(account);
  const all = await Promise.all(troubles.map((words) => pointFor(kit, words, steps)));
  const causes = all.filter(({ shows }) => shows === 'cause');
  const points: StickingPoint[] = [];
  for (const point of all) {
    const isItsOwnSentence = sentencesOf(account).some((sentence) => sentence.startsWith(point.words));
    const isElsewhere = point.isPlaced && !causes.some(({ step }) => step === point.step);
    const standsAlone =
      point.shows === 'cause' ||
      (isElsewhere && (point.shows !== 'way' || (isItsOwnSentence && stepNamedIn(point.words, steps))));
    const same = points.find(
      ({ load, step }) =>
        load === point.load || (step === point.step && (point.shows !== 'cause' || saysTheSame(load, point.load))),
    );
    if (same) same.words += ` … ${point.words}`;
    // A sign that names no step most likely happens where the one before it does.
    else if (standsAlone)
      points.push(
        point.isPlaced || point.isAnywhere || !points.at(-1)
          ? point
          : { ...point, step: points.at(-1)!.step, isPlaced: true },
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
