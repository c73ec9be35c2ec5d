import type { Page, Run } from './pdf-runs';

const MARGIN = 0.11;
const PAGE_NUMBER = /^(?:page |p\. ?)?[-–— ]*\d{1,3}(?: ?(?:of|\/) ?\d{1,3})?[-–— ]*$/i;
// "Activity 1" and "Activity 2" at the top of their pages are headings, however alike they look.
const NUMBERED_HEADING = /^(?:activity|lesson|part|step|task|station|day|week|session|question) \d/i;

const inMargin = (run: Run, page: Page) => run.y < page.height * MARGIN || run.y > page.height * (1 - MARGIN);
const isTop = (run: Run, page: Page) => run.y < page.height / 2;
const pattern = ({ text }: Run) => (NUMBERED_HEADING.test(text) ? text : text.replace(/\d+/g, '#'));

/** Drops page numbers, and margin lines that are on half the pages or more. The first page keeps its header, often the title. */
export function withoutFurniture(pages: readonly Page[]): Page[] {
  const pagesWith = new Map<string, number>();
  for (const page of pages) {
    for (const key of new Set(page.runs.filter((run) => inMargin(run, page)).map(pattern))) {
      pagesWith.set(key, (pagesWith.get(key) ?? 0) + 1);
    }
  }
  const repeats = (run: Run) => pagesWith.get(pattern(run))! >= Math.max(2, Math.floor(pages.length / 2));
  return pages.map((page, index) => {
    const lowest = page.runs.reduce((y, run) => Math.max(y, run.y), 0);
    const standsAloneAtFoot = (run: Run) =>
      run.text === String(index + 1) && page.runs.every((other) => other === run || other.y < lowest - run.size * 1.5);
    const isFurniture = (run: Run) =>
      inMargin(run, page)
        ? PAGE_NUMBER.test(run.text) || (repeats(run) && !(index === 0 && isTop(run, page)))
        : run.y === lowest && standsAloneAtFoot(run);
    return { ...page, runs: page.runs.filter((run) => !isFurniture(run)) };
  });
}
