import { pdfFileName } from '@inclusive/core/print/file-name';
import { handOver } from '../files/index.web';
import { PDF_TYPE, type DeliverPdf } from './contract';

export const deliverPdf: DeliverPdf = async (jobs) => {
  const { makePdf } = await import('./make-pdf');
  const file = new File([await makePdf(jobs)], pdfFileName(...jobs), { type: PDF_TYPE });
  await handOver(file);
};
