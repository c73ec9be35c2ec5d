import { ALGEBRA } from './algebra';
import { BIOLOGY } from './biology';
import { CHEMISTRY } from './chemistry';
import { COMPUTING } from './computing';
import { DATA } from './data';
import { FRACTIONS } from './fractions';
import { GEOGRAPHY } from './geography';
import { NUMBER } from './number';
import { PEOPLE } from './people';
import { PHYSICS } from './physics';
import { READING } from './reading';
import { SHAPE_AND_MEASURE } from './shape-and-measure';
import { WRITING } from './writing';
import type { Topic } from './topic';

export const TOPICS: readonly Topic[] = [
  FRACTIONS,
  NUMBER,
  SHAPE_AND_MEASURE,
  ALGEBRA,
  DATA,
  BIOLOGY,
  CHEMISTRY,
  PHYSICS,
  WRITING,
  READING,
  GEOGRAPHY,
  PEOPLE,
  COMPUTING,
].flat();
