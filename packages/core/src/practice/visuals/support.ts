import type { Entry } from '../entry';
import type { PicturedLine } from '../situations/situation';
import type { Format } from './formats';

export type Need = 'sequence' | 'time' | 'choice' | 'change' | 'asking';

/** A ready-made board. Each card's label is four words or fewer. */
export interface Support extends Entry {
  need: Need;
  /** When it is drawn and used differently from others that meet its need. */
  format?: 'reminder' | 'calendar';
  /** Suits many situations, so it may be offered for one that only sounds alike. */
  broad?: boolean;
  name: string;
  why: string;
  cards: readonly PicturedLine[];
  tip: string;
  /** In place of its format's. */
  alternatives?: Format['alternatives'];
}

export const SEQUENCE = { need: 'sequence', udl: '6.3', lenses: ['executive function'] } as const;
export const TIME = { need: 'time', udl: '6.4', lenses: ['executive function', 'anxiety'] } as const;
export const CHOICE = { need: 'choice', udl: '7.1', lenses: ['communication'] } as const;
export const CHANGE = { need: 'change', udl: '6.2', lenses: ['anxiety'] } as const;
export const ASKING = { need: 'asking', udl: '5.4', lenses: ['communication'] } as const;
