import { MADE_UP_NAME } from '@inclusive/core/safety/names-made-up';
import { tools } from '@inclusive/core/tools';
import { isTextField, sendableFields } from '@inclusive/core/tools/tool';
import type { Page } from '@playwright/test';
import { squeezed } from './support/pdf';
import { expect, test } from './support/test';

const CLASS = ['Priya Shah', 'Zoë', 'Will', 'Ari', '王小明'];
const A_NAME = /priya|shah|zo[eë]|小明|\bari\b|with will/i;
const MADE_UP = new RegExp(MADE_UP_NAME, 'i');

const LESSON = `Seeds with Priya
Pupils will fill a pot with soil next to Zoe.
Then they count the seeds with Will, using arithmetic.
They water the pot with Ari and 小明.`;

/** Everything that leaves the page: addresses, headers and bodies. */
function watchNetwork(page: Page): () => string {
  const sent: string[] = [];
  page.on('request', (request) => {
    sent.push(decodeURIComponent(request.url()), JSON.stringify(request.headers()), request.postData() ?? '');
  });
  return () => sent.join('\n');
}

test('names stay off the network, and are back on screen, in the Library and on paper', async ({ app, page }) => {
  const sent = watchNetwork(page);
  await app.listNames(...CLASS);
  await app.fillStepCards(LESSON, 3);
  await app.generate();
  expect(app.requests[0]!.postDataJSON().prompt).toMatch(/Pupils will fill.*using arithmetic/s);
  await expect(app.heading('Seeds with Priya')).toBeVisible();
  const cards = (await app.cardTexts()).join(' ');
  for (const name of ['Zoe', 'Will', 'Ari', '小明']) expect(cards).toContain(name);
  await app.press('More');
  await app.press('Show source words');
  await expect(app.text('Pupils will fill a pot with soil next to Zoe')).toBeVisible();

  const pdf = await app.downloadPdf();
  expect(squeezed(pdf.text)).toMatch(/SeedswithPriya.*Zoe/);
  expect(pdf.text).not.toMatch(MADE_UP);
  expect(pdf.name).toMatch(/^Step Cards - Seeds - /);

  await app.press('Save');
  await app.generate('Regenerate');
  await expect.poll(() => app.requests.length).toBe(2);
  await page.goto('/library');
  await app.search('zoe');
  await expect(app.rows).toHaveCount(1);
  expect(sent()).toMatch(MADE_UP);
  expect(sent()).not.toMatch(A_NAME);
});

test('every tool sends exactly what its form shows, with no name, even while the PIN hides the list', async ({
  app,
  page,
}) => {
  test.slow();
  const sent = watchNetwork(page);
  await app.listNames(...CLASS);
  for (const mode of ['teacher', 'student']) {
    for (const tool of tools.filter((each) => each.mode === mode)) {
      await page.goto(`/tool/${tool.id}`);
      await app.press('Try an example');
      const typedIn = sendableFields(tool).filter(isTextField);
      for (const { label } of typedIn) {
        await app.field(label).fill(`${await app.field(label).inputValue()} with PRIYA`);
      }
      await app.press('See what will be sent');
      await app.press('The whole message');
      const shown = await app.dialog.getByText('"toolId"').textContent();
      await app.confirm('Close');
      await app.generate();
      expect(JSON.stringify(JSON.parse(shown!)), tool.id).toBe(app.requests.at(-1)!.postData());
      expect(MADE_UP.test(shown!), tool.id).toBe(typedIn.length > 0);
      await expect(app.text(MADE_UP), tool.id).toHaveCount(0);
    }
    if (mode === 'teacher') {
      await page.goto('/settings');
      await app.setPin('2468');
    }
  }
  expect(sent()).not.toMatch(A_NAME);

  await page.goto('/settings');
  await expect(app.button('Enter PIN')).toBeVisible();
  await expect(app.heading('Keep names private')).toBeHidden();
});
