import type { PictureId } from '../catalogue';

/** What a picture stands for on a card. Lists of words are separated by commas. The phrases are model-written. */
export interface Meaning {
  picture: PictureId;
  /** A card that opens with one of these is about this action, whatever its topic. */
  does?: string;
  /** Point here from anywhere in a card, if its sense agrees with the phrases. Plurals are understood. */
  words?: string;
  /** Opening actions that this picture shows better than their own, when one of its `words` follows closely. */
  sharpens?: string;
  phrases: readonly string[];
}
