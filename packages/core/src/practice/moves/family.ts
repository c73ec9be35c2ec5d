import type { Lens } from '../tags';
import type { Trigger } from '../triggers/trigger';

/**
 * A broad sort of activity with a move for every lens. It has a loose cue of its own, and it also stands behind the
 * narrow situations that belong to it, for the lenses they have nothing to say about.
 */
export interface Family extends Trigger {
  id: string;
  situations: readonly string[];
  /** It tells who pupils are with and not what they do, so it gives way to any other family at the same moment. */
  companyOnly?: boolean;
  /** Lenses that this sort of activity seldom troubles, so that its move is the last to be chosen. */
  minor?: readonly Lens[];
  moves: Record<Lens, string>;
}
