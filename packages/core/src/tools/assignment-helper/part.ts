import { JOB_KINDS, type JobId, type JobKind } from '../../practice/assignments/jobs';
import { PIECE_KINDS, type PieceId, type PieceKind } from '../../practice/assignments/pieces';
import type { Fragment } from './sentences';

/**
 * What words can be besides work. chat: said to another adult. rule: a condition. feature: what the work must show.
 * prompt: the question or background that the work answers.
 */
export const ROLES = ['chat', 'threat', 'due', 'rule', 'feature', 'prompt', 'optional', 'heading'] as const;

/** An order that the sorter cannot place is `unknown`, and one of several pieces of work is a `choice`. */
export type Label = (typeof ROLES)[number] | JobId | PieceId | 'unknown' | 'choice';

/** One thing that an assignment says. */
export interface Part extends Fragment {
  label: Label;
  /** From 0 to 1. */
  sureness: number;
  /** To the pupil, without a lead-in such as "it must include". */
  words: string;
  isOrder: boolean;
  /** It is an entry in a list, on its own line or in a sentence. */
  isListed: boolean;
  /** A word such as "include" leads into it. */
  isIncluded: boolean;
  /** The place of its sentence in the assignment. */
  sentence: number;
}

export const SURE = 0.45;
export const LIKELY = 0.22;

const UNKNOWN: JobKind = { verb: 'Do', effort: 'other', minutes: 8 };

export const jobOf = ({ label }: Pick<Part, 'label'>): JobKind | undefined =>
  label === 'unknown' ? UNKNOWN : JOB_KINDS[label as JobId];

export const pieceOf = ({ label }: Pick<Part, 'label'>): PieceKind | undefined => PIECE_KINDS[label as PieceId];

export const isWork = (part: Pick<Part, 'label'>): boolean =>
  part.label === 'choice' || (jobOf(part) ?? pieceOf(part)) !== undefined;

export const isOneOf = ({ label }: Pick<Part, 'label'>, ...labels: Label[]): boolean => labels.includes(label);

/** A topic, a title or a label is only ever part of some other work. */
export const standsAlone = (part: Part): boolean => isWork(part) && !isOneOf(part, 'content', 'trim', 'label');
