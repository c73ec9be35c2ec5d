// Which patterns an account shows: what may lie behind it, how it comes out and any danger.
import type { Kit } from '../compose/kit';
import { PATTERNS } from '../practice/patterns';
import type { Pattern } from '../practice/patterns/pattern';
import weights from '../sorters/pupil-pattern.json';
import { sorterFrom } from '../sorters/sorter';
import { sentencesOf } from '../text/sentences';
import { pupilClauses } from './actors';
import { cueIn } from './match';

const sortPattern = sorterFrom(weights);
const GENERAL_SHARE = 0.85;

export interface Weighed {
  pattern: Pattern;
  /** From 0 to 1. */
  support: number;
}

/** Texts of one kind, of which the most telling counts, and their share of the verdict. */
type Evidence = readonly [texts: readonly string[], share: number];

/** Every pattern, best supported first. Cube roots let several fields that agree outweigh one that is sure. */
export async function weighPatterns(kit: Kit, ...evidence: Evidence[]): Promise<Weighed[]> {
  const support = new Map<string, number>();
  for (const [texts, share] of evidence) {
    const best = new Map<string, number>();
    for (const text of texts.filter(Boolean))
      for (const { label, chance } of await sortPattern(kit, text))
        best.set(label, Math.max(chance, best.get(label) ?? 0));
    for (const [label, chance] of best) support.set(label, (support.get(label) ?? 0) + share * Math.cbrt(chance));
  }
  return PATTERNS.map((pattern) => ({
    pattern,
    support: (support.get(pattern.id) ?? 0) * (pattern.general ? GENERAL_SHARE : 1),
  })).sort((a, b) => b.support - a.support);
}

/** Says why something happens, and not only how it looks. */
export const isCause = ({ reaction, urgent }: Pattern): boolean => !reaction && !urgent;

/** The patterns that bear on safety, found by their words alone so that no score can hide them. */
export function namedPatterns(account: string, around: string): Pattern[] {
  // "The driver hits the horn" is not the pupil's doing.
  const [theirs, all] = [pupilClauses(account), sentencesOf(`${account}\n${around}`)];
  return PATTERNS.filter(({ cue, reaction }) => cue && (reaction ? theirs : all).some((words) => cueIn(cue, words)));
}
