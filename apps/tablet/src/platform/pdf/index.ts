import type { PrintJob } from '@inclusive/core/print/job';
import { deliverPdf } from './deliver';

export type { PrintJob };

let queue: Promise<unknown> = Promise.resolve();
const waiting = new Map<string, Promise<void>>();

/**
 * Makes one PDF file and hands it over. Closing the share sheet is not a failure.
 * Exports take turns, because two at once hang on Android, and a double tap makes one file.
 */
export function exportPdf(...jobs: PrintJob[]): Promise<void> {
  const key = JSON.stringify(jobs.map(({ doc, childName, layout }) => [doc, childName, layout]));
  const same = waiting.get(key);
  if (same) return same;
  const exported = queue.then(() => deliverPdf(jobs)).finally(() => waiting.delete(key));
  waiting.set(key, exported);
  queue = exported.catch(() => undefined);
  return exported;
}
