import { ALGEBRA_CONCEPTS } from './algebra';
import { ARTS_CONCEPTS } from './arts';
import { BIOLOGY_CONCEPTS } from './biology';
import { CHEMISTRY_CONCEPTS } from './chemistry';
import { COMPUTING_CONCEPTS } from './computing';
import type { Concept } from './concept';
import { DATA_CONCEPTS } from './data';
import { GEOGRAPHY_CONCEPTS } from './geography';
import { GRAMMAR_CONCEPTS } from './grammar';
import { HISTORY_CONCEPTS } from './history';
import { LITERATURE_CONCEPTS } from './literature';
import { METHOD_CONCEPTS } from './methods';
import { NUMBER_CONCEPTS } from './number';
import { PHYSICS_CONCEPTS } from './physics';
import { READING_CONCEPTS } from './reading';
import { SHAPE_CONCEPTS } from './shape';
import { SOCIETY_CONCEPTS } from './society';

/** Where two subjects share a name, the earlier one is the meaning that pupils meet first. */
export const GLOSSARY: readonly Concept[] = [
  NUMBER_CONCEPTS,
  ALGEBRA_CONCEPTS,
  SHAPE_CONCEPTS,
  DATA_CONCEPTS,
  METHOD_CONCEPTS,
  GRAMMAR_CONCEPTS,
  LITERATURE_CONCEPTS,
  READING_CONCEPTS,
  BIOLOGY_CONCEPTS,
  CHEMISTRY_CONCEPTS,
  PHYSICS_CONCEPTS,
  GEOGRAPHY_CONCEPTS,
  HISTORY_CONCEPTS,
  SOCIETY_CONCEPTS,
  COMPUTING_CONCEPTS,
  ARTS_CONCEPTS,
].flat();

/** The concepts that this one points to, in its own subject where a term has two meanings. */
export function relatedTo({ seeAlso = [], subject }: Concept): Concept[] {
  return seeAlso.flatMap((term) => {
    const meanings = GLOSSARY.filter((concept) => concept.term === term);
    return meanings.find((concept) => concept.subject === subject) ?? meanings.slice(0, 1);
  });
}
