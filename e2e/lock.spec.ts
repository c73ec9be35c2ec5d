import type { App } from './support/app';
import { SEEDS } from './support/lessons';
import { everythingKept } from './support/storage';
import { expect, test } from './support/test';

const SECRET = 'Quokka notes';
const MINUTE = 60_000;

/** Leaves the app on Home, unlocked, with one item from each side. */
async function setUp(app: App) {
  await app.saveExample('first-strings', 'My poem');
  await app.saveExample('step-cards', SECRET);
  await app.page.goto('/');
  await app.press('Settings');
  await app.setPin('2468');
  // A shared tablet would hide the pupil's item too.
  await app.page.getByRole('switch', { name: 'One pupil’s own device' }).click();
  await expect(app.page.getByRole('switch', { name: 'One pupil’s own device' })).toBeChecked();
  await app.press('Back');
}

// The whole page, so that a hidden screen further back counts too.
const expectNoSecret = (app: App) => expect(app.page.locator('body')).not.toContainText(SECRET);

test.describe('on a narrow screen, where an item has an address of its own', () => {
  test.use({ viewport: { width: 820, height: 1180 } });

  test('a locked device reaches no teacher item by history, Library, search or link', async ({ app, page }) => {
    await setUp(app);
    await app.press('Library');
    await app.openRow(SECRET);
    await expect(app.heading(SECRET)).toBeVisible();
    const link = page.url();

    // An address change inside the running app, as a deep link makes, leaves the item behind the back button.
    await page.evaluate(() => {
      history.pushState(null, '', '/student');
      dispatchEvent(new PopStateEvent('popstate'));
    });
    await expect(app.heading('What would help?')).toBeVisible();
    await expectNoSecret(app);
    await page.goBack();
    await expect(app.text('This result is not in the Library.')).toBeVisible();
    await expectNoSecret(app);

    await page.goto('/library');
    await expect(app.rows).toHaveText([/My poem/]);
    await app.press('Filter by tool: All tools');
    await expect(app.dialog.getByRole('radio')).toHaveText(['All tools', 'First Strings']);
    await app.confirm('Close');
    await app.search('quokka');
    await expect(app.text('Nothing matches.')).toBeVisible();

    await page.goto(link);
    await expect(app.text('This result is not in the Library.')).toBeVisible();
    for (const address of ['/teacher', '/tool/step-cards']) {
      await page.goto(address);
      await expect(app.field('Teacher PIN')).toBeVisible();
      await expect(app.text('Step Cards')).toHaveCount(0);
    }

    await page.goto('/library');
    await app.press('Teacher items');
    await app.enterPin('2468');
    await expect(app.rows).toHaveCount(2);
  });
});

test('a locked device offers only the display settings', async ({ app, page }) => {
  await page.goto('/settings');
  await app.setPin('2468');
  await app.press('Lock now');
  await expect(page.getByRole('main').getByRole('button')).toHaveText(['Enter PIN']);
  await page.getByRole('radio', { name: 'Large' }).click();
  await expect(page.getByRole('radio', { name: 'Large' })).toBeChecked();

  await app.press('Enter PIN');
  await app.enterPin('2468');
  await app.press('Clear PIN');
  await app.confirm('Clear PIN');
  await expect(app.button('Set PIN')).toBeVisible();
  await page.goto('/teacher');
  await expect(app.heading('Teacher tools')).toBeVisible();
});

test('ten idle minutes hide an open item, and a half-filled form without losing it', async ({ app, page }) => {
  await page.clock.install();
  await setUp(app);
  await app.press('Library');
  await app.openRow(SECRET);
  await expect(app.heading(SECRET)).toBeVisible();
  await page.clock.fastForward(11 * MINUTE);
  await expect(app.rows).toHaveText([/My poem/]);
  await expectNoSecret(app);

  await page.goto('/tool/step-cards');
  await app.enterPin('2468');
  await app.field('Lesson').fill(SEEDS);
  await page.clock.fastForward(11 * MINUTE);
  await app.enterPin('2468');
  await expect(app.field('Lesson')).toHaveValue(SEEDS);
});

test('a forgotten PIN is reset after an hour, and reveals nothing', async ({ app, page }) => {
  await page.clock.install();
  await setUp(app);
  await page.goto('/teacher');
  await app.press('Forgotten the PIN?');
  await app.confirm('Start the wait');
  await expect(app.text('Come back here after')).toBeVisible();
  await app.confirm('Close');

  await page.clock.fastForward(61 * MINUTE);
  await app.press('Forgotten the PIN?');
  await app.field('Type DELETE to confirm').fill('DELETE');
  await app.confirm('Reset the PIN');
  await expect(app.heading('Teacher tools')).toBeVisible();
  await page.goto('/library');
  await expect(app.rows).toHaveText([/My poem/]);
  expect(/quokka/i.test(await everythingKept(page))).toBe(false);
});
