import type { PicturedLine } from './situation';

/** Something that can be hard about many situations. Every line has to hold wherever it comes up. */
export interface Worry {
  id: string;
  feel: string;
  /** A true thing to set beside the feeling. Left out for a worry that only a drill brings. */
  answer?: string;
  can?: PicturedLine;
  /** Situations that answer it themselves, or where these lines would be wrong. */
  notFor?: readonly string[];
  /** The answer in a drill, where no choice may hold up getting safe. */
  inADrill?: string;
}
