import type { PictureId } from '../../pictures/catalogue';
import type { Entry } from '../entry';

/** One step, held once for every tool: in full, as a label of four words or fewer, and as a picture. */
export type PicturedStep = readonly [text: string, label: string, picture: PictureId];

export interface Skill extends Entry {
  name: string;
  steps: readonly PicturedStep[];
  /** A change to the materials or the setting that makes this skill easier to learn. */
  adapt: string;
}

export const ROUTINE = { udl: '5.3', lenses: ['executive function'] } as const;
export const BODY_SKILL = { udl: '5.3', lenses: ['executive function', 'sensory'] } as const;
export const SPEAKING_UP = { udl: '5.4', lenses: ['communication', 'social'] } as const;
