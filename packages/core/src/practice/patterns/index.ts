import { WHEN_JUDGED } from './being-judged';
import { COMFORTS } from './comforts';
import { CROSSED_WIRES } from './crossed-wires';
import { IN_DISTRESS } from './distress';
import { IN_GAMES } from './in-games';
import { IN_PLACES } from './in-places';
import { IN_LEARNING } from './learning';
import { OVER_TIME } from './over-time';
import { OF_THE_SENSES } from './senses';
import { SIGNS_OF_STRAIN } from './signs-of-strain';
import { STUCK_IN_WORK } from './stuck-in-work';
import { IN_THE_WORK } from './the-work';
import { AT_TIMES_OF_DAY } from './times-of-day';
import { WAYS_OF_COPING } from './ways-of-coping';
import { WITH_OTHERS } from './with-others';

export const PATTERNS = [
  ...IN_DISTRESS,
  ...IN_LEARNING,
  ...IN_THE_WORK,
  ...WITH_OTHERS,
  ...AT_TIMES_OF_DAY,
  ...WHEN_JUDGED,
  ...CROSSED_WIRES,
  ...OF_THE_SENSES,
  ...WAYS_OF_COPING,
  ...IN_GAMES,
  ...IN_PLACES,
  ...COMFORTS,
  ...STUCK_IN_WORK,
  ...OVER_TIME,
  ...SIGNS_OF_STRAIN,
];
