// The ranker favours short cards. These give back the words that a short one would lose.
import { isDoingVerb } from '../../lesson/verbs';
import { uncapitalise } from '../../text/words';
import { fitToCard } from './shorten';
import { isSameStep, type Step } from './steps';

// What says how the action is done, or finishes a list that it began.
const SAYS_HOW =
  /^,? (?:each \w+ing|using|with|including|until|so (?:that|it|you)|to show|making sure|\w+ing with|explaining)\b/;
const ENDS_A_LIST = /^(?:, (?:\S+ ){0,2}[^\s,]+)+,? (?:and|or) /;

const actionsAfterTheFirst = (text: string) =>
  [...text.matchAll(/(?:\band|\bthen|,) (?=(\w+) )/g)].filter(([, word]) => isDoingVerb(word!)).length;

/** The step with the rest of its own instruction, where that fits on the card and is no other step. */
export function whole(step: Step, proposed: readonly Step[], others: readonly Step[]): Step {
  const longer = proposed.filter((each) => {
    if (each.moment !== step.moment || !each.text.startsWith(step.text)) return false;
    const rest = each.text.slice(step.text.length);
    return (
      (SAYS_HOW.test(rest) || ENDS_A_LIST.test(rest)) &&
      actionsAfterTheFirst(rest) === 0 &&
      !others.some((other) => other !== step && isSameStep(each, other))
    );
  });
  return longer.sort((a, b) => b.worth - a.worth)[0] ?? step;
}

/** Two actions that the lesson gives in one breath, as one card. Undefined when they are too much for one. */
export function joined(first: Step, second: Step, proposed: readonly Step[]): Step | undefined {
  if (first.moment !== second.moment || second.first - first.last > 3) return undefined;
  const asTyped = proposed.find(
    (each) =>
      each.moment === first.moment &&
      each.last === second.last &&
      each.text.startsWith(first.text) &&
      /^,? (?:and|then) /.test(each.text.slice(first.text.length)),
  );
  const joint = / and |,/.test(first.text + second.text) ? ', then' : ' and';
  const text = asTyped?.text ?? `${first.text}${joint} ${uncapitalise(second.text)}`;
  const isSimple = !/[:?]/.test(text) && actionsAfterTheFirst(text) <= 1 && fitToCard(text)?.text === text;
  return isSimple ? { ...first, text, last: second.last } : undefined;
}
