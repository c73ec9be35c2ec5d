import type { Entry } from '../entry';
import type { PicturedLine } from '../situations/situation';
import type { Format, FormatId } from './formats';

export type Need = 'sequence' | 'time' | 'choice' | 'change' | 'asking';

/** A ready-made board. Each card's label is four words or fewer. */
export interface Support extends Pick<Entry, 'id' | 'udl' | 'lenses'> {
  need: Need;
  /** When it is drawn and used differently from others that meet its need. */
  format?: FormatId;
  name: string;
  why: string;
  cards: readonly PicturedLine[];
  /** For a board that is offered in place of what was asked for: why. */
  declines?: string;
  /** The routine to look up instead when the teacher asks for steps. */
  routine?: string;
  /** The place of the card that stands for whichever activity the teacher names. */
  activityCard?: number;
  tip: string;
  /** The tip holds for the teacher's own labels too. */
  tipSuitsAnyCards?: boolean;
  /** In place of its format's. */
  alternatives?: Format['alternatives'];
}

export const SEQUENCE = { need: 'sequence', udl: '6.3', lenses: ['executive function'] } as const;
export const TIME = { need: 'time', udl: '6.4', lenses: ['executive function', 'anxiety'] } as const;
export const CHOICE = { need: 'choice', udl: '7.1', lenses: ['communication'] } as const;
export const CHANGE = { need: 'change', udl: '6.2', lenses: ['anxiety'] } as const;
export const ASKING = { need: 'asking', udl: '5.4', lenses: ['communication'] } as const;
