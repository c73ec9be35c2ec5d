import type { Page } from '@playwright/test';
import { extractText, getDocumentProxy } from 'unpdf';

/** For comparing text whatever its line breaks. */
export const squeezed = (text: string) => text.replace(/\s/g, '');

export async function readPdf(bytes: Uint8Array) {
  const pdf = await getDocumentProxy(new Uint8Array(bytes));
  const { text, totalPages } = await extractText(pdf, { mergePages: true });
  const { width } = (await pdf.getPage(1)).getViewport({ scale: 1 });
  return { text: text.replace(/\s+/g, ' '), pages: totalPages, width: Math.round(width) };
}

export async function makePdf(page: Page, html: string): Promise<Buffer> {
  const sheet = await page.context().newPage();
  await sheet.setContent(html);
  const pdf = await sheet.pdf();
  await sheet.close();
  return pdf;
}
