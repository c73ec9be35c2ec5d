import { ARTS_AND_SPORT_CRITERIA } from './arts-and-sport';
import { ENGLISH_CRITERIA } from './english';
import { HUMANITIES_CRITERIA } from './humanities';
import { MATHS_AND_SCIENCE_CRITERIA } from './maths-and-science';
import { WORKING_CRITERIA } from './working';

export const NAMED_CRITERIA = [
  ...ENGLISH_CRITERIA,
  ...MATHS_AND_SCIENCE_CRITERIA,
  ...HUMANITIES_CRITERIA,
  ...ARTS_AND_SPORT_CRITERIA,
  ...WORKING_CRITERIA,
];
