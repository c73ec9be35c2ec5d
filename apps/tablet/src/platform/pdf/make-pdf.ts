// The browser's PDF writer. It is large, so it is loaded on the first export.
import { FONTS } from '@inclusive/core/print/fonts.generated';
import type { PrintJob } from '@inclusive/core/print/job';
import { layOutAll } from '@inclusive/core/print/layout';
import { pageSvg } from '@inclusive/core/print/svg';
import pdfMake from 'pdfmake/build/pdfmake';
import { createRunPainter } from './paint-run';

pdfMake.addVirtualFileSystem(FONTS);
pdfMake.setFonts({ Lexend: { normal: 'regular', bold: 'bold' } });

export function makePdf(jobs: readonly PrintJob[]): Promise<Blob> {
  const { paper, pages } = layOutAll(jobs);
  const paint = createRunPainter();
  return pdfMake
    .createPdf({
      // The tool's name and not the title, which may hold a child's name.
      info: { title: [...new Set(jobs.map(({ toolName }) => toolName))].join(', ') },
      language: 'en',
      pageSize: paper,
      pageOrientation: paper.width > paper.height ? 'landscape' : 'portrait',
      pageMargins: 0,
      defaultStyle: { font: 'Lexend' },
      content: pages.map((marks, index) => ({
        svg: pageSvg(marks, paper, paint),
        ...paper,
        absolutePosition: { x: 0, y: 0 },
        pageBreak: index > 0 ? 'before' : undefined,
      })),
    })
    .getBlob();
}
