import { CLASSROOM } from './classroom';
import { DAILY_LIVING } from './daily-living';
import { HANDS_ON } from './hands-on';
import { SELF_CARE } from './self-care';

export const SKILLS = [...SELF_CARE, ...DAILY_LIVING, ...CLASSROOM, ...HANDS_ON];

/** Taught when the request is for eye contact, stillness or the end of a stim. */
export const IN_PLACE_OF_MASKING = CLASSROOM.filter(({ id }) => id === 'ask-break' || id === 'listening');
