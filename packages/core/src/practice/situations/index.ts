import { CHANGES } from './changes';
import { EVENTS } from './events';
import { WITH_PEOPLE } from './people';
import { SCHOOL_DAY } from './school-day';

export const SITUATIONS = [...SCHOOL_DAY, ...EVENTS, ...CHANGES, ...WITH_PEOPLE];
