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
export interface Load {
  demand: Demand;
  /** What is asked without being said. */
  hidden: string;
  support: string;
}

/**
 * One of the steps that a kind of work always has. Its kind's advice is true of it only if it has a role.
 * The teacher's own order stands in for the main one.
 */
export type Stage = readonly [kind: string, text: string, role?: 'main' | 'high'];

/** A kind of step. Its id is a label of the task-step sorter. */
export interface StepKind extends Load {
  id: string;
  /** How heavy such a step usually is. */
  weight: 1 | 2 | 3 | 4 | 5;
  also: readonly Demand[];
  /** What it looks like when the step is too heavy. Fits after "watch for". */
  watchFor: string;
  /** What it breaks into when it is all that a task says. */
  stages?: readonly Stage[];
}

/** A way in which work stalls. Its id is a label of the task-stall sorter. */
export interface Stall extends Load {
  id: string;
  /** The kinds of step where it is usually seen, likeliest first. */
  at: readonly string[];
  /** What the sign may mean. */
  meaning: string;
  /** The stall that it is when the words tell of a classmate's doing it. */
  ifAClassmate?: string;
  /** Words without which its meaning would be a guess about the pupil. */
  shownBy?: RegExp;
  /** Its words are true only of those kinds of step. */
  onlyThere?: boolean;
  /** It is seen in any work, so the step has to supply the particulars. */
  isGeneral?: boolean;
  /** Where it comes in a task, unless the teacher's words say otherwise. One seen anywhere runs through a task with no step for it. */
  falls?: 'first' | 'last' | 'throughout' | 'anywhere';
}

/** A load that certain words add, in a step or around the task. */
export interface Pressure extends Load {
  id: string;
  cue: RegExp;
  /** A kind of step that any step with these words also is. */
  kind?: string;
}

/** What a stall may mean when all that is known is the demand. */
export const MEANINGS: Record<Demand, string> = {
  starting: 'Finding a first move may be the barrier. See whether the pupil carries on once it is begun with them.',
  'working memory':
    'The pupil may know what to do, and still lose it at the moment it is needed. See whether it goes better with less to hold in mind.',
  'holding back a response':
    'The quickest response may be winning before there is time to think. See whether a pause built into the step changes it.',
  'managing emotion':
    'This step may cost the pupil more than it seems to from outside. Ask at a calm time which part feels worst.',
  switching: 'Moving attention from one thing to another may be the hard part, more than either thing alone.',
  'sustained attention':
    'The step may need attention held for longer than it looks. Note how far in the trouble begins.',
  planning:
    'The pupil may be able to do each part, yet not see how to set about it. See whether it goes better with the route laid out.',
  organising: 'There may be too much to keep track of at once. See whether it goes better with fewer things in play.',
  time: 'The pupil may not feel the time passing, or may need more of it than the step allows.',
  persistence: 'The effort may run out before any result shows. See whether a nearer finish changes it.',
  'self-checking':
    'Nothing tells the pupil that it has gone wrong. See whether they can put it right with something to check against.',
};
