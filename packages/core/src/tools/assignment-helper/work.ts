import type { Piece } from '../../practice/task-kinds/pieces';
import { namedIn, objectOf, type Named } from '../../task/named-work';

export interface Work {
  /** To the pupil, with no full stop. */
  text: string;
  /** The same, from its verb on. */
  action: string;
  piece?: Named<Piece>;
  /** Only a heading or a deadline named it, so the other work may be all there is to it. */
  isOnlyNamed?: boolean;
  parts: string[];
  features: string[];
  /** How many words are asked for. */
  words?: number;
}

export const PRODUCES =
  /^(?:\w+(?:, \w+)* and )?(?:write|make|create|design|produce|prepare|build|construct|compose|draft|complete|do|devise|invent|put together|draw|code|give|deliver|record|film|type|develop|present)\b/i;
export const OWN_HOMEWORK = /\b(?:pages?|questions?|ex|exercises?|unit|chapter) \d|\d minutes\b| \d+\.\d\b/i;

export const lastWord = (noun: string) => noun.split(' ').at(-1)!.replace(/s$/, '');

export const madeBy = ({ action }: Work) =>
  PRODUCES.test(action) || /^fill/i.test(action) ? namedIn(objectOf(action)) : undefined;
