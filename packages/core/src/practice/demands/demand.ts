import type { Entry } from '../entry';

/** The executive-function demands. They belong to a task, never to a child. */
export const DEMANDS = [
  'starting',
  'working memory',
  'holding back a response',
  'managing emotion',
  'switching',
  'sustained attention',
  'planning',
  'organising',
  'time',
  'persistence',
  'self-checking',
] as const;
export type Demand = (typeof DEMANDS)[number];

/** One way in which a task leans on a demand. Its wording is for the teacher. */
export interface Load extends Pick<Entry, 'udl'> {
  demand: Demand;
  /** What is asked without being said. */
  hidden: string;
  /** Best first. Each is open to the whole class. */
  supports: readonly string[];
}

export interface StepDemand extends Load {
  high: boolean;
  also: readonly Demand[];
}

export interface Pressure extends Load, Entry {
  cue: RegExp;
}
