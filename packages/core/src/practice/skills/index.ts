import { CLASSROOM } from './classroom';
import { DAILY_LIVING } from './daily-living';
import { HANDS_ON } from './hands-on';
import { LOOKING_AFTER_MYSELF } from './looking-after-myself';
import { SELF_CARE } from './self-care';
import type { Skill } from './skill';
import { IN_SUBJECTS } from './subjects';
import { TOOLS_AND_METHODS } from './tools-and-methods';

export const SKILLS = [
  ...SELF_CARE,
  ...DAILY_LIVING,
  ...CLASSROOM,
  ...HANDS_ON,
  ...TOOLS_AND_METHODS,
  ...LOOKING_AFTER_MYSELF,
  ...IN_SUBJECTS,
];

/** What is taught when the request is for masking or compliance. */
export function inPlaceOf(request: string): Skill {
  const isGreeting = /\b(?:greet\w*|hello|hug\w*|kiss\w*|smil\w+|handshakes?)\b/i.test(request);
  const isListening = /\b(?:eyes?|look\w*|listen\w*|carpet|track\w*)\b/i.test(request);
  const wanted = isGreeting ? 'greet' : isListening ? 'listening' : 'ask-break';
  return SKILLS.find(({ id }) => id === wanted)!;
}
