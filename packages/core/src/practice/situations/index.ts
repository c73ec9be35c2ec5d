import { ACTIVITIES } from './activities';
import { CEREMONIES } from './ceremonies';
import { CHANGES } from './changes';
import { CLASSROOM } from './classroom';
import { EVENTS } from './events';
import { GROWING_UP } from './growing-up';
import { HEALTH } from './health';
import { HOME_LIFE } from './home-life';
import { WITH_PEOPLE } from './people';
import { SCHOOL_DAY } from './school-day';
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
];
