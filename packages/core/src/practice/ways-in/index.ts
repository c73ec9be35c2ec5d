import { LANGUAGE } from './language';
import type { Learning } from './learning';
import { MATHS } from './maths';
import { WORLD } from './world';

export const LEARNINGS: readonly Learning[] = [MATHS, LANGUAGE, WORLD].flat();
