import type { PrintJob } from '@inclusive/core/print/job';

/** What `deliver.ts` and `deliver.web.ts` both are. */
export type DeliverPdf = (jobs: readonly PrintJob[]) => Promise<void>;

export const PDF_TYPE = 'application/pdf';
