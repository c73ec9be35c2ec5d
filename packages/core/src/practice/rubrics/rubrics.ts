import { ALGEBRA_SHAPE_AND_DATA } from './kinds/algebra-shape-and-data';
import { ART_AND_DESIGN } from './kinds/art-and-design';
import { FACTUAL_WRITING } from './kinds/factual-writing';
import { HUMANITIES } from './kinds/humanities';
import { IMAGINATIVE_WRITING } from './kinds/imaginative-writing';
import { LANGUAGES } from './kinds/languages';
import { LIFE_AND_LEARNING } from './kinds/life-and-learning';
import { MAKING_AND_COMPUTING } from './kinds/making-and-computing';
import { NUMBER } from './kinds/number';
import { PERFORMING } from './kinds/performing';
import { PROJECTS } from './kinds/projects';
import { READING } from './kinds/reading';
import { SCIENCE } from './kinds/science';
import { SENTENCE_SKILLS } from './kinds/sentence-skills';
import { SPEAKING } from './kinds/speaking';
import { SPORT } from './kinds/sport';
import type { Rubric } from './rubric';

export const RUBRICS: readonly Rubric[] = [
  IMAGINATIVE_WRITING,
  FACTUAL_WRITING,
  SENTENCE_SKILLS,
  READING,
  SPEAKING,
  NUMBER,
  ALGEBRA_SHAPE_AND_DATA,
  SCIENCE,
  HUMANITIES,
  LANGUAGES,
  ART_AND_DESIGN,
  PERFORMING,
  SPORT,
  MAKING_AND_COMPUTING,
  LIFE_AND_LEARNING,
  PROJECTS,
].flat();
