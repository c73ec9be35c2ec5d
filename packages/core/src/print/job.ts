import type { Doc } from '../shapes/doc';

/** One result, ready to print. */
export interface PrintJob {
  /** With names restored and the user's title. */
  doc: Doc;
  toolName: string;
  /** When the result was made: a Date or an ISO string. */
  date: Date | string;
  childName?: string;
  /** ISO 3166 country code. It chooses the paper and the order of the date. */
  region?: string;
}
