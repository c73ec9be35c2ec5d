import AxeBuilder from '@axe-core/playwright';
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

/** Each kind of screen once. */
async function tour(app: App, check: (screen: string) => Promise<void>) {
  const pressThenCheck = (name: string) => app.press(name).then(() => check(name));
  await app.page.goto('/');
  await app.button('Teacher').waitFor();
  await check('Home');
  for (const name of ['Settings', 'Library']) await pressThenCheck(name).then(() => app.press('Back'));
  await pressThenCheck('Teacher');
  await app.openTile('Step Cards');
  await pressThenCheck('Try an example');
  await app.generate();
  await check('Step Cards');
  await app.press('Do it, step by step');
  await pressThenCheck('Still too big');
  await app.page.goto('/student');
  await app.heading('What would help?').waitFor();
  await check('Student');
  await app.page.getByRole('button', { name: /^Pathway:/ }).click();
  await pressThenCheck('Try an example');
  await app.generate();
  await check('Pathway');
  await pressThenCheck('Help');
  await pressThenCheck('I need a break');
  await app.page.goto('/tool/pathway');
  await choose(app.page, 'Not safe');
  await check('Help card');
}

for (const colorScheme of ['light', 'dark'] as const) {
  test(`axe finds nothing in ${colorScheme} mode`, async ({ app, page }) => {
    await page.emulateMedia({ colorScheme });
    await tour(app, async (screen) => {
      const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
      expect
        .soft(
          violations.map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`),
          screen,
        )
        .toEqual([]);
    });
  });
}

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

// A browser doubles text by zooming, which halves the page. 320 is the narrowest that WCAG asks for.
for (const [device, width, height] of [
  ['a tablet on its side', 590, 410],
  ['an upright tablet', 410, 590],
  ['a phone', 320, 422],
] as const) {
  test(`nothing is cut off when zoomed in on ${device}`, async ({ app, page }) => {
    await page.setViewportSize({ width, height });
    await tour(app, async (screen) => expect.soft(await page.evaluate(cutOff), screen).toEqual([]));
  });
}
