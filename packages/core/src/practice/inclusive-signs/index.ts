import { ACTIVITIES } from './activities';
import type { Sign } from './sign';
import { SUPPORTS } from './supports';

export const SIGNS: readonly Sign[] = [...SUPPORTS, ...ACTIVITIES];
