import type { Page, Route } from '@playwright/test';
import { GENERATE } from './support/app';
import { SEEDS } from './support/lessons';
import { everythingKept, storedStatuses } from './support/storage';
import { expect, test } from './support/test';

const cardsReply = (count: number, verb = 'Plant') => {
  const cards = Array.from({ length: count }, (_, index) => `## Step ${index + 1}\n${verb} seed ${index + 1}`);
  return { json: { status: 'ok', text: cards.join('\n\n') } };
};

/** Keeps the next request waiting. `held` gives the route, for the test to answer when it likes. */
async function holdNextRequest(page: Page) {
  let hold: (route: Route) => void;
  const held = new Promise<Route>((resolve) => (hold = resolve));
  await page.route(GENERATE, (route) => hold(route), { times: 1 });
  return { held };
}

const html = { contentType: 'text/html', body: '<html><h1>Welcome to Guest Wi-Fi</h1></html>' };
const FAILURES: [string, (route: Route) => Promise<void>, string][] = [
  ['a 429', (route) => route.fulfill({ status: 429, headers: { 'Retry-After': '1380' } }), 'Try again in 23 minutes'],
  ['a 502', (route) => route.fulfill({ status: 502, ...html }), 'Something went wrong on the server'],
  ['a captive portal', (route) => route.fulfill(html), 'A web page answered instead of the server'],
  ['an empty answer', (route) => route.fulfill(cardsReply(0)), 'The answer came back empty'],
  ['a dead server', (route) => route.abort('connectionrefused'), "Can't reach the server"],
];

for (const [name, answer, cause] of FAILURES) {
  test(`${name} ends in a plain cause, with the inputs kept and no retry of its own`, async ({ app, page }) => {
    await page.route(GENERATE, answer, { times: 1 });
    await app.fillStepCards(SEEDS, 4, 'Noor');
    await app.press('Generate');
    await expect(app.text(cause)).toBeVisible();
    await expect(app.field('Lesson')).toHaveValue(SEEDS);
    await expect(app.field('Child’s name')).toHaveValue('Noor');
    expect(app.requests).toHaveLength(1);

    await app.generate('Retry');
    await expect(app.cards).toHaveCount(4);
  });
}

test('a refusal asks for other words', async ({ app, server }) => {
  await server.answerWith('refusal');
  await app.fillStepCards(SEEDS, 4);
  await app.press('Generate');
  await expect(app.text("The tool couldn't answer this. Try rephrasing.")).toBeVisible();
  await expect(app.field('Lesson')).toHaveValue(SEEDS);
});

test('60 seconds of silence is a timeout', async ({ app, page }) => {
  await page.clock.install();
  const { held } = await holdNextRequest(page);
  await app.fillStepCards(SEEDS, 4);
  await app.press('Generate');
  await held;
  await page.clock.fastForward(40_000);
  await expect(app.button('Cancel')).toBeVisible();
  expect(await storedStatuses(page)).toEqual(['pending']);

  await page.clock.fastForward(20_000);
  await expect(app.text('took too long')).toBeVisible();
  await expect(app.field('Lesson')).toHaveValue(SEEDS);
  expect(await storedStatuses(page)).toEqual(['failed']);
});

test('a double tap makes one request', async ({ app }) => {
  await app.fillStepCards(SEEDS, 4);
  await app.button('Generate').evaluate((button: HTMLElement) => [button.click(), button.click()]);
  await expect(app.button('Export PDF')).toBeEnabled();
  expect(app.requests).toHaveLength(1);
});

test('an answer that comes after Cancel overwrites nothing', async ({ app, page }) => {
  const { held } = await holdNextRequest(page);
  await app.fillStepCards(SEEDS, 4);
  await app.press('Generate');
  const first = await held;
  await app.press('Cancel');
  await app.generate();
  const cards = await app.cardTexts();

  await first.fulfill(cardsReply(4, 'Late'));
  await app.saveAs('Second try');
  expect(await app.cardTexts()).toEqual(cards);
  expect(await storedStatuses(page)).toEqual(['saved']);
});

test('a draft that is being revised can be kept and saved', async ({ app, page }) => {
  const revising = { type: 'progress', message: 'Reading it over', draft: cardsReply(4, 'Draft').json.text };
  // Playwright cannot leave a routed reply open, so the page's own fetch does.
  await page.addInitScript((line) => {
    const real = window.fetch;
    window.fetch = async (url, init) => {
      if (!String(url).endsWith('/api/generate')) return real(url, init);
      const body = new ReadableStream({
        start(stream) {
          stream.enqueue(new TextEncoder().encode(`${line}\n`));
          init?.signal?.addEventListener('abort', () => stream.error(init.signal?.reason));
        },
      });
      return new Response(body, { headers: { 'Content-Type': 'application/x-ndjson' } });
    };
  }, JSON.stringify(revising));
  await app.fillStepCards(SEEDS, 4);
  await app.press('Generate');
  await app.generate('Keep the draft');
  await app.saveAs('Kept');
  expect(await app.cardTexts()).toEqual([1, 2, 3, 4].map((step) => `Draft seed ${step}`));
  expect(await storedStatuses(page)).toEqual(['saved']);
});

test('a failed Regenerate keeps the earlier result', async ({ app, server }) => {
  await app.fillStepCards(SEEDS, 4);
  await app.generate();
  const cards = await app.cardTexts();
  await server.answerWith('error');
  await app.press('Regenerate');
  await expect(app.text('The earlier result is still here')).toBeVisible();
  expect(await app.cardTexts()).toEqual(cards);
  await app.saveAs('Still here');
});

for (const [given, last] of [
  [7, 'Plant seed 5'],
  [3, 'Check with your teacher'],
] as const) {
  test(`${given} cards for 5 brings one retry, and the fifth is “${last}”`, async ({ app, page }) => {
    await page.route(GENERATE, (route) => route.fulfill(cardsReply(given)));
    await app.fillStepCards(SEEDS, 5);
    await app.generate();
    await expect(app.cards).toHaveCount(5);
    await expect(app.cards.last()).toContainText(last);
    expect(app.requests).toHaveLength(2);
  });
}

test('an unsaved result is discarded after a question, and leaves no trace', async ({ app, page }) => {
  await app.fillStepCards(SEEDS, 4, 'Quokka');
  await app.generate();
  await app.press('Back');
  await app.confirm('Keep it');
  await expect(app.cards).toHaveCount(4);
  expect(await everythingKept(page)).toMatch(/quokka/i);

  await app.press('Back');
  await app.confirm('Discard');
  await expect(() => everythingKept(page).then((kept) => expect(/quokka/i.test(kept)).toBe(false))).toPass();
});
