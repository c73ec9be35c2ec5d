import type { Doc } from '../shapes/doc';
import type { Mode } from '../tools/tool';

export const CARD_LAYOUTS = ['page', 'strip', 'cut-out', 'first-then'] as const;
export type CardLayout = (typeof CARD_LAYOUTS)[number];

/** One result, ready to print. */
export interface PrintJob {
  /** With names restored and the user's title. */
  doc: Doc;
  /** What the file is named after, if not the title. */
  fileTitle?: string;
  toolName: string;
  /** Whom the result's notes speak to. A teacher, unless it says otherwise. */
  mode?: Mode;
  /** When the result was made: a Date or an ISO string. */
  date: Date | string;
  childName?: string;
  /** How cards are set out. A full page unless it says otherwise. */
  layout?: CardLayout;
  /** ISO 3166 country code. It chooses the paper and the order of the date. */
  region?: string;
}
