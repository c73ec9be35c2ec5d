import type { Entry } from '../entry';
import type { StepKindId } from '../task-kinds/step-kinds';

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
  support: string;
}

export interface StepDemand extends Load {
  /** How heavy such a step usually is, from 1 to 3. */
  weight: 1 | 2 | 3;
  also: readonly Demand[];
}

export interface Pressure extends Load, Entry {
  cue: RegExp;
}

export interface Stall extends Pressure {
  /** The sorts of step where it is usually seen, likeliest first. */
  at: readonly StepKindId[];
  /** Its words are true only of those steps. */
  onlyThere?: boolean;
  /** It can follow from any other, so beside one it adds nothing. */
  isOutcome?: boolean;
}

/** A stall known by how it is told, whatever it is about. What the cue captures is the `{it}` of its wording. */
export interface ToldStall extends Load {
  cue: RegExp;
  /** The sorts of step where it is usually seen, likeliest first. */
  at?: readonly StepKindId[];
  /** It is set off by something outside the steps, so it need not belong to one. */
  isAnEvent?: boolean;
  /** It fits so much that any other known cause comes first. */
  isLoose?: boolean;
  /** It comes at the first step, unless its words name another. */
  isAtTheStart?: boolean;
}

/** What it looks like when a demand is too heavy. Each fits after "watch for". */
export const SIGNS: Record<Demand, string> = {
  starting: 'a long pause before anything happens',
  'working memory': 'losing the place, missing a part or asking what comes next',
  'holding back a response': 'going ahead too soon or cutting in',
  'managing emotion': 'going quiet, holding back or wanting to stop',
  switching: 'carrying on with the last thing, or stalling between the two',
  'sustained attention': 'attention drifting away part-way through',
  planning: 'starting in the middle, or not knowing what to do first',
  organising: 'things or information piling up in no order',
  time: 'one small part taking most of the time',
  persistence: 'stopping at the first hard part',
  'self-checking': 'slips that the pupil can fix once they are pointed out',
};
