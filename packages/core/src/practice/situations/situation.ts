import type { PictureId } from '../../pictures/catalogue';
import type { Entry } from '../entry';
import type { PicturedStep } from '../skills/skill';

export type PicturedLine = readonly [text: string, picture: PictureId];

/** A situation from the pupil's side. Every line has to be true in any school, so most say "usually" or "may". */
export interface Situation extends Entry {
  title: string;
  happens: readonly PicturedStep[];
  why: string;
  feel: string;
  can: readonly PicturedLine[];
  adult: string;
  /** The steps come one after another, so their labels make a picture schedule. */
  inOrder?: boolean;
  /** It is about someone else. A note such as "back on Monday" is then not about the pupil. */
  aboutAnother?: boolean;
  /** Turns up inside many other situations, which then come first. */
  broad?: boolean;
}

/** Wording that is shown as it stands. */
export interface SafetySituation extends Situation {
  cue: RegExp;
  /** Replaces the usual offer of a break, which must never delay getting safe. */
  pause: string;
  /** Often one worry among several about something else, so it counts only as the subject of a request. */
  oftenAnAside?: boolean;
  /** Said after the things that help. */
  safetyFirst?: string;
}

export const EVENT = { udl: '6.2', lenses: ['anxiety', 'sensory'], inOrder: true } as const;
export const CHANGE = { udl: '6.2', lenses: ['anxiety'] } as const;
export const PEOPLE = { udl: '9.2', lenses: ['social', 'communication'] } as const;
