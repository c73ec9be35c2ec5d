import { readFile } from 'node:fs/promises';
import { expect, test } from './support/test';

test('cards being typed survive the app being killed, until they are saved', async ({ app, page }) => {
  await page.goto('/own-cards');
  await app.field('Title').fill('Home time');
  await app.field('Steps').fill('get your coat\nline up');
  // The draft is written after a pause, and nothing on screen says when.
  await page.waitForTimeout(1500);
  await page.reload();
  await expect(app.field('Title')).toHaveValue('Home time');
  await expect(app.field('Steps')).toHaveValue('get your coat\nline up');

  await app.press('Save cards');
  await expect(app.cards).toHaveCount(2);
  await page.waitForTimeout(500);
  await page.goto('/own-cards');
  await expect(app.field('Steps')).toHaveValue('');
});

test('cards made with no network are saved, duplicated, backed up and restored', async ({ app, page, context }) => {
  await page.goto('/teacher');
  await expect(app.button('Make cards myself')).toBeVisible();
  await context.setOffline(true);
  await app.press('Make cards myself');
  await page.getByRole('radio', { name: 'Tidying up' }).click();
  await app.field('Steps').fill('1. cut out the shapes\n2. glue them in\n3. wash your hands');
  await app.press('Save cards');
  await expect(app.cards).toHaveCount(3);
  expect(app.requests).toEqual([]);
  await context.setOffline(false);

  await page.goto('/library');
  await app.press('Duplicate Tidying up');
  await expect(app.rows).toHaveCount(2);
  await page.goto('/settings');
  const started = page.waitForEvent('download');
  await app.press('Back up');
  const backup = await readFile(await (await started).path());

  await page.goto('/library');
  await app.press('Delete Tidying up');
  await app.confirm('Delete');
  await expect(app.rows).toHaveCount(1);
  await page.goto('/settings');
  for (const [buffer, outcome] of [
    [backup.subarray(0, 200), 'cut short'],
    [backup, 'Added 1 item. 1 already here.'],
  ] as const) {
    const chooser = page.waitForEvent('filechooser');
    await app.press('Restore');
    await (await chooser).setFiles({ name: 'backup.json', mimeType: 'application/json', buffer });
    await expect(app.text(outcome)).toBeVisible();
  }
});
