import type { Family, Kind } from './kind';
import { COMPANY, TOGETHER } from './company';
import { HANDS_ON } from './hands-on';
import { HANDWORK } from './handwork';
import { HARMS } from './harms';
import { BODY_AND_BREATH, MOVING } from './moving';
import { MUSIC_MAKING } from './music';
import { NUMBER, SHAPE_AND_DATA } from './number';
import { ON_SHOW } from './on-show';
import { PICTURE_MAKING } from './picture-making';
import { READING, WORD_WORK } from './reading';
import { ROUTINES } from './routines';
import { SAFETY_CHECK } from './safety';
import { ON_SCREEN } from './screens';
import { SPEAKING_UP } from './speaking-up';
import { NOTED_SNAGS, SURROUNDINGS } from './surroundings';
import { TALK } from './talk';
import { TEACHER_LED, WATCHING_AND_LISTENING } from './teacher-led';
import { THINKING } from './thinking';
import { WRITING } from './writing';

export const FAMILIES: readonly Family[] = [
  TEACHER_LED,
  TALK,
  READING,
  WRITING,
  NUMBER,
  HANDWORK,
  PICTURE_MAKING,
  MOVING,
  MUSIC_MAKING,
  ON_SCREEN,
];

/** How the lesson is run, and not what pupils do in it. A plan may mention these in any note. */
export const CIRCUMSTANCES: readonly Kind[] = [...ON_SHOW, ...SURROUNDINGS, ...NOTED_SNAGS, ...HARMS, SAFETY_CHECK];

export const KINDS: readonly Kind[] = [
  FAMILIES.flatMap(({ kinds }) => kinds),
  WATCHING_AND_LISTENING,
  SPEAKING_UP,
  COMPANY,
  TOGETHER,
  WORD_WORK,
  THINKING,
  SHAPE_AND_DATA,
  HANDS_ON,
  BODY_AND_BREATH,
  ROUTINES,
  CIRCUMSTANCES,
].flat();
