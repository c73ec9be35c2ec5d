// Every line that is worked out from the chain. The drafter writes them, and the app redoes them after an edit.
import { quoted } from '../../account/clauses';
import { listOf } from '../../text/words';
import { MOST_STEPS, partOf, spanText, splitIntoParts, stagesOf, type Direction } from './stages';

export const HEADINGS = {
  chain: 'The chain',
  stages: 'Teaching stages',
  fading: 'Fading help',
  movingOn: 'When to move on or pause',
  record: 'Record sheet',
} as const;

export const LABELS = { start: 'Starting point', firstStage: 'Stage 1', moveOn: 'Move on' } as const;

type Steps = readonly { text: string }[];

export const numbered = (number: number, text: string): string => `${number}. ${text}`;

export const partLabel = (number: number, count: number): string | undefined =>
  count > MOST_STEPS ? `Part ${partOf(number, count)}` : undefined;

export function partsNotes(count: number): string[] {
  const parts = splitIntoParts(count).map((part) => spanText(part).toLowerCase());
  return parts.length > 1
    ? [`This is too long to learn in one go, so it is in ${parts.length} parts: ${listOf(parts)}.`]
    : [];
}

export function stageRows(steps: Steps, direction: Direction): { text: string; cells: string[] }[] {
  const inParts = steps.length > MOST_STEPS;
  return stagesOf(steps.length, direction).map(({ part, newStep, learner, adult }, index) => ({
    text: `Stage ${index + 1}${inParts ? ` (part ${part})` : ''}`,
    cells: [numbered(newStep, steps[newStep - 1]!.text), spanText(learner), adult ? spanText(adult) : 'Stays nearby'],
  }));
}

export const looksLike = (known: readonly number[]): string =>
  known.length === 0 ? '' : `That looks like ${known.length > 1 ? 'steps' : 'step'} ${listOf(known.map(String))}.`;

export const LOOKS_LIKE = /That looks like steps? \d+(?:(?:,| and) \d+)*\./;

export function firstStage(steps: Steps, direction: Direction): string {
  const step = steps[direction === 'forward' ? 0 : steps.length - 1];
  const first = step ? quoted(step.text) : 'one step';
  const order =
    direction === 'forward'
      ? `The learner begins with ${first}, and you give full help with the rest.`
      : `You give full help with the earlier steps, and the learner finishes with ${first}.`;
  return `${order} Ask before touching them or their things.`;
}

export function moveOn(steps: Steps, direction: Direction): string {
  const [first, second] = stagesOf(steps.length, direction).map(({ newStep }) => newStep);
  const when = second ? `Add step ${second} once step ${first} is` : 'Move on once the step is';
  const parts = steps.length > MOST_STEPS ? ' Let each part become comfortable before starting the next.' : '';
  return `${when} done without help on three different days${second ? ', and so on' : ''}. Using the pictures counts as without help.${parts}`;
}
