// One design's runs of one tool, marked and made ready to read.
import type { ToolDef } from '@inclusive/core/tools/tool';
import type { Reading } from './page';
import { readable, readableInputs } from './report';
import { mark, tally, type Marks, type Run } from './score';

export interface Scored {
  tool: ToolDef;
  runs: readonly Run[];
  marks: Marks[];
  readings: Reading[];
}

export const inOneLine = (scores: Record<string, string>) =>
  Object.entries(scores)
    .map(([name, score]) => `${name} ${score}`)
    .join(', ');

export function scoreTool(tool: ToolDef, runs: readonly Run[]): Scored {
  const marks = mark(tool, runs);
  const readings = runs.map((run, index) => ({
    heading: `${run.name}${run.unusual ? ' (unusual)' : ''}`,
    input: readableInputs(tool, run.inputs),
    result: run.doc ? readable(run.doc) : `No result. ${run.failure?.message}`,
    scores: inOneLine(tally([marks[index]!])),
  }));
  return { tool, runs, marks, readings };
}

export const tallyOf = (scored: readonly Scored[]) => tally(scored.flatMap(({ marks }) => marks));

/** No scores and no word of which design it is, so that neither can sway a rater. */
export const forRater = ({ readings }: Scored): string =>
  readings
    .map(({ heading, input, result }) => `======== ${heading}\n--- Input\n${input}\n--- Result\n${result}\n`)
    .join('\n');
