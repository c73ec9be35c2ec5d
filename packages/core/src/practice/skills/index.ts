import { ASKING_AND_MANAGING } from './asking-and-managing';
import { CLASSROOM } from './classroom';
import { CLOTHES_AND_CARE } from './clothes-and-care';
import { COOKING } from './cooking';
import { DAILY_LIVING } from './daily-living';
import { DEVICES } from './devices';
import { HANDS_ON } from './hands-on';
import { JOBS } from './jobs';
import { LITERACY } from './literacy';
import { LOOKING_AFTER_MYSELF } from './looking-after-myself';
import { MAKING } from './making';
import { NUMBER } from './number';
import { OUT_AND_ABOUT } from './out-and-about';
import { OUTDOORS } from './outdoors';
import { SCHOOL_DAY } from './school-day';
import { SCIENCE } from './science';
import { SELF_CARE } from './self-care';
import { SHAPE_AND_MAPS } from './shape-and-maps';
import type { Skill } from './skill';
import { SPORT_AND_MUSIC } from './sport-and-music';
import { IN_SUBJECTS } from './subjects';
import { TOOLS_AND_METHODS } from './tools-and-methods';

export const ALL_SKILLS = [
  ...SELF_CARE,
  ...DAILY_LIVING,
  ...CLASSROOM,
  ...HANDS_ON,
  ...TOOLS_AND_METHODS,
  ...LOOKING_AFTER_MYSELF,
  ...IN_SUBJECTS,
  ...CLOTHES_AND_CARE,
  ...COOKING,
  ...DEVICES,
  ...JOBS,
  ...LITERACY,
  ...MAKING,
  ...NUMBER,
  ...OUT_AND_ABOUT,
  ...OUTDOORS,
  ...SCHOOL_DAY,
  ...SCIENCE,
  ...SHAPE_AND_MAPS,
  ...SPORT_AND_MUSIC,
  ...ASKING_AND_MANAGING,
];

export const isSupervised = ({ name }: Skill): boolean => / with an? (?:\w+ )?(?:adult|instructor|teacher)$/.test(name);

/** Those that a pupil may be given to follow alone. */
export const SKILLS = ALL_SKILLS.filter((skill) => !isSupervised(skill));

/** Real skills that masking is often added to. Each can be done without it. */
const WITH_PEOPLE = [
  'serve',
  'meet-employer',
  'certificate',
  'talk',
  'order',
  'ask-help',
  'join-in',
  'turns',
  'line-up',
];

/** What is taught when the request is for masking or compliance. */
export function inPlaceOf(request: string): Skill {
  const occasion = ALL_SKILLS.find(({ id, cue }) => WITH_PEOPLE.includes(id) && cue?.test(request));
  const isGreeting = /\b(?:greet\w*|hello|good morning|hug\w*|kiss\w*|smil\w+|handshakes?)\b/i.test(request);
  const isListening = /\b(?:eyes?|look\w*|listen\w*|carpet|track\w*)\b/i.test(request);
  const wanted = isGreeting ? 'greet' : isListening ? 'listening' : 'ask-break';
  return occasion ?? ALL_SKILLS.find(({ id }) => id === wanted)!;
}
