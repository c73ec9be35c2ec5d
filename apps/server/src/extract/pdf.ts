import { createRequire } from 'node:module';
import { dirname } from 'node:path';
import { getDocumentProxy } from 'unpdf';
import { LIMITS } from './limits';
import { withoutFurniture } from './pdf-furniture';
import { isGarbled, repairGlyphs } from './pdf-glyphs';
import { layOut } from './pdf-layout';
import { runsOf, type Page } from './pdf-runs';
import { Refusal } from './refusal';

// Chinese, Japanese and Korean PDFs name a character map instead of holding one. unpdf ships none.
const CHARACTER_MAPS = `${dirname(createRequire(import.meta.url).resolve('pdfjs-dist/package.json'))}/cmaps/`;

async function open(file: Uint8Array) {
  try {
    return await getDocumentProxy(new Uint8Array(file), {
      cMapUrl: CHARACTER_MAPS,
      cMapPacked: true,
      standardFontDataUrl: undefined,
      verbosity: 0,
    });
  } catch (error) {
    throw (error as Error).name === 'PasswordException' ? new Refusal('password') : error;
  }
}

export async function readPdf(file: Uint8Array): Promise<string[]> {
  const pdf = await open(file);
  if (pdf.numPages > LIMITS.pages) throw new Refusal('pages');
  const pages: Page[] = [];
  for (let number = 1; number <= pdf.numPages; number++) {
    const page = await pdf.getPage(number);
    const view = page.getViewport({ scale: 1 });
    const pieces = (await page.getTextContent()).items.flatMap((item) => {
      if (!('str' in item)) return [];
      const [left, y] = view.convertToViewportPoint(item.transform[4], item.transform[5]) as [number, number];
      return [{ text: item.str, left, right: left + item.width, y, size: item.height }];
    });
    const runs = runsOf(pieces).map((run) => ({ ...run, text: repairGlyphs(run.text) }));
    pages.push({ height: view.height, runs });
  }
  if (isGarbled(pages.flatMap((page) => page.runs.map((run) => run.text)).join(' '))) throw new Refusal('garbled');
  return layOut(withoutFurniture(pages));
}
