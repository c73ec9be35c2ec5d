// The sentences that point at steps.
import { shortName } from '../../task/naming';
import { withFullStop } from '../../text/sentences';
import { capitalise, listOf, wordCount } from '../../text/words';
import { isQuotable } from './account';
import type { Placed } from './around';
import { heaviestFirst, isSurelyHeavy, type High, type RatedStep } from './loads';
import type { Row } from './rows';
import type { StickingPoint } from './sticking-point';

const LONGEST_NAME = 18;
const LONGEST_ENDS = 60;

function nameOf({ text, actions }: Row): string {
  const name = wordCount(text) <= LONGEST_NAME ? text : (actions[0] ?? text);
  return capitalise(wordCount(name) <= LONGEST_NAME ? name : shortName(name)).replace(/[“"]([^”"]*)[”"]/g, '‘$1’');
}

/** A light first step says little about a task, so one with no name is called after its main step or both its ends. */
export function titleOf(title: string, steps: readonly RatedStep[]): string {
  const [main] = heaviestFirst(steps).filter((step) => isSurelyHeavy(step) && step.kind?.stages);
  if (!steps[0]!.text.startsWith(title) || isSurelyHeavy(steps[0]!)) return title;
  const [first, last] = [steps[0]!, steps.at(-1)!].map(nameOf) as [string, string];
  if (first.length + last.length <= LONGEST_ENDS) return `From “${first}” to “${last}”`;
  return main ? capitalise(shortName(main.actions[0] ?? main.text)) : title;
}

export const onItsStep = ({ load, step }: High): Placed => ({
  load,
  // A row that holds several orders has no short name that is true of it.
  where: `Step ${step.number}${step.actions.length > 1 && wordCount(step.text) > LONGEST_NAME ? '' : `, “${nameOf(step)}”`}`,
});

const asQuoted = (words: string) => `“${words.replace(/^["“]([^"”]*)["”]$/, '$1').replace(/[“”]/g, '"')}”`;

export function describe({ step, load, words, meaning, isPlaced, hasCause, isThroughout }: StickingPoint): string {
  const lead = isThroughout ? 'All the way through, and most of all at step' : isPlaced ? 'Step' : 'Most likely step';
  const quotes = words.filter(isQuotable).map(asQuoted);
  const saw = quotes.length > 0 ? ` You saw: ${listOf(quotes)}.` : '';
  const demand = hasCause
    ? `This may point to a demand on ${load.demand}.`
    : `The main demand here is on ${load.demand}.`;
  return `${lead} ${step.number}: ${withFullStop(nameOf(step))}${saw} ${demand} ${meaning}`;
}

export function predict({ step, load }: High): string {
  const watch = step.kind?.demand === load.demand ? `Watch for ${step.kind.watchFor}` : 'Watch for a long pause there';
  return `Step ${step.number}: ${withFullStop(nameOf(step))} This is a prediction from the task alone: it is where the demand on ${load.demand} is heaviest. ${withFullStop(watch)} Have the first support below ready.`;
}
