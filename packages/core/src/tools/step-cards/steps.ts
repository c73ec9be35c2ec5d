// Ranks a lesson's proposed cards, with weights that `npm run train:cards` learns from labelled lessons.
import { LIKELY } from '../../lesson/directive';
import type { Lesson, Moment } from '../../lesson/lesson';
import weights from './card-weights.json';
import { cuesFor } from './cues';
import { proposalsOf, type Proposal } from './proposals';

export interface Step extends Pick<Proposal, 'text' | 'moment' | 'first' | 'last'> {
  /** Roughly the chance that it is a right card and a central one. */
  worth: number;
  /** The lesson's reader is sure that pupils do it, so only its wording is in doubt. */
  isStated: boolean;
}

const cueWeights = new Map<string, number>(Object.entries(weights.cues));

export function stepsOf(lesson: Lesson, moments: readonly Moment[]): Step[] {
  const cuesOf = cuesFor(lesson);
  return proposalsOf(moments).map((proposal) => {
    const logOdds = cuesOf(proposal).reduce((sum, cue) => sum + (cueWeights.get(cue) ?? 0), weights.bias);
    return {
      ...proposal,
      worth: 1 / (1 + Math.exp(-logOdds)),
      isStated: proposal.origin === 'rule' && proposal.directive.certainty >= LIKELY,
    };
  });
}
