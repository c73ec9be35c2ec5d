import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** Text that runs off the side, or out of a box that cannot be scrolled to it. */
function cutOff(): string[] {
  const texts = [...document.querySelectorAll('[dir=auto]')].filter((text) => text.checkVisibility());
  return texts
    .filter((text) => {
      const box = text.getBoundingClientRect();
      if (text.scrollWidth > text.clientWidth + 1) return true;
      for (let parent = text.parentElement; parent; parent = parent.parentElement) {
        const { overflowX, overflowY } = getComputedStyle(parent);
        const edge = parent.getBoundingClientRect();
        if (overflowX === 'auto') return false;
        if (overflowX === 'hidden' && (box.left < edge.left - 1 || box.right > edge.right + 1)) return true;
        if (overflowY === 'auto') return edge.height < 100;
        if (overflowY === 'hidden' && box.bottom > edge.bottom + 1) return true;
      }
      return false;
    })
    .map((text) => text.textContent);
}

/** Words that start on one line and end on the next. */
function brokenWords(): string[] {
  const broken: string[] = [];
  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let text = texts.nextNode(); text; text = texts.nextNode()) {
    // Raw JSON has runs with no space in them that are longer than any line.
    if (text.textContent!.startsWith('{\n')) continue;
    for (const { 0: word, index } of text.textContent!.matchAll(/[\p{sc=Latin}’]{2,}/gu)) {
      const range = new Range();
      range.setStart(text, index);
      range.setEnd(text, index + word.length);
      const lines = [...range.getClientRects()].filter(({ width }) => width > 0).map(({ top }) => Math.round(top));
      if (new Set(lines).size > 1) broken.push(word);
    }
  }
  return broken;
}

/** Checks the screen as it stands, in each colour scheme, and lets the test go on to the next. */
export async function audit(page: Page, screen: string, schemes: readonly ('dark' | 'light')[] = ['dark', 'light']) {
  for (const colorScheme of schemes) {
    await page.emulateMedia({ colorScheme });
    await page.evaluate(() => new Promise((drawn) => requestAnimationFrame(() => requestAnimationFrame(drawn))));
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
    const found = violations.map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`);
    expect.soft(found, `axe on ${screen}, ${colorScheme}`).toEqual([]);
    if (process.env.SHOTS)
      await page.screenshot({
        path: `${process.env.SHOTS}/${page.viewportSize()!.width}-${screen}-${colorScheme}.png`,
      });
  }
  expect.soft(await page.evaluate(cutOff), `cut off on ${screen}`).toEqual([]);
  expect.soft(await page.evaluate(brokenWords), `broken words on ${screen}`).toEqual([]);
}
