import { ARTS_AND_SPORT_CRITERIA } from './named-arts-and-sport';
import { ENGLISH_CRITERIA } from './named-english';
import { HUMANITIES_CRITERIA } from './named-humanities';
import { MATHS_AND_SCIENCE_CRITERIA } from './named-maths-and-science';
import { WORKING_CRITERIA } from './named-working';

export const NAMED_CRITERIA = [
  ...ENGLISH_CRITERIA,
  ...MATHS_AND_SCIENCE_CRITERIA,
  ...HUMANITIES_CRITERIA,
  ...ARTS_AND_SPORT_CRITERIA,
  ...WORKING_CRITERIA,
];
