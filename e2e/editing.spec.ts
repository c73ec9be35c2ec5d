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

  await page.goto('/tool/task-analysis');
  await app.press('Recent lessons');
  await app.dialog.getByRole('button', { name: /^Year 3/ }).click();
  await app.generate();
  await expect(app.text('This rests on part of the lesson')).toBeVisible();
});

test('the sheet and step by step share their ticks, which survive a restart', async ({ app, page }) => {
  await app.saveExample('step-cards', 'Ice');
  await app.cards.first().click();
  await app.press('Do it, step by step');
  await expect(app.text(/^Step 2 of/)).toBeVisible();
  await app.press('Done');
  await app.press('Back');
  await expect(app.cards.nth(1)).toBeChecked();
  await page.goto('/library');
  await app.openRow('Ice');
  await expect(app.cards.and(page.getByRole('checkbox', { checked: true }))).toHaveCount(2);
});

test('turning the device keeps an open dialog, and gives a table its grid back', async ({ app, page }) => {
  const turn = (width: number, height: number) => page.setViewportSize({ width, height });
  await app.tryExample('step-cards');
  await app.press('Print for the class');
  await app.field('Names').fill('Ari');
  await turn(390, 844);
  await page.waitForTimeout(300);
  await expect(app.field('Names')).toHaveValue('Ari');

  await app.tryExample('task-analysis');
  for (const isWide of [true, false, true]) {
    await (isWide ? turn(1180, 820) : turn(390, 844));
    await expect(page.getByRole('table').first()).toBeVisible({ visible: isWide });
  }
});
