import type { Entry } from '../entry';
import type { Action } from '../pupil-words/action';

export type TaskFamily =
  | 'writing'
  | 'reading'
  | 'maths'
  | 'worksheet'
  | 'revising'
  | 'project'
  | 'making'
  | 'tidying'
  | 'getting ready'
  | 'taking part'
  | 'any';

export interface Chunk extends Action {
  /** How long it usually takes. */
  minutes: number;
}

/**
 * A kind of task, broken down. Its id is "task-" and a label of the pupil-tasks sorter.
 * Its wording may use the slots that `particularsOf` fills.
 */
export interface PupilTask extends Omit<Entry, 'phrases'> {
  family: TaskFamily;
  /** What the pupil would call it, to go after "help me with". */
  name: string;
  /** Stands for its whole family, and is used only when no narrower task fits. */
  general?: boolean;
  /** Something to see happen in two minutes or less. */
  start: Action;
  /** Less even than the start. Left out where the family's nudges fit. */
  smaller?: Action;
  chunks: readonly Chunk[];
  /** The job as one chunk, for when it is one of several. */
  inOneGo: string;
  canWait: string;
  done: string;
}
