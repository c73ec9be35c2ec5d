import { ENQUIRY } from './enquiry';
import { EVERYDAY } from './everyday';
import { MOVING } from './moving';
import { NOTE_NAMES } from './note-names';
import { NUMBER } from './number';
import { PRACTICAL } from './practical';
import { READING } from './reading';
import { ROUTINES } from './routines';
import { SENSES } from './senses';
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
  SENSES,
  ENQUIRY,
  EVERYDAY,
]
  .flat()
  .map((situation) => ({ ...situation, noteName: NOTE_NAMES[situation.id] }));
