import { WHEN_JUDGED } from './being-judged';
import { CROSSED_WIRES } from './crossed-wires';
import { IN_DISTRESS } from './distress';
import { IN_LEARNING } from './learning';
import { OF_THE_SENSES } from './senses';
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
];
