import { OVER_BODY_AND_NEEDS } from './body-and-needs';
import { IN_PUBLIC } from './in-public';
import { OVERSIGHTS } from './oversights';
import { PENALTIES } from './penalties';
import { IN_WORDS } from './words-said';

export const RESPONSES = [...OVER_BODY_AND_NEEDS, ...IN_WORDS, ...PENALTIES, ...IN_PUBLIC, ...OVERSIGHTS];
