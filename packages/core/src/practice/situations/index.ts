import { ACTIVITIES } from './activities';
import { BODY } from './body';
import { CEREMONIES } from './ceremonies';
import { CHANGES } from './changes';
import { CLASSROOM } from './classroom';
import { EVENTS } from './events';
import { FAMILY_SCRIPTS } from './families';
import { FRIENDSHIPS } from './friendships';
import { GROWING_UP } from './growing-up';
import { HEALTH } from './health';
import { HOME_LIFE } from './home-life';
import { LOSS } from './loss';
import { NEW_EXPERIENCES } from './new-experiences';
import { WITH_PEOPLE } from './people';
import { ROUTINES } from './routines';
import { SCHOOL_DAY } from './school-day';
import { STAFF_CHANGES } from './staff';
import { WIDER_WORLD } from './wider-world';

export const SITUATIONS = [
  ...SCHOOL_DAY,
  ...EVENTS,
  ...CHANGES,
  ...WITH_PEOPLE,
  ...CEREMONIES,
  ...ACTIVITIES,
  ...HEALTH,
  ...HOME_LIFE,
  ...WIDER_WORLD,
  ...GROWING_UP,
  ...CLASSROOM,
  ...STAFF_CHANGES,
  ...FRIENDSHIPS,
  ...ROUTINES,
  ...BODY,
  ...LOSS,
  ...NEW_EXPERIENCES,
  ...FAMILY_SCRIPTS,
];
