import { OVER_BODY_AND_NEEDS } from './body-and-needs';
import { EXPOSURE } from './exposure';
import { OVERSIGHTS } from './oversights';
import { PENALTIES } from './penalties';
import { IN_WORDS } from './words-said';

export const RESPONSES = [...OVER_BODY_AND_NEEDS, ...IN_WORDS, ...PENALTIES, ...EXPOSURE, ...OVERSIGHTS];
