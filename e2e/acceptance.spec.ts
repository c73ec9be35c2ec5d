// The product's twelve acceptance checks. Each runs as written, then with other numbers and names.
import { tools } from '@inclusive/core/tools';
import type { Locator, Page } from '@playwright/test';
import { EMPTY_LIBRARY, OFFLINE } from './support/app';
import { PATTERN, SEEDS } from './support/lessons';
import { readPdf, squeezed } from './support/pdf';
import { storedStatuses } from './support/storage';
import { expect, test } from './support/test';

const MEGABYTE = 1024 * 1024;

async function swipeLeft(page: Page, row: Locator) {
  const { x, y, width, height } = (await row.boundingBox())!;
  await page.mouse.move(x + width * 0.6, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width * 0.1, y + height / 2, { steps: 12 });
  await page.mouse.up();
}

test('1. With no network, the Library is empty and Generate is disabled on every tool', async ({ app, page }) => {
  test.slow();
  await page.goto('/');
  await expect(app.button('Library')).toBeVisible();
  await page.context().setOffline(true);
  await app.press('Library');
  await expect(app.text(EMPTY_LIBRARY)).toBeVisible();
  await app.press('Back');

  for (const side of ['Teacher', 'Student']) {
    await app.press(side);
    for (const tool of tools.filter(({ mode }) => mode === side.toLowerCase())) {
      await app.openTile(tool.name);
      await app.press('Try an example');
      await expect(app.text(OFFLINE)).toBeVisible();
      await expect(app.button('Generate')).toBeDisabled();
      await app.press('Back');
    }
    await app.press('Back');
  }

  await app.press('Student');
  await app.openTile('First Strings');
  await app.press('Try an example');
  await page.context().setOffline(false);
  await expect(app.button('Generate')).toBeEnabled();
});

test('2. The Teacher hub shows 13 tiles and the Student hub 6', async ({ app, page }) => {
  // A tile says its name and purpose. Other buttons on a hub are not tiles.
  const tiles = page.getByRole('main').getByRole('button', { name: /^(?!Read).+: / });
  await page.goto('/');
  await app.press('Teacher');
  await expect(tiles).toHaveCount(13);
  await app.press('Back');
  await app.press('Student');
  await expect(tiles).toHaveCount(6);
});

test('3. Step Cards gives exactly that many cards under the name, which is never sent', async ({ app }) => {
  for (const [count, name] of [
    [5, 'Ari'],
    [3, 'Zoë'],
    [10, 'علي'],
  ] as const) {
    await app.fillStepCards(`${SEEDS}\n${name} works at the side table.`, count, name);
    await app.generate();
    await expect(app.cards).toHaveCount(count);
    await expect(app.cards.first()).not.toBeChecked();
    const nameBox = await app.text(new RegExp(`^${name}$`)).boundingBox();
    expect(nameBox!.y).toBeLessThan((await app.cards.first().boundingBox())!.y);

    const sent = app.requests
      .splice(0)
      .map((request) => request.postData())
      .join();
    expect(sent).toContain('works at the side table');
    expect(sent).not.toContain(name);
    await app.discard();
  }
});

test.describe(() => {
  test.use({ hasTouch: true, isMobile: true });

  test('4. Export PDF opens the share sheet with one readable PDF', async ({ app, page }) => {
    // Chromium on a computer has no share sheet, so this one keeps what it is given.
    let shared: { name: string; type: string; bytes: number[] }[] = [];
    await page.exposeFunction('keepShared', (files: typeof shared) => (shared = files));
    await page.addInitScript(`
      navigator.canShare = () => true;
      navigator.share = async ({ files }) => keepShared(await Promise.all(files.map(async (file) =>
        ({ name: file.name, type: file.type, bytes: [...new Uint8Array(await file.arrayBuffer())] }))));
    `);
    for (const [count, name] of [
      [5, 'Ari'],
      [8, 'Siobhán'],
    ] as const) {
      shared = [];
      await app.fillStepCards(SEEDS, count, name);
      await app.generate();
      await app.press('Export PDF');
      await expect.poll(() => shared.map((file) => file.type)).toEqual(['application/pdf']);
      expect(shared[0]!.name).not.toContain(name);
      const { text } = await readPdf(Uint8Array.from(shared[0]!.bytes));
      for (const words of [name, ...(await app.cardTexts())]) expect(squeezed(text)).toContain(squeezed(words));
      await app.discard();
    }
  });
});

test('5. New Day has six sections, and a Script only when it is switched on', async ({ app, page }) => {
  const six = ['Framing', 'Communicating', 'Contributing', 'Teach next', 'In the moment', 'Staff approach'];
  const sections = page.getByRole('heading', { level: 3 });
  await page.goto('/tool/new-day');
  await app.field('What keeps happening?').fill(PATTERN);
  await app.generate();
  await expect(sections).toHaveText(six);

  await app.press('Back');
  await app.confirm('Discard');
  await page.getByRole('switch', { name: 'Include student script' }).click();
  await app.generate();
  await expect(sections).toHaveText([...six, 'Script']);
});

