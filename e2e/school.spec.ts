import { startServer, WEB_DIR } from './support/server';
import { expect, test as base } from './support/test';

const JOIN_CODE = 'a-code-for-these-tests';

// Behind a proxy, even loopback needs the code.
const test = base.extend({
  baseURL: async ({}, use) => {
    const server = await startServer(WEB_DIR, { JOIN_CODE, PROXIES: '1' });
    await use(server.url);
    await server.stop();
  },
});

test('the join link lets a browser in, and an old one does not shut it out', async ({ app: _, page }) => {
  async function testConnection() {
    await page.goto('/settings');
    await page.getByRole('button', { name: 'Test connection' }).click();
  }
  await testConnection();
  await expect(page.getByText(/^Join code:/)).toBeVisible();

  await page.goto(`/join#${JOIN_CODE}`);
  await expect(page).toHaveURL('/');
  await page.goto('/join#an-old-code-from-last-year');
  await expect(page.getByText(/^Join code:/)).toBeVisible();

  await testConnection();
  await expect(page.getByText(/^Everything works/)).toBeVisible();
});

base('a teacher is asked before text goes on to another computer', async ({ app: _, page }) => {
  await page.route('**/api/health', (route) =>
    route.fulfill({ json: { status: 'ready', model: 'large', modelHost: 'models.example' } }),
  );
  let sent = 0;
  page.on('request', (request) => void (request.url().endsWith('/api/generate') && sent++));
  const press = (name: string) => page.getByRole('button', { name, exact: true }).click();
  await page.goto('/tool/step-cards');
  await press('Try an example');
  await press('Generate');
  await expect(page.getByRole('dialog')).toContainText('models.example');
  await press('Don’t send');
  await expect(page.getByText(/^Nothing was sent/)).toBeVisible();
  expect(sent).toBe(0);

  await press('Retry');
  await press('Allow');
  await expect(page.getByRole('button', { name: 'Export PDF' })).toBeVisible();
  await page.goto('/settings');
  await press('Stop allowing');
  await expect(page.getByText(/makes no results until you allow/)).toBeVisible();
});
