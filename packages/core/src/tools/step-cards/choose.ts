// Which of a lesson's steps go on the cards. A child follows them in turn, so each must make sense after those before it.
import { distinctSteps, echoes } from './distinct';
import { trustIn } from './doubts';
import { joined } from './join';
import { needsOf, type Need } from './needs';
import { isSameStep, type Step } from './steps';
import { couldFinishTheWork, isAskedAloud, isTheWorkItself, valueOf } from './value';

const SURE = 0.4;
const WORTH_A_MENTION = 0.5;
const ENDING_BONUS = 0.1;
/** The last piece of work in a typed plan is what finishes it. */
const FINISH_BONUS = 0.15;
/** So few cards have room only for the heart of the work. */
const FEWEST_CARDS = 4;
/** Hands are washed before food is touched, however few the cards. */
const HYGIENE_BONUS = 0.3;
/** What it costs to pass over a sure step, between two cards or earlier in the first card's stage or a short plan. */
const GAP = 0.05;
const LONGEST_GAP = 3;
/** How much of its worth the lesser of two actions adds to a card that they share. */
const SECOND_ACTION = 0.25;
/** A card that keeps less of its worth than this sets nothing up for the next. */
const CLEAR = 0.5;
/** How much of its worth a card keeps after one that says much the same. */
const ECHO = 0.5;
/** How much of its worth a spoken question keeps for each one before it, so that talk does not crowd out the work. */
const ANOTHER_QUESTION = 0.7;
/** What a step that the lesson only takes for granted is worth. */
const USUAL = 0.21;
const ECHO_REACH = 15;
const RUNS_KEPT = 20;

/** A step, or two neighbouring steps that are one job, as it could go on a card. */
interface Option {
  card: Step;
  places: number[];
  value: number;
  needs: Need[];
  /** The places of earlier steps that say much the same. */
  echoed: number[];
}

interface Run {
  cards: Step[];
  /** The places of the steps that its cards make clear. */
  clear: number[];
  /** The place after its last step. */
  end: number;
  value: number;
}

function optionsAt(
  place: number,
  steps: readonly Step[],
  values: readonly number[],
  proposed: readonly Step[],
): Option[] {
  const [step, next] = [steps[place]!, steps[place + 1]];
  const option = (card: Step, places: number[], value: number) => ({
    card,
    places,
    value,
    needs: needsOf(card, place, steps),
    echoed: steps
      .slice(0, place)
      .flatMap((earlier, at) => (place - at <= ECHO_REACH && echoes(earlier, card) ? at : [])),
  });
  const pair = next && joined(step, next, proposed);
  if (!pair) return [option(step, [place], values[place]!)];
  const [less, more] = [values[place]!, values[place + 1]!].sort((a, b) => a - b);
  return [option(step, [place], values[place]!), option(pair, [place, place + 1], more! + less! * SECOND_ACTION)];
}

function grown(
  run: Run,
  { card, places, value, needs, echoed }: Option,
  steps: readonly Step[],
  sure: ReadonlySet<Step>,
): Run {
  const unmet = needs.filter(({ metBy }) => !metBy.some((place) => run.clear.includes(place)));
  const clarity = unmet.reduce((share, { otherwise }) => share * otherwise, 1);
  const novelty = echoed.some((place) => run.clear.includes(place)) ? ECHO : 1;
  const variety = isAskedAloud(card) ? ANOTHER_QUESTION ** run.cards.filter(isAskedAloud).length : 1;
  const gain = value * clarity * novelty * variety;
  const passed = steps
    .slice(Math.max(run.end, places[0]! - LONGEST_GAP * 2), places[0])
    .filter(
      (step) =>
        sure.has(step) &&
        (run.cards.length > 0 ||
          (!step.isBeforeTheWork && (step.isExpected || step.moment.heading === card.moment.heading))),
    );
  return {
    cards: [...run.cards, card],
    clear: clarity >= CLEAR ? [...run.clear, ...places] : run.clear,
    end: places[0]! + places.length,
    value:
      run.value +
      (card.isExpected ? Math.max(gain, USUAL + gain / 10) : gain) -
      GAP * Math.min(passed.length, LONGEST_GAP),
  };
}

