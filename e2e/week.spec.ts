import { readFile } from 'node:fs/promises';
import { SEEDS } from './support/lessons';
import { readPdf } from './support/pdf';
import { expect, test } from './support/test';

const PLANTS = ['cress', 'beans', 'peas', 'sunflowers', 'radishes'];
const PUPILS = ['Amara', 'Bodhi', 'Zoë', 'Declan', 'Esme', 'Farid'];

test('a week: five lessons adapted, and named cards for six pupils', async ({ app, page }) => {
  test.slow();
  await page.goto('/');
  // The page counts, so that no tap can go uncounted. The field's own menu adds Paste, and Select all over old text.
  let taps = 0;
  await page.exposeFunction('countTap', () => taps++);
  await page.evaluate(`addEventListener('pointerdown', () => countTap(), true)`);
  async function paste(label: string, text: string) {
    await app.field(label).click();
    taps += (await app.field(label).inputValue()) ? 2 : 1;
    await app.field(label).fill(text);
  }

  await page.getByRole('button', { name: /^Teacher/ }).click();
  for (const tool of ['Lesson Companion', 'Step Cards']) {
    await app.openTile(tool);
    if (tool === 'Lesson Companion') await page.getByRole('checkbox', { name: 'Sensory' }).click();
    for (const plant of PLANTS) {
      await paste('Lesson', SEEDS.replace('do seeds', `do ${plant}`));
      await app.generate();
      await app.press('Save');
      await expect(app.button('Saved')).toBeVisible();
      await app.press('Back');
      await expect(app.button('Generate')).toBeVisible();
    }
    await app.press('Back');
  }
  await app.press('Back');
  await app.press('Library');
  await app.press('Print several');
  await app.press('Choose all');
  await app.press('Print 10');
  await paste('Names', PUPILS.join('\n'));
  const started = page.waitForEvent('download');
  await app.confirm('Make PDF');
  const download = await started;
  const pdf = await readPdf(await readFile(await download.path()));

  console.log(`${taps} taps, ${app.requests.length} requests`);
  expect(taps).toBeLessThanOrEqual(80);
  expect(app.requests.length).toBeLessThanOrEqual(10);
  expect(download.suggestedFilename()).toMatch(/^Library - 10 items - /);
  expect(pdf.pages).toBe(PLANTS.length * (PUPILS.length + 2));
  for (const plant of PLANTS) expect(pdf.text).toContain(plant);
  for (const name of PUPILS) {
    expect(pdf.text.split(name)).toHaveLength(PLANTS.length + 1);
    expect(app.requests.map((request) => request.postData()).join()).not.toContain(name);
  }
});