test('6. Lesson Companion needs a lens before Generate is enabled', async ({ app, page }) => {
  await page.goto('/tool/lesson-companion');
  await app.field('Lesson').fill(SEEDS);
  for (const name of ['Sensory', 'Anxiety']) {
    await expect(app.button('Generate')).toBeDisabled();
    await page.getByRole('checkbox', { name }).click();
    await expect(app.button('Generate')).toBeEnabled();
    await page.getByRole('checkbox', { name }).click();
  }
});

test('7. A 7 MB PDF is rejected with the size message', async ({ app, page }) => {
  for (const size of [7 * MEGABYTE, 5 * MEGABYTE + 1]) {
    await page.goto('/tool/lesson-companion');
    await app.field('Lesson').fill(SEEDS);
    await app.upload('lesson.pdf', Buffer.alloc(size, '%PDF-1.7\n'));
    await expect(app.text('This file is over 5 MB')).toBeVisible();
    await expect(app.field('Lesson')).toHaveValue(SEEDS);
  }
});

test('8. An error sets failed and keeps the inputs, and Retry works once the AI recovers', async ({
  app,
  page,
  server,
}) => {
  const forms = [
    ['step-cards', 'Lesson', SEEDS],
    ['new-day', 'What keeps happening?', PATTERN],
  ] as const;
  for (const [toolId, label, words] of forms) {
    await server.answerWith('error');
    await page.goto(`/tool/${toolId}`);
    await app.field(label).fill(words);
    await app.press('Generate');
    await expect(app.button('Retry')).toBeEnabled();
    await expect(app.field(label)).toHaveValue(words);
    expect(await storedStatuses(page)).toEqual(['failed']);

    await server.answerWith('ok');
    await app.generate('Retry');
    expect(await storedStatuses(page)).toEqual(['done']);
    await app.discard();
  }
  expect(app.requests).toHaveLength(4);
});

test('9. A saved and renamed result is at the top of the Library, and search finds it', async ({ app, page }) => {
  await app.saveExample('first-strings', 'Élodie’s volcano');
  await app.saveExample('step-cards', 'Fractions week 3');
  await page.goto('/library');
  await expect(app.rows).toHaveText([/Fractions week 3.*Step Cards · \d/, /Élodie’s volcano.*First Strings/]);
  await app.search('fractions week');
  await expect(app.rows).toHaveText([/Fractions week 3/]);
  await app.search('ELODIE');
  await expect(app.rows).toHaveText([/Élodie’s volcano/]);
  await app.search('fractions');
  await expect(app.rows.first()).toContainText('Fractions week 3');
});

test('10. An item that is swiped and confirmed is gone after a restart', async ({ app, page }) => {
  await app.saveExample('step-cards', 'Stays');
  await app.saveExample('step-cards', 'Goes');
  await page.goto('/library');
  await swipeLeft(page, app.rows.filter({ hasText: 'Stays' }));
  await app.confirm('Cancel');
  await expect(app.cards).toHaveCount(0);
  await app.openRow('Stays');
  await expect(app.heading('Stays')).toBeVisible();
  await swipeLeft(page, app.rows.filter({ hasText: 'Goes' }));
  await app.confirm('Delete');
  await expect(app.dialog).toBeHidden();
  await page.reload();
  await expect(app.rows).toHaveText([/Stays/]);
});

test('11. Five wrong PINs bring a 60-second lockout', async ({ app, page }) => {
  const lockout = app.text('Wait 60 seconds');
  await page.clock.install();
  await page.goto('/');
  for (const [pin, action] of [
    ['2468', 'Set PIN'],
    ['0071', 'Change PIN'],
  ] as const) {
    await app.press('Settings');
    await app.setPin(pin, action);
    await app.press('Back');
    await app.press('Student');
    await app.press('Back');
    await app.press('Teacher');
    for (const left of [4, 3, 2, 1]) {
      await app.enterPin(`135${left}`);
      await expect(app.text(`That is not the PIN. ${left} tr`)).toBeVisible();
    }
    await app.enterPin('9999');
    await expect(lockout).toBeVisible();

    await page.clock.setSystemTime(Date.now() + 86_400_000);
    await page.reload();
    await expect(lockout).toBeVisible();
    await page.clock.fastForward(60_000);
    await app.enterPin(pin);
    await expect(app.heading('Teacher tools')).toBeVisible();
    await app.press('Back');
  }
});

test('12. Spoon Theory Planner flags the 2-spoon overage', async ({ app, page }) => {
  for (const [total, costs, over] of [
    [8, [4, 3, 3], 2],
    [5, [5, 4], 4],
  ] as const) {
    await page.goto('/tool/spoon-theory-planner');
    await app.setNumber('Spoons I have today', total);
    for (const [index, cost] of costs.entries()) {
      const name = ['Spelling test', 'Swimming', 'Chess club'][index]!;
      await app.press('Add my own');
      await app.field(`Name ${index + 1}`).fill(name);
      await app.setNumber(`spoons for ${name}`, cost);
    }
    await app.generate();
    await expect(app.text(new RegExp(`\\b${over} (spoons )?(over|more)`)).first()).toBeVisible();
  }
});