const best = (runs: readonly Run[]) => [...runs].sort((a, b) => b.value - a.value).slice(0, RUNS_KEPT);

/**
 * The `count` cards that hold most of the work, in lesson order. There are fewer when the lesson has too few steps, or
 * when doubtful ones would serve worse than the usual steps, of which `usualWith` says how many could go with the rest.
 */
export function chooseSteps(proposed: readonly Step[], count: number, usualWith = (_: readonly Step[]) => 0): Step[] {
  const steps = distinctSteps(proposed).filter((step) => trustIn(step) > 0);
  const ending = steps.filter((step) => valueOf(step) >= WORTH_A_MENTION).pop();
  const keepsItsFinish = count > FEWEST_CARDS && steps.some(({ isOneAction }) => isOneAction);
  const finish = steps
    .filter((step) => keepsItsFinish && valueOf(step) >= WORTH_A_MENTION && couldFinishTheWork(step))
    .pop();
  const values = steps.map(
    (step, place) =>
      valueOf(step) +
      (step === finish ? FINISH_BONUS : step === ending ? ENDING_BONUS : 0) +
      (place < 3 && /^Wash (?:your )?hands/.test(step.text) ? HYGIENE_BONUS : 0),
  );
  const sure = new Set(steps.filter((step) => step.worth >= SURE && isTheWorkItself(step)));
  const wanted = Math.min(count, steps.length);
  // runs[n] holds the best runs of n cards so far.
  const runs = Array.from({ length: wanted + 1 }, (): Run[] => []);
  runs[0]!.push({ cards: [], clear: [], end: 0, value: 0 });
  steps.forEach((_, place) => {
    const options = optionsAt(place, steps, values, proposed);
    for (let n = wanted; n > 0; n--) {
      const longer = runs[n - 1]!.filter(({ end }) => end <= place).flatMap((run) =>
        options.map((option) => grown(run, option, steps, sure)),
      );
      // The newest are kept whatever their value, since the next step may need this one.
      const canFinish = longer.filter(({ end }) => steps.length - end >= wanted - n);
      runs[n] = [...new Set([...best(runs[n]!), ...best(longer), ...best(canFinish).slice(0, 1)])];
    }
  });
  const filled = runs.flatMap(best).map((run) => {
    const added = run.cards.length > 0 ? Math.min(usualWith(run.cards), count - run.cards.length) : 0;
    return { ...run, value: run.value + added * USUAL, size: run.cards.length + added };
  });
  const fullest = Math.max(...filled.map(({ size }) => size));
  return best(filled.filter(({ size }) => size === fullest))[0]!.cards;
}

/** The steps that pupils surely do between the first card and the last, and that no card had room for. */
export function stepsLeftOut(proposed: readonly Step[], chosen: readonly Step[]): Step[] {
  const steps = distinctSteps(proposed);
  const onACard = steps.map((step) => chosen.some((card) => isSameStep(step, card)));
  const [first, last] = [onACard.indexOf(true), onACard.lastIndexOf(true)];
  return steps.filter(
    (step, place) =>
      place > first &&
      place < last &&
      !onACard[place] &&
      valueOf(step) >= WORTH_A_MENTION &&
      step.last - step.first >= 3,
  );
}

/** What could take a chosen card's place and keep the order: another step near it, or another wording. */
export function sparesFor(place: number, chosen: readonly Step[], steps: readonly Step[]): Step[] {
  const others = chosen.filter((_, index) => index !== place);
  const [from, to] = [chosen[place - 1], chosen[place + 1]].map(
    (card) => card && steps.findIndex((step) => isSameStep(step, card)),
  );
  return steps
    .slice(from, to)
    .filter((step) => step.text !== chosen[place]!.text && step.worth >= SURE / 2)
    .filter((step) => !others.some((other) => isSameStep(step, other)))
    .sort((a, b) => b.worth - a.worth)
    .slice(0, 2);
}
