import type { Assumption } from './assumption';
import { BODY } from './body';
import { COMMUNICATION } from './communication';
import { CULTURE } from './culture';
import { EXPERIENCE } from './experience';
import { FAMILY } from './family';
import { LIVES } from './lives';
import { MONEY } from './money';
import { SENSORY } from './sensory';
import { WORDING } from './wording';

export const ASSUMPTIONS: readonly Assumption[] = [
  WORDING,
  FAMILY,
  MONEY,
  CULTURE,
  EXPERIENCE,
  LIVES,
  BODY,
  COMMUNICATION,
  SENSORY,
].flat();
