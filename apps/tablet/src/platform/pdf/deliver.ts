import type { PrintJob } from '@inclusive/core/print/job';

export async function deliverPdf(_job: PrintJob): Promise<void> {
  throw new Error('PDF export is not built yet.');
}
