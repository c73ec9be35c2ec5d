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
import { MODELS_AND_DIAGRAMS } from './models-and-diagrams';
import { WORD_AND_STUDY_SKILLS } from './word-and-study-skills';
import { SET_TEXTS } from './set-texts';
import { FAITHS } from './faiths';
import { THE_GLOBE } from './the-globe';
import { LIFE_IN_THE_PAST } from './life-in-the-past';
import { LIFE_AND_WORK } from './life-and-work';
import { GETTING_ALONG } from './getting-along';
import { ARTS } from './arts';

/** Single lessons that many schools teach. Each is narrower than a topic, and is found by its words alone. */
export const LESSONS: readonly Topic[] = [
  ARTS,
  GETTING_ALONG,
  LIFE_AND_WORK,
  LIFE_IN_THE_PAST,
  THE_GLOBE,
  FAITHS,
  SET_TEXTS,
  WORD_AND_STUDY_SKILLS,
  MODELS_AND_DIAGRAMS,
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
