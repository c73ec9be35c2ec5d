import type { Lens } from '../tags';
import type { Instruction } from '../triggers/instructions';
import type { Trigger } from '../triggers/trigger';

/**
 * A broad sort of activity with a move for every lens. It has a loose cue of its own, and it also stands behind the
 * narrow situations that belong to it, for the lenses they have nothing to say about.
 */
export interface Family extends Trigger {
  id: string;
  situations: readonly string[];
  /** How an instruction of this sort opens, whatever it goes on to name. */
  instruction?: RegExp;
  /** It tells who pupils are with and not what they do, so it gives way to any other family at the same moment. */
  companyOnly?: boolean;
  /** Lenses that this sort of activity seldom troubles, so that its move is the last to be chosen. */
  minor?: readonly Lens[];
  moves: Record<Lens, string>;
}

export const familyOf = ({ words, moment }: Instruction, families: readonly Family[]): Family | undefined =>
  families.find(
    ({ instruction, unless }) =>
      instruction?.test(words) && ![moment.text, moment.quote].some((text) => unless?.test(text)),
  );
