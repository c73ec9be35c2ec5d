import { ALGEBRA } from './algebra';
import { BIOLOGY } from './biology';
import { CHEMISTRY } from './chemistry';
import { COMPUTING } from './computing';
import { DATA } from './data';
import { FRACTIONS } from './fractions';
import { GEOGRAPHY } from './geography';
import { HISTORY } from './history';
import { LANGUAGES } from './languages';
import { MAKING } from './making';
import { NUMBER } from './number';
import { PEOPLE } from './people';
import { PERFORMING } from './performing';
import { PHYSICS } from './physics';
import { READING } from './reading';
import { SHAPE_AND_MEASURE } from './shape-and-measure';
import { SPORT } from './sport';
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
  LANGUAGES,
  HISTORY,
  GEOGRAPHY,
  PEOPLE,
  MAKING,
  PERFORMING,
  SPORT,
  COMPUTING,
].flat();
