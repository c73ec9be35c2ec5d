import type { Topic } from '../topic';
import { ALGEBRA } from './algebra';
import { CALCULATION } from './calculation';
import { ENGLISH } from './english';
import { GEOMETRY_AND_DATA } from './geometry-and-data';
import { HISTORY } from './history';
import { LIFE_SCIENCE } from './life-science';
import { MATTER_AND_ENERGY } from './matter-and-energy';
import { PHYSICAL_SCIENCE } from './physical-science';
import { PLACES } from './places';
import { PROPORTION } from './proportion';
import { READING } from './reading';
import { SHAPE } from './shape';
import { SOCIETY } from './society';
import { STATISTICS } from './statistics';
import { WELLBEING } from './wellbeing';

/** Single lessons that many schools teach. Each is narrower than a topic, and is found by its words alone. */
export const LESSONS: readonly Topic[] = [
  ALGEBRA,
  CALCULATION,
  ENGLISH,
  GEOMETRY_AND_DATA,
  HISTORY,
  LIFE_SCIENCE,
  MATTER_AND_ENERGY,
  PHYSICAL_SCIENCE,
  PLACES,
  PROPORTION,
  READING,
  SHAPE,
  SOCIETY,
  STATISTICS,
  WELLBEING,
].flat();
