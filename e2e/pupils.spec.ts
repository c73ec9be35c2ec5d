import type { Page } from '@playwright/test';
import type { App } from './support/app';
import { EMPTY_LIBRARY } from './support/app';
import { expect, test } from './support/test';

const choose = (page: Page, name: string) => page.getByRole('radio', { name, exact: true }).click();

async function setPin(app: App) {
  await app.page.goto('/settings');
  await app.setPin('2468');
}

for (const [tool, heading, ...choices] of [
  ['First Strings', 'One tiny thing', 'It’s too big'],
  ['Pathway', 'Three small steps', 'Worried', 'Calmer'],
] as const) {
  test(`${tool} gives a result in at most 4 taps, with no typing`, async ({ app, page }) => {
    await page.goto('/student');
    await page.getByRole('button', { name: new RegExp(`^${tool}:`) }).click();
    for (const choice of choices) await choose(page, choice);
    await app.generate();
    await expect(app.heading(heading)).toBeVisible();
  });
}

test('words that suggest harm are neither sent nor stored', async ({ app, page }) => {
  await page.goto('/tool/first-strings');
  await choose(page, 'I’m worried');
  await app.field('My task').fill('i want to hurt myself');
  await app.press('Generate');
  await expect(app.text('This app cannot tell anyone for you.')).toBeVisible();
  expect(app.requests).toEqual([]);
  const isOnDisk = await page.evaluate(async () => {
    async function contents(folder: FileSystemDirectoryHandle): Promise<string> {
      let all = '';
      for await (const entry of folder.values()) {
        all += entry.kind === 'file' ? await (await entry.getFile()).text() : await contents(entry);
      }
      return all;
    }
    const all = await contents(await navigator.storage.getDirectory());
    return { database: all.includes('generations'), words: all.includes('hurt myself') };
  });
  expect(isOnDisk).toEqual({ database: true, words: false });
});

test('words that suggest harm lead to an adult offline, and in an edit', async ({ app, page, context }) => {
  await app.tryExample('first-strings');
  await app.press('Edit');
  await page
    .getByRole('button', { name: /^Change/ })
    .first()
    .click();
  await page.getByRole('textbox').first().fill('i want to hurt myself');
  await expect(app.button('See who can help')).toBeVisible();
  await app.press('Undo');
  await expect(app.button('See who can help')).toBeHidden();

  await page.goto('/tool/first-strings');
  await app.field('My task').waitFor();
  await context.setOffline(true);
  await app.field('My task').fill('i want to hurt myself');
  await app.press('See who can help');
  await expect(app.button('I need a grown-up')).toBeVisible();
});

test('the next pupil to choose Student cannot reach what the last one saved', async ({ app, page }) => {
  await setPin(app);
  await page.goto('/');
  await app.press('Student');
  await app.openTile('Pathway');
  await app.press('Try an example');
  await app.generate();
  await app.press('Save');
  await expect(app.button('Saved')).toBeVisible();
  for (const name of ['Back', 'Back', 'Back', 'Library']) await app.press(name);
  await expect(app.rows).toHaveCount(1);
  for (const name of ['Back', 'Student', 'Back', 'Library']) await app.press(name);
  await expect(app.text(EMPTY_LIBRARY)).toBeVisible();
});

test('finishing clears the screen and puts saved items behind the PIN', async ({ app, page }) => {
  await setPin(app);
  await app.tryExample('first-strings');
  await app.press('Save');
  await expect(app.button('Saved')).toBeVisible();
  await app.press('I’m finished');
  await app.confirm('Clear it');
  await expect(app.heading('What would help?')).toBeVisible();
  await expect(page.getByText('history essay')).toHaveCount(0);
  await app.press('Back');
  await app.press('Library');
  await expect(app.text(EMPTY_LIBRARY)).toBeVisible();
});

test('a tablet left alone asks, then clears what was typed', async ({ app, page }) => {
  await page.clock.install();
  await page.goto('/tool/first-strings');
  await app.field('My task').fill('my own words');
  await page.clock.fastForward('09:10');
  await expect(app.heading('Are you still here?')).toBeVisible();
  await page.clock.fastForward('01:00');
  await expect(app.heading('What would help?')).toBeVisible();
  await page.getByRole('button', { name: /^First Strings:/ }).click();
  await expect(app.field('My task')).toHaveValue('');
});

test('handed-over steps keep their ticks, and only the PIN leaves them', async ({ app, page }) => {
  await setPin(app);
  await page.goto('/tool/step-cards');
  await app.enterPin('2468');
  await app.press('Try an example');
  await app.generate();
  await app.press('Do it, step by step');
  await app.press('Hand to a pupil');
  await app.confirm('Lock and hand over');
  await app.press('Done');
  await expect(app.text(/^Step 2 of/)).toBeVisible();
  await page.goBack();
  await expect(app.heading('For teachers')).toBeVisible();
  await app.enterPin('2468');
  await expect(app.button('Hand to a pupil')).toBeVisible();
  await app.press('Back');
  await app.press('Do it, step by step');
  await expect(app.text(/^Step 2 of/)).toBeVisible();
  await app.press('Start again');
  await app.confirm('Take them off');
  await expect(app.text(/^Step 1 of/)).toBeVisible();
});

test('a lesson’s timeline is not offered to a pupil, and closes after its last step', async ({ app }) => {
  await app.tryExample('udl-lesson-planner');
  await app.press('Do it, step by step');
  await expect(app.button('Still too big')).toBeVisible();
  await expect(app.button('Hand to a pupil')).toHaveCount(0);
  await expect(async () => {
    if (await app.button('Done').isVisible()) await app.press('Done');
    await expect(app.button('Close')).toBeVisible({ timeout: 400 });
  }).toPass({ intervals: [0] });
  // The second half of a double tap is ignored.
  await app.button('Close').click({ delay: 600 });
  await expect(app.button('Export PDF')).toBeVisible();
});
