import { EVERYDAY } from './everyday';
import { MOVING } from './moving';
import { NUMBER } from './number';
import { PRACTICAL } from './practical';
import { READING } from './reading';
import { ROUTINES } from './routines';
import type { Situation } from './situation';
import { TALKING } from './talking';
import { TOGETHER } from './together';
import { WRITING } from './writing';

export const SITUATIONS: readonly Situation[] = [
  TALKING,
  TOGETHER,
  ROUTINES,
  READING,
  WRITING,
  NUMBER,
  PRACTICAL,
  MOVING,
  EVERYDAY,
].flat();
