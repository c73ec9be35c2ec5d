// A lesson gives many wordings of each step, and a step goes on one card at most.
import { contentStems } from '../../text/words';
import { isDoneAtOnce } from './jobs';
import { whole } from './join';
import { leansBack, pointsAway } from './leaning';
import { isSameStep, type Step } from './steps';
import { asOneCard } from './value';

/** Below this a card is nearly always wrong, and a blank one serves better. */
const FAINTEST = 0.18;
const FAINTEST_STATED = 0.04;
const SAME_STEP = 0.7;
/** The least that a step counts for when pupils surely do it, however unfamiliar its words are to the ranker. */
const STATED = 0.35;
const NUMBERED = 0.7;
/** A stated order that names its own work serves better than most questions. */
const WHOLE_TASK = 0.68;
const SETS_WORK =
  /^(?:Write|Rewrite|Build|Design|Create|Compose|Calculate|Make an?|Draw|Sketch|Underline|Circle|Label|List|Measure|Colou?r|Match|Sort|Arrange|Compare|Interview|Research|Complete|Fill in|Describe|Brainstorm|Identify|Explain|Subtract|Solve) /;
/** In a short plan, a wording with exactly one action beats any but a much better one. */
const ONE_ACTION = 0.35;
const NAMES_ITS_WORK = 0.15;

const isWholeTask = ({ text, moment }: Step) =>
  moment.voice !== 'notes' &&
  SETS_WORK.test(text) &&
  / (?:an?|the|your|each) /.test(text) &&
  contentStems(text).length >= 4 &&
  !leansBack(text) &&
  !pointsAway(text) &&
  isDoneAtOnce(text);

const asAWording = (step: Step) =>
  asOneCard(step) + (step.isOneAction ? ONE_ACTION : step.isStated && isWholeTask(step) ? NAMES_ITS_WORK : 0);

const stemsOf = ({ text }: Step) => [
  ...new Set(contentStems(text.replace(/^Place /, 'Put ').replace(/^Answer the question:/, 'Answer'))),
];

function areAlike(a: readonly string[], b: readonly string[]): boolean {
  if (a[0] !== b[0]) return false;
  const [short = [], long = []] = [a, b].sort((x, y) => x.length - y.length);
  const shared = short.filter((stem) => long.includes(stem)).length;
  return (shared >= 4 && shared === short.length) || shared / (a.length + b.length - shared) >= SAME_STEP;
}

/** Nearly all that one of them says is in the other, as when an overview comes before the full instruction. */
export function echoes(first: Step, second: Step): boolean {
  const [short = [], long = []] = [first, second].map(stemsOf).sort((x, y) => x.length - y.length);
  return short.length >= 3 && short.filter((stem) => long.includes(stem)).length > short.length * 0.75;
}

/** "Log in" and "Log out" share all their main words. */
const areSeparate = (a: Step, b: Step) => a.isOneAction && b.isOneAction && a.text !== b.text && stemsOf(a).length <= 2;

function leastWorth(step: Step, steps: readonly Step[]): number {
  const { moment, first } = step;
  if (!steps.some((each) => each.isStated && each.moment === moment && each.first === first)) return 0;
  return moment.opensNumberedItem && first <= 1 ? NUMBERED : isWholeTask(step) ? WHOLE_TASK : STATED;
}

/** The best wording of each thing that pupils do, in lesson order. */
export function distinctSteps(steps: readonly Step[]): Step[] {
  const kept = new Map<Step, string[]>();
  const actions = steps.filter(({ isOneAction }) => isOneAction);
  const holdsSeveral = (step: Step) =>
    new Set(actions.filter((each) => isSameStep(step, each)).map(({ last }) => last)).size > 1;
  const open = steps
    .filter((step) => step.isOneAction || !holdsSeveral(step))
    .filter(
      (step) =>
        step.isOneAction ||
        ((step.isExpected || isWholeTask(step)) && step.isStated) ||
        step.worth >= (step.isStated ? FAINTEST_STATED : FAINTEST),
    );
  for (const step of open.sort((a, b) => asAWording(b) - asAWording(a))) {
    const stems = stemsOf(step);
    if (
      ![...kept].some(([other, its]) => isSameStep(step, other) || (areAlike(stems, its) && !areSeparate(step, other)))
    )
      kept.set(step, stems);
  }
  const distinct = steps
    .filter((step) => kept.has(step))
    .filter((step, place, all) => !step.isLeadIn || all[place + 1]?.moment !== step.moment);
  return distinct.map((step) => ({
    ...whole(step, steps, distinct),
    worth: Math.max(step.worth, leastWorth(step, open)),
  }));
}
