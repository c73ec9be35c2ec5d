import { ANY_SUBJECT } from './criteria/any-subject';
import { ARTS_AND_SPORT } from './criteria/arts-and-sport';
import { ENGLISH } from './criteria/english';
import { MATHS_AND_SCIENCE } from './criteria/maths-and-science';
import type { Criterion, Field } from './rubric';

const BY_FIELD = [...ENGLISH, ...MATHS_AND_SCIENCE, ...ARTS_AND_SPORT].sort(
  (a, b) => a.fields!.length - b.fields!.length,
);

export const SHARED_CRITERIA = [...BY_FIELD, ...ANY_SUBJECT];

/** Those most particular to the field come first. */
export const criteriaSharedIn = (field: Field): Criterion[] =>
  SHARED_CRITERIA.filter(({ fields }) => !fields || fields.includes(field)).flatMap(({ criteria }) => criteria);
