import { CIRCUMSTANCES } from './circumstances';
import { FEELINGS_AND_GROUPS } from './feelings-and-groups';
import { LANGUAGE_AND_LITERACY } from './language-and-literacy';
import { SENSES_AND_BODIES } from './senses-and-bodies';
import { THINKING_AND_LEARNING } from './thinking-and-learning';
import type { Barrier } from './option';

/** What teachers expect to get in the way, restated as something in the design, with a way round it. */
export const BARRIERS: readonly Barrier[] = [
  CIRCUMSTANCES,
  FEELINGS_AND_GROUPS,
  LANGUAGE_AND_LITERACY,
  SENSES_AND_BODIES,
  THINKING_AND_LEARNING,
].flat();
