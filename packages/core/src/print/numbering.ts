import type { Section } from '../shapes/doc';

/** Steps that come straight after steps carry on their count, on screen and on paper. */
export function firstNumber(sections: readonly Section[], index: number): number {
  const previous = sections[index - 1];
  return previous?.shape === 'steps' && sections[index]?.shape === 'steps'
    ? firstNumber(sections, index - 1) + previous.items.length
    : 1;
}
