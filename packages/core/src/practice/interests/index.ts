import { CULTURE } from './culture';
import { GAMES } from './games';
import { MACHINES } from './machines';
import { NATURE } from './nature';
import { SPORT } from './sport';
import type { Interest } from './interest';

export const INTERESTS: readonly Interest[] = [GAMES, MACHINES, NATURE, SPORT, CULTURE].flat();
