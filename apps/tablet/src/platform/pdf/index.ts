import type { PrintJob } from '@inclusive/core/print/job';
import { deliverPdf } from './deliver';

export type { PrintJob };

/** Makes one PDF file and hands it over. Closing the share sheet is not a failure. */
export const exportPdf = (job: PrintJob): Promise<void> => deliverPdf(job);
