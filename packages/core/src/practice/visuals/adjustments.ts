import { DIFFICULTY_ADJUSTMENTS } from './difficulty-adjustments';
import { PUPIL_ADJUSTMENTS } from './pupil-adjustments';
import { SETTING_ADJUSTMENTS } from './setting-adjustments';

export const ADJUSTMENTS = [...PUPIL_ADJUSTMENTS, ...DIFFICULTY_ADJUSTMENTS, ...SETTING_ADJUSTMENTS];
