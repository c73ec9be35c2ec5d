// The sorters that read a teacher's account. Each label is the id of an entry in the library.
import circumstance from '../sorters/circumstance.json';
import { sorterFrom, type Sorted } from '../sorters/sorter';

export const sortCircumstance = sorterFrom(circumstance);

/** The entry for the likeliest label, if that is likely enough and is one of these. */
export const likeliest = <T extends { id: string }>(
  [top]: readonly Sorted[],
  entries: readonly T[],
  least: number,
): T | undefined => (top!.chance >= least ? entries.find(({ id }) => id === top!.label) : undefined);

/** A long account is read at its opening and its ending, where the point usually is. */
export const bothEnds = <T>(pieces: readonly T[], most: number): T[] =>
  pieces.length > most ? [...pieces.slice(0, most / 2), ...pieces.slice(-most / 2)] : [...pieces];
