import { ALGEBRA_CONCEPTS } from './algebra';
import { ARITHMETIC_CONCEPTS } from './arithmetic';
import { ARTS_CONCEPTS } from './arts';
import { BELIEF_CONCEPTS } from './beliefs';
import { BIOLOGY_CONCEPTS } from './biology';
import { CHEMISTRY_CONCEPTS } from './chemistry';
import { CIVICS_CONCEPTS } from './civics';
import { COMPUTING_CONCEPTS } from './computing';
import type { Concept } from './concept';
import { DATA_CONCEPTS } from './data';
import { DIGITAL_CONCEPTS } from './digital';
import { EARTH_CONCEPTS } from './earth';
import { ENQUIRY_CONCEPTS } from './enquiry';
import { FUNCTION_CONCEPTS } from './functions';
import { GEOGRAPHY_CONCEPTS } from './geography';
import { GEOMETRY_CONCEPTS } from './geometry';
import { GRAMMAR_CONCEPTS } from './grammar';
import { HISTORY_CONCEPTS } from './history';
import { LITERATURE_CONCEPTS } from './literature';
import { LIVING_THING_CONCEPTS } from './living-things';
import { MAKING_AND_PERFORMING_CONCEPTS } from './making-and-performing';
import { MATTER_CONCEPTS } from './matter';
import { METHOD_CONCEPTS } from './methods';
import { NUMBER_CONCEPTS } from './number';
import { PHYSICS_CONCEPTS } from './physics';
import { READING_CONCEPTS } from './reading';
import { SHAPE_CONCEPTS } from './shape';
import { SOCIETY_CONCEPTS } from './society';
import { STATISTICS_CONCEPTS } from './statistics';
import { WORD_STUDY_CONCEPTS } from './word-study';
import { WORLD_HISTORY_CONCEPTS } from './world-history';
import { WRITING_CONCEPTS } from './writing';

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
  ARITHMETIC_CONCEPTS,
  FUNCTION_CONCEPTS,
  STATISTICS_CONCEPTS,
  GEOMETRY_CONCEPTS,
  WORD_STUDY_CONCEPTS,
  WRITING_CONCEPTS,
  LIVING_THING_CONCEPTS,
  MATTER_CONCEPTS,
  ENQUIRY_CONCEPTS,
  EARTH_CONCEPTS,
  WORLD_HISTORY_CONCEPTS,
  CIVICS_CONCEPTS,
  BELIEF_CONCEPTS,
  DIGITAL_CONCEPTS,
  MAKING_AND_PERFORMING_CONCEPTS,
].flat();

/** The concepts that this one points to, in its own subject where a term has two meanings. */
export function relatedTo({ seeAlso = [], subject }: Concept): Concept[] {
  return seeAlso.flatMap((term) => {
    const meanings = GLOSSARY.filter((concept) => concept.term === term);
    return meanings.find((concept) => concept.subject === subject) ?? meanings.slice(0, 1);
  });
}
