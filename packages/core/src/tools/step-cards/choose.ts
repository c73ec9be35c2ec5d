// Which of a lesson's steps go on the cards. A child follows them in turn, so a run with no gap beats scattered good ones.
import { firstWord } from '../../lesson/verbs';
import { overlap } from '../../text/words';
import { holdsTwoJobs, joined, whole } from './join';
import { isSameStep, type Step } from './steps';

/** Below this a card is nearly always wrong, and a blank one serves better. */
const FAINTEST = 0.18;
const FAINTEST_STATED = 0.04;
const SURE = 0.4;
const SAME_STEP = 0.7;
/** The least that a step counts for when pupils surely do it, however unfamiliar its words are to the ranker. */
const STATED = 0.45;
const NUMBERED = 0.7;
const WORTH_A_MENTION = 0.5;
const ENDING_BONUS = 0.1;
/** What it costs to leave a sure step out from between two cards. */
const GAP = 0.07;
/** What it costs to put two actions on one card. */
const JOIN = 0.25;

const BEFORE_THE_WORK =
  /starter|warm|hook|intro|input|do now|\bdna?\b|bell|engage|opening|launch|i do|model|direct|mini.?lesson|anticipatory|retrieval|minds on/i;
const BESIDE_THE_WORK =
  /^(?:(?:Watch|Listen to) (?:the teacher|how)|Answer the question|Talk to your partner|Call out|Clear away|Rinse|Tidy|Throw away|Get changed|Move one|Stand (?:behind|round)|Switch|Swap (?:jobs|roles))|\bat \d+[.:]\d\d$/;

const wording = (step: Step) => step.text.replace(/^Place /, 'Put ');
const areAlike = (a: Step, b: Step) =>
  firstWord(wording(a)) === firstWord(wording(b)) && overlap(wording(a), wording(b)) >= SAME_STEP;

function leastWorth({ moment, first }: Step, steps: readonly Step[]): number {
  if (!steps.some((each) => each.isStated && each.moment === moment && each.first === first)) return 0;
  return moment.opensNumberedItem && first <= 1 ? NUMBERED : STATED;
}

const asOneCard = ({ worth, text }: Step) => (holdsTwoJobs(text) ? worth / 2 : worth);

/** The best wording of each thing that pupils do, in lesson order. */
function distinctSteps(steps: readonly Step[]): Step[] {
  const kept = new Set<Step>();
  const open = steps.filter((step) => step.worth >= (step.isStated ? FAINTEST_STATED : FAINTEST));
  for (const step of open.sort((a, b) => asOneCard(b) - asOneCard(a)))
    if (![...kept].some((other) => isSameStep(step, other) || areAlike(step, other))) kept.add(step);
  const distinct = steps
    .filter((step) => kept.has(step))
    .filter((step, place, all) => !step.isLeadIn || all[place + 1]?.moment !== step.moment);
  return distinct.map((step) => ({
    ...whole(step, steps, distinct),
    worth: Math.max(step.worth, leastWorth(step, open)),
  }));
}

const valueOf = ({ worth, text, moment }: Step) =>
  worth * (BEFORE_THE_WORK.test(moment.heading ?? '') ? 0.65 : 1) * (BESIDE_THE_WORK.test(text) ? 0.65 : 1);

interface Run {
  cards: Step[];
  value: number;
}

const best = (runs: readonly (Run | undefined)[]) =>
  runs.reduce((a, b) => (b && (!a || b.value > a.value) ? b : a), undefined);

/** The `count` cards that hold most of the work, in lesson order, or fewer when the lesson has too few steps. */
export function chooseSteps(proposed: readonly Step[], count: number): Step[] {
  const steps = distinctSteps(proposed);
  const ending = steps.filter((step) => step.worth >= SURE).pop();
  const values = steps.map((step) => valueOf(step) + (step === ending ? ENDING_BONUS : 0));
  const wanted = Math.min(count, steps.length);
  // runs[i][n] is the best run of n cards from the first i steps.
  const runs: (Run | undefined)[][] = [[{ cards: [], value: 0 }]];
  const grown = (run: Run | undefined, value: number, ...cards: Step[]) =>
    run && { cards: [...run.cards, ...cards], value: run.value + value };

  steps.forEach((step, i) => {
    const before = steps[i - 1];
    const pair = before && Math.min(before.worth, step.worth) >= SURE && joined(before, step, proposed);
    runs.push(
      Array.from({ length: wanted + 1 }, (_, n) =>
        best([
          grown(runs[i]![n], n > 0 && n < wanted && step.worth >= SURE ? -GAP : 0),
          grown(runs[i]![n - 1], values[i]!, step),
          pair ? grown(runs[i - 1]![n - 1], values[i - 1]! + values[i]! - JOIN, pair) : undefined,
        ]),
      ),
    );
  });
  return runs[steps.length]![wanted]!.cards;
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
