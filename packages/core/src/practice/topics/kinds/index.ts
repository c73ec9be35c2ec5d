import type { Kind } from '../topic';
import { ANY_SUBJECT } from './any-subject';
import { ART_AND_MAKING } from './art-and-making';
import { COMPUTING } from './computing';
import { HISTORY } from './history';
import { LANGUAGES } from './languages';
import { NUMBER } from './number';
import { PEOPLE } from './people';
import { PERFORMING } from './performing';
import { PLACES } from './places';
import { READING } from './reading';
import { SCIENCE } from './science';
import { SHAPE_AND_DATA } from './shape-and-data';
import { WELLBEING } from './wellbeing';
import { WRITING } from './writing';

/** Each subject has a general kind under its own name, and “any” is for no known subject. */
export const KINDS: readonly Kind[] = [
  ANY_SUBJECT,
  ART_AND_MAKING,
  COMPUTING,
  HISTORY,
  LANGUAGES,
  NUMBER,
  PEOPLE,
  PERFORMING,
  PLACES,
  READING,
  SCIENCE,
  SHAPE_AND_DATA,
  WELLBEING,
  WRITING,
].flat();

export const kindNamed = (id: string): Kind => KINDS.find((kind) => kind.id === id)!;
