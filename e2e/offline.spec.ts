import { execFileSync } from 'node:child_process';
import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { Page } from '@playwright/test';
import { OFFLINE } from './support/app';
import { SEEDS } from './support/lessons';
import { startServer, WEB_DIR, type DemoServer } from './support/server';
import { expect, test as base } from './support/test';

const BUILD_OFFLINE = path.join(import.meta.dirname, '../apps/tablet/scripts/build-offline.mjs');

/** These tests stop their server and change its files, so each has its own. */
const test = base.extend<{ site: DemoServer & { folder: string } }>({
  site: async ({}, use, { outputDir }) => {
    const folder = path.join(outputDir, 'site');
    cpSync(WEB_DIR, folder, { recursive: true });
    const server = await startServer(folder);
    await use({ ...server, folder });
    await server.stop();
  },
  baseURL: ({ site }, use) => use(site.url),
  serviceWorkers: 'allow',
});

const untilKept = (page: Page) =>
  expect.poll(() => page.evaluate(() => !!navigator.serviceWorker.controller)).toBe(true);

test('the Library and a first PDF export work after a reload with the network gone', async ({ app, page, site }) => {
  await app.fillStepCards(SEEDS, 5, 'Łucja');
  await app.generate();
  await app.saveAs('Seeds');
  await untilKept(page);
  await site.stop();
  await (await page.context().newCDPSession(page)).send('Network.clearBrowserCache');

  await page.goto('/teacher');
  await expect(app.text("Can't reach the server")).toBeVisible();
  await expect(app.text(OFFLINE)).toHaveCount(0);
  await page.context().setOffline(true);
  await expect(app.text(OFFLINE)).toBeVisible();

  await page.goto('/library');
  await app.openRow('Seeds');
  await expect(app.cards).toHaveCount(5);
  expect((await app.downloadPdf()).text).toContain('Łucja');
  const fonts = await page.evaluate(() => [...document.fonts].map((font) => font.status));
  expect(new Set(fonts)).toEqual(new Set(['loaded']));
});

test('the web app can be installed', async ({ app, page }) => {
  await page.goto('/');
  await expect(app.button('Library')).toBeVisible();
  const browser = await page.context().newCDPSession(page);
  const { errors, data } = await browser.send('Page.getAppManifest');
  expect(errors).toEqual([]);
  const { display, icons } = JSON.parse(data!);
  expect(display).toBe('standalone');
  for (const { src, type } of icons) expect((await page.request.get(src)).headers()['content-type']).toContain(type);
});

test('a new release waits while the page is in use, and arrives with the next load', async ({ app, page, site }) => {
  const newRelease = page.locator('meta[name=release]');
  await app.saveExample('step-cards', 'Kept');
  await untilKept(page);
  await page.goto('/library');
  await page.getByRole('searchbox').pressSequentially('kep');

  const index = path.join(site.folder, 'index.html');
  writeFileSync(index, readFileSync(index, 'utf8').replace('</head>', '<meta name="release" /></head>'));
  execFileSync(process.execPath, [BUILD_OFFLINE, site.folder]);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect
    .poll(() => page.evaluate(async () => (await navigator.serviceWorker.ready).waiting?.state))
    .toBe('installed');
  await expect(page.getByRole('searchbox')).toHaveValue('kep');
  await expect(newRelease).toHaveCount(0);

  await page.reload();
  await expect(newRelease).toHaveCount(1);
  await expect(app.rows).toHaveText([/Kept/]);
});
