import type { Stall } from '../demand';
import { OF_ATTENTION } from './attention';
import { OF_FEELINGS_AND_SENSES } from './feelings-and-senses';
import { OF_HOLDING_BACK } from './holding-back';
import { OF_MEMORY } from './memory';
import { OF_PLANNING_AND_EFFORT } from './planning-and-effort';
import { AT_THE_START } from './starting';

export const STALLS: readonly Stall[] = [
  ...AT_THE_START,
  ...OF_MEMORY,
  ...OF_HOLDING_BACK,
  ...OF_FEELINGS_AND_SENSES,
  ...OF_ATTENTION,
  ...OF_PLANNING_AND_EFFORT,
];
