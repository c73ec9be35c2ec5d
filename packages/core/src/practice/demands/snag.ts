import type { Demand, Load } from './demand';

/** A demand that comes with one particular thing in a step, such as a protractor or a locker. */
export interface Snag extends Load {
  /** Words in the step. */
  at: RegExp;
  /** Words that the whole task must have too, where those in the step have other meanings. */
  within?: RegExp;
  /** How a teacher tells of it. */
  sign?: RegExp;
  /** It is one particular slip, so it is raised only when the teacher has seen it. */
  onlyIfSeen: boolean;
}

type Row = readonly [demand: Demand, at: string, sign: string, hidden: string, support: string, when?: 'if seen'];

const words = (pattern: string) => (pattern ? new RegExp(`\\b(?:${pattern})(?!\\w)`, 'i') : undefined);

/** Each argument that is a pattern matches whole words. An empty one is left out. */
export const snags = (within: string, rows: readonly Row[]): Snag[] =>
  rows.map(([demand, at, sign, hidden, support, when]) => ({
    demand,
    at: words(at)!,
    within: words(within),
    sign: words(sign),
    hidden,
    support,
    onlyIfSeen: when !== undefined,
  }));
