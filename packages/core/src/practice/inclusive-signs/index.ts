import { SITUATIONS } from '../moves';
import { ACTIVITIES } from './activities';
import type { Sign } from './sign';
import { SUPPORTS } from './supports';

/** Kinds of moment that are a sign in themselves. Their cues know many more phrasings than the sign's own. */
const SHOWN_BY: Readonly<Record<string, readonly string[]>> = {
  modelled: ['modelling', 'think-aloud'],
  'partner-first': ['partner-talk'],
  'hands-on': ['manipulatives', 'sorting', 'building', 'cutting'],
  'read-to': ['story-time'],
  visual: ['video', 'picture-study', 'map-work'],
  'words-taught': ['vocabulary'],
  active: ['role-play', 'rhythm', 'stations', 'ball-skills', 'stretching'],
  pairs: ['any-partner'],
  'small-groups': ['group-work', 'any-group', 'jigsaw'],
  drawn: ['drawing', 'graph'],
  making: ['poster', 'messy'],
  'first-hand': ['experiment', 'measure', 'observing', 'microscope'],
};

const withItsSituations = (sign: Sign): Sign[] => {
  const { id, udl, text, outlastsChange } = sign;
  const situations = SITUATIONS.filter((situation) => SHOWN_BY[id]?.includes(situation.id));
  return [
    sign,
    ...situations.map((situation) => ({ ...situation, heading: undefined, id, udl, text, outlastsChange })),
  ];
};

export const SIGNS: readonly Sign[] = [...SUPPORTS, ...ACTIVITIES].flatMap(withItsSituations);
