import AxeBuilder from '@axe-core/playwright';
import { EMPTY_LIBRARY } from './support/app';
import { SEEDS } from './support/lessons';
import { databaseFile, everythingKept, openCopy, replaceDatabase } from './support/storage';
import { expect, test } from './support/test';

test('the Library filters, opens, renames and deletes', async ({ app, page }) => {
  await app.saveExample('first-strings', 'My poem');
  await app.saveExample('new-day', 'After lunch');
  await app.saveExample('step-cards', 'Cold things');
  await page.goto('/library');
  await page.getByRole('radio', { name: 'Teacher' }).click();
  await expect(app.rows).toHaveText([/Cold things/, /After lunch/]);
  await app.press('Filter by tool: All teacher tools');
  await app.dialog.getByRole('radio', { name: 'Step Cards' }).click();
  await expect(app.rows).toHaveText([/Cold things/]);

  await app.openRow('Cold things');
  await expect(app.cards.first()).toBeVisible();
  await app.press('Rename Cold things');
  await app.field('Title').fill('<b>Ice</b> 100%');
  await app.confirm('Rename');
  await expect(app.heading('<b>Ice</b> 100%')).toBeVisible();

  await app.press('Delete <b>Ice</b> 100%');
  await app.confirm('Delete');
  await app.press('Show everything');
  await expect(app.rows).toHaveText([/After lunch/, /My poem/]);
  await expect(app.cards).toHaveCount(0);
});

test('a Library of 5,000 items draws only a screenful, scrolls on, and finds the oldest', async ({ app, page }) => {
  await app.saveExample('step-cards', 'The oldest');
  await replaceDatabase(page, async (bytes) => {
    const copy = await openCopy(bytes);
    copy.exec(`
      WITH RECURSIVE numbers (n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM numbers WHERE n < 5000)
      INSERT INTO generations (id, toolId, mode, status, title, createdAt, updatedAt, inputs)
      SELECT n, toolId, mode, status, 'Item ' || n, strftime('%FT%TZ', createdAt, n || ' minutes'), updatedAt, '{}'
      FROM numbers, generations;
      INSERT OR IGNORE INTO search_texts SELECT id, lower(title) FROM generations;
    `);
    return copy.export();
  });
  await page.goto('/library');
  await expect(app.rows.first()).toContainText('Item 5000');
  await app.rows.first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 1500);
    await expect(app.text(/Item 494\d/).first()).toBeAttached({ timeout: 300 });
  }).toPass({ intervals: [100] });
  expect(await app.rows.count()).toBeLessThan(100);
  await app.search('oldest');
  await expect(app.rows).toHaveText([/The oldest/]);
});

test('settings survive a restart, and the named adult reaches Help', async ({ app, page }) => {
  const fontSize = () => app.heading('Settings').evaluate((title) => parseFloat(getComputedStyle(title).fontSize));
  await page.goto('/settings');
  const standard = await fontSize();
  await page.getByRole('radio', { name: 'Large' }).click();
  await page.getByRole('switch', { name: 'Reduce motion' }).click();
  await app.press('Add named adult');
  await app.field('Who to find, and where').fill('Mr Adeyemi in room 4');
  await app.confirm('Save');
  await expect(app.dialog).toBeHidden();

  await page.reload();
  await expect(page.getByRole('switch', { name: 'Reduce motion' })).toBeChecked();
  expect(await fontSize()).toBeGreaterThan(standard);
  await page.goto('/help');
  await expect(app.text('Mr Adeyemi in room 4')).toBeVisible();
});

test.describe(() => {
  test.use({ serviceWorkers: 'allow' });

  test('Delete all data leaves no trace in any file, store or cache', async ({ app, page }) => {
    await app.fillStepCards(`${SEEDS}\nPupils draw a wombat.`, 5, 'Quokka');
    await app.generate();
    await app.saveAs('Numbat');
    await app.downloadPdf();
    await page.goto('/settings');
    await app.setPin('2468');
    const traces = [
      'Quokka',
      'quokka',
      'wombat',
      'Numbat',
      'numbat',
      'pbkdf2',
      app.requests[0]!.headers()['x-install-id']!,
    ];
    const tracesKept = async () => {
      const kept = await everythingKept(page);
      return traces.filter((trace) => kept.includes(trace));
    };
    expect(await tracesKept()).toEqual(traces);

    await app.press('Delete all data');
    await app.field('Type DELETE to confirm').fill('delet');
    await expect(app.button('Delete everything')).toBeDisabled();
    await app.field('Type DELETE to confirm').fill('DELETE');
    await app.confirm('Delete everything');
    await expect(app.text('All data has been deleted.')).toBeVisible();
    expect(await tracesKept()).toEqual([]);
    expect(await everythingKept(page)).not.toMatch(/\/api\/\w+"/);
    await page.goto('/library');
    await expect(app.text(EMPTY_LIBRARY)).toBeVisible();
  });
});

const BAD_FILES: [string, (bytes: Buffer) => Buffer, string][] = [
  ['damaged', (bytes) => bytes.fill('damage', 0, 200), 'Your saved items could not be opened'],
  // The version is the four bytes at offset 60.
  ['newer', (bytes) => bytes.fill(99, 63, 64), 'Your saved items need a newer version of the app'],
];

for (const [kind, spoil, message] of BAD_FILES) {
  test(`a ${kind} database is explained and never replaced`, async ({ app, page }) => {
    await app.saveExample('step-cards', 'Precious');
    const spoiled = await replaceDatabase(page, spoil);
    await page.goto('/library');
    await Promise.all([page.waitForEvent('load'), app.press('Try again')]);
    await expect(app.heading(message)).toBeVisible();
    expect((await databaseFile(page)).bytes.equals(spoiled)).toBe(true);
  });
}

test('a second tab says why it waits, and opens when the first closes', async ({ app, page, context }) => {
  await app.saveExample('step-cards', 'Shared');
  const second = await context.newPage();
  await second.goto('/library');
  await expect(second.getByText('The app is already open in another tab')).toBeVisible();
  await page.close();
  await expect(second.getByRole('button', { name: 'Shared,' })).toBeVisible();
});

test('a plain-http address gets an explanation', async ({ page, server }) => {
  // No such host is looked up: each request is answered here, from the test's own server.
  const address = 'http://classroom.test';
  await page.route(`${address}/**`, async (route) => {
    await route.fulfill({ response: await page.request.get(route.request().url().replace(address, server.url)) });
  });
  await page.goto(address);
  await expect(page.getByText('This address is not secure')).toBeVisible();
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});

test('the Library and Settings pass axe, in light and dark', async ({ app, page }) => {
  async function expectNoViolations() {
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      const { violations } = await new AxeBuilder({ page })
        .withTags(['wcag2a', 'wcag2aa', 'wcag21aa', 'wcag22aa'])
        .analyze();
      expect(violations.map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`)).toEqual([]);
    }
  }
  await app.saveExample('step-cards', 'Ice');
  await page.goto('/library');
  await app.openRow('Ice');
  await expect(app.cards.first()).toBeVisible();
  await expectNoViolations();
  await page.goto('/settings');
  await expect(app.heading('Privacy')).toBeVisible();
  await expectNoViolations();
});
