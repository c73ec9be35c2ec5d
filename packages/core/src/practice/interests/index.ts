import { CULTURE } from './culture';
import { GAMES } from './games';
import type { Interest } from './interest';
import { MACHINES } from './machines';
import { NATURE } from './nature';

export const INTERESTS: readonly Interest[] = [GAMES, MACHINES, NATURE, CULTURE].flat();
