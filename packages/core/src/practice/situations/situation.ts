import type { PictureId } from '../../pictures/catalogue';
import type { Entry } from '../entry';

export type PicturedLine = readonly [text: string, picture: PictureId];

/** A situation from the pupil's side. Every line has to be true in any school, so most say "usually" or "may". */
export interface Situation extends Pick<Entry, 'id' | 'udl' | 'lenses'> {
  title: string;
  happens: readonly (readonly [text: string, label: string, picture: PictureId])[];
  why: string;
  feel: string;
  can: readonly PicturedLine[];
  adult: string;
  /** The steps come one after another, so their labels make a picture schedule. */
  inOrder?: boolean;
  /** It is about someone else. A note such as "back on Monday" is then not about the pupil. */
  aboutAnother?: boolean;
}

/** Wording that is shown as it stands. */
export interface SafetySituation extends Situation {
  /** Its own words, which count even where the sorter misses them. */
  cue: RegExp;
  /** Replaces the usual offer of a break, which must never delay getting safe. */
  pause: string;
  /** Takes the place of the first thing to do, for a pupil who uses a wheelchair. */
  seated?: string;
  /** Said after the things that help. */
  safetyFirst?: string;
}

export const EVENT = { udl: '6.2', lenses: ['anxiety', 'sensory'], inOrder: true } as const;
export const CHANGE = { udl: '6.2', lenses: ['anxiety'] } as const;
export const PEOPLE = { udl: '9.2', lenses: ['social', 'communication'] } as const;
