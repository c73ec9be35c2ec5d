import { CLASSROOM } from './classroom';
import { DAILY_LIVING } from './daily-living';
import { HANDS_ON } from './hands-on';
import { SELF_CARE } from './self-care';
import { TOOLS_AND_METHODS } from './tools-and-methods';

export const SKILLS = [...SELF_CARE, ...DAILY_LIVING, ...CLASSROOM, ...HANDS_ON, ...TOOLS_AND_METHODS];

/** Taught when the request is for eye contact, stillness or the end of a stim. */
export const IN_PLACE_OF_MASKING = ['greet', 'ask-break', 'listening'].flatMap((id) =>
  SKILLS.filter((skill) => skill.id === id),
);
