import { SEEDS } from './support/lessons';
import { expect, test } from './support/test';

test('an edit with a photo reaches screen, PDF and clipboard, and survives a restart', async ({
  app,
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await app.fillStepCards(SEEDS, 4, 'Ari');
  await app.generate();
  await app.press('Edit');
  await page
    .getByRole('button', { name: /^Change:/ })
    .first()
    .click();
  await app.field('Words').fill('Ari gets the *blue* pot');
  await app.press('Move down');
  await app.press('Picture');
  const chooser = page.waitForEvent('filechooser');
  const buffer = await page.screenshot();
  await app.press('Use a photo');
  await (await chooser).setFiles({ name: 'pot.png', mimeType: 'image/png', buffer });
  await expect(page.locator('img[src^="data:image/jpeg"]')).toHaveCount(1);
  await app.press('Remove');
  await app.press('Undo');
  await app.press('Done');
  await expect(app.cards.nth(1)).toContainText('Ari gets the *blue* pot');
  await page.reload();
  await expect(app.cards.nth(1)).toContainText('Ari gets the *blue* pot');
  expect((await app.downloadPdf()).text).toContain('Ari gets the *blue* pot');
  await app.press('More');
  await app.press('Copy as text');
  await expect(app.text('Copied.')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toContain('2. Ari gets the *blue* pot');
});

test('Regenerate keeps the earlier version, and the lesson goes on to another tool', async ({ app }) => {
  await app.tryExample('lesson-companion');
  await app.press('Regenerate');
  await app.press('Earlier version');
  await expect(app.text('Version 1 of 2')).toBeVisible();
  await app.press('Use this lesson in…');
  await app.confirm('Step Cards');
  await expect(app.field('Lesson')).toHaveValue(/Separating mixtures/);
  await app.generate();
});

test('a result from chosen parts of a long lesson says so', async ({ app, page }) => {
  await app.fillStepCards(`${SEEDS}\n\n`.repeat(40), 4);
  await app.press('Choose parts');
  await app.press('Untick all');
  await app.dialog.getByRole('checkbox').nth(1).click();
  await app.confirm('Keep these');
  await page.waitForTimeout(1000);
  await page.reload();
  await app.generate();
  await expect(app.text('This rests on part of the lesson')).toBeVisible();
});
