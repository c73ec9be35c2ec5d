// The ranker favours short cards. These give back the words that a short one would lose.
import { hasActionsApart, holdsTwoJobs, isDoneAtOnce, laterActions } from './jobs';
import { isSameStep, type Step } from './steps';

// What says how the action is done, or finishes a list that it began.
const SAYS_HOW =
  /^,? (?:each \w+ing|using|with|including|until|so (?:that|it|you)|to show|making sure|\w+ing with|explaining)\b/;
const ENDS_A_LIST = /^(?:, (?:\S+ ){0,2}[^\s,]+)+,? (?:and|or) (?!it |they |else )/;

/** The step with the rest of its own instruction, where that fits on the card and is no other step. */
export function whole(step: Step, proposed: readonly Step[], others: readonly Step[]): Step {
  const longer = proposed.filter((each) => {
    if (each.moment !== step.moment || !each.text.startsWith(step.text)) return false;
    const rest = each.text.slice(step.text.length);
    return (
      (SAYS_HOW.test(rest) || ENDS_A_LIST.test(rest)) &&
      laterActions(rest).length === 0 &&
      !others.some((other) => other !== step && isSameStep(each, other))
    );
  });
  return longer.sort((a, b) => b.worth - a.worth)[0] ?? step;
}

/** The lesson's own wording of two neighbouring steps as one card, if they are one job. */
export const joined = (first: Step, second: Step, proposed: readonly Step[]): Step | undefined =>
  proposed.find(
    ({ moment, last, text }) =>
      moment === first.moment &&
      moment === second.moment &&
      last === second.last &&
      text.startsWith(`${first.text} and `) &&
      !holdsTwoJobs(text) &&
      (isDoneAtOnce(text) || !(first.isOneAction || second.isOneAction || hasActionsApart(text))),
  );
